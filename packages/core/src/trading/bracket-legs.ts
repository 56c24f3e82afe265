import { SECOND_MS } from "../time";
import type { Amendment, Bracket, OrderRecord } from "./account";
import { cancel, newOrder, send } from "./commands";
import type { Draft } from "./draft";
import { sendAmendment } from "./modify";
import { type OrderReason, type OrderTerms, oppositeSide } from "./order";
import { coverOf } from "./protection";
import { phaseTakes, venueReason } from "./risk";

// How a bracket's exits are placed, changed and cancelled at the venue.

const LONGEST_RETRY_MS = 30 * SECOND_MS;
/** An exit that ended for one of these is placed again if the position still needs it. */
const PASSING_REASONS: readonly (OrderReason | undefined)[] = ["bracket", "flattened", "undelivered"];

function backOff(draft: Draft, bracket: Bracket): Bracket {
  const waitMs = Math.min(SECOND_MS * 2 ** bracket.failures, LONGEST_RETRY_MS);
  const { nowMs, prices } = draft.context.market;
  const refusedIn = prices(bracket.symbol).phase;
  return { ...bracket, failures: bracket.failures + 1, retryAtMs: nowMs + waitMs, refusedIn };
}

/** What an auction refused may be taken the moment that it ends. */
const isBackingOff = ({ context: { market } }: Draft, { symbol, retryAtMs, refusedIn }: Bracket): boolean =>
  market.nowMs < retryAtMs && market.prices(symbol).phase === refusedIn;

/** The position has outlived the session, so an exit that expired goes back as soon as the next one takes it. */
function withExpiredLeg(draft: Draft, bracket: Bracket, order: OrderRecord): Bracket {
  if (coverOf(bracket) > 0 && !Object.values(bracket.legs).some(Boolean)) {
    const message = "The session ended with the position open. Its exits go back when the next one opens.";
    draft.notify("exits_carried", { symbol: bracket.symbol }, message);
  }
  // A broker whose day ends before our timetable's would otherwise be asked again and again.
  const { day, prices } = draft.context.market;
  return order.day === day && prices(order.symbol).phase !== "closed" ? backOff(draft, bracket) : bracket;
}

/** Lets go of exits that have ended. One that the user cancelled stays off; a stop that the venue dropped is watched here. */
export function withEndedLegs(draft: Draft, before: Bracket): Bracket {
  let bracket = before;
  for (const role of ["target", "stop", "close"] as const) {
    const id = bracket.legs[role];
    if (!id || draft.account.working.has(id)) continue;
    const order = draft.find(id);
    bracket = { ...bracket, legs: { ...bracket.legs, [role]: undefined } };
    if (order?.status === "filled" || PASSING_REASONS.includes(order?.reasonCode)) continue;
    const isVenuesDoing = order?.status === "rejected" || order?.reasonCode === "venue";
    if (order?.reasonCode === "expired") bracket = withExpiredLeg(draft, bracket, order);
    else if (role === "target") bracket.isTargetOff = true;
    else if (role === "stop" && isVenuesDoing) bracket.isStopUnplaced = true;
    else if (isVenuesDoing) bracket = backOff(draft, bracket);
    else bracket = { ...bracket, isStopOff: true, isClosing: false };
  }
  return bracket;
}

/** Brings one exit to `wanted`, and answers the bracket as that leaves it. */
export function keepLeg(
  draft: Draft,
  bracket: Bracket,
  role: keyof Bracket["legs"],
  wanted: Amendment | undefined,
): Bracket {
  const order = draft.account.working.get(bracket.legs[role] ?? "");
  if (draft.context.blockedBy) return bracket;
  const mayAsk = !isBackingOff(draft, bracket);
  if (!wanted) {
    if (order && (mayAsk || !order.wasCancelRefused)) cancel(draft, order, "bracket");
    return bracket;
  }
  if (!order) {
    const type = role === "target" ? "limit" : role === "stop" ? "stop_limit" : "market";
    const validity = role === "close" ? "day" : bracket.validity;
    const terms: OrderTerms = {
      ...wanted,
      symbol: bracket.symbol,
      side: oppositeSide(bracket.side),
      type,
      validity,
    };
    const isTaken = role === "close" || phaseTakes(draft, terms);
    if (!mayAsk || !isTaken || venueReason(draft, terms, true)) return bracket;
    const leg = send(
      draft,
      newOrder(draft, draft.context.newId(), terms, { isExit: true, role, bracketId: bracket.id }),
    );
    return { ...bracket, legs: { ...bracket.legs, [role]: leg.id } };
  }
  const amendment = {
    ...(order.isTriggered ? { price: order.price, stopPrice: order.stopPrice } : wanted),
    qty: order.filledQty + wanted.qty,
  };
  const isSame = (["qty", "price", "stopPrice"] as const).every((part) => amendment[part] === order[part]);
  if (isSame || !mayAsk || order.isCancelling || order.amendment || role === "close") return bracket;
  if (!order.isSent) draft.update(order, amendment);
  else if (order.isAcknowledged) sendAmendment(draft, order, amendment);
  return bracket;
}

/** A venue that refuses to change or cancel an exit is not asked again at once. */
export function noteRefusal(draft: Draft, { bracketId = "" }: OrderRecord): void {
  const bracket = draft.account.brackets[bracketId];
  if (bracket) draft.setBracket(bracketId, backOff(draft, bracket));
}
