import { spawnSync } from "node:child_process";
import { appendFileSync, mkdirSync, rmSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { randomLcg } from "d3-random";
import { expect, it, onTestFinished } from "vitest";
import { spawnServer } from "../testing/cli";
import { httpClient } from "../testing/http";
import { startTestServer } from "../testing/server";
import { stepAside } from "../testing/storage";
import { expectIntact, startOrderLoad } from "./testing/order-load";
import { asTrader } from "./testing/trader";

const KILL_COUNT = import.meta.env.MODE === "full" ? 100 : 3;
const mountFlags = ["-m", "-rm"].find(
  (flags) => spawnSync("unshare", [flags, "mount", "-t", "tmpfs", "tmpfs", import.meta.dirname]).status === 0,
);

/** A data folder with four users in it, for a process of its own to serve. */
async function prepare() {
  const server = await startTestServer({ database: undefined });
  onTestFinished(() => server.stop());
  const users = await Promise.all(Array.from({ length: 4 }, () => server.addUser()));
  await stepAside(server);
  const { bridge, options } = server;
  return { users, bridge, dataDir: options.dataDir, on: (data) => ["--data", data, "--feed", bridge.feed] };
}

it(`loses and doubles no acknowledged order or fill in ${KILL_COUNT} kill -9s under load`, {
  timeout: 60_000 + KILL_COUNT * 20_000,
}, async () => {
  const { users, bridge, dataDir, on } = await prepare();
  let child = await spawnServer(on(dataDir));
  onTestFinished(() => child.kill());
  const load = startOrderLoad(users, bridge, () => child.url);
  const random = randomLcg(1);
  const outagesMs = [];

  for (let count = 0; count < KILL_COUNT; count++) {
    await load.waitForOrders(50);
    await sleep(random() * 100);
    await child.kill();
    const killedAtMs = performance.now();
    child = await spawnServer(on(dataDir));
    await load.waitForOrders(0);
    outagesMs.push(Math.round(performance.now() - killedAtMs));
  }
  await load.stop();
  await child.kill();

  const { told } = load;
  const { orderCount, fillCount } = expectIntact(dataDir, told);
  expect(Math.min(told.fills.length, told.resentCount)).toBeGreaterThan(KILL_COUNT);
  outagesMs.sort((a, b) => a - b);
  console.log(
    `${KILL_COUNT} kills: ${orderCount} orders, ${fillCount} fills, ${told.resentCount} orders sent again;`,
    `trading resumed after ${outagesMs[KILL_COUNT >> 1]} ms at the median, ${outagesMs.at(-1)} ms at most`,
  );
});

it.skipIf(!mountFlags)(
  "refuses orders while its disk is full, and has lost nothing once there is room",
  async () => {
    const { users, bridge, dataDir, on } = await prepare();
    const [disk, rescued] = [join(dataDir, "disk"), join(dataDir, "rescued")];
    mkdirSync(disk);
    // Only the server's own process has this small disk mounted, and it goes when that does.
    const mount = 'mount -t tmpfs -o size=24m tmpfs "$0" && cp "$0"/../*.sqlite* "$0" && exec "$@"';
    const child = await spawnServer(on(disk), {}, ["unshare", mountFlags, "sh", "-c", mount, disk]);
    onTestFinished(() => child.kill());
    const seenFromHere = `/proc/${child.pid}/root${disk}`;
    const load = startOrderLoad(users.slice(1), bridge, () => child.url);
    const trader = asTrader(httpClient(() => child.url, users[0].token));
    await load.waitForOrders(20);
    const resting = await trader.buy(100, "PETR4", 37.3);

    const filler = join(seenFromHere, "filler");
    expect(() => appendFileSync(filler, Buffer.alloc(24 * 2 ** 20))).toThrow(/ENOSPC/);
    await expect
      .poll(() => trader.send("buy", 100, "PETR4"))
      .toMatchObject({ status: 503, body: { code: "storage_failed" } });
    const stream = await trader.stream();
    stream.send({ t: "sub", s: "PETR4", ch: ["trade"] });
    await expect.poll(() => stream.ofType("trade").length).toBeGreaterThan(0);
    bridge.trade("PETR4", 37.29);
    await expect.poll(() => stream.ofType("trade").map(({ p }) => p)).toContain(37.29);
    expect(await trader.order(resting)).toMatchObject({ id: resting.id });

    rmSync(filler);
    await expect.poll(() => trader.order(resting)).toMatchObject({ status: "filled", avgFillPrice: 37.3 });
    await load.waitForOrders(20);
    await load.stop();
    process.kill(child.pid, "SIGSTOP");
    expect(spawnSync("cp", ["-r", seenFromHere, rescued]).status).toBe(0);
    expectIntact(rescued, load.told);
  },
);
