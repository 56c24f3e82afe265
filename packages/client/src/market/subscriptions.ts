import type { ChannelMessage } from "@pregao/protocol";
import type { Connection } from "../connection";

type Follower = (message: never) => void;

const keyOf = (symbol: string | undefined, channel: string) => `${symbol} ${channel}`;

/** Keeps the server's subscriptions equal to what is being followed, across reconnections. */
export class Subscriptions {
  private readonly topics = new Map<string, { symbol: string; channel: string; followers: Set<Follower> }>();
  private isPaused = false;

  constructor(private readonly connection: Connection) {
    connection.onMessage((message) => {
      if (message.t === "ready" || message.t === "licence") this.requestAll();
      const topic = this.topics.get(keyOf(message.s, message.t === "bust" ? "trade" : message.t));
      if (topic && !this.isPaused) for (const follower of topic.followers) follower(message as never);
    });
  }

  /** A follower gets a snapshot first, and again after each reconnection or whenever another one joins. */
  follow<Message extends ChannelMessage>(
    symbol: string,
    channel: string,
    follower: (message: Message) => void,
  ) {
    const key = keyOf(symbol, channel);
    const topic = this.topics.get(key) ?? { symbol, channel, followers: new Set() };
    this.topics.set(key, topic);
    topic.followers.add(follower);
    this.requestSnapshot(symbol, channel);
    return () => {
      if (!topic.followers.delete(follower) || topic.followers.size > 0) return;
      this.topics.delete(key);
      this.connection.send({ t: "unsub", s: symbol, ch: [channel] });
    };
  }

  requestSnapshot(symbol: string, channel: string): void {
    if (this.isPaused || !this.connection.state.get().isLicensed) return;
    this.connection.send({ t: "sub", s: symbol, ch: [channel] });
  }

  /** Renews every subscription, as when a new day has changed a continuous series' contract. */
  renewAll(): void {
    this.releaseAll();
    this.requestAll();
  }

  /** Followers stay, but hear nothing until `resume` brings them a snapshot. */
  pause(): void {
    this.isPaused = true;
    this.releaseAll();
  }

  resume(): void {
    if (!this.isPaused) return;
    this.isPaused = false;
    this.requestAll();
  }

  private releaseAll(): void {
    for (const { symbol, channel } of this.topics.values()) {
      this.connection.send({ t: "unsub", s: symbol, ch: [channel] });
    }
  }

  private requestAll(): void {
    for (const { symbol, channel } of this.topics.values()) this.requestSnapshot(symbol, channel);
  }
}
