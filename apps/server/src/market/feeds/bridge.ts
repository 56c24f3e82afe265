import type { Socket } from "node:net";
import type { BookLevel, Clock, EpochMs, Price } from "@pregao/core";
import { plainMessageSchema } from "@pregao/protocol";
import type { Logger } from "pino";
import { z } from "zod";
import { type Feed, type FeedSink, LIVE_MARKET_ID, MAX_BOOK_LEVELS } from "../feed";
import { FeedClock } from "../feed-clock";
import type { ClockReading } from "../tables";
import { BadLines } from "./bad-lines";
import { LeapGuard } from "./leap-guard";
import { connectToLines } from "./paced-lines";

const STALE_AFTER_MS = 10_000;
const RECONNECT_AFTER_SILENCE_MS = 60_000;
const RECONNECT_DELAY_MS = 500;

function bestFirst(levels: [Price, number, number?][], direction: 1 | -1): BookLevel[] {
  return levels
    .filter(([, qty]) => qty > 0)
    .map(([price, qty, orders = 0]): BookLevel => [price, qty, orders])
    .sort((a, b) => (a[0] - b[0]) * direction)
    .slice(0, MAX_BOOK_LEVELS);
}

/** Every level of every book passes through it, and compiled it is several times faster. */
const messageSchema = z.compile(plainMessageSchema, { strict: true });

function parseLine(line: string) {
  try {
    return messageSchema.parse(JSON.parse(line));
  } catch {
    return undefined;
  }
}

type Message = NonNullable<ReturnType<typeof parseLine>>;

/** Reads quotes, books and trades from a TCP server, one JSON text a line, so that any vendor can be bridged. */
export class BridgeFeed implements Feed {
  readonly marketId = LIVE_MARKET_ID;
  readonly source = { kind: "bridge", aggressor: "reported", book: "depth" } as const;
  readonly speed = 1;
  readonly badLines: BadLines;

  private readonly clock: FeedClock;
  private guard: LeapGuard<Message> | undefined;
  private lastLineMs = Number.NEGATIVE_INFINITY;
  private socket: Socket | undefined;
  private retry: NodeJS.Timeout | undefined;
  private isDownLogged = false;

  constructor(
    private readonly address: { host: string; port: number },
    private readonly realClock: Clock,
    private readonly log: Logger,
  ) {
    this.clock = new FeedClock(realClock);
    this.badLines = new BadLines(log);
  }

  nowMs(): EpochMs {
    return this.clock.nowMs();
  }

  isStale(): boolean {
    return this.realClock.nowMs() - this.lastLineMs > STALE_AFTER_MS;
  }

  async start(sink: FeedSink, resumeFrom: ClockReading | undefined): Promise<void> {
    this.clock.resume(resumeFrom);
    this.guard = new LeapGuard(
      { market: this.clock, real: this.realClock },
      (message) => this.apply(message, sink),
      () => this.badLines.add(),
    );
    this.connect();
  }

  readNow(): void {
    this.socket?.resume();
  }

  stop(): void {
    clearTimeout(this.retry);
    this.guard?.stop();
    this.socket?.removeAllListeners("close").destroy();
  }

  private connect(): void {
    const socket = connectToLines({ ...this.address, timeout: RECONNECT_AFTER_SILENCE_MS }, (line) =>
      this.read(line),
    );
    this.socket = socket;
    socket
      .on("connect", () => {
        this.isDownLogged = false;
      })
      .on("timeout", () => socket.destroy())
      .on("error", () => socket.destroy())
      .on("close", () => {
        if (!this.isDownLogged) this.log.warn(this.address, "The bridge feed is unreachable; retrying");
        this.isDownLogged = true;
        this.retry = setTimeout(() => this.connect(), RECONNECT_DELAY_MS);
      });
  }

  private read(line: string): void {
    this.lastLineMs = this.realClock.nowMs();
    if (line.trim() === "") return;
    const message = parseLine(line);
    if (message) this.guard?.take(message);
    else this.badLines.add();
  }

  private apply(message: Message, sink: FeedSink): void {
    const { s: symbol, ts } = message;
    // Zero stands for an unknown time, as it does in our own stream.
    if (ts) this.clock.observe(symbol, ts);
    const timeMs = ts || this.nowMs();

    if (message.t === "trade") {
      const { p, q, bb, sb, agg } = message;
      sink.trade(symbol, { timeMs, price: p, qty: q, buyBroker: bb, sellBroker: sb, aggressor: agg });
    } else if (message.t === "book") {
      sink.book(symbol, { bids: bestFirst(message.bids, -1), asks: bestFirst(message.asks, 1) });
    } else {
      const { last, bid, ask, chg, vol } = message;
      sink.quote(symbol, {
        timeMs,
        last: last || undefined,
        bid: bid === 0 ? null : bid,
        ask: ask === 0 ? null : ask,
        volume: vol ?? undefined,
        reference: last && typeof chg === "number" ? last / (1 + chg / 100) : undefined,
      });
    }
  }
}
