import type { EpochMs } from "@pregao/core";
import type { PushDevice } from "@pregao/protocol";
import { primaryKey, required } from "../storage/columns";
import type { Migrations } from "../storage/migrate";

export interface PushMessageRow {
  id: string;
  token: string;
  topic: string;
  /** Title, body and target. */
  json: string;
  expiresAtMs: EpochMs;
  /** When to send it or, once it has a ticket, to ask for its receipt. */
  dueAtMs: EpochMs;
  attempts: number;
  ticketId: string | null;
}

export interface PushTables {
  pushDevices: PushDevice & { sessionId: string };
  pushMessages: PushMessageRow;
  /** Account events, until their users' devices have been looked up. */
  pushOutbox: { id: string; userId: string; atMs: EpochMs; json: string };
  /** Users are told in the order of their ids. */
  announcedEvents: { id: string; atMs: EpochMs; lastUserId: string };
}

export const pushMigrations: Migrations = {
  "0008-push": {
    async up({ schema }) {
      await schema
        .createTable("pushDevices")
        .addColumn("token", "text", primaryKey)
        .addColumn("sessionId", "text", (column) =>
          required(column).unique().references("sessions.id").onDelete("cascade"),
        )
        .addColumn("language", "text", required)
        .execute();
      await schema
        .createTable("pushMessages")
        .addColumn("id", "text", primaryKey)
        .addColumn("token", "text", (column) =>
          required(column).references("pushDevices.token").onDelete("cascade"),
        )
        .addColumn("topic", "text", required)
        .addColumn("json", "text", required)
        .addColumn("expiresAtMs", "bigint", required)
        .addColumn("dueAtMs", "bigint", required)
        .addColumn("attempts", "integer", required)
        .addColumn("ticketId", "text")
        .execute();
      await schema.createIndex("pushMessagesDue").on("pushMessages").column("dueAtMs").execute();
      await schema
        .createIndex("pushMessagesByDevice")
        .on("pushMessages")
        .columns(["token", "ticketId"])
        .execute();
      await schema
        .createTable("announcedEvents")
        .addColumn("id", "text", primaryKey)
        .addColumn("atMs", "bigint", required)
        .addColumn("lastUserId", "text", required)
        .execute();
      await schema
        .createTable("pushOutbox")
        .addColumn("id", "text", primaryKey)
        .addColumn("userId", "text", required)
        .addColumn("atMs", "bigint", required)
        .addColumn("json", "text", required)
        .execute();
    },
  },
};
