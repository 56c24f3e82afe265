import { setTimeout as sleep } from "node:timers/promises";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { startTestServer, type TestServer } from "../../../../apps/server/src/testing/server";
import { startNetwork, startTerminal } from "../testing/terminal";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  server.bridge.pin("PETR4", 37.51, 37.52);
  await server.feedRead();
});
afterAll(() => server.stop());

const limit = {
  mode: "sim",
  symbol: "PETR4",
  side: "buy",
  type: "limit",
  qty: 100,
  price: 3700,
  validity: "day",
} as const;
const market = { ...limit, type: "market", price: undefined } as const;

async function trader(options = {}) {
  const [network, user] = [await startNetwork(server.url), await server.addUser()];
  const terminal = startTerminal(network.url, user.token, options);
  const account = terminal.accounts.of("sim").view.get;
  const news = [];
  terminal.accounts.onNews((item) => news.push(item));
  await expect.poll(() => account().status).toBe("fresh");
  const stored = async () => (await user.get("/orders?mode=sim")).body;
  return { network, user, terminal, desk: terminal.desk, account, news, stored };
}

test("a fill is announced once, though both the reply and the stream bring it", async () => {
  const { desk, account, news } = await trader();
  expect(await desk.place(market)).toMatchObject({ status: "answered", orders: [{ status: "filled" }] });
  await expect.poll(() => account().positions).toMatchObject([{ symbol: "PETR4", qty: 100, cost: 375_200 }]);
  expect(news).toMatchObject([{ t: "filled", qty: 100, price: 3752 }]);
  expect(account().fills).toHaveLength(1);
});

test("a bounced tap is one order, and two deliberate taps are two", async () => {
  const { desk, stored } = await trader();
  await Promise.all([desk.place(limit), desk.place(limit)]);
  expect(await stored()).toHaveLength(1);
  await sleep(150);
  await desk.place(limit);
  expect(await stored()).toHaveLength(2);
});

test("a lost reply leaves the order unconfirmed until it is found, and it is never sent again", async () => {
  const { network, terminal, desk, stored } = await trader({ timeoutMs: 1000 });
  network.set("silent");
  const outcome = desk.place(limit);
  await expect.poll(desk.unanswered.get).toMatchObject([{ price: 3700, isUnconfirmed: true }]);
  network.set("cut");
  network.set("up");
  terminal.connection.wake();
  expect(await outcome).toMatchObject({ status: "answered", orders: [{ status: "open" }] });
  expect([desk.unanswered.get().length, (await stored()).length]).toEqual([0, 1]);
});

test("nothing is sent when the user says no, or queued while offline", async () => {
  const { network, terminal, desk, account, stored } = await trader();
  expect(await desk.place(limit, async () => false)).toEqual({ status: "unsent" });
  network.set("cut");
  await expect.poll(() => account().status).toBe("stale");
  expect(await desk.place(market)).toEqual({ status: "unsent" });
  network.set("up");
  terminal.connection.wake();
  await expect.poll(() => account().status).toBe("fresh");
  expect(await stored()).toEqual([]);
});

test("a broken rule is a refusal, and a risk check a rejection", async () => {
  const { desk, news } = await trader();
  expect(await desk.place({ ...limit, qty: 150 })).toMatchObject({
    status: "refused",
    error: { code: "lot_size" },
  });
  await desk.place({ ...limit, price: 1000 });
  expect(news).toMatchObject([{ t: "rejected", order: { reasonCode: "price_collar" } }]);
});

test("of many quick modifies only the first and the newest are sent", async () => {
  const { terminal, desk, account } = await trader();
  await desk.place(limit);
  const calls = vi.spyOn(terminal.api, "call");
  const [order] = account().working;
  await Promise.all(
    [{ price: 3701 }, { qty: 300 }, { price: 3702 }, { price: 3703 }].map((change) =>
      desk.modify(order, change),
    ),
  );
  expect(calls).toHaveBeenCalledTimes(2);
  expect(account().working).toMatchObject([{ price: 3703, qty: 300 }]);
});

test("what happened during a drop is caught up on and announced", async () => {
  const { network, user, terminal, account, news } = await trader();
  network.set("cut");
  await expect.poll(() => account().status).toBe("stale");
  await user.post("/orders", { ...market, clientId: "elsewhere" });
  network.set("up");
  terminal.connection.wake();
  await expect.poll(() => news).toMatchObject([{ t: "filled", qty: 100 }]);

  await user.post("/simulator/reset");
  await expect.poll(account).toMatchObject({ orders: [], positions: [], fills: [] });
});
