import { EMPTY_BOOK, pricedAs, type Trade } from "@pregao/core";
import { encodeBook, encodeQuote, encodeTrades, plainBook, plainQuote, plainTrade } from "@pregao/protocol";
import type { Batch, Channels, OpenChannel, Publisher } from "./channel";

/** A publisher whose newest state replaces any before it. */
export function latestOnly(version: () => unknown, snapshot: () => Batch, close: () => void): Publisher {
  let sentVersion = version();
  return {
    snapshot,
    close,
    takeChanges() {
      const previous = sentVersion;
      sentVersion = version();
      return sentVersion === previous ? undefined : snapshot();
    },
  };
}

const openQuotes: OpenChannel = (market, symbol) => {
  const source = pricedAs(symbol, market.tradingDay());
  const close = market.watch(source);
  return latestOnly(
    () => `${market.state(source)?.quoteVersion}${market.phase(source)}`,
    () => (format) => [
      (format === "compact" ? encodeQuote : plainQuote)(symbol, market.currentQuote(source)),
    ],
    close,
  );
};

const openBooks: OpenChannel = (market, symbol) => {
  const source = pricedAs(symbol, market.tradingDay());
  const close = market.watch(source);
  const book = () => market.state(source)?.book ?? EMPTY_BOOK;
  return latestOnly(
    book,
    () => (format) => [(format === "compact" ? encodeBook : plainBook)(symbol, book())],
    close,
  );
};

const openTrades: OpenChannel = (market, symbol) => {
  const source = pricedAs(symbol, market.tradingDay());
  let pending: Trade[] = [];
  let bustSeqs: number[] = [];
  const close = market.watch(source, {
    trade: (trade) => pending.push(trade),
    bust: (seq) => bustSeqs.push(seq),
  });

  function endingWithLatest(trades: Trade[]): Batch {
    const firstSeq = (market.state(source)?.tradeSeq ?? 0) - trades.length + 1;
    return (format) =>
      format === "compact"
        ? [encodeTrades(symbol, trades, firstSeq)]
        : trades.flatMap((trade, at) => (trade.qty > 0 ? plainTrade(symbol, trade, firstSeq + at) : []));
  }

  return {
    close,
    snapshot: () => endingWithLatest(market.state(source)?.recentTrades() ?? []),
    takeChanges() {
      if (pending.length + bustSeqs.length === 0) return undefined;
      const trades = endingWithLatest(pending);
      const busts = bustSeqs.map((seq) => ({ t: "bust", s: symbol, seq }));
      pending = [];
      bustSeqs = [];
      return (format) => [...trades(format), ...busts];
    },
  };
};

/** What a subscription that names no channels gets. */
export const DEFAULT_CHANNELS = ["quote", "book", "trade"];

export const marketChannels = (): Channels =>
  new Map([
    ["quote", openQuotes],
    ["book", openBooks],
    ["trade", openTrades],
  ]);
