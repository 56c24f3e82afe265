import type { Database } from "../storage/database";
import type { Fence } from "../storage/postgres";
import { LEASE_MS, releaseLease, renewLease } from "./lease";

/**
 * This node's hold on the lease for one term. While the database is out of reach the term goes on: the owner can
 * commit nothing, and prices still flow.
 */
export class Tenure implements Fence {
  isOver = false;

  /** The reading of `performance.now()` before which no other node can have taken the lease. */
  private safeUntilMs = 0;
  private readonly renewal = setInterval(() => this.renew(), LEASE_MS / 4);

  constructor(
    private readonly db: Database,
    readonly epoch: number,
    private readonly onEnded: (reason: string) => void,
  ) {}

  async holds(): Promise<boolean> {
    while (!this.isOver && performance.now() >= this.safeUntilMs) {
      if (!(await this.renew())) return false;
    }
    return !this.isOver;
  }

  end(reason: string): void {
    if (this.isOver) return;
    this.isOver = true;
    this.onEnded(reason);
  }

  /** Lets another node take over at once. Failing that, the lease runs out by itself. */
  async release(): Promise<void> {
    this.isOver = true;
    clearInterval(this.renewal);
    await releaseLease(this.db, this.epoch).catch(() => undefined);
  }

  private async renew(): Promise<boolean> {
    const askedAtMs = performance.now();
    const isRenewed = await renewLease(this.db, this.epoch).catch(() => undefined);
    if (isRenewed) this.safeUntilMs = Math.max(this.safeUntilMs, askedAtMs + LEASE_MS);
    if (isRenewed === false) this.end("Another node has taken the lease");
    return isRenewed ?? false;
  }
}
