import {
  brasilia,
  type Clock,
  describeInstrument,
  type EpochMs,
  type FlowBar,
  type IsoDate,
  type MarketSource,
  MINUTE_MS,
  regroupBars,
  SECOND_MS,
} from "@pregao/core";
import type { Logger } from "pino";
import type { SymbolTick } from "../../../history/archive";
import type { Tick } from "../../../history/ticks";
import type { Feed, FeedSink, Schedule } from "../../feed";
import type { ClockReading } from "../../tables";
import type { Recording } from "./recording";

const PUMP_INTERVAL_MS = 10;
/** However high the speed, the event loop gets a turn after this many ticks. */
const TICKS_PER_TURN = 5000;

/** Where a file has no quotes, a buyer is taken to have lifted the offer and a seller to have hit the bid. */
function bestPrices(
  symbol: string,
  { bid, ask, price, aggressor }: Tick,
  tickOf: (symbol: string) => number,
) {
  if (bid > 0 || ask > 0) return { bid: bid || null, ask: ask || null };
  const tick = tickOf(symbol);
  return aggressor === "buy" ? { bid: price - tick || null, ask: price } : { bid: price, ask: price + tick };
}

/** Plays a recording at any speed. Its market is open from the first trade to the last. */
export class ReplayFeed implements Feed {
  readonly source: MarketSource;
  readonly schedule: Schedule = {
    phase: () => (this.isFinished && this.closesAtEnd ? "closed" : "open"),
    tradingDay: (nowMs) => brasilia.date(nowMs),
  };
  isFinished = false;
  isPaused = false;
  /** Practice leaves the last prices tradable, so that what is open can still be closed. */
  closesAtEnd = true;

  /** Never ahead of what has been played, even when the machine cannot keep up with the speed. */
  private playedMs: EpochMs;
  /** The start of the minute that playing began in. Earlier minutes come from the recording's bars. */
  private startedMs: EpochMs = 0;
  private isRebuilding = true;
  private batches: AsyncIterator<SymbolTick[]> | undefined;
  private batch: SymbolTick[] = [];
  private next = 0;
  private playing: Promise<void> | undefined;
  private isStopped = false;
  private readonly tickSizes = new Map<string, number>();

  constructor(
    readonly marketId: string,
    readonly recording: Recording,
    public pace: number,
    private readonly clock: Clock,
    private readonly log: Logger,
  ) {
    this.source = { kind: "replay", ...recording.source };
    this.playedMs = recording.firstMs;
  }

  get speed(): number {
    return this.isPaused || this.isFinished ? 0 : this.pace;
  }

  nowMs(): EpochMs {
    return Math.floor(this.playedMs);
  }

  /** Trades played only to rebuild the current minute must fill nothing. */
  isStale(): boolean {
    return this.isRebuilding;
  }

  symbols(): string[] {
    return this.recording.symbols;
  }

  invents(): boolean {
    return this.recording.pastBars !== undefined;
  }

  async pastBars(symbol: string, size: "1m" | "D", fromMs: EpochMs, toMs: EpochMs) {
    const midnightMs = brasilia.instant(brasilia.date(this.playedMs));
    return fromMs < midnightMs
      ? ((await this.recording.pastBars?.(symbol, size, fromMs, Math.min(toMs, midnightMs))) ?? [])
      : [];
  }

  async earlierBars(symbol: string, date: IsoDate): Promise<FlowBar[]> {
    const { startedMs } = this;
    if (startedMs <= this.recording.firstMs || date !== brasilia.date(startedMs)) return [];
    return (await this.recording.bars(symbol, date)).filter(({ bar }) => bar.timeMs < startedMs);
  }

