"worklet";

import type { Pen } from "@pregao/chart";
import type { SkCanvas, SkFont, Skia as SkiaApi, SkPaint } from "@shopify/react-native-skia";

export type Skia = typeof SkiaApi;

export interface Fonts {
  regular: SkFont;
  bold: SkFont;
}

export interface SkiaPen extends Pen {
  drawOn(canvas: SkCanvas): void;
  dispose(): void;
}

// Skia's own enums cannot be imported before it has loaded.
const STROKE_STYLE = 1;
const POLYGON_MODE = 2;
const INTERSECT = 1;
const CORNER_RADIUS = 5;
/** From the middle of a figure to its baseline. */
const BASELINE = 4;

type Inks = Record<"hard" | "smooth" | "stroke", SkPaint>;

/** Paints are made once for each ink, and kept until `dispose`. */
export function createPen(skia: Skia, fonts: Fonts): SkiaPen {
  const dashes = skia.PathEffect.MakeDash([4, 3], 0);
  const inks = new Map<string, Inks>();
  const advances = { regular: new Map<string, number>(), bold: new Map<string, number>() };
  const box = skia.XYWHRect(0, 0, 0, 0);
  for (const font of [fonts.regular, fonts.bold]) {
    // Otherwise each letter is moved to a whole point, and words are spaced unevenly.
    font.setSubpixel(true);
    font.setLinearMetrics(true);
  }
  let canvas: SkCanvas;
  let ink: Inks;

  const makeInks = (color: string, width: number, dashed: boolean): Inks => {
    const made = { hard: skia.Paint(), smooth: skia.Paint(), stroke: skia.Paint() };
    for (const paint of Object.values(made)) {
      paint.setColor(skia.Color(color));
      paint.setAntiAlias(paint !== made.hard);
    }
    made.stroke.setStyle(STROKE_STYLE);
    made.stroke.setStrokeWidth(width);
    if (dashed) made.stroke.setPathEffect(dashes);
    return made;
  };

  const toPoints = (flat: number[]) => {
    const points = [];
    for (let at = 0; at < flat.length; at += 2)
      points.push({ x: flat[at] as number, y: flat[at + 1] as number });
    return points;
  };

  return {
    drawOn: (next) => {
      canvas = next;
    },
    ink: (color, width = 1, dashed = false) => {
      const key = width === 1 && !dashed ? color : `${color} ${width} ${dashed}`;
      ink = inks.get(key) ?? makeInks(color, width, dashed);
      inks.set(key, ink);
    },
    rect: (x, y, width, height) => {
      box.setXYWH(x, y, width, height);
      canvas.drawRect(box, ink.hard);
    },
    line: (x1, y1, x2, y2) => canvas.drawLine(x1, y1, x2, y2, ink.stroke),
    polyline: (points) => canvas.drawPoints(POLYGON_MODE, toPoints(points), ink.stroke),
    polygon: (points) => {
      const builder = skia.PathBuilder.Make();
      const path = builder.addPoly(toPoints(points), true).detach();
      canvas.drawPath(path, ink.smooth);
      path.dispose();
      builder.dispose();
    },
    dot: (x, y, radius) => canvas.drawCircle(x, y, radius, ink.smooth),
    pill: (rect, isOutline) =>
      canvas.drawRRect({ rect, rx: CORNER_RADIUS, ry: CORNER_RADIUS }, isOutline ? ink.stroke : ink.smooth),
    text: (text, x, y, isBold) => {
      if (text) canvas.drawText(text, x, y + BASELINE, ink.smooth, isBold ? fonts.bold : fonts.regular);
    },
    measure: (text, isBold) => {
      const weight = isBold ? "bold" : "regular";
      let width = 0;
      for (const character of text) {
        let advance = advances[weight].get(character);
        if (advance === undefined) {
          advance = fonts[weight].getGlyphWidths(fonts[weight].getGlyphIDs(character))[0] ?? 0;
          advances[weight].set(character, advance);
        }
        width += advance;
      }
      return width;
    },
    clip: (rect, paint) => {
      canvas.save();
      canvas.clipRect(rect, INTERSECT, false);
      paint();
      canvas.restore();
    },
    dispose: () => {
      for (const made of inks.values()) for (const paint of Object.values(made)) paint.dispose();
      dashes.dispose();
    },
  };
}
