import { ApiError } from "@pregao/client";
import { describeInstrument, type Order, type OrderTerms } from "@pregao/core";
import { currentFormat, translator } from "../../i18n";
import { describeFailure } from "../../session";
import { texts } from "./texts";

export const t = translator(texts);

type Problem = keyof typeof texts.pt.problem;

/** A broken rule, a reason for rejection or a refusal's code, in the user's language. */
export function describeProblem(code: Problem, symbol = ""): string {
  const instrument = describeInstrument(symbol);
  return t(`problem.${code}`, {
    lot: instrument.lot,
    tick: currentFormat().price(instrument.tick, instrument),
  });
}

export function describeRefusal(error: unknown, symbol: string): string {
  if (!(error instanceof ApiError)) return t("noAnswer");
  return error.code in texts.pt.problem
    ? describeProblem(error.code as Problem, symbol)
    : describeFailure(error);
}

/** The broker's own words are shown as they came. */
export function describeReason({ reasonCode, rejectReason, symbol }: Order): string | undefined {
  if (reasonCode === "venue" && rejectReason) return rejectReason;
  return reasonCode && describeProblem(reasonCode, symbol);
}

/** Compra 100 PETR4 a 37,50 */
export function describeOrder({
  side,
  qty,
  symbol,
  price,
  stopPrice,
}: Omit<OrderTerms, "type" | "validity">): string {
  const format = currentFormat();
  const instrument = describeInstrument(symbol);
  const order = `${t(`side.${side}`)} ${format.quantity(qty)} ${symbol}`;
  if (price === undefined) return t("atMarket", { order });
  const prices = { price: format.averagePrice(price, instrument), stop: format.price(stopPrice, instrument) };
  return t(stopPrice === undefined ? "at" : "atStop", { order, ...prices });
}

/** C 100 or V 2, and nothing for no position. */
export const describeHolding = (qty: number): string | undefined =>
  qty === 0
    ? undefined
    : `${t(qty > 0 ? "letter.buy" : "letter.sell")} ${currentFormat().quantity(Math.abs(qty))}`;
