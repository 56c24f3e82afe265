import { family } from "../definition";
import type { Series } from "../graph";
import { average, ema, regression, sma, sum, weighted, wilder, wma } from "../kernels/averages";
import { change, divide, formula, map, percentAbove, times, zip } from "../kernels/formulas";
import {
  averageType,
  decimal,
  fast,
  GOLD,
  line,
  PINK,
  PURPLE,
  period,
  signedHistogram,
  slow,
  span,
  TEAL,
} from "./vocabulary";

const { overlay, pane } = family("averages");

/** Twice the first less the second, which cancels most of an average's lag. */
const extrapolated = (quick: Series, late: Series): Series => zip(quick, late, (a, b) => 2 * a - b);

export const averages = [
  overlay({
    code: "sma",
    name: ["Média Móvel Aritmética", "Simple Moving Average"],
    abbreviation: ["MMA", "SMA"],
    aliases: ["Média Móvel Simples", "MMS"],
    params: { period: period(20) },
    outputs: { sma: line() },
    build: ({ bars }, p) => ({ sma: sma(bars.close, p.period) }),
  }),
  overlay({
    code: "ema",
    name: ["Média Móvel Exponencial", "Exponential Moving Average"],
    abbreviation: ["MME", "EMA"],
    params: { period: period(9) },
    outputs: { ema: line(GOLD) },
    build: ({ bars }, p) => ({ ema: ema(bars.close, p.period) }),
  }),
  overlay({
    code: "wma",
    name: ["Média Móvel Ponderada", "Weighted Moving Average"],
    abbreviation: ["MMP", "WMA"],
    params: { period: period(20) },
    outputs: { wma: line(PURPLE) },
    build: ({ bars }, p) => ({ wma: wma(bars.close, p.period) }),
  }),
  overlay({
    code: "wilder",
    name: ["Média Móvel de Welles Wilder", "Wilder's Moving Average"],
    abbreviation: "RMA",
    aliases: ["SMMA", "Suavizada", "Smoothed"],
    params: { period: period(14) },
    outputs: { wilder: line(TEAL) },
    build: ({ bars }, p) => ({ wilder: wilder(bars.close, p.period) }),
  }),
  overlay({
    code: "hma",
    name: ["Média Móvel de Hull", "Hull Moving Average"],
    abbreviation: "HMA",
    params: { period: span(9) },
    outputs: { hma: line(PINK) },
    build: ({ bars: { close } }, p) => {
      const raw = extrapolated(wma(close, Math.floor(p.period / 2)), wma(close, p.period));
      return { hma: wma(raw, Math.floor(Math.sqrt(p.period))) };
    },
  }),
  overlay({
    code: "kama",
    name: ["Média Móvel Adaptativa", "Kaufman Adaptive Moving Average"],
    abbreviation: "KAMA",
    params: { period: span(10), fast: fast(2), slow: slow(30) },
    outputs: { kama: line(TEAL) },
    build: (graph, p) => {
      const { close } = graph.bars;
      const path = sum(map(change(close), Math.abs), p.period);
      const efficiency = zip(change(close, p.period), path, (net, moved) => Math.abs(divide(net, moved, 1)));
      const fastest = 2 / (p.fast + 1);
      const slowest = 2 / (p.slow + 1);
      const kama = formula(graph, p.period, (i, previous) => {
        const before = i === p.period ? close.at(i - 1) : previous;
        return before + (close.at(i) - before) * (slowest + efficiency.at(i) * (fastest - slowest)) ** 2;
      });
      return { kama };
    },
  }),
  overlay({
    code: "t3",
    name: ["Média Móvel Tilson", "Tillson Moving Average"],
    abbreviation: "T3",
    params: { period: span(5), factor: decimal(0.7, ["Fator", "Factor"], 0, 1) },
    outputs: { t3: line(PURPLE) },
    build: ({ bars }, p) => {
      const smooth = (source: Series) => ema(source, p.period);
      const e3 = smooth(smooth(smooth(bars.close)));
      const e4 = smooth(e3);
      const e5 = smooth(e4);
      const e6 = smooth(e5);
      const v = p.factor;
      const u = 1 + v;
      const t3 = formula(
        e6.graph,
        e6.start,
        (i) =>
          u * u * u * e3.at(i) - 3 * u * u * v * e4.at(i) + 3 * u * v * v * e5.at(i) - v * v * v * e6.at(i),
      );
      return { t3 };
    },
  }),
  overlay({
    code: "vwma",
    name: ["Média Móvel Ponderada por Volume", "Volume-Weighted Moving Average"],
    abbreviation: "VWMA",
    params: { period: period(20) },
    outputs: { vwma: line(GOLD) },
    needs: ["volume"],
    build: ({ bars: { close, qty } }, p) => ({
      vwma: zip(sum(times(close, qty), p.period), sum(qty, p.period), (a, b) => divide(a, b, Number.NaN)),
    }),
  }),
  overlay({
    code: "dema",
    name: ["Média Móvel Exponencial Dupla", "Double Exponential Moving Average"],
    abbreviation: "DEMA",
    params: { period: span(9) },
    outputs: { dema: line(TEAL) },
    build: ({ bars }, p) => {
      const once = ema(bars.close, p.period);
      return { dema: extrapolated(once, ema(once, p.period)) };
    },
  }),
  overlay({
    code: "tema",
    name: ["Média Móvel Exponencial Tripla", "Triple Exponential Moving Average"],
    abbreviation: "TEMA",
    params: { period: span(9) },
    outputs: { tema: line(PINK) },
    build: (graph, p) => {
      const once = ema(graph.bars.close, p.period);
      const twice = ema(once, p.period);
      const thrice = ema(twice, p.period);
      return { tema: formula(graph, thrice.start, (i) => 3 * (once.at(i) - twice.at(i)) + thrice.at(i)) };
    },
  }),
  overlay({
    code: "trima",
    name: ["Média Móvel Triangular", "Triangular Moving Average"],
    abbreviation: "TRIMA",
    params: { period: span(20) },
    outputs: { trima: line(PURPLE) },
    build: ({ bars }, p) => ({
      trima: sma(sma(bars.close, Math.ceil(p.period / 2)), Math.floor(p.period / 2) + 1),
    }),
  }),
  overlay({
    code: "alma",
    name: ["Média Móvel de Arnaud Legoux", "Arnaud Legoux Moving Average"],
    abbreviation: "ALMA",
    params: {
      period: span(9),
      offset: decimal(0.85, ["Deslocamento", "Offset"], 0, 1),
      sigma: decimal(6, "Sigma", 0.1, 50),
    },
    outputs: { alma: line(TEAL) },
    build: ({ bars }, p) => {
      const peak = Math.floor(p.offset * (p.period - 1));
      const width = p.period / p.sigma;
      const weights = Array.from({ length: p.period }, (_, k) => Math.exp(-(((k - peak) / width) ** 2) / 2));
      return { alma: weighted(bars.close, weights) };
    },
  }),
  overlay({
    code: "linearreg",
    name: ["Média Móvel de Mínimos Quadrados", "Least Squares Moving Average"],
    abbreviation: "LSMA",
    aliases: ["Regressão Linear", "Linear Regression"],
    params: { period: span(14) },
    outputs: { lsma: line(PINK) },
    build: ({ bars }, p) => ({ lsma: regression(bars.close, p.period) }),
  }),
  pane({
    code: "disparity",
    name: ["Afastamento Médio", "Disparity Index"],
    abbreviation: ["Afastamento", "Disparity"],
    params: { period: period(21), average: averageType("simple") },
    outputs: { disparity: signedHistogram() },
    guides: [0],
    build: ({ bars: { close } }, p) => ({
      disparity: percentAbove(close, average(p.average, close, p.period)),
    }),
  }),
];
