import fc from "fast-check";
import { expect, test } from "vitest";
import { describeInstrument } from "../exchange";
import { applyFill, flatPosition } from "../trading";
import { toMoney, toPrice } from "../units";
import { DayTrades, estimateTax, RoundTrips, Summary } from ".";

const fill = (side: string, qty: number, decimal: number, more = {}) => {
  const price = toPrice(decimal);
  return {
    symbol: "PETR4",
    side,
    qty,
    price,
    low: price,
    high: price,
    time: 0,
    day: "2027-01-06",
    fee: 0,
    ...more,
  };
};
const dayTrade = (day: string, gain: number, symbol = "PETR4") => [
  fill("buy", 100, 50, { day, symbol }),
  fill("sell", 100, 50 + gain / 100, { day, symbol }),
];

function fed(reader, fills) {
  for (const each of fills) reader.add(each);
  return reader;
}
const roundTripsOf = (fills) => fed(new RoundTrips(), fills).finished;
const taxOn = (fills) => estimateTax(fed(new DayTrades(), fills));

test("a fill through zero ends one round trip and begins the next, each with its excursions", () => {
  const fills = [
    fill("buy", 100, 10, { fee: 100 }),
    fill("sell", 300, 11, { fee: 300, low: 950, high: 1120 }),
    fill("buy", 200, 11.5, { low: 1090, high: 1150 }),
  ];
  expect(roundTripsOf(fills)).toMatchObject([
    { side: "buy", qty: 100, gross: toMoney(100), fees: 200, best: toMoney(120), worst: toMoney(-50) },
    { side: "sell", qty: 200, gross: toMoney(-100), fees: 200, best: toMoney(20), worst: toMoney(-100) },
  ]);
});

function summaryOf(trips) {
  const summary = new Summary();
  for (const trip of trips) summary.add(trip);
  return summary;
}

const statisticsOf = (trips) => summaryOf(trips).statistics().total;

test("statistics", () => {
  const trips = roundTripsOf([300, -100, -100, 100].flatMap((gain) => dayTrade("2027-01-06", gain)));
  expect(statisticsOf(trips)).toMatchObject({
    net: toMoney(200),
    winRate: 0.5,
    payoff: 2,
    profitFactor: 2,
    maxDrawdown: toMoney(200),
  });
  expect(summaryOf(trips).equityCurve(2)).toEqual([0, 200, 200].map(toMoney));
  expect(summaryOf(trips).equityCurve(9)).toEqual([0, 300, 200, 100, 200].map(toMoney));
  expect(statisticsOf([])).toMatchObject({ trips: 0, winRate: null, payoff: null, profitFactor: null });
});

test("once flat, round trips and day trades both add up to the account's realised result", () => {
  const random = fc.tuple(
    fc.constantFrom("buy", "sell"),
    fc.integer({ min: 1, max: 9 }),
    fc.integer({ min: 900, max: 1100 }),
  );
  fc.assert(
    fc.property(fc.array(random, { minLength: 1 }), (rows) => {
      const fills = rows.map(([side, qty, price]) => fill(side, qty * 100, price / 100));
      const settle = () =>
        fills.reduce(
          (held, each) => applyFill(held, describeInstrument("PETR4"), each),
          flatPosition("PETR4"),
        );
      const { qty } = settle();
      if (qty !== 0) fills.push(fill(qty > 0 ? "sell" : "buy", Math.abs(qty), 10));
      expect([statisticsOf(roundTripsOf(fills)).gross, taxOn(fills)[0].result]).toEqual([
        settle().realizedDayPnl,
        settle().realizedDayPnl,
      ]);
    }),
  );
});

test("only what is bought and sold on one day is a day trade", () => {
  const fills = [fill("buy", 300, 10), fill("sell", 200, 11), fill("sell", 100, 15, { day: "2027-01-07" })];
  expect(taxOn(fills)).toMatchObject([
    {
      result: toMoney(200),
      tax: toMoney(40),
      withheld: toMoney(2),
      darf: toMoney(38),
      dueDate: "2027-02-26",
    },
  ]);
});

test("losses carry forward, a small DARF rolls on, and FIIs stay apart", () => {
  const fills = [
    ...dayTrade("2027-01-06", -500),
    ...dayTrade("2027-01-07", 40, "HGLG11"),
    ...dayTrade("2027-02-03", 1500),
  ];
  expect(taxOn(fills)).toMatchObject([
    { lossCarried: toMoney(500), tax: toMoney(8), darf: 0 },
    {
      lossCarried: 0,
      tax: toMoney(200),
      withheld: toMoney(15),
      darf: toMoney(185 + 7.6),
      dueDate: "2027-03-31",
    },
  ]);
});
