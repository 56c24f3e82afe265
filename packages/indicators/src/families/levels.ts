import { PRICE_SCALE } from "@pregao/core";
import { family, type OutputSpec, type Wording } from "../definition";
import type { Graph, Series } from "../graph";
import { formula, lag, minus, offset } from "../kernels/formulas";
import { extremes } from "../kernels/ranges";
import { bySession, currentSession, priorSession, startOf, vwap } from "../kernels/sessions";
import {
  BLUE,
  decimal,
  deviations,
  dots,
  GOLD,
  line,
  PINK,
  PURPLE,
  period,
  stairs,
  TEAL,
} from "./vocabulary";

const { overlay } = family("levels");

const HIGH: Wording = ["Máxima", "High"];
const LOW: Wording = ["Mínima", "Low"];

const PIVOT_OUTPUTS = {
  r3: stairs("sell", "R3"),
  r2: stairs("sell", "R2"),
  r1: stairs("sell", "R1"),
  pivot: stairs(GOLD, "P"),
  s1: stairs("buy", "S1"),
  s2: stairs("buy", "S2"),
  s3: stairs("buy", "S3"),
};

const BREAKOUT_PARAMS = { coefficient: decimal(0.14, ["Coeficiente", "Coefficient"], 0, 10) };

const settlement = (graph: Graph): Series => bySession(graph, graph.inputs.priorSettlement, PRICE_SCALE);

function pivotBasis(graph: Graph) {
  const { high, low, close } = priorSession(graph);
  const pivot = formula(graph, 0, (i) => (high.at(i) + low.at(i) + close.at(i)) / 3);
  return { high, low, close, pivot, range: minus(high, low) };
}

/** Three resistances and three supports, at fractions of `range` from `centre`. */
const ladder = (
  centre: Series,
  range: Series,
  [first, second, third]: readonly [number, number, number],
) => ({
  r3: offset(centre, range, third),
  r2: offset(centre, range, second),
  r1: offset(centre, range, first),
  s1: offset(centre, range, -first),
  s2: offset(centre, range, -second),
  s3: offset(centre, range, -third),
});

const periodVwap = (
  resetsEach: "day" | "week" | "month",
  naming: { code: string; name: Wording; abbreviation: Wording },
  output: OutputSpec,
) =>
  overlay({
    ...naming,
    outputs: { vwap: output },
    needs: ["volume"],
    build: (graph) => ({ vwap: vwap(graph, startOf(resetsEach, graph)).mean }),
  });

