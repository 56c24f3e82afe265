import type { IsoDate } from "../time";
import { FUTURE_ROOTS, frontContract } from "./futures";
import { describeInstrument, type Instrument } from "./instrument";
import { listings } from "./listings";

/** Text as searches compare it: without accents or letter case. */
export const foldText = (text: string): string =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toUpperCase();

/** The symbols offered on `date` whatever the feed, most traded first. */
export function catalogueSymbols(date: IsoDate): string[] {
  const fronts = FUTURE_ROOTS.map((root) => frontContract(root, date));
  const roundLots = listings.filter(({ kind }) => kind === "stock" || kind === "unit");
  return [
    ...fronts.map(({ symbol }) => symbol),
    ...listings.map(({ symbol }) => symbol),
    ...FUTURE_ROOTS.map((root) => `${root}FUT`),
    ...fronts.map(({ root, lastTradingDay }) => frontContract(root, lastTradingDay).symbol),
    ...roundLots.map(({ symbol }) => `${symbol}F`),
  ];
}

/** Ranks an exact ticker first, then tickers that start with the query, then names that hold it. */
export function searchInstruments(query: string, symbols: Iterable<string>, limit: number): Instrument[] {
  const wanted = foldText(query.trim());
  const exact: Instrument[] = [];
  const byTicker: Instrument[] = [];
  const byName: Instrument[] = [];
  for (const symbol of new Set(symbols)) {
    const instrument = describeInstrument(symbol);
    if (symbol === wanted) exact.push(instrument);
    else if (symbol.startsWith(wanted)) byTicker.push(instrument);
    else if (foldText(instrument.name).includes(wanted)) byName.push(instrument);
  }
  return [...exact, ...byTicker, ...byName].slice(0, limit);
}
