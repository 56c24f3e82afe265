"worklet";

import { faded, gainLabel, priceLabel } from "../labels";
import type { Box, Chart, Drawing, Pen, PriceLine } from "../scene";
import { figureOf } from "../tools";
import { boxOf, clamp, nowButton, pointOf, showsNow, yOfPrice } from "../viewport";
import { AXIS_INSET } from "./axes";

const TAG_HEIGHT = 18;
const LABEL_HEIGHT = 22;
const PADDING = 8;
const CANCEL_WIDTH = 26;

/** With `ink`, a solid badge. Without it, an outlined one. */
export function paintBadge(chart: Chart, box: Box, color: string, ink: string | null, pen: Pen): void {
  pen.ink(ink ? color : chart.colors.background);
  pen.pill(box);
  pen.ink(ink ?? color);
  if (!ink) pen.pill(box, true);
}

export function paintAxisTag(
  chart: Chart,
  y: number,
  lines: string[],
  color: string,
  ink: string | null,
  pen: Pen,
) {
  const { plotWidth, width } = chart;
  const height = TAG_HEIGHT + (lines.length - 1) * 13;
  paintBadge(
    chart,
    { x: plotWidth + 1, y: y - TAG_HEIGHT / 2, width: width - plotWidth - 2, height },
    color,
    ink,
    pen,
  );
  for (const [row, text] of lines.entries()) pen.text(text, plotWidth + AXIS_INSET, y + row * 13, row === 0);
}

function paintDrawing(chart: Chart, drawing: Drawing, hasHandles: boolean, pen: Pen): void {
  const color = drawing.color ?? chart.colors.accent;
  const { lines, area, labels = [] } = figureOf(chart, drawing);
  pen.ink(faded(color, "1A"));
  if (area) pen.polygon(area.flatMap(({ x, y }) => [x, y]));
  pen.ink(color, drawing.width ?? 1, drawing.dashed);
  for (const [a, b] of lines) pen.line(a.x, a.y, b.x, b.y);
  for (const { x, y, text, isBadge } of labels) {
    if (isBadge) {
      const width = pen.measure(text, true) + 2 * PADDING;
      const left = clamp(x - width / 2, 2, chart.plotWidth - width - 2);
      const box = { x: left, y: y - LABEL_HEIGHT / 2, width, height: LABEL_HEIGHT };
      paintBadge(chart, box, chart.colors.selected, chart.colors.text, pen);
      pen.text(text, left + PADDING, y, true);
    } else pen.text(text, x, y, drawing.tool === "text");
  }
  for (const anchor of hasHandles ? drawing.points : []) {
    const { x, y } = pointOf(chart, anchor);
    pen.ink(color);
    pen.dot(x, y, drawing.locked ? 3 : 7);
    pen.ink(chart.colors.background);
    if (!drawing.locked) pen.dot(x, y, 5);
  }
}

/** A buy is an arrow that points up at its price, and a sell one that points down. */
function paintFills(chart: Chart, pen: Pen): void {
  for (const { timeMs, price, side } of chart.fills) {
    const { x, y } = pointOf(chart, { t: timeMs, p: price });
    const depth = side === "buy" ? 1 : -1;
    pen.ink(chart.colors.text);
    pen.polygon([x, y - depth, x - 6.5, y + depth * 10, x + 6.5, y + depth * 10]);
    pen.ink(chart.colors[side]);
    pen.polygon([x, y + depth, x - 4.5, y + depth * 9, x + 4.5, y + depth * 9]);
  }
}

function paintLastPrice(chart: Chart, pen: Pen): void {
  const { last, colors, countdown, bars } = chart;
  if (last === null) return;
  const { open, close } = bars.columns;
  const color =
    (close[bars.length - 1] as number) >= (open[bars.length - 1] as number) ? colors.buy : colors.sell;
  const y = yOfPrice(chart, last);
  const tagY = clamp(y, TAG_HEIGHT / 2, chart.panes[0].height - TAG_HEIGHT - 4);
  pen.ink(faded(color, "66"));
  if (y > 0 && y < chart.panes[0].height) pen.rect(0, y - 0.5, chart.plotWidth, 1);
  const lines = [priceLabel(chart, last), ...(countdown ? [countdown] : [])];
  paintAxisTag(chart, tagY, lines, color, colors.onFill, pen);
}

/** Labels that would cover one another are set side by side. */
function paintPriceLine(chart: Chart, line: PriceLine, taken: Box[], pen: Pen): void {
  const grab = chart.touch?.grab;
  const isDragged = grab?.kind === "order" && grab.line.id === line.id;
  const price = isDragged ? grab.price : line.price;
  const y = Math.round(yOfPrice(chart, price)) + 0.5;
  if (y < 0 || y > chart.panes[0].height + 1) return;

  const ink = line.kind === "position" || isDragged ? chart.colors.onFill : null;
  const { stake } = line;
  const label = stake
    ? `${line.label} · ${gainLabel(chart.wording, (price - stake.entry) * stake.gainPerUnit)}`
    : line.label;
  const width = pen.measure(label, true) + PADDING + (line.isEditable ? CANCEL_WIDTH : PADDING);
  const box = { x: PADDING, y: y - LABEL_HEIGHT / 2, width, height: LABEL_HEIGHT };
  for (const other of taken) {
    if (Math.abs(other.y - box.y) < LABEL_HEIGHT) box.x = Math.max(box.x, other.x + other.width + PADDING);
  }
  box.x = Math.min(box.x, chart.plotWidth - width);
  taken.push(box);

  pen.ink(line.color, 1, line.kind === "order");
  pen.line(box.x + width, y, chart.plotWidth, y);
  paintAxisTag(chart, y, [priceLabel(chart, price)], line.color, ink, pen);
  paintBadge(chart, box, line.color, ink, pen);
  pen.text(label, box.x + PADDING, y, true);
  if (!line.isEditable) return;
  const x = box.x + width - CANCEL_WIDTH / 2;
  pen.ink(ink ?? line.color, 1.5);
  pen.line(x - 3.5, y - 3.5, x + 3.5, y + 3.5);
  pen.line(x - 3.5, y + 3.5, x + 3.5, y - 3.5);
  chart.cancelButtons.push({ id: line.id, x, y });
}

/** Drawings, fills, orders, the position and the last price. */
export function paintMarks(chart: Chart, pen: Pen): void {
  chart.cancelButtons = [];
  if (chart.bars.length === 0) return;
  const grab = chart.touch?.grab;
  pen.clip(boxOf(chart, chart.panes[0]), () => {
    chart.drawings.forEach((drawing, index) => {
      const shown = grab?.kind === "drawing" && grab.index === index ? grab.after : drawing;
      paintDrawing(chart, shown, index === chart.selected, pen);
    });
    if (chart.tool && chart.draft.length > 0)
      paintDrawing(chart, { tool: chart.tool, points: chart.draft }, true, pen);
    paintFills(chart, pen);
  });
  // Orders come last, so that nothing hides the price of one being dragged.
  const taken: Box[] = [];
  for (const line of chart.lines) if (line.kind === "position") paintPriceLine(chart, line, taken, pen);
  paintLastPrice(chart, pen);
  for (const line of chart.lines) if (line.kind === "order") paintPriceLine(chart, line, taken, pen);
  if (showsNow(chart)) return;

  const { x, y } = nowButton(chart);
  pen.ink(chart.colors.selected);
  pen.dot(x, y, 16);
  pen.ink(chart.colors.text, 1.5);
  for (const left of [x - 5, x + 1]) pen.polyline([left, y - 5, left + 5, y, left, y + 5]);
}
