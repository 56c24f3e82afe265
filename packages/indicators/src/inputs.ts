import type { EpochMs, IsoDate, Price } from "@pregao/core";
import type { BarColumns } from "./bar-columns";

/** What one broker traded within one bar. Turnover is the sum of `Price` times quantity, as in `Bar`. */
export interface BrokerFlow {
  buyQty: number;
  sellQty: number;
  buyTurnover: number;
  sellTurnover: number;
}

/**
 * Facts that bars do not hold. Entries for the last bar may change between updates; after any other
 * change, start a new `RunningIndicator`.
 */
export interface IndicatorInputs {
  /** For each session, the settlement price of the session before it. */
  priorSettlement?: ReadonlyMap<IsoDate, Price>;
  /** For each session, the PTAX rate in the instrument's own quotation (per US$ 1,000 for WDO). */
  ptax?: ReadonlyMap<IsoDate, Price>;
  /** For each session, the contracts left open by the session before it. */
  openInterest?: ReadonlyMap<IsoDate, number>;
  /** The chosen broker's trades, by the `timeMs` of their bar. */
  brokerFlow?: ReadonlyMap<EpochMs, BrokerFlow>;
  /** The anchored VWAP starts at the first bar at or after this time. */
  anchorMs?: EpochMs;
  /**
   * Whether history goes back further than these bars. Their first day, week and month may then be cut short,
   * so VWAPs, pivots and other session figures that depend on them are left blank.
   */
  hasOlderBars?: boolean;
  /** Reais per point and unit of quantity: 0.2 for WIN. It is 1 when absent, as for stocks. */
  reaisPerPoint?: number;
}

/** Something that an indicator needs and a feed may lack. It is also the reason for "no data". */
export type Need =
  keyof BarColumns["has"] | "priorSettlement" | "ptax" | "openInterest" | "brokerFlow" | "anchor";

export function isMet(need: Need, bars: BarColumns, inputs: IndicatorInputs): boolean {
  switch (need) {
    case "anchor":
      return inputs.anchorMs !== undefined;
    case "priorSettlement":
    case "ptax":
    case "openInterest":
    case "brokerFlow":
      return Boolean(inputs[need]?.size);
    default:
      return bars.has[need];
  }
}
