import type { CalendarEvent, Fx, Language, MarketQuote, NewsItem } from "@pregao/protocol";

/** Where the Markets tab's data comes from: public sources, or the demo. Nothing means that none has answered yet. */
export interface ContentProvider {
  quotes(symbols: string[]): Promise<(MarketQuote | undefined)[]>;
  fx(): Promise<Fx | undefined>;
  news(language: Language): Promise<NewsItem[]>;
  /** Those beyond the bundled calendar. */
  events(): CalendarEvent[];
}
