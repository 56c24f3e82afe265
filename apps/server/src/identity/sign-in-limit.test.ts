import { MINUTE_MS } from "@pregao/core";
import { expect, onTestFinished, test } from "vitest";
import { httpClient } from "../testing/http";
import { nextCpf, startTestServer } from "../testing/server";
import { subscriberAddress } from "./subscriber-address";

const [HOME, STREET, STRANGER] = ["192.0.2.1", "192.0.2.2", "192.0.2.3"];

/** The demo user's password is checked without a hash, which keeps hundreds of guesses quick. */
async function started(options = { trustProxy: "127.0.0.1" }) {
  const server = await startTestServer({ feed: "demo", ...options });
  onTestFinished(() => server.stop());
  const { licensedCpf: cpf, unlicensedCpf, password } = server.services.identity.demo;
  const signIn = (address: string, fields = {}) =>
    httpClient(() => server.url, undefined, { "x-forwarded-for": address }).post("/auth/sign-in", {
      cpf,
      password,
      ...fields,
    });
  const guess = (address: string, fields = {}) => signIn(address, { password: "guess", ...fields });
  return { server, signIn, guess, unlicensedCpf };
}

const statusesOf = async (count: number, send: (at: number) => Promise<{ status: number }>) =>
  (await Promise.all(Array.from({ length: count }, (_, at) => send(at)))).map(({ status }) => status);
const checkedOf = async (count, send) =>
  (await statusesOf(count, send)).filter((status) => status === 401).length;

test("only failures count, a burst gains few guesses, and the block ends", async () => {
  const { server, signIn, guess } = await started();
  expect(new Set(await statusesOf(30, () => signIn(HOME)))).toEqual(new Set([200]));
  expect(await checkedOf(40, () => guess(STRANGER))).toBeLessThan(12);
  expect((await signIn(STRANGER)).status).toBe(429);
  expect((await signIn(STREET)).status).toBe(200);
  server.clock.offsetMs = 16 * MINUTE_MS;
  expect((await signIn(STRANGER)).status).toBe(200);
});

test("guesses from everywhere stop neither a trader's session, nor their address, nor their phone", async () => {
  const { server, signIn, guess, unlicensedCpf } = await started();
  const { token, deviceKey } = (await signIn(HOME)).body;
  const othersKey = (await signIn(STRANGER, { cpf: unlicensedCpf })).body.deviceKey;
  expect(await checkedOf(70, (at) => guess(`198.51.100.${at}`))).toBeLessThan(54);
  expect(await statusesOf(2, (at) => signIn(STREET, [{}, { deviceKey: othersKey }][at]))).toEqual([429, 429]);

  const cancelAll = httpClient(() => server.url, token).post("/orders/cancel-all", { mode: "sim" });
  expect((await cancelAll).status).toBe(200);
  expect((await signIn(HOME)).status).toBe(200);
  expect((await signIn(STREET, { deviceKey })).status).toBe(200);
});

test("a stranger who shares the trader's address cannot lock their phone out, and its key has a limit too", async () => {
  const { signIn, guess } = await started();
  const { deviceKey } = (await signIn(HOME)).body;
  await statusesOf(12, () => guess(HOME));
  expect((await signIn(HOME, { deviceKey })).status).toBe(200);
  expect(await checkedOf(20, (at) => guess(`198.51.100.${at}`, { deviceKey }))).toBeLessThan(10);
});

test("a blocked address learns nothing of who has signed in from it", async () => {
  const { server, signIn, guess } = await started();
  await signIn(HOME);
  const failures = Array(100).fill({ cpfDigest: "others", address: HOME, atMs: server.clock.nowMs() });
  await server.services.db.insertInto("signInFailures").values(failures).execute();
  const [known, unknown] = await Promise.all([guess(HOME), guess(HOME, { cpf: nextCpf() })]);
  expect(known.status).toBe(429);
  expect(unknown).toEqual(known);
});

test.each([
  ["a header from no named proxy", {}, (at) => `198.51.100.${at}`],
  ["addresses put before the proxy's own word", undefined, (at) => `198.51.100.${at}, ${STRANGER}`],
  ["addresses in one IPv6 network", undefined, (at) => `2001:db8:1:2::${at}`],
])("%s gain a guesser nothing", async (_name, options, addressOf) => {
  const { guess } = await started(options);
  expect(await checkedOf(30, (at) => guess(addressOf(at)))).toBeLessThan(12);
});

test("an address is the same however a proxy writes it", () => {
  expect(["::ffff:192.0.2.1", "192.0.2.1:5000"].map(subscriberAddress)).toEqual([HOME, HOME]);
  expect(subscriberAddress("[2001:DB8:1:2:3::4]:443")).toBe("2001:db8:1:2::/64");
});
