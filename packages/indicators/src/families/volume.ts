import { family } from "../definition";
import type { Graph, Series } from "../graph";
import { ema, emaFromFirst, sma, sum, wma } from "../kernels/averages";
import {
  change,
  cumulative,
  divide,
  formula,
  machine,
  map,
  minus,
  percentChange,
  ratio,
  startingAt,
  times,
  zip,
} from "../kernels/formulas";
import { sessionProfile } from "../kernels/profile";
import { medianPrice, NOISE, typicalPrice } from "../kernels/ranges";
import {
  BLUE,
  candleHistogram,
  decimal,
  FALLING,
  fast,
  GOLD,
  histogram,
  line,
  PINK,
  PURPLE,
  period,
  RISING,
  SIGNAL_LINE,
  signal,
  slow,
  span,
  stairs,
  TEAL,
} from "./vocabulary";

const { overlay, pane } = family("volume");

/** A zero beside a traded quantity means that the source did not say. */
const reported = (figure: number, qty: number): number => (figure === 0 && qty > 0 ? Number.NaN : figure);

/** Quantity times where the close lies in the bar, from -1 at the low to 1 at the high. */
function moneyFlow(graph: Graph): Series {
  const { high, low, close, qty } = graph.bars;
  return formula(
    graph,
    0,
    (i) => qty.at(i) * divide(2 * close.at(i) - low.at(i) - high.at(i), high.at(i) - low.at(i)),
  );
}

function onBalanceVolume(graph: Graph): Series {
  const { close, qty } = graph.bars;
  return formula(graph, 0, (i, balance) =>
    i === 0 ? qty.at(0) : balance + Math.sign(close.at(i) - close.at(i - 1)) * qty.at(i),
  );
}

/** Klinger's volume force: quantity, signed by the trend and scaled by the bar's share of the trend's range. */
function volumeForce(graph: Graph): Series {
  const { high, low, qty } = graph.bars;
  const move = change(typicalPrice(graph));
  const range = minus(high, low);
  return machine(graph, 1, ["force"], { side: 0, trendRange: 0, force: 0 }, (state, i) => {
    const side = Math.abs(move.at(i)) > NOISE ? Math.sign(move.at(i)) : state.side;
    if (side !== state.side) state.trendRange = range.at(i - 1);
    state.side = side;
    state.trendRange += range.at(i);
    state.force = 100 * side * qty.at(i) * Math.abs(2 * divide(range.at(i), state.trendRange) - 1);
  }).force;
}

const emaGap = (source: Series, periods: { fast: number; slow: number }): Series =>
  minus(emaFromFirst(source, periods.fast), emaFromFirst(source, periods.slow));

