import type { OrderReason, OrderRecord, ReportInput, StepContext, VenueRequest } from "@pregao/core";
import type { Database } from "../../storage/database";
import type { AccountKey } from "../ids";

/** More to store in the transaction of a change, such as a FIX session's sequence numbers. */
export type Write = (trx: Database) => Promise<unknown>;

/**
 * Queues reports about one order. They are taken in the order delivered and retried while storage fails.
 * The promise resolves once they are committed.
 */
export type Deliver = (
  account: AccountKey,
  reports: Omit<ReportInput, "type">,
  write?: Write,
) => Promise<unknown>;

/** Where one mode's orders go. A venue has either `answer` or `send`. */
export interface Venue {
  /** Why it takes no new orders at present. */
  blockedBy(): OrderReason | undefined;
  /** Decides a request without side effects, so that the request and its outcome take one commit. */
  answer?: StepContext["answer"];
  /** Passes on a request that is already committed. The outcome comes later, through `Deliver`. */
  send?(request: VenueRequest): void;
  /** Sees each working order at start, and every order after each committed change. */
  follow?(order: OrderRecord): void;
  stop?(): void | Promise<void>;
}

export type OpenVenue = (deliver: Deliver) => Venue;
