import { family } from "../definition";
import type { Series } from "../graph";
import { sma, sum, wilder } from "../kernels/averages";
import { adx, aroon, wilderSum } from "../kernels/direction";
import { divide, lag, map, midpoint, minus, percentAbove, ratio, startingAt, zip } from "../kernels/formulas";
import { medianPrice, midrange, trueRange } from "../kernels/ranges";
import {
  BLUE,
  FALLING,
  fast,
  GOLD,
  line,
  PINK,
  PURPLE,
  period,
  RISING,
  slow,
  span,
  TEAL,
} from "./vocabulary";

const { overlay, pane } = family("trend");

export const trend = [
  pane({
    code: "didi",
    name: ["Didi Index (Agulhada)", "Didi Index"],
    abbreviation: "Didi",
    params: { fast: fast(3), reference: period(8, ["Referência", "Reference"]), slow: slow(20) },
    outputs: { fast: line(BLUE, ["Curta", "Fast"]), slow: line(PINK, ["Longa", "Slow"]) },
    guides: [1],
    build: ({ bars: { close } }, p) => {
      const reference = sma(close, p.reference);
      return { fast: ratio(sma(close, p.fast), reference), slow: ratio(sma(close, p.slow), reference) };
    },
  }),
  overlay({
    code: "ichimoku",
    name: ["Nuvem de Ichimoku", "Ichimoku Cloud"],
    abbreviation: "Ichimoku",
    params: {
      tenkan: period(9, "Tenkan-sen"),
      kijun: period(26, "Kijun-sen"),
      senkou: period(52, "Senkou Span B"),
      shift: period(26, ["Deslocamento", "Shift"], 0),
    },
    outputs: {
      tenkan: line(BLUE, "Tenkan"),
      kijun: line(PINK, "Kijun"),
      spanA: line("buy", "Senkou A"),
      spanB: line("sell", "Senkou B"),
      chikou: line(PURPLE, "Chikou"),
    },
    fills: [{ between: ["spanA", "spanB"], color: "buy", belowColor: "sell" }],
    shifts: (p) => ({ spanA: p.shift, spanB: p.shift, chikou: -p.shift }),
    build: (graph, p) => {
      const tenkan = midrange(graph, p.tenkan);
      const kijun = midrange(graph, p.kijun);
      const spanB = midrange(graph, p.senkou);
      return { tenkan, kijun, spanA: midpoint(tenkan, kijun), spanB, chikou: graph.bars.close };
    },
  }),
  pane({
    code: "adx",
    name: ["Índice Direcional Médio", "Average Directional Index"],
    abbreviation: "ADX",
    params: { period: span(14) },
    outputs: { adx: line(GOLD) },
    guides: [25],
    build: (graph, p) => ({ adx: adx(graph, p.period) }),
  }),
  pane({
    code: "di",
    name: ["Indicadores Direcionais", "Directional Indicators"],
    abbreviation: "DI+/DI-",
    aliases: ["DMI", "+DI", "-DI", "plus_di", "minus_di"],
    params: { period: span(14) },
    outputs: { plus: line("buy", "DI+"), minus: line("sell", "DI-") },
    build: (graph, p) => {
      const [up, down] = [graph.series(1), graph.series(1)];
      adx(graph, p.period, { up, down });
      const range = startingAt(wilderSum(trueRange(graph), p.period), p.period);
      return { plus: ratio(up, range, 100), minus: ratio(down, range, 100) };
    },
  }),
  pane({
    code: "aroon",
    name: "Aroon",
    abbreviation: "Aroon",
    params: { period: span(14) },
    outputs: { down: line("sell", FALLING), up: line("buy", RISING) },
    guides: [30, 70],
    build: (graph, p) => aroon(graph, p.period),
  }),
  pane({
    code: "aroonosc",
    name: ["Oscilador Aroon", "Aroon Oscillator"],
    abbreviation: "Aroon Osc",
    params: { period: span(14) },
    outputs: { aroonosc: line(TEAL) },
    guides: [0],
    build: (graph, p) => {
      const { up, down } = aroon(graph, p.period);
      return { aroonosc: minus(up, down) };
    },
  }),
  overlay({
    code: "alligator",
    name: "Alligator",
    abbreviation: "Alligator",
    aliases: ["Jacaré", "Bill Williams"],
    params: {
      jaw: period(13, ["Mandíbula", "Jaw"]),
      teeth: period(8, ["Dentes", "Teeth"]),
      lips: period(5, ["Lábios", "Lips"]),
    },
    outputs: {
      jaw: line(BLUE, ["Mandíbula", "Jaw"]),
      teeth: line(PINK, ["Dentes", "Teeth"]),
      lips: line(TEAL, ["Lábios", "Lips"]),
    },
    shifts: () => ({ jaw: 8, teeth: 5, lips: 3 }),
    build: (graph, p) => {
      const price = medianPrice(graph);
      return { jaw: wilder(price, p.jaw), teeth: wilder(price, p.teeth), lips: wilder(price, p.lips) };
    },
  }),
  pane({
    code: "vortex",
    name: ["Vórtice", "Vortex Indicator"],
    abbreviation: "VI",
    params: { period: span(14) },
    outputs: { plus: line("buy", "VI+"), minus: line("sell", "VI-") },
    guides: [1],
    build: (graph, p) => {
      const { high, low } = graph.bars;
      const range = sum(trueRange(graph), p.period);
      const reach = (to: Series, from: Series) => {
        const distance = zip(to, lag(from, 1), (a, b) => Math.abs(a - b));
        return zip(sum(distance, p.period), range, (a, b) => divide(a, b, 1));
      };
      return { plus: reach(high, low), minus: reach(low, high) };
    },
  }),
  pane({
    code: "ravi",
    name: ["Índice de Verificação de Tendência", "Range Action Verification Index"],
    abbreviation: "RAVI",
    params: { fast: fast(7), slow: slow(65) },
    outputs: { ravi: line(PURPLE) },
    build: ({ bars: { close } }, p) => ({
      ravi: map(percentAbove(sma(close, p.fast), sma(close, p.slow)), Math.abs),
    }),
  }),
];
