import { type Clock, type EpochMs, SECOND_MS } from "@pregao/core";

/** Changing screens lets go of a symbol and takes it again, which should cost nothing upstream. */
export const LINGER_MS = 10 * SECOND_MS;
const FIRST_PRICES_TIMEOUT_MS = 2 * SECOND_MS;

/** Which symbols a vendor is being asked for. */
export class Demand {
  private readonly idleSinceMs = new Map<string, EpochMs>();
  private readonly unanswered = new Map<string, { answer: Promise<void>; settle(): void }>();

  constructor(
    private readonly clock: Clock,
    private readonly upstream: { begin(symbol: string): void; end(symbol: string): void },
  ) {}

  want(symbol: string): () => void {
    if (!this.idleSinceMs.delete(symbol)) {
      let settle = () => {};
      const answer = new Promise<void>((resolve) => {
        settle = resolve;
      });
      this.unanswered.set(symbol, { answer, settle });
      setTimeout(() => this.answered(symbol), FIRST_PRICES_TIMEOUT_MS).unref();
      this.upstream.begin(symbol);
    }
    return () => this.idleSinceMs.set(symbol, this.clock.nowMs());
  }

  firstPrices(symbol: string): Promise<void> | undefined {
    return this.unanswered.get(symbol)?.answer;
  }

  answered(symbol: string): void {
    this.unanswered.get(symbol)?.settle();
    this.unanswered.delete(symbol);
  }

  endIdle(): void {
    for (const [symbol, sinceMs] of this.idleSinceMs) {
      if (this.clock.nowMs() - sinceMs < LINGER_MS) continue;
      this.idleSinceMs.delete(symbol);
      this.answered(symbol);
      this.upstream.end(symbol);
    }
  }
}
