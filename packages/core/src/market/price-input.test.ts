import fc from "fast-check";
import { expect, test } from "vitest";
import { describeInstrument } from "../exchange";
import { readPrice } from "./price-input";

test.each([
  ["PETR4", "37,52", 3752],
  ["PETR4", "37.52", 3752],
  ["PETR4", " 0,240 ", 24],
  ["WING27", "120.005", 12_000_500],
  ["WING27", "120,005", 12_000_500],
  ["WING27", "120003", 12_000_300],
  ["WDOG27", "5.400,5", 540_050],
  ["WDOG27", "5,400.5", 540_050],
  ["WDOG27", "5.500", 550_000],
  ["PETR4", "37.520", "ambiguous"],
  ["PETR4", "37,5251", "tick_size"],
  ["PETR4", "", "invalid"],
  ["PETR4", ",", "invalid"],
  ["PETR4", "-3", "invalid"],
  ["PETR4", "1e3", "invalid"],
  ["WING27", "12.00.5", "invalid"],
])("%s typed as %j is %s", (symbol, text, read) => {
  expect(readPrice(text, describeInstrument(symbol))).toBe(read);
});

test("any price on the tick, written in either style, reads back as itself", () => {
  const instrument = fc.constantFrom("PETR4", "WING27", "WDOG27").map(describeInstrument);
  const style = fc.constantFrom("pt-BR", "en-US");
  fc.assert(
    fc.property(
      instrument,
      fc.integer({ min: 1, max: 400_000 }),
      style,
      fc.boolean(),
      (of, ticks, locale, useGrouping) => {
        const text = ((ticks * of.tick) / 100).toLocaleString(locale, {
          minimumFractionDigits: of.decimals,
          useGrouping,
        });
        expect(readPrice(text, of)).toBe(ticks * of.tick);
      },
    ),
  );
});
