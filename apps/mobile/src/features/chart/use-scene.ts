import { axisSteps, type Scene } from "@pregao/chart";
import { type Instrument, MINUTE_MS, minutesIn } from "@pregao/core";
import type { ChartContent } from "@pregao/protocol";
import { useEffect, useMemo } from "react";
import { PixelRatio } from "react-native";
import { useTexts } from "../../i18n";
import { useConnection } from "../../session";
import { useTheme } from "../../ui";
import type { ChartPort } from "./data/chart-port";
import type { Drawings } from "./drawings/use-drawings";
import { texts } from "./texts";

const AXIS_STEPS = axisSteps();
const STYLES = { candle: "candles", heikin_ashi: "candles", line: "line", renko: "bricks" } as const;
/** These reach the chart from the market and the account, without React. */
const LIVE_FIELDS = {
  studies: [],
  profile: null,
  footprints: {},
  lines: [],
  fills: [],
  last: null,
  countdown: "",
};

interface SceneSources {
  instrument: Instrument;
  layout: ChartContent;
  drawings: Drawings;
  qty: number;
  size: { width: number; height: number };
}

/** Sends the chart what React knows whenever it changes, and answers a whole scene to start a chart with. */
export function useScene(port: ChartPort | undefined, sources: SceneSources): Scene {
  const { instrument, layout, qty, size } = sources;
  const { tick, decimals, centavosPerPoint } = instrument;
  const { selected, tool, snaps } = sources.drawings;
  const { drawings, chartType, timeframe } = layout;
  const t = useTexts(texts);
  const { colours } = useTheme();
  const isInferred = useConnection().source?.aggressor === "inferred";

  const setting = useMemo(
    () => ({
      ...size,
      pixelRatio: PixelRatio.get(),
      colors: colours,
      wording: {
        group: t("canvas.group"),
        point: t("canvas.point"),
        months: t("canvas.months").split(","),
        magnitudes: t("canvas.magnitudes").split(","),
        ohlcv: t("canvas.ohlcv").split(","),
        bars: t("canvas.bars"),
        estimated: t("canvas.estimated"),
        inferred: isInferred ? t("canvas.inferred") : "",
      },
      terms: { tick, decimals, centavosPerPoint },
      style: STYLES[chartType],
      intervalMs: minutesIn(timeframe) * MINUTE_MS,
      axisSteps: AXIS_STEPS,
    }),
    [size, colours, t, isInferred, tick, decimals, centavosPerPoint, chartType, timeframe],
  );
  useEffect(() => port?.change(setting), [port, setting]);
  // Apart, so that choosing a tool does not send back an older list than the one the chart has just drawn.
  useEffect(() => port?.change({ drawings }), [port, drawings]);
  useEffect(() => port?.change({ selected, tool, snaps, qty }), [port, selected, tool, snaps, qty]);

  return { ...LIVE_FIELDS, ...setting, drawings, selected, tool, snaps, qty };
}
