import { CLOSE_CODES } from "@pregao/protocol";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { HttpError } from "../http/http-error";
import { httpClient } from "../testing/http";
import { startTestServer, type TestServer } from "../testing/server";

const CONFIRMED = { confirm: "delete my account" };
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  server.bridge.pin("PETR4", 37.51, 37.52);
  await server.feedRead();
});
afterAll(() => server.stop());

async function userWithHistory(listName: string) {
  const user = await server.addUser();
  await user.post("/watchlists", { name: listName, symbols: ["VALE3"] });
  await user.patch("/settings", { language: "en" });
  const order = { mode: "sim", symbol: "PETR4", side: "buy", type: "market", qty: 100, validity: "day" };
  await user.post("/orders", { ...order, clientId: `order-of-${listName}` });
  await expect.poll(async () => (await user.get("/positions?mode=sim")).body).toHaveLength(1);
  return user;
}

async function tablesNaming(text: string) {
  const { db } = server.services;
  const found = [];
  for (const { name } of await db.introspection.getTables()) {
    if (JSON.stringify(await db.selectFrom(name).selectAll().execute()).includes(text)) found.push(name);
  }
  return found;
}

test("the export holds the user's own data, nobody else's, and no secret", async () => {
  const [user, other] = [await userWithHistory("mine"), await userWithHistory("theirs")];
  const { body } = await user.get("/me/export");
  expect(body).toMatchObject({ user: { cpf: user.cpf }, settings: { language: "en" }, purchases: [] });
  const text = JSON.stringify(body);
  for (const own of ['"mine"', "order-of-mine"]) expect(text).toContain(own);
  for (const foreign of ["theirs", other.id, "passwordHash"]) expect(text).not.toContain(foreign);
});

test("deletion needs its confirmation, closes streams and leaves no row about the user", async () => {
  const [user, other] = [await userWithHistory("gone"), await userWithHistory("staying")];
  const stream = await user.stream();
  await expect.poll(() => stream.ofType("ready")).toHaveLength(1);
  expect((await user.post("/me/deletion", {})).status).toBe(422);
  expect(await tablesNaming(user.id)).toContain("users");

  expect((await user.post("/me/deletion", CONFIRMED)).body.message).toContain("audit trail");
  expect(await stream.closed).toBe(CLOSE_CODES.unauthorized);
  expect((await user.get("/me")).status).toBe(401);
  expect([await tablesNaming(user.id), await tablesNaming(user.cpf)]).toEqual([[], []]);
  expect((await other.get("/positions?mode=sim")).body).toHaveLength(1);
});

test("a feature's objection keeps the account whole and signed in", async () => {
  const user = await userWithHistory("kept");
  const assertErasable = () => Promise.reject(new HttpError(409, "in_use", "Still in use."));
  server.services.personalData.push({ name: "objection", export: async () => null, assertErasable });
  onTestFinished(() => void server.services.personalData.pop());

  expect((await user.post("/me/deletion", CONFIRMED)).status).toBe(409);
  expect((await user.get("/positions?mode=sim")).body).toHaveLength(1);
});

test("a deleted demo account starts afresh", async () => {
  const demo = await startTestServer({ feed: "demo" });
  onTestFinished(() => demo.stop());
  const { licensedCpf: cpf, password } = demo.services.identity.demo;
  const signIn = async () => (await demo.anonymous.post("/auth/sign-in", { cpf, password })).body;
  const before = await signIn();
  await httpClient(() => demo.url, before.token).post("/me/deletion", CONFIRMED);
  const after = await signIn();
  expect(after.user.isLicensed).toBe(true);
  expect(after.user.id).not.toBe(before.user.id);
});
