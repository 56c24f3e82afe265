"worklet";

import { faded } from "../labels";
import { merged } from "../merged";
import type { Chart, Pen } from "../scene";
import { barsPerColumn, showsFootprints, timeOfIndex, xOf } from "../viewport";
import type { Caption } from "./captions";
import { paintFootprint } from "./footprint";

const VOLUME_SHARE = 0.13;
/** Below this width a body cannot be told from its wick. */
const MIN_BODY_WIDTH = 2.5;

/** A candle is a group of merged bars, named by its number. Edges fall on the screen's pixels, to be sharp. */
function placing(chart: Chart) {
  const { pixelRatio, style, view } = chart;
  const size = barsPerColumn(chart);
  const pitch = view.barWidth * size;
  const originX = xOf(chart, (size - 1) / 2) - 0.5;
  const hasBody = pitch >= MIN_BODY_WIDTH;
  const bodyWidth = hasBody ? pitch * (style === "bricks" ? 0.92 : 0.72) : 1;
  const wing = Math.round(((bodyWidth - 1) / 2) * pixelRatio) / pixelRatio;
  const wickX = (group: number) => Math.round((originX + group * pitch) * pixelRatio) / pixelRatio;
  return { hasBody, wing, width: 1 + 2 * wing, wickX };
}

function paintVolumes(chart: Chart, groups: number[], mostQty: number, pen: Pen): void {
  const { pixelRatio } = chart;
  const { total, slots } = merged(chart, chart.bars.columns.qty);
  const { wing, width, wickX } = placing(chart);
  const floor = chart.panes[0].height;
  const pixelsPerQty = (floor * VOLUME_SHARE * pixelRatio) / mostQty;
  for (const group of groups) {
    const height = Math.round((total[group % slots] as number) * pixelsPerQty) / pixelRatio;
    pen.rect(wickX(group) - wing, floor - height, width, height);
  }
}

function paintPrices(chart: Chart, groups: number[], color: string, captions: Caption[], pen: Pen): void {
  const { pixelRatio, style } = chart;
  const { open, high, low, close, isPartial } = chart.bars.columns;
  const { highAt, size, slots } = merged(chart, high);
  const { lowAt } = merged(chart, low);
  const { hasBody, wing, width, wickX } = placing(chart);
  const { min, max, height: paneHeight } = chart.panes[0];
  const pixelsPerValue = (paneHeight / (max - min)) * pixelRatio;
  const sharpY = (column: Float64Array, index: number) =>
    Math.round((max - (column[index] as number)) * pixelsPerValue) / pixelRatio;
  const isZoomedIn = showsFootprints(chart);

  pen.ink(color);
  for (const group of groups) {
    const index = group * size;
    const levels = isZoomedIn && chart.footprints[timeOfIndex(chart, index)];
    if (levels && levels.length > 0) {
      paintFootprint(chart, index, levels, captions, pen);
      pen.ink(color);
      continue;
    }
    const x = wickX(group);
    if (style === "candles" || !hasBody) {
      const highY = sharpY(high, highAt[group % slots] as number);
      pen.rect(x, highY, 1, Math.max(1, sharpY(low, lowAt[group % slots] as number) - highY));
    }
    // A candle wide enough for a body is a single bar.
    if (!hasBody) continue;
    const openY = sharpY(open, index);
    const closeY = sharpY(close, index);
    const top = Math.min(openY, closeY);
    const height = Math.max(1, Math.abs(openY - closeY));
    pen.rect(x - wing, top, width, height);
    if (!isPartial[index] || height <= 2) continue;
    pen.ink(chart.colors.background);
    pen.rect(x - wing + 1, top + 1, width - 2, height - 2);
    pen.ink(color);
  }
}

/** Volume, and candles or bricks, one colour at a time. */
export function paintCandles(chart: Chart, captions: Caption[], pen: Pen): void {
  const { length, columns } = chart.bars;
  const { open, close, qty } = columns;
  const { first, last, size, slots, total } = merged(chart, qty);
  const bySide = { buy: [] as number[], sell: [] as number[] };
  let mostQty = 1;
  for (let group = first; group <= last; group++) {
    const end = Math.min((group + 1) * size, length) - 1;
    ((close[end] as number) >= (open[group * size] as number) ? bySide.buy : bySide.sell).push(group);
    mostQty = Math.max(mostQty, total[group % slots] as number);
  }
  for (const side of ["buy", "sell"] as const) {
    pen.ink(faded(chart.colors[side], "40"));
    paintVolumes(chart, bySide[side], mostQty, pen);
    if (chart.style !== "line") paintPrices(chart, bySide[side], chart.colors[side], captions, pen);
  }
}
