import { ownedByUser, primaryKey, required } from "../storage/columns";
import type { Migrations } from "../storage/migrate";

export interface WorkspaceTables {
  watchlists: { id: string; userId: string; place: number; name: string; symbolsJson: string };
  settings: { userId: string; json: string };
}

export const workspaceMigrations: Migrations = {
  "0002-workspace": {
    async up({ schema }) {
      await schema
        .createTable("watchlists")
        .addColumn("id", "text", primaryKey)
        .addColumn("userId", "text", ownedByUser)
        .addColumn("place", "integer", required)
        .addColumn("name", "text", required)
        .addColumn("symbolsJson", "text", required)
        .addUniqueConstraint("watchlistPlace", ["userId", "place"])
        .execute();
      await schema
        .createTable("settings")
        .addColumn("userId", "text", (column) => ownedByUser(column).primaryKey())
        .addColumn("json", "text", required)
        .execute();
    },
  },
};
