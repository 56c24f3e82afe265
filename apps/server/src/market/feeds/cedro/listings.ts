import { catalogueSymbols, describeInstrument, type IsoDate, isExpired, SYMBOL_PATTERN } from "@pregao/core";
import type { Send } from "./link";

/** Shares, odd lots, ETFs and futures. Unfiltered, the list has over 200,000 symbols. */
const LISTS = ["Bovespa 1", "Bovespa 10", "Bovespa 13", "BMF T 7 S 130"];
const MAX_SYMBOLS = 20_000;

/** The symbols that `MQC` lists, as far as they can be traded here. */
export class Listings {
  isForbidden = false;

  private readonly listed = new Set<string>();
  private askedOn: IsoDate = "";
  private unfinishedLists = 0;

  constructor(private readonly send: Send) {}

  /** Cedro's lists are in no useful order, so the most traded symbols go before them. */
  symbols(today: IsoDate): string[] {
    return [...catalogueSymbols(today), ...this.listed];
  }

  refreshDaily(today: IsoDate): void {
    if (this.askedOn === today || this.isForbidden) return;
    this.askedOn = today;
    this.unfinishedLists = LISTS.length;
    for (const symbol of this.listed)
      if (isExpired(describeInstrument(symbol), today)) this.listed.delete(symbol);
    for (const list of LISTS) this.send("MQC", ...list.split(" "));
  }

  /** Lists that a drop has cut short are asked for again. */
  interrupt(): void {
    if (this.unfinishedLists > 0) this.askedOn = "";
  }

  /** Gives up on today's lists. Answers whether any was still to come. */
  abandon(): boolean {
    const wasWaiting = this.unfinishedLists > 0;
    this.unfinishedLists = 0;
    return wasWaiting;
  }

  /** Symbols of other forms are listed too, and are no fault of the line. */
  read([, , symbol = ""]: string[]): boolean {
    if (symbol === "E") this.unfinishedLists--;
    else if (SYMBOL_PATTERN.test(symbol) && this.listed.size < MAX_SYMBOLS) {
      const instrument = describeInstrument(symbol);
      if (instrument.tradable && !isExpired(instrument, this.askedOn)) this.listed.add(symbol);
    }
    return true;
  }
}
