import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import { DAY_MS, HOUR_MS } from "@pregao/core";
import { generateKeyPair } from "jose";
import { afterAll, afterEach, beforeAll, expect, test, vi } from "vitest";
import { httpClient } from "../testing/http";
import { startTestServer, type TestServer, tempFolder } from "../testing/server";
import { ACCESS_TOKEN, startPlayStandIn } from "./testing/google";

// A service account fetches its token from a fixed address at Google, so here the token is preset.
vi.mock("@googleapis/androidpublisher", async (importOriginal) => {
  const library = await importOriginal();
  class JWT extends library.auth.OAuth2 {
    constructor() {
      super();
      this.setCredentials({ access_token: ACCESS_TOKEN });
    }
  }
  return { androidpublisher: library.androidpublisher, auth: { JWT } };
});

const now = Date.now();
const NEXT_YEAR_MS = now + 365 * DAY_MS;
let folder: string;
let play: Awaited<ReturnType<typeof startPlayStandIn>>;
let server: TestServer;

beforeAll(async () => {
  folder = await tempFolder();
  play = await startPlayStandIn(folder);
  server = await startTestServer({ env: play.env });
});
afterEach(() => {
  Object.assign(play, { isDown: false, refusesAcknowledgement: false });
  server.clock.offsetMs = 0;
});
afterAll(async () => {
  await server.stop();
  await play.stop();
  await rm(folder, { recursive: true });
});

const newUser = () => server.addUser({ licenceType: null, licenceUntilMs: null });
const isLicensed = async (user) => (await user.get("/me")).body.isLicensed;
const submit = (user, receipt) => user.post("/subscription/receipts", { store: "google", receipt });
const isAcknowledged = (token) => play.purchases.get(token).acknowledgementState.endsWith("ACKNOWLEDGED");

function setState(token, state, expiryMs = NEXT_YEAR_MS) {
  Object.assign(play.purchases.get(token), {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [{ productId: "pregao.mobile.yearly", expiryTime: new Date(expiryMs).toISOString() }],
  });
}

function buy(user, fields = {}) {
  const token = `${randomUUID()}.AO-J1`;
  play.purchases.set(token, {
    startTime: new Date(now).toISOString(),
    acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING",
    externalAccountIdentifiers: user && { obfuscatedExternalAccountId: user.id },
  });
  setState(token, "ACTIVE");
  Object.assign(play.purchases.get(token), fields);
  return token;
}

async function notify(purchaseToken, { bearer = play.pushToken(), kind = "subscriptionNotification" } = {}) {
  const notice = { packageName: "app.pregao.terminal", [kind]: { notificationType: 2, purchaseToken } };
  const message = { data: Buffer.from(JSON.stringify(notice)).toString("base64"), messageId: "1" };
  return httpClient(() => server.url, await bearer).post("/subscription/notifications/google", { message });
}

test("a purchase is read from Google, granted and acknowledged", async () => {
  const user = await newUser();
  const token = buy(user);
  expect((await submit(user, token)).body).toMatchObject({
    user: { isLicensed: true, licenceExpiresAt: new Date(NEXT_YEAR_MS).toISOString() },
    subscription: { store: "google", status: "active" },
  });
  expect(isAcknowledged(token)).toBe(true);
});

test("unknown, foreign, unpaid and other people's tokens grant nothing and are not acknowledged", async () => {
  const [user, other] = [await newUser(), await newUser()];
  const known = [
    [buy(user, { lineItems: [{ productId: "another.product" }] }), "invalid_receipt"],
    [buy(user, { testPurchase: {} }), "invalid_receipt"],
    [buy(user, { subscriptionState: "SUBSCRIPTION_STATE_EXPIRED" }), "purchase_ended"],
    [buy(other), "purchase_of_another_account"],
  ];
  for (const [token, code] of [...known, ["unknown", "invalid_receipt"], ["..", "invalid_receipt"]]) {
    expect((await submit(user, token)).body.code).toBe(code);
  }
  expect(known.filter(([token]) => isAcknowledged(token))).toEqual([]);
  expect(await isLicensed(user)).toBe(false);
});

