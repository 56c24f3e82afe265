import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { gunzipSync, gzipSync } from "node:zlib";
import { brasilia } from "@pregao/core";
import Sqlite from "better-sqlite3";
import { onTestFinished } from "vitest";
import { tempFolder } from "../../testing/server";

// A sample is the data folder of a server that held one of everything, with the answers that it then gave.

const SAMPLES = fileURLToPath(new URL("samples", import.meta.url));
const DATABASES = ["accounts.sqlite", "history.sqlite"];
/** Minutes before a rate decision, so that its warning is stored too. */
export const SAMPLE_MS = brasilia.instant("2027-01-27", "18:22");

export const sampleFormats = (): number[] => readdirSync(SAMPLES).map(Number);

export async function scratchFolder(): Promise<string> {
  const folder = await tempFolder();
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

export function saveSample(format: number, dataDir: string, facts: object): void {
  const folder = join(SAMPLES, String(format));
  mkdirSync(folder, { recursive: true });
  for (const name of DATABASES) {
    const database = new Sqlite(join(dataDir, name));
    writeFileSync(join(folder, `${name}.gz`), gzipSync(database.serialize()));
    database.close();
  }
  writeFileSync(join(folder, "answers.vectors.json"), `${JSON.stringify(facts, null, 2)}\n`);
}

export async function unpackSample(format: number) {
  const read = (name: string) => readFileSync(join(SAMPLES, String(format), name));
  const dataDir = await scratchFolder();
  for (const name of DATABASES) writeFileSync(join(dataDir, name), gunzipSync(read(`${name}.gz`)));
  return { dataDir, ...JSON.parse(String(read("answers.vectors.json"))) };
}

/** Each table's definition and number of rows, and each index's definition. */
export function survey(dataDir: string): { name: string; sql: string; rows?: number }[] {
  return DATABASES.flatMap((file) => {
    const database = new Sqlite(join(dataDir, file));
    const parts = database
      .prepare("select type, name, sql from sqlite_master where sql is not null order by name")
      .all()
      .map(({ type, name, sql }) => ({
        name,
        sql,
        rows: type === "table" ? database.prepare(`select count(*) from "${name}"`).pluck().get() : undefined,
      }));
    database.close();
    return parts;
  });
}
