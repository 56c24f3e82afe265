import type { Account, OrderReason, OrderRecord, ReportInput, StepContext, VenueRequest } from "@pregao/core";
import type { Database } from "../../storage/database";
import type { AccountKey } from "../ids";

/** More to store in the transaction of a change, such as a FIX session's sequence numbers. */
export type Write = (trx: Database) => Promise<unknown>;

export const all =
  (...writes: Write[]): Write =>
  async (trx) => {
    for (const write of writes) await write(trx);
  };

/**
 * Queues reports about one order. They are taken in the order delivered and retried while storage fails.
 * The promise resolves once they are committed, with false if the account could not take them.
 */
export type Deliver = (
  account: AccountKey,
  reports: Omit<ReportInput, "type">,
  write?: Write,
) => Promise<boolean>;

/** Where one mode's orders go. A venue has either `answer` or `send`. */
export interface Venue {
  /** Reads what it must know to answer the next three questions about these users. */
  recall?(userIds: string[]): Promise<void>;
  /** Why it takes no new orders from this account at present. */
  blockedBy(account: Account): OrderReason | undefined;
  /** Whether the account may only get out. */
  isHalted?(account: Account): boolean;
  brokerAccountOf?(account: Account): string | undefined;
  /** Decides a request without side effects, so that the request and its outcome take one commit. */
  answer?: StepContext["answer"];
  /** What to store with a batch's requests. If that commit fails, they are never sent. */
  prepare?(requests: VenueRequest[]): Write;
  /** Passes on a request that is already committed. The outcome comes later, through `Deliver`. */
  send?(request: VenueRequest): void;
  /** Sees each working order at start, and every order after each committed change. */
  follow?(order: OrderRecord): void;
  stop?(): void | Promise<void>;
}

export const clearanceAt = (venue: Venue, account: Account) => ({
  blockedBy: venue.blockedBy(account),
  isHalted: venue.isHalted?.(account),
  brokerAccount: venue.brokerAccountOf?.(account),
});

/** What else a venue may ask of the desk. */
export interface VenueHost {
  /** Runs `work` while no batch is between its `prepare` and its `send`. */
  betweenBatches<Result>(work: () => Promise<Result>): Promise<Result>;
  /** What the venue takes from these users has changed. */
  reconsider(accounts: AccountKey[]): void;
}

export type OpenVenue = (deliver: Deliver, host: VenueHost) => Venue;
