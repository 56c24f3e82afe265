import { describe, expect, it } from "vitest";

/**
 * What every venue must do, seen over HTTP. `setUp` gives a new `asTrader` in a market where PETR4 is 37.51 to
 * 37.52, and `tradeThrough(price)`, which makes the market trade at that price.
 */
export function describeVenueContract(name: string, setUp) {
  const becomes = (trader, order, fields) => expect.poll(() => trader.order(order)).toMatchObject(fields);
  const holds = (trader, fields) => expect.poll(() => trader.position("PETR4")).toMatchObject(fields);

  async function withRestingBuy() {
    const venue = await setUp();
    const order = await venue.trader.buy(100, "PETR4", 37.4);
    await becomes(venue.trader, order, { status: "open", filledQty: 0 });
    return { ...venue, order };
  }

  describe(`${name} as a venue`, () => {
    it("fills a market order at the best opposite price", async () => {
      const { trader } = await setUp();
      await becomes(trader, await trader.buy(100, "PETR4"), { status: "filled", avgFillPrice: 37.52 });
      await holds(trader, { qty: 100, avgPrice: 37.52 });
      expect((await trader.account()).fills).toMatchObject([{ side: "buy", qty: 100, price: 37.52 }]);
    });

    it("fills a resting limit at its own price", async () => {
      const { trader, order, tradeThrough } = await withRestingBuy();
      await tradeThrough(37.38);
      await becomes(trader, order, { status: "filled", avgFillPrice: 37.4 });
    });

    it("works a modified order on its new terms", async () => {
      const { trader, order, tradeThrough } = await withRestingBuy();
      await trader.modify(order, { price: 37.45, qty: 200 });
      await becomes(trader, order, { status: "open", price: 37.45, qty: 200 });
      await tradeThrough(37.44);
      await becomes(trader, order, { status: "filled", filledQty: 200, avgFillPrice: 37.45 });
    });

    it("never fills a cancelled order", async () => {
      const { trader, order, tradeThrough } = await withRestingBuy();
      const witness = await trader.buy(100, "PETR4", 37.39);
      await trader.cancel(order);
      await becomes(trader, order, { status: "cancelled" });
      await tradeThrough(37.3);
      await becomes(trader, witness, { status: "filled" });
      await holds(trader, { qty: 100 });
    });

    it("cancels a symbol's orders and closes its position once, however often it is asked", async () => {
      const { trader, order } = await withRestingBuy();
      await becomes(trader, await trader.buy(200, "PETR4"), { status: "filled" });
      await Promise.all([trader.flatten("PETR4"), trader.flatten("PETR4")]);
      await holds(trader, { qty: 0, realizedDayPnl: -2 });
      await becomes(trader, order, { status: "cancelled", reasonCode: "flattened" });
      expect(await trader.orders()).toHaveLength(3);
    });

    it("reverses a position", async () => {
      const { trader } = await setUp();
      await becomes(trader, await trader.buy(100, "PETR4"), { status: "filled" });
      await trader.reverse("PETR4");
      await holds(trader, { qty: -100, avgPrice: 37.51 });
    });
  });
}
