import { type Dialect, Kysely, type Migration, Migrator } from "kysely";

/** Applied in the order of their names. A released migration is never edited. */
export type Migrations = Record<string, Migration>;

export async function openMigrated<Tables>(
  dialect: Dialect,
  migrations: Migrations,
  migrationTableName = "migrations",
): Promise<Kysely<Tables>> {
  const db = new Kysely<Tables>({ dialect });
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({
    db,
    provider,
    migrationTableName,
    allowUnorderedMigrations: true,
  }).migrateToLatest();
  if (!error) return db;
  await db.destroy();
  const isNewer = /previously executed migration .* is missing/.test(String(error));
  throw isNewer ? new Error("The data was written by a newer Pregão. Upgrade to open it.") : error;
}
