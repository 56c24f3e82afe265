import type { Order } from "@pregao/core";
import { assign, fromPromise, setup } from "xstate";
import { ApiError } from "../api";

const LOOK_UP_EVERY_MS = 2000;
/** The server allows 30 s to receive an order and 10 s to take it, so one still unknown after this many was not. */
const MISSES_BEFORE_LOST = 20;

export interface TicketCalls {
  /** Asks the user, where that is wanted. */
  approve(): Promise<boolean>;
  send(): Promise<Order[]>;
  lookUp(): Promise<Order[]>;
}

export type Outcome =
  | { status: "answered"; orders: Order[] }
  | { status: "refused"; error: ApiError }
  /** The user said no, the tap bounced or the phone was offline: nothing left the device. */
  | { status: "unsent" }
  /** It was sent, and the server never got it. */
  | { status: "lost" };

/** A failure inside the server leaves the outcome as unknown as a time-out does. */
const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.code !== "internal";

const answered = (orders: Order[]) => ({ outcome: { status: "answered", orders } as const });

/** An order's life on the device. It is sent at most once: with no answer it is looked up, never repeated. */
export const ticketMachine = setup({
  types: {
    input: {} as TicketCalls,
    context: {} as { calls: TicketCalls; misses: number; outcome: Outcome },
    events: {} as { type: "seen"; orders: Order[] },
    output: {} as Outcome,
  },
  actors: {
    approve: fromPromise<boolean, TicketCalls>(({ input }) => input.approve()),
    send: fromPromise<Order[], TicketCalls>(({ input }) => input.send()),
    lookUp: fromPromise<Order[], TicketCalls>(({ input }) => input.lookUp()),
  },
}).createMachine({
  id: "ticket",
  context: ({ input }) => ({ calls: input, misses: 0, outcome: { status: "unsent" } }),
  initial: "ticket",
  on: { seen: { target: ".done", actions: assign(({ event }) => answered(event.orders)) } },
  states: {
    ticket: {
      invoke: {
        src: "approve",
        input: ({ context }) => context.calls,
        onDone: [{ guard: ({ event }) => event.output, target: "sending" }, { target: "done" }],
      },
    },
    sending: {
      invoke: {
        src: "send",
        input: ({ context }) => context.calls,
        onDone: { target: "done", actions: assign(({ event }) => answered(event.output)) },
        onError: [
          {
            guard: ({ event }) => isRefusal(event.error),
            target: "done",
            actions: assign({
              outcome: ({ event }) => ({ status: "refused", error: event.error as ApiError }),
            }),
          },
          { target: "unconfirmed" },
        ],
      },
    },
    unconfirmed: {
      initial: "lookingUp",
      always: {
        guard: ({ context }) => context.misses >= MISSES_BEFORE_LOST,
        target: "done",
        actions: assign({ outcome: { status: "lost" } }),
      },
      states: {
        lookingUp: {
          invoke: {
            src: "lookUp",
            input: ({ context }) => context.calls,
            onDone: [
              {
                guard: ({ event }) => event.output.length > 0,
                target: "#ticket.done",
                actions: assign(({ event }) => answered(event.output)),
              },
              { target: "waiting", actions: assign({ misses: ({ context }) => context.misses + 1 }) },
            ],
            onError: "waiting",
          },
        },
        waiting: { after: { [LOOK_UP_EVERY_MS]: "lookingUp" } },
      },
    },
    done: { type: "final" },
  },
  output: ({ context }) => context.outcome,
});
