import { type Account, type FillRecord, LOCK_REASONS, type OrderRecord } from "./account";
import type { Restriction, VenueRequest } from "./inputs";
import type { Position } from "./position";

// What comes of an input: a step, or a refusal.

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
