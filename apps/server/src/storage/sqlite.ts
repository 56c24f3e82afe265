import { closeSync, existsSync, mkdirSync, openSync } from "node:fs";
import { dirname } from "node:path";
import Sqlite from "better-sqlite3";
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDialect,
  SqliteDriver,
  type TransactionSettings,
} from "kysely";
import { LRUCache } from "lru-cache";

/** Characters of SQL. A prepared statement takes some fifty times its text. */
const MAX_PREPARED_TEXT = 300_000;
/** A crowd's orders rewrite the same index pages at every commit, and a longer log copies each back only once. */
const LOG_PAGES_PER_CHECKPOINT = 8000;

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

/** Kysely prepares each query afresh, which costs more than running a small one. */
function keepingStatements(connection: Sqlite.Database): SqliteDatabase {
  const prepared = new LRUCache<string, Sqlite.Statement>({
    maxSize: MAX_PREPARED_TEXT,
    sizeCalculation: (_statement, text) => text.length,
    memoMethod: (text) => connection.prepare(text),
  });
  return {
    prepare: (text) => prepared.memo(text),
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
  };
}

export function sqliteDialect(file: string, durability: Durability): Dialect {
  const connection = new Sqlite(createPrivateFile(file));
  connection.pragma("journal_mode = wal");
  connection.pragma(`synchronous = ${durability}`);
  connection.pragma("foreign_keys = on");
  // Otherwise a statement of many rows copies each page that it changes to a temporary file.
  connection.pragma("temp_store = memory");
  connection.pragma(`wal_autocheckpoint = ${LOG_PAGES_PER_CHECKPOINT}`);
  const database = keepingStatements(connection);
  return Object.assign(new SqliteDialect({ database }), {
    createAdapter: () => new AtomicMigrationAdapter(),
    createDriver: () => new WriteLockingDriver({ database }),
  });
}
