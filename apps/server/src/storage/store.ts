import { join } from "node:path";
import type { Kysely } from "kysely";
import { type Migrations, openMigrated } from "./migrate";
import type { Fence } from "./postgres";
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
  /** Never set: it only carries the tables' type. */
  tables?: Tables;
}

export const migrationTableOf = ({ name }: Store<unknown>): string => `${name}Migrations`;

export async function openStore<Tables>(
  store: Store<Tables>,
  { dataDir, database }: StorageLocation,
  fence?: Fence,
): Promise<Kysely<Tables>> {
  const dialect = database
    ? (await import("./postgres")).postgresDialect(database, store.durability, fence)
    : sqliteDialect(join(dataDir, `${store.name}.sqlite`), store.durability);
  return openMigrated(dialect, store.migrations, migrationTableOf(store));
}
