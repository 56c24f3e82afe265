import type { Duplex } from "node:stream";
import { CLOSE_CODES, type ClientMessage, type ControlMessage, clientMessageSchema } from "@pregao/protocol";
import type { WebSocket } from "ws";
import type { Caller } from "../identity/sessions";
import { DEFAULT_CHANNELS } from "./market-channels";
import { Outlet } from "./outlet";
import { PULSE_CHANNEL, type TopicName, type TopicSource, topicKey } from "./source";

const MAX_SUBSCRIPTIONS = 1000;
const MAX_MESSAGES_PER_SECOND = 2000;
/** Explaining a wrong message costs far more than sending one. */
const MAX_INVALID_MESSAGES = 50;
const AUTH_TIMEOUT_SECONDS = 10;
const MAX_CONGESTED_SECONDS = 30;
const PING_INTERVAL_SECONDS = 45;

export interface StreamHost {
  topics: TopicSource;
  /** Checks the token and the user's stream limit. Answers the caller, or the code to close with. */
  admit(token: string, stream: Stream): Promise<Caller | number>;
  onFailure(error: unknown): void;
}

function parseMessage(text: string): ClientMessage | undefined {
  try {
    return clientMessageSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** One client's conversation with the relay. */
export class Stream {
  readonly outlet: Outlet;
  caller: Caller | undefined;

  /** The user's id, when the stream follows their own replay. */
  replayOf: string | undefined;
  private readonly subscriptions = new Map<string, TopicName>();
  /** Clients send `sub` straight after `auth`, so each message waits for the one before. */
  private inOrder = Promise.resolve();
  private ageSeconds = 0;
  private congestedSeconds = 0;
  private messagesThisSecond = 0;
  private invalidCount = 0;
  private isAwaitingPong = false;

  constructor(
    private readonly ws: WebSocket,
    socket: Duplex,
    private readonly host: StreamHost,
  ) {
    this.outlet = new Outlet(ws, socket);
    ws.on("message", (data) => this.receive(String(data)));
    ws.on("pong", () => {
      this.isAwaitingPong = false;
    });
    // `ws` has already begun to close the socket, with the right code.
    ws.on("error", () => this.unsubscribeAll());
    ws.on("close", () => this.unsubscribeAll());
  }

  get isOpen(): boolean {
    return this.ws.readyState === this.ws.OPEN;
  }

  close(code: number, reason: string): void {
    this.unsubscribeAll();
    this.ws.close(code, reason);
  }

  /** Called once a second, to enforce the limits that are measured in time. */
  police(): void {
    this.ageSeconds++;
    this.messagesThisSecond = 0;
    this.congestedSeconds = this.outlet.isCongested ? this.congestedSeconds + 1 : 0;
    if (this.congestedSeconds > MAX_CONGESTED_SECONDS) this.close(CLOSE_CODES.tooSlow, "Too slow");
    if (!this.caller && this.ageSeconds > AUTH_TIMEOUT_SECONDS)
      this.close(CLOSE_CODES.unauthorized, "No token");
    if (this.ageSeconds % PING_INTERVAL_SECONDS !== 0) return;
    if (this.isAwaitingPong) this.ws.terminate();
    else this.ws.ping();
    this.isAwaitingPong = true;
  }

  /** Without a licence the stream carries no prices, but still tells the user about their own orders. */
  updateCaller(caller: Caller | undefined): void {
    if (!caller) {
      this.close(CLOSE_CODES.unauthorized, "Signed out");
      return;
    }
    const { isLicensed } = caller.user;
    if (!isLicensed) this.unsubscribeWhere(({ channel }) => channel !== PULSE_CHANNEL);
    if (isLicensed !== this.caller?.user.isLicensed) this.tell({ t: "licence", isLicensed });
    this.caller = caller;
  }

  private receive(text: string): void {
    if (++this.messagesThisSecond > MAX_MESSAGES_PER_SECOND) {
      this.close(CLOSE_CODES.overLimit, "Too many messages");
      return;
    }
    this.inOrder = this.inOrder
      .then(() => (this.isOpen ? this.handle(parseMessage(text)) : undefined))
      .catch((error) => {
        this.host.onFailure(error);
        this.ws.terminate();
      });
  }

  private async handle(message: ClientMessage | undefined): Promise<void> {
    if (!message) return this.refuseInvalid();
    if (message.t === "auth") return this.authenticate(message);
    if (!this.caller) return this.close(CLOSE_CODES.unauthorized, "Send auth first");

    const { t, s: symbol, ch: names } = message;
    if (t === "sub") {
      for (const name of new Set(names ?? DEFAULT_CHANNELS)) this.subscribe(symbol, name);
    } else {
      this.unsubscribeWhere((name) => name.symbol === symbol && (names?.includes(name.channel) ?? true));
    }
  }

  private refuseInvalid(): void {
    this.refuse("invalid_message", "Expected auth, sub or unsub, as JSON.");
    if (!this.caller) this.close(CLOSE_CODES.unauthorized, "Send auth first");
    else if (++this.invalidCount > MAX_INVALID_MESSAGES)
      this.close(CLOSE_CODES.overLimit, "Too many wrong messages");
  }

  private async authenticate({ token, format = "plain", replay }: Extract<ClientMessage, { t: "auth" }>) {
    if (this.caller) return this.refuse("already_authenticated", "This stream already has a user.");
    const verdict = await this.host.admit(token, this);
    if (verdict === CLOSE_CODES.overLimit)
      this.refuse("too_many_streams", "This user has too many streams open.");
    if (verdict === CLOSE_CODES.unauthorized) this.refuse("unauthorized", "Sign in again.");
    if (typeof verdict === "number") return this.close(verdict, "Refused");
    this.outlet.format = format;
    this.replayOf = replay ? verdict.user.id : undefined;
    this.updateCaller(verdict);
    this.follow({ replayOf: this.replayOf, symbol: "", channel: PULSE_CHANNEL });
  }

  private subscribe(symbol: string, channel: string): void {
    const name = { replayOf: this.replayOf, symbol, channel };
    const about = { s: symbol, ch: channel };
    if (!this.caller?.user.isLicensed) this.refuse("licence_required", "Prices need a licence.", about);
    else if (this.subscriptions.size > MAX_SUBSCRIPTIONS && !this.subscriptions.has(topicKey(name))) {
      this.refuse("too_many_subscriptions", `A stream can follow ${MAX_SUBSCRIPTIONS} channels.`, about);
    } else this.follow(name);
  }

  private follow(name: TopicName): void {
    this.subscriptions.set(topicKey(name), name);
    this.host.topics.subscribe(this.outlet, name);
  }

  private unsubscribeWhere(isUnwanted: (name: TopicName) => boolean): void {
    for (const [key, name] of this.subscriptions) {
      if (!isUnwanted(name)) continue;
      this.subscriptions.delete(key);
      this.host.topics.unsubscribe(this.outlet, name);
    }
  }

  private unsubscribeAll(): void {
    this.unsubscribeWhere(() => true);
  }

  private refuse(code: string, message: string, about?: { s: string; ch: string }): void {
    this.tell({ t: "error", code, message, ...about });
  }

  private tell(message: ControlMessage): void {
    this.outlet.send(message);
  }
}
