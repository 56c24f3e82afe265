import type { IndicatorColor, RunningIndicator } from "@pregao/indicators";
import { legible } from "../ui/labels";
import type { Palette, Plot, Study } from "../ui/scene";

export interface StudyLook extends Pick<Study, "title" | "note"> {
  /** By output key, the colours that the user chose. */
  colors?: Readonly<Record<string, string>>;
  placement?: "price" | "pane";
}

const resolveColor = (color: IndicatorColor, palette: Palette): string =>
  color.startsWith("#") ? legible(color, palette.background) : palette[color as keyof Palette];

/** How to draw a series' indicators, whose outputs are its patches' `values` in the same order. */
export function describeStudies(
  indicators: readonly RunningIndicator[],
  palette: Palette,
  lookOf: (indicator: RunningIndicator, place: number) => StudyLook,
): Study[] {
  let column = 0;
  return indicators.map((indicator, place) => {
    const { outputs, fills, guides, placement } = indicator.definition;
    const look = lookOf(indicator, place);
    const plots = outputs.map(({ key, style, color, colorBy }, output): Plot => {
      const chosen = look.colors?.[key];
      return {
        column: column++,
        style,
        color: chosen ? legible(chosen, palette.background) : resolveColor(color, palette),
        colorBy: chosen ? undefined : colorBy,
        shift: indicator.shifts[output] ?? 0,
      };
    });
    const plotOf = (key: string) => plots[outputs.findIndex((output) => output.key === key)] as Plot;
    return {
      title: look.title,
      note: look.note,
      isOverlay: (look.placement ?? placement) === "price",
      plots,
      guides: [...guides],
      fills: fills.map(({ between, color, belowColor = color }) => ({
        first: plotOf(between[0]),
        second: plotOf(between[1]),
        color: resolveColor(color, palette),
        belowColor: resolveColor(belowColor, palette),
      })),
    };
  });
}
