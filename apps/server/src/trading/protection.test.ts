import { brasilia } from "@pregao/core";
import { afterEach, beforeEach, describe, expect, test } from "vitest";
import { startTestServer, type TestServer } from "../testing/server";
import { startTrader } from "./testing/trader";

const WIN = "WING27";
let server: TestServer;
let trader;
beforeEach(async () => {
  server = await startTestServer();
  trader = await startTrader(server);
  await trader.pin(WIN, 199_995, 200_000);
});
afterEach(() => server.stop());

const working = async () => (await trader.orders()).filter(({ status }) => /open|partially/.test(status));
const exits = async () => Object.fromEntries((await working()).map((order) => [order.role, order]));
const configure = (change: object) => trader.patch("/account", { mode: "sim", ...change });
const holds = (fields: object) => expect.poll(() => trader.position(WIN)).toMatchObject(fields);

async function moveTo(price: number) {
  await trader.pin(WIN, price, price + 5, price);
  await trader.print(WIN, price);
}

describe("a bracket", () => {
  const bracket = { targetTicks: 40, stopTicks: 20 };

  test("rests a target and a stop, which cancel each other, across a restart and with no client", async () => {
    await trader.buy(2, WIN, undefined, { bracket });
    expect(await exits()).toMatchObject({
      target: { side: "sell", type: "limit", qty: 2, price: 200_200 },
      stop: { side: "sell", type: "stop_limit", qty: 2, stopPrice: 199_900, price: 199_850 },
    });
    await server.restart();
    await moveTo(200_205);
    await holds({ qty: 0, realizedDayPnl: 80 });
    expect(await working()).toEqual([]);
  });

  test("chases a stop that the market jumps over, and says so", async () => {
    const stream = await trader.stream();
    await trader.buy(2, WIN, undefined, { bracket });
    await moveTo(199_700);
    await holds({ qty: 0, realizedDayPnl: -120 });
    expect(await working()).toEqual([]);
    await expect.poll(() => stream.ofType("notice")).toMatchObject([{ code: "stop_chased" }]);
  });

  test("trails the best price and never loosens, across a restart", async () => {
    await trader.buy(1, WIN, undefined, { bracket: { trailTicks: 20 } });
    for (const price of [200_300, 200_250]) await moveTo(price);
    await expect.poll(exits).toMatchObject({ stop: { stopPrice: 200_200 } });
    await server.restart();
    await moveTo(200_400);
    await expect.poll(exits).toMatchObject({ stop: { stopPrice: 200_300 } });
    await moveTo(200_300);
    await holds({ qty: 0, realizedDayPnl: 60 });
  });

  test("moves its stop to breakeven once the gain is reached", async () => {
    await trader.sell(1, WIN, undefined, { bracket: { stopTicks: 20, breakevenTicks: 10 } });
    await moveTo(199_950);
    expect(await exits()).toMatchObject({ stop: { stopPrice: 200_095 } });
    await moveTo(199_945);
    await expect.poll(exits).toMatchObject({ stop: { side: "buy", stopPrice: 199_995 } });
  });

  test("keeps a dragged exit where it was put, shrinks with the position and goes with it", async () => {
    await trader.buy(3, WIN, undefined, { bracket });
    await trader.modify((await exits()).target, { price: 200_500 });
    await trader.sell(1, WIN);
    expect(await exits()).toMatchObject({ target: { qty: 2, price: 200_500 }, stop: { qty: 2 } });
    await trader.cancel((await exits()).target);
    expect(Object.keys(await exits())).toEqual(["stop"]);
    await trader.sell(5, WIN);
    expect(await working()).toEqual([]);
  });

  test("is added to an open position, in place of the one it had, unless its stop is already passed", async () => {
    const protect = (terms: object) =>
      trader.put(`/positions/${WIN}/bracket`, { mode: "sim", bracket: terms });
    expect((await protect(bracket)).body.code).toBe("no_position");
    await trader.buy(2, WIN, undefined, { bracket });
    await moveTo(199_950);
    expect((await protect({ stopTicks: 5 })).body.code).toBe("stop_side");
    await protect({ stopTicks: 30 });
    expect(await working()).toMatchObject([{ role: "stop", qty: 2, stopPrice: 199_850 }]);
  });
});

describe("daily limits", () => {
  test("an open loss at the limit flattens and locks until the next session, and cannot be loosened", async () => {
    await configure({ limits: { dailyLoss: 100 } });
    await trader.buy(2, WIN);
    await trader.buy(1, WIN, 199_000);
    await moveTo(199_755);
    await holds({ qty: 2 });
    await moveTo(199_750);
    await holds({ qty: 0, realizedDayPnl: -100 });
    expect([await working(), (await trader.account()).lockedBy]).toEqual([[], "daily_loss"]);

    await trader.post("/simulator/reset");
    await server.restart();
    await moveTo(199_750);
    expect(await trader.buy(1, WIN)).toMatchObject({ status: "rejected", reasonCode: "locked" });
    for (const limits of [{}, { dailyLoss: 500 }])
      expect((await configure({ limits })).body.code).toBe("limits_locked");
    expect((await configure({ limits: { dailyLoss: 50 } })).status).toBe(200);

    server.bridge.timeMs = brasilia.instant("2027-01-07", "09:30");
    await moveTo(199_750);
    expect((await trader.buy(1, WIN)).status).toBe("filled");
  });

  test.each([
    [{ dailyGoal: 40 }, "daily_goal"],
    [{ flattenAt: "14:30" }, "flatten_at"],
  ])("%j flattens and locks too", async (limits, lockedBy) => {
    await configure({ limits });
    await trader.buy(1, WIN);
    server.bridge.timeMs = brasilia.instant("2027-01-06", "14:30");
    await moveTo(200_200);
    await holds({ qty: 0, realizedDayPnl: 40 });
    expect((await trader.account()).lockedBy).toBe(lockedBy);
  });

  test("the position cap counts working entries, and never blocks a way out", async () => {
    await trader.buy(4, WIN);
    await configure({ limits: { positionCaps: { miniIndex: 5 } } });
    const resting = await trader.buy(1, WIN, 199_000);
    expect((await trader.buy(1, WIN)).reasonCode).toBe("position_cap");
    expect((await trader.modify(resting, { qty: 2 })).code).toBe("position_cap");
    expect((await trader.sell(9, WIN)).status).toBe("filled");
  });
});

