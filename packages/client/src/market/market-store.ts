import { type Book, EMPTY_BOOK, type Price, type Quote } from "@pregao/core";
import {
  type ChannelMessage,
  type CompactBook,
  type CompactTrades,
  decodeBook,
  decodeQuote,
  volumesMessageSchema,
} from "@pregao/protocol";
import type { Connection } from "../connection";
import { FrameQueue, type RequestFrame } from "./frames";
import { LiveValue, type Source } from "./live-value";
import { Subscriptions } from "./subscriptions";
import { type Tape, TapeLog } from "./tape";

/** A glance at another app leaves the tape whole. Counted in heartbeats, since phones stop timers meanwhile. */
const HIDDEN_HEARTBEATS = 5;

/** Live market data. Asking for a value is free: the server is subscribed only while it has listeners. */
export class MarketStore {
  private readonly values = new Map<string, LiveValue<unknown>>();
  private readonly subscriptions: Subscriptions;
  private readonly frames: FrameQueue;
  private heartbeatsUntilPause = Number.POSITIVE_INFINITY;

  constructor(connection: Connection, requestFrame: RequestFrame) {
    this.subscriptions = new Subscriptions(connection);
    this.frames = new FrameQueue(requestFrame);

    let previous = connection.state.get();
    connection.state.subscribe(() => {
      const state = connection.state.get();
      if (state.status !== "live" || !state.isLicensed) this.expireAll();
      else if (previous.status === "live" && state.tradingDay !== previous.tradingDay)
        this.subscriptions.renewAll();
      previous = state;
    });
    connection.onMessage(({ t }) => {
      if (t !== "heartbeat" || --this.heartbeatsUntilPause !== 0) return;
      this.subscriptions.pause();
      this.expireAll();
    });
  }

  setVisible(isVisible: boolean): void {
    this.heartbeatsUntilPause = isVisible ? Number.POSITIVE_INFINITY : HIDDEN_HEARTBEATS;
    if (isVisible) this.subscriptions.resume();
  }

  quote(symbol: string): LiveValue<Quote> {
    return this.latest(symbol, "quote", decodeQuote);
  }

  book(symbol: string): LiveValue<Book> {
    return this.value(`${symbol} book`, (changed) => {
      let held: Book | undefined;
      return this.follow<CompactBook>(symbol, "book", (message) => {
        const previous = message.snapshot ? EMPTY_BOOK : held;
        if (!previous) return;
        const book = decodeBook(message, previous);
        held = book;
        changed(() => book);
      });
    });
  }

  tape(symbol: string): LiveValue<Tape> {
    return this.value(`${symbol} trade`, (changed) => {
      const log = new TapeLog();
      let isAwaitingSnapshot = true;
      return this.follow<CompactTrades>(symbol, "trade", (batch) => {
        if (isAwaitingSnapshot && !batch.snapshot) return;
        if (batch.t === "bust") log.bust(batch.seq);
        else isAwaitingSnapshot = !log.add(batch);
        if (isAwaitingSnapshot) this.subscriptions.requestSnapshot(symbol, "trade");
        else changed(() => log.view());
      });
    });
  }

  /** Today's volume at each price. */
  volumes(symbol: string): LiveValue<ReadonlyMap<Price, number>> {
    return this.value(`${symbol} volumes`, (changed) => {
      const volumes = new Map<Price, number>();
      return this.follow(symbol, "volumes", (message) => {
        if (message.snapshot) volumes.clear();
        for (const [price, qty] of volumesMessageSchema.parse(message).levels) volumes.set(price, qty);
        changed(() => new Map(volumes));
      });
    });
  }

  /** A channel on which each message replaces the one before. */
  latest<Message extends ChannelMessage, Value>(
    symbol: string,
    channel: string,
    decode: (message: Message) => Value,
  ) {
    return this.value<Value>(`${symbol} ${channel}`, (changed) =>
      this.follow<Message>(symbol, channel, (message) => changed(() => decode(message))),
    );
  }

  /** Every message of a channel as it arrives, for code that does not render through React. */
  follow<Message extends ChannelMessage>(
    symbol: string,
    channel: string,
    follower: (message: Message) => void,
  ) {
    return this.subscriptions.follow(symbol, channel, follower);
  }

  private expireAll(): void {
    for (const value of this.values.values()) value.expire();
  }

  private value<Value>(key: string, source: Source<Value>): LiveValue<Value> {
    const value =
      (this.values.get(key) as LiveValue<Value> | undefined) ?? new LiveValue(source, this.frames);
    this.values.set(key, value);
    return value;
  }
}
