import type { AccountNews } from "@pregao/client";
import type { Mode } from "@pregao/core";
import { useEffect } from "react";
import { haptics } from "../../platform";
import { useSession } from "../../session";
import { toast } from "../../ui";
import { describeOrder, describeReason, t } from "./words";

type Notice = Parameters<typeof toast>[0] & { tone: "success" | "warning" | "error" };

function noticeOf(news: AccountNews): Notice | undefined {
  if (news.t === "notice") {
    const body = news.code === "stop_jumped" ? t("notice.stop_jumped_hint") : news.message;
    return { tone: "warning", title: t(`notice.${news.code}`, { symbol: news.symbol }), body };
  }
  const { order } = news;
  if (news.t === "filled") {
    const body = describeOrder({ ...order, qty: news.qty, price: news.price, stopPrice: undefined });
    return { tone: "success", title: t(order.status === "filled" ? "filled" : "partlyFilled"), body };
  }
  // The user asked for these cancellations, and the fill that follows is the news.
  if (order.reasonCode === "flattened") return undefined;
  const title = `${t(news.t)}: ${describeOrder(order)}`;
  return { tone: news.t === "rejected" ? "error" : "warning", title, body: describeReason(order) };
}

const modeOf = (news: AccountNews): Mode => (news.t === "notice" ? news.mode : news.order.mode);

/** Tells of fills, rejections and warnings on any screen, naming the account when it is not the one shown. */
export function useAccountToasts(): void {
  const session = useSession();
  useEffect(
    () =>
      session.terminal.accounts.onNews((news) => {
        const notice = noticeOf(news);
        if (!notice) return;
        const mode = modeOf(news);
        haptics[notice.tone]();
        toast(
          mode === session.mode.get()
            ? notice
            : { ...notice, title: `${notice.title} (${t(`mode.${mode}`)})` },
        );
      }),
    [session],
  );
}
