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
  accent: "#6BA6FF",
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
  /** The same, for what lies on a sheet: its grounds are one step up, so that a field or a chip still shows. */
  lifted?: Theme;
}

function themeOf(isDark: boolean, colours: Palette): Theme {
  const lifted = { ...colours, background: colours.surface, surface: colours.raised, line: colours.selected };
  return { dark: isDark, colours, lifted: { dark: isDark, colours: lifted } };
}

export const themes = {
  dark: {
    standard: themeOf(true, dark),
    colourBlind: themeOf(true, { ...dark, buy: "#56B4E9", sell: "#FF7A4D" }),
  },
  light: {
    standard: themeOf(false, light),
    colourBlind: themeOf(false, { ...light, buy: "#005E94", sell: "#A83C00" }),
  },
};
