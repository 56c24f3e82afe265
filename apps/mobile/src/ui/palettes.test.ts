import { themes } from "./palettes";

const channels = (hex: string) => hex.match(/\w\w/g).map((pair) => Number.parseInt(pair, 16) / 255);

/** WCAG 2's relative luminance and contrast ratio. */
function contrast(...colours: number[][]) {
  const luminances = colours.map((colour) => {
    const [red, green, blue] = colour.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
  });
  return Math.max(...luminances) / Math.min(...luminances);
}

const INKS = ["text", "muted", "buy", "sell", "accent", "warning"];

/** A ground, its opacity over the background, and what is written on it. */
const GROUNDS = [
  ["background", 1, INKS],
  ["surface", 1, INKS],
  ["raised", 1, INKS],
  ["selected", 1, ["text", "muted", "accent"]],
  ["simulator", 1, ["onSimulator"]],
  ...["buy", "sell", "accent", "warning"].map((fill) => [fill, 1, ["onFill"]]),
  ...["buy", "sell", "muted"].map((side) => [side, 0.12, [side, "text", "muted"]]),
  ...["buy", "sell"].map((side) => [side, 0.34, ["text"]]),
];

describe.each(["dark", "light"])("in the %s theme", (scheme) => {
  test.each(["standard", "colourBlind"])(
    "%s text has a contrast of 4.5 on each of its grounds",
    (palette) => {
      const { colours } = themes[scheme][palette];
      const under = channels(colours.background);
      const faint = GROUNDS.flatMap(([ground, opacity, inks]) => {
        const seen = channels(colours[ground]).map((c, at) => c * opacity + under[at] * (1 - opacity));
        return inks
          .map((ink) => ({ ink, ground, ratio: contrast(channels(colours[ink]), seen) }))
          .filter(({ ratio }) => !(ratio >= 4.5));
      });
      expect(faint).toEqual([]);
    },
  );
});
