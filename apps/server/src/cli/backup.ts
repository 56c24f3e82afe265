import { existsSync } from "node:fs";
import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import type { Command } from "commander";
import { backUp, isBackup, restore, withScratchFile } from "../backup/backup";
import { keepWithdrawals } from "../backup/withdrawals";
import { accountsStore, type Database } from "../storage/database";
import { lockFolder } from "../storage/folder-lock";
import { markAsMoved } from "../storage/moved";
import { openStore } from "../storage/store";
import { keepOffTheBroker } from "../trading/halt";
import { databaseFlag, dataFlag, locationOf, type StorageFlags } from "./flags";
import { keepServersAway } from "./keep-servers-away";

type Amend = (copy: Database, present: Database) => Promise<void>;

const holdsData = (folder: string) =>
  ["accounts.sqlite", "history.sqlite"].some((name) => existsSync(join(folder, name)));

async function backUpTo(file: string, flags: StorageFlags) {
  if (!flags.database && !holdsData(flags.data))
    throw new Error(`There is nothing to back up in ${flags.data}.`);
  if (existsSync(file) && !(await isBackup(file)))
    throw new Error(`${file} exists and is not a backup. Choose another name.`);
  await backUp(locationOf(flags), file);
  console.log(`Backed up to ${file}.`);
}

function explainDamage(error: NodeJS.ErrnoException): never {
  if (!/^SQLITE_(CORRUPT|NOTADB)/.test(error.code ?? "")) throw error;
  throw new Error("The data in this folder is damaged and cannot be kept. Restore into a new --data folder.");
}

async function replaceBy(file: string, flags: StorageFlags, amend?: Amend) {
  const location = locationOf(flags);
  await mkdir(location.dataDir, { recursive: true, mode: 0o700 });
  const hadFiles = existsSync(join(location.dataDir, "history.sqlite"));
  const db = await openStore(accountsStore, location);
  try {
    const release = await keepServersAway(location, db);
    try {
      if (hadFiles || location.database || (await db.selectFrom("users").select("id").executeTakeFirst())) {
        const kept = join(location.dataDir, `before-restore-${Date.now()}.backup`);
        await backUp(location, kept);
        console.log(`What was stored until now is kept in ${kept}.`);
      }
      await restore(location, file, async (copy) => amend?.(copy, db));
    } finally {
      await release();
    }
  } finally {
    await db.destroy();
  }
}

async function restoreFrom(file: string, flags: StorageFlags) {
  if (!existsSync(file) || !(await isBackup(file))) throw new Error(`${file} is not a Pregão backup.`);
  let hasBroker = false;
  await replaceBy(file, flags, async (copy, present) => {
    await keepWithdrawals(copy, present);
    hasBroker = await keepOffTheBroker(copy, { nowMs: Date.now });
  }).catch(explainDamage);
  console.log(`Restored from ${file}.`);
  if (hasBroker) {
    console.log(
      'The broker will not be called until you have compared positions and run "pregao broker resume".',
    );
  }
}

async function moveToPostgres(flags: StorageFlags) {
  if (!holdsData(flags.data)) throw new Error(`There is nothing to move in ${flags.data}.`);
  // An order taken during the copy would be left behind.
  const unlock = lockFolder(flags.data);
  const db = await openStore(accountsStore, locationOf(flags));
  const someone = db.selectFrom("users").select("id").limit(1).executeTakeFirst();
  if (await someone.finally(() => db.destroy())) {
    throw new Error("This database already has users. To replace them, use backup and restore.");
  }
  await withScratchFile(flags.data, async (file) => {
    await backUp({ dataDir: flags.data }, file);
    await replaceBy(file, flags);
  });
  markAsMoved(flags.data);
  unlock();
  console.log(`Moved. Serve with --database from now on: the files in ${flags.data} stay as they were.`);
}

export function addBackupCommands(program: Command): void {
  const command = (name: string, description: string) =>
    program
      .command(`${name} <file>`)
      .description(description)
      .addOption(dataFlag())
      .addOption(databaseFlag());
  command("backup", "copy everything stored into one file, also while the server runs").action(backUpTo);
  command("restore", "replace everything stored by a backup").action(restoreFrom);
  program
    .command("move")
    .description("copy a stopped SQLite installation into a PostgreSQL database that has no users")
    .addOption(dataFlag())
    .addOption(databaseFlag().makeOptionMandatory())
    .action(moveToPostgres);
}
