import {
  awaitsTrigger,
  canMoveOrders,
  EMPTY_BOOK,
  isWorking,
  type OrderRecord,
  RestingOrders,
  SECOND_MS,
  simulatedFill,
  simulateRequest,
  simulateTrade,
  type Trade,
} from "@pregao/core";
import type { Market } from "../../market/market";
import type { SymbolState } from "../../market/symbol-state";
import { pricesOf } from "../market-view";
import { Queues } from "./queues";
import type { Deliver, Venue } from "./venue";

/** A feed may stamp trades in whole seconds. An exit counts from its entry, which a missed trade may have filled. */
const isPlacedAfter = ({ role, createdAt }: OrderRecord, { timeMs }: Trade): boolean =>
  !role && createdAt > timeMs + SECOND_MS;

/** Fills one market's simulated orders. It sees every trade in order, and decides before the next one. */
export class Simulator implements Venue {
  readonly answer = simulateRequest;
  private readonly resting = new Map<string, RestingOrders>();
  private readonly queues = new Map<string, Queues>();

  constructor(
    private readonly market: Market,
    private readonly deliver: Deliver,
  ) {
    market.on("trade", this.onTrade);
  }

  blockedBy(): undefined {
    return undefined;
  }

  follow(order: OrderRecord): void {
    const orders = this.resting.get(order.symbol) ?? new RestingOrders();
    if (isWorking(order) && order.isSent) orders.set(order);
    else orders.delete(order.id);
    if (orders.size > 0) this.resting.set(order.symbol, orders);
    else this.resting.delete(order.symbol);
    if (!order.isRealistic) return;

    const queues = this.queues.get(order.symbol) ?? new Queues();
    if (isWorking(order) && order.isSent && order.price && !awaitsTrigger(order))
      queues.set(order, order.price, order.queuedQty ?? 0);
    else queues.delete(order.id);
    if (queues.size > 0) this.queues.set(order.symbol, queues);
    else this.queues.delete(order.symbol);
  }

  stop(): void {
    this.market.off("trade", this.onTrade);
  }

  private readonly onTrade = ({ symbol }: SymbolState, trade: Trade): void => {
    const orders = this.resting.get(symbol);
    const queues = this.queues.size > 0 ? this.queues.get(symbol) : undefined;
    if (!orders || !(queues || orders.isReachedBy(trade.price)) || this.market.isStale()) return;
    const prices = pricesOf(this.market, symbol);
    if (!canMoveOrders(trade, prices)) return;

    for (const { order, qty } of queues?.advance(trade, prices.book ?? EMPTY_BOOK) ?? []) {
      const reports = [simulatedFill(order, trade.price, qty)];
      void this.deliver(order, { orderId: order.id, reports, decidedAtAmendment: order.amendmentCount });
    }
    for (const order of orders.takeReachedBy(trade.price)) {
      if (prices.isCatchingUp && isPlacedAfter(order, trade)) {
        orders.set(order);
        continue;
      }
      const reports = simulateTrade(order, trade, prices);
      // A stop that did not fill is a limit from the very next trade, before its trigger is committed.
      if (reports.at(-1)?.type === "triggered") orders.set({ ...order, isTriggered: true });
      void this.deliver(order, { orderId: order.id, reports, decidedAtAmendment: order.amendmentCount });
    }
  };
}
