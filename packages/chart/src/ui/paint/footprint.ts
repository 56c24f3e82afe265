"worklet";

import type { Price, PriceVolume } from "@pregao/core";
import { faded, shortQtyLabel } from "../labels";
import type { Chart, Pen } from "../scene";
import { xOf, yOf, yOfPrice } from "../viewport";
import type { Caption } from "./captions";

const MIN_ROW_HEIGHT = 14;
const SPINE_WIDTH = 3;
const GAP = 2;
const SHADES = ["1A", "33", "4D", "66"];

/** Levels joined into rows at least `minHeight` tall. A row's price is its lowest. */
export function rowsOf(chart: Chart, levels: PriceVolume[], minHeight: number) {
  const { tick } = chart.terms;
  const tickHeight = yOfPrice(chart, 0) - yOfPrice(chart, tick);
  const ticks = Math.ceil(minHeight / tickHeight);
  const span = ticks * tick;
  const rows: PriceVolume[] = [];
  for (const level of levels) {
    const price = level.price - (level.price % span);
    if (rows[rows.length - 1]?.price !== price) rows.push({ price, qty: 0, buyQty: 0, sellQty: 0 });
    const row = rows[rows.length - 1] as PriceVolume;
    row.qty += level.qty;
    row.buyQty += level.buyQty;
    row.sellQty += level.sellQty;
  }
  const topOf = (price: Price) => yOfPrice(chart, price + span - tick / 2);
  return { rows, span, height: ticks * tickHeight, topOf };
}

/** A slim candle, then what sellers and buyers took at each price, and underneath the difference. */
export function paintFootprint(
  chart: Chart,
  index: number,
  levels: PriceVolume[],
  captions: Caption[],
  pen: Pen,
) {
  const { colors, wording, view, panes } = chart;
  const { open, high, low, close } = chart.bars.columns;
  const [openY = 0, highY = 0, lowY = 0, closeY = 0] = [open, high, low, close].map((column) =>
    yOf(panes[0], column[index] as number),
  );
  const spineX = Math.round(xOf(chart, index) - view.barWidth / 2 + GAP);
  pen.ink(closeY <= openY ? colors.buy : colors.sell);
  pen.rect(spineX + 1, highY, 1, lowY - highY);
  pen.rect(spineX, Math.min(openY, closeY), SPINE_WIDTH, Math.max(1, Math.abs(openY - closeY)));

  const centre = (text: string, color: string, x: number, y: number, room: number, isBold: boolean) => {
    const width = pen.measure(text, isBold);
    const isInside = x - width / 2 > 0 && x + width / 2 < chart.plotWidth && y > 0 && y < panes[0].height;
    if (width <= room && isInside) captions.push({ text, color, x: x - width / 2, y, isBold });
  };
  const { rows, height, topOf } = rowsOf(chart, levels, MIN_ROW_HEIGHT);
  const left = spineX + SPINE_WIDTH + GAP;
  const half = Math.floor((view.barWidth - SPINE_WIDTH - 3 * GAP) / 2);
  const heaviest = rows.reduce((most, row) => (row.qty > most.qty ? row : most));
  const mostTaken = rows.reduce((most, row) => Math.max(most, row.buyQty, row.sellQty), 1);
  let delta = 0;
  for (const row of rows) {
    const top = topOf(row.price);
    delta += row.buyQty - row.sellQty;
    if (top > panes[0].height || top + height < 0) continue;
    for (const isBuy of [false, true]) {
      const qty = isBuy ? row.buyQty : row.sellQty;
      const cellX = isBuy ? left + half : left;
      const shade = SHADES[Math.round((qty / mostTaken) * (SHADES.length - 1))] as string;
      pen.ink(faded(isBuy ? colors.buy : colors.sell, shade));
      pen.rect(cellX, top, half, height - 1);
      const color = qty > 0 ? colors.text : colors.muted;
      centre(shortQtyLabel(wording, qty), color, cellX + half / 2, top + height / 2, half, row === heaviest);
    }
  }
  pen.ink(colors.warning);
  pen.rect(left, topOf(heaviest.price) - 1, 2 * half, 1);
  pen.rect(left, topOf(heaviest.price) + height - 1, 2 * half, 1);
  const label = (delta > 0 ? "+" : "") + shortQtyLabel(wording, delta);
  const bottom = topOf(rows[0]?.price ?? 0) + height;
  centre(
    label,
    delta >= 0 ? colors.buy : colors.sell,
    left + half,
    bottom + MIN_ROW_HEIGHT / 2 + GAP,
    2 * half,
    true,
  );
}
