import { historyStore } from "../history/tables";
import { accountsStore } from "../storage/database";
import { openStore } from "../storage/store";
import { startPostgres } from "./outside-services";

/** Starts the PostgreSQL server that `startTestServer` then uses in every test file. */
export default async function setUp() {
  const postgres = await startPostgres(["-c", "fsync=off", "-c", "full_page_writes=off"]);
  // Every new database is a copy of this one, which is quicker than migrating each.
  const template = { dataDir: "", database: new URL("/template1", postgres.url).href };
  for (const store of [accountsStore, historyStore]) await (await openStore(store, template)).destroy();
  process.env.TEST_POSTGRES_URL = postgres.url;
  return postgres.remove;
}
