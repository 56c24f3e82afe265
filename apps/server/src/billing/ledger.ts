import type { Subscription } from "@pregao/protocol";
import pLimit from "p-limit";
import { HttpError } from "../http/http-error";
import type { Services } from "../services";
import type { Database } from "../storage/database";
import type { StoreReport } from "./store";
import type { PurchaseRow } from "./tables";

const someoneElses = () =>
  new HttpError(409, "purchase_of_another_account", "This purchase belongs to another account.");

/** The stored owner, else the account named at purchase, else the owner of the subscription's earlier periods. */
async function ownerOf(db: Database, report: StoreReport, claimantId?: string): Promise<string | null> {
  const { store, subscriptionId, predecessorId = subscriptionId, accountId, periods } = report;
  const known = await db
    .selectFrom("purchases")
    .select(["id", "userId"])
    .where("store", "=", store)
    .where("subscriptionId", "in", [subscriptionId, predecessorId])
    .orderBy("expiresAtMs", "desc")
    .execute();
  const named = accountId
    ? await db.selectFrom("users").select("id").where("id", "=", accountId.toLowerCase()).executeTakeFirst()
    : undefined;
  const owner =
    known.find(({ id }) => id === periods[0].id)?.userId ??
    named?.id ??
    known.find(({ userId }) => userId)?.userId;
  if (!claimantId) return owner ?? null;

  // What is left to claim was bought outside the app, or by an account since deleted.
  const isFree = !owner && (!accountId || known.length > 0);
  if (owner !== claimantId && !isFree) throw someoneElses();
  return claimantId;
}

/** Keeps every store's purchases, and `users.subscriptionUntilMs` in step with them. */
export class Ledger {
  /** On PostgreSQL, two reports at once would each work out the owner and the access without the other. */
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly services: Services,
    private readonly takesSandboxPurchases: boolean,
  ) {}

  /** Whether this server honours a purchase: one that cost nothing must not open a real feed. */
  honours({ store, environment }: Pick<PurchaseRow, "store" | "environment">): boolean {
    if (environment === "production" || this.services.isSandbox) return true;
    return store !== "test" && this.takesSandboxPurchases;
  }

  /** Answers the owner's id, and refuses any other claimant. A repeated or older report changes nothing. */
  record(report: StoreReport, claimantId?: string): Promise<string | null> {
    return this.inTurn(() => this.store(report, claimantId));
  }

  private async store(report: StoreReport, claimantId?: string): Promise<string | null> {
    const { store, subscriptionId, productId, environment } = report;
    const { ownerId, changed } = await this.services.db.transaction().execute(async (trx) => {
      const userId = await ownerOf(trx, report, claimantId);
      const affected = new Set([userId]);
      for (const period of report.periods) {
        const stored = await trx
          .insertInto("purchases")
          .values({ ...period, store, subscriptionId, productId, environment, userId })
          .onConflict((conflict) =>
            conflict
              .columns(["store", "id"])
              .doUpdateSet(period)
              .where("purchases.asOfMs", "<=", period.asOfMs),
          )
          .returning("userId")
          .executeTakeFirst();
        affected.add(stored?.userId ?? null);
      }
      await trx
        .updateTable("purchases")
        .set({ userId })
        .where("store", "=", store)
        .where("subscriptionId", "=", subscriptionId)
        .where("userId", "is", null)
        .execute();
      const userIds = [...affected].filter((id) => id !== null);
      for (const id of userIds) await this.updateAccess(trx, id);
      return { ownerId: userId, changed: userIds };
    });
    for (const userId of changed) this.services.userEvents.emit("access", userId);
    return ownerId;
  }

  /** The same data may have been served under other flags, which honoured other purchases. */
  async reviewUnpaidPurchases(): Promise<void> {
    await this.services.db.transaction().execute(async (trx) => {
      const buyers = await trx
        .selectFrom("purchases")
        .select("userId")
        .distinct()
        .where("environment", "=", "sandbox")
        .execute();
      for (const { userId } of buyers) if (userId) await this.updateAccess(trx, userId);
    });
  }

  async subscriptionOf(userId: string): Promise<Subscription | null> {
    const granted = await this.granted(this.services.db, userId);
    const [last] = granted;
    if (!last) return null;
    const renewals = granted.filter(({ subscriptionId }) => subscriptionId === last.subscriptionId);
    const isOver = last.expiresAtMs <= this.services.options.clock.nowMs();
    return {
      userId,
      productId: last.productId,
      store: last.store,
      status: isOver ? "expired" : last.state === "grace" ? "grace" : "active",
      startedAt: Math.min(...renewals.map(({ startedAtMs }) => startedAtMs)),
      expiresAt: last.expiresAtMs,
    };
  }

  /** The periods that give or gave access, the one that ends last first. */
  private async granted(db: Database, userId: string): Promise<PurchaseRow[]> {
    const rows = await db
      .selectFrom("purchases")
      .selectAll()
      .where("userId", "=", userId)
      .where("state", "in", ["paid", "grace"])
      .orderBy("expiresAtMs", "desc")
      .execute();
    return rows.filter((row) => this.honours(row));
  }

  private async updateAccess(db: Database, userId: string): Promise<void> {
    const [last] = await this.granted(db, userId);
    const subscriptionUntilMs = last?.expiresAtMs ?? null;
    await db.updateTable("users").set({ subscriptionUntilMs }).where("id", "=", userId).execute();
  }
}
