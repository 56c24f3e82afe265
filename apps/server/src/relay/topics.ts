import type { StreamFormat } from "@pregao/protocol";
import type { Market } from "../market/market";
import type { Batch, OpenChannel, Publisher } from "./channel";
import { toFrames } from "./frames";
import type { Outlet } from "./outlet";

interface Topic {
  publisher: Publisher;
  outlets: Set<Outlet>;
  /** Outlets that were skipped while congested, and are owed a snapshot. */
  behind: Set<Outlet>;
}

const snapshotFrames = ({ publisher }: Topic, format: StreamFormat): Buffer =>
  toFrames(
    publisher
      .snapshot()(format)
      .map((message) => ({ ...message, snapshot: true })),
  );

/** Who follows what in one market. Each change is encoded once per format, however many follow it. */
export class Topics {
  private readonly topics = new Map<string, Topic>();

  constructor(readonly market: Market) {}

  /** Subscribing again is how a client asks for a new snapshot. */
  subscribe(outlet: Outlet, key: string, symbol: string, open: OpenChannel): void {
    const topic = this.topics.get(key) ?? {
      publisher: open(this.market, symbol),
      outlets: new Set(),
      behind: new Set(),
    };
    this.topics.set(key, topic);
    // What is pending goes out first, or the snapshot's trades would arrive again in the next batch.
    this.flush([topic]);
    topic.outlets.add(outlet);
    if (outlet.isCongested) topic.behind.add(outlet);
    else outlet.sendFrames(snapshotFrames(topic, outlet.format));
  }

  unsubscribe(outlet: Outlet, key: string): void {
    const topic = this.topics.get(key);
    if (!topic) return;
    topic.outlets.delete(outlet);
    topic.behind.delete(outlet);
    if (topic.outlets.size > 0) return;
    topic.publisher.close();
    this.topics.delete(key);
  }

  /** Gives each outlet one write, with all that changed in the topics that it follows. */
  flush(topics: Iterable<Topic> = this.topics.values()): void {
    const written: Outlet[] = [];
    for (const topic of topics) {
      const changes = topic.publisher.takeChanges();
      if (changes) this.queueChanges(topic, changes, written);
      if (topic.behind.size > 0) this.queueSnapshots(topic, written);
    }
    for (const outlet of written) outlet.flush();
  }

  private queueChanges(topic: Topic, changes: Batch, written: Outlet[]): void {
    const framesByFormat: Partial<Record<StreamFormat, Buffer>> = {};
    for (const outlet of topic.outlets) {
      if (outlet.isCongested) topic.behind.add(outlet);
      if (topic.behind.has(outlet)) continue;
      const frames = framesByFormat[outlet.format] ?? toFrames(changes(outlet.format));
      framesByFormat[outlet.format] = frames;
      if (outlet.queue(frames)) written.push(outlet);
    }
  }

  private queueSnapshots(topic: Topic, written: Outlet[]): void {
    for (const outlet of topic.behind) {
      if (outlet.isCongested) continue;
      topic.behind.delete(outlet);
      if (outlet.queue(snapshotFrames(topic, outlet.format))) written.push(outlet);
    }
  }
}
