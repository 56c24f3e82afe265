"worklet";

import type { Chart, Pen } from "../scene";
import { labelTimeAxis, paintValueAxis } from "./axes";
import { type Caption, paintCaptions } from "./captions";
import { paintCrosshair, paintLegend } from "./cursor";
import { paintDrawings } from "./drawings";
import { paintFills, paintMarks, paintNowButton } from "./marks";
import { paintStudy } from "./plots";
import { paintBars } from "./series";
import { paintTags } from "./tags";

/** Everything, from back to front. What spills out of a pane is painted over, since a clip would split the batch. */
export function paintAll(chart: Chart, pen: Pen): void {
  const { colors, panes, width, height, plotWidth } = chart;
  const captions: Caption[] = [];
  const dividers = labelTimeAxis(chart, captions, pen);
  for (const pane of panes) {
    pen.ink(colors.line);
    for (const x of dividers) pen.rect(x, pane.top, 1, pane.height);
    paintValueAxis(chart, pane, captions, pen);
    if (pane === panes[0]) paintBars(chart, captions, pen);
    for (const study of pane.studies) paintStudy(chart, pane, study, pen);
    if (pane === panes[0]) {
      paintDrawings(chart, pen);
      paintFills(chart, pen);
      pen.ink(colors.background);
      pen.rect(0, pane.height, width, height - pane.height);
    }
  }
  pen.ink(colors.background);
  pen.rect(plotWidth, 0, width - plotWidth, height);
  pen.ink(colors.selected);
  for (const pane of panes) pen.rect(0, pane.top + pane.height, width, 1);

  const pointed = chart.crosshair ? [paintCrosshair(chart, chart.crosshair, captions, pen)] : [];
  for (const pane of panes) paintLegend(chart, pane, captions, pen);
  paintTags(chart, pointed.concat(paintMarks(chart, captions, pen)), captions, pen);
  paintNowButton(chart, pen);
  paintCaptions(captions, pen);
}
