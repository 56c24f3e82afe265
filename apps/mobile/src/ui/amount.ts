import { numberReadings } from "@pregao/core";
import { currentFormat } from "../i18n";

/** A typed amount above zero, in which "1.500" is thousands. Nothing for an empty field, and NaN for a bad one. */
export function readAmount(text: string): number | undefined {
  if (text.trim() === "") return undefined;
  const amount = Math.max(...numberReadings(text));
  return amount > 0 && amount <= 1e7 ? amount : Number.NaN;
}

export const spellAmount = (amount: number | undefined): string =>
  amount === undefined ? "" : currentFormat().typed(amount);
