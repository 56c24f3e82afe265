import { foldText } from "@pregao/core";
import type { IndicatorDefinition } from "./definition";
import { averages } from "./families/averages";
import { channels } from "./families/channels";
import { flow } from "./families/flow";
import { levels } from "./families/levels";
import { oscillators } from "./families/oscillators";
import { stochastics } from "./families/stochastics";
import { stops } from "./families/stops";
import { trend } from "./families/trend";
import { volatility } from "./families/volatility";
import { volume } from "./families/volume";

/** Every indicator, family by family. */
export const INDICATORS: readonly IndicatorDefinition[] = [
  ...averages,
  ...stops,
  ...trend,
  ...channels,
  ...volatility,
  ...oscillators,
  ...stochastics,
  ...volume,
  ...levels,
  ...flow,
];

export const findIndicator = (code: string): IndicatorDefinition | undefined =>
  INDICATORS.find((definition) => definition.code === code);

const searchable = INDICATORS.map((definition) => {
  const { code, abbreviation, name, aliases } = definition;
  return {
    definition,
    names: [code, abbreviation.pt, abbreviation.en, name.pt, name.en, ...aliases].map(foldText),
  };
});

/**
 * The indicators whose names hold every word of the query, in either language and whatever the accents.
 * An exact name comes first, then names that start with the query.
 */
export function searchIndicators(query: string): IndicatorDefinition[] {
  const words = foldText(query).trim().split(/\s+/);
  const wanted = words.join(" ");
  const exact: IndicatorDefinition[] = [];
  const byStart: IndicatorDefinition[] = [];
  const byWords: IndicatorDefinition[] = [];
  for (const { definition, names } of searchable) {
    if (names.includes(wanted)) exact.push(definition);
    else if (names.some((name) => name.startsWith(wanted))) byStart.push(definition);
    else if (words.every((word) => names.some((name) => name.includes(word)))) byWords.push(definition);
  }
  return [...exact, ...byStart, ...byWords];
}
