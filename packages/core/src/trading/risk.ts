import { describeInstrument, type Instrument, isExpired, isMatching } from "../exchange";
import type { Price } from "../units";
import type { OrderRecord } from "./account";
import { type Draft, positionSymbolOf } from "./draft";
import type { MarketView, Prices } from "./inputs";
import { marketPrice } from "./matching";
import { type OrderReason, type OrderTerms, sideSign } from "./order";

/**
 * Whether the order can only shrink the position, even if the `rivals` on its side fill too. By default those
 * are the orders of its own type, so that a target does not make a stop count as new risk.
 */
export function onlyReduces(
  draft: Draft,
  terms: OrderTerms & { id?: string; filledQty?: number },
  rivals: "sameType" | "all" = "sameType",
): boolean {
  const positionSymbol = positionSymbolOf(terms.symbol);
  let room = -draft.position(positionSymbol).qty * sideSign(terms.side) - terms.qty + (terms.filledQty ?? 0);
  if (room < 0) return false;
  for (const { id, side, type, qty, filledQty } of draft.workingOrders(positionSymbol)) {
    const isRival = id !== terms.id && side === terms.side && (rivals === "all" || type === terms.type);
    if (isRival) room -= qty - filledQty;
  }
  return room >= 0;
}

/** The checks against fat fingers, which an exit never goes through. */
export function riskReason(
  terms: OrderTerms,
  instrument: Instrument,
  { rules, day, prices }: MarketView,
): OrderReason | undefined {
  if (isExpired(instrument, day)) return "expired_contract";
  if (terms.qty > rules.sizeCaps[instrument.class]) return "size_cap";
  const { last, bid, ask } = prices(terms.symbol);
  const reference = last ?? bid ?? ask;
  if (reference === null) return undefined;
  const isOutside = (price: Price | undefined) =>
    price !== undefined && Math.abs(price - reference) * 100 > reference * rules.collarPercent;
  return isOutside(terms.price) || isOutside(terms.stopPrice) ? "price_collar" : undefined;
}

/** Why the operator's halt or the user's own limits bar an order that adds risk. The cap counts every working entry on its side as filled. */
export function limitReason(
  draft: Draft,
  order: OrderRecord,
  instrument: Instrument,
): OrderReason | undefined {
  if (draft.context.isHalted) return "halted";
  const { lock, limits } = draft.account;
  const cap = limits.positionCaps?.[describeInstrument(instrument.positionSymbol).class];
  if (lock || cap === undefined) return lock && "locked";
  const rivals = draft
    .workingOrders(instrument.positionSymbol)
    .filter(({ id, side, role }) => id !== order.id && side === order.side && !role);
  const workingQty = [order, ...rivals].reduce(
    (sum, { qty, filledQty, amendment }) => sum + Math.max(qty, amendment?.qty ?? 0) - filledQty,
    0,
  );
  return draft.position(instrument.positionSymbol).qty * sideSign(order.side) + workingQty > cap
    ? "position_cap"
    : undefined;
}

/** An auction takes only limit orders. */
export const phaseTakes = ({ context: { market } }: Draft, { symbol, type }: OrderTerms): boolean =>
  type === "limit" || isMatching(market.prices(symbol).phase);

/** Why the session or the venue cannot take this order now. */
export function venueReason(draft: Draft, terms: OrderTerms, isExit: boolean): OrderReason | undefined {
  const { market, blockedBy } = draft.context;
  if (blockedBy) return blockedBy;
  if (market.prices(terms.symbol).phase === "closed") return "session_closed";
  if (!isExit && !phaseTakes(draft, terms)) return "auction";
  if (draft.account.mode === "real") return market.isStale && !isExit ? "stale_feed" : undefined;
  const price = terms.type === "market" ? marketPrice(terms, isExit, market) : undefined;
  return typeof price === "string" ? price : undefined;
}

function wouldMeet(terms: OrderTerms, resting: OrderRecord, { bid, ask }: Prices): boolean {
  const isInBook = resting.isSent && (resting.type !== "stop_limit" || resting.isTriggered);
  if (!isInBook || resting.price === undefined) return false;
  if (resting.symbol !== terms.symbol || resting.side === terms.side) return false;
  const reach = terms.price ?? (terms.side === "buy" ? ask : bid) ?? resting.price;
  const prices = [resting.price, resting.amendment?.price, resting.nextAmendment?.price];
  return prices.some((price) => price !== undefined && (reach - price) * sideSign(terms.side) >= 0);
}

/** The user's own orders that this one would trade with. Simulated orders never meet each other. */
export function ownOrdersInTheWay(draft: Draft, terms: OrderTerms): OrderRecord[] {
  if (draft.account.mode === "sim" || terms.type === "stop_limit") return [];
  const prices = draft.context.market.prices(terms.symbol);
  return draft.workingOrders().filter((resting) => wouldMeet(terms, resting, prices));
}
