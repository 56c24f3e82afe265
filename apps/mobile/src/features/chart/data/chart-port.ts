import type { ChartEvent, Patch, Scene } from "@pregao/chart";

export type Seen = Extract<ChartEvent, { type: "viewed" }>;

/** The way to the chart on the UI thread. Nothing sent through it passes through React. */
export interface ChartPort {
  change(change: Partial<Scene>): void;
  patch(patch: Patch): void;
  clear(): void;
}
