import { Mesh } from "@pregao/chart";
import type { SkCanvas } from "@shopify/react-native-skia";
import type { Canvas, CanvasKit as CanvasKitApi } from "canvaskit-wasm";
import type { Brush } from "./brush";

/** Set when Skia loads. */
declare const CanvasKit: CanvasKitApi;

const OPAQUE = 0xff;

interface VerticesBuilder {
  detach(): unknown;
  delete(): void;
}

let freesBuilders = false;

/** CanvasKit's `MakeVertices` never frees its builder, which would leak on every frame. */
function freeBuildersOnceUsed(): void {
  if (freesBuilders) return;
  freesBuilders = true;
  const kit = CanvasKit as CanvasKitApi & { _VerticesBuilder: { prototype: VerticesBuilder } };
  const { prototype } = kit._VerticesBuilder;
  const { detach } = prototype;
  prototype.detach = function () {
    const vertices = detach.call(this);
    this.delete();
    return vertices;
  };
}

/**
 * In a browser, Skia runs as script and each draw is dear, so shapes are gathered into meshes. They go straight to
 * CanvasKit, since react-native-skia's wrapper would want an object for each corner.
 */
export function createBrush(): Brush {
  freeBuildersOnceUsed();
  const paint = new CanvasKit.Paint();
  let canvas: Canvas;
  const mesh = new Mesh((positions, colors, indices) => {
    // CanvasKit copies any list of indices, though its types name only arrays.
    const order = indices as ArrayLike<number> as number[];
    const vertices = CanvasKit.MakeVertices(CanvasKit.VertexMode.Triangles, positions, null, colors, order);
    canvas.drawVertices(vertices, CanvasKit.BlendMode.Dst, paint);
    vertices.delete();
  });

  return {
    drawOn(next, pixelRatio) {
      canvas = (next as SkCanvas & { ref: Canvas }).ref;
      mesh.pixel = 1 / pixelRatio;
    },
    rect: ({ argb }, x, y, width, height) => mesh.slice(x, y, y + height, x + width, y, y + height, argb),
    polyline({ argb, width, isDashed }, points) {
      if (isDashed) mesh.dashes(points, width, argb);
      else mesh.trace(points, width, argb);
    },
    polygon({ argb }, points) {
      mesh.fan(points, argb);
      // A faint shape's hard edge cannot be seen.
      if (argb >>> 24 === OPAQUE) mesh.trace(points.concat(points.slice(0, 2)), mesh.pixel, argb);
    },
    rounded: ({ argb }, box, radius) => mesh.rounded(box, radius, argb),
    band({ argb }, uprights) {
      const value = (at: number) => uprights[at] as number;
      for (let at = 3; at < uprights.length; at += 3)
        mesh.slice(
          value(at - 3),
          value(at - 2),
          value(at - 1),
          value(at),
          value(at + 1),
          value(at + 2),
          argb,
        );
    },
    flush: () => mesh.flush(),
    dispose: () => paint.delete(),
  };
}
