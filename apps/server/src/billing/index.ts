import { MINUTE_MS, toMoney } from "@pregao/core";
import {
  buyInTestStore,
  DONE,
  type Entitlement,
  getEntitlement,
  getPlan,
  notifyFromApple,
  notifyFromGoogle,
  type StoreName,
  submitReceipt,
} from "@pregao/protocol";
import pLimit from "p-limit";
import { HttpError, notFound } from "../http/http-error";
import { describeUser } from "../identity/users";
import type { Services } from "../services";
import { Ledger } from "./ledger";
import { PlayPurchases } from "./play-purchases";
import { recheckPurchases } from "./rechecks";
import { readBillingSettings } from "./settings";
import { invalidReceipt, type StoreReport } from "./store";
import { sellTestYear } from "./test-store";

const TEST_PRICE = toMoney(299.9);
const MAX_RECEIPTS_PER_MINUTE = 30;

const notSoldHere = () => new HttpError(409, "store_unavailable", "This server does not use that store.");

function inUse<Store>(store: Store | undefined): Store {
  if (!store) throw notSoldHere();
  return store;
}

/** Each receipt may cost a call to a store, whose quota all users share. */
function limitReceipts({ options: { clock } }: Services): (userId: string) => void {
  let minute = { index: 0, counts: new Map<string, number>() };
  return (userId) => {
    const index = Math.floor(clock.nowMs() / MINUTE_MS);
    if (index !== minute.index) minute = { index, counts: new Map() };
    const count = (minute.counts.get(userId) ?? 0) + 1;
    minute.counts.set(userId, count);
    if (count > MAX_RECEIPTS_PER_MINUTE) {
      throw new HttpError(429, "too_many_receipts", "Too many receipts. Try again in a minute.", 60);
    }
  };
}

async function exportPurchases({ db }: Services, userId: string) {
  const rows = await db.selectFrom("purchases").selectAll().where("userId", "=", userId).execute();
  return rows.map(({ store, productId, state, startedAtMs, expiresAtMs }) => ({
    store,
    productId,
    state,
    startedAt: new Date(startedAtMs).toISOString(),
    expiresAt: new Date(expiresAtMs).toISOString(),
  }));
}

export async function startBilling(services: Services): Promise<void> {
  const { route, db, log, options, isSandbox } = services;
  const settings = readBillingSettings(options.env);
  const { appId, productId } = settings;
  const ledger = new Ledger(services, settings.takesSandboxPurchases);
  await ledger.reviewUnpaidPurchases();
  services.personalData.push({ name: "purchases", export: (userId) => exportPurchases(services, userId) });

  // The stores' libraries are slow to load, so only a server that uses them does.
  const apple =
    settings.apple && new (await import("./app-store")).AppStore(settings.apple, appId, options.clock);
  const playStore =
    settings.google &&
    new (await import("./play-store")).PlayStore(settings.google, settings, options.clock, log);
  const google = playStore && new PlayPurchases(playStore, ledger);
  if (google) recheckPurchases(services, "google", ({ id }) => google.refresh(id));
  if (apple) recheckPurchases(services, "apple", async (purchase) => recordIfPlan(await apple.ask(purchase)));
  const isOpen: Record<StoreName, unknown> = { apple, google, test: isSandbox };
  const stores = (["apple", "google", "test"] as const).filter((name) => isOpen[name]);
  const countReceipt = limitReceipts(services);
  // A year starts where the last one sold ends, so two sales must not overlap.
  const sellInTurn = pLimit(1);

  async function entitlementOf(userId: string): Promise<Entitlement> {
    const row = await db.selectFrom("users").selectAll().where("id", "=", userId).executeTakeFirstOrThrow();
    const user = describeUser(row, options.clock.nowMs());
    return { user, subscription: await ledger.subscriptionOf(userId) };
  }

  async function recordIfPlan(report: StoreReport | undefined, claimantId?: string) {
    if (report?.productId !== productId) return undefined;
    await ledger.record(report, claimantId);
    return report;
  }

  route(getPlan, () => ({ productId, stores, testPrice: TEST_PRICE }));

  route(getEntitlement, ({ user }) => entitlementOf(user.id));

  route(submitReceipt, async ({ user, body: { store, receipt } }) => {
    countReceipt(user.id);
    const report =
      store === "apple"
        ? await recordIfPlan(await inUse(apple).readReceipt(receipt), user.id)
        : await inUse(google).refresh(receipt, user.id);
    if (!report || !ledger.honours(report)) throw invalidReceipt();
    if (report.periods[0].state === "pending") {
      throw new HttpError(402, "purchase_pending", "The store is still waiting for the payment.");
    }
    const entitlement = await entitlementOf(user.id);
    if ((entitlement.subscription?.status ?? "expired") === "expired") {
      throw new HttpError(402, "purchase_ended", "This subscription has expired or was refunded.");
    }
    return entitlement;
  });

  route(buyInTestStore, async ({ user, body }) => {
    if (!isSandbox) throw notSoldHere();
    if (body.productId !== productId) throw notFound("product");
    await sellInTurn(async () => recordIfPlan(await sellTestYear(services, user.id, body), user.id));
    return entitlementOf(user.id);
  });

  route(notifyFromApple, async ({ body }) => {
    await recordIfPlan(await inUse(apple).readNotification(body.signedPayload));
    return DONE;
  });

  route(notifyFromGoogle, async ({ request, body }) => {
    const play = inUse(google);
    const token = await play.store.readNotification(request.headers.authorization, body.message.data);
    if (token) await play.refresh(token);
    return DONE;
  });
}
