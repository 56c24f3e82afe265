import { copyFile, mkdtemp, open, rename, rm } from "node:fs/promises";
import { dirname, join, resolve } from "node:path";
import Sqlite from "better-sqlite3";
import { type Kysely, sql } from "kysely";
import { historyStore } from "../history/tables";
import { accountsStore, type Database, type Tables } from "../storage/database";
import { openMigrated } from "../storage/migrate";
import { createPrivateFile, sqliteDialect } from "../storage/sqlite";
import { migrationTableOf, openStore, type StorageLocation, type Store } from "../storage/store";

// A backup is one SQLite file with every table in it, whichever database they came from. That makes it the way
// between SQLite and PostgreSQL too.

type AnyTables = Record<string, Record<string, unknown>>;
type AnyDatabase = Kysely<AnyTables>;

const STORES: Store<unknown>[] = [accountsStore, historyStore];
/** "PRGO". It is written last, so that a file cut short is not taken for a backup. */
const APPLICATION_ID = 0x50_52_47_4f;
const ROWS_PER_STATEMENT = 200;

const openLive = (store: Store<unknown>, location: StorageLocation) =>
  openStore(store, location) as Promise<AnyDatabase>;

const openIn = <Shape = AnyTables>(file: string, store: Store<unknown>) =>
  openMigrated<Shape>(sqliteDialect(file, "normal"), store.migrations, migrationTableOf(store));

/** A store's tables in the order they were made, which puts each before those that refer to it. */
async function tablesOf(store: Store<unknown>, folder: string): Promise<string[]> {
  const empty = await openIn(join(folder, `${store.name}.empty`), store);
  const { rows } = await sql<{
    name: string;
  }>`select name from sqlite_master where type = 'table' order by rowid`
    .execute(empty)
    .finally(() => empty.destroy());
  // The lease belongs to the running nodes, not to the data.
  return rows.map(({ name }) => name).filter((name) => !/migration|^sqlite_|^lease$/i.test(name));
}

/** Makes `to` hold exactly what `from` held at one moment. */
function copyTables(tables: string[], from: AnyDatabase, to: AnyDatabase): Promise<void> {
  const snapshot = from.transaction().setAccessMode("read only").setIsolationLevel("repeatable read");
  return snapshot.execute((source) =>
    to.transaction().execute(async (target) => {
      for (const table of tables.toReversed()) await target.deleteFrom(table).execute();
      for (const table of tables) {
        const rows = [];
        for await (const row of source.selectFrom(table).selectAll().stream(ROWS_PER_STATEMENT)) {
          if (rows.push(row) === ROWS_PER_STATEMENT)
            await target.insertInto(table).values(rows.splice(0)).execute();
        }
        if (rows.length > 0) await target.insertInto(table).values(rows).execute();
      }
    }),
  );
}

async function copyStores(file: string, location: StorageLocation, direction: "intoFile" | "outOfFile") {
  for (const store of STORES) {
    const tables = await tablesOf(store, dirname(file));
    const copy = await openIn(file, store);
    const live = await openLive(store, location);
    const copying =
      direction === "intoFile" ? copyTables(tables, live, copy) : copyTables(tables, copy, live);
    await copying.finally(() => Promise.all([live.destroy(), copy.destroy()]));
  }
}

/** Gives `work` a scratch file in `folder`, which is removed however it ends. */
export async function withScratchFile(folder: string, work: (file: string) => Promise<void>): Promise<void> {
  const scratch = await mkdtemp(join(folder, ".pregao-"));
  await work(createPrivateFile(join(scratch, "copy"))).finally(() => rm(scratch, { recursive: true }));
}

export async function isBackup(file: string): Promise<boolean> {
  const handle = await open(file);
  const { buffer } = await handle.read(Buffer.alloc(4), 0, 4, 68).finally(() => handle.close());
  return buffer.readUInt32BE() === APPLICATION_ID;
}

export const backUp = (location: StorageLocation, file: string): Promise<void> =>
  withScratchFile(dirname(resolve(file)), async (scratch) => {
    await copyStores(scratch, location, "intoFile");
    new Sqlite(scratch)
      .exec(`pragma journal_mode = delete; pragma application_id = ${APPLICATION_ID}`)
      .close();
    await rename(scratch, file);
  });

function isSound(file: string): boolean {
  const db = new Sqlite(file);
  try {
    return db.pragma("quick_check", { simple: true }) === "ok";
  } catch {
    return false;
  } finally {
    db.close();
  }
}

/** The backup is migrated and amended on the way, in a copy, so the file itself is never changed. */
export const restore = (
  location: StorageLocation,
  file: string,
  amend: (copy: Database) => Promise<void>,
): Promise<void> =>
  withScratchFile(location.dataDir, async (scratch) => {
    await copyFile(file, scratch);
    if (!isSound(scratch)) throw new Error(`${file} is damaged.`);
    // A backup from a newer version fails here, before anything has been replaced.
    for (const store of STORES) await (await openIn(scratch, store)).destroy();
    const accounts = await openIn<Tables>(scratch, accountsStore);
    await amend(accounts).finally(() => accounts.destroy());
    await copyStores(scratch, location, "outOfFile");
  });
