import {
  brasilia,
  type EpochMs,
  fromMoney,
  fromPrice,
  type Instrument,
  type IsoDate,
  MONEY_SCALE,
  type Money,
  type Price,
} from "@pregao/core";
import { currentLanguage, type Language, useLanguage } from "./language";

const MINUS = "−";
const NO_VALUE = "—";
const CENTAVO: Money = MONEY_SCALE / 100;

interface Conventions {
  group: string;
  point: string;
  /** For thousands, millions and billions. */
  magnitudes: readonly [string, string, string];
  date(year: string, month: string, day: string): string;
}

// Written out because Hermes reaches Intl through the operating system, far too slowly for a ladder.
function createFormat({ group, point, magnitudes, date }: Conventions) {
  function write(value: number, decimals: number, plus: string): string {
    const fixed = Math.abs(value).toFixed(decimals);
    let end = decimals > 0 ? fixed.length - decimals - 1 : fixed.length;
    let text = decimals > 0 ? point + fixed.slice(end + 1) : "";
    for (; end > 3; end -= 3) text = group + fixed.slice(end - 3, end) + text;
    const sign = Number(fixed) === 0 ? "" : value < 0 ? MINUS : plus;
    return sign + fixed.slice(0, end) + text;
  }

  const number = (value: number, decimals = 0): string => write(value, decimals, "");
  const signed = (value: number, decimals = 0): string => write(value, decimals, "+");
  const reais = (money: Money): number =>
    fromMoney(Math.sign(money) * Math.round(Math.abs(money) / CENTAVO) * CENTAVO);
  const day = (iso: IsoDate): string => date(iso.slice(0, 4), iso.slice(5, 7), iso.slice(8, 10));

  return {
    number,
    signed,
    /** 186.440 or 37,52, and a dash for a price that is not known. */
    price: (price: Price | null | undefined, { decimals }: Pick<Instrument, "decimals">): string =>
      price == null ? NO_VALUE : number(fromPrice(price), decimals),
    /** An average lies between ticks, so it gets up to two more places where it needs them. */
    averagePrice(price: Price | null | undefined, { decimals }: Pick<Instrument, "decimals">): string {
      if (price == null) return NO_VALUE;
      const value = fromPrice(price);
      const exact = Number(value.toFixed(decimals + 2));
      const places = [decimals, decimals + 1].find((count) => Number(value.toFixed(count)) === exact);
      return number(value, places ?? decimals + 2);
    },
    /** 1.234,50 */
    money: (money: Money): string => number(reais(money), 2),
    /** +1.234,50 */
    signedMoney: (money: Money): string => signed(reais(money), 2),
    /** R$ 1.234,50 */
    currency: (money: Money): string => number(reais(money), 2).replace(/\d/, "R$ $&"),
    /** +R$ 1.234,50 */
    signedCurrency: (money: Money): string => signed(reais(money), 2).replace(/\d/, "R$ $&"),
    /** +0,84% */
    percent: (percent: number): string => `${signed(percent, 2)}%`,
    /** 1500,5: as it would be typed, with no thousands mark. */
    typed: (value: number): string => String(Number(value.toFixed(2))).replace(".", point),
    quantity: (qty: number): string => number(qty),
    /** 9,8 mi */
    volume(volume: number): string {
      // The thresholds sit where rounding would otherwise show 1.000,0 of the smaller unit.
      if (Math.abs(volume) >= 999_950_000) return number(volume / 1e9, 1) + magnitudes[2];
      if (Math.abs(volume) >= 999_950) return number(volume / 1e6, 1) + magnitudes[1];
      if (Math.abs(volume) >= 10_000) return number(volume / 1e3, 1) + magnitudes[0];
      return number(volume);
    },
    /** 13:39:58, in Brasília like every time and date here. */
    time: (timeMs: EpochMs): string => brasilia.time(timeMs),
    /** 13:39 */
    minute: (timeMs: EpochMs): string => brasilia.time(timeMs).slice(0, 5),
    /** 06/01/2027, from a calendar date. */
    day,
    /** 06/01/2027, from an instant. */
    date: (timeMs: EpochMs): string => day(brasilia.date(timeMs)),
    /** 06/01/2027 13:39 */
    dateTime: (timeMs: EpochMs): string =>
      `${day(brasilia.date(timeMs))} ${brasilia.time(timeMs).slice(0, 5)}`,
  };
}

export type Format = ReturnType<typeof createFormat>;

const MONTHS = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];

const formats: Record<Language, Format> = {
  pt: createFormat({
    group: ".",
    point: ",",
    magnitudes: [" mil", " mi", " bi"],
    date: (year, month, day) => `${day}/${month}/${year}`,
  }),
  en: createFormat({
    group: ",",
    point: ".",
    magnitudes: ["K", "M", "B"],
    date: (year, month, day) => `${Number(day)} ${MONTHS[Number(month) - 1]} ${year}`,
  }),
};

/** For code outside React. */
export const currentFormat = (): Format => formats[currentLanguage()];

export const useFormat = (): Format => formats[useLanguage()];
