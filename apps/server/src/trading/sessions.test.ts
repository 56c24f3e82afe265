import { brasilia, HOUR_MS } from "@pregao/core";
import { expect, it, onTestFinished } from "vitest";
import { startTestServer } from "../testing/server";
import { OrderRate } from "./order-rate";
import { startTrader } from "./testing/trader";

async function startDay() {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const trader = await startTrader(server);
  await trader.pin("PETR4", 10);
  async function moveTo(date, time) {
    server.bridge.timeMs = brasilia.instant(date, time);
    await trader.pin("PETR4", 11);
  }
  const becomes = (order, fields) => expect.poll(() => trader.order(order)).toMatchObject(fields);
  return { server, trader, moveTo, becomes };
}

it("carries a position into the next session at its cost, and remembers yesterday's clientIds", async () => {
  const { trader, moveTo } = await startDay();
  const first = await trader.buy(300, "PETR4");
  await trader.pin("PETR4", 11);
  await trader.sell(200, "PETR4");
  await moveTo("2027-01-07", "08:00");
  expect(await trader.positions()).toMatchObject([{ realizedDayPnl: 200, qty: 100, avgPrice: 10 }]);

  await moveTo("2027-01-07", "10:30");
  await expect
    .poll(trader.positions)
    .toMatchObject([{ realizedDayPnl: 0, qty: 100, avgPrice: 10, openPnl: 100 }]);
  expect(await trader.buy(300, "PETR4", undefined, { clientId: first.clientId })).toEqual(first);
  expect(await trader.account()).toMatchObject({ orders: [], fills: [] });
});

it("expires day orders at the close, and holds GTC orders until pre-open", async () => {
  const { trader, moveTo, becomes } = await startDay();
  const day = await trader.buy(100, "PETR4", 9.9);
  await moveTo("2027-01-06", "18:01");
  await becomes(day, { status: "cancelled", reasonCode: "expired" });
  expect(await trader.buy(100, "PETR4", 10.5)).toMatchObject({
    status: "rejected",
    reasonCode: "session_closed",
  });

  const held = await trader.buy(100, "PETR4", 10.5, { validity: "gtc" });
  const atOpen = await trader.buy(100, "PETR4", undefined, { validity: "gtc" });
  expect(await trader.modify(held, { price: 10.6 })).toMatchObject({ isHeld: true, price: 10.6 });
  await trader.print("PETR4", 10.4);
  await moveTo("2027-01-07", "09:46");
  await becomes(held, { status: "open", isHeld: false });
  await becomes(atOpen, { status: "pending", isHeld: true });
  expect(await trader.buy(100, "PETR4", 11.2, { stopPrice: 11.1 })).toMatchObject({ reasonCode: "auction" });
  await moveTo("2027-01-07", "10:01");
  await becomes(atOpen, { status: "filled", avgFillPrice: 11 });
});

it("keeps a position's stop when the session is closed to Zero position", async () => {
  const { trader, moveTo } = await startDay();
  await trader.buy(100, "PETR4");
  const stop = await trader.sell(100, "PETR4", 9.4, { stopPrice: 9.5, validity: "gtc" });
  await moveTo("2027-01-06", "19:00");
  expect(await trader.flatten("PETR4")).toMatchObject([{ status: "rejected", reasonCode: "session_closed" }]);
  expect(await trader.order(stop)).toMatchObject({ status: "open" });
});

it("expires a day order whose close passed while the server was down, even if a trade comes first", async () => {
  const { server, trader, becomes } = await startDay();
  const day = await trader.buy(100, "PETR4", 9.9);
  const gtc = await trader.buy(200, "PETR4", 9.9, { validity: "gtc" });
  await server.restart();
  await expect.poll(() => server.services.market.isStale()).toBe(false);
  server.bridge.timeMs += 24 * HOUR_MS;
  await trader.print("PETR4", 9.8);
  await becomes(gtc, { status: "filled" });
  await becomes(day, { status: "cancelled", reasonCode: "expired" });
});

it("fills nothing on a stale feed", async () => {
  const { server, trader } = await startDay();
  clearInterval(server.bridge.keepAlive);
  await server.feedRead();
  server.clock.offsetMs += 11_000;
  expect(await trader.buy(100, "PETR4")).toMatchObject({ status: "rejected", reasonCode: "stale_feed" });
  expect(await trader.buy(100, "PETR4", 10.5)).toMatchObject({ status: "open" });
});

it("admits a burst of 5,000 orders from each user and then 200 a second", () => {
  let nowMs = 1;
  const rate = new OrderRate({ nowMs: () => nowMs });
  const admitted = (userId) => Array.from({ length: 6000 }).filter(() => rate.admits(userId)).length;
  expect([admitted("one"), admitted("other")]).toEqual([5000, 5000]);
  nowMs += 1000;
  expect(admitted("one")).toBe(200);
});
