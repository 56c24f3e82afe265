import { setImmediate as nextTurn } from "node:timers/promises";
import { type IsoDate, type RoundTrip, Summary } from "@pregao/core";
import { LRUCache } from "lru-cache";

const TRIPS_PER_TURN = 10_000;
const MAX_KEPT_PERIODS = 4;

/** Keeps an account's periods last asked for, so that a call counts only the round trips ended since. */
export class Summaries {
  private readonly kept = new LRUCache<string, { summary: Summary; seenCount: number }>({
    max: MAX_KEPT_PERIODS,
    memoMethod: () => ({ summary: new Summary(), seenCount: 0 }),
  });

  /** `trips` may grow, but not change otherwise. */
  constructor(private readonly trips: readonly RoundTrip[]) {}

  async of(from: IsoDate, to: IsoDate): Promise<Summary> {
    const period = this.kept.memo(`${from} ${to}`);
    while (period.seenCount < this.trips.length) {
      const unseen = this.trips.slice(period.seenCount, period.seenCount + TRIPS_PER_TURN);
      period.seenCount += unseen.length;
      for (const trip of unseen) if (trip.day >= from && trip.day <= to) period.summary.add(trip);
      await nextTurn();
    }
    return period.summary;
  }
}
