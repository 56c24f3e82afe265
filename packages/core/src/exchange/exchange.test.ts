import { existsSync, readFileSync } from "node:fs";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { addDays, brasilia, weekday } from "../time";
import { isTradingDay } from "./calendar";
import { FUTURE_ROOTS, frontContract, miniContractFor, parseContract } from "./futures";
import { describeInstrument, isExpired } from "./instrument";
import { listings } from "./listings";
import { defaultRules } from "./rules";
import { catalogueSymbols, searchInstruments } from "./search";
import { phaseAt, tradingDayAt } from "./sessions";

const daysOf = (year: number) =>
  Array.from({ length: 366 }, (_, day) => addDays(`${year}-01-01`, day)).filter((date) =>
    date.startsWith(`${year}`),
  );
const closedWeekdays = (year: number) =>
  daysOf(year).filter((date) => weekday(date) % 6 !== 0 && !isTradingDay(date));

describe("the calendar", () => {
  test("2027 has 249 sessions and these closed weekdays", () => {
    expect(daysOf(2027).filter((date) => isTradingDay(date))).toHaveLength(249);
    expect(
      closedWeekdays(2027)
        .map((date) => date.slice(5))
        .join(" "),
    ).toBe("01-01 02-08 02-09 03-26 04-21 05-27 09-07 10-12 11-02 11-15 12-24 12-31");
  });

  test("São Paulo's own holidays trade, and the year's last weekday does not", () => {
    expect(["2027-01-25", "2027-07-09", "2028-12-29"].map((date) => isTradingDay(date))).toEqual([
      true,
      true,
      false,
    ]);
  });

  test("an operator can close a day", () => {
    expect(isTradingDay("2027-01-06", { ...defaultRules, closedDays: ["2027-01-06"] })).toBe(false);
  });

  const published = new URL("../../../../../shared/data/reference/B3.cal", import.meta.url);
  test.skipIf(!existsSync(published))("agrees with the published holidays of 2015 to 2024", () => {
    const holidays = readFileSync(published, "utf8").match(/\d{4}-\d\d-\d\d/g);
    for (let year = 2015; year <= 2024; year++) {
      const expected = holidays.filter((date) => date.startsWith(`${year}`) && weekday(date) % 6 !== 0);
      expect(closedWeekdays(year)).toEqual(expected);
    }
  });
});

describe("sessions", () => {
  test.each([
    ["WING27", "2027-02-10", "10:00", "closed"],
    ["WING27", "2027-02-10", "13:05", "open"],
    ["WING27", "2027-01-06", "08:57", "preOpen"],
    ["WING27", "2027-01-06", "18:26", "auction"],
    ["WDOG27", "2027-01-06", "18:29", "open"],
    ["WDOG27", "2027-01-06", "18:30", "closed"],
    ["BOVA11", "2027-01-06", "10:02", "preOpen"],
    ["PETR4", "2027-01-09", "12:00", "closed"],
    ["PETR4", "2027-03-12", "17:40", "open"],
    ["PETR4", "2027-03-15", "17:10", "closed"],
    ["PETR4", "2027-03-15", "17:40", "afterMarket"],
    ["PETR4", "2027-11-05", "16:57", "auction"],
    ["PETR4", "2027-11-08", "16:57", "open"],
  ])("%s on %s at %s is %s", (symbol, date, time, phase) => {
    expect(phaseAt(describeInstrument(symbol), brasilia.instant(date, time))).toBe(phase);
  });

  test("the day rolls at the open, and a weekend belongs to Friday", () => {
    const dayAt = (date: string, time: string) => tradingDayAt(brasilia.instant(date, time));
    expect(dayAt("2027-01-07", "08:00")).toBe("2027-01-06");
    expect(dayAt("2027-01-07", "08:55")).toBe("2027-01-07");
    expect(dayAt("2027-01-10", "23:00")).toBe("2027-01-08");
  });

  test("Brasília time includes the summer time that Brazil once kept", () => {
    expect(brasilia.time(Date.parse("2027-01-06T21:20:00Z"))).toBe("18:20:00");
    expect(brasilia.instant("2015-11-26", "10:00")).toBe(Date.parse("2015-11-26T12:00:00Z"));
  });
});

describe("futures", () => {
  test("expire on B3's dates", () => {
    const lastDays = [..."GJMQVZ"].map((month) => parseContract(`WIN${month}27`).lastTradingDay.slice(5));
    expect(lastDays.join(" ")).toBe("02-17 04-14 06-16 08-18 10-13 12-15");
    expect(parseContract("WDOG27").lastTradingDay).toBe("2027-01-29");
  });

  test("the front contract changes on its last day, when it can still be traded", () => {
    expect(frontContract("WIN", "2027-02-16").symbol).toBe("WING27");
    expect(frontContract("WIN", "2027-02-17").symbol).toBe("WINJ27");
    expect(isExpired(describeInstrument("WING27"), "2027-02-17")).toBe(false);
    expect(isExpired(describeInstrument("WING27"), "2027-02-18")).toBe(true);
  });

  test("a front contract always expires later, on a trading day", () => {
    fc.assert(
      fc.property(fc.constantFrom(...FUTURE_ROOTS), fc.nat(7000), (root, days) => {
        const date = addDays("2015-01-01", days);
        const contract = frontContract(root, date);
        expect(parseContract(contract.symbol)).toEqual(contract);
        expect(contract.lastTradingDay > date && isTradingDay(contract.lastTradingDay)).toBe(true);
      }),
    );
  });

  test("full contracts and series trade via the front mini", () => {
    const targets = ["INDG27", "DOLFUT", "WINFUT", "WING27", "PETR4"].map((symbol) =>
      miniContractFor(symbol, "2027-01-06"),
    );
    expect(targets).toEqual(["WING27", "WDOG27", "WING27", undefined, undefined]);
  });
});

describe("instruments", () => {
  test.each([
    ["B3SA3", { kind: "stock", lot: 100 }],
    ["B3SA3F", { kind: "fractional", lot: 1, positionSymbol: "B3SA3" }],
    ["TAEE11", { kind: "unit", lot: 100 }],
    ["BOVA11", { kind: "etf", lot: 1 }],
    ["WDOF27", { kind: "future", lot: 1, tick: 50, centavosPerPoint: 1000 }],
    ["WING31", { kind: "future", tick: 500, centavosPerPoint: 20 }],
    ["PETRG10", { kind: "option", lot: 100 }],
    ["AAPL34", { kind: "bdr", lot: 1 }],
    ["WINFUT", { kind: "continuous", tradable: false }],
    ["DI1F31", { kind: "other", tradable: false }],
  ])("%s", (symbol, terms) => {
    expect(describeInstrument(symbol)).toMatchObject(terms);
  });

  test("at least 150 listed tickers, each read as its own kind", () => {
    expect(listings.length).toBeGreaterThanOrEqual(150);
    expect(listings.filter(({ symbol, kind }) => describeInstrument(symbol).kind !== kind)).toEqual([]);
  });

  test("search ignores accents and case, and puts tickers before names", () => {
    const find = (query: string) =>
      searchInstruments(query, catalogueSymbols("2027-01-06"), 3).map(({ symbol }) => symbol);
    expect(find("win")).toEqual(["WING27", "WINFUT", "WINJ27"]);
    expect(find(" petr4 ")).toEqual(["PETR4", "PETR4F"]);
    expect(find("itau uni")[0]).toBe("ITUB4");
    expect(find("dolar")[0]).toBe("WDOG27");
  });
});
