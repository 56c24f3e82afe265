import { once } from "node:events";
import { readdir, stat, writeFile } from "node:fs/promises";
import { request } from "node:http";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { maskCpf } from "@pregao/core";
import { CLOSE_CODES } from "@pregao/protocol";
import { afterAll, beforeAll, expect, test } from "vitest";
import { tradeSamples } from "./history/testing/samples";
import { runCli } from "./testing/cli";
import { freePort } from "./testing/outside-services";
import { PASSWORD } from "./testing/server";
import { startServerProcess } from "./testing/server-process";
import { asTrader } from "./trading/testing/trader";

let server: Awaited<ReturnType<typeof startServerProcess>>;
let metricsPort: number;
beforeAll(async () => {
  metricsPort = await freePort();
  // With no umask, only the program's own care keeps its files private.
  const umask = process.umask(0);
  server = await startServerProcess(["--log-level", "debug", "--metrics-port", `${metricsPort}`]);
  process.umask(umask);
});
afterAll(() => server.stop());

test("a second server on the folder is refused, while import and backup work and keep their files private", async () => {
  const inFolder = (...args) => runCli([...args, "--data", server.data]);
  const file = join(server.data, "PETR4_ticks.csv");
  await writeFile(file, tradeSamples["PETR4_ticks.csv"], { mode: 0o600 });
  const [second, imported, backedUp] = await Promise.all([
    inFolder("serve", "--port", "0"),
    inFolder("import", file),
    inFolder("backup", join(server.data, "copy.backup")),
  ]);
  expect(second).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^pregao: A server is already running.*\n$/),
  });
  expect([imported.code, backedUp.code]).toEqual([0, 0]);
  expect((await server.user.get("/replay/days")).body).toContainEqual({
    symbol: "PETR4",
    date: "2026-11-17",
  });

  const names = await readdir(server.data, { recursive: true });
  expect(names).toEqual(expect.arrayContaining(["accounts.sqlite-wal", "history.sqlite", "copy.backup"]));
  for (const name of names)
    expect([name, (await stat(join(server.data, name))).mode & 0o077]).toEqual([name, 0]);
});

test("metrics count requests, orders and streams, and only on their own port", async () => {
  const stream = await server.user.stream();
  await asTrader(server.user).buy(100, "PETR4");
  const metrics = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
  expect(metrics.split("\n")).toEqual(
    expect.arrayContaining([
      'pregao_http_request_seconds_count{method="POST",route="/api/orders",status="200"} 1',
      'pregao_order_changes_total{mode="sim",status="filled"} 1',
      "pregao_streams 1",
      "pregao_owner 1",
      "pregao_feed_stale 0",
    ]),
  );
  stream.ws.close();
  for (const path of ["/metrics", "/api/metrics"]) {
    expect(await (await fetch(server.url + path)).text()).not.toContain("pregao_owner");
  }
});

test("the log is JSON lines, with no CPF, password or token, wherever a caller puts them", async () => {
  const { cpf, token } = server.user;
  const secrets = [cpf, maskCpf(cpf), PASSWORD, token];
  const stream = await server.user.stream();
  for (const secret of secrets) {
    await server.anonymous.post("/auth/sign-in", { cpf, password: `${secret}!` });
    await server.anonymous.post("/auth/sign-in", { cpf: secret, password: 1 });
    await server.user.get(`/${secret}/%zz?token=${secret}`);
    await server.user.delete(`/orders/${secret}?cpf=${secret}`);
    stream.send({ t: "sub", s: secret, ch: [secret] });
  }
  stream.ws.close();
  const { id } = (await server.user.get("/me")).body;
  const lines = () =>
    server
      .output()
      .split("\n")
      .slice(0, -1)
      .filter((line) => !line.startsWith("Pregão is at"))
      .map((line) => JSON.parse(line));
  await expect
    .poll(() => lines().at(-1))
    .toMatchObject({ level: "info", route: "/api/me", status: 200, userId: id });
  expect(secrets.filter((secret) => server.output().includes(secret))).toEqual([]);
});

test("a stop finishes the order under way, turns new calls away and outwaits no stalled client", async () => {
  const order = {
    clientId: "last",
    mode: "sim",
    symbol: "PETR4",
    side: "buy",
    type: "market",
    qty: 100,
    validity: "day",
  };
  async function begun() {
    const headers = {
      authorization: `Bearer ${server.user.token}`,
      "content-type": "application/json",
      expect: "100-continue",
    };
    const sending = request(`${server.url}/api/orders`, { method: "POST", headers }).on("error", () => {});
    await once(sending, "continue");
    return sending;
  }
  const [stream, underWay] = await Promise.all([server.user.stream(), begun(), begun()]);
  await expect.poll(() => stream.ofType("ready")).toHaveLength(1);

  const exited = server.kill("SIGTERM");
  await expect
    .poll(() => server.anonymous.get("/health"))
    .toMatchObject({ status: 503, body: { code: "stopping" } });
  const [response] = await once(underWay.end(JSON.stringify(order)), "response");
  expect(await json(response)).toMatchObject({ clientId: "last", status: "filled" });
  expect(await stream.closed).toBe(CLOSE_CODES.restarting);
  expect(stream.ofType("order")).toMatchObject([{ clientId: "last" }]);
  await exited;
});
