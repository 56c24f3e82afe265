import { StyleSheet, View } from "react-native";
import { Text } from "./text";
import type { Colour } from "./theme";

interface FigureProps {
  label: string;
  value: string;
  colour?: Colour;
  testID?: string;
}

/** A number under its label. Several in a row share its width. */
export function Figure({ label, value, colour, testID }: FigureProps) {
  return (
    <View style={styles.figure}>
      <Text size="label" colour="muted" numberOfLines={1}>
        {label}
      </Text>
      <Text testID={testID} weight="bold" colour={colour} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { flex: 1, gap: 1 } });
