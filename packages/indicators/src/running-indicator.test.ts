import { type Bar, brasilia, HOUR_MS, MINUTE_MS } from "@pregao/core";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { BarColumns, INDICATORS, type IndicatorDefinition, RunningIndicator } from "./index";
import { inputsFor, makeBars, start } from "./testing/run";

const move = fc.oneof(fc.constant(0), fc.integer({ min: -3, max: 3 }), fc.integer({ min: -200, max: 200 }));
const trade = fc.record({ move, qty: fc.nat(5), isBuy: fc.boolean() });
const barPlan = fc.record({
  gapMs: fc.constantFrom(MINUTE_MS, MINUTE_MS, MINUTE_MS, MINUTE_MS, 7 * HOUR_MS, 100 * HOUR_MS),
  trades: fc.array(trade, { minLength: 1, maxLength: 3 }),
});

/** For each bar, what it looked like after each of its trades. */
const formingBars = fc.array(barPlan, { minLength: 90, maxLength: 130 }).map((plans) => {
  let timeMs = brasilia.instant("2027-01-25", "09:00");
  let price = 100_000;
  return plans.map(({ gapMs, trades }) => {
    timeMs += gapMs;
    let bar: Bar | undefined;
    return trades.map(({ move, qty, isBuy }) => {
      price += move;
      bar = {
        timeMs,
        open: bar?.open ?? price,
        high: Math.max(bar?.high ?? price, price),
        low: Math.min(bar?.low ?? price, price),
        close: price,
        qty: (bar?.qty ?? 0) + qty,
        buyQty: (bar?.buyQty ?? 0) + (isBuy ? qty : 0),
        sellQty: (bar?.sellQty ?? 0) + (isBuy ? 0 : qty),
        tradeCount: (bar?.tradeCount ?? 0) + 1,
        turnover: (bar?.turnover ?? 0) + price * qty,
      };
      return bar;
    });
  });
});

const someParams = ({ params }: IndicatorDefinition) =>
  fc.record(
    Object.fromEntries(
      params.map(({ key, min, max, default: usual }) => [
        key,
        fc.constantFrom(usual, min, Math.min(min + 2, max)),
      ]),
    ),
  );

const lastValues = ({ outputs }: RunningIndicator) => outputs.map((values) => values.at(-1));

describe.each(INDICATORS)("$code", (definition) => {
  it("streams with a changing last bar exactly as it computes afresh", () => {
    const property = fc.property(
      formingBars,
      someParams(definition),
      fc.nat(40),
      (history, params, loaded) => {
        const closed = history.map((versions) => versions.at(-1));
        const inputs = inputsFor(closed);
        const fresh = (bars: Bar[]) =>
          new RunningIndicator(definition, BarColumns.from(bars), params, inputs);
        const columns = BarColumns.from(closed.slice(0, loaded));
        const live = new RunningIndicator(definition, columns, params, inputs);
        for (let i = loaded; i < history.length; i++) {
          // A first version far from the true one shows whatever a replaced bar leaves behind.
          columns.append({ ...closed[i], high: closed[i].high + 900, low: closed[i].low - 900, qty: 77 });
          for (const version of history[i]) {
            // Some bars go by with no update at all, as when frames are dropped.
            if (i % 7 !== 3) live.update();
            columns.replaceLast(version);
          }
          if (i % 20 !== 0) continue;
          live.update();
          expect(lastValues(live)).toEqual(lastValues(fresh(closed.slice(0, i + 1))));
        }
        live.update();
        expect(live.outputs).toEqual(fresh(closed).outputs);
        for (const values of live.outputs)
          expect(values.some((value) => Math.abs(value) === Infinity)).toBe(false);
      },
    );
    fc.assert(property, { numRuns: 5, endOnFailure: true });
  });

  it("reads only recent bars on a tick", () => {
    const bars = makeBars(Array.from({ length: 500 }, (_, i) => 100 + ((i * 37) % 23)));
    const columns = BarColumns.from(bars);
    const live = new RunningIndicator(definition, columns, {}, inputsFor(bars));
    const before = lastValues(live);
    for (const column of [columns.open, columns.high, columns.low, columns.close, columns.qty, columns.day]) {
      column.fill(Number.NaN, 0, 400);
    }
    expect(live.update()).toBe(499);
    expect(lastValues(live)).toEqual(before);
  });
});

it("keeps its values when the columns outgrow their first size", () => {
  const bars = makeBars(Array.from({ length: 1200 }, (_, i) => 100 + ((i * 37) % 23)));
  const columns = new BarColumns();
  const live = start("bbands:300", columns);
  for (const bar of bars) {
    columns.append(bar);
    live.update();
  }
  expect(live.outputs).toEqual(start("bbands:300", BarColumns.from(bars)).outputs);
  expect(live.outputs[0].findIndex(Number.isFinite)).toBe(299);
});

it("refuses to replace a bar when there is none", () => {
  expect(() => new BarColumns().replaceLast(makeBars([1])[0])).toThrow("no bar to replace");
});

describe("a lacking input", () => {
  it.each([
    ["obv", "volume"],
    ["turnover", "turnover"],
    ["trades", "tradeCount"],
    ["delta", "aggressor"],
    ["settlement", "priorSettlement"],
    ["ptax", "ptax"],
    ["openinterest", "openInterest"],
    ["brokerbalance", "brokerFlow"],
  ])("makes %s report %s, and draw no zeros", (code, reason) => {
    const running = start(code, BarColumns.from(makeBars([{ close: 10, qty: 0 }])));
    expect(running.noData).toBe(reason);
    expect([...running.outputs[0]]).toEqual([Number.NaN]);
  });

  it("is the anchor for an anchored VWAP with none", () => {
    expect(start("avwap", BarColumns.from(makeBars([10]))).noData).toBe("anchor");
  });

  it("is no longer reported once a live bar brings it", () => {
    const [imported, live] = makeBars([10, { close: 10, buyQty: 70, sellQty: 30 }]);
    const columns = BarColumns.from([imported]);
    const delta = start("delta", columns);
    columns.append(live);
    delta.update();
    expect(delta.noData).toBeUndefined();
    expect([...delta.outputs[0]]).toEqual([Number.NaN, 40]);
  });
});
