import type { Migrations } from "../storage/migrate";

export type ContentTables = Record<never, never>;

export const contentMigrations: Migrations = {};
