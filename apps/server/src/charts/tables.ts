import type { Migrations } from "../storage/migrate";

export type ChartTables = Record<never, never>;

export const chartMigrations: Migrations = {};
