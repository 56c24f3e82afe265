"worklet";

import { faded, gainLabel, priceLabel } from "../labels";
import type { Box, Chart, Pen, PriceLine } from "../scene";
import { clamp, nowButton, pointOf, showsNow, yOfPrice } from "../viewport";
import { LABEL_HEIGHT, PADDING, paintBadge } from "./badges";
import type { Caption } from "./captions";
import { heightOfTag, TAG_HEIGHT, type Tag } from "./tags";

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

function paintLastPrice(chart: Chart, tags: Tag[], pen: Pen): void {
  const { last, colors, countdown, bars } = chart;
  if (last === null) return;
  const { open, close } = bars.columns;
  const color =
    (close[bars.length - 1] as number) >= (open[bars.length - 1] as number) ? colors.buy : colors.sell;
  const y = yOfPrice(chart, last);
  pen.ink(faded(color, "66"));
  if (y > 0 && y < chart.panes[0].height) pen.rect(0, y - 0.5, chart.plotWidth, 1);
  const rows = [priceLabel(chart, last), ...(countdown ? [countdown] : [])];
  const tagY = clamp(y, TAG_HEIGHT / 2, chart.panes[0].height + TAG_HEIGHT / 2 - heightOfTag(rows));
  tags.push({ y: tagY, rows, look: { color, ink: colors.onFill } });
}

/** What has been placed so far. */
interface Placed {
  labels: Box[];
  tags: Tag[];
}

/** Labels that would cover one another are set side by side. */
function paintPriceLine(
  chart: Chart,
  line: PriceLine,
  { labels, tags }: Placed,
  captions: Caption[],
  pen: Pen,
): void {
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
  for (const other of labels) {
    if (Math.abs(other.y - box.y) < LABEL_HEIGHT) box.x = Math.max(box.x, other.x + other.width + PADDING);
  }
  box.x = Math.min(box.x, chart.plotWidth - width);
  labels.push(box);

  pen.ink(line.color, 1, line.kind === "order");
  pen.line(box.x + width, y, chart.plotWidth, y);
  const tag = { y, rows: [priceLabel(chart, price)], look: { color: line.color, ink } };
  if (isDragged) tags.unshift(tag);
  else tags.push(tag);
  paintBadge(chart, box, { color: line.color, ink }, captions, pen);
  captions.push({ text: label, color: ink ?? line.color, x: box.x + PADDING, y, isBold: true });
  if (!line.isEditable) return;
  const x = box.x + width - CANCEL_WIDTH / 2;
  pen.ink(ink ?? line.color, 1.5);
  pen.line(x - 3.5, y - 3.5, x + 3.5, y + 3.5);
  pen.line(x - 3.5, y + 3.5, x + 3.5, y - 3.5);
  chart.cancelButtons.push({ id: line.id, x, y });
}

/** Orders, the position and the last price. Answers their tags for the axis, the one that matters most first. */
export function paintMarks(chart: Chart, captions: Caption[], pen: Pen): Tag[] {
  const placed: Placed = { labels: [], tags: [] };
  paintLastPrice(chart, placed.tags, pen);
  // Orders come last, so that the position never hides one.
  for (const kind of ["position", "order"])
    for (const line of chart.lines)
      if (line.kind === kind) paintPriceLine(chart, line, placed, captions, pen);
  return placed.tags;
}

export function paintNowButton(chart: Chart, pen: Pen): void {
  if (showsNow(chart)) return;
  const { x, y } = nowButton(chart);
  pen.ink(chart.colors.selected);
  pen.dot(x, y, 16);
  pen.ink(chart.colors.text, 1.5);
  for (const left of [x - 5, x + 1]) pen.polyline([left, y - 5, left + 5, y, left, y + 5]);
}
