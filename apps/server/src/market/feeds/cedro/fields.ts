import {
  brasilia,
  type EpochMs,
  HOUR_MS,
  isExactPrice,
  MAX_PRICE,
  MINUTE_MS,
  type Price,
  SECOND_MS,
  toPrice,
} from "@pregao/core";

/** As `line.split(":")`, which leaves compiled code for V8's runtime and took a third of the time to read a line. */
export function fieldsOf(line: string): string[] {
  const fields: string[] = [];
  let start = 0;
  for (let end = line.indexOf(":"); end >= 0; end = line.indexOf(":", start)) {
    fields.push(line.slice(start, end));
    start = end + 1;
  }
  fields.push(line.slice(start));
  return fields;
}

const ZERO = "0".charCodeAt(0);
const POINT = ".".charCodeAt(0);
/** So many digits are exact in a double, which makes their division by a power of ten round as `Number` does. */
const MAX_EXACT_DIGITS = 15;

/** As `Number(text)`, which is several times slower on plain decimals. A line holds up to six. */
export function numberOf(text: string): number {
  if (text.length > MAX_EXACT_DIGITS) return Number(text);
  let digits = 0;
  let scale = 0;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (code >= ZERO && code <= ZERO + 9) {
      digits = digits * 10 + (code - ZERO);
      scale *= 10;
    } else if (code === POINT && scale === 0 && at > 0) scale = 1;
    else return Number(text);
  }
  return scale === 0 ? digits : digits / scale;
}

// Each reader gives undefined for a field that is missing or is not what it should be.

/** Stored trades keep their figures in 32 bits. */
export const MAX_STORED_COUNT = 2 ** 31 - 1;

function readNumber(text: string | undefined, max: number): number | undefined {
  const value = text ? numberOf(text) : Number.NaN;
  return value >= 0 && value <= max ? value : undefined;
}

export function readCount(text: string | undefined, max = Number.MAX_SAFE_INTEGER): number | undefined {
  const count = readNumber(text, max);
  return Number.isInteger(count) ? count : undefined;
}

export const readDecimal = (text: string | undefined) => readNumber(text, MAX_PRICE / toPrice(1));

/** Zero stands for no price. */
export function readPrice(text: string | undefined): Price | undefined {
  const decimal = readDecimal(text);
  return decimal !== undefined && isExactPrice(decimal) ? toPrice(decimal) : undefined;
}

/** Settlements and adjusted history fall between hundredths. Zero is no price. */
export const readRoundedPrice = (text: string | undefined): Price | undefined =>
  toPrice(readDecimal(text) ?? 0) || undefined;

/** HHMMSS or HHMMSSmmm, with or without leading zeros or punctuation. */
export function readMsOfDay(text = ""): number | undefined {
  const [whole = "", fraction] = text.includes(":") ? text.replaceAll(":", "").split(".") : [text];
  const digits = readCount(whole);
  if (digits === undefined) return undefined;
  const hasMs = whole.length > 6;
  const ms = hasMs ? digits % 1000 : fraction ? readCount(fraction.padEnd(3, "0").slice(0, 3)) : 0;
  const clock = hasMs ? Math.floor(digits / 1000) : digits;
  const [hours, minutes, seconds] = [Math.floor(clock / 10_000), Math.floor(clock / 100) % 100, clock % 100];
  if (ms === undefined || hours > 23 || minutes > 59 || seconds > 59) return undefined;
  return hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS + ms;
}

/** YYYYMMDD and a time of day, in Brasília. */
export function readInstant(date = "", time = "0"): EpochMs | undefined {
  const [, year, month, day] = date.match(/^(20\d\d)(0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01])$/) ?? [];
  const msOfDay = readMsOfDay(time);
  return year && msOfDay !== undefined ? brasilia.instant(`${year}-${month}-${day}`) + msOfDay : undefined;
}

export const midnightBefore = (timeMs: EpochMs): EpochMs => timeMs - brasilia.msOfDay(timeMs);
