import type { Chance } from "./chance";

export const SYMBOL = "WING27";
export const TICK = 500;

/** The market and a broker, which outlive the server. Like a FIX peer, it repeats a report until that is committed. */
export class Exchange {
  readonly orders = new Map();
  readonly fills = [];
  last = 20_000_000;
  private readonly uncommitted = new Set();
  private market;
  private deliver;

  constructor(private readonly chance: Chance) {}

  /** The feed of one life of the server. */
  feed() {
    return {
      marketId: "live",
      source: { kind: "bridge", aggressor: "reported", book: "depth" },
      speed: 1,
      nowMs: () => Date.now(),
      isStale: () => false,
      start: async (market) => {
        this.market = market;
        this.quote();
      },
      stop: () => {
        this.market = undefined;
      },
    };
  }

  /** The venue of one life of the server. What is still on its way when that life ends is lost. */
  venue(isAlive: () => boolean, deliver) {
    const lane = this.chance.lane();
    const send = (request) => lane(() => isAlive() && this.take(request));
    this.deliver = async (entry) => {
      if (!isAlive()) return;
      await deliver(entry.order, { orderId: entry.order.id, reports: [entry.report] });
      this.uncommitted.delete(entry);
    };

    // The desk shows its working orders as it opens, before any other code has run.
    let working = [];
    queueMicrotask(() => {
      for (const entry of this.uncommitted) this.deliver(entry);
      for (const order of working.filter(({ isSent }) => isSent)) this.reconcile(order, send);
      working = undefined;
    });
    return { blockedBy: () => undefined, send, follow: (order) => working?.push(order) };
  }

  /** A trade a few ticks away, which the simulator sees and which fills some of one real order. */
  trade() {
    const { chance } = this;
    this.last += TICK * (chance.below(7) - 3);
    this.quote();
    const [timeMs, price] = [Date.now(), this.last];
    this.market?.trade(SYMBOL, { timeMs, price, qty: 5, buyBroker: 3, sellBroker: 8, aggressor: "buy" });
    const resting = chance.pick([...this.orders.values()].filter(({ leftQty }) => leftQty > 0));
    if (resting) this.fill(resting, 1 + chance.below(resting.leftQty));
  }

  private quote() {
    this.market?.quote(SYMBOL, { last: this.last, bid: this.last - TICK, ask: this.last });
  }

  /** What was committed and never arrived is given up on if it is an order, and sent again otherwise. */
  private reconcile(order, send) {
    if (!this.orders.has(order.id)) return this.report(order, { type: "rejected", reason: "undelivered" });
    if (order.amendment) send({ type: "replace", order });
    if (order.isCancelling) send({ type: "cancel", order });
  }

  private take({ type, order }) {
    if (type === "place") return this.place(order);
    const resting = this.orders.get(order.id);
    const isLive = resting?.leftQty > 0;
    const { amendmentCount, amendment } = order;
    if (type === "cancel") {
      if (isLive) resting.leftQty = 0;
      this.report(order, isLive ? { type: "cancelled" } : { type: "cancel_refused", text: "Too late" });
    } else if (isLive && amendment.qty > resting.filledQty) {
      resting.leftQty = amendment.qty - resting.filledQty;
      this.report(order, { type: "replaced", amendmentCount });
    } else {
      this.report(order, { type: "replace_refused", amendmentCount, text: "Too late" });
    }
  }

  private place(order) {
    const resting = { order, leftQty: order.qty, filledQty: 0 };
    // An order that arrives twice is two orders, as it would be at an exchange that trusts its members.
    this.orders.set(this.orders.has(order.id) ? Symbol() : order.id, resting);
    // A fill may come before the acknowledgement.
    if (order.type === "market") this.fill(resting, order.qty);
    this.report(order, { type: "accepted" });
  }

  private fill(resting, qty: number) {
    const { order } = resting;
    resting.leftQty -= qty;
    resting.filledQty += qty;
    const id = `fill-${this.fills.length}`;
    this.fills.push({ id, userId: order.userId, side: order.side, qty });
    this.report(order, { type: "filled", fillId: id, price: order.price ?? this.last, qty });
  }

  private report(order, report) {
    const entry = { order, report };
    this.uncommitted.add(entry);
    this.deliver(entry);
    if (this.chance.fault(0.1)) setTimeout(() => this.deliver(entry), this.chance.delayMs());
  }
}
