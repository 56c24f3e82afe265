import { HOUR_MS, SECOND_MS } from "@pregao/core";
import type { Market } from "../market/market";
import { repeat } from "../repeat";
import type { Services } from "../services";
import type { Archive } from "./archive";
import { addHistoryChannels } from "./channels";
import { History } from "./history";
import { Recorder } from "./recorder";
import { StoredCandles } from "./stored-candles";

export type { History };

const SAVE_INTERVAL_MS = 2 * SECOND_MS;

/** Gives any market's history. The first call for a market must come before it starts, to miss no trade. */
export type HistoryOf = (market: Market) => History;

export function startHistory(services: Services, archive: Archive): HistoryOf {
  const { market, channels, log, onStop } = services;
  const storedCandles = new StoredCandles(archive);
  const histories = new WeakMap<Market, History>();
  const historyOf: HistoryOf = (of) => {
    const history =
      histories.get(of) ?? new History(of, archive, storedCandles, new Recorder(of, archive, log));
    histories.set(of, history);
    return history;
  };

  const { recorder } = historyOf(market);
  onStop(() => recorder.save());
  repeat(services, SAVE_INTERVAL_MS, () =>
    // A busy file only means that an import is running.
    recorder.save().catch((error) => (error.code === "SQLITE_BUSY" ? undefined : Promise.reject(error))),
  );
  market.once("tick", () => repeat(services, HOUR_MS, () => recorder.forgetOldDays()));
  addHistoryChannels(channels, historyOf);

  return historyOf;
}
