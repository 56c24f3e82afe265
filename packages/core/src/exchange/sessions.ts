import { addDays, brasilia, type EpochMs, HOUR_MS, type IsoDate, newYork } from "../time";
import { isAshWednesday, isTradingDay, tradingDayOnOrBefore } from "./calendar";
import type { Instrument } from "./instrument";
import { defaultRules, type TimetableName } from "./rules";

/** `preOpen` and `auction` take orders without matching them, so their books may be crossed. */
export const PHASES = ["closed", "preOpen", "open", "auction", "afterMarket"] as const;
export type Phase = (typeof PHASES)[number];

export const isMatching = (phase: Phase): boolean => phase === "open" || phase === "afterMarket";

export interface Session {
  preOpenMs: EpochMs;
  openMs: EpochMs;
  closingCallMs: EpochMs;
  closeMs: EpochMs;
  afterMarket?: { openMs: EpochMs; closeMs: EpochMs };
}

function timetableName(instrument: Instrument, date: IsoDate): TimetableName {
  if (instrument.class === "miniIndex" || instrument.class === "index") return "indexFutures";
  if (instrument.kind === "future" || instrument.kind === "continuous") return "dollarFutures";
  const isUsSummer = newYork.offsetMs(newYork.instant(date, "12:00")) === -4 * HOUR_MS;
  if (instrument.kind === "etf") return isUsSummer ? "etfsUsSummer" : "etfs";
  return isUsSummer ? "sharesUsSummer" : "shares";
}

/** The instrument's hours on `date`, or nothing when the exchange is shut. */
function sessionOn(instrument: Instrument, date: IsoDate, rules = defaultRules): Session | undefined {
  if (!isTradingDay(date, rules)) return undefined;
  const { preOpen, open, closingCall, close, afterMarket } =
    rules.timetables[timetableName(instrument, date)];
  const at = (time: string) => brasilia.instant(date, time);
  const openMs = at(isAshWednesday(date) ? "13:00" : open);
  return {
    preOpenMs: openMs - (at(open) - at(preOpen)),
    openMs,
    closingCallMs: at(closingCall),
    closeMs: at(close),
    afterMarket: afterMarket && { openMs: at(afterMarket.open), closeMs: at(afterMarket.close) },
  };
}

export function phaseAt(instrument: Instrument, timeMs: EpochMs, rules = defaultRules): Phase {
  const session = sessionOn(instrument, brasilia.date(timeMs), rules);
  if (!session || timeMs < session.preOpenMs) return "closed";
  if (timeMs < session.openMs) return "preOpen";
  if (timeMs < session.closingCallMs) return "open";
  if (timeMs < session.closeMs) return "auction";
  const { afterMarket } = session;
  return afterMarket && timeMs >= afterMarket.openMs && timeMs < afterMarket.closeMs
    ? "afterMarket"
    : "closed";
}

/** The session that an instant belongs to. The day rolls when the first market opens, not at midnight. */
export function tradingDayAt(timeMs: EpochMs, rules = defaultRules): IsoDate {
  const date = brasilia.date(timeMs);
  const hasOpened = timeMs >= brasilia.instant(date, rules.timetables.indexFutures.preOpen);
  return tradingDayOnOrBefore(hasOpened ? date : addDays(date, -1), rules);
}
