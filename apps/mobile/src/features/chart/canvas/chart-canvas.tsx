import {
  applyPatch,
  type Chart,
  type ChartEvent,
  changeScene,
  clearBars,
  type Scene,
  zoomToFootprints,
} from "@pregao/chart";
import { Canvas, Picture, Skia, type SkPicture } from "@shopify/react-native-skia";
import { useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";
import type { ChartPort } from "../data/chart-port";
import type { Fonts } from "./skia-pen";
import { act, closeStage, openStage, type Stage } from "./stage";
import { useGestures } from "./use-gestures";

function blankPicture(): SkPicture {
  const recorder = Skia.PictureRecorder();
  recorder.beginRecording();
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

const BLANK = blankPicture();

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
}

export function ChartCanvas({ fonts, firstScene, onPort, onEvent }: ChartCanvasProps) {
  const stage = useSharedValue<Stage | null>(null);
  const series = useSharedValue(BLANK);
  const marks = useSharedValue(BLANK);
  const cursor = useSharedValue(BLANK);
  const gestures = useGestures(stage);
  const handle = useEffectEvent(onEvent);
  const sceneNow = useEffectEvent(() => firstScene);

  useEffect(() => {
    const scene = sceneNow();
    const layers = { series, marks, cursor };
    const receive = (events: ChartEvent[]) => {
      for (const event of events) handle(event);
    };
    scheduleOnUI(() => {
      "worklet";
      stage.value = openStage(Skia, fonts, scene, {
        show: (layer, picture) => {
          layers[layer].value = picture;
        },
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
        for (const picture of Object.values(layers)) picture.value = BLANK;
        if (stage.value) closeStage(stage.value);
        stage.value = null;
      });
    };
  }, [fonts, onPort, stage, series, marks, cursor]);

  return (
    <GestureDetector gesture={gestures}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Canvas colorSpace="srgb" style={styles.canvas}>
          <Picture picture={series} />
          <Picture picture={marks} />
          <Picture picture={cursor} />
        </Canvas>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1, pointerEvents: "none" } });
