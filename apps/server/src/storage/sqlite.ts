import { closeSync, mkdirSync, openSync } from "node:fs";
import { dirname } from "node:path";
import Sqlite from "better-sqlite3";
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
} from "kysely";

/** Takes the write lock at once: a transaction that reads first fails if another process writes meanwhile. */
class WriteLockingDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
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

export function sqliteDialect(file: string, durability: Durability): Dialect {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  // SQLite gives its side files the permissions of this one.
  closeSync(openSync(file, "a", 0o600));
  const database = new Sqlite(file);
  database.pragma("journal_mode = wal");
  database.pragma(`synchronous = ${durability}`);
  database.pragma("foreign_keys = on");
  return Object.assign(new SqliteDialect({ database }), {
    createAdapter: () => new AtomicMigrationAdapter(),
    createDriver: () => new WriteLockingDriver({ database }),
  });
}
