import { DAY_MS } from "@pregao/core";
import fc from "fast-check";
import { afterAll, describe, expect, it } from "vitest";
import { startTestServer } from "../testing/server";
import { asTrader, startTrader } from "./testing/trader";

const WIN = "WING27";
const WDO = "WDOG27";
const server = await startTestServer();
afterAll(() => server.stop());

async function petrobrasTrader(mode?) {
  const trader = await startTrader(server, mode);
  await trader.pin("PETR4", 37.51, 37.52);
  return trader;
}

async function tradeAt(trader, symbol, ...trades) {
  for (const [qty, price] of trades) {
    await trader.pin(symbol, price);
    await (qty > 0 ? trader.buy(qty, symbol) : trader.sell(-qty, symbol));
  }
  return trader.position(symbol);
}

describe("positions", () => {
  it("treats a fill through zero as a close and then an open", async () => {
    const position = await tradeAt(await startTrader(server), WIN, [2, 200000], [-5, 200100]);
    expect(position).toMatchObject({ realizedDayPnl: 40, qty: -3, avgPrice: 200100, dayFees: 1.82 });
  });

  it("starts a new average after a round trip", async () => {
    const position = await tradeAt(await startTrader(server), WDO, [1, 5400], [-1, 5402.5], [1, 5410]);
    expect(position).toMatchObject({ realizedDayPnl: 25, openPnl: 0, avgPrice: 5410 });
  });

  it("marks open P/L exactly", async () => {
    const trader = await petrobrasTrader();
    expect(await trader.buy(100, "PETR4")).toMatchObject({ status: "filled", avgFillPrice: 37.52 });
    await trader.print("PETR4", 37.62);
    expect(await trader.position("PETR4")).toMatchObject({ qty: 100, last: 37.62, openPnl: 10 });
  });

  it("keeps a share's two books as one position, and closes it in both", async () => {
    const trader = await petrobrasTrader();
    await trader.pin("PETR4F", 37.5, 37.53);
    await trader.buy(60, "PETR4F");
    await trader.buy(40, "PETR4F");
    await trader.sell(100, "PETR4");
    expect(await trader.positions()).toMatchObject([{ symbol: "PETR4", qty: 0 }]);

    await trader.buy(100, "PETR4");
    await trader.buy(50, "PETR4F");
    expect(await trader.flatten("PETR4F")).toMatchObject([
      { symbol: "PETR4", qty: 100, avgFillPrice: 37.51 },
      { symbol: "PETR4F", qty: 50, avgFillPrice: 37.5 },
    ]);
  });

  it("keeps realised plus open P/L equal to the cash flow marked to the last price", async () => {
    const trades = fc.array(fc.tuple(fc.integer({ min: -7, max: 7 }), fc.integer({ min: 900, max: 1100 })));
    const property = fc.asyncProperty(trades, async (played) => {
      const trader = await startTrader(server);
      for (const [qty, cents] of played.filter(([qty]) => qty !== 0)) {
        const { realizedDayPnl, openPnl } = await tradeAt(trader, "BOVA11", [qty, cents / 100]);
        const { fills } = await trader.account();
        const marked = fills.reduce(
          (sum, f) => sum + (f.side === "buy" ? f.qty : -f.qty) * (cents / 100 - f.price),
          0,
        );
        expect(realizedDayPnl + openPnl).toBeCloseTo(marked, 6);
      }
    });
    await fc.assert(property, { numRuns: 10 });
  });
});

