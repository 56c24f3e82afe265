import type { Logger } from "pino";
import type { Route } from "./http/route";
import type { Identity } from "./identity/identity";
import type { Market } from "./market/market";
import type { Metrics } from "./metrics";
import type { ServerOptions } from "./options";
import type { Channels } from "./relay/channel";
import type { Topics } from "./relay/topics";
import type { Database } from "./storage/database";
import type { UserEvents } from "./user-events";

/** What a feature holds about a user, for export and deletion. Rows that cascade from `users` need no `erase`. */
export interface PersonalData {
  name: string;
  export(userId: string): Promise<unknown>;
  /** Throws an `HttpError` while the account may not be deleted. */
  assertErasable?(userId: string): Promise<void>;
  erase?(userId: string): Promise<void>;
}

/** What every node has, whether or not it owns the market and the accounts. */
export interface NodeServices {
  options: ServerOptions;
  log: Logger;
  metrics: Metrics | undefined;
  db: Database;
  route: Route;
  identity: Identity;
  userEvents: UserEvents;
  personalData: PersonalData[];
  /** Whether demo accounts and the test store may be used. */
  isSandbox: boolean;
  /** Registers clean-up, which runs in reverse order once requests have drained. */
  onStop(cleanUp: () => unknown): void;
}

/** What the owner hands to each feature. */
export interface Services extends NodeServices {
  market: Market;
  channels: Channels;
  topics: Topics;
}
