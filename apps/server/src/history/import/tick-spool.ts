import { closeSync, mkdtempSync, openSync, readSync, rmSync, writeSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import {
  type Aggressor,
  DAY_MS,
  type EpochMs,
  type IsoDate,
  type MarketSource,
  type Price,
} from "@pregao/core";
import { readTick, TICK_WIDTH, TICKS_PER_BLOCK, type Tick, writeTick } from "../ticks";
import { FileError } from "./texts";

/** A tick and its id. */
const ROW_WIDTH = TICK_WIDTH + 1;
const ROWS_PER_CHUNK = 4096;
/** A time of day and a row's number share one sortable double. */
const MAX_ROWS_PER_DAY = 2 ** 26;
/** A large day is sorted one stretch of time after another, so that it is never in memory whole. */
const ROWS_PER_STRETCH = 2 ** 17;
const MAX_STRETCHES = 64;

type Source = Pick<MarketSource, "aggressor" | "book">;

/** How ticks of the same instant are put in order. */
type TieOrder = "byId" | "oldestFirst" | "newestFirst";

/** Rows that have gone to disk, with the range of their times of day. */
interface Spill {
  position: number;
  firstMs: number;
  lastMs: number;
}

function timeRangeOf(rows: Int32Array): Omit<Spill, "position"> {
  const range = { firstMs: DAY_MS, lastMs: 0 };
  for (let at = 0; at < rows.length; at += ROW_WIDTH) {
    range.firstMs = Math.min(range.firstMs, rows[at] ?? 0);
    range.lastMs = Math.max(range.lastMs, rows[at] ?? 0);
  }
  return range;
}

/** Appends the rows from `fromMs` up to `toMs` after the `used` numbers of `into`, and answers how many are used now. */
function copyRowsBetween(
  rows: Int32Array,
  fromMs: number,
  toMs: number,
  into: Int32Array,
  used: number,
): number {
  let end = used;
  for (let at = 0; at < rows.length; at += ROW_WIDTH) {
    const timeMs = rows[at] ?? 0;
    if (timeMs < fromMs || timeMs >= toMs) continue;
    for (let column = 0; column < ROW_WIDTH; column++) into[end++] = rows[at + column] ?? 0;
  }
  return end;
}

function isAscending(values: Float64Array): boolean {
  for (let at = 1; at < values.length; at++) if ((values[at] ?? 0) < (values[at - 1] ?? 0)) return false;
  return true;
}

function doubled(rows: Int32Array): Int32Array<ArrayBuffer> {
  const larger = new Int32Array(2 * rows.length);
  larger.set(rows);
  return larger;
}

/** At or beyond the quote if there is a sound one, else the way the price last moved. */
function inferAggressor(
  { price, bid, ask }: Tick,
  previous: { price: Price; aggressor: Aggressor },
): Aggressor {
  if (bid > 0 && bid < ask && (price >= ask || price <= bid)) return price >= ask ? "buy" : "sell";
  if (previous.price === 0 || price === previous.price) return previous.aggressor;
  return price > previous.price ? "buy" : "sell";
}

function inferAggressors(ticks: Tick[], previous: { price: Price; aggressor: Aggressor }): void {
  for (const tick of ticks) {
    if (tick.qty === 0) continue;
    tick.aggressor = previous.aggressor = inferAggressor(tick, previous);
    previous.price = tick.price;
  }
}

/** One symbol's day as it is read, in whatever order the file has it. */
export class SpooledDay {
  private chunk = new Int32Array(4 * ROW_WIDTH);
  private used = 0;
  private readonly spills: Spill[] = [];
  private firstRowMs: EpochMs | undefined;
  private lastRowMs: EpochMs = 0;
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
      const spill = { position: this.spool.spill(this.chunk), ...timeRangeOf(this.chunk) };
      if (this.spills.push(spill) * ROWS_PER_CHUNK >= MAX_ROWS_PER_DAY) {
        throw new FileError(`${this.symbol} has over 67 million rows in one day`);
      }
      this.used = 0;
    } else if (this.used === this.chunk.length) {
      this.chunk = doubled(this.chunk);
    }
    this.firstRowMs ??= tick.timeMs;
    this.lastRowMs = tick.timeMs;
    writeTick(this.chunk, this.used, tick, this.midnightMs);
    this.chunk[this.used + TICK_WIDTH] = id;
    this.used += ROW_WIDTH;
  }

  cancel(id: number): void {
    this.cancelledIds.add(id);
  }

  /** The day in blocks, in time order, less cancelled trades, with the aggressor inferred where the file has none. */
  *blocks(): Generator<Tick[]> {
    const previous = { price: 0, aggressor: "unknown" as Aggressor };
    for (const rows of this.stretches()) {
      const order = this.timeOrder(rows);
      for (let from = 0; from < order.length; from += TICKS_PER_BLOCK) {
        const block = this.ticksOf(rows, order.subarray(from, from + TICKS_PER_BLOCK));
        if (this.source.aggressor === "inferred") inferAggressors(block, previous);
        if (block.length > 0) yield block;
      }
    }
  }

  private ticksOf(rows: Int32Array, chosen: Int32Array): Tick[] {
    const ticks: Tick[] = [];
    for (let turn = 0; turn < chosen.length; turn++) {
      const at = (chosen[turn] ?? 0) * ROW_WIDTH;
      if (!this.cancelledIds.has(rows[at + TICK_WIDTH] ?? 0)) ticks.push(readTick(rows, at, this.midnightMs));
    }
    return ticks;
  }

  /** The rows of each stretch, in the file's order. Each is valid only until the next is asked for. */
  private *stretches(): Generator<Int32Array> {
    const unspilled = this.chunk.subarray(0, this.used);
    const ranges = [...this.spills, timeRangeOf(unspilled)];
    const firstMs = Math.min(...ranges.map((range) => range.firstMs));
    const lastMs = Math.max(...ranges.map((range) => range.lastMs));
    const count = Math.min(Math.ceil((ranges.length * ROWS_PER_CHUNK) / ROWS_PER_STRETCH), MAX_STRETCHES);
    const lengthMs = Math.ceil((lastMs - firstMs + 1) / count);
    const readBack = new Int32Array(this.chunk.length);
    let rows = new Int32Array(this.chunk.length);

    for (let fromMs = firstMs; fromMs <= lastMs; fromMs += lengthMs) {
      const toMs = fromMs + lengthMs;
      let used = 0;
      const take = (chunk: Int32Array) => {
        if (used + chunk.length > rows.length) rows = doubled(rows);
        used = copyRowsBetween(chunk, fromMs, toMs, rows, used);
      };
      for (const spill of this.spills) {
        if (spill.lastMs < fromMs || spill.firstMs >= toMs) continue;
        this.spool.readBack(spill.position, readBack);
        take(readBack);
      }
      take(unspilled);
      yield rows.subarray(0, used);
    }
  }

  private timeOrder(rows: Int32Array): Int32Array {
    const count = rows.length / ROW_WIDTH;
    const timeOf = (row: number) => rows[row * ROW_WIDTH] ?? 0;
    const idOf = (row: number) => rows[row * ROW_WIDTH + TICK_WIDTH] ?? 0;
    const keys = new Float64Array(count);
    for (let row = 0; row < count; row++) keys[row] = timeOf(row) * MAX_ROWS_PER_DAY + row;
    if (!isAscending(keys)) keys.sort();
    const order = new Int32Array(count);
    for (let at = 0; at < count; at++) order[at] = (keys[at] ?? 0) & (MAX_ROWS_PER_DAY - 1);

    // With no ids, the way the file runs tells which of two ticks of one instant came first.
    const span = this.lastRowMs - (this.firstRowMs ?? 0);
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

/** Holds a file's ticks on disk while it is read, so that little memory is needed however large it is. */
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
