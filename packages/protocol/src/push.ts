import { z } from "zod";
import { doneSchema, endpoint } from "./endpoint";
import { idField, modeField, symbolField } from "./fields";

/** The Android notification channel that the app makes and the server names. */
export const PUSH_CHANNEL = "alerts";

/** What a tap on a notification opens. */
export const pushTargetSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("order"), mode: modeField, orderId: idField, symbol: symbolField }),
  z.object({ kind: z.literal("positions"), mode: modeField }),
  z.object({ kind: z.literal("symbol"), symbol: symbolField }),
  z.object({ kind: z.literal("event"), date: z.iso.date(), eventId: z.string() }),
]);
export type PushTarget = z.output<typeof pushTargetSchema>;

const deviceSchema = z.object({
  token: z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,200}\]$/, "This is not an Expo push token"),
  /** The device's own, used while the user has chosen none. */
  language: z.enum(["pt", "en"]),
});
export type PushDevice = z.output<typeof deviceSchema>;

export const getPushStatus = endpoint({
  method: "GET",
  path: "/push",
  summary: "Whether this server sends push notifications",
  access: "user",
  response: z.object({ isAvailable: z.boolean() }),
});

export const registerDevice = endpoint({
  method: "PUT",
  path: "/push/device",
  summary: "Names the device that this session's notifications go to, until it signs out",
  access: "user",
  body: deviceSchema,
  response: doneSchema,
});
