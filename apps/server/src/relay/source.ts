import type { StreamFormat } from "@pregao/protocol";

/** The channel that carries a market's `ready` and heartbeats. Every signed-in stream follows it. */
export const PULSE_CHANNEL = "";

export interface TopicName {
  /** Set for a user's own replay. Without it, the topic is of the market that everyone shares. */
  replayOf?: string;
  symbol: string;
  channel: string;
}

export const topicKey = ({ replayOf = "", symbol, channel }: TopicName): string =>
  `${replayOf} ${symbol} ${channel}`;

/** Whoever takes a topic's frames: a client's socket, or another node on behalf of its clients. */
export interface Subscriber {
  readonly format: StreamFormat;
  readonly isCongested: boolean;
  /** Holds changes for `flush`. Answers whether they are the first since the last one. */
  queue(frames: Buffer): boolean;
  flush(): void;
  sendSnapshot(frames: Buffer): void;
  /** The market behind a topic is gone, so the client must connect again. */
  drop(): void;
}

/** Where the relay gets market data: this process's markets, or the node that owns them. */
export interface TopicSource {
  /** Subscribing again is how a subscriber asks for a new snapshot. */
  subscribe(subscriber: Subscriber, name: TopicName): void;
  unsubscribe(subscriber: Subscriber, name: TopicName): void;
}
