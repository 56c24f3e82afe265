import type { IsoDate, Price } from "@pregao/core";
import type { CalendarEvent, Fx, Language, MarketQuote, NewsItem } from "@pregao/protocol";

export type ClosingPtax = { date: IsoDate; price: Price }[];

/** Where the Markets tab's data comes from: public sources, or the demo. Nothing means that none has answered yet. */
export interface ContentProvider {
  quotes(symbols: string[]): Promise<(MarketQuote | undefined)[]>;
  fx(): Promise<Fx | undefined>;
  /** The demo has none, as an invented rate would be drawn beside real prices. */
  closingPtax?(): Promise<ClosingPtax | undefined>;
  news(language: Language): Promise<NewsItem[]>;
  /** Those beyond the bundled calendar. */
  events(): CalendarEvent[];
}
