import type { Graph, Series } from "../graph";
import { formula, midpoint } from "./formulas";

/** A difference below this is rounding noise, as between a flat price and its own average. */
export const NOISE = 1e-7;

export const medianPrice = ({ bars }: Graph): Series => midpoint(bars.high, bars.low);

export const typicalPrice = (graph: Graph): Series => {
  const { high, low, close } = graph.bars;
  return formula(graph, 0, (i) => (high.at(i) + low.at(i) + close.at(i)) / 3);
};

/** Wilder's average of the true range, starting from a simple average. */
export function atr(graph: Graph, period: number): Series {
  const averages = graph.series(period);
  graph.step(1, { mean: 0 }, (from, to, state) => {
    const highs = graph.bars.high.values;
    const lows = graph.bars.low.values;
    const closes = graph.bars.close.values;
    const out = averages.values;
    const start = period;
    const weight = 1 / period;
    let { mean } = state;
    for (let i = from; i < to; i++) {
      let high = highs[i] as number;
      let low = lows[i] as number;
      const before = closes[i - 1] as number;
      if (before > high) high = before;
      else if (before < low) low = before;
      if (i > start) out[i] = mean += (high - low - mean) * weight;
      else {
        mean += (high - low) * weight;
        if (i === start) out[i] = mean;
      }
    }
    state.mean = mean;
  });
  return averages;
}

export const trueRange = (graph: Graph): Series => atr(graph, 1);

/**
 * The highest high and lowest low of a window, and where `close` lies between them from 0 to 100 (0 in a flat
 * window, as in TA-Lib). The window is searched again only when its extreme leaves it.
 */
export function extremes(
  { high, low, close }: Record<"high" | "low" | "close", Series>,
  period: number,
): Record<"highest" | "lowest" | "position", Series> {
  const { graph } = close;
  const start = Math.max(high.start, low.start, close.start) + period - 1;
  const [highest, lowest, position] = [graph.series(start), graph.series(start), graph.series(start)];
  graph.step(start, { top: 0, bottom: 0, topAt: -1, bottomAt: -1 }, (from, to, state) => {
    const highs = high.values;
    const lows = low.values;
    const closes = close.values;
    const highestOut = highest.values;
    const lowestOut = lowest.values;
    const positionOut = position.values;
    let { top, bottom, topAt, bottomAt } = state;
    for (let i = from, oldest = from - period + 1; i < to; i++, oldest++) {
      let j = topAt < oldest ? oldest : i;
      if (j === oldest) top = highs[j] as number;
      for (; j <= i; j++) {
        const value = highs[j] as number;
        if (value < top) continue;
        top = value;
        topAt = j;
      }
      j = bottomAt < oldest ? oldest : i;
      if (j === oldest) bottom = lows[j] as number;
      for (; j <= i; j++) {
        const value = lows[j] as number;
        if (value > bottom) continue;
        bottom = value;
        bottomAt = j;
      }
      highestOut[i] = top;
      lowestOut[i] = bottom;
      const range = top - bottom;
      positionOut[i] = range > NOISE ? (((closes[i] as number) - bottom) / range) * 100 : 0;
    }
    Object.assign(state, { top, bottom, topAt, bottomAt });
  });
  return { highest, lowest, position };
}

export const extremesOf = (source: Series, period: number) =>
  extremes({ high: source, low: source, close: source }, period);

/** Halfway between the highest high and the lowest low. */
export function midrange({ bars }: Graph, period: number): Series {
  const { highest, lowest } = extremes(bars, period);
  return midpoint(highest, lowest);
}
