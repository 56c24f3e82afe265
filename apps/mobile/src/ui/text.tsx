import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  type TextStyle,
} from "react-native";
import { type Colour, fontSizes, fonts, MAX_FONT_SCALE, makeStyles } from "./theme";

interface TextProps extends NativeTextProps {
  size?: keyof typeof fontSizes;
  weight?: keyof typeof fonts;
  colour?: Colour;
  align?: keyof typeof alignments;
}

const styleEach = <Name extends string, Value>(
  values: Record<Name, Value>,
  style: (value: Value) => TextStyle,
) =>
  Object.fromEntries(Object.entries<Value>(values).map(([name, value]) => [name, style(value)])) as Record<
    Name,
    TextStyle
  >;

// Every variant is built once, since a ladder draws hundreds of these a second.
const sizes = StyleSheet.create(styleEach(fontSizes, (fontSize) => ({ fontSize })));
const weights = StyleSheet.create(
  styleEach(fonts, (fontFamily) => ({ fontFamily, fontVariant: ["tabular-nums"] })),
);
const alignments = StyleSheet.create({
  left: { textAlign: "left" },
  center: { textAlign: "center" },
  right: { textAlign: "right" },
});
const useInks = makeStyles(({ colours }) => styleEach(colours, (color) => ({ color })));

export function Text({
  size = "body",
  weight = "regular",
  colour = "text",
  align,
  style,
  ...rest
}: TextProps) {
  const type = [useInks()[colour], sizes[size], weights[weight], align && alignments[align], style];
  return <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={type} {...rest} />;
}
