import {
  AGGRESSORS,
  type Book,
  type BookLevel,
  type BrokerCode,
  type Phase,
  type Price,
  type Quote,
  type SymbolRefusal,
  type Trade,
  UNKNOWN_BROKER,
} from "@pregao/core";
import type { ChannelMessage } from "./messages";

// The compact format: integers in columns, as JSON, which an engine without a JIT parses faster than it can
// read binary by hand.

type MaybePrice = Price | null;

export interface CompactQuote extends ChannelMessage {
  v: [
    last: MaybePrice,
    bid: MaybePrice,
    ask: MaybePrice,
    open: MaybePrice,
    high: MaybePrice,
    low: MaybePrice,
    changePct: number,
    volume: number,
    phase: Phase,
    timeMs: number,
  ];
  refusal?: SymbolRefusal;
}

export function encodeQuote(symbol: string, quote: Quote): CompactQuote {
  const { last, bid, ask, open, high, low, changePct, volume, phase, timeMs, refusal } = quote;
  return {
    t: "quote",
    s: symbol,
    v: [last, bid, ask, open, high, low, changePct, volume, phase, timeMs],
    refusal,
  };
}

export function decodeQuote({ v, refusal }: CompactQuote): Quote {
  const [last, bid, ask, open, high, low, changePct, volume, phase, timeMs] = v;
  return { last, bid, ask, open, high, low, changePct, volume, phase, timeMs, refusal };
}

/**
 * The levels that differ from the book before, or all of them in a snapshot. Each side is a run of price step,
 * quantity and order count, with a quantity of -1 for a level that is gone.
 */
export interface CompactBook extends ChannelMessage {
  bids: number[];
  asks: number[];
}

const GONE = -1;

const byPrice = (levels: readonly BookLevel[]) => new Map(levels.map((level) => [level[0], level]));

function encodeLevels(levels: readonly BookLevel[], previous: readonly BookLevel[]): number[] {
  const before = byPrice(previous);
  const run: number[] = [];
  let lastPrice = 0;
  function write(price: Price, qty: number, orders: number) {
    run.push(price - lastPrice, qty, orders);
    lastPrice = price;
  }
  for (const [price, qty, orders] of levels) {
    const old = before.get(price);
    before.delete(price);
    if (old?.[1] !== qty || old[2] !== orders) write(price, qty, orders);
  }
  for (const price of before.keys()) write(price, GONE, 0);
  return run;
}

function decodeLevels(
  run: number[],
  previous: readonly BookLevel[],
  direction: 1 | -1,
): readonly BookLevel[] {
  if (run.length === 0) return previous;
  const levels = byPrice(previous);
  for (let at = 0, price = 0; at < run.length; at += 3) {
    price += run[at] ?? 0;
    if (run[at + 1] === GONE) levels.delete(price);
    else levels.set(price, [price, run[at + 1] ?? 0, run[at + 2] ?? 0]);
  }
  return [...levels.values()].sort((a, b) => (a[0] - b[0]) * direction);
}

export const encodeBook = (symbol: string, book: Book, previous: Book): CompactBook => ({
  t: "book",
  s: symbol,
  bids: encodeLevels(book.bids, previous.bids),
  asks: encodeLevels(book.asks, previous.asks),
});

/** For a snapshot, `previous` is the empty book. */
export const decodeBook = ({ bids, asks }: CompactBook, previous: Book): Book => ({
  bids: decodeLevels(bids, previous.bids, -1),
  asks: decodeLevels(asks, previous.asks, 1),
});

export interface CompactTrades extends ChannelMessage {
  /** The number of the first trade. */
  seq: number;
  /** Times and prices are steps from the one before, starting from zero. */
  ms: number[];
  p: number[];
  q: number[];
  /** The brokers in this batch. */
  k: BrokerCode[];
  /** Three characters a trade, each an index plus 48: aggressor, then buyer and seller in `k`. */
  w: string;
}

const FIRST_INDEX_CHAR = 48;

export function encodeTrades(symbol: string, trades: readonly Trade[], firstSeq: number): CompactTrades {
  const batch: CompactTrades = { t: "trade", s: symbol, seq: firstSeq, ms: [], p: [], q: [], k: [], w: "" };
  const brokerChar = (code: BrokerCode) => {
    const known = batch.k.indexOf(code);
    return FIRST_INDEX_CHAR + (known < 0 ? batch.k.push(code) - 1 : known);
  };
  let previous: Trade | undefined;
  for (const trade of trades) {
    batch.ms.push(trade.timeMs - (previous?.timeMs ?? 0));
    batch.p.push(trade.price - (previous?.price ?? 0));
    batch.q.push(trade.qty);
    batch.w += String.fromCharCode(
      FIRST_INDEX_CHAR + AGGRESSORS.indexOf(trade.aggressor),
      brokerChar(trade.buyBroker),
      brokerChar(trade.sellBroker),
    );
    previous = trade;
  }
  return batch;
}

export function decodeTrades({ ms, p, q, k, w }: CompactTrades): Trade[] {
  const trades: Trade[] = [];
  for (let at = 0, timeMs = 0, price = 0; at < q.length; at++) {
    timeMs += ms[at] ?? 0;
    price += p[at] ?? 0;
    trades.push({
      timeMs,
      price,
      qty: q[at] ?? 0,
      buyBroker: k[w.charCodeAt(3 * at + 1) - FIRST_INDEX_CHAR] ?? UNKNOWN_BROKER,
      sellBroker: k[w.charCodeAt(3 * at + 2) - FIRST_INDEX_CHAR] ?? UNKNOWN_BROKER,
      aggressor: AGGRESSORS[w.charCodeAt(3 * at) - FIRST_INDEX_CHAR] ?? "unknown",
    });
  }
  return trades;
}
