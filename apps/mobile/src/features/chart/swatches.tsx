import { StyleSheet, View } from "react-native";
import { useTexts } from "../../i18n";
import { Text, TOUCH_SIZE, Touchable, useTheme } from "../../ui";
import { texts } from "./texts";

/** These read on both the dark and the light ground. */
export const SWATCHES = {
  blue: "#4C8DF6",
  yellow: "#D9A514",
  purple: "#A678F0",
  teal: "#14A8B8",
  green: "#1FA971",
  red: "#EE5566",
  grey: "#8792A4",
};

interface SwatchesProps {
  label: string;
  value: string | undefined;
  onChange(color: string): void;
}

export function Swatches({ label, value, onChange }: SwatchesProps) {
  const t = useTexts(texts);
  const { colours } = useTheme();
  return (
    <View role="radiogroup" aria-label={label}>
      <Text size="table" colour="muted">
        {label}
      </Text>
      <View style={styles.row}>
        {Object.entries(SWATCHES).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`colours.${name as keyof typeof SWATCHES}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.target}
          >
            <View
              style={[
                styles.swatch,
                { backgroundColor: color, borderColor: color === value ? colours.text : color },
              ]}
            />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-between" },
  target: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  swatch: { width: 28, height: 28, borderRadius: 14, borderWidth: 3 },
});