describe("an order's rules", () => {
  it("refuses a bad lot, tick or stop with 422, and stores nothing", async () => {
    const trader = await petrobrasTrader();
    for (const [code, ...order] of [
      ["tick_size", 1, WDO, 5400.3],
      ["tick_size", 1, WIN, 120003],
      ["lot_size", 150, "PETR4"],
      ["fractional_limit", 100, "PETR4F"],
      ["not_tradable", 1, "WINFUT"],
      ["stop_side", 100, "PETR4", 37.6, { stopPrice: 37.52 }],
      ["stop_limit_side", 100, "PETR4", 37.55, { stopPrice: 37.6 }],
    ]) {
      expect(await trader.send("buy", ...order)).toMatchObject({ status: 422, body: { code } });
    }
    expect(await trader.orders()).toEqual([]);
  });

  it("accepts prices on the tick, whatever floats make of them", async () => {
    const trader = await petrobrasTrader();
    await trader.pin(WDO, 5410);
    expect(await trader.sell(100, "PETR4", 37.51 + 0.01)).toMatchObject({ status: "open", price: 37.52 });
    expect(await trader.buy(1, WDO, 5400.5)).toMatchObject({ status: "open", price: 5400.5 });
  });

  it("stores as rejected what risk refuses, but never an exit", async () => {
    const trader = await petrobrasTrader();
    await trader.pin(WIN, 200000);
    expect(await trader.buy(501, WIN)).toMatchObject({ status: "rejected", reasonCode: "size_cap" });
    expect(await trader.buy(1, WIN, 170000)).toMatchObject({ reasonCode: "price_collar" });
    expect(await trader.buy(1, "WINZ26", 200000)).toMatchObject({ reasonCode: "expired_contract" });
    expect(await trader.modify(await trader.buy(1, WIN, 199000), { qty: 501 })).toMatchObject({
      code: "size_cap",
    });

    await trader.buy(500, WIN);
    await trader.buy(500, WIN);
    expect(await trader.sell(1000, WIN, 250000)).toMatchObject({ status: "open" });
    expect(await trader.sell(1000, WIN, 150000, { stopPrice: 160000 })).toMatchObject({ status: "open" });
    expect(await trader.reverse(WIN)).toMatchObject([{ reasonCode: "size_cap" }]);
    expect(await trader.flatten(WIN)).toMatchObject([{ qty: 1000, status: "filled" }]);
  });

  it("bounds working orders, and leaves room for an exit", async () => {
    const trader = await petrobrasTrader();
    await trader.buy(100, "PETR4");
    for (let round = 0; round < 10; round++) {
      await Promise.all(Array.from({ length: 50 }, () => trader.buy(100, "PETR4", 37)));
    }
    expect(await trader.buy(100, "PETR4", 37)).toMatchObject({ code: "too_many_orders" });
    expect(await trader.sell(100, "PETR4", 38)).toMatchObject({ status: "open" });
    expect(await trader.cancelAll("PETR4")).toHaveLength(501);
  });

  it("lets a user without a licence only cancel and close", async () => {
    const trader = await petrobrasTrader();
    const first = await trader.buy(300, "PETR4");
    const resting = await trader.buy(100, "PETR4", 37);
    const lapsed = { licenceUntilMs: Date.now() - DAY_MS };
    await server.services.db.updateTable("users").set(lapsed).where("id", "=", trader.id).execute();

    expect(await trader.send("buy", 100, "PETR4")).toMatchObject({
      status: 403,
      body: { code: "licence_required" },
    });
    expect(await trader.sell(400, "PETR4")).toMatchObject({ code: "licence_required" });
    expect(await trader.reverse("PETR4")).toMatchObject({ code: "licence_required" });
    expect(await trader.buy(300, "PETR4", undefined, { clientId: first.clientId })).toEqual(first);
    expect(await trader.cancel(resting)).toMatchObject({ status: "cancelled" });
    expect(await trader.sell(100, "PETR4")).toMatchObject({ status: "filled" });
    expect(await trader.flatten("PETR4")).toMatchObject([{ qty: 200, status: "filled" }]);
  });
});

describe("the simulator", () => {
  it("fills a resting limit only on a book trade beyond its price, and says so on the stream", async () => {
    const trader = await petrobrasTrader();
    const stream = await trader.stream();
    await expect.poll(() => stream.ofType("ready")).toHaveLength(1);
    const order = await trader.buy(100, "PETR4", 37.5);
    await trader.print("PETR4", 37.5);
    for (const agg of ["direct", "rlp"]) await trader.print("PETR4", 37.4, { agg });
    expect(await trader.order(order)).toMatchObject({ status: "open" });

    server.bridge.trade("PETR4", 37.49);
    server.bridge.trade("PETR4", 37.6);
    await expect.poll(() => stream.ofType("position")).toMatchObject([{ qty: 100, avgPrice: 37.5 }]);
    expect(stream.ofType("order")).toMatchObject([
      { id: order.id, status: "open", revision: 1, fills: [] },
      { id: order.id, status: "filled", revision: 2, fills: [{ price: 37.5, qty: 100 }] },
    ]);
  });

  it("fills a limit that is marketable when placed or moved at the best opposite price", async () => {
    const trader = await petrobrasTrader();
    expect(await trader.buy(100, "PETR4", 37.9)).toMatchObject({ avgFillPrice: 37.52 });
    const moved = await trader.modify(await trader.sell(100, "PETR4", 38), { price: 37.4 });
    expect(moved).toMatchObject({ status: "filled", avgFillPrice: 37.51 });
    expect(await trader.cancel(moved)).toMatchObject({ code: "not_working" });
  });

  it("fills nothing on a crossed or an empty book", async () => {
    const trader = await startTrader(server);
    await trader.pin("VALE3", 61, 60);
    expect(await trader.buy(100, "VALE3")).toMatchObject({ reasonCode: "auction" });
    expect(await trader.buy(100, "ITUB4")).toMatchObject({ reasonCode: "no_price" });
    const order = await trader.buy(100, "VALE3", 62);
    await trader.print("VALE3", 60.5);
    expect(await trader.order(order)).toMatchObject({ status: "open" });
  });

  it("warns of a stop that the market jumped, and works it as a limit from then on", async () => {
    const trader = await startTrader(server);
    const stream = await trader.stream();
    await expect.poll(() => stream.ofType("ready")).toHaveLength(1);
    await trader.pin(WIN, 200000);
    const jumped = await trader.sell(1, WIN, 199850, { stopPrice: 199900 });
    const wide = await trader.sell(1, WIN, 199500, { stopPrice: 199900 });
    await trader.print(WIN, 199700);
    expect(await trader.order(jumped)).toMatchObject({ status: "open", isTriggered: true, filledQty: 0 });
    expect(await trader.order(wide)).toMatchObject({ status: "filled", avgFillPrice: 199700 });
    await expect
      .poll(() => stream.ofType("notice"))
      .toMatchObject([{ code: "stop_jumped", orderId: jumped.id }]);
    await trader.print(WIN, 199855);
    expect(await trader.order(jumped)).toMatchObject({ status: "filled", avgFillPrice: 199850 });
  });

  it("fills a jumped stop on the very next trade of a burst", async () => {
    const trader = await startTrader(server);
    await trader.pin(WIN, 200000);
    const stop = await trader.sell(1, WIN, 199850, { stopPrice: 199900 });
    const trade = (p) => ({ t: "trade", s: WIN, p, q: 1, bb: "3", sb: "8", agg: "sell" });
    server.bridge.send(...[199700, 199900, 199700, 199900].map(trade));
    await trader.print(WIN, 199700);
    expect(await trader.order(stop)).toMatchObject({ status: "filled", filledQty: 1 });
  });

  it("places a cross as two legs, which are cancelled together", async () => {
    const trader = await startTrader(server);
    await trader.pin("PETR4", 37.4, 37.6);
    const legs = await trader.cross({ symbol: "PETR4", qty: 100, price: 37.5 });
    expect(legs).toMatchObject(["buy", "sell"].map((side) => ({ side, isCross: true, status: "open" })));
    await trader.cancel(legs[0]);
    expect(await trader.orders()).toMatchObject([{ status: "cancelled" }, { status: "cancelled" }]);
  });
});

