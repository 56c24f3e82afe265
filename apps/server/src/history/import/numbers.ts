import { fromPrice, type Instrument, MAX_PRICE, numberReadings, PRICE_SCALE, type Price } from "@pregao/core";
import { FileError } from "./texts";

const MAX_QTY = 2 ** 53;
const CODE_OF_ZERO = "0".charCodeAt(0);

function readings(text: string, what: string): number[] {
  const found = numberReadings(text.replace(/^R\$/, ""));
  if (found.length > 0) return found;
  const fault = /^[\d.,]+e[+-]?\d+$/i.test(text)
    ? "has an exponent, so a spreadsheet may have dropped digits. Import the file as it was exported"
    : "is not a number";
  throw new FileError(text === "" ? `the ${what} is missing` : `the ${what} "${text}" ${fault}`);
}

/** For quantities and sums of money, "1.156" and "1,156" are thousands. */
export const readAmount = (text: string, what: string): number => Math.max(...readings(text, what));

/** Nothing unless the text is all digits. It is several times faster than `Number` and a pattern. */
export function readDigits(text: string): number | undefined {
  let value = 0;
  for (let at = 0; at < text.length; at++) {
    const digit = text.charCodeAt(at) - CODE_OF_ZERO;
    if (digit < 0 || digit > 9) return undefined;
    value = value * 10 + digit;
  }
  return text === "" ? undefined : value;
}

export function readWhole(text: string, what: string, max = MAX_QTY): number {
  const value = readDigits(text) ?? readAmount(text, what);
  if (!Number.isInteger(value)) throw new FileError(`the ${what} "${text}" is not a whole number`);
  if (value > max) throw new FileError(`the ${what} "${text}" is too large`);
  return value;
}

export const isFuture = ({ kind, symbol }: Instrument): boolean =>
  kind === "future" || kind === "continuous" || /^(WIN|IND|WDO|DOL)$/.test(symbol);

/**
 * One mark before three digits is settled by the instrument: "120.005" is thousands for a future, and "21,110"
 * is decimals for a share. An index option can be either, so there the layout's own decimal mark decides.
 * The result may fall between hundredths, as adjusted prices do.
 */
export function readFilePrice(text: string, instrument: Instrument, decimalMark: "." | ","): Price {
  const found = readings(text, "price");
  const isThousands = isFuture(instrument) || (instrument.decimals === 0 && !text.includes(decimalMark));
  const decimal = isThousands ? Math.max(...found) : Math.min(...found);
  if (decimal > fromPrice(MAX_PRICE)) throw new FileError(`the price "${text}" is too large`);
  return Math.round(decimal * PRICE_SCALE * 1e4) / 1e4;
}
