import { isMatching } from "../exchange";
import type { Trade } from "../market";
import type { Price } from "../units";
import type { MarketView, OrderRecord, Prices, VenueReport, VenueRequest } from "./account";
import { positionSymbolOf } from "./draft";
import { type OrderReason, type OrderTerms, type Side, sideSign } from "./order";

const isCrossed = ({ bid, ask }: Prices): boolean => bid !== null && ask !== null && bid > ask;

const oppositePrice = (side: Side, { bid, ask }: Prices): Price | null => (side === "buy" ? ask : bid);

const isWithinLimit = (order: OrderTerms, price: Price): boolean =>
  order.price === undefined || (order.price - price) * sideSign(order.side) >= 0;

export const awaitsTrigger = (order: OrderRecord): boolean =>
  order.type === "stop_limit" && !order.isTriggered;

/** The price at which the simulator would fill an order now, or why it would not. */
export function marketPrice(
  { symbol, side }: OrderTerms,
  isExit: boolean,
  market: MarketView,
): Price | OrderReason {
  const prices = market.prices(symbol);
  if (market.isStale) return "stale_feed";
  if (!isMatching(prices.phase) || isCrossed(prices)) return "auction";
  const price = oppositePrice(side, prices);
  if (price !== null || !isExit) return price ?? "no_price";
  // Many feeds carry only one of a share's two books, which must not trap a position.
  const roundLot = positionSymbolOf(symbol);
  return oppositePrice(side, market.prices(symbol === roundLot ? `${symbol}F` : roundLot)) ?? "no_price";
}

function fillRest(order: OrderRecord, price: Price): VenueReport {
  const { id, qty, filledQty } = order;
  return { type: "filled", fillId: `${id}-${filledQty}`, price, qty: qty - filledQty };
}

function fillIfMarketable(order: OrderRecord, market: MarketView): VenueReport[] {
  if (awaitsTrigger(order)) return [];
  const isMarket = order.type === "market";
  const price = marketPrice(order, isMarket && order.isExit, market);
  if (typeof price === "string") return isMarket ? [{ type: "rejected", reason: price }] : [];
  return isWithinLimit(order, price) ? [fillRest(order, price)] : [];
}

/** What the simulator says at once to a request. */
export function simulateRequest({ type, order }: VenueRequest, market: MarketView): VenueReport[] {
  if (type === "cancel") return [{ type: "cancelled" }];
  const answer: VenueReport =
    type === "place" ? { type: "accepted" } : { type: "replaced", amendmentCount: order.amendmentCount };
  return [answer, ...fillIfMarketable({ ...order, ...order.amendment }, market)];
}

/** Direct and RLP trades never met the book, and a crossed book only trades when its auction ends. */
export function canMoveOrders({ aggressor }: Trade, prices: Prices): boolean {
  if (aggressor === "direct" || aggressor === "rlp" || prices.phase === "closed") return false;
  return aggressor === "auction" || !isCrossed(prices);
}

/** What becomes of a resting order that `trade` has reached. */
export function simulateTrade(order: OrderRecord, trade: Trade, prices: Prices): VenueReport[] {
  if (!awaitsTrigger(order)) return [fillRest(order, order.price ?? trade.price)];
  // The book may lag the trade, so a stop never gets a better price than the one that triggered it.
  const worse = order.side === "buy" ? Math.max : Math.min;
  const price = worse(trade.price, oppositePrice(order.side, prices) ?? trade.price);
  const triggered: VenueReport = { type: "triggered", price };
  return isWithinLimit(order, price) ? [triggered, fillRest(order, price)] : [triggered];
}
