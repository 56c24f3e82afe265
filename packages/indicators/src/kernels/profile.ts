import { fromPrice, type Price, toPrice, valueArea } from "@pregao/core";
import type { Graph } from "../graph";
import { machine } from "./formulas";
import { currentSession, startOf } from "./sessions";

/** Quantity by price. Row `r` holds the `rowSize` prices from `(firstRow + r) * rowSize` up. */
interface Profile {
  rowSize: Price;
  firstRow: number;
  rows: readonly number[];
}

const EMPTY: Profile = { rowSize: 1, firstRow: 0, rows: [] };

/** A copy that spans `low` to `high`. Rows double in size, so the old ones merge without looking at old bars. */
function spanning(profile: Profile, low: Price, high: Price, maxRows: number) {
  let { rowSize } = profile;
  const rowCount = () => Math.floor(high / rowSize) - Math.floor(low / rowSize) + 1;
  while (rowCount() > maxRows) rowSize *= 2;
  const firstRow = Math.floor(low / rowSize);
  if (rowSize === profile.rowSize && firstRow === profile.firstRow && rowCount() === profile.rows.length)
    return { rowSize, firstRow, rows: profile.rows.slice() };
  const rows = new Array<number>(rowCount()).fill(0);
  profile.rows.forEach((qty, r) => {
    const row = Math.floor(((profile.firstRow + r) * profile.rowSize) / rowSize) - firstRow;
    rows[row] = (rows[row] ?? 0) + qty;
  });
  return { rowSize, firstRow, rows };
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
    const { rowSize, firstRow, rows } = profile;
    const rowLow = (row: number) => (firstRow + row) * rowSize;
    const rowHigh = (row: number) => rowLow(row + 1) - 1;
    const qtyPerPrice = bars.qty.at(i) / (high - low + 1);
    for (let row = Math.floor(low / rowSize) - firstRow; rowLow(row) <= high; row++) {
      const prices = Math.min(high, rowHigh(row)) - Math.max(low, rowLow(row)) + 1;
      rows[row] = (rows[row] ?? 0) + prices * qtyPerPrice;
    }
    const { control, top, bottom } = valueArea(rows, share);
    const traded = (price: number) => fromPrice(Math.min(Math.max(price, sessionLow), sessionHigh));
    state.profile = profile;
    state.poc = traded((rowLow(control) + rowHigh(control)) / 2);
    state.high = traded(rowHigh(top));
    state.low = traded(rowLow(bottom));
  });
}
