import { fromPrice, type Price, toPrice, valueArea } from "@pregao/core";
import type { Graph } from "../graph";
import { machine } from "./formulas";
import { currentSession, startOf } from "./sessions";

/** Quantity by price. Row `r` holds the `rowSize` prices from `(firstRow + r) * rowSize` up. */
interface Profile {
  rowSize: Price;
  firstRow: number;
  rows: Float64Array;
  /** As long as `rows`. The next bar's copy goes here, since making an array for each bar is slow on a phone. */
  spare: Float64Array;
}

const EMPTY: Profile = { rowSize: 1, firstRow: 0, rows: new Float64Array(0), spare: new Float64Array(0) };

/** A copy that spans `low` to `high`. Rows double in size, so the old ones merge without looking at old bars. */
function spanning(profile: Profile, low: Price, high: Price, maxRows: number): Profile {
  let { rowSize } = profile;
  while (Math.floor(high / rowSize) - Math.floor(low / rowSize) >= maxRows) rowSize *= 2;
  const firstRow = Math.floor(low / rowSize);
  const rowCount = Math.floor(high / rowSize) - firstRow + 1;
  if (rowSize === profile.rowSize && firstRow === profile.firstRow && rowCount === profile.rows.length) {
    profile.spare.set(profile.rows);
    return { rowSize, firstRow, rows: profile.spare, spare: profile.rows };
  }
  const rows = new Float64Array(rowCount);
  profile.rows.forEach((qty, r) => {
    const row = Math.floor(((profile.firstRow + r) * profile.rowSize) / rowSize) - firstRow;
    rows[row] = (rows[row] ?? 0) + qty;
  });
  return { rowSize, firstRow, rows, spare: new Float64Array(rowCount) };
}

/** Spreads `qty` evenly over the prices from `low` to `high`. */
function spread({ rowSize, firstRow, rows }: Profile, low: Price, high: Price, qty: number): void {
  const qtyPerPrice = qty / (high - low + 1);
  for (let from = low, row = Math.floor(low / rowSize); from <= high; row++) {
    const rowEnd = (row + 1) * rowSize;
    const to = rowEnd > high ? high + 1 : rowEnd;
    rows[row - firstRow] = (rows[row - firstRow] ?? 0) + (to - from) * qtyPerPrice;
    from = to;
  }
}

/** The session's point of control and value area so far. A bar's quantity is spread evenly over its range. */
export function sessionProfile(graph: Graph, maxRows: number, share: number) {
  const { bars } = graph;
  const opensSession = startOf("day", graph);
  const session = currentSession(graph);
  const initial = { profile: EMPTY, poc: Number.NaN, high: Number.NaN, low: Number.NaN };
  return machine(graph, 0, ["poc", "high", "low"], { ...initial }, (state, i) => {
    if (opensSession(i)) Object.assign(state, initial);
    const low = toPrice(bars.low.at(i));
    const high = toPrice(bars.high.at(i));
    const sessionLow = toPrice(session.low.at(i));
    const sessionHigh = toPrice(session.high.at(i));
    if (bars.qty.at(i) === 0 || high < low || Number.isNaN(sessionLow)) return;
    const profile = spanning(state.profile, sessionLow, sessionHigh, maxRows);
    spread(profile, low, high, bars.qty.at(i));
    const { control, top, bottom } = valueArea(profile.rows, share);
    const rowLow = (row: number) => (profile.firstRow + row) * profile.rowSize;
    const rowHigh = (row: number) => rowLow(row + 1) - 1;
    const traded = (price: number) => fromPrice(Math.min(Math.max(price, sessionLow), sessionHigh));
    state.profile = profile;
    state.poc = traded((rowLow(control) + rowHigh(control)) / 2);
    state.high = traded(rowHigh(top));
    state.low = traded(rowLow(bottom));
  });
}
