import type { Unit } from "./units";

export type EpochMs = Unit<"epochMs">;

/** A calendar date as YYYY-MM-DD. Such dates compare correctly as text. */
export type IsoDate = string;

export interface Clock {
  nowMs(): EpochMs;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const utcMidnightMs = (date: IsoDate): number => Date.parse(`${date}T00:00:00Z`);
const utcDate = (ms: number): IsoDate => new Date(ms).toISOString().slice(0, 10);

/** Month and day may overflow, so day 0 is the last day of the month before. */
export const isoDate = (year: number, month: number, day: number): IsoDate =>
  utcDate(Date.UTC(year, month - 1, day));

export const addDays = (date: IsoDate, days: number): IsoDate => utcDate(utcMidnightMs(date) + days * DAY_MS);

/** 0 is Sunday. */
export const weekday = (date: IsoDate): number => new Date(utcMidnightMs(date)).getUTCDay();

/**
 * Converts between instants and one city's wall clock, whatever zone the device is in. Intl is asked
 * once per day, since it is far too slow to call per trade; clocks change only on weekend nights.
 */
class WallClock {
  private readonly offsetsMs = new Map<number, number>();
  private readonly hourFormat: Intl.DateTimeFormat;

  constructor(timeZone: string) {
    this.hourFormat = new Intl.DateTimeFormat("en-GB", { timeZone, hour: "2-digit", hour12: false });
  }

  offsetMs(timeMs: EpochMs): number {
    const day = Math.floor(timeMs / DAY_MS);
    let offsetMs = this.offsetsMs.get(day);
    if (offsetMs === undefined) {
      const hourAtUtcNoon = Number.parseInt(this.hourFormat.format(day * DAY_MS + 12 * HOUR_MS), 10);
      offsetMs = (hourAtUtcNoon - 12) * HOUR_MS;
      this.offsetsMs.set(day, offsetMs);
    }
    return offsetMs;
  }

  date(timeMs: EpochMs): IsoDate {
    return utcDate(timeMs + this.offsetMs(timeMs));
  }

  msOfDay(timeMs: EpochMs): number {
    return (timeMs + this.offsetMs(timeMs)) % DAY_MS;
  }

  /** The time of day as HH:MM:SS. */
  time(timeMs: EpochMs): string {
    return new Date(this.msOfDay(timeMs)).toISOString().slice(11, 19);
  }

  /** The instant at which this city's clocks show `time` (HH:MM or HH:MM:SS) on `date`. */
  instant(date: IsoDate, time = "00:00"): EpochMs {
    const wallMs = Date.parse(`${date}T${time}Z`);
    return wallMs - this.offsetMs(wallMs);
  }
}

export const brasilia = new WallClock("America/Sao_Paulo");
export const newYork = new WallClock("America/New_York");
