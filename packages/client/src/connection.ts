import { type EpochMs, type IsoDate, type MarketSource, SECOND_MS } from "@pregao/core";
import {
  CLOSE_CODES,
  type ClientMessage,
  type ControlMessage,
  HEARTBEAT_INTERVAL_MS,
  type MarketPulse,
  STREAM_PATH,
} from "@pregao/protocol";
import { createActor, fromCallback } from "xstate";
import { Cell } from "./cell";
import { type ConnectionEvent, connectionMachine } from "./connection-machine";

export interface ConnectionState {
  /** `connecting` is only the first attempt. After a drop the status is `disconnected` until it is `live`. */
  status: "connecting" | "live" | "disconnected";
  /** While disconnected, the market time at which the server was last heard. */
  lastHeardMs?: EpochMs;
  /** The server is reachable, but its own feed has stopped. */
  isFeedStale: boolean;
  /** These are known from the first connection on. */
  isLicensed?: boolean;
  source?: MarketSource;
  tradingDay?: IsoDate;
}

/** The part of a WebSocket that browsers, React Native and `ws` share. */
export interface SocketLike {
  send(text: string): void;
  close(): void;
  addEventListener(type: "open" | "error", listener: () => void): void;
  addEventListener(type: "close", listener: (event: { code?: number }) => void): void;
  addEventListener(type: "message", listener: (event: { data?: unknown }) => void): void;
}

export interface ConnectionOptions {
  baseUrl: string;
  token: string;
  isReplay?: boolean;
  openSocket(url: string): SocketLike;
  onUnauthorized?(): void;
}

export type ServerMessage = { t: string; s?: string };

/** The stream: signs in, notices silence, reconnects with backoff, and keeps the market's time. */
export class Connection {
  readonly state = new Cell<ConnectionState>({ status: "connecting", isFeedStale: false });

  private readonly listeners = new Set<(message: ServerMessage) => void>();
  private readonly actor = createActor(
    connectionMachine.provide({ actors: { socket: fromCallback(({ sendBack }) => this.open(sendBack)) } }),
  );
  private liveSocket: SocketLike | undefined;
  private lastMessageAtMs = 0;
  private pulse: { marketMs: EpochMs; speed: number; heardAt: number } | undefined;

  constructor(private readonly options: ConnectionOptions) {
    this.actor.subscribe((snapshot) => {
      if (snapshot.matches("waiting"))
        this.update({ status: "disconnected", lastHeardMs: this.pulse?.marketMs });
      if (snapshot.matches("signedOut")) options.onUnauthorized?.();
    });
  }

  start(): void {
    this.actor.start();
  }

  stop(): void {
    this.actor.stop();
  }

  /** Retries at once. Call it when the network comes up or the app returns to the foreground. */
  wake(): void {
    // A phone that slept has usually lost the socket, and neither its timers nor `performance.now` can tell yet.
    const isSilent = this.liveSocket && Date.now() - this.lastMessageAtMs > 2 * HEARTBEAT_INTERVAL_MS;
    if (isSilent) this.actor.send({ type: "dropped" });
    this.actor.send({ type: "wake" });
  }

  /** Market time by the server's heartbeats, whatever the phone's clock says. Unknown before the first. */
  marketNowMs(): EpochMs | undefined {
    const { pulse } = this;
    return pulse && Math.floor(pulse.marketMs + (performance.now() - pulse.heardAt) * pulse.speed);
  }

  /** Hears every message. `ready` marks each new connection. */
  onMessage(listener: (message: ServerMessage) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Dropped unless live: whoever sends must send again on `ready`. */
  send(message: ClientMessage): void {
    this.liveSocket?.send(JSON.stringify(message));
  }

  private open(report: (event: ConnectionEvent) => void): () => void {
    const { baseUrl, token, isReplay, openSocket } = this.options;
    const socket = openSocket(baseUrl.replace(/^http/, "ws") + STREAM_PATH);
    let isCurrent = true;
    socket.addEventListener("open", () =>
      socket.send(JSON.stringify({ t: "auth", token, format: "compact", replay: isReplay })),
    );
    socket.addEventListener("error", () => report({ type: "dropped" }));
    socket.addEventListener("close", ({ code }) =>
      report({ type: code === CLOSE_CODES.unauthorized ? "refused" : "dropped" }),
    );
    socket.addEventListener("message", ({ data }) => {
      if (!isCurrent) return;
      this.lastMessageAtMs = Date.now();
      const message = JSON.parse(String(data));
      if (message.t === "ready") this.liveSocket = socket;
      this.control(message, report);
      for (const listener of this.listeners) listener(message);
    });
    return () => {
      isCurrent = false;
      this.liveSocket = undefined;
      socket.close();
    };
  }

  private control(message: ControlMessage, report: (event: ConnectionEvent) => void): void {
    if (message.t === "ready") {
      report({ type: "ready" });
      this.update({ ...this.hear(message), status: "live", lastHeardMs: undefined, source: message.source });
    } else if (message.t === "heartbeat") {
      report({ type: "heartbeat" });
      this.update(this.hear(message));
    } else if (message.t === "licence") {
      this.update({ isLicensed: message.isLicensed });
    }
  }

  private hear({ ts, speed, day, stale }: MarketPulse): Partial<ConnectionState> {
    this.pulse = { marketMs: ts * SECOND_MS, speed, heardAt: performance.now() };
    return { tradingDay: day, isFeedStale: stale };
  }

  private update(change: Partial<ConnectionState>): void {
    const state = this.state.get();
    const keys = Object.keys(change) as (keyof ConnectionState)[];
    if (keys.some((key) => change[key] !== state[key])) this.state.set({ ...state, ...change });
  }
}
