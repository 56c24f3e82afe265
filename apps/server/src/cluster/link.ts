import type { NatsConnection } from "@nats-io/transport-node";
import type { AccountEvent, AlertEvent, StreamFormat } from "@pregao/protocol";
import type { TopicName } from "../relay/source";

/** Half of NATS's default limit on a message. */
const MAX_PART_BYTES = 512 * 1024;
const PART_HEADER_BYTES = 5;
const PING_INTERVAL_MS = 500;
const MAX_SILENT_PINGS = 5;

type Headers = Record<string, string | string[] | number | undefined>;

export interface RemoteTopic {
  name: TopicName;
  format: StreamFormat;
}

export type ToOwner =
  | { kind: "request"; id: number; method: string; url: string; headers: Headers; address: string }
  | { kind: "subscribe" | "unsubscribe"; topic: RemoteTopic }
  | { kind: "access"; userId: string };

export type ToFollower =
  | { kind: "response"; id: number; status: number; headers: Headers }
  | { kind: "snapshot" | "changes" | "dropped"; key: string }
  | { kind: "account" | "replayAccount"; userId: string; event: AccountEvent }
  | { kind: "alert"; userId: string; event: AlertEvent }
  | { kind: "access"; userId: string };

export interface LinkHandlers<Message> {
  message(message: Message, body: Buffer): void;
  /** Something was lost, or the other end went quiet. The link carries nothing more. */
  broken(): void;
}

/**
 * One end of a conversation between a follower and the owner. NATS may drop messages without saying so, so
 * each is numbered: everything arrives, in order, or the link breaks.
 */
export class Link<Outgoing, Incoming> {
  /** Whether the other end has been heard from. */
  isUp = false;

  private sentCount = 0;
  private receivedCount = 0;
  private parts: Buffer[] = [];
  private silentPings = 0;
  private isClosed = false;
  private readonly timer = setInterval(() => this.ping(), PING_INTERVAL_MS);

  constructor(
    private readonly nats: NatsConnection,
    private readonly subject: string,
    private readonly handlers: LinkHandlers<Incoming>,
  ) {
    this.ping();
  }

  /** Whether a part begins a conversation. */
  static opensWith = (data: Uint8Array): boolean => Buffer.from(data).readUInt32BE() === 0;

  send(message: Outgoing | null, body: Uint8Array = Buffer.alloc(0)): void {
    const whole = Buffer.concat([Buffer.from(`${JSON.stringify(message)}\n`), body]);
    for (let from = 0; from < whole.length && !this.isClosed; from += MAX_PART_BYTES) {
      const header = Buffer.alloc(PART_HEADER_BYTES);
      header.writeUInt32BE(this.sentCount++ % 2 ** 32);
      header.writeUInt8(from + MAX_PART_BYTES >= whole.length ? 1 : 0, 4);
      this.nats.publish(this.subject, Buffer.concat([header, whole.subarray(from, from + MAX_PART_BYTES)]));
    }
  }

  receive(data: Uint8Array): void {
    const part = Buffer.from(data.buffer, data.byteOffset, data.length);
    if (part.readUInt32BE() !== this.receivedCount++ % 2 ** 32) this.break();
    if (this.isClosed) return;
    this.isUp = true;
    this.silentPings = 0;
    this.parts.push(part.subarray(PART_HEADER_BYTES));
    if (part.readUInt8(4) === 0) return;

    const whole = Buffer.concat(this.parts.splice(0));
    const lineEnd = whole.indexOf("\n");
    const message: Incoming | null = JSON.parse(whole.toString("utf8", 0, lineEnd));
    if (message) this.handlers.message(message, whole.subarray(lineEnd + 1));
  }

  close(): void {
    this.isClosed = true;
    clearInterval(this.timer);
  }

  private ping(): void {
    if (++this.silentPings > (this.isUp ? MAX_SILENT_PINGS : 2)) this.break();
    else this.send(null);
  }

  private break(): void {
    if (this.isClosed) return;
    this.close();
    this.handlers.broken();
  }
}
