import { describeInstrument } from "../exchange";
import { SECOND_MS } from "../time";
import type { Amendment, Bracket, FillRecord, OrderRecord } from "./account";
import { type Draft, positionSymbolOf } from "./draft";
import { type BracketTerms, type OrderTerms, oppositeSide, sideSign } from "./order";

// How orders and fills tell brackets what has happened. `brackets.ts` acts on it.

/** A market order that the venue left resting is sent again after this long. */
export const CHASE_INTERVAL_MS = SECOND_MS;

export const coverOf = ({ enteredQty, exitedQty }: Bracket): number => Math.max(0, enteredQty - exitedQty);

/** 150 shares trade as 100 and, in the fractional book, 50. */
export function splitIntoLots(symbol: string, qty: number): { symbol: string; qty: number }[] {
  const instrument = describeInstrument(symbol);
  const oddQty = instrument.class === "share" ? qty % instrument.lot : 0;
  return [
    { symbol, qty: qty - oddQty },
    { symbol: `${symbol}F`, qty: oddQty },
  ].filter((part) => part.qty > 0);
}

export const openBracket = (
  id: string,
  { symbol, side, validity }: Pick<OrderTerms, "symbol" | "side" | "validity">,
  terms: BracketTerms,
): Bracket => ({
  id,
  symbol,
  side,
  validity,
  terms,
  enteredQty: 0,
  enteredValue: 0,
  exitedQty: 0,
  pricedQty: 0,
  legs: {},
  isClosing: false,
  failures: 0,
  retryAtMs: 0,
});

/** Called once the position includes the fill. */
export function countFill(draft: Draft, order: OrderRecord, { price, qty }: FillRecord): void {
  if (order.bracket) {
    // The entry may fill after it was cancelled, by when its bracket has gone.
    const bracket = draft.account.brackets[order.id] ?? openBracket(order.id, order, order.bracket);
    draft.setBracket(order.id, {
      ...bracket,
      enteredQty: bracket.enteredQty + qty,
      enteredValue: bracket.enteredValue + price * qty,
    });
  }
  if (!order.role) return;
  const bracket = draft.account.brackets[order.bracketId ?? ""];
  if (bracket) draft.setBracket(bracket.id, { ...bracket, exitedQty: bracket.exitedQty + qty });

  // An exit only ever reduces. What two of them overshot in a race is closed at once.
  const symbol = positionSymbolOf(order.symbol);
  const excessQty = Math.min(qty, draft.position(symbol).qty * sideSign(order.side));
  if (excessQty <= 0) return;
  draft.notify("excess_closed", order, "Two exits filled at once, so the excess is being closed at market.");
  for (const part of splitIntoLots(symbol, excessQty)) {
    const excess = openBracket(draft.context.newId(), { ...part, side: order.side, validity: "day" }, {});
    draft.setBracket(excess.id, { ...excess, enteredQty: part.qty, isClosing: true });
  }
}

/** The user's own stop, once Zero position or Reverse has cancelled it, lives on as a bracket in case the close fails. */
export function adoptStop(draft: Draft, cancelled: OrderRecord): void {
  const { type, role, reasonCode, stopPrice, price } = cancelled;
  const symbol = positionSymbolOf(cancelled.symbol);
  if (type !== "stop_limit" || role || reasonCode !== "flattened" || !draft.account.exits[symbol]) return;
  const side = oppositeSide(cancelled.side);
  const position = draft.position(symbol);
  if (position.qty * sideSign(side) <= 0) return;
  const qty = cancelled.qty - cancelled.filledQty;
  const id = draft.context.newId();
  draft.setBracket(id, {
    ...openBracket(id, { ...cancelled, side }, {}),
    enteredQty: qty,
    enteredValue: (position.cost / position.qty) * qty,
    pricedQty: qty,
    stopPrice,
    stopLimit: price,
  });
}

/** The user has moved an exit, so it stays where they put it, and a trail starts afresh from here. */
export function pinExit(
  draft: Draft,
  { bracketId = "", role }: OrderRecord,
  { price, stopPrice }: Amendment,
): void {
  const bracket = draft.account.brackets[bracketId];
  if (!bracket) return;
  const moved: Partial<Bracket> =
    role === "target"
      ? { targetPrice: price, isTargetMoved: true }
      : { stopPrice, stopLimit: price, isStopMoved: true, mark: undefined };
  draft.setBracket(bracketId, { ...bracket, ...moved });
}
