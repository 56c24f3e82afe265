import type { Ledger } from "./ledger";
import type { PlayReport, PlayStore } from "./play-store";

/** Keeps the ledger's Google purchases as Google has them. */
export class PlayPurchases {
  constructor(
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
}
