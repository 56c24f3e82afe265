import type { EpochMs } from "@pregao/core";
import { primaryKey, required } from "../storage/columns";
import type { Migrations } from "../storage/migrate";

export interface ContentTables {
  /** `json` is the last good answer. `dueAtMs` is kept so that restarts do not use up a source's quota. */
  sourceCache: { key: string; json: string | null; dueAtMs: EpochMs };
}

export const contentMigrations: Migrations = {
  "0006-content": {
    up: ({ schema }) =>
      schema
        .createTable("sourceCache")
        .addColumn("key", "text", primaryKey)
        .addColumn("json", "text")
        .addColumn("dueAtMs", "bigint", required)
        .execute(),
  },
};
