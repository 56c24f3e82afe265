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
  /** Sentences that may wrap: they follow the phone's text size further than figures in a table can. */
  prose?: boolean;
  align?: keyof typeof alignments;
}

const MAX_PROSE_SCALE = 2;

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
const weights = StyleSheet.create(styleEach(fonts, (fontFamily) => ({ fontFamily })));
const leadings = StyleSheet.create(styleEach(fontSizes, (size) => ({ lineHeight: Math.round(size * 1.35) })));
const figures = StyleSheet.create({ tabular: { fontVariant: ["tabular-nums"] } });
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
  prose,
  style,
  ...rest
}: TextProps) {
  const type = [
    useInks()[colour],
    sizes[size],
    weights[weight],
    prose ? leadings[size] : figures.tabular,
    align && alignments[align],
    style,
  ];
  return (
    <NativeText maxFontSizeMultiplier={prose ? MAX_PROSE_SCALE : MAX_FONT_SCALE} style={type} {...rest} />
  );
}
