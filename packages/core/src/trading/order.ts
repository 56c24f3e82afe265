import type { EpochMs } from "../time";
import type { Price } from "../units";

export const MODES = ["real", "sim"] as const;
export const SIDES = ["buy", "sell"] as const;
export const ORDER_TYPES = ["market", "limit", "stop_limit"] as const;
export const VALIDITIES = ["day", "gtc"] as const;
export const ORDER_STATUSES = [
  "pending",
  "open",
  "partially_filled",
  "filled",
  "cancelled",
  "rejected",
] as const;

export type Mode = (typeof MODES)[number];
export type Side = (typeof SIDES)[number];
export type OrderType = (typeof ORDER_TYPES)[number];
export type Validity = (typeof VALIDITIES)[number];
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** Why an order was rejected or cancelled, for the app to say in the user's language. */
export const ORDER_REASONS = [
  "session_closed",
  "auction",
  "no_price",
  "stale_feed",
  "size_cap",
  "price_collar",
  "expired_contract",
  "no_broker",
  "no_broker_account",
  "broker_down",
  "undelivered",
  "halted",
  "feed_not_live",
  "self_trade",
  "venue",
  "expired",
  "flattened",
  "bracket",
  "locked",
  "position_cap",
] as const;
export type OrderReason = (typeof ORDER_REASONS)[number];

export const EXIT_ROLES = ["target", "stop", "close"] as const;

/** The exits that follow an entry, in ticks from its average fill. */
export interface BracketTerms {
  targetTicks?: number;
  stopTicks?: number;
  /** The stop follows the best price since the entry, this far behind. */
  trailTicks?: number;
  /** Once the gain has reached this, the stop moves to the entry price. */
  breakevenTicks?: number;
  /** How far past its trigger the stop's limit lies. */
  stopOffsetTicks?: number;
  /** Unless false, a stop that the market jumps over is closed at market. */
  chase?: boolean;
}

/** What the user asks for. */
export interface OrderTerms {
  symbol: string;
  side: Side;
  type: OrderType;
  qty: number;
  price?: Price;
  stopPrice?: Price;
  validity: Validity;
  bracket?: BracketTerms;
}

/** An order as users see it. */
export interface Order extends OrderTerms {
  id: string;
  clientId: string;
  userId: string;
  mode: Mode;
  status: OrderStatus;
  filledQty: number;
  avgFillPrice?: Price;
  reasonCode?: OrderReason;
  /** The reason in words: the venue's own when `reasonCode` is `venue`. */
  rejectReason?: string;
  isCross: boolean;
  /** Set on an exit that the server placed itself. */
  role?: (typeof EXIT_ROLES)[number];
  /** A GTC order accepted while the market is closed, to be sent at pre-open. */
  isHeld: boolean;
  /** A stop whose trigger has traded, so that it now works as a limit. */
  isTriggered: boolean;
  /** Rises with every change, so that a late reply cannot overwrite a newer event. */
  revision: number;
  createdAt: EpochMs;
  updatedAt: EpochMs;
}

export interface Fill {
  id: string;
  orderId: string;
  symbol: string;
  side: Side;
  price: Price;
  qty: number;
  time: EpochMs;
}

export const isWorking = ({ status }: Pick<Order, "status">): boolean =>
  status === "pending" || status === "open" || status === "partially_filled";

export const sideSign = (side: Side): 1 | -1 => (side === "buy" ? 1 : -1);
export const oppositeSide = (side: Side): Side => (side === "buy" ? "sell" : "buy");
