import {
  addDays,
  type Bar,
  barStartMs,
  brasilia,
  type Clock,
  DAY_MS,
  type EpochMs,
  HOUR_MS,
  type IsoDate,
  SECOND_MS,
} from "@pregao/core";
import pLimit from "p-limit";
import { BarCache, barsBetween } from "../bar-cache";
import { readCount, readInstant, readRoundedPrice } from "./fields";
import type { Link } from "./link";

const DAILY_HISTORY_DAYS = 5 * 366;
const MINUTE_HISTORY_MS = 90 * DAY_MS;
const TODAY_FRESH_FOR_MS = 10 * SECOND_MS;
const TIMEOUT_MS = 5 * SECOND_MS;
/** After a failure, requests of that size fail at once for this long, so that no chart waits on many in turn. */
const PAUSE_MS = 30 * SECOND_MS;
const MAX_IN_FLIGHT = 8;
const MAX_WAITING = 1000;
const MAX_BARS = 5000;

type Size = "1m" | "D";

interface Request {
  symbol: string;
  size: Size;
  bars: Map<EpochMs, Bar>;
  finish(): void;
  fail(): void;
}

/** Close comes first. The money volume is left out, since it is not adjusted as the prices are. */
function readBar(fields: string[], size: Size): Bar | undefined {
  const [close, open, high, low] = fields.slice(3, 7).map(readRoundedPrice);
  const [tradeCount = 0, qty] = [readCount(fields[8]), readCount(fields[9])];
  const stamp = fields[11] ?? "";
  const timeMs = readInstant(stamp.slice(0, 8), size === "D" ? "0" : `${stamp.slice(8, 12)}00`);
  if (!timeMs || !open || !high || !low || !close || qty === undefined) return undefined;
  if (Math.min(open, close) < low || Math.max(open, close) > high) return undefined;
  return { timeMs, open, high, low, close, qty, buyQty: 0, sellQty: 0, tradeCount, turnover: 0 };
}

const stampOf = (date: IsoDate, time: string) => date.replaceAll("-", "") + time;

/** Past bars, through `GCH`. */
export class Candles {
  private readonly cache: BarCache;
  private readonly limit = pLimit(MAX_IN_FLIGHT);
  private readonly inFlight = new Map<string | undefined, Request>();
  private readonly pausedUntilMs = { "1m": 0, D: 0 };
  private requestCount = 0;

  constructor(
    private readonly link: Link,
    private readonly clock: Clock,
  ) {
    this.cache = new BarCache(clock);
  }

  get isWaiting(): boolean {
    return this.inFlight.size > 0;
  }

  hasMinutes(dayMs: EpochMs): boolean {
    return dayMs > this.clock.nowMs() - MINUTE_HISTORY_MS;
  }

  /** Minutes are those of the day of `fromMs`. The one now forming is left to the tape. */
  async between(symbol: string, size: Size, fromMs: EpochMs, toMs: EpochMs): Promise<Bar[]> {
    const nowMs = this.clock.nowMs();
    const today = brasilia.date(nowMs);
    const from = size === "D" ? addDays(today, -DAILY_HISTORY_DAYS) : brasilia.date(fromMs);
    const to = size === "D" ? today : from;
    if (toMs <= brasilia.instant(from) || (size === "1m" && !this.hasMinutes(fromMs))) return [];
    const freshForMs = size === "1m" && to === today ? TODAY_FRESH_FOR_MS : HOUR_MS;
    const bars = await this.cache.read(`${symbol} ${size} ${to}`, freshForMs, async () =>
      barsBetween(await this.request(symbol, size, from, to), 0, barStartMs("1m", nowMs)),
    );
    return barsBetween(bars, fromMs, toMs);
  }

  /** Answers whether the line made sense. */
  read(fields: string[]): boolean {
    const request = this.inFlight.get(fields[2]);
    if (!request) return true;
    if (fields[3] === "E") {
      request.finish();
      return true;
    }
    const bar = readBar(fields, request.size);
    if (bar && request.bars.size < MAX_BARS) request.bars.set(bar.timeMs, bar);
    return bar !== undefined;
  }

  /** Cedro has no bars to give for this symbol. */
  refuse(symbol: string | undefined): void {
    for (const request of this.inFlight.values()) if (request.symbol === symbol) request.finish();
  }

  /** Errors do not say which request they answer. */
  backOff(): void {
    for (const request of this.inFlight.values()) this.pause(request);
  }

  forbid(): void {
    this.backOff();
    this.pausedUntilMs.D = this.pausedUntilMs["1m"] = Number.POSITIVE_INFINITY;
  }

  abandon(): void {
    for (const request of this.inFlight.values()) request.fail();
  }

  private pause(request: Request): void {
    this.pausedUntilMs[request.size] = this.clock.nowMs() + PAUSE_MS;
    request.fail();
  }

  private async request(symbol: string, size: Size, from: IsoDate, to: IsoDate): Promise<Bar[]> {
    if (this.limit.pendingCount >= MAX_WAITING) throw new Error("Too many requests for bars are waiting");
    return this.limit(async () => {
      if (!this.link.isLoggedIn || this.clock.nowMs() < this.pausedUntilMs[size])
        throw new Error("Cedro cannot be asked for bars now");
      const id = String(++this.requestCount);
      const bars = new Map<EpochMs, Bar>();
      let timeout: NodeJS.Timeout | undefined;
      await new Promise<void>((finish, fail) => {
        const request = { symbol, size, bars, finish, fail };
        this.inFlight.set(id, request);
        timeout = setTimeout(() => this.pause(request), TIMEOUT_MS);
        this.link.send(
          "GCH",
          symbol,
          "H",
          id,
          size === "D" ? "D" : 1,
          stampOf(from, "0000"),
          stampOf(to, "2359"),
        );
      }).finally(() => {
        clearTimeout(timeout);
        this.inFlight.delete(id);
      });
      return [...bars.values()].sort((a, b) => a.timeMs - b.timeMs);
    });
  }
}
