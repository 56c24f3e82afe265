"worklet";

import { faded } from "../labels";
import { merged } from "../merged";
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
  const { first, last, slots, lowAt, highAt } = merged(chart, values, shift);
  const { barWidth } = chart.view;
  const originX = xOf(chart, shift);
  const originY = yOf(pane, 0);
  const scale = pane.height / (pane.min - pane.max);
  const found: number[][] = [];
  let trace: number[] = [];
  for (let group = first; group <= last; group++) {
    const low = lowAt[group % slots] as number;
    const high = highAt[group % slots] as number;
    const earlier = Math.min(low, high);
    const later = Math.max(low, high);
    const y = originY + (values[earlier] as number) * scale;
    if (Number.isNaN(y)) {
      if (trace.length > 0) trace = [];
      continue;
    }
    if (trace.length === 0) found.push(trace);
    const x = originX + earlier * barWidth;
    if (isStairs) trace.push(x - barWidth / 2, y, x + barWidth / 2, y);
    else trace.push(x, y);
    if (later !== earlier)
      trace.push(originX + later * barWidth, originY + (values[later] as number) * scale);
  }
  return found;
}

/** Drops in place the vertices that lie on a straight stretch, in one pass, since each segment costs a draw. */
function simplified(trace: number[]): number[] {
  let fromX = trace[0] as number;
  let fromY = trace[1] as number;
  let keptLength = 2;
  let leastSlope = -Infinity;
  let mostSlope = Infinity;
  for (let at = 2; at < trace.length; at += 2) {
    const x = trace[at] as number;
    const y = trace[at + 1] as number;
    let slope = (y - fromY) / (x - fromX);
    if (at > 2 && !(slope >= leastSlope && slope <= mostSlope)) {
      fromX = trace[at - 2] as number;
      fromY = trace[at - 1] as number;
      trace[keptLength++] = fromX;
      trace[keptLength++] = fromY;
      slope = (y - fromY) / (x - fromX);
      leastSlope = -Infinity;
      mostSlope = Infinity;
    }
    const slack = (STRAY_POINTS * (slope > 1 ? slope : slope < -1 ? -slope : 1)) / (x - fromX);
    if (!(slope - slack <= leastSlope)) leastSlope = slope - slack;
    if (!(slope + slack >= mostSlope)) mostSlope = slope + slack;
  }
  trace.splice(keptLength, trace.length - 2 - keptLength);
  return trace;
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
  const { first, last, size, slots, lowAt, highAt } = merged(chart, values, plot.shift);
  const width = Math.max(1, chart.view.barWidth * 0.7);
  const zeroY = yOf(pane, 0);
  for (let group = first; group <= last; group++) {
    const low = lowAt[group % slots] as number;
    const high = highAt[group % slots] as number;
    const shown = (values[high] as number) + (values[low] as number) < 0 ? low : high;
    const value = values[shown] as number;
    if (Number.isNaN(value)) continue;
    const isUp = plot.colorBy === "sign" ? value >= 0 : (close[shown] as number) >= (open[shown] as number);
    pen.ink(plot.colorBy ? chart.colors[isUp ? "buy" : "sell"] : plot.color);
    const x = xOf(chart, group * size + plot.shift);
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
