import type { Graph, Series } from "./graph";
import type { Need } from "./inputs";

export interface Localized {
  pt: string;
  en: string;
}

export const FAMILY_NAMES = {
  averages: { pt: "Médias", en: "Averages" },
  trend: { pt: "Tendência", en: "Trend" },
  volatility: { pt: "Canais e volatilidade", en: "Channels and volatility" },
  oscillators: { pt: "Osciladores", en: "Oscillators" },
  volume: { pt: "Volume", en: "Volume" },
  levels: { pt: "Níveis", en: "Levels" },
  flow: { pt: "Fluxo", en: "Order flow" },
} satisfies Record<string, Localized>;
export type Family = keyof typeof FAMILY_NAMES;

export type ParamValues = Readonly<Record<string, number>>;

export interface Param {
  key: string;
  name: Localized;
  default: number;
  min: number;
  max: number;
  integer: boolean;
  /** When present, the value is an index into these names. */
  choices?: readonly Localized[];
}

/** A token of the theme, or a colour that reads on both dark and light grounds. */
export type IndicatorColor = "buy" | "sell" | "muted" | `#${string}`;

export interface Output {
  key: string;
  name: Localized;
  /** Lines and stairs break at NaN. A histogram grows from zero. */
  style: "line" | "histogram" | "stairs" | "dots";
  color: IndicatorColor;
  /** Paints each value as buy or sell instead: by its sign, or by the direction of its candle. */
  colorBy?: "sign" | "candle";
}

/** Shades between two outputs. A cloud is a fill with `belowColor`, used where the first is under the second. */
export interface Fill {
  between: readonly [string, string];
  color: IndicatorColor;
  belowColor?: IndicatorColor;
}

export interface IndicatorDefinition {
  code: string;
  family: Family;
  name: Localized;
  /** The short name for a legend. */
  abbreviation: Localized;
  /** Other names that a search should find. */
  aliases: readonly string[];
  /** Over the candles, or in a pane of its own. */
  placement: "price" | "pane";
  params: readonly Param[];
  outputs: readonly Output[];
  fills: readonly Fill[];
  /** Levels at which the pane has a horizontal line. */
  guides: readonly number[];
  needs: readonly Need[];
  /** By output key, how many bars to the right a value is drawn. Negative is to the left. */
  shifts(params: ParamValues): Readonly<Partial<Record<string, number>>>;
  build(graph: Graph, params: ParamValues): Readonly<Record<string, Series>>;
}

export type ParamSpec = Omit<Param, "key">;
export type OutputSpec = Omit<Output, "key" | "name"> & { name?: Localized };

/** One text for both languages, or the Portuguese and then the English. */
export type Wording = string | readonly [pt: string, en: string];

export const localized = (wording: Wording): Localized =>
  typeof wording === "string" ? { pt: wording, en: wording } : { pt: wording[0], en: wording[1] };

interface IndicatorSpec<P extends string, O extends string> {
  code: string;
  name: Wording;
  abbreviation: Wording;
  aliases?: readonly string[];
  /** In the order in which the command line takes them. */
  params?: Record<P, ParamSpec>;
  /** An output with no name takes the indicator's abbreviation. */
  outputs: Record<O, OutputSpec>;
  fills?: readonly (Fill & { between: readonly [NoInfer<O>, NoInfer<O>] })[];
  guides?: readonly number[];
  needs?: readonly Need[];
  shifts?(params: Record<NoInfer<P>, number>): Partial<Record<NoInfer<O>, number>>;
  build(graph: Graph, params: Record<NoInfer<P>, number>): Record<NoInfer<O>, Series>;
}

/** The two ways to declare an indicator of a family: `overlay` on the price, and `pane` below it. */
export function family(name: Family) {
  const declare =
    (placement: IndicatorDefinition["placement"]) =>
    <O extends string, P extends string = never>(spec: IndicatorSpec<P, O>): IndicatorDefinition => ({
      aliases: [],
      fills: [],
      guides: [],
      needs: [],
      shifts: () => ({}),
      ...spec,
      family: name,
      placement,
      name: localized(spec.name),
      abbreviation: localized(spec.abbreviation),
      params: Object.entries<ParamSpec>(spec.params ?? {}).map(([key, param]) => ({ key, ...param })),
      outputs: Object.entries<OutputSpec>(spec.outputs).map(([key, output]) => ({
        key,
        ...output,
        name: output.name ?? localized(spec.abbreviation),
      })),
    });
  return { overlay: declare("price"), pane: declare("pane") };
}
