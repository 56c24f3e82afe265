import {
  addDays,
  type Bar,
  barStartMs,
  brasilia,
  continuousRoot,
  DAY_MS,
  describeInstrument,
  type EpochMs,
  Flow,
  type FlowBar,
  type IsoDate,
  MINUTES_PER_DAY,
  minutesIn,
  pricedAs,
  regroupBars,
  type Timeframe,
} from "@pregao/core";
import { LIVE_MARKET_ID } from "../market/feed";
import type { Market } from "../market/market";
import type { Archive } from "./archive";
import type { Recorder } from "./recorder";
import type { StoredCandles } from "./stored-candles";

const FIRST_DATE = "1986-01-01";
const FIRST_WINDOW_DAYS = 8;
/** Longer stretches take their volume by price from daily bars. */
const MAX_DETAILED_PROFILE_DAYS = 10;

/** One source's knowledge of one day. */
interface Day {
  date: IsoDate;
  total: Bar;
  barMinutes: number;
  bars(timeframe: Timeframe): Promise<readonly Bar[]>;
  flowBars(): Promise<FlowBar[]>;
}

/** Adjusted series are stored as given, and charted to the hundredth. */
const rounded = (bar: Bar): Bar => ({
  ...bar,
  open: Math.round(bar.open),
  high: Math.round(bar.high),
  low: Math.round(bar.low),
  close: Math.round(bar.close),
});

/** A market's past and present, from its logs, its feed and the archive. */
export class History {
  constructor(
    private readonly market: Market,
    private readonly archive: Archive,
    private readonly storedCandles: StoredCandles,
    readonly recorder: Recorder,
  ) {}

  async symbols(): Promise<string[]> {
    const rows = await this.archive.days(LIVE_MARKET_ID).select("symbol").distinct().execute();
    return rows.map(({ symbol }) => symbol);
  }

  /** The latest `limit` bars that start before `beforeMs`, oldest first. */
  async candles(symbol: string, timeframe: Timeframe, limit: number, beforeMs?: EpochMs): Promise<Bar[]> {
    const isIntraday = minutesIn(timeframe) < MINUTES_PER_DAY;
    const lastMs =
      beforeMs === undefined
        ? undefined
        : barStartMs(timeframe, beforeMs - 1) + (timeframe === "W" ? 6 * DAY_MS : 0);
    const newestFirst: Bar[][] = [];
    let count = 0;
    for await (const day of this.daysBack(
      symbol,
      isIntraday ? minutesIn(timeframe) : MINUTES_PER_DAY,
      lastMs,
    )) {
      const all = isIntraday ? await day.bars(timeframe) : [day.total];
      const bars = all.filter(({ timeMs }) => !isIntraday || beforeMs === undefined || timeMs < beforeMs);
      const joinsLater =
        timeframe === "W" &&
        barStartMs("W", day.total.timeMs) === barStartMs("W", newestFirst.at(-1)?.[0]?.timeMs ?? 0);
      if (count >= limit && !joinsLater) break;
      newestFirst.push(bars);
      count += joinsLater ? 0 : bars.length;
      if (count >= limit && timeframe !== "W") break;
    }
    return regroupBars(newestFirst.reverse().flat(), timeframe).slice(-limit).map(rounded);
  }

  async latestDayBars(symbol: string): Promise<Bar[]> {
    for await (const day of this.daysBack(symbol, 60)) return (await day.bars("1m")).map(rounded);
    return [];
  }

  /** The bars from `fromMs` up to `toMs`, as finely as is worth it, with their flow where it is on record. */
  async flowBars(symbol: string, fromMs: EpochMs, toMs: EpochMs): Promise<FlowBar[]> {
    const from = brasilia.date(fromMs);
    const days = await this.daysBetween(symbol, MINUTES_PER_DAY, from, brasilia.date(toMs - 1));
    const bars: FlowBar[] = [];
    for (const day of days.reverse()) {
      const isDetailed = days.length <= MAX_DETAILED_PROFILE_DAYS && day.barMinutes < MINUTES_PER_DAY;
      const finer = isDetailed ? await day.flowBars() : [];
      if (finer.length === 0) bars.push({ bar: day.total });
      bars.push(...finer.filter(({ bar }) => bar.timeMs >= fromMs && bar.timeMs < toMs));
    }
    return bars;
  }

  async profile(symbol: string, fromMs: EpochMs, toMs: EpochMs) {
    const { tick } = describeInstrument(symbol);
    const total = new Flow();
    const bars = await this.flowBars(symbol, fromMs, toMs);
    for (const { bar, flow } of bars) {
      if (flow) total.add(flow.prices.values());
      else total.addEstimate(bar, tick);
    }
    return { levels: total.levels(), isEstimated: bars.some(({ flow }) => !flow) };
  }

