import { type BrokerCode, type Trade, UNKNOWN_BROKER } from "../market";
import type { EpochMs } from "../time";
import { type Price, roundToTick } from "../units";
import type { Bar } from "./bar";

/** What traded at one price. `qty` also holds direct, RLP and auction trades, which have no aggressor. */
export interface PriceVolume {
  price: Price;
  qty: number;
  buyQty: number;
  sellQty: number;
}

/** Values are sums of price times quantity. */
export interface BrokerVolume {
  broker: BrokerCode;
  boughtQty: number;
  boughtValue: number;
  soldQty: number;
  soldValue: number;
}

const MAX_ESTIMATED_LEVELS = 200;

/** Volume by price and by broker over some stretch of time. */
export class Flow {
  readonly prices = new Map<Price, PriceVolume>();
  readonly brokers = new Map<BrokerCode, BrokerVolume>();

  /** A negative `qty` takes a cancelled trade back out. */
  addTrade({ price, qty, aggressor, buyBroker, sellBroker }: Trade): void {
    const level = this.at(price);
    level.qty += qty;
    if (aggressor === "buy") level.buyQty += qty;
    else if (aggressor === "sell") level.sellQty += qty;
    if (level.qty === 0) this.prices.delete(price);
    if (buyBroker === UNKNOWN_BROKER && sellBroker === UNKNOWN_BROKER) return;

    const buyer = this.of(buyBroker);
    buyer.boughtQty += qty;
    buyer.boughtValue += price * qty;
    const seller = this.of(sellBroker);
    seller.soldQty += qty;
    seller.soldValue += price * qty;
  }

  add(prices: Iterable<PriceVolume>, brokers: Iterable<BrokerVolume> = []): void {
    for (const { price, qty, buyQty, sellQty } of prices) {
      const level = this.at(price);
      level.qty += qty;
      level.buyQty += buyQty;
      level.sellQty += sellQty;
    }
    for (const { broker, boughtQty, boughtValue, soldQty, soldValue } of brokers) {
      const total = this.of(broker);
      total.boughtQty += boughtQty;
      total.boughtValue += boughtValue;
      total.soldQty += soldQty;
      total.soldValue += soldValue;
    }
  }

  addFlow(other: Flow): void {
    this.add(other.prices.values(), other.brokers.values());
  }

  /** For a bar whose trades are not known: its volume is spread evenly over its range. */
  addEstimate({ low, high, qty, buyQty, sellQty }: Bar, tick: Price): void {
    const step = tick * Math.ceil((high - low + tick) / tick / MAX_ESTIMATED_LEVELS);
    const first = roundToTick(low, tick);
    const count = Math.max(1, Math.round((high - first) / step) + 1);
    const share = { qty: qty / count, buyQty: buyQty / count, sellQty: sellQty / count };
    this.add(Array.from({ length: count }, (_, at) => ({ price: first + at * step, ...share })));
  }

  /** Lowest price first. */
  levels(): PriceVolume[] {
    return [...this.prices.values()].sort((a, b) => a.price - b.price);
  }

  private at(price: Price): PriceVolume {
    let level = this.prices.get(price);
    if (!level) {
      level = { price, qty: 0, buyQty: 0, sellQty: 0 };
      this.prices.set(price, level);
    }
    return level;
  }

  private of(broker: BrokerCode): BrokerVolume {
    let total = this.brokers.get(broker);
    if (!total) {
      total = { broker, boughtQty: 0, boughtValue: 0, soldQty: 0, soldValue: 0 };
      this.brokers.set(broker, total);
    }
    return total;
  }
}

/** A bar, with its flow where its trades are known. */
export interface FlowBar {
  bar: Bar;
  flow?: Flow;
}

export function flowOfBars(bars: FlowBar[]): Flow {
  const total = new Flow();
  for (const { flow } of bars) if (flow) total.addFlow(flow);
  return total;
}

export function openFlowBar(timeMs: EpochMs, price: Price): Required<FlowBar> {
  const prices = { open: price, high: price, low: price, close: price };
  return {
    bar: { timeMs, ...prices, qty: 0, buyQty: 0, sellQty: 0, tradeCount: 0, turnover: 0 },
    flow: new Flow(),
  };
}

/** A negative `qty` takes a cancelled trade back out of the totals. */
export function addTradeToBar({ bar, flow }: FlowBar, trade: Trade): void {
  const { price, qty, aggressor } = trade;
  flow?.addTrade(trade);
  bar.qty += qty;
  bar.turnover += price * qty;
  bar.tradeCount += Math.sign(qty);
  if (aggressor === "buy") bar.buyQty += qty;
  else if (aggressor === "sell") bar.sellQty += qty;
  if (qty > 0) {
    if (price > bar.high) bar.high = price;
    if (price < bar.low) bar.low = price;
    bar.close = price;
  } else if (flow && flow.prices.size > 0) {
    bar.high = Math.max(...flow.prices.keys());
    bar.low = Math.min(...flow.prices.keys());
    bar.open = Math.min(Math.max(bar.open, bar.low), bar.high);
    bar.close = Math.min(Math.max(bar.close, bar.low), bar.high);
  }
}
