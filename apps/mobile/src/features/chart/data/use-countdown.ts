import { barStartMs, type Instrument, isMatching, MINUTE_MS, minutesIn, type Timeframe } from "@pregao/core";
import { useEffect } from "react";
import { useTerminal } from "../../../session";
import type { ChartPort } from "./chart-port";

const CHECK_EVERY_MS = 250;

/** Counts down to the end of an intraday bar, by the market's clock. */
export function useCountdown(
  port: ChartPort | undefined,
  { symbol }: Instrument,
  timeframe: Timeframe,
): void {
  const { connection, market } = useTerminal();
  useEffect(() => {
    if (!port) return;
    const quote = market.quote(symbol);
    let shown: string | undefined;
    function update() {
      const nowMs = connection.marketNowMs();
      const { status, isFeedStale } = connection.state.get();
      const isCounting = status === "live" && !isFeedStale && isMatching(quote.get()?.phase ?? "closed");
      let countdown = "";
      if (nowMs !== undefined && isCounting && timeframe !== "D" && timeframe !== "W") {
        const leftMs = barStartMs(timeframe, nowMs) + minutesIn(timeframe) * MINUTE_MS - nowMs;
        countdown = new Date(leftMs - 1).toISOString().slice(14, 19);
      }
      if (countdown !== shown) port?.change({ countdown });
      shown = countdown;
    }
    const timer = setInterval(update, CHECK_EVERY_MS);
    const unsubscribe = quote.subscribe(() => {});
    update();
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [port, connection, market, symbol, timeframe]);
}
