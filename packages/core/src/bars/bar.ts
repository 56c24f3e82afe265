import type { EpochMs } from "../time";
import type { Price } from "../units";

export const TIMEFRAMES = ["1m", "2m", "5m", "15m", "30m", "60m", "D", "W"] as const;
export type Timeframe = (typeof TIMEFRAMES)[number];

export interface Bar {
  /** When the bar's interval starts. */
  timeMs: EpochMs;
  open: Price;
  high: Price;
  low: Price;
  close: Price;
  qty: number;
  /** Quantity by aggressor. Both are 0 where the source does not say. */
  buyQty: number;
  sellQty: number;
  /** 0 where the source does not say. */
  tradeCount: number;
  /** The sum of price times quantity, which gives an exact VWAP. 0 where the source does not say. */
  turnover: number;
}
