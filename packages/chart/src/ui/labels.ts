"worklet";

import { MONEY_SCALE, type Money, PRICE_SCALE, type Price } from "@pregao/core";
import type { Chart, Wording } from "./scene";

/** The app's own formatter cannot be called from the UI thread. */
export function numberLabel({ group, point }: Wording, value: number, decimals: number): string {
  const digits = String(Math.round(Math.abs(value) * 10 ** decimals)).padStart(decimals + 1, "0");
  let at = digits.length - decimals;
  let label = decimals > 0 ? point + digits.slice(at) : "";
  for (; at > 3; at -= 3) label = group + digits.slice(at - 3, at) + label;
  return (value < 0 && Number(digits) !== 0 ? "−" : "") + digits.slice(0, at) + label;
}

export const priceLabel = (chart: Chart, price: Price): string =>
  numberLabel(chart.wording, price / PRICE_SCALE, chart.terms.decimals);

/** An indicator's value or a volume, which may be of any size. */
export function valueLabel(wording: Wording, value: number): string {
  const size = Math.abs(value);
  if (size < 1e4) {
    const decimals = Number.isInteger(value) || size >= 1000 ? 0 : size < 0.1 ? 4 : size < 10 ? 2 : 1;
    return numberLabel(wording, value, decimals);
  }
  const power = Math.min(3, Math.floor(Math.log10(size) / 3));
  return numberLabel(wording, value / 1000 ** power, 1) + wording.magnitudes[power - 1];
}

/** At most four characters, and a sign. */
export function shortQtyLabel(wording: Wording, qty: number): string {
  const size = Math.abs(qty);
  if (size < 1000) return numberLabel(wording, qty, 0);
  const [unit, letter] = size < 999_500 ? [1e3, "k"] : [1e6, "M"];
  return numberLabel(wording, qty / unit, size / unit < 9.95 ? 1 : 0) + letter;
}

export const gainLabel = (wording: Wording, gain: Money): string =>
  (gain > 0 ? "+" : "") + numberLabel(wording, gain / MONEY_SCALE, 2);

const twoDigits = (value: number): string => String(value).padStart(2, "0");

export function dateParts(wording: Wording, wallMs: number) {
  const date = new Date(wallMs);
  const month = wording.months[date.getUTCMonth()] as string;
  return {
    year: String(date.getUTCFullYear()),
    month,
    day: `${date.getUTCDate()} ${month}`,
    time: `${twoDigits(date.getUTCHours())}:${twoDigits(date.getUTCMinutes())}`,
  };
}

/** A colour at an opacity, given as two hexadecimal digits. */
export const faded = (color: string, alpha: string): string => color.slice(0, 7) + alpha;

/** Takes the brightest of the indicators' and drawings' colours to a contrast of 4.5 on white. */
const SHADE_ON_LIGHT = 0.68;

/** A colour that was chosen for a dark ground, darkened on a light one. */
export function legible(color: string, background: string): string {
  if (background.charAt(1) < "8") return color;
  const shaded = (at: number) => Math.round(Number.parseInt(color.slice(at, at + 2), 16) * SHADE_ON_LIGHT);
  return `#${((shaded(1) << 16) | (shaded(3) << 8) | shaded(5)).toString(16).padStart(6, "0")}`;
}
