import {
  addDays,
  brasilia,
  frontContract,
  type Holiday,
  holidayOn,
  type IsoDate,
  isTradingDay,
  newYork,
  tradingDayOnOrAfter,
  weekday,
} from "@pregao/core";
import type { CalendarEvent, Language } from "@pregao/protocol";

const datesIn = (year: number, days: string) => days.split(" ").map((day) => `${year}-${day}`);

/** The days on which rates are announced, from the two central banks' published timetables. */
const COPOM = [
  ...datesIn(2026, "01-28 03-18 04-29 06-17 08-05 09-16 11-04 12-09"),
  ...datesIn(2027, "01-27 03-17 04-28 06-16 08-04 09-22 10-27 12-08"),
];
const FOMC = [
  ...datesIn(2026, "01-28 03-18 04-29 06-17 07-29 09-16 10-28 12-09"),
  ...datesIn(2027, "01-27 03-17 04-28 06-09 07-28 09-15 10-27 12-08"),
  "2028-01-26",
];

const [MONDAY, THURSDAY, FRIDAY] = [1, 4, 5];

const HOLIDAY_NAMES: Record<Holiday, Record<Language, string>> = {
  newYear: { pt: "Ano-Novo", en: "New Year's Day" },
  carnival: { pt: "Carnaval", en: "Carnival" },
  goodFriday: { pt: "Sexta-feira Santa", en: "Good Friday" },
  tiradentes: { pt: "Tiradentes", en: "Tiradentes" },
  labourDay: { pt: "Dia do Trabalho", en: "Labour Day" },
  corpusChristi: { pt: "Corpus Christi", en: "Corpus Christi" },
  independence: { pt: "Independência", en: "Independence Day" },
  aparecida: { pt: "Nossa Senhora Aparecida", en: "Our Lady of Aparecida" },
  allSouls: { pt: "Finados", en: "All Souls' Day" },
  republic: { pt: "Proclamação da República", en: "Republic Day" },
  blackAwareness: { pt: "Consciência Negra", en: "Black Awareness Day" },
  saoPaulo: { pt: "feriado paulista", en: "São Paulo holiday" },
  christmasEve: { pt: "véspera de Natal", en: "Christmas Eve" },
  christmas: { pt: "Natal", en: "Christmas" },
  yearEnd: { pt: "último dia útil do ano", en: "last weekday of the year" },
};

interface Recurring extends Pick<CalendarEvent, "country" | "importance" | "timing"> {
  key: string;
  /** On the clock of the event's own country. */
  time: string;
  /** Its name on `date`, or nothing if it does not happen then. */
  on(date: IsoDate): Record<Language, string> | false | undefined;
}

function expiry(root: "WIN" | "WDO", pt: string, en: string): Recurring {
  return {
    ...{ key: root, country: "BR", importance: "medium", timing: "allDay", time: "09:00" },
    on(date) {
      const { symbol, lastTradingDay } = frontContract(root, addDays(date, -1));
      return (
        lastTradingDay === date && {
          pt: `Último dia de ${symbol} (${pt})`,
          en: `Last day of ${symbol} (${en})`,
        }
      );
    },
  };
}

const RECURRING: Recurring[] = [
  {
    ...{ key: "copom", country: "BR", importance: "high", timing: "confirmed", time: "18:30" },
    on: (date) => COPOM.includes(date) && { pt: "Copom: decisão da Selic", en: "Copom: Selic rate decision" },
  },
  {
    ...{ key: "copom-minutes", country: "BR", importance: "medium", timing: "expected", time: "08:00" },
    on: (date) =>
      COPOM.some((decision) => tradingDayOnOrAfter(addDays(decision, 6)) === date) && {
        pt: "Ata do Copom",
        en: "Copom minutes",
      },
  },
  {
    ...{ key: "fomc", country: "US", importance: "high", timing: "confirmed", time: "14:00" },
    on: (date) => FOMC.includes(date) && { pt: "FOMC: decisão de juros", en: "FOMC: rate decision" },
  },
  {
    ...{ key: "focus", country: "BR", importance: "medium", timing: "expected", time: "08:25" },
    on: (date) =>
      isTradingDay(date) &&
      tradingDayOnOrAfter(addDays(date, MONDAY - weekday(date))) === date && {
        pt: "Boletim Focus",
        en: "Focus market survey",
      },
  },
  {
    ...{ key: "jobless-claims", country: "US", importance: "medium", timing: "expected", time: "08:30" },
    on: (date) =>
      weekday(date) === THURSDAY && { pt: "Pedidos de seguro-desemprego", en: "Initial jobless claims" },
  },
  {
    ...{ key: "payroll", country: "US", importance: "high", timing: "expected", time: "08:30" },
    on(date) {
      // The first Friday, or in January the first after the New Year's break.
      const week = Number(date.slice(8)) - (date.slice(5, 7) === "01" ? 3 : 0);
      return (
        weekday(date) === FRIDAY &&
        week >= 1 &&
        week <= 7 && { pt: "Payroll: empregos não agrícolas", en: "Nonfarm payrolls" }
      );
    },
  },
  expiry("WIN", "índice futuro", "index futures"),
  expiry("WDO", "dólar futuro", "dollar futures"),
  {
    ...{ key: "holiday", country: "BR", importance: "medium", timing: "allDay", time: "09:00" },
    on(date) {
      const holiday = holidayOn(date);
      return (
        holiday && {
          pt: `B3 fechada: ${HOLIDAY_NAMES[holiday].pt}`,
          en: `B3 closed: ${HOLIDAY_NAMES[holiday].en}`,
        }
      );
    },
  },
];

/** What can be known from timetables alone. It never holds a forecast or an actual. */
export function bundledEventsOn(date: IsoDate, language: Language): CalendarEvent[] {
  return RECURRING.flatMap(({ key, country, importance, timing, time, on }) => {
    const names = on(date);
    if (!names) return [];
    const datetime = (country === "US" ? newYork : brasilia).instant(date, time);
    return {
      id: `${key}-${date}`,
      datetime,
      country,
      event: names[language],
      importance,
      timing,
      source: "bundled",
    };
  });
}
