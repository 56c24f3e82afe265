import {
  canMoveOrders,
  isWorking,
  type OrderRecord,
  RestingOrders,
  simulateRequest,
  simulateTrade,
  type Trade,
} from "@pregao/core";
import type { Market } from "../../market/market";
import type { SymbolState } from "../../market/symbol-state";
import { pricesOf } from "../market-view";
import type { Deliver, Venue } from "./venue";

/** Fills one market's simulated orders. It sees every trade in order, and decides before the next one. */
export class Simulator implements Venue {
  readonly answer = simulateRequest;
  private readonly resting = new Map<string, RestingOrders>();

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
  }

  stop(): void {
    this.market.off("trade", this.onTrade);
  }

  private readonly onTrade = ({ symbol }: SymbolState, trade: Trade): void => {
    const orders = this.resting.get(symbol);
    if (!orders?.isReachedBy(trade.price) || this.market.isStale()) return;
    const prices = pricesOf(this.market, symbol);
    if (!canMoveOrders(trade, prices)) return;

    for (const order of orders.takeReachedBy(trade.price)) {
      const reports = simulateTrade(order, trade, prices);
      // A stop that did not fill is a limit from the very next trade, before its trigger is committed.
      if (reports.at(-1)?.type === "triggered") orders.set({ ...order, isTriggered: true });
      void this.deliver(order, { orderId: order.id, reports, decidedAtAmendment: order.amendmentCount });
    }
  };
}
