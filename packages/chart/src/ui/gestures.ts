"worklet";

import type { Chart, Drawing, Grab, Point, PriceLine } from "./scene";
import { anchorAt, distance, drawingAt, handleAt, TOOLS } from "./tools";
import {
  clamp,
  DEFAULT_BAR_WIDTH,
  FOOTPRINT_WIDTH,
  indexOfTime,
  nowButton,
  pointOf,
  priceAt,
  rightAtNow,
  scrollTo,
  showsNow,
  timeOfIndex,
  yOfPrice,
  zoom,
} from "./viewport";

/** Half of a 44-point target. */
const REACH = 22;
const AXIS_DRAG_PER_DOUBLING = 120;
const MIN_GLIDE_VELOCITY = 20;
const GLIDE_DECAY_MS = 400;

const isOnPrices = (chart: Chart, { x, y }: Point): boolean =>
  chart.bars.length > 0 && x < chart.plotWidth && y < chart.panes[0].height;

const isOnTimeAxis = (chart: Chart, { y }: Point): boolean => y > chart.height - REACH - 8;

function orderAt(chart: Chart, y: number): PriceLine | undefined {
  const away = (line: PriceLine) => Math.abs(yOfPrice(chart, line.price) - y);
  return chart.lines
    .filter((line) => line.isEditable && away(line) <= REACH)
    .sort((a, b) => away(a) - away(b))[0];
}

/** Decides what a drag is for, once its direction is known. */
function grabFor(chart: Chart, start: Point, to: Point): Grab {
  if (chart.tool && isOnPrices(chart, start)) {
    if (chart.draft.length === 0) chart.draft = [anchorAt(chart, start)];
    if (chart.draft.length < TOOLS[chart.tool].anchorCount) chart.draft.push(anchorAt(chart, to));
    return { kind: "draft" };
  }
  const drawing = chart.drawings[chart.selected];
  if (drawing && !drawing.locked) {
    const handle = handleAt(chart, drawing, start);
    if (handle >= 0 || drawingAt(chart, start) === chart.selected) {
      return { kind: "drawing", index: chart.selected, handle, before: drawing, after: drawing };
    }
  }
  if (!isOnPrices(chart, start) && start.x >= chart.plotWidth) return { kind: "priceAxis" };
  if (isOnTimeAxis(chart, start)) return { kind: "timeAxis" };
  if (chart.crosshair) return { kind: "crosshair" };
  // A sideways drag that happens to start on an order is a pan, and so is a touch that stopped a glide.
  const isVertical = Math.abs(to.y - start.y) > Math.abs(to.x - start.x);
  const line =
    isVertical && !chart.touch?.stoppedGlide && isOnPrices(chart, start) && orderAt(chart, start.y);
  if (!line) return { kind: "pan" };
  chart.events.push({ type: "orderGrabbed" });
  return { kind: "order", line, price: line.price };
}

function movedDrawing(chart: Chart, drawing: Drawing, handle: number, dx: number, dy: number): Drawing {
  const points = drawing.points.map((anchor, place) => {
    if (handle < 0) {
      const index = indexOfTime(chart, anchor.t) + Math.round(dx / chart.view.barWidth);
      return { t: timeOfIndex(chart, index), p: priceAt(chart, yOfPrice(chart, anchor.p) + dy) };
    }
    const { x, y } = pointOf(chart, anchor);
    return place === handle ? anchorAt(chart, { x: x + dx, y: y + dy }) : anchor;
  });
  return { ...drawing, points };
}

function scalePrices(chart: Chart, factor: number, shift: number): void {
  const { min, max } = chart.view.range ?? chart.panes[0];
  const middle = (min + max) / 2 + shift * (max - min);
  const half = clamp(((max - min) / 2) * factor, chart.terms.tick / 100, 1e7);
  chart.view.range = { min: middle - half, max: middle + half };
}

function finishDraftIfWhole(chart: Chart): void {
  if (!chart.tool || chart.draft.length < TOOLS[chart.tool].anchorCount) return;
  const drawing = { tool: chart.tool, points: chart.draft };
  chart.events.push({ type: "drawn", drawing });
  // Shown at once, until the JavaScript thread answers with its own list.
  chart.drawings = [...chart.drawings, drawing];
  chart.tool = null;
  chart.draft = [];
}

function showCrosshair(chart: Chart, at: Point | null): void {
  const bottom = chart.panes.reduce((sum, pane) => sum + pane.height, 0);
  chart.crosshair = at && { x: clamp(at.x, 0, chart.plotWidth), y: clamp(at.y, 0, bottom - 1) };
}

export function press(chart: Chart, at: Point): void {
  chart.touch = { start: at, at, grab: { kind: "pending" }, stoppedGlide: chart.view.velocity !== 0 };
  chart.view.velocity = 0;
}

