import { describeInstrument } from "../exchange";
import { SECOND_MS } from "../time";
import { type Price, roundToTick } from "../units";
import { type Amendment, type Bracket, type OrderRecord, Refusal } from "./account";
import { cancel, type InputOfType, newOrder, send, sendAmendment } from "./commands";
import { type Draft, positionSymbolOf } from "./draft";
import { type BracketTerms, type OrderTerms, oppositeSide, sideSign } from "./order";
import { openBracket, splitIntoLots } from "./protection";
import { breachRefusal } from "./reasons";
import { venueReason } from "./risk";

// Each input ends by comparing every bracket with the orders that it should have, and asking for the difference.

const DEFAULT_STOP_OFFSET_TICKS = 10;
/** A market order that the venue left resting is sent again after this long. */
const CHASE_INTERVAL_MS = SECOND_MS;
const LONGEST_RETRY_MS = 30 * SECOND_MS;

const coverOf = ({ enteredQty, exitedQty }: Bracket): number => Math.max(0, enteredQty - exitedQty);

/** Positive when `a` is on the profitable side of `b`. */
const gain = ({ side }: Bracket, a: Price, b: Price): number => (a - b) * sideSign(side);

function withStopAt(bracket: Bracket, stopPrice: Price): Bracket {
  const { tick } = describeInstrument(bracket.symbol);
  const offset = (bracket.terms.stopOffsetTicks ?? DEFAULT_STOP_OFFSET_TICKS) * tick * sideSign(bracket.side);
  return { ...bracket, stopPrice: Math.max(tick, stopPrice), stopLimit: Math.max(tick, stopPrice - offset) };
}

/** Exits are counted from the entry's average fill, until the user or the trail has moved them. */
function withPrices(draft: Draft, before: Bracket): Bracket {
  const { market } = draft.context;
  const { terms, symbol, side } = before;
  const { tick } = describeInstrument(symbol);
  const entry = roundToTick(before.enteredValue / before.enteredQty, tick);
  const away = (from: Price, ticks: number) => from + ticks * tick * sideSign(side);
  let bracket = before;

  if (bracket.pricedQty !== bracket.enteredQty) {
    const stopTicks = terms.stopTicks ?? terms.trailTicks;
    bracket = { ...bracket, pricedQty: bracket.enteredQty, mark: bracket.mark ?? market.mark };
    if (terms.targetTicks && !bracket.isTargetMoved)
      bracket.targetPrice = Math.max(tick, away(entry, terms.targetTicks));
    if (stopTicks && !bracket.isStopMoved) bracket = withStopAt(bracket, away(entry, -stopTicks));
  }

  const range =
    (terms.trailTicks || terms.breakevenTicks) && market.rangeSince(symbol, bracket.mark ?? market.mark);
  if (!range) return bracket;
  const best = roundToTick(side === "buy" ? range.high : range.low, tick);
  const hasBrokenEven = terms.breakevenTicks && gain(bracket, best, entry) >= terms.breakevenTicks * tick;
  for (const stop of [terms.trailTicks && away(best, -terms.trailTicks), hasBrokenEven && entry]) {
    const isTighter = stop && (bracket.stopPrice === undefined || gain(bracket, stop, bracket.stopPrice) > 0);
    if (isTighter && !bracket.isStopOff) bracket = { ...withStopAt(bracket, stop), isStopMoved: true };
  }
  return bracket;
}

