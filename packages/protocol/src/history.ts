import { type Bar, TIMEFRAMES } from "@pregao/core";
import { z } from "zod";
import { endpoint } from "./endpoint";
import {
  averagePriceField,
  limitField,
  priceField,
  secondsField,
  symbolField,
  YEAR_2100_SECONDS,
} from "./fields";

const querySecondsField = z.coerce.number<number>().min(0).max(YEAR_2100_SECONDS);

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
    before: querySecondsField.optional(),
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

/** On `bars:TIMEFRAME`: the forming bar and any just closed. Each replaces the bar with its time. */
export const barsMessageSchema = z.object({ t: z.string(), s: z.string(), bars: z.array(barSchema) });

const levelsField = z.array(
  z.object({ price: priceField, qty: z.number(), buyQty: z.number(), sellQty: z.number() }),
);

const stretchSchema = z.object({ symbol: symbolField, from: querySecondsField, to: querySecondsField });

export const getProfile = endpoint({
  method: "GET",
  path: "/profile",
  summary: "Volume by price from `from` up to `to` (seconds), lowest price first",
  access: "licensed",
  query: stretchSchema,
  response: z.object({
    levels: levelsField,
    /** Some bars had no trades on record, so their volume was spread over their range. */
    isEstimated: z.boolean(),
  }),
});

export const getFootprint = endpoint({
  method: "GET",
  path: "/footprint",
  summary: "Volume by price within each of up to 200 intraday bars whose trades are on record",
  access: "licensed",
  query: stretchSchema.extend({ timeframe: z.enum(TIMEFRAMES).exclude(["D", "W"]) }),
  response: z.array(z.object({ t: secondsField, levels: levelsField })),
});

export const getBrokerFlow = endpoint({
  method: "GET",
  path: "/broker-flow",
  summary: "What one broker bought and sold in each bar whose trades name brokers, over at most 10 sessions",
  access: "licensed",
  query: stretchSchema.extend({
    timeframe: z.enum(TIMEFRAMES),
    broker: z.coerce.number<number>().int().min(1),
  }),
  response: z.array(
    z.object({
      t: secondsField,
      buyQty: z.number(),
      sellQty: z.number(),
      buyTurnover: averagePriceField,
      sellTurnover: averagePriceField,
    }),
  ),
});

/** On `volumes`: today's volume at each price in a snapshot, and afterwards only at prices that traded. */
export const volumesMessageSchema = z.object({
  t: z.literal("volumes"),
  s: z.string(),
  levels: z.array(z.tuple([priceField, z.number()])),
});

export const RECENT_FLOW_MINUTES = 5;

const byWindow = <Figures extends z.ZodType>(figures: Figures) => ({
  s: z.string(),
  day: figures,
  recent: figures,
});

/** On `aggression`: quantity taken by buyers and by sellers, today and in the last minutes. */
export const aggressionMessageSchema = z.object({
  t: z.literal("aggression"),
  ...byWindow(z.object({ buyQty: z.number(), sellQty: z.number() })),
});

const brokerBalanceSchema = z.object({
  broker: z.number(),
  balance: z.number(),
  qty: z.number(),
  avgPrice: averagePriceField,
});
export type BrokerBalance = z.output<typeof brokerBalanceSchema>;

/** On `brokers`: net quantity bought, largest buyer first, with the average price of the side that it leans to. */
export const brokersMessageSchema = z.object({
  t: z.literal("brokers"),
  ...byWindow(z.array(brokerBalanceSchema)),
});
