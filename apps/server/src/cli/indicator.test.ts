import { rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { afterAll, beforeAll, expect, it } from "vitest";
import { runCli } from "../testing/cli";
import { tempFolder } from "../testing/server";

let folder: string;
beforeAll(async () => {
  folder = await tempFolder();
  const rows = [10, 11, 10, 12].map(
    (price, at) => `WING27;05/01/2027;09:0${at}:00;${`${price};`.repeat(4)}${20 * price};100`,
  );
  await writeFile(join(folder, "bars.csv"), rows.toReversed().join("\n"));
});
afterAll(() => rm(folder, { recursive: true }));

async function indicator(...args: string[]): Promise<string> {
  const { code, stdout, stderr } = await runCli([
    "indicator",
    ...args.map((arg) => arg.replace("bars.csv", join(folder, "$&"))),
  ]);
  if (code !== 0) throw new Error(stderr);
  return stdout.trimEnd();
}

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
