import { type Price, pricedAs, SECOND_MS } from "@pregao/core";
import type { Alert } from "@pregao/protocol";
import type { Market } from "../market/market";

const LARGE_TRADE_PAUSE_MS = 10 * SECOND_MS;

export type OwnedAlert = Alert & { userId: string };

/** One symbol's alerts, behind three thresholds, so that a trade which sets off none costs three comparisons. */
class SymbolAlerts {
  readonly alerts = new Map<string, OwnedAlert>();
  readonly release: () => void;
  private readonly pausedUntilMs = new Map<string, number>();
  private nearest = { above: 0, below: 0, largeTrade: 0 };

  constructor(
    private readonly market: Market,
    symbol: string,
    private readonly fire: (alert: OwnedAlert, price: Price, qty: number) => void,
  ) {
    this.release = market.watch(symbol, {
      trade: ({ price, qty }) => this.check(price, qty),
      // A feed with no tape still moves the last price.
      prices: ({ last }) => last !== null && this.check(last, 0),
    });
  }

  /** Makes the next trade look at every alert, which also finds the thresholds again. */
  add(alert: OwnedAlert): void {
    this.alerts.set(alert.id, alert);
    this.nearest.above = 0;
  }

  private check(price: Price, qty: number): void {
    const { above, below, largeTrade } = this.nearest;
    if ((price < above && price > below && qty < largeTrade) || this.market.isStale()) return;
    const nowMs = this.market.nowMs();
    const nearest = { above: Number.POSITIVE_INFINITY, below: 0, largeTrade: Number.POSITIVE_INFINITY };
    for (const alert of this.alerts.values()) {
      const { id, condition } = alert;
      if (condition.kind === "largeTrade") {
        nearest.largeTrade = Math.min(nearest.largeTrade, condition.qty);
        if (qty < condition.qty || nowMs < (this.pausedUntilMs.get(id) ?? 0)) continue;
        this.pausedUntilMs.set(id, nowMs + LARGE_TRADE_PAUSE_MS);
        this.fire(alert, price, qty);
      } else if (condition.kind === "above" ? price >= condition.price : price <= condition.price) {
        this.fire(alert, price, qty);
      } else {
        nearest[condition.kind] = (condition.kind === "above" ? Math.min : Math.max)(
          nearest[condition.kind],
          condition.price,
        );
      }
    }
    this.nearest = nearest;
  }
}

/** Watches a market for its alerts, and keeps the feed sending their symbols. */
export class AlertWatch {
  private readonly bySymbol = new Map<string, SymbolAlerts>();
  private readonly symbolById = new Map<string, string>();

  constructor(
    private readonly market: Market,
    private readonly onFired: (alert: OwnedAlert, price: Price, qty: number) => void,
  ) {
    let day = market.tradingDay();
    market.on("tick", () => {
      if (day === market.tradingDay()) return;
      day = market.tradingDay();
      this.followRolls();
    });
  }

  add(alert: OwnedAlert): void {
    const symbol = pricedAs(alert.condition.symbol, this.market.tradingDay());
    const own =
      this.bySymbol.get(symbol) ??
      new SymbolAlerts(this.market, symbol, (fired, price, qty) => {
        if (fired.condition.kind !== "largeTrade") this.remove(fired.id);
        this.onFired(fired, price, qty);
      });
    own.add(alert);
    this.bySymbol.set(symbol, own);
    this.symbolById.set(alert.id, symbol);
  }

  remove(id: string): void {
    const symbol = this.symbolById.get(id) ?? "";
    this.symbolById.delete(id);
    const own = this.bySymbol.get(symbol);
    if (!own?.alerts.delete(id) || own.alerts.size > 0) return;
    own.release();
    this.bySymbol.delete(symbol);
  }

  /** An alert on a continuous series watches whichever contract is at the front. */
  private followRolls(): void {
    for (const [symbol, { alerts }] of this.bySymbol) {
      for (const alert of alerts.values()) {
        if (pricedAs(alert.condition.symbol, this.market.tradingDay()) === symbol) continue;
        this.remove(alert.id);
        this.add(alert);
      }
    }
  }
}
