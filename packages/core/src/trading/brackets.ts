import { describeInstrument } from "../exchange";
import type { Bracket } from "./account";
import { keepLeg, withEndedLegs } from "./bracket-legs";
import { isStopJumped, withPrices } from "./bracket-prices";
import { type Draft, positionSymbolOf } from "./draft";
import type { InputOfType } from "./inputs";
import { type BracketTerms, sideSign } from "./order";
import { Refusal } from "./outcome";
import { CHASE_INTERVAL_MS, coverOf, openBracket, splitIntoLots } from "./protection";
import { breachRefusal } from "./reasons";

// Each input ends by comparing every bracket with the orders that it should have, and asking for the difference.

function advance(draft: Draft, before: Bracket): Bracket | undefined {
  let bracket = withEndedLegs(draft, before);
  const { lot } = describeInstrument(bracket.symbol);
  const qty = Math.floor(coverOf(bracket) / lot) * lot;
  const leg = (role: keyof Bracket["legs"]) => draft.account.working.get(bracket.legs[role] ?? "");

  if (qty === 0 && bracket.isClosing) bracket = { ...bracket, isClosing: false };
  if (qty > 0 && !bracket.isClosing) {
    bracket = withPrices(draft, bracket);
    if (isStopJumped(draft, bracket, leg("stop"))) {
      bracket = { ...bracket, isClosing: true, failures: 0, retryAtMs: 0 };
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

/** An odd lot that is left of a round one gets exits of its own, in the fractional book. */
function shrink(draft: Draft, bracket: Bracket, cover: number): void {
  const { enteredQty, enteredValue, pricedQty } = bracket;
  const { lot, class: instrumentClass } = describeInstrument(bracket.symbol);
  const oddQty = instrumentClass === "share" ? cover % lot : 0;
  draft.setBracket(bracket.id, { ...bracket, exitedQty: enteredQty - cover + oddQty });
  if (oddQty === 0) return;
  const id = draft.context.newId();
  draft.setBracket(id, {
    ...bracket,
    id,
    symbol: `${bracket.symbol}F`,
    legs: {},
    enteredQty: oddQty,
    enteredValue: (enteredValue / enteredQty) * oddQty,
    exitedQty: 0,
    pricedQty: pricedQty === enteredQty ? oddQty : 0,
  });
}

const urgency = ({ isClosing, stopPrice, isStopOff }: Bracket): number =>
  isClosing ? 2 : Number(stopPrice !== undefined && !isStopOff);

/** Brackets never cover more than is held. Those with no stop give way first, and then the newest. */
function trimToPositions(draft: Draft): void {
  const covered = new Map<string, number>();
  for (const bracket of Object.values(draft.account.brackets).sort((a, b) => urgency(b) - urgency(a))) {
    const symbol = positionSymbolOf(bracket.symbol);
    const key = `${symbol} ${bracket.side}`;
    const room = Math.max(0, draft.position(symbol).qty * sideSign(bracket.side) - (covered.get(key) ?? 0));
    const cover = Math.min(coverOf(bracket), room);
    covered.set(key, (covered.get(key) ?? 0) + cover);
    if (bracket.enteredQty - bracket.exitedQty !== cover) shrink(draft, bracket, cover);
  }
}

export function advanceBrackets(draft: Draft): void {
  trimToPositions(draft);
  for (const bracket of Object.values(draft.account.brackets)) {
    // A bracket waits out Zero position and Reverse, and protects whatever they fail to close.
    const isWaiting = positionSymbolOf(bracket.symbol) in draft.account.exits;
    const next = isWaiting ? withEndedLegs(draft, bracket) : advance(draft, bracket);
    if (next !== bracket) draft.setBracket(bracket.id, next);
  }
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
