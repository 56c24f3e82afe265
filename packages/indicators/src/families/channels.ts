import { family } from "../definition";
import { deviationBands } from "../kernels/deviation";
import { BLUE, channel, deviations, span } from "./vocabulary";

const { overlay } = family("volatility");

export const channels = [
  overlay({
    code: "bbands",
    name: ["Bandas de Bollinger", "Bollinger Bands"],
    abbreviation: "BB",
    params: { period: span(20), deviations: deviations(2) },
    ...channel(BLUE),
    build: ({ bars }, p) => deviationBands(bars.close, p.period, p.deviations),
  }),
];
