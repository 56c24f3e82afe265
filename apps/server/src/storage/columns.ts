import type { ColumnDefinitionBuilder } from "kysely";

// Migrations use only text, integer, bigint and double precision, which SQLite and PostgreSQL share.

export const required = (column: ColumnDefinitionBuilder) => column.notNull();

export const primaryKey = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();

/** A row that is deleted with its user. */
export const ownedByUser = (column: ColumnDefinitionBuilder) =>
  column.notNull().references("users.id").onDelete("cascade");
