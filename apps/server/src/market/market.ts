import { EventEmitter } from "node:events";
import {
  type Book,
  type EpochMs,
  type ExchangeRules,
  type FlowBar,
  type IsoDate,
  type MarketSource,
  type Phase,
  phaseAt,
  type Quote,
  SECOND_MS,
  type SymbolRefusal,
  type Trade,
  tradingDayAt,
} from "@pregao/core";
import type { Feed, FeedSink, QuoteUpdate, Schedule } from "./feed";
import { PriceRanges } from "./price-ranges";
import { SymbolState } from "./symbol-state";
import type { ClockReading } from "./tables";

const TICK_INTERVAL_MS = 250;

export interface SymbolListener {
  trade?(trade: Trade, state: SymbolState): void;
  /** A trade from before the symbol was watched has joined the tape. */
  earlierTrade?(trade: Trade): void;
  /** A recent trade, by its number, was cancelled. */
  bust?(seq: number): void;
  /** The book or the quote changed other than by a trade. */
  prices?(state: SymbolState): void;
}

interface Entry {
  state: SymbolState;
  /** Replaced and never changed in place, so a listener may leave while it is being called. */
  listeners: readonly SymbolListener[];
  release?: () => void;
  phase?: { second: number; value: Phase };
}

const exchangeSchedule = (rules: ExchangeRules): Schedule => ({
  phase: (instrument, nowMs) => phaseAt(instrument, nowMs, rules),
  tradingDay: (nowMs) => tradingDayAt(nowMs, rules),
});

