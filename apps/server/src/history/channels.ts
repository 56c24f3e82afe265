import {
  type Bar,
  barStartMs,
  brasilia,
  type EpochMs,
  type Flow,
  type FlowBar,
  flowOfBars,
  MINUTE_MS,
  pricedAs,
  regroupBars,
  TIMEFRAMES,
  type Timeframe,
} from "@pregao/core";
import {
  aggressionMessageSchema,
  type BrokerBalance,
  barsMessageSchema,
  brokersMessageSchema,
  RECENT_FLOW_MINUTES,
  volumesMessageSchema,
} from "@pregao/protocol";
import type { Market } from "../market/market";
import type { Channels, OpenChannel, Publisher } from "../relay/channel";
import type { DayLog } from "./day-log";
import type { History } from "./history";

const FEED_BARS_EVERY_MS = MINUTE_MS / 4;

interface LogView {
  everyMs: number;
  /** `sinceMs` is the start of the last minute already sent, or nothing for a snapshot. */
  describe(log: DayLog, sinceMs: EpochMs | undefined): object;
  /** Loads what the view needs of earlier days. It runs once a day, and nothing is sent until it has settled. */
  prepare?(): Promise<unknown>;
}

/** Publishes a view of a symbol's log for today, no more often than it asks. */
function publishLog(market: Market, history: History, symbol: string, view: LogView): Publisher {
  const source = pricedAs(symbol, market.tradingDay());
  const close = market.watch(source);
  const today = () => brasilia.date(market.nowMs());
  const currentLog = () => history.recorder.logOf(source, today());
  let preparedFor = "";
  let readyFor = "";
  let sent = {
    version: "",
    at: Number.NEGATIVE_INFINITY,
    log: undefined as DayLog | undefined,
    edition: 0,
    sinceMs: 0,
  };

  let completedAtMs = market.nowMs();

  /** A feed with no tape moves the log only through its bars. */
  function followFeedBars(): void {
    if (market.source.aggressor !== "unavailable" || market.nowMs() - completedAtMs < FEED_BARS_EVERY_MS)
      return;
    completedAtMs = market.nowMs();
    void Promise.allSettled([history.recorder.completeLog(source, today())]);
  }

  function isReady(): boolean {
    const date = today();
    if (date !== preparedFor) {
      preparedFor = date;
      // If the past cannot be read, what is known is still worth sending.
      void Promise.allSettled([history.recorder.completeLog(source, date), view.prepare?.()]).then(() => {
        if (date === preparedFor) readyFor = date;
      });
    }
    return date === readyFor;
  }

  return {
    close,
    snapshot() {
      const messages = isReady() ? [view.describe(currentLog(), undefined)] : [];
      return () => messages;
    },
    takeChanges() {
      followFeedBars();
      if (!isReady() || performance.now() - sent.at < view.everyMs) return undefined;
      const log = currentLog();
      // The minute is part of the version because "the last minutes" move on even when nothing trades.
      const version = `${log.version} ${barStartMs("1m", market.nowMs())}`;
      if (version === sent.version && log === sent.log) return undefined;
      const message =
        log === sent.log && log.edition === sent.edition
          ? view.describe(log, sent.sinceMs)
          : { ...view.describe(log, undefined), snapshot: true };
      sent = {
        version,
        log,
        edition: log.edition,
        at: performance.now(),
        sinceMs: log.minutes.at(-1)?.bar.timeMs ?? 0,
      };
      return () => [message];
    },
  };
}

const barsOf = (minutes: FlowBar[]): Bar[] => minutes.map(({ bar }) => bar);

function barsView(market: Market, history: History, symbol: string, timeframe: Timeframe): LogView {
  let earlierDays: Bar[] = [];
  const loadWeek = async () => {
    const weekStartMs = barStartMs("W", market.nowMs());
    const days = await history.candles(symbol, "D", 7, barStartMs("D", market.nowMs()));
    earlierDays = days.filter(({ timeMs }) => timeMs >= weekStartMs);
  };
  return {
    everyMs: 50,
    prepare: timeframe === "W" ? loadWeek : undefined,
    describe(log, sinceMs) {
      const fromMs = barStartMs(timeframe, sinceMs ?? log.minutes.at(-2)?.bar.timeMs ?? 0);
      const today = barsOf(log.since(fromMs));
      const bars = today.length > 0 ? regroupBars([...earlierDays, ...today], timeframe) : [];
      return barsMessageSchema.encode({ t: `bars:${timeframe}`, s: symbol, bars });
    },
  };
}

function aggressionOf(minutes: FlowBar[]) {
  const [{ buyQty = 0, sellQty = 0 } = {}] = regroupBars(barsOf(minutes), "D");
  return { buyQty, sellQty };
}

const balancesOf = ({ brokers }: Flow): BrokerBalance[] =>
  [...brokers.values()]
    .filter(({ boughtQty, soldQty }) => boughtQty + soldQty > 0)
    .map(({ broker, boughtQty, boughtValue, soldQty, soldValue }) => ({
      broker,
      balance: boughtQty - soldQty,
      qty: boughtQty + soldQty,
      avgPrice: Math.round(boughtQty >= soldQty ? boughtValue / boughtQty : soldValue / soldQty),
    }))
    .sort((a, b) => b.balance - a.balance);

/** Bars and order flow, all worked out here from every trade of the day. */
export function addHistoryChannels(channels: Channels, historyOf: (market: Market) => History): void {
  const add = (name: string, viewOf: (market: Market, symbol: string) => LogView) => {
    const open: OpenChannel = (market, symbol) =>
      publishLog(market, historyOf(market), symbol, viewOf(market, symbol));
    channels.set(name, open);
  };
  const recent = (market: Market, log: DayLog) =>
    log.since(barStartMs("1m", market.nowMs()) - (RECENT_FLOW_MINUTES - 1) * MINUTE_MS);

  for (const timeframe of TIMEFRAMES) {
    add(`bars:${timeframe}`, (market, symbol) => barsView(market, historyOf(market), symbol, timeframe));
  }
  add("volumes", (_market, s) => ({
    everyMs: 500,
    describe(log, sinceMs) {
      const { prices } = sinceMs === undefined ? log.flow : flowOfBars(log.since(sinceMs));
      const levels = [...prices.keys()].map((price): [number, number] => [
        price,
        log.flow.prices.get(price)?.qty ?? 0,
      ]);
      return volumesMessageSchema.encode({ t: "volumes", s, levels });
    },
  }));
  add("aggression", (market, s) => ({
    everyMs: 500,
    describe: (log) =>
      aggressionMessageSchema.encode({
        t: "aggression",
        s,
        day: aggressionOf(log.minutes),
        recent: aggressionOf(recent(market, log)),
      }),
  }));
  add("brokers", (market, s) => ({
    everyMs: 1000,
    describe: (log) =>
      brokersMessageSchema.encode({
        t: "brokers",
        s,
        day: balancesOf(log.flow),
        recent: balancesOf(flowOfBars(recent(market, log))),
      }),
  }));
}
