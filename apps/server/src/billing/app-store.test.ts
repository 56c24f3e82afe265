import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import { join } from "node:path";
import { DAY_MS } from "@pregao/core";
import fc from "fast-check";
import { afterAll, afterEach, beforeAll, expect, test } from "vitest";
import { startTestServer, type TestServer, tempFolder } from "../testing/server";
import { APPLE_APP_ID, BUNDLE_ID, makeAppleSigner, startAppStoreStandIn } from "./testing/apple";

const YEAR_MS = 365 * DAY_MS;
const STATUS = { active: 1, expired: 2, retry: 3, grace: 4, revoked: 5 };
const now = Date.now();
let folder: string;
let apple: ReturnType<typeof makeAppleSigner>;
let appStore: Awaited<ReturnType<typeof startAppStoreStandIn>>;
let server: TestServer;

beforeAll(async () => {
  folder = await tempFolder();
  apple = makeAppleSigner(join(folder, "apple"));
  appStore = await startAppStoreStandIn(folder);
  server = await startTestServer({
    logLevel: "silent",
    env: {
      ...appStore.env,
      PREGAO_APPLE_ROOT_CERTIFICATES: apple.rootFile,
      PREGAO_APPLE_APP_ID: String(APPLE_APP_ID),
      PREGAO_APPLE_ONLINE_CHECKS: "false",
    },
  });
});
afterEach(() => {
  server.clock.offsetMs = 0;
});
afterAll(async () => {
  await server.stop();
  await appStore.stop();
  await rm(folder, { recursive: true });
});

const newUser = () => server.addUser({ licenceType: null, licenceUntilMs: null });
const expiryOf = async (user) => Date.parse((await user.get("/me")).body.licenceExpiresAt) || null;
const post = (user, receipt) => user.post("/subscription/receipts", { store: "apple", receipt });
const submit = async (user, transaction) => post(user, await apple.sign(transaction));

function bought(user, fields = {}) {
  const id = randomUUID();
  return {
    transactionId: id,
    originalTransactionId: id,
    bundleId: BUNDLE_ID,
    productId: "pregao.mobile.yearly",
    environment: "Production",
    appAccountToken: user?.id,
    purchaseDate: now,
    expiresDate: now + YEAR_MS,
    signedDate: Date.now(),
    ...fields,
  };
}

const later = (transaction, days, fields = {}) => ({
  ...transaction,
  signedDate: transaction.signedDate + days * DAY_MS,
  ...fields,
});
const renewalOf = (first, days) =>
  later(first, days, { transactionId: randomUUID(), expiresDate: first.expiresDate + YEAR_MS });

async function stateOf(status, transaction, { renewal = {}, innerSigner = apple } = {}) {
  const { signedDate, environment } = transaction;
  return {
    status,
    signedTransactionInfo: await innerSigner.sign(transaction),
    signedRenewalInfo: await apple.sign({ environment, signedDate, ...renewal }),
  };
}

async function notice(notificationType, status, transaction, changes?) {
  const { signedDate, environment } = transaction;
  const state = await stateOf(status, transaction, changes);
  const data = { appAppleId: APPLE_APP_ID, bundleId: BUNDLE_ID, environment, ...state };
  return apple.sign({ notificationType, notificationUUID: randomUUID(), signedDate, data });
}
const send = (signedPayload) => server.anonymous.post("/subscription/notifications/apple", { signedPayload });
const notify = async (...parts) => send(await notice(...parts));

test("a signed transaction gives access until the store's own expiry, and tells open streams", async () => {
  const user = await newUser();
  const stream = await user.stream();
  await expect.poll(() => stream.ofType("ready")).toHaveLength(1);

  const { body } = await submit(user, bought(user));
  expect(body.user).toMatchObject({ isLicensed: true, licenceType: "mobile_sub" });
  expect(body.subscription).toMatchObject({ store: "apple", status: "active", userId: user.id });
  expect(await expiryOf(user)).toBe(now + YEAR_MS);
  await expect.poll(() => stream.ofType("licence").at(-1)?.isLicensed).toBe(true);
  stream.ws.close();
});

test("forged, foreign, unpaid, expired and revoked receipts grant nothing", async () => {
  const user = await newUser();
  const [header, , signature] = (await apple.sign(bought(user))).split(".");
  const unsigned = (fields) => Buffer.from(JSON.stringify(bought(user, fields))).toString("base64url");
  const forgeries = [
    "not a receipt",
    `${header}.${unsigned({ expiresDate: now + 9 * YEAR_MS })}.${signature}`,
    `${header}.${unsigned({ environment: "Xcode" })}.`,
    `${header}.${unsigned({ environment: "LocalTesting" })}.`,
    await makeAppleSigner(join(folder, "forger")).sign(bought(user)),
    await apple.sign(bought(user, { bundleId: "another.app" })),
    await apple.sign(bought(user, { productId: "another.product" })),
    await apple.sign(bought(user, { environment: "Sandbox" })),
  ];
  for (const receipt of forgeries) expect((await post(user, receipt)).body.code).toBe("invalid_receipt");
  for (const fields of [{ expiresDate: now - 1 }, { revocationDate: now }]) {
    expect((await submit(user, bought(user, fields))).body.code).toBe("purchase_ended");
  }
  expect((await user.get("/me")).body.isLicensed).toBe(false);
});

test("a purchase belongs to the account that made it, or else to the first that claims it", async () => {
  const [owner, other] = [await newUser(), await newUser()];
  for (const transaction of [bought(owner), bought({ id: randomUUID() })]) {
    expect((await submit(other, transaction)).body.code).toBe("purchase_of_another_account");
  }
  const outsideTheApp = bought(undefined);
  expect((await submit(owner, outsideTheApp)).status).toBe(200);
  expect((await submit(other, outsideTheApp)).status).toBe(409);
  expect((await submit(other, renewalOf(outsideTheApp, 1))).status).toBe(409);
  expect(await expiryOf(other)).toBeNull();
});

