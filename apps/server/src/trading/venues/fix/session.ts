import { once } from "node:events";
import { connect, isIP, type Socket } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import { connect as connectSecurely } from "node:tls";
import { type IsoDate, SECOND_MS } from "@pregao/core";
import { Connection, NumberingLost, type SessionParts } from "./connection";
import type { Outgoing } from "./journal";

// The session layer is our own because neither Node engine would do. fixparser is proprietary. jspurefix keeps its
// sequence numbers outside our transaction, applies messages out of order during a gap, and loses a fill for good
// if it is killed while one is open.

const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
const FIRST_RETRY_MS = 100;
const LONGEST_RETRY_MS = 5 * SECOND_MS;
const LOGOUT_WAIT_MS = 2 * SECOND_MS;

/** Keeps a FIX 4.4 initiator logged on, through drops and from one day to the next. */
export class Session {
  private readonly stopping = new AbortController();
  private running: Promise<void> | undefined;
  private socket: Socket | undefined;
  private connection: Connection | undefined;
  private abandonedDay: IsoDate | undefined;
  private lastFailure = "";

  constructor(private readonly parts: SessionParts) {}

  get isUp(): boolean {
    return this.connection?.isUp ?? false;
  }

  start(): void {
    this.running ??= this.keepConnecting();
  }

  /** With the link down the message stays stored, and the broker asks for it after the next Logon. */
  sendCommitted(outgoing: Outgoing): void {
    this.parts.journal.advance(outgoing);
    this.connection?.writeRequest(outgoing.bytes);
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    const leaving = this.isUp ? this.connection?.logOut() : this.socket?.destroy();
    // Storage that has failed can keep a report waiting for ever. The broker will send it again.
    await Promise.race([
      Promise.allSettled([leaving, this.running]),
      sleep(LOGOUT_WAIT_MS, undefined, { ref: false }),
    ]);
    this.socket?.destroy();
  }

  private async keepConnecting(): Promise<void> {
    const { journal } = this.parts;
    const { signal } = this.stopping;
    let retryMs = FIRST_RETRY_MS;
    while (!signal.aborted) {
      const heardBefore = journal.nextIn;
      if (this.abandonedDay !== journal.day || journal.isDayOver) {
        await this.connectOnce().catch((error) => this.noteFailure(error));
      }
      retryMs = journal.nextIn === heardBefore ? Math.min(retryMs * 2, LONGEST_RETRY_MS) : FIRST_RETRY_MS;
      if (retryMs === FIRST_RETRY_MS) this.lastFailure = "";
      await sleep(retryMs, undefined, { signal }).catch(() => undefined);
    }
  }

  private async connectOnce(): Promise<void> {
    const { settings, journal, inTurn } = this.parts;
    if (await journal.isInDoubt()) throw new Error('After a restore it waits for "pregao broker resume"');
    const { host, port, tls, reset } = settings;
    const servername = isIP(host) ? undefined : host;
    const socket = tls ? connectSecurely({ host, port, servername, ...tls }) : connect({ host, port });
    // Whoever is waiting on the socket hears of an error. Between those waits, it must not end the process.
    this.socket = socket.setNoDelay().on("error", () => undefined);
    try {
      const signal = AbortSignal.any([this.stopping.signal, AbortSignal.timeout(CONNECT_TIMEOUT_MS)]);
      await once(socket, tls ? "secureConnect" : "connect", { signal });
      if (journal.isDayOver || (reset && journal.nextIn === 1)) await inTurn(() => journal.startDay());
      this.connection = new Connection(socket, this.parts);
      await this.connection.run();
    } finally {
      this.connection = undefined;
      socket.destroy();
    }
  }

  private noteFailure(error: Error): void {
    const { log, journal } = this.parts;
    if (error instanceof NumberingLost) {
      this.abandonedDay = journal.day;
      log.error(
        `${error.message}. Agree on the numbers with the broker, and set them with "pregao broker sequence"`,
      );
    } else if (error.message !== this.lastFailure && !this.stopping.signal.aborted) {
      log.warn({ cause: error.message }, "The link to the broker is down");
    }
    this.lastFailure = error.message;
  }
}
