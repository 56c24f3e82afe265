import { ownedByUser, primaryKey, required } from "../storage/columns";
import type { Migrations } from "../storage/migrate";

export interface AlertTables {
  alerts: { id: string; userId: string; marketId: string; conditionJson: string };
}

export const alertMigrations: Migrations = {
  "0010-alerts": {
    async up({ schema }) {
      await schema
        .createTable("alerts")
        .addColumn("id", "text", primaryKey)
        .addColumn("userId", "text", ownedByUser)
        .addColumn("marketId", "text", required)
        .addColumn("conditionJson", "text", required)
        .execute();
      await schema.createIndex("alertsByUser").on("alerts").column("userId").execute();
    },
  },
};
