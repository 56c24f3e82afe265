import { HOUR_MS, type IsoDate, isoDate, MINUTE_MS, SECOND_MS } from "@pregao/core";
import { readDigits } from "./numbers";
import { FileError } from "./texts";

export type DateOrder = "dmy" | "mdy";

const MONTH_NAMES = [
  "jan",
  "fev|feb",
  "mar",
  "abr|apr",
  "mai|may",
  "jun",
  "jul",
  "ago|aug",
  "set|sep",
  "out|oct",
  "nov",
  "dez|dec",
];
const MONTH_PATTERNS = MONTH_NAMES.map((names) => new RegExp(`^(${names})`, "i"));

const YEAR_FIRST = /^(\d{4})[-./]?(\d\d)[-./]?(\d\d)$|^(\d{4})[-./](\d\d?)[-./](\d\d?)$/;
const YEAR_LAST = /^(\d\d?|[a-z]{3,9})[-./ ]+(\d\d?|[a-z]{3,9})[-./, ]+(\d{4}|\d\d)$/i;
const CLOCK = /^(\d\d?):(\d\d)(?::(\d\d)(?:[.,](\d{1,9}))?)?\s*([ap]m)?(?:-03:?00)?$/i;

/** Splits a cell that may hold a date, a time or both. */
export function splitDateTime(text: string): [date: string, time: string] {
  // MetaTrader's Python export gives seconds since 1970 on the exchange's own clock.
  const spelled = /^\d{10}$/.test(text)
    ? new Date(Number(text) * SECOND_MS).toISOString().slice(0, 19)
    : text;
  const at = spelled.search(/[ T]\s*\d\d?:\d\d/);
  return at < 0 ? [spelled, ""] : [spelled.slice(0, at).trim(), spelled.slice(at + 1).trim()];
}

export const looksLikeDate = (text: string): boolean =>
  [YEAR_FIRST, YEAR_LAST].some((form) => form.test(splitDateTime(text)[0]));

/** The order that a date proves by having a part over 12, if it does. */
export function dateOrderOf(text: string): DateOrder | undefined {
  const [, first, second] = YEAR_LAST.exec(splitDateTime(text)[0]) ?? [];
  if (Number.isNaN(Number(first) + Number(second))) return undefined;
  return Number(first) > 12 ? "dmy" : Number(second) > 12 ? "mdy" : undefined;
}

function partsOf(text: string, order: DateOrder | undefined): number[] {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return yearFirst.slice(1).filter(Boolean).map(Number);
  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  if (!first || !second) return [];
  const fullYear = Number(year) + (year?.length === 2 ? 2000 : 0);
  const monthNamed = (part: string) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(part)) + 1;
  if (monthNamed(first)) return [fullYear, monthNamed(first), Number(second)];
  if (monthNamed(second)) return [fullYear, monthNamed(second), Number(first)];
  if (!order && Number(first) !== Number(second)) {
    throw new FileError(
      `the date "${text}" is ambiguous: day or month first? Add --date-order dmy or --date-order mdy`,
    );
  }
  return order === "mdy"
    ? [fullYear, Number(first), Number(second)]
    : [fullYear, Number(second), Number(first)];
}

export function readDate(text: string, order: DateOrder | undefined): IsoDate {
  const [year = 0, month = 0, day = 0] = partsOf(text, order);
  const date = year >= 1986 && year < 2100 && month && day ? isoDate(year, month, day) : "";
  if (Number(date.slice(5, 7)) === month && Number(date.slice(8)) === day && date) return date;
  const hint =
    order && dateOrderOf(text) && dateOrderOf(text) !== order
      ? `. Try --date-order ${dateOrderOf(text)}`
      : "";
  throw new FileError(
    text === "" ? "the date is missing" : `"${text}" is not a date such as 2027-01-06 or 06/01/2027${hint}`,
  );
}

function msOfDay(text: string, hours: number, minutes: number, seconds: number, ms: number): number {
  if (hours < 24 && minutes < 60 && seconds < 60)
    return hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS + ms;
  throw new FileError(
    text === "" ? "the time is missing" : `"${text}" is not a Brasília time of day such as 10:15:07`,
  );
}

/** Milliseconds since midnight, from 10:15:07.570 or B3's 101507570, which may have lost a leading zero. */
export function readTime(text: string): number {
  const packed = text.length >= 8 ? (readDigits(text) ?? Number(text)) : Number.NaN;
  if (Number.isInteger(packed) && packed >= 0) {
    return msOfDay(
      text,
      Math.floor(packed / 1e7),
      Math.floor(packed / 1e5) % 100,
      Math.floor(packed / 1e3) % 100,
      packed % 1000,
    );
  }
  const [, hour, minute, second = "0", fraction = "0", half] = CLOCK.exec(text) ?? [];
  const hours = half ? (Number(hour) % 12) + (half.toLowerCase() === "pm" ? 12 : 0) : Number(hour);
  return msOfDay(text, hours, Number(minute), Number(second), Number(fraction.padEnd(3, "0").slice(0, 3)));
}
