import { type EpochMs, type Phase, type Price, toPrice } from "@pregao/core";
import type { QuoteUpdate } from "../../feed";
import {
  midnightBefore,
  readCount,
  readDecimal,
  readInstant,
  readMsOfDay,
  readPrice,
  readRoundedPrice,
} from "./fields";

const FIELD = {
  date: "1",
  last: "2",
  bid: "3",
  ask: "4",
  volume: "9",
  high: "11",
  low: "12",
  previousClose: "13",
  open: "14",
  status: "67",
  phase: "88",
  delay: "96",
  previousSettlement: "104",
  tick: "112",
} as const;
const USED_FIELDS = new Set<string | undefined>(Object.values(FIELD));

/** Any pause counts as an auction: nothing matches, yet day orders live on. */
const PHASES = new Map<string | undefined, Phase>([
  ["P", "preOpen"],
  ["A", "open"],
  ["PN", "auction"],
  ["N", "auction"],
  ["T", "auction"],
  ["E", "auction"],
  ["R", "afterMarket"],
  ["NE", "auction"],
  ["F", "closed"],
  ["NO", "closed"],
]);
/** In auction, suspended and frozen. A status is the symbol's own, where a phase is its whole group's. */
const PAUSED_STATUSES = new Set<string | undefined>(["102", "105", "118"]);

function readBestPrice(text: string | undefined): Price | null | undefined {
  const price = readPrice(text);
  return price === 0 ? null : price;
}

/** A symbol's `T` lines, merged: the first is complete, and later ones carry only what changed. */
export class QuoteFields {
  private readonly known = new Map<string | undefined, string | undefined>();

  constructor(private readonly isFuture: boolean) {}

  get volume(): number | undefined {
    return readCount(this.known.get(FIELD.volume));
  }

  /** A contract may cover a market only with delayed prices, which must never pass for live ones. */
  get isDelayed(): boolean {
    const delay = this.known.get(FIELD.delay);
    return delay === "D" || delay === "EOD";
  }

  get isFinerThanHundredths(): boolean {
    const tick = readDecimal(this.known.get(FIELD.tick)) ?? 0;
    return tick > 0 && tick * toPrice(1) < 1;
  }

  /** What the line changes, or nothing if it is not a quote. */
  merge(fields: string[], nowMs: EpochMs): QuoteUpdate | undefined {
    const msOfDay = readMsOfDay(fields[2]);
    if (msOfDay === undefined || fields.length < 5) return undefined;
    const changed = new Map<string | undefined, string | undefined>();
    for (let at = 3; at < fields.length; at += 2) {
      if (!USED_FIELDS.has(fields[at])) continue;
      changed.set(fields[at], fields[at + 1]);
      this.known.set(fields[at], fields[at + 1]);
    }
    const price = (field: string) => readPrice(changed.get(field)) || undefined;
    return {
      timeMs: (readInstant(changed.get(FIELD.date)) ?? midnightBefore(nowMs)) + msOfDay,
      last: price(FIELD.last),
      open: price(FIELD.open),
      high: price(FIELD.high),
      low: price(FIELD.low),
      volume: readCount(changed.get(FIELD.volume)),
      // These are repeated each time, since the market resets them on a new day and Cedro need not resend them.
      bid: readBestPrice(this.known.get(FIELD.bid)),
      ask: readBestPrice(this.known.get(FIELD.ask)),
      reference: this.reference(),
      phase: this.phase(),
    };
  }

  private reference(): Price | undefined {
    const settlement = this.isFuture ? readRoundedPrice(this.known.get(FIELD.previousSettlement)) : undefined;
    return settlement ?? readRoundedPrice(this.known.get(FIELD.previousClose));
  }

  private phase(): Phase | undefined {
    const phase = PHASES.get(this.known.get(FIELD.phase));
    const isPaused = PAUSED_STATUSES.has(this.known.get(FIELD.status));
    return isPaused && phase !== "closed" && phase !== "preOpen" ? "auction" : phase;
  }
}
