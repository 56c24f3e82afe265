import { readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { runCli } from "../testing/cli";
import { startTestServer, tempFolder } from "../testing/server";
import { startTrader } from "../trading/testing/trader";

async function started() {
  const [server, folder] = [await startTestServer(), await tempFolder()];
  onTestFinished(() => server.stop().then(() => rm(folder, { recursive: true })));
  const trader = await startTrader(server);
  await trader.pin("BOVA11", 179.99, 180);
  return { server, trader, folder, file: join(folder, "pregao.backup"), data: server.options.dataDir };
}

test("a backup taken under load restores to accounts that agree with themselves, and with the original", async () => {
  const { server, trader, folder, file, data } = await started();
  await trader.print("BOVA11", 180);
  await server.restart();
  await trader.pin("BOVA11", 179.99, 180);
  const resting = await trader.buy(1, "BOVA11", 170);
  let isLoading = true;
  const load = (async () => {
    for (let count = 0; isLoading && count < 900; count++) await trader.buy(1, "BOVA11");
  })();
  expect((await runCli(["backup", file, "--data", data])).code).toBe(0);
  isLoading = false;
  await load;
  const original = await trader.account();

  const dataDir = join(folder, "restored");
  expect((await runCli(["restore", file, "--data", dataDir])).code).toBe(0);
  await server.restart({ dataDir });
  const { orders, fills, positions } = await trader.account();
  expect(fills.length).toBeGreaterThan(0);
  expect([positions[0].qty, orders.length]).toEqual([fills.length, fills.length + 1]);
  expect(fills).toEqual(original.fills.slice(0, fills.length));
  expect(await trader.order(resting)).toEqual(resting);
  expect((await trader.get("/candles?symbol=BOVA11&timeframe=D")).body).toMatchObject([{ v: 100 }]);
  await rm(data, { recursive: true });
});

test("restore refuses a running server and a file that is no backup, and keeps what it replaces", async () => {
  const { server, trader, folder, file, data } = await started();
  const notes = join(folder, "notes.txt");
  await writeFile(notes, "keep me");
  expect((await runCli(["backup", notes, "--data", data])).stderr).toMatch(/not a backup/);
  expect((await runCli(["restore", notes, "--data", data])).stderr).toMatch(/not a Pregão backup/);
  expect(await readFile(notes, "utf8")).toBe("keep me");

  await runCli(["backup", file, "--data", data]);
  await trader.buy(7, "BOVA11");
  expect((await runCli(["restore", file, "--data", data])).stderr).toMatch(/already running/);
  expect((await runCli(["serve", "--port", "0", "--data", data])).stderr).toMatch(/already running/);

  const restoreWhileStopped = async (from: string) => {
    await server.restart({ dataDir: join(folder, "elsewhere") });
    const { stdout } = await runCli(["restore", from, "--data", data]);
    await server.restart({ dataDir: data });
    return stdout.match(/kept in (.*)\.\n/)[1];
  };
  const kept = await restoreWhileStopped(file);
  expect(await trader.positions()).toEqual([]);
  await restoreWhileStopped(kept);
  expect(await trader.positions()).toMatchObject([{ qty: 7 }]);
});
