import { closeSync, existsSync, mkdirSync, openSync } from "node:fs";
import { dirname } from "node:path";
import Sqlite from "better-sqlite3";
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type TransactionSettings,
} from "kysely";

/** Takes the write lock at once: a transaction that reads first fails if another process writes meanwhile. */
class WriteLockingDriver extends SqliteDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    await connection.executeQuery(
      CompiledQuery.raw(settings?.accessMode === "read only" ? "begin" : "begin immediate"),
    );
  }
}

/** Kysely's own adapter migrates outside a transaction, where a crash would leave half a migration applied. */
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** In WAL mode only `full` syncs on every commit; `normal` may lose the last ones in a power cut. */
export type Durability = "full" | "normal";

/** Makes a file that only its owner can read. SQLite gives its side files the same permissions. */
export function createPrivateFile(file: string): string {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  // Closing any descriptor of a file drops the process's locks on it, so an existing one is left alone.
  if (!existsSync(file)) closeSync(openSync(file, "a", 0o600));
  return file;
}

export function sqliteDialect(file: string, durability: Durability): Dialect {
  const database = new Sqlite(createPrivateFile(file));
  database.pragma("journal_mode = wal");
  database.pragma(`synchronous = ${durability}`);
  database.pragma("foreign_keys = on");
  return Object.assign(new SqliteDialect({ database }), {
    createAdapter: () => new AtomicMigrationAdapter(),
    createDriver: () => new WriteLockingDriver({ database }),
  });
}
