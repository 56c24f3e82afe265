import type { Instrument } from "../exchange";
import type { Price } from "../units";
import { type OrderTerms, sideSign } from "./order";

const MAX_FRACTIONAL_QTY = 99;

export interface RuleBreach {
  field: "symbol" | "qty" | "price" | "stopPrice";
  code:
    | "not_tradable"
    | "lot_size"
    | "fractional_limit"
    | "price_required"
    | "price_not_allowed"
    | "tick_size"
    | "stop_side"
    | "stop_limit_side";
}

function priceBreach(price: Price | undefined, isNeeded: boolean, tick: Price) {
  if (price === undefined) return isNeeded ? "price_required" : undefined;
  if (!isNeeded) return "price_not_allowed";
  return price > 0 && price % tick === 0 ? undefined : "tick_size";
}

/**
 * The lot, tick and stop rules, which the app and the server both apply. Without `last`, a stop's
 * trigger is not compared with the market.
 */
export function checkOrderRules(terms: OrderTerms, instrument: Instrument, last: Price | null): RuleBreach[] {
  if (!instrument.tradable) return [{ field: "symbol", code: "not_tradable" }];
  const { qty, type, price, stopPrice } = terms;
  const breaches: RuleBreach[] = [];

  if (!Number.isSafeInteger(qty) || qty <= 0 || qty % instrument.lot !== 0) {
    breaches.push({ field: "qty", code: "lot_size" });
  } else if (instrument.kind === "fractional" && qty > MAX_FRACTIONAL_QTY) {
    breaches.push({ field: "qty", code: "fractional_limit" });
  }

  const limitCode = priceBreach(price, type !== "market", instrument.tick);
  const stopCode = priceBreach(stopPrice, type === "stop_limit", instrument.tick);
  if (limitCode) breaches.push({ field: "price", code: limitCode });
  if (stopCode) breaches.push({ field: "stopPrice", code: stopCode });
  if (limitCode || stopCode || price === undefined || stopPrice === undefined) return breaches;

  const sign = sideSign(terms.side);
  if (last !== null && (stopPrice - last) * sign <= 0)
    breaches.push({ field: "stopPrice", code: "stop_side" });
  if ((price - stopPrice) * sign < 0) breaches.push({ field: "price", code: "stop_limit_side" });
  return breaches;
}
