import { Accounts } from "./account/accounts";
import { Api, type ApiOptions } from "./api";
import { Connection, type ConnectionOptions } from "./connection";
import type { RequestFrame } from "./market/frames";
import { MarketStore } from "./market/market-store";
import { OrderDesk } from "./orders/order-desk";

export interface TerminalOptions extends Omit<ApiOptions, "token">, ConnectionOptions {
  requestFrame: RequestFrame;
  randomId(): string;
}

/** One signed-in user's terminal, without a screen. */
export class Terminal {
  /** Tells one terminal from the next, where a screen must start afresh for it. */
  readonly id: string;
  readonly api: Api;
  readonly connection: Connection;
  readonly market: MarketStore;
  readonly accounts: Accounts;
  readonly desk: OrderDesk;

  constructor(options: TerminalOptions) {
    this.id = options.randomId();
    this.api = new Api(options);
    this.connection = new Connection(options);
    this.market = new MarketStore(this.connection, options.requestFrame);
    this.accounts = new Accounts(this.api, this.connection);
    this.desk = new OrderDesk(this.api, this.connection, this.accounts, options.randomId);
  }

  start(): void {
    this.connection.start();
  }

  /** In the background prices stop after a few seconds, to spare data and battery. The account's events go on. */
  setForeground(isForeground: boolean): void {
    if (isForeground) this.connection.wake();
    this.market.setVisible(isForeground);
  }

  /** A stopped terminal cannot be started again. */
  stop(): void {
    this.connection.stop();
    this.desk.stop();
    this.accounts.expire();
  }
}