function backOff(draft: Draft, bracket: Bracket): Bracket {
  const waitMs = Math.min(SECOND_MS * 2 ** bracket.failures, LONGEST_RETRY_MS);
  return { ...bracket, failures: bracket.failures + 1, retryAtMs: draft.context.market.nowMs + waitMs };
}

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
function withEndedLegs(draft: Draft, before: Bracket): Bracket {
  let bracket = before;
  for (const role of ["target", "stop", "close"] as const) {
    const id = bracket.legs[role];
    if (!id || draft.account.working.has(id)) continue;
    const order = draft.find(id);
    bracket = { ...bracket, legs: { ...bracket.legs, [role]: undefined } };
    const isPlacedAgain = order?.reasonCode === "bracket" || order?.reasonCode === "undelivered";
    if (order?.status === "filled" || isPlacedAgain) continue;
    const isVenuesDoing = order?.status === "rejected" || order?.reasonCode === "venue";
    if (order?.reasonCode === "expired") bracket = withExpiredLeg(draft, bracket, order);
    else if (role === "target") bracket.isTargetOff = true;
    else if (role === "stop" && isVenuesDoing) bracket.isStopUnplaced = true;
    else if (isVenuesDoing) bracket = backOff(draft, bracket);
    else bracket = { ...bracket, isStopOff: true, isClosing: false };
  }
  return bracket;
}

/** Whether the market is past the point where the stop should have got the user out. */
function isStopJumped(draft: Draft, bracket: Bracket, stop: OrderRecord | undefined): boolean {
  const { market } = draft.context;
  const { last, bid, ask } = market.prices(bracket.symbol);
  const { stopPrice, stopLimit } = bracket;
  if (
    market.isStale ||
    last === null ||
    stopPrice === undefined ||
    stopLimit === undefined ||
    bracket.isStopOff
  )
    return false;
  // A stop cannot be placed, or moved, to where the market already is.
  if (stop?.stopPrice !== stopPrice && !stop?.isTriggered) return gain(bracket, last, stopPrice) <= 0;
  if (bracket.terms.chase === false) return false;
  const reachable = stop?.isTriggered ? (bracket.side === "buy" ? bid : ask) : null;
  return (
    Math.min(
      gain(bracket, last, stop?.price ?? stopLimit),
      gain(bracket, reachable ?? last, stop?.price ?? stopLimit),
    ) < 0
  );
}

