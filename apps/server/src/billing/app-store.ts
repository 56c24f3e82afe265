import { setTimeout as sleep } from "node:timers/promises";
import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  Environment,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from "@apple/app-store-server-library";
import type { Clock, EpochMs } from "@pregao/core";
import { z } from "zod";
import type { AppleSettings } from "./settings";
import {
  invalidReceipt,
  RECHECK_SOON_MS,
  RECHECK_SUSPENDED_MS,
  recheckOfLive,
  STORE_TIMEOUT_MS,
  type StoreReport,
  storeUnreachable,
} from "./store";
import type { Period, PurchaseRow } from "./tables";

const NO_SUCH_PURCHASE = [APIError.TRANSACTION_ID_NOT_FOUND, APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND];

const subscriptionTransactionSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  productId: z.string(),
  purchaseDate: z.number(),
  expiresDate: z.number(),
  signedDate: z.number(),
});

/** The library checks who signed. It accepts a revoked or expired transaction, so those are read here. */
function reportOf(signed: JWSTransactionDecodedPayload): StoreReport | undefined {
  const transaction = subscriptionTransactionSchema.safeParse(signed).data;
  if (!transaction) return undefined;
  const period: Period = {
    id: transaction.transactionId,
    state: signed.revocationDate || signed.isUpgraded ? "void" : "paid",
    startedAtMs: transaction.purchaseDate,
    expiresAtMs: transaction.expiresDate,
    asOfMs: transaction.signedDate,
    // A receipt may have been kept from before a refund, so an old one is asked about at once.
    recheckAtMs: transaction.signedDate + RECHECK_SOON_MS,
  };
  return {
    store: "apple",
    subscriptionId: transaction.originalTransactionId,
    productId: transaction.productId,
    environment: signed.environment === Environment.PRODUCTION ? "production" : "sandbox",
    accountId: signed.appAccountToken,
    periods: [period],
  };
}

function recheckOf(status: Status | undefined, { expiresAtMs }: Period, nowMs: EpochMs): EpochMs | null {
  if (status === Status.EXPIRED || status === Status.REVOKED) return null;
  return status === Status.ACTIVE ? recheckOfLive(expiresAtMs, nowMs) : nowMs + RECHECK_SUSPENDED_MS;
}

export class AppStore {
  /** Never Xcode or LocalTesting, under which the library accepts unsigned data. */
  private readonly verifiers: SignedDataVerifier[];

  constructor(
    private readonly settings: AppleSettings,
    private readonly bundleId: string,
    private readonly clock: Clock,
  ) {
    this.verifiers = [Environment.PRODUCTION, Environment.SANDBOX].map(
      (environment) =>
        new SignedDataVerifier(
          settings.PREGAO_APPLE_ROOT_CERTIFICATES,
          settings.PREGAO_APPLE_ONLINE_CHECKS,
          environment,
          bundleId,
          settings.PREGAO_APPLE_APP_ID,
        ),
    );
  }

  readReceipt(signedTransaction: string): Promise<StoreReport | undefined> {
    return this.verified(async (verifier) =>
      reportOf(await verifier.verifyAndDecodeTransaction(signedTransaction)),
    );
  }

  /** Goes by the state that a notification carries and not by its type, so order and repeats do not matter. */
  readNotification(signedPayload: string): Promise<StoreReport | undefined> {
    return this.verified(async (verifier) =>
      this.readState(verifier, (await verifier.verifyAndDecodeNotification(signedPayload)).data),
    );
  }

  /** What Apple says of a subscription now, or nothing if it no longer knows it. */
  async ask({ subscriptionId, environment }: PurchaseRow): Promise<StoreReport | undefined> {
    const {
      PREGAO_APPLE_KEY: key,
      PREGAO_APPLE_KEY_ID: keyId,
      PREGAO_APPLE_ISSUER_ID: issuerId,
    } = this.settings;
    const where = environment === "production" ? Environment.PRODUCTION : Environment.SANDBOX;
    const client = new AppStoreServerAPIClient(key, keyId, issuerId, this.bundleId, where);
    // The library has no time-out of its own.
    const timedOut = sleep(STORE_TIMEOUT_MS, undefined, { ref: false }).then(() =>
      Promise.reject(storeUnreachable()),
    );
    const answer = await Promise.race([client.getAllSubscriptionStatuses(subscriptionId), timedOut]).catch(
      (error: unknown) => {
        if (!(error instanceof APIException)) throw error;
        if (NO_SUCH_PURCHASE.includes(error.apiError ?? 0)) return undefined;
        throw new Error(`The App Store answered ${error.apiError ?? error.httpStatusCode}.`);
      },
    );
    const state = answer?.data
      ?.flatMap(({ lastTransactions = [] }) => lastTransactions)
      .find(({ originalTransactionId }) => originalTransactionId === subscriptionId);
    return this.verified((verifier) => this.readState(verifier, state));
  }

  /** Whatever wraps a subscription's state, each part of it has a signature of its own to check. */
  private async readState(verifier: SignedDataVerifier, state: LastTransactionsItem | undefined) {
    if (!state?.signedTransactionInfo) return undefined;
    const report = reportOf(await verifier.verifyAndDecodeTransaction(state.signedTransactionInfo));
    if (!report || !state.signedRenewalInfo) return report;
    const { gracePeriodExpiresDate = 0 } = await verifier.verifyAndDecodeRenewalInfo(state.signedRenewalInfo);

    const [paid] = report.periods;
    paid.recheckAtMs = recheckOf(state.status, paid, this.clock.nowMs());
    // Grace is a period of its own, since the receipts that the app sends say nothing of it.
    report.periods.push({
      ...paid,
      id: `grace:${report.subscriptionId}`,
      state: state.status === Status.BILLING_GRACE_PERIOD ? "grace" : "void",
      expiresAtMs: Math.max(paid.expiresAtMs, gracePeriodExpiresDate),
      recheckAtMs: null,
    });
    return report;
  }

  private async verified<Result>(read: (verifier: SignedDataVerifier) => Promise<Result>): Promise<Result> {
    for (const verifier of this.verifiers) {
      try {
        return await read(verifier);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throw storeUnreachable();
      }
    }
    throw invalidReceipt();
  }
}