/** A feed, its clock and its symbols. There can be several: each replay is one more. */
export class Market
  extends EventEmitter<{
    /** Every trade of every symbol, after the symbol's own listeners. */
    trade: [state: SymbolState, trade: Trade];
    bust: [state: SymbolState, trade: Trade];
    earlierMinutes: [symbol: string, minutes: FlowBar[]];
    /** Time has passed: phases, the day or staleness may have changed. */
    tick: [];
  }>
  implements FeedSink
{
  readonly ranges = new PriceRanges();
  private readonly entries = new Map<string, Entry>();
  /** Trades that only the tape has seen, so that no one else is told of their busts. */
  private readonly tapeOnly = new WeakSet<Trade>();
  private readonly schedule: Schedule;
  private day = { second: Number.NaN, value: "" };
  private ticker: NodeJS.Timeout | undefined;
  private isStarted = false;

  constructor(
    readonly feed: Feed,
    readonly rules: ExchangeRules,
  ) {
    super();
    this.schedule = feed.schedule ?? exchangeSchedule(rules);
  }

  get id(): string {
    return this.feed.marketId;
  }

  get source(): MarketSource {
    return this.feed.source;
  }

  /** Listeners may be added before this, so that they miss nothing. Market time is valid only after it. */
  async start(resumeFrom?: ClockReading): Promise<void> {
    await this.feed.start(this, resumeFrom);
    this.isStarted = true;
    for (const entry of this.entries.values()) this.updateDemand(entry);
    this.ticker = setInterval(() => this.emit("tick"), TICK_INTERVAL_MS);
  }

  async stop(): Promise<void> {
    clearInterval(this.ticker);
    await this.feed.stop();
  }

  nowMs(): EpochMs {
    return this.feed.nowMs();
  }

  isStale(): boolean {
    return this.feed.isStale();
  }

  tradingDay(): IsoDate {
    const nowMs = this.nowMs();
    const second = Math.floor(nowMs / SECOND_MS);
    if (second !== this.day.second) this.day = { second, value: this.schedule.tradingDay(nowMs) };
    return this.day.value;
  }

  phase(symbol: string): Phase {
    const entry = this.entries.get(symbol) ?? { state: new SymbolState(symbol), listeners: [] };
    if (entry.state.feedPhase && entry.state.day === this.tradingDay()) return entry.state.feedPhase;
    const nowMs = this.nowMs();
    const second = Math.floor(nowMs / SECOND_MS);
    if (entry.phase?.second !== second) {
      entry.phase = { second, value: this.schedule.phase(entry.state.instrument, nowMs) };
    }
    return entry.phase.value;
  }

  /** The symbol's state, which is kept fresh only while something watches it or the feed sends it unasked. */
  state(symbol: string): SymbolState | undefined {
    return this.entries.get(symbol)?.state;
  }

  /** The symbols that the feed offers or has sent. */
  symbols(): string[] {
    const sent = [...this.entries.values()].filter(({ state }) => state.day !== undefined);
    return [...(this.feed.symbols?.() ?? []), ...sent.map(({ state }) => state.symbol)];
  }

  /** Keeps the feed sending `symbol` until the function returned is called. */
  watch(symbol: string, listener: SymbolListener = {}): () => void {
    const entry = this.entry(symbol);
    entry.listeners = [...entry.listeners, listener];
    this.updateDemand(entry);
    return () => {
      if (!entry.listeners.includes(listener)) return;
      entry.listeners = entry.listeners.toSpliced(entry.listeners.indexOf(listener), 1);
      this.updateDemand(entry);
    };
  }

  /** Gives a feed that sends only what is wanted the time to price a symbol, before an order is judged by it. */
  async fetchPrices(symbol: string): Promise<void> {
    if (!this.feed.firstPrices) return;
    const release = this.watch(symbol);
    await this.feed.firstPrices(symbol);
    release();
  }

  currentQuote(symbol: string): Quote {
    return (this.state(symbol) ?? new SymbolState(symbol)).quote(this.phase(symbol));
  }

  trade(symbol: string, trade: Trade): void {
    const { state, listeners } = this.todaysEntry(symbol);
    state.applyTrade(trade);
    this.ranges.add(symbol, trade);
    for (const listener of listeners) listener.trade?.(trade, state);
    this.emit("trade", state, trade);
  }

  bust(symbol: string, trade: Trade): void {
    const { state, listeners } = this.todaysEntry(symbol);
    const seq = state.applyBust(trade);
    if (seq !== undefined) for (const listener of listeners) listener.bust?.(seq);
    if (!this.tapeOnly.has(trade)) this.emit("bust", state, trade);
  }

  earlierTrades(symbol: string, trades: Trade[]): void {
    const { state, listeners } = this.todaysEntry(symbol);
    for (const trade of trades) {
      this.tapeOnly.add(trade);
      state.addToTape(trade);
      for (const listener of listeners) listener.earlierTrade?.(trade);
    }
  }

  earlierMinutes(symbol: string, minutes: FlowBar[]): void {
    this.emit("earlierMinutes", symbol, minutes);
  }

  forget(symbol: string): void {
    const entry = this.entries.get(symbol);
    entry?.state.forget();
    if (entry?.listeners.length === 0) this.entries.delete(symbol);
  }

  refuse(symbol: string, refusal: SymbolRefusal): void {
    const { state } = this.entry(symbol);
    state.refusal = refusal;
    state.quoteVersion++;
  }

  book(symbol: string, book: Book): void {
    const { state, listeners } = this.todaysEntry(symbol);
    state.applyBook(book);
    for (const listener of listeners) listener.prices?.(state);
  }

  quote(symbol: string, update: QuoteUpdate): void {
    const { state, listeners } = this.todaysEntry(symbol);
    state.applyQuote(update, this.nowMs());
    for (const listener of listeners) listener.prices?.(state);
  }

  private entry(symbol: string): Entry {
    let entry = this.entries.get(symbol);
    if (!entry) {
      entry = { state: new SymbolState(symbol), listeners: [] };
      this.entries.set(symbol, entry);
    }
    return entry;
  }

  private todaysEntry(symbol: string): Entry {
    const entry = this.entry(symbol);
    entry.state.enterDay(this.tradingDay());
    return entry;
  }

  private updateDemand(entry: Entry): void {
    if (entry.listeners.length > 0) {
      if (this.isStarted) entry.release ??= this.feed.want?.(entry.state.symbol);
      return;
    }
    entry.release?.();
    entry.release = undefined;
    // Made-up symbols must not pile up.
    if (entry.state.day === undefined && !entry.state.refusal) this.entries.delete(entry.state.symbol);
  }
}
