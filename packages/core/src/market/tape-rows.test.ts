import fc from "fast-check";
import { expect, test } from "vitest";
import { AGGRESSORS } from "./market-data";
import { SEVERAL_BROKERS, TAPE_VIEWS, TapeRows } from "./tape-rows";

function rowsOf(view, minQty: number, trades: object[]) {
  const rows = new TapeRows(view, minQty);
  for (const trade of trades)
    rows.add({ timeMs: 0, price: 3752, qty: 100, buyBroker: 3, sellBroker: 8, aggressor: "buy", ...trade });
  return rows.latest();
}

test("grouping comes before the minimum quantity", () => {
  const trades = [{ timeMs: 10 }, { timeMs: 500, sellBroker: 72 }, { timeMs: 999 }, { timeMs: 1000 }];
  expect(rowsOf("grouped", 300, trades)).toMatchObject([
    { qty: 300, buyBroker: 3, sellBroker: SEVERAL_BROKERS },
  ]);
  expect(rowsOf("analytic", 300, trades)).toEqual([]);
});

test("only consecutive trades are grouped", () => {
  expect(rowsOf("grouped", 1, [{}, { aggressor: "sell" }, {}, { price: 3753 }])).toHaveLength(4);
});

test("an original order spans prices, but not brokers, milliseconds or RLP", () => {
  const trades = [{}, { price: 3753, sellBroker: 72 }, { buyBroker: 85 }, { buyBroker: 85, timeMs: 1 }];
  expect(rowsOf("original", 1, trades).map(({ qty, price }) => [qty, price])).toEqual([
    [100, 3752],
    [100, 3752],
    [200, 3753],
  ]);
  expect(rowsOf("original", 1, [{ aggressor: "rlp" }, { aggressor: "rlp" }])).toHaveLength(2);
});

test("no view loses or invents quantity", () => {
  const trade = fc.record({
    timeMs: fc.nat(2),
    price: fc.nat(1),
    qty: fc.integer({ min: 1, max: 900 }),
    aggressor: fc.constantFrom(...AGGRESSORS),
  });
  const total = (trades) => trades.reduce((sum, { qty }) => sum + qty, 0);
  fc.assert(
    fc.property(fc.constantFrom(...TAPE_VIEWS), fc.array(trade, { size: "medium" }), (view, trades) => {
      expect(total(rowsOf(view, 1, trades))).toBe(total(trades));
    }),
  );
});
