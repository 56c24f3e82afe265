import { family } from "../definition";
import { ema, emaFromFirst, sum } from "../kernels/averages";
import { standardDeviation } from "../kernels/deviation";
import { divide, lag, minus, percentChange, startingAt, zip } from "../kernels/formulas";
import { atr, extremes, NOISE, trueRange } from "../kernels/ranges";
import {
  decimal,
  deviations,
  GOLD,
  histogram,
  line,
  PINK,
  PURPLE,
  period,
  smoothing,
  span,
  TEAL,
} from "./vocabulary";

const { pane } = family("volatility");

export const volatility = [
  pane({
    code: "trange",
    name: "True Range",
    abbreviation: "TR",
    aliases: ["Amplitude Verdadeira"],
    outputs: { trange: histogram(TEAL) },
    build: (graph) => ({ trange: trueRange(graph) }),
  }),
  pane({
    code: "atr",
    name: ["Média do True Range", "Average True Range"],
    abbreviation: "ATR",
    params: { period: period(14) },
    outputs: { atr: line(PINK) },
    build: (graph, p) => ({ atr: atr(graph, p.period) }),
  }),
  pane({
    code: "stddev",
    name: ["Desvio Padrão", "Standard Deviation"],
    abbreviation: ["DP", "StdDev"],
    params: { period: span(20), deviations: deviations(1) },
    outputs: { stddev: line() },
    build: ({ bars }, p) => ({ stddev: standardDeviation(bars.close, p.period, p.deviations) }),
  }),
  pane({
    code: "hv",
    name: ["Volatilidade Histórica", "Historical Volatility"],
    abbreviation: ["VH", "HV"],
    params: { period: span(21), barsPerYear: decimal(252, ["Candles por ano", "Bars per year"], 1, 200_000) },
    outputs: { hv: line(PURPLE) },
    build: ({ bars: { close } }, p) => {
      const scale = 100 * Math.sqrt(p.barsPerYear);
      const returns = zip(close, lag(close, 1), (a, b) => (a > 0 && b > 0 ? scale * Math.log(a / b) : 0));
      return { hv: standardDeviation(returns, p.period) };
    },
  }),
  pane({
    code: "cvi",
    name: ["Volatilidade de Chaikin", "Chaikin Volatility"],
    abbreviation: "CVI",
    params: { period: period(10) },
    outputs: { cvi: line(GOLD) },
    guides: [0],
    build: ({ bars }, p) => {
      const range = startingAt(emaFromFirst(minus(bars.high, bars.low), p.period), p.period - 1);
      return { cvi: percentChange(range, p.period) };
    },
  }),
  pane({
    code: "chop",
    name: ["Índice de Choppiness", "Choppiness Index"],
    abbreviation: "CHOP",
    params: { period: span(14) },
    outputs: { chop: line(TEAL) },
    guides: [38.2, 61.8],
    build: (graph, p) => {
      const { highest, lowest } = extremes(graph.bars, p.period);
      const chop = zip(sum(trueRange(graph), p.period), minus(highest, lowest), (path, range) =>
        range > NOISE ? (100 * Math.log(path / range)) / Math.log(p.period) : 100,
      );
      return { chop };
    },
  }),
  pane({
    code: "mass",
    name: ["Índice de Massa", "Mass Index"],
    abbreviation: ["Massa", "Mass"],
    params: { period: period(25), smoothing: smoothing(9) },
    outputs: { mass: line(PURPLE) },
    guides: [26.5, 27],
    build: ({ bars }, p) => {
      const once = ema(minus(bars.high, bars.low), p.smoothing);
      const bulge = zip(once, ema(once, p.smoothing), (a, b) => divide(a, b, 1));
      return { mass: sum(bulge, p.period) };
    },
  }),
];
