import {
  addTradeToBar,
  type Bar,
  barStartMs,
  type EpochMs,
  extendBar,
  Flow,
  type FlowBar,
  flowOfBars,
  MINUTE_MS,
  openFlowBar,
  regroupBars,
  type Trade,
} from "@pregao/core";

/** One symbol's day, built a trade at a time, in minutes. */
export class DayLog {
  /** Oldest first. */
  readonly minutes: FlowBar[] = [];
  flow = new Flow();
  /** Rises with every change. */
  version = 0;
  /** Rises when minutes already sent to a screen may have changed. */
  edition = 0;
  /** Minutes changed since this was last emptied. */
  readonly unsaved = new Set<FlowBar>();

  private latestMs: EpochMs = 0;

  /** A negative `qty` takes a cancelled trade back out. */
  add(trade: Trade): void {
    this.unsaved.add(this.addToMinute(trade));
    this.flow.addTrade(trade);
    this.version++;
  }

  /** Enough where only the minutes will be read, as in an import. */
  addToMinute(trade: Trade): FlowBar {
    const minute = this.minuteOf(trade);
    const { close, qty } = minute.bar;
    addTradeToBar(minute, trade);
    // A trade reported late counts, but it is not its minute's close.
    if (trade.timeMs < this.latestMs && qty > 0 && trade.qty > 0) minute.bar.close = close;
    this.latestMs = Math.max(this.latestMs, trade.timeMs);
    return minute;
  }

  /** Takes in what traded before this log began. */
  addEarlier(minutes: FlowBar[]): void {
    for (const earlier of minutes) {
      if (earlier.flow) this.flow.addFlow(earlier.flow);
      const same = this.find(earlier.bar.timeMs);
      if (!same) {
        this.insert(earlier);
        continue;
      }
      extendBar(earlier.bar, same.bar);
      same.bar = earlier.bar;
      if (earlier.flow) same.flow?.addFlow(earlier.flow);
    }
    this.version++;
  }

  /** Takes a feed's own bars for the minutes in which no trade was heard. */
  fillGaps(bars: Bar[], flowOf: (bar: Bar) => Flow | undefined): void {
    const known = new Set(this.minutes.map(({ bar }) => bar.timeMs));
    const missing = bars.filter(({ timeMs }) => !known.has(timeMs));
    if (missing.length === 0) return;
    for (const bar of missing) {
      const flow = flowOf(bar);
      this.minutes.push({ bar: { ...bar }, flow });
      if (flow) this.flow.addFlow(flow);
    }
    this.minutes.sort((a, b) => a.bar.timeMs - b.bar.timeMs);
    this.version++;
  }

  /** Takes a feed's own bars for the minutes of which only some trades were heard, or that it has since added to. */
  topUp(bars: Bar[]): void {
    const byTime = new Map(bars.map((bar) => [bar.timeMs, bar]));
    for (const minute of this.minutes) {
      const { timeMs, qty, buyQty, sellQty } = minute.bar;
      const fuller = byTime.get(timeMs);
      if (!fuller || fuller.qty <= qty) continue;
      minute.bar = { ...fuller, buyQty, sellQty };
      if (minute.flow) this.unsaved.add(minute);
      this.version++;
    }
  }

  /** Takes minutes counted from every trade in place of those of which fewer trades were heard. */
  recount(minutes: FlowBar[]): void {
    for (const counted of minutes) {
      const known = this.find(counted.bar.timeMs);
      const heardQty = known?.flow?.levels().reduce((sum, { qty }) => sum + qty, 0) ?? 0;
      if (counted.bar.qty > heardQty)
        this.unsaved.add(known ? Object.assign(known, counted) : this.insert(counted));
    }
    this.flow = flowOfBars(this.minutes);
    this.edition++;
    this.version++;
  }

  since(fromMs: EpochMs): FlowBar[] {
    return this.minutes.slice(this.minutes.findLastIndex(({ bar }) => bar.timeMs < fromMs) + 1);
  }

  total(): Bar | undefined {
    return regroupBars(
      this.minutes.map(({ bar }) => bar),
      "D",
    )[0];
  }

  private minuteOf({ timeMs, price }: Trade): FlowBar {
    const latest = this.minutes.at(-1);
    if (latest && timeMs >= latest.bar.timeMs && timeMs < latest.bar.timeMs + MINUTE_MS) return latest;
    const startMs = barStartMs("1m", timeMs);
    return this.find(startMs) ?? this.insert(openFlowBar(startMs, price));
  }

  private find(startMs: EpochMs): FlowBar | undefined {
    const minute = this.minutes.findLast(({ bar }) => bar.timeMs <= startMs);
    return minute?.bar.timeMs === startMs ? minute : undefined;
  }

  private insert(minute: FlowBar): FlowBar {
    this.minutes.splice(
      this.minutes.findLastIndex(({ bar }) => bar.timeMs < minute.bar.timeMs) + 1,
      0,
      minute,
    );
    return minute;
  }
}
