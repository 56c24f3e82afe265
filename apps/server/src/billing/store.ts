import { DAY_MS, type EpochMs, HOUR_MS, MINUTE_MS } from "@pregao/core";
import { HttpError } from "../http/http-error";
import type { Period, PurchaseRow } from "./tables";

export const STORE_TIMEOUT_MS = 8000;
export const RECHECK_SOON_MS = 5 * MINUTE_MS;
/** For a subscription whose renewal the store is still trying to charge. */
export const RECHECK_SUSPENDED_MS = 6 * HOUR_MS;

/** A running subscription is asked about daily, in case it was refunded, and at its end, in case it renewed. */
export const recheckOfLive = (expiresAtMs: EpochMs, nowMs: EpochMs): EpochMs =>
  Math.max(Math.min(expiresAtMs, nowMs + DAY_MS), nowMs + RECHECK_SOON_MS);

/** A store's verified word on one subscription. */
export interface StoreReport
  extends Pick<PurchaseRow, "store" | "subscriptionId" | "productId" | "environment"> {
  /** The user id that the app gave the store. Purchases made outside the app have none. */
  accountId?: string;
  /** The subscription that this one continues, whose owner it inherits. */
  predecessorId?: string;
  /** The first is the purchase itself. */
  periods: [Period, ...Period[]];
}

export const invalidReceipt = () =>
  new HttpError(422, "invalid_receipt", "The store does not vouch for this purchase.");

export const storeUnreachable = () =>
  new HttpError(503, "store_unreachable", "The store did not answer. Try again.");
