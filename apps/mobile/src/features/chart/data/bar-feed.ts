import { Cell, type Terminal } from "@pregao/client";
import { type Bar, SECOND_MS, type Timeframe } from "@pregao/core";
import { barsMessageSchema, getCandles } from "@pregao/protocol";

const FIRST_PAGE_BARS = 600;
const MAX_PAGE_BARS = 5000;
/** Panning back stops here, which bounds the phone's memory. */
const MAX_BARS = 50_000;

export type FeedStatus = "loading" | "failed" | "empty" | "ready" | "loadingOlder" | "olderFailed";

interface Listener {
  /** `bars` was replaced. */
  onReset(): void;
  /** A new bar, or a newer state of the last one. */
  onBar(bar: Bar): void;
}

/** A symbol's bars: history joined to the stream with no gap and none counted twice. */
export class BarFeed {
  readonly status = new Cell<FeedStatus>("loading");
  bars: Bar[] = [];
  hasOlder = true;

  /** While history is on its way, the stream's bars wait here by their time. */
  private waiting: Map<number, Bar> | undefined;
  private listener: Listener | undefined;
  private loads = 0;
  private hasLoaded = false;

  constructor(
    readonly terminal: Terminal,
    readonly symbol: string,
    readonly timeframe: Timeframe,
  ) {}

  /** Answers how to stop. */
  start(): () => void {
    const { market, connection } = this.terminal;
    let snapshots = 0;
    const isLiveAtStart = connection.state.get().status === "live";
    void this.load();
    const unfollow = market.follow(this.symbol, `bars:${this.timeframe}`, (message) => {
      // A later snapshot follows a break in the stream, during which whole bars may have passed.
      if (message.snapshot && (snapshots++ > 0 || !isLiveAtStart)) void this.load();
      for (const bar of barsMessageSchema.parse(message).bars) this.receive(bar);
    });
    return () => {
      unfollow();
      this.loads++;
    };
  }

  /** The bars may arrive before there is a canvas to take them. Answers how to stop. */
  listen(listener: Listener): () => void {
    this.listener = listener;
    if (this.hasLoaded) listener.onReset();
    return () => {
      this.listener = undefined;
    };
  }

  readonly load = async (): Promise<void> => {
    const load = ++this.loads;
    this.waiting ??= new Map();
    if (this.bars.length === 0) this.status.set("loading");
    const latest = await this.page(FIRST_PAGE_BARS);
    if (load !== this.loads) return;
    if (!latest) return this.status.set("failed");

    const joint = this.bars.findIndex((bar) => bar.timeMs === latest[0]?.timeMs);
    if (joint <= 0) this.hasOlder = latest.length === FIRST_PAGE_BARS;
    this.bars = this.bars.slice(0, Math.max(joint, 0)).concat(latest);
    for (const bar of this.waiting.values()) this.join(bar);
    this.waiting = undefined;
    this.reset();
  };

  /** Each page is as long as all before it, so that a long pan rebuilds the indicators only a few times. */
  readonly loadOlder = async (): Promise<void> => {
    const [oldest] = this.bars;
    const limit = Math.min(this.bars.length, MAX_PAGE_BARS, MAX_BARS - this.bars.length);
    if (!oldest || !this.hasOlder || limit <= 0 || this.waiting || this.status.get() === "loadingOlder")
      return;
    const load = this.loads;
    this.status.set("loadingOlder");
    const older = await this.page(limit, oldest.timeMs / SECOND_MS);
    if (load !== this.loads) return;
    if (!older) return this.status.set("olderFailed");
    this.hasOlder = older.length === limit;
    this.bars = older.concat(this.bars);
    this.reset();
  };

  private page(limit: number, before?: number): Promise<Bar[] | undefined> {
    const { symbol, timeframe } = this;
    return this.terminal.api
      .call(getCandles, { query: { symbol, timeframe, limit, before } })
      .catch(() => undefined);
  }

  private reset(): void {
    this.hasLoaded = true;
    this.status.set(this.bars.length > 0 ? "ready" : "empty");
    this.listener?.onReset();
  }

  private receive(bar: Bar): void {
    if (this.waiting) {
      this.waiting.set(bar.timeMs, bar);
      // Nothing is lost: the next load brings these too.
      if (this.waiting.size > FIRST_PAGE_BARS) this.waiting.clear();
    } else if (this.join(bar)) {
      if (this.bars.length === 1) this.status.set("ready");
      this.listener?.onBar(bar);
    }
  }

  /** Values are absolute, so of two states of a bar the one that has traded more is the newer. */
  private join(bar: Bar): boolean {
    const last = this.bars.at(-1);
    if (last && (bar.timeMs < last.timeMs || (bar.timeMs === last.timeMs && bar.qty < last.qty)))
      return false;
    if (last?.timeMs === bar.timeMs) this.bars.pop();
    this.bars.push(bar);
    return true;
  }
}
