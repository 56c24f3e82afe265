import type { Series } from "../graph";
import { total } from "./averages";

/** Wilder's relative strength. It is `whenFlat` until the source first moves. */
export function rsi(source: Series, period: number, whenFlat = 0): Series {
  const { graph } = source;
  const start = source.start + period;
  const strength = graph.series(start);
  graph.step(start, { gains: 0, moves: 0 }, (from, to, state) => {
    const x = source.values;
    const out = strength.values;
    const decay = 1 - 1 / period;
    let { gains, moves } = state;
    if (from === start) {
      for (let i = source.start + 1; i < start; i++) {
        // The first average weighs these fully, so this offsets the decay below.
        const move = ((x[i] as number) - (x[i - 1] as number)) / decay;
        gains += Math.max(move, 0);
        moves += Math.abs(move);
      }
    }
    let previous = x[from - 1] as number;
    for (let i = from; i < to; i++) {
      const value = x[i] as number;
      const move = value - previous;
      previous = value;
      if (move > 0) {
        gains = gains * decay + move;
        moves = moves * decay + move;
      } else {
        gains *= decay;
        moves = moves * decay - move;
      }
      out[i] = moves > 0 ? (gains / moves) * 100 : whenFlat;
    }
    state.gains = gains;
    state.moves = moves;
  });
  return strength;
}

/** As in TA-Lib, both averages start on the same bar, and the shorter period is always the fast one. */
export function macd(source: Series, periods: { fast: number; slow: number; signal: number }) {
  const { graph } = source;
  const fast = Math.min(periods.fast, periods.slow);
  const slow = Math.max(periods.fast, periods.slow);
  const first = source.start + slow - 1;
  const start = first + periods.signal - 1;
  const [line, signal, histogram] = [graph.series(start), graph.series(start), graph.series(start)];
  graph.step(first, { fastMean: 0, slowMean: 0, signalMean: 0 }, (from, to, state) => {
    const x = source.values;
    const lineOut = line.values;
    const signalOut = signal.values;
    const histogramOut = histogram.values;
    const fastWeight = 2 / (fast + 1);
    const slowWeight = 2 / (slow + 1);
    const signalWeight = 2 / (periods.signal + 1);
    const seededAt = start;
    let { fastMean, slowMean, signalMean } = state;
    for (let i = from; i < to; i++) {
      const value = x[i] as number;
      fastMean += (value - fastMean) * fastWeight;
      slowMean += (value - slowMean) * slowWeight;
      let gap = fastMean - slowMean;
      if (i > seededAt) signalMean += (gap - signalMean) * signalWeight;
      else {
        if (i === first) {
          fastMean = total(x, i - fast + 1, i + 1) / fast;
          slowMean = total(x, i - slow + 1, i + 1) / slow;
          gap = fastMean - slowMean;
        }
        signalMean += gap / periods.signal;
        if (i < start) continue;
      }
      lineOut[i] = gap;
      signalOut[i] = signalMean;
      histogramOut[i] = gap - signalMean;
    }
    Object.assign(state, { fastMean, slowMean, signalMean });
  });
  return { macd: line, signal, histogram };
}
