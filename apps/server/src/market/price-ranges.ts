import type { Price, PriceRange, Trade } from "@pregao/core";

/** Each price that nothing later has matched or beaten, oldest first. Its length is bounded by the price levels. */
class Extremes {
  private readonly marks: number[] = [];
  private readonly values: number[] = [];

  add(mark: number, value: number): void {
    let length = this.values.length;
    while (length > 0 && (this.values[length - 1] ?? 0) <= value) length--;
    if (length + 1 < this.values.length) this.values.length = this.marks.length = length + 1;
    this.values[length] = value;
    this.marks[length] = mark;
  }

  highestAfter(mark: number): number | undefined {
    return this.values[this.marks.findLastIndex((other) => other <= mark) + 1];
  }
}

/**
 * The highest and lowest trade since any moment, at a constant cost per trade however many trailing stops and
 * positions want to know. A moment is a `mark`, which keeps rising across restarts.
 */
export class PriceRanges {
  mark = Date.now() * 1000;
  private readonly bySymbol = new Map<string, { highs: Extremes; lows: Extremes }>();

  add(symbol: string, { price, aggressor }: Trade): void {
    if (aggressor === "direct" || aggressor === "rlp") return;
    let extremes = this.bySymbol.get(symbol);
    if (!extremes) {
      extremes = { highs: new Extremes(), lows: new Extremes() };
      this.bySymbol.set(symbol, extremes);
    }
    extremes.highs.add(++this.mark, price);
    extremes.lows.add(this.mark, -price);
  }

  since(symbol: string, mark: number): PriceRange | undefined {
    const extremes = this.bySymbol.get(symbol);
    const high: Price | undefined = extremes?.highs.highestAfter(mark);
    return high === undefined ? undefined : { high, low: -(extremes?.lows.highestAfter(mark) ?? -high) };
  }
}
