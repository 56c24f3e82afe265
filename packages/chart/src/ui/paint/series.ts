"worklet";

import { faded } from "../labels";
import type { Chart, Pen, Profile } from "../scene";
import { yOfPrice } from "../viewport";
import { paintCandles } from "./candles";
import type { Caption } from "./captions";
import { rowsOf } from "./footprint";
import { paintLine } from "./plots";

const PROFILE_SHARE = 0.3;
const MIN_PROFILE_ROW = 5;

function paintProfile(chart: Chart, profile: Profile, captions: Caption[], pen: Pen): void {
  const { colors } = chart;
  const { rows, span, height, topOf } = rowsOf(chart, profile.levels, MIN_PROFILE_ROW);
  const scale = (chart.plotWidth * PROFILE_SHARE) / rows.reduce((most, { qty }) => Math.max(most, qty), 1);
  for (const { price, qty, buyQty, sellQty } of rows) {
    const top = topOf(price);
    const alpha = price + span > profile.valueLow && price <= profile.valueHigh ? "59" : "26";
    const parts = [
      [colors.buy, buyQty],
      [colors.sell, sellQty],
      [colors.muted, qty - buyQty - sellQty],
    ] as const;
    let x = 0;
    for (const [color, part] of parts) {
      pen.ink(faded(color, alpha));
      pen.rect(x, top, part * scale, height - 1);
      x += part * scale;
    }
  }
  const y = yOfPrice(chart, profile.pointOfControl);
  pen.ink(faded(colors.warning, "B3"));
  pen.rect(0, y - 0.5, chart.plotWidth, 1);
  const label = profile.isEstimated ? `POC (${chart.wording.estimated})` : "POC";
  const isInView = y > 16 && y < chart.panes[0].height;
  if (isInView)
    captions.push({ text: label, color: colors.warning, x: chart.plotWidth * PROFILE_SHARE + 4, y: y - 8 });
}

/** Volume by price, volume, and the bars themselves. */
export function paintBars(chart: Chart, captions: Caption[], pen: Pen): void {
  if (chart.profile) paintProfile(chart, chart.profile, captions, pen);
  paintCandles(chart, captions, pen);
  const closes = { style: "line", color: chart.colors.accent, shift: 0 } as const;
  if (chart.style === "line") paintLine(chart, chart.panes[0], chart.bars.columns.close, closes, pen);
}
