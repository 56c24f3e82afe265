import { PRICE_SCALE } from "@pregao/core";
import { family } from "../definition";
import type { Graph, Series } from "../graph";
import type { BrokerFlow } from "../inputs";
import { sum } from "../kernels/averages";
import { divide, formula, map, minus, zip } from "../kernels/formulas";
import { bySession, sessionTotal } from "../kernels/sessions";
import { BUY, histogram, line, PURPLE, period, SELL, signedHistogram, stairs } from "./vocabulary";

const { overlay, pane } = family("flow");

/** Blanks the bars that traded without naming an aggressor, such as imported history beside live bars. */
function whereKnown(source: Series): Series {
  const { qty, buyQty, sellQty } = source.graph.bars;
  return formula(source.graph, source.start, (i) =>
    qty.at(i) > 0 && buyQty.at(i) + sellQty.at(i) === 0 ? Number.NaN : source.at(i),
  );
}

/** Blank until the session's first bar with brokers on record, since a zero would say that the broker was flat. */
function brokerTotal(graph: Graph, field: keyof BrokerFlow): Series {
  const flowAt = (i: number) => graph.inputs.brokerFlow?.get(graph.bars.timeMs.at(i));
  const total = sessionTotal(graph, (i) => flowAt(i)?.[field] ?? 0);
  const knownBars = sessionTotal(graph, (i) => (flowAt(i) ? 1 : 0));
  return zip(total, knownBars, (value, count) => (count > 0 ? value : Number.NaN));
}

const meanPrice = (turnover: Series, qty: Series): Series =>
  zip(turnover, qty, (total, count) => divide(total / PRICE_SCALE, count, Number.NaN));

export const flow = [
  pane({
    code: "buyvolume",
    name: ["Volume de Agressão de Compra", "Aggressive Buy Volume"],
    abbreviation: ["Agr. Compra", "Buy Volume"],
    outputs: { buy: histogram("buy") },
    needs: ["aggressor"],
    build: ({ bars }) => ({ buy: whereKnown(bars.buyQty) }),
  }),
  pane({
    code: "sellvolume",
    name: ["Volume de Agressão de Venda", "Aggressive Sell Volume"],
    abbreviation: ["Agr. Venda", "Sell Volume"],
    outputs: { sell: histogram("sell") },
    needs: ["aggressor"],
    build: ({ bars }) => ({ sell: whereKnown(bars.sellQty) }),
  }),
  pane({
    code: "delta",
    name: ["Saldo de Agressão", "Volume Delta"],
    abbreviation: "Delta",
    outputs: { delta: signedHistogram() },
    guides: [0],
    needs: ["aggressor"],
    build: ({ bars }) => ({ delta: whereKnown(minus(bars.buyQty, bars.sellQty)) }),
  }),
  pane({
    code: "cumdelta",
    name: ["Acúmulo de Agressão", "Cumulative Delta"],
    abbreviation: "CVD",
    outputs: { cumdelta: line() },
    guides: [0],
    needs: ["aggressor"],
    build: (graph) => ({
      cumdelta: whereKnown(sessionTotal(graph, (i) => graph.bars.buyQty.at(i) - graph.bars.sellQty.at(i))),
    }),
  }),
  pane({
    code: "avgaggression",
    name: ["Agressão Média", "Average Aggression"],
    abbreviation: ["Agr. Média", "Avg Aggression"],
    params: { period: period(20) },
    outputs: { buy: line("buy", BUY), sell: line("sell", SELL) },
    needs: ["aggressor"],
    build: ({ bars }, p) => {
      const knownBars = sum(
        map(whereKnown(bars.qty), (qty) => (Number.isNaN(qty) ? 0 : 1)),
        p.period,
      );
      const mean = (qty: Series) => zip(sum(qty, p.period), knownBars, (a, b) => divide(a, b, Number.NaN));
      return { buy: mean(bars.buyQty), sell: mean(bars.sellQty) };
    },
  }),
  pane({
    code: "brokerbalance",
    name: ["Saldo por Corretora", "Broker's Net Position"],
    abbreviation: ["Saldo Corretora", "Broker Net"],
    outputs: { balance: signedHistogram() },
    guides: [0],
    needs: ["brokerFlow"],
    build: (graph) => ({ balance: minus(brokerTotal(graph, "buyQty"), brokerTotal(graph, "sellQty")) }),
  }),
  overlay({
    code: "brokerprice",
    name: ["Preço Médio da Corretora", "Broker's Average Price"],
    abbreviation: ["Médio Corretora", "Broker Avg"],
    outputs: { buy: line("buy", BUY), sell: line("sell", SELL) },
    needs: ["brokerFlow"],
    build: (graph) => ({
      buy: meanPrice(brokerTotal(graph, "buyTurnover"), brokerTotal(graph, "buyQty")),
      sell: meanPrice(brokerTotal(graph, "sellTurnover"), brokerTotal(graph, "sellQty")),
    }),
  }),
  pane({
    code: "openinterest",
    name: ["Contratos em Aberto", "Open Interest"],
    abbreviation: ["Em Aberto", "OI"],
    outputs: { contracts: stairs(PURPLE) },
    needs: ["openInterest"],
    build: (graph) => ({ contracts: bySession(graph, graph.inputs.openInterest, 1) }),
  }),
  pane({
    code: "barcount",
    name: ["Contador de Candles", "Bar Counter"],
    abbreviation: ["Candle", "Bar"],
    outputs: { count: histogram("muted") },
    build: (graph) => ({ count: sessionTotal(graph, () => 1) }),
  }),
];
