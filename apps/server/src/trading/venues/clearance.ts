import { type Account, hasAnythingOpen } from "@pregao/core";
import type { Database } from "../../storage/database";
import { haltedSince } from "../halt";

/** What the operator allows in real mode: which broker account each user trades, and whether new risk is halted. */
export class Clearance {
  isHalted = false;
  private readonly accounts = new Map<string, string | null>();

  constructor(private readonly db: Database) {}

  /** Both can be changed by another process, so they are read again before each batch. */
  async recall(userIds: string[]): Promise<void> {
    this.isHalted = (await haltedSince(this.db)) !== undefined;
    if (userIds.length === 0) return;
    const users = await this.db
      .selectFrom("users")
      .select(["id", "brokerAccount"])
      .where("id", "in", userIds)
      .execute();
    for (const userId of userIds) this.accounts.set(userId, null);
    for (const { id, brokerAccount } of users) this.accounts.set(id, brokerAccount);
  }

  /** Null for a user who has none, and undefined for one who has not been recalled. */
  accountOf(userId: string): string | null | undefined {
    return this.accounts.get(userId);
  }

  /** The broker account in which something is still open, if it is no longer the user's. It can only be closed. */
  formerAccountOf(account: Account): string | undefined {
    const current = this.accountOf(account.userId);
    const isChanged = current !== undefined && current !== account.brokerAccount;
    return isChanged && hasAnythingOpen(account) ? account.brokerAccount : undefined;
  }

  async usersWithAnAccount(): Promise<string[]> {
    const users = this.db.selectFrom("users").select("id").where("brokerAccount", "is not", null);
    return (await users.execute()).map(({ id }) => id);
  }
}
