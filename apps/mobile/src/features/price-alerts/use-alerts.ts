import { describeInstrument, type Price } from "@pregao/core";
import { type AlertCondition, alertEventSchema, createAlert, deleteAlert } from "@pregao/protocol";
import { useEffect } from "react";
import { currentFormat, translator } from "../../i18n";
import { haptics } from "../../platform";
import { showFailure, useSession } from "../../session";
import { toast } from "../../ui";
import { texts } from "./texts";

const t = translator(texts);

export const ALERTS_QUERY = { queryKey: ["alerts"] };

export function describeAlert(
  tense: "condition" | "fired",
  condition: AlertCondition & { price?: Price; qty?: number },
): string {
  const { kind, symbol, price, qty = 0 } = condition;
  const format = currentFormat();
  return t(`${tense}.${kind}`, {
    symbol,
    price: format.price(price, describeInstrument(symbol)),
    qty: format.quantity(qty),
  });
}

/** Alerts always belong to the shared market, even during a replay. */
export function useAlertActions() {
  const { live, queries } = useSession();
  async function saving(call: Promise<unknown>, notice?: Parameters<typeof toast>[0]): Promise<boolean> {
    try {
      await call;
      if (notice) toast(notice);
      return true;
    } catch (error) {
      showFailure(t("failed"), error);
      return false;
    } finally {
      await queries.invalidateQueries(ALERTS_QUERY);
    }
  }
  const add = (body: AlertCondition) =>
    saving(live.api.call(createAlert, { body }), {
      title: t("created"),
      body: describeAlert("condition", body),
    });
  return {
    add,
    addAtPrice: (symbol: string, price: Price) =>
      add({ kind: price >= (live.market.quote(symbol).get()?.last ?? 0) ? "above" : "below", symbol, price }),
    remove: (id: string) => saving(live.api.call(deleteAlert, { params: { id } })),
  };
}

export function useAlertToasts(): void {
  const { live, queries } = useSession();
  useEffect(
    () =>
      live.connection.onMessage((message) => {
        if (message.t !== "alert") return;
        const { condition, price, qty } = alertEventSchema.parse(message);
        haptics.warning();
        toast({ tone: "warning", title: describeAlert("fired", { ...condition, price, qty }) });
        void queries.invalidateQueries(ALERTS_QUERY);
      }),
    [live, queries],
  );
}
