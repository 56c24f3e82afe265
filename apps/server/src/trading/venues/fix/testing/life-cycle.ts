import { describe, expect, it } from "vitest";
import { describeVenueContract } from "../../../testing/venue-contract";
import { becomes, startRealTrader } from "./real-trader";

/** An order's whole life over FIX, whichever engine holds the broker's end of the session. */
export function describeLifeCycle(name: string, server, exchange) {
  async function setUp() {
    exchange.intercept = undefined;
    const trader = await startRealTrader(server);
    async function tradeThrough(price: number) {
      await trader.print("PETR4", price);
      exchange.trade(price);
    }
    async function resting(qty = 300) {
      const order = await trader.buy(qty, "PETR4", 37.4);
      await becomes(trader, order, { status: "open" });
      return [order, exchange.orders.get(order.id)];
    }
    const holds = (qty: number) => expect.poll(async () => (await trader.position("PETR4"))?.qty).toBe(qty);
    const isTold = (code, message) => expect.poll(() => trader.notices).toMatchObject([{ code, message }]);
    return { trader, tradeThrough, resting, holds, isTold };
  }

  /** Takes the next request away from the usual handling. */
  const onNextRequest = (answer) => {
    exchange.intercept = (request) => {
      exchange.intercept = undefined;
      answer(request);
      return true;
    };
  };

  describeVenueContract(name, setUp);

  describe(`Reports through ${name}`, () => {
    it("counts a fill that comes before its acknowledgement", async () => {
      const { trader, holds } = await setUp();
      onNextRequest((request) => {
        const order = exchange.open(request);
        exchange.fill(order, 37.4, 100);
        exchange.report(order, "0");
        exchange.fill(order, 37.38, 100);
      });
      const order = await trader.buy(300, "PETR4", 37.4);
      await becomes(trader, order, { status: "partially_filled", filledQty: 200, avgFillPrice: 37.39 });
      await holds(200);
    });

    it("counts a fill once when it is reported twice under different numbers", async () => {
      const { trader, resting, holds } = await setUp();
      const [order, atBroker] = await resting();
      exchange.fill(atBroker, 37.4, 100);
      exchange.send("8", atBroker.lastReport);
      exchange.end(atBroker, "C");
      await becomes(trader, order, { status: "cancelled", reasonCode: "expired", filledQty: 100 });
      await holds(100);
    });

    it.each([
      ["an execution report", (request, text) => exchange.end(exchange.open(request), "8", { 58: text })],
      [
        "a business reject",
        (request, text) =>
          exchange.send("j", [
            [45, request.text(34)],
            [372, "D"],
            [380, 0],
            [58, text],
          ]),
      ],
      [
        "a session reject",
        (request, text) =>
          exchange.send("3", [
            [45, request.text(34)],
            [373, 5],
            [58, text],
          ]),
      ],
    ])("keeps the broker's reason for an order refused by %s", async (_kind, refuse) => {
      const { trader } = await setUp();
      const text = "Limite de crédito excedido";
      onNextRequest((request) => refuse(request, text));
      await becomes(trader, await trader.buy(100, "PETR4"), { status: "rejected", rejectReason: text });
    });

    it("leaves an order on its old terms when a replace is refused", async () => {
      const { trader, resting, isTold } = await setUp();
      const [order] = await resting();
      onNextRequest((request) => exchange.refuse(request, "Outside the price band"));
      await trader.modify(order, { price: 37.3 });
      await isTold("modify_refused", "Outside the price band");
      await becomes(trader, order, { status: "open", price: 37.4 });
      await trader.cancel(order);
      await becomes(trader, order, { status: "cancelled" });
    });

    it("leaves an order working when a cancel is refused", async () => {
      const { trader, resting, isTold } = await setUp();
      const [order] = await resting();
      onNextRequest((request) => exchange.refuse(request, "No cancels during the call"));
      await trader.cancel(order);
      await isTold("cancel_refused", "No cancels during the call");
      await becomes(trader, order, { status: "open" });
    });

    it("cancels an order whose replace was accepted while the cancel travelled", async () => {
      const { trader, resting } = await setUp();
      const [order, atBroker] = await resting();
      const waiting = [];
      exchange.intercept = (request) => waiting.push(request);
      await trader.modify(order, { price: 37.3 });
      await trader.cancel(order);
      await expect.poll(() => waiting.length).toBe(2);
      exchange.intercept = undefined;
      for (const request of waiting) exchange.handle(request);
      await becomes(trader, order, { status: "cancelled", price: 37.3 });
      expect([atBroker.end, trader.notices]).toEqual(["4", []]);
    });

    it("moves a part-filled order and keeps its remainder working", async () => {
      const { trader, resting } = await setUp();
      const [order, atBroker] = await resting();
      exchange.fill(atBroker, 37.4, 100);
      await becomes(trader, order, { filledQty: 100 });
      for (const price of [37.41, 37.42, 37.43]) await trader.modify(order, { price });
      await becomes(trader, order, { status: "partially_filled", price: 37.43, qty: 300 });
      expect(atBroker).toMatchObject({ price: 37.43, qty: 300, filledQty: 100 });
    });

    it("takes a restatement and a cancel that it did not ask for, named only by the broker's id", async () => {
      const { trader, resting } = await setUp();
      const [order, atBroker] = await resting();
      exchange.report(Object.assign(atBroker, { qty: 200 }), "D", { 11: undefined });
      await becomes(trader, order, { status: "open", qty: 200 });
      exchange.end(atBroker, "4", { 11: undefined, 378: 201 });
      await becomes(trader, order, {
        status: "cancelled",
        rejectReason: "Cancelled by the broker's risk control.",
      });
    });

    it("undoes a busted fill, and reprices a corrected one", async () => {
      const { trader, resting, holds } = await setUp();
      const [, atBroker] = await resting();
      const first = exchange.fill(atBroker, 37.4, 100);
      const second = exchange.fill(atBroker, 37.4, 200);
      exchange.report(atBroker, "H", { 19: first, 75: "20270107" });
      await holds(200);
      exchange.report(atBroker, "G", { 19: second, 31: 37.35, 32: 200 });
      await expect.poll(() => trader.position("PETR4")).toMatchObject({ qty: 200, avgPrice: 37.35 });
    });

    it("shows a stop as triggered, warns that it was jumped, and moves it as a limit", async () => {
      const { trader, tradeThrough } = await setUp();
      const order = await trader.sell(100, "PETR4", 37.25, { stopPrice: 37.3 });
      await becomes(trader, order, { status: "open", isTriggered: false });
      await tradeThrough(37.1);
      await becomes(trader, order, { status: "open", isTriggered: true });
      expect(trader.notices).toMatchObject([{ code: "stop_jumped" }]);
      await trader.modify(order, { price: 37.2 });
      await becomes(trader, order, { status: "filled" });
    });

    it("works a bracket at the broker: its exits follow the fills, and one cancels the other", async () => {
      const { trader, tradeThrough, holds } = await setUp();
      const exits = () =>
        exchange.live
          .filter(({ account, side }) => account === trader.brokerAccount && side === "2")
          .map(({ qty, price, stopPrice }) => ({ qty, price, stopPrice }));
      const covering = (qty) => [
        { qty, price: 37.2, stopPrice: 37.3 },
        { qty, price: 37.6, stopPrice: undefined },
      ];
      const entry = await trader.buy(500, "PETR4", 37.4, { bracket: { targetTicks: 20, stopTicks: 10 } });
      await becomes(trader, entry, { status: "open" });
      exchange.fill(exchange.orders.get(entry.id), 37.4, 200);
      await expect.poll(exits).toEqual(covering(200));
      exchange.fill(exchange.orders.get(entry.id), 37.4, 300);
      await expect.poll(exits).toEqual(covering(500));
      await tradeThrough(37.61);
      await holds(0);
      await expect.poll(exits).toEqual([]);
    });

    it("trails a stop at the broker across a restart, with no client connected", async () => {
      const { trader, tradeThrough, holds } = await setUp();
      const stops = () =>
        exchange.live
          .filter(({ account }) => account === trader.brokerAccount)
          .map(({ stopPrice }) => stopPrice);
      await trader.buy(100, "PETR4", undefined, { bracket: { trailTicks: 10 } });
      await expect.poll(stops).toEqual([37.42]);
      await server.restart();
      server.bridge.trade("PETR4", 37.8);
      await expect.poll(stops).toEqual([37.7]);
      await tradeThrough(37.69);
      await holds(0);
    });

    it("closes the excess at once when both exits fill in a race", async () => {
      const { trader } = await setUp();
      const own = () => exchange.live.filter(({ account }) => account === trader.brokerAccount);
      await trader.buy(100, "PETR4", undefined, { bracket: { targetTicks: 20, stopTicks: 10 } });
      await expect.poll(own).toHaveLength(2);
      for (const exit of own()) exchange.fill(exit, exit.price);
      await expect.poll(() => exchange.position(trader.brokerAccount)).toBe(0);
      await expect
        .poll(() => trader.account())
        .toMatchObject({ positions: [{ qty: 0 }], fills: { length: 4 } });
      expect(trader.notices).toContainEqual(expect.objectContaining({ code: "excess_closed" }));
    });
  });
}
