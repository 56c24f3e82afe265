import { type BrokerCode, defaultRules, SEVERAL_BROKERS, UNKNOWN_BROKER } from "@pregao/core";
import { getBrokers } from "@pregao/protocol";
import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { useTexts } from "../../i18n";
import { useApi } from "../../session";
import { texts } from "./texts";

export function useBrokers(): Record<string, string> {
  const api = useApi();
  const { data: names = defaultRules.brokers } = useQuery({
    queryKey: ["brokers"],
    queryFn: () => api.call(getBrokers),
    staleTime: Number.POSITIVE_INFINITY,
  });
  return names;
}

/** Codes change owner, so one that the server does not know is shown as its number. */
export function useBrokerNames(): (code: BrokerCode) => string {
  const t = useTexts(texts);
  const names = useBrokers();
  return useCallback(
    (code) =>
      code === SEVERAL_BROKERS ? t("several") : code === UNKNOWN_BROKER ? "—" : (names[code] ?? String(code)),
    [names, t],
  );
}
