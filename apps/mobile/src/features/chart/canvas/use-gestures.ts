import { drag, hold, pinch, press, release } from "@pregao/chart";
import {
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";
import { act, type Stage } from "./stage";

const TAP_SLOP = 6;
const LONG_PRESS_MS = 400;

/** Hands touches to the chart on the UI thread. A pan that never starts is a tap. */
export function useGestures(stage: SharedValue<Stage | null>) {
  const pan = usePanGesture({
    minDistance: TAP_SLOP,
    onBegin: ({ x, y }) => {
      "worklet";
      act(stage.value, press, { x, y });
    },
    onActivate: ({ x, y }) => {
      "worklet";
      act(stage.value, drag, { x, y });
    },
    onUpdate: ({ x, y, numberOfPointers }) => {
      "worklet";
      if (numberOfPointers === 1) act(stage.value, drag, { x, y });
    },
    onDeactivate: ({ velocityX, canceled }) => {
      "worklet";
      act(stage.value, release, velocityX, canceled);
    },
    onTouchesDown: ({ numberOfTouches, allTouches }) => {
      "worklet";
      if (numberOfTouches > 1) act(stage.value, pinch, 1, allTouches[0]?.x ?? 0);
    },
    onTouchesUp: () => {
      "worklet";
      if (stage.value?.chart.touch?.at === stage.value?.chart.touch?.start)
        act(stage.value, release, 0, false);
    },
    onFinalize: () => {
      "worklet";
      act(stage.value, release, 0, true);
    },
  });
  const longPress = useLongPressGesture({
    minDuration: LONG_PRESS_MS,
    onActivate: () => {
      "worklet";
      act(stage.value, hold);
    },
  });
  const twoFingers = usePinchGesture({
    onUpdate: ({ scaleChange, focalX }) => {
      "worklet";
      act(stage.value, pinch, scaleChange, focalX);
    },
  });
  return useSimultaneousGestures(pan, longPress, twoFingers);
}
