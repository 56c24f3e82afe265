import type { Order, OrderTerms, Price } from "@pregao/core";
import type { OrderChange } from "@pregao/protocol";

/** Where an order is drawn: a stop at its trigger until that trades, anything else at its limit. */
export const restingPrice = (order: OrderTerms & { isTriggered?: boolean }): Price | undefined =>
  order.isTriggered ? order.price : (order.stopPrice ?? order.price);

/** The change that dragging an order to `target` asks for. A stop's limit keeps its distance. */
export function movedTo(order: Order, target: Price): OrderChange {
  if (order.isTriggered || order.stopPrice === undefined || order.price === undefined)
    return { price: target };
  return { stopPrice: target, price: order.price + target - order.stopPrice };
}
