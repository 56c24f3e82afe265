import { readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { expect, onTestFinished, test } from "vitest";
import { runCli } from "../testing/cli";
import { startTestServer, tempFolder } from "../testing/server";
import { stepAside } from "../testing/storage";
import { startTrader } from "../trading/testing/trader";
import { expectBackupUnderLoadToRestore } from "./testing/under-load";

async function started() {
  const [server, folder] = [await startTestServer(), await tempFolder()];
  onTestFinished(() => server.stop().then(() => rm(folder, { recursive: true })));
  const trader = await startTrader(server);
  await trader.pin("BOVA11", 179.99, 180);
  return { server, trader, folder, file: join(folder, "pregao.backup"), data: server.options.dataDir };
}

test("a backup taken under load restores to the same accounts, and to the history", async () => {
  const { server, trader } = await started();
  await trader.print("BOVA11", 180);
  await server.restart();
  await expectBackupUnderLoadToRestore(server);
  expect((await trader.get("/candles?symbol=BOVA11&timeframe=D")).body).toMatchObject([{ v: 100 }]);
});

test("neither a newer version's backup nor its data folder is opened, and nothing is changed", async () => {
  const { server, trader, folder, file, data } = await started();
  await trader.buy(7, "BOVA11");
  await runCli(["backup", file, "--data", data]);
  const other = join(folder, "other");
  await runCli(["restore", file, "--data", other]);
  const makeNewer = (path: string) =>
    new Sqlite(path).exec("insert into accountsMigrations values ('9999-future', '2099')").close();

  makeNewer(file);
  await trader.buy(1, "BOVA11");
  const stepBack = await stepAside(server);
  const refusal = { code: 1, stderr: expect.stringMatching(/newer Pregão/) };
  expect(await runCli(["restore", file, "--data", data])).toMatchObject(refusal);
  await stepBack();
  expect(await trader.positions()).toMatchObject([{ qty: 8 }]);

  const accounts = join(other, "accounts.sqlite");
  makeNewer(accounts);
  const before = await readFile(accounts);
  expect(await runCli(["serve", "--port", "0", "--data", other])).toMatchObject(refusal);
  expect(before.equals(await readFile(accounts))).toBe(true);
});

test("restore refuses a running server and a file that is no backup, and keeps what it replaces", async () => {
  const { server, trader, folder, file, data } = await started();
  const notes = join(folder, "notes.txt");
  await writeFile(notes, "keep me");
  expect((await runCli(["backup", notes, "--data", data])).stderr).toMatch(/not a backup/);
  expect((await runCli(["restore", notes, "--data", data])).stderr).toMatch(/not a Pregão backup/);
  expect(await readFile(notes, "utf8")).toBe("keep me");

  await runCli(["backup", file, "--data", data]);
  await trader.buy(7, "BOVA11");
  expect((await runCli(["restore", file, "--data", data])).stderr).toMatch(/already running/);
  expect((await runCli(["serve", "--port", "0", "--data", data])).stderr).toMatch(/already running/);

  const restoreWhileStopped = async (from: string) => {
    await server.restart({ dataDir: join(folder, "elsewhere") });
    const { stdout } = await runCli(["restore", from, "--data", data]);
    await server.restart({ dataDir: data });
    return stdout.match(/kept in (.*)\.\n/)[1];
  };
  const kept = await restoreWhileStopped(file);
  expect(await trader.positions()).toEqual([]);
  await restoreWhileStopped(kept);
  expect(await trader.positions()).toMatchObject([{ qty: 7 }]);
});
