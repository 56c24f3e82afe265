import { join } from "node:path";
import type { Kysely } from "kysely";
import { type BillingTables, billingMigrations } from "../billing/tables";
import { type ChartTables, chartMigrations } from "../charts/tables";
import { type ContentTables, contentMigrations } from "../content/tables";
import { type IdentityTables, identityMigrations } from "../identity/tables";
import { type MarketTables, marketMigrations } from "../market/tables";
import { type PushTables, pushMigrations } from "../push/tables";
import { type TradingTables, tradingMigrations } from "../trading/tables";
import { type WorkspaceTables, workspaceMigrations } from "../workspace/tables";
import { openMigrated } from "./migrate";
import { sqliteDialect } from "./sqlite";

export type Tables = IdentityTables &
  WorkspaceTables &
  MarketTables &
  TradingTables &
  ChartTables &
  ContentTables &
  BillingTables &
  PushTables;

export type Database = Kysely<Tables>;

export const openDatabase = (dataDir: string): Promise<Database> =>
  openMigrated(sqliteDialect(join(dataDir, "accounts.sqlite"), "full"), {
    ...identityMigrations,
    ...workspaceMigrations,
    ...marketMigrations,
    ...tradingMigrations,
    ...chartMigrations,
    ...contentMigrations,
    ...billingMigrations,
    ...pushMigrations,
  });
