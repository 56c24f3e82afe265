import { MODES, type Mode } from "@pregao/core";
import { accountEventSchema } from "@pregao/protocol";
import type { Api } from "../api";
import type { Connection } from "../connection";
import { type AccountNews, AccountStore } from "./account-store";

const ACCOUNT_EVENT_TYPES = new Set<string>(accountEventSchema.options.map(({ shape }) => shape.t.value));

/** The user's accounts, one per mode, reloaded on every connection. */
export class Accounts {
  private readonly listeners = new Set<(news: AccountNews) => void>();
  private readonly stores: Record<Mode, AccountStore>;

  constructor(api: Api, connection: Connection) {
    const announce = (news: AccountNews) => {
      for (const listener of this.listeners) listener(news);
    };
    const entries = MODES.map((mode) => [mode, new AccountStore(mode, api, announce)]);
    this.stores = Object.fromEntries(entries);

    connection.onMessage((message) => {
      if (message.t === "ready") for (const mode of MODES) void this.of(mode).reload();
      if (!ACCOUNT_EVENT_TYPES.has(message.t)) return;
      const event = accountEventSchema.parse(message);
      this.of(event.mode).hear(event);
    });
    connection.state.subscribe(() => {
      if (connection.state.get().status === "disconnected") this.expire();
    });
  }

  of(mode: Mode): AccountStore {
    return this.stores[mode];
  }

  onNews(listener: (news: AccountNews) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  expire(): void {
    for (const mode of MODES) this.of(mode).expire();
  }
}
