import { family } from "../definition";
import type { Series } from "../graph";
import { average, ema, sma } from "../kernels/averages";
import { formula, lag, midpoint, minus, ratio, startingAt } from "../kernels/formulas";
import { rsi } from "../kernels/momentum";
import { asPrices, extremes, medianPrice, NOISE, stochastic } from "../kernels/ranges";
import {
  averageType,
  BLUE,
  GOLD,
  line,
  PURPLE,
  period,
  SIGNAL_LINE,
  signal,
  smoothing,
  span,
} from "./vocabulary";

const { pane } = family("oscillators");

const K_AND_D = { outputs: { k: line(BLUE, "%K"), d: line(GOLD, "%D") }, guides: [20, 80] };
const rsiPeriod = (value: number) => span(value, ["Período do IFR", "RSI period"]);

/** Both lines start on the same bar, as in TA-Lib. */
const together = (k: Series, d: Series) => ({ k: startingAt(k, d.start), d });
const withSignal = (k: Series, length: number) => together(k, sma(k, length));

/** The oscillators that place a value within its recent range. */
export const stochastics = [
  pane({
    code: "stochrsi",
    name: ["IFR Estocástico", "Stochastic RSI"],
    abbreviation: ["IFR Estoc", "Stoch RSI"],
    params: { rsi: rsiPeriod(14), period: period(14), signal: signal(3) },
    ...K_AND_D,
    build: ({ bars }, p) => withSignal(stochastic(asPrices(rsi(bars.close, p.rsi)), p.period), p.signal),
  }),
  pane({
    code: "stochf",
    name: ["Estocástico Rápido", "Fast Stochastic"],
    abbreviation: ["Estoc Rápido", "Fast Stoch"],
    params: { period: period(14), signal: signal(3) },
    ...K_AND_D,
    build: ({ bars }, p) => withSignal(stochastic(bars, p.period), p.signal),
  }),
  pane({
    code: "stoch",
    name: ["Estocástico Lento", "Slow Stochastic"],
    abbreviation: ["Estoc Lento", "Slow Stoch"],
    params: { period: period(14), smoothing: smoothing(3), signal: signal(3) },
    ...K_AND_D,
    build: ({ bars }, p) => withSignal(sma(stochastic(bars, p.period), p.smoothing), p.signal),
  }),
  pane({
    code: "stochfull",
    name: ["Estocástico Pleno", "Full Stochastic"],
    abbreviation: ["Estoc Pleno", "Full Stoch"],
    params: {
      period: period(14),
      smoothing: smoothing(3),
      signal: signal(3),
      average: averageType("exponential"),
    },
    ...K_AND_D,
    build: ({ bars }, p) => {
      const k = average(p.average, stochastic(bars, p.period), p.smoothing);
      return together(k, average(p.average, k, p.signal));
    },
  }),
  pane({
    code: "smi",
    name: ["Momento Estocástico", "Stochastic Momentum Index"],
    abbreviation: "SMI",
    params: { period: period(10), smoothing: smoothing(3), signal: signal(3) },
    outputs: { smi: line(), signal: SIGNAL_LINE },
    guides: [-40, 40],
    build: ({ bars }, p) => {
      const smooth = (source: Series) => ema(ema(source, p.smoothing), p.smoothing);
      const { highest, lowest } = extremes(bars, p.period);
      const smi = ratio(
        smooth(minus(bars.close, midpoint(highest, lowest))),
        smooth(minus(highest, lowest)),
        200,
      );
      return { smi, signal: ema(smi, p.signal) };
    },
  }),
  pane({
    code: "willr",
    name: "Williams %R",
    abbreviation: "%R",
    params: { period: span(14) },
    outputs: { willr: line(PURPLE) },
    guides: [-80, -20],
    build: ({ bars }, p) => {
      const { highest, lowest } = extremes(bars, p.period);
      return { willr: ratio(minus(bars.close, highest), minus(highest, lowest), 100) };
    },
  }),
  pane({
    code: "dtosc",
    name: "DT Oscillator",
    abbreviation: "DTOsc",
    aliases: ["Oscilador DT"],
    params: { rsi: rsiPeriod(13), period: period(8), smoothing: smoothing(5), signal: signal(5) },
    ...K_AND_D,
    guides: [25, 75],
    build: ({ bars }, p) => {
      const position = stochastic(asPrices(rsi(bars.close, p.rsi)), p.period);
      return withSignal(sma(position, p.smoothing), p.signal);
    },
  }),
  pane({
    code: "fisher",
    name: ["Transformada de Fisher", "Fisher Transform"],
    abbreviation: "Fisher",
    params: { period: span(9) },
    outputs: { fisher: line(), signal: SIGNAL_LINE },
    guides: [-1.5, 0, 1.5],
    build: (graph, p) => {
      const price = medianPrice(graph);
      const { highest, lowest } = extremes(asPrices(price), p.period);
      const { start } = highest;
      const smoothed = formula(graph, start, (i, previous) => {
        const range = highest.at(i) - lowest.at(i);
        const centred = range > NOISE ? (price.at(i) - lowest.at(i)) / range - 0.5 : 0;
        const value = 0.66 * centred + 0.67 * (i === start ? 0 : previous);
        return Math.abs(value) > 0.99 ? 0.999 * Math.sign(value) : value;
      });
      const fisher = formula(
        graph,
        start,
        (i, previous) => Math.atanh(smoothed.at(i)) + (i === start ? 0 : previous / 2),
      );
      return { fisher, signal: lag(fisher, 1) };
    },
  }),
];
