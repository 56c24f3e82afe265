import { join } from "node:path";
import { sql } from "kysely";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { runCli } from "../testing/cli";
import { createDatabase, startPostgres } from "../testing/outside-services";
import { startTestServer } from "../testing/server";
import { startTrader } from "../trading/testing/trader";
import { expectBackupUnderLoadToRestore } from "./testing/under-load";

let postgres;
beforeAll(async () => {
  postgres = await startPostgres();
});
afterAll(() => postgres.remove());

test("a SQLite installation moves into PostgreSQL, and back, with its accounts, tokens and history", async () => {
  const server = await startTestServer({ database: undefined });
  onTestFinished(() => server.stop());
  const { dataDir } = server.options;
  const trader = await startTrader(server);
  await trader.pin("PETR4", 37.51, 37.52);
  await trader.print("PETR4", 37.52);
  await trader.buy(100, "PETR4", undefined, { bracket: { stopTicks: 10 } });
  await server.restart();
  async function everything() {
    const { orders, fills } = await trader.account();
    return [
      orders,
      fills,
      await trader.get("/candles?symbol=PETR4&timeframe=1m"),
      await trader.get("/replay/days"),
    ];
  }
  const before = await everything();

  const file = join(dataDir, "move.backup");
  const inPostgres = ["--data", dataDir, "--database", postgres.url];
  expect((await runCli(["move", ...inPostgres])).stderr).toMatch(/already running/);
  await server.restart({ dataDir: join(dataDir, "aside") });
  expect(await runCli(["move", ...inPostgres])).toMatchObject({ code: 0 });
  await server.restart({ database: postgres.url });
  expect(await everything()).toEqual(before);
  expect((await runCli(["broker", "halt", "--data", dataDir])).stderr).toMatch(/moved to PostgreSQL/);
  expect((await runCli(["move", ...inPostgres])).stderr).toMatch(/already has users/);

  await runCli(["backup", file, ...inPostgres]);
  expect((await runCli(["restore", file, ...inPostgres])).stderr).toMatch(/Stop every node/);
  await runCli(["restore", file, "--data", join(dataDir, "back")]);
  await server.restart({ database: undefined, dataDir: join(dataDir, "back") });
  expect(await everything()).toEqual(before);
  server.options.dataDir = dataDir;
});

test("a backup of PostgreSQL under load restores to the same accounts", async () => {
  const server = await startTestServer({ database: await createDatabase(postgres.url) });
  onTestFinished(() => server.stop());
  await expectBackupUnderLoadToRestore(server);
});

test("a node refuses a PostgreSQL database that a newer version has written", async () => {
  const database = await createDatabase(postgres.url);
  const server = await startTestServer({ database });
  onTestFinished(() => server.stop());
  await sql`insert into "accountsMigrations" values ('9999-future', '2099')`.execute(server.services.db);
  const flags = ["--port", "0", "--data", server.options.dataDir, "--database", database];
  expect((await runCli(["serve", ...flags])).stderr).toMatch(/newer Pregão/);
});
