"worklet";

import type { Box, Chart, Pen } from "../scene";
import { AXIS_INSET } from "./axes";
import { type Caption, coverCaptions } from "./captions";

export const TAG_HEIGHT = 18;
export const LABEL_HEIGHT = 22;
export const PADDING = 8;
const TAG_ROW_HEIGHT = 13;

/** With `ink` for its words, a solid badge. Without it, an outlined one. */
export interface BadgeLook {
  color: string;
  ink: string | null;
}

export function paintBadge(chart: Chart, box: Box, { color, ink }: BadgeLook, captions: Caption[], pen: Pen) {
  coverCaptions(captions, box, pen);
  pen.ink(color);
  pen.pill(box);
  if (ink) return;
  pen.ink(chart.colors.background);
  pen.pill({ x: box.x + 1, y: box.y + 1, width: box.width - 2, height: box.height - 2 });
}

export function paintAxisTag(
  chart: Chart,
  y: number,
  rows: string[],
  look: BadgeLook,
  captions: Caption[],
  pen: Pen,
) {
  const { plotWidth, width } = chart;
  const height = TAG_HEIGHT + (rows.length - 1) * TAG_ROW_HEIGHT;
  const box = { x: plotWidth + 1, y: y - TAG_HEIGHT / 2, width: width - plotWidth - 2, height };
  paintBadge(chart, box, look, captions, pen);
  const color = look.ink ?? look.color;
  rows.forEach((text, row) => {
    captions.push({ text, color, x: plotWidth + AXIS_INSET, y: y + row * TAG_ROW_HEIGHT, isBold: row === 0 });
  });
}
