import type { Socket } from "node:net";
import { SECOND_MS } from "@pregao/core";
import pLimit from "p-limit";
import type { Logger } from "pino";
import type { VenueHost } from "../venue";
import { FrameReader } from "./frames";
import { Inbound, type Turn } from "./inbound";
import type { Journal } from "./journal";
import type { Field, FixMessage } from "./message";
import { Outbound } from "./outbound";
import type { FixSettings } from "./settings";
import { MsgType, Tag } from "./tags";

const CHECK_INTERVAL_MS = 100;
const LOGON_TIMEOUT_MS = 10 * SECOND_MS;
/** A gap that makes no progress for this long, or for a heartbeat, is asked for again on a new connection. */
const STALLED_GAP_MS = 5 * SECOND_MS;
/** A lost request or report shows only with the next message, so one is sent when a request meets silence. */
const UNANSWERED_REQUEST_MS = SECOND_MS;
/** The broker may still answer a skipped request that it had taken, or queued behind the gap. */
const SKIPPED_GRACE_MS = 2 * SECOND_MS;

/** The broker has lost its count. Logging on until the numbers meet would hide whatever lies between. */
export class NumberingLost extends Error {}

/** What the session's messages are for. */
export interface Application {
  /** Resolves once the turns are committed, each with its number. */
  apply(turns: Turn[]): Promise<void>;
  giveUpSkipped(): Promise<void>;
}

export interface SessionParts {
  settings: FixSettings;
  journal: Journal;
  application: Application;
  inTurn: VenueHost["betweenBatches"];
  log: Logger;
}

/** One connection to the broker, from Logon until the socket closes. */
export class Connection {
  private readonly inbound: Inbound;
  private readonly outbound: Outbound;
  private readonly oneAtATime = pLimit(1);
  private state: "loggingOn" | "loggedOn" | "loggingOut" = "loggingOn";
  /** Each of these is a reading of `performance.now()`. */
  private lastHeardMs = performance.now();
  private lastProgressMs = performance.now();
  private testAtMs = Number.POSITIVE_INFINITY;
  private giveUpAtMs = Number.POSITIVE_INFINITY;
  private isTesting = false;
  private isCaughtUp = false;

  constructor(
    private readonly socket: Socket,
    private readonly parts: SessionParts,
  ) {
    this.inbound = new Inbound(parts.journal.nextIn);
    this.outbound = new Outbound(socket, parts.journal, parts.inTurn);
  }

  /** Logged on, and with nothing missing that could have changed an account. */
  get isUp(): boolean {
    return this.state === "loggedOn" && this.isCaughtUp && this.socket.writable;
  }

  /** Ends when the socket does, and throws if that was a failure. */
  async run(): Promise<void> {
    const checks = setInterval(() => {
      if (this.oneAtATime.pendingCount > 0) return;
      this.oneAtATime(() => this.check()).catch((error) => this.socket.destroy(error));
    }, CHECK_INTERVAL_MS);
    try {
      await this.outbound.logOn(logonFields(this.parts));
      const frames = new FrameReader();
      for await (const chunk of this.socket) await this.oneAtATime(() => this.hear(frames.read(chunk)));
    } finally {
      clearInterval(checks);
      this.socket.destroy();
      await this.oneAtATime(() => undefined);
    }
  }

  /** Writes a committed request. Before the Logon is answered it waits, for the broker to ask for it. */
  writeRequest(bytes: Buffer): void {
    if (this.state === "loggedOn") this.outbound.write(bytes);
    this.testBy(performance.now() + UNANSWERED_REQUEST_MS);
  }

  async logOut(text?: string): Promise<void> {
    if (this.state === "loggingOut") return;
    this.state = "loggingOut";
    await this.outbound.send(MsgType.Logout, [[Tag.Text, text]]);
  }

  private testBy(timeMs: number): void {
    this.testAtMs = Math.min(this.testAtMs, timeMs);
  }

  private async hear(messages: FixMessage[]): Promise<void> {
    const turns: Turn[] = [];
    try {
      for (const message of messages) await this.sort(message, turns);
    } finally {
      if (this.inbound.hasGap) this.isCaughtUp = false;
      await this.parts.application.apply(turns);
      this.isCaughtUp = !this.inbound.hasGap;
      if (turns.length > 0 || !this.inbound.hasGap) this.lastProgressMs = performance.now();
    }
    const range = this.state === "loggedOn" ? this.inbound.nextResendRequest() : undefined;
    if (!range) return;
    this.lastProgressMs = performance.now();
    await this.outbound.send(MsgType.ResendRequest, [
      [Tag.BeginSeqNo, range[0]],
      [Tag.EndSeqNo, range[1]],
    ]);
  }

