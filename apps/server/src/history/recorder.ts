import { addDays, brasilia, DAY_MS, type EpochMs, type IsoDate, type Trade } from "@pregao/core";
import type { Logger } from "pino";
import { LIVE_MARKET_ID } from "../market/feed";
import type { Market } from "../market/market";
import type { SymbolState } from "../market/symbol-state";
import { nextId } from "../trading/ids";
import { Archive } from "./archive";
import { DayLog } from "./day-log";
import { TICKS_PER_BLOCK, type Tick } from "./ticks";

const RECORDED_TRADE_DAYS = 30;
/** A block is stored at every save, in place of its shorter self, until it is full or this many have passed. */
const SAVES_PER_BLOCK = 30;
/** While storage fails, ticks beyond this are dropped from the recording. Bars still count them. */
const MAX_UNSAVED_TICKS = 1_000_000;
/** A commit for each would cost more than relaying them, and one for all would hold up the prices. */
const DAYS_PER_COMMIT = 32;

interface Entry {
  id: string;
  symbol: string;
  date: IsoDate;
  midnightMs: EpochMs;
  log: DayLog;
  /** Settles once what traded earlier that day is in the log. */
  ready: Promise<void>;
  /** Those of the block that is still growing, and any after it. */
  ticks: Tick[];
  block: { id: string; storedCount: number };
}

const newBlock = () => ({ id: nextId(), storedCount: 0 });
const hasUnsaved = ({ log, ticks }: Entry) => log.unsaved.size + ticks.length > 0;

/** Keeps the log of each day that a market trades, and stores it unless the market is itself a replay. */
export class Recorder {
  private readonly entries = new Map<string, Entry>();
  private readonly latestBySymbol = new Map<string, Entry>();
  private saveCount = 0;

  constructor(
    private readonly market: Market,
    private readonly archive: Archive,
    private readonly log: Logger,
  ) {
    market.on("trade", (state, trade) => this.record(state, trade));
    market.on("bust", (state, trade) => this.record(state, { ...trade, qty: -trade.qty }));
    market.on("earlierMinutes", (symbol, minutes) => {
      const { log, ready } = this.entry(symbol, brasilia.date(market.nowMs()));
      // A failure to read the stored day is logged where it happens.
      ready.then(() => log.recount(minutes)).catch(() => undefined);
    });
  }

  /** The log at once, though its earlier part may still be loading. */
  logOf(symbol: string, date: IsoDate): DayLog {
    return this.entry(symbol, date).log;
  }

  /** The log with all that is known of the day. */
  async completeLog(symbol: string, date: IsoDate): Promise<DayLog> {
    const { log, ready, midnightMs } = this.entry(symbol, date);
    await ready;
    const { feed } = this.market;
    const bars = (await feed.pastBars?.(symbol, "1m", midnightMs, midnightMs + DAY_MS)) ?? [];
    log.fillGaps(bars, (bar) => feed.flowOf?.(symbol, bar));
    if (!feed.invents?.(symbol)) log.topUp(bars);
    return log;
  }

  datesLogged(symbol: string): IsoDate[] {
    const latest = this.latestBySymbol.get(symbol);
    return latest
      ? [addDays(latest.date, -1), latest.date].filter((date) => this.entries.has(`${symbol} ${date}`))
      : [];
  }

  /** What fails to be stored is tried again at the next call. */
  async save(): Promise<void> {
    const isBlockDue = ++this.saveCount % SAVES_PER_BLOCK === 0;
    const today = brasilia.date(this.market.nowMs());
    const unsaved = this.market.feed.earlierBars ? [] : [...this.entries.values()].filter(hasUnsaved);
    for (let from = 0; from < unsaved.length; from += DAYS_PER_COMMIT) {
      const some = unsaved.slice(from, from + DAYS_PER_COMMIT);
      await this.saveBars(some);
      await this.saveTicks(some, ({ date }) => isBlockDue || date !== today);
    }
    for (const [key, entry] of this.entries) {
      const isUnused = entry.log.minutes.length === 0 && !this.market.state(entry.symbol);
      const isSaved = this.market.feed.earlierBars || !hasUnsaved(entry);
      if (!isUnused && !(entry.date < today && isSaved)) continue;
      this.entries.delete(key);
      if (this.latestBySymbol.get(entry.symbol) === entry) this.latestBySymbol.delete(entry.symbol);
    }
  }

