import { describeInstrument, worth } from "../exchange";
import { type Money, toMoney } from "../units";
import type { BrokerNames, FillRecord, OrderRecord } from "./account";
import { noteRefusal } from "./bracket-legs";
import { finishCancel } from "./commands";
import { type Draft, positionSymbolOf } from "./draft";
import { closeAgain } from "./exits";
import type { VenueReport } from "./inputs";
import { sendAmendment } from "./modify";
import { isWorking, oppositeSide, sideSign } from "./order";
import { applyFill, flatPosition, type Position } from "./position";
import { countFill } from "./protection";

type ReportOfType<Type> = Extract<VenueReport, { type: Type }>;

function feeOn(draft: Draft, symbol: string, price: number, qty: number): Money {
  const instrument = describeInstrument(symbol);
  const { reaisPerContract = 0, percentOfValue = 0 } = draft.context.market.rules.fees[instrument.class];
  return (
    toMoney(reaisPerContract) * qty + Math.round((worth(instrument, price * qty) * percentOfValue) / 100)
  );
}

const withFill = (position: Position, fill: FillRecord): Position => ({
  ...applyFill(position, describeInstrument(fill.symbol), fill),
  dayFees: position.dayFees + fill.fee,
});

/** The latest state of each fill that this input can see, oldest first. */
const knownFills = (draft: Draft) =>
  new Map([...draft.context.pastFills, ...draft.fills].map((fill) => [fill.id, fill]));

function recordFill(draft: Draft, order: OrderRecord, { fillId, price, qty }: ReportOfType<"filled">): void {
  if (knownFills(draft).has(fillId)) return;
  const { id: orderId, symbol, side } = order;
  const { day } = draft.account;
  const { nowMs: time, mark, rangeSince } = draft.context.market;
  const position = draft.position(positionSymbolOf(symbol));
  const range = (position.qty !== 0 && rangeSince(position.symbol, position.mark ?? mark)) || {
    low: price,
    high: price,
  };
  const fee = feeOn(draft, symbol, price, qty);
  const fill = { id: fillId, orderId, symbol, side, price, qty, time, day, fee, ...range, isBusted: false };
  draft.fills.push(fill);
  draft.setPosition({ ...withFill(position, fill), mark });
  countFill(draft, order, fill);
  draft.update(order, {
    filledQty: order.filledQty + qty,
    filledValue: order.filledValue + price * qty,
    isAcknowledged: true,
    isTriggered: order.type === "stop_limit",
  });
}

/** Works the day out again without the fill, since every later average price depended on it. */
function bustFill(draft: Draft, order: OrderRecord, fillId: string): void {
  const fill = knownFills(draft).get(fillId);
  if (!fill || fill.isBusted || fill.orderId !== order.id) return;
  draft.fills.push({ ...fill, isBusted: true });

  const symbol = positionSymbolOf(fill.symbol);
  const { day, carried } = draft.account;
  let position = carried[symbol] ?? flatPosition(symbol);
  if (fill.day !== day) {
    // An earlier day cannot be replayed, so its fill is undone at its own price as today began.
    const undoing = { ...fill, side: oppositeSide(fill.side) };
    position = applyFill(position, describeInstrument(fill.symbol), undoing);
    draft.account = { ...draft.account, carried: { ...carried, [symbol]: position } };
  }
  for (const other of knownFills(draft).values()) {
    const counts = other.day === day && !other.isBusted && positionSymbolOf(other.symbol) === symbol;
    if (counts) position = withFill(position, other);
  }
  draft.setPosition(position);

  // The busted quantity does not go back to work.
  const message = "The exchange cancelled a fill of this order.";
  const unfilled = {
    ...order,
    qty: isWorking(order) ? order.qty - fill.qty : order.qty,
    filledQty: order.filledQty - fill.qty,
    filledValue: order.filledValue - fill.price * fill.qty,
  };
  if (isWorking(order) || order.end) draft.update(unfilled);
  else draft.finish(unfilled, "cancelled", "venue", message);
  const bracket = draft.account.brackets[order.bracketId ?? ""];
  if (bracket) draft.setBracket(bracket.id, { ...bracket, exitedQty: bracket.exitedQty - fill.qty });
  draft.notify("fill_busted", order, message);
}

function settleAmendment(
  draft: Draft,
  order: OrderRecord,
  report: ReportOfType<"replaced" | "replace_refused">,
): void {
  if (!order.amendment || report.amendmentCount !== order.amendmentCount) return;
  if (report.type === "replace_refused") {
    draft.notify("modify_refused", order, report.text);
    noteRefusal(draft, order);
  }
  const terms = report.type === "replaced" ? order.amendment : undefined;
  const settled = draft.update(order, { ...terms, amendment: undefined, nextAmendment: undefined });
  const wish = order.nextAmendment;
  if (!wish || !isWorking(settled)) return;
  if (wish.qty > settled.filledQty) sendAmendment(draft, settled, wish);
  else draft.notify("modify_refused", order, "More than the new quantity has already filled.");
}

