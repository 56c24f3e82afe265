import { type Book, EMPTY_BOOK, pricedAs, type Trade } from "@pregao/core";
import { encodeBook, encodeQuote, encodeTrades, plainBook, plainQuote, plainTrade } from "@pregao/protocol";
import type { Batch, Channels, OpenChannel, Publisher } from "./channel";

/** No screen shows a quote or a book more often, and each one costs mobile data. */
const PRICES_PERIOD_MS = 50;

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

/**
 * Holds a publisher's changes back until the next period begins. Every topic shares the periods, so that what they
 * send travels in one packet, and a change after a quiet spell waits for nothing.
 */
function paced(wake: () => void, publisher: Publisher): Publisher {
  let sentPeriod = -1;
  return {
    ...publisher,
    sleeps: true,
    takeChanges() {
      const period = Math.floor(performance.now() / PRICES_PERIOD_MS);
      if (period === sentPeriod) return void wake();
      const changes = publisher.takeChanges();
      if (changes) sentPeriod = period;
      return changes;
    },
  };
}

const openQuotes: OpenChannel = (market, symbol, wake) => {
  const source = pricedAs(symbol, market.tradingDay());
  const close = market.watch(source, { trade: wake, bust: wake, prices: wake });
  return paced(
    wake,
    latestOnly(
      () => `${market.state(source)?.quoteVersion}${market.phase(source)}`,
      () => (format) => [
        (format === "compact" ? encodeQuote : plainQuote)(symbol, market.currentQuote(source)),
      ],
      close,
    ),
  );
};

const openBooks: OpenChannel = (market, symbol, wake) => {
  const source = pricedAs(symbol, market.tradingDay());
  const close = market.watch(source, { prices: wake });
  const current = () => market.state(source)?.book ?? EMPTY_BOOK;
  let sent = current();
  const since =
    (previous: Book): Batch =>
    (format) => [format === "compact" ? encodeBook(symbol, sent, previous) : plainBook(symbol, sent)];
  return paced(wake, {
    close,
    // The book last sent, since the next change is measured from that one.
    snapshot: () => since(EMPTY_BOOK),
    takeChanges() {
      const previous = sent;
      sent = current();
      return sent === previous ? undefined : since(previous);
    },
  });
};

const openTrades: OpenChannel = (market, symbol, wake) => {
  const source = pricedAs(symbol, market.tradingDay());
  let pending: Trade[] = [];
  let bustSeqs: number[] = [];
  function add(trade: Trade): void {
    pending.push(trade);
    wake();
  }
  const close = market.watch(source, {
    trade: add,
    earlierTrade: add,
    bust(seq) {
      bustSeqs.push(seq);
      wake();
    },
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
    sleeps: true,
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