  /** Newest first, looking ever further back so that a gap of years takes a few queries. */
  private async *daysBack(symbol: string, barMinutes: number, lastMs?: EpochMs): AsyncGenerator<Day> {
    // Imports may be dated later than a feed whose clock is in the past.
    let to = brasilia.date(lastMs ?? Math.max(this.market.nowMs(), Date.now()) + DAY_MS);
    for (let span = FIRST_WINDOW_DAYS; to >= FIRST_DATE; span *= 2) {
      const from = addDays(to, 1 - span);
      yield* await this.daysBetween(symbol, barMinutes, from, to);
      to = addDays(from, -1);
    }
  }

  /** For each date, newest first, the most complete source whose bars fit into `barMinutes`. */
  private async daysBetween(symbol: string, barMinutes: number, from: IsoDate, to: IsoDate): Promise<Day[]> {
    const today = brasilia.date(this.market.nowMs());
    const contracts = this.contractsBetween(symbol, from, to < today ? to : today);
    const logged = await this.loggedDays(symbol, from, to, today);
    const others = [...(await this.storedDays(symbol, from, to)), ...(await this.feedDays(contracts))];
    // A replay must not see the rest of its own day, or anything after it.
    const isVisible = ({ date }: Day) => !this.market.feed.earlierBars || date < today;

    const best = new Map(logged.map((day) => [day.date, day]));
    for (const day of others.filter(isVisible)) {
      const rival = best.get(day.date);
      const isBetter = !rival || (day.total.qty - rival.total.qty || rival.barMinutes - day.barMinutes) > 0;
      const isForming = day.date === today && logged.some(({ date }) => date === today);
      const fits = barMinutes === MINUTES_PER_DAY || barMinutes % day.barMinutes === 0;
      if (isBetter && fits && !isForming) best.set(day.date, day);
    }
    return [...best.values()].sort((a, b) => (a.date < b.date ? 1 : -1));
  }

  /** The stretches over which each contract stood for `symbol`. Any other symbol stands for itself. */
  private contractsBetween(symbol: string, from: IsoDate, to: IsoDate) {
    const stretches: { symbol: string; from: IsoDate; to: IsoDate }[] = [];
    for (let start = from < "2000" && continuousRoot(symbol) ? "2000-01-01" : from; start <= to; ) {
      const contract = pricedAs(symbol, start);
      const rollDay = contract === symbol ? undefined : describeInstrument(contract).lastTradingDay;
      const end = rollDay && rollDay <= to ? addDays(rollDay, -1) : to;
      stretches.push({ symbol: contract, from: start, to: end });
      start = addDays(end, 1);
    }
    return stretches;
  }

  private async loggedDays(symbol: string, from: IsoDate, to: IsoDate, today: IsoDate): Promise<Day[]> {
    const days: Day[] = [];
    for (const date of new Set([today, ...this.recorder.datesLogged(pricedAs(symbol, today))])) {
      if (date < from || date > to) continue;
      const log = await this.recorder.completeLog(pricedAs(symbol, date), date);
      const total = log.total();
      const flowBars = async () => log.minutes;
      if (total)
        days.push({
          date,
          total,
          barMinutes: 1,
          flowBars,
          bars: async (timeframe) =>
            regroupBars(
              log.minutes.map(({ bar }) => bar),
              timeframe,
            ),
        });
    }
    return days;
  }

  private async storedDays(symbol: string, from: IsoDate, to: IsoDate): Promise<Day[]> {
    // Real prices never stand beside the demo's invented ones.
    const { feed } = this.market;
    if (feed.invents?.(pricedAs(symbol, this.market.tradingDay()))) return [];
    // A series also takes bars imported under its own name or its bare root.
    const root = continuousRoot(symbol);
    const ownNames = root ? [symbol, root] : [symbol];
    const contracts = this.contractsBetween(symbol, from, to).map((stretch) => stretch.symbol);
    const rows = await this.archive.daysBetween(LIVE_MARKET_ID, [...ownNames, ...contracts], from, to);
    return rows
      .filter((row) => ownNames.includes(row.symbol) || row.symbol === pricedAs(symbol, row.date))
      .map((row) => ({
        date: row.date,
        total: row,
        barMinutes: row.barMinutes,
        bars: (timeframe) => this.storedCandles.of(row, timeframe),
        flowBars: () => this.archive.flowBars(row.id),
      }));
  }

  private async feedDays(contracts: { symbol: string; from: IsoDate; to: IsoDate }[]): Promise<Day[]> {
    const { feed } = this.market;
    const days: Day[] = [];
    for (const { symbol, from, to } of contracts) {
      for (const total of (await feed.pastBars?.(
        symbol,
        "D",
        brasilia.instant(from),
        brasilia.instant(addDays(to, 1)),
      )) ?? []) {
        const bars = async () =>
          (await feed.pastBars?.(symbol, "1m", total.timeMs, total.timeMs + DAY_MS)) ?? [];
        const barMinutes = feed.hasMinuteBars?.(total.timeMs) === false ? MINUTES_PER_DAY : 1;
        days.push({
          date: brasilia.date(total.timeMs),
          total,
          barMinutes,
          bars: async (timeframe) => regroupBars(await bars(), timeframe),
          flowBars: async () => (await bars()).map((bar) => ({ bar, flow: feed.flowOf?.(symbol, bar) })),
        });
      }
    }
    return days;
  }
}
