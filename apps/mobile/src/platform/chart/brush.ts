"worklet";

import type { Box } from "@pregao/chart";
import type { SkCanvas, Skia as SkiaApi, SkPaint } from "@shopify/react-native-skia";

/** One colour and width, in each form that a brush may need. */
export interface Ink {
  argb: number;
  width: number;
  isDashed: boolean;
  hard: SkPaint;
  smooth: SkPaint;
  stroke: SkPaint;
}

/** Draws a chart's shapes. See `Pen` for each. */
export interface Brush {
  drawOn(canvas: SkCanvas, pixelRatio: number): void;
  rect(ink: Ink, x: number, y: number, width: number, height: number): void;
  polyline(ink: Ink, points: number[]): void;
  polygon(ink: Ink, points: number[]): void;
  band(ink: Ink, uprights: number[]): void;
  rounded(ink: Ink, box: Box, radius: number): void;
  /** Draws whatever it has held back. Call it before anything else touches the canvas. */
  flush(): void;
  dispose(): void;
}

// Skia's own enums cannot be imported before it has loaded.
const POLYGON_MODE = 2;

function toPoints(flat: number[], stride = 2, yAt = 1) {
  const points = [];
  for (let at = 0; at < flat.length; at += stride)
    points.push({ x: flat[at] as number, y: flat[at + yAt] as number });
  return points;
}

/** A phone's Skia takes a mesh only as an object for each corner, which is more work than a call for each shape. */
export function createBrush(skia: typeof SkiaApi): Brush {
  const box = skia.XYWHRect(0, 0, 0, 0);
  let canvas: SkCanvas;
  const fill = (ink: Ink, points: { x: number; y: number }[]) => {
    const builder = skia.PathBuilder.Make();
    const path = builder.addPoly(points, true).detach();
    canvas.drawPath(path, ink.smooth);
    path.dispose();
    builder.dispose();
  };
  return {
    drawOn: (next) => {
      canvas = next;
    },
    rect: (ink, x, y, width, height) => {
      box.setXYWH(x, y, width, height);
      canvas.drawRect(box, ink.hard);
    },
    polyline: (ink, points) => canvas.drawPoints(POLYGON_MODE, toPoints(points), ink.stroke),
    polygon: (ink, points) => fill(ink, toPoints(points)),
    band: (ink, uprights) => fill(ink, toPoints(uprights, 3, 1).concat(toPoints(uprights, 3, 2).reverse())),
    rounded: (ink, rect, radius) => canvas.drawRRect({ rect, rx: radius, ry: radius }, ink.smooth),
    flush: () => {},
    dispose: () => box.dispose(),
  };
}
