"worklet";

import { MONEY_SCALE, PRICE_SCALE } from "@pregao/core";
import { numberLabel, priceLabel } from "./labels";
import type { Anchor, Chart, Drawing, Point, Tool } from "./scene";
import { barAt, clamp, indexAt, indexOfTime, pointOf, priceAt, timeOfIndex, yOf, yOfPrice } from "./viewport";

const FIBONACCI_RATIOS = [0, 0.236, 0.382, 0.5, 0.618, 0.786, 1];
const ROOM_FOR_ALL_RATIOS = 130;
const TOUCH_REACH = 18;
const HANDLE_REACH = 24;
const SNAP_REACH = 14;
const CHARACTER_WIDTH = 6.5;

/** What a drawing looks like on screen. One painter and one hit test serve every tool. */
export interface Figure {
  lines: [Point, Point][];
  area?: Point[];
  labels?: (Point & { text: string; isBadge?: boolean })[];
}

interface Placed extends Point, Anchor {}

interface ToolRecord {
  anchorCount: number;
  figure(points: [Placed, Placed, Placed], chart: Chart, drawing: Drawing): Figure;
}

const cornersOf = (a: Point, b: Point): Point[] => [a, { x: b.x, y: a.y }, b, { x: a.x, y: b.y }];

/** Points, percent, reais for the chosen quantity, and bars. */
export function measurement(chart: Chart, from: Anchor, to: Anchor): string {
  const { wording, terms, qty } = chart;
  const change = to.p - from.p;
  const sign = change > 0 ? "+" : change < 0 ? "−" : "";
  const size = Math.abs(change);
  const reais = numberLabel(wording, (size * qty * terms.centavosPerPoint) / MONEY_SCALE, 2);
  const percent = numberLabel(wording, (size / Math.max(from.p, 1)) * 100, 2);
  const bars = Math.abs(indexOfTime(chart, to.t) - indexOfTime(chart, from.t));
  return `${sign}${priceLabel(chart, size)} · ${sign}${percent}% · ${sign}R$ ${reais} · ${bars} ${wording.bars}`;
}

export const TOOLS: Record<Tool, ToolRecord> = {
  trend: { anchorCount: 2, figure: ([a, b]) => ({ lines: [[a, b]] }) },
  ray: {
    anchorCount: 2,
    figure: ([a, b], { width, height }) => {
      const length = Math.hypot(b.x - a.x, b.y - a.y) || 1;
      const stretch = (Math.hypot(b.x, b.y) + width + height) / length;
      return { lines: [[a, { x: b.x + (b.x - a.x) * stretch, y: b.y + (b.y - a.y) * stretch }]] };
    },
  },
  horizontal: {
    anchorCount: 1,
    figure: ([{ y, p }], chart) => ({
      lines: [
        [
          { x: 0, y },
          { x: chart.plotWidth, y },
        ],
      ],
      labels: [{ x: 8, y: y - 9, text: priceLabel(chart, p) }],
    }),
  },
  channel: {
    anchorCount: 3,
    figure: ([a, b, c]) => {
      const slope = a.x === b.x ? 0 : (b.y - a.y) / (b.x - a.x);
      const offset = c.y - (a.y + slope * (c.x - a.x));
      const start = { x: a.x, y: a.y + offset };
      const end = { x: b.x, y: b.y + offset };
      return {
        lines: [
          [a, b],
          [start, end],
        ],
        area: [a, b, end, start],
      };
    },
  },
  fibonacci: {
    anchorCount: 2,
    figure: ([a, b], chart) => {
      const levels = FIBONACCI_RATIOS.map((ratio) => {
        const price = b.p + (a.p - b.p) * ratio;
        return { ratio, price, y: yOfPrice(chart, price) };
      });
      const left = Math.max(4, Math.min(a.x, b.x));
      const isCrowded = Math.abs(a.y - b.y) < ROOM_FOR_ALL_RATIOS;
      const isInView = left <= Math.max(a.x, b.x) && left < chart.plotWidth;
      const named = levels.filter((_, place) => isInView && (!isCrowded || place % 3 === 0));
      return {
        lines: levels.map(({ y }) => [
          { x: a.x, y },
          { x: b.x, y },
        ]),
        area: cornersOf(a, b),
        labels: named.map(({ ratio, price, y }) => ({
          x: left + 4,
          y: y - 8,
          text: `${numberLabel(chart.wording, ratio * 100, 1)}%  ${priceLabel(chart, price)}`,
        })),
      };
    },
  },
  rectangle: {
    anchorCount: 2,
    figure: ([a, b]) => {
      const area = cornersOf(a, b);
      return { area, lines: area.map((corner, place) => [corner, area[(place + 1) % 4] as Point]) };
    },
  },
  text: {
    anchorCount: 1,
    figure: ([{ x, y }], _chart, { text }) => ({ lines: [], labels: [{ x: x + 10, y, text: text ?? "" }] }),
  },
  ruler: {
    anchorCount: 2,
    figure: ([a, b], chart) => {
      const isInView = Math.max(a.x, b.x) > 0 && Math.min(a.x, b.x) < chart.plotWidth;
      const label = { x: (a.x + b.x) / 2, y: Math.min(a.y, b.y) - 22, isBadge: true };
      return {
        lines: [[a, b]],
        area: cornersOf(a, b),
        labels: isInView ? [{ ...label, text: measurement(chart, a, b) }] : [],
      };
    },
  },
};

