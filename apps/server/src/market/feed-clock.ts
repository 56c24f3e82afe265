import { type Clock, type EpochMs, HOUR_MS } from "@pregao/core";
import type { ClockReading } from "./tables";

/** A live feed's time: its latest timestamp plus the real time since. */
export class FeedClock implements Clock {
  private reading: ClockReading | undefined;
  private readonly latestBySymbol = new Map<string, EpochMs>();

  constructor(private readonly realClock: Clock) {}

  resume(reading: ClockReading | undefined): void {
    this.reading = reading;
  }

  nowMs(): EpochMs {
    const realMs = this.realClock.nowMs();
    return this.reading ? this.reading.marketMs + (realMs - this.reading.realMs) : realMs;
  }

  /**
   * A quiet symbol's old timestamp does not turn the clock back. A symbol that itself goes far back does:
   * the feed was rewound, or its last timestamp was wrong.
   */
  observe(symbol: string, timeMs: EpochMs): void {
    const isFirst = this.latestBySymbol.size === 0;
    const isRewind = timeMs < (this.latestBySymbol.get(symbol) ?? 0) - HOUR_MS;
    if (isRewind) this.latestBySymbol.clear();
    this.latestBySymbol.set(symbol, timeMs);
    if (isFirst || isRewind || timeMs > (this.reading?.marketMs ?? 0)) {
      this.reading = { marketMs: timeMs, realMs: this.realClock.nowMs() };
    }
  }
}
