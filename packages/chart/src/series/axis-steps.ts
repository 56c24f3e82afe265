import { scaleLinear } from "d3-scale";

/**
 * Every step that d3 would put between an axis's ticks, from ten-thousandths to trillions. d3 cannot run on
 * the UI thread, so the chart picks from these on each frame and its axes never lag a gesture.
 */
export function axisSteps(): number[] {
  const steps = new Set<number>();
  for (let span = 1e-3; span < 1e14; span *= 1.5)
    steps.add(scaleLinear([0, span], [0, 1]).ticks(10)[1] as number);
  return [...steps];
}
