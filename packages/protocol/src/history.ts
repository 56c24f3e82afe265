import { type Bar, TIMEFRAMES } from "@pregao/core";
import { z } from "zod";
import { endpoint } from "./endpoint";
import { averagePriceField, limitField, priceField, secondsField, symbolField } from "./fields";

export const barSchema = z.codec(
  z.object({
    t: secondsField,
    o: priceField,
    h: priceField,
    l: priceField,
    c: priceField,
    v: z.number(),
    bv: z.number(),
    sv: z.number(),
    n: z.number(),
    pv: averagePriceField,
  }),
  z.custom<Bar>(),
  {
    decode: ({ t, o, h, l, c, v, bv, sv, n, pv }) => ({
      timeMs: t,
      open: o,
      high: h,
      low: l,
      close: c,
      qty: v,
      buyQty: bv,
      sellQty: sv,
      tradeCount: n,
      turnover: pv,
    }),
    encode: (bar) => ({
      t: bar.timeMs,
      o: bar.open,
      h: bar.high,
      l: bar.low,
      c: bar.close,
      v: bar.qty,
      bv: bar.buyQty,
      sv: bar.sellQty,
      n: bar.tradeCount,
      pv: bar.turnover,
    }),
  },
);

export const getCandles = endpoint({
  method: "GET",
  path: "/candles",
  summary: "The latest bars that start before `before` (seconds), oldest first, the forming one included",
  access: "licensed",
  query: z.object({
    symbol: symbolField,
    timeframe: z.enum(TIMEFRAMES),
    limit: limitField(50_000).optional(),
    before: z.coerce.number<number>().optional(),
  }),
  response: z.array(barSchema),
});

export const getSparkline = endpoint({
  method: "GET",
  path: "/sparkline",
  summary: "Up to 48 closes spread over the symbol's latest day",
  access: "licensed",
  query: z.object({ symbol: symbolField }),
  response: z.array(priceField),
});
