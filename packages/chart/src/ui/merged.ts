"worklet";

import type { Chart, Merged } from "./scene";
import { barsPerColumn, visibleBars } from "./viewport";

/** For the groups that are only partly in view. */
const SPARE_SLOTS = 8;

/** NaN compares false, so a group is NaN only if all its values are. */
function mergeGroups(groups: Merged, values: Float64Array, length: number, from: number, to: number): void {
  const { size, slots, lowAt, highAt, total } = groups;
  for (let group = from; group <= to; group++) {
    const start = group * size;
    const end = Math.min(start + size, length);
    const slot = group % slots;
    let low = Infinity;
    let high = -Infinity;
    let sum = 0;
    lowAt[slot] = start;
    highAt[slot] = start;
    for (let index = start; index < end; index++) {
      const value = values[index] as number;
      sum += value;
      if (value < low) {
        low = value;
        lowAt[slot] = index;
      }
      if (value > high) {
        high = value;
        highAt[slot] = index;
      }
    }
    total[slot] = sum;
  }
}

/**
 * What is in view of a column drawn `shift` bars to the right, in groups at least a point wide. Groups start at
 * fixed indexes, so they do not shimmer in a pan, and only those that came into view or changed are worked out.
 */
export function merged(chart: Chart, values: Float64Array, shift = 0): Merged {
  const { length } = chart.bars;
  const size = barsPerColumn(chart);
  const slots = Math.ceil(chart.width) + SPARE_SLOTS;
  let groups = chart.merged.get(values);
  if (groups?.size !== size || groups.slots !== slots) {
    const [lowAt, highAt] = [new Int32Array(slots), new Int32Array(slots)];
    groups = { size, slots, first: 0, last: -1, lowAt, highAt, total: new Float64Array(slots) };
    chart.merged.set(values, groups);
  }
  const bars = visibleBars(chart, shift);
  const first = Math.floor(bars[0] / size);
  const last = bars[1] < bars[0] ? first - 1 : Math.floor(bars[1] / size);
  mergeGroups(groups, values, length, first, Math.min(last, groups.first - 1));
  mergeGroups(groups, values, length, Math.max(first, groups.last + 1), last);
  groups.first = first;
  groups.last = last;
  return groups;
}

/** Call it when the bars from `index` on have changed. */
export function forgetMergedFrom(chart: Chart, index: number): void {
  for (const groups of chart.merged.values())
    groups.last = Math.min(groups.last, Math.floor(index / groups.size) - 1);
}
