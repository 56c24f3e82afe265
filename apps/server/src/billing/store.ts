import { HttpError } from "../http/http-error";
import type { Period, PurchaseRow } from "./tables";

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
