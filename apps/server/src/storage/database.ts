import type { Kysely } from "kysely";
import { type AlertTables, alertMigrations } from "../alerts/tables";
import { type BillingTables, billingMigrations } from "../billing/tables";
import { type ChartTables, chartMigrations } from "../charts/tables";
import { type ClusterTables, clusterMigrations } from "../cluster/tables";
import { type ContentTables, contentMigrations } from "../content/tables";
import { type IdentityTables, identityMigrations } from "../identity/tables";
import { type MarketTables, marketMigrations } from "../market/tables";
import { type PracticeTables, practiceMigrations } from "../practice/tables";
import { type PushTables, pushMigrations } from "../push/tables";
import { type BrokerTables, brokerMigrations } from "../trading/broker-tables";
import { type TradingTables, tradingMigrations } from "../trading/tables";
import { type WorkspaceTables, workspaceMigrations } from "../workspace/tables";
import type { Store } from "./store";

export type Tables = AlertTables &
  PracticeTables &
  ClusterTables &
  IdentityTables &
  WorkspaceTables &
  MarketTables &
  TradingTables &
  BrokerTables &
  ChartTables &
  ContentTables &
  BillingTables &
  PushTables;

export type Database = Kysely<Tables>;

export const accountsStore: Store<Tables> = {
  name: "accounts",
  durability: "full",
  maxSilenceMs: 5000,
  migrations: {
    ...clusterMigrations,
    ...identityMigrations,
    ...workspaceMigrations,
    ...marketMigrations,
    ...tradingMigrations,
    ...brokerMigrations,
    ...chartMigrations,
    ...contentMigrations,
    ...billingMigrations,
    ...pushMigrations,
    ...alertMigrations,
    ...practiceMigrations,
  },
};
