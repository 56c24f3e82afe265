import { type IndicatorColor, localized, type OutputSpec, type ParamSpec, type Wording } from "../definition";

export const BLUE = "#3D8BFD";
export const GOLD = "#B8920A";
export const PURPLE = "#A371F7";
export const TEAL = "#14A0B4";
export const PINK = "#E0569F";

const MAX_PERIOD = 2000;

export const period = (value: number, name: Wording = ["Período", "Period"], min = 1): ParamSpec => ({
  name: localized(name),
  default: value,
  min,
  max: MAX_PERIOD,
  integer: true,
});

/** The period of a calculation that has no meaning over a single bar. */
export const span = (value: number, name?: Wording): ParamSpec => period(value, name, 2);
export const fast = (value: number): ParamSpec => period(value, ["Período curto", "Fast period"]);
export const slow = (value: number): ParamSpec => period(value, ["Período longo", "Slow period"]);
export const signal = (value: number): ParamSpec => period(value, ["Sinal", "Signal"]);
export const smoothing = (value: number): ParamSpec => period(value, ["Suavização", "Smoothing"]);

export const decimal = (value: number, name: Wording, min: number, max: number): ParamSpec => ({
  name: localized(name),
  default: value,
  min,
  max,
  integer: false,
});

export const deviations = (value: number): ParamSpec => decimal(value, ["Desvios", "Deviations"], 0.1, 20);
export const multiplier = (value: number): ParamSpec =>
  decimal(value, ["Multiplicador", "Multiplier"], 0.1, 20);

const AVERAGE_NAMES: readonly Wording[] = [
  ["Aritmética", "Simple"],
  ["Exponencial", "Exponential"],
  ["Ponderada", "Weighted"],
  "Welles Wilder",
];

export const averageType = (name: "simple" | "exponential"): ParamSpec => ({
  name: localized(["Tipo de média", "Average type"]),
  default: name === "simple" ? 0 : 1,
  min: 0,
  max: AVERAGE_NAMES.length - 1,
  integer: true,
  choices: AVERAGE_NAMES.map(localized),
});

const drawnAs =
  (style: OutputSpec["style"], colorBy?: OutputSpec["colorBy"]) =>
  (color: IndicatorColor = BLUE, name?: Wording): OutputSpec => ({
    style,
    color,
    colorBy,
    name: name === undefined ? undefined : localized(name),
  });

export const line = drawnAs("line");
export const stairs = drawnAs("stairs");
export const dots = drawnAs("dots");
export const histogram = drawnAs("histogram");
export const signedHistogram = drawnAs("histogram", "sign");
export const candleHistogram = drawnAs("histogram", "candle");

export const SIGNAL_LINE = line(GOLD, ["Sinal", "Signal"]);

/** The outputs and the shading of a channel. */
export const channel = (color: IndicatorColor) =>
  ({
    outputs: {
      upper: line(color, ["Superior", "Upper"]),
      middle: line("muted", ["Central", "Middle"]),
      lower: line(color, ["Inferior", "Lower"]),
    },
    fills: [{ between: ["upper", "lower"], color }],
  }) as const;

export const BUY: Wording = ["Compra", "Buy"];
export const SELL: Wording = ["Venda", "Sell"];
export const RISING: Wording = ["Alta", "Up"];
export const FALLING: Wording = ["Baixa", "Down"];
