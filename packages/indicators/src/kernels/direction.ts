import type { Graph, Series } from "../graph";
import { formula } from "./formulas";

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

/** How recent the window's highest value is, or with a `sign` of -1 its lowest, from 0 to 100. Of equals, the latest counts. */
function recency(prices: Series, period: number, sign: 1 | -1): Series {
  // From `first` on, the window's closed bars that no later one has matched. The forming bar only reads them.
  const unbeaten: number[] = [];
  let first = 0;
  let end = 0;
  let unseen = 0;
  return formula(prices.graph, period, (i) => {
    const x = prices.values;
    for (; unseen < i; unseen++) {
      const price = sign * (x[unseen] as number);
      while (end > first && price >= sign * (x[unbeaten[end - 1] as number] as number)) end--;
      unbeaten[end++] = unseen;
    }
    while ((unbeaten[first] as number) < i - period) first++;
    const bestAt = unbeaten[first] as number;
    const age = sign * (x[i] as number) >= sign * (x[bestAt] as number) ? 0 : i - bestAt;
    return (100 * (period - age)) / period;
  });
}

export const aroon = ({ bars }: Graph, period: number): Record<"up" | "down", Series> => ({
  up: recency(bars.high, period, 1),
  down: recency(bars.low, period, -1),
});
