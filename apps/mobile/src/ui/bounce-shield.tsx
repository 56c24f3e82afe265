import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

/** Longer than the gap in a double tap, and shorter than reading a question takes. */
const SHIELD_MS = 300;

/** Swallows touches for a moment after it is mounted, so that a double tap cannot hit what the first revealed. */
export function BounceShield() {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), SHIELD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp && <View collapsable={false} style={styles.shield} />;
}

// A question's buttons and the trading bar both lie within this height of the bottom edge.
const styles = StyleSheet.create({
  shield: { position: "absolute", left: 0, right: 0, bottom: 0, height: 160 },
});
