import { randomUUID } from "node:crypto";
import { brasilia, HOUR_MS, MINUTE_MS } from "@pregao/core";
import { afterAll, afterEach, beforeEach, expect, test, vi } from "vitest";
import { startTestServer, type TestServer } from "../testing/server";
import { queuePush } from "./queue";
import { startExpoStandIn } from "./testing/expo";

const expo = await startExpoStandIn();
// The SDK reads this when it is first imported, which the server does only at start.
vi.stubEnv("EXPO_BASE_URL", expo.url);

/** A Sunday night, with no event near. */
const QUIET_MS = brasilia.instant("2027-01-24", "22:00");
let nowMs: number;
let server: TestServer;

beforeEach(async () => {
  nowMs = QUIET_MS;
  Object.assign(expo, { accepted: [], failures: [], receipts: {}, receiptRequests: 0 });
  server = await startTestServer({ env: { PREGAO_PUSH: "expo" }, clock: { nowMs: () => nowMs } });
});
afterEach(() => server.stop());
afterAll(() => expo.stop());

async function userWithPhone(settings = {}, token = `ExponentPushToken[${randomUUID()}]`) {
  const user = await server.addUser({ licenceUntilMs: nowMs + 1000 * HOUR_MS });
  await user.patch("/settings", { pushAlerts: true, ...settings });
  await user.put("/push/device", { token, language: "pt" });
  return { ...user, phone: token };
}

const rowsOf = (table) => server.services.db.selectFrom(table).selectAll().execute();
const sentTo = (user) => expo.accepted.filter(({ to }) => to === user.phone);
const untilQueue = (rows) => expect.poll(() => rowsOf("pushMessages")).toMatchObject(rows);

const queue = (user, topic = "topic", body = "body", db = server.services.db) =>
  queuePush({ ...server.services, db }, user.id, {
    topic,
    target: { kind: "event", date: "2027-01-25", eventId: topic },
    expiresAtMs: nowMs + HOUR_MS,
    words: () => ({ title: "title", body }),
  });

async function buy(user) {
  server.bridge.pin("PETR4", 37.51, 37.52);
  await server.feedRead();
  const order = { mode: "sim", symbol: "PETR4", side: "buy", type: "market", qty: 1000, validity: "day" };
  return (await user.post("/orders", { ...order, clientId: randomUUID() })).body;
}

test("a fill is pushed to its owner in their language, and only if they want alerts", async () => {
  const silent = await userWithPhone({ pushAlerts: false });
  const [brazilian, english] = [await userWithPhone(), await userWithPhone({ language: "en" })];
  await buy(silent);
  const order = await buy(brazilian);
  await buy(english);

  await expect
    .poll(() => expo.accepted)
    .toMatchObject([
      {
        to: brazilian.phone,
        title: "Simulador · Compra executada",
        body: "1.000 PETR4 a 37,52",
        data: { kind: "order", mode: "sim", orderId: order.id },
      },
      { to: english.phone, title: "Simulator · Buy filled", body: "1,000 PETR4 at 37.52" },
    ]);
  expect(JSON.stringify(expo.accepted)).not.toContain(brazilian.cpf);
});

test("a limit that is reached with the app closed is pushed", async () => {
  const user = await userWithPhone({ language: "en" });
  await user.patch("/account", { mode: "sim", limits: { dailyLoss: 50 } });
  await buy(user);
  server.bridge.pin("PETR4", 37.4, 37.41);
  await expect
    .poll(() => sentTo(user).filter(({ data }) => data.kind === "positions"))
    .toMatchObject([{ title: "Simulator · Daily loss limit reached", data: { mode: "sim" } }]);
});

test("a fill reaches the stream while the push service hangs, and is pushed after a restart", async () => {
  const user = await userWithPhone();
  const stream = await user.stream();
  await expect.poll(() => stream.ofType("ready")).toHaveLength(1);
  expo.failures.push("hang");
  await buy(user);
  await expect.poll(() => stream.ofType("order").at(-1)?.status).toBe("filled");
  await expect.poll(() => expo.failures).toEqual([]);

  await server.restart();
  nowMs += MINUTE_MS;
  await expect.poll(() => sentTo(user)).toHaveLength(1);
});

test("a fill is pushed though the server stopped before it could queue the message", async () => {
  await server.restart({ logLevel: "silent" });
  const user = await userWithPhone();
  const rename = (from, to) => server.services.db.schema.alterTable(from).renameTo(to).execute();
  await rename("pushMessages", "outOfReach");
  expect((await buy(user)).status).toBe("filled");
  await server.restart();
  await rename("outOfReach", "pushMessages");
  await expect.poll(() => sentTo(user)).toMatchObject([{ body: "1.000 PETR4 a 37,52" }]);
  expect(await rowsOf("pushOutbox")).toEqual([]);
});

