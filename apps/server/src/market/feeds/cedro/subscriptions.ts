import type { Clock, SymbolRefusal } from "@pregao/core";
import type { FeedSink } from "../../feed";
import { Demand } from "../demand";
import { Backfill } from "./backfill";
import type { Send } from "./link";
import { SERVICES, type Service, Subscription } from "./subscription";

/** Every symbol that is wanted, in the order in which Cedro was asked for it. */
export class Subscriptions {
  readonly demand: Demand;
  readonly backfill: Backfill;
  /** The services that the contract has not been found to lack. */
  readonly services = new Set(SERVICES);

  private readonly bySymbol = new Map<string | undefined, Subscription>();
  private readonly touched = new Set<Subscription>();

  constructor(sink: FeedSink, send: Send, clocks: { market: Clock; real: Clock }) {
    this.backfill = new Backfill(sink, send, clocks.market);
    this.demand = new Demand(clocks.real, {
      begin: (symbol) => {
        const subscription = new Subscription(symbol, this.services, sink, send, clocks.market);
        this.bySymbol.set(symbol, subscription);
        if (this.services.has("SQT")) subscription.begin();
        else this.refuse("SQT", symbol, "not_permitted");
      },
      end: (symbol) => {
        this.bySymbol.get(symbol)?.end();
        this.bySymbol.delete(symbol);
        this.backfill.end(symbol);
      },
    });
  }

  of(symbol: string | undefined): Subscription | undefined {
    return this.bySymbol.get(symbol);
  }

  renew(): void {
    for (const subscription of this.bySymbol.values()) subscription.begin();
  }

  tick(): void {
    this.demand.endIdle();
    for (const subscription of this.bySymbol.values()) subscription.mendBook();
  }

  /** Answers whether the line made sense. Lines may still come for a symbol that was just given up. */
  read(fields: string[]): boolean {
    if (fields[0] === "V" && this.backfill.takes(fields)) return true;
    const subscription = this.bySymbol.get(fields[1]);
    if (!subscription) return true;
    this.touched.add(subscription);
    if (fields[0] === "V") return this.readTrade(subscription, fields);
    return fields[0] === "Z" ? subscription.readBook(fields) : subscription.readQuote(fields);
  }

  awaits(service: Service): boolean {
    return this.longestWaitFor(service) !== undefined;
  }

  flush(): void {
    for (const subscription of this.touched) {
      subscription.flush();
      if (subscription.isAnswered) this.demand.answered(subscription.symbol);
    }
    this.touched.clear();
  }

  refuse(service: Service, symbol: string | undefined, refusal: SymbolRefusal): void {
    const subscription = this.bySymbol.get(symbol);
    subscription?.refuse(service, refusal);
    if (subscription?.isAnswered) this.demand.answered(subscription.symbol);
  }

  /** For an error that names no symbol. Cedro answers in turn, so it is about the longest wait. */
  refuseNext(service: Service, refusal: SymbolRefusal): void {
    this.refuse(service, this.longestWaitFor(service)?.symbol, refusal);
  }

  forbid(service: Service): void {
    this.services.delete(service);
    for (const symbol of this.bySymbol.keys()) this.refuse(service, symbol, "not_permitted");
  }

  private longestWaitFor(service: Service): Subscription | undefined {
    return [...this.bySymbol.values()].find((subscription) => subscription.awaits(service));
  }

  private readTrade(subscription: Subscription, fields: string[]): boolean {
    const { symbol, tape } = subscription;
    const wasOpening = tape.isOpening;
    const isRead = subscription.readTrade(fields);
    if (wasOpening && !tape.isOpening) this.backfill.begin(symbol, tape.latestMs);
    return isRead;
  }
}
