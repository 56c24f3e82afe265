import type { Book, BookLevel } from "@pregao/core";
import { MAX_BOOK_LEVELS } from "../../feed";
import { readCount, readPrice } from "./fields";

const MAX_KEPT_LEVELS = 5000;

/** Orders at the opening price hold a position but have no price to be shown at. */
function shown(levels: BookLevel[], direction: 1 | -1): BookLevel[] | undefined {
  const priced: BookLevel[] = [];
  let previous: BookLevel | undefined;
  for (const level of levels) {
    if (level[0] === 0 || level[1] === 0) continue;
    if (previous && (level[0] - previous[0]) * direction <= 0) return undefined;
    previous = level;
    if (priced.push(level) === MAX_BOOK_LEVELS) break;
  }
  return priced;
}

/** A book by price, kept by position as Cedro's `Z` lines describe it. */
export class PriceBook {
  /** Whether the snapshot has ended. */
  isComplete = false;

  private bids: BookLevel[] = [];
  private asks: BookLevel[] = [];
  private hasLostLine = false;

  /** Answers whether the line made sense. After one that did not, positions can no longer be trusted. */
  apply(fields: string[]): boolean {
    const isApplied = this.change(fields);
    if (!isApplied) this.hasLostLine = true;
    return isApplied;
  }

  /** Nothing if a line was lost or the levels are out of price order. */
  read(): Book | undefined {
    const [bids, asks] = [shown(this.bids, -1), shown(this.asks, 1)];
    return bids && asks && !this.hasLostLine ? { bids, asks } : undefined;
  }

  private side(code: string | undefined): BookLevel[] | undefined {
    return code === "A" ? this.bids : code === "V" ? this.asks : undefined;
  }

  private change(fields: string[]): boolean {
    const [, , action] = fields;
    if (action === "A" || action === "U") return this.put(action === "A", fields);
    if (action === "D") return this.remove(fields);
    if (action === "E") this.isComplete = true;
    return action === "E";
  }

  private put(isNew: boolean, [, , , position, side, priceText, qtyText, ordersText]: string[]): boolean {
    const levels = this.side(side);
    const at = readCount(position, levels?.length);
    const [price, qty, orders] = [readPrice(priceText), readCount(qtyText), readCount(ordersText)];
    if (!levels || at === undefined || price === undefined || qty === undefined || orders === undefined)
      return false;
    if (isNew) levels.splice(at, 0, [price, qty, orders]);
    else levels[at] = [price, qty, orders];
    if (levels.length > MAX_KEPT_LEVELS) levels.pop();
    return true;
  }

  private remove([, , , kind, side, position]: string[]): boolean {
    if (kind === "3") {
      this.bids = [];
      this.asks = [];
      this.hasLostLine = false;
      return true;
    }
    const levels = this.side(side);
    const at = levels && readCount(position, levels.length - 1);
    if (!levels || at === undefined || (kind !== "1" && kind !== "2")) return false;
    if (kind === "1") levels.splice(at, 1);
    else levels.splice(0, at + 1);
    return true;
  }
}
