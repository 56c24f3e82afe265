import { sql } from "kysely";
import { expect, it, onTestFinished } from "vitest";
import { accountsStore } from "../storage/database";
import { openStore } from "../storage/store";
import { spawnServer } from "../testing/cli";
import { httpClient } from "../testing/http";
import { startTestServer } from "../testing/server";
import { Desk } from "./desk";
import { asTrader, startTrader } from "./testing/trader";

async function start() {
  const server = await startTestServer({ logLevel: "silent" });
  onTestFinished(() => server.stop());
  const trader = await startTrader(server);
  await trader.pin("PETR4", 37.51, 37.52);
  return { server, trader, run: (statement) => sql.raw(statement).execute(server.services.db) };
}

it("keeps every acknowledged order through kill -9, and works them again with no client", async () => {
  const { server, trader: user } = await start();
  const { dataDir } = server.options;
  // The in-process server only made the user and saved the market's clock.
  await server.restart({ dataDir: `${dataDir}/aside` });
  onTestFinished(() => void Object.assign(server.options, { dataDir }));
  const args = ["--data", dataDir, "--feed", server.bridge.feed];
  let child = await spawnServer(args);
  onTestFinished(() => child.kill());
  const trader = asTrader(httpClient(() => child.url, user.token));
  await expect
    .poll(async () => {
      server.bridge.pin("PETR4", 37.51, 37.52);
      return (await trader.buy(100, "PETR4")).status;
    })
    .toBe("filled");

  const acknowledged = [];
  async function sendUntilKilled() {
    while (acknowledged.length < 100) acknowledged.push(await trader.buy(100, "PETR4", 37.4));
    await child.kill();
  }
  await Promise.allSettled(Array.from({ length: 8 }, sendUntilKilled));
  child = await spawnServer(args);

  const db = await openStore(accountsStore, { dataDir });
  onTestFinished(() => db.destroy());
  await expect
    .poll(() => {
      server.bridge.trade("PETR4", 37.39);
      return db.selectFrom("orders").select("id").where("listedUnder", "=", "working").execute();
    })
    .toEqual([]);
  const filled = (await trader.orders()).filter(({ status }) => status === "filled").map(({ id }) => id);
  expect(filled).toEqual(expect.arrayContaining(acknowledged.map(({ id }) => id)));
  const [{ id, clientId }] = acknowledged;
  expect(await trader.buy(100, "PETR4", 37.4, { clientId })).toMatchObject({ id });
  expect(await trader.positions()).toMatchObject([{ qty: filled.length * 100 }]);
});

it("refuses clearly and changes nothing when the database cannot grow, then carries on", async () => {
  const { trader, run } = await start();
  await run("pragma max_page_count = 1");
  let filled = 0;
  let answer = await trader.send("buy", 100, "PETR4");
  for (; answer.status === 200 && filled < 100; filled++) answer = await trader.send("buy", 100, "PETR4");
  expect(answer).toMatchObject({ status: 503, body: { code: "storage_failed" } });
  expect(await trader.orders()).toHaveLength(filled);

  await run("pragma max_page_count = 1000000");
  await trader.buy(100, "PETR4");
  expect(await trader.positions()).toMatchObject([{ qty: (filled + 1) * 100 }]);
});

it("serves other accounts while one cannot be stored, and keeps that one's fill for later", async () => {
  const { server, trader: unlucky, run } = await start();
  const other = await startTrader(server);
  const stuck = await unlucky.buy(100, "PETR4", 37.4);
  await other.buy(100, "PETR4", 37.4);
  await run(`create trigger fault before insert on fills when new."accountId" like '${unlucky.id}%'
    begin select raise(abort, 'fault'); end`);
  await other.print("PETR4", 37.3);
  expect(await other.positions()).toMatchObject([{ qty: 100 }]);
  expect(await unlucky.account()).toMatchObject({ orders: [{ status: "open" }], positions: [] });

  await run("drop trigger fault");
  await expect.poll(() => unlucky.order(stuck)).toMatchObject({ status: "filled", avgFillPrice: 37.4 });
});

it("calls an outside venue after the commit, and stores its own writes with the reports' changes", async () => {
  const { server, trader, run } = await start();
  const { db, market, personalData } = server.services;
  const key = { userId: trader.id, mode: "real" };
  const sent = [];
  let deliver = async (..._args) => {};
  const desk = await Desk.open(server.services, market, {
    sim: () => ({ blockedBy: () => undefined }),
    real(given) {
      deliver = given;
      return { blockedBy: () => undefined, send: (request) => sent.push(request) };
    },
  });
  onTestFinished(() => desk.stop());
  const terms = { symbol: "PETR4", side: "buy", type: "limit", qty: 200, price: 3740, validity: "day" };
  const place = () => desk.submit(key, { type: "place", clientId: "real-1", terms });
  await run("pragma query_only = on");
  await expect(place()).rejects.toMatchObject({ code: "storage_failed" });
  await run("pragma query_only = off");
  const [{ id: orderId }] = await place();
  expect(sent).toMatchObject([{ type: "place", order: { id: orderId, status: "pending" } }]);

  await run("create table sequence (number integer)");
  const fill = (fillId) => ({ type: "filled", fillId, price: 3740, qty: 100 });
  const reports = [fill("a"), fill("a"), fill("b"), { type: "busted", fillId: "a" }, fill("a"), fill("b")];
  await run("create trigger fault before insert on fills begin select raise(abort, 'fault'); end");
  const committed = reports.map((report, number) =>
    deliver(key, { orderId, reports: [report] }, (trx) =>
      sql`insert into sequence values (${number})`.execute(trx),
    ),
  );
  await desk.submit({ ...key, mode: "sim" }, { type: "cancelAll" });
  expect((await run("select * from sequence")).rows).toEqual([]);
  await run("drop trigger fault");
  await Promise.all(committed);

  expect((await run("select * from sequence")).rows).toEqual(reports.map((_, number) => ({ number })));
  expect(await db.selectFrom("fills").select(["id", "isBusted"]).orderBy("serial").execute()).toEqual([
    { id: "a", isBusted: 1 },
    { id: "b", isBusted: 0 },
  ]);
  expect(await desk.read(key, ({ positions }) => positions.PETR4.qty)).toBe(100);
  const data = personalData.find(({ name }) => name === "trading");
  await expect(data.assertErasable(trader.id)).rejects.toMatchObject({ status: 409 });
});
