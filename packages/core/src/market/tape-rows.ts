import { SECOND_MS } from "../time";
import { type BrokerCode, type Trade, UNKNOWN_BROKER } from "./market-data";

export const TAPE_VIEWS = ["analytic", "grouped", "original"] as const;
export type TapeView = (typeof TAPE_VIEWS)[number];

/** Stands for the broker of a merged row whose trades had different ones. */
export const SEVERAL_BROKERS: BrokerCode = -1;

const KEPT_ROWS = 2000;

const secondOf = ({ timeMs }: Trade) => Math.floor(timeMs / SECOND_MS);

function aggressingBroker({ aggressor, buyBroker, sellBroker }: Trade): BrokerCode {
  if (aggressor === "buy") return buyBroker;
  return aggressor === "sell" ? sellBroker : UNKNOWN_BROKER;
}

const continuesRow: Record<TapeView, (row: Trade, trade: Trade) => boolean> = {
  analytic: () => false,
  grouped: (row, trade) =>
    row.price === trade.price && row.aggressor === trade.aggressor && secondOf(row) === secondOf(trade),
  // "Ordem original": one aggressor's order, put back together across the prices that it swept.
  original: (row, trade) =>
    row.timeMs === trade.timeMs &&
    row.aggressor === trade.aggressor &&
    (trade.aggressor === "buy" || trade.aggressor === "sell") &&
    aggressingBroker(row) === aggressingBroker(trade),
};

const merge = (row: Trade, trade: Trade): Trade => ({
  ...trade,
  qty: row.qty + trade.qty,
  buyBroker: row.buyBroker === trade.buyBroker ? row.buyBroker : SEVERAL_BROKERS,
  sellBroker: row.sellBroker === trade.sellBroker ? row.sellBroker : SEVERAL_BROKERS,
});

/** The rows of one view of the tape. Trades are merged first, and the minimum quantity applies to the result. */
export class TapeRows {
  private finished: Trade[] = [];
  private growing: Trade | undefined;

  constructor(
    private readonly view: TapeView,
    private readonly minQty: number,
  ) {}

  add(trade: Trade): void {
    // A cancelled trade.
    if (trade.qty === 0) return;
    const { growing } = this;
    if (growing && continuesRow[this.view](growing, trade)) {
      this.growing = merge(growing, trade);
      return;
    }
    if (growing && growing.qty >= this.minQty && this.finished.push(growing) > 2 * KEPT_ROWS) {
      this.finished = this.finished.slice(-KEPT_ROWS);
    }
    this.growing = trade;
  }

  /** Newest first. */
  latest(count = KEPT_ROWS): Trade[] {
    const rows = this.finished.slice(-count);
    if (this.growing && this.growing.qty >= this.minQty) rows.push(this.growing);
    return rows.reverse().slice(0, count);
  }
}
