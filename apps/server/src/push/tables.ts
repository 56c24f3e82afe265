import type { Migrations } from "../storage/migrate";

export type PushTables = Record<never, never>;

export const pushMigrations: Migrations = {};
