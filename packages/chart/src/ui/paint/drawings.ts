"worklet";

import { faded } from "../labels";
import type { Chart, Drawing, Pen, Point } from "../scene";
import { figureOf } from "../tools";
import { boxOf, clamp, pointOf } from "../viewport";
import { LABEL_HEIGHT, PADDING, paintBadge } from "./badges";
import { type Caption, paintCaptions } from "./captions";

const isOutOfView = ({ plotWidth, panes }: Chart, points: Point[]): boolean =>
  points.every(({ x }) => x < 0) ||
  points.every(({ x }) => x > plotWidth) ||
  points.every(({ y }) => y < 0) ||
  points.every(({ y }) => y > panes[0].height);

function paintDrawing(chart: Chart, drawing: Drawing, captions: Caption[], pen: Pen): void {
  const { colors, plotWidth, panes } = chart;
  const color = drawing.color ?? colors.accent;
  const { lines, area, labels = [] } = figureOf(chart, drawing);
  if (area && !isOutOfView(chart, area)) {
    pen.ink(faded(color, "1A"));
    pen.polygon(area.flatMap(({ x, y }) => [x, y]));
  }
  pen.ink(color, drawing.width ?? 1, drawing.dashed);
  for (const line of lines)
    if (!isOutOfView(chart, line)) pen.line(line[0].x, line[0].y, line[1].x, line[1].y);

  for (const { x, y, text, isBadge } of labels) {
    if (y < -LABEL_HEIGHT || y > panes[0].height + LABEL_HEIGHT) continue;
    const width = pen.measure(text, true) + 2 * PADDING;
    if (isBadge) {
      const left = clamp(x - width / 2, 2, plotWidth - width - 2);
      const box = { x: left, y: y - LABEL_HEIGHT / 2, width, height: LABEL_HEIGHT };
      paintBadge(chart, box, { color: colors.selected, ink: colors.text }, captions, pen);
      captions.push({ text, color: colors.text, x: left + PADDING, y, isBold: true });
    } else if (x > -width && x < plotWidth)
      captions.push({ text, color, x, y, isBold: drawing.tool === "text" });
  }
}

function paintHandles(chart: Chart, drawing: Drawing, pen: Pen): void {
  for (const anchor of drawing.points) {
    const { x, y } = pointOf(chart, anchor);
    pen.ink(drawing.color ?? chart.colors.accent);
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
  const captions: Caption[] = [];
  for (const drawing of shown) paintDrawing(chart, drawing, captions, pen);
  const held = shown[isDrafting ? shown.length - 1 : selected];
  if (held) paintHandles(chart, held, pen);
  if (captions.length > 0) pen.clip(boxOf(chart, chart.panes[0]), () => paintCaptions(captions, pen));
}
