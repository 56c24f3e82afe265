import { isMatching } from "../exchange";
import type { Book, Trade } from "../market";
import type { Price } from "../units";
import type { OrderRecord } from "./account";
import { positionSymbolOf } from "./draft";
import type { MarketView, Prices, VenueReport, VenueRequest } from "./inputs";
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

/** Its id comes from how much has filled, so each fill of an order has its own. */
export function simulatedFill(
  { id, qty, filledQty }: OrderRecord,
  price: Price,
  availableQty = qty,
): VenueReport {
  return {
    type: "filled",
    fillId: `${id}-${filledQty}`,
    price,
    qty: Math.min(availableQty, qty - filledQty),
  };
}

/** Takes each level within the limit in turn, and joins the queue with what is left. */
function walkBook(order: OrderRecord, best: Price, book: Book | undefined): VenueReport[] {
  const sign = sideSign(order.side);
  const levels = ((order.side === "buy" ? book?.asks : book?.bids) ?? []).filter(
    ([price]) => (price - best) * sign >= 0,
  );
  // Where the feed gives no sizes there is nothing to walk.
  if (!order.isRealistic || !levels[0]?.[1]) return [simulatedFill(order, best)];
  const fills: VenueReport[] = [];
  let { filledQty } = order;
  for (const [at, [price, qty]] of levels.entries()) {
    if (filledQty >= order.qty || !isWithinLimit(order, price)) break;
    // A market order that outruns the visible book takes the rest at its last price.
    const isLastResort = order.type === "market" && at === levels.length - 1;
    fills.push(simulatedFill({ ...order, filledQty }, price, isLastResort ? order.qty : qty));
    filledQty += qty;
  }
  return fills;
}

function joinQueue(order: OrderRecord, book: Book | undefined): VenueReport[] {
  const [, qty = 0] =
    (order.side === "buy" ? book?.bids : book?.asks)?.find(([price]) => price === order.price) ?? [];
  return order.isRealistic ? [{ type: "queued", qty }] : [];
}

function fillIfMarketable(order: OrderRecord, market: MarketView): VenueReport[] {
  if (awaitsTrigger(order)) return [];
  const isMarket = order.type === "market";
  const price = marketPrice(order, isMarket && order.isExit, market);
  if (typeof price === "string") return isMarket ? [{ type: "rejected", reason: price }] : [];
  return isWithinLimit(order, price) ? walkBook(order, price, market.prices(order.symbol).book) : [];
}

/** What the simulator says at once to a request. */
export function simulateRequest({ type, order }: VenueRequest, market: MarketView): VenueReport[] {
  if (type === "cancel") return [{ type: "cancelled" }];
  const answer: VenueReport =
    type === "place" ? { type: "accepted" } : { type: "replaced", amendmentCount: order.amendmentCount };
  const working = { ...order, ...order.amendment };
  return [
    answer,
    ...joinQueue(working, market.prices(order.symbol).book),
    ...fillIfMarketable(working, market),
  ];
}

/** Direct and RLP trades never met the book, and a crossed book only trades when its auction ends. */
export function canMoveOrders({ aggressor }: Trade, prices: Prices): boolean {
  if (aggressor === "direct" || aggressor === "rlp" || prices.phase === "closed") return false;
  return aggressor === "auction" || !isCrossed(prices);
}

/** What becomes of a resting order that `trade` has reached. */
export function simulateTrade(order: OrderRecord, trade: Trade, prices: Prices): VenueReport[] {
  if (!awaitsTrigger(order)) return [simulatedFill(order, order.price ?? trade.price)];
  // The book may lag the trade, so a stop never gets a better price than the one that triggered it.
  const worse = order.side === "buy" ? Math.max : Math.min;
  const price = worse(trade.price, oppositePrice(order.side, prices) ?? trade.price);
  const triggered: VenueReport = { type: "triggered", price };
  return isWithinLimit(order, price) ? [triggered, ...walkBook(order, price, prices.book)] : [triggered];
}
