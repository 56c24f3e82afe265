import { subscribe } from "node:diagnostics_channel";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { DAY_MS } from "@pregao/core";
import * as protocol from "@pregao/protocol";
import { CLOSE_CODES, clientMessageSchema, MARKET_HEADER } from "@pregao/protocol";
import { decodeJwt, SignJWT, UnsecuredJWT } from "jose";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { Archive } from "../history/archive";
import { importFile } from "../history/import/import-file";
import { historyStore } from "../history/tables";
import { tradeSamples } from "../history/testing/samples";
import { openStore } from "../storage/store";
import { httpClient } from "../testing/http";
import { startTestServer, type TestServer } from "../testing/server";
import { startTrader } from "../trading/testing/trader";
import { CHART, callsOfAnyUser, callsOfLicensedUser, PUBLIC_CALLS, REPLAY_DAY } from "./testing/calls";

const endpoints = Object.fromEntries(
  Object.entries(protocol).filter(([, value]) => value.method && value.path),
);
const guardedNames = Object.keys(endpoints).filter((name) => !PUBLIC_CALLS.includes(name));

const servedRoutes = new Set<string>();
subscribe("fastify.initialization", ({ fastify }) =>
  fastify.addHook("onRoute", ({ method, url }) => method === "HEAD" || servedRoutes.add(`${method} ${url}`)),
);

let server: TestServer;
let owner: Awaited<ReturnType<typeof userWithEverything>>;
let badTokens: Record<string, string | undefined>;

async function userWithEverything() {
  const user = await startTrader(server);
  await user.pin("PETR4", 37.51, 37.52);
  await user.buy(700, "PETR4");
  await user.put("/chart-layouts/PETR4", { ...CHART, timeframe: "W", drawings: [] });
  await user.put("/replay", { ...REPLAY_DAY, isPaused: true });
  const made = async (path, body) => (await user.post(path, body)).body;
  const things = {
    order: await user.buy(100, "PETR4", 37.4),
    watchlist: await made("/watchlists", { name: "Private" }),
    template: await made("/chart-templates", { ...CHART, name: "Mine" }),
    alert: await made("/alerts", { kind: "above", symbol: "PETR4", price: 50 }),
  };
  return { ...user, things, calls: { ...callsOfAnyUser(things), ...callsOfLicensedUser(things) } };
}

async function makeBadTokens() {
  const [signedOut, deleted, stranger] = [
    await server.addUser(),
    await server.addUser(),
    await server.addUser(),
  ];
  // Each is used while it is good, so that nothing remembered from then can let it in.
  await signedOut.post("/auth/sign-out");
  await deleted.post("/me/deletion", { confirm: "delete my account" });
  server.clock.offsetMs = -31 * DAY_MS;
  const expired = await server.addUser();
  await expired.get("/me");
  server.clock.offsetMs = 0;
  await stranger.get("/me");
  const claims = decodeJwt(owner.token);
  return {
    missing: undefined,
    expired: expired.token,
    "signed-out": signedOut.token,
    "deleted user's": deleted.token,
    altered: stranger.token.replace(/\..*\./, `.${owner.token.split(".")[1]}.`),
    unsigned: new UnsecuredJWT(claims).encode(),
    forged: await new SignJWT(claims).setProtectedHeader({ alg: "HS256" }).sign(new Uint8Array(32)),
  };
}

beforeAll(async () => {
  server = await startTestServer();
  const file = join(server.options.dataDir, "PETR4_ticks.csv");
  await writeFile(file, tradeSamples["PETR4_ticks.csv"]);
  const archive = new Archive(await openStore(historyStore, server.options));
  await importFile(archive, file).finally(() => archive.db.destroy());
  owner = await userWithEverything();
  badTokens = await makeBadTokens();
});
afterAll(() => server.stop());

