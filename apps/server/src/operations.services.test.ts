import { sql } from "kysely";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { accountsStore } from "./storage/database";
import { openStore } from "./storage/store";
import { httpClient } from "./testing/http";
import { createDatabase, startNats, startPostgres } from "./testing/outside-services";
import { startTestServer } from "./testing/server";
import { asTrader, startTrader } from "./trading/testing/trader";

let postgres: Awaited<ReturnType<typeof startPostgres>>;
let nats: Awaited<ReturnType<typeof startNats>>;
beforeAll(async () => {
  [postgres, nats] = await Promise.all([startPostgres(), startNats()]);
});
afterAll(() => Promise.all([postgres.remove(), nats.stop()]));

async function startTwoNodes() {
  const database = await createDatabase(postgres.url);
  const options = { database, nats: nats.url, trustProxy: "127.0.0.1", logLevel: "silent" };
  const [owner, follower] = [await startTestServer(options), await startTestServer(options)];
  onTestFinished(() => follower.stop().then(owner.stop));
  await expect.poll(async () => (await follower.anonymous.get("/health")).status).toBe(200);
  return { owner, follower };
}

test("failed sign-ins add up across nodes, and any node knows the trader's phone", async () => {
  const { owner, follower } = await startTwoNodes();
  const { cpf, password } = await owner.addUser();
  const signIn = (node, fields, address = "192.0.2.1") =>
    httpClient(() => node.url, undefined, { "x-forwarded-for": address }).post("/auth/sign-in", {
      cpf,
      password,
      ...fields,
    });
  const { deviceKey } = (await signIn(owner, {})).body;
  const guesses = Array.from({ length: 8 }, (_, at) =>
    signIn([owner, follower][at % 2], { password: "guess" }),
  );
  expect((await Promise.all(guesses)).map(({ status }) => status)).toEqual(Array(8).fill(401));

  const answers = [
    signIn(owner, {}),
    signIn(follower, {}),
    signIn(follower, { deviceKey }),
    signIn(follower, {}, "192.0.2.2"),
  ];
  expect((await Promise.all(answers)).map(({ status }) => status)).toEqual([429, 429, 200, 200]);
});

test("a stopping owner answers the order that a follower had passed on", async () => {
  const { owner, follower } = await startTwoNodes();
  const user = await startTrader(owner);
  await user.pin("PETR4", 37.51, 37.52);
  const db = await openStore(accountsStore, owner.options);
  onTestFinished(() => db.destroy());
  const holding = await db.startTransaction().execute();
  await sql`lock table fills`.execute(holding);
  const order = asTrader(httpClient(() => follower.url, user.token)).buy(100, "PETR4");
  await expect
    .poll(async () => (await sql`select 1 from pg_locks where not granted`.execute(db)).rows)
    .toHaveLength(1);

  const restarted = owner.restart();
  await expect.poll(async () => (await follower.anonymous.get("/health")).body.code).toBe("stopping");
  await holding.commit().execute();
  expect(await order).toMatchObject({ status: "filled" });
  await restarted;
});

test("an account that PostgreSQL will not store is refused clearly, holds up no other and gets its fill later", async () => {
  const server = await startTestServer({ database: await createDatabase(postgres.url), logLevel: "silent" });
  onTestFinished(() => server.stop());
  const [unlucky, other] = [await startTrader(server), await startTrader(server)];
  await other.pin("PETR4", 37.51, 37.52);
  const [stuck] = [await unlucky.buy(100, "PETR4", 37.4), await other.buy(100, "PETR4", 37.4)];
  const alterFills = (change: string) => sql.raw(`alter table fills ${change}`).execute(server.services.db);
  await alterFills(`add constraint fault check ("accountId" not like '${unlucky.id}%')`);
  expect((await unlucky.buy(100, "PETR4")).code).toBe("storage_failed");
  await other.print("PETR4", 37.3);
  expect(await other.positions()).toMatchObject([{ qty: 100 }]);
  expect(await unlucky.account()).toMatchObject({ orders: [{ status: "open" }], positions: [] });

  await alterFills("drop constraint fault");
  await expect.poll(() => unlucky.order(stuck)).toMatchObject({ status: "filled", avgFillPrice: 37.4 });
});

test("no node is ready while the database is out of reach", async () => {
  const { owner, follower } = await startTwoNodes();
  const health = () => Promise.all([owner, follower].map(({ anonymous }) => anonymous.get("/health")));
  await postgres.stop();
  const whileDown = await health();
  await postgres.start();
  expect(whileDown).toMatchObject(Array(2).fill({ status: 503, body: { code: "not_ready" } }));
  await expect.poll(health).toMatchObject(Array(2).fill({ status: 200 }));
});
