/** Grows from the busiest row, each time to the busier neighbour, until it holds `share` of the quantity. */
export function valueArea(rows: readonly number[], share: number) {
  const control = rows.reduce((busiest, qty, row) => (qty > (rows[busiest] ?? 0) ? row : busiest), 0);
  let missing = share * rows.reduce((a, b) => a + b) - (rows[control] ?? 0);
  let top = control;
  let bottom = control;
  while (missing > 1e-6 && top - bottom + 1 < rows.length) {
    const above = rows[top + 1] ?? -1;
    const below = rows[bottom - 1] ?? -1;
    if (above >= below) top++;
    else bottom--;
    missing -= Math.max(above, below);
  }
  return { control, top, bottom };
}
