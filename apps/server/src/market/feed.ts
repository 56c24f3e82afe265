import type {
  Bar,
  Book,
  EpochMs,
  Flow,
  FlowBar,
  Instrument,
  IsoDate,
  MarketSource,
  Phase,
  Price,
  SymbolRefusal,
  Trade,
} from "@pregao/core";
import type { NewsItem } from "@pregao/protocol";
import type { ClockReading } from "./tables";

/** The parts of a quote that a feed has news of. Null says that a side of the book is empty. */
export interface QuoteUpdate {
  timeMs?: EpochMs;
  last?: Price;
  bid?: Price | null;
  ask?: Price | null;
  open?: Price;
  high?: Price;
  low?: Price;
  volume?: number;
  /** The previous close, or a future's previous settlement. */
  reference?: Price;
  /** Overrides the timetable for the rest of the day. */
  phase?: Phase;
}

/** Where a feed delivers what it has validated and turned into integers. */
export interface FeedSink {
  trade(symbol: string, trade: Trade): void;
  /** The exchange has cancelled a trade that was delivered before. */
  bust(symbol: string, trade: Trade): void;
  book(symbol: string, book: Book): void;
  quote(symbol: string, update: QuoteUpdate): void;
  /** Trades from before the symbol was wanted, oldest first. They fill the tape and move nothing else. */
  earlierTrades(symbol: string, trades: Trade[]): void;
  /** Whole minutes of today, counted from every trade, of which few or none were delivered. */
  earlierMinutes(symbol: string, minutes: FlowBar[]): void;
  /** The feed has stopped sending the symbol, so its prices must not be traded on later. */
  forget(symbol: string): void;
  refuse(symbol: string, refusal: SymbolRefusal): void;
}

export interface Schedule {
  phase(instrument: Instrument, nowMs: EpochMs): Phase;
  tradingDay(nowMs: EpochMs): IsoDate;
}

export const MAX_BOOK_LEVELS = 100;

/** The one market of real, current prices, whichever vendor supplies them. */
export const LIVE_MARKET_ID = "live";

export interface Feed {
  /** Names the history and the simulator accounts that belong to these prices. */
  readonly marketId: string;
  readonly source: MarketSource;
  /** Market seconds per real second. */
  readonly speed: number;
  /** Set by a feed that does not keep B3's timetable. */
  readonly schedule?: Schedule;
  /** Market time. It is valid once `start` has returned. */
  nowMs(): EpochMs;
  isStale(): boolean;
  /** Whether the symbol's prices are still those of a break in the feed, whose missed trades are being delivered. */
  isCatchingUp?(symbol: string): boolean;
  /** `resumeFrom` is where this market's clock stood when the server last ran. */
  start(sink: FeedSink, resumeFrom: ClockReading | undefined): Promise<void>;
  stop(): void | Promise<void>;
  /** Ends the rest of a feed that rests between reads, since a batch is about to leave. */
  readNow?(): void;
  /** Symbols that the feed has but may not have sent yet, most traded first. */
  symbols?(): Iterable<string>;
  /** Called when something first needs a symbol. The function returned is called when nothing does. */
  want?(symbol: string): () => void;
  /** While a symbol just wanted has no prices yet: settles when they come, are refused, or are overdue. */
  firstPrices?(symbol: string): Promise<void> | undefined;
  /** The vendor's own recent stories. */
  news?(): NewsItem[];
  /** Whether the feed makes up this symbol's prices, so that stored real ones must not be shown with them. */
  invents?(symbol: string): boolean;
  /** Set by a replay: the minutes of its day that came before it began to play. */
  earlierBars?(symbol: string, date: IsoDate): Promise<FlowBar[]>;
  /** The volume by price and by broker in one of the minutes of `pastBars`. */
  flowOf?(symbol: string, bar: Bar): Flow;
  /** False for a day of which `pastBars` has only the daily bar. */
  hasMinuteBars?(dayMs: EpochMs): boolean;
  /** Bars that start in [fromMs, toMs), oldest first, from a feed that knows its past. */
  pastBars?(symbol: string, size: "1m" | "D", fromMs: EpochMs, toMs: EpochMs): Promise<Bar[]>;
}
