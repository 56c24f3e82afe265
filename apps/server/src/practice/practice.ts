import { EventEmitter } from "node:events";
import { MINUTE_MS } from "@pregao/core";
import type { InputOf, Replay, startReplay } from "@pregao/protocol";
import pLimit, { type LimitFunction } from "p-limit";
import type { HistoryOf } from "../history";
import { HttpError, notFound } from "../http/http-error";
import { ReplayFeed } from "../market/feeds/replay";
import { Market } from "../market/market";
import type { Services } from "../services";
import { Desk } from "../trading/desk";
import { noBroker } from "../trading/venues/no-broker";
import { Simulator } from "../trading/venues/simulator";
import type { UserEvents } from "../user-events";
import type { ReplayDays } from "./days";
import { practiceMarketId } from "./tables";

const MAX_RUNNING = 200;
/** A replay that has stood still this long is put away until it is next asked for. */
const IDLE_MS = 30 * MINUTE_MS;

type Start = InputOf<typeof startReplay>["body"];

export interface Running {
  day: Pick<Start, "symbol" | "date">;
  feed: ReplayFeed;
  market: Market;
  desk: Desk;
  movedAtMs: number;
}

export const describeReplay = ({ day, feed }: Running): Replay => ({
  ...day,
  firstAt: feed.recording.firstMs,
  lastAt: feed.recording.lastMs,
  at: Math.min(feed.nowMs(), feed.recording.lastMs),
  speed: feed.pace,
  isPaused: feed.speed === 0,
});

/** Each user's own replay: one more market, with its own simulator, beside the one that everyone shares. */
export class Practice {
  readonly running = new Map<string, Running>();
  private readonly turns = new Map<string, LimitFunction>();

  constructor(
    private readonly services: Services,
    private readonly days: ReplayDays,
    private readonly historyOf: HistoryOf,
  ) {}

  /** Runs `work` on the user's replay, brought back first if it was put away. One user's calls take turns. */
  async with<Result>(
    userId: string,
    work: (running: Running | undefined) => Result | Promise<Result>,
  ): Promise<Result> {
    return this.inTurn(userId, async () => work(this.running.get(userId) ?? (await this.restore(userId))));
  }

  /** Seeking is starting again, so that no order or position is carried through time. */
  start(userId: string, start: Start): Promise<Running> {
    return this.with(userId, async (previous) => {
      const feed = await this.feedFor(userId, start);
      if (!feed) throw notFound("day to replay");
      if (previous) await this.settleAndUnload(userId, previous);
      const running = await this.load(userId, start, feed);
      await this.save(userId, running);
      return running;
    });
  }

  end(userId: string): Promise<void> {
    return this.with(userId, async (running) => {
      if (running) await this.settleAndUnload(userId, running);
      await this.services.db.deleteFrom("replays").where("userId", "=", userId).execute();
    });
  }

  async save(userId: string, running: Running): Promise<void> {
    const json = JSON.stringify(describeReplay(running));
    running.movedAtMs = this.services.options.clock.nowMs();
    await this.services.db
      .insertInto("replays")
      .values({ userId, json })
      .onConflict((conflict) => conflict.column("userId").doUpdateSet({ json }))
      .execute();
  }

  /** Saves where each playing replay stands, and puts away the idle ones, or at a stop all of them. */
  async tidy(isStopping = false): Promise<void> {
    for (const userId of this.running.keys()) {
      await this.inTurn(userId, async () => {
        const running = this.running.get(userId);
        if (!running) return;
        const isIdle =
          this.services.options.clock.nowMs() - running.movedAtMs > IDLE_MS && running.feed.speed === 0;
        if (isStopping || isIdle) await this.unload(userId, running);
        if (isStopping || isIdle || running.feed.speed > 0) await this.save(userId, running);
      });
    }
  }

  private async inTurn<Result>(userId: string, work: () => Promise<Result>): Promise<Result> {
    const turn = this.turns.get(userId) ?? pLimit(1);
    this.turns.set(userId, turn);
    try {
      return await turn(work);
    } finally {
      if (turn.pendingCount === 0 && turn.activeCount === 0) this.turns.delete(userId);
    }
  }

  private async feedFor(userId: string, start: Start): Promise<ReplayFeed | undefined> {
    const { options, log } = this.services;
    const recording = await this.days.recordingOf(start);
    if (!recording) return undefined;
    const feed = new ReplayFeed(practiceMarketId(userId), recording, start.speed ?? 1, options.clock, log);
    return Object.assign(feed, { isPaused: start.isPaused ?? false, closesAtEnd: false });
  }

  private async restore(userId: string): Promise<Running | undefined> {
    const row = await this.services.db
      .selectFrom("replays")
      .select("json")
      .where("userId", "=", userId)
      .executeTakeFirst();
    const start: Start | undefined = row && { ...JSON.parse(row.json), isPaused: true };
    const feed = start && (await this.feedFor(userId, start));
    return feed && this.load(userId, start, feed);
  }

  private async load(userId: string, { symbol, date, at }: Start, feed: ReplayFeed): Promise<Running> {
    const { db, log, options, topics, userEvents } = this.services;
    if (this.running.size >= MAX_RUNNING)
      throw new HttpError(503, "busy", "Too many replays are running. Try again later.", 60);
    const market = new Market(feed, options.rules);
    this.historyOf(market);
    const events: UserEvents = new EventEmitter();
    events.on("account", (_userId, event) => userEvents.emit("replayAccount", userId, event));
    const desk = await Desk.open({ db, log, options, userEvents: events }, market, {
      real: () => noBroker(market),
      sim: (deliver) => new Simulator(market, deliver),
    });
    await market.start(
      at === undefined ? undefined : { marketMs: Math.min(at, feed.recording.lastMs), realMs: 0 },
    );
    const running = { day: { symbol, date }, feed, market, desk, movedAtMs: options.clock.nowMs() };
    this.running.set(userId, running);
    topics.setReplay(userId, market);
    return running;
  }

  private async settleAndUnload(userId: string, running: Running): Promise<void> {
    const key = { userId, mode: "sim" } as const;
    running.feed.isPaused = true;
    await running.desk.submit(key, { type: "cancelAll" });
    await running.desk.submit(key, {
      type: "exit",
      kind: "flatten",
      symbol: running.day.symbol,
      clientId: crypto.randomUUID(),
    });
    await this.unload(userId, running);
  }

  private async unload(userId: string, { market, desk }: Running): Promise<void> {
    this.running.delete(userId);
    this.services.topics.setReplay(userId, undefined);
    await market.stop();
    await desk.stop();
  }
}
