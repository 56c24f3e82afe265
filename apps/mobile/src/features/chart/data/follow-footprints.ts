import type { Seen } from "@pregao/chart";
import type { Readable } from "@pregao/client";
import { MINUTE_MS, minutesIn, type PriceVolume, SECOND_MS } from "@pregao/core";
import { getFootprint } from "@pregao/protocol";
import type { BarFeed } from "./bar-feed";
import type { ChartPort } from "./chart-port";

const CHECK_EVERY_MS = 400;
/** Fetched on each side of the view, so that a pan finds them ready. */
const SPARE_BARS = 10;

/**
 * Keeps the footprints of the bars in view, which the server counts from every trade. A bar's is fetched again
 * whenever its volume has changed, so a quiet or paused market costs nothing. Answers how to stop.
 */
export function followFootprints(feed: BarFeed, seen: Readable<Seen | undefined>, port: ChartPort) {
  const { terminal, symbol, timeframe } = feed;
  if (timeframe === "D" || timeframe === "W") return undefined;
  const intervalMs = minutesIn(timeframe) * MINUTE_MS;
  let held = new Map<number, { qty: number; levels: PriceVolume[] }>();
  let isBusy = false;
  let isStopped = false;

  const refresh = async () => {
    const view = seen.get();
    if (!view?.showsFootprints || isBusy) return;
    const spareMs = SPARE_BARS * intervalMs;
    const near = feed.bars.filter(
      ({ timeMs }) => timeMs >= view.fromMs - spareMs && timeMs <= view.toMs + spareMs,
    );
    const stale = near.filter(({ timeMs, qty }) => held.get(timeMs)?.qty !== qty);
    const [fromMs, toMs] = [stale[0]?.timeMs, stale.at(-1)?.timeMs];
    if (fromMs === undefined || toMs === undefined) return;

    isBusy = true;
    const query = { symbol, timeframe, from: fromMs / SECOND_MS, to: (toMs + intervalMs) / SECOND_MS };
    const fetched = await terminal.api.call(getFootprint, { query }).catch(() => undefined);
    isBusy = false;
    if (isStopped || !fetched) return;
    held = new Map(
      near.map(({ timeMs, qty }) => {
        const before = held.get(timeMs);
        const levels = fetched.find(({ t }) => t === timeMs)?.levels ?? [];
        return [timeMs, before?.qty === qty ? before : { qty, levels }];
      }),
    );
    port.change({
      footprints: Object.fromEntries([...held].map(([timeMs, { levels }]) => [timeMs, levels])),
    });
  };

  const timer = setInterval(refresh, CHECK_EVERY_MS);
  const unsubscribe = seen.subscribe(refresh);
  return () => {
    isStopped = true;
    clearInterval(timer);
    unsubscribe();
    port.change({ footprints: {} });
  };
}
