import type { AccountNews, Terminal } from "@pregao/client";
import type { Mode } from "@pregao/core";
import { useEffect } from "react";
import { haptics } from "../../platform";
import { usePractice, useSession } from "../../session";
import { toast } from "../../ui";
import { describeOrder, describeReason, t } from "./words";

type Notice = Parameters<typeof toast>[0] & { tone: "success" | "warning" | "error" };

function noticeOf(news: AccountNews): Notice | undefined {
  if (news.t === "notice") {
    // A refusal comes in the broker's own words, and the rest are said here in the user's language.
    const hint =
      news.code === "stop_jumped"
        ? t("notice.stop_jumped_hint")
        : news.symbol
          ? undefined
          : t("problem.locked");
    const body = news.code.endsWith("_refused") ? news.message : hint;
    return { tone: "warning", title: t(`notice.${news.code}`, { symbol: news.symbol }), body };
  }
  const { order } = news;
  if (news.t === "filled") {
    const body = describeOrder({ ...order, qty: news.qty, price: news.price, stopPrice: undefined });
    return {
      tone: "success",
      title: `${order.role ? `${t(`role.${order.role}`)} · ` : ""}${t(order.status === "filled" ? "filled" : "partlyFilled")}`,
      body,
    };
  }
  // These are steps of something else, which is told itself.
  if (news.t === "ended" && ["flattened", "bracket", "locked"].includes(order.reasonCode ?? ""))
    return undefined;
  const title = `${t(news.t)}: ${describeOrder(order)}`;
  return { tone: news.t === "rejected" ? "error" : "warning", title, body: describeReason(order) };
}

const modeOf = (news: AccountNews): Mode => (news.t === "notice" ? news.mode : news.order.mode);

/** Tells of fills, rejections and warnings on any screen, naming the account when it is not the one shown. */
export function useAccountToasts(): void {
  const session = useSession();
  const replay = usePractice()?.terminal;
  useEffect(() => {
    function tell(news: AccountNews, terminal: Terminal) {
      const notice = noticeOf(news);
      if (!notice) return;
      const mode = modeOf(news);
      const isShown = mode === session.mode.get() && terminal === session.terminal;
      haptics[notice.tone]();
      const title = isShown ? notice.title : `${notice.title} (${t(`mode.${mode}`)})`;
      toast({ ...notice, title, lingers: notice.tone !== "success" });
    }
    const stops = [session.live, replay].map((terminal) =>
      terminal?.accounts.onNews((news) => tell(news, terminal)),
    );
    return () => {
      for (const stop of stops) stop?.();
    };
  }, [session, replay]);
}
