"worklet";

import { returnToNow } from "./gestures";
import { priceLabel } from "./labels";
import { forgetMergedFrom } from "./merged";
import { paintAll } from "./paint/frame";
import { arrangePanes } from "./panes";
import type { Bars, Chart, ColumnName, Patch, Pen, Scene } from "./scene";
import {
  DEFAULT_BAR_WIDTH,
  indexAt,
  indexOfTime,
  showsFootprints,
  showsNow,
  timeOfIndex,
  visibleBars,
} from "./viewport";

const SPARE_BARS = 256;
const AXIS_PADDING = 14;
const MIN_AXIS_WIDTH = 50;

function noBars(): Bars {
  const none = new Float64Array(0);
  const prices = { open: none, high: none, low: none, close: none };
  const columns = { ...prices, timeMs: none, wallMs: none, rank: none, qty: none, isPartial: none };
  return { length: 0, columns, values: [] };
}

export const createChart = (scene: Scene): Chart => ({
  ...scene,
  bars: noBars(),
  merged: new Map(),
  view: { right: 0, barWidth: DEFAULT_BAR_WIDTH, range: null, velocity: 0 },
  panes: [{ top: 0, height: 1, min: 0, max: 1, studies: [] }],
  plotWidth: scene.width - MIN_AXIS_WIDTH,
  crosshair: null,
  draft: [],
  touch: null,
  cancelButtons: [],
  events: [],
  reported: { view: "", oldestMs: -1 },
});

export function changeScene(chart: Chart, change: Partial<Scene>): void {
  if (change.tool !== undefined && change.tool !== chart.tool) {
    chart.draft = [];
    chart.crosshair = null;
  }
  Object.assign(chart, change);
}

/** Forgets the bars, as for another symbol or timeframe. */
export function clearBars(chart: Chart): void {
  chart.bars = noBars();
  chart.crosshair = null;
  chart.touch = null;
  chart.reported.oldestMs = -1;
  returnToNow(chart);
}

function written(column: Float64Array | undefined, part: Float64Array, from: number): Float64Array {
  let target = column;
  if (!target || target.length < from + part.length) {
    target = new Float64Array(Math.ceil((from + part.length) * 1.5) + SPARE_BARS);
    if (column) target.set(column);
  }
  target.set(part, from);
  return target;
}

/** The view follows new bars while the newest is in sight, and otherwise stays on what it showed. */
export function applyPatch(chart: Chart, patch: Patch): void {
  const { bars, view } = chart;
  const lengthBefore = bars.length;
  const isFollowing = showsNow(chart);
  const edge = Math.floor(view.right);
  const edgeMs = timeOfIndex(chart, edge);
  const areColumnsNew = patch.from === 0 || patch.length > bars.columns.close.length;
  if (areColumnsNew) chart.merged.clear();
  else forgetMergedFrom(chart, patch.from);

  for (const name of Object.keys(patch.columns) as ColumnName[]) {
    bars.columns[name] = written(bars.columns[name], patch.columns[name], patch.from);
  }
  bars.values = patch.values.map((part, column) => written(bars.values[column], part, patch.from));
  bars.length = patch.length;

  if (lengthBefore === 0) returnToNow(chart);
  else if (isFollowing) view.right += bars.length - lengthBefore;
  else if (patch.from === 0) view.right += indexOfTime(chart, edgeMs) - edge;
}

/** Asks for older bars a screen ahead of the finger, and describes a view that has come to rest. */
function report(chart: Chart): void {
  const { bars, reported, view, events } = chart;
  const oldestMs = timeOfIndex(chart, 0);
  if (indexAt(chart, -chart.plotWidth) < 0 && reported.oldestMs !== oldestMs) {
    reported.oldestMs = oldestMs;
    events.push({ type: "nearOldest" });
  } else if (indexAt(chart, -chart.plotWidth) > 0) reported.oldestMs = -1;
  if (chart.touch || view.velocity !== 0 || bars.length === 0) return;

  const [first, last] = visibleBars(chart);
  const { min, max } = chart.panes[0];
  const span = { fromMs: timeOfIndex(chart, first), toMs: timeOfIndex(chart, last), min, max };
  const seen = { ...span, showsFootprints: showsFootprints(chart), buyQty: 0, sellQty: 0 };
  for (let index = first; seen.showsFootprints && index <= last; index++) {
    for (const { buyQty, sellQty } of chart.footprints[timeOfIndex(chart, index)] ?? []) {
      seen.buyQty += buyQty;
      seen.sellQty += sellQty;
    }
  }
  const summary = Object.values(seen).join();
  if (summary !== reported.view) events.push({ type: "viewed", ...seen });
  reported.view = summary;
}

/** Works out the scales, and paints one frame. */
export function paintChart(chart: Chart, pen: Pen): void {
  const { length, columns } = chart.bars;
  const widest = priceLabel(chart, (columns.close[length - 1] ?? 0) * 100).replace(/\d/g, "0");
  chart.plotWidth =
    chart.width - Math.max(MIN_AXIS_WIDTH, Math.ceil(pen.measure(widest, true)) + AXIS_PADDING);
  arrangePanes(chart);
  chart.cancelButtons = [];
  pen.ink(chart.colors.background);
  pen.rect(0, 0, chart.width, chart.height);
  if (length === 0) return;
  report(chart);
  paintAll(chart, pen);
}
