import { rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { defaultRules } from "@pregao/core";
import { expect, onTestFinished, test } from "vitest";
import { tempFolder } from "../testing/server";
import { readRules } from "./rules-file";

async function read(overrides: object) {
  const folder = await tempFolder();
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, "rules.json"), JSON.stringify(overrides));
  return readRules(join(folder, "rules.json"));
}

test("the built-in rules are a valid file", async () => {
  expect(await read(defaultRules)).toEqual(defaultRules);
});

test("a timetable that closes before it opens is refused by name", async () => {
  const shares = { ...defaultRules.timetables.shares, close: "06:00" };
  await expect(read({ timetables: { shares } })).rejects.toThrow(/must run in order.*timetables\.shares/s);
});
