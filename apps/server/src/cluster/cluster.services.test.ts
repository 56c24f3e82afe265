import { setTimeout as sleep } from "node:timers/promises";
import { afterAll, beforeAll, beforeEach, expect, test, vi } from "vitest";
import { accountsStore } from "../storage/database";
import { openStore } from "../storage/store";
import { createDatabase } from "../testing/outside-services";
import { LEASE_MS, releaseLease, takeLease } from "./lease";
import { Tenure } from "./tenure";
import { PATIENCE, startCluster } from "./testing/cluster";
import { buyOrder, tradeThrough } from "./testing/trade-through";

let cluster;
let owner;
let followers;

beforeAll(async () => {
  cluster = await startCluster();
}, 120_000);
beforeEach(async () => {
  ({ owner, followers } = await cluster.settled());
});
afterAll(() => cluster.stop());

async function readyStream(api) {
  const stream = await api.stream();
  await expect.poll(() => stream.ofType("ready").length).toBe(1);
  return stream;
}

/** Acts after the owner has asked to commit an order for the broker, and before it can hear the answer. */
function asARequestCommits(act: () => unknown) {
  const { database } = owner.lines;
  let storingRequest;
  return new Promise((acted) => {
    database.beforePassing = (text, connection) => {
      if (text.includes('insert into "fixRequests"')) storingRequest = connection;
      if (connection !== storingRequest || !text.includes("commit")) return;
      database.beforePassing = undefined;
      acted(act());
    };
  });
}

test("any node takes any user, with the same prices and the same account", async () => {
  const { nodes, bridge } = cluster;
  const streams = await Promise.all(nodes.map((node) => readyStream(node.api())));
  for (const stream of streams) stream.send({ t: "sub", s: "VALE3" });
  for (const stream of streams) await expect.poll(() => stream.ofType("quote").length).toBeGreaterThan(0);
  const quantities = Array.from({ length: 12_000 }, (_, at) => at + 1);
  for (const qty of quantities) bridge.trade("VALE3", 70, qty);

  const order = buyOrder("sim", "same-everywhere");
  const answers = await Promise.all(nodes.map((node) => node.api().post("/orders", order)));
  expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1);
  for (const stream of streams) {
    await expect.poll(() => stream.ofType("trade").length).toBe(quantities.length);
    expect(stream.ofType("trade").map(({ q }) => q)).toEqual(quantities);
    await expect
      .poll(() => stream.ofType("order"))
      .toMatchObject([{ clientId: order.clientId, status: "filled" }]);
    stream.ws.close();
  }
});

test("signing out on one node closes the stream on another", async () => {
  const [here, there] = followers;
  const { token } = (await here.api().post("/auth/sign-in", cluster.signIn)).body;
  const stream = await readyStream(there.api(token));
  await here.api(token).post("/auth/sign-out");
  expect(await stream.closed).toBe(4401);
});

test("when the owner is killed, another takes the accounts, the feed and the broker's session", () =>
  tradeThrough(cluster, "Owner killed", owner.kill, () => cluster.replace(owner)));

test("an owner that is frozen between a commit and the broker wakes to send and answer nothing", async () => {
  const { broker } = owner.lines;
  const freeze = () => asARequestCommits(() => process.kill(owner.pid, "SIGSTOP"));

  async function wake() {
    const sentBytes = broker.sentBytes;
    const held = async (node) => (await node.api().get("/positions?mode=sim")).body[0]?.qty;
    const heldByNow = await vi.waitUntil(() => held(followers[0]), PATIENCE);
    const asked = Array.from({ length: 5 }, () => held(owner).catch(() => undefined));
    process.kill(owner.pid, "SIGCONT");
    for (const qty of await Promise.all(asked)) expect(qty ?? heldByNow).toBeGreaterThanOrEqual(heldByNow);
    expect((await cluster.settled()).followers).toContain(owner);
    expect(broker.sentBytes).toBe(sentBytes);
  }

  await tradeThrough(cluster, "Owner frozen", freeze, wake);
});

test("an owner that is cut off from PostgreSQL alone lets its clients, the feed and the broker go", async () => {
  const { database, feed } = owner.lines;
  const stream = await readyStream(owner.api());
  await tradeThrough(cluster, "Owner cut off", database.cut, async () => {
    expect(await stream.closed).toBe(1012);
    await expect.poll(feed.isInUse, PATIENCE).toBe(false);
    expect(await owner.api().get("/health")).toMatchObject({ status: 503, body: { code: "no_owner" } });
    database.isCut = false;
  });
});

test("restarting NATS makes followers' clients connect again", async () => {
  const stream = await readyStream(followers[0].api());
  await tradeThrough(cluster, "NATS restarted", async () => {
    await cluster.nats.stop();
    expect(await stream.closed).toBe(1012);
    await cluster.nats.start();
  });
});

test("a crash of PostgreSQL that outlasts the lease loses and doubles nothing", () =>
  tradeThrough(cluster, "PostgreSQL restarted", async () => {
    await cluster.postgres.stop();
    await sleep(LEASE_MS);
    await cluster.postgres.start();
  }));

test("a PostgreSQL that vanishes without closing its connections is not waited on for ever", () =>
  tradeThrough(cluster, "PostgreSQL lost power", async () => {
    await asARequestCommits(() => cluster.nodes.map(({ lines }) => lines.database.strand()));
    await cluster.postgres.stop();
    await cluster.postgres.start();
  }));

const secret = (name: string) => (db) => db.insertInto("secrets").values({ name, value: "" }).execute();

test.each([
  ["a transaction", (db, write) => db.transaction().execute(write)],
  ["a lone statement", (db, write) => write(db)],
])("an old owner cannot commit %s, even while it believes that it holds the lease", async (_, run) => {
  const location = { dataDir: cluster.data, database: await createDatabase(cluster.postgres.url) };
  const db = await openStore(accountsStore, location);
  const epoch = await takeLease(db);
  const reasons = [];
  const tenure = new Tenure(db, epoch, (reason) => reasons.push(reason));
  tenure.renew = tenure.holds = async () => true;
  const fenced = await openStore(accountsStore, location, { fence: tenure });

  await run(fenced, secret("in its term"));
  await releaseLease(db, epoch);
  expect(await takeLease(db)).toBe(epoch + 1);
  await expect(run(fenced, secret("after its term"))).rejects.toThrow(/taken the lease/);
  expect(reasons).toHaveLength(1);
  expect(await db.selectFrom("secrets").select("name").execute()).toEqual([{ name: "in its term" }]);
  await tenure.release();
  await Promise.all([db.destroy(), fenced.destroy()]);
});
