import { Cell, type Tape } from "@pregao/client";
import { TapeRows, type TapeView, type Trade } from "@pregao/core";
import { useEffect, useState } from "react";
import { useTerminal } from "../../session";

/** More than a screen holds. The rest are laid out only once the user holds the tape. */
const LIVE_ROWS = 40;
/** Nobody reads a tape that changes faster, and every redraw costs battery. */
const REDRAW_INTERVAL_MS = 80;
const LARGE_TRADE_MULTIPLE = 8;

export interface TapePage {
  rows: readonly Trade[];
  /** The quantity from which a row is stressed. */
  largeQty: number;
  followsGap: boolean;
}

/** Feeds each new trade to one view's rows, once. */
class TapeReader {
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

/** The tape's rows, newest first. While held they keep still, and the trades that come meanwhile are kept. */
export function useTapeRows(symbol: string, view: TapeView, minQty: number) {
  const tape = useTerminal().market.tape(symbol);
  const [page] = useState(() => new Cell<TapePage | undefined>(undefined));
  const [controls, setControls] = useState<{ hold(): void; resume(): void }>();
  const [isHeld, setHeld] = useState(false);

  useEffect(() => {
    const reader = new TapeReader(view, minQty);
    let held = false;
    let isBehind = false;
    let pause: ReturnType<typeof setTimeout> | undefined;

    function redraw() {
      const latest = tape.get();
      if (!latest || held) return;
      reader.read(latest);
      page.set(reader.page(latest.followsGap, LIVE_ROWS));
      isBehind = false;
      pause = setTimeout(() => {
        pause = undefined;
        if (isBehind) redraw();
      }, REDRAW_INTERVAL_MS);
    }

    function setHolding(next: boolean) {
      if (next === held) return;
      held = next;
      setHeld(held);
      clearTimeout(pause);
      if (held) page.set(reader.page(tape.get()?.followsGap ?? false));
      else redraw();
    }

    const unsubscribe = tape.subscribe(() => {
      const latest = tape.get();
      isBehind = true;
      if (held && latest) reader.read(latest);
      else if (!pause) redraw();
    });
    setControls({ hold: () => setHolding(true), resume: () => setHolding(false) });
    setHeld(false);
    redraw();
    return () => {
      unsubscribe();
      clearTimeout(pause);
    };
  }, [page, tape, view, minQty]);

  return { page, isHeld, ...controls };
}
