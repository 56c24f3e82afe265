"worklet";

import {
  type Chart,
  type ChartEvent,
  createChart,
  glide,
  type Layer,
  paintCursor,
  paintMarks,
  paintSeries,
  prepareFrame,
  type Scene,
} from "@pregao/chart";
import type { SkPicture, SkPictureRecorder } from "@shopify/react-native-skia";
import { createPen, type Fonts, type Skia, type SkiaPen } from "./skia-pen";

const PAINTERS = { series: paintSeries, marks: paintMarks, cursor: paintCursor };
const FIRST_FRAME_MS = 16;

interface Outputs {
  show(layer: Layer, picture: SkPicture): void;
  tell(events: ChartEvent[]): void;
}

/** A chart and the Skia objects that show it. It exists only on the UI thread. */
export interface Stage extends Outputs {
  chart: Chart;
  pen: SkiaPen;
  recorder: SkPictureRecorder;
  pictures: Partial<Record<Layer, SkPicture>>;
  frameRequest: number | null;
}

export const openStage = (skia: Skia, fonts: Fonts, scene: Scene, outputs: Outputs): Stage => ({
  ...outputs,
  chart: createChart(scene),
  pen: createPen(skia, fonts),
  recorder: skia.PictureRecorder(),
  pictures: {},
  frameRequest: null,
});

/** Records the layers that changed. The garbage collector cannot see a picture's memory, so it is freed here. */
export function paintFrame(stage: Stage): void {
  const { chart, pen, recorder, pictures } = stage;
  prepareFrame(chart, pen);
  for (const layer of ["series", "marks", "cursor"] as const) {
    if (!chart.dirty[layer]) continue;
    chart.dirty[layer] = false;
    const canvas = recorder.beginRecording({ x: 0, y: 0, width: chart.width, height: chart.height });
    pen.drawOn(canvas);
    PAINTERS[layer](chart, pen);
    const picture = recorder.finishRecordingAsPicture();
    stage.show(layer, picture);
    pictures[layer]?.dispose();
    pictures[layer] = picture;
  }
  if (chart.events.length > 0) stage.tell(chart.events.splice(0));
}

/** Changes the chart now and paints it on the next frame, however many changes come first. */
export function act<Args extends unknown[]>(
  stage: Stage | null,
  action: (chart: Chart, ...args: Args) => void,
  ...args: Args
): void {
  if (!stage) return;
  action(stage.chart, ...args);
  if (stage.frameRequest !== null) return;
  let previousMs: number | undefined;
  const onFrame = (nowMs: number) => {
    glide(stage.chart, previousMs === undefined ? FIRST_FRAME_MS : nowMs - previousMs);
    previousMs = nowMs;
    stage.frameRequest = stage.chart.view.velocity === 0 ? null : requestAnimationFrame(onFrame);
    paintFrame(stage);
  };
  stage.frameRequest = requestAnimationFrame(onFrame);
}

export function closeStage(stage: Stage): void {
  if (stage.frameRequest !== null) cancelAnimationFrame(stage.frameRequest);
  for (const picture of Object.values(stage.pictures)) picture.dispose();
  stage.recorder.dispose();
  stage.pen.dispose();
}