/** Anchors not placed yet stand on the last one that was. */
export function figureOf(chart: Chart, drawing: Drawing): Figure {
  const placed = drawing.points.map((anchor): Placed => {
    const { x, y } = pointOf(chart, anchor);
    return { t: anchor.t, p: anchor.p, x, y };
  });
  const first = placed[0] as Placed;
  const second = placed[1] ?? first;
  return TOOLS[drawing.tool].figure([first, second, placed[2] ?? second], chart, drawing);
}

export const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

function distanceToSegment(point: Point, a: Point, b: Point): number {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const along = clamp(((point.x - a.x) * dx + (point.y - a.y) * dy) / (dx * dx + dy * dy || 1), 0, 1);
  return distance(point, { x: a.x + dx * along, y: a.y + dy * along });
}

/** The index of the nearest drawing within a thumb's reach, or -1. */
export function drawingAt(chart: Chart, point: Point): number {
  let nearest = -1;
  let least = TOUCH_REACH;
  chart.drawings.forEach((drawing, index) => {
    const { lines, labels = [] } = figureOf(chart, drawing);
    const words = labels
      .filter(({ isBadge }) => !isBadge)
      .map(
        ({ x, y, text }) =>
          [
            { x, y },
            { x: x + text.length * CHARACTER_WIDTH, y },
          ] as const,
      );
    for (const [a, b] of [...lines, ...words]) {
      const away = distanceToSegment(point, a, b);
      if (away > least) continue;
      least = away;
      nearest = index;
    }
  });
  return nearest;
}

/** The index of the nearest anchor within reach, or -1. */
export function handleAt(chart: Chart, drawing: Drawing, point: Point): number {
  const distances = drawing.points.map((anchor) => distance(pointOf(chart, anchor), point));
  const least = Math.min(...distances);
  return least <= HANDLE_REACH ? distances.indexOf(least) : -1;
}

/** On a bar and a tick, and on that bar's open, high, low or close when one is near. */
export function anchorAt(chart: Chart, { x, y }: Point): Anchor {
  const index = Math.round(indexAt(chart, x));
  const anchor = { t: timeOfIndex(chart, index), p: priceAt(chart, y) };
  if (!chart.snaps || index !== barAt(chart, x)) return anchor;
  const { open, high, low, close } = chart.bars.columns;
  let least = SNAP_REACH;
  for (const column of [open, high, low, close]) {
    const value = column[index] as number;
    const away = Math.abs(yOf(chart.panes[0], value) - y);
    if (away >= least) continue;
    least = away;
    anchor.p = Math.round(value * PRICE_SCALE);
  }
  return anchor;
}
