import {
  type Account,
  type EpochMs,
  guardedFromMs,
  type MarketView,
  type Mode,
  stepAccount,
} from "@pregao/core";
import type { Logger } from "pino";
import { clearanceAt, type Venue } from "./venues/venue";

const NO_RECORDS = { newId: () => "", pastOrder: () => undefined, pastFills: [] };

/** The accounts that a price or the time of day can move with no other input. */
export class GuardedAccounts {
  private readonly byId = new Map<string, { account: Account; fromMs: EpochMs }>();
  private readonly beingTold = new Set<string>();

  constructor(
    private readonly venues: Record<Mode, Venue>,
    private readonly tellTheTime: (account: Account) => Promise<unknown>,
    private readonly log: Logger,
  ) {}

  /** Takes each account as it is committed. */
  follow(id: string, account: Account): void {
    const fromMs = guardedFromMs(account);
    if (Number.isFinite(fromMs)) this.byId.set(id, { account, fromMs });
    else this.forget(id);
  }

  forget(id: string): void {
    this.byId.delete(id);
  }

  check(market: MarketView): void {
    for (const [id, { account, fromMs }] of this.byId) {
      if (market.nowMs < fromMs || this.beingTold.has(id) || !this.wouldChange(account, market)) continue;
      this.beingTold.add(id);
      void this.tellTheTime(account).then(() => this.beingTold.delete(id));
    }
  }

  /** The account function is pure, so trying the clock on an account tells whether a commit is needed. */
  private wouldChange(account: Account, market: MarketView): boolean {
    try {
      const context = { market, ...clearanceAt(this.venues[account.mode], account), ...NO_RECORDS };
      return stepAccount(account, { type: "clock" }, context).account !== account;
    } catch (error) {
      this.log.error({ err: error, userId: account.userId }, "An account could not be checked");
      return false;
    }
  }
}
