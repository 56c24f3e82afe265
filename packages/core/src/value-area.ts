/** Grows from the busiest row, each time to the busier neighbour, until it holds `share` of the quantity. */
export function valueArea(rows: ArrayLike<number>, share: number) {
  const last = rows.length - 1;
  let control = 0;
  let busiest = 0;
  let total = 0;
  for (let row = 0; row <= last; row++) {
    const qty = rows[row] as number;
    total += qty;
    if (qty <= busiest) continue;
    busiest = qty;
    control = row;
  }
  let missing = share * total - busiest;
  let top = control;
  let bottom = control;
  while (missing > 1e-6 && top - bottom < last) {
    const goesUp = bottom === 0 || (top < last && (rows[top + 1] as number) >= (rows[bottom - 1] as number));
    missing -= rows[goesUp ? ++top : --bottom] as number;
  }
  return { control, top, bottom };
}
