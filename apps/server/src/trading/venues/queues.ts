import type { Book, OrderRecord, Price, Trade } from "@pregao/core";

interface Place {
  order: OrderRecord;
  aheadQty: number;
}

/** Where one symbol's realistic orders stand in line at their price. */
export class Queues {
  private readonly byPrice = new Map<Price, Map<string, Place>>();
  private readonly prices = new Map<string, Price>();

  get size(): number {
    return this.prices.size;
  }

  /** An order keeps its place until it is modified. */
  set(order: OrderRecord, price: Price, aheadQty: number): void {
    const kept = this.byPrice.get(price)?.get(order.id);
    this.delete(order.id);
    const place = {
      order,
      aheadQty: kept?.order.amendmentCount === order.amendmentCount ? kept.aheadQty : aheadQty,
    };
    this.byPrice.set(price, (this.byPrice.get(price) ?? new Map()).set(order.id, place));
    this.prices.set(order.id, price);
  }

  delete(orderId: string): void {
    const price = this.prices.get(orderId) ?? 0;
    this.prices.delete(orderId);
    if (this.byPrice.get(price)?.delete(orderId) && this.byPrice.get(price)?.size === 0)
      this.byPrice.delete(price);
  }

  /** Moves the lines at the trade's price forward, and gives how much of it was left over for each order. */
  advance({ price, qty, aggressor }: Trade, book: Book): { order: OrderRecord; qty: number }[] {
    const reached = [];
    for (const place of this.byPrice.get(price)?.values() ?? []) {
      // A buyer lifting an offer at this price takes nothing from those bidding it.
      if (aggressor === place.order.side) continue;
      if (qty > place.aheadQty) reached.push({ order: place.order, qty: qty - place.aheadQty });
      // Whoever has left the level since was ahead of us, at best.
      const [, shownQty] =
        (place.order.side === "buy" ? book.bids : book.asks).find(([level]) => level === price) ?? [];
      place.aheadQty = Math.max(0, Math.min(place.aheadQty - qty, shownQty || Number.POSITIVE_INFINITY));
    }
    return reached;
  }
}
