import { brasilia, MINUTE_MS, SECOND_MS } from "@pregao/core";
import { EVENT_NOTICE_MS, listEvents } from "@pregao/protocol";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { currentFormat, translator, useLanguage } from "../../i18n";
import { haptics } from "../../platform";
import { useSession, useSettings } from "../../session";
import { useSelected } from "../../state/cell";
import { toast } from "../../ui";
import { texts } from "./texts";

const t = translator(texts);

/** With alerts on, warns of each high-importance event as a push would, so that a lost push loses nothing. */
export function useEventToasts(): void {
  const { api, connection } = useSession().live;
  const { pushAlerts } = useSettings();
  const lang = useLanguage();
  const date = useSelected(connection.state, () => {
    const nowMs = connection.marketNowMs();
    return pushAlerts && nowMs !== undefined ? brasilia.date(nowMs) : "";
  });
  const { data: events } = useQuery({
    queryKey: ["eventsToday", date, lang],
    queryFn: () => api.call(listEvents, { query: { date, lang } }),
    enabled: date !== "",
    refetchInterval: 30 * MINUTE_MS,
  });
  const told = useRef(new Set<string>());

  useEffect(() => {
    const major = events?.filter(({ importance, timing }) => importance === "high" && timing !== "allDay");
    if (!major?.length) return;
    const timer = setInterval(() => {
      const nowMs = connection.marketNowMs() ?? 0;
      for (const { id, datetime, event } of major) {
        if (told.current.has(id) || datetime <= nowMs || datetime > nowMs + EVENT_NOTICE_MS) continue;
        told.current.add(id);
        haptics.warning();
        toast({
          tone: "warning",
          lingers: true,
          title: event,
          body: t("eventAt", { time: currentFormat().minute(datetime) }),
        });
      }
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [events, connection]);
}
