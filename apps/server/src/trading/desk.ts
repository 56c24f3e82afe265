import {
  type Account,
  type AccountInput,
  emptyAccount,
  MODES,
  type Mode,
  type OrderRecord,
  Refusal,
  type Step,
} from "@pregao/core";
import type { AccountEvent } from "@pregao/protocol";
import pLimit from "p-limit";
import type { Market } from "../market/market";
import type { Services } from "../services";
import type { Database } from "../storage/database";
import { auditCommand } from "./audit";
import { Batch } from "./batch";
import { GuardedAccounts } from "./guarded-accounts";
import { type AccountKey, accountIdOf } from "./ids";
import { InputQueue, type Job } from "./input-queue";
import { markPosition, viewOf } from "./market-view";
import { loadAccounts } from "./queries";
import type { Deliver, OpenVenue, Venue, VenueHost, Write } from "./venues/venue";
import { WatchedSymbols } from "./watched-symbols";

const TICKS_PER_SWEEP = 240;

type UserEvent = { userId: string; event: AccountEvent };

/** Stores something of a batch's events, in the transaction of the changes that they tell of. */
export type StoreEvents = (trx: Database, events: UserEvent[]) => Promise<void>;

type Host = Pick<Services, "db" | "log" | "userEvents" | "options"> & { storeEvents?: StoreEvents };

/** The one owner of a market's accounts. What it holds in memory is always what has been committed. */
export class Desk {
  readonly venues: Record<Mode, Venue>;
  private readonly queue: InputQueue;
  private readonly watched: WatchedSymbols;
  private readonly exclusively = pLimit(1);
  private readonly guarded: GuardedAccounts;
  private sessionState = "";
  private tickCount = 0;

  static async open(host: Host, market: Market, venues: Record<Mode, OpenVenue>): Promise<Desk> {
    return new Desk(host, market, venues, await loadAccounts(host.db, "marketId", market.id));
  }

  private constructor(
    private readonly host: Host,
    readonly market: Market,
    openVenues: Record<Mode, OpenVenue>,
    private readonly accounts: Map<string, Account>,
  ) {
    this.queue = new InputQueue((jobs) => this.exclusively(() => this.runBatch(jobs)), host.log);
    this.watched = new WatchedSymbols(market);
    this.watched.keepOnlyThoseOf(accounts.values());
    const deliver: Deliver = (key, reports, write) => this.tell(key, { type: "report", ...reports }, write);
    const asHost: VenueHost = { betweenBatches: this.exclusively, reconsider: this.reconsider };
    this.venues = { real: openVenues.real(deliver, asHost), sim: openVenues.sim(deliver, asHost) };
    for (const { mode, working } of accounts.values()) {
      for (const order of working.values()) this.venues[mode].follow?.(order);
    }
    this.guarded = new GuardedAccounts(this.venues, (key) => this.tell(key, { type: "clock" }), host.log);
    for (const [id, account] of accounts) this.keep(id, account);
    market.on("tick", this.onTick);
  }

  accountId(key: AccountKey): string {
    return accountIdOf(key, this.market.id);
  }

  /** Resolves with the orders that answer the input, once its outcome is committed. */
  submit({ userId, mode }: AccountKey, input: AccountInput, write?: Write): Promise<OrderRecord[]> {
    if (input.type === "place") this.watched.add(input.terms.symbol);
    if (input.type === "cross") this.watched.add(input.symbol);
    const key = { userId, mode };
    return new Promise((resolve, reject) => {
      this.queue.push({ key, accountId: this.accountId(key), input, write, resolve, reject });
    });
  }

  /** Reads an account and its stored records at one moment, between two commits. */
  read<Result>(key: AccountKey, reader: (account: Account, id: string) => Result | Promise<Result>) {
    const id = this.accountId(key);
    return this.exclusively(() =>
      reader(this.accounts.get(id) ?? emptyAccount(key.userId, key.mode, this.market.tradingDay()), id),
    );
  }

  committedAccounts(): Iterable<Account> {
    return this.accounts.values();
  }

  modeOfWorkingOrder(userId: string, orderId: string): Mode | undefined {
    return MODES.find((mode) => this.accounts.get(this.accountId({ userId, mode }))?.working.has(orderId));
  }

  /** Drops a simulator account from memory, in the same moment as `erase` drops it from storage. */
  async forgetSimulator(userId: string, erase: () => Promise<void>): Promise<void> {
    const key = { userId, mode: "sim" } as const;
    await this.submit(key, { type: "reset" });
    await this.read(key, async (_account, id) => {
      await erase();
      this.accounts.delete(id);
      this.guarded.forget(id);
    });
  }

