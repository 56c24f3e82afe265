import { describeInstrument, worth } from "../exchange";
import type { IsoDate } from "../time";
import { sideSign } from "../trading";
import type { Money } from "../units";
import type { ResultFill } from "./round-trips";

/** Real-estate funds are a pool of their own: their losses offset nothing else, and the other way round. */
export type Pools = Record<"general" | "fii", Money>;

type Lot = Pick<ResultFill, "side" | "price" | "qty" | "fee">;

/** Takes `qty` out of a lot, and answers the share of its fee that goes with it. */
function take(lot: Lot, qty: number): Money {
  const fee = Math.round((lot.fee * qty) / lot.qty);
  lot.qty -= qty;
  lot.fee -= fee;
  return fee;
}

/** Matches each day's first buys of an instrument with its first sells. The rest is carried, and not counted. */
export class DayTrades {
  private readonly days = new Map<IsoDate, { results: Pools; unmatched: Map<string, Lot[]> }>();

  /** Takes an account's fills, oldest first. */
  add({ symbol, day, side, price, qty, fee }: ResultFill): void {
    const instrument = describeInstrument(symbol);
    const { results, unmatched } = this.days.get(day) ?? this.openDay(day);
    const waiting = unmatched.get(instrument.positionSymbol) ?? [];
    unmatched.set(instrument.positionSymbol, waiting);

    const lot = { side, price, qty, fee };
    for (let first = waiting[0]; first && first.side !== side && lot.qty > 0; first = waiting[0]) {
      const matchedQty = Math.min(first.qty, lot.qty);
      const gross = worth(instrument, (first.price - price) * matchedQty * sideSign(side));
      const fees = take(first, matchedQty) + take(lot, matchedQty);
      results[instrument.kind === "fii" ? "fii" : "general"] += gross - fees;
      if (first.qty === 0) waiting.shift();
    }
    if (lot.qty > 0) waiting.push(lot);
  }

  /** Each day's results after fees, oldest first. */
  byDay(): [IsoDate, Pools][] {
    return [...this.days].sort(([a], [b]) => (a < b ? -1 : 1)).map(([day, { results }]) => [day, results]);
  }

  private openDay(day: IsoDate) {
    const opened = { results: { general: 0, fii: 0 }, unmatched: new Map<string, Lot[]>() };
    this.days.set(day, opened);
    return opened;
  }
}
