import { family } from "../definition";
import type { Graph, Series } from "../graph";
import { sma, sum } from "../kernels/averages";
import { bands, change, formula, lag, machine, map, offset, ratio } from "../kernels/formulas";
import { asPrices, atr, extremes, medianPrice, NOISE } from "../kernels/ranges";
import { BLUE, BUY, decimal, dots, line, multiplier, period, SELL, stairs } from "./vocabulary";

const { overlay } = family("trend");

const STEPPED_SIDES = { buy: stairs("buy", BUY), sell: stairs("sell", SELL) };

/**
 * Shows `floor` from a close above `ceiling` until a close below `floor`, and `ceiling` the rest of the time.
 * With a `firstSide` of 0, it shows neither before the first such close.
 */
function flipOnClose(graph: Graph, floor: Series, ceiling: Series, firstSide = 0) {
  const initial = { side: firstSide, buy: Number.NaN, sell: Number.NaN };
  return machine(graph, floor.start, ["buy", "sell"], initial, (state, i) => {
    const close = graph.bars.close.at(i);
    if (close > ceiling.at(i) + NOISE) state.side = 1;
    else if (close < floor.at(i) - NOISE) state.side = -1;
    state.buy = state.side > 0 ? floor.at(i) : Number.NaN;
    state.sell = state.side < 0 ? ceiling.at(i) : Number.NaN;
  });
}

/** Wilder's stop and reverse, with TA-Lib's choice of the first side. */
function parabolicSar(graph: Graph, increment: number, maximum: number): Series {
  const { high, low } = graph.bars;
  const firstRate = Math.min(increment, maximum);
  const initial = { side: 1, next: 0, extreme: 0, rate: firstRate, sar: 0 };
  /** The end of bar `i` that points to `side`. */
  const tip = (side: number, i: number) => (side > 0 ? high : low).at(i);
  /** A stop may not lie within this bar or the one before. */
  const behindBars = (stop: number, side: number, i: number) =>
    side * Math.min(side * stop, side * tip(-side, i), side * tip(-side, Math.max(i - 1, 1)));

  return machine(graph, 1, ["sar"], initial, (state, i) => {
    if (i === 1) {
      const fall = low.at(0) - low.at(1);
      state.side = fall > 0 && fall > high.at(1) - high.at(0) ? -1 : 1;
      state.next = tip(-state.side, 0);
      state.extreme = tip(state.side, 1);
    }
    state.sar = state.next;
    if (state.side * tip(-state.side, i) <= state.side * state.sar) {
      state.side = -state.side;
      state.sar = behindBars(state.extreme, state.side, i);
      state.extreme = tip(state.side, i);
      state.rate = firstRate;
    } else if (state.side * tip(state.side, i) > state.side * state.extreme) {
      state.extreme = tip(state.side, i);
      state.rate = Math.min(state.rate + increment, maximum);
    }
    state.next = behindBars(state.sar + state.rate * (state.extreme - state.sar), state.side, i);
  }).sar;
}

export const stops = [
  overlay({
    code: "hilo",
    name: "HiLo Activator",
    abbreviation: "HiLo",
    params: { period: period(3) },
    outputs: STEPPED_SIDES,
    build: (graph, p) =>
      flipOnClose(graph, lag(sma(graph.bars.low, p.period), 1), lag(sma(graph.bars.high, p.period), 1)),
  }),
  overlay({
    code: "sar",
    name: ["SAR Parabólico", "Parabolic SAR"],
    abbreviation: "SAR",
    aliases: ["PSAR"],
    params: {
      acceleration: decimal(0.02, ["Aceleração", "Acceleration"], 0.001, 1),
      maximum: decimal(0.2, ["Limite", "Maximum"], 0.001, 2),
    },
    outputs: { sar: dots(BLUE) },
    build: (graph, p) => ({ sar: parabolicSar(graph, p.acceleration, p.maximum) }),
  }),
  overlay({
    code: "atrstop",
    name: ["Stop ATR", "ATR Trailing Stop"],
    abbreviation: ["Stop ATR", "ATR Stop"],
    params: { period: period(20), multiplier: multiplier(2) },
    outputs: STEPPED_SIDES,
    build: (graph, p) => {
      const { close } = graph.bars;
      const { upper, lower } = bands(close, atr(graph, p.period), p.multiplier);
      return machine(
        graph,
        upper.start,
        ["buy", "sell"],
        { buy: -Infinity, sell: Number.NaN },
        (state, i) => {
          const wasRising = Number.isNaN(state.sell);
          const isRising = wasRising ? close.at(i) >= state.buy : close.at(i) > state.sell;
          state.buy = isRising ? Math.max(lower.at(i), wasRising ? state.buy : -Infinity) : Number.NaN;
          state.sell = isRising ? Number.NaN : Math.min(upper.at(i), wasRising ? Infinity : state.sell);
        },
      );
    },
  }),
  overlay({
    code: "safezone",
    name: ["Stop SafeZone", "SafeZone Stop"],
    abbreviation: "SafeZone",
    params: { period: period(10), multiplier: multiplier(2), hold: period(3, ["Retenção", "Hold"]) },
    outputs: STEPPED_SIDES,
    build: ({ bars }, p) => {
      const beyond = (edge: Series, side: number) => {
        const breach = map(change(edge), (move) => Math.max(side * move, 0));
        const meanBreach = ratio(sum(breach, p.period), sum(map(breach, Math.sign), p.period));
        return extremes(asPrices(lag(offset(edge, meanBreach, side * p.multiplier), 1)), p.hold);
      };
      return { buy: beyond(bars.low, -1).highest, sell: beyond(bars.high, 1).lowest };
    },
  }),
  overlay({
    code: "supertrend",
    name: "SuperTrend",
    abbreviation: "SuperTrend",
    params: { period: period(10), multiplier: multiplier(3) },
    outputs: { buy: line("buy", BUY), sell: line("sell", SELL) },
    build: (graph, p) => {
      const { close } = graph.bars;
      const { upper, lower } = bands(medianPrice(graph), atr(graph, p.period), p.multiplier);
      const floor = formula(graph, lower.start, (i, held) =>
        close.at(i - 1) >= held ? Math.max(held, lower.at(i)) : lower.at(i),
      );
      const ceiling = formula(graph, upper.start, (i, held) =>
        close.at(i - 1) <= held ? Math.min(held, upper.at(i)) : upper.at(i),
      );
      return flipOnClose(graph, floor, ceiling, -1);
    },
  }),
  overlay({
    code: "chandelier",
    name: ["Saída Chandelier", "Chandelier Exit"],
    abbreviation: "Chandelier",
    params: { period: period(22), multiplier: multiplier(3) },
    outputs: STEPPED_SIDES,
    build: (graph, p) => {
      const { highest, lowest } = extremes(graph.bars, p.period);
      const range = atr(graph, p.period);
      return { buy: offset(highest, range, -p.multiplier), sell: offset(lowest, range, p.multiplier) };
    },
  }),
];
