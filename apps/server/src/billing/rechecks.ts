import { type EpochMs, MINUTE_MS } from "@pregao/core";
import { repeat } from "../repeat";
import type { Services } from "../services";
import { RECHECK_SOON_MS, type StoreReport } from "./store";
import type { PurchaseRow } from "./tables";

/** Enough for 100,000 subscribers a day, and far within both stores' quotas. */
const RECHECKS_PER_MINUTE = 200;

/** Asks a store about purchases unprompted, which catches whatever its notifications failed to bring. */
export function recheckPurchases(
  services: Services,
  store: PurchaseRow["store"],
  refresh: (purchase: PurchaseRow) => Promise<StoreReport | undefined>,
): void {
  const { db, options } = services;
  const recheckAt = ({ id }: PurchaseRow, recheckAtMs: EpochMs | null) =>
    db
      .transaction()
      .execute((trx) =>
        trx
          .updateTable("purchases")
          .set({ recheckAtMs })
          .where("store", "=", store)
          .where("id", "=", id)
          .execute(),
      );

  repeat(services, MINUTE_MS, async (stopping) => {
    const nowMs = options.clock.nowMs();
    const due = await db
      .selectFrom("purchases")
      .selectAll()
      .where("store", "=", store)
      .where("recheckAtMs", "<=", nowMs)
      .orderBy("recheckAtMs")
      .limit(RECHECKS_PER_MINUTE)
      .execute();
    for (const purchase of due) {
      if (stopping.aborted) return;
      // A purchase that always fails goes to the back, and so holds up no other.
      await recheckAt(purchase, nowMs + RECHECK_SOON_MS);
      const [latest] = (await refresh(purchase))?.periods ?? [];
      await recheckAt(purchase, latest?.id === purchase.id ? latest.recheckAtMs : null);
    }
  });
}
