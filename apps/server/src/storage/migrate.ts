import { type Dialect, Kysely, type Migration, Migrator } from "kysely";

/** Applied in the order of their names. A released migration is never edited. */
export type Migrations = Record<string, Migration>;

export async function openMigrated<Tables>(
  dialect: Dialect,
  migrations: Migrations,
): Promise<Kysely<Tables>> {
  const db = new Kysely<Tables>({ dialect });
  // Kysely leaves SQLite's migrations outside a transaction, where a crash would leave half of one applied.
  const migrate = (trx: Kysely<Tables>) =>
    new Migrator({ db: trx, provider: { getMigrations: async () => migrations }, disableTransactions: true })
      .migrateToLatest()
      .then(({ error }) => error && Promise.reject(error));
  try {
    await db.transaction().execute(migrate);
    return db;
  } catch (error) {
    await db.destroy();
    const isNewer = /previously executed migration .* is missing/.test(String(error));
    throw isNewer ? new Error("The data folder was written by a newer Pregão. Upgrade to open it.") : error;
  }
}
