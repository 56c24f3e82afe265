import type { ExchangeRules, Phase } from "../exchange";
import type { Book } from "../market";
import type { EpochMs, IsoDate } from "../time";
import type { Price } from "../units";
import type { Amendment, BrokerNames, Exit, FillRecord, Limits, OrderRecord, PriceRange } from "./account";
import type { BracketTerms, OrderReason, OrderTerms } from "./order";

// What an account is told, and all that it is judged by.

/** A replace carries its new terms in `order.amendment`. */
export interface VenueRequest {
  type: "place" | "replace" | "cancel";
  order: OrderRecord;
}

export type VenueReport =
  | { type: "accepted" | "expired" }
  | { type: "queued"; qty: number }
  | { type: "rejected"; reason: OrderReason; text?: string }
  /** `price` is where the market stood for the order once it was triggered. */
  | { type: "triggered"; price?: Price }
  | { type: "filled"; fillId: string; price: Price; qty: number }
  | { type: "busted"; fillId: string }
  | { type: "replaced"; amendmentCount: number }
  | { type: "replace_refused"; amendmentCount: number; text: string }
  /** The terms that the broker holds since `requestId`, whatever we took them to be. */
  | { type: "restated"; requestId: string; terms: Partial<Amendment> }
  | { type: "cancelled"; text?: string }
  /** `requestId` is the request by which the cancel named its order. */
  | { type: "cancel_refused"; text: string; requestId?: string };

/** Why the user may only get out at present. */
export type Restriction = "licence_required" | "rate_limited";

export interface ReportInput {
  type: "report";
  orderId: string;
  reports: VenueReport[];
  atBroker?: BrokerNames;
  /** Set by the simulator, whose decision lapses if a cancel or modify reached the account first. */
  decidedAtAmendment?: number;
}

export type AccountInput =
  | { type: "place"; clientId: string; terms: OrderTerms; restriction?: Restriction }
  | { type: "cross"; clientId: string; symbol: string; qty: number; price: Price; restriction?: Restriction }
  | { type: "modify"; orderId: string; change: Partial<Amendment>; restriction?: Restriction }
  | { type: "cancel"; orderId: string }
  | { type: "cancelAll"; symbol?: string }
  | {
      type: "exit";
      clientId: string;
      kind: Exit["kind"];
      symbol: string;
      bracket?: BracketTerms;
      restriction?: Restriction;
    }
  | { type: "protect"; symbol: string; terms: BracketTerms }
  | { type: "configure"; limits?: Limits; hasRealisticFills?: boolean }
  | { type: "settle"; symbol: string; price?: Price }
  | { type: "reset" }
  | { type: "clock" }
  | ReportInput;

export type InputOfType<Type> = Extract<AccountInput, { type: Type }>;

export interface Prices {
  phase: Phase;
  last: Price | null;
  bid: Price | null;
  ask: Price | null;
  previousClose?: Price | null;
  book?: Book;
  /** The feed is back, and is delivering the trades that it missed. */
  isCatchingUp?: boolean;
}

export interface MarketView {
  nowMs: EpochMs;
  day: IsoDate;
  isStale: boolean;
  rules: ExchangeRules;
  prices(symbol: string): Prices;
  /** Names this moment in the market's trades, for `rangeSince`. */
  mark: number;
  rangeSince(symbol: string, mark: number): PriceRange | undefined;
}

/** Everything outside the account that an input is judged by. */
export interface StepContext {
  market: MarketView;
  /** Why the venue takes no new orders. */
  blockedBy?: OrderReason;
  /** The operator allows only orders that get out. */
  isHalted?: boolean;
  brokerAccount?: string;
  newId(): string;
  /** The stored records that the input names and the account no longer holds. */
  pastOrder(orderId: string): OrderRecord | undefined;
  /** The fills that the input names, oldest first; for a bust, all of today's too. */
  pastFills: readonly FillRecord[];
  /** The answer of a venue that decides without side effects, so that it joins the same commit. */
  answer?(request: VenueRequest, market: MarketView): VenueReport[];
}
