import type { Phase } from "../exchange";
import type { EpochMs } from "../time";
import type { Price } from "../units";

export const AGGRESSORS = ["buy", "sell", "direct", "rlp", "auction", "unknown"] as const;
export type Aggressor = (typeof AGGRESSORS)[number];

/** A participant's code at B3. */
export type BrokerCode = number;
export const UNKNOWN_BROKER: BrokerCode = 0;

export interface Trade {
  timeMs: EpochMs;
  price: Price;
  qty: number;
  buyBroker: BrokerCode;
  sellBroker: BrokerCode;
  aggressor: Aggressor;
}

export type BookLevel = readonly [price: Price, qty: number, orders: number];

/** Both sides are sorted best first. */
export interface Book {
  bids: readonly BookLevel[];
  asks: readonly BookLevel[];
}

export const EMPTY_BOOK: Book = { bids: [], asks: [] };

/** Why a feed sends nothing for a symbol. */
export type SymbolRefusal = "unknown_symbol" | "unsupported_symbol" | "not_permitted" | "too_many_symbols";

/** A symbol's day so far. A price that the feed has not given yet is null. */
export interface Quote {
  last: Price | null;
  bid: Price | null;
  ask: Price | null;
  open: Price | null;
  high: Price | null;
  low: Price | null;
  /** From the previous close or settlement, or from the open when the feed has neither. */
  changePct: number;
  /** Shares or contracts traded today. */
  volume: number;
  phase: Phase;
  timeMs: EpochMs;
  refusal?: SymbolRefusal;
}

export const FEED_KINDS = ["demo", "replay", "bridge", "cedro", "delayed"] as const;
export type FeedKind = (typeof FEED_KINDS)[number];

/** Where prices come from, and what the screen must disclose about them. */
export interface MarketSource {
  kind: FeedKind;
  aggressor: "reported" | "inferred" | "unavailable";
  /** `top` is the feed's own best bid and offer; `derived` is one worked out from the trades. */
  book: "depth" | "top" | "derived" | "unavailable";
}

/** Only these feeds show prices that a real order may be sent against. */
export const isLiveFeed = (kind: FeedKind): boolean => kind === "bridge" || kind === "cedro";
