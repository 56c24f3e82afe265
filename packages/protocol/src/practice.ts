import { z } from "zod";
import { doneSchema, endpoint } from "./endpoint";
import { instantField, symbolField } from "./fields";

/** Set to `replay`, this header sends a call for prices, orders or positions to the user's own replay. */
export const MARKET_HEADER = "pregao-market";

const replayDaySchema = z.object({ symbol: symbolField, date: z.iso.date() });
export type ReplayDay = z.output<typeof replayDaySchema>;

const speedField = z.number().min(1).max(100);

const replaySchema = replayDaySchema.extend({
  firstAt: instantField,
  lastAt: instantField,
  at: instantField,
  speed: speedField,
  isPaused: z.boolean(),
});
export type Replay = z.output<typeof replaySchema>;

export const listReplayDays = endpoint({
  method: "GET",
  path: "/replay/days",
  summary: "Up to 200 days that can be replayed, newest first, of symbols that start with `q`",
  access: "licensed",
  query: z.object({
    q: z
      .string()
      .regex(/^[A-Z0-9]{0,20}$/)
      .optional(),
  }),
  response: z.array(replayDaySchema),
});

export const getReplay = endpoint({
  method: "GET",
  path: "/replay",
  summary: "The user's replay, if they have one. After a restart it is back where it was, paused",
  access: "licensed",
  response: z.object({ replay: replaySchema.nullable() }),
});

export const startReplay = endpoint({
  method: "PUT",
  path: "/replay",
  summary:
    "Plays a day from its first trade, or from `at`. What was open in the previous replay is closed first",
  access: "licensed",
  body: replayDaySchema.extend({
    at: instantField.optional(),
    speed: speedField.optional(),
    isPaused: z.boolean().optional(),
  }),
  response: replaySchema,
});

export const controlReplay = endpoint({
  method: "PATCH",
  path: "/replay",
  summary: "Pauses, plays or sets the speed",
  access: "licensed",
  body: z.object({ speed: speedField, isPaused: z.boolean() }).partial(),
  response: replaySchema,
});

export const endReplay = endpoint({
  method: "DELETE",
  path: "/replay",
  summary: "Closes what is open in the replay, and ends it",
  access: "user",
  response: doneSchema,
});
