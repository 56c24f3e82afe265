"worklet";

import { faded, gainLabel, priceLabel } from "../labels";
import type { Box, Chart, Pen, PriceLine } from "../scene";
import { clamp, nowButton, pointOf, showsNow, yOfPrice } from "../viewport";
import { LABEL_HEIGHT, PADDING, paintAxisTag, paintBadge, TAG_HEIGHT } from "./badges";
import type { Caption } from "./captions";

const CANCEL_WIDTH = 26;

/** A buy is an arrow that points up at its price, and a sell one that points down. */
export function paintFills(chart: Chart, pen: Pen): void {
  for (const { timeMs, price, side } of chart.fills) {
    const { x, y } = pointOf(chart, { t: timeMs, p: price });
    if (x < -PADDING || x > chart.plotWidth + PADDING) continue;
    const depth = side === "buy" ? 1 : -1;
    pen.ink(chart.colors.text);
    pen.polygon([x, y - depth, x - 6.5, y + depth * 10, x + 6.5, y + depth * 10]);
    pen.ink(chart.colors[side]);
    pen.polygon([x, y + depth, x - 4.5, y + depth * 9, x + 4.5, y + depth * 9]);
  }
}

function paintLastPrice(chart: Chart, captions: Caption[], pen: Pen): void {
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
  paintAxisTag(chart, tagY, lines, { color, ink: colors.onFill }, captions, pen);
}

/** Labels that would cover one another are set side by side. */
function paintPriceLine(chart: Chart, line: PriceLine, taken: Box[], captions: Caption[], pen: Pen): void {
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
  paintAxisTag(chart, y, [priceLabel(chart, price)], { color: line.color, ink }, captions, pen);
  paintBadge(chart, box, { color: line.color, ink }, captions, pen);
  captions.push({ text: label, color: ink ?? line.color, x: box.x + PADDING, y, isBold: true });
  if (!line.isEditable) return;
  const x = box.x + width - CANCEL_WIDTH / 2;
  pen.ink(ink ?? line.color, 1.5);
  pen.line(x - 3.5, y - 3.5, x + 3.5, y + 3.5);
  pen.line(x - 3.5, y + 3.5, x + 3.5, y - 3.5);
  chart.cancelButtons.push({ id: line.id, x, y });
}

/** Orders, the position, the last price and the way back to now. */
export function paintMarks(chart: Chart, captions: Caption[], pen: Pen): void {
  // Orders come last, so that nothing hides the price of one being dragged.
  const taken: Box[] = [];
  for (const line of chart.lines)
    if (line.kind === "position") paintPriceLine(chart, line, taken, captions, pen);
  paintLastPrice(chart, captions, pen);
  for (const line of chart.lines)
    if (line.kind === "order") paintPriceLine(chart, line, taken, captions, pen);
  if (showsNow(chart)) return;

  const { x, y } = nowButton(chart);
  pen.ink(chart.colors.selected);
  pen.dot(x, y, 16);
  pen.ink(chart.colors.text, 1.5);
  for (const left of [x - 5, x + 1]) pen.polyline([left, y - 5, left + 5, y, left, y + 5]);
}
