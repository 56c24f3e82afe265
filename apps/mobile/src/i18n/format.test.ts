import { describeInstrument, toMoney, toPrice } from "@pregao/core";
import fc from "fast-check";
import { currentFormat, setLanguage } from ".";

function formatIn(language) {
  setLanguage(language);
  return currentFormat();
}

test.each([
  ["pt", "pt-BR"],
  ["en", "en-US"],
])("numbers in %s read as Intl writes them", (language, locale) => {
  const intl = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
  const format = formatIn(language);
  const agrees = fc.property(fc.integer(), (price) => {
    expect(format.price(price, { decimals: 2 })).toBe(intl.format(price / 100).replace("-", "−"));
  });
  fc.assert(agrees, { seed: 1 });
});

test("prices take their instrument's decimals, and averages as many more as they need", () => {
  const { price, averagePrice } = formatIn("pt");
  expect(price(toPrice(186440), describeInstrument("WING27"))).toBe("186.440");
  expect(price(toPrice(5412.5), describeInstrument("WDOG27"))).toBe("5.412,5");
  expect(price(null, describeInstrument("PETR4"))).toBe("—");
  expect(averagePrice(3752, describeInstrument("PETR4"))).toBe("37,52");
  expect(averagePrice(3752.5, describeInstrument("PETR4"))).toBe("37,525");
  expect(averagePrice(toPrice(559_325) / 3, describeInstrument("WING27"))).toBe("186.441,67");
});

test("money rounds half a centavo away from zero, and nothing has no sign", () => {
  const { signedMoney, signedCurrency, percent } = formatIn("pt");
  expect([1.005, -1.005, -0.004].map((reais) => signedMoney(toMoney(reais)))).toEqual([
    "+1,01",
    "−1,01",
    "0,00",
  ]);
  expect(signedCurrency(toMoney(-1234.5))).toBe("−R$ 1.234,50");
  expect(percent(-0.001)).toBe("0,00%");
});

test("volume moves to the next unit as soon as rounding would fill this one", () => {
  expect([9999, 12_340, 999_950, 9_800_000, 2e9].map(formatIn("pt").volume)).toEqual([
    "9.999",
    "12,3 mil",
    "1,0 mi",
    "9,8 mi",
    "2,0 bi",
  ]);
});

test("times and dates are Brasília's", () => {
  const lateEvening = Date.parse("2027-01-07T01:20:05Z");
  expect(formatIn("pt").time(lateEvening)).toBe("22:20:05");
  expect(formatIn("pt").date(lateEvening)).toBe("06/01/2027");
  expect(formatIn("en").date(lateEvening)).toBe("6 Jan 2027");
});
