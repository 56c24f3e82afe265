import { type Bar, brasilia } from "@pregao/core";
import {
  BarColumns,
  type IndicatorDefinition,
  type IndicatorInputs,
  RunningIndicator,
} from "@pregao/indicators";
import { rankOf } from "../ui/ranks";
import type { Patch } from "../ui/scene";
import type { Shape } from "./shapes";

export interface IndicatorChoice {
  definition: IndicatorDefinition;
  params: Readonly<Record<string, number>>;
  inputs: IndicatorInputs;
}

/** The bars on show and their indicators, kept on the JavaScript thread and sent on as patches. */
export class Series {
  indicators: readonly RunningIndicator[] = [];
  private readonly columns = new BarColumns();
  private latest: Bar | undefined;
  private changedFrom = 0;

  constructor(
    private readonly shape: Shape,
    history: readonly Bar[],
  ) {
    for (const bar of history) this.take(bar);
  }

  setIndicators(choices: readonly IndicatorChoice[]): void {
    this.indicators = choices.map(
      ({ definition, params, inputs }) => new RunningIndicator(definition, this.columns, params, inputs),
    );
    this.changedFrom = 0;
  }

  /** Takes a new bar, or a newer state of the last, at a cost that does not depend on the history's length. */
  take(bar: Bar): void {
    const { shape, columns, latest } = this;
    const from = Math.max(columns.length - 1, 0);
    shape.take(bar, latest?.timeMs === bar.timeMs ? latest : undefined);
    this.latest = bar;
    for (let index = from; index < shape.bars.length; index++) {
      if (index < columns.length) columns.replaceLast(shape.bars[index] as Bar);
      else columns.append(shape.bars[index] as Bar);
    }
    this.changedFrom = Math.min(this.changedFrom, from);
  }

  /** What has changed since the last patch. */
  patch(): Patch {
    const { columns, changedFrom: from } = this;
    const { length } = columns;
    this.changedFrom = length;
    for (const indicator of this.indicators) indicator.update();

    const part = (column: Float64Array) => column.slice(from, length);
    const wallMsOf = (timeMs: number) => timeMs + brasilia.offsetMs(timeMs);
    const timeMs = part(columns.timeMs);
    const wallMs = timeMs.map(wallMsOf);
    return {
      from,
      length,
      columns: {
        timeMs,
        wallMs,
        rank: wallMs.map((ms, at) =>
          rankOf(ms, wallMsOf(columns.timeMs[from + at - 1] ?? (timeMs[at] as number))),
        ),
        open: part(columns.open),
        high: part(columns.high),
        low: part(columns.low),
        close: part(columns.close),
        qty: part(columns.qty),
        isPartial: timeMs.map((_, at) => Number(this.shape.bars[from + at]?.isPartial ?? false)),
      },
      values: this.indicators.flatMap((indicator) => indicator.outputs.map(part)),
    };
  }
}
