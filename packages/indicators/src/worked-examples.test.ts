import { brasilia, toPrice } from "@pregao/core";
import { describe, expect, it } from "vitest";
import { BarColumns } from "./index";
import { makeBars, run, start } from "./testing/run";

const _ = null;
/** Bars that reach one point either side of their close. */
const around = (...closes: number[]) => closes.map((close) => ({ close, high: close + 1, low: close - 1 }));

it("RSI(2) of 10, 11, 10, 12 is 83.33", () => {
  expect(run("rsi:2", [10, 11, 10, 12]).rsi).toEqual([_, _, 50, 83.3333]);
});

describe("stops", () => {
  it("HiLo follows the earlier bars' averages, and flips only on a close beyond them", () => {
    expect(run("hilo:2", around(10, 10, 12, 10, 8, 9))).toEqual({
      buy: [_, _, 9, 10, _, _],
      sell: [_, _, _, _, 12, 10],
    });
  });

  // The true ranges are 2, 2, 2, 5, 2 and 6.
  const swing = around(10, 11, 12, 11, 7, 6, 11);

  it("the ATR stop only tightens, until a close crosses it", () => {
    expect(run("atrstop:1,1", swing)).toEqual({ buy: [_, 9, 10, 10, _, _, 5], sell: [_, _, _, _, 12, 8, _] });
  });

  it("SuperTrend starts on the selling side and holds its tightest band", () => {
    expect(run("supertrend:1,1", swing)).toEqual({
      buy: [_, _, _, _, _, _, 5],
      sell: [_, 13, 13, 13, 12, 8, _],
    });
  });
});

describe("patterns", () => {
  it("a Darvas box appears once a new high has held", () => {
    expect(run("darvas:2,2", around(10, 10, 13, 12, 9, 15, 16, 14, 15))).toEqual({
      top: [_, _, _, _, 14, 14, 14, 14, 17],
      bottom: [_, _, _, _, 8, 8, 8, 8, 13],
    });
  });

  it("a swing is reported when confirmed, once for a level top, and drawn back at its bar", () => {
    expect(run("swings:1", around(10, 12, 12, 9, 11))).toEqual({
      top: [_, _, 13, _, _],
      bottom: [_, _, _, _, 8],
    });
    expect(start("swings:1", new BarColumns()).shifts).toEqual([-1, -1]);
  });

  it("a Weis wave adds up quantity until two closes go against it", () => {
    expect(run("weis:2", [10, 11, 10, 12, 11, 10, 10])).toEqual({
      up: [_, 100, 200, 300, 400, _, _],
      down: [_, _, _, _, _, 100, 200],
    });
  });

  it("Ichimoku draws its cloud ahead and its lagging line behind", () => {
    expect(start("ichimoku", new BarColumns()).shifts).toEqual([0, 0, 26, 26, -26]);
  });
});

describe("VWAP", () => {
  const twoDays = [10, { at: "2027-01-05 09:00", close: 20 }, { close: 22, qty: 300 }];

  it("starts again each day", () => {
    expect(run("vwap", twoDays).vwap).toEqual([10, 20, 21.5]);
  });

  it("has bands at the weighted deviation", () => {
    // The variance is (100 * 1.5² + 300 * 0.5²) / 400 = 0.75.
    expect(run("vwapbands", twoDays)).toMatchObject({ upper1: [10, 20, 22.366], lower2: [10, 20, 19.7679] });
  });

  it("prefers a bar's turnover to its typical price, and waits for the first trade", () => {
    const bars = [
      { close: 9, qty: 0 },
      { high: 13, low: 10, close: 10, turnover: 1200 },
      { high: 13, low: 10, close: 10 },
    ];
    expect(run("vwap", bars).vwap).toEqual([_, 12, 11.5]);
  });

  it("turns the day, week and month at Brasília's midnight", () => {
    const bars = [
      { at: "2027-03-28 23:30", close: 10 },
      { at: "2027-03-29 00:30", close: 20 },
      { at: "2027-03-31 20:30", close: 30 },
      { at: "2027-03-31 23:30", close: 40 },
      { at: "2027-04-01 00:30", close: 50 },
    ];
    expect(run("vwap", bars).vwap).toEqual([10, 20, 30, 35, 50]);
    expect(run("vwapweek", bars).vwap).toEqual([10, 20, 25, 30, 35]);
    expect(run("vwapmonth", bars).vwap).toEqual([10, 15, 20, 25, 50]);
  });

  it("runs from an anchor across days", () => {
    const anchorMs = brasilia.instant("2027-01-04", "09:00:30");
    expect(run("avwap", [5, ...twoDays], { anchorMs }).vwap).toEqual([_, 10, 15, 19.2]);
  });
});

describe("volume by price", () => {
  it("finds the busiest price and the 70% around it, each session", () => {
    const bars = [
      { low: 10, high: 10.04, close: 10.02, qty: 500 },
      { close: 10.03, qty: 300 },
      { low: 10.01, high: 10.02, close: 10.02, qty: 200 },
      { at: "2027-01-05 10:00", close: 11 },
    ];
    // From 10.00 up, the quantities are 100, 200, 200, 400 and 100.
    const { poc, high, low } = run("vbp", bars);
    expect([poc, high, low].map((values) => values.slice(2))).toEqual([
      [10.03, 11],
      [10.03, 11],
      [10.01, 11],
    ]);
  });

  it("merges rows when the session outgrows them", () => {
    // Four rows of 0.04 hold 200, 0, 150 and 50.
    const { poc, high, low } = run("vbp:70,4", [
      10,
      10.03,
      { close: 10.09, qty: 150 },
      { close: 10.15, qty: 50 },
    ]);
    expect([poc[3], high[3], low[3]]).toEqual([10.015, 10.11, 10]);
  });
});

