import { setImmediate as nextTurn } from "node:timers/promises";
import { type Bar, regroupBars, type Timeframe } from "@pregao/core";
import { LRUCache } from "lru-cache";
import type { Archive } from "./archive";
import type { DayRow } from "./tables";

/** About 25 MB. */
const MAX_KEPT_BARS = 100_000;

/** Keeps the stored days last charted, since an hourly chart reads sixty bars for each that it shows. */
export class StoredCandles {
  private readonly kept = new LRUCache<string, readonly Bar[]>({
    maxSize: MAX_KEPT_BARS,
    sizeCalculation: (bars) => bars.length + 1,
  });

  constructor(private readonly archive: Archive) {}

  async of(day: DayRow, timeframe: Timeframe): Promise<readonly Bar[]> {
    // A day's totals are stored with its bars, so one that has changed has another key.
    const key = JSON.stringify([timeframe, Object.values(day)]);
    const kept = this.kept.get(key);
    if (kept) return kept;
    const bars = regroupBars(await this.archive.bars(day.id), timeframe);
    this.kept.set(key, bars);
    // SQLite reads on this thread, so years of days would otherwise hold up orders and the relay.
    await nextTurn();
    return bars;
  }
}
