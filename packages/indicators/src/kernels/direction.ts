import type { Graph, Series } from "../graph";
import { formula } from "./formulas";
import { extremes } from "./ranges";

/** Wilder's running total, as TA-Lib starts it: a plain sum of `period - 1` values, which then decays. */
export const wilderSum = (source: Series, period: number): Series =>
  formula(source.graph, source.start, (i, before) => {
    if (i === source.start) return source.at(i);
    return (i < source.start + period - 1 ? before : before - before / period) + source.at(i);
  });

/**
 * The ADX, from Wilder's running totals of upward and downward movement, which also go to `totals` if given. A bar
 * that extends both ways alike adds to neither. The true range would divide both alike, so it cancels out.
 */
export function adx(graph: Graph, period: number, totals?: Record<"up" | "down", Series>): Series {
  const start = 2 * period - 1;
  const strength = graph.series(start);
  graph.step(1, { ups: 0, downs: 0, index: 0 }, (from, to, state) => {
    const highs = graph.bars.high.values;
    const lows = graph.bars.low.values;
    const out = strength.values;
    const scale = 100 / period;
    let { ups, downs, index } = state;
    let highBefore = highs[from - 1] as number;
    let lowBefore = lows[from - 1] as number;
    // The totals and then the index each begin as a plain sum, which makes three phases.
    for (let i = from; i < to; ) {
      const end = Math.min(to, i < period ? period : i <= start ? start + 1 : to);
      const decay = i < period ? 1 : 1 - 1 / period;
      const indexDecay = i <= start ? 1 : decay;
      const gain = i < period ? 0 : scale;
      const recorded = totals;
      for (; i < end; i++) {
        const high = highs[i] as number;
        const low = lows[i] as number;
        const rise = high - highBefore;
        const fall = lowBefore - low;
        highBefore = high;
        lowBefore = low;
        ups *= decay;
        downs *= decay;
        if (rise > fall) {
          if (rise > 0) ups += rise;
        } else if (fall > 0 && fall > rise) downs += fall;
        if (ups > downs) index = index * indexDecay + ((ups - downs) / (ups + downs)) * gain;
        else if (downs > 0) index = index * indexDecay + ((downs - ups) / (ups + downs)) * gain;
        out[i] = index;
        if (recorded === undefined) continue;
        recorded.up.values[i] = ups;
        recorded.down.values[i] = downs;
      }
    }
    if (from < start) out.fill(Number.NaN, from, start);
    Object.assign(state, { ups, downs, index });
  });
  return strength;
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
