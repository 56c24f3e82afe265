import {
  type Book,
  describeInstrument,
  EMPTY_BOOK,
  type EpochMs,
  type Instrument,
  type IsoDate,
  type Phase,
  type Price,
  type Quote,
  type SymbolRefusal,
  type Trade,
} from "@pregao/core";
import type { QuoteUpdate } from "./feed";

const RECENT_TRADES = 1000;

const isMatched = ({ aggressor, qty }: Trade) => qty > 0 && aggressor !== "direct" && aggressor !== "rlp";

/** What is known of one symbol in one market. Only the market writes to it. */
export class SymbolState {
  readonly instrument: Instrument;
  day: IsoDate | undefined;
  last: Price | null = null;
  /** As `last`, leaving out direct and RLP trades, which never met the book. */
  matchedLast: Price | null = null;
  bid: Price | null = null;
  ask: Price | null = null;
  /** The previous close or settlement. */
  reference: Price | null = null;
  book: Book = EMPTY_BOOK;
  /** The phase that the feed has announced, if it has. */
  feedPhase: Phase | undefined;
  refusal: SymbolRefusal | undefined;
  /** The number of the latest trade. The first is 1. */
  tradeSeq = 0;
  /** Rises whenever the quote may have changed. */
  quoteVersion = 0;

  private open: Price | null = null;
  private high: Price | null = null;
  private low: Price | null = null;
  private volume = 0;
  private timeMs: EpochMs = 0;
  private hasDepth = false;
  private trades: Trade[] = [];

  constructor(readonly symbol: string) {
    this.instrument = describeInstrument(symbol);
  }

  quote(phase: Phase): Quote {
    const { last, bid, ask, open, high, low, volume, timeMs, refusal } = this;
    const base = this.reference ?? open;
    const changePct = last && base ? Math.round((last / base - 1) * 10_000) / 100 : 0;
    return { last, bid, ask, open, high, low, changePct, volume, phase, timeMs, refusal };
  }

  /** The latest trades, oldest first, ending with number `tradeSeq`. */
  recentTrades(): Trade[] {
    return this.trades.slice(-RECENT_TRADES);
  }

  /** Yesterday's figures stay on show until the symbol's first news of a new day. */
  enterDay(day: IsoDate): void {
    if (this.day !== undefined && day !== this.day) {
      this.reference = this.last;
      this.open = this.high = this.low = null;
      this.volume = 0;
      this.feedPhase = undefined;
    }
    this.day = day;
  }

  /** The tape's numbering goes on. */
  forget(): void {
    this.last = this.matchedLast = this.bid = this.ask = this.open = this.high = this.low = null;
    this.reference = null;
    this.day = this.feedPhase = this.refusal = undefined;
    this.book = EMPTY_BOOK;
    this.hasDepth = false;
    this.volume = 0;
    this.trades = [];
    this.quoteVersion++;
  }

  addToTape(trade: Trade): void {
    this.tradeSeq++;
    if (this.trades.push(trade) > 2 * RECENT_TRADES) this.trades = this.recentTrades();
  }

  applyTrade(trade: Trade): void {
    this.addToTape(trade);
    this.volume += trade.qty;
    this.timeMs = trade.timeMs;
    this.setLast(trade.price);
    if (isMatched(trade)) this.matchedLast = trade.price;
    this.quoteVersion++;
  }

  /** Leaves the trade in its place with a quantity of 0, and answers its number if it is still recent. */
  applyBust(trade: Trade): number | undefined {
    this.volume -= trade.qty;
    this.quoteVersion++;
    const at = this.trades.lastIndexOf(trade);
    if (at < 0) return undefined;
    this.trades[at] = { ...trade, qty: 0 };
    this.last = this.trades.findLast(({ qty }) => qty > 0)?.price ?? this.last;
    this.matchedLast = this.trades.findLast(isMatched)?.price ?? null;
    return this.tradeSeq - (this.trades.length - 1 - at);
  }

  applyBook(book: Book): void {
    this.book = book;
    this.hasDepth = true;
    this.setTop(book.bids[0]?.[0] ?? null, book.asks[0]?.[0] ?? null);
  }

  applyQuote(update: QuoteUpdate, nowMs: EpochMs): void {
    this.open = update.open ?? this.open;
    this.high = update.high ?? this.high;
    this.low = update.low ?? this.low;
    this.reference = update.reference ?? this.reference;
    this.volume = update.volume ?? this.volume;
    this.feedPhase = update.phase ?? this.feedPhase;
    this.timeMs = update.timeMs ?? nowMs;
    // A quote that only repeats a direct trade's price is no news from the book.
    if (update.last !== undefined && update.last !== this.last) this.matchedLast = update.last;
    if (update.last !== undefined) this.setLast(update.last);
    this.quoteVersion++;

    const { bid = this.bid, ask = this.ask } = update;
    if (this.setTop(bid, ask) && !this.hasDepth) {
      // Without depth the ladder still shows the best prices, with their sizes unknown.
      this.book = { bids: bid === null ? [] : [[bid, 0, 0]], asks: ask === null ? [] : [[ask, 0, 0]] };
    }
  }

  private setLast(price: Price): void {
    this.last = price;
    this.open ??= price;
    if (this.high === null || price > this.high) this.high = price;
    if (this.low === null || price < this.low) this.low = price;
  }

  private setTop(bid: Price | null, ask: Price | null): boolean {
    if (bid === this.bid && ask === this.ask) return false;
    this.bid = bid;
    this.ask = ask;
    this.quoteVersion++;
    return true;
  }
}
