import type { StreamFormat } from "@pregao/protocol";
import type { Market } from "../market/market";

/** Messages to send, encoded only in the formats that someone reads. */
export type Batch = (format: StreamFormat) => object[];

/** One channel of one symbol, alive while it has subscribers. */
export interface Publisher {
  /** Everything a new subscriber needs. The relay always takes the changes first. */
  snapshot(): Batch;
  /** What has changed since the last call, which comes about every 25 ms unless the publisher sleeps. */
  takeChanges(): Batch | undefined;
  /** Set by one that calls `wake` when it has news. It is otherwise asked only four times a second. */
  readonly sleeps?: true;
  close(): void;
}

/** Opens a channel. For a continuous series, `symbol` is the series: `pricedAs` gives its contract. */
export type OpenChannel = (market: Market, symbol: string, wake: () => void) => Publisher;

/** The channels that a client can subscribe to, by name. Features add their own. */
export type Channels = Map<string, OpenChannel>;
