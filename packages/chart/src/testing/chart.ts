import { type Bar, brasilia, MINUTE_MS } from "@pregao/core";
import { axisSteps, type Scene } from "..";
import { TOOLS } from "../ui/tools";

export const START_MS = brasilia.instant("2027-01-06", "10:00");

export const flatBar = (timeMs: number, price: number, qty = 1): Bar => ({
  ...{ timeMs, open: price, high: price, low: price, close: price },
  ...{ qty, buyQty: qty, sellQty: 0, tradeCount: 1, turnover: price * qty },
});

/** A seeded walk of one-minute bars on WIN's tick. */
export function walk(count: number): Bar[] {
  let seed = 7;
  const ticks = (most: number) => {
    seed = (seed * 16807) % 2147483647;
    return (seed % most) * 500;
  };
  let close = 18_000_000;
  return Array.from({ length: count }, (_, at) => {
    const open = close;
    close += ticks(21) - 5000;
    const range = { high: Math.max(open, close) + ticks(5), low: Math.min(open, close) - ticks(5) };
    return { ...flatBar(START_MS + at * MINUTE_MS, close, 100 + ticks(9)), open, ...range };
  });
}

export const scene = (change: Partial<Scene> = {}): Scene => ({
  ...{ width: 390, height: 522, pixelRatio: 1, qty: 2, style: "candles", intervalMs: MINUTE_MS },
  colors: {
    ...{ background: "#0B0E14", raised: "#1E2531", selected: "#2E394B", line: "#1F2632", text: "#EEF2F8" },
    ...{
      muted: "#97A3B6",
      buy: "#22C58B",
      sell: "#F7616F",
      accent: "#5B9BFF",
      warning: "#F5D04C",
      onFill: "#0B0E14",
    },
  },
  wording: {
    group: ".",
    point: ",",
    months: [..."JFMAMJJASOND"],
    magnitudes: [..."KMB"],
    ohlcv: [..."OHLCV"],
    bars: "bars",
  },
  terms: { tick: 500, decimals: 0, centavosPerPoint: 20 },
  ...{
    axisSteps: axisSteps(),
    studies: [],
    profile: null,
    footprints: {},
    drawings: [],
    selected: -1,
    tool: null,
    snaps: false,
  },
  ...{ lines: [], fills: [], last: null, countdown: "" },
  ...change,
});

/** Drawings of each tool in turn, anchored all over `bars`. */
export const drawingsOver = (bars: Bar[], count: number, tools = Object.keys(TOOLS)) =>
  Array.from({ length: count }, (_, at) => {
    const tool = tools[at % tools.length];
    const anchors = [7 * at, 11 * at + 5, 13 * at + 2].map((place) => bars[place % bars.length]);
    const points = anchors.slice(0, TOOLS[tool].anchorCount).map((bar) => ({ t: bar.timeMs, p: bar.close }));
    return { tool, points, text: "Topo" };
  });
