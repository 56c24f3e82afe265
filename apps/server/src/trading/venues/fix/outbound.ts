import type { Socket } from "node:net";
import { all, type VenueHost } from "../venue";
import type { Journal, Outgoing } from "./journal";
import type { Field, FixMessage } from "./message";
import { MsgType, Tag } from "./tags";

/** A broker that leaves this much unread is not working our orders. */
const MAX_UNSENT_BYTES = 8 * 1024 * 1024;

/** One connection's writing end. A number is committed before its message is written, and they go out in order. */
export class Outbound {
  lastWriteMs = performance.now();
  private logonSeq = 0;

  constructor(
    private readonly socket: Socket,
    private readonly journal: Journal,
    private readonly inTurn: VenueHost["betweenBatches"],
  ) {}

  write(bytes: Buffer): void {
    if (this.socket.writableLength > MAX_UNSENT_BYTES)
      this.socket.destroy(new Error("The broker is not reading"));
    if (this.socket.writable) this.socket.write(bytes);
    this.lastWriteMs = performance.now();
  }

  send(type: string, body: Field[] = []): Promise<void> {
    return this.inTurn(() => this.commitAndWrite(this.journal.number(type, body)));
  }

  /**
   * Nothing from an earlier connection may be waited on for ever, since the broker need not ask for what it
   * missed: QuickFIX counts a Logout that comes past a gap as the missing message.
   */
  logOn(body: Field[]): Promise<void> {
    return this.inTurn(() => {
      const logon = this.journal.number(MsgType.Logon, body);
      this.logonSeq = logon.seq;
      return this.commitAndWrite({ ...logon, write: all(logon.write, this.journal.skip(1, logon.seq)) });
    });
  }

  /** Sends again, under new numbers, the cancels that an earlier day or connection left unanswered. */
  repeatCancels(from: "earlierDays" | "earlierConnections"): Promise<void> {
    const beforeSeq = from === "earlierDays" ? 1 : this.logonSeq;
    return this.inTurn(async () => {
      for (const request of await this.journal.unanswered("sent")) {
        if (request.seq < beforeSeq) await this.commitAndWrite(this.journal.numberRequest(request));
      }
    });
  }

  /** Answers a ResendRequest. Cancels go again; orders and replaces are stale by now, and are skipped. */
  resend(begin: number, askedEnd: number): Promise<void> {
    const { journal } = this;
    return this.inTurn(async () => {
      const end = Math.min(askedEnd || Number.POSITIVE_INFINITY, journal.nextOut - 1);
      const cancels = (await journal.unanswered("sent"))
        .filter(({ type, seq }) => type === "cancel" && seq >= begin && seq <= end)
        .sort((a, b) => a.seq - b.seq);

      const messages: FixMessage[] = [];
      let from = begin;
      function fillGapUpTo(seq: number) {
        const body: Field[] = [
          [Tag.GapFillFlag, "Y"],
          [Tag.NewSeqNo, seq],
        ];
        if (from < seq) messages.push(journal.frame(MsgType.SequenceReset, from, body, true));
        from = seq + 1;
      }
      for (const { seq, body } of cancels) {
        fillGapUpTo(seq);
        messages.push(journal.frame(MsgType.OrderCancelRequest, seq, body.fields, true));
      }
      fillGapUpTo(end + 1);

      await journal.commit(
        journal.skip(begin, end),
        ...messages.map((message) => journal.audit("sent", message)),
      );
      for (const message of messages) this.write(message.encode());
    });
  }

  private async commitAndWrite(outgoing: Outgoing): Promise<void> {
    if (!this.socket.writable) return;
    await this.journal.commit(outgoing.write);
    this.journal.advance(outgoing);
    this.write(outgoing.bytes);
  }
}
