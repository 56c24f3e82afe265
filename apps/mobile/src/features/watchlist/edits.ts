/** A change to a list's symbols. Applying one twice is the same as applying it once. */
export type Edit = (symbols: readonly string[]) => string[];

export const remove =
  (symbol: string): Edit =>
  (symbols) =>
    symbols.filter((other) => other !== symbol);

/** Adds the symbol at `index`, or moves it there. With no index it goes last. */
export const place =
  (symbol: string, index = Number.POSITIVE_INFINITY): Edit =>
  (symbols) => {
    const placed = remove(symbol)(symbols);
    placed.splice(Math.max(0, index), 0, symbol);
    return placed;
  };

export const replace =
  (symbol: string, successor: string): Edit =>
  (symbols) => [...new Set(symbols.map((other) => (other === symbol ? successor : other)))];