  /** A replay that had finished starts over. */
  async start(sink: FeedSink, resumeFrom: ClockReading | undefined): Promise<void> {
    const { firstMs, lastMs } = this.recording;
    const resumeMs = resumeFrom?.marketMs ?? firstMs;
    const fromMs = resumeMs > firstMs && resumeMs <= lastMs ? resumeMs : firstMs;
    this.playedMs = fromMs;
    this.startedMs = fromMs - (fromMs % MINUTE_MS);
    await this.restoreQuotes(sink);
    this.batches = this.recording.ticks(this.startedMs)[Symbol.asyncIterator]();
    while (!(await this.playUpTo(fromMs, sink)));
    this.isRebuilding = false;
    this.playing = this.play(sink).catch((error) => {
      this.log.error(error, "The replay could not be read");
      this.isFinished = true;
    });
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.playing;
  }

  private async restoreQuotes(sink: FeedSink): Promise<void> {
    for (const symbol of this.recording.symbols) {
      const reference = await this.recording.previousClose(symbol, brasilia.date(this.playedMs));
      const earlier = await this.earlierBars(symbol, brasilia.date(this.playedMs));
      const [day] = regroupBars(
        earlier.map(({ bar }) => bar),
        "D",
      );
      if (reference) sink.quote(symbol, { reference });
      if (!day) continue;
      const { open, high, low, close, qty } = day;
      sink.quote(symbol, {
        open,
        high,
        low,
        last: close,
        volume: qty,
        bid: close,
        ask: close + this.tickOf(symbol),
      });
    }
  }

  private async play(sink: FeedSink): Promise<void> {
    let realMs = this.clock.nowMs();
    let isCaughtUp = true;
    let targetMs = this.playedMs;
    while (!this.isStopped && !this.isFinished) {
      await new Promise((resolve) =>
        isCaughtUp ? setTimeout(resolve, PUMP_INTERVAL_MS) : setImmediate(resolve),
      );
      const elapsedMs = Math.max(0, this.clock.nowMs() - realMs);
      realMs += elapsedMs;
      targetMs = this.isPaused ? this.playedMs : Math.max(targetMs, this.playedMs) + elapsedMs * this.pace;
      isCaughtUp = this.isPaused || (await this.playUpTo(targetMs, sink));
    }
  }

  /** Answers false when it stopped early to give the event loop a turn. */
  private async playUpTo(targetMs: EpochMs, sink: FeedSink): Promise<boolean> {
    for (let count = 0; count < TICKS_PER_TURN; count++) {
      const entry = this.batch[this.next] ?? (await this.refill());
      if (!entry || entry.tick.timeMs > this.recording.lastMs) {
        this.isFinished = true;
        this.playedMs = this.recording.lastMs + SECOND_MS;
        return true;
      }
      const { symbol, tick } = entry;
      if (tick.timeMs > targetMs) {
        // Nights are skipped.
        const isTomorrow = brasilia.date(tick.timeMs) !== brasilia.date(this.playedMs);
        this.playedMs = Math.max(this.playedMs, isTomorrow && !this.isRebuilding ? tick.timeMs : targetMs);
        return true;
      }
      this.next++;
      this.playedMs = Math.max(this.playedMs, tick.timeMs);
      // Direct and RLP trades never met the book, so their prices say nothing of it.
      if (tick.bid > 0 || tick.ask > 0 || (tick.aggressor !== "rlp" && tick.aggressor !== "direct"))
        sink.quote(symbol, bestPrices(symbol, tick, this.tickOf));
      if (tick.qty > 0) sink.trade(symbol, tick);
    }
    return false;
  }

  private async refill(): Promise<SymbolTick | undefined> {
    for (this.next = 0, this.batch = []; this.batch.length === 0; ) {
      const result = await this.batches?.next();
      if (!result || result.done) return undefined;
      this.batch = result.value;
    }
    return this.batch[0];
  }

  private readonly tickOf = (symbol: string): number => {
    const tick = this.tickSizes.get(symbol) ?? describeInstrument(symbol).tick;
    this.tickSizes.set(symbol, tick);
    return tick;
  };
}
