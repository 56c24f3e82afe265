import { closeSync, mkdtempSync, openSync, readSync, rmSync, writeSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Aggressor, EpochMs, IsoDate, MarketSource, Price } from "@pregao/core";
import { readTick, TICK_WIDTH, type Tick, writeTick } from "../ticks";
import { FileError } from "./texts";

/** A tick and its id. */
const ROW_WIDTH = TICK_WIDTH + 1;
const ROWS_PER_CHUNK = 4096;
/** A time of day and a row's number share one sortable double. */
const MAX_ROWS_PER_DAY = 2 ** 26;

type Source = Pick<MarketSource, "aggressor" | "book">;

/** How ticks of the same instant are put in order. */
type TieOrder = "byId" | "oldestFirst" | "newestFirst";

/** At or beyond the quote if there is a sound one, else the way the price last moved. */
function inferAggressor(
  { price, bid, ask }: Tick,
  previous: { price: Price; aggressor: Aggressor },
): Aggressor {
  if (bid > 0 && bid < ask && (price >= ask || price <= bid)) return price >= ask ? "buy" : "sell";
  if (previous.price === 0 || price === previous.price) return previous.aggressor;
  return price > previous.price ? "buy" : "sell";
}

/** One symbol's day as it is read, in whatever order the file has it. */
export class SpooledDay {
  private chunk = new Int32Array(4 * ROW_WIDTH);
  private used = 0;
  private readonly spilledAt: number[] = [];
  private readonly cancelledIds = new Set<number>();

  constructor(
    private readonly spool: TickSpool,
    readonly symbol: string,
    readonly date: IsoDate,
    private readonly midnightMs: EpochMs,
    readonly source: Source,
    private readonly tieOrder: TieOrder,
  ) {}

  add(tick: Tick, id: number): void {
    if (this.used === ROWS_PER_CHUNK * ROW_WIDTH) {
      if (this.spilledAt.push(this.spool.spill(this.chunk)) * ROWS_PER_CHUNK >= MAX_ROWS_PER_DAY) {
        throw new FileError(`${this.symbol} has over 67 million rows in one day`);
      }
      this.used = 0;
    } else if (this.used === this.chunk.length) {
      const larger = new Int32Array(2 * this.used);
      larger.set(this.chunk);
      this.chunk = larger;
    }
    writeTick(this.chunk, this.used, tick, this.midnightMs);
    this.chunk[this.used + TICK_WIDTH] = id;
    this.used += ROW_WIDTH;
  }

  cancel(id: number): void {
    this.cancelledIds.add(id);
  }

  /** The day in time order, less cancelled trades, with the aggressor inferred where the file has none. */
  *ticks(): Generator<Tick> {
    const rows = this.load();
    const previous = { price: 0, aggressor: "unknown" as Aggressor };
    for (const row of this.timeOrder(rows)) {
      if (this.cancelledIds.size > 0 && this.cancelledIds.has(rows[row * ROW_WIDTH + TICK_WIDTH] ?? 0))
        continue;
      const tick = readTick(rows, row * ROW_WIDTH, this.midnightMs);
      if (tick.qty > 0 && this.source.aggressor === "inferred") {
        tick.aggressor = inferAggressor(tick, previous);
        previous.price = tick.price;
        previous.aggressor = tick.aggressor;
      }
      yield tick;
    }
  }

  private load(): Int32Array {
    const chunkLength = ROWS_PER_CHUNK * ROW_WIDTH;
    const rows = new Int32Array(this.spilledAt.length * chunkLength + this.used);
    for (const [at, position] of this.spilledAt.entries()) {
      this.spool.readBack(position, rows.subarray(at * chunkLength, (at + 1) * chunkLength));
    }
    rows.set(this.chunk.subarray(0, this.used), rows.length - this.used);
    return rows;
  }

  private timeOrder(rows: Int32Array): Float64Array {
    const count = rows.length / ROW_WIDTH;
    const timeOf = (row: number) => rows[row * ROW_WIDTH] ?? 0;
    const idOf = (row: number) => rows[row * ROW_WIDTH + TICK_WIDTH] ?? 0;
    const order = new Float64Array(count);
    for (let row = 0; row < count; row++) order[row] = timeOf(row) * MAX_ROWS_PER_DAY + row;
    order.sort();
    for (let at = 0; at < count; at++) order[at] = (order[at] ?? 0) % MAX_ROWS_PER_DAY;

    // With no ids, the way the file runs tells which of two ticks of one instant came first.
    const span = timeOf(count - 1) - timeOf(0);
    const isReversed =
      this.tieOrder !== "byId" && (span < 0 || (span === 0 && this.tieOrder === "newestFirst"));
    const byId = (a: number, b: number) => (isReversed ? idOf(b) - idOf(a) : idOf(a) - idOf(b));
    for (let from = 0, to = 1, isSorted = true; to <= count; to++) {
      if (to < count && timeOf(order[to] ?? 0) === timeOf(order[from] ?? 0)) {
        isSorted &&= byId(order[to - 1] ?? 0, order[to] ?? 0) <= 0;
        continue;
      }
      if (!isSorted) order.subarray(from, to).sort(byId);
      from = to;
      isSorted = true;
    }
    return order;
  }
}

/** Holds a file's ticks on disk while it is read, so that memory is needed for only one day at a time. */
export class TickSpool {
  readonly days = new Map<string, SpooledDay>();
  /** Symbols with prices finer than a hundredth, which cannot be stored. */
  readonly tooFine = new Set<string>();
  private latest: SpooledDay | undefined;
  private file: { folder: string; descriptor: number; length: number } | undefined;

  day(symbol: string, date: IsoDate, midnightMs: EpochMs, source: Source, tieOrder: TieOrder): SpooledDay {
    if (this.latest?.symbol === symbol && this.latest.date === date) return this.latest;
    const key = `${symbol} ${date}`;
    this.latest = this.days.get(key) ?? new SpooledDay(this, symbol, date, midnightMs, source, tieOrder);
    this.days.set(key, this.latest);
    return this.latest;
  }

  spill(chunk: Int32Array): number {
    if (!this.file) {
      const folder = mkdtempSync(join(tmpdir(), "pregao-import-"));
      this.file = { folder, descriptor: openSync(join(folder, "ticks"), "w+"), length: 0 };
    }
    const position = this.file.length;
    if (writeSync(this.file.descriptor, chunk) < chunk.byteLength)
      throw new Error("the temporary folder is full");
    this.file.length += chunk.byteLength;
    return position;
  }

  readBack(position: number, into: Int32Array): void {
    if (this.file) readSync(this.file.descriptor, into, 0, into.byteLength, position);
  }

  close(): void {
    if (!this.file) return;
    closeSync(this.file.descriptor);
    rmSync(this.file.folder, { recursive: true });
  }
}
