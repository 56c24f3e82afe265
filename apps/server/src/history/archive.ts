import { type Bar, type EpochMs, Flow, type FlowBar, type IsoDate } from "@pregao/core";
import { inChunks } from "../storage/in-chunks";
import type { DayRow, HistoryDatabase, HistoryTables } from "./tables";
import { packTicks, type Tick, unpackTicks } from "./ticks";

const TICKS_PER_READ = 16_384;
const BAR_COLUMNS = [
  "timeMs",
  "open",
  "high",
  "low",
  "close",
  "qty",
  "buyQty",
  "sellQty",
  "tradeCount",
  "turnover",
] as const;
const PACKED_COLUMNS = ["firstMs", "lastMs", "tickCount", "data"] as const;

type Figures = [number, number, number, number, number];

const flowToJson = ({ prices, brokers }: Flow): string =>
  JSON.stringify([
    [...prices.values()].map(({ price, qty, buyQty, sellQty }) => [price, qty, buyQty, sellQty]),
    [...brokers.values()].map((of) => [of.broker, of.boughtQty, of.boughtValue, of.soldQty, of.soldValue]),
  ]);

function flowFromJson(json: string): Flow {
  const [prices, brokers]: [Figures[], Figures[]] = JSON.parse(json);
  const flow = new Flow();
  flow.add(
    prices.map(([price, qty, buyQty, sellQty]) => ({ price, qty, buyQty, sellQty })),
    brokers.map(([broker, boughtQty, boughtValue, soldQty, soldValue]) => ({
      broker,
      boughtQty,
      boughtValue,
      soldQty,
      soldValue,
    })),
  );
  return flow;
}

export interface SymbolTick {
  symbol: string;
  tick: Tick;
}

/** Stored days, with their bars and trades. */
export class Archive {
  constructor(readonly db: HistoryDatabase) {}

  /** A market's days, less those of imports that have not finished. */
  days(marketId: string) {
    const finished = this.db.selectFrom("imports").select("id").where("digest", "is not", null);
    return this.db
      .selectFrom("days")
      .where("marketId", "=", marketId)
      .where((day) => day.or([day("importId", "is", null), day("importId", "in", finished)]));
  }

  /** The latest import comes first, so that a correction wins over what it corrects. */
  daysBetween(marketId: string, symbols: string[], from: IsoDate, to: IsoDate): Promise<DayRow[]> {
    return this.days(marketId)
      .selectAll()
      .where("symbol", "in", symbols)
      .where("date", ">=", from)
      .where("date", "<=", to)
      .orderBy("id", "desc")
      .execute();
  }

  bars(dayId: string): Promise<Bar[]> {
    return this.db
      .selectFrom("bars")
      .select(BAR_COLUMNS)
      .where("dayId", "=", dayId)
      .orderBy("timeMs")
      .execute();
  }

  async flowBars(dayId: string): Promise<FlowBar[]> {
    const rows = await this.db
      .selectFrom("bars")
      .select([...BAR_COLUMNS, "flowJson"])
      .where("dayId", "=", dayId)
      .orderBy("timeMs")
      .execute();
    return rows.map(({ flowJson, ...bar }) => ({
      bar,
      flow: flowJson === null ? undefined : flowFromJson(flowJson),
    }));
  }

  /** The ticks of these days from `fromMs` on, merged in time order, a bounded batch at a time. */
  async *ticks(days: DayRow[], fromMs: EpochMs): AsyncGenerator<SymbolTick[]> {
    const blocks: { id: string; symbol: string; firstMs: EpochMs; tickCount: number }[] = [];
    for (const { id, symbol } of days) {
      const own = this.db.selectFrom("blocks").where("dayId", "=", id).where("lastMs", ">=", fromMs);
      for (const block of await own.select(["id", "firstMs", "tickCount"]).execute())
        blocks.push({ ...block, symbol });
    }
    blocks.sort((a, b) => a.firstMs - b.firstMs || (a.id < b.id ? -1 : 1));

    let loaded: SymbolTick[] = [];
    let unsortedCount = 0;
    for (const [at, { id, symbol, tickCount }] of blocks.entries()) {
      const block = await this.db
        .selectFrom("blocks")
        .select(["firstMs", "data"])
        .where("id", "=", id)
        .executeTakeFirstOrThrow();
      for (const tick of await unpackTicks(block)) if (tick.timeMs >= fromMs) loaded.push({ symbol, tick });
      unsortedCount += tickCount;
      const nextBlockMs = blocks[at + 1]?.firstMs ?? Number.POSITIVE_INFINITY;
      if (unsortedCount < TICKS_PER_READ && at + 1 < blocks.length) continue;
      unsortedCount = 0;
      loaded.sort((a, b) => a.tick.timeMs - b.tick.timeMs);
      // Blocks still to be read hold nothing earlier than this.
      yield loaded.filter(({ tick }) => tick.timeMs < nextBlockMs);
      loaded = loaded.filter(({ tick }) => tick.timeMs >= nextBlockMs);
    }
  }

  saveDays(days: DayRow[]): Promise<void> {
    return inChunks(days, (rows) =>
      this.db
        .insertInto("days")
        .values(rows)
        .onConflict((conflict) =>
          conflict
            .column("id")
            .doUpdateSet(({ ref }) =>
              Object.fromEntries(BAR_COLUMNS.map((name) => [name, ref(`excluded.${name}`)])),
            ),
        ),
    );
  }

  saveBarsOfDays(days: { dayId: string; bars: FlowBar[] }[]): Promise<void> {
    const rows = days.flatMap(({ dayId, bars }) =>
      bars.map(({ bar, flow }) => ({ dayId, flowJson: flow ? flowToJson(flow) : null, ...bar })),
    );
    const replaced = [...BAR_COLUMNS, "flowJson"] as const;
    return inChunks(rows, (some) =>
      this.db
        .insertInto("bars")
        .values(some)
        .onConflict((conflict) =>
          conflict
            .columns(["dayId", "timeMs"])
            .doUpdateSet(({ ref }) =>
              Object.fromEntries(replaced.map((name) => [name, ref(`excluded.${name}`)])),
            ),
        ),
    );
  }

  addBlocks(blocks: HistoryTables["blocks"][]): Promise<void> {
    return inChunks(blocks, (some) => this.db.insertInto("blocks").values(some));
  }

  /** A block with the `id` of a stored one replaces it. */
  async saveTicks(blocks: { id: string; dayId: string; ticks: readonly Tick[] }[]): Promise<void> {
    const rows = await Promise.all(
      blocks.map(async ({ id, dayId, ticks }) => ({ id, dayId, ...(await packTicks(ticks)) })),
    );
    await inChunks(rows, (some) =>
      this.db
        .insertInto("blocks")
        .values(some)
        .onConflict((conflict) =>
          conflict
            .column("id")
            .doUpdateSet(({ ref }) =>
              Object.fromEntries(PACKED_COLUMNS.map((name) => [name, ref(`excluded.${name}`)])),
            ),
        ),
    );
  }
}
