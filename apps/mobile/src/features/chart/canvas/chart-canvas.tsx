import {
  applyPatch,
  type Chart,
  type ChartEvent,
  changeScene,
  clearBars,
  type Scene,
  zoomToFootprints,
} from "@pregao/chart";
import { Skia } from "@shopify/react-native-skia";
import { useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";
import { useEasel } from "../../../platform/chart/use-easel";
import type { ChartPort } from "../data/chart-port";
import type { Fonts } from "./skia-pen";
import { act, closeStage, openStage, type Stage } from "./stage";
import { useGestures } from "./use-gestures";

function actOnStage<Value>(
  stage: SharedValue<Stage | null>,
  action: (chart: Chart, value: Value) => void,
  value: Value,
) {
  "worklet";
  act(stage.value, action, value);
}

interface ChartCanvasProps {
  fonts: Fonts;
  /** Later changes go through the port. */
  firstScene: Scene;
  onPort(port: ChartPort | undefined): void;
  onEvent(event: ChartEvent): void;
  /** The system took the canvas away, so this one must be replaced. */
  onLost(): void;
}

export function ChartCanvas({ fonts, firstScene, onPort, onEvent, onLost }: ChartCanvasProps) {
  const stage = useSharedValue<Stage | null>(null);
  const { view, openEasel } = useEasel(onLost);
  const gestures = useGestures(stage);
  const handle = useEffectEvent(onEvent);
  const sceneNow = useEffectEvent(() => firstScene);

  useEffect(() => {
    const scene = sceneNow();
    const receive = (events: ChartEvent[]) => {
      for (const event of events) handle(event);
    };
    scheduleOnUI(() => {
      "worklet";
      stage.value = openStage(Skia, fonts, scene, {
        easel: openEasel(),
        tell: (events) => scheduleOnRN(receive, events),
      });
    });
    onPort({
      change: (change) => scheduleOnUI(actOnStage<Partial<Scene>>, stage, changeScene, change),
      patch: (patch) => scheduleOnUI(actOnStage<typeof patch>, stage, applyPatch, patch),
      clear: () => scheduleOnUI(actOnStage<null>, stage, clearBars, null),
      zoomToFootprints: (isWanted) => scheduleOnUI(actOnStage<boolean>, stage, zoomToFootprints, isWanted),
    });
    return () => {
      onPort(undefined);
      scheduleOnUI(() => {
        "worklet";
        if (stage.value) closeStage(stage.value);
        stage.value = null;
      });
    };
  }, [fonts, onPort, stage, openEasel]);

  return (
    <GestureDetector gesture={gestures}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {view}
      </View>
    </GestureDetector>
  );
}
