"worklet";

import { PRICE_SCALE } from "@pregao/core";
import { merged } from "./merged";
import type { Chart, Pane, Study } from "./scene";
import { TIME_AXIS_HEIGHT } from "./viewport";

const STUDY_PANE_SHARE = 0.2;
const ALL_STUDY_PANES_SHARE = 0.5;
/** Kept clear above and below what a pane shows, as points and as the most of its height that they may take. */
const LEGEND_ROOM = { points: 46, share: 0.2 };
const STUDY_LEGEND_ROOM = { points: 20, share: 0.45 };
const STUDY_FLOOR_ROOM = { points: 8, share: 0.12 };
const VOLUME_ROOM_SHARE = 0.135;
const MIN_TICKS_IN_VIEW = 12;

type Range = Pick<Pane, "min" | "max">;

/** NaN compares false, and so is skipped. */
function widen(range: Range, chart: Chart, values: Float64Array, shift = 0): void {
  const { first, last, slots, lowAt, highAt } = merged(chart, values, shift);
  let { min, max } = range;
  for (let group = first; group <= last; group++) {
    const low = values[lowAt[group % slots] as number] as number;
    const high = values[highAt[group % slots] as number] as number;
    if (low < min) min = low;
    if (high > max) max = high;
  }
  range.min = min;
  range.max = max;
}

function include(range: Range, value: number): void {
  range.min = Math.min(range.min, value);
  range.max = Math.max(range.max, value);
}

const shareOf = ({ points, share }: typeof LEGEND_ROOM, height: number): number =>
  Math.min(share, points / Math.max(height, 1));

/** `below` and `above` are shares of the range that results. */
function padded({ min, max }: Range, leastSpan: number, below: number, above: number): Range {
  if (min > max) return { min: 0, max: 1 };
  const span = Math.max(max - min, leastSpan);
  const whole = span / (1 - below - above);
  const bottom = (min + max - span) / 2 - whole * below;
  return { min: bottom, max: bottom + whole };
}

function priceRange(chart: Chart, height: number): Range {
  const { low, high, close } = chart.bars.columns;
  const range = { min: Infinity, max: -Infinity };
  for (const column of chart.style === "line" ? [close] : [low, high]) widen(range, chart, column);
  const leastSpan = (MIN_TICKS_IN_VIEW * chart.terms.tick) / PRICE_SCALE;
  // Orders near the market are kept in view. A distant one would flatten the candles.
  const reach = padded(range, leastSpan, 1 / 3, 1 / 3);
  for (const line of chart.lines) {
    const value = line.price / PRICE_SCALE;
    if (value >= reach.min && value <= reach.max) include(range, value);
  }
  return padded(range, leastSpan, VOLUME_ROOM_SHARE, shareOf(LEGEND_ROOM, height));
}

function studyRange(chart: Chart, study: Study, height: number): Range {
  const range = { min: Infinity, max: -Infinity };
  for (const { column, shift, style } of study.plots) {
    const values = chart.bars.values[column];
    if (values) widen(range, chart, values, shift);
    if (style === "histogram") include(range, 0);
  }
  for (const guide of study.guides) include(range, guide);
  const leastSpan = range.max > range.min ? 0 : Math.abs(range.max) * 0.01 || 1;
  return padded(range, leastSpan, shareOf(STUDY_FLOOR_ROOM, height), shareOf(STUDY_LEGEND_ROOM, height));
}

/** Divides the height and scales each pane to what is in view. */
export function arrangePanes(chart: Chart): void {
  const below = chart.studies.filter((study) => !study.isOverlay);
  const available = chart.height - TIME_AXIS_HEIGHT;
  const height = Math.round(available * Math.min(STUDY_PANE_SHARE, ALL_STUDY_PANES_SHARE / below.length));
  const priceHeight = available - height * below.length;

  // A price must not move under a finger that is about to trade at it.
  const grab = chart.touch?.grab.kind;
  const isHeld = grab === "pending" || grab === "order" || grab === "pick" || grab === "drawing";
  const { min, max } = isHeld ? chart.panes[0] : (chart.view.range ?? priceRange(chart, priceHeight));
  chart.panes = [
    { top: 0, height: priceHeight, min, max, studies: chart.studies.filter((study) => study.isOverlay) },
    ...below.map((study, place) => ({
      top: priceHeight + place * height,
      height,
      studies: [study],
      ...studyRange(chart, study, height),
    })),
  ];
}
