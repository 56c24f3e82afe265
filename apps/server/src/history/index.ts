import { barStartMs, Flow, HOUR_MS, SECOND_MS } from "@pregao/core";
import { getCandles, getFootprint, getProfile, getSparkline } from "@pregao/protocol";
import type { Market } from "../market/market";
import { repeat } from "../repeat";
import type { Services } from "../services";
import type { Archive } from "./archive";
import { addHistoryChannels } from "./channels";
import { History } from "./history";
import { Recorder } from "./recorder";

export type { History };

const SAVE_INTERVAL_MS = 2 * SECOND_MS;
const DEFAULT_CANDLES = 500;
const SPARKLINE_POINTS = 48;
const MAX_FOOTPRINT_BARS = 200;

/** Gives any market's history. The first call for a market must come before it starts, to miss no trade. */
export type HistoryOf = (market: Market) => History;

export function startHistory(services: Services, archive: Archive): HistoryOf {
  const { route, market, channels, log, onStop } = services;
  const histories = new WeakMap<Market, History>();
  const historyOf: HistoryOf = (of) => {
    const history = histories.get(of) ?? new History(of, archive, new Recorder(of, archive, log));
    histories.set(of, history);
    return history;
  };
  const shown = (_call: unknown) => historyOf(market);

  const { recorder } = historyOf(market);
  onStop(() => recorder.save(true));
  repeat(services, SAVE_INTERVAL_MS, () =>
    // A busy file only means that an import is running.
    recorder.save().catch((error) => (error.code === "SQLITE_BUSY" ? undefined : Promise.reject(error))),
  );
  market.once("tick", () => repeat(services, HOUR_MS, () => recorder.forgetOldDays()));
  addHistoryChannels(channels, historyOf);

  route(getCandles, (call) => {
    const { symbol, timeframe, limit = DEFAULT_CANDLES, before } = call.query;
    return shown(call).candles(
      symbol,
      timeframe,
      limit,
      before === undefined ? undefined : before * SECOND_MS,
    );
  });

  route(getSparkline, async (call) => {
    const bars = await shown(call).latestDayBars(call.query.symbol);
    const step = Math.ceil(bars.length / SPARKLINE_POINTS);
    return bars.filter((_bar, at) => (bars.length - 1 - at) % step === 0).map(({ close }) => close);
  });

  route(getProfile, (call) =>
    shown(call).profile(call.query.symbol, call.query.from * SECOND_MS, call.query.to * SECOND_MS),
  );

  route(getFootprint, async (call) => {
    const { symbol, timeframe, from, to } = call.query;
    const flows = new Map<number, Flow>();
    for (const { bar, flow } of await shown(call).flowBars(symbol, from * SECOND_MS, to * SECOND_MS)) {
      if (!flow) continue;
      const t = barStartMs(timeframe, bar.timeMs);
      const total = flows.get(t) ?? new Flow();
      total.add(flow.prices.values());
      flows.set(t, total);
    }
    return [...flows].slice(-MAX_FOOTPRINT_BARS).map(([t, flow]) => ({ t, levels: flow.levels() }));
  });

  return historyOf;
}
