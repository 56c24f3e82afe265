import { describeInstrument } from "../exchange";
import { type Price, roundToTick } from "../units";
import type { Bracket, OrderRecord } from "./account";
import type { Draft } from "./draft";
import { sideSign } from "./order";

// Where a bracket's exits belong, and whether the market has passed them.

const DEFAULT_STOP_OFFSET_TICKS = 10;

/** Positive when `a` is on the profitable side of `b`. */
const gain = ({ side }: Bracket, a: Price, b: Price): number => (a - b) * sideSign(side);

function withStopAt(bracket: Bracket, stopPrice: Price): Bracket {
  const { tick } = describeInstrument(bracket.symbol);
  const offset = (bracket.terms.stopOffsetTicks ?? DEFAULT_STOP_OFFSET_TICKS) * tick * sideSign(bracket.side);
  return { ...bracket, stopPrice: Math.max(tick, stopPrice), stopLimit: Math.max(tick, stopPrice - offset) };
}

/** Exits are counted from the entry's average fill, until the user or the trail has moved them. */
export function withPrices(draft: Draft, before: Bracket): Bracket {
  const { market } = draft.context;
  const { terms, symbol, side } = before;
  const { tick } = describeInstrument(symbol);
  const entry = roundToTick(before.enteredValue / before.enteredQty, tick);
  const away = (from: Price, ticks: number) => from + ticks * tick * sideSign(side);
  let bracket = before;

  if (bracket.pricedQty !== bracket.enteredQty) {
    const stopTicks = terms.stopTicks ?? terms.trailTicks;
    bracket = { ...bracket, pricedQty: bracket.enteredQty };
    if (terms.targetTicks && !bracket.isTargetMoved)
      bracket.targetPrice = Math.max(tick, away(entry, terms.targetTicks));
    if (stopTicks && !bracket.isStopMoved) bracket = withStopAt(bracket, away(entry, -stopTicks));
  }

  // The trades with which a feed catches up may be from before the entry.
  if (!(terms.trailTicks || terms.breakevenTicks) || draft.isBlindTo(symbol)) return bracket;
  const { mark = market.mark } = bracket;
  if (mark !== bracket.mark) bracket = { ...bracket, mark };
  const range = market.rangeSince(symbol, mark);
  if (!range) return bracket;
  const best = roundToTick(side === "buy" ? range.high : range.low, tick);
  const hasBrokenEven = terms.breakevenTicks && gain(bracket, best, entry) >= terms.breakevenTicks * tick;
  for (const stop of [terms.trailTicks && away(best, -terms.trailTicks), hasBrokenEven && entry]) {
    const isTighter = stop && (bracket.stopPrice === undefined || gain(bracket, stop, bracket.stopPrice) > 0);
    if (isTighter && !bracket.isStopOff) bracket = { ...withStopAt(bracket, stop), isStopMoved: true };
  }
  return bracket;
}

/** Whether the market is past the point where the stop should have got the user out. */
export function isStopJumped(draft: Draft, bracket: Bracket, stop: OrderRecord | undefined): boolean {
  const { symbol, stopPrice, stopLimit, isStopOff } = bracket;
  const { last, bid, ask } = draft.context.market.prices(symbol);
  if (stopPrice === undefined || stopLimit === undefined || isStopOff) return false;
  if (last === null || draft.isBlindTo(symbol)) return false;
  // A stop cannot be placed, or moved, to where the market already is.
  if (stop?.stopPrice !== stopPrice && !stop?.isTriggered) return gain(bracket, last, stopPrice) <= 0;
  if (bracket.terms.chase === false) return false;
  const reachable = stop?.isTriggered ? (bracket.side === "buy" ? bid : ask) : null;
  return [last, reachable ?? last].some((price) => gain(bracket, price, stop?.price ?? stopLimit) < 0);
}
