import { family } from "../definition";
import { average, ema, regression, sma } from "../kernels/averages";
import { deviationBands, standardDeviation } from "../kernels/deviation";
import { bands, divide, formula, machine, midpoint, minus, ratio, zip } from "../kernels/formulas";
import { atr, extremes } from "../kernels/ranges";
import {
  averageType,
  BLUE,
  channel,
  decimal,
  deviations,
  GOLD,
  line,
  multiplier,
  PINK,
  PURPLE,
  period,
  span,
  stairs,
  TEAL,
} from "./vocabulary";

const { overlay, pane } = family("volatility");

const BOLLINGER_PARAMS = { period: span(20), deviations: deviations(2) };

export const channels = [
  overlay({
    code: "bbands",
    name: ["Bandas de Bollinger", "Bollinger Bands"],
    abbreviation: "BB",
    params: BOLLINGER_PARAMS,
    ...channel(BLUE),
    build: ({ bars }, p) => deviationBands(bars.close, p.period, p.deviations),
  }),
  pane({
    code: "percentb",
    name: "Bollinger %B",
    abbreviation: "%B",
    params: BOLLINGER_PARAMS,
    outputs: { percentb: line() },
    guides: [0, 0.5, 1],
    build: ({ bars: { close } }, p) => {
      const { upper, lower } = deviationBands(close, p.period, p.deviations);
      return { percentb: zip(minus(close, lower), minus(upper, lower), (a, b) => divide(a, b, 0.5)) };
    },
  }),
  pane({
    code: "bbwidth",
    name: ["Largura das Bandas de Bollinger", "Bollinger Bandwidth"],
    abbreviation: "BBW",
    params: BOLLINGER_PARAMS,
    outputs: { bbwidth: line(TEAL) },
    build: ({ bars }, p) => {
      const { upper, middle, lower } = deviationBands(bars.close, p.period, p.deviations);
      return { bbwidth: ratio(minus(upper, lower), middle, 100) };
    },
  }),
  overlay({
    code: "keltner",
    name: ["Canal de Keltner", "Keltner Channel"],
    abbreviation: "KC",
    params: {
      period: period(20),
      multiplier: multiplier(2),
      atr: period(10, ["Período do ATR", "ATR period"]),
    },
    ...channel(PURPLE),
    build: (graph, p) => bands(ema(graph.bars.close, p.period), atr(graph, p.atr), p.multiplier),
  }),
  overlay({
    code: "donchian",
    name: ["Canal de Donchian", "Donchian Channel"],
    abbreviation: "DC",
    params: { period: period(20) },
    ...channel(TEAL),
    build: ({ bars }, p) => {
      const { highest, lowest } = extremes(bars, p.period);
      return { upper: highest, middle: midpoint(highest, lowest), lower: lowest };
    },
  }),
  overlay({
    code: "envelope",
    name: "Envelope",
    abbreviation: "ENV",
    params: {
      period: period(20),
      percent: decimal(1, ["Percentual", "Percent"], 0.01, 50),
      average: averageType("simple"),
    },
    ...channel(GOLD),
    build: ({ bars }, p) => {
      const middle = average(p.average, bars.close, p.period);
      return bands(middle, middle, p.percent / 100);
    },
  }),
  overlay({
    code: "regchannel",
    name: ["Canal de Regressão Linear", "Linear Regression Channel"],
    abbreviation: ["CRL", "LRC"],
    params: { period: span(50), deviations: deviations(2) },
    ...channel(PINK),
    build: (graph, p) => {
      const { close } = graph.bars;
      const end = regression(close, p.period);
      const mean = sma(close, p.period);
      const deviation = standardDeviation(close, p.period);
      // The line's own variance follows from how far its end is from its middle.
      const explained = (p.period + 1) / (3 * (p.period - 1));
      const residual = formula(graph, end.start, (i) =>
        Math.sqrt(Math.max(deviation.at(i) ** 2 - explained * (end.at(i) - mean.at(i)) ** 2, 0)),
      );
      return bands(end, residual, p.deviations);
    },
  }),
  overlay({
    code: "darvas",
    name: ["Caixa de Darvas", "Darvas Box"],
    abbreviation: "Darvas",
    params: { period: period(5), confirmation: period(3, ["Confirmação", "Confirmation"]) },
    outputs: { top: stairs("buy", ["Topo", "Top"]), bottom: stairs("sell", ["Fundo", "Bottom"]) },
    fills: [{ between: ["top", "bottom"], color: "muted" }],
    build: (graph, p) => {
      const before = extremes(graph.bars, p.period);
      const box = extremes(graph.bars, p.confirmation + 1);
      const initial = { top: Number.NaN, bottom: Number.NaN };
      return machine(graph, p.period + p.confirmation, ["top", "bottom"], initial, (state, i) => {
        const peakAt = i - p.confirmation;
        const peak = graph.bars.high.at(peakAt);
        if (peak <= before.highest.at(peakAt - 1) || peak < box.highest.at(i)) return;
        state.top = peak;
        state.bottom = box.lowest.at(i);
      });
    },
  }),
];
