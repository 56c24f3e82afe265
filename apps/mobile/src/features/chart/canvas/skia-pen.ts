"worklet";

import { DASHES, type Pen } from "@pregao/chart";
import type { SkCanvas, SkFont, Skia as SkiaApi } from "@shopify/react-native-skia";
import { createBrush, type Ink } from "../../../platform/chart/brush";
import { createTypesetter } from "./typesetter";

export type Skia = typeof SkiaApi;

export interface Fonts {
  regular: SkFont;
  bold: SkFont;
}

export interface SkiaPen extends Pen {
  drawOn(canvas: SkCanvas, pixelRatio: number, paint: () => void): void;
  dispose(): void;
}

// Skia's own enums cannot be imported before it has loaded.
const STROKE_STYLE = 1;
const INTERSECT = 1;
const CORNER_RADIUS = 5;
/** From the middle of a figure to its baseline. */
const BASELINE = 4;

/** Paints are made once for each ink, and kept until `dispose`. */
export function createPen(skia: Skia, fonts: Fonts): SkiaPen {
  const brush = createBrush(skia);
  const regular = createTypesetter(skia, fonts.regular);
  const bold = createTypesetter(skia, fonts.bold);
  const dashes = skia.PathEffect.MakeDash(DASHES, 0);
  const inks = new Map<string, Ink>();
  let canvas: SkCanvas;
  let pixelsPerPoint = 1;
  let ink: Ink;

  const makeInk = (color: string, width: number, isDashed: boolean): Ink => {
    const rgba = skia.Color(color);
    const paints = { hard: skia.Paint(), smooth: skia.Paint(), stroke: skia.Paint() };
    for (const paint of Object.values(paints)) {
      paint.setColor(rgba);
      paint.setAntiAlias(paint !== paints.hard);
    }
    paints.stroke.setStyle(STROKE_STYLE);
    paints.stroke.setStrokeWidth(width);
    if (isDashed) paints.stroke.setPathEffect(dashes);
    const argb = [3, 0, 1, 2].reduce((sum, at) => sum * 256 + Math.round((rgba[at] as number) * 255), 0);
    return { ...paints, argb, width, isDashed };
  };
  const flushed = () => {
    brush.flush();
    return canvas;
  };
  /** On whole pixels, text is sharp and Skia can reuse its layout. */
  const snap = (value: number) => Math.round(value * pixelsPerPoint) / pixelsPerPoint;

  return {
    drawOn: (next, pixelRatio, paint) => {
      canvas = next;
      pixelsPerPoint = pixelRatio;
      brush.drawOn(next, pixelRatio);
      paint();
      brush.flush();
    },
    ink: (color, width = 1, dashed = false) => {
      const key = width === 1 && !dashed ? color : `${color} ${width} ${dashed}`;
      const known = inks.get(key);
      ink = known ?? makeInk(color, width, dashed);
      if (!known) inks.set(key, ink);
    },
    rect: (x, y, width, height) => brush.rect(ink, x, y, width, height),
    line: (x1, y1, x2, y2) => brush.polyline(ink, [x1, y1, x2, y2]),
    polyline: (points) => brush.polyline(ink, points),
    polygon: (points) => brush.polygon(ink, points),
    band: (uprights) => brush.band(ink, uprights),
    dot: (x, y, radius) =>
      brush.rounded(ink, { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius }, radius),
    pill: (box) => brush.rounded(ink, box, CORNER_RADIUS),
    text: (text, x, y, isBold) =>
      flushed().drawTextBlob((isBold ? bold : regular).blobOf(text), snap(x), snap(y + BASELINE), ink.smooth),
    measure: (text, isBold) => (isBold ? bold : regular).widthOf(text),
    clip: (rect, paint) => {
      flushed().save();
      canvas.clipRect(rect, INTERSECT, false);
      paint();
      flushed().restore();
    },
    dispose: () => {
      for (const { hard, smooth, stroke } of inks.values())
        for (const paint of [hard, smooth, stroke]) paint.dispose();
      for (const part of [dashes, brush, regular, bold]) part.dispose();
    },
  };
}
