import type { EventEmitter } from "node:events";
import type { AccountEvent, AlertEvent } from "@pregao/protocol";

/** Committed changes, announced to the relay and to whatever else follows a user. */
export type UserEvents = EventEmitter<{
  account: [userId: string, event: AccountEvent];
  /** The same, about the account of the user's own replay. */
  replayAccount: [userId: string, event: AccountEvent];
  alert: [userId: string, event: AlertEvent];
  /** The user's licence or sessions changed, so open streams must be checked again. */
  access: [userId: string, isRelayedByOwner?: boolean];
}>;
