import {
  AGGRESSORS,
  type Book,
  type BookLevel,
  type BrokerCode,
  fromPrice,
  type Price,
  type Quote,
  SECOND_MS,
  type Trade,
  UNKNOWN_BROKER,
} from "@pregao/core";
import { z } from "zod";
import { priceField, secondsField, symbolField } from "../fields";

// The plain format: one JSON text per quote, book or trade. The stream writes it and the bridge feed reads
// it. Writing is by hand because it happens for every trade.

const decimal = (price: Price | null) => (price === null ? null : fromPrice(price));
const decimalLevel = ([price, qty, orders]: BookLevel) => [fromPrice(price), qty, orders];
const brokerText = (code: BrokerCode) => (code === UNKNOWN_BROKER ? "" : String(code));

export const plainQuote = (symbol: string, quote: Quote) => ({
  t: "quote",
  s: symbol,
  last: decimal(quote.last),
  bid: decimal(quote.bid),
  ask: decimal(quote.ask),
  open: decimal(quote.open),
  high: decimal(quote.high),
  low: decimal(quote.low),
  chg: quote.changePct,
  vol: quote.volume,
  phase: quote.phase,
  ts: quote.timeMs / SECOND_MS,
  refusal: quote.refusal,
});

export const plainBook = (symbol: string, book: Book) => ({
  t: "book",
  s: symbol,
  bids: book.bids.map(decimalLevel),
  asks: book.asks.map(decimalLevel),
});

export const plainTrade = (symbol: string, trade: Trade, seq: number) => ({
  t: "trade",
  s: symbol,
  p: fromPrice(trade.price),
  q: trade.qty,
  bb: brokerText(trade.buyBroker),
  sb: brokerText(trade.sellBroker),
  agg: trade.aggressor,
  ts: trade.timeMs / SECOND_MS,
  seq,
});

const tradedPriceField = priceField.refine((price) => price > 0);
const levelsField = z.array(z.tuple([tradedPriceField, z.int().min(0), z.int().min(0).optional()]));
const brokerField = z.coerce.number().int().min(0).max(999_999).catch(UNKNOWN_BROKER);

export const plainMessageSchema = z.discriminatedUnion("t", [
  z.object({
    t: z.literal("quote"),
    s: symbolField,
    last: priceField.nullish(),
    bid: priceField.nullish(),
    ask: priceField.nullish(),
    chg: z.number().gt(-100).nullish(),
    vol: z.number().min(0).nullish(),
    ts: secondsField.optional(),
  }),
  z.object({
    t: z.literal("book"),
    s: symbolField,
    bids: levelsField,
    asks: levelsField,
    ts: secondsField.optional(),
  }),
  z.object({
    t: z.literal("trade"),
    s: symbolField,
    p: tradedPriceField,
    q: z.int32().min(1),
    bb: brokerField,
    sb: brokerField,
    agg: z.enum(AGGRESSORS).default("unknown"),
    ts: secondsField.optional(),
  }),
]);
