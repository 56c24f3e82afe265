import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { DAY_MS, maskCpf } from "@pregao/core";
import { decodeJwt, SignJWT } from "jose";
import { describe, expect, onTestFinished, test } from "vitest";
import { runCli } from "../testing/cli";
import { httpClient } from "../testing/http";
import { nextCpf, startTestServer } from "../testing/server";
import { storageFlagsOf } from "../testing/storage";

async function started(options = {}) {
  const server = await startTestServer(options);
  onTestFinished(() => server.stop());
  const signIn = (cpf: string, password: string) => server.anonymous.post("/auth/sign-in", { cpf, password });
  const me = (token: string) => httpClient(() => server.url, token).get("/me");
  return { server, signIn, me };
}

test("signs in with a masked CPF, and the token outlives a restart but not a sign-out", async () => {
  const { server, signIn, me } = await started();
  const { cpf, password } = await server.addUser();
  const { body } = await signIn(maskCpf(cpf), password);
  expect(body.user).toMatchObject({ cpf, licenceType: "desktop", isLicensed: true, mode: "sim" });
  expect(decodeJwt(body.token).cpf).toBe(cpf);

  await server.restart();
  expect((await me(body.token)).status).toBe(200);
  await httpClient(() => server.url, body.token).post("/auth/sign-out");
  expect((await me(body.token)).status).toBe(401);
});

test("a sign-in that was under way when the password changed opens no session", async () => {
  const { server, signIn } = await started();
  const { cpf, password } = await server.addUser();
  const { sessions } = server.services.identity;
  const open = sessions.open.bind(sessions);
  sessions.open = async (...terms) => {
    await runCli(["user", "set", cpf, "--password", ...storageFlagsOf(server)], { input: "a new password" });
    return open(...terms);
  };
  expect(await signIn(cpf, password)).toMatchObject({ status: 401, body: { code: "invalid_credentials" } });
});

test("an unknown CPF and a wrong password get the same answer", async () => {
  const { server, signIn } = await started();
  const wrong = await signIn((await server.addUser()).cpf, "guess");
  expect(wrong).toMatchObject({ status: 401, body: { code: "invalid_credentials" } });
  expect(await signIn(nextCpf(), "guess")).toEqual(wrong);
});

test("refuses a token that is forged or expired", async () => {
  const { server, me } = await started();
  const { token } = await server.addUser();
  const forged = await new SignJWT(decodeJwt(token))
    .setProtectedHeader({ alg: "HS256" })
    .sign(new Uint8Array(32));
  expect((await me(forged)).status).toBe(401);
  expect((await me(token)).status).toBe(200);
  server.clock.offsetMs = 31 * DAY_MS;
  expect((await me(token)).status).toBe(401);
});

test("access runs to the later of a licence and a subscription", async () => {
  const { server } = await started();
  const nowMs = server.clock.nowMs();
  const user = await server.addUser({ licenceUntilMs: nowMs - 1, subscriptionUntilMs: nowMs + DAY_MS });
  expect((await user.get("/me")).body).toMatchObject({ licenceType: "mobile_sub", isLicensed: true });
  server.clock.offsetMs = 2 * DAY_MS;
  expect((await user.get("/me")).body.isLicensed).toBe(false);
});

test("demo accounts stop working, tokens included, on a real feed", async () => {
  const { server, signIn, me } = await started({ feed: "demo" });
  const { licensedCpf, unlicensedCpf, password } = server.services.identity.demo;
  expect((await signIn(unlicensedCpf, password)).body.user.isLicensed).toBe(false);
  const { token } = (await signIn(licensedCpf, password)).body;

  await server.restart({ feed: server.bridge.feed });
  expect((await signIn(licensedCpf, password)).status).toBe(401);
  expect((await me(token)).status).toBe(401);
});

test("the well-known demo password and its tokens stop working once others can reach the server", async () => {
  const { server, signIn, me } = await started({ feed: "demo" });
  const { licensedCpf, password } = server.services.identity.demo;
  const { token } = (await signIn(licensedCpf, password)).body;
  await server.restart({ trustProxy: "127.0.0.1" });
  expect((await signIn(licensedCpf, password)).status).toBe(401);
  expect((await me(token)).status).toBe(401);
});

describe("with a licence gateway", () => {
  async function startedWithGateway(answer: (request, response, body) => void) {
    const gateway = createServer(async (request, response) => answer(request, response, await json(request)));
    await once(gateway.listen(0, "127.0.0.1"), "listening");
    onTestFinished(() => gateway.close().closeAllConnections());
    const licenceGateway = `http://127.0.0.1:${gateway.address().port}`;
    return started({ licenceGateway, env: { PREGAO_LICENCE_GATEWAY_KEY: "key" } });
  }

  test("the gateway alone decides, and each sign-in refreshes the licence", async () => {
    let expiresAt = "2090-01-01T00:00:00.000Z";
    const { server, signIn } = await startedWithGateway(({ url, headers }, response, { password }) => {
      if (url !== "/verify" || headers.authorization !== "Bearer key" || password !== "right")
        response.statusCode = 401;
      response.end(JSON.stringify({ name: "Trader", licenceType: "desktop", expiresAt, brokerAccount: 7 }));
    });
    const cpf = nextCpf();
    const { user } = (await signIn(cpf, "right")).body;
    expect(user).toMatchObject({ isLicensed: true, licenceExpiresAt: expiresAt });
    expiresAt = "2020-01-01";
    expect((await signIn(cpf, "right")).body.user).toMatchObject({ id: user.id, isLicensed: false });

    const local = await server.addUser();
    expect((await signIn(local.cpf, local.password)).body.code).toBe("invalid_credentials");
  });

  test("a broker account has one user, however its number is written", async () => {
    const accounts = [7, "007"];
    const { server, signIn } = await startedWithGateway((_request, response) =>
      response.end(JSON.stringify({ name: "Trader", brokerAccount: accounts.shift() })),
    );
    await signIn(nextCpf(), "right");
    const { user } = (await signIn(nextCpf(), "right")).body;
    const holders = server.services.db.selectFrom("users").where("brokerAccount", "is not", null);
    expect(await holders.select(["id", "brokerAccount"]).execute()).toEqual([
      { id: user.id, brokerAccount: "7" },
    ]);
  });

  test.each([
    ["hangs", () => {}],
    ["fails", (_request, response) => response.writeHead(500).end()],
    ["answers with a page", (_request, response) => response.end("<html>")],
  ])("a gateway that %s is unreachable, not a wrong password", async (_name, answer) => {
    const { signIn } = await startedWithGateway(answer);
    expect(await signIn(nextCpf(), "right")).toEqual({
      status: 503,
      body: { code: "sign_in_unreachable", message: "Sign-in service unreachable, retry." },
    });
  });
});
