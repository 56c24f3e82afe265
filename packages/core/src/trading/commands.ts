import { describeInstrument, type Instrument } from "../exchange";
import type { Price } from "../units";
import type { OrderRecord } from "./account";
import { type Draft, positionSymbolOf } from "./draft";
import type { InputOfType } from "./inputs";
import { isWorking, type OrderReason, type OrderTerms, SIDES } from "./order";
import { checkOrderRules } from "./order-rules";
import { Refusal } from "./outcome";
import { adoptStop } from "./protection";
import { assertUnrestricted, breachRefusal } from "./reasons";
import { limitReason, onlyReduces, ownOrdersInTheWay, riskReason, venueReason } from "./risk";

const MAX_WORKING_ORDERS = 500;

export function assertRules(terms: OrderTerms, last: Price | null): Instrument {
  const instrument = describeInstrument(terms.symbol);
  const [breach] = checkOrderRules(terms, instrument, last);
  if (breach) throw breachRefusal(breach, instrument);
  return instrument;
}

function assertRoom({ account }: Draft, terms: OrderTerms, isExit: boolean): void {
  if (account.exits[positionSymbolOf(terms.symbol)]) {
    throw new Refusal("conflict", "exit_in_progress", "This position is already being closed.");
  }
  // Exits have room of their own, so that a full account can still protect itself.
  if (account.working.size >= MAX_WORKING_ORDERS * (isExit ? 2 : 1)) {
    const message = `An account can have ${MAX_WORKING_ORDERS} working orders. Cancel some first.`;
    throw new Refusal("conflict", "too_many_orders", message);
  }
}

export function newOrder(
  { account, context }: Draft,
  clientId: string,
  terms: OrderTerms,
  facts: Partial<OrderRecord>,
): OrderRecord {
  return {
    id: context.newId(),
    clientId,
    userId: account.userId,
    mode: account.mode,
    symbol: terms.symbol,
    side: terms.side,
    type: terms.type,
    qty: terms.qty,
    price: terms.price,
    stopPrice: terms.stopPrice,
    validity: terms.validity,
    bracket: terms.bracket,
    isRealistic: account.hasRealisticFills || undefined,
    atBroker: account.brokerAccount === undefined ? undefined : { account: account.brokerAccount },
    status: "pending",
    day: account.day,
    filledQty: 0,
    filledValue: 0,
    amendmentCount: 0,
    revision: 0,
    isCross: false,
    isExit: false,
    isHeld: false,
    isTriggered: false,
    isSent: false,
    isAcknowledged: false,
    isCancelling: false,
    createdAt: context.market.nowMs,
    updatedAt: context.market.nowMs,
    ...facts,
  };
}

/** Sends an order, unless it would meet the user's own: an exit then waits for those to be cancelled. */
export function send(draft: Draft, order: OrderRecord): OrderRecord {
  const inTheWay = ownOrdersInTheWay(draft, order);
  if (inTheWay.length === 0) return draft.request("place", order, { isSent: true, isHeld: false });
  if (!order.isExit) return draft.finish(order, "rejected", "self_trade");
  for (const resting of inTheWay) cancel(draft, resting, "flattened");
  return draft.update(order, { isHeld: false });
}

function admit(draft: Draft, order: OrderRecord, instrument: Instrument): OrderRecord {
  const { blockedBy, market } = draft.context;
  const refusal =
    blockedBy ??
    (order.isExit
      ? undefined
      : (limitReason(draft, order, instrument) ?? riskReason(order, instrument, market)));
  const reason = refusal ?? venueReason(draft, order, order.isExit);
  if (reason === "session_closed" && order.validity === "gtc") return draft.update(order, { isHeld: true });
  return reason ? draft.finish(order, "rejected", reason) : send(draft, order);
}

export function place(draft: Draft, { clientId, terms, restriction }: InputOfType<"place">): OrderRecord[] {
  const isExit = onlyReduces(draft, terms);
  const mayPass = restriction === "licence_required" ? onlyReduces(draft, terms, "all") : isExit;
  if (!mayPass) assertUnrestricted(restriction);
  const instrument = assertRules(terms, draft.context.market.prices(terms.symbol).last);
  assertRoom(draft, terms, isExit);
  return [admit(draft, newOrder(draft, clientId, terms, { isExit }), instrument)];
}

export function cross(draft: Draft, input: InputOfType<"cross">): OrderRecord[] {
  const { clientId, symbol, qty, price } = input;
  const terms: OrderTerms = { symbol, qty, price, side: "buy", type: "limit", validity: "day" };
  assertUnrestricted(input.restriction);
  const instrument = assertRules(terms, null);
  assertRoom(draft, terms, false);
  return SIDES.map((side) => {
    const leg = newOrder(draft, clientId, terms, { side, isCross: true });
    return leg.mode === "real" ? draft.finish(leg, "rejected", "self_trade") : admit(draft, leg, instrument);
  });
}

export function finishCancel(draft: Draft, order: OrderRecord, reasonCode?: OrderReason): OrderRecord {
  const cancelled = draft.finish(order, "cancelled", reasonCode);
  adoptStop(draft, cancelled);
  return cancelled;
}

export function cancel(draft: Draft, order: OrderRecord, reasonCode?: OrderReason): OrderRecord {
  if (!order.isSent) return finishCancel(draft, order, reasonCode);
  if (order.isCancelling) return order;
  return draft.request("cancel", order, { isCancelling: true, nextAmendment: undefined, reasonCode });
}

export function findOrder(draft: Draft, orderId: string): OrderRecord {
  const order = draft.find(orderId);
  if (!order) throw new Refusal("missing", "not_found", "There is no such order.");
  return order;
}

export const notWorking = ({ status }: OrderRecord) =>
  new Refusal("conflict", "not_working", `The order is already ${status}.`);

/** Cancelling one leg of a cross cancels the other too. */
export function cancelOne(draft: Draft, orderId: string): OrderRecord[] {
  const order = findOrder(draft, orderId);
  if (order.status === "cancelled") return [order];
  if (!isWorking(order)) throw notWorking(order);
  const legs = order.isCross
    ? draft.workingOrders().filter((leg) => leg.clientId === order.clientId)
    : [order];
  for (const leg of legs) cancel(draft, leg);
  return [order];
}

export function cancelAll(draft: Draft, symbol: string | undefined): OrderRecord[] {
  const positionSymbol = symbol && positionSymbolOf(symbol);
  for (const exiting of Object.keys(draft.account.exits)) {
    if (exiting === (positionSymbol ?? exiting)) draft.setExit(exiting, undefined);
  }
  for (const bracket of Object.values(draft.account.brackets)) {
    const isInScope =
      positionSymbolOf(bracket.symbol) === (positionSymbol ?? positionSymbolOf(bracket.symbol));
    if (isInScope) draft.setBracket(bracket.id, undefined);
  }
  return draft.workingOrders(positionSymbol).map((order) => cancel(draft, order));
}
