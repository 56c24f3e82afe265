import { Cell } from "@pregao/client";
import type { TapeView } from "@pregao/core";
import { useEffect, useState } from "react";
import { useTerminal } from "../../session";
import { type TapePage, TapeReader } from "./tape-reader";

/** More than a screen holds. The rest are laid out only once the user holds the tape. */
const LIVE_ROWS = 40;
/** Nobody reads a tape that changes faster, and every redraw costs battery. */
const REDRAW_INTERVAL_MS = 80;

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
