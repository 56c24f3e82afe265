import { HEARTBEAT_INTERVAL_MS } from "@pregao/protocol";
import { assign, fromCallback, setup } from "xstate";

const CONNECT_TIMEOUT_MS = 8000;
/** An open socket proves nothing: three missed heartbeats mean that it is dead. */
const SILENCE_LIMIT_MS = 3.5 * HEARTBEAT_INTERVAL_MS;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

export type ConnectionEvent = { type: "ready" | "heartbeat" | "dropped" | "refused" | "wake" };

/** 1, 2, 4… up to 30 s. Jitter only shortens the wait, so that clients spread out and none waits longer. */
export const retryDelayMs = (failures: number, random: number): number =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (1 - random / 4);

export const connectionMachine = setup({
  types: { context: {} as { failures: number }, events: {} as ConnectionEvent },
  actors: { socket: fromCallback(() => undefined) },
  delays: { retry: ({ context }) => retryDelayMs(context.failures, Math.random()) },
}).createMachine({
  id: "connection",
  context: { failures: 0 },
  initial: "socketOpen",
  states: {
    socketOpen: {
      invoke: { src: "socket" },
      initial: "connecting",
      on: { dropped: "waiting", refused: "signedOut" },
      states: {
        connecting: {
          after: { [CONNECT_TIMEOUT_MS]: "#connection.waiting" },
          on: {
            ready: "live",
            // An attempt begun on a dead network would hang until its time-out.
            wake: { target: "#connection.socketOpen", reenter: true },
          },
        },
        live: {
          after: { [SILENCE_LIMIT_MS]: "#connection.waiting" },
          on: { heartbeat: { target: "live", reenter: true, actions: assign({ failures: 0 }) } },
        },
      },
    },
    waiting: {
      entry: assign({ failures: ({ context }) => context.failures + 1 }),
      after: { retry: "socketOpen" },
      on: { wake: { target: "socketOpen", actions: assign({ failures: 0 }) } },
    },
    signedOut: { type: "final" },
  },
});
