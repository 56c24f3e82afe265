import { connect, type Socket } from "node:net";
import { type Clock, SECOND_MS } from "@pregao/core";
import type { Logger } from "pino";
import type { CedroSettings } from "./settings";

const PING_EVERY_MS = 2 * SECOND_MS;
const STALE_AFTER_MS = 10 * SECOND_MS;
const RECONNECT_AFTER_SILENCE_MS = 20 * SECOND_MS;
const FIRST_RETRY_MS = 250;
const MAX_RETRY_MS = 30 * SECOND_MS;
const MAX_LINE_LENGTH = 256 * 1024;
const MAX_UNSENT_BYTES = 1024 * 1024;

/** Anything else could end a command and begin another. */
const COMMAND_WORD = /^[A-Za-z0-9]{1,20}$/;

export type Send = (...words: (string | number)[]) => void;

interface LinkListener {
  loggedIn(): void;
  /** The whole lines of one packet. */
  lines(lines: string[]): void;
  overlongLine(): void;
  dropped(): void;
}

/** The one connection that a login is allowed: it logs in, cuts the stream into lines, and comes back after a drop. */
export class Link {
  isLoggedIn = false;

  private socket: Socket | undefined;
  private addressAt = 0;
  private loginSteps: { prompt: RegExp; answer?: string }[] = [];
  private unfinished = "";
  private isSkippingLine = false;
  private openedAtMs = 0;
  private heardAtMs = 0;
  private pingedAtMs = 0;
  private retryAtMs = 0;
  private failureCount = 0;

  constructor(
    private readonly settings: CedroSettings,
    private readonly clock: Clock,
    private readonly log: Logger,
    private readonly listener: LinkListener,
  ) {}

  isStale(): boolean {
    return !this.isLoggedIn || this.clock.nowMs() - this.heardAtMs > STALE_AFTER_MS;
  }

  /** Connects, pings or gives up on a silent server, whichever is due. */
  tick(): void {
    const nowMs = this.clock.nowMs();
    if (!this.socket) {
      if (nowMs >= this.retryAtMs) this.connect();
    } else if (nowMs - (this.isLoggedIn ? this.heardAtMs : this.openedAtMs) > RECONNECT_AFTER_SILENCE_MS) {
      this.backOff("silence");
    } else if (this.socket.writableLength > MAX_UNSENT_BYTES) {
      this.backOff("commands are not being read");
    } else if (nowMs - this.pingedAtMs >= PING_EVERY_MS) {
      this.ping();
    }
  }

  /** Dropped unless logged in: whoever subscribes does so again after each login. */
  readonly send: Send = (...words) => {
    if (!words.every((word) => COMMAND_WORD.test(String(word))))
      throw new Error("A Cedro command holds only letters and digits");
    if (this.isLoggedIn) this.write(words.join(" "));
  };

  /** Drops the connection and tries again, later each time. A host that never let us in loses its turn. */
  backOff(cause: string): void {
    const nowMs = this.clock.nowMs();
    if (this.isLoggedIn && nowMs - this.openedAtMs > MAX_RETRY_MS) this.failureCount = 0;
    const retryInMs = Math.min(FIRST_RETRY_MS * 2 ** this.failureCount++, MAX_RETRY_MS);
    this.log.warn({ ...this.address(), cause, retryInMs }, "The Cedro feed is down");
    if (!this.isLoggedIn) this.addressAt++;
    this.retryAtMs = nowMs + retryInMs;
    this.close();
  }

  moveTo(host: string): void {
    const at = this.settings.addresses.findIndex((known) => known.host.toLowerCase() === host.toLowerCase());
    if (at < 0) this.log.error({ host }, "Cedro has moved to a host that is not in PREGAO_CEDRO_HOSTS");
    this.backOff("moved");
    if (at >= 0) this.addressAt = at;
  }

  /** For what only the operator can mend. Logging in again could lock the account or drop its other user. */
  halt(cause: string): void {
    this.log.error(`The Cedro feed has stopped until the server is restarted: ${cause}`);
    this.stop();
  }

  stop(): void {
    this.send("QUIT");
    this.retryAtMs = Number.POSITIVE_INFINITY;
    this.close();
  }

  private address() {
    const { addresses } = this.settings;
    return addresses[this.addressAt % addresses.length] ?? addresses[0];
  }

  private connect(): void {
    const { key, user, password } = this.settings;
    this.loginSteps = [
      { prompt: /Connecting\.\.\.|Welcome to Cedro/, answer: key },
      { prompt: /Username:/, answer: user },
      { prompt: /Password:/, answer: password },
      { prompt: /You are connected/ },
    ];
    this.unfinished = "";
    this.isSkippingLine = false;
    this.openedAtMs = this.clock.nowMs();
    const socket = connect({ ...this.address(), noDelay: true }).setEncoding("latin1");
    this.socket = socket;
    const lose = (cause: string) => this.socket === socket && this.backOff(cause);
    socket
      .on("data", (text: string) => this.socket === socket && this.read(text))
      .on("error", (error) => lose(error.message))
      .on("close", () => lose("closed"));
  }

  private close(): void {
    this.socket?.destroy();
    this.socket = undefined;
    this.isLoggedIn = false;
    this.listener.dropped();
  }

  private write(line: string): void {
    this.socket?.write(`${line}\r\n`, "latin1");
  }

  private ping(): void {
    this.pingedAtMs = this.clock.nowMs();
    this.send("GTC");
  }

  private read(text: string): void {
    this.heardAtMs = this.clock.nowMs();
    this.unfinished += text;
    if (!this.isLoggedIn) this.answerPrompts();
    const lines = this.unfinished.split("\n");
    if (this.isSkippingLine && lines.length > 1) {
      lines.shift();
      this.isSkippingLine = false;
    }
    this.unfinished = lines.pop() ?? "";
    if (this.unfinished.length > MAX_LINE_LENGTH) {
      if (!this.isSkippingLine) this.listener.overlongLine();
      this.isSkippingLine = true;
      this.unfinished = "";
    }
    if (this.socket) this.listener.lines(lines);
  }

  /** Prompts may lack a newline, and market data may follow the last one in the same packet. */
  private answerPrompts(): void {
    if (this.unfinished.includes("Invalid Login")) {
      this.halt(
        "the login was refused. Check PREGAO_CEDRO_USER, PREGAO_CEDRO_PASSWORD and PREGAO_CEDRO_KEY.",
      );
      return;
    }
    for (const { prompt, answer } of [...this.loginSteps]) {
      const found = prompt.exec(this.unfinished);
      if (!found) return;
      this.unfinished = this.unfinished.slice(found.index + found[0].length);
      this.loginSteps.shift();
      if (answer !== undefined) this.write(answer);
    }
    this.isLoggedIn = true;
    this.log.info(this.address(), "The Cedro feed is connected");
    this.ping();
    this.listener.loggedIn();
  }
}
