import { type BracketTerms, type Instrument, type Money, toMoney, toPrice, worth } from "@pregao/core";
import type { BracketPreset } from "@pregao/protocol";
import { currentFormat, translator } from "../../i18n";
import { useSettings } from "../../session";
import { texts } from "./texts";

const t = translator(texts);

export const BRACKET_PARTS = ["target", "stop", "trail", "breakeven"] as const;

export const worthOfTicks = (instrument: Instrument, ticks: number, qty: number): Money =>
  worth(instrument, ticks * instrument.tick * qty);

/** Rounded down, so that a stop never risks more than was asked, but never under one tick. */
export function ticksOf(
  distance: number | undefined,
  unit: BracketPreset["unit"],
  instrument: Instrument,
  qty: number,
) {
  if (!distance) return undefined;
  const exact = {
    ticks: distance,
    points: toPrice(distance) / instrument.tick,
    reais: toMoney(distance) / worthOfTicks(instrument, 1, Math.max(1, qty)),
  };
  return Math.max(1, Math.floor(exact[unit]));
}

export function termsOf(
  preset: BracketPreset | undefined,
  instrument: Instrument,
  qty: number,
): BracketTerms | undefined {
  if (!preset || BRACKET_PARTS.every((part) => !preset[part])) return undefined;
  const [targetTicks, stopTicks, trailTicks, breakevenTicks] = BRACKET_PARTS.map((part) =>
    ticksOf(preset[part], preset.unit, instrument, qty),
  );
  return { targetTicks, stopTicks, trailTicks, breakevenTicks };
}

/** The exits that an entry of this size would be sent with. */
export const useBracket = (instrument: Instrument, qty: number): BracketTerms | undefined =>
  termsOf(useSettings().activeBrackets[instrument.class], instrument, qty);

/** Alvo +R$ 40,00 · Risco −R$ 20,00 · móvel */
export function describeBracket(
  { targetTicks, stopTicks, trailTicks, breakevenTicks }: BracketTerms,
  instrument: Instrument,
  qty: number,
): string {
  const money = (ticks: number) => currentFormat().signedCurrency(worthOfTicks(instrument, ticks, qty));
  const riskTicks = stopTicks ?? trailTicks;
  return [
    targetTicks && `${t("short.target")} ${money(targetTicks)}`,
    riskTicks ? `${t("short.stop")} ${money(-riskTicks)}` : t("noStop"),
    trailTicks && t("short.trail"),
    breakevenTicks && t("short.breakeven"),
  ]
    .filter(Boolean)
    .join(" · ");
}
