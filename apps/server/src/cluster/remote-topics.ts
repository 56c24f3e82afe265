import { type Subscriber, type TopicName, type TopicSource, topicKey } from "../relay/source";
import type { RemoteTopic, ToOwner } from "./link";

export const remoteKey = ({ name, format }: RemoteTopic): string => `${format} ${topicKey(name)}`;

interface Followed {
  topic: RemoteTopic;
  live: Set<Subscriber>;
  /** Those who get nothing until the next snapshot: newcomers, and any who were congested. */
  waiting: Set<Subscriber>;
  isSnapshotAsked: boolean;
}

/** The owner's topics as a follower serves them. Each arrives once, already framed, however many follow it. */
export class RemoteTopics implements TopicSource {
  private readonly followed = new Map<string, Followed>();
  private written: Subscriber[] = [];

  /** `send` answers false while the owner is out of reach. */
  constructor(private readonly send: (message: ToOwner) => boolean) {}

  subscribe(subscriber: Subscriber, name: TopicName): void {
    const topic = { name, format: subscriber.format };
    const key = remoteKey(topic);
    const entry = this.followed.get(key) ?? {
      topic,
      live: new Set(),
      waiting: new Set(),
      isSnapshotAsked: false,
    };
    this.followed.set(key, entry);
    entry.live.delete(subscriber);
    entry.waiting.add(subscriber);
    this.askForSnapshot(entry);
  }

  unsubscribe(subscriber: Subscriber, name: TopicName): void {
    const key = remoteKey({ name, format: subscriber.format });
    const entry = this.followed.get(key);
    if (!entry) return;
    entry.live.delete(subscriber);
    entry.waiting.delete(subscriber);
    if (entry.live.size + entry.waiting.size > 0) return;
    this.followed.delete(key);
    this.send({ kind: "unsubscribe", topic: entry.topic });
  }

  takeSnapshot(key: string, frames: Buffer): void {
    const entry = this.followed.get(key);
    if (!entry) return;
    entry.isSnapshotAsked = false;
    for (const subscriber of entry.waiting) {
      if (subscriber.isCongested) continue;
      entry.waiting.delete(subscriber);
      entry.live.add(subscriber);
      subscriber.sendSnapshot(frames);
    }
  }

  takeChanges(key: string, frames: Buffer): void {
    const entry = this.followed.get(key);
    if (!entry) return;
    for (const subscriber of entry.live) {
      if (subscriber.isCongested) {
        entry.live.delete(subscriber);
        entry.waiting.add(subscriber);
      } else if (subscriber.queue(frames) && this.written.push(subscriber) === 1) {
        // A batch's topics arrive together, so each socket still gets one write.
        setImmediate(() => this.flush());
      }
    }
  }

  /** Asks for the snapshots owed to subscribers who have caught up. */
  catchUp(): void {
    for (const entry of this.followed.values()) {
      if ([...entry.waiting].some((subscriber) => !subscriber.isCongested)) this.askForSnapshot(entry);
    }
  }

  drop(key: string): void {
    const entry = this.followed.get(key);
    this.followed.delete(key);
    if (entry) for (const subscriber of [...entry.live, ...entry.waiting]) subscriber.drop();
  }

  dropAll(): void {
    for (const key of this.followed.keys()) this.drop(key);
  }

  private askForSnapshot(entry: Followed): void {
    entry.isSnapshotAsked ||= this.send({ kind: "subscribe", topic: entry.topic });
  }

  private flush(): void {
    for (const subscriber of this.written.splice(0)) subscriber.flush();
  }
}