export const levels = [
  periodVwap("day", { code: "vwap", name: ["VWAP Diária", "Daily VWAP"], abbreviation: "VWAP" }, line(PINK)),
  periodVwap(
    "week",
    { code: "vwapweek", name: ["VWAP Semanal", "Weekly VWAP"], abbreviation: ["VWAP S", "VWAP W"] },
    line(PURPLE),
  ),
  periodVwap(
    "month",
    { code: "vwapmonth", name: ["VWAP Mensal", "Monthly VWAP"], abbreviation: "VWAP M" },
    line(TEAL),
  ),
  overlay({
    code: "avwap",
    name: ["VWAP Ancorada", "Anchored VWAP"],
    abbreviation: "AVWAP",
    outputs: { vwap: line(GOLD) },
    needs: ["volume", "anchor"],
    build: (graph) => {
      const { timeMs } = graph.bars;
      const { anchorMs = Infinity, hasOlderBars } = graph.inputs;
      const isFirstSinceAnchor = (i: number) =>
        timeMs.at(i) >= anchorMs &&
        (i > 0 ? timeMs.at(i - 1) < anchorMs : !hasOlderBars || timeMs.at(0) === anchorMs);
      return { vwap: vwap(graph, isFirstSinceAnchor).mean };
    },
  }),
  overlay({
    code: "vwapbands",
    name: ["Bandas de VWAP", "VWAP Bands"],
    abbreviation: ["Bandas VWAP", "VWAP Bands"],
    params: { deviations: deviations(1) },
    outputs: {
      upper2: line("muted", ["Superior 2", "Upper 2"]),
      upper1: line(BLUE, ["Superior 1", "Upper 1"]),
      vwap: line(PINK, "VWAP"),
      lower1: line(BLUE, ["Inferior 1", "Lower 1"]),
      lower2: line("muted", ["Inferior 2", "Lower 2"]),
    },
    fills: [{ between: ["upper1", "lower1"], color: BLUE }],
    needs: ["volume"],
    build: (graph, p) => {
      const { mean, deviation } = vwap(graph, startOf("day", graph));
      const band = (count: number) => offset(mean, deviation, count * p.deviations);
      return { upper2: band(2), upper1: band(1), vwap: mean, lower1: band(-1), lower2: band(-2) };
    },
  }),
  overlay({
    code: "settlement",
    name: ["Ajuste", "Prior Settlement"],
    abbreviation: ["Ajuste", "Settlement"],
    outputs: { settlement: stairs(GOLD) },
    needs: ["priorSettlement"],
    build: (graph) => ({ settlement: settlement(graph) }),
  }),
  overlay({
    code: "priorcote",
    name: "Prior Cote",
    abbreviation: "Prior Cote",
    aliases: ["Dia Anterior", "Previous Session"],
    outputs: {
      open: stairs(BLUE, ["Abertura", "Open"]),
      high: stairs("buy", HIGH),
      low: stairs("sell", LOW),
      close: stairs("muted", ["Fechamento", "Close"]),
      settlement: stairs(GOLD, ["Ajuste", "Settlement"]),
    },
    build: (graph) => ({ ...priorSession(graph), settlement: settlement(graph) }),
  }),
  overlay({
    code: "dayopen",
    name: ["Abertura do Dia", "Day's Open"],
    abbreviation: ["Abertura", "Open"],
    outputs: { open: stairs(BLUE) },
    build: currentSession,
  }),
  overlay({
    code: "dayrange",
    name: ["Máxima e Mínima do Dia", "Day's High and Low"],
    abbreviation: ["Máx/Mín", "High/Low"],
    outputs: { high: stairs("buy", HIGH), low: stairs("sell", LOW) },
    build: currentSession,
  }),
  overlay({
    code: "pivot",
    name: ["Pivot Clássico", "Classic Pivot Points"],
    abbreviation: "Pivot",
    aliases: ["Pivô"],
    outputs: PIVOT_OUTPUTS,
    build: (graph) => {
      const { high, low, pivot, range } = pivotBasis(graph);
      const r1 = offset(pivot, minus(pivot, low), 1);
      const s1 = offset(pivot, minus(pivot, high), 1);
      const [r2, s2] = [offset(pivot, range, 1), offset(pivot, range, -1)];
      return { r3: offset(r1, range, 1), r2, r1, pivot, s1, s2, s3: offset(s1, range, -1) };
    },
  }),
  overlay({
    code: "pivotfib",
    name: ["Pivot Fibonacci", "Fibonacci Pivot Points"],
    abbreviation: "Pivot Fib",
    outputs: PIVOT_OUTPUTS,
    build: (graph) => {
      const { pivot, range } = pivotBasis(graph);
      return { pivot, ...ladder(pivot, range, [0.382, 0.618, 1]) };
    },
  }),
  overlay({
    code: "camarilla",
    name: ["Pivot Camarilla", "Camarilla Pivot Points"],
    abbreviation: "Camarilla",
    outputs: { r4: stairs("sell", "R4"), ...PIVOT_OUTPUTS, s4: stairs("buy", "S4") },
    build: (graph) => {
      const { close, pivot, range } = pivotBasis(graph);
      const inner = ladder(close, range, [1.1 / 12, 1.1 / 6, 1.1 / 4]);
      return { r4: offset(close, range, 1.1 / 2), pivot, ...inner, s4: offset(close, range, -1.1 / 2) };
    },
  }),
  overlay({
    code: "furateto",
    name: ["Fura-Teto", "Ceiling Breakout"],
    abbreviation: "Fura-Teto",
    params: BREAKOUT_PARAMS,
    outputs: { ceiling: stairs("buy") },
    build: ({ bars: { high, low } }, p) => ({
      ceiling: lag(offset(high, minus(high, low), p.coefficient), 1),
    }),
  }),
  overlay({
    code: "furachao",
    name: ["Fura-Chão", "Floor Breakout"],
    abbreviation: "Fura-Chão",
    params: BREAKOUT_PARAMS,
    outputs: { floor: stairs("sell") },
    build: ({ bars: { high, low } }, p) => ({ floor: lag(offset(low, minus(high, low), -p.coefficient), 1) }),
  }),
  overlay({
    code: "swings",
    name: ["Detector de Topos e Fundos", "Swing Highs and Lows"],
    abbreviation: ["Topos e Fundos", "Swings"],
    aliases: ["Fractais", "Fractals"],
    params: { period: period(2) },
    outputs: { top: dots("sell", ["Topo", "Top"]), bottom: dots("buy", ["Fundo", "Bottom"]) },
    // A turn is known only `period` bars later, and is drawn back where it happened.
    shifts: (p) => ({ top: -p.period, bottom: -p.period }),
    build: (graph, p) => {
      const { highest, lowest } = extremes(graph.bars, p.period);
      const turns = (prices: Series, extreme: Series, side: number) =>
        formula(graph, 2 * p.period, (i) => {
          const price = prices.at(i - p.period);
          const beatsEarlier = side * price > side * extreme.at(i - p.period - 1);
          return beatsEarlier && side * price >= side * extreme.at(i) ? price : Number.NaN;
        });
      return { top: turns(graph.bars.high, highest, 1), bottom: turns(graph.bars.low, lowest, -1) };
    },
  }),
  overlay({
    code: "ptax",
    name: "PTAX",
    abbreviation: "PTAX",
    outputs: { ptax: stairs(TEAL) },
    needs: ["ptax"],
    build: (graph) => ({ ptax: bySession(graph, graph.inputs.ptax, PRICE_SCALE) }),
  }),
];