  /** Adds to `turns` what is due, and acts at once on what concerns the session, even while a gap is open. */
  private async sort(message: FixMessage, turns: Turn[]): Promise<void> {
    const { settings } = this.parts;
    const seq = message.count(Tag.MsgSeqNum);
    const isOurs =
      message.text(Tag.SenderCompID) === settings.target &&
      message.text(Tag.TargetCompID) === settings.sender;
    if (!seq || !isOurs) return this.refuse(new Error("A message has no number, or is another session's"));
    const isFirst = this.state === "loggingOn";
    if (isFirst && message.type !== MsgType.Logon) {
      throw new Error(`The broker refused the Logon: ${message.text(Tag.Text) ?? "it gave no reason"}`);
    }
    this.lastHeardMs = performance.now();
    this.isTesting = false;

    const expected = this.inbound.nextIn;
    const due = this.inbound.take(message, seq);
    if (due === "tooLow") {
      const text = `MsgSeqNum too low, expecting ${expected} but received ${seq}`;
      return this.refuse(isFirst ? new NumberingLost(text) : new Error(text));
    }
    for (const turn of due) turns.push(turn);
    if (!isFirst) return message.isSet(Tag.PossDupFlag) && seq < expected ? undefined : this.answer(message);
    this.state = "loggedOn";
    this.giveUpAtMs = performance.now() + SKIPPED_GRACE_MS;
    await this.outbound.repeatCancels("earlierDays");
  }

  private async answer(message: FixMessage): Promise<void> {
    switch (message.type) {
      case MsgType.TestRequest:
        return this.outbound.send(MsgType.Heartbeat, [[Tag.TestReqID, message.name(Tag.TestReqID)]]);
      case MsgType.ResendRequest:
        await this.outbound.resend(message.count(Tag.BeginSeqNo) || 1, message.count(Tag.EndSeqNo) ?? 0);
        this.testBy(0);
        this.giveUpAtMs = performance.now() + SKIPPED_GRACE_MS;
        return;
      case MsgType.Logout:
        if (this.state !== "loggingOut")
          this.parts.log.warn({ text: message.text(Tag.Text) }, "The broker logged out");
        await this.logOut();
        this.socket.destroySoon();
        return;
      case MsgType.ExecutionReport:
      case MsgType.OrderCancelReject:
        this.testAtMs = this.testAtMs && Number.POSITIVE_INFINITY;
    }
  }

  private async refuse(error: Error): Promise<never> {
    await this.logOut(error.message);
    throw error;
  }

  private async check(): Promise<void> {
    const { settings, journal, application } = this.parts;
    const nowMs = performance.now();
    const heartbeatMs = settings.heartbeat * SECOND_MS;
    const silentMs = nowMs - this.lastHeardMs;
    if (this.state === "loggingOn") {
      if (silentMs > LOGON_TIMEOUT_MS) throw new Error("The broker did not answer the Logon");
      return;
    }
    if (silentMs > 2.2 * heartbeatMs) throw new Error("The broker has gone silent");
    if (this.inbound.hasGap && nowMs - this.lastProgressMs > Math.min(heartbeatMs, STALLED_GAP_MS)) {
      throw new Error("The broker did not resend what is missing");
    }
    if (this.state === "loggingOut") return;
    if (journal.isDayOver) return this.refuse(new Error("The session's day is over"));

    if (nowMs >= this.testAtMs || (silentMs > 1.2 * heartbeatMs && !this.isTesting)) {
      this.testAtMs = Number.POSITIVE_INFINITY;
      this.isTesting = true;
      await this.outbound.send(MsgType.TestRequest, [[Tag.TestReqID, journal.nextOut]]);
    } else if (nowMs - this.outbound.lastWriteMs >= heartbeatMs) await this.outbound.send(MsgType.Heartbeat);

    if (nowMs < this.giveUpAtMs || this.inbound.hasGap) return;
    this.giveUpAtMs = Number.POSITIVE_INFINITY;
    await this.outbound.repeatCancels("earlierConnections");
    await application.giveUpSkipped();
  }
}

/** Cancel on disconnect is left off: it covers the whole session, so a restart would cancel every user's stops. */
function logonFields({ settings, journal }: SessionParts): Field[] {
  const { heartbeat, password, username, reset, software } = settings;
  const rawPassword = username ? undefined : password;
  return [
    [Tag.EncryptMethod, 0],
    [Tag.HeartBtInt, heartbeat],
    [Tag.RawDataLength, rawPassword?.length],
    [Tag.RawData, rawPassword],
    [Tag.ResetSeqNumFlag, reset && journal.nextIn === 1 ? "Y" : undefined],
    [Tag.Text, software],
    [Tag.Username, username],
    [Tag.Password, username && password],
  ];
}
