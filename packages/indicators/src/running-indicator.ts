import type { BarColumns } from "./bar-columns";
import type { IndicatorDefinition, ParamValues } from "./definition";
import { Graph, type Series } from "./graph";
import { type IndicatorInputs, isMet, type Need } from "./inputs";
import { resolveParams } from "./params";

/**
 * An indicator that follows a set of bars. It computes their whole history when created. After
 * `bars.append` or `bars.replaceLast`, call `update`. Older bars need new columns and a new instance.
 */
export class RunningIndicator {
  readonly params: ParamValues;
  /** For each output, how many bars to the right it is drawn. Negative is to the left. */
  readonly shifts: readonly number[];
  private readonly graph: Graph;
  private readonly series: readonly Series[];
  private length = 0;
  private blanks = new Float64Array(0);

  constructor(
    readonly definition: IndicatorDefinition,
    private readonly bars: BarColumns,
    params: Readonly<Record<string, unknown>> = {},
    inputs: IndicatorInputs = {},
  ) {
    this.params = resolveParams(definition, params);
    this.graph = new Graph(bars, inputs);
    const built = definition.build(this.graph, this.params);
    const shifts = definition.shifts(this.params);
    this.series = definition.outputs.map(({ key }) => built[key] as Series);
    this.shifts = definition.outputs.map(({ key }) => shifts[key] ?? 0);
    this.update();
  }

  /** The input that is lacking, in which case every output is NaN. */
  get noData(): Need | undefined {
    return this.definition.needs.find((need) => !isMet(need, this.bars, this.graph.inputs));
  }

  /**
   * One value per bar for each of the definition's outputs, NaN where there is none. These are views of
   * working memory, valid until the next `update`.
   */
  get outputs(): Float64Array[] {
    const lacksInput = this.noData !== undefined;
    return this.series.map(({ values }) => (lacksInput ? this.blank() : values).subarray(0, this.length));
  }

  /**
   * Catches up with the bars, at a cost that depends only on how many are new. Returns the index of the
   * first value that may have changed.
   */
  update(): number {
    const from = Math.max(this.length - 1, 0);
    this.graph.run(from);
    this.length = this.bars.length;
    return from;
  }

  private blank(): Float64Array {
    if (this.blanks.length < this.length) this.blanks = new Float64Array(this.bars.capacity).fill(Number.NaN);
    return this.blanks;
  }
}
