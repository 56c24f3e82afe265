import {
  type Book,
  type Clock,
  describeInstrument,
  EMPTY_BOOK,
  type EpochMs,
  SECOND_MS,
  type SymbolRefusal,
} from "@pregao/core";
import type { FeedSink } from "../../feed";
import type { Send } from "./link";
import { PriceBook } from "./price-book";
import { QuoteFields } from "./quote-fields";
import { Tape } from "./tape";

/** Quotes, book and trades, each with the command that stops it. */
const STOP_COMMANDS = { SQT: "USQ", SAB: "UAB", GQT: "UQT" } as const;
export type Service = keyof typeof STOP_COMMANDS;
export const SERVICES = Object.keys(STOP_COMMANDS) as Service[];

/** A book may pass through disorder between two packets. One that stays so is asked for again. */
const BROKEN_BOOK_PATIENCE_MS = SECOND_MS;
/** Quote lines come a few times a second, so their last price trails the tape's. */
const QUOTE_LAG_MS = SECOND_MS;

/** One symbol's quote, book and trades, for as long as it is wanted. */
export class Subscription {
  readonly tape: Tape;

  private readonly services: Set<Service>;
  /** The services that Cedro has yet to answer on this connection. */
  private unanswered = new Set<Service>();
  private readonly isFuture: boolean;
  private quote: QuoteFields;
  private book = new PriceBook();
  private shownBook: Book | undefined;
  private brokenSinceMs: EpochMs | undefined;
  private hasBookChanged = false;
  private hasTraded = false;

  constructor(
    readonly symbol: string,
    services: Iterable<Service>,
    private readonly sink: FeedSink,
    private readonly send: Send,
    private readonly clock: Clock,
  ) {
    this.services = new Set(services);
    this.isFuture = describeInstrument(symbol).kind === "future";
    this.quote = new QuoteFields(this.isFuture);
    this.tape = new Tape(symbol, sink);
  }

  /** Whether the quote and the book have either come or been refused. */
  get isAnswered(): boolean {
    return !this.services.has("SQT") || (!this.awaits("SQT") && !this.awaits("SAB"));
  }

  /** Until the quote and the missed trades have come, the last price is an old one. */
  get isCatchingUp(): boolean {
    return this.awaits("SQT") || (this.tape.isBehind && this.awaits("GQT"));
  }

  awaits(service: Service): boolean {
    return this.unanswered.has(service);
  }

  /** Called again after each login. */
  begin(): void {
    this.quote = new QuoteFields(this.isFuture);
    this.clearBook();
    this.unanswered = new Set(this.services);
    for (const service of this.services) {
      const rest = service === "GQT" ? ["S", ...this.tape.subscription(this.clock.nowMs())] : [];
      this.send(service, this.symbol, ...rest);
    }
  }

  end(): void {
    for (const service of this.services) this.send(STOP_COMMANDS[service], this.symbol);
    this.services.clear();
    this.hasBookChanged = this.hasTraded = false;
    this.sink.forget(this.symbol);
  }

  /** Gives up a service for as long as the symbol stays wanted. Without quotes the others are given up too. */
  refuse(service: Service, refusal: SymbolRefusal): void {
    this.services.delete(service);
    this.unanswered.delete(service);
    if (service === "SAB") this.clearBook();
    if (service !== "SQT") return;
    this.end();
    this.sink.refuse(this.symbol, refusal);
  }

  // Each of these answers whether its line made sense.

  readQuote(fields: string[]): boolean {
    if (!this.services.has("SQT")) return true;
    const update = this.quote.merge(fields, this.clock.nowMs());
    if (!update) return false;
    this.unanswered.delete("SQT");
    if (this.quote.isDelayed || this.quote.isFinerThanHundredths) {
      this.send(STOP_COMMANDS.SQT, this.symbol);
      this.refuse("SQT", this.quote.isDelayed ? "not_permitted" : "unsupported_symbol");
      return true;
    }
    if (this.shownBook?.bids.length || this.shownBook?.asks.length) update.bid = update.ask = undefined;
    if ((update.timeMs ?? 0) < this.tape.latestMs + QUOTE_LAG_MS) update.last = undefined;
    this.sink.quote(this.symbol, update);
    return true;
  }

  readBook(fields: string[]): boolean {
    if (fields[2] === "E") this.unanswered.delete("SAB");
    if (!this.services.has("SAB")) return true;
    this.hasBookChanged = true;
    return this.book.apply(fields);
  }

  readTrade(fields: string[]): boolean {
    if (fields[2] === "E") this.unanswered.delete("GQT");
    if (!this.services.has("GQT")) return true;
    // A stop that this trade triggers must meet the book as it then stood.
    this.showBook();
    this.hasTraded = true;
    return this.tape.apply(fields, this.clock.nowMs());
  }

  /** Publishes what a packet's lines have left. */
  flush(): void {
    this.showBook();
    const { volume } = this.quote;
    // Cedro's volume may already count these trades, so it replaces the market's own sum.
    if (this.hasTraded && volume !== undefined && this.tape.latestMs > 0)
      this.sink.quote(this.symbol, { volume, timeMs: this.tape.latestMs });
    this.hasTraded = false;
  }

  mendBook(): void {
    if (this.brokenSinceMs === undefined || this.clock.nowMs() - this.brokenSinceMs < BROKEN_BOOK_PATIENCE_MS)
      return;
    this.clearBook();
    if (!this.services.has("SAB")) return;
    this.send(STOP_COMMANDS.SAB, this.symbol);
    this.send("SAB", this.symbol);
  }

  private showBook(): void {
    if (!this.hasBookChanged || !this.book.isComplete) return;
    this.hasBookChanged = false;
    const book = this.book.read();
    this.brokenSinceMs = book ? undefined : (this.brokenSinceMs ?? this.clock.nowMs());
    if (!book) return;
    this.shownBook = book;
    this.sink.book(this.symbol, book);
  }

  private clearBook(): void {
    if (this.shownBook) this.sink.book(this.symbol, EMPTY_BOOK);
    this.book = new PriceBook();
    this.shownBook = this.brokenSinceMs = undefined;
  }
}
