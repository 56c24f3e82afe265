import { androidpublisher, type androidpublisher_v3, auth } from "@googleapis/androidpublisher";
import type { Clock } from "@pregao/core";
import { createRemoteJWKSet, jwtVerify } from "jose";
import type { Logger } from "pino";
import { z } from "zod";
import { HttpError } from "../http/http-error";
import type { GoogleSettings } from "./settings";
import {
  RECHECK_SOON_MS,
  RECHECK_SUSPENDED_MS,
  recheckOfLive,
  STORE_TIMEOUT_MS,
  type StoreReport,
  storeUnreachable,
} from "./store";
import type { Period } from "./tables";

/** Google's answers for a token that is malformed, unknown or long expired. */
const NO_SUCH_PURCHASE = [400, 404, 410];

/** Cancelling only stops the renewal. The states not listed give no access. */
const PERIOD_STATES: Record<string, Period["state"]> = {
  SUBSCRIPTION_STATE_ACTIVE: "paid",
  SUBSCRIPTION_STATE_CANCELED: "paid",
  SUBSCRIPTION_STATE_EXPIRED: "paid",
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: "grace",
  SUBSCRIPTION_STATE_PENDING: "pending",
};
const SUSPENDED = ["SUBSCRIPTION_STATE_ON_HOLD", "SUBSCRIPTION_STATE_PAUSED"];

const aboutPurchase = z.object({ purchaseToken: z.string() }).optional();
const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: aboutPurchase,
  voidedPurchaseNotification: aboutPurchase,
});

type Purchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

export interface PlayReport extends StoreReport {
  /** Google refunds a purchase that is not acknowledged within three days. */
  needsAcknowledgement: boolean;
}

function reportOf(token: string, purchase: Purchase, productId: string, asOfMs: number) {
  const item = purchase.lineItems?.find((line) => line.productId === productId);
  if (!item) return undefined;
  const storeState = purchase.subscriptionState ?? "";
  const state = PERIOD_STATES[storeState] ?? "void";
  const isOver = storeState === "SUBSCRIPTION_STATE_EXPIRED";
  const expiryMs = item.expiryTime ? Date.parse(item.expiryTime) : asOfMs;
  const expiresAtMs = isOver ? Math.min(expiryMs, asOfMs) : expiryMs;
  const isLive = !isOver && (state === "paid" || state === "grace");
  const needsAcknowledgement = isLive && purchase.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING";

  let recheckAtMs: number | null = null;
  if (needsAcknowledgement || state === "pending") recheckAtMs = asOfMs + RECHECK_SOON_MS;
  else if (isLive) recheckAtMs = recheckOfLive(expiresAtMs, asOfMs);
  else if (SUSPENDED.includes(storeState)) recheckAtMs = asOfMs + RECHECK_SUSPENDED_MS;

  const startedAtMs = purchase.startTime ? Date.parse(purchase.startTime) : asOfMs;
  const period: Period = { id: token, state, startedAtMs, expiresAtMs, asOfMs, recheckAtMs };
  const { linkedPurchaseToken, outOfAppPurchaseContext: outside } = purchase;
  const account = purchase.externalAccountIdentifiers ?? outside?.expiredExternalAccountIdentifiers;
  const report: PlayReport = {
    store: "google",
    subscriptionId: token,
    productId,
    environment: purchase.testPurchase ? "sandbox" : "production",
    accountId: account?.obfuscatedExternalAccountId ?? undefined,
    predecessorId: linkedPurchaseToken ?? outside?.expiredPurchaseToken ?? undefined,
    periods: [period],
    needsAcknowledgement,
  };
  if (linkedPurchaseToken && isLive) {
    // The replaced token may go on reading as active, so no later word on it counts.
    const forGood = { state: "void", asOfMs: Number.MAX_SAFE_INTEGER, recheckAtMs: null } as const;
    report.periods.push({ ...period, ...forGood, id: linkedPurchaseToken });
  }
  return report;
}

// The library's errors quote the request, purchase token included, so only this is logged.
const statusOf = (error: unknown) => z.object({ status: z.number() }).safeParse(error).data?.status;

export class PlayStore {
  private readonly purchases: androidpublisher_v3.Resource$Purchases;
  private readonly googleKeys: ReturnType<typeof createRemoteJWKSet>;

  constructor(
    private readonly settings: GoogleSettings,
    private readonly app: { appId: string; productId: string },
    private readonly clock: Clock,
    private readonly log: Logger,
  ) {
    const { client_email: email, private_key: key } = settings.PREGAO_GOOGLE_SERVICE_ACCOUNT;
    this.purchases = androidpublisher({
      version: "v3",
      auth: new auth.JWT({ email, key, scopes: ["https://www.googleapis.com/auth/androidpublisher"] }),
      rootUrl: settings.PREGAO_GOOGLE_API_URL,
      timeout: STORE_TIMEOUT_MS,
      retry: false,
    }).purchases;
    this.googleKeys = createRemoteJWKSet(new URL(settings.PREGAO_GOOGLE_KEYS_URL));
  }

  /** What Google says of a purchase now, or nothing if it knows no such purchase of the plan. */
  async readReceipt(token: string): Promise<PlayReport | undefined> {
    // A token goes into a path, where dots alone would climb out of it.
    if (!/^[\w-][\w.-]*$/.test(token)) return undefined;
    const askedAtMs = this.clock.nowMs();
    try {
      const { data } = await this.purchases.subscriptionsv2.get({ packageName: this.app.appId, token });
      return reportOf(token, data, this.app.productId, askedAtMs);
    } catch (error) {
      const status = statusOf(error);
      if (status && NO_SUCH_PURCHASE.includes(status)) return undefined;
      this.log.warn({ status }, "Google Play did not describe a purchase");
      throw storeUnreachable();
    }
  }

  /** A failure is only logged: the purchase is read again in minutes, and acknowledged then. */
  async acknowledge({ subscriptionId: token, productId }: PlayReport): Promise<void> {
    await this.purchases.subscriptions
      .acknowledge({ packageName: this.app.appId, subscriptionId: productId, token, requestBody: {} })
      .catch((error) => this.log.warn({ status: statusOf(error) }, "Google Play took no acknowledgement"));
  }

  /** The purchase token that an authentic notification is about. Its type is not needed. */
  async readNotification(authorization: string | undefined, data: string): Promise<string | undefined> {
    const verified = await jwtVerify(authorization?.replace(/^Bearer /i, "") ?? "", this.googleKeys, {
      algorithms: ["RS256"],
      issuer: ["https://accounts.google.com", "accounts.google.com"],
      audience: this.settings.PREGAO_GOOGLE_PUSH_AUDIENCE,
    }).catch(() => undefined);
    const { email, email_verified } = verified?.payload ?? {};
    if (email !== this.settings.PREGAO_GOOGLE_PUSH_ACCOUNT || email_verified !== true) {
      throw new HttpError(401, "not_from_google", "This notification is not signed by Google.");
    }
    const notice = notificationSchema.safeParse(JSON.parse(Buffer.from(data, "base64").toString())).data;
    if (notice?.packageName !== this.app.appId) return undefined;
    return (notice.subscriptionNotification ?? notice.voidedPurchaseNotification)?.purchaseToken;
  }
}