  async stop(): Promise<void> {
    this.market.off("tick", this.onTick);
    for (const mode of MODES) await this.venues[mode].stop?.();
    await this.queue.stop();
    this.watched.keepOnlyThoseOf([]);
  }

  /** Submits an input that nobody waits on, so that its failure is logged and stops nothing. */
  private tell(key: AccountKey, input: AccountInput, write?: Write): Promise<boolean> {
    return this.submit(key, input, write).then(
      () => true,
      (error) => {
        this.host.log.error({ err: error, userId: key.userId, input }, "An account could not take an input");
        return false;
      },
    );
  }

  /** Held orders and exits may go out now, and the app must show or drop its warning. */
  private readonly reconsider = (keys: AccountKey[]): void => {
    for (const key of keys) {
      const account = this.accounts.get(this.accountId(key));
      const isWaiting = account && account.working.size + Object.keys(account.exits).length > 0;
      if (isWaiting) void this.tell(key, { type: "clock" });
      this.host.userEvents.emit("account", key.userId, { t: "account", mode: key.mode });
    }
  };

  private keep(id: string, account: Account): void {
    this.accounts.set(id, account);
    this.guarded.follow(id, account);
  }

  private readonly onTick = (): void => {
    this.guarded.check(viewOf(this.market));
    if (++this.tickCount % TICKS_PER_SWEEP === 0) this.watched.keepOnlyThoseOf(this.accounts.values());
    const sessionState = this.watched.sessionState();
    if (sessionState === this.sessionState) return;
    this.sessionState = sessionState;
    const day = this.market.tradingDay();
    // Waiting for the commit under way includes an account whose first order is in it.
    void this.exclusively(() => {
      for (const account of this.accounts.values()) {
        if (account.working.size > 0 || account.day < day) void this.tell(account, { type: "clock" });
      }
    });
  };

  private async runBatch(jobs: Job[]): Promise<void> {
    const batch = new Batch(this.accounts, this.market, this.venues);
    await batch.recall(this.host.db, jobs);
    const events: UserEvent[] = [];
    const settlements = jobs.map((job) => this.decide(batch, job, events));
    const { storeEvents } = this.host;
    if (storeEvents && events.length > 0) batch.changes.addWrite((trx) => storeEvents(trx, events));
    await batch.commit(this.host.db);
    for (const [id, account] of batch.changes.accounts) this.keep(id, account);
    for (const settle of settlements) settle();
  }

  /** Works out one input, and gives what to do once the batch is committed. */
  private decide(batch: Batch, job: Job, batchEvents: UserEvent[]): () => void {
    const audit = (outcome: unknown) => {
      const write = auditCommand(job, outcome, this.host.options.clock);
      if (write) batch.changes.addWrite(write);
    };
    try {
      const first = batch.firstAnswer(job);
      if (first?.length === 0 && job.input.type !== "exit") {
        throw new Refusal("conflict", "client_id_used", "This clientId was used for another command.");
      }
      if (first) return () => job.resolve(first);
      const step = batch.take(job);
      audit(step.reply);
      const events = job.input.type === "reset" ? [] : this.eventsOf(step);
      for (const event of events) batchEvents.push({ userId: job.key.userId, event });
      return () => {
        this.publish(step, events);
        job.resolve(step.reply);
      };
    } catch (error) {
      audit(error);
      return () => job.reject(error);
    }
  }

  private publish(step: Step, events: AccountEvent[]): void {
    const { userId, mode } = step.account;
    const venue = this.venues[mode];
    for (const order of step.orders) this.guard(() => venue.follow?.(order));
    for (const request of step.requests) this.guard(() => venue.send?.(request));
    if (step.isRenewed || step.fills.some((fill) => fill.isBusted)) events.push({ t: "account", mode });
    for (const event of events) this.guard(() => this.host.userEvents.emit("account", userId, event));
  }

  private eventsOf({ account: { mode }, orders, fills, positions, notices }: Step): AccountEvent[] {
    const fillsOf = ({ id }: OrderRecord) => fills.filter((fill) => fill.orderId === id && !fill.isBusted);
    return [
      ...orders.map((order) => ({ t: "order" as const, fills: fillsOf(order), ...order })),
      ...positions.map((held) => ({ t: "position" as const, mode, ...markPosition(this.market, held) })),
      ...notices.map((notice) => ({ t: "notice" as const, mode, ...notice })),
    ];
  }

  /** The change is committed by now, so a failure in passing it on must not look like a failed commit. */
  private guard(action: () => void): void {
    try {
      action();
    } catch (error) {
      this.host.log.error(error, "A committed change could not be passed on");
    }
  }
}
