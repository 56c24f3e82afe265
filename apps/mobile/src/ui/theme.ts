import { Cell } from "@pregao/client";
import { createContext, use } from "react";
import {
  Dimensions,
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  useColorScheme,
  type ViewStyle,
} from "react-native";
import { useCell } from "../state/cell";
import { type Colour, type Theme, themes } from "./palettes";

export type { Colour, Theme };

export const fonts = { regular: "Inter_400Regular", semibold: "Inter_600SemiBold", bold: "Inter_700Bold" };
export const fontSizes = { title: 22, price: 16, body: 14, table: 12, label: 11 };
export const radii = { control: 10, sheet: 16 };
export const margins = { list: 16, instrument: 10 };
export const TOUCH_SIZE = 44;
export const HEADER_HEIGHT = 52;
/** The line under the header that names the mode. */
export const STRIP_HEIGHT = 24;
export const COLUMN_WIDTH = 560;
const { width, height } = Dimensions.get("screen");
/** Tables and buttons follow the phone's text size as far as their columns allow: 1.16 at 360 points, and 1.3 at most. */
export const MAX_FONT_SCALE = Math.max(1, Math.min(1.3, Math.min(width, height) / 310));

interface Appearance {
  scheme: "dark" | "light" | "system";
  colourBlind: boolean;
}

const appearance = new Cell<Appearance>({ scheme: "dark", colourBlind: false });

export const setAppearance = (next: Appearance): void => appearance.set(next);

/** Only the root listens to the setting and the device. Everything under it reads `ThemeContext`. */
export function useChosenTheme(): Theme {
  const { scheme, colourBlind } = useCell(appearance);
  const deviceScheme = useColorScheme() === "light" ? "light" : "dark";
  return themes[scheme === "system" ? deviceScheme : scheme][colourBlind ? "colourBlind" : "standard"];
}

export const ThemeContext = createContext<Theme>(themes.dark.standard);

export const useTheme = (): Theme => use(ThemeContext);

/** Returns a hook. The styles are built once for each theme, however many components use them. */
export function makeStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const built = new Map<Theme, Styles>();
  const stylesFor = (theme: Theme): Styles => {
    let styles = built.get(theme);
    if (!styles) {
      styles = StyleSheet.create(build(theme)) as Styles;
      built.set(theme, styles);
    }
    return styles;
  };
  return () => stylesFor(useTheme());
}

/** A palette colour at an opacity from 0 to 1. */
export const tint = (colour: string, opacity: number): string =>
  colour +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, "0");

/** The colour of a gain, a loss or neither. */
export const signColour = (value: number): Colour => (value > 0 ? "buy" : value < 0 ? "sell" : "muted");
