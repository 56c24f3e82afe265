import type { EpochMs, Money, Price, PriceVolume, Side } from "@pregao/core";
import type { Output } from "@pregao/indicators";

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

export type Tool = "trend" | "ray" | "horizontal" | "channel" | "fibonacci" | "rectangle" | "text" | "ruler";

/** A place in time and price, so that a drawing survives a change of timeframe. */
export interface Anchor {
  t: EpochMs;
  p: Price;
}

export interface Drawing {
  tool: Tool;
  points: Anchor[];
  color?: string;
  width?: number;
  dashed?: boolean;
  locked?: boolean;
  text?: string;
}

/** A working order or a price alert, or else the position. */
export interface PriceLine {
  id: string;
  price: Price;
  label: string;
  color: string;
  kind: "order" | "position";
  /** Whether it can be dragged and cancelled. */
  isEditable: boolean;
  /** On an exit, which shows what it would make at its price. `gainPerUnit` is for each hundredth above `entry`. */
  stake?: { entry: Price; gainPerUnit: Money };
}

export interface FillMark {
  timeMs: EpochMs;
  price: Price;
  side: Side;
}

export interface Profile {
  /** Lowest price first. */
  levels: PriceVolume[];
  pointOfControl: Price;
  valueLow: Price;
  valueHigh: Price;
  /** Some bars had no trades on record, so their volume was spread over their range. */
  isEstimated: boolean;
}

export interface Plot extends Pick<Output, "style" | "colorBy"> {
  /** Its place in `Bars.values`. */
  column: number;
  color: string;
  shift: number;
}

/** How to draw one indicator. */
export interface Study {
  title: string;
  isOverlay: boolean;
  /** Said in place of its values when it lacks an input. */
  note?: string;
  plots: Plot[];
  fills: { first: Plot; second: Plot; color: string; belowColor: string }[];
  guides: readonly number[];
}

export type Palette = Record<
  | "background"
  | "raised"
  | "selected"
  | "line"
  | "text"
  | "muted"
  | "buy"
  | "sell"
  | "accent"
  | "warning"
  | "onFill",
  string
>;

export interface Wording {
  group: string;
  point: string;
  months: string[];
  /** For thousands, millions and billions. */
  magnitudes: string[];
  /** The initials of open, high, low, close and volume. */
  ohlcv: string[];
  bars: string;
  estimated: string;
  /** Said with figures by aggressor when the feed only infers it, and otherwise empty. */
  inferred: string;
}

/** All that the JavaScript thread tells the chart, besides its bars. */
export interface Scene {
  width: number;
  height: number;
  pixelRatio: number;
  colors: Palette;
  wording: Wording;
  terms: { tick: Price; decimals: number; centavosPerPoint: number };
  /** The quantity for which the ruler works out reais. */
  qty: number;
  style: "candles" | "bricks" | "line";
  intervalMs: number;
  /** The round distances between an axis's labels, smallest first. */
  axisSteps: number[];
  studies: Study[];
  profile: Profile | null;
  /** By a bar's time, its volume at each price, lowest first. */
  footprints: Record<EpochMs, PriceVolume[]>;
  drawings: Drawing[];
  /** An index into `drawings`, or -1. */
  selected: number;
  /** What the next touches will draw. */
  tool: Tool | null;
  snaps: boolean;
  lines: PriceLine[];
  fills: FillMark[];
  last: Price | null;
  countdown: string;
}

export type ColumnName =
  "timeMs" | "wallMs" | "rank" | "open" | "high" | "low" | "close" | "qty" | "isPartial";

/** Prices are decimal here, like the values of the indicators drawn over them. */
export interface Bars {
  length: number;
  columns: Record<ColumnName, Float64Array>;
  values: Float64Array[];
}

/** Replaces the bars from `from` on. */
export interface Patch extends Bars {
  from: number;
}

/** A column's bars in groups of `size`. Those from `first` to `last` are known, each at `group % slots`. */
export interface Merged {
  size: number;
  slots: number;
  first: number;
  last: number;
  /** The bars that have the group's least and greatest value. */
  lowAt: Int32Array;
  highAt: Int32Array;
  total: Float64Array;
}

export interface Pane {
  top: number;
  height: number;
  min: number;
  max: number;
  studies: Study[];
}

export interface Viewport {
  /** The index, with a fraction, at the plot's right edge. */
  right: number;
  barWidth: number;
  /** Set once the user has scaled the price axis by hand. */
  range: { min: number; max: number } | null;
  /** Points a second, while a flung chart glides. */
  velocity: number;
}

export type Grab =
  | { kind: "pending" | "pan" | "pinch" | "priceAxis" | "timeAxis" | "crosshair" | "pick" | "draft" }
  | { kind: "order"; line: PriceLine; price: Price }
  | { kind: "drawing"; index: number; handle: number; before: Drawing; after: Drawing };

export interface Seen {
  fromMs: EpochMs;
  toMs: EpochMs;
  min: number;
  max: number;
  showsFootprints: boolean;
  /** Taken by buyers and by sellers in the footprints on show. */
  buyQty: number;
  sellQty: number;
}

/** What the chart tells the JavaScript thread. None of these is sent per frame. */
export type ChartEvent =
  | ({ type: "viewed" } & Seen)
  | { type: "nearOldest" | "stepped" }
  | { type: "pricePicked"; price: Price }
  | { type: "orderGrabbed" }
  | { type: "orderMoved"; id: string; price: Price }
  | { type: "orderCancelled"; id: string }
  | { type: "drawn"; drawing: Drawing }
  | { type: "drawingChanged"; index: number; drawing: Drawing }
  | { type: "selected"; index: number };

/** Everything that lives on the UI thread. */
export interface Chart extends Scene {
  bars: Bars;
  /** By a column of `bars`. */
  merged: Map<Float64Array, Merged>;
  view: Viewport;
  /** The price pane comes first. */
  panes: [Pane, ...Pane[]];
  plotWidth: number;
  crosshair: Point | null;
  /** The anchors placed so far with `tool`. */
  draft: Anchor[];
  touch: { start: Point; at: Point; grab: Grab; stoppedGlide: boolean; isLong?: boolean } | null;
  /** Where each order's cancel button was last painted. */
  cancelButtons: (Point & { id: string })[];
  events: ChartEvent[];
  /** What was last reported, so that nothing is reported twice. */
  reported: { view: string; oldestMs: EpochMs };
}

/** What the painters need of a canvas. Points are flat lists of x and y. */
export interface Pen {
  ink(color: string, width?: number, dashed?: boolean): void;
  /** Filled, with hard edges. */
  rect(x: number, y: number, width: number, height: number): void;
  line(x1: number, y1: number, x2: number, y2: number): void;
  polyline(points: number[]): void;
  /** Filled, and convex. */
  polygon(points: number[]): void;
  /** The area between two lines, as an x and both lines' y at each step. */
  band(uprights: number[]): void;
  dot(x: number, y: number, radius: number): void;
  pill(box: Box): void;
  /** `y` is the middle of the text. */
  text(text: string, x: number, y: number, isBold?: boolean): void;
  measure(text: string, isBold?: boolean): number;
  clip(box: Box, paint: () => void): void;
}
