import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Text } from "./text";

interface LabelledProps {
  /** Without one, only the children are drawn. */
  label?: string;
  /** At the end of the label's line, where it can come and go without moving anything. */
  aside?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A control under its name. */
export function Labelled({ label, aside, style, children }: LabelledProps) {
  return (
    <View style={[styles.stack, style]}>
      {label !== undefined && (
        <View style={styles.line}>
          <Text size="table" colour="muted" style={styles.label}>
            {label}
          </Text>
          {aside ? (
            <Text size="table" colour="muted">
              {aside}
            </Text>
          ) : null}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 4 },
  line: { flexDirection: "row", gap: 8 },
  label: { flex: 1 },
});
