import { addDays, DAY_MS, type IsoDate } from "@pregao/core";
import type { Graph, Series } from "../graph";
import { formula, machine } from "./formulas";
import { typicalPrice } from "./ranges";

const { NaN: NONE } = Number;

/** Whether a bar is the first of its stretch of time. What accumulates from there is NaN before the first. */
export type Boundary = (index: number) => boolean;

/** 1970-01-01 was a Thursday, and weeks start on Monday. */
const PERIOD_OF_DAY = {
  day: (day: number) => day,
  week: (day: number) => Math.floor((day + 3) / 7),
  month: (day: number) => day - new Date(day * DAY_MS).getUTCDate(),
};

export function startOf(period: keyof typeof PERIOD_OF_DAY, { bars, inputs }: Graph): Boundary {
  const periodOf = PERIOD_OF_DAY[period];
  return (i) => {
    if (i === 0) return !inputs.hasOlderBars;
    const days = bars.day.values;
    const today = days[i] as number;
    const before = days[i - 1] as number;
    return today !== before && periodOf(today) !== periodOf(before);
  };
}

/** A running total that starts again each session. */
export function sessionTotal(graph: Graph, amountAt: (index: number) => number): Series {
  const opensSession = startOf("day", graph);
  return formula(graph, 0, (i, total) => (opensSession(i) ? 0 : total) + amountAt(i));
}

/** The session's prices so far. */
export function currentSession(graph: Graph) {
  const { open, high, low } = graph.bars;
  const opensSession = startOf("day", graph);
  return {
    open: formula(graph, 0, (i, first) => (opensSession(i) ? open.at(i) : first)),
    high: formula(graph, 0, (i, top) => (opensSession(i) ? high.at(i) : Math.max(top, high.at(i)))),
    low: formula(graph, 0, (i, bottom) => (opensSession(i) ? low.at(i) : Math.min(bottom, low.at(i)))),
  };
}

/** The previous session's prices, which are NaN throughout the first one. */
export function priorSession(graph: Graph) {
  const opensSession = startOf("day", graph);
  const carried = (source: Series) =>
    formula(graph, 0, (i, held) => (opensSession(i) ? source.at(i - 1) : held));
  const { open, high, low } = currentSession(graph);
  return { open: carried(open), high: carried(high), low: carried(low), close: carried(graph.bars.close) };
}

/** The figure given for each bar's session, divided by `scale`. */
export function bySession(
  graph: Graph,
  figures: ReadonlyMap<IsoDate, number> | undefined,
  scale: number,
): Series {
  const opensSession = startOf("day", graph);
  return machine(graph, 0, ["figure"], { date: "", figure: NONE }, (state, i) => {
    if (i === 0 || opensSession(i)) state.date = addDays("1970-01-01", graph.bars.day.at(i));
    state.figure = (figures?.get(state.date) ?? NONE) / scale;
  }).figure;
}

/**
 * The volume-weighted mean price since the latest boundary, and the weighted deviation of the bars around it.
 * A bar counts at its own exact mean price, or at its typical price where the source gives no turnover.
 */
export function vwap(graph: Graph, restartsAt: Boundary) {
  const { qty, turnover } = graph.bars;
  const typical = typicalPrice(graph);
  const initial = { qty: NONE, squares: 0, mean: NONE, deviation: NONE };
  return machine(graph, 0, ["mean", "deviation"], { ...initial }, (state, i) => {
    if (restartsAt(i)) Object.assign(state, initial, { qty: 0 });
    const weight = qty.at(i);
    if (weight === 0) return;
    const price = turnover.at(i) > 0 ? turnover.at(i) / weight : typical.at(i);
    const before = state.qty === 0 ? price : state.mean;
    state.qty += weight;
    state.mean = before + ((price - before) * weight) / state.qty;
    state.squares += weight * (price - before) * (price - state.mean);
    state.deviation = Math.sqrt(state.squares / state.qty);
  });
}
