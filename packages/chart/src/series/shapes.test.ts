import { MINUTE_MS, toPrice } from "@pregao/core";
import { findIndicator } from "@pregao/indicators";
import fc from "fast-check";
import { expect, test } from "vitest";
import { Candles, HeikinAshi, Renko, Series } from "..";
import { flatBar, START_MS, walk } from "../testing/chart";

const fiveMinutes = (timeMs: number) => timeMs - (timeMs % (5 * MINUTE_MS));

function renkoOf(size: number, prices: number[], stepMs = 1) {
  const renko = new Renko(toPrice(size), fiveMinutes);
  for (const [at, price] of prices.entries())
    renko.take(flatBar(START_MS + at * stepMs, toPrice(price)), undefined);
  return renko.bars;
}
const whole = (size: number, prices: number[]) =>
  renkoOf(size, prices)
    .filter((brick) => !brick.isPartial)
    .map(({ open, close }) => [open / 100, close / 100]);

test("a reversal takes two bricks", () => {
  const up = [
    [200000, 200050],
    [200050, 200100],
  ];
  expect(whole(50, [200000, 200100])).toEqual(up);
  expect(whole(50, [200000, 200100, 200050])).toEqual(up);
  expect(whole(50, [200000, 200100, 200050, 200000])).toEqual([...up, [200050, 200000]]);
});

test("a gap makes several bricks, counted exactly", () => {
  expect(whole(50, [200000, 200160])).toHaveLength(3);
  expect(whole(0.05, [37.5, 37.6])).toEqual([
    [37.5, 37.55],
    [37.55, 37.6],
  ]);
});

test("a boundary closes the forming brick as a partial one, and intervals without trades make none", () => {
  const bricks = renkoOf(50, [200000, 200020, 200030], 60 * MINUTE_MS);
  expect(bricks.map(({ close, isPartial }) => [close / 100, isPartial])).toEqual([
    [200000, true],
    [200020, true],
    [200030, true],
  ]);
});

test("whole bricks have their size, times rise and no volume is lost", () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 100, max: 160 }), { minLength: 1 }),
      fc.integer({ min: 1, max: 9 }),
      (prices, size) => {
        const bricks = renkoOf(size, prices, MINUTE_MS);
        expect(bricks.filter((b) => !b.isPartial && Math.abs(b.close - b.open) !== size * 100)).toEqual([]);
        expect(bricks.slice(1).every((brick, at) => brick.timeMs > bricks[at].timeMs)).toBe(true);
        expect(bricks.reduce((sum, { qty }) => sum + qty, 0)).toBe(prices.length);
        expect(bricks.at(-1).close).toBe(toPrice(prices.at(-1)));
      },
    ),
  );
});

test("Heikin-Ashi opens at the middle of the body before", () => {
  const shape = new HeikinAshi();
  shape.take({ ...flatBar(0, 120), open: 100, high: 140, low: 80 }, undefined);
  shape.take({ ...flatBar(1, 160), open: 120, high: 200, low: 120 }, undefined);
  expect(shape.bars[1]).toMatchObject({ open: 110, high: 200, low: 110, close: 150 });
});

test.each([Candles, HeikinAshi])("a tick patches one bar, to what a fresh series would show", (Shape) => {
  const bars = walk(200);
  const [live, fresh] = [[...bars.slice(0, -1), flatBar(bars[199].timeMs, bars[199].open)], bars].map(
    (history) => {
      const series = new Series(new Shape(), history);
      series.setIndicators([{ definition: findIndicator("ema"), params: {}, inputs: {} }]);
      return { series, patch: series.patch() };
    },
  );
  live.series.take(bars[199]);
  const { from, columns, values } = live.series.patch();
  expect([from, ...columns.close, ...values[0]]).toEqual([
    199,
    fresh.patch.columns.close[199],
    fresh.patch.values[0][199],
  ]);
});
