import type { Series } from "../graph";
import { derive, divide, formula, zip } from "./formulas";

export function total(values: Float64Array, from: number, to: number): number {
  let sum = 0;
  for (let i = from; i < to; i++) sum += values[i] as number;
  return sum;
}

export function sma(source: Series, period: number): Series {
  const back = period - 1;
  const start = source.start + back;
  const averages = source.graph.series(start);
  source.graph.step(start, { sum: 0 }, (from, to, state) => {
    const x = source.values;
    const out = averages.values;
    const count = period;
    let sum = from === start ? total(x, from - back, from) : state.sum;
    for (let i = from, oldest = from - back; i < to; i++, oldest++) {
      sum += x[i] as number;
      out[i] = sum / count;
      sum -= x[oldest] as number;
    }
    state.sum = sum;
  });
  return averages;
}

/** Starts from the simple average of the first `period` values. */
export function ema(source: Series, period: number, smoothing = 2 / (period + 1)): Series {
  const start = source.start + period - 1;
  return derive(source.graph, start, (out, from, to) => {
    const x = source.values;
    const weight = smoothing;
    let i = from;
    if (i === start) out[i++] = total(x, source.start, start + 1) / period;
    let mean = out[i - 1] as number;
    for (; i < to; i++) out[i] = mean = ((x[i] as number) - mean) * weight + mean;
  });
}

export const wilder = (source: Series, period: number): Series => ema(source, period, 1 / period);

/** A rolling sum that is exactly zero over a window of zeros, so that it can be a divisor. */
export function sum(source: Series, period: number): Series {
  const start = source.start + period - 1;
  const sums = source.graph.series(start);
  source.graph.step(source.start, { sum: 0, zeros: 0 }, (from, to, state) => {
    const x = source.values;
    const out = sums.values;
    let { sum, zeros } = state;
    for (let i = from; i < to; i++) {
      const value = x[i] as number;
      zeros = value === 0 ? zeros + 1 : 0;
      sum = zeros >= period ? 0 : sum + value;
      if (i < start) continue;
      out[i] = sum;
      sum -= x[i - period + 1] as number;
    }
    state.sum = sum;
    state.zeros = zeros;
  });
  return sums;
}

/** An average with one weight per bar of the window, oldest first. */
export function weighted(source: Series, weights: readonly number[]): Series {
  const count = weights.length;
  const totalWeight = weights.reduce((a, b) => a + b);
  return formula(source.graph, source.start + count - 1, (i) => {
    const x = source.values;
    let sum = 0;
    for (let k = 0, j = i - count + 1; k < count; k++, j++) sum += (weights[k] as number) * (x[j] as number);
    return divide(sum, totalWeight);
  });
}

export function wma(source: Series, period: number): Series {
  const start = source.start + period - 1;
  const averages = source.graph.series(start);
  const totalWeight = (period * (period + 1)) / 2;
  source.graph.step(start, { sum: 0, weightedSum: 0 }, (from, to, state) => {
    const x = source.values;
    const out = averages.values;
    let { sum, weightedSum } = state;
    for (let i = from; i < to; i++) {
      const oldest = i - period + 1;
      // Rounding errors compound in a sum of sums, so both start afresh once per window.
      if ((i - start) % period === 0) {
        sum = total(x, oldest, i);
        weightedSum = 0;
        for (let k = 1; k < period; k++) weightedSum += k * (x[oldest + k - 1] as number);
      }
      const value = x[i] as number;
      sum += value;
      weightedSum += period * value;
      out[i] = weightedSum / totalWeight;
      weightedSum -= sum;
      sum -= x[oldest] as number;
    }
    state.sum = sum;
    state.weightedSum = weightedSum;
  });
  return averages;
}

/** The end of the least-squares line through the window. */
export const regression = (source: Series, period: number): Series =>
  zip(wma(source, period), sma(source, period), (weightedMean, mean) => 3 * weightedMean - 2 * mean);

/** Starts from the first value, for the indicators that are defined that way. */
export const emaFromFirst = (source: Series, period: number): Series =>
  formula(source.graph, source.start, (i, mean) =>
    i === source.start ? source.at(i) : mean + ((source.at(i) - mean) * 2) / (period + 1),
  );

/** In the order of the choices that `averageType` offers. */
const AVERAGES = [sma, ema, wma, wilder] as const;

export const average = (type: number, source: Series, period: number): Series =>
  (AVERAGES[type] ?? sma)(source, period);
