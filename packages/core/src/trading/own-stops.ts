import { describeInstrument } from "../exchange";
import { admit, newOrder } from "./commands";
import type { Draft } from "./draft";
import { type OrderTerms, sideSign } from "./order";
import { checkOrderRules } from "./order-rules";

/** What is left of the stops that the user placed on a position, apart from its brackets. */
export function ownStopsOf(draft: Draft, positionSymbol: string): OrderTerms[] {
  return draft
    .workingOrders(positionSymbol)
    .filter(
      ({ type, isExit, role, isCancelling }) => type === "stop_limit" && isExit && !role && !isCancelling,
    )
    .map(({ symbol, side, type, qty, filledQty, price, stopPrice, validity }) => {
      return { symbol, side, type, qty: qty - filledQty, price, stopPrice, validity };
    });
}

/** Places cancelled stops again, for as much of their position as is still open. */
export function restoreStops(draft: Draft, positionSymbol: string, stops: OrderTerms[]): void {
  let uncoveredQty = draft.position(positionSymbol).qty;
  for (const stop of stops) {
    const instrument = describeInstrument(stop.symbol);
    const room = -uncoveredQty * sideSign(stop.side);
    const qty = Math.min(stop.qty, room - (room % instrument.lot));
    if (qty <= 0) continue;
    uncoveredQty += qty * sideSign(stop.side);
    // A stop whose trigger was passed meanwhile goes back as the limit that it would have become.
    const last = draft.isBlindTo(stop.symbol) ? null : draft.context.market.prices(stop.symbol).last;
    const isPassed = checkOrderRules(stop, instrument, last).some(({ code }) => code === "stop_side");
    const terms: OrderTerms = isPassed
      ? { ...stop, qty, type: "limit", stopPrice: undefined }
      : { ...stop, qty };
    admit(draft, newOrder(draft, draft.context.newId(), terms, { isExit: true }), instrument);
  }
}
