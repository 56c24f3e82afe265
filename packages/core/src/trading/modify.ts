import type { Amendment, OrderRecord } from "./account";
import { assertRules, cancel, findOrder, notWorking } from "./commands";
import type { Draft } from "./draft";
import type { InputOfType } from "./inputs";
import { isWorking, type OrderTerms } from "./order";
import { Refusal } from "./outcome";
import { pinExit } from "./protection";
import { assertUnrestricted, REASON_TEXTS } from "./reasons";
import { limitReason, onlyReduces, ownOrdersInTheWay, riskReason } from "./risk";

export const sendAmendment = (draft: Draft, order: OrderRecord, amendment: Amendment): OrderRecord =>
  draft.request("replace", order, {
    amendment,
    nextAmendment: undefined,
    amendmentCount: order.amendmentCount + 1,
  });

function assertModifiable(order: OrderRecord): void {
  if (!isWorking(order)) throw notWorking(order);
  const refuse = (message: string) => new Refusal("conflict", "not_modifiable", message);
  if (order.isCross) throw refuse("The legs of a cross keep one price and quantity. Cancel it instead.");
  if (order.isCancelling) throw refuse("The order is being cancelled.");
  if (order.status === "pending" && !order.isHeld) throw refuse("The order is not acknowledged yet.");
}

export function modify(draft: Draft, { orderId, change, restriction }: InputOfType<"modify">): OrderRecord[] {
  const { market, blockedBy } = draft.context;
  const order = findOrder(draft, orderId);
  assertModifiable(order);
  if (blockedBy && order.isSent) throw new Refusal("conflict", blockedBy, REASON_TEXTS[blockedBy]);
  const wish = order.nextAmendment ?? order.amendment ?? order;
  const { qty = wish.qty, price = wish.price, stopPrice = wish.stopPrice } = change;
  const amendment = { qty, price, stopPrice };
  const amended = { ...order, ...amendment };

  // A triggered stop is a plain limit by now, and an unmoved trigger is not compared with the market again.
  const terms: OrderTerms = order.isTriggered ? { ...amended, type: "limit", stopPrice: undefined } : amended;
  const isTriggerMoved = stopPrice !== order.stopPrice;
  const instrument = assertRules(terms, isTriggerMoved ? market.prices(order.symbol).last : null);
  if (qty <= order.filledQty) {
    throw new Refusal("invalid", "below_filled", `qty is the total, and ${order.filledQty} have filled.`);
  }
  if (order.role && qty !== wish.qty) {
    throw new Refusal("conflict", "not_modifiable", "An exit's quantity follows the position.");
  }
  pinExit(draft, order, amendment);
  if (!order.role && !onlyReduces(draft, amended)) {
    assertUnrestricted(restriction);
    const isSelfTrade = order.isSent && ownOrdersInTheWay(draft, terms).length > 0;
    const reason = isSelfTrade
      ? "self_trade"
      : (limitReason(draft, amended, instrument) ?? riskReason(terms, instrument, market));
    if (reason) throw new Refusal("invalid", reason, REASON_TEXTS[reason]);
  } else if (order.isSent) {
    for (const resting of ownOrdersInTheWay(draft, terms)) cancel(draft, resting, "flattened");
  }

  if (!order.isSent) return [draft.update(order, amendment)];
  if (order.amendment) return [draft.update(order, { nextAmendment: amendment })];
  return [sendAmendment(draft, order, amendment)];
}
