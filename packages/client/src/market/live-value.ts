import { Cell, type Readable } from "../cell";
import type { FrameQueue } from "./frames";

/** Lets one screen hand a symbol over to the next without a new snapshot. */
const LINGER_MS = 500;

/** Starts following the stream, calling `changed` with a way to read the new value. Answers how to stop. */
export type Source<Value> = (changed: (read: () => Value) => void) => () => void;

/**
 * Something on the stream, followed only while it has listeners. They are told at most once a frame, and a
 * message that a newer one replaces before then is never even decoded.
 */
export class LiveValue<Value> implements Readable<Value | undefined> {
  /** Whether the value came over the present connection, and so may be traded on. */
  readonly isFresh = new Cell(false);

  private readonly shown = new Cell<Value | undefined>(undefined);
  private readLatest: (() => Value) | undefined;
  private listenerCount = 0;
  private stopSource: (() => void) | undefined;
  private linger: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly source: Source<Value>,
    private readonly frames: FrameQueue,
  ) {}

  readonly get = this.shown.get;

  readonly subscribe = (listener: () => void): (() => void) => {
    const unsubscribe = this.shown.subscribe(listener);
    this.listenerCount++;
    clearTimeout(this.linger);
    this.stopSource ??= this.source((read) => {
      this.readLatest = read;
      this.frames.add(this.announce);
    });
    return () => {
      unsubscribe();
      if (--this.listenerCount === 0) this.linger = setTimeout(() => this.stop(), LINGER_MS);
    };
  };

  /** The last value stays on show, but no longer counts as fresh. */
  expire(): void {
    this.announce();
    this.isFresh.set(false);
  }

  private stop(): void {
    this.stopSource?.();
    this.stopSource = undefined;
    this.expire();
  }

  private readonly announce = (): void => {
    const read = this.readLatest;
    if (!read) return;
    this.readLatest = undefined;
    this.shown.set(read());
    this.isFresh.set(true);
  };
}
