import { EventEmitter, once } from "node:events";
import { setImmediate as nextTurn } from "node:timers/promises";
import { expect, onTestFinished, test, vi } from "vitest";
import { startTestServer } from "../testing/server";
import { Desk } from "./desk";
import { OrderRate } from "./order-rate";
import { startTrader } from "./testing/trader";

async function startHolding(options = {}) {
  const server = await startTestServer(options);
  onTestFinished(() => server.stop());
  onTestFinished(() => vi.restoreAllMocks());
  const trader = await startTrader(server);
  await trader.pin("PETR4", 37.51, 37.52);
  await trader.buy(200, "PETR4");
  return { server, trader, resting: await trader.buy(100, "PETR4", 37) };
}

test("past the rate limit new risk gets 429, while exits, cancels and other users go on", async () => {
  let nowMs = Date.now();
  const asked = vi.spyOn(OrderRate.prototype, "admits");
  const { server, trader, resting } = await startHolding({ clock: { nowMs: () => nowMs } });
  const [rate] = asked.mock.contexts;
  asked.mockRestore();
  // Uses up the burst without sending 5,000 requests.
  while (rate.admits(trader.id));

  const refusal = { status: 429, body: { code: "rate_limited" } };
  expect(await trader.send("buy", 100, "PETR4")).toMatchObject(refusal);
  expect(await trader.patch(`/orders/${resting.id}`, { qty: 200 })).toMatchObject(refusal);
  expect(await trader.orders()).toHaveLength(2);
  expect((await trader.sell(100, "PETR4")).status).toBe("filled");
  expect((await trader.cancel(resting)).status).toBe("cancelled");
  expect(await trader.flatten("PETR4")).toMatchObject([{ status: "filled", qty: 100 }]);
  expect((await (await startTrader(server)).buy(100, "PETR4")).status).toBe("filled");
  nowMs += 5;
  expect((await trader.buy(100, "PETR4")).status).toBe("filled");
});

test("behind a stalled disk an order gets 503 at once and is not stored, while a cancel keeps its turn", async () => {
  const opened = vi.spyOn(Desk, "open");
  const { trader, resting } = await startHolding();
  const desk = await opened.mock.results[0].value;
  const other = { userId: "other", mode: "sim" };
  const disk = new EventEmitter();
  void desk.read(other, () => once(disk, "resume"));
  const waiting = [];
  let isFull = false;
  while (!isFull) {
    for (let count = 0; count < 1000; count++)
      waiting.push(desk.submit(other, { type: "configure" }).catch(() => (isFull = true)));
    await nextTurn();
  }

  const submitted = vi.spyOn(desk, "submit");
  const cancelling = trader.cancel(resting);
  await expect.poll(() => submitted.mock.calls.length).toBe(1);
  expect(await trader.send("buy", 100, "PETR4")).toMatchObject({ status: 503, body: { code: "busy" } });
  disk.emit("resume");
  expect((await cancelling).status).toBe("cancelled");
  await Promise.all(waiting);
  expect(await trader.orders()).toHaveLength(2);
  expect((await trader.buy(100, "PETR4")).status).toBe("filled");
});

test("an entry that a stalled disk held for 10 s is refused instead of traded late, but a way out is not", async () => {
  const opened = vi.spyOn(Desk, "open");
  const { trader, resting } = await startHolding();
  const desk = await opened.mock.results[0].value;
  const disk = new EventEmitter();
  void desk.read({ userId: "other", mode: "sim" }, () => once(disk, "resume"));
  const submitted = vi.spyOn(desk, "submit");
  const answers = Promise.all([trader.send("buy", 100, "PETR4"), trader.cancel(resting)]);
  await expect.poll(() => submitted.mock.calls.length).toBe(2);

  const now = performance.now.bind(performance);
  vi.spyOn(performance, "now").mockImplementation(() => now() + 10_000);
  disk.emit("resume");
  expect(await answers).toMatchObject([{ status: 503, body: { code: "busy" } }, { status: "cancelled" }]);
  expect(await trader.positions()).toMatchObject([{ qty: 200 }]);
});
