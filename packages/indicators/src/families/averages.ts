import { family } from "../definition";
import { ema, sma } from "../kernels/averages";
import { GOLD, line, period } from "./vocabulary";

const { overlay } = family("averages");

export const averages = [
  overlay({
    code: "sma",
    name: ["Média Móvel Aritmética", "Simple Moving Average"],
    abbreviation: ["MMA", "SMA"],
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
];
