import type { Logger } from "pino";
import type { Route } from "./http/route";
import type { Identity } from "./identity/identity";
import type { Market } from "./market/market";
import type { ServerOptions } from "./options";
import type { Channels } from "./relay/channel";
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

/** What `server.ts` hands to each feature. */
export interface Services {
  options: ServerOptions;
  log: Logger;
  db: Database;
  route: Route;
  identity: Identity;
  market: Market;
  channels: Channels;
  userEvents: UserEvents;
  personalData: PersonalData[];
  /** Whether demo accounts and the test store may be used. */
  isSandbox: boolean;
  /** Registers clean-up, which runs in reverse order once requests have drained. */
  onStop(cleanUp: () => unknown): void;
}
