import { describeInstrument, INSTRUMENT_CLASSES } from "../exchange";
import { brasilia, type EpochMs, SECOND_MS } from "../time";
import type { Money, Price } from "../units";
import { type Account, hasAnythingOpen, type Limits, type LockReason, type OrderRecord } from "./account";
import { cancel } from "./commands";
import type { Draft } from "./draft";
import { canFlatten, startExit } from "./exits";
import { sideSign } from "./order";
import { Refusal } from "./outcome";
import { openPnl, type Position } from "./position";
import { limitReason, onlyReduces } from "./risk";

/** How long a flatten that the venue refused is left before it is tried again. */
const FLATTEN_RETRY_MS = 5 * SECOND_MS;

const LOCK_TEXTS: Record<LockReason, string> = {
  daily_loss: "The daily loss limit was reached.",
  daily_goal: "The daily goal was reached.",
  flatten_at: "It is time to flatten.",
};

/** A feed may price only a share's fractional book. */
const priceOf = ({ context: { market } }: Draft, symbol: string, which: "last" | "previousClose") =>
  market.prices(symbol)[which] ?? market.prices(`${symbol}F`)[which] ?? undefined;

const openPnlAt = (position: Position, price: Price | undefined): Money =>
  price === undefined ? 0 : openPnl(position, describeInstrument(position.symbol), price);

/** Where the feed does not tell the previous close, a carried position's day begins at the first price seen. */
function markCarried(draft: Draft): void {
  for (const position of Object.values(draft.account.carried)) {
    if (position.previousClose !== undefined) continue;
    const { symbol } = position;
    const previousClose = priceOf(draft, symbol, "previousClose") ?? priceOf(draft, symbol, "last");
    if (previousClose === undefined) continue;
    const carried = { ...draft.account.carried, [symbol]: { ...position, previousClose } };
    draft.account = { ...draft.account, carried };
  }
}

/** Realised plus open, before fees, less what carried positions had made or lost before today. */
function dayResult(draft: Draft): Money {
  let total = 0;
  for (const position of Object.values(draft.account.positions)) {
    const carried = draft.account.carried[position.symbol];
    const last = priceOf(draft, position.symbol, "last") ?? carried?.previousClose;
    total += position.realizedDayPnl + openPnlAt(position, last);
    if (carried) total -= openPnlAt(carried, carried.previousClose);
  }
  return total;
}

const flattenTimeOf = ({ limits, day }: Account): EpochMs =>
  limits.flattenAt ? brasilia.instant(day, limits.flattenAt) : Number.POSITIVE_INFINITY;

/**
 * From when a price or the time of day can move an account that gets no other input, until its day ends. With
 * nothing open its result stands still, so only its time to flatten is left.
 */
export function guardedFromMs(account: Account): EpochMs {
  const { brackets, limits, carried, exits, lock } = account;
  if (Object.keys(brackets).length + Object.keys(exits).length > 0) return 0;
  if (Object.keys(limits).length === 0) return Number.POSITIVE_INFINITY;
  const hasOpen =
    hasAnythingOpen(account) ||
    Object.values(carried).some(({ previousClose }) => previousClose === undefined);
  if (hasOpen) return 0;
  return lock ? Number.POSITIVE_INFINITY : flattenTimeOf(account);
}

function reachedLimit(draft: Draft): LockReason | undefined {
  const { limits, positions } = draft.account;
  if (draft.context.market.nowMs >= flattenTimeOf(draft.account)) return "flatten_at";
  if (!limits.dailyLoss && !limits.dailyGoal) return undefined;
  const { prices } = draft.context.market;
  if (Object.values(positions).some(({ symbol, qty }) => qty !== 0 && prices(symbol).isCatchingUp))
    return undefined;
  const result = dayResult(draft);
  if (limits.dailyLoss && result <= -limits.dailyLoss) return "daily_loss";
  return limits.dailyGoal && result >= limits.dailyGoal ? "daily_goal" : undefined;
}

/** An order that was an exit when it was placed may have outlived its position. */
const addsRisk = (draft: Draft, order: OrderRecord): boolean =>
  !order.role && !(order.isExit && onlyReduces(draft, order));

/** An exit skipped the halt and the cap, so it faces them once there is nothing left for it to close. */
export function recheckOutlivedExits(draft: Draft): void {
  if (draft.fills.length === 0) return;
  for (const order of draft.workingOrders()) {
    if (!order.isExit || order.role) continue;
    const instrument = describeInstrument(order.symbol);
    if (draft.position(instrument.positionSymbol).qty * sideSign(order.side) < 0) continue;
    const reason = limitReason(draft, order, instrument);
    if (reason) cancel(draft, order, reason);
  }
}

/** Locks an account that has reached a limit, and keeps a locked one flat. */
export function enforceLimits(draft: Draft): void {
  const { nowMs } = draft.context.market;
  markCarried(draft);
  if (!draft.account.lock) {
    const reason = reachedLimit(draft);
    if (!reason) return;
    draft.account = { ...draft.account, lock: { reason, retryAtMs: 0 } };
    draft.isRenewed = true;
    draft.notify(reason, { symbol: "" }, `${LOCK_TEXTS[reason]} New risk is locked until the next session.`);
  }

  const { lock, positions, exits } = draft.account;
  if (!lock || nowMs < lock.retryAtMs) return;
  const entries = draft.workingOrders().filter((order) => !order.isCancelling && addsRisk(draft, order));
  const held = Object.values(positions).filter(
    ({ symbol, qty }) => qty !== 0 && exits[symbol]?.kind !== "flatten" && canFlatten(draft, symbol),
  );
  if (entries.length + held.length === 0) return;
  draft.account = { ...draft.account, lock: { ...lock, retryAtMs: nowMs + FLATTEN_RETRY_MS } };
  for (const order of entries) cancel(draft, order, "locked");
  for (const { symbol } of held)
    startExit(draft, { type: "exit", kind: "flatten", symbol, clientId: draft.context.newId() });
}

const figuresOf = ({ dailyLoss, dailyGoal, flattenAt, positionCaps }: Limits) => [
  dailyLoss,
  dailyGoal,
  flattenAt,
  ...INSTRUMENT_CLASSES.map((name) => positionCaps?.[name]),
];

export function setLimits(draft: Draft, limits: Limits): void {
  const next = figuresOf(limits);
  const isLooser = figuresOf(draft.account.limits).some(
    (old, at) => old !== undefined && (next[at] === undefined || next[at] > old),
  );
  if (draft.account.lock && isLooser) {
    throw new Refusal(
      "conflict",
      "limits_locked",
      "A limit was reached today, so none can be loosened until the next session.",
    );
  }
  draft.account = { ...draft.account, limits };
}
