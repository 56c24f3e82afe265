"worklet";

import type { Box, Pen } from "../scene";

const HALF_HEIGHT = 4.5;

/** Text waits until all shapes are drawn, so that they are one batch and it is another. `y` is its middle. */
export interface Caption {
  text: string;
  color: string;
  x: number;
  y: number;
  isBold?: boolean;
}

/** Drops the text that a box would cover, even in part. */
export function coverCaptions(captions: Caption[], box: Box, pen: Pen): void {
  for (const caption of captions) {
    const { text, x, y, isBold } = caption;
    if (y + HALF_HEIGHT <= box.y || y - HALF_HEIGHT >= box.y + box.height || x >= box.x + box.width) continue;
    if (x + pen.measure(text, isBold) > box.x) caption.text = "";
  }
}

export function paintCaptions(captions: Caption[], pen: Pen): void {
  let inked = "";
  for (const { text, color, x, y, isBold } of captions) {
    if (!text) continue;
    if (color !== inked) pen.ink(color);
    inked = color;
    pen.text(text, x, y, isBold);
  }
}
