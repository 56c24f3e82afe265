import { join } from "node:path";
import type { Kysely } from "kysely";
import { type Migrations, openMigrated } from "./migrate";
import { refuseIfMoved } from "./moved";
import type { Fence, PoolRules } from "./postgres";
import { type Durability, sqliteDialect } from "./sqlite";

export interface StorageLocation {
  dataDir: string;
  /** `postgres://…`. Without it, each store is a SQLite file in `dataDir`. */
  database?: string;
}

/** A group of tables that are migrated together. */
export interface Store<Tables> {
  name: string;
  migrations: Migrations;
  durability: Durability;
  /** How long a server waits on a silent PostgreSQL, if not the default. */
  maxSilenceMs?: number;
  /** Never set: it only carries the tables' type. */
  tables?: Tables;
}

const DEFAULT_MAX_SILENCE_MS = 30_000;

export const migrationTableOf = ({ name }: Store<unknown>): string => `${name}Migrations`;

export async function openStore<Tables>(
  store: Store<Tables>,
  { dataDir, database }: StorageLocation,
  rules: PoolRules = {},
): Promise<Kysely<Tables>> {
  if (!database) refuseIfMoved(dataDir);
  const dialect = database
    ? (await import("./postgres")).postgresDialect(database, store.durability, rules)
    : sqliteDialect(join(dataDir, `${store.name}.sqlite`), store.durability);
  return openMigrated(dialect, store.migrations, migrationTableOf(store));
}

/** A command may wait as long as its work takes, but a server must get past a database that has gone silent. */
export const openStoreToServe = <Tables>(store: Store<Tables>, location: StorageLocation, fence?: Fence) =>
  openStore(store, location, { fence, maxSilenceMs: store.maxSilenceMs ?? DEFAULT_MAX_SILENCE_MS });
