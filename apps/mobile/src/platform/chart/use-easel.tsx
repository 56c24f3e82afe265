import { Canvas, Picture, Skia, type SkPicture } from "@shopify/react-native-skia";
import { type ReactNode, useCallback } from "react";
import { StyleSheet } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { type Easel, openPictureEasel } from "./picture-easel";

function blankPicture(): SkPicture {
  const recorder = Skia.PictureRecorder();
  recorder.beginRecording();
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

const BLANK = blankPicture();

/** A view for the chart, and the way to paint on it. Call `openEasel` on the UI thread. */
export function useEasel(_onLost: () => void): { view: ReactNode; openEasel(): Easel } {
  const picture = useSharedValue(BLANK);
  const openEasel = useCallback(() => {
    "worklet";
    return openPictureEasel(Skia, (next) => {
      picture.value = next ?? BLANK;
    });
  }, [picture]);
  const view = (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Picture picture={picture} />
    </Canvas>
  );
  return { view, openEasel };
}

const styles = StyleSheet.create({ canvas: { flex: 1, pointerEvents: "none" } });
