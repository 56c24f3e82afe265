import { describeInstrument, isMatching } from "../exchange";
import { SECOND_MS } from "../time";
import type { Exit, OrderRecord } from "./account";
import { bracketsForPosition } from "./brackets";
import { cancel, newOrder, send } from "./commands";
import { type Draft, positionSymbolOf } from "./draft";
import type { InputOfType } from "./inputs";
import { type OrderReason, type OrderTerms, sideSign } from "./order";
import { CHASE_INTERVAL_MS, splitIntoLots } from "./protection";
import { assertUnrestricted } from "./reasons";
import { onlyReduces, ownOrdersInTheWay, riskReason, venueReason } from "./risk";

const CANCEL_RETRY_MS = 5 * SECOND_MS;

/** The market orders that close or turn a position. */
function closingTerms(draft: Draft, symbol: string, kind: Exit["kind"]): OrderTerms[] {
  const heldQty = draft.position(symbol).qty;
  const qty = Math.abs(heldQty) * (kind === "reverse" ? 2 : 1);
  const terms = { side: heldQty > 0 ? "sell" : "buy", type: "market", validity: "day" } as const;
  return splitIntoLots(symbol, qty).map((part) => ({ ...terms, ...part }));
}

function obstacle(draft: Draft, symbol: string, kind: Exit["kind"]): OrderReason | undefined {
  const [terms] = closingTerms(draft, symbol, kind);
  if (!terms) return undefined;
  if (kind === "flatten") return venueReason(draft, terms, true);
  if (draft.context.isHalted) return "halted";
  if (draft.account.lock) return "locked";
  // Only the half of a reversal that opens a position is new risk.
  const opening = { ...terms, qty: Math.abs(draft.position(symbol).qty) };
  const reason = riskReason(opening, describeInstrument(symbol), draft.context.market);
  return reason ?? venueReason(draft, terms, true);
}

export const canFlatten = (draft: Draft, symbol: string): boolean => !obstacle(draft, symbol, "flatten");

const closingOrders = (draft: Draft, symbol: string, { clientId, kind }: Omit<Exit, "isClosing">) =>
  closingTerms(draft, symbol, kind).map((terms) =>
    newOrder(draft, clientId, terms, { isExit: true, role: kind === "flatten" ? "close" : undefined }),
  );

/** Starts or joins an exit, and gives the `clientId` that its closing orders carry. */
export function startExit(draft: Draft, input: InputOfType<"exit">): string {
  const { clientId, kind } = input;
  const symbol = positionSymbolOf(input.symbol);
  if (kind === "reverse") assertUnrestricted(input.restriction);

  const running = draft.account.exits[symbol];
  // Zero position overrides a reversal. Any other second tap joins the first.
  const joined = running?.kind === "reverse" && kind === "flatten" ? undefined : running;
  const reason = joined ? undefined : obstacle(draft, symbol, kind);
  if (reason) {
    // The position stays open, so the orders that protect it stay too.
    for (const order of closingOrders(draft, symbol, input)) draft.finish(order, "rejected", reason);
    return clientId;
  }
  const side = draft.position(symbol).qty > 0 ? "sell" : "buy";
  const protection = input.bracket && ({ terms: input.bracket, side } as const);
  const exit = joined ?? { clientId, kind, isClosing: false, ...(protection && { protection }) };
  draft.setExit(symbol, exit);
  for (const order of draft.workingOrders(symbol)) {
    if (order.clientId !== exit.clientId) cancel(draft, order, "flattened");
  }
  return exit.clientId;
}

function endExit(draft: Draft, symbol: string, { protection }: Exit): void {
  draft.setExit(symbol, undefined);
  if (!protection || draft.position(symbol).qty * sideSign(protection.side) <= 0) return;
  for (const bracket of bracketsForPosition(draft, symbol, protection.terms))
    draft.setBracket(bracket.id, bracket);
}

/** Has Zero position close what remains, once this closing order of its own has ended. */
export function closeAgain(draft: Draft, order: OrderRecord): void {
  const symbol = positionSymbolOf(order.symbol);
  const exit = draft.account.exits[symbol];
  if (exit?.kind !== "flatten" || exit.clientId !== order.clientId) return;
  draft.setExit(symbol, { ...exit, isClosing: false });
}

/** Cancels an order that is holding an exit up: one whose cancel was refused, or a close that was left resting. */
function hurry(draft: Draft, exit: Exit, order: OrderRecord): void {
  const { nowMs, prices } = draft.context.market;
  const isClose = order.clientId === exit.clientId;
  const isChased = exit.kind === "flatten" && order.isAcknowledged && isMatching(prices(order.symbol).phase);
  const patienceMs = order.wasCancelRefused ? CANCEL_RETRY_MS : CHASE_INTERVAL_MS;
  if (order.isCancelling || (isClose && !isChased) || nowMs - order.updatedAt <= patienceMs) return;
  cancel(draft, order, "flattened");
  closeAgain(draft, order);
}

function advanceExit(draft: Draft, symbol: string, exit: Exit): void {
  const awaited = draft.workingOrders(symbol);
  for (const order of awaited) hurry(draft, exit, order);
  if (awaited.length > 0) return;
  const orders = exit.isClosing ? [] : closingOrders(draft, symbol, exit);
  draft.setExit(symbol, { ...exit, isClosing: true });
  for (const order of orders) {
    const reason = venueReason(draft, order, true);
    if (reason) draft.finish(order, "rejected", reason);
    else send(draft, order);
  }
  if (draft.workingOrders(symbol).length === 0) endExit(draft, symbol, exit);
}

/** Sends an exit that waited for the user's own orders to be cancelled, if it still is one. */
function release(draft: Draft, order: OrderRecord): void {
  const isUsersOwn = !order.role && !draft.account.exits[positionSymbolOf(order.symbol)];
  if (isUsersOwn && !onlyReduces(draft, order)) {
    cancel(draft, order, "bracket");
    return;
  }
  // A new order or a move of the market may have put another in its way. A refused cancel is not repeated.
  const inTheWay = ownOrdersInTheWay(draft, order);
  for (const resting of inTheWay) if (!resting.wasCancelRefused) cancel(draft, resting, "flattened");
  if (inTheWay.length === 0) send(draft, order);
}

/** Takes the next step of whatever was waiting for other orders to end. */
export function advanceExits(draft: Draft): void {
  // The stops may be cancelled by now, so an exit that is under way waits for the link and does not fail.
  if (draft.context.blockedBy === "broker_down") return;
  for (const [symbol, exit] of Object.entries(draft.account.exits)) advanceExit(draft, symbol, exit);
  for (const order of draft.account.working.values())
    if (!order.isSent && !order.isHeld) release(draft, order);
}
