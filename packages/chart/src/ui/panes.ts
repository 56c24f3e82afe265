"worklet";

import { PRICE_SCALE } from "@pregao/core";
import type { Chart, Pane, Study } from "./scene";
import { TIME_AXIS_HEIGHT, visibleBars } from "./viewport";

const STUDY_PANE_SHARE = 0.2;
const ALL_STUDY_PANES_SHARE = 0.6;
const LEGEND_ROOM = 60;
const MIN_TICKS_IN_VIEW = 12;

type Range = Pick<Pane, "min" | "max">;

/** NaN compares false, and so is skipped. */
function widen(range: Range, lows: Float64Array, highs: Float64Array, [first, last]: number[]): void {
  let { min, max } = range;
  for (let index = first as number; index <= (last as number); index++) {
    if ((lows[index] as number) < min) min = lows[index] as number;
    if ((highs[index] as number) > max) max = highs[index] as number;
  }
  range.min = min;
  range.max = max;
}

function include(range: Range, value: number): void {
  range.min = Math.min(range.min, value);
  range.max = Math.max(range.max, value);
}

function padded({ min, max }: Range, leastSpan: number, below: number, above: number): Range {
  if (min > max) return { min: 0, max: 1 };
  const span = Math.max(max - min, leastSpan);
  const middle = (min + max) / 2;
  return { min: middle - span * (0.5 + below), max: middle + span * (0.5 + above) };
}

function priceRange(chart: Chart, height: number): Range {
  const { low, high, close } = chart.bars.columns;
  const range = { min: Infinity, max: -Infinity };
  const isLine = chart.style === "line";
  widen(range, isLine ? close : low, isLine ? close : high, visibleBars(chart));
  const leastSpan = (MIN_TICKS_IN_VIEW * chart.terms.tick) / PRICE_SCALE;
  // Orders near the market are kept in view. A distant one would flatten the candles.
  const reach = padded(range, leastSpan, 1, 1);
  for (const line of chart.lines) {
    const value = line.price / PRICE_SCALE;
    if (value >= reach.min && value <= reach.max) include(range, value);
  }
  return padded(range, leastSpan, 0.18, Math.max(0.16, LEGEND_ROOM / Math.max(height, LEGEND_ROOM)));
}

function studyRange(chart: Chart, study: Study): Range {
  const range = { min: Infinity, max: -Infinity };
  for (const { column, shift, style } of study.plots) {
    const values = chart.bars.values[column];
    if (values) widen(range, values, values, visibleBars(chart, shift));
    if (style === "histogram") include(range, 0);
  }
  for (const guide of study.guides) include(range, guide);
  return padded(range, range.max > range.min ? 0 : Math.abs(range.max) * 0.01 || 1, 0.08, 0.3);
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
      ...studyRange(chart, study),
    })),
  ];
}
