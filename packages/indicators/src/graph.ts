import { type BarColumns, COLUMN_NAMES, type ColumnName, resized } from "./bar-columns";
import type { IndicatorInputs } from "./inputs";

const EMPTY = new Float64Array(0);

/** One number per bar. Those before `start` are the warm-up, and are NaN. */
export class Series {
  values: Float64Array = EMPTY;

  constructor(
    readonly graph: Graph,
    readonly start: number,
  ) {}

  at(index: number): number {
    return this.values[index] ?? Number.NaN;
  }
}

/** Computes bars `from` up to but not including `to`. It may replace fields of `state`, but not edit within them. */
type Kernel<State> = (from: number, to: number, state: State) => void;

/**
 * The calculation of one indicator, as kernels that run in the order they were added. Whole history and a
 * live tick go through the same kernels. Closed bars advance a kernel's state, while the last bar, which may
 * still change, runs on a copy that is thrown away.
 */
export class Graph {
  readonly bars: Record<ColumnName, Series>;
  private readonly computed: Series[] = [];
  private readonly steps: ((from: number, last: number) => void)[] = [];

  constructor(
    private readonly columns: BarColumns,
    readonly inputs: IndicatorInputs,
  ) {
    const sources = COLUMN_NAMES.map((name) => [name, new Series(this, 0)]);
    this.bars = Object.fromEntries(sources);
  }

  /** A series that a kernel will fill from `start` on. */
  series(start: number): Series {
    const series = new Series(this, start);
    this.computed.push(series);
    return series;
  }

  /** Adds a kernel, whose first call has `from` equal to `start`. */
  step<State extends object>(start: number, state: State, kernel: Kernel<State>): void {
    this.steps.push((from, last) => {
      if (last < start) return;
      const first = Math.max(from, start);
      if (first < last) kernel(first, last, state);
      kernel(last, last + 1, { ...state });
    });
  }

  /** Computes from the first bar that was not yet closed in the previous run. */
  run(from: number): void {
    const { columns } = this;
    for (const name of COLUMN_NAMES) this.bars[name].values = columns[name];
    for (const series of this.computed) {
      if (series.values.length === columns.capacity) continue;
      series.values = resized(series.values, columns.capacity).fill(Number.NaN, 0, series.start);
    }
    for (const step of this.steps) step(from, columns.length - 1);
  }
}
