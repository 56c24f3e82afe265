import {
  averagePrice,
  describeInstrument,
  type MarketView,
  openPnl,
  type Position,
  type Prices,
} from "@pregao/core";
import type { PositionView } from "@pregao/protocol";
import type { Market } from "../market/market";

export function pricesOf(market: Market, symbol: string): Prices {
  const state = market.state(symbol);
  // Yesterday's book is still on show, but nothing can trade against it.
  const today = state?.day === market.tradingDay() ? state : undefined;
  const previousClose = today ? today.reference : state?.last;
  const phase = market.phase(symbol);
  return {
    phase,
    last: state?.matchedLast ?? state?.last ?? null,
    bid: today?.bid ?? null,
    ask: today?.ask ?? null,
    previousClose: previousClose && Math.round(previousClose),
    book: today?.book,
    isCatchingUp: market.feed.isCatchingUp?.(symbol),
  };
}

export const viewOf = (market: Market): MarketView => ({
  nowMs: Math.floor(market.nowMs()),
  day: market.tradingDay(),
  isStale: market.isStale(),
  rules: market.rules,
  prices: (symbol) => pricesOf(market, symbol),
  mark: market.ranges.mark,
  rangeSince: (symbol, mark) => market.ranges.since(symbol, mark),
});

export function markPosition(market: Market, position: Position): PositionView {
  const { symbol } = position;
  const last = market.state(symbol)?.last ?? market.state(`${symbol}F`)?.last ?? null;
  return {
    ...position,
    avgPrice: averagePrice(position),
    last,
    openPnl: last === null ? 0 : openPnl(position, describeInstrument(symbol), last),
  };
}
