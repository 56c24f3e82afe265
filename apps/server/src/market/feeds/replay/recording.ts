import {
  addDays,
  type EpochMs,
  type FlowBar,
  type IsoDate,
  type MarketSource,
  type Price,
  previousTradingDay,
} from "@pregao/core";
import type { Archive, SymbolTick } from "../../../history/archive";
import type { DayRow } from "../../../history/tables";
import { type Feed, LIVE_MARKET_ID } from "../../feed";

/** Trades that can be played from any moment. */
export interface Recording {
  /** Most traded first. */
  symbols: string[];
  source: Pick<MarketSource, "aggressor" | "book">;
  /** The times of the first trade and the last. */
  firstMs: EpochMs;
  lastMs: EpochMs;
  ticks(fromMs: EpochMs): AsyncIterable<SymbolTick[]>;
  bars(symbol: string, date: IsoDate): Promise<FlowBar[]>;
  previousClose(symbol: string, date: IsoDate): Promise<Price | undefined>;
  /** Set where the days before it are not in the archive. */
  pastBars?: Feed["pastBars"];
}

/** The first or last trade's time, found from the minute that holds it. */
async function edgeOf(archive: Archive, days: DayRow[], edge: "first" | "last"): Promise<EpochMs> {
  const pick = edge === "first" ? Math.min : Math.max;
  const edges: { day: DayRow; minuteMs: EpochMs }[] = [];
  for (const day of days) {
    const bars = archive.db.selectFrom("bars").select("timeMs").where("dayId", "=", day.id);
    const { timeMs } = await bars
      .orderBy("timeMs", edge === "first" ? "asc" : "desc")
      .limit(1)
      .executeTakeFirstOrThrow();
    edges.push({ day, minuteMs: timeMs });
  }
  const minuteMs = edges.reduce((best, { minuteMs: ms }) => pick(best, ms), edges[0]?.minuteMs ?? 0);
  let foundMs = minuteMs;
  for await (const batch of archive.ticks(
    edges.filter((each) => each.minuteMs === minuteMs).map(({ day }) => day),
    minuteMs,
  )) {
    const trades = batch.filter(({ tick }) => tick.qty > 0);
    if (edge === "first" && trades[0]) return trades[0].tick.timeMs;
    foundMs = trades.at(-1)?.tick.timeMs ?? foundMs;
  }
  return foundMs;
}

export async function storedRecording(archive: Archive, days: DayRow[]): Promise<Recording> {
  const busiestFirst = days.toSorted((a, b) => b.tradeCount - a.tradeCount);
  const { aggressor = "reported", book = "derived" } = busiestFirst[0] ?? {};
  return {
    symbols: [...new Set(busiestFirst.map(({ symbol }) => symbol))],
    source: { aggressor, book },
    firstMs: await edgeOf(archive, days, "first"),
    lastMs: await edgeOf(archive, days, "last"),
    ticks: (fromMs) => archive.ticks(days, fromMs),
    async bars(symbol, date) {
      const day = days.find((candidate) => candidate.symbol === symbol && candidate.date === date);
      return day ? archive.flowBars(day.id) : [];
    },
    async previousClose(symbol, date) {
      const [day] = await archive.daysBetween(
        LIVE_MARKET_ID,
        [symbol],
        previousTradingDay(date),
        addDays(date, -1),
      );
      return day?.close;
    },
  };
}
