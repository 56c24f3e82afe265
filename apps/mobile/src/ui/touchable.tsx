import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button to screen readers, dimmed while pressed or disabled. */
export function Touchable({ style, disabled, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  base: { userSelect: "none" },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
