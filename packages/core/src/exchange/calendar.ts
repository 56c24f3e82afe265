import { addDays, type IsoDate, isoDate, weekday } from "../time";
import { defaultRules } from "./rules";

export type Holiday =
  | "newYear"
  | "carnival"
  | "goodFriday"
  | "tiradentes"
  | "labourDay"
  | "corpusChristi"
  | "independence"
  | "aparecida"
  | "allSouls"
  | "republic"
  | "blackAwareness"
  | "saoPaulo"
  | "christmasEve"
  | "christmas"
  | "yearEnd";

/** Gauss's Easter rule with Lichtenberg's correction. */
function easter(year: number): IsoDate {
  const century = Math.floor(year / 100);
  const leapShift = Math.floor((3 * century + 3) / 4);
  const moonShift = 15 + leapShift - Math.floor((8 * century + 13) / 25);
  const cycle = year % 19;
  const seed = (19 * cycle + moonShift) % 30;
  const fullMoon = isoDate(year, 3, 21 + seed - Math.floor((seed + Math.floor(cycle / 11)) / 29));
  return addDays(fullMoon, 7 - weekday(fullMoon));
}

const isWeekend = (date: IsoDate): boolean => weekday(date) % 6 === 0;
const yearOf = (date: IsoDate): number => Number(date.slice(0, 4));

function listHolidays(year: number): Map<IsoDate, Holiday> {
  const easterSunday = easter(year);
  let lastWeekday = isoDate(year, 12, 31);
  while (isWeekend(lastWeekday)) lastWeekday = addDays(lastWeekday, -1);

  const holidays = new Map<IsoDate, Holiday>([
    [`${year}-01-01`, "newYear"],
    [addDays(easterSunday, -48), "carnival"],
    [addDays(easterSunday, -47), "carnival"],
    [addDays(easterSunday, -2), "goodFriday"],
    [`${year}-04-21`, "tiradentes"],
    [`${year}-05-01`, "labourDay"],
    [addDays(easterSunday, 60), "corpusChristi"],
    [`${year}-09-07`, "independence"],
    [`${year}-10-12`, "aparecida"],
    [`${year}-11-02`, "allSouls"],
    [`${year}-11-15`, "republic"],
    [`${year}-12-24`, "christmasEve"],
    [`${year}-12-25`, "christmas"],
    [lastWeekday, "yearEnd"],
  ]);
  // B3 kept São Paulo's local holidays until 2021, bar two that were moved in 2020.
  if (year <= 2021) holidays.set(`${year}-01-25`, "saoPaulo");
  if (year <= 2021 && year !== 2020) {
    holidays.set(`${year}-07-09`, "saoPaulo").set(`${year}-11-20`, "blackAwareness");
  }
  if (year >= 2024) holidays.set(`${year}-11-20`, "blackAwareness");
  return holidays;
}

const holidaysByYear = new Map<number, Map<IsoDate, Holiday>>();

export function holidayOn(date: IsoDate): Holiday | undefined {
  const year = yearOf(date);
  const holidays = holidaysByYear.get(year) ?? listHolidays(year);
  holidaysByYear.set(year, holidays);
  return holidays.get(date);
}

export const isAshWednesday = (date: IsoDate): boolean => date === addDays(easter(yearOf(date)), -46);

export const isTradingDay = (date: IsoDate, rules = defaultRules): boolean =>
  !isWeekend(date) && !holidayOn(date) && !rules.closedDays.includes(date);

export function tradingDayOnOrAfter(date: IsoDate, rules = defaultRules): IsoDate {
  return isTradingDay(date, rules) ? date : tradingDayOnOrAfter(addDays(date, 1), rules);
}

export function tradingDayOnOrBefore(date: IsoDate, rules = defaultRules): IsoDate {
  return isTradingDay(date, rules) ? date : tradingDayOnOrBefore(addDays(date, -1), rules);
}

export const previousTradingDay = (date: IsoDate, rules = defaultRules): IsoDate =>
  tradingDayOnOrBefore(addDays(date, -1), rules);
