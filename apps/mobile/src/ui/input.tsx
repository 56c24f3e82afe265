import { useBottomSheetInternal } from "@gorhom/bottom-sheet";
import type { ComponentRef, ComponentType, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { SheetTextInput } from "../platform";
import { fontSizes, fonts, MAX_FONT_SCALE, makeStyles, TOUCH_SIZE, useTheme } from "./theme";

export type InputHandle = ComponentRef<typeof TextInput>;

export interface InputProps extends TextInputProps {
  ref?: Ref<InputHandle>;
}

/** A bare text input. Inside a sheet it lifts the sheet above the keyboard. */
export function Input({ style, ...rest }: InputProps) {
  const { colours, dark } = useTheme();
  const styles = useStyles();
  const Native = (useBottomSheetInternal(true) ? SheetTextInput : TextInput) as ComponentType<InputProps>;
  return (
    <Native
      autoCorrect={false}
      // Without it, the number pads of iOS have no key that closes them.
      returnKeyType="done"
      keyboardAppearance={dark ? "dark" : "light"}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colours.muted}
      selectionColor={colours.accent}
      style={[styles.input, style]}
      {...rest}
    />
  );
}

const useStyles = makeStyles(({ colours }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    padding: 0,
    color: colours.text,
    fontFamily: fonts.regular,
    fontSize: fontSizes.price,
    fontVariant: ["tabular-nums"],
    outlineWidth: 0,
    outlineStyle: "solid",
  },
}));
