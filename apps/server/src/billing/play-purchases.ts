import { MINUTE_MS } from "@pregao/core";
import type { Services } from "../services";
import type { Ledger } from "./ledger";
import type { PlayReport, PlayStore } from "./play-store";

const RECHECK_BATCH = 50;
const RECHECK_RETRY_MS = 5 * MINUTE_MS;

/** Keeps the ledger's Google purchases as Google has them. */
export class PlayPurchases {
  constructor(
    private readonly services: Services,
    readonly store: PlayStore,
    private readonly ledger: Ledger,
  ) {}

  /** Acknowledges only what has an owner, so that Google refunds a purchase that nobody got. */
  async refresh(token: string, claimantId?: string): Promise<PlayReport | undefined> {
    const report = await this.store.readReceipt(token);
    if (!report) return undefined;
    const ownerId = await this.ledger.record(report, claimantId);
    if (ownerId && report.needsAcknowledgement && this.ledger.honours(report)) {
      await this.store.acknowledge(report);
    }
    return report;
  }

  /** Catches failed acknowledgements, and payments and renewals whose notification never came. */
  async recheckDue(stopping: AbortSignal): Promise<void> {
    const { db, options } = this.services;
    const nowMs = options.clock.nowMs();
    const due = await db
      .selectFrom("purchases")
      .select("id")
      .where("recheckAtMs", "<=", nowMs)
      .orderBy("recheckAtMs")
      .limit(RECHECK_BATCH)
      .execute();
    for (const { id } of due) {
      if (stopping.aborted) return;
      const recheckAt = (recheckAtMs: number | null) =>
        db.updateTable("purchases").set({ recheckAtMs }).where("store", "=", "google").where("id", "=", id);
      await recheckAt(nowMs + RECHECK_RETRY_MS).execute();
      if (!(await this.refresh(id))) await recheckAt(null).execute();
    }
  }
}
