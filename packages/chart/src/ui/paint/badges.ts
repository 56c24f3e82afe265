"worklet";

import type { Box, Chart, Pen } from "../scene";
import { type Caption, coverCaptions } from "./captions";

export const LABEL_HEIGHT = 22;
export const PADDING = 8;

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
