import type { EpochMs, IsoDate, VenueRequest } from "@pregao/core";
import { primaryKey, required } from "../storage/columns";
import type { Migrations } from "../storage/migrate";

export interface FixRequestRow {
  /** The ClOrdID. */
  id: string;
  type: VenueRequest["type"];
  userId: string;
  orderId: string;
  amendmentCount: number;
  /** The session, day and sequence number that it last went out under. */
  sessionId: string;
  day: IsoDate;
  seq: number;
  /** `skipped` may never have arrived, and will be given up unless the broker answers it after all. */
  state: "sent" | "skipped" | "settled";
  brokerOrderId: string | null;
  /** Its body, as JSON pairs of tag and value. */
  fields: string;
}

export interface BrokerTables {
  /** Rows are only ever added, and outlive their user. */
  audit: {
    id: string;
    atMs: EpochMs;
    userId: string | null;
    kind: "command" | "sent" | "received" | "operator";
    detail: string;
  };
  /** Has a row while new risk is halted. */
  halts: { id: string; sinceMs: EpochMs };
  fixSessions: { id: string; day: IsoDate; nextIn: number; nextOut: number };
  fixRequests: FixRequestRow;
}

export const brokerMigrations: Migrations = {
  "0009-broker": {
    async up({ schema }) {
      await schema
        .createTable("audit")
        .addColumn("id", "text", primaryKey)
        .addColumn("atMs", "bigint", required)
        .addColumn("userId", "text")
        .addColumn("kind", "text", required)
        .addColumn("detail", "text", required)
        .execute();
      await schema.createIndex("auditByTime").on("audit").columns(["atMs", "id"]).execute();
      await schema
        .createTable("halts")
        .addColumn("id", "text", primaryKey)
        .addColumn("sinceMs", "bigint", required)
        .execute();
      await schema
        .createTable("fixSessions")
        .addColumn("id", "text", primaryKey)
        .addColumn("day", "text", required)
        .addColumn("nextIn", "integer", required)
        .addColumn("nextOut", "integer", required)
        .execute();
      await schema
        .createTable("fixRequests")
        .addColumn("id", "text", primaryKey)
        .addColumn("type", "text", required)
        .addColumn("userId", "text", required)
        .addColumn("orderId", "text", required)
        .addColumn("amendmentCount", "integer", required)
        .addColumn("sessionId", "text", required)
        .addColumn("day", "text", required)
        .addColumn("seq", "integer", required)
        .addColumn("state", "text", required)
        .addColumn("brokerOrderId", "text")
        .addColumn("fields", "text", required)
        .execute();
      const index = (name: string, columns: string[]) =>
        schema.createIndex(name).on("fixRequests").columns(columns).execute();
      await index("fixRequestsBySeq", ["day", "seq"]);
      await index("fixRequestsByState", ["state"]);
      await index("fixRequestsByBrokerOrder", ["brokerOrderId"]);
    },
  },
};
