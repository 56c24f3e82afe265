import type { Instrument } from "../exchange";
import { fromPrice, isExactPrice, MAX_PRICE, type Price, toPrice } from "../units";

const POINT_DECIMAL = /^(\d+|[1-9]\d{0,2}(,\d{3})+)?(\.\d*)?$/;
const COMMA_DECIMAL = /^(\d+|[1-9]\d{0,2}(\.\d{3})+)?(,\d*)?$/;

/** What a number means in the Brazilian and in the English style: nothing, one thing or, like "1.234", two. */
export function numberReadings(text: string): number[] {
  const typed = text.replace(/\s/g, "");
  const readings = new Set<number>();
  if (POINT_DECIMAL.test(typed)) readings.add(Number(typed.replaceAll(",", "")));
  if (COMMA_DECIMAL.test(typed)) readings.add(Number(typed.replaceAll(".", "").replace(",", ".")));
  return /\d/.test(typed) ? [...readings] : [];
}

/**
 * Reads a typed price in either style, since phone keypads offer only one of the two marks. "120.005" is
 * thousands for a contract quoted in points, and ambiguous for a share.
 */
export function readPrice(
  text: string,
  instrument: Instrument,
): Price | "invalid" | "ambiguous" | "tick_size" {
  const readings = numberReadings(text);
  const isQuotedInPoints = instrument.decimals < 2;
  if (readings.length > 1 && !isQuotedInPoints) return "ambiguous";
  const decimal = Math.max(...readings);
  if (!(decimal > 0 && decimal <= fromPrice(MAX_PRICE))) return "invalid";
  return isExactPrice(decimal) ? toPrice(decimal) : "tick_size";
}
