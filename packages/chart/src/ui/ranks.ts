"worklet";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "@pregao/core";

/** A bar's rank is the longest of these periods that it opens. The last three are day, month and year. */
const RANK_PERIODS_MS = [
  ...[1, 5, 15, 30, 60, 180].map((minutes) => minutes * MINUTE_MS),
  DAY_MS,
  30 * DAY_MS,
  365 * DAY_MS,
];
export const DAY_RANK = 6;
const SESSION_MS = 8 * HOUR_MS;

export function rankOf(wallMs: number, previousWallMs: number): number {
  const differs = (rank: number) => {
    const periodMs = RANK_PERIODS_MS[rank] as number;
    return Math.floor(wallMs / periodMs) !== Math.floor(previousWallMs / periodMs);
  };
  let rank = DAY_RANK;
  while (rank > 0 && !differs(rank)) rank--;
  if (rank < DAY_RANK) return rank;
  const date = new Date(wallMs);
  const previous = new Date(previousWallMs);
  if (date.getUTCFullYear() !== previous.getUTCFullYear()) return DAY_RANK + 2;
  return date.getUTCMonth() === previous.getUTCMonth() ? DAY_RANK : DAY_RANK + 1;
}

/** The lowest rank whose periods span at least `barCount` bars. */
export function rankSpanning(barCount: number, intervalMs: number): number {
  const isIntraday = intervalMs < DAY_MS;
  const rank = RANK_PERIODS_MS.findIndex((periodMs) => {
    const tradedMs = isIntraday && periodMs >= DAY_MS ? (periodMs / DAY_MS) * SESSION_MS : periodMs;
    return tradedMs / intervalMs >= barCount;
  });
  return rank < 0 ? DAY_RANK + 2 : rank;
}
