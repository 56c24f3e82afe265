import type { Ticket } from "@pregao/client";
import type { Price, Side } from "@pregao/core";
import { useMemo, useRef } from "react";
import { useMode } from "../../session";
import { useInstrument } from "../instrument/context";
import { useTrader } from "../ticket";
import type { LadderTouches } from "./ladder-row";

/** Captures the order at touch-down, and sends that one whatever has changed by the time the finger lifts. */
export function useLadderTouches(isSettled: () => boolean): LadderTouches {
  const trader = useTrader();
  const mode = useMode();
  const { traded, qty } = useInstrument();
  const touched = useRef<{ ticket: Ticket; wasSettled: boolean }>(undefined);
  return useMemo(() => {
    const ticketAt = (side: Side, price: Price): Ticket => ({
      mode,
      symbol: traded.symbol,
      side,
      qty,
      price,
      type: "limit",
      validity: "day",
    });
    return {
      down(side, price) {
        touched.current = { ticket: ticketAt(side, price), wasSettled: isSettled() };
      },
      press(side, price) {
        // A screen reader presses without touching down.
        const { ticket, wasSettled } = touched.current ?? { ticket: ticketAt(side, price), wasSettled: true };
        touched.current = undefined;
        // A capture from another cell was left by a scroll or a second finger, and says nothing of this press.
        if (wasSettled && ticket.side === side && ticket.price === price) void trader.place(ticket);
      },
    };
  }, [trader, mode, traded, qty, isSettled]);
}
