import type { Patch, Scene } from "@pregao/chart";

/** The way to the chart on the UI thread. Nothing sent through it passes through React. */
export interface ChartPort {
  change(change: Partial<Scene>): void;
  patch(patch: Patch): void;
  clear(): void;
  zoomToFootprints(isWanted: boolean): void;
}