test("a token of another Expo project holds up nobody else's message", async () => {
  const users = [await userWithPhone({}, "ExponentPushToken[foreign]"), await userWithPhone()];
  await server.services.db.transaction().execute(async (trx) => {
    for (const user of users) await queue(user, "topic", "body", trx);
  });
  await expect.poll(() => sentTo(users[1])).toHaveLength(1);
});

test("a failed send waits longer each time, and a receipt ends the message", async () => {
  const user = await userWithPhone();
  expo.failures.push(503, "MessageRateExceeded");
  await queue(user);
  await untilQueue([{ attempts: 1, dueAtMs: nowMs + 2000 }]);
  nowMs += 2000;
  await untilQueue([{ attempts: 2, dueAtMs: nowMs + 4000 }]);
  nowMs += 4000;
  await untilQueue([{ ticketId: "ticket-0" }]);

  nowMs += 15 * MINUTE_MS;
  await untilQueue([{ ticketId: "ticket-0", dueAtMs: nowMs + 15 * MINUTE_MS }]);
  expo.receipts["ticket-0"] = { status: "ok" };
  nowMs += 15 * MINUTE_MS;
  await untilQueue([]);
  expect([sentTo(user).length, expo.receiptRequests]).toEqual([1, 2]);
});

test("a device that a ticket or a receipt calls unregistered is forgotten", async () => {
  const [byTicket, byReceipt] = [await userWithPhone(), await userWithPhone()];
  expo.failures.push("DeviceNotRegistered");
  await queue(byTicket);
  await expect.poll(() => rowsOf("pushDevices")).toMatchObject([{ token: byReceipt.phone }]);

  await queue(byReceipt);
  await untilQueue([{ ticketId: "ticket-0" }]);
  expo.receipts["ticket-0"] = { status: "error", message: "", details: { error: "DeviceNotRegistered" } };
  nowMs += 15 * MINUTE_MS;
  await expect.poll(() => rowsOf("pushDevices")).toEqual([]);
});

test("during an outage the queue keeps one message a topic, stays bounded and drops what is stale", async () => {
  const user = await userWithPhone();
  expo.failures = Array(1000).fill(503);
  await queue(user, "order", "first part");
  await queue(user, "order", "all of it");
  expect(await rowsOf("pushMessages")).toMatchObject([{ json: expect.stringContaining("all of it") }]);
  for (let index = 0; index < 60; index++) await queue(user, `topic-${index}`);
  expect(await rowsOf("pushMessages")).toHaveLength(50);
  await untilQueue(Array(50).fill({ dueAtMs: nowMs + 2000 }));

  nowMs += 2 * HOUR_MS;
  expo.failures = [];
  await untilQueue([]);
  expect(expo.accepted).toEqual([]);
});

test("signing out removes the device, and a phone that changes hands keeps nothing queued", async () => {
  const first = await userWithPhone();
  expo.failures.push(503);
  await queue(first);
  await untilQueue([{ attempts: 1 }]);
  const second = await userWithPhone({}, first.phone);
  await queue(first);
  expect(await rowsOf("pushMessages")).toEqual([]);

  expect(await rowsOf("pushDevices")).toHaveLength(1);
  await second.post("/auth/sign-out");
  expect(await rowsOf("pushDevices")).toEqual([]);
});

test("without the operator's setting no device is taken and nothing is queued", async () => {
  const user = await userWithPhone();
  await server.restart({ env: {} });
  expect((await user.get("/push")).body).toEqual({ isAvailable: false });
  expect((await user.put("/push/device", { token: user.phone, language: "pt" })).status).toBe(409);
  await queue(user);
  expect(await rowsOf("pushMessages")).toEqual([]);
});

test("a high-importance event is announced shortly before, once, in the user's language", async () => {
  const user = await userWithPhone({ language: "en" });
  nowMs = brasilia.instant("2027-01-27", "18:22");
  const data = { kind: "event", date: "2027-01-27", eventId: "copom-2027-01-27" };
  await expect.poll(() => sentTo(user)).toMatchObject([{ title: "Copom: Selic rate decision", data }]);

  await server.restart();
  await queue(user, "after the restart");
  await expect
    .poll(() => sentTo(user).map(({ title }) => title))
    .toEqual(["Copom: Selic rate decision", "title"]);
});

test("an event reaches more users than one request holds, each of them once", async () => {
  const users = await Promise.all(Array.from({ length: 120 }, () => userWithPhone()));
  nowMs = brasilia.instant("2027-01-27", "18:22");
  await untilQueue(Array(users.length).fill({ ticketId: expect.any(String) }));
  expect(expo.accepted.map(({ to }) => to).sort()).toEqual(users.map(({ phone }) => phone).sort());
});
