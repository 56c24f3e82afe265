import { useState } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { useTexts } from "../i18n";
import { IconButton } from "./button";
import { Input } from "./input";
import { texts } from "./texts";
import { fonts, MAX_FONT_SCALE, makeStyles, radii } from "./theme";

/** Font size times digits that the narrowest stepper holds. A quantity is shrunk to fit, and never cut short. */
const FITTING_POINTS = 66;

interface StepperProps {
  label: string;
  value: number;
  onChange(value: number): void;
  step?: number;
  /** Defaults to one step. */
  min?: number;
  max?: number;
  disabled?: boolean;
  onTypingChange?(isTyping: boolean): void;
  style?: StyleProp<ViewStyle>;
}

/** A whole number that is stepped or typed. Typing reports at once, so what shows is what a button sends. */
export function Stepper(props: StepperProps) {
  const { label, value, onChange, step = 1, min = step, max = 9_999_999, disabled, style } = props;
  const t = useTexts(texts);
  const styles = useStyles();
  const [emptied, setEmptied] = useState(false);
  const digits = String(value).length;
  const clamp = (next: number) => Math.min(max, Math.max(min, next));

  function stepTo(steps: number) {
    setEmptied(false);
    onChange(clamp(steps * step));
  }

  function type(text: string) {
    const typed = text.replace(/\D/g, "");
    setEmptied(typed === "");
    onChange(typed === "" ? min : Math.min(max, Number(typed)));
  }

  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon="minus"
        label={t("decrease", { label })}
        disabled={disabled || value <= min}
        onPress={() => stepTo(Math.ceil(value / step) - 1)}
      />
      <Input
        aria-label={label}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        readOnly={disabled}
        value={emptied ? "" : String(value)}
        placeholder={String(value)}
        onChangeText={type}
        onFocus={() => props.onTypingChange?.(true)}
        onBlur={() => {
          props.onTypingChange?.(false);
          setEmptied(false);
          if (value < min) onChange(min);
        }}
        maxFontSizeMultiplier={digits > 3 ? 1 : MAX_FONT_SCALE}
        style={[styles.value, digits > 4 && { fontSize: Math.floor(FITTING_POINTS / digits) }]}
      />
      <IconButton
        icon="plus"
        label={t("increase", { label })}
        disabled={disabled || value >= max}
        onPress={() => stepTo(Math.floor(value / step) + 1)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.control,
    backgroundColor: colours.raised,
  },
  value: { width: 48, textAlign: "center", fontFamily: fonts.bold },
}));
