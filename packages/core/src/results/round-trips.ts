import { describeInstrument, type Instrument, worth } from "../exchange";
import type { EpochMs, IsoDate } from "../time";
import { type FillRecord, type Side, sideSign } from "../trading";
import type { Money, Price } from "../units";

export type ResultFill = Pick<
  FillRecord,
  "symbol" | "side" | "price" | "qty" | "time" | "day" | "fee" | "low" | "high"
>;

/** From flat to flat in one instrument. */
export interface RoundTrip {
  symbol: string;
  side: Side;
  /** All that was opened, which is also all that was closed. */
  qty: number;
  entryPrice: Price;
  exitPrice: Price;
  openedAt: EpochMs;
  closedAt: EpochMs;
  /** The trading day on which it closed. */
  day: IsoDate;
  gross: Money;
  fees: Money;
  /** The highest and lowest that its gross result stood at while it was open. */
  best: Money;
  worst: Money;
}

interface Open {
  trip: RoundTrip;
  heldQty: number;
  entryValue: number;
  exitValue: number;
}

function markTo({ trip, heldQty, entryValue, exitValue }: Open, instrument: Instrument, price: Price): Money {
  const result = worth(instrument, (exitValue + heldQty * price - entryValue) * sideSign(trip.side));
  if (result > trip.best) trip.best = result;
  if (result < trip.worst) trip.worst = result;
  return result || 0;
}

const openTrip = (symbol: string, { side, time, day }: ResultFill): Open => ({
  trip: {
    symbol,
    side,
    qty: 0,
    entryPrice: 0,
    exitPrice: 0,
    openedAt: time,
    closedAt: time,
    day,
    gross: 0,
    fees: 0,
    best: 0,
    worst: 0,
  },
  heldQty: 0,
  entryValue: 0,
  exitValue: 0,
});

/** Takes an account's fills, oldest first. A fill through zero ends one round trip and begins the next. */
export class RoundTrips {
  readonly finished: RoundTrip[] = [];
  private readonly opens = new Map<string, Open>();

  add(fill: ResultFill): void {
    const { side, price, qty, fee } = fill;
    const instrument = describeInstrument(fill.symbol);
    const symbol = instrument.positionSymbol;
    const held = this.opens.get(symbol);
    const closedQty = held && held.trip.side !== side ? Math.min(qty, held.heldQty) : 0;
    const closingFee = Math.round((fee * closedQty) / qty);
    if (held) {
      markTo(held, instrument, fill.low);
      markTo(held, instrument, fill.high);
      held.heldQty -= closedQty;
      held.exitValue += price * closedQty;
      held.trip.fees += closingFee;
      if (held.heldQty === 0) this.finish(held, instrument, fill);
    }

    const openedQty = qty - closedQty;
    if (openedQty === 0) return;
    const open = this.opens.get(symbol) ?? openTrip(symbol, fill);
    this.opens.set(symbol, open);
    open.heldQty += openedQty;
    open.entryValue += price * openedQty;
    open.trip.qty += openedQty;
    open.trip.fees += fee - closingFee;
  }

  private finish(open: Open, instrument: Instrument, { price, time, day }: ResultFill): void {
    const { trip } = open;
    trip.gross = markTo(open, instrument, price);
    trip.entryPrice = open.entryValue / trip.qty;
    trip.exitPrice = open.exitValue / trip.qty;
    trip.closedAt = time;
    trip.day = day;
    this.finished.push(trip);
    this.opens.delete(trip.symbol);
  }
}
