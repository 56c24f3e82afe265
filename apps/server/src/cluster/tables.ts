import type { EpochMs } from "@pregao/core";
import { required } from "../storage/columns";
import type { Migrations } from "../storage/migrate";

export interface ClusterTables {
  /** One row, which names the owner's term. Only PostgreSQL uses it. */
  lease: { epoch: number; expiresAtMs: EpochMs };
}

export const clusterMigrations: Migrations = {
  "0000-lease": {
    async up(db) {
      await db.schema
        .createTable("lease")
        // As a key, the epoch cannot change while a transaction holds the row, but the expiry can.
        .addColumn("epoch", "bigint", (column) => column.notNull().unique())
        .addColumn("expiresAtMs", "bigint", required)
        .execute();
      await db.insertInto("lease").values({ epoch: 0, expiresAtMs: 0 }).execute();
    },
  },
};
