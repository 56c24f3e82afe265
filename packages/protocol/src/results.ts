import { SIDES } from "@pregao/core";
import { z } from "zod";
import { endpoint } from "./endpoint";
import { averagePriceField, instantField, limitField, moneyField } from "./fields";

/** `replay` is the account that practice on past days is traded in. */
export const RESULT_MODES = ["real", "sim", "replay"] as const;

const statisticsSchema = z.object({
  trips: z.number(),
  gross: moneyField,
  fees: moneyField,
  net: moneyField,
  winRate: z.number().nullable(),
  payoff: z.number().nullable(),
  profitFactor: z.number().nullable(),
  maxDrawdown: moneyField,
});
const groupsField = z.array(statisticsSchema.extend({ key: z.string() }));

const tripSchema = z.object({
  symbol: z.string(),
  side: z.enum(SIDES),
  qty: z.number(),
  entryPrice: averagePriceField,
  exitPrice: averagePriceField,
  openedAt: instantField,
  closedAt: instantField,
  day: z.iso.date(),
  gross: moneyField,
  fees: moneyField,
  best: moneyField,
  worst: moneyField,
});

const taxMonthSchema = z.object({
  month: z.string(),
  result: moneyField,
  lossCarried: moneyField,
  tax: moneyField,
  withheld: moneyField,
  darf: moneyField,
  dueDate: z.iso.date(),
});

const periodSchema = z.object({
  mode: z.enum(RESULT_MODES),
  from: z.iso.date().optional(),
  to: z.iso.date().optional(),
});

export const getResults = endpoint({
  method: "GET",
  path: "/results",
  summary:
    "Round trips closed from `from` to `to`, the latest `limit` of them listed, and an estimate of tax",
  access: "user",
  query: periodSchema.extend({ limit: limitField(1000).optional() }),
  response: z.object({
    total: statisticsSchema,
    equity: z.array(moneyField),
    byDay: groupsField,
    byMonth: groupsField,
    bySymbol: groupsField,
    byHour: groupsField,
    trips: z.array(tripSchema),
    taxEstimate: z.array(taxMonthSchema),
  }),
});

export const exportResults = endpoint({
  method: "GET",
  path: "/results.csv",
  summary: "Every round trip of the period, as CSV for a Brazilian spreadsheet",
  access: "user",
  query: periodSchema,
  textType: "text/csv",
  response: z.string(),
});
