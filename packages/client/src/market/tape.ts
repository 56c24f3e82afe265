import type { Trade } from "@pregao/core";
import { type CompactTrades, decodeTrades } from "@pregao/protocol";

/** More than WIN's busiest second, so that a burst between two frames loses nothing. */
const KEPT_TRADES = 12_000;

/** A symbol's latest trades. A new object is published on each change, but `trades` grows in place. */
export interface Tape {
  /** Oldest first. Read only the first `endSeq - firstSeq`. */
  readonly trades: readonly Trade[];
  /** The number of `trades[0]`, and one past the number of the last. */
  readonly firstSeq: number;
  readonly endSeq: number;
  /** Rises whenever the tape starts afresh, after which earlier numbers mean nothing. */
  readonly run: number;
  /** Whether trades were missed between the previous run and this one. */
  readonly followsGap: boolean;
}

const isSameTrade = (a: Trade | undefined, b: Trade | undefined) =>
  a?.timeMs === b?.timeMs && a?.price === b?.price && a?.qty === b?.qty;

/** Joins numbered batches and snapshots into one run of trades, with none repeated. */
export class TapeLog {
  private trades: Trade[] = [];
  private firstSeq = 0;
  private run = 0;
  private followsGap = false;

  view(): Tape {
    const { trades, firstSeq, run, followsGap } = this;
    return { trades, firstSeq, endSeq: firstSeq + trades.length, run, followsGap };
  }

  /** Answers false when the batch does not follow on, so that a snapshot is needed. */
  add(batch: CompactTrades): boolean {
    const arrived = decodeTrades(batch);
    const knownCount = this.firstSeq + this.trades.length - batch.seq;
    if (!batch.snapshot && knownCount !== 0) return false;

    // Numbers start again when the server does, so a snapshot must also agree on the last trade that we hold.
    const joins =
      !batch.snapshot || (knownCount > 0 && isSameTrade(arrived[knownCount - 1], this.trades.at(-1)));
    if (joins) {
      for (const trade of knownCount === 0 ? arrived : arrived.slice(knownCount)) this.trades.push(trade);
      this.trim();
    } else {
      this.followsGap = this.trades.length > 0;
      this.trades = arrived;
      this.firstSeq = batch.seq;
      this.run++;
    }
    return true;
  }

  /** A cancelled trade keeps its place with a quantity of 0, and readers start afresh. */
  bust(seq: number): void {
    const trade = this.trades[seq - this.firstSeq];
    if (trade) this.trades[seq - this.firstSeq] = { ...trade, qty: 0 };
    this.run++;
  }

  private trim(): void {
    if (this.trades.length <= 2 * KEPT_TRADES) return;
    this.firstSeq += this.trades.length - KEPT_TRADES;
    this.trades = this.trades.slice(-KEPT_TRADES);
  }
}
