import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from "react-native";
import { type Colour, fontSizes, fonts, MAX_FONT_SCALE, useTheme } from "./theme";

interface TextProps extends NativeTextProps {
  size?: keyof typeof fontSizes;
  weight?: keyof typeof fonts;
  colour?: Colour;
  align?: TextStyle["textAlign"];
}

const tabular: TextStyle["fontVariant"] = ["tabular-nums"];

export function Text({
  size = "body",
  weight = "regular",
  colour = "text",
  align,
  style,
  ...rest
}: TextProps) {
  const { colours } = useTheme();
  const type: TextStyle = {
    color: colours[colour],
    fontFamily: fonts[weight],
    fontSize: fontSizes[size],
    fontVariant: tabular,
    textAlign: align,
  };
  return <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[type, style]} {...rest} />;
}
