import type { EpochMs, IsoDate, Mode, Money, Price, Side } from "@pregao/core";
import { sql } from "kysely";
import { primaryKey, required } from "../storage/columns";
import type { Migrations } from "../storage/migrate";

export interface TradingTables {
  /** No row here cascades from `users`, because the records of real orders outlive their user. */
  accounts: { id: string; userId: string; mode: Mode; marketId: string; json: string };
  orders: {
    id: string;
    accountId: string;
    /** The account and the `clientId`. */
    commandKey: string;
    /** `working`, the trading day of a finished order's last change, or `erased` after a simulator reset. */
    listedUnder: string;
    json: string;
  };
  fills: {
    accountId: string;
    id: string;
    /** Sorts fills in the order they were taken. */
    serial: string;
    day: IsoDate;
    orderId: string;
    symbol: string;
    side: Side;
    price: Price;
    qty: number;
    timeMs: EpochMs;
    fee: Money;
    low: Price;
    high: Price;
    isBusted: 0 | 1;
  };
  /** Zero position and Reverse may make no order, or join another's, and must still not act twice. */
  exitCommands: { commandKey: string; accountId: string; ordersKey: string };
}

export const tradingMigrations: Migrations = {
  "0004-trading": {
    async up({ schema }) {
      await schema
        .createTable("accounts")
        .addColumn("id", "text", primaryKey)
        .addColumn("userId", "text", required)
        .addColumn("mode", "text", required)
        .addColumn("marketId", "text", required)
        .addColumn("json", "text", required)
        .execute();
      await schema.createIndex("accountsByUser").on("accounts").column("userId").execute();
      await schema
        .createTable("orders")
        .addColumn("id", "text", primaryKey)
        .addColumn("accountId", "text", required)
        .addColumn("commandKey", "text", required)
        .addColumn("listedUnder", "text", required)
        .addColumn("json", "text", required)
        .execute();
      await schema.createIndex("ordersByCommand").on("orders").column("commandKey").execute();
      await schema
        .createIndex("ordersByList")
        .on("orders")
        .columns(["accountId", "listedUnder", "id"])
        .execute();
      await schema
        .createTable("fills")
        .addColumn("accountId", "text", required)
        .addColumn("id", "text", required)
        .addColumn("serial", "text", required)
        .addColumn("day", "text", required)
        .addColumn("orderId", "text", required)
        .addColumn("symbol", "text", required)
        .addColumn("side", "text", required)
        .addColumn("price", "integer", required)
        .addColumn("qty", "integer", required)
        .addColumn("timeMs", "bigint", required)
        .addColumn("fee", "bigint", required)
        .addColumn("low", "integer", required)
        .addColumn("high", "integer", required)
        .addColumn("isBusted", "integer", required)
        .addPrimaryKeyConstraint("fillsKey", ["id", "accountId"])
        .execute();
      await schema.createIndex("fillsByAccount").on("fills").columns(["accountId", "serial"]).execute();
      await schema
        .createIndex("bustsByAccount")
        .on("fills")
        .column("accountId")
        .where(sql.ref("isBusted"), "=", 1)
        .execute();
      await schema
        .createTable("exitCommands")
        .addColumn("commandKey", "text", primaryKey)
        .addColumn("accountId", "text", required)
        .addColumn("ordersKey", "text", required)
        .execute();
    },
  },
  // In the table an account's fills lie among everyone else's, a page of the disk each. Results reads them from here.
  "0012-fills-in-order": {
    async up({ schema }) {
      await schema
        .createIndex("fillsInOrder")
        .on("fills")
        .columns(["accountId", "serial", "isBusted", "symbol", "side", "day"])
        .columns(["price", "qty", "timeMs", "fee", "low", "high"])
        .execute();
      await schema.dropIndex("fillsByAccount").execute();
    },
  },
};