  /** Bars of real prices stay for good. Their trades, and the demo's own days, do not. */
  async forgetOldDays(): Promise<void> {
    const { db } = this.archive;
    const today = brasilia.date(this.market.nowMs());
    const recorded = this.archive.days(this.market.id).where("importId", "is", null);
    const isLive = this.market.id === LIVE_MARKET_ID;
    const old = isLive
      ? recorded.where("hasTrades", "=", 1).where("date", "<", addDays(today, -RECORDED_TRADE_DAYS))
      : recorded.where("date", "<", today);
    for (const { id } of await old.select("id").execute()) {
      await db.deleteFrom("blocks").where("dayId", "=", id).execute();
      await (isLive
        ? db.updateTable("days").set({ hasTrades: 0 }).where("id", "=", id).execute()
        : db.deleteFrom("days").where("id", "=", id).execute());
      await new Promise(setImmediate);
    }
  }

  private record({ symbol, bid, ask }: SymbolState, trade: Trade): void {
    let entry = this.latestBySymbol.get(symbol);
    if (!entry || trade.timeMs < entry.midnightMs || trade.timeMs >= entry.midnightMs + DAY_MS) {
      entry = this.entry(symbol, brasilia.date(trade.timeMs));
      this.latestBySymbol.set(symbol, entry);
    }
    entry.log.add(trade);
    const isKept =
      this.market.id === LIVE_MARKET_ID && trade.qty > 0 && entry.ticks.length < MAX_UNSAVED_TICKS;
    if (!isKept) return;
    // Spelled out because V8 gives each spread-and-extended object a new hidden class, which is many times slower.
    const { timeMs, price, qty, buyBroker, sellBroker, aggressor } = trade;
    entry.ticks.push({ timeMs, price, qty, buyBroker, sellBroker, aggressor, bid: bid ?? 0, ask: ask ?? 0 });
  }

  private entry(symbol: string, date: IsoDate): Entry {
    const key = `${symbol} ${date}`;
    const existing = this.entries.get(key);
    if (existing) return existing;
    const id = `${this.market.id} ${key}`;
    const log = new DayLog();
    const earlier = this.market.feed.earlierBars?.(symbol, date) ?? this.archive.flowBars(id);
    const entry = {
      id,
      symbol,
      date,
      log,
      midnightMs: brasilia.instant(date),
      ticks: [],
      block: newBlock(),
      ready: earlier.then((bars) => log.addEarlier(bars)),
    };
    entry.ready.catch((error) => {
      // Saving a log that lacks its earlier part would overwrite that part, so the day is opened again.
      this.log.error(error, "A day's stored bars could not be read");
      this.entries.delete(key);
      this.latestBySymbol.delete(symbol);
    });
    this.entries.set(key, entry);
    return entry;
  }

  private async saveBars(entries: Entry[]): Promise<void> {
    await Promise.all(entries.map(({ ready }) => ready));
    const { id: marketId, source } = this.market;
    const hasTrades = marketId === LIVE_MARKET_ID ? 1 : 0;
    const kind = {
      marketId,
      importId: null,
      barMinutes: 1,
      hasTrades,
      aggressor: source.aggressor,
      book: "top",
    } as const;
    const changed = entries.flatMap(({ id, symbol, date, log }) => {
      const bars = [...log.unsaved];
      const total = bars.length > 0 && log.total();
      return total ? { log, dayId: id, bars, day: { id, symbol, date, ...total, ...kind } } : [];
    });
    if (changed.length === 0) return;
    for (const { log } of changed) log.unsaved.clear();
    try {
      await this.archive.db.transaction().execute(async (trx) => {
        const archive = new Archive(trx);
        await archive.saveDays(changed.map(({ day }) => day));
        await archive.saveBarsOfDays(changed);
      });
    } catch (error) {
      for (const { log, bars } of changed) for (const bar of bars) log.unsaved.add(bar);
      throw error;
    }
    await new Promise(setImmediate);
  }

  /** Each round stores the next block of every day that has one. */
  private async saveTicks(entries: Entry[], isBlockDue: (entry: Entry) => boolean): Promise<void> {
    for (let left = entries; left.length > 0; ) {
      const blocks = left
        .filter(({ ticks }) => ticks.length > 0)
        .map((entry) => ({
          entry,
          id: entry.block.id,
          dayId: entry.id,
          ticks: entry.ticks.slice(0, TICKS_PER_BLOCK),
        }));
      await this.archive.saveTicks(
        blocks.filter(({ entry, ticks }) => ticks.length > entry.block.storedCount),
      );
      left = [];
      for (const { entry, ticks } of blocks) {
        const isFull = ticks.length === TICKS_PER_BLOCK;
        entry.block.storedCount = ticks.length;
        if (isFull) left.push(entry);
        if (!isFull && !isBlockDue(entry)) continue;
        entry.ticks.splice(0, ticks.length);
        entry.block = newBlock();
      }
    }
  }
}
