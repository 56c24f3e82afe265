import {
  type Bar,
  barStartMs,
  brasilia,
  type Clock,
  continuousRoot,
  type EpochMs,
  HOUR_MS,
  type MarketSource,
  SECOND_MS,
  SYMBOL_PATTERN,
} from "@pregao/core";
import type { NewsItem } from "@pregao/protocol";
import type { Logger } from "pino";
import { type Feed, type FeedSink, LIVE_MARKET_ID } from "../../feed";
import { FeedClock } from "../../feed-clock";
import type { ClockReading } from "../../tables";
import { BadLines } from "../bad-lines";
import { Candles } from "./candles";
import { handleError, type Parts } from "./errors";
import { fieldsOf, readInstant } from "./fields";
import { Link } from "./link";
import { Listings } from "./listings";
import { Newsroom } from "./newsroom";
import type { CedroSettings } from "./settings";
import { Subscriptions } from "./subscriptions";

const TICK_MS = 100;
/** Cedro tells its time in whole seconds, so a smaller difference is not drift. */
const CLOCK_TOLERANCE_MS = 1.5 * SECOND_MS;

/** B3's live prices through Cedro's Crystal socket. Only symbols in use are subscribed to. */
export class CedroFeed implements Feed {
  readonly marketId = LIVE_MARKET_ID;
  readonly speed = 1;
  readonly badLines: BadLines;

  private readonly clock: FeedClock;
  private parts: Parts | undefined;
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly settings: CedroSettings,
    private readonly realClock: Clock,
    private readonly log: Logger,
  ) {
    this.clock = new FeedClock(realClock);
    this.badLines = new BadLines(log);
  }

  get source(): MarketSource {
    const services = this.parts?.subscriptions.services;
    return {
      kind: "cedro",
      aggressor: services?.has("GQT") === false ? "unavailable" : "reported",
      book: services?.has("SAB") === false ? "top" : "depth",
    };
  }

  nowMs(): EpochMs {
    return this.clock.nowMs();
  }

  isStale(): boolean {
    return this.parts?.link.isStale() ?? true;
  }

  isCatchingUp(symbol: string): boolean {
    return this.parts?.subscriptions.of(symbol)?.isCatchingUp ?? false;
  }

  async start(sink: FeedSink, resumeFrom: ClockReading | undefined): Promise<void> {
    const { settings, clock, realClock, log } = this;
    clock.resume(resumeFrom);
    const link: Link = new Link(settings, realClock, log, {
      loggedIn() {
        parts.subscriptions.renew();
        parts.newsroom.subscribe();
      },
      lines: (lines) => this.readLines(parts, lines),
      overlongLine: () => this.badLines.add(),
      dropped() {
        parts.candles.abandon();
        parts.listings.interrupt();
        parts.subscriptions.backfill.interrupt();
      },
    });
    const parts: Parts = {
      link,
      log,
      subscriptions: new Subscriptions(sink, link.send, { market: clock, real: realClock }),
      candles: new Candles(link, clock),
      listings: new Listings(link.send),
      newsroom: new Newsroom(settings.agencies, link.send),
    };
    this.parts = parts;
    link.tick();
    this.timer = setInterval(() => {
      link.tick();
      parts.subscriptions.tick();
      if (!link.isLoggedIn) return;
      parts.listings.refreshDaily(this.today());
      // A minute read from the list would count again the trades that a resumed tape has yet to bring.
      if (!parts.subscriptions.awaits("GQT")) parts.subscriptions.backfill.tick();
    }, TICK_MS);
  }

  stop(): void {
    clearInterval(this.timer);
    this.parts?.link.stop();
  }

  symbols(): string[] {
    return this.parts?.listings.symbols(this.today()) ?? [];
  }

  news(): NewsItem[] {
    return this.parts?.newsroom.items() ?? [];
  }

  want(symbol: string): () => void {
    return this.parts && SYMBOL_PATTERN.test(symbol)
      ? this.parts.subscriptions.demand.want(symbol)
      : () => {};
  }

  firstPrices(symbol: string): Promise<void> | undefined {
    return this.isStale() ? undefined : this.parts?.subscriptions.demand.firstPrices(symbol);
  }

  hasMinuteBars(dayMs: EpochMs): boolean {
    return this.parts?.candles.hasMinutes(dayMs) ?? false;
  }

  async pastBars(symbol: string, size: "1m" | "D", fromMs: EpochMs, toMs: EpochMs): Promise<Bar[]> {
    if (!this.parts || !SYMBOL_PATTERN.test(symbol) || continuousRoot(symbol)) return [];
    const bars = await this.parts.candles.between(symbol, size, fromMs, toMs);
    const tape = this.parts.subscriptions.of(symbol)?.tape;
    if (size === "D" || !tape?.isBehind) return bars;
    // Trades missed during a drop are on their way, and would be counted twice.
    const missedFromMs = Math.max(barStartMs("1m", tape.latestMs), barStartMs("D", this.nowMs()));
    return bars.filter(({ timeMs }) => timeMs < missedFromMs);
  }

  private today() {
    return brasilia.date(this.nowMs());
  }

  private readLines(parts: Parts, lines: string[]): void {
    for (const untrimmed of lines) {
      const line = untrimmed.trim();
      const isQuote = line.startsWith("T:") && line.endsWith("!");
      const fields = fieldsOf(isQuote ? line.slice(0, -1) : line);
      if (!this.read(parts, fields)) this.badLines.add();
    }
    parts.subscriptions.flush();
  }

  /** Answers whether the line made sense. Kinds that we do not know, such as `SYN`, are no fault. */
  private read(parts: Parts, fields: string[]): boolean {
    const [kind] = fields;
    if (kind === "E") return handleError(parts, fields);
    if (!parts.link.isLoggedIn) return true;
    if (kind === "V" || kind === "Z" || kind === "T") return parts.subscriptions.read(fields);
    if (kind === "H") return parts.candles.read(fields);
    if (kind === "C") return parts.listings.read(fields);
    if (kind === "O") return parts.newsroom.read(fields);
    return kind === "GTC" ? this.setClock(fields[1] ?? "") : true;
  }

  /** A time in the future would expire orders, and a live feed cannot be there. */
  private setClock(stamp: string): boolean {
    const marketMs = stamp.length === 14 ? readInstant(stamp.slice(0, 8), stamp.slice(8)) : undefined;
    const realMs = this.realClock.nowMs();
    if (marketMs === undefined || marketMs > realMs + HOUR_MS) return false;
    if (Math.abs(marketMs - this.nowMs()) > CLOCK_TOLERANCE_MS) this.clock.resume({ marketMs, realMs });
    return true;
  }
}