const lastAcceptedRequest = (order: OrderRecord): string => order.atBroker?.requestId ?? order.id;

/** An old report that comes again must not take the order back to an earlier request. */
export function noteBrokerNames(draft: Draft, orderId: string, heard: BrokerNames): void {
  const order = draft.account.working.get(orderId);
  if (!order) return;
  const known = order.atBroker;
  const isLater = (heard.requestId ?? "") > lastAcceptedRequest(order);
  const requestId = isLater ? heard.requestId : known?.requestId;
  const atBroker = { account: heard.account, orderId: heard.orderId ?? known?.orderId, requestId };
  if (!known || isLater || atBroker.orderId !== known.orderId) draft.update(order, { atBroker });
}

function restate(draft: Draft, order: OrderRecord, { requestId, terms }: ReportOfType<"restated">): void {
  if (order.end || requestId < lastAcceptedRequest(order)) return;
  // The price at which a market order's remainder rests does not make it a limit order.
  const changed = (["qty", "price", "stopPrice"] as const).filter(
    (part) => order[part] !== undefined && terms[part] !== undefined && terms[part] !== order[part],
  );
  if (changed.length > 0) draft.update(order, Object.fromEntries(changed.map((part) => [part, terms[part]])));
}

function refuseCancel(draft: Draft, order: OrderRecord, report: ReportOfType<"cancel_refused">): void {
  if (!order.isCancelling) return;
  // A modify that was accepted while the cancel travelled has renamed the order.
  if (report.requestId && report.requestId !== lastAcceptedRequest(order)) {
    draft.request("cancel", order, {});
    return;
  }
  draft.update(order, { isCancelling: false, wasCancelRefused: true, reasonCode: undefined });
  draft.notify("cancel_refused", order, report.text);
  noteRefusal(draft, order);
}

function reject(draft: Draft, order: OrderRecord, { reason, text }: ReportOfType<"rejected">): void {
  if (reason === "undelivered" && order.isAcknowledged) return;
  const ended = draft.finish(order, "rejected", reason, text);
  if (reason !== "undelivered") return;
  // The broker may hold it in a queue after all, and must not be left working it.
  if (!order.isCancelling) draft.request("cancel", ended, {});
  closeAgain(draft, order);
}

function trigger(draft: Draft, order: OrderRecord, report: ReportOfType<"triggered">): void {
  if (order.isTriggered || order.type !== "stop_limit" || order.price === undefined) return;
  draft.update(order, { isTriggered: true, isAcknowledged: true });
  const price = report.price ?? draft.context.market.prices(order.symbol).last;
  const isChased = order.bracketId && draft.account.brackets[order.bracketId]?.terms.chase !== false;
  if (!isChased && price !== null && (price - order.price) * sideSign(order.side) > 0) {
    draft.notify("stop_jumped", order, "The market jumped past the stop's limit, so it has not filled.");
  }
}

function applyToWorking(draft: Draft, order: OrderRecord, report: VenueReport): void {
  switch (report.type) {
    case "accepted":
      if (!order.isAcknowledged) draft.update(order, { isAcknowledged: true });
      break;
    case "queued":
      draft.update(order, { queuedQty: report.qty });
      break;
    case "triggered":
      trigger(draft, order, report);
      break;
    case "rejected":
      reject(draft, order, report);
      break;
    case "expired":
      draft.finish(order, "cancelled", "expired");
      break;
    case "cancelled":
      if (order.isCancelling) finishCancel(draft, order, order.reasonCode);
      else draft.finish(order, "cancelled", "venue", report.text);
      break;
    case "cancel_refused":
      refuseCancel(draft, order, report);
      break;
  }
}

/** Reports may come twice or out of order. A fill counts whenever it comes; a finished order stays finished. */
export function applyReport(draft: Draft, orderId: string, report: VenueReport): void {
  const order = draft.find(orderId);
  if (!order) throw new Error(`A venue reported on the unknown order ${orderId}`);
  if (report.type === "filled") recordFill(draft, order, report);
  else if (report.type === "busted") bustFill(draft, order, report.fillId);
  else if (report.type === "restated") restate(draft, order, report);
  else if ("amendmentCount" in report) settleAmendment(draft, order, report);
  else if (isWorking(order)) applyToWorking(draft, order, report);
}
