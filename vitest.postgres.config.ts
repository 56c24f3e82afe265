import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { defineConfig } from "vitest/config";
import ordinary from "./vitest.config.ts";

const SERVER = "apps/server/src";

/** A test that starts a process on a data folder, or works on SQLite's own files, has chosen its storage. */
function runsOnEitherDatabase(file: string): boolean {
  if (!/(?<!\.services)\.test\.ts$/.test(file)) return false;
  const source = readFileSync(file, "utf8");
  return source.includes("startTestServer(") && !/"--data"|pragma|\.sqlite|database: undefined/.test(source);
}

// The server's ordinary tests again, with each server that they start on a PostgreSQL database of its own.
export default defineConfig({
  test: {
    ...ordinary.test,
    include: readdirSync(SERVER, { recursive: true, encoding: "utf8" })
      .map((file) => join(SERVER, file))
      .filter(runsOnEitherDatabase),
    // These are about sockets and not storage, and are slow.
    exclude: [`${SERVER}/{relay,market/feeds/cedro}/**`],
    // These tests wait on the database and on the lease for much of their time.
    maxWorkers: 4,
    globalSetup: ["scripts/set-up.js", `${SERVER}/testing/shared-postgres.ts`],
  },
});
