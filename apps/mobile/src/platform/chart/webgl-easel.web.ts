import type { SkCanvas } from "@shopify/react-native-skia";
import { JsiSkSurface } from "@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface";
import type { CanvasKit as CanvasKitApi, GrDirectContext, Surface } from "canvaskit-wasm";
import type { Easel } from "./picture-easel";

/** Set when Skia loads. */
declare const CanvasKit: CanvasKitApi;

/** Paints straight on a canvas. react-native-skia's view would record each frame twice and then play it back. */
export function openWebGlEasel(element: HTMLCanvasElement): Easel {
  const handle = CanvasKit.GetWebGLContext(element, { antialias: 0, depth: 0, stencil: 0 });
  const context = handle ? CanvasKit.MakeWebGLContext(handle) : null;
  if (!context) throw new Error("The browser gave the chart no WebGL context");
  let target: { surface: Surface; canvas: SkCanvas; size: string } | undefined;

  function resize(gpu: GrDirectContext, width: number, height: number, pixelRatio: number) {
    target?.surface.delete();
    element.width = Math.max(1, Math.round(width * pixelRatio));
    element.height = Math.max(1, Math.round(height * pixelRatio));
    const surface = CanvasKit.MakeOnScreenGLSurface(
      gpu,
      element.width,
      element.height,
      CanvasKit.ColorSpace.SRGB,
    );
    if (!surface) throw new Error("Skia gave the chart no surface");
    const canvas: SkCanvas = new JsiSkSurface(CanvasKit, surface).getCanvas();
    canvas.scale(pixelRatio, pixelRatio);
    return { surface, canvas };
  }

  return {
    show({ width, height, pixelRatio }, paint) {
      const size = `${width} ${height} ${pixelRatio}`;
      if (target?.size !== size) target = { ...resize(context, width, height, pixelRatio), size };
      paint(target.canvas);
      target.surface.flush();
    },
    dispose() {
      target?.surface.delete();
      context.releaseResourcesAndAbandonContext();
      context.delete();
      CanvasKit.deleteContext(handle);
      // A page may have only a few contexts, and this one would last until it was collected.
      element.getContext("webgl2")?.getExtension("WEBGL_lose_context")?.loseContext();
    },
  };
}
