import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { startTestServer } from "../testing/server";
import { pageAfter } from "./fill-pages";

test("an account's fills are read from an index alone, where they lie together and in order", async () => {
  const server = await startTestServer({ database: undefined });
  onTestFinished(() => server.stop());
  const plan = await pageAfter(server.services.db, "account", "").explain(undefined, sql`query plan`);
  expect(plan).toMatchObject([{ detail: expect.stringContaining("USING COVERING INDEX") }]);
});
