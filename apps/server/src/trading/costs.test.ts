import { randomUUID, webcrypto } from "node:crypto";
import { brasilia } from "@pregao/core";
import Sqlite from "better-sqlite3";
import { SqliteDriver, SqliteQueryCompiler } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";
import { startTestServer } from "../testing/server";
import { Desk } from "./desk";
import { startTrader } from "./testing/trader";

async function start() {
  const opened = vi.spyOn(Desk, "open");
  onTestFinished(() => vi.restoreAllMocks());
  const server = await startTestServer({ database: undefined });
  onTestFinished(() => server.stop());
  const trader = await startTrader(server);
  await trader.pin("PETR4", 37.51, 37.52);
  return { server, trader, desk: await opened.mock.results[0].value };
}

/** The server's own chores go on meanwhile, so statements are counted by the tables that they name. */
const naming = (tables: RegExp, texts: string[]) => texts.filter((text) => tables.test(text));
const TRADING_TABLES = /"(accounts|orders|fills|exitCommands)"/;

test("orders that arrive together share one commit, and a statement for each table", async () => {
  const { desk } = await start();
  const compiled = vi.spyOn(SqliteQueryCompiler.prototype, "compileQuery");
  const commits = vi.spyOn(SqliteDriver.prototype, "commitTransaction");
  const terms = { symbol: "PETR4", side: "buy", type: "market", qty: 100, validity: "day" };
  const answers = await Promise.all(
    Array.from({ length: 128 }, (_, at) =>
      desk.submit({ userId: `user-${at}`, mode: "sim" }, { type: "place", clientId: randomUUID(), terms }),
    ),
  );
  expect(answers.flat().filter(({ status }) => status === "filled")).toHaveLength(128);
  const texts = compiled.mock.results.map(({ value }) => value.sql);
  // Two look for a repeated clientId, and three store.
  expect([naming(TRADING_TABLES, texts).length, commits.mock.calls.length]).toEqual([5, 1]);
});

test("a second order prepares no statement and checks no signature", async () => {
  const { trader } = await start();
  const prepared = vi.spyOn(Sqlite.prototype, "prepare");
  const verified = vi.spyOn(webcrypto.subtle, "verify");
  const counts = () => [
    naming(TRADING_TABLES, prepared.mock.calls.flat()).length,
    verified.mock.calls.length,
  ];
  await trader.buy(100, "PETR4");
  expect(counts()).toEqual([5, 1]);
  await trader.buy(100, "PETR4");
  expect(counts()).toEqual([5, 1]);
});

test("requests that arrive together share one session query, and a session ended elsewhere stops at once", async () => {
  const { server, trader } = await start();
  const other = await server.addUser();
  const { sessions } = server.services.identity;
  const tokens = Array.from({ length: 100 }, (_, at) => (at % 2 ? other : trader).token);
  const callers = async () =>
    (await Promise.all(tokens.map((token) => sessions.authenticate(token)))).map((caller) => caller?.user.id);
  expect(await callers()).toEqual(tokens.map((_, at) => (at % 2 ? other : trader).id));

  await server.services.db.deleteFrom("sessions").where("userId", "=", trader.id).execute();
  const queries = vi.spyOn(sessions, "callers");
  expect(await callers()).toEqual(tokens.map((_, at) => (at % 2 ? other.id : undefined)));
  expect(queries).toHaveBeenCalledOnce();
});

test("a limit costs nothing while its account is flat, and its time to flatten still locks it", async () => {
  const { server, trader, desk } = await start();
  const asked = vi.spyOn(desk.venues.sim, "blockedBy");
  const trialsInATick = () => {
    asked.mockClear();
    server.services.market.emit("tick");
    return asked.mock.calls.length;
  };
  await trader.patch("/account", { mode: "sim", limits: { dailyLoss: 100, flattenAt: "14:30" } });
  expect(trialsInATick()).toBe(0);
  await trader.buy(100, "PETR4");
  expect(trialsInATick()).toBe(1);
  await trader.sell(100, "PETR4");
  expect(trialsInATick()).toBe(0);

  server.bridge.timeMs = brasilia.instant("2027-01-06", "14:30");
  await trader.pin("PETR4", 37.51, 37.52);
  await expect.poll(async () => (await trader.account()).lockedBy).toBe("flatten_at");
  expect(trialsInATick()).toBe(0);
});
