import { barStartMs, Flow, SECOND_MS } from "@pregao/core";
import {
  getBrokerFlow,
  getCandles,
  getFootprint,
  getProfile,
  getSparkline,
  type ResponseOf,
} from "@pregao/protocol";
import type { ReplayOf } from "../practice";
import type { Services } from "../services";
import type { HistoryOf } from ".";

const DEFAULT_CANDLES = 500;
const SPARKLINE_POINTS = 48;
const MAX_FOOTPRINT_BARS = 200;

export function addHistoryRoutes(
  { route, market }: Services,
  historyOf: HistoryOf,
  replayOf: ReplayOf,
): void {
  const shown = async (call: Parameters<ReplayOf>[0]) => historyOf((await replayOf(call))?.market ?? market);

  route(getCandles, async (call) => {
    const { symbol, timeframe, limit = DEFAULT_CANDLES, before } = call.query;
    return (await shown(call)).candles(
      symbol,
      timeframe,
      limit,
      before === undefined ? undefined : before * SECOND_MS,
    );
  });

  route(getSparkline, async (call) => {
    const bars = await (await shown(call)).latestDayBars(call.query.symbol);
    const step = Math.ceil(bars.length / SPARKLINE_POINTS);
    return bars.filter((_bar, at) => (bars.length - 1 - at) % step === 0).map(({ close }) => close);
  });

  route(getProfile, async (call) =>
    (await shown(call)).profile(call.query.symbol, call.query.from * SECOND_MS, call.query.to * SECOND_MS),
  );

  route(getBrokerFlow, async (call) => {
    const { symbol, timeframe, broker, from, to } = call.query;
    const minutes = await (await shown(call)).flowBars(symbol, from * SECOND_MS, to * SECOND_MS);
    const totals = new Map<number, ResponseOf<typeof getBrokerFlow>[number]>();
    for (const { bar, flow } of minutes) {
      if (!flow?.brokers.size) continue;
      const t = barStartMs(timeframe, bar.timeMs);
      const total = totals.get(t) ?? { t, buyQty: 0, sellQty: 0, buyTurnover: 0, sellTurnover: 0 };
      totals.set(t, total);
      const traded = flow.brokers.get(broker);
      if (!traded) continue;
      total.buyQty += traded.boughtQty;
      total.sellQty += traded.soldQty;
      total.buyTurnover += traded.boughtValue;
      total.sellTurnover += traded.soldValue;
    }
    return [...totals.values()];
  });

  route(getFootprint, async (call) => {
    const { symbol, timeframe, from, to } = call.query;
    const flows = new Map<number, Flow>();
    for (const { bar, flow } of await (await shown(call)).flowBars(
      symbol,
      from * SECOND_MS,
      to * SECOND_MS,
    )) {
      if (!flow) continue;
      const t = barStartMs(timeframe, bar.timeMs);
      const total = flows.get(t) ?? new Flow();
      total.add(flow.prices.values());
      flows.set(t, total);
    }
    return [...flows].slice(-MAX_FOOTPRINT_BARS).map(([t, flow]) => ({ t, levels: flow.levels() }));
  });
}