test("a failed renewal keeps access through grace, and then ends it", async () => {
  const user = await newUser();
  const first = bought(user, { expiresDate: now + DAY_MS });
  await submit(user, first);
  server.clock.offsetMs = 2 * DAY_MS;
  expect((await user.get("/subscription")).body.subscription.status).toBe("expired");

  const renewal = { gracePeriodExpiresDate: now + 16 * DAY_MS };
  await notify("DID_FAIL_TO_RENEW", STATUS.grace, later(first, 1), { renewal });
  // The phone's receipt is newer and knows nothing of grace.
  expect((await submit(user, later(first, 2))).body).toMatchObject({
    user: { isLicensed: true },
    subscription: { status: "grace" },
  });

  await notify("EXPIRED", STATUS.expired, later(first, 3), { renewal });
  expect((await user.get("/me")).body.isLicensed).toBe(false);
});

test("a refund ends access, the old receipt cannot bring it back, and a reversal does", async () => {
  const user = await newUser();
  const first = bought(user);
  await submit(user, first);
  await notify("REFUND", STATUS.revoked, later(first, 1, { revocationDate: now }));
  expect((await submit(user, first)).body.code).toBe("purchase_ended");
  expect(await expiryOf(user)).toBeNull();

  await notify("REFUND_REVERSED", STATUS.active, later(first, 2));
  expect(await expiryOf(user)).toBe(first.expiresDate);
});

test("a refund and a renewal with no notification are found by asking Apple, once it answers", async () => {
  const [refunded, renewer] = [await newUser(), await newUser()];
  const [first, second] = [bought(refunded), bought(renewer)];
  const renewal = renewalOf(second, 2);
  const appleKnows = async (status, transaction) =>
    appStore.subscriptions.set(transaction.originalTransactionId, await stateOf(status, transaction));
  async function daysPass(days) {
    server.clock.offsetMs += days * DAY_MS;
    await server.restart();
  }
  await submit(refunded, first);
  await notify("SUBSCRIBED", STATUS.active, second);
  await appleKnows(STATUS.revoked, later(first, 1, { revocationDate: now }));
  await appleKnows(STATUS.active, renewal);

  appStore.isDown = true;
  await daysPass(1);
  await expect.poll(() => appStore.refusedCount).toBe(1);
  expect(await expiryOf(refunded)).toBe(first.expiresDate);

  appStore.isDown = false;
  await daysPass(1);
  await expect.poll(() => expiryOf(refunded)).toBeNull();
  await expect.poll(() => expiryOf(renewer)).toBe(renewal.expiresDate);

  await appleKnows(STATUS.revoked, later(renewal, 1, { revocationDate: now }));
  await daysPass(1);
  await expect.poll(() => expiryOf(renewer)).toBe(second.expiresDate);
});

test("notifications end in the same access however they are repeated or ordered", async () => {
  const orders = fc.shuffledSubarray([0, 1, 2, 3, 4, 0, 3], { minLength: 7 });
  const property = fc.asyncProperty(orders, async (order) => {
    const user = await newUser();
    const first = bought(user);
    const second = renewalOf(first, 1);
    const third = renewalOf(second, 2);
    const history = await Promise.all([
      notice("SUBSCRIBED", STATUS.active, first),
      notice("DID_RENEW", STATUS.active, second),
      notice("REFUND", STATUS.active, later(first, 2, { revocationDate: now })),
      notice("DID_RENEW", STATUS.active, third),
      notice("REFUND", STATUS.revoked, later(third, 1, { revocationDate: now })),
    ]);
    for (const index of order) expect((await send(history[index])).status).toBe(200);
    expect(await expiryOf(user)).toBe(second.expiresDate);
  });
  await fc.assert(property, { numRuns: 6 });
});

test("a signed notification around a forged transaction is refused", async () => {
  const user = await newUser();
  const innerSigner = makeAppleSigner(join(folder, "inner"));
  expect((await notify("SUBSCRIBED", STATUS.active, bought(user), { innerSigner })).status).toBe(422);
  expect(await expiryOf(user)).toBeNull();
});

test("a deleted account's subscription can be restored, and its refunds are remembered", async () => {
  const [gone, heir] = [await newUser(), await newUser()];
  const [kept, refunded] = [bought(gone), bought(gone, { expiresDate: now + 2 * YEAR_MS })];
  await submit(gone, kept);
  await notify("REFUND", STATUS.revoked, later(refunded, 1, { revocationDate: now }));
  await gone.post("/me/deletion", { confirm: "delete my account" });

  expect((await submit(heir, refunded)).body.code).toBe("purchase_ended");
  expect((await submit(heir, kept)).status).toBe(200);
  expect(await expiryOf(heir)).toBe(kept.expiresDate);
});

test("sandbox purchases count only while the operator allows them", async () => {
  const { env } = server.options;
  const user = await newUser();
  await server.restart({ env: { ...env, PREGAO_SANDBOX_PURCHASES: "true" } });
  expect((await submit(user, bought(user, { environment: "Sandbox" }))).body.user.isLicensed).toBe(true);
  await server.restart({ env });
  expect(await expiryOf(user)).toBeNull();
});

test("a flood of receipts is refused", async () => {
  const user = await newUser();
  const answers = await Promise.all(Array.from({ length: 61 }, () => post(user, "junk")));
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([422, 429]));
});
