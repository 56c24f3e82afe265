"worklet";

import { DAY_MS, PRICE_SCALE } from "@pregao/core";
import { dateParts, faded, priceLabel, valueLabel } from "../labels";
import type { Chart, Pane, Pen, Point, Study } from "../scene";
import {
  barAt,
  clamp,
  priceAt,
  showsFootprints,
  TIME_AXIS_HEIGHT,
  valueAt,
  xOf,
  yOfPrice,
} from "../viewport";
import { paintBadge } from "./badges";
import { type Caption, coverCaptions } from "./captions";
import type { Tag } from "./tags";

const MARGIN = 8;
const ROW_HEIGHT = 15;
const WORD_GAP = 4;

type Word = [text: string, color: string];

function barWords(chart: Chart, index: number): Word[][] {
  const { open, high, low, close, qty } = chart.bars.columns;
  const { colors, wording } = chart;
  const color = (close[index] as number) >= (open[index] as number) ? colors.buy : colors.sell;
  const prices = [open, high, low, close].map((column) =>
    priceLabel(chart, (column[index] as number) * PRICE_SCALE),
  );
  return [...prices, valueLabel(wording, qty[index] as number)].map((text, place) => [
    [wording.ohlcv[place] as string, colors.muted],
    [text, color],
  ]);
}

function studyWords(chart: Chart, study: Study, index: number): Word[] {
  const words: Word[] = [[study.title, study.plots[0]?.color ?? chart.colors.muted]];
  if (study.note) return words.concat(study.note.split(" ").map((word) => [word, chart.colors.muted]));
  for (const { column, shift, color } of study.plots) {
    const value = index - shift < chart.bars.length ? chart.bars.values[column]?.[index - shift] : undefined;
    if (value === undefined || Number.isNaN(value)) continue;
    words.push([
      study.isOverlay ? priceLabel(chart, value * PRICE_SCALE) : valueLabel(chart.wording, value),
      color,
    ]);
  }
  return words;
}

/** The values under the crosshair, or the latest ones, in phrases that wrap like text. */
export function paintLegend(chart: Chart, pane: Pane, captions: Caption[], pen: Pen): void {
  const index = chart.crosshair ? barAt(chart, chart.crosshair.x) : chart.bars.length - 1;
  const phrases = pane.studies.map((study) => studyWords(chart, study, index));
  if (chart.crosshair && pane === chart.panes[0]) phrases.unshift(...barWords(chart, index));
  const { inferred } = chart.wording;
  if (inferred && pane === chart.panes[0] && (chart.profile || showsFootprints(chart)))
    phrases.push([[inferred, chart.colors.warning]]);
  pen.ink(faded(chart.colors.background, "E0"));
  let x = MARGIN;
  let y = pane.top + 11;
  const makeRoom = (width: number) => {
    if (x === MARGIN || x + width <= chart.plotWidth) return;
    x = MARGIN;
    y += ROW_HEIGHT;
  };
  for (const phrase of phrases) {
    makeRoom(phrase.reduce((sum, [text]) => sum + pen.measure(text) + WORD_GAP, 0));
    for (const [text, color] of phrase) {
      const width = pen.measure(text) + WORD_GAP;
      makeRoom(width);
      pen.rect(x - 2, y - ROW_HEIGHT / 2, width, ROW_HEIGHT);
      coverCaptions(captions, { x, y: y - ROW_HEIGHT / 2, width, height: ROW_HEIGHT }, pen);
      captions.push({ text, color, x, y });
      x += width;
    }
    x += 2 * WORD_GAP;
  }
}

/** Answers its tag for the price axis. */
export function paintCrosshair(chart: Chart, at: Point, captions: Caption[], pen: Pen): Tag {
  const { colors, wording, panes } = chart;
  const pane = panes.find(({ top, height }) => at.y < top + height) ?? panes[0];
  const index = barAt(chart, at.x);
  const x = xOf(chart, index);
  const price = priceAt(chart, at.y);
  const y = pane === panes[0] ? yOfPrice(chart, price) : at.y;
  const bottom = chart.height - TIME_AXIS_HEIGHT;
  pen.ink(colors.muted, 1, true);
  pen.line(x, 0, x, bottom);
  pen.line(0, y, chart.plotWidth, y);
  const value = pane === panes[0] ? priceLabel(chart, price) : valueLabel(wording, valueAt(pane, y));
  const look = { color: colors.text, ink: colors.background };

  const { day, year, time } = dateParts(wording, chart.bars.columns.wallMs[index] as number);
  const label = `${day} ${chart.intervalMs < DAY_MS ? time : year}`;
  const width = pen.measure(label, true) + 2 * MARGIN;
  const box = {
    x: clamp(x - width / 2, 0, chart.width - width),
    y: bottom + 2,
    width,
    height: TIME_AXIS_HEIGHT - 4,
  };
  paintBadge(chart, box, look, captions, pen);
  captions.push({
    text: label,
    color: look.ink,
    x: box.x + MARGIN,
    y: bottom + TIME_AXIS_HEIGHT / 2,
    isBold: true,
  });
  return { y, rows: [value], look };
}
