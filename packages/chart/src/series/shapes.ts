import type { Bar, EpochMs, Price } from "@pregao/core";

export interface ShownBar extends Bar {
  /** A renko brick that has not reached its size. */
  isPartial?: boolean;
}

/** Turns market bars into the bars on show. */
export interface Shape {
  readonly bars: readonly ShownBar[];
  /** Takes a new bar, or a newer state of the last. Only the last of `bars` may change, and more may follow. */
  take(bar: Bar, previousState: Bar | undefined): void;
}

export class Candles implements Shape {
  readonly bars: Bar[] = [];

  take(bar: Bar, previousState: Bar | undefined): void {
    if (previousState) this.bars.pop();
    this.bars.push(this.shaped(bar));
  }

  protected shaped(bar: Bar): Bar {
    return bar;
  }
}

export class HeikinAshi extends Candles {
  protected override shaped(bar: Bar): Bar {
    const before = this.bars.at(-1) ?? bar;
    const open = (before.open + before.close) / 2;
    const close = (bar.open + bar.high + bar.low + bar.close) / 4;
    return { ...bar, open, close, high: Math.max(bar.high, open), low: Math.min(bar.low, open) };
  }
}

const FLOW_FIELDS = ["qty", "buyQty", "sellQty", "tradeCount", "turnover"] as const;
const NO_FLOW = { qty: 0, buyQty: 0, sellQty: 0, tradeCount: 0, turnover: 0 };
/** A wild print against a small brick would otherwise fill the memory. */
const MAX_BRICKS_PER_MOVE = 1000;

function span(brick: Bar, open: Price, close: Price): void {
  Object.assign(brick, { open, close, high: Math.max(open, close), low: Math.min(open, close) });
}

/** Time-based renko. The last brick is always the forming one. */
export class Renko implements Shape {
  readonly bars: ShownBar[] = [];
  private interval: EpochMs | undefined;
  private lastBrick = { low: 0, high: 0, close: 0 };

  constructor(
    private readonly size: Price,
    private readonly intervalOf: (timeMs: EpochMs) => EpochMs,
  ) {}

  take(bar: Bar, previousState: Bar | undefined): void {
    let forming = this.formingAt(bar);
    for (const field of FLOW_FIELDS) forming[field] += bar[field] - (previousState?.[field] ?? 0);

    const { size } = this;
    const direction = bar.close > this.lastBrick.high ? 1 : -1;
    const edge = direction > 0 ? this.lastBrick.high : this.lastBrick.low;
    const count = Math.floor(((bar.close - edge) * direction) / size);
    for (let made = Math.max(0, count - MAX_BRICKS_PER_MOVE); made < count; made++) {
      span(forming, edge + direction * made * size, edge + direction * (made + 1) * size);
      forming.isPartial = false;
      this.lastBrick = forming;
      forming = this.startBrick(bar.timeMs);
    }
    const { low, high, close } = this.lastBrick;
    span(forming, bar.close > high ? high : bar.close < low ? low : close, bar.close);
  }

  /** At a timeframe boundary the forming brick stays as a partial one, unless nothing has happened in it. */
  private formingAt({ timeMs, open }: Bar): ShownBar {
    const forming = this.bars.at(-1);
    const interval = this.intervalOf(timeMs);
    const isSameInterval = interval === this.interval;
    this.interval = interval;
    if (forming && isSameInterval) return forming;
    if (forming?.qty === 0 && forming.open === forming.close) this.bars.pop();
    else this.lastBrick = forming ?? { low: open, high: open, close: open };
    return this.startBrick(timeMs);
  }

  /** Bricks of one bar are a millisecond apart, so that a drawing can be anchored to each. */
  private startBrick(barTimeMs: EpochMs): ShownBar {
    const { close } = this.lastBrick;
    const timeMs = Math.max(barTimeMs, (this.bars.at(-1)?.timeMs ?? 0) + 1);
    const brick = { ...NO_FLOW, timeMs, open: close, high: close, low: close, close, isPartial: true };
    this.bars.push(brick);
    return brick;
  }
}
