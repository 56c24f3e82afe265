import { Api, type ApiOptions } from "./api";
import { Connection, type ConnectionOptions } from "./connection";
import type { RequestFrame } from "./market/frames";
import { MarketStore } from "./market/market-store";

export interface TerminalOptions extends Omit<ApiOptions, "token">, ConnectionOptions {
  requestFrame: RequestFrame;
  randomId(): string;
}

/** One signed-in user's terminal, without a screen. */
export class Terminal {
  readonly api: Api;
  readonly connection: Connection;
  readonly market: MarketStore;

  constructor(options: TerminalOptions) {
    this.api = new Api(options);
    this.connection = new Connection(options);
    this.market = new MarketStore(this.connection, options.requestFrame);
  }

  start(): void {
    this.connection.start();
  }

  /** A stopped terminal cannot be started again. */
  stop(): void {
    this.connection.stop();
  }
}
