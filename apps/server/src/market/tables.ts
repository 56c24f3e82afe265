import type { EpochMs } from "@pregao/core";
import { primaryKey, required } from "../storage/columns";
import type { Migrations } from "../storage/migrate";

/** What a market's clock read at a real instant. */
export interface ClockReading {
  marketMs: EpochMs;
  realMs: EpochMs;
}

export interface MarketTables {
  marketClocks: { marketId: string } & ClockReading;
}

export const marketMigrations: Migrations = {
  "0003-market": {
    up: ({ schema }) =>
      schema
        .createTable("marketClocks")
        .addColumn("marketId", "text", primaryKey)
        .addColumn("marketMs", "bigint", required)
        .addColumn("realMs", "bigint", required)
        .execute(),
  },
};
