import { describeProfile, type Seen } from "@pregao/chart";
import type { Readable } from "@pregao/client";
import { barStartMs, MINUTE_MS, minutesIn, SECOND_MS } from "@pregao/core";
import { type ChartContent, getProfile } from "@pregao/protocol";
import { useEffect } from "react";
import { useTerminal } from "../../../session";
import type { ChartPort } from "./chart-port";

const REFRESH_MS = 2000;

/** Volume by price for the bars in view, fetched when the view comes to rest and while it holds the present. */
export function useProfile(
  port: ChartPort | undefined,
  symbol: string,
  { showVolumeProfile, timeframe }: ChartContent,
  seen: Readable<Seen | undefined>,
): void {
  const { api, connection } = useTerminal();
  useEffect(() => {
    if (!port || !showVolumeProfile) return;
    let shown = "";
    let isBusy = false;
    let isStopped = false;

    async function refresh(isDue: boolean) {
      const view = seen.get();
      if (!view || isBusy || isStopped) return;
      const from = barStartMs(timeframe, view.fromMs);
      const to = barStartMs(timeframe, view.toMs) + minutesIn(timeframe) * MINUTE_MS;
      const isForming = to > (connection.marketNowMs() ?? 0) - REFRESH_MS;
      if (shown === `${from} ${to}` && !(isDue && isForming)) return;

      isBusy = true;
      const query = { symbol, from: from / SECOND_MS, to: to / SECOND_MS };
      const traded = await api.call(getProfile, { query }).catch(() => undefined);
      isBusy = false;
      if (isStopped) return;
      // A profile of other bars would mislead, so a failure shows none until the next try.
      shown = traded ? `${from} ${to}` : "";
      port?.change({ profile: traded ? describeProfile(traded) : null });
      if (traded) void refresh(false);
    }

    const timer = setInterval(refresh, REFRESH_MS, true);
    const unsubscribe = seen.subscribe(() => refresh(false));
    void refresh(false);
    return () => {
      isStopped = true;
      clearInterval(timer);
      unsubscribe();
      port.change({ profile: null });
    };
  }, [port, api, connection, symbol, showVolumeProfile, timeframe, seen]);
}
