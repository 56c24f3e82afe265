import { startPostgres } from "./outside-services";

/** Starts the PostgreSQL server that `startTestServer` then uses in every test file. */
export default async function setUp() {
  const postgres = await startPostgres(["-c", "fsync=off"]);
  process.env.TEST_POSTGRES_URL = postgres.url;
  return postgres.remove;
}