test("each notification takes the purchase's present state, whatever its type says", async () => {
  const user = await newUser();
  const token = buy(user, { subscriptionState: "SUBSCRIPTION_STATE_PENDING" });
  expect((await submit(user, token)).body.code).toBe("purchase_pending");
  expect(await isLicensed(user)).toBe(false);

  const steps = [
    ["ACTIVE", "active"],
    ["IN_GRACE_PERIOD", "grace"],
    ["ON_HOLD", undefined],
    ["ACTIVE", "active"],
    ["PAUSED", undefined],
    ["CANCELED", "active"],
  ];
  for (const [state, status] of steps) {
    setState(token, state);
    await Promise.all([notify(token), notify(token)]);
    const { body } = await user.get("/subscription");
    expect([state, body.subscription?.status, body.user.isLicensed]).toEqual([state, status, !!status]);
  }
  setState(token, "EXPIRED");
  await notify(token, { kind: "voidedPurchaseNotification" });
  expect(await isLicensed(user)).toBe(false);
});

test("a notification that Google did not sign for this server is refused", async () => {
  const user = await newUser();
  const token = buy(user);
  const bearers = [
    "",
    play.pushToken({}, (await generateKeyPair("RS256")).privateKey),
    play.pushToken({ aud: "someone-else" }),
    play.pushToken({ iss: "someone-else" }),
    play.pushToken({ email: "anyone@pregao.example" }),
    play.pushToken({ email_verified: false }),
  ];
  for (const bearer of bearers) expect((await notify(token, { bearer })).status).toBe(401);
  expect(await isLicensed(user)).toBe(false);
  await notify(token);
  expect(await isLicensed(user)).toBe(true);
});

test("a token that replaces another ends the older one for good", async () => {
  const [first, second] = [await newUser(), await newUser()];
  const older = buy(first);
  await submit(first, older);
  await submit(second, buy(second, { linkedPurchaseToken: older }));
  await notify(older);
  expect([await isLicensed(first), await isLicensed(second)]).toEqual([false, true]);
});

test("a new subscription made in the Play Store goes to the owner of the expired one", async () => {
  const user = await newUser();
  const expiredPurchaseToken = buy(user, { subscriptionState: "SUBSCRIPTION_STATE_EXPIRED" });
  await notify(expiredPurchaseToken);
  await notify(buy(undefined, { outOfAppPurchaseContext: { expiredPurchaseToken } }));
  expect(await isLicensed(user)).toBe(true);
});

test("while Google is down, access stands and both the app and Pub/Sub are told to try again", async () => {
  const user = await newUser();
  const token = buy(user);
  await submit(user, token);
  play.isDown = true;
  expect((await submit(user, token)).body.code).toBe("store_unreachable");
  expect((await notify(token)).status).toBe(503);
  expect(await isLicensed(user)).toBe(true);
});

test("a failed acknowledgement and a renewal with no notification are caught up, after a restart too", async () => {
  const [user, renewer] = [await newUser(), await newUser()];
  const renewed = buy(renewer);
  setState(renewed, "ACTIVE", now + HOUR_MS);
  await submit(renewer, renewed);
  setState(renewed, "ACTIVE");
  play.refusesAcknowledgement = true;
  const token = buy(user);
  expect((await submit(user, token)).body.user.isLicensed).toBe(true);
  expect(isAcknowledged(token)).toBe(false);

  play.refusesAcknowledgement = false;
  server.clock.offsetMs = 2 * HOUR_MS;
  await server.restart();
  await expect.poll(() => isAcknowledged(token)).toBe(true);
  await expect.poll(() => isLicensed(renewer)).toBe(true);
});

test("a refund with no notification ends access within a day", async () => {
  const user = await newUser();
  const token = buy(user, { acknowledgementState: "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED" });
  expect((await submit(user, token)).body.user.isLicensed).toBe(true);
  setState(token, "EXPIRED");
  server.clock.offsetMs = DAY_MS;
  await server.restart();
  await expect.poll(() => isLicensed(user)).toBe(false);
});
