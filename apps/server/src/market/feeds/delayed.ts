import {
  type Bar,
  brasilia,
  type Clock,
  DAY_MS,
  describeInstrument,
  type EpochMs,
  type Instrument,
  MINUTE_MS,
  SECOND_MS,
  type SymbolRefusal,
  toPrice,
} from "@pregao/core";
import type { Logger } from "pino";
import { SourceError, type SourceSettings } from "../../content/sources/fetch-source";
import { fetchChart } from "../../content/sources/yahoo";
import type { Feed, FeedSink } from "../feed";
import { BarCache, barsBetween } from "./bar-cache";
import { Demand } from "./demand";

const POLL_EVERY_MS = MINUTE_MS;
/** One request at a time, this far apart, keeps well clear of Yahoo's unpublished limit. */
const REQUEST_GAP_MS = 250;
const STALE_AFTER_MS = 5 * MINUTE_MS;
const MINUTE_HISTORY_MS = 7 * DAY_MS;

/** Yahoo has B3's shares and funds, but not its futures, options or odd lots. */
const isCovered = ({ kind }: Instrument) => ["stock", "unit", "etf", "fii", "bdr"].includes(kind);

const SERIES = {
  "1m": { query: { range: "7d", interval: "1m" }, freshForMs: MINUTE_MS },
  D: { query: { range: "10y", interval: "1d" }, freshForMs: 10 * MINUTE_MS },
};

/** Real share prices for someone with no contract: about 15 minutes late, with no trades and no depth. */
export class DelayedFeed implements Feed {
  readonly marketId = "delayed";
  readonly source = { kind: "delayed", aggressor: "unavailable", book: "unavailable" } as const;
  readonly speed = 1;

  private readonly dueAtBySymbol = new Map<string, EpochMs>();
  private readonly bars: BarCache;
  private demand: Demand | undefined;
  private failingSinceMs: EpochMs | undefined;
  private timer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(
    private readonly settings: SourceSettings,
    private readonly clock: Clock,
    private readonly log: Logger,
  ) {
    this.bars = new BarCache(clock, POLL_EVERY_MS);
  }

  nowMs(): EpochMs {
    return this.clock.nowMs();
  }

  isStale(): boolean {
    return this.failingSinceMs !== undefined && this.nowMs() - this.failingSinceMs > STALE_AFTER_MS;
  }

  async start(sink: FeedSink): Promise<void> {
    this.demand = new Demand(this.clock, {
      begin: (symbol) => {
        if (isCovered(describeInstrument(symbol))) this.dueAtBySymbol.set(symbol, 0);
        else this.refuse(symbol, "unsupported_symbol", sink);
      },
      end: (symbol) => {
        this.dueAtBySymbol.delete(symbol);
        sink.forget(symbol);
      },
    });
    await this.pollMostOverdue(sink);
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  want(symbol: string): () => void {
    return this.demand?.want(symbol) ?? (() => {});
  }

  firstPrices(symbol: string): Promise<void> | undefined {
    return this.demand?.firstPrices(symbol);
  }

  hasMinuteBars(dayMs: EpochMs): boolean {
    return dayMs > this.nowMs() - MINUTE_HISTORY_MS;
  }

  async pastBars(symbol: string, size: "1m" | "D", fromMs: EpochMs, toMs: EpochMs): Promise<Bar[]> {
    if (!isCovered(describeInstrument(symbol))) return [];
    const load = () => this.loadBars(symbol, size);
    return barsBetween(
      await this.bars.read(`${symbol} ${size}`, SERIES[size].freshForMs, load),
      fromMs,
      toMs,
    );
  }

  private async loadBars(symbol: string, size: "1m" | "D"): Promise<Bar[]> {
    const { query } = SERIES[size];
    const { meta, bars } = await fetchChart(this.settings, `${symbol}.SA`, query);
    // Yahoo may answer with longer bars than were asked for, without an error.
    if ((meta.dataGranularity ?? query.interval) !== query.interval)
      throw new SourceError("Another interval came back");
    const timeOf = (timeMs: EpochMs) =>
      size === "D" ? brasilia.instant(brasilia.date(timeMs)) : timeMs - (timeMs % MINUTE_MS);
    const byTime = bars.map(({ seconds, open, high, low, close, volume }): [EpochMs, Bar] => {
      const timeMs = timeOf(seconds * SECOND_MS);
      const prices = { open: toPrice(open), high: toPrice(high), low: toPrice(low), close: toPrice(close) };
      return [timeMs, { timeMs, ...prices, qty: volume, buyQty: 0, sellQty: 0, tradeCount: 0, turnover: 0 }];
    });
    return [...new Map(byTime).values()];
  }

  private refuse(symbol: string, refusal: SymbolRefusal, sink: FeedSink): void {
    this.dueAtBySymbol.delete(symbol);
    sink.refuse(symbol, refusal);
    this.demand?.answered(symbol);
  }

  private async pollMostOverdue(sink: FeedSink): Promise<void> {
    this.demand?.endIdle();
    const [symbol] =
      [...this.dueAtBySymbol]
        .filter(([, dueAtMs]) => dueAtMs <= this.nowMs())
        .sort((a, b) => a[1] - b[1])[0] ?? [];
    if (symbol) await this.poll(symbol, sink);
    if (!this.isStopped) this.timer = setTimeout(() => this.pollMostOverdue(sink), REQUEST_GAP_MS);
  }

  private async poll(symbol: string, sink: FeedSink): Promise<void> {
    this.dueAtBySymbol.set(symbol, this.nowMs() + POLL_EVERY_MS);
    try {
      const { meta, bars } = await fetchChart(this.settings, `${symbol}.SA`, { range: "1d", interval: "1d" });
      const [day] = bars;
      const last = toPrice(meta.regularMarketPrice);
      this.failingSinceMs = undefined;
      // With no book, the last price is the only one that a simulated order can be given.
      sink.quote(symbol, {
        ...(day && {
          open: toPrice(day.open),
          high: toPrice(day.high),
          low: toPrice(day.low),
          volume: day.volume,
        }),
        ...{ last, bid: last, ask: last, timeMs: meta.regularMarketTime * SECOND_MS },
        reference: meta.chartPreviousClose && toPrice(meta.chartPreviousClose),
      });
      this.demand?.answered(symbol);
    } catch (error) {
      if (error instanceof SourceError && error.status === 404)
        return this.refuse(symbol, "unknown_symbol", sink);
      if (this.failingSinceMs === undefined)
        this.log.warn({ cause: String(error) }, "The delayed feed's source failed");
      this.failingSinceMs ??= this.nowMs();
    }
  }
}
