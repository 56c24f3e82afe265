import type { Graph, Series } from "../graph";

/** A series whose kernel keeps no state, or reads it back from the values it wrote. */
export function derive(
  graph: Graph,
  start: number,
  kernel: (out: Float64Array, from: number, to: number) => void,
): Series {
  const series = graph.series(start);
  graph.step(start, {}, (from, to) => kernel(series.values, from, to));
  return series;
}

/** A series computed bar by bar. `previous` is its own value one bar earlier, and NaN at `start`. */
export const formula = (
  graph: Graph,
  start: number,
  valueAt: (index: number, previous: number) => number,
): Series =>
  derive(graph, start, (out, from, to) => {
    let value = out[from - 1] ?? Number.NaN;
    for (let i = from; i < to; i++) out[i] = value = valueAt(i, value);
  });

/** Several series computed bar by bar, by a rule that edits `state`. The fields named in `keys` are recorded. */
export function machine<Key extends string, State extends Record<Key, number>>(
  graph: Graph,
  start: number,
  keys: readonly Key[],
  state: State,
  advance: (state: State, index: number) => void,
): Record<Key, Series> {
  const recorded = keys.map((key) => [key, graph.series(start)] as const);
  graph.step(start, state, (from, to, current) => {
    for (let i = from; i < to; i++) {
      advance(current, i);
      for (let k = 0; k < recorded.length; k++) {
        const entry = recorded[k] as (typeof recorded)[number];
        entry[1].values[i] = current[entry[0]];
      }
    }
  });
  return Object.fromEntries(recorded) as Record<Key, Series>;
}

export const map = (source: Series, transform: (value: number) => number): Series =>
  derive(source.graph, source.start, (out, from, to) => {
    const x = source.values;
    for (let i = from; i < to; i++) out[i] = transform(x[i] as number);
  });

export const zip = (left: Series, right: Series, combine: (left: number, right: number) => number): Series =>
  derive(left.graph, Math.max(left.start, right.start), (out, from, to) => {
    const a = left.values;
    const b = right.values;
    for (let i = from; i < to; i++) out[i] = combine(a[i] as number, b[i] as number);
  });

/** The value `bars` bars ago. */
export const lag = (source: Series, bars: number): Series =>
  derive(source.graph, source.start + bars, (out, from, to) =>
    out.set(source.values.subarray(from - bars, to - bars), from),
  );

/** The same values with a warm-up that lasts at least until `start`. */
export const startingAt = (source: Series, start: number): Series =>
  start <= source.start
    ? source
    : derive(source.graph, start, (out, from, to) => out.set(source.values.subarray(from, to), from));

/** A flat market or a bar with no volume gives `fallback`, since one NaN would spoil every later average. */
export const divide = (dividend: number, divisor: number, fallback = 0): number =>
  divisor === 0 ? fallback : dividend / divisor;

export const minus = (left: Series, right: Series): Series => zip(left, right, (a, b) => a - b);
export const times = (left: Series, right: Series): Series => zip(left, right, (a, b) => a * b);
export const midpoint = (left: Series, right: Series): Series => zip(left, right, (a, b) => (a + b) / 2);

export const ratio = (dividend: Series, divisor: Series, scale = 1): Series =>
  zip(dividend, divisor, (a, b) => scale * divide(a, b));

/** How far `value` is above `base`, in percent. */
export const percentAbove = (value: Series, base: Series): Series =>
  zip(value, base, (a, b) => 100 * divide(a - b, b));

export const change = (source: Series, bars = 1): Series => minus(source, lag(source, bars));
export const percentChange = (source: Series, bars = 1): Series => percentAbove(source, lag(source, bars));

export const cumulative = (source: Series): Series =>
  formula(source.graph, source.start, (i, total) => (i === source.start ? 0 : total) + source.at(i));

/** `base` plus `factor` times `distance`. */
export const offset = (base: Series, distance: Series, factor: number): Series =>
  zip(base, distance, (a, b) => a + factor * b);

export const bands = (middle: Series, distance: Series, factor: number) => ({
  upper: offset(middle, distance, factor),
  middle,
  lower: offset(middle, distance, -factor),
});