export function drag(chart: Chart, to: Point): void {
  const { touch, view } = chart;
  if (!touch) return;
  if (touch.grab.kind === "pending") touch.grab = grabFor(chart, touch.start, to);
  const { grab, start } = touch;
  const dx = to.x - touch.at.x;
  const dy = to.y - touch.at.y;
  touch.at = to;

  if (grab.kind === "pan") {
    scrollTo(chart, view.right - dx / view.barWidth);
    if (view.range) scalePrices(chart, 1, dy / chart.panes[0].height);
  } else if (grab.kind === "priceAxis") scalePrices(chart, 2 ** (dy / AXIS_DRAG_PER_DOUBLING), 0);
  else if (grab.kind === "timeAxis") zoom(chart, 2 ** (-dx / AXIS_DRAG_PER_DOUBLING), chart.plotWidth);
  else if (grab.kind === "pick") showCrosshair(chart, to);
  // The crosshair moves by as much as the finger does, so that the finger need not cover it.
  else if (grab.kind === "crosshair" && chart.crosshair) {
    showCrosshair(chart, { x: chart.crosshair.x + dx, y: chart.crosshair.y + dy });
  } else if (grab.kind === "order") {
    const y = clamp(yOfPrice(chart, grab.line.price) + to.y - start.y, 0, chart.panes[0].height);
    if (priceAt(chart, y) !== grab.price) chart.events.push({ type: "stepped" });
    grab.price = priceAt(chart, y);
  } else if (grab.kind === "drawing") {
    grab.after = movedDrawing(chart, grab.before, grab.handle, to.x - start.x, to.y - start.y);
  } else if (grab.kind === "draft" && chart.draft.length > 0) {
    chart.draft[chart.draft.length - 1] = anchorAt(chart, to);
  }
}

/** A long press picks a price, which the finger may still adjust. On an order it waits for a drag first. */
export function hold(chart: Chart): void {
  const { touch } = chart;
  if (touch?.grab.kind !== "pending" || touch.stoppedGlide || !isOnPrices(chart, touch.start)) return;
  if (chart.tool || chart.selected >= 0) return;
  touch.isLong = true;
  if (orderAt(chart, touch.start.y)) return;
  touch.grab = { kind: "pick" };
  chart.events.push({ type: "stepped" });
  showCrosshair(chart, touch.start);
}

/** A second finger abandons whatever the first was doing. */
export function pinch(chart: Chart, factor: number, x: number): void {
  if (chart.touch) chart.touch.grab = { kind: "pinch" };
  chart.draft = [];
  showCrosshair(chart, null);
  zoom(chart, factor, x);
}

export function returnToNow(chart: Chart): void {
  chart.view.range = null;
  chart.view.velocity = 0;
  scrollTo(chart, rightAtNow(chart));
}

/** Widens the bars until their footprints can be read, or returns them to their usual width. */
export function zoomToFootprints(chart: Chart, isWanted: boolean): void {
  const isAtNow = showsNow(chart);
  zoom(chart, (isWanted ? FOOTPRINT_WIDTH : DEFAULT_BAR_WIDTH) / chart.view.barWidth, chart.plotWidth / 2);
  if (isAtNow) returnToNow(chart);
}

function tap(chart: Chart, at: Point, isLong: boolean | undefined): void {
  const cancel = chart.cancelButtons
    .filter(({ x, y }) => Math.abs(x - at.x) <= REACH && Math.abs(y - at.y) <= REACH)
    .sort((a, b) => distance(a, at) - distance(b, at))[0];

  if (chart.tool && isOnPrices(chart, at)) {
    chart.draft.push(anchorAt(chart, at));
    finishDraftIfWhole(chart);
  } else if (cancel) chart.events.push({ type: "orderCancelled", id: cancel.id });
  else if (isLong) chart.events.push({ type: "pricePicked", price: priceAt(chart, at.y) });
  else if (!showsNow(chart) && distance(nowButton(chart), at) <= REACH) returnToNow(chart);
  else if (at.x >= chart.plotWidth) chart.view.range = null;
  else if (isOnTimeAxis(chart, at)) zoom(chart, DEFAULT_BAR_WIDTH / chart.view.barWidth, chart.plotWidth);
  else {
    const index = isOnPrices(chart, at) ? drawingAt(chart, at) : -1;
    showCrosshair(chart, index < 0 && chart.selected < 0 && !chart.crosshair ? at : null);
    if (index !== chart.selected) chart.events.push({ type: "selected", index });
    chart.selected = index;
  }
}

/** A touch that the system took away changes no order and no drawing. */
export function release(chart: Chart, velocityX: number, isCancelled: boolean): void {
  const { touch, crosshair } = chart;
  if (!touch) return;
  const { grab } = touch;
  chart.touch = null;
  if (grab.kind === "pick") chart.crosshair = null;
  if (isCancelled) return;

  if (grab.kind === "pending" && !touch.stoppedGlide) tap(chart, touch.start, touch.isLong);
  else if (grab.kind === "pan") chart.view.velocity = velocityX;
  else if (grab.kind === "draft") finishDraftIfWhole(chart);
  else if (grab.kind === "pick" && crosshair && crosshair.y < chart.panes[0].height) {
    chart.events.push({ type: "pricePicked", price: priceAt(chart, crosshair.y) });
  } else if (grab.kind === "drawing") {
    chart.drawings = chart.drawings.map((drawing, index) => (index === grab.index ? grab.after : drawing));
    chart.events.push({ type: "drawingChanged", index: grab.index, drawing: grab.after });
  } else if (grab.kind === "order" && grab.price !== grab.line.price) {
    const { line, price } = grab;
    chart.lines = chart.lines.map((other) => (other.id === line.id ? { ...other, price } : other));
    chart.events.push({ type: "orderMoved", id: line.id, price });
  }
}

/** Carries a flung chart on, covering the same distance at any frame rate. */
export function glide(chart: Chart, elapsedMs: number): void {
  const { view } = chart;
  if (view.velocity === 0) return;
  const kept = Math.exp(-elapsedMs / GLIDE_DECAY_MS);
  const wanted = view.right - (view.velocity * (1 - kept) * GLIDE_DECAY_MS) / 1000 / view.barWidth;
  scrollTo(chart, wanted);
  const isOver = view.right !== wanted || Math.abs(view.velocity) < MIN_GLIDE_VELOCITY;
  view.velocity = isOver ? 0 : view.velocity * kept;
}
