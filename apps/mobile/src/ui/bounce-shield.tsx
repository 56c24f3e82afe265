import { Cell } from "@pregao/client";
import { type ReactNode, useEffect } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { useCell } from "../state/cell";

/** Longer than the gap in a double tap, and shorter than aiming at something new takes. */
const SHIELD_MS = 300;
/** The second half of a double tap lands within this many points of the first. */
const REACH = 40;

type Spot = { left: number; top: number };

let lastTouch: Spot | undefined;
const shielded = new Cell<Spot | undefined>(undefined);

/** For a tap that puts something else under the finger: a second one at that spot is ignored for a moment. */
export const ignoreBounce = (): void => shielded.set(lastTouch);

function noteTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): false {
  lastTouch = { left: pageX - REACH, top: pageY - REACH };
  return false;
}

function Shield() {
  const spot = useCell(shielded);
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => shielded.set(undefined), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  return spot && <View collapsable={false} style={[styles.shield, spot]} />;
}

/** Must fill the window, since touches are placed in the window's coordinates. */
export function BounceShield({ children }: { children: ReactNode }) {
  return (
    <View onStartShouldSetResponderCapture={noteTouch} style={styles.fill}>
      {children}
      <Shield />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shield: { position: "absolute", width: 2 * REACH, height: 2 * REACH },
});
