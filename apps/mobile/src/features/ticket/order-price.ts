import { type Instrument, type Order, type OrderTerms, type Price, type Side, sideSign } from "@pregao/core";
import type { OrderChange } from "@pregao/protocol";

/** How far past its trigger a stop's limit is set, so that a fast market still fills it. */
const STOP_SLACK_TICKS = 10;

/** Where an order is drawn: a stop at its trigger until that trades, anything else at its limit. */
export const restingPrice = (order: OrderTerms & { isTriggered?: boolean }): Price | undefined =>
  order.isTriggered ? order.price : (order.stopPrice ?? order.price);

/** The change that dragging an order to `target` asks for. A stop's limit keeps its distance. */
export function movedTo(order: Order, target: Price): OrderChange {
  if (order.isTriggered || order.stopPrice === undefined || order.price === undefined)
    return { price: target };
  return { stopPrice: target, price: order.price + target - order.stopPrice };
}

/** The limit that a stop is sent with unless the user gives one. */
export const limitOfStop = (side: Side, trigger: Price, { tick }: Instrument): Price =>
  Math.max(tick, trigger + sideSign(side) * STOP_SLACK_TICKS * tick);
