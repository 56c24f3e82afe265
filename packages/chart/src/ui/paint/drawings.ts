"worklet";

import { faded, legible } from "../labels";
import type { Box, Chart, Drawing, Pen, Point } from "../scene";
import { type Figure, figureOf } from "../tools";
import { boxOf, clamp, pointOf } from "../viewport";
import { LABEL_HEIGHT, PADDING } from "./badges";
import { type Caption, paintCaptions } from "./captions";

const TEXT_HEIGHT = 11;

interface Label {
  place: NonNullable<Figure["labels"]>[number];
  color: string;
  isBold: boolean;
}

function isOutOfView({ plotWidth, panes }: Chart, points: Point[]): boolean {
  // A bit for each side of the pane, kept while every point is beyond that side.
  let beyond = 0b1111;
  for (const { x, y } of points)
    beyond &= (x < 0 ? 1 : x > plotWidth ? 2 : 0) | (y < 0 ? 4 : y > panes[0].height ? 8 : 0);
  return beyond !== 0;
}

const colorOf = ({ colors }: Chart, { color }: Drawing): string =>
  color ? legible(color, colors.background) : colors.accent;

function paintDrawing(chart: Chart, drawing: Drawing, labels: Label[], pen: Pen): void {
  const color = colorOf(chart, drawing);
  const figure = figureOf(chart, drawing);
  if (figure.area && !isOutOfView(chart, figure.area)) {
    pen.ink(faded(color, "1A"));
    pen.polygon(figure.area.flatMap(({ x, y }) => [x, y]));
  }
  pen.ink(color, drawing.width ?? 1, drawing.dashed);
  for (const line of figure.lines)
    if (!isOutOfView(chart, line)) pen.line(line[0].x, line[0].y, line[1].x, line[1].y);
  for (const place of figure.labels ?? [])
    if (place.y > -LABEL_HEIGHT && place.y < chart.panes[0].height + LABEL_HEIGHT)
      labels.push({ place, color, isBold: place.isBadge || drawing.tool === "text" });
}

/** Takes a box's room if it is free. `rows` lists the boxes by height, so that each meets only its neighbours. */
function takeRoom(rows: Map<number, Box[]>, box: Box): boolean {
  const row = Math.floor(box.y / LABEL_HEIGHT);
  for (let near = row - 1; near <= row + 1; near++) {
    for (const { x, y, width, height } of rows.get(near) ?? [])
      if (y < box.y + box.height && box.y < y + height && x < box.x + box.width && box.x < x + width)
        return false;
  }
  rows.set(row, (rows.get(row) ?? []).concat(box));
  return true;
}

/** Of labels that would overlap only the first is shown, so their number is bounded by the screen. */
function paintLabels(chart: Chart, labels: Label[], pen: Pen): void {
  const { colors, plotWidth } = chart;
  const rows = new Map<number, Box[]>();
  const captions: Caption[] = [];
  for (const { place, color, isBold } of labels) {
    const { text, y, isBadge } = place;
    const inset = isBadge ? PADDING : 0;
    const height = isBadge ? LABEL_HEIGHT : TEXT_HEIGHT;
    const width = pen.measure(text, isBold) + 2 * inset;
    const x = isBadge ? clamp(place.x - width / 2, 2, plotWidth - width - 2) : place.x;
    const box = { x, y: y - height / 2, width, height };
    if (x < -width || x > plotWidth || !takeRoom(rows, box)) continue;
    if (isBadge) {
      pen.ink(colors.selected);
      pen.pill(box);
    }
    captions.push({ text, color: isBadge ? colors.text : color, x: x + inset, y, isBold });
  }
  if (captions.length > 0) pen.clip(boxOf(chart, chart.panes[0]), () => paintCaptions(captions, pen));
}

function paintHandles(chart: Chart, drawing: Drawing, pen: Pen): void {
  for (const anchor of drawing.points) {
    const { x, y } = pointOf(chart, anchor);
    pen.ink(colorOf(chart, drawing));
    pen.dot(x, y, drawing.locked ? 3 : 7);
    pen.ink(chart.colors.background);
    if (!drawing.locked) pen.dot(x, y, 5);
  }
}

/** The user's drawings, and the one being made. */
export function paintDrawings(chart: Chart, pen: Pen): void {
  const { tool, draft, selected } = chart;
  const grab = chart.touch?.grab;
  const shown = chart.drawings.map((drawing, index) =>
    grab?.kind === "drawing" && grab.index === index ? grab.after : drawing,
  );
  const isDrafting = tool && draft.length > 0;
  if (isDrafting) shown.push({ tool, points: draft });
  const held = shown[isDrafting ? shown.length - 1 : selected];
  const labels: Label[] = [];
  for (const drawing of shown) if (drawing !== held) paintDrawing(chart, drawing, labels, pen);
  if (held) {
    paintDrawing(chart, held, labels, pen);
    paintHandles(chart, held, pen);
  }
  paintLabels(chart, labels.reverse(), pen);
}
