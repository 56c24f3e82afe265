import {
  addTradeToBar,
  barStartMs,
  type Clock,
  type EpochMs,
  type FlowBar,
  MINUTE_MS,
  openFlowBar,
  SECOND_MS,
} from "@pregao/core";
import type { FeedSink } from "../../feed";
import { midnightBefore } from "./fields";
import type { Send } from "./link";
import { readTrade } from "./trade-line";

/** Small enough that live prices never wait long behind one. */
const TRADES_PER_PAGE = 5000;
const TIMEOUT_MS = 10 * SECOND_MS;
/** By this long after its end, all of a minute's trades are in Cedro's list. */
const SETTLED_AFTER_MS = 2 * SECOND_MS;
const REQUEST_ID = /^H\d+$/;
/** Where a trade of the list carries its request's id, counted from the right. */
const REQUEST_ID_AT = -4;

interface Reading {
  symbol: string;
  /** The end of the minute in which the tape was joined. */
  untilMs: EpochMs;
  dueAtMs: EpochMs;
  offset: number;
  lastId: number;
  hasPassedEnd: boolean;
  minutes: Map<EpochMs, FlowBar>;
}

/** Reads what a symbol traded today before it was subscribed to, so that order flow counts every trade. */
export class Backfill {
  isForbidden = false;

  /** In the order of their turns. */
  private readonly readings = new Map<string, Reading>();
  private page: { id: string; reading: Reading; askedAtMs: EpochMs; isEmpty: boolean } | undefined;
  private requestCount = 0;

  constructor(
    private readonly sink: FeedSink,
    private readonly send: Send,
    private readonly clock: Clock,
  ) {}

  /** `joinedMs` is the time of the last trade that the tape did not hear live. */
  begin(symbol: string, joinedMs: EpochMs): void {
    const untilMs = barStartMs("1m", joinedMs) + MINUTE_MS;
    const start = { dueAtMs: 0, offset: 0, lastId: -1, hasPassedEnd: false };
    this.readings.set(symbol, { symbol, untilMs, ...start, minutes: new Map() });
  }

  end(symbol: string): void {
    this.readings.delete(symbol);
  }

  /** Asks for the next page, one at a time. */
  tick(): void {
    const nowMs = this.clock.nowMs();
    if (this.page && nowMs - this.page.askedAtMs > TIMEOUT_MS) this.abandon();
    if (this.page || this.isForbidden) return;
    const reading = [...this.readings.values()].find(({ dueAtMs }) => dueAtMs <= nowMs);
    if (!reading) return;
    this.end(reading.symbol);
    if (reading.untilMs <= midnightBefore(nowMs)) return;
    this.readings.set(reading.symbol, reading);
    this.page = { id: `H${++this.requestCount}`, reading, askedAtMs: nowMs, isEmpty: true };
    this.send("GQT", reading.symbol, "N", TRADES_PER_PAGE, reading.offset, this.page.id, "ASC");
  }

  /** A page that a drop has cut short is asked for again from where it stopped. */
  interrupt(): void {
    this.page = undefined;
  }

  /** Gives up on the symbol whose page is awaited, unless another is named. Answers whether it did. */
  abandon(named?: string): boolean {
    const symbol = this.page?.reading.symbol;
    if (!symbol || (named && named !== symbol)) return false;
    this.end(symbol);
    this.interrupt();
    return true;
  }

  /** Takes a `V` line if it answers a page, even one given up on, which must not pass for a live trade. */
  takes(fields: string[]): boolean {
    const isEnd = fields[2] === "E";
    const id = fields.at(isEnd ? 3 : REQUEST_ID_AT) ?? "";
    if (!REQUEST_ID.test(id)) return false;
    const { page } = this;
    if (page?.id !== id) return true;
    if (!isEnd) {
      if (this.add(page.reading, fields.toSpliced(REQUEST_ID_AT, 1))) page.isEmpty = false;
      return true;
    }
    this.page = undefined;
    if (page.isEmpty || page.reading.hasPassedEnd) this.deliver(page.reading, page.askedAtMs);
    return true;
  }

  /** Answers whether the trade is a new one. */
  private add(reading: Reading, fields: string[]): boolean {
    reading.offset++;
    const numbered = readTrade(fields, midnightBefore(reading.untilMs - 1));
    if (!numbered || numbered.id <= reading.lastId) return false;
    const { id, trade } = numbered;
    reading.lastId = id;
    reading.hasPassedEnd = trade.timeMs >= reading.untilMs;
    if (reading.hasPassedEnd) return true;
    const startMs = barStartMs("1m", trade.timeMs);
    const minute = reading.minutes.get(startMs) ?? openFlowBar(startMs, trade.price);
    reading.minutes.set(startMs, minute);
    addTradeToBar(minute, trade);
    return true;
  }

  /** The minute in which the tape was joined waits until it is over. */
  private deliver(reading: Reading, askedAtMs: EpochMs): void {
    const { symbol, untilMs, minutes } = reading;
    if (this.readings.get(symbol) !== reading) return;
    reading.dueAtMs = untilMs + SETTLED_AFTER_MS;
    const isComplete = reading.hasPassedEnd || askedAtMs >= reading.dueAtMs;
    const over = [...minutes.values()].filter(({ bar }) => isComplete || bar.timeMs < untilMs - MINUTE_MS);
    for (const { bar } of over) minutes.delete(bar.timeMs);
    if (isComplete) this.end(symbol);
    if (over.length > 0) this.sink.earlierMinutes(symbol, over);
  }
}
