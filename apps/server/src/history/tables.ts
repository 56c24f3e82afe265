import type { Bar, EpochMs, IsoDate, MarketSource } from "@pregao/core";
import { type CreateTableBuilder, type Kysely, sql } from "kysely";
import { primaryKey, required } from "../storage/columns";
import type { Store } from "../storage/store";

/** One symbol's day from one source. Sources never overwrite each other: a reader picks the most complete. */
export interface DayRow extends Bar {
  id: string;
  marketId: string;
  /** Null for a day that the server recorded itself. */
  importId: string | null;
  symbol: string;
  date: IsoDate;
  /** The length of its rows in `bars`. A whole day's length means that it has none. */
  barMinutes: number;
  /** Whether its trades are in `blocks`, so that it can be replayed. */
  hasTrades: 0 | 1;
  aggressor: MarketSource["aggressor"];
  book: MarketSource["book"];
}

export interface HistoryTables {
  /** An import's days are invisible until it has a digest, which it gets in one last small write. */
  imports: { id: string; startedAtMs: EpochMs; digest: string | null };
  days: DayRow;
  bars: Bar & { dayId: string; flowJson: string | null };
  blocks: { id: string; dayId: string; firstMs: EpochMs; lastMs: EpochMs; tickCount: number; data: Buffer };
}

export type HistoryDatabase = Kysely<HistoryTables>;

/** Prices are doubles because adjusted series fall between hundredths. */
function withBarColumns(table: CreateTableBuilder<string, string>) {
  const figures = ["open", "high", "low", "close", "qty", "buyQty", "sellQty", "tradeCount", "turnover"];
  return figures.reduce(
    (built, name) => built.addColumn(name, "double precision", required),
    table.addColumn("timeMs", "bigint", required),
  );
}

/** Apart from the accounts, so that an import never holds up an order. */
export const historyStore: Store<HistoryTables> = {
  name: "history",
  durability: "normal",
  migrations: {
    "0001-history": {
      async up({ schema }) {
        await schema
          .createTable("imports")
          .addColumn("id", "text", primaryKey)
          .addColumn("startedAtMs", "bigint", required)
          .addColumn("digest", "text", (column) => column.unique())
          .execute();
        await withBarColumns(schema.createTable("days"))
          .addColumn("id", "text", primaryKey)
          .addColumn("marketId", "text", required)
          .addColumn("importId", "text")
          .addColumn("symbol", "text", required)
          .addColumn("date", "text", required)
          .addColumn("barMinutes", "integer", required)
          .addColumn("hasTrades", "integer", required)
          .addColumn("aggressor", "text", required)
          .addColumn("book", "text", required)
          .execute();
        await schema.createIndex("daysBySymbol").on("days").columns(["marketId", "symbol", "date"]).execute();
        await schema.createIndex("daysByImport").on("days").column("importId").execute();
        await withBarColumns(schema.createTable("bars"))
          .addColumn("dayId", "text", (column) => column.notNull().references("days.id").onDelete("cascade"))
          .addColumn("flowJson", "text")
          .addPrimaryKeyConstraint("barsKey", ["dayId", "timeMs"])
          .execute();
        await schema
          .createTable("blocks")
          .addColumn("id", "text", primaryKey)
          .addColumn("dayId", "text", (column) => column.notNull().references("days.id").onDelete("cascade"))
          .addColumn("firstMs", "bigint", required)
          .addColumn("lastMs", "bigint", required)
          .addColumn("tickCount", "integer", required)
          .addColumn("data", sql`bytea`, required)
          .execute();
        await schema.createIndex("blocksByDay").on("blocks").columns(["dayId", "lastMs"]).execute();
      },
    },
  },
};
