import {
  brasilia,
  type EpochMs,
  isTradingDay,
  MINUTE_MS,
  previousTradingDay,
  type Trade,
} from "@pregao/core";
import type { FeedSink } from "../../feed";
import { midnightBefore, readCount } from "./fields";
import { type Numbered, readTrade } from "./trade-line";

/** How many trades fill the tape when a symbol is first subscribed to. */
const OPENING_TRADES = 200;
/** More than any symbol trades in a day. */
const EVERY_TRADE = 100_000_000;
/** At least this many of the latest trades can be found again, for a bust or a repeat. */
const REMEMBERED_TRADES = 10_000;

/** Lines carry no date, and until a session opens its backlog is the previous one's. */
function redate(trade: Trade, nowMs: EpochMs): void {
  const today = brasilia.date(nowMs);
  if (trade.timeMs < nowMs + MINUTE_MS && isTradingDay(today)) return;
  trade.timeMs += brasilia.instant(previousTradingDay(today)) - brasilia.instant(today);
}

/** A symbol's `V` lines. It outlives connections, so that each trade is delivered exactly once. */
export class Tape {
  /** `opening` and `resuming` last until the end of a subscription's backlog. */
  private stage: "opening" | "resuming" | "live" = "opening";
  private opening: Numbered[] = [];
  private recent = new Map<number, Trade>();
  private older = new Map<number, Trade>();
  private latest: Numbered | undefined;
  private latestOfOlder: Numbered | undefined;
  /** Whatever comes no later than this trade has been dealt with, though it is not remembered. */
  private horizon: Numbered | undefined;

  constructor(
    private readonly symbol: string,
    private readonly sink: FeedSink,
  ) {}

  get latestMs(): EpochMs {
    return this.latest?.trade.timeMs ?? 0;
  }

  get isOpening(): boolean {
    return this.stage === "opening";
  }

  /** Whether trades missed during a drop are still to come. */
  get isBehind(): boolean {
    return this.stage === "resuming";
  }

  /** What follows `GQT symbol S` to start this tape, or to go on from its last trade. Ids restart each day. */
  subscription(nowMs: EpochMs): (string | number)[] {
    this.opening = [];
    if (this.stage === "opening") return [OPENING_TRADES];
    this.stage = "resuming";
    return [EVERY_TRADE, this.latest && this.latestMs >= midnightBefore(nowMs) ? this.latest.id : 0, "ASC"];
  }

  /** Answers whether the line made sense. */
  apply(fields: string[], nowMs: EpochMs): boolean {
    const [, , action, id] = fields;
    if (action === "A") return this.add(readTrade(fields, midnightBefore(nowMs)), nowMs);
    if (action === "D") return this.bust(readCount(id));
    if (action === "E") this.endBacklog();
    // `R` clears Cedro's list for a new day or a resend. What traded still did, and repeats are recognised.
    return action === "E" || action === "R";
  }

  private add(numbered: Numbered | undefined, nowMs: EpochMs): boolean {
    if (!numbered) return false;
    const { trade } = numbered;
    if (this.stage !== "live") redate(trade, nowMs);
    if (this.stage === "opening") {
      if (this.opening.push(numbered) > 2 * OPENING_TRADES) this.opening.splice(0, OPENING_TRADES);
    } else if (trade.timeMs >= midnightBefore(nowMs) && this.remember(numbered)) {
      this.sink.trade(this.symbol, trade);
    }
    return true;
  }

  private endBacklog(): void {
    this.stage = "live";
    const earlier = this.opening.sort((a, b) => a.id - b.id).filter((numbered) => this.remember(numbered));
    this.opening = [];
    if (earlier.length === 0) return;
    this.horizon = earlier[0];
    this.sink.earlierTrades(
      this.symbol,
      earlier.map(({ trade }) => trade),
    );
  }

  private bust(id: number | undefined): boolean {
    if (id === undefined) return false;
    this.opening = this.opening.filter((numbered) => numbered.id !== id);
    const trade = this.find(id);
    if (!trade?.qty) return true;
    this.recent.set(id, { ...trade, qty: 0 });
    this.sink.bust(this.symbol, trade);
    return true;
  }

  private find(id: number): Trade | undefined {
    return this.recent.get(id) ?? this.older.get(id);
  }

  /** Answers whether the trade is new. An id alone does not say, as it comes round again the next day. */
  private remember(numbered: Numbered): boolean {
    const { id, trade } = numbered;
    const { horizon } = this;
    if (horizon && id <= horizon.id && trade.timeMs <= horizon.trade.timeMs) return false;
    if (this.find(id)?.timeMs === trade.timeMs) return false;
    if (this.recent.size >= REMEMBERED_TRADES) {
      this.horizon = this.latestOfOlder ?? horizon;
      this.latestOfOlder = this.latest;
      this.older = this.recent;
      this.recent = new Map();
    }
    this.recent.set(id, trade);
    this.latest = numbered;
    return true;
  }
}
