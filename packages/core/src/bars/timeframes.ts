import { addDays, brasilia, DAY_MS, type EpochMs, MINUTE_MS, weekday } from "../time";
import type { Bar, Timeframe } from "./bar";

export const MINUTES_PER_DAY = DAY_MS / MINUTE_MS;

export function minutesIn(timeframe: Timeframe): number {
  if (timeframe === "W") return 7 * MINUTES_PER_DAY;
  return timeframe === "D" ? MINUTES_PER_DAY : Number.parseInt(timeframe, 10);
}

/** B3's sessions open on the hour, so bars cut on Brasília's clock align with them. Weeks start on Monday. */
export function barStartMs(timeframe: Timeframe, timeMs: EpochMs): EpochMs {
  if (timeframe !== "D" && timeframe !== "W") return timeMs - (timeMs % (minutesIn(timeframe) * MINUTE_MS));
  const date = brasilia.date(timeMs);
  return brasilia.instant(timeframe === "D" ? date : addDays(date, -((weekday(date) + 6) % 7)));
}

/** Adds a later bar to `bar`, in place. */
export function extendBar(bar: Bar, later: Bar): void {
  // A turnover that covers only part of the quantity would give a wrong VWAP.
  bar.turnover =
    (bar.turnover || !bar.qty) && (later.turnover || !later.qty) ? bar.turnover + later.turnover : 0;
  bar.high = Math.max(bar.high, later.high);
  bar.low = Math.min(bar.low, later.low);
  bar.close = later.close;
  bar.qty += later.qty;
  bar.buyQty += later.buyQty;
  bar.sellQty += later.sellQty;
  bar.tradeCount += later.tradeCount;
}

/** Merges bars, oldest first, into those of a longer timeframe. */
export function regroupBars(bars: Iterable<Bar>, timeframe: Timeframe): Bar[] {
  const grouped: Bar[] = [];
  const lengthMs = minutesIn(timeframe) * MINUTE_MS;
  let current: Bar | undefined;
  for (const bar of bars) {
    if (current && bar.timeMs < current.timeMs + lengthMs) extendBar(current, bar);
    else {
      current = { ...bar, timeMs: barStartMs(timeframe, bar.timeMs) };
      grouped.push(current);
    }
  }
  return grouped;
}
