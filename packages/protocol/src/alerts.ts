import { z } from "zod";
import { doneSchema, endpoint } from "./endpoint";
import { idField, priceField, symbolField } from "./fields";

const conditionSchema = z.discriminatedUnion("kind", [
  // It fires once, when the last price reaches it.
  z.object({ kind: z.enum(["above", "below"]), symbol: symbolField, price: priceField }),
  // It fires on each trade of at least this size, at most once in ten seconds.
  z.object({ kind: z.literal("largeTrade"), symbol: symbolField, qty: z.int().min(1).max(1e9) }),
]);
export type AlertCondition = z.output<typeof conditionSchema>;

const alertSchema = z.object({ id: z.string(), condition: conditionSchema });
export type Alert = z.output<typeof alertSchema>;

/** On the stream, with the price and size of what set it off. */
export const alertEventSchema = alertSchema.extend({
  t: z.literal("alert"),
  price: priceField,
  qty: z.number(),
});
export type AlertEvent = z.output<typeof alertEventSchema>;

export const listAlerts = endpoint({
  method: "GET",
  path: "/alerts",
  summary: "The user's alerts on this market",
  access: "user",
  response: z.array(alertSchema),
});

export const createAlert = endpoint({
  method: "POST",
  path: "/alerts",
  summary: "Adds an alert on a price or on large trades",
  access: "licensed",
  body: conditionSchema,
  response: alertSchema,
});

export const deleteAlert = endpoint({
  method: "DELETE",
  path: "/alerts/:id",
  summary: "Removes an alert",
  access: "user",
  params: z.object({ id: idField }),
  response: doneSchema,
});
