import { describeInstrument } from "../exchange";
import type { Account, Bracket, Exit, FillRecord, OrderRecord } from "./account";
import type { StepContext, VenueRequest } from "./inputs";
import { isWorking, type OrderReason, type OrderStatus } from "./order";
import type { Notice, Step } from "./outcome";
import { flatPosition, type Position } from "./position";
import { REASON_TEXTS } from "./reasons";

function statusOf(order: OrderRecord): OrderStatus {
  // While a larger quantity is on its way, the venue may still be working the order.
  const openQty = order.end ? order.qty : Math.max(order.qty, order.amendment?.qty ?? 0);
  if (order.filledQty >= openQty) return "filled";
  if (order.end) return order.filledQty > 0 ? "cancelled" : order.end;
  if (order.filledQty > 0) return "partially_filled";
  return order.isAcknowledged ? "open" : "pending";
}

/** The symbol of the position that an order in `symbol` moves. Only a fractional ticker differs from it. */
export const positionSymbolOf = (symbol: string): string =>
  symbol.endsWith("F") ? describeInstrument(symbol).positionSymbol : symbol;

/** The next state of an account while one input is worked out. The account it began from is never changed. */
export class Draft {
  account: Account;
  isRenewed = false;
  readonly fills: FillRecord[] = [];
  readonly requests: VenueRequest[] = [];
  private readonly notices: Notice[] = [];
  private readonly orders = new Map<string, OrderRecord>();
  private readonly positions = new Map<string, Position>();
  private working: Map<string, OrderRecord> | undefined;

  constructor(
    account: Account,
    readonly context: StepContext,
  ) {
    this.account = account;
  }

  find(orderId: string): OrderRecord | undefined {
    return this.orders.get(orderId) ?? this.account.working.get(orderId) ?? this.context.pastOrder(orderId);
  }

  /** Every working order, or those that move one position. */
  workingOrders(positionSymbol?: string): OrderRecord[] {
    const orders = [...this.account.working.values()];
    if (positionSymbol === undefined) return orders;
    return orders.filter(({ symbol }) => symbol === positionSymbol || symbol === `${positionSymbol}F`);
  }

  position(positionSymbol: string): Position {
    return this.account.positions[positionSymbol] ?? flatPosition(positionSymbol);
  }

  /** Whether the symbol's last price may be an old one. */
  isBlindTo(symbol: string): boolean {
    const { isStale, prices } = this.context.market;
    return isStale || prices(symbol).isCatchingUp === true;
  }

  update(order: OrderRecord, facts: Partial<OrderRecord> = {}): OrderRecord {
    // V8 is slow to add fields to an object that a spread began.
    const next = Object.assign({}, order, facts, { updatedAt: this.context.market.nowMs });
    next.revision = this.orders.get(order.id)?.revision ?? order.revision + 1;
    next.status = statusOf(next);
    next.avgFillPrice = next.filledQty > 0 ? next.filledValue / next.filledQty : undefined;
    this.orders.set(next.id, next);

    if (!this.working) {
      this.working = new Map(this.account.working);
      this.account = { ...this.account, working: this.working };
    }
    if (isWorking(next)) this.working.set(next.id, next);
    else this.working.delete(next.id);
    return next;
  }

  finish(order: OrderRecord, end: OrderRecord["end"], reasonCode?: OrderReason, text?: string): OrderRecord {
    const rejectReason = text ?? (reasonCode && REASON_TEXTS[reasonCode]);
    return this.update(order, { end, reasonCode, rejectReason, isHeld: false });
  }

  request(type: VenueRequest["type"], order: OrderRecord, facts: Partial<OrderRecord>): OrderRecord {
    const next = this.update(order, facts);
    this.requests.push({ type, order: next });
    return next;
  }

  setPosition(position: Position): void {
    this.positions.set(position.symbol, position);
    this.account = { ...this.account, positions: { ...this.account.positions, [position.symbol]: position } };
  }

  setExit(positionSymbol: string, exit: Exit | undefined): void {
    const { [positionSymbol]: _replaced, ...others } = this.account.exits;
    this.account = { ...this.account, exits: exit ? { ...others, [positionSymbol]: exit } : others };
  }

  setBracket(id: string, bracket: Bracket | undefined): void {
    const brackets = { ...this.account.brackets };
    if (bracket) brackets[id] = bracket;
    else delete brackets[id];
    this.account = { ...this.account, brackets };
  }

  notify(code: Notice["code"], { id, symbol }: { id?: string; symbol: string }, message: string): void {
    this.notices.push({ code, symbol, orderId: id, message });
  }

  toStep(replyIds: string[]): Step {
    const { account, fills, notices, isRenewed, requests } = this;
    const reply = replyIds.flatMap((id) => this.find(id) ?? []);
    const orders = [...this.orders.values()];
    const positions = [...this.positions.values()];
    return { account, orders, fills, positions, notices, isRenewed, requests, reply };
  }
}
