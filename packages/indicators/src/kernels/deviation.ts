import type { Series } from "../graph";
import { minus } from "./formulas";

const RECENTRE_BARS = 1024;

/**
 * The mean of a window, and that mean plus and minus `factor` population standard deviations. Sums are kept
 * relative to a recent value, since squares of index-sized prices would swallow a small variance.
 */
export function deviationBands(source: Series, period: number, factor: number) {
  const { graph } = source;
  const back = period - 1;
  const start = source.start + back;
  const bands = { upper: graph.series(start), middle: graph.series(start), lower: graph.series(start) };
  graph.step(start, { origin: 0, sum: 0, squares: 0, recentreAt: start }, (from, to, state) => {
    const x = source.values;
    const upper = bands.upper.values;
    const middle = bands.middle.values;
    const lower = bands.lower.values;
    const count = period;
    const scale = factor / Math.sqrt(period);
    let { origin, sum, squares, recentreAt } = state;
    for (let i = from, oldest = from - back; i < to; ) {
      if (i === recentreAt) {
        recentreAt += RECENTRE_BARS + count;
        origin = x[i] as number;
        sum = squares = 0;
        for (let j = oldest; j < i; j++) {
          const distance = (x[j] as number) - origin;
          sum += distance;
          squares += distance * distance;
        }
      }
      const end = Math.min(to, recentreAt);
      for (; i < end; i++, oldest++) {
        const entering = (x[i] as number) - origin;
        sum += entering;
        squares += entering * entering;
        const drift = sum / count;
        const spread = squares - sum * drift;
        const width = spread > 1e-9 ? spread ** 0.5 * scale : 0;
        const mean = drift + origin;
        middle[i] = mean;
        upper[i] = mean + width;
        lower[i] = mean - width;
        const leaving = (x[oldest] as number) - origin;
        sum -= leaving;
        squares -= leaving * leaving;
      }
    }
    Object.assign(state, { origin, sum, squares, recentreAt });
  });
  return bands;
}

export function standardDeviation(source: Series, period: number, factor = 1): Series {
  const { upper, middle } = deviationBands(source, period, factor);
  return minus(upper, middle);
}