describe("realistic fills", () => {
  beforeEach(() => configure({ hasRealisticFills: true }));

  test("walk the book, and the same book again fills nothing more", async () => {
    const showBook = () =>
      server.bridge.book(
        "PETR4",
        [[37.51, 100, 1]],
        [
          [37.52, 100, 1],
          [37.53, 200, 1],
        ],
      );
    showBook();
    await server.feedRead();
    const order = await trader.buy(500, "PETR4", 37.53);
    showBook();
    await trader.print("VALE3", 70);
    expect(await trader.order(order)).toMatchObject({
      status: "partially_filled",
      filledQty: 300,
      avgFillPrice: expect.closeTo(37.5267, 4),
    });
  });

  test("wait until the queue ahead is gone, or a trade goes through", async () => {
    server.bridge.book("PETR4", [[37.51, 4200, 7]], [[37.52, 100, 1]]);
    await server.feedRead();
    const order = await trader.buy(500, "PETR4", 37.51);
    const filledAfter = async (price: number, q: number) => {
      await trader.print("PETR4", price, { q, agg: "sell" });
      return (await trader.order(order)).filledQty;
    };
    expect([await filledAfter(37.51, 1000), await filledAfter(37.51, 3200)]).toEqual([0, 0]);
    expect([await filledAfter(37.51, 200), await filledAfter(37.5, 100)]).toEqual([200, 500]);
  });
});

test("the daily loss counts a position that only the fractional book prices", async () => {
  await configure({ limits: { dailyLoss: 50 } });
  await trader.pin("PETR4F", 37.49, 37.5);
  await trader.buy(90, "PETR4F");
  await trader.pin("PETR4F", 36.5, 36.51, 36.5);
  await expect.poll(() => trader.position("PETR4")).toMatchObject({ qty: 0, realizedDayPnl: -90 });
});

test("a direct trade away from the market sets off neither a stop nor the daily loss", async () => {
  await configure({ limits: { dailyLoss: 100 } });
  await trader.buy(2, WIN, undefined, { bracket: { stopTicks: 20 } });
  await trader.print(WIN, 199_000, { agg: "direct" });
  expect([await working(), (await trader.account()).lockedBy ?? null]).toMatchObject([
    [{ role: "stop" }],
    null,
  ]);
});

describe("a position carried overnight", () => {
  async function goTo(date: string, time: string, price: number) {
    server.bridge.timeMs = brasilia.instant(date, time);
    await moveTo(price);
  }

  test("gets its exits back at the next open, where they were left, and the user is told", async () => {
    const stream = await trader.stream();
    await trader.buy(2, WIN, undefined, { bracket: { targetTicks: 40, stopTicks: 20 } });
    await trader.modify((await exits()).target, { price: 200_500 });
    await goTo("2027-01-06", "18:40", 200_000);
    await expect.poll(working).toEqual([]);
    await expect.poll(() => stream.ofType("notice")).toMatchObject([{ code: "exits_carried", symbol: WIN }]);

    await server.restart();
    await goTo("2027-01-07", "09:01", 200_050);
    await expect
      .poll(exits)
      .toMatchObject({ target: { qty: 2, price: 200_500 }, stop: { qty: 2, stopPrice: 199_900 } });
  });

  test("is closed at market when the next session opens past its stop", async () => {
    await trader.buy(2, WIN, undefined, { bracket: { stopTicks: 20 } });
    await goTo("2027-01-06", "18:40", 200_000);
    await expect.poll(working).toEqual([]);
    await goTo("2027-01-07", "09:01", 199_000);
    await holds({ qty: 0, realizedDayPnl: -400 });
  });

  test("counts against the daily loss only what it has lost since the previous close", async () => {
    await trader.buy(1, WIN);
    await moveTo(199_000);
    await goTo("2027-01-07", "09:01", 198_900);
    await configure({ limits: { dailyLoss: 100 } });
    await server.restart();
    await moveTo(198_505);
    await holds({ qty: 1, openPnl: -299 });
    await moveTo(198_500);
    await holds({ qty: 0, realizedDayPnl: -300 });
    expect((await trader.account()).lockedBy).toBe("daily_loss");
  });

  test("is settled at the last price on record once its contract has expired", async () => {
    await trader.buy(2, WIN, undefined, { bracket: { stopTicks: 400 }, validity: "gtc" });
    await moveTo(199_000);
    await goTo("2027-02-17", "18:00", 199_000);
    await configure({ limits: { dailyLoss: 10 } });
    await server.restart();
    server.bridge.timeMs = brasilia.instant("2027-02-18", "09:30");
    await server.feedRead();
    await holds({ qty: 0, realizedDayPnl: -400 });
    expect([await working(), (await trader.account()).lockedBy]).toEqual([[], undefined]);
    expect((await trader.get("/results?mode=sim")).body.trips).toMatchObject([{ exitPrice: 199_000 }]);
  });
});