/** Brings one exit to `wanted`, and answers the bracket as that leaves it. */
function keepLeg(
  draft: Draft,
  bracket: Bracket,
  role: keyof Bracket["legs"],
  wanted: Amendment | undefined,
): Bracket {
  const order = draft.account.working.get(bracket.legs[role] ?? "");
  const mayAsk = draft.context.market.nowMs >= bracket.retryAtMs && !draft.context.blockedBy;
  if (!wanted) {
    if (order && !order.isCancelling && mayAsk) cancel(draft, order, "bracket");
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
    if (!mayAsk || venueReason(draft, terms, role === "close")) return bracket;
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

function advance(draft: Draft, before: Bracket): Bracket | undefined {
  let bracket = withEndedLegs(draft, before);
  const { lot } = describeInstrument(bracket.symbol);
  const qty = Math.floor(coverOf(bracket) / lot) * lot;
  const leg = (role: keyof Bracket["legs"]) => draft.account.working.get(bracket.legs[role] ?? "");

  if (qty === 0 && bracket.isClosing) bracket = { ...bracket, isClosing: false };
  if (qty > 0 && !bracket.isClosing) {
    bracket = withPrices(draft, bracket);
    if (isStopJumped(draft, bracket, leg("stop"))) {
      bracket = { ...bracket, isClosing: true };
      draft.notify(
        "stop_chased",
        bracket,
        "The market went past the stop, so the position is being closed at market.",
      );
    }
  }

  const { targetPrice, stopPrice, stopLimit, isClosing } = bracket;
  const isCovering = qty > 0 && !isClosing;
  const hasStop = isCovering && stopPrice !== undefined && !bracket.isStopOff && !bracket.isStopUnplaced;
  // The stop goes first, as it is the one that matters.
  bracket = keepLeg(draft, bracket, "stop", hasStop ? { qty, stopPrice, price: stopLimit } : undefined);
  bracket = keepLeg(
    draft,
    bracket,
    "target",
    isCovering && targetPrice && !bracket.isTargetOff ? { qty, price: targetPrice } : undefined,
  );

  const closing = leg("close");
  const isStuck =
    closing &&
    (draft.context.market.nowMs - closing.createdAt > CHASE_INTERVAL_MS ||
      closing.qty - closing.filledQty > qty);
  const mayClose = isClosing && !leg("stop") && !leg("target") && !isStuck;
  bracket = keepLeg(draft, bracket, "close", mayClose ? { qty } : undefined);

  const isWatching =
    isClosing ||
    (!bracket.isStopOff && (stopPrice !== undefined || bracket.terms.breakevenTicks !== undefined));
  const hasWork =
    (qty > 0 && (isWatching || (targetPrice && !bracket.isTargetOff))) ||
    leg("stop") ||
    leg("target") ||
    leg("close");
  return hasWork || draft.account.working.has(bracket.id) ? bracket : undefined;
}

/** Brackets never cover more than is held. Where the position shrank some other way, the newest give way. */
function trimToPositions(draft: Draft): void {
  const covered = new Map<string, number>();
  const closingFirst = Object.values(draft.account.brackets).sort(
    (a, b) => Number(b.isClosing) - Number(a.isClosing),
  );
  for (const bracket of closingFirst) {
    const symbol = positionSymbolOf(bracket.symbol);
    const key = `${symbol} ${bracket.side}`;
    const room = Math.max(0, draft.position(symbol).qty * sideSign(bracket.side) - (covered.get(key) ?? 0));
    const cover = Math.min(coverOf(bracket), room);
    covered.set(key, (covered.get(key) ?? 0) + cover);
    if (bracket.enteredQty - bracket.exitedQty !== cover)
      draft.setBracket(bracket.id, { ...bracket, exitedQty: bracket.enteredQty - cover });
  }
}

export function advanceBrackets(draft: Draft): void {
  trimToPositions(draft);
  for (const bracket of Object.values(draft.account.brackets)) {
    // Zero position and Reverse close what a bracket covered. An excess that came later waits for them to end.
    const waiting = bracket.isClosing ? withEndedLegs(draft, bracket) : undefined;
    const next = draft.account.exits[positionSymbolOf(bracket.symbol)] ? waiting : advance(draft, bracket);
    if (next !== bracket) draft.setBracket(bracket.id, next);
  }
}

/** A venue that refuses to change or cancel an exit is not asked again at once. */
export function noteRefusal(draft: Draft, { bracketId = "" }: OrderRecord): void {
  const bracket = draft.account.brackets[bracketId];
  if (bracket) draft.setBracket(bracketId, backOff(draft, bracket));
}

/** Exits for the whole of an open position, counted from its average price. */
export function bracketsForPosition(draft: Draft, symbol: string, terms: BracketTerms): Bracket[] {
  const { qty: heldQty, cost } = draft.position(symbol);
  const side = heldQty > 0 ? "buy" : "sell";
  return splitIntoLots(symbol, Math.abs(heldQty)).map((lots) =>
    withPrices(draft, {
      ...openBracket(draft.context.newId(), { ...lots, side, validity: "day" }, terms),
      enteredQty: lots.qty,
      enteredValue: (cost / heldQty) * lots.qty,
    }),
  );
}

/** Gives an open position exits, counted from its average price, in place of any that it had. */
export function protect(draft: Draft, { symbol: named, terms }: InputOfType<"protect">): void {
  const symbol = positionSymbolOf(named);
  if (draft.position(symbol).qty === 0 || draft.account.exits[symbol])
    throw new Refusal("conflict", "no_position", "There is no open position to protect.");

  for (const old of Object.values(draft.account.brackets)) {
    if (positionSymbolOf(old.symbol) === symbol)
      draft.setBracket(old.id, { ...old, exitedQty: old.enteredQty });
  }
  for (const bracket of bracketsForPosition(draft, symbol, terms)) {
    if (isStopJumped(draft, bracket, undefined))
      throw breachRefusal({ field: "stopPrice", code: "stop_side" }, describeInstrument(symbol));
    draft.setBracket(bracket.id, bracket);
  }
}
