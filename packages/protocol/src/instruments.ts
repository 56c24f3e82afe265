import { INSTRUMENT_CLASSES, INSTRUMENT_KINDS } from "@pregao/core";
import { z } from "zod";
import { endpoint } from "./endpoint";
import { limitField, priceField } from "./fields";

const instrumentSchema = z.object({
  symbol: z.string(),
  name: z.string(),
  kind: z.enum(INSTRUMENT_KINDS),
  class: z.enum(INSTRUMENT_CLASSES),
  lot: z.number(),
  tick: priceField,
  centavosPerPoint: z.number(),
  decimals: z.number(),
  positionSymbol: z.string(),
  tradable: z.boolean(),
  lastTradingDay: z.iso.date().optional(),
});

export const findInstruments = endpoint({
  method: "GET",
  path: "/instruments",
  summary: "Searches by ticker or name. With no query, the most traded come first",
  access: "user",
  query: z.object({ q: z.string().max(60).optional(), limit: limitField(1000).optional() }),
  response: z.array(instrumentSchema),
});

export const getBrokers = endpoint({
  method: "GET",
  path: "/brokers",
  summary: "Brokers' names by participant code",
  access: "user",
  response: z.record(z.string(), z.string()),
});
