"worklet";

import type { Chart, Pen } from "../scene";
import { AXIS_INSET } from "./axes";
import { type BadgeLook, paintBadge } from "./badges";
import type { Caption } from "./captions";

export const TAG_HEIGHT = 18;
const ROW_HEIGHT = 13;

/** A value on the price axis. `y` is the middle of its first row. */
export interface Tag {
  y: number;
  rows: string[];
  look: BadgeLook;
}

export const heightOfTag = (rows: string[]): number => TAG_HEIGHT + (rows.length - 1) * ROW_HEIGHT;

function paintTag(chart: Chart, { y, rows, look }: Tag, captions: Caption[], pen: Pen): void {
  const { plotWidth, width } = chart;
  const box = {
    x: plotWidth + 1,
    y: y - TAG_HEIGHT / 2,
    width: width - plotWidth - 2,
    height: heightOfTag(rows),
  };
  paintBadge(chart, box, look, captions, pen);
  const color = look.ink ?? look.color;
  rows.forEach((text, row) => {
    captions.push({ text, color, x: plotWidth + AXIS_INSET, y: y + row * ROW_HEIGHT, isBold: row === 0 });
  });
}

/** The first stays at its value. The others make way for it in order, and are left out once off the price pane. */
export function paintTags(chart: Chart, tags: Tag[], captions: Caption[], pen: Pen): void {
  const [fixed, ...others] = tags;
  if (!fixed) return;
  paintTag(chart, fixed, captions, pen);
  others.sort((a, b) => Math.abs(a.y - fixed.y) - Math.abs(b.y - fixed.y));
  let highest = fixed;
  let lowest = fixed;
  for (const tag of others) {
    if (tag.y < fixed.y) {
      tag.y = Math.min(tag.y, highest.y - heightOfTag(tag.rows));
      highest = tag;
    } else {
      tag.y = Math.max(tag.y, lowest.y + heightOfTag(lowest.rows));
      lowest = tag;
    }
    if (tag.y >= 0 && tag.y <= chart.panes[0].height + 1) paintTag(chart, tag, captions, pen);
  }
}
