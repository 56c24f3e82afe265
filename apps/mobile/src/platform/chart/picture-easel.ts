"worklet";

import type { Scene } from "@pregao/chart";
import type { SkCanvas, Skia, SkPicture } from "@shopify/react-native-skia";

/** Where a chart's frames are painted and shown. Each frame must cover the one before. */
export interface Easel {
  show(size: Pick<Scene, "width" | "height" | "pixelRatio">, paint: (canvas: SkCanvas) => void): void;
  dispose(): void;
}

/** Records each frame. The garbage collector cannot see a picture's memory, so the one before is freed here. */
export function openPictureEasel(skia: typeof Skia, onPicture: (picture: SkPicture | null) => void): Easel {
  const recorder = skia.PictureRecorder();
  let shown: SkPicture | null = null;
  const replace = (picture: SkPicture | null) => {
    onPicture(picture);
    shown?.dispose();
    shown = picture;
  };
  return {
    show: ({ width, height }, paint) => {
      paint(recorder.beginRecording({ x: 0, y: 0, width, height }));
      replace(recorder.finishRecordingAsPicture());
    },
    dispose: () => {
      replace(null);
      recorder.dispose();
    },
  };
}
