import type { Ticket } from "@pregao/client";
import { checkOrderRules, type RuleBreach } from "@pregao/core";
import { useFormat } from "../../i18n";
import { useMode, useTerminal } from "../../session";
import { useCell, useSelected } from "../../state/cell";
import { useInstrument } from "../instrument/context";
import { describeProblem, limitOfStop, priceIn } from "../ticket";
import { BLANK_FORM, type OrderForm } from "./order-form";

/** What is typed on the TradePad, the ticket that it makes, and the rules that it breaks. */
export function useOrderForm() {
  const format = useFormat();
  const mode = useMode();
  const { traded, qty, orderForms } = useInstrument();
  const { symbol } = traded;
  const form = useCell(orderForms)[symbol] ?? BLANK_FORM;
  const { side, type, validity } = form;
  const isStop = type === "stop_limit";
  // Only a stop's rules depend on the last price.
  const last = useSelected(useTerminal().market.quote(symbol), (quote) => (isStop && quote?.last) || null);

  const stopPrice = isStop ? priceIn(form.stopText, traded) : undefined;
  const usualLimit = stopPrice ? format.price(limitOfStop(side, stopPrice, traded), traded) : "";
  const limitText = isStop ? (form.stopLimitText ?? usualLimit) : form.priceText;
  const price = type === "market" ? undefined : priceIn(limitText, traded);
  const ticket: Ticket = { mode, symbol, side, type, qty, price, stopPrice, validity };
  const breaches = checkOrderRules(ticket, traded, last);
  const change = (part: Partial<OrderForm>) =>
    orderForms.set({ ...orderForms.get(), [symbol]: { ...form, ...part } });

  return {
    form,
    change,
    limitText,
    setLimitText: (text: string) => change(isStop ? { stopLimitText: text } : { priceText: text }),
    ticket: breaches.length === 0 ? ticket : undefined,
    errorAt(field: RuleBreach["field"]) {
      const code = breaches.find((breach) => breach.field === field)?.code;
      return code && (form.wasTried || code !== "price_required") ? describeProblem(code, symbol) : undefined;
    },
  };
}