/** Makes the call that is about `about`'s things, and names them in every way that a handler might heed. */
async function call(name: string, token: string | undefined, about = owner, headers = {}) {
  const { method, path } = endpoints[name];
  const { params, query, body } = about.calls[name];
  const address = path.replace(/:(\w+)/g, (_, key) => params[key]);
  const response = await fetch(
    `${server.url}/api${address}?${new URLSearchParams({ ...query, userId: about.id })}`,
    {
      method,
      headers: {
        "content-type": "application/json",
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: body && JSON.stringify({ ...body, userId: about.id }),
    },
  );
  const text = await response.text();
  return { status: response.status, text, code: response.ok ? undefined : JSON.parse(text).code };
}

async function everythingOf(user) {
  const { exportedAt: _, ...exported } = (await user.get("/me/export")).body;
  return { ...exported, running: (await user.get("/replay")).body };
}

describe("every route", () => {
  test("is one of the protocol's endpoints, and has a call here", () => {
    const declared = Object.values(endpoints).map(({ method, path }) => `${method} /api${path}`);
    expect([...servedRoutes].sort()).toEqual([...declared, "GET /api/openapi.json"].sort());
    expect(Object.keys(owner.calls).sort()).toEqual(guardedNames.toSorted());
  });

  test("refuses a token that is missing, ended or not the server's own", async () => {
    for (const [kind, token] of Object.entries(badTokens)) {
      const answers = await Promise.all(guardedNames.map((name) => call(name, token)));
      const admitted = guardedNames.filter((_, at) => answers[at].code !== "unauthorized");
      expect({ kind, admitted }).toEqual({ kind, admitted: [] });
    }
  });

  test("needs a licence, unless it is one of those that must work without", async () => {
    const refused = [];
    for (const name of guardedNames) {
      const { token } = await server.addUser({ licenceUntilMs: server.clock.nowMs() - 1 });
      if ((await call(name, token)).code === "licence_required") refused.push(name);
    }
    expect(refused.sort()).toEqual(Object.keys(callsOfLicensedUser(owner.things)).sort());
  });

  test.each([
    ["the shared market", {}],
    ["a replay", { [MARKET_HEADER]: "replay" }],
  ])("shows and changes nothing of another user's, in %s", async (_where, headers) => {
    const before = await everythingOf(owner);
    const secrets = [owner.id, owner.cpf, ...Object.values(owner.things).map(({ id }) => id)];
    for (const name of guardedNames) {
      const { status, code, text } = await call(name, (await server.addUser()).token, owner, headers);
      const isReached = !["invalid_request", "unauthorized", "internal"].includes(code);
      const leaked = secrets.filter((secret) => text.includes(secret));
      expect({ name, isReached, leaked }).toEqual({ name, isReached: true, leaked: [] });
      if (endpoints[name].path.includes(":id") && code !== "no_replay")
        expect([name, status]).toEqual([name, 404]);
    }
    expect(await everythingOf(owner)).toEqual(before);
  });

  test("that hides an id from a stranger takes it from its owner", async () => {
    for (const name of guardedNames.filter((name) => endpoints[name].path.includes(":id"))) {
      const user = await userWithEverything();
      expect([name, (await call(name, user.token, user)).status]).toEqual([name, 200]);
    }
  });
});

describe("every stream message", () => {
  const messages = {
    auth: { t: "auth", token: "" },
    sub: { t: "sub", s: "PETR4" },
    unsub: { t: "unsub", s: "PETR4" },
  };
  const clientWith = (token?: string) => httpClient(() => server.url, token);
  const kindsIn = (stream) =>
    [...new Set(stream.messages.map(({ t }) => t))].filter((t) => t !== "heartbeat").sort();

  /** The answer to a wrong message comes after those to all before it. */
  async function answered(stream) {
    const count = () => stream.ofType("error").filter(({ code }) => code === "invalid_message").length;
    const before = count();
    stream.send({ t: "unknown" });
    await expect.poll(count).toBe(before + 1);
  }

  test("has a sample here", () => {
    expect(Object.keys(messages)).toEqual(clientMessageSchema.options.map(({ shape }) => shape.t.value));
  });

  test("closes a stream that has no good token, before anything is told", async () => {
    for (const message of Object.values(messages)) {
      const streams = await Promise.all([
        clientWith().stream(message),
        ...Object.values(badTokens).flatMap((token) =>
          [{}, { replay: true }].map((auth) => clientWith(token).stream(auth)),
        ),
      ]);
      for (const stream of streams) {
        stream.send(message);
        expect(await stream.closed).toBe(CLOSE_CODES.unauthorized);
        expect(["", "error"]).toContain(kindsIn(stream).join());
      }
    }
  });

  test("gives an unlicensed user no channel", async () => {
    const stream = await (await server.addUser({ licenceUntilMs: null })).stream();
    const channels = [...server.services.channels.keys()];
    for (const channel of channels) stream.send({ t: "sub", s: "PETR4", ch: [channel] });
    await answered(stream);
    const refused = stream.ofType("error").filter(({ code }) => code === "licence_required");
    expect(refused.map(({ ch }) => ch)).toEqual(channels);
    expect(kindsIn(stream)).toEqual(["error", "licence", "ready"]);
  });

  test("gives a stranger neither another user's events nor their replay", async () => {
    const [user, stranger] = [await userWithEverything(), await server.addUser()];
    const naming = { userId: user.id, replayOf: user.id };
    const [own, spy] = [await user.stream(), await stranger.stream(naming)];
    spy.send({ t: "auth", token: user.token });
    for (const stream of [own, spy]) await answered(stream);
    await user.sell(100, "PETR4");
    await user.print("PETR4", 50);
    await expect.poll(() => kindsIn(own)).toEqual(expect.arrayContaining(["alert", "order", "position"]));
    await answered(spy);
    expect(kindsIn(spy)).toEqual(["error", "licence", "ready"]);

    const inReplay = await stranger.stream({ ...naming, replay: true });
    await inReplay.closed;
    expect(inReplay.ofType("error")).toMatchObject([{ code: "no_replay" }]);
  });
});
