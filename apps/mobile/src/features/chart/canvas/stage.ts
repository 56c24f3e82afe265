"worklet";

import { type Chart, type ChartEvent, createChart, glide, paintChart, type Scene } from "@pregao/chart";
import type { Easel } from "../../../platform/chart/picture-easel";
import { createPen, type Fonts, type Skia, type SkiaPen } from "./skia-pen";

const FIRST_FRAME_MS = 16;

interface Outputs {
  easel: Easel;
  tell(events: ChartEvent[]): void;
}

/** A chart and the Skia objects that show it. It exists only on the UI thread. */
export interface Stage extends Outputs {
  chart: Chart;
  pen: SkiaPen;
  frameRequest: number | null;
}

export const openStage = (skia: Skia, fonts: Fonts, scene: Scene, outputs: Outputs): Stage => ({
  ...outputs,
  chart: createChart(scene),
  pen: createPen(skia, fonts),
  frameRequest: null,
});

export function paintFrame(stage: Stage): void {
  const { chart, pen, easel } = stage;
  easel.show(chart, (canvas) => pen.drawOn(canvas, chart.pixelRatio, () => paintChart(chart, pen)));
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
  stage.easel.dispose();
  stage.pen.dispose();
}
