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

export function instrumentLookup(): (symbol: string) => Instrument {
  const known = new Map<string, Instrument>();
  return (symbol) => {
    const instrument = known.get(symbol) ?? describeInstrument(symbol);
    known.set(symbol, instrument);
    return instrument;
  };
}

function markTo({ trip, heldQty, entryValue, exitValue }: Open, instrument: Instrument, price: Price): Money {
  const result = worth(instrument, (exitValue + heldQty * price - entryValue) * sideSign(trip.side));
  if (result > trip.best) trip.best = result;
  if (result < trip.worst) trip.worst = result;
  return result || 0;
}

/** The finished round trips in fills given oldest first. A fill through zero ends one and begins the next. */
export function roundTripsOf(fills: readonly ResultFill[]): RoundTrip[] {
  const instrumentOf = instrumentLookup();
  const opens = new Map<string, Open>();
  const trips: RoundTrip[] = [];

  for (const { symbol: traded, side, price, qty, time, day, fee, low, high } of fills) {
    const instrument = instrumentOf(traded);
    const symbol = instrument.positionSymbol;
    let open = opens.get(symbol);
    const closedQty = open && open.trip.side !== side ? Math.min(qty, open.heldQty) : 0;
    const closingFee = Math.round((fee * closedQty) / qty);
    if (open) {
      markTo(open, instrument, low);
      markTo(open, instrument, high);
      open.heldQty -= closedQty;
      open.exitValue += price * closedQty;
      open.trip.fees += closingFee;
    }
    if (open?.heldQty === 0) {
      const { trip } = open;
      trip.gross = markTo(open, instrument, price);
      trip.entryPrice = open.entryValue / trip.qty;
      trip.exitPrice = open.exitValue / trip.qty;
      trip.closedAt = time;
      trip.day = day;
      trips.push(trip);
      opens.delete(symbol);
      open = undefined;
    }

    const openedQty = qty - closedQty;
    if (openedQty === 0) continue;
    open ??= {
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
    };
    opens.set(symbol, open);
    open.heldQty += openedQty;
    open.entryValue += price * openedQty;
    open.trip.qty += openedQty;
    open.trip.fees += fee - closingFee;
  }
  return trips;
}
