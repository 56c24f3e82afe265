import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { accountsStore } from "../storage/database";
import { openStore } from "../storage/store";
import { createDatabase, startNats, startPostgres } from "../testing/outside-services";
import { startTestServer } from "../testing/server";
import { currentEpoch } from "./lease";

let postgres;
let nats;
beforeAll(async () => {
  [postgres, nats] = await Promise.all([startPostgres(), startNats()]);
});
afterAll(() => Promise.all([postgres.remove(), nats.stop()]));

async function startNode(database: string, options = {}) {
  const node = await startTestServer({ database, nats: nats.url, logLevel: "silent", ...options });
  onTestFinished(() => node.stop());
  await expect.poll(async () => (await node.anonymous.get("/health")).status).toBe(200);
  return node;
}

test("a node that cannot start as the owner leaves the lease to one that can", async () => {
  const database = await createDatabase(postgres.url);
  const first = await startNode(database);
  await startNode(database, { feed: `replay:${first.options.dataDir}/missing.csv` });
  const db = await openStore(accountsStore, first.options);
  onTestFinished(() => db.destroy());
  await first.restart({ database: undefined, nats: undefined });
  await expect.poll(() => currentEpoch(db)).toBeGreaterThan(1);

  expect((await startNode(database)).services).toBeDefined();
});
