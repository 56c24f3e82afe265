import { describeInstrument, isExpired } from "../exchange";
import { roundToTick } from "../units";
import type { OrderRecord } from "./account";
import { newOrder, send } from "./commands";
import type { Draft } from "./draft";
import type { InputOfType } from "./inputs";
import { averagePrice } from "./position";
import { applyReport } from "./reports";
import { phaseTakes, venueReason } from "./risk";

/** A carried position keeps its cost. Day orders end, and so do orders in a contract that has expired. */
export function rollDay(draft: Draft): void {
  const { day } = draft.context.market;
  const open = Object.values(draft.account.positions).filter(({ qty }) => qty !== 0);
  const carried = Object.fromEntries(
    open.map((position) => [
      position.symbol,
      { ...position, realizedDayPnl: 0, dayFees: 0, previousClose: undefined },
    ]),
  );
  draft.account = { ...draft.account, day, carried, positions: carried, exits: {}, lock: undefined };
  draft.isRenewed = true;
  for (const order of draft.workingOrders()) {
    const isContractOver = isExpired(describeInstrument(order.symbol), day);
    if (order.validity === "gtc" && !isContractOver) continue;
    const ended = draft.finish(order, "cancelled", order.validity === "day" ? "expired" : "expired_contract");
    // The broker never reported this expiry, so make sure that it is not still working the order.
    if (order.mode === "real" && order.isSent) draft.request("cancel", ended, {});
  }
  for (const { id, symbol } of Object.values(draft.account.brackets)) {
    if (isExpired(describeInstrument(symbol), day)) draft.setBracket(id, undefined);
  }
}

/** The exchange settles an expired future in cash. Here that is a closing order which no venue is asked to fill. */
export function settleExpired(draft: Draft, { symbol, price: lastPrice }: InputOfType<"settle">): void {
  const instrument = describeInstrument(symbol);
  const position = draft.position(symbol);
  if (position.qty === 0 || !isExpired(instrument, draft.account.day)) return;
  const price = lastPrice ?? roundToTick(averagePrice(position), instrument.tick);
  // What it made or lost belongs to earlier days, so none of it counts against today's limits.
  const carried = { ...draft.account.carried, [symbol]: { ...position, previousClose: price } };
  draft.account = { ...draft.account, carried };

  const [side, qty] = [position.qty > 0 ? "sell" : "buy", Math.abs(position.qty)] as const;
  const terms = { symbol, side, qty, type: "market", validity: "day" } as const;
  const facts = { isExit: true, role: "close", reasonCode: "expired_contract" } as const;
  const { id } = draft.update(newOrder(draft, draft.context.newId(), terms, facts));
  applyReport(draft, id, { type: "filled", fillId: id, price, qty });
  draft.notify(
    "contract_settled",
    { id, symbol },
    "The contract expired, and was settled at its last price.",
  );
}

/** A broker reports its own expiries, since a closing call may overrun the timetable. */
function hasMetTheClose({ context: { market } }: Draft, order: OrderRecord): boolean {
  if (order.mode !== "sim" || order.validity !== "day" || market.nowMs < order.createdAt) return false;
  return market.prices(order.symbol).phase === "closed";
}

const mayRelease = (draft: Draft, order: OrderRecord): boolean =>
  (order.isExit || !draft.context.isHalted) &&
  phaseTakes(draft, order) &&
  !venueReason(draft, order, order.isExit);

/** Expires day orders at the close, and sends held ones as soon as the session takes their type. */
export function followSession(draft: Draft): void {
  for (const order of draft.workingOrders()) {
    if (hasMetTheClose(draft, order)) draft.finish(order, "cancelled", "expired");
    else if (order.isHeld && mayRelease(draft, order)) send(draft, order);
  }
}
