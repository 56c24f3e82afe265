import { describe, expect, it } from "vitest";
import {
  FAMILY_NAMES,
  findIndicator,
  INDICATORS,
  InvalidParamError,
  resolveParams,
  searchIndicators,
} from "./index";

describe("the catalogue", () => {
  it("holds 111 indicators with distinct codes and names", () => {
    const sizes = Object.keys(FAMILY_NAMES).map(
      (name) => INDICATORS.filter(({ family }) => family === name).length,
    );
    expect(sizes).toEqual([14, 15, 15, 26, 16, 16, 9]);
    expect(new Set(INDICATORS.map(({ code }) => code)).size).toBe(111);
    expect(new Set(INDICATORS.map(({ name }) => name.pt)).size).toBe(111);
    expect(new Set(INDICATORS.map(({ name }) => name.en)).size).toBe(111);
  });

  it("has defaults within their ranges", () => {
    for (const definition of INDICATORS) expect(() => resolveParams(definition)).not.toThrow();
  });
});

describe("search", () => {
  it.each([
    ["ifr", "rsi"],
    ["  RSI ", "rsi"],
    ["media movel exponencial", "ema"],
    ["media hull", "hma"],
    ["agulhada", "didi"],
    ["estocastico lento", "stoch"],
    ["fura chao", "furachao"],
    ["VÓRTICE", "vortex"],
    ["cumulative delta", "cumdelta"],
    ["area de valor", "vbp"],
    ["ajuste", "settlement"],
    ["di+", "di"],
  ])("puts first for %j the indicator %s", (query, code) => {
    expect(searchIndicators(query)[0]?.code).toBe(code);
  });

  it("finds each indicator by either of its names", () => {
    for (const definition of INDICATORS) {
      expect(searchIndicators(definition.name.pt)[0]).toBe(definition);
      expect(searchIndicators(definition.name.en)[0]).toBe(definition);
    }
  });

  it("lists everything for no text, and nothing for unknown text", () => {
    expect(searchIndicators("")).toEqual(INDICATORS);
    expect(searchIndicators("zzz")).toEqual([]);
  });
});

describe("parameters", () => {
  const bollinger = findIndicator("bbands");

  it("take defaults where absent, and drop those of other indicators", () => {
    expect(resolveParams(bollinger, { deviations: 2.5, fast: 3 })).toEqual({ period: 20, deviations: 2.5 });
  });

  it.each([1, 2001, 2.5, Number.NaN, Infinity, "20"])("refuse a period of %j", (period) => {
    expect(() => resolveParams(bollinger, { period })).toThrow(InvalidParamError);
    expect(() => resolveParams(bollinger, { period })).toThrow(
      "period of bbands must be a whole number from 2 to 2000",
    );
  });
});
