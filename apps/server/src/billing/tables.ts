import type { EpochMs } from "@pregao/core";
import type { StoreName } from "@pregao/protocol";
import { required } from "../storage/columns";
import type { Migrations } from "../storage/migrate";

/** One stretch of access, as its store last described it. */
export interface Period {
  /** Apple's transaction id or Google's purchase token. */
  id: string;
  state: "paid" | "grace" | "pending" | "void";
  startedAtMs: EpochMs;
  expiresAtMs: EpochMs;
  /** When the store said so. An older word never replaces a newer one. */
  asOfMs: EpochMs;
  /** When to ask the store again without waiting for its notification. */
  recheckAtMs: EpochMs | null;
}

export interface PurchaseRow extends Period {
  store: StoreName;
  /** Shared by a subscription's renewals. */
  subscriptionId: string;
  productId: string;
  /** Nobody pays in a store's `sandbox`. */
  environment: "production" | "sandbox";
  /** Null until claimed. A row outlives its user, so that a refund is not forgotten with the account. */
  userId: string | null;
}

export interface BillingTables {
  purchases: PurchaseRow;
}

export const billingMigrations: Migrations = {
  "0007-billing": {
    async up({ schema }) {
      await schema
        .createTable("purchases")
        .addColumn("store", "text", required)
        .addColumn("id", "text", required)
        .addColumn("subscriptionId", "text", required)
        .addColumn("productId", "text", required)
        .addColumn("environment", "text", required)
        .addColumn("userId", "text", (column) => column.references("users.id").onDelete("set null"))
        .addColumn("state", "text", required)
        .addColumn("startedAtMs", "bigint", required)
        .addColumn("expiresAtMs", "bigint", required)
        .addColumn("asOfMs", "bigint", required)
        .addColumn("recheckAtMs", "bigint")
        .addPrimaryKeyConstraint("purchaseKey", ["store", "id"])
        .execute();
      for (const column of ["userId", "subscriptionId", "recheckAtMs"]) {
        await schema.createIndex(`purchases_${column}`).on("purchases").column(column).execute();
      }
    },
  },
};
