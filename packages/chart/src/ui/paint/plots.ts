"worklet";

import { faded } from "../labels";
import type { Chart, Pane, Pen, Plot, Study } from "../scene";
import { barsPerColumn, visibleBars, xOf, yOf } from "../viewport";

const LINE_WIDTH = 1.25;
/** A vertex that strays less than this from a straight line adds nothing that the eye can see. */
const STRAY_POINTS = 0.2;

/** The unbroken stretches of a series, each as x and y. Bars that share a column give their two extremes. */
function traces(
  chart: Chart,
  pane: Pane,
  values: Float64Array,
  shift: number,
  isStairs: boolean,
): number[][] {
  const [first, last] = visibleBars(chart, shift);
  const size = barsPerColumn(chart);
  const { barWidth } = chart.view;
  const originX = xOf(chart, shift);
  const found: number[][] = [];
  let trace: number[] = [];
  for (let start = first - (first % size); start <= last; start += size) {
    const end = Math.min(start + size - 1, last);
    let low = -1;
    let high = -1;
    for (let index = start; index <= end; index++) {
      const value = values[index] as number;
      if (Number.isNaN(value)) continue;
      if (low < 0 || value < (values[low] as number)) low = index;
      if (high < 0 || value > (values[high] as number)) high = index;
    }
    if (low < 0) {
      if (trace.length > 0) trace = [];
      continue;
    }
    if (trace.length === 0) found.push(trace);
    const earlier = Math.min(low, high);
    const later = Math.max(low, high);
    const x = originX + earlier * barWidth;
    const y = yOf(pane, values[earlier] as number);
    if (isStairs) trace.push(x - barWidth / 2, y, x + barWidth / 2, y);
    else trace.push(x, y);
    if (later !== earlier) trace.push(originX + later * barWidth, yOf(pane, values[later] as number));
  }
  return found;
}

/** Drops the vertices that lie on a straight stretch, in one pass, since each segment costs a draw. */
function simplified(trace: number[]): number[] {
  let [fromX = 0, fromY = 0] = trace;
  const kept = [fromX, fromY];
  let leastSlope = -Infinity;
  let mostSlope = Infinity;
  for (let at = 2; at < trace.length; at += 2) {
    const x = trace[at] as number;
    const y = trace[at + 1] as number;
    const slope = (y - fromY) / (x - fromX);
    if (at > 2 && !(slope >= leastSlope && slope <= mostSlope)) {
      fromX = trace[at - 2] as number;
      fromY = trace[at - 1] as number;
      kept.push(fromX, fromY);
      leastSlope = -Infinity;
      mostSlope = Infinity;
    }
    const slack = STRAY_POINTS * Math.max(1, Math.abs(y - fromY) / (x - fromX));
    leastSlope = Math.max(leastSlope, (y - slack - fromY) / (x - fromX));
    mostSlope = Math.min(mostSlope, (y + slack - fromY) / (x - fromX));
  }
  kept.push(trace[trace.length - 2] as number, trace[trace.length - 1] as number);
  return kept;
}

export function paintLine(
  chart: Chart,
  pane: Pane,
  values: Float64Array,
  plot: Omit<Plot, "column">,
  pen: Pen,
) {
  pen.ink(plot.color, LINE_WIDTH);
  for (const trace of traces(chart, pane, values, plot.shift, plot.style === "stairs")) {
    pen.polyline(simplified(trace));
  }
}

/** Histograms and dots. Of the bars that share a column, the one furthest from zero is shown. */
function paintColumns(chart: Chart, pane: Pane, values: Float64Array, plot: Plot, pen: Pen): void {
  const { open, close } = chart.bars.columns;
  const [first, last] = visibleBars(chart, plot.shift);
  const size = barsPerColumn(chart);
  const width = Math.max(1, chart.view.barWidth * 0.7);
  const zeroY = yOf(pane, 0);
  for (let start = first - (first % size); start <= last; start += size) {
    let shown = start;
    for (let index = start + 1; index < start + size && index <= last; index++) {
      const held = values[shown] as number;
      if (Number.isNaN(held) || Math.abs(values[index] as number) > Math.abs(held)) shown = index;
    }
    const value = values[shown] as number;
    if (Number.isNaN(value)) continue;
    const isUp = plot.colorBy === "sign" ? value >= 0 : (close[shown] as number) >= (open[shown] as number);
    pen.ink(plot.colorBy ? chart.colors[isUp ? "buy" : "sell"] : plot.color);
    const x = xOf(chart, start + plot.shift);
    const y = yOf(pane, value);
    if (plot.style === "dots") pen.dot(x, y, Math.min(2, width));
    else pen.rect(x - width / 2, Math.min(y, zeroY), width, Math.max(0.5, Math.abs(y - zeroY)));
  }
}

function paintFill(chart: Chart, pane: Pane, fill: Study["fills"][number], pen: Pen): void {
  const firstValues = chart.bars.values[fill.first.column];
  const secondValues = chart.bars.values[fill.second.column];
  if (!firstValues || !secondValues) return;
  const [first, last] = visibleBars(chart, fill.first.shift);
  const size = barsPerColumn(chart);
  let uprights: number[] = [];
  let isBelow = false;
  const close = () => {
    pen.ink(faded(isBelow ? fill.belowColor : fill.color, "1F"));
    if (uprights.length > 3) pen.band(uprights);
    uprights = [];
  };
  const add = (x: number, a: number, b: number) => uprights.push(x, yOf(pane, a), yOf(pane, b));
  for (let index = first - (first % size); index <= last; index += size) {
    const a = firstValues[index] as number;
    const b = secondValues[index] as number;
    const x = xOf(chart, index + fill.first.shift);
    if (Number.isNaN(a + b)) {
      if (uprights.length > 0) close();
      continue;
    }
    add(x, a, b);
    if (a < b === isBelow) continue;
    close();
    isBelow = a < b;
    add(x, a, b);
  }
  close();
}

export function paintStudy(chart: Chart, pane: Pane, study: Study, pen: Pen): void {
  for (const fill of study.fills) paintFill(chart, pane, fill, pen);
  for (const isLine of [false, true]) {
    for (const plot of study.plots) {
      const values = chart.bars.values[plot.column];
      if (!values || isLine !== (plot.style === "line" || plot.style === "stairs")) continue;
      if (isLine) paintLine(chart, pane, values, plot, pen);
      else paintColumns(chart, pane, values, plot, pen);
    }
  }
}
