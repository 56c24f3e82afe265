import { type Instrument, worth } from "../exchange";
import type { Money, Price } from "../units";
import { type Fill, sideSign } from "./order";

export interface Position {
  symbol: string;
  /** Negative when short. */
  qty: number;
  /** The sum of price times signed quantity still held. Keeping this, not an average, keeps P/L exact. */
  cost: number;
  realizedDayPnl: Money;
  /** Estimated exchange fees on today's fills. */
  dayFees: Money;
  /** Where the market's trades stood at its latest fill. */
  mark?: number;
  /** On a carried position: the price that the day began from. */
  previousClose?: Price;
}

export const flatPosition = (symbol: string): Position => ({
  symbol,
  qty: 0,
  cost: 0,
  realizedDayPnl: 0,
  dayFees: 0,
});

export const averagePrice = ({ qty, cost }: Position): Price => (qty === 0 ? 0 : cost / qty);

export const openPnl = (position: Position, instrument: Instrument, last: Price): Money =>
  worth(instrument, last * position.qty - position.cost);

/** The average-price method. A fill through zero is a close and then an open. */
export function applyFill(
  position: Position,
  instrument: Instrument,
  fill: Pick<Fill, "side" | "price" | "qty">,
): Position {
  const sign = sideSign(fill.side);
  const heldQty = Math.abs(position.qty);
  const closedQty = position.qty * sign < 0 ? Math.min(fill.qty, heldQty) : 0;
  // Rounding leaves its remainder in the cost still held, so nothing is lost once the position is flat.
  const closedCost = closedQty === 0 ? 0 : Math.round(position.cost * (closedQty / heldQty));
  return {
    ...position,
    qty: position.qty + sign * fill.qty,
    cost: position.cost - closedCost + sign * fill.price * (fill.qty - closedQty),
    realizedDayPnl: position.realizedDayPnl + worth(instrument, -sign * fill.price * closedQty - closedCost),
  };
}
