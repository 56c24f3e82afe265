import type { Migrations } from "../storage/migrate";

export type TradingTables = Record<never, never>;

export const tradingMigrations: Migrations = {};
