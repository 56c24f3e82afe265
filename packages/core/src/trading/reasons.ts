import type { Instrument } from "../exchange";
import { fromPrice } from "../units";
import type { Restriction } from "./inputs";
import type { OrderReason } from "./order";
import type { RuleBreach } from "./order-rules";
import { Refusal } from "./outcome";

export const REASON_TEXTS: Record<OrderReason, string> = {
  session_closed: "Session closed.",
  auction: "The instrument is in auction, which takes only limit orders.",
  no_price: "There is no price on the other side of the book.",
  stale_feed: "Prices are not arriving from the feed.",
  size_cap: "The quantity is above the size cap for one order.",
  price_collar: "The price is too far from the last trade.",
  expired_contract: "The contract has expired.",
  no_broker: "No broker is connected, so real orders cannot be sent.",
  no_broker_account: "This user has no account at the broker.",
  broker_down: "The link to the broker is down, so real orders cannot be sent.",
  undelivered: "The order did not reach the broker, and was not sent again.",
  halted: "The operator has halted new risk. Cancelling and closing still work.",
  feed_not_live: "Real orders need live prices, and this feed is a demo, a replay or delayed.",
  self_trade: "Trading with oneself is barred in the real market.",
  venue: "Ended by the broker or the exchange.",
  expired: "The order expired.",
  bracket: "The position no longer needs this exit.",
  locked: "A daily limit was reached, so new risk is locked until the next session.",
  position_cap: "The position would be above your own cap.",
  flattened: "Cancelled to close the position.",
};

export function breachRefusal({ code, field }: RuleBreach, { symbol, lot, tick }: Instrument): Refusal {
  const texts: Record<RuleBreach["code"], string> = {
    not_tradable: `${symbol} cannot be traded.`,
    lot_size: `qty must be a positive multiple of the lot size, ${lot}.`,
    fractional_limit: "A fractional order is for at most 99 shares.",
    price_required: `This type of order needs ${field}.`,
    price_not_allowed: `This type of order takes no ${field}.`,
    tick_size: `${field} must be a positive multiple of the tick size, ${fromPrice(tick)}.`,
    stop_side: "A buy stop triggers above the last price, and a sell stop below it.",
    stop_limit_side: "A buy stop's limit is at or above its trigger, and a sell stop's at or below it.",
  };
  return new Refusal("invalid", code, texts[code]);
}

export function assertUnrestricted(restriction: Restriction | undefined): void {
  if (!restriction) return;
  const texts = {
    licence_required: "Without an active licence you can only cancel orders and close positions.",
    rate_limited: "Too many orders at once. Cancelling and closing still work.",
  };
  throw new Refusal(restriction, restriction, texts[restriction]);
}
