import type { Tape } from "@pregao/client";
import { TapeRows, type TapeView, type Trade } from "@pregao/core";

const LARGE_TRADE_MULTIPLE = 8;

export interface TapePage {
  rows: readonly Trade[];
  /** The quantity from which a row is stressed. */
  largeQty: number;
  followsGap: boolean;
}

/** Feeds each new trade to one view's rows, once. */
export class TapeReader {
  private rows: TapeRows;
  private run = -1;
  private nextSeq = 0;
  private meanQty = 0;
  private count = 0;

  constructor(
    private readonly view: TapeView,
    private readonly minQty: number,
  ) {
    this.rows = new TapeRows(view, minQty);
  }

  read({ trades, firstSeq, endSeq, run }: Tape): void {
    if (run !== this.run) {
      this.rows = new TapeRows(this.view, this.minQty);
      this.run = run;
      this.nextSeq = firstSeq;
    }
    for (const trade of trades.slice(Math.max(0, this.nextSeq - firstSeq), endSeq - firstSeq)) {
      this.rows.add(trade);
      this.count = Math.min(this.count + 1, 1000);
      this.meanQty += (trade.qty - this.meanQty) / this.count;
    }
    this.nextSeq = endSeq;
  }

  page(followsGap: boolean, rowCount?: number): TapePage {
    // A power of two, so that the threshold seldom moves and rows are not redrawn for it.
    const largeQty =
      2 ** Math.round(Math.log2(LARGE_TRADE_MULTIPLE * Math.max(this.meanQty, this.minQty / 2)));
    return { rows: this.rows.latest(rowCount), largeQty, followsGap };
  }
}
