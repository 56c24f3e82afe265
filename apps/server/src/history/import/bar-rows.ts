import {
  type Bar,
  brasilia,
  DAY_MS,
  type Instrument,
  MINUTE_MS,
  MINUTES_PER_DAY,
  PRICE_SCALE,
  SYMBOL_PATTERN,
} from "@pregao/core";
import { readAmount, readWhole } from "./numbers";
import { remembering } from "./remembering";
import type { Table } from "./table";
import { FileError } from "./texts";
import { readDate } from "./times";

const USUAL_GAP_SHARE = 0.02;
const FEWEST_DAYS_BETWEEN_WEEKS = 5;

const gcd = (a: number, b: number): number => (b === 0 ? a : gcd(b, a % b));

/** A file's bars by symbol, in whatever order they come. */
export class BarSeries {
  private readonly bySymbol = new Map<string, Map<number, Bar>>();

  add(symbol: string, bar: Bar): void {
    const bars = this.bySymbol.get(symbol) ?? new Map<number, Bar>();
    this.bySymbol.set(symbol, bars);
    const twin = bars.get(bar.timeMs);
    if (twin && JSON.stringify(twin) !== JSON.stringify(bar))
      throw new FileError("an earlier row gives a different bar for the same time");
    bars.set(bar.timeMs, bar);
  }

  get symbolCount(): number {
    return this.bySymbol.size;
  }

  /** Gives up each symbol's bars, oldest first, so that those already stored take no memory. */
  *drain(): Generator<{ symbol: string; bars: Bar[] }> {
    for (const [symbol, bars] of this.bySymbol) {
      this.bySymbol.delete(symbol);
      yield { symbol, bars: [...bars.values()].sort((a, b) => a.timeMs - b.timeMs) };
    }
  }
}

/** Files do not state their timeframe, so it is the longest that fits the gaps between bars. */
export function barMinutesOf(bars: Bar[], isDailyFile: boolean): number {
  const minutes = bars.map(({ timeMs }) => brasilia.msOfDay(timeMs) / MINUTE_MS);
  if (!minutes.every(Number.isInteger)) throw new FileError("bars must start on a whole minute");
  const gapsMs = bars.slice(1).map(({ timeMs }, at) => timeMs - (bars[at]?.timeMs ?? 0));
  if (minutes.some(Boolean)) {
    const withinDay = gapsMs.filter((gapMs) => gapMs < DAY_MS / 2).map((gapMs) => gapMs / MINUTE_MS);
    // A bar that an auction put off the grid does not change the timeframe.
    const isUsual = (gap: number) =>
      withinDay.filter((other) => other === gap).length >= withinDay.length * USUAL_GAP_SHARE;
    const usual = [...new Set(withinDay)].filter(isUsual);
    return usual.length > 0 ? usual.reduce(gcd) : minutes.reduce(gcd, 60);
  }
  if (
    !isDailyFile &&
    gapsMs.length > 3 &&
    gapsMs.every((gapMs) => gapMs >= FEWEST_DAYS_BETWEEN_WEEKS * DAY_MS)
  ) {
    throw new FileError("these look like weekly or monthly bars. Export daily or shorter ones");
  }
  return MINUTES_PER_DAY;
}

/** Money traded is kept only if it agrees with the bar's prices, which it does not in an adjusted series. */
function turnoverOf(bar: Bar, reais: number, centavosPerPoint: Instrument["centavosPerPoint"]): number {
  const turnover = Math.round((reais * PRICE_SCALE * 100) / centavosPerPoint);
  return turnover >= bar.low * bar.qty && turnover <= bar.high * bar.qty ? turnover : 0;
}

export function barRowReader(table: Table, series: BarSeries): () => void {
  const at = table.layout.columns;
  const qtyAt = at.qty ?? at.volume;
  const hasMoney = at.qty !== undefined && at.volume !== undefined;
  return () => {
    const { symbol, centavosPerPoint } = table.instrument();
    const { timeMs } = table.when(false);
    const [open, high, low, close] = [
      table.price(at.open),
      table.price(at.high),
      table.price(at.low),
      table.price(at.close),
    ];
    if (low <= 0 || low > Math.min(open, close) || high < Math.max(open, close)) {
      throw new FileError("the open and the close must lie between the low and the high, above zero");
    }
    const qty = qtyAt === undefined ? 0 : readWhole(table.text(qtyAt), "quantity");
    const bar: Bar = {
      timeMs,
      open,
      high,
      low,
      close,
      qty,
      buyQty: 0,
      sellQty: 0,
      tradeCount: 0,
      turnover: 0,
    };
    if (hasMoney)
      bar.turnover = turnoverOf(bar, readAmount(table.text(at.volume), "volume"), centavosPerPoint);
    series.add(symbol, bar);
  };
}

const COTAHIST_LENGTH = 245;
/** Spot, odd lots, calls and puts. Forwards and exercises repeat a ticker within a day. */
const COTAHIST_MARKETS = new Set(["010", "020", "070", "080"]);

const midnightOf = remembering((date) => brasilia.instant(readDate(date, undefined)));

/** Reads one line of B3's daily history, whose fields are at fixed places with two implied decimals. */
export function readCotahistLine(line: string, series: BarSeries): void {
  if (!line.startsWith("01") || line.trimEnd().length < COTAHIST_LENGTH - 3) {
    throw new FileError(`a COTAHIST row starts with 01 and has ${COTAHIST_LENGTH} columns`);
  }
  if (!COTAHIST_MARKETS.has(line.slice(24, 27))) return;
  const symbol = line.slice(12, 24).trim();
  if (!SYMBOL_PATTERN.test(symbol)) throw new FileError(`"${symbol}" is not a symbol`);
  const field = (from: number, to: number, what: string) => readWhole(line.slice(from - 1, to), what);
  const bar: Bar = {
    timeMs: midnightOf(line.slice(2, 10)),
    open: field(57, 69, "open"),
    high: field(70, 82, "high"),
    low: field(83, 95, "low"),
    close: field(109, 121, "close"),
    qty: field(153, 170, "quantity"),
    buyQty: 0,
    sellQty: 0,
    tradeCount: field(148, 152, "trade count"),
    turnover: 0,
  };
  bar.turnover = turnoverOf(bar, field(171, 188, "money volume") / 100, 100);
  series.add(symbol, bar);
}
