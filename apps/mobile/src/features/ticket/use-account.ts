import type { AccountView, SentTicket } from "@pregao/client";
import {
  describeInstrument,
  type Money,
  type Order,
  openPnl,
  type Price,
  positionSymbolOf,
} from "@pregao/core";
import type { PositionView } from "@pregao/protocol";
import { useCallback, useMemo, useSyncExternalStore } from "react";
import { useMode, useTerminal } from "../../session";
import { useCell } from "../../state/cell";

/** The account of the mode on screen. */
export const useAccount = (): AccountView => useCell(useTerminal().accounts.of(useMode()).view);

export function useWorkingOrders(symbol: string): readonly Order[] {
  const { working } = useAccount();
  return useMemo(() => working.filter((order) => order.symbol === symbol), [working, symbol]);
}

export function useUnansweredTickets(): readonly SentTicket[] {
  const mode = useMode();
  const tickets = useCell(useTerminal().desk.unanswered);
  return useMemo(() => tickets.filter((ticket) => ticket.mode === mode), [tickets, mode]);
}

export const usePosition = (symbol: string): PositionView | undefined =>
  useAccount().positions.find((position) => position.symbol === positionSymbolOf(symbol));

/** The positions marked to live prices. It renders only when a last price moves. */
export function useMarked(positions: readonly PositionView[], isShown = true): PositionView[] {
  const { market } = useTerminal();
  const symbols = positions.map(({ symbol }) => symbol).join();
  const quotes = useMemo(
    () => (symbols ? symbols.split(",").map((symbol) => market.quote(symbol)) : []),
    [market, symbols],
  );
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = isShown ? quotes.map((quote) => quote.subscribe(listener)) : [];
      return () => {
        for (const stop of stops) stop();
      };
    },
    [quotes, isShown],
  );
  useSyncExternalStore(subscribe, () => quotes.map((quote) => quote.get()?.last).join());

  return positions.map((position, at) => {
    const last: Price | null = quotes[at]?.get()?.last ?? position.last;
    const open: Money = last === null ? 0 : openPnl(position, describeInstrument(position.symbol), last);
    return { ...position, last, openPnl: open };
  });
}

/** New orders need fresh snapshots of both the account and the price. Getting out needs only the account. */
export function useTradingState(symbol: string): { canEnter: boolean; canExit: boolean } {
  const isQuoteFresh = useCell(useTerminal().market.quote(symbol).isFresh);
  const canExit = useAccount().status === "fresh";
  return { canExit, canEnter: canExit && isQuoteFresh && describeInstrument(symbol).tradable };
}
