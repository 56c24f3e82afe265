"worklet";

import { PRICE_SCALE } from "@pregao/core";
import { dateParts, priceLabel, valueLabel } from "../labels";
import { merged } from "../merged";
import { DAY_RANK, rankSpanning } from "../ranks";
import type { Chart, Pane, Pen } from "../scene";
import { TIME_AXIS_HEIGHT, xOf, yOf } from "../viewport";
import type { Caption } from "./captions";

const PRICE_LABEL_GAP = 36;
const STUDY_LABEL_GAP = 24;
const TIME_LABEL_GAP = 52;
const LABEL_HALF_HEIGHT = 7;
export const AXIS_INSET = 7;

/** Round values at least `gap` points apart. Prices fall on ticks. */
function axisValues(chart: Chart, pane: Pane, gap: number, tick: number): number[] {
  const leastStep = ((pane.max - pane.min) / pane.height) * gap;
  const fits = (step: number) =>
    step >= leastStep && (tick === 0 || ((step * PRICE_SCALE) / tick + 1e-9) % 1 < 1e-6);
  const step = chart.axisSteps.find(fits);
  if (!step || pane.height <= 0) return [];
  const values: number[] = [];
  for (let place = Math.ceil(pane.min / step); place * step <= pane.max; place++) values.push(place * step);
  return values;
}

export function paintValueAxis(chart: Chart, pane: Pane, captions: Caption[], pen: Pen): void {
  const isPrices = pane === chart.panes[0];
  if (!isPrices && pane.studies[0]?.note) return;
  const guides = isPrices ? [] : (pane.studies[0]?.guides ?? []);
  const values =
    guides.length > 1
      ? guides
      : axisValues(
          chart,
          pane,
          isPrices ? PRICE_LABEL_GAP : STUDY_LABEL_GAP,
          isPrices ? chart.terms.tick : 0,
        );
  let previousY = -Infinity;
  for (const value of values) {
    const y = Math.round(yOf(pane, value));
    pen.ink(guides.includes(value) ? chart.colors.selected : chart.colors.line);
    pen.rect(0, y, chart.plotWidth, 1);
    const isAtEdge = y < pane.top + LABEL_HALF_HEIGHT || y > pane.top + pane.height - LABEL_HALF_HEIGHT;
    if (isAtEdge || Math.abs(y - previousY) < 2 * LABEL_HALF_HEIGHT) continue;
    previousY = y;
    const label = isPrices ? priceLabel(chart, value * PRICE_SCALE) : valueLabel(chart.wording, value);
    // Zeros that say nothing would not fit: "0,50" becomes "0,5", and "100,0 mil" becomes "100 mil".
    const text = isPrices ? label : label.replace(Math.abs(value) < 1 ? /(?!^)0+$/ : /[.,]0(?=\D)/, "");
    captions.push({ text, color: chart.colors.muted, x: chart.plotWidth + AXIS_INSET, y });
  }
}

/** The bars that get a label: those that open the longest periods come first, and none crowds another. */
function labelledBars(chart: Chart): number[] {
  const { rank } = chart.bars.columns;
  const gap = TIME_LABEL_GAP / chart.view.barWidth;
  const leastRank = chart.style === "bricks" ? 1 : Math.max(0, rankSpanning(gap, chart.intervalMs) - 1);
  const { first, last, slots, highAt } = merged(chart, rank);
  const candidates: number[] = [];
  for (let group = first; group <= last; group++) {
    const index = highAt[group % slots] as number;
    if ((rank[index] as number) >= leastRank) candidates.push(index);
  }
  candidates.sort((a, b) => (rank[b] as number) - (rank[a] as number) || a - b);
  const chosen: number[] = [];
  for (const index of candidates)
    if (chosen.every((other) => Math.abs(other - index) >= gap)) chosen.push(index);
  return chosen;
}

/** Answers where each day, month or year begins, for the grid. */
export function labelTimeAxis(chart: Chart, captions: Caption[], pen: Pen): number[] {
  const { rank, wallMs } = chart.bars.columns;
  const y = chart.height - TIME_AXIS_HEIGHT / 2;
  const dividers: number[] = [];
  for (const index of labelledBars(chart)) {
    const { year, month, day, time } = dateParts(chart.wording, wallMs[index] as number);
    const date = [day, month, year][(rank[index] as number) - DAY_RANK];
    const text = date ?? time;
    const isBold = Boolean(date);
    const x = Math.round(xOf(chart, index));
    const half = pen.measure(text, isBold) / 2;
    if (x < half || x > chart.plotWidth) continue;
    if (date) dividers.push(x);
    captions.push({ text, color: chart.colors.muted, x: x - half, y, isBold });
  }
  return dividers;
}
