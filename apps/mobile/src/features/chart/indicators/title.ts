import type { IndicatorDefinition, ParamValues } from "@pregao/indicators";
import type { Language } from "../../../i18n";

export const writeNumber = (value: number, language: Language): string =>
  language === "pt" ? String(value).replace(".", ",") : String(value);

/** A small number typed with either decimal mark and no grouping. NaN for anything else. */
export const readNumber = (text: string): number =>
  /^-?\d+([.,]\d+)?$/.test(text.trim()) ? Number(text.replace(",", ".")) : Number.NaN;

/** The short name and the numbers that set it apart: MME 9. */
export function indicatorTitle(
  definition: IndicatorDefinition,
  params: ParamValues,
  language: Language,
): string {
  const numbers = definition.params
    .filter((param) => !param.choices)
    .map((param) => writeNumber(params[param.key] ?? param.default, language));
  return [definition.abbreviation[language], ...numbers].join(" ");
}
