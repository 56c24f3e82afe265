import { type Bar, brasilia, DAY_MS, PRICE_SCALE } from "@pregao/core";

export const COLUMN_NAMES = [
  "timeMs",
  "day",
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
export type ColumnName = (typeof COLUMN_NAMES)[number];

const SPARE_BARS = 256;

/**
 * Bars as columns, oldest first, with decimal prices. Several indicators share one instance. A column is
 * longer than `length` and is replaced when it grows, so read it afresh after each `append`.
 */
export class BarColumns {
  length = 0;
  timeMs = new Float64Array(0);
  /** Days since 1970-01-01 on Brasília's calendar. */
  day = new Float64Array(0);
  open = new Float64Array(0);
  high = new Float64Array(0);
  low = new Float64Array(0);
  close = new Float64Array(0);
  qty = new Float64Array(0);
  buyQty = new Float64Array(0);
  sellQty = new Float64Array(0);
  tradeCount = new Float64Array(0);
  turnover = new Float64Array(0);
  /** Which optional fields at least one bar has had. */
  readonly has = { volume: false, aggressor: false, tradeCount: false, turnover: false };

  static from(bars: readonly Bar[]): BarColumns {
    const columns = new BarColumns();
    columns.reserve(bars.length + SPARE_BARS);
    for (const bar of bars) columns.append(bar);
    return columns;
  }

  get capacity(): number {
    return this.timeMs.length;
  }

  append(bar: Bar): void {
    if (this.length === this.capacity) this.reserve(this.length * 2 + SPARE_BARS);
    this.write(this.length++, bar);
  }

  replaceLast(bar: Bar): void {
    if (this.length === 0) throw new RangeError("There is no bar to replace.");
    this.write(this.length - 1, bar);
  }

  private reserve(capacity: number): void {
    for (const name of COLUMN_NAMES) this[name] = resized(this[name], capacity);
  }

  private write(index: number, bar: Bar): void {
    this.timeMs[index] = bar.timeMs;
    this.day[index] = Math.floor((bar.timeMs + brasilia.offsetMs(bar.timeMs)) / DAY_MS);
    this.open[index] = bar.open / PRICE_SCALE;
    this.high[index] = bar.high / PRICE_SCALE;
    this.low[index] = bar.low / PRICE_SCALE;
    this.close[index] = bar.close / PRICE_SCALE;
    this.qty[index] = bar.qty;
    this.buyQty[index] = bar.buyQty;
    this.sellQty[index] = bar.sellQty;
    this.tradeCount[index] = bar.tradeCount;
    this.turnover[index] = bar.turnover / PRICE_SCALE;
    this.has.volume ||= bar.qty > 0;
    this.has.aggressor ||= bar.buyQty + bar.sellQty > 0;
    this.has.tradeCount ||= bar.tradeCount > 0;
    this.has.turnover ||= bar.turnover > 0;
  }
}

export function resized(column: Float64Array, capacity: number): Float64Array<ArrayBuffer> {
  const grown = new Float64Array(capacity);
  grown.set(column);
  return grown;
}
