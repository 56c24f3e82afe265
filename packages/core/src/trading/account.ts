import type { InstrumentClass, Phase } from "../exchange";
import type { EpochMs, IsoDate } from "../time";
import type { Money, Price } from "../units";
import type { BracketTerms, Fill, Mode, Order, OrderTerms } from "./order";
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
