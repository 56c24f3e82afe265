import type { ExchangeRules, InstrumentClass, Phase } from "../exchange";
import type { Book } from "../market";
import type { EpochMs, IsoDate } from "../time";
import type { Money, Price } from "../units";
import type { BracketTerms, Fill, Mode, Order, OrderReason, OrderTerms } from "./order";
import type { Position } from "./position";

/** What a modify may change. The quantity is the total, filled part included. */
export type Amendment = Pick<OrderTerms, "qty" | "price" | "stopPrice">;

/** What a broker knows an order by, which a replace or a cancel must repeat. */
export interface BrokerNames {
  account: string;
  orderId?: string;
  /** The last request that it accepted for the order. Later requests have ids that sort later. */
  requestId?: string;
}

/** An order with the facts that its status is derived from. */
export interface OrderRecord extends Order {
  /** The trading day on which it was placed. */
  day: IsoDate;
  /** The sum of price times quantity over its fills. */
  filledValue: number;
  /** It only reduced a position when it was placed. */
  isExit: boolean;
  isSent: boolean;
  isAcknowledged: boolean;
  isCancelling: boolean;
  wasCancelRefused?: boolean;
  end?: "cancelled" | "rejected";
  /** How many modifies have been sent. A venue's answer names the one it is about. */
  amendmentCount: number;
  /** The modify in flight, and the newest wish waiting behind it. */
  amendment?: Amendment;
  nextAmendment?: Amendment;
  bracketId?: string;
  atBroker?: BrokerNames;
  /** Simulated against the book's sizes, and behind the `queuedQty` that was at its price when it arrived. */
  isRealistic?: boolean;
  queuedQty?: number;
}

export interface PriceRange {
  low: Price;
  high: Price;
}

/** Its range is that of the market since the position's previous fill, which gives a round trip's excursions. */
export interface FillRecord extends Fill, PriceRange {
  day: IsoDate;
  fee: Money;
  isBusted: boolean;
}

/** A Zero position or Reverse under way: it waits for its cancels, then for its closing orders. */
export interface Exit {
  clientId: string;
  kind: "flatten" | "reverse";
  isClosing: boolean;
  /** The exits that a reversal gives its new position, if it gets to `side`. */
  protection?: { terms: BracketTerms; side: OrderTerms["side"] };
}

/** The exits of one entry, whose id it shares. `side` is the entry's. */
export interface Bracket extends Pick<OrderTerms, "symbol" | "side" | "validity"> {
  id: string;
  terms: BracketTerms;
  enteredQty: number;
  enteredValue: number;
  exitedQty: number;
  /** The entered quantity that the prices below were worked out for. */
  pricedQty: number;
  targetPrice?: Price;
  stopPrice?: Price;
  stopLimit?: Price;
  /** Where the market's trades stood when the trail began. */
  mark?: number;
  /** The ids of its working exits. */
  legs: Partial<Record<NonNullable<Order["role"]>, string>>;
  isTargetMoved?: boolean;
  isStopMoved?: boolean;
  /** Cancelled by the user. */
  isTargetOff?: boolean;
  isStopOff?: boolean;
  /** The venue would not keep the stop, so the server watches its price instead. */
  isStopUnplaced?: boolean;
  /** What it covers is being closed at market. */
  isClosing: boolean;
  /** After a refusal the venue is left alone until `retryAtMs`, or until the phase is no longer `refusedIn`. */
  failures: number;
  retryAtMs: EpochMs;
  refusedIn?: Phase;
}

/** The user's own limits. The loss and the goal are on what the day has made, realised plus open, before fees. */
export interface Limits {
  dailyLoss?: Money;
  dailyGoal?: Money;
  positionCaps?: Partial<Record<InstrumentClass, number>>;
  /** HH:MM in Brasília. */
  flattenAt?: string;
}

export const LOCK_REASONS = ["daily_loss", "daily_goal", "flatten_at"] as const;
export type LockReason = (typeof LOCK_REASONS)[number];

/** Only what is still open, so that an input costs the same however many orders the day has seen. */
export interface Account {
  userId: string;
  mode: Mode;
  day: IsoDate;
  working: ReadonlyMap<string, OrderRecord>;
  /** These three are keyed by position symbol. `carried` is how the day began, which a bust replays from. */
  positions: Readonly<Record<string, Position>>;
  carried: Readonly<Record<string, Position>>;
  exits: Readonly<Record<string, Exit>>;
  brackets: Readonly<Record<string, Bracket>>;
  limits: Limits;
  /** Set from when a limit is reached until the next session. */
  lock?: { reason: LockReason; retryAtMs: EpochMs };
  hasRealisticFills: boolean;
  /** Where its real orders go, and so where whatever it has open is held. */
  brokerAccount?: string;
}

export const hasAnythingOpen = ({ working, positions }: Account): boolean =>
  working.size > 0 || Object.values(positions).some(({ qty }) => qty !== 0);

export const emptyAccount = (userId: string, mode: Mode, day: IsoDate): Account => ({
  userId,
  mode,
  day,
  working: new Map(),
  positions: {},
  carried: {},
  exits: {},
  brackets: {},
  limits: {},
  hasRealisticFills: false,
});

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

export const NOTICE_CODES = [
  "modify_refused",
  "cancel_refused",
  "stop_jumped",
  "stop_chased",
  "excess_closed",
  "exits_carried",
  "contract_settled",
  "fill_busted",
  ...LOCK_REASONS,
] as const;

export interface Notice {
  code: (typeof NOTICE_CODES)[number];
  symbol: string;
  orderId?: string;
  message: string;
}

export interface Step {
  account: Account;
  /** What changed, to be committed and then announced. */
  orders: OrderRecord[];
  fills: FillRecord[];
  positions: Position[];
  notices: Notice[];
  /** The account changed as a whole, by a new day or a reset. */
  isRenewed: boolean;
  /** What to ask of the venue once all that is committed. */
  requests: VenueRequest[];
  /** The orders that answer the command. */
  reply: OrderRecord[];
}

/** A command that changes nothing and is not stored: it is malformed, not allowed, or too late. */
export class Refusal extends Error {
  constructor(
    readonly kind: "invalid" | "conflict" | "missing" | Restriction,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}
