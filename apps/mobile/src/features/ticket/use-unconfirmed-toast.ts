import { useEffect } from "react";
import { haptics } from "../../platform";
import { useTerminal } from "../../session";
import { toast } from "../../ui";
import { describeOrder, t } from "./words";

/** Warns once of each order whose answer is overdue, before the user sends it again. */
export function useUnconfirmedToast(): void {
  const { unanswered } = useTerminal().desk;
  useEffect(() => {
    let told: string[] = [];
    return unanswered.subscribe(() => {
      const overdue = unanswered.get().filter((ticket) => ticket.isUnconfirmed);
      for (const ticket of overdue.filter(({ clientId }) => !told.includes(clientId))) {
        haptics.warning();
        const title = `${t("unconfirmed")}: ${describeOrder(ticket)}`;
        toast({ tone: "warning", title, body: t("unconfirmedHint") });
      }
      told = overdue.map(({ clientId }) => clientId);
    });
  }, [unanswered]);
}
