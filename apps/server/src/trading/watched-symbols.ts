import { type Account, describeInstrument, positionSymbolOf } from "@pregao/core";
import type { Market } from "../market/market";
import { pricesOf } from "./market-view";

/** Keeps the feed sending the symbols that accounts have orders or positions in, with no client connected. */
export class WatchedSymbols {
  private readonly releases = new Map<string, (() => void)[]>();

  constructor(private readonly market: Market) {}

  /** A share is watched in both of its books, since closing it may need either. */
  add(orderSymbol: string): void {
    const symbol = positionSymbolOf(orderSymbol);
    if (this.releases.has(symbol)) return;
    const instrument = describeInstrument(symbol);
    if (!instrument.tradable) return;
    const books = instrument.class === "share" ? [symbol, `${symbol}F`] : [symbol];
    this.releases.set(
      symbol,
      books.map((book) => this.market.watch(book)),
    );
  }

  keepOnlyThoseOf(accounts: Iterable<Account>): void {
    const needed = new Set<string>();
    for (const { working, positions } of accounts) {
      for (const { symbol } of working.values()) needed.add(positionSymbolOf(symbol));
      for (const symbol of Object.keys(positions)) needed.add(symbol);
    }
    for (const symbol of needed) this.add(symbol);
    for (const [symbol, releases] of this.releases) {
      if (needed.has(symbol)) continue;
      for (const release of releases) release();
      this.releases.delete(symbol);
    }
  }

  /** A text that changes whenever an order may be due to expire or to be sent. */
  sessionState(): string {
    const books = [...this.releases].flatMap(([symbol, { length }]) =>
      [symbol, `${symbol}F`].slice(0, length),
    );
    const states = books.map((book) => {
      const { phase, bid, ask } = pricesOf(this.market, book);
      return [book, phase, bid && ask ? bid > ask : [!bid, !ask]];
    });
    return [this.market.tradingDay(), this.market.isStale(), states].join();
  }
}
