import {
  type EpochMs,
  fromMoney,
  fromPrice,
  isExactPrice,
  MAX_PRICE,
  MODES,
  type Money,
  PRICE_SCALE,
  type Price,
  SECOND_MS,
  SYMBOL_PATTERN,
  toMoney,
  toPrice,
} from "@pregao/core";
import { z } from "zod";

export const symbolField = z
  .string()
  .toUpperCase()
  .regex(SYMBOL_PATTERN, "A symbol is 1 to 20 letters or digits");

export const idField = z.string().regex(/^[A-Za-z0-9-]{1,64}$/, "An id is 1 to 64 letters, digits or dashes");

export const modeField = z.enum(MODES);

/** Text that a user typed. PostgreSQL cannot store NUL. */
export const textField = (maxLength: number) =>
  z
    .string()
    .max(maxLength)
    .refine((text) => !text.includes("\0"), "Text cannot hold a NUL character");

export const priceField: z.ZodType<Price, number> = z.codec(
  z.number().min(0).max(fromPrice(MAX_PRICE)).refine(isExactPrice, "A price is a multiple of its tick size"),
  z.number(),
  { decode: toPrice, encode: fromPrice },
);

/** An average, which unlike a traded price may fall between hundredths. */
export const averagePriceField: z.ZodType<Price, number> = z.codec(z.number(), z.number(), {
  decode: (decimal) => Math.round(decimal * PRICE_SCALE * 1e6) / 1e6,
  encode: (price) => Math.round(price * 1e6) / (PRICE_SCALE * 1e6),
});

export const moneyField: z.ZodType<Money, number> = z.codec(z.number(), z.number(), {
  decode: toMoney,
  encode: fromMoney,
});

export const instantField: z.ZodType<EpochMs, string> = z.codec(
  z.iso.datetime({ offset: true }),
  z.number(),
  {
    decode: (iso) => Date.parse(iso),
    encode: (timeMs) => new Date(timeMs).toISOString(),
  },
);

export const YEAR_2100_SECONDS = 4_102_444_800;

/** Seconds since 1970, possibly with a fraction. The bound catches milliseconds sent by mistake. */
export const secondsField: z.ZodType<EpochMs, number> = z.codec(
  z.number().min(0).max(YEAR_2100_SECONDS),
  z.number(),
  { decode: (seconds) => Math.round(seconds * SECOND_MS), encode: (timeMs) => timeMs / SECOND_MS },
);

export const limitField = (max: number) => z.coerce.number<number>().int().min(1).max(max);
