import { ownedByUser, required } from "../storage/columns";
import type { Migrations } from "../storage/migrate";

/** All of a user's replays share one simulator account, apart from every other. */
export const practiceMarketId = (userId: string): string => `practice-${userId}`;

export interface PracticeTables {
  /** Where each user's replay last stood. */
  replays: { userId: string; json: string };
}

export const practiceMigrations: Migrations = {
  "0011-practice": {
    up: ({ schema }) =>
      schema
        .createTable("replays")
        .addColumn("userId", "text", (column) => ownedByUser(column).primaryKey())
        .addColumn("json", "text", required)
        .execute(),
  },
};
