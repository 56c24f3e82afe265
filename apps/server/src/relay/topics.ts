import { type IsoDate, pricedAs } from "@pregao/core";
import type { ControlMessage, StreamFormat } from "@pregao/protocol";
import type { Logger } from "pino";
import type { Market } from "../market/market";
import type { Batch, Channels, OpenChannel, Publisher } from "./channel";
import { toFrames } from "./frames";
import { openPulse } from "./pulse";
import { PULSE_CHANNEL, type Subscriber, type TopicName, type TopicSource, topicKey } from "./source";

const BATCH_INTERVAL_MS = 25;
/** Sleeping topics are asked too at this pace, for what no trade or price announces: a phase, a roll, a refusal. */
const BATCHES_PER_SWEEP = 10;

interface Topic {
  name: TopicName;
  market: Market;
  open(): Publisher;
  /** Whether the next batch asks it for changes. */
  isAwake: boolean;
  /** The trading day on which `publisher` was last known to follow the right contract. */
  day: IsoDate;
  publisher: Publisher;
  subscribers: Set<Subscriber>;
  /** Those who are owed a snapshot: skipped while congested, or there when the contract rolled. */
  behind: Set<Subscriber>;
}

const snapshotFrames = ({ publisher }: Topic, format: StreamFormat): Buffer =>
  toFrames(
    publisher
      .snapshot()(format)
      .map((message) => ({ ...message, snapshot: true })),
  );

const refusal = (code: string, message: string, { symbol, channel }: TopicName): Buffer =>
  toFrames([{ t: "error", code, message, s: symbol, ch: channel } satisfies ControlMessage]);

/** A topic outlives its subscribers' turns on it, so a continuous series must move to its next contract. */
function followRoll(topic: Topic): void {
  const { name, market, day } = topic;
  topic.day = market.tradingDay();
  if (topic.day === day || pricedAs(name.symbol, topic.day) === pricedAs(name.symbol, day)) return;
  const next = topic.open();
  topic.publisher.close();
  topic.publisher = next;
  topic.behind = new Set(topic.subscribers);
}

/** Who follows what in this process's markets. Each change is encoded once per format, however many follow it. */
export class Topics implements TopicSource {
  private readonly topics = new Map<string, Topic>();
  private readonly replays = new Map<string, Market>();
  private readonly timer = setInterval(() => this.endBatch(), BATCH_INTERVAL_MS);
  /** Those with changes queued for the next flush. */
  private readonly owed: Subscriber[] = [];
  private batchCount = 0;

  constructor(
    private readonly market: Market,
    private readonly channels: Channels,
    private readonly log: Logger,
  ) {}

  stop(): void {
    clearInterval(this.timer);
  }

  /** Starts, replaces or ends a user's replay. Streams on the previous one are dropped, and reconnect. */
  setReplay(userId: string, market: Market | undefined): void {
    if (market) this.replays.set(userId, market);
    else this.replays.delete(userId);
    for (const topic of this.topics.values()) if (topic.name.replayOf === userId) this.drop(topic);
  }

  subscribe(subscriber: Subscriber, name: TopicName): void {
    const market = name.replayOf === undefined ? this.market : this.replays.get(name.replayOf);
    const open = name.channel === PULSE_CHANNEL ? openPulse : this.channels.get(name.channel);
    if (!market) {
      subscriber.sendSnapshot(refusal("no_replay", "No replay is running.", name));
      subscriber.drop();
    } else if (!open) {
      subscriber.sendSnapshot(refusal("unknown_channel", "There is no such channel.", name));
    } else {
      this.join(subscriber, this.topics.get(topicKey(name)) ?? this.open(name, market, open));
    }
  }

  unsubscribe(subscriber: Subscriber, name: TopicName): void {
    const topic = this.topics.get(topicKey(name));
    if (!topic) return;
    topic.subscribers.delete(subscriber);
    topic.behind.delete(subscriber);
    if (topic.subscribers.size === 0) this.drop(topic);
  }

  private open(name: TopicName, market: Market, open: OpenChannel): Topic {
    let topic: Topic | undefined;
    const openPublisher = () =>
      open(market, name.symbol, () => {
        if (topic) topic.isAwake = true;
      });
    topic = {
      name,
      market,
      open: openPublisher,
      isAwake: true,
      day: market.tradingDay(),
      publisher: openPublisher(),
      subscribers: new Set(),
      behind: new Set(),
    };
    this.topics.set(topicKey(name), topic);
    return topic;
  }

  private join(subscriber: Subscriber, topic: Topic): void {
    // What is pending is taken first, or the snapshot's trades would arrive again in the next batch. It is not
    // written yet: when everyone reconnects, each newcomer would cost a write to all who came before.
    this.collect(topic);
    topic.subscribers.add(subscriber);
    if (subscriber.isCongested) topic.behind.add(subscriber);
    else subscriber.sendSnapshot(snapshotFrames(topic, subscriber.format));
  }

  private drop(topic: Topic): void {
    if (!this.topics.delete(topicKey(topic.name))) return;
    topic.publisher.close();
    for (const subscriber of topic.subscribers) subscriber.drop();
  }

  private endBatch(): void {
    const { feed } = this.market;
    if (feed.readNow) {
      // What waits in the feed's socket is read before the immediate runs, or it would miss this batch.
      feed.readNow();
      setImmediate(() => this.flush());
    } else this.flush();
  }

  /** Gives each subscriber one write, with all that changed in the topics that it follows. */
  private flush(): void {
    const isSweep = ++this.batchCount % BATCHES_PER_SWEEP === 0;
    for (const topic of this.topics.values()) {
      if (topic.isAwake || isSweep || topic.behind.size > 0) this.collect(topic);
    }
    for (const subscriber of this.owed.splice(0)) subscriber.flush();
  }

  private collect(topic: Topic): void {
    try {
      followRoll(topic);
      topic.isAwake = !topic.publisher.sleeps;
      const changes = topic.publisher.takeChanges();
      if (changes) this.queueChanges(topic, changes);
      if (topic.behind.size > 0) this.catchUp(topic);
    } catch (error) {
      this.log.error({ err: error, topic: topic.name }, "A channel failed");
      this.drop(topic);
    }
  }

  private queueChanges(topic: Topic, changes: Batch): void {
    const framesByFormat: Partial<Record<StreamFormat, Buffer>> = {};
    for (const subscriber of topic.subscribers) {
      if (subscriber.isCongested) topic.behind.add(subscriber);
      if (topic.behind.size > 0 && topic.behind.has(subscriber)) continue;
      const frames = framesByFormat[subscriber.format] ?? toFrames(changes(subscriber.format));
      framesByFormat[subscriber.format] = frames;
      if (subscriber.queue(frames)) this.owed.push(subscriber);
    }
  }

  private catchUp(topic: Topic): void {
    for (const subscriber of topic.behind) {
      if (subscriber.isCongested) continue;
      topic.behind.delete(subscriber);
      subscriber.sendSnapshot(snapshotFrames(topic, subscriber.format));
    }
  }
}
