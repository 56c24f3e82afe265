import type { Price } from "../units";
import type { OrderRecord } from "./account";
import { awaitsTrigger } from "./matching";
import { sideSign } from "./order";

interface Entry {
  order: OrderRecord;
  /** 1 when a rising market reaches the order, -1 when a falling one does. */
  direction: number;
  /** The first price that reaches it, times `direction`. */
  level: number;
}

function entryFor(order: OrderRecord): Entry {
  const sign = sideSign(order.side);
  if (awaitsTrigger(order)) return { order, direction: sign, level: (order.stopPrice ?? 0) * sign };
  // A limit needs a trade beyond its price, not at it.
  return { order, direction: -sign, level: (order.price ?? 0) * -sign + 1 };
}

/** The first index whose level is not above `level`, in a ladder sorted farthest first. */
function indexOfLevel(ladder: Entry[], level: number): number {
  let low = 0;
  let high = ladder.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((ladder[middle]?.level ?? level) > level) low = middle + 1;
    else high = middle;
  }
  return low;
}

const nearestLevel = (ladder: Entry[]): number => ladder.at(-1)?.level ?? Number.POSITIVE_INFINITY;

/** One symbol's simulated orders, sorted so that a trade which reaches none costs two comparisons. */
export class RestingOrders {
  private readonly entries = new Map<string, Entry>();
  private readonly rising: Entry[] = [];
  private readonly falling: Entry[] = [];

  get size(): number {
    return this.entries.size;
  }

  set(order: OrderRecord): void {
    this.delete(order.id);
    const entry = entryFor(order);
    const ladder = this.ladderOf(entry);
    ladder.splice(indexOfLevel(ladder, entry.level), 0, entry);
    this.entries.set(order.id, entry);
  }

  delete(orderId: string): void {
    const entry = this.entries.get(orderId);
    if (!entry) return;
    const ladder = this.ladderOf(entry);
    ladder.splice(ladder.indexOf(entry, indexOfLevel(ladder, entry.level)), 1);
    this.entries.delete(orderId);
  }

  isReachedBy(price: Price): boolean {
    return price >= nearestLevel(this.rising) || -price >= nearestLevel(this.falling);
  }

  /** Removes the orders that a trade at `price` reaches, and gives each side's nearest and oldest first. */
  takeReachedBy(price: Price): OrderRecord[] {
    const reached = [
      ...this.rising.splice(indexOfLevel(this.rising, price)),
      ...this.falling.splice(indexOfLevel(this.falling, -price)),
    ];
    for (const { order } of reached) this.entries.delete(order.id);
    return reached.reverse().map(({ order }) => order);
  }

  private ladderOf({ direction }: Entry): Entry[] {
    return direction > 0 ? this.rising : this.falling;
  }
}
