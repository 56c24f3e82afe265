import { type Clock, SECOND_MS } from "@pregao/core";

const ORDERS_PER_SECOND = 200;
const BURST_ORDERS = 5000;
const MS_PER_ORDER = SECOND_MS / ORDERS_PER_SECOND;

/** A token bucket per user, kept as the moment at which it will be full again. */
export class OrderRate {
  private readonly fullAtMs = new Map<string, number>();

  constructor(private readonly clock: Clock) {}

  admits(userId: string): boolean {
    const nowMs = this.clock.nowMs();
    const fullAtMs = Math.max(this.fullAtMs.get(userId) ?? 0, nowMs) + MS_PER_ORDER;
    if (fullAtMs - nowMs > BURST_ORDERS * MS_PER_ORDER) return false;
    this.fullAtMs.set(userId, fullAtMs);
    return true;
  }
}
