import type { Graph, Series } from "../graph";
import { derive, divide, formula } from "./formulas";
import { extremes } from "./ranges";

/** Wilder's running total, as TA-Lib starts it: a plain sum of `period - 1` values, which then decays. */
export const wilderSum = (source: Series, period: number): Series =>
  formula(source.graph, source.start, (i, before) => {
    if (i === source.start) return source.at(i);
    return (i < source.start + period - 1 ? before : before - before / period) + source.at(i);
  });

/** Wilder's running totals of upward and of downward movement. A bar that extends both ways alike adds to neither. */
export function directionalMovement(graph: Graph, period: number): Record<"up" | "down", Series> {
  const [up, down] = [graph.series(1), graph.series(1)];
  graph.step(1, { ups: 0, downs: 0 }, (from, to, state) => {
    const highs = graph.bars.high.values;
    const lows = graph.bars.low.values;
    const upOut = up.values;
    const downOut = down.values;
    const decaysFrom = period;
    const decay = 1 - 1 / period;
    let { ups, downs } = state;
    let highBefore = highs[from - 1] as number;
    let lowBefore = lows[from - 1] as number;
    for (let i = from; i < to; i++) {
      const high = highs[i] as number;
      const low = lows[i] as number;
      if (i >= decaysFrom) {
        ups *= decay;
        downs *= decay;
      }
      if (high <= highBefore) {
        if (low < lowBefore) downs += lowBefore - low;
      } else if (low >= lowBefore) ups += high - highBefore;
      else {
        const rise = high - highBefore;
        const fall = lowBefore - low;
        if (rise > fall) ups += rise;
        else if (fall > rise) downs += fall;
      }
      upOut[i] = ups;
      downOut[i] = downs;
      highBefore = high;
      lowBefore = low;
    }
    state.ups = ups;
    state.downs = downs;
  });
  return { up, down };
}

/** The true range divides both directional indices alike, so it cancels out of the ADX. */
export function adx(graph: Graph, period: number): Series {
  const { up, down } = directionalMovement(graph, period);
  const start = 2 * period - 1;
  return derive(graph, start, (out, from, to) => {
    const ups = up.values;
    const downs = down.values;
    const decay = 1 - 1 / period;
    const scale = 100 / period;
    let i = from;
    if (i === start) {
      let sum = 0;
      for (let j = period; j <= start; j++)
        sum += Math.abs(divide(up.at(j) - down.at(j), up.at(j) + down.at(j)));
      out[i++] = sum * scale;
    }
    let index = out[i - 1] as number;
    for (; i < to; i++) {
      const rises = ups[i] as number;
      const falls = downs[i] as number;
      const both = rises + falls;
      if (both > 0) index = index * decay + ((rises > falls ? rises - falls : falls - rises) / both) * scale;
      out[i] = index;
    }
  });
}

/** How recent the window's extremes are, from 0 to 100. Of equal extremes, the latest counts. */
export function aroon(graph: Graph, period: number): Record<"up" | "down", Series> {
  const { highest, lowest } = extremes(graph.bars, period + 1);
  const recency = (prices: Series, extreme: Series) =>
    formula(graph, period, (i) => {
      let age = 0;
      while (age < period && prices.at(i - age) !== extreme.at(i)) age++;
      return (100 * (period - age)) / period;
    });
  return { up: recency(graph.bars.high, highest), down: recency(graph.bars.low, lowest) };
}
