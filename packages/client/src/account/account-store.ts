import {
  type Fill,
  isWorking,
  type Limits,
  type LockReason,
  type Mode,
  type Order,
  type OrderReason,
  type Price,
} from "@pregao/core";
import { type AccountEvent, getAccount, type PositionView } from "@pregao/protocol";
import type { Api } from "../api";
import { Cell } from "../cell";

const MAX_FINISHED_ORDERS = 1000;
const MAX_FILLS = 1000;
const RETRY_DELAY_MS = 2000;

export interface AccountView {
  /** `stale` shows what was last known. Only a `fresh` account may be traded on. */
  status: "loading" | "failed" | "fresh" | "stale";
  /** Newest first. */
  orders: readonly Order[];
  working: readonly Order[];
  fills: readonly Fill[];
  positions: readonly PositionView[];
  blockedBy?: OrderReason;
  limits: Limits;
  lockedBy?: LockReason;
  hasRealisticFills: boolean;
}

/** What is worth telling the user, each exactly once, whether a reply, an event or a reload brought it. */
export type AccountNews =
  | { t: "filled"; order: Order; qty: number; price: Price }
  | { t: "rejected" | "ended"; order: Order }
  | Extract<AccountEvent, { t: "notice" }>;

const newestFirst = (a: Order, b: Order) => (a.id < b.id ? 1 : -1);
const filledValue = (order: Order | undefined) => (order ? (order.avgFillPrice ?? 0) * order.filledQty : 0);

function newsOf(before: Order | undefined, order: Order): AccountNews[] {
  const news: AccountNews[] = [];
  const qty = order.filledQty - (before?.filledQty ?? 0);
  if (qty > 0)
    news.push({ t: "filled", order, qty, price: (filledValue(order) - filledValue(before)) / qty });
  if (order.status === before?.status) return news;
  if (order.status === "rejected") news.push({ t: "rejected", order });
  if (order.status === "cancelled" && order.reasonCode) news.push({ t: "ended", order });
  return news;
}

/** One mode's orders and positions: a snapshot over HTTP, kept current by the stream's events. */
export class AccountStore {
  readonly view = new Cell<AccountView>({
    status: "loading",
    orders: [],
    working: [],
    fills: [],
    positions: [],
    limits: {},
    hasRealisticFills: false,
  });

  /** Events heard while a snapshot is on its way. Laid over it in order, they give the latest state. */
  private buffered: AccountEvent[] | undefined;
  private retry: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly mode: Mode,
    private readonly api: Api,
    private readonly announce: (news: AccountNews) => void,
  ) {}

  readonly reload = async (): Promise<void> => {
    clearTimeout(this.retry);
    const buffered: AccountEvent[] = [];
    this.buffered = buffered;
    const snapshot = await this.api.call(getAccount, { query: { mode: this.mode } }).catch(() => undefined);
    if (this.buffered !== buffered) return;
    this.buffered = undefined;
    if (!snapshot) {
      this.expire();
      this.retry = setTimeout(this.reload, RETRY_DELAY_MS);
      return;
    }

    const { status, orders: previous } = this.view.get();
    const known = new Map(previous.map((order) => [order.id, order]));
    const heard = buffered.flatMap((event) => (event.t === "order" ? (known.get(event.id) ?? []) : []));
    const latest = new Map(heard.map((order) => [order.id, order]));
    const news: AccountNews[] = [];
    for (const order of snapshot.orders) {
      const before = known.get(order.id);
      const isNewer = !before || order.revision > before.revision;
      latest.set(order.id, isNewer ? order : before);
      if (isNewer && (status === "fresh" || status === "stale")) news.push(...newsOf(before, order));
    }
    this.show([...latest.values()], {
      ...snapshot,
      blockedBy: snapshot.blockedBy,
      lockedBy: snapshot.lockedBy,
      status: "fresh",
    });
    for (const event of buffered) this.keep(event);
    news.forEach(this.announce);
  };

  /** The stream is down, so events are being missed. */
  expire(): void {
    clearTimeout(this.retry);
    this.buffered = undefined;
    const view = this.view.get();
    const hasLoaded = view.status === "fresh" || view.status === "stale";
    this.view.set({ ...view, status: hasLoaded ? "stale" : "failed" });
  }

  hear(event: AccountEvent): void {
    this.buffered?.push(event);
    if (event.t === "account") void this.reload();
    else if (event.t === "notice") this.announce(event);
    else {
      if (event.t === "order") this.takeOrder(event);
      this.keep(event);
    }
  }

  /** A reply says the same as an event, and may come before or after it. */
  hearReply(order: Order): void {
    this.hear({ ...order, t: "order", fills: [] });
  }

  private takeOrder(order: Order): void {
    const { orders } = this.view.get();
    const before = orders.find(({ id }) => id === order.id);
    if (before && before.revision >= order.revision) return;
    this.show([order, ...orders.filter((other) => other !== before)]);
    newsOf(before, order).forEach(this.announce);
  }

  /** Stores an event's position or fills. Doing so twice changes nothing. */
  private keep(event: AccountEvent): void {
    const view = this.view.get();
    if (event.t === "position") {
      const isHeld = view.positions.some(({ symbol }) => symbol === event.symbol);
      const positions = view.positions.map((held) => (held.symbol === event.symbol ? event : held));
      this.view.set({ ...view, positions: isHeld ? positions : [...positions, event] });
    } else if (event.t === "order") {
      const fills = event.fills.filter((fill) => !view.fills.some(({ id }) => id === fill.id));
      if (fills.length > 0) this.view.set({ ...view, fills: [...fills, ...view.fills].slice(0, MAX_FILLS) });
    }
  }

  private show(all: Order[], change: Partial<AccountView> = {}): void {
    let finishedCount = 0;
    const orders = all
      .sort(newestFirst)
      .filter((order) => isWorking(order) || ++finishedCount <= MAX_FINISHED_ORDERS);
    this.view.set({ ...this.view.get(), ...change, orders, working: orders.filter(isWorking) });
  }
}
