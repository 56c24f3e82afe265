import { type Clock, type EpochMs, HOUR_MS } from "@pregao/core";

const HOLD_MS = 100;

interface Stamped {
  ts?: EpochMs | undefined;
}

/**
 * A wrong timestamp far ahead would expire orders and recorded days. So a message that leaps ahead of both market
 * and real time waits a moment, and is dropped if the feed meanwhile goes on in the present. A live feed never waits.
 */
export class LeapGuard<Message extends Stamped> {
  private readonly held: Message[] = [];
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly clocks: { market: Clock; real: Clock },
    private readonly pass: (message: Message) => void,
    private readonly drop: () => void,
  ) {}

  take(message: Message): void {
    if (!this.timer && !this.leaps(message)) {
      this.pass(message);
      return;
    }
    this.held.push(message);
    this.timer ??= setTimeout(() => this.release(false), HOLD_MS);
    if (Math.abs((message.ts ?? 0) - this.clocks.market.nowMs()) < HOUR_MS) this.release(true);
  }

  stop(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  private leaps({ ts = 0 }: Message): boolean {
    return ts > this.clocks.real.nowMs() + HOUR_MS && ts > this.clocks.market.nowMs() + HOUR_MS;
  }

  private release(isContradicted: boolean): void {
    this.stop();
    for (const message of this.held.splice(0)) {
      if (isContradicted && this.leaps(message)) this.drop();
      else this.pass(message);
    }
  }
}
