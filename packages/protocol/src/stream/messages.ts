import type { IsoDate, MarketSource } from "@pregao/core";
import { z } from "zod";
import { symbolField } from "../fields";

export const STREAM_PATH = "/api/stream";
export const HEARTBEAT_INTERVAL_MS = 1000;

export const STREAM_FORMATS = ["plain", "compact"] as const;
export type StreamFormat = (typeof STREAM_FORMATS)[number];

export const CLOSE_CODES = { restarting: 1012, unauthorized: 4401, tooSlow: 4408, overLimit: 4429 } as const;

const channelsField = z.array(z.string().min(1).max(32)).max(16);

export const clientMessageSchema = z.discriminatedUnion("t", [
  z.object({
    t: z.literal("auth"),
    token: z.string(),
    format: z.enum(STREAM_FORMATS).optional(),
    /** Follows the user's own replay instead of the shared market. */
    replay: z.boolean().optional(),
  }),
  z.object({ t: z.literal("sub"), s: symbolField, ch: channelsField.optional() }),
  z.object({ t: z.literal("unsub"), s: symbolField, ch: channelsField.optional() }),
]);
export type ClientMessage = z.output<typeof clientMessageSchema>;

export interface MarketPulse {
  /** Market time, in seconds. */
  ts: number;
  /** Market seconds per real second. */
  speed: number;
  day: IsoDate;
  stale: boolean;
}

/** Messages about the stream itself. */
export type ControlMessage =
  | ({ t: "ready"; source: MarketSource } & MarketPulse)
  | ({ t: "heartbeat" } & MarketPulse)
  | { t: "licence"; isLicensed: boolean }
  | { t: "error"; code: string; message: string; s?: string; ch?: string };

/** Anything published about one symbol. In the compact format, `t` is the channel's name. */
export interface ChannelMessage {
  t: string;
  s: string;
  /** Set on what a subscriber gets first, and again after it has fallen behind. */
  snapshot?: true;
}
