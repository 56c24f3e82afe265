import type { BracketTerms, Mode, Order } from "@pregao/core";
import {
  cancelAllOrders,
  cancelOrder,
  flattenPosition,
  listOrders,
  modifyOrder,
  type OrderChange,
  type OrderRequest,
  placeCross,
  placeOrder,
  reversePosition,
} from "@pregao/protocol";
import { createActor, toPromise } from "xstate";
import type { Accounts } from "../account/accounts";
import type { Api } from "../api";
import { Cell } from "../cell";
import type { Connection } from "../connection";
import { ModifyQueue } from "./modify-queue";
import { type Outcome, ticketMachine } from "./ticket-machine";

/** A finger cannot tap twice on purpose this fast. */
const BOUNCE_MS = 80;

/** An order as the user asked for it. With `isCross` it is a buy and a sell at one price. */
export type Ticket = Omit<OrderRequest, "clientId"> & { isCross?: boolean };

/** A ticket that has left the device and has no answer yet. It counts as exposure. */
export type SentTicket = Ticket & { clientId: string; isUnconfirmed: boolean };

/** Sends the user's commands, and gives their replies to the accounts. */
export class OrderDesk {
  readonly unanswered = new Cell<readonly SentTicket[]>([]);

  private readonly openTickets = new Set<{ stop(): unknown }>();
  private readonly modifies = new ModifyQueue(async (id, body) => {
    const order = await this.api.call(modifyOrder, { params: { id }, body });
    this.accounts.of(order.mode).hearReply(order);
    return order;
  });
  private lastTap = { key: "", at: 0 };

  constructor(
    private readonly api: Api,
    private readonly connection: Connection,
    private readonly accounts: Accounts,
    private readonly randomId: () => string,
  ) {}

  /** Resolves once the outcome is known, which after a time-out may take a while. */
  async place(ticket: Ticket, approve = async () => true): Promise<Outcome> {
    if (this.isBounce(ticket)) return { status: "unsent" };
    const clientId = this.randomId();
    const actor = createActor(ticketMachine, {
      input: {
        approve: async () => (await approve()) && this.connection.state.get().status === "live",
        send: () => this.send(ticket, clientId),
        lookUp: () => this.take(this.api.call(listOrders, { query: { mode: ticket.mode, clientId } })),
      },
    });

    const { view } = this.accounts.of(ticket.mode);
    const stopWatching = view.subscribe(() => {
      const orders = view.get().orders.filter((order) => order.clientId === clientId);
      if (orders.length > 0 && actor.getSnapshot().status === "active") actor.send({ type: "seen", orders });
    });
    actor.subscribe((state) => {
      const others = this.unanswered.get().filter((sent) => sent.clientId !== clientId);
      const isUnconfirmed = state.matches("unconfirmed");
      const isOut = isUnconfirmed || state.matches("sending");
      this.unanswered.set(isOut ? [{ ...ticket, clientId, isUnconfirmed }, ...others] : others);
    });
    this.openTickets.add(actor);
    return toPromise(actor.start())
      .then((outcome: Outcome | undefined): Outcome => outcome ?? { status: "unsent" })
      .finally(() => {
        stopWatching();
        this.openTickets.delete(actor);
      });
  }

  modify({ id }: Order, change: OrderChange): Promise<Order> {
    return this.modifies.add(id, change);
  }

  cancel({ id }: Order): Promise<Order[]> {
    return this.take(this.api.call(cancelOrder, { params: { id } }).then((order) => [order]));
  }

  cancelAll(mode: Mode, symbol?: string): Promise<Order[]> {
    return this.take(this.api.call(cancelAllOrders, { body: { mode, symbol } }));
  }

  /** Answers nothing for a bounced tap, which would otherwise reverse a position twice. */
  async exit(
    kind: "flatten" | "reverse",
    mode: Mode,
    symbol: string,
    bracket?: BracketTerms,
  ): Promise<Order[] | undefined> {
    if (this.isBounce({ kind, mode, symbol })) return undefined;
    const input = { params: { symbol }, body: { mode, clientId: this.randomId() } };
    return this.take(
      kind === "flatten"
        ? this.api.call(flattenPosition, input)
        : this.api.call(reversePosition, { ...input, body: { ...input.body, bracket } }),
    );
  }

  stop(): void {
    for (const ticket of this.openTickets) ticket.stop();
  }

  private send({ isCross, ...terms }: Ticket, clientId: string): Promise<Order[]> {
    const body = { ...terms, clientId };
    return this.take(
      isCross
        ? this.api.call(placeCross, { body: { ...body, price: terms.price ?? 0 } })
        : this.api.call(placeOrder, { body }).then((order) => [order]),
    );
  }

  private async take(reply: Promise<Order[]>): Promise<Order[]> {
    const orders = await reply;
    for (const order of orders) this.accounts.of(order.mode).hearReply(order);
    return orders;
  }

  private isBounce(command: object): boolean {
    const previous = this.lastTap;
    this.lastTap = { key: JSON.stringify(command), at: performance.now() };
    return this.lastTap.key === previous.key && this.lastTap.at - previous.at < BOUNCE_MS;
  }
}
