import { existsSync } from "node:fs";
import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import type { Command } from "commander";
import { backUp, isBackup, restore } from "../backup/backup";
import { accountsStore } from "../storage/database";
import { openStore } from "../storage/store";
import { databaseFlag, dataFlag, locationOf, type StorageFlags } from "./flags";
import { keepServersAway } from "./keep-servers-away";

async function backUpTo(file: string, flags: StorageFlags) {
  if (
    !flags.database &&
    !existsSync(join(flags.data, "accounts.sqlite")) &&
    !existsSync(join(flags.data, "history.sqlite"))
  ) {
    throw new Error(`There is nothing to back up in ${flags.data}.`);
  }
  if (existsSync(file) && !(await isBackup(file)))
    throw new Error(`${file} exists and is not a backup. Choose another name.`);
  await backUp(locationOf(flags), file);
  console.log(`Backed up to ${file}.`);
}

async function restoreFrom(file: string, flags: StorageFlags) {
  if (!existsSync(file) || !(await isBackup(file))) throw new Error(`${file} is not a Pregão backup.`);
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
      await restore(location, file);
    } finally {
      await release();
    }
  } finally {
    await db.destroy();
  }
  console.log(`Restored from ${file}.`);
}

export function addBackupCommands(program: Command): void {
  const command = (name: string, description: string) =>
    program
      .command(`${name} <file>`)
      .description(description)
      .addOption(dataFlag())
      .addOption(databaseFlag());
  command("backup", "copy everything stored into one file, also while the server runs").action(backUpTo);
  command(
    "restore",
    "replace everything stored by a backup; with --database, this moves it into PostgreSQL",
  ).action(restoreFrom);
}
