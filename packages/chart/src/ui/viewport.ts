"worklet";

import { MAX_PRICE, PRICE_SCALE, type Price } from "@pregao/core";
import type { Anchor, Box, Chart, Pane, Point } from "./scene";

export const TIME_AXIS_HEIGHT = 22;
/** The lengths of a dash and of the gap after it. */
export const DASHES: [number, number] = [4, 3];
export const DEFAULT_BAR_WIDTH = 7;
const MIN_BAR_WIDTH = 0.05;
const MAX_BAR_WIDTH = 130;
const MIN_FOOTPRINT_WIDTH = 44;
/** Wide enough for every figure in a footprint. */
export const FOOTPRINT_WIDTH = 72;
const RIGHT_MARGIN = 20;
const MIN_BARS_IN_VIEW = 3;

export const clamp = (value: number, min: number, max: number): number => Math.max(min, Math.min(max, value));

export const xOf = ({ view, plotWidth }: Chart, index: number): number =>
  plotWidth - (view.right - index) * view.barWidth;

export const indexAt = ({ view, plotWidth }: Chart, x: number): number =>
  view.right - (plotWidth - x) / view.barWidth;

export const barAt = (chart: Chart, x: number): number =>
  clamp(Math.round(indexAt(chart, x)), 0, chart.bars.length - 1);

export const yOf = (pane: Pane, value: number): number =>
  pane.top + ((pane.max - value) / (pane.max - pane.min)) * pane.height;

export const valueAt = (pane: Pane, y: number): number =>
  pane.max - ((y - pane.top) / pane.height) * (pane.max - pane.min);

export const yOfPrice = (chart: Chart, price: Price): number => yOf(chart.panes[0], price / PRICE_SCALE);

/** The nearest price that can be traded. */
export function priceAt({ panes, terms: { tick } }: Chart, y: number): Price {
  return (
    clamp(Math.round((valueAt(panes[0], y) * PRICE_SCALE) / tick), 1, Math.floor(MAX_PRICE / tick)) * tick
  );
}

export const boxOf = (chart: Chart, pane: Pane): Box => ({
  x: 0,
  y: pane.top,
  width: chart.plotWidth,
  height: pane.height,
});

/** The first and last bar in view of a series drawn `shift` bars to the right. */
export const visibleBars = (chart: Chart, shift = 0): [first: number, last: number] => [
  Math.max(0, Math.floor(indexAt(chart, 0)) - shift),
  Math.min(chart.bars.length - 1, Math.ceil(chart.view.right) - shift),
];

/** How many bars share one column, so that none is narrower than a point. */
export const barsPerColumn = (chart: Chart): number => Math.ceil(1 / chart.view.barWidth);

export const rightAtNow = ({ bars, view }: Chart): number => bars.length - 0.5 + RIGHT_MARGIN / view.barWidth;

export const showsNow = ({ bars, view }: Chart): boolean => view.right >= bars.length - 1;

export const showsFootprints = (chart: Chart): boolean =>
  chart.style === "candles" && chart.view.barWidth >= MIN_FOOTPRINT_WIDTH;

/** Moves the right edge, keeping a few bars in view. */
export function scrollTo(chart: Chart, right: number): void {
  const { view, bars, plotWidth } = chart;
  const furthest = bars.length - MIN_BARS_IN_VIEW + plotWidth / view.barWidth;
  view.right = clamp(right, Math.min(MIN_BARS_IN_VIEW, bars.length), Math.max(furthest, rightAtNow(chart)));
}

/** Widens the bars by `factor`, leaving the one at `x` where it is. */
export function zoom(chart: Chart, factor: number, x: number): void {
  const { view } = chart;
  const held = indexAt(chart, x);
  view.barWidth = clamp(view.barWidth * factor, MIN_BAR_WIDTH, MAX_BAR_WIDTH);
  scrollTo(chart, held + (chart.plotWidth - x) / view.barWidth);
}

/** Where an instant falls among the bars. Beyond either end, bars are imagined at the same interval. */
export function indexOfTime({ bars, intervalMs }: Chart, timeMs: number): number {
  const times = bars.columns.timeMs;
  let low = 0;
  let high = bars.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if ((times[middle] as number) <= timeMs) low = middle;
    else high = middle - 1;
  }
  const intervalsAfter = Math.floor((timeMs - (times[low] ?? timeMs)) / intervalMs);
  return intervalsAfter < 0 || low === bars.length - 1 ? low + intervalsAfter : low;
}

export function timeOfIndex({ bars, intervalMs }: Chart, index: number): number {
  const nearest = clamp(index, 0, bars.length - 1);
  return (bars.columns.timeMs[nearest] ?? 0) + (index - nearest) * intervalMs;
}

export const pointOf = (chart: Chart, { t, p }: Anchor): Point => ({
  x: xOf(chart, indexOfTime(chart, t)),
  y: yOfPrice(chart, p),
});

export const nowButton = ({ plotWidth, panes }: Chart): Point => ({
  x: plotWidth - 26,
  y: panes[0].height - 26,
});
