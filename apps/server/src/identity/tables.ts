import type { EpochMs, Mode } from "@pregao/core";
import { ownedByUser, primaryKey, required } from "../storage/columns";
import type { Migrations } from "../storage/migrate";

export interface UserRow {
  id: string;
  cpf: string;
  displayName: string;
  /** Who vouches for the password: this database, the licence gateway, or nobody (a demo account). */
  origin: "local" | "gateway" | "demo";
  passwordHash: string | null;
  /** The operator's own licence. */
  licenceType: "desktop" | "mobile_sub" | null;
  licenceUntilMs: EpochMs | null;
  /** Access bought in the app, kept up to date by billing. */
  subscriptionUntilMs: EpochMs | null;
  brokerAccount: string | null;
  mode: Mode;
}

export interface IdentityTables {
  users: UserRow;
  sessions: { id: string; userId: string; address: string; expiresAtMs: EpochMs };
  signInFailures: { cpfDigest: string; address: string; atMs: EpochMs };
  secrets: { name: string; value: string };
}

export const identityMigrations: Migrations = {
  "0001-identity": {
    async up({ schema }) {
      await schema
        .createTable("users")
        .addColumn("id", "text", primaryKey)
        .addColumn("cpf", "text", (column) => column.notNull().unique())
        .addColumn("displayName", "text", required)
        .addColumn("origin", "text", required)
        .addColumn("passwordHash", "text")
        .addColumn("licenceType", "text")
        .addColumn("licenceUntilMs", "bigint")
        .addColumn("subscriptionUntilMs", "bigint")
        .addColumn("brokerAccount", "text", (column) => column.unique())
        .addColumn("mode", "text", required)
        .execute();
      await schema
        .createTable("sessions")
        .addColumn("id", "text", primaryKey)
        .addColumn("userId", "text", ownedByUser)
        .addColumn("address", "text", required)
        .addColumn("expiresAtMs", "bigint", required)
        .execute();
      await schema.createIndex("sessionsByUser").on("sessions").column("userId").execute();
      await schema
        .createTable("signInFailures")
        .addColumn("cpfDigest", "text", required)
        .addColumn("address", "text", required)
        .addColumn("atMs", "bigint", required)
        .execute();
      for (const column of ["cpfDigest", "address", "atMs"]) {
        await schema.createIndex(`signInFailures_${column}`).on("signInFailures").column(column).execute();
      }
      await schema
        .createTable("secrets")
        .addColumn("name", "text", primaryKey)
        .addColumn("value", "text", required)
        .execute();
    },
  },
};
