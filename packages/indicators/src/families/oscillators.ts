import { family } from "../definition";
import type { Graph, Series } from "../graph";
import { average, ema, sma, sum, total, wma } from "../kernels/averages";
import { change, formula, lag, map, minus, offset, percentChange, ratio, zip } from "../kernels/formulas";
import { macd, rsi } from "../kernels/momentum";
import { medianPrice, NOISE, trueRange, typicalPrice } from "../kernels/ranges";
import {
  averageType,
  fast,
  GOLD,
  line,
  PINK,
  PURPLE,
  period,
  SIGNAL_LINE,
  signal,
  signedHistogram,
  slow,
  smoothing,
  span,
  TEAL,
} from "./vocabulary";

const { pane } = family("oscillators");

const MACD_PARAMS = { fast: fast(12), slow: slow(26), signal: signal(9) };

const trix = ({ bars }: Graph, length: number): Series =>
  percentChange(ema(ema(ema(bars.close, length), length), length));

export const oscillators = [
  pane({
    code: "rsi",
    name: ["Índice de Força Relativa", "Relative Strength Index"],
    abbreviation: ["IFR", "RSI"],
    params: { period: span(14) },
    outputs: { rsi: line(PURPLE) },
    guides: [30, 70],
    build: ({ bars }, p) => ({ rsi: rsi(bars.close, p.period) }),
  }),
  pane({
    code: "macd",
    name: ["MACD Linha", "MACD Line"],
    abbreviation: "MACD",
    aliases: ["Moving Average Convergence Divergence"],
    params: MACD_PARAMS,
    outputs: {
      macd: line(),
      signal: SIGNAL_LINE,
      histogram: signedHistogram("muted", ["Histograma", "Histogram"]),
    },
    guides: [0],
    build: ({ bars }, p) => macd(bars.close, p),
  }),
  pane({
    code: "macdhist",
    name: ["MACD Histograma", "MACD Histogram"],
    abbreviation: "MACD Hist",
    params: MACD_PARAMS,
    outputs: { histogram: signedHistogram() },
    guides: [0],
    build: ({ bars }, p) => macd(bars.close, p),
  }),
  pane({
    code: "trix",
    name: "TRIX",
    abbreviation: "TRIX",
    params: { period: span(9) },
    outputs: { trix: line(TEAL) },
    guides: [0],
    build: (graph, p) => ({ trix: trix(graph, p.period) }),
  }),
  pane({
    code: "trixm",
    name: ["TRIXM (TRIX com Média)", "TRIX with Signal Line"],
    abbreviation: "TRIXM",
    params: { period: span(9), signal: signal(4), average: averageType("exponential") },
    outputs: { trix: line(TEAL, "TRIX"), signal: SIGNAL_LINE },
    guides: [0],
    build: (graph, p) => {
      const rate = trix(graph, p.period);
      return { trix: rate, signal: average(p.average, rate, p.signal) };
    },
  }),
  pane({
    code: "mom",
    name: ["Momento", "Momentum"],
    abbreviation: "MOM",
    params: { period: period(10) },
    outputs: { mom: line() },
    guides: [0],
    build: ({ bars }, p) => ({ mom: change(bars.close, p.period) }),
  }),
  pane({
    code: "roc",
    name: ["Taxa de Variação", "Rate of Change"],
    abbreviation: "ROC",
    params: { period: period(10) },
    outputs: { roc: line() },
    guides: [0],
    build: ({ bars }, p) => ({ roc: percentChange(bars.close, p.period) }),
  }),
  pane({
    code: "cci",
    name: ["Índice de Canal de Commodities", "Commodity Channel Index"],
    abbreviation: "CCI",
    params: { period: span(14) },
    outputs: { cci: line(TEAL) },
    guides: [-100, 100],
    build: (graph, p) => {
      const price = typicalPrice(graph);
      const cci = formula(graph, p.period - 1, (i) => {
        const { values } = price;
        const oldest = i - p.period + 1;
        const mean = total(values, oldest, i + 1) / p.period;
        let distance = 0;
        for (let j = oldest; j <= i; j++) distance += Math.abs((values[j] as number) - mean);
        const meanDistance = distance / p.period;
        return meanDistance > NOISE ? (price.at(i) - mean) / (0.015 * meanDistance) : 0;
      });
      return { cci };
    },
  }),
  pane({
    code: "apo",
    name: ["Oscilador de Preços", "Absolute Price Oscillator"],
    abbreviation: "APO",
    params: { fast: fast(12), slow: slow(26), average: averageType("simple") },
    outputs: { apo: line(GOLD) },
    guides: [0],
    build: ({ bars: { close } }, p) => ({
      apo: minus(
        average(p.average, close, Math.min(p.fast, p.slow)),
        average(p.average, close, Math.max(p.fast, p.slow)),
      ),
    }),
  }),
  pane({
    code: "bop",
    name: ["Balança de Poder", "Balance of Power"],
    abbreviation: "BOP",
    params: { smoothing: smoothing(1) },
    outputs: { bop: signedHistogram() },
    guides: [0],
    build: ({ bars }, p) => ({
      bop: sma(ratio(minus(bars.close, bars.open), minus(bars.high, bars.low)), p.smoothing),
    }),
  }),
  pane({
    code: "bullpower",
    name: "Bull Power",
    abbreviation: "Bull Power",
    aliases: ["Elder Ray", "Força dos Compradores"],
    params: { period: period(13) },
    outputs: { bullpower: signedHistogram() },
    guides: [0],
    build: ({ bars }, p) => ({ bullpower: minus(bars.high, ema(bars.close, p.period)) }),
  }),
  pane({
    code: "bearpower",
    name: "Bear Power",
    abbreviation: "Bear Power",
    aliases: ["Elder Ray", "Força dos Vendedores"],
    params: { period: period(13) },
    outputs: { bearpower: signedHistogram() },
    guides: [0],
    build: ({ bars }, p) => ({ bearpower: minus(bars.low, ema(bars.close, p.period)) }),
  }),
  pane({
    code: "ao",
    name: ["Oscilador Awesome", "Awesome Oscillator"],
    abbreviation: "AO",
    params: { fast: fast(5), slow: slow(34) },
    outputs: { ao: signedHistogram() },
    guides: [0],
    build: (graph, p) => {
      const price = medianPrice(graph);
      return { ao: minus(sma(price, p.fast), sma(price, p.slow)) };
    },
  }),
  pane({
    code: "ultosc",
    name: ["Oscilador Ultimate", "Ultimate Oscillator"],
    abbreviation: "UO",
    params: { fast: fast(7), middle: period(14, ["Período médio", "Middle period"]), slow: slow(28) },
    outputs: { ultosc: line(PINK) },
    guides: [30, 70],
    build: (graph, p) => {
      const { low, close } = graph.bars;
      const pressure = minus(close, zip(low, lag(close, 1), Math.min));
      const range = trueRange(graph);
      const shares = [p.fast, p.middle, p.slow]
        .sort((a, b) => a - b)
        .map((length) => ratio(sum(pressure, length), sum(range, length), 100 / 7));
      // Doubling at each step weighs the three periods 4, 2 and 1.
      return { ultosc: shares.reduce((shorter, longer) => offset(longer, shorter, 2)) };
    },
  }),
  pane({
    code: "cmo",
    name: ["Momento de Chande", "Chande Momentum Oscillator"],
    abbreviation: "CMO",
    params: { period: span(14) },
    outputs: { cmo: line(TEAL) },
    guides: [-50, 50],
    build: ({ bars }, p) => ({ cmo: map(rsi(bars.close, p.period, 50), (strength) => 2 * strength - 100) }),
  }),
  pane({
    code: "dpo",
    name: ["Preço sem Tendência", "Detrended Price Oscillator"],
    abbreviation: "DPO",
    params: { period: span(20) },
    outputs: { dpo: line(GOLD) },
    guides: [0],
    build: ({ bars: { close } }, p) => ({
      dpo: minus(lag(close, Math.floor(p.period / 2) + 1), sma(close, p.period)),
    }),
  }),
  pane({
    code: "tsi",
    name: ["Índice de Força Verdadeira", "True Strength Index"],
    abbreviation: "TSI",
    params: { slow: slow(25), fast: fast(13), signal: signal(13) },
    outputs: { tsi: line(), signal: SIGNAL_LINE },
    guides: [0],
    build: ({ bars }, p) => {
      const smooth = (source: Series) => ema(ema(source, p.slow), p.fast);
      const move = change(bars.close);
      const tsi = ratio(smooth(move), smooth(map(move, Math.abs)), 100);
      return { tsi, signal: ema(tsi, p.signal) };
    },
  }),
  pane({
    code: "coppock",
    name: ["Curva de Coppock", "Coppock Curve"],
    abbreviation: "Coppock",
    params: { slow: slow(14), fast: fast(11), smoothing: smoothing(10) },
    outputs: { coppock: line(PURPLE) },
    guides: [0],
    build: ({ bars: { close } }, p) => ({
      coppock: wma(offset(percentChange(close, p.slow), percentChange(close, p.fast), 1), p.smoothing),
    }),
  }),
];
