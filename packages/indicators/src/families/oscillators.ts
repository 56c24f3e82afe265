import { family } from "../definition";
import { macd, rsi } from "../kernels/momentum";
import { fast, line, PURPLE, SIGNAL_LINE, signal, signedHistogram, slow, span } from "./vocabulary";

const { pane } = family("oscillators");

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
    params: { fast: fast(12), slow: slow(26), signal: signal(9) },
    outputs: {
      macd: line(),
      signal: SIGNAL_LINE,
      histogram: signedHistogram("muted", ["Histograma", "Histogram"]),
    },
    guides: [0],
    build: ({ bars }, p) => macd(bars.close, p),
  }),
];
