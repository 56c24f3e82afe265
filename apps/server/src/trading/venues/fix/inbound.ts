import type { FixMessage } from "./message";
import { MsgType, Tag } from "./tags";

/** B3 answers a ResendRequest with at most this many messages. */
const MAX_RESEND = 10_000;
/** Leaves room for what the broker sends before it reads our request. */
const MAX_OPEN_ENDED_GAP = 9000;
const MAX_HELD = 20_000;

/** A message whose turn has come, with the number that is expected after it. */
export interface Turn {
  message: FixMessage;
  nextIn: number;
}

/** Puts the broker's messages in order, so that each is applied once and none while an earlier one is missing. */
export class Inbound {
  private readonly held = new Map<number, FixMessage>();
  /** The last number that the ResendRequest under way must bring. */
  private askedUpTo = 0;
  private highest = 0;

  constructor(public nextIn: number) {}

  get hasGap(): boolean {
    return this.highest >= this.nextIn;
  }

  /** The turns that this message makes due, or `tooLow` if it reuses a number without saying that it is a repeat. */
  take(message: FixMessage, seq: number): Turn[] | "tooLow" {
    const isReset = message.type === MsgType.SequenceReset;
    const resumesAt = (isReset && message.count(Tag.NewSeqNo)) || 0;
    // A reset that is no gap fill applies whatever its own number is.
    const isOutOfBand = isReset && !message.isSet(Tag.GapFillFlag);
    if (seq < this.nextIn && !isOutOfBand && !message.isSet(Tag.PossDupFlag)) return "tooLow";
    if (isOutOfBand || (seq < this.nextIn && resumesAt > this.nextIn)) {
      return resumesAt > this.nextIn ? this.release(message, resumesAt) : [];
    }
    if (seq === this.nextIn) return this.release(message, Math.max(seq + 1, resumesAt));
    this.highest = Math.max(this.highest, seq);
    if (seq > this.nextIn && this.held.size < MAX_HELD) this.held.set(seq, message);
    return [];
  }

  /** The range to ask for now, if any: one request at a time. An end of 0 means everything. */
  nextResendRequest(): [begin: number, end: number] | undefined {
    if (!this.hasGap || this.askedUpTo >= this.nextIn) return undefined;
    const isOpenEnded = this.highest - this.nextIn < MAX_OPEN_ENDED_GAP;
    this.askedUpTo = Math.min(this.highest, this.nextIn + MAX_RESEND - 1);
    return [this.nextIn, isOpenEnded ? 0 : this.askedUpTo];
  }

  private release(first: FixMessage, resumesAt: number): Turn[] {
    const turns: Turn[] = [];
    let turn: Turn | undefined = { message: first, nextIn: resumesAt };
    while (turn) {
      this.held.delete(this.nextIn);
      if (turn.nextIn > this.nextIn + 1) turns.push(...this.takeHeldBelow(turn.nextIn));
      turns.push(turn);
      this.nextIn = turn.nextIn;
      const message = this.held.get(this.nextIn);
      const skipsTo = (message?.type === MsgType.SequenceReset && message.count(Tag.NewSeqNo)) || 0;
      turn = message && { message, nextIn: Math.max(this.nextIn + 1, skipsTo) };
    }
    return turns;
  }

  /** A gap fill may jump over a report that did arrive, which still counts. */
  private takeHeldBelow(end: number): Turn[] {
    const span = end - this.nextIn;
    const candidates =
      span < this.held.size
        ? Array.from({ length: span }, (_, offset) => this.nextIn + offset)
        : [...this.held.keys()].filter((seq) => seq < end).sort((a, b) => a - b);
    return candidates.flatMap((seq) => {
      const message = this.held.get(seq);
      return message && this.held.delete(seq) ? { message, nextIn: seq + 1 } : [];
    });
  }
}
