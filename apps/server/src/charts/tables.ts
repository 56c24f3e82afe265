import { ownedByUser, primaryKey, required } from "../storage/columns";
import type { Migrations } from "../storage/migrate";

/** `name` is a layout's symbol, or what the user called a template. `json` is in the wire's form. */
interface SavedChart {
  id: string;
  userId: string;
  name: string;
  json: string;
}

export interface ChartTables {
  chartLayouts: SavedChart;
  chartTemplates: SavedChart;
}

export const chartMigrations: Migrations = {
  "0005-charts": {
    async up({ schema }) {
      for (const table of ["chartLayouts", "chartTemplates"]) {
        await schema
          .createTable(table)
          .addColumn("id", "text", primaryKey)
          .addColumn("userId", "text", ownedByUser)
          .addColumn("name", "text", required)
          .addColumn("json", "text", required)
          .addUniqueConstraint(`${table}Name`, ["userId", "name"])
          .execute();
      }
    },
  },
};