describe("session levels", () => {
  const bars = [
    { open: 101, high: 104, low: 100, close: 103 },
    { open: 103, high: 112, low: 102, close: 109 },
    { at: "2027-01-05 09:00", open: 108, high: 110, low: 107, close: 108 },
  ];
  const onSecondDay = (code: string, inputs = {}) =>
    Object.values(run(code, bars, inputs)).map((values) => {
      expect(values.slice(0, 2)).toEqual([_, _]);
      return values[2];
    });
  const figure = (value: number) => new Map([["2027-01-05", value]]);

  it("follow today's open, high and low", () => {
    expect(run("dayopen", bars)).toEqual({ open: [101, 101, 108] });
    expect(run("dayrange", bars)).toEqual({ high: [104, 112, 110], low: [100, 100, 107] });
    expect(run("barcount", bars)).toEqual({ count: [1, 2, 1] });
  });

  it("carry the previous session, with its settlement where known", () => {
    expect(onSecondDay("priorcote")).toEqual([101, 112, 100, 109, _]);
    expect(onSecondDay("priorcote", { priorSettlement: figure(toPrice(108.5)) }).at(-1)).toBe(108.5);
  });

  it("place pivots around (112 + 100 + 109) / 3, with a range of 12", () => {
    expect(onSecondDay("pivot")).toEqual([126, 119, 114, 107, 102, 95, 90]);
    expect(onSecondDay("pivotfib")).toEqual([119, 114.416, 111.584, 107, 102.416, 99.584, 95]);
    expect(onSecondDay("camarilla")).toEqual([115.6, 112.3, 111.2, 110.1, 107, 107.9, 106.8, 105.7, 102.4]);
  });

  it("stay blank where they would rest on a session that is only partly loaded", () => {
    const inputs = { hasOlderBars: true, anchorMs: 0, ptax: new Map([["2027-01-04", 500]]) };
    for (const code of ["vwap", "vbp", "dayopen", "dayrange", "barcount"]) {
      expect(onSecondDay(code, inputs)).toEqual(Object.values(run(code, bars)).map((values) => values[2]));
    }
    for (const code of ["pivot", "vwapweek", "avwap"])
      expect(new Set(onSecondDay(code, inputs))).toEqual(new Set([_]));
    expect(run("ptax", bars, inputs).ptax).toEqual([5, 5, _]);
  });

  it("show a given figure only on its own session", () => {
    expect(onSecondDay("settlement", { priorSettlement: figure(toPrice(108.5)) })).toEqual([108.5]);
    expect(onSecondDay("ptax", { ptax: figure(toPrice(5412.3)) })).toEqual([5412.3]);
    expect(onSecondDay("openinterest", { openInterest: figure(900_000) })).toEqual([900_000]);
  });
});

describe("volume and order flow", () => {
  const bars = [
    { close: 10, buyQty: 70, sellQty: 30, tradeCount: 4, turnover: 1000 },
    { close: 10, qty: 50 },
    { close: 10, buyQty: 10, sellQty: 80, tradeCount: 2, turnover: 1010 },
    { at: "2027-01-05 09:00", close: 10, buyQty: 60, sellQty: 40, tradeCount: 9, turnover: 990 },
  ];

  it("leave a gap where a bar's source does not give the figure", () => {
    expect(run("volume", bars).volume).toEqual([100, 50, 100, 100]);
    expect(run("trades", bars).trades).toEqual([4, _, 2, 9]);
    expect(run("turnover", bars, { reaisPerPoint: 0.2 }).turnover).toEqual([200, _, 202, 198]);
    expect(run("buyvolume", bars).buy).toEqual([70, _, 10, 60]);
    expect(run("sellvolume", bars).sell).toEqual([30, _, 80, 40]);
    expect(run("delta", bars).delta).toEqual([40, _, -70, 20]);
  });

  it("accumulate aggression within the session, and average it over the bars that have it", () => {
    expect(run("cumdelta", bars).cumdelta).toEqual([40, _, -30, 20]);
    expect(run("avgaggression:2", bars)).toEqual({ buy: [_, 70, 10, 35], sell: [_, 30, 80, 60] });
  });

  it("follow one broker's position and prices within the session", () => {
    const times = makeBars(bars).map(({ timeMs }) => timeMs);
    const brokerFlow = new Map([
      [times[0], { buyQty: 10, buyTurnover: toPrice(100), sellQty: 0, sellTurnover: 0 }],
      [times[2], { buyQty: 30, buyTurnover: toPrice(360), sellQty: 5, sellTurnover: toPrice(65) }],
    ]);
    expect(run("brokerbalance", bars, { brokerFlow }).balance).toEqual([10, 10, 35, _]);
    expect(run("brokerprice", bars, { brokerFlow })).toEqual({ buy: [10, 10, 11.5, _], sell: [_, _, 13, _] });
  });
});
