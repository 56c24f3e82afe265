import { brasilia, MINUTE_MS, toPrice } from "@pregao/core";
import { Command } from "commander";
import { afterEach, expect, it, vi } from "vitest";
import { addIndicatorCommand } from "./indicator";

const bars = [10, 11, 10, 12].map(toPrice).map((price, i) => ({
  timeMs: brasilia.instant("2027-01-05", "09:00") + i * MINUTE_MS,
  ...{ open: price, high: price, low: price, close: price },
  ...{ qty: 100, buyQty: 0, sellQty: 0, tradeCount: 0, turnover: 100 * price },
}));

async function indicator(...args: string[]): Promise<string> {
  const log = vi.spyOn(console, "log").mockImplementation(() => {});
  const program = new Command();
  addIndicatorCommand(program, async (_file, symbol = "PETR4") => ({ symbol, bars }));
  await program.parseAsync(["indicator", ...args], { from: "user" });
  return log.mock.lastCall[0];
}

afterEach(() => vi.restoreAllMocks());

it("lists the catalogue when given nothing", async () => {
  const catalogue = JSON.parse(await indicator());
  expect(catalogue).toHaveLength(111);
  expect(catalogue.find(({ code }) => code === "rsi")).toMatchObject({
    name: "Índice de Força Relativa",
    params: [{ name: "period", default: 14 }],
  });
});

it("prints a row per bar, empty during warm-up", async () => {
  expect((await indicator("rsi:2", "bars.csv")).split("\n")).toEqual([
    "time,rsi",
    "2027-01-05T09:00:00-03:00,",
    "2027-01-05T09:01:00-03:00,",
    "2027-01-05T09:02:00-03:00,50",
    "2027-01-05T09:03:00-03:00,83.333333333333",
  ]);
});

it("prints every output, with defaults for parameters left out", async () => {
  const lines = (await indicator("BBANDS:2", "bars.csv")).split("\n");
  expect([lines[0], lines[4]]).toEqual(["time,upper,middle,lower", "2027-01-05T09:03:00-03:00,13,11,9"]);
});

it("values a future's turnover at its multiplier", async () => {
  expect(await indicator("turnover", "bars.csv", "--symbol", "WING27")).toMatch(/,240$/);
});

it.each([
  [["nope", "bars.csv"], 'no indicator "nope"'],
  [["rsi:x", "bars.csv"], "period of rsi must be a whole number"],
  [["rsi:14:2", "bars.csv"], "period of rsi must be a whole number"],
  [["rsi:14,2", "bars.csv"], "rsi takes only period"],
  [["obv:3", "bars.csv"], "obv takes no parameters"],
  [["rsi:14"], "Name a bar file"],
  [["delta", "bars.csv"], "delta needs volume by aggressor"],
])("refuses %j", async (args, message) => {
  await expect(indicator(...args)).rejects.toThrow(message);
});