describe("a repeated clientId", () => {
  it("makes one order when the repeats come together, and after a reset", async () => {
    const trader = await petrobrasTrader();
    const repeat = () => trader.buy(100, "PETR4", undefined, { clientId: "once" });
    const answers = await Promise.all(Array.from({ length: 20 }, repeat));
    expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
    expect(await trader.positions()).toMatchObject([{ qty: 100 }]);
    expect((await trader.get("/orders?mode=sim&clientId=once")).body).toEqual([answers[0]]);

    await trader.buy(100, "PETR4", 37.4);
    await trader.post("/simulator/reset");
    expect(await repeat()).toEqual(answers[0]);
    await trader.print("PETR4", 37);
    expect(await trader.account()).toMatchObject({ orders: [], fills: [], positions: [] });
  });

  it("does not close or turn a position a second time", async () => {
    const trader = await petrobrasTrader();
    await trader.flatten("PETR4", { clientId: "nothing-to-close" });
    await trader.buy(100, "PETR4");
    expect(await trader.flatten("PETR4", { clientId: "nothing-to-close" })).toEqual([]);
    const turned = await trader.reverse("PETR4", { clientId: "turn" });
    expect(await trader.reverse("PETR4", { clientId: "turn" })).toEqual(turned);
    expect(await trader.positions()).toMatchObject([{ qty: -100 }]);
  });
});

describe("accounts", () => {
  it("hides one user's orders from another, who may use the same clientId", async () => {
    const [owner, other] = [await petrobrasTrader(), await startTrader(server)];
    const stream = await other.stream();
    await expect.poll(() => stream.ofType("ready")).toHaveLength(1);
    const order = await owner.buy(100, "PETR4", 37, { clientId: "shared" });
    expect((await other.delete(`/orders/${order.id}`)).status).toBe(404);
    expect((await other.patch(`/orders/${order.id}`, { qty: 200 })).status).toBe(404);
    expect(await other.cancelAll()).toEqual([]);
    const own = await other.buy(200, "PETR4", 37, { clientId: "shared" });
    await expect.poll(() => stream.ofType("order")).toMatchObject([{ id: own.id, qty: 200 }]);
    expect(await owner.orders()).toEqual([order]);
  });

  it("refuses real orders without a broker, and never simulates them", async () => {
    const real = await petrobrasTrader("real");
    expect(await real.buy(100, "PETR4")).toMatchObject({ status: "rejected", reasonCode: "no_broker" });
    expect(await real.cross({ symbol: "PETR4", qty: 100, price: 37.5 })).toMatchObject([
      { reasonCode: "self_trade" },
      { reasonCode: "self_trade" },
    ]);
    expect(await asTrader(real, "sim").orders()).toEqual([]);
    await asTrader(real, "sim").buy(100, "PETR4");
    expect(await real.account()).toMatchObject({ blockedBy: "no_broker", fills: [], positions: [] });
  });

  it("exports both modes, and erases all but the records of real orders", async () => {
    const trader = await petrobrasTrader();
    await trader.buy(100, "PETR4");
    await asTrader(trader, "real").buy(100, "PETR4");
    const data = server.services.personalData.find(({ name }) => name === "trading");
    expect(await data.export(trader.id)).toContainEqual(
      expect.objectContaining({ mode: "sim", fills: [expect.objectContaining({ price: 37.52 })] }),
    );
    await data.assertErasable(trader.id);
    await data.erase(trader.id);
    await server.services.db.deleteFrom("users").where("id", "=", trader.id).execute();
    expect(await data.export(trader.id)).toMatchObject([{ mode: "real", orders: [{ status: "rejected" }] }]);
  });
});
