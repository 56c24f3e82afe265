import { brasilia, DAY_MS } from "@pregao/core";
import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";
import { startTestServer } from "../testing/server";
import { readBillingSettings } from "./settings";
import { oneYearAfter } from "./test-store";

async function startSandbox(nowMs: number) {
  const server = await startTestServer({ feed: "demo", clock: { nowMs: () => nowMs } });
  onTestFinished(() => server.stop());
  return server;
}

const buy = (user, clientId: string) =>
  user.post("/subscription/test-purchases", { clientId, productId: "pregao.mobile.yearly" });

test("a year later is the same Brasília date and time, and 29 February gives 28 February", () => {
  const leapNight = brasilia.instant("2028-02-29", "23:30");
  expect(oneYearAfter(leapNight)).toBe(brasilia.instant("2029-02-28", "23:30"));
  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2060, 0) }), (timeMs) => {
      const later = oneYearAfter(timeMs);
      expect([365, 366]).toContain((later - timeMs) / DAY_MS);
      expect(brasilia.date(later).slice(5)).toBe(brasilia.date(timeMs).slice(5).replace("02-29", "02-28"));
    }),
  );
});

test("a purchase runs a year, a renewal adds to it, and a repeated request adds nothing", async () => {
  const server = await startSandbox(Date.parse("2027-03-10T15:00:00Z"));
  const user = await server.addUser({ licenceType: null, licenceUntilMs: null });
  const expiryAfter = async (clientId) => (await buy(user, clientId)).body.user.licenceExpiresAt;
  expect(await expiryAfter("first")).toBe("2028-03-10T15:00:00.000Z");
  expect(await expiryAfter("first")).toBe("2028-03-10T15:00:00.000Z");
  expect(await expiryAfter("second")).toBe("2029-03-10T15:00:00.000Z");
  expect((await user.get("/subscription")).body.subscription).toMatchObject({
    status: "active",
    startedAt: "2027-03-10T15:00:00.000Z",
  });
});

test("purchases that arrive together each add their year", async () => {
  const server = await startSandbox(Date.parse("2027-03-10T15:00:00Z"));
  const user = await server.addUser({ licenceType: null, licenceUntilMs: null });
  await Promise.all(["a", "b", "a", "c", "d"].map((clientId) => buy(user, clientId)));
  expect((await user.get("/me")).body.licenceExpiresAt).toBe("2031-03-10T15:00:00.000Z");
});

test("on a real feed the test store is shut and what it sold gives no access", async () => {
  const server = await startSandbox(Date.now());
  const user = await server.addUser({ licenceType: null, licenceUntilMs: null });
  await buy(user, "first");

  await server.restart({ feed: server.bridge.feed });
  expect((await user.get("/subscription")).body).toMatchObject({
    user: { isLicensed: false, licenceExpiresAt: null },
    subscription: null,
  });
  await server.restart({ env: { PREGAO_SANDBOX_PURCHASES: "true" } });
  expect((await user.get("/subscription/plan")).body.stores).toEqual([]);
  expect((await buy(user, "second")).body.code).toBe("store_unavailable");
  expect((await user.get("/me")).body.isLicensed).toBe(false);

  await server.restart({ feed: "demo" });
  expect((await user.get("/me")).body.isLicensed).toBe(true);
});

test("half a store's settings name what is missing", () => {
  expect(() => readBillingSettings({ PREGAO_APPLE_APP_ID: "1" })).toThrow("PREGAO_APPLE_ROOT_CERTIFICATES");
});
