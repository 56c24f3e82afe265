import { describe, expect, it } from "vitest";
import { BarColumns } from "./index";
import vectors from "./testing/reference.vectors.json";
import { makeBars, start } from "./testing/run";

describe.each(Object.entries(vectors.markets))("on %s prices", (_, market) => {
  const columns = BarColumns.from(
    makeBars(
      market.bars.map(([o, h, l, c, qty]) => ({
        open: o / 100,
        high: h / 100,
        low: l / 100,
        close: c / 100,
        qty,
      })),
    ),
  );

  function expectValues(spec: string, expected: number[][]) {
    const { outputs } = start(spec, columns);
    // Over a flat stretch, rounding leaves TA-Lib a tiny deviation where ours is 0.
    const slack = /^(stddev|bbands)/.test(spec) ? 1e-5 : 1e-6;
    expect(outputs).toHaveLength(expected.length);
    expected.forEach(([warmUp, ...samples], k) => {
      expect(outputs[k].findIndex(Number.isFinite)).toBe(warmUp);
      const misses = samples
        .map((wanted, n) => ({
          bar: warmUp + n * vectors.stride,
          wanted,
          got: outputs[k][warmUp + n * vectors.stride],
        }))
        .filter(({ wanted, got }) => !(Math.abs(got - wanted) <= slack + 1e-8 * Math.abs(wanted)));
      expect(misses).toEqual([]);
    });
  }

  it.each(Object.entries(market.direct))("%s has TA-Lib's values and warm-up", expectValues);
  it.each(Object.entries(market.composed))("%s equals its formula written over TA-Lib", expectValues);
});