export const volume = [
  pane({
    code: "volume",
    name: ["Volume em Quantidade", "Volume"],
    abbreviation: "Volume",
    outputs: { volume: candleHistogram() },
    needs: ["volume"],
    build: ({ bars }) => ({ volume: bars.qty }),
  }),
  pane({
    code: "turnover",
    name: ["Volume Financeiro", "Turnover"],
    abbreviation: "Volume R$",
    outputs: { turnover: candleHistogram() },
    needs: ["turnover"],
    build: ({ bars, inputs }) => ({
      turnover: zip(
        bars.turnover,
        bars.qty,
        (points, qty) => reported(points, qty) * (inputs.reaisPerPoint ?? 1),
      ),
    }),
  }),
  pane({
    code: "trades",
    name: ["Número de Negócios", "Number of Trades"],
    abbreviation: ["Negócios", "Trades"],
    outputs: { trades: candleHistogram() },
    needs: ["tradeCount"],
    build: ({ bars }) => ({ trades: zip(bars.tradeCount, bars.qty, reported) }),
  }),
  pane({
    code: "obv",
    name: ["Saldo de Volume", "On-Balance Volume"],
    abbreviation: "OBV",
    outputs: { obv: line() },
    needs: ["volume"],
    build: (graph) => ({ obv: onBalanceVolume(graph) }),
  }),
  pane({
    code: "obvwma",
    name: ["OBV Ponderado (Média Ponderada do OBV)", "Weighted Average of OBV"],
    abbreviation: ["OBV Ponderado", "OBV WMA"],
    params: { period: period(10) },
    outputs: { obvwma: line(GOLD) },
    needs: ["volume"],
    build: (graph, p) => ({ obvwma: wma(onBalanceVolume(graph), p.period) }),
  }),
  pane({
    code: "ad",
    name: ["Acumulação/Distribuição", "Accumulation/Distribution"],
    abbreviation: "A/D",
    outputs: { ad: line(TEAL) },
    needs: ["volume"],
    build: (graph) => ({ ad: cumulative(moneyFlow(graph)) }),
  }),
  pane({
    code: "wad",
    name: ["Acumulação/Distribuição Williams", "Williams Accumulation/Distribution"],
    abbreviation: "A/D Williams",
    outputs: { wad: line(PURPLE) },
    build: (graph) => {
      const { high, low, close } = graph.bars;
      const gain = formula(graph, 1, (i) => {
        const before = close.at(i - 1);
        if (close.at(i) === before) return 0;
        return (
          close.at(i) - (close.at(i) > before ? Math.min(before, low.at(i)) : Math.max(before, high.at(i)))
        );
      });
      return { wad: cumulative(gain) };
    },
  }),
  pane({
    code: "cmf",
    name: "Chaikin Money Flow",
    abbreviation: "CMF",
    aliases: ["Fluxo de Dinheiro de Chaikin"],
    params: { period: period(21) },
    outputs: { cmf: line(TEAL) },
    guides: [0],
    needs: ["volume"],
    build: (graph, p) => ({ cmf: ratio(sum(moneyFlow(graph), p.period), sum(graph.bars.qty, p.period)) }),
  }),
  pane({
    code: "adosc",
    name: ["Oscilador Chaikin", "Chaikin Oscillator"],
    abbreviation: "Chaikin Osc",
    params: { fast: fast(3), slow: slow(10) },
    outputs: { adosc: line(PINK) },
    guides: [0],
    needs: ["volume"],
    build: (graph, p) => ({
      adosc: startingAt(emaGap(cumulative(moneyFlow(graph)), p), Math.max(p.fast, p.slow) - 1),
    }),
  }),
  pane({
    code: "mfi",
    name: ["Índice de Fluxo de Dinheiro", "Money Flow Index"],
    abbreviation: "MFI",
    params: { period: span(14) },
    outputs: { mfi: line(PURPLE) },
    guides: [20, 80],
    needs: ["volume"],
    build: (graph, p) => {
      const price = typicalPrice(graph);
      const signed = times(map(change(price), Math.sign), times(price, graph.bars.qty));
      const inflow = map(signed, (money) => Math.max(money, 0));
      return { mfi: ratio(sum(inflow, p.period), sum(map(signed, Math.abs), p.period), 100) };
    },
  }),
  pane({
    code: "force",
    name: ["Índice de Força", "Force Index"],
    abbreviation: ["Força", "Force"],
    aliases: ["EFI", "Elder"],
    params: { period: period(13) },
    outputs: { force: line() },
    guides: [0],
    needs: ["volume"],
    build: ({ bars }, p) => ({ force: ema(times(change(bars.close), bars.qty), p.period) }),
  }),
  pane({
    code: "emv",
    name: ["Facilidade de Movimento", "Ease of Movement"],
    abbreviation: "EMV",
    aliases: ["EOM"],
    params: { period: period(14), scale: decimal(10_000, ["Escala", "Scale"], 1, 1e9) },
    outputs: { emv: line(TEAL) },
    guides: [0],
    needs: ["volume"],
    build: (graph, p) => {
      const { high, low, qty } = graph.bars;
      return { emv: sma(ratio(times(change(medianPrice(graph)), minus(high, low)), qty, p.scale), p.period) };
    },
  }),
  pane({
    code: "pvt",
    name: ["Tendência Preço-Volume", "Price-Volume Trend"],
    abbreviation: "PVT",
    outputs: { pvt: line(GOLD) },
    needs: ["volume"],
    build: ({ bars }) => ({
      pvt: cumulative(zip(percentChange(bars.close), bars.qty, (percent, qty) => (percent * qty) / 100)),
    }),
  }),
  pane({
    code: "kvo",
    name: ["Oscilador de Klinger", "Klinger Oscillator"],
    abbreviation: "KVO",
    params: { fast: fast(34), slow: slow(55), signal: signal(13) },
    outputs: { kvo: line(), signal: SIGNAL_LINE },
    guides: [0],
    needs: ["volume"],
    build: (graph, p) => {
      const kvo = emaGap(volumeForce(graph), p);
      return { kvo, signal: ema(kvo, p.signal) };
    },
  }),
  pane({
    code: "weis",
    name: ["Ondas de Weis", "Weis Waves"],
    abbreviation: "Weis",
    params: { reversal: period(2, ["Fechamentos para reverter", "Closes to reverse"]) },
    outputs: { up: histogram("buy", RISING), down: histogram("sell", FALLING) },
    needs: ["volume"],
    build: (graph, p) => {
      const move = change(graph.bars.close);
      const initial = { side: 0, against: 0, qty: 0, up: Number.NaN, down: Number.NaN };
      return machine(graph, 1, ["up", "down"], initial, (state, i) => {
        const side = Math.sign(move.at(i));
        if (side !== 0) state.against = side === state.side ? 0 : state.against + 1;
        if (state.side === 0 || state.against >= p.reversal)
          Object.assign(state, { side, against: 0, qty: 0 });
        state.qty += graph.bars.qty.at(i);
        state.up = state.side > 0 ? state.qty : Number.NaN;
        state.down = state.side < 0 ? state.qty : Number.NaN;
      });
    },
  }),
  overlay({
    code: "vbp",
    name: ["Volume por Preço (POC e Área de Valor)", "Volume by Price (POC and Value Area)"],
    abbreviation: "POC",
    aliases: ["Volume Profile", "VAP", "Point of Control"],
    params: {
      valueArea: decimal(70, ["Área de valor (%)", "Value area (%)"], 1, 100),
      rows: { ...period(100, ["Máximo de faixas", "Most rows"], 4), max: 400 },
    },
    outputs: { poc: stairs(GOLD), high: stairs(BLUE, "VAH"), low: stairs(BLUE, "VAL") },
    fills: [{ between: ["high", "low"], color: BLUE }],
    needs: ["volume"],
    build: (graph, p) => sessionProfile(graph, p.rows, p.valueArea / 100),
  }),
];
