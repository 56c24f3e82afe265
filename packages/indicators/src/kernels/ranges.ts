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

type Prices = Record<"high" | "low" | "close", Series>;

/** One series in the place of a bar's three prices. */
export const asPrices = (source: Series): Prices => ({ high: source, low: source, close: source });

/**
 * Slides a window by van Herk's method, at a cost per bar that does not grow with the period. Bars go in blocks
 * of one period, so a window is a tail of the block before and a head of the current one. It writes either the
 * highest high to `first` and the lowest low to `second`, or, with no `second`, the stochastic to `first`.
 */
function slideWindow({ high, low, close }: Prices, period: number, first: Series, second?: Series): void {
  // These hold closed bars only, so the forming bar may safely write them too.
  const tails = { highs: new Float64Array(period), lows: new Float64Array(period) };
  close.graph.step(first.start, { headTop: 0, headBottom: 0 }, (from, to, state) => {
    const highs = high.values;
    const lows = low.values;
    const closes = close.values;
    const firstOut = first.values;
    const secondOut = second?.values;
    const { highs: tailTops, lows: tailBottoms } = tails;
    const noise = NOISE;
    let { headTop, headBottom } = state;
    for (let i = from; i < to; ) {
      let tail = period - 1 - ((i - first.start) % period);
      if (tail === period - 1) {
        let top = -Infinity;
        let bottom = Infinity;
        tailTops[0] = headTop = top;
        tailBottoms[0] = headBottom = bottom;
        for (let count = 1, j = i - 1; count <= tail; count++, j--) {
          const barHigh = highs[j] as number;
          const barLow = lows[j] as number;
          if (barHigh > top) top = barHigh;
          if (barLow < bottom) bottom = barLow;
          tailTops[count] = top;
          tailBottoms[count] = bottom;
        }
      }
      const end = Math.min(to, i + tail + 1);
      for (; i < end; i++, tail--) {
        let top = highs[i] as number;
        let bottom = lows[i] as number;
        if (top > headTop) headTop = top;
        if (bottom < headBottom) headBottom = bottom;
        top = tailTops[tail] as number;
        bottom = tailBottoms[tail] as number;
        if (headTop > top) top = headTop;
        if (headBottom < bottom) bottom = headBottom;
        if (secondOut === undefined) {
          const range = top - bottom;
          firstOut[i] = range > noise ? (((closes[i] as number) - bottom) / range) * 100 : 0;
        } else {
          firstOut[i] = top;
          secondOut[i] = bottom;
        }
      }
    }
    state.headTop = headTop;
    state.headBottom = headBottom;
  });
}

const windowSeries = ({ close }: Prices, period: number): Series =>
  close.graph.series(close.start + period - 1);

export function extremes(prices: Prices, period: number): Record<"highest" | "lowest", Series> {
  const [highest, lowest] = [windowSeries(prices, period), windowSeries(prices, period)];
  slideWindow(prices, period, highest, lowest);
  return { highest, lowest };
}

/** Where the close lies in the window's range, from 0 to 100. It is 0 in a flat window, as in TA-Lib. */
export function stochastic(prices: Prices, period: number): Series {
  const position = windowSeries(prices, period);
  slideWindow(prices, period, position);
  return position;
}

/** Halfway between the highest high and the lowest low. */
export function midrange({ bars }: Graph, period: number): Series {
  const { highest, lowest } = extremes(bars, period);
  return midpoint(highest, lowest);
}
