import type { Migrations } from "../storage/migrate";

export type BillingTables = Record<never, never>;

export const billingMigrations: Migrations = {};
