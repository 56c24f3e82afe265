/** A number tagged with its unit. Plain numbers are accepted, but one unit cannot pass for another. */
export type Unit<Name extends string> = number & { readonly unit?: Name };

/** Hundredths of a point: 37.52 is 3752. An integer, except where it is a derived average. */
export type Price = Unit<"price">;

/** Ten-thousandths of a real, so that a price times a multiplier in centavos is an exact integer. */
export type Money = Unit<"money">;

export const PRICE_SCALE = 100;
export const MONEY_SCALE = 10_000;

/** The largest price that fits a 32-bit column: 21,474,836.47. */
export const MAX_PRICE: Price = 2 ** 31 - 1;

export const toPrice = (decimal: number): Price => Math.round(decimal * PRICE_SCALE);
export const fromPrice = (price: Price): number => price / PRICE_SCALE;
export const toMoney = (reais: number): Money => Math.round(reais * MONEY_SCALE);
export const fromMoney = (money: Money): number => money / MONEY_SCALE;

/** Whether `toPrice` loses nothing but floating-point noise, as in 37.51 + 0.01. */
export const isExactPrice = (decimal: number): boolean =>
  Math.abs(decimal * PRICE_SCALE - toPrice(decimal)) < 1e-6;

export const roundToTick = (price: Price, tick: Price): Price => Math.round(price / tick) * tick;
