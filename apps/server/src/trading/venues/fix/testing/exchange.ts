import type { FixMessage } from "../message";

// Tags are written as numbers here, so that a wrong name in the product's own table cannot agree with itself.

const PARTIES = [
  [453, 1],
  [448, "TEST"],
  [447, "D"],
  [452, 7],
];

const isLive = (order) => order.end === undefined && order.filledQty < order.qty;
const sign = (order) => (order.side === "1" ? 1 : -1);

/** A broker's order handling, behind any FIX session. `send(type, fields)` is that session's. Prices are decimals. */
export class Exchange {
  /** By the ClOrdID that each was placed with. */
  readonly orders = new Map();
  readonly requests: FixMessage[] = [];
  /** A test sets this to answer requests itself. Returning true keeps one from the usual handling. */
  intercept: ((request: FixMessage) => unknown) | undefined;
  bid = 37.51;
  ask = 37.52;
  private readonly byRequestId = new Map();
  private execCount = 0;

  constructor(readonly send: (type: string, fields) => void) {}

  get live() {
    return [...this.orders.values()].filter(isLive);
  }

  position(account: string): number {
    const own = [...this.orders.values()].filter((order) => order.account === account);
    return own.reduce((sum, order) => sum + sign(order) * order.filledQty, 0);
  }

  take(request: FixMessage): void {
    this.requests.push(request);
    if (!this.intercept?.(request)) this.handle(request);
  }

  handle(request: FixMessage): void {
    if (request.type === "D") this.work(this.report(this.open(request), "0"));
    else this.amend(request);
  }

  /** Books a new order without a word about it. */
  open(request: FixMessage) {
    const id = request.text(11);
    if (this.byRequestId.has(id)) throw new Error(`The ClOrdID ${id} was used twice`);
    const order = {
      id,
      requestId: id,
      orderId: `B${this.orders.size + 1}`,
      account: request.text(1),
      symbol: request.text(55),
      side: request.text(54),
      filledQty: 0,
      filledValue: 0,
      ...termsOf(request),
    };
    this.orders.set(id, order);
    this.byRequestId.set(id, order);
    return order;
  }

  /** Sends an ExecutionReport. `fields` adds tags, or drops one with undefined. */
  report(order, execType: string, fields = {}) {
    const status = order.end ?? (order.filledQty === 0 ? "0" : isLive(order) ? "1" : "2");
    const all = {
      ...{ 37: order.orderId, 11: order.requestId, 17: `E${++this.execCount}`, 150: execType, 39: status },
      ...{ 1: order.account, 55: order.symbol, 54: order.side, 38: order.qty, 40: order.type },
      ...{ 44: order.price, 99: order.stopPrice, 151: isLive(order) ? order.qty - order.filledQty : 0 },
      ...{ 14: order.filledQty, 6: 0, 75: "20270106", ...fields },
    };
    order.lastReport = [...Object.entries(all).map(([tag, value]) => [Number(tag), value]), ...PARTIES];
    this.send("8", order.lastReport);
    return order;
  }

  /** Answers the fill's ExecID. */
  fill(order, price: number, qty = order.qty - order.filledQty): string {
    order.filledQty += qty;
    order.filledValue += Math.round(price * 100) * qty;
    this.report(order, "F", { 31: price, 32: qty });
    return `E${this.execCount}`;
  }

  end(order, status: "4" | "8" | "C", fields = {}) {
    order.end = status;
    this.report(order, status, fields);
  }

  refuse(request: FixMessage, text: string): void {
    this.send("9", [
      [37, request.text(37) ?? "NONE"],
      [11, request.text(11)],
      [41, request.text(41)],
      [39, "8"],
      [434, request.type === "F" ? 1 : 2],
      [58, text],
    ]);
  }

  /** The market trades at `price`, which triggers stops and fills up to `qty` of each order that it passes. */
  trade(price: number, qty = Number.POSITIVE_INFINITY): void {
    for (const order of this.live) {
      const isReached = (limit: number) => (limit - price) * sign(order) >= 0;
      const open = Math.min(qty, order.qty - order.filledQty);
      if (order.type !== "4") {
        if (isReached(order.price)) this.fill(order, order.price, open);
      } else if ((price - order.stopPrice) * sign(order) >= 0) {
        this.report(Object.assign(order, { type: "2", stopPrice: undefined }), "0", { 636: "Y" });
        if (isReached(order.price)) this.fill(order, price, open);
      }
    }
  }

  private work(order): void {
    const best = order.side === "1" ? this.ask : this.bid;
    const isMarketable = order.price === undefined || (order.price - best) * sign(order) >= 0;
    if (order.type !== "4" && isMarketable) this.fill(order, best);
  }

  /** Strict about OrigClOrdID, which must be the last one accepted. */
  private amend(request: FixMessage): void {
    const order = this.byRequestId.get(request.text(41));
    const isKnown = order?.requestId === request.text(41) && order.account === request.text(1);
    if (!isKnown) this.refuse(request, "Unknown order");
    else if (!isLive(order)) this.refuse(request, "Too late");
    else if (request.type === "F") this.end(order, "4", { 11: request.text(11), 41: order.requestId });
    else if (request.count(38) <= order.filledQty) this.refuse(request, "Quantity already filled");
    else {
      Object.assign(order, termsOf(request), { requestId: request.text(11) });
      this.byRequestId.set(order.requestId, order);
      this.work(this.report(order, "5", { 41: request.text(41) }));
    }
  }
}

const termsOf = (request: FixMessage) => ({
  qty: request.count(38),
  type: request.text(40),
  price: request.decimal(44),
  stopPrice: request.decimal(99),
});
