import type { ChartEvent, PriceLine } from "@pregao/chart";
import { listAlerts } from "@pregao/protocol";
import { useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { useTexts } from "../../../i18n";
import { usePractice, useSession } from "../../../session";
import { useTheme } from "../../../ui";
import { ALERTS_QUERY, useAlertActions } from "../../price-alerts/use-alerts";
import { texts } from "../texts";

/** The symbol's price alerts as lines. They belong to the shared market, so a replay shows none. */
export function useAlertLines(symbol: string) {
  const t = useTexts(texts);
  const { colours } = useTheme();
  const { live } = useSession();
  const isReplay = Boolean(usePractice());
  const { addAtPrice, remove } = useAlertActions();
  const { data: alerts } = useQuery({ ...ALERTS_QUERY, queryFn: () => live.api.call(listAlerts) });
  /** The last move to have been answered. Lines are sent again after it, which returns a refused one. */
  const [settled, setSettled] = useState<ChartEvent>();

  const { lines } = useMemo(
    () => ({
      settled,
      lines: (isReplay ? [] : (alerts ?? [])).flatMap(({ id, condition }): PriceLine[] => {
        if (condition.kind === "largeTrade" || condition.symbol !== symbol) return [];
        const label = t("trading.alert");
        return [
          { id, kind: "order", price: condition.price, label, color: colours.warning, isEditable: true },
        ];
      }),
    }),
    [alerts, isReplay, symbol, colours, t, settled],
  );

  async function handle(event: ChartEvent) {
    if (!("id" in event) || !lines.some(({ id }) => id === event.id)) return;
    // The old alert goes only once the new one exists.
    if (event.type === "orderCancelled" || (await addAtPrice(symbol, event.price))) await remove(event.id);
    setSettled(event);
  }

  return { lines, handle };
}
