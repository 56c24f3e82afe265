"worklet";

import { faded } from "../labels";
import { merged } from "../merged";
import type { Chart, Pen, Profile } from "../scene";
import { barsPerColumn, showsFootprints, timeOfIndex, xOf, yOfPrice } from "../viewport";
import type { Caption } from "./captions";
import { paintFootprint, rowsOf } from "./footprint";
import { paintLine } from "./plots";

const VOLUME_SHARE = 0.13;
const PROFILE_SHARE = 0.3;
const MIN_PROFILE_ROW = 5;
/** Below this width a body cannot be told from its wick. */
const MIN_BODY_WIDTH = 2.5;

interface Candle {
  index: number;
  /** The left edge of its wick. */
  x: number;
  open: number;
  high: number;
  low: number;
  close: number;
  qty: number;
  isPartial: boolean;
}

/** Bars narrower than a point are merged. */
export function visibleCandles(chart: Chart): Candle[] {
  const { open, high, low, close, qty, isPartial } = chart.bars.columns;
  const { first, last, size, slots, total } = merged(chart, qty);
  const { highAt } = merged(chart, high);
  const { lowAt } = merged(chart, low);
  const { pixelRatio, view } = chart;
  const originX = xOf(chart, (size - 1) / 2) - 0.5;
  const candles: Candle[] = [];
  for (let group = first; group <= last; group++) {
    const slot = group % slots;
    const start = group * size;
    const end = group < last ? start + size - 1 : Math.min(start + size, chart.bars.length) - 1;
    candles.push({
      index: start,
      x: Math.round((originX + start * view.barWidth) * pixelRatio) / pixelRatio,
      open: open[start] as number,
      high: high[highAt[slot] as number] as number,
      low: low[lowAt[slot] as number] as number,
      close: close[end] as number,
      qty: total[slot] as number,
      isPartial: isPartial[end] === 1,
    });
  }
  return candles;
}

/** Edges fall on the screen's own pixels, which keeps candles sharp. */
function paintCandles(chart: Chart, captions: Caption[], pen: Pen): void {
  const { pixelRatio, style } = chart;
  const pane = chart.panes[0];
  const pixelsPerValue = (pane.height / (pane.max - pane.min)) * pixelRatio;
  const sharpY = (value: number) => Math.round((pane.max - value) * pixelsPerValue) / pixelRatio;
  const pitch = chart.view.barWidth * barsPerColumn(chart);
  const hasBody = pitch >= MIN_BODY_WIDTH;
  const wing = hasBody
    ? Math.round(((pitch * (style === "bricks" ? 0.92 : 0.72) - 1) / 2) * pixelRatio) / pixelRatio
    : 0;
  const width = 1 + 2 * wing;
  const candles = visibleCandles(chart);
  const qtyScale = (pane.height * VOLUME_SHARE) / candles.reduce((most, { qty }) => Math.max(most, qty), 1);
  const isZoomedIn = showsFootprints(chart);

  for (const side of ["buy", "sell"] as const) {
    const color = chart.colors[side];
    const ofSide = candles.filter(({ open, close }) => close >= open === (side === "buy"));
    pen.ink(faded(color, "40"));
    for (const { x, qty } of ofSide) pen.rect(x - wing, pane.height - qty * qtyScale, width, qty * qtyScale);
    if (style === "line") continue;

    pen.ink(color);
    for (const candle of ofSide) {
      const levels = isZoomedIn && chart.footprints[timeOfIndex(chart, candle.index)];
      if (levels && levels.length > 0) {
        paintFootprint(chart, candle.index, levels, captions, pen);
        pen.ink(color);
        continue;
      }
      const { x } = candle;
      const highY = sharpY(candle.high);
      if (style === "candles" || !hasBody) pen.rect(x, highY, 1, Math.max(1, sharpY(candle.low) - highY));
      if (!hasBody) continue;
      const top = sharpY(Math.max(candle.open, candle.close));
      const height = Math.max(1, sharpY(Math.min(candle.open, candle.close)) - top);
      pen.rect(x - wing, top, width, height);
      if (!candle.isPartial || height <= 2) continue;
      pen.ink(chart.colors.background);
      pen.rect(x - wing + 1, top + 1, width - 2, height - 2);
      pen.ink(color);
    }
  }
}

function paintProfile(chart: Chart, profile: Profile, captions: Caption[], pen: Pen): void {
  const { colors } = chart;
  const { rows, span, height, topOf } = rowsOf(chart, profile.levels, MIN_PROFILE_ROW);
  const scale = (chart.plotWidth * PROFILE_SHARE) / rows.reduce((most, { qty }) => Math.max(most, qty), 1);
  for (const { price, qty, buyQty, sellQty } of rows) {
    const top = topOf(price);
    const alpha = price + span > profile.valueLow && price <= profile.valueHigh ? "59" : "26";
    const parts = [
      [colors.buy, buyQty],
      [colors.sell, sellQty],
      [colors.muted, qty - buyQty - sellQty],
    ] as const;
    let x = 0;
    for (const [color, part] of parts) {
      pen.ink(faded(color, alpha));
      pen.rect(x, top, part * scale, height - 1);
      x += part * scale;
    }
  }
  const y = yOfPrice(chart, profile.pointOfControl);
  pen.ink(faded(colors.warning, "B3"));
  pen.rect(0, y - 0.5, chart.plotWidth, 1);
  const label = profile.isEstimated ? `POC (${chart.wording.estimated})` : "POC";
  const isInView = y > 16 && y < chart.panes[0].height;
  if (isInView)
    captions.push({ text: label, color: colors.warning, x: chart.plotWidth * PROFILE_SHARE + 4, y: y - 8 });
}

/** Volume by price, volume, and the bars themselves. */
export function paintBars(chart: Chart, captions: Caption[], pen: Pen): void {
  if (chart.profile) paintProfile(chart, chart.profile, captions, pen);
  paintCandles(chart, captions, pen);
  const closes = { style: "line", color: chart.colors.accent, shift: 0 } as const;
  if (chart.style === "line") paintLine(chart, chart.panes[0], chart.bars.columns.close, closes, pen);
}
