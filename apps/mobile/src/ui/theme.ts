import { Cell } from "@pregao/client";
import { type ImageStyle, StyleSheet, type TextStyle, useColorScheme, type ViewStyle } from "react-native";
import { useCell } from "../state/cell";

const dark = {
  background: "#0B0E14",
  surface: "#151A23",
  raised: "#1E2531",
  selected: "#2E394B",
  line: "#1F2632",
  text: "#EEF2F8",
  muted: "#97A3B6",
  buy: "#22C58B",
  sell: "#F7616F",
  accent: "#5B9BFF",
  warning: "#F5D04C",
  simulator: "#FF9F1C",
  /** Text on a buy, sell, accent or warning ground. */
  onFill: "#0B0E14",
  onSimulator: "#0B0E14",
};

export type Colour = keyof typeof dark;
type Palette = Record<Colour, string>;

const light: Palette = {
  ...dark,
  background: "#FFFFFF",
  surface: "#F2F4F8",
  raised: "#E6EAF1",
  selected: "#D3DAE6",
  line: "#E0E4EB",
  text: "#10151D",
  muted: "#525E70",
  buy: "#06704C",
  sell: "#BD2334",
  accent: "#1659C7",
  warning: "#735A00",
  onFill: "#FFFFFF",
};

export interface Theme {
  dark: boolean;
  colours: Palette;
}

const themes = {
  dark: {
    standard: { dark: true, colours: dark },
    colourBlind: { dark: true, colours: { ...dark, buy: "#56B4E9", sell: "#FF7A4D" } },
  },
  light: {
    standard: { dark: false, colours: light },
    colourBlind: { dark: false, colours: { ...light, buy: "#005E94", sell: "#A83C00" } },
  },
} satisfies Record<string, Record<string, Theme>>;

export const fonts = { regular: "Inter_400Regular", semibold: "Inter_600SemiBold", bold: "Inter_700Bold" };
export const fontSizes = { title: 22, price: 16, body: 14, table: 12, label: 11 };
export const radii = { control: 10, sheet: 16 };
export const margins = { list: 16, instrument: 10 };
export const TOUCH_SIZE = 44;
export const COLUMN_WIDTH = 560;
/** Tables have fixed row heights, which text enlarged beyond this would overflow. */
export const MAX_FONT_SCALE = 1.3;

interface Appearance {
  scheme: "dark" | "light" | "system";
  colourBlind: boolean;
}

const appearance = new Cell<Appearance>({ scheme: "dark", colourBlind: false });

export const setAppearance = (next: Appearance): void => appearance.set(next);

export function useTheme(): Theme {
  const { scheme, colourBlind } = useCell(appearance);
  const deviceScheme = useColorScheme() === "light" ? "light" : "dark";
  return themes[scheme === "system" ? deviceScheme : scheme][colourBlind ? "colourBlind" : "standard"];
}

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
