import {
  Environment,
  type JWSTransactionDecodedPayload,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from "@apple/app-store-server-library";
import { z } from "zod";
import type { AppleSettings } from "./settings";
import { invalidReceipt, type StoreReport, storeUnreachable } from "./store";
import type { Period } from "./tables";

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
    recheckAtMs: null,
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

export class AppStore {
  /** Never Xcode or LocalTesting, under which the library accepts unsigned data. */
  private readonly verifiers: SignedDataVerifier[];

  constructor(settings: AppleSettings, bundleId: string) {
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
    return this.verified(async (verifier) => {
      const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
      if (!data?.signedTransactionInfo) return undefined;
      // The outer signature does not check the inner ones.
      const report = reportOf(await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo));
      if (!report || !data.signedRenewalInfo) return report;
      const { gracePeriodExpiresDate = 0 } = await verifier.verifyAndDecodeRenewalInfo(
        data.signedRenewalInfo,
      );

      // Grace is a period of its own, since the receipts that the app sends say nothing of it.
      const [paid] = report.periods;
      report.periods.push({
        ...paid,
        id: `grace:${report.subscriptionId}`,
        state: data.status === Status.BILLING_GRACE_PERIOD ? "grace" : "void",
        expiresAtMs: Math.max(paid.expiresAtMs, gracePeriodExpiresDate),
      });
      return report;
    });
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
