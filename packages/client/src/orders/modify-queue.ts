import type { Order } from "@pregao/core";
import type { OrderChange } from "@pregao/protocol";

interface Running {
  wish?: OrderChange;
  done: Promise<Order>;
}

/** One modify is in flight for an order, and the newest wish waits behind it. */
export class ModifyQueue {
  private readonly running = new Map<Order["id"], Running>();

  constructor(private readonly send: (id: Order["id"], change: OrderChange) => Promise<Order>) {}

  /** Answers as the server does to the last wish. */
  add(id: Order["id"], change: OrderChange): Promise<Order> {
    const running = this.running.get(id);
    if (running) {
      running.wish = { ...running.wish, ...change };
      return running.done;
    }
    const done = this.drain(id, change);
    this.running.set(id, { done });
    return done;
  }

  private async drain(id: Order["id"], change: OrderChange): Promise<Order> {
    const reply = this.send(id, change);
    await reply.catch(() => undefined);
    const running = this.running.get(id);
    if (!running?.wish) {
      this.running.delete(id);
      return reply;
    }
    const { wish } = running;
    running.wish = undefined;
    return this.drain(id, { ...change, ...wish });
  }
}
