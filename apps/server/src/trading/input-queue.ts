import { setImmediate as nextTurn } from "node:timers/promises";
import type { AccountInput, OrderRecord } from "@pregao/core";
import type { Logger } from "pino";
import { HttpError } from "../http/http-error";
import type { AccountKey } from "./ids";
import type { Write } from "./venues/venue";

const MAX_BATCH_INPUTS = 500;
const MAX_WAITING_INPUTS = 20_000;
const MAX_GATHER_MS = 10;
/** The app has stopped waiting by then, and the price that its user saw is long gone. */
const MAX_ENTRY_WAIT_MS = 10_000;
const RETRY_DELAY_MS = 500;

export interface Job {
  key: AccountKey;
  accountId: string;
  input: AccountInput;
  write?: Write;
  /** A reading of `performance.now()`. */
  arrivedAtMs: number;
  resolve(orders: OrderRecord[]): void;
  reject(error: unknown): void;
}

/** Reports and the clock tell of what has happened, so they are never refused. */
const isNews = ({ input }: Job): boolean => input.type === "report" || input.type === "clock";

const isGettingOut = ({ input }: Job): boolean =>
  ["cancel", "cancelAll", "exit", "protect"].includes(input.type);

/** These read or erase an account's stored day, so nothing uncommitted may come before them. */
const needsOwnBatch = ({ input }: Job): boolean =>
  input.type === "reset" || (input.type === "report" && input.reports.some(({ type }) => type === "busted"));

const unavailable = (code: string, message: string) => new HttpError(503, code, message, 1);

const mayAddRisk = ({ input }: Job): boolean =>
  input.type === "exit" ? input.kind === "reverse" : ["place", "cross", "modify"].includes(input.type);

export function refuseIfLate(job: Job): void {
  if (performance.now() - job.arrivedAtMs < MAX_ENTRY_WAIT_MS || !mayAddRisk(job)) return;
  throw unavailable("busy", "The server took too long to reach this, so nothing was changed. Try again.");
}

/** Keeps inputs in order of arrival, and hands over together all that came during the previous commit. */
export class InputQueue {
  private waiting: Job[] = [];
  /** News that could not be stored, kept apart so that it holds up no other account. */
  private parked: Job[] = [];
  private draining: Promise<void> | undefined;
  private retry: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(
    /** Settles every job, or throws having changed nothing. */
    private readonly runBatch: (jobs: Job[]) => Promise<void>,
    private readonly log: Logger,
  ) {}

  push(request: Omit<Job, "arrivedAtMs">): void {
    const job = { ...request, arrivedAtMs: performance.now() };
    const bound = MAX_WAITING_INPUTS * (isGettingOut(job) ? 2 : 1);
    if (!isNews(job) && this.waiting.length >= bound) {
      job.reject(unavailable("busy", "The server is too busy, and nothing was changed. Try again."));
      return;
    }
    if (!isNews(job) && this.parked.some(({ accountId }) => accountId === job.accountId)) this.unpark();
    this.waiting.push(job);
    this.draining ??= this.drain();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.retry);
    await this.draining;
  }

  private async drain(): Promise<void> {
    do {
      await this.gather();
      await this.run(this.takeBatch());
    } while (this.waiting.length > 0);
    this.draining = undefined;
  }

  /** Waits only while more inputs keep arriving, so a crowd shares a commit and a lone order is not delayed. */
  private async gather(): Promise<void> {
    const deadlineMs = performance.now() + MAX_GATHER_MS;
    let count: number;
    do {
      count = this.waiting.length;
      await nextTurn();
    } while (this.waiting.length > count && performance.now() < deadlineMs);
  }

  private takeBatch(): Job[] {
    const alone = this.waiting.slice(0, MAX_BATCH_INPUTS).findIndex(needsOwnBatch);
    return this.waiting.splice(0, alone === -1 ? MAX_BATCH_INPUTS : Math.max(alone, 1));
  }

  private async run(candidates: Job[]): Promise<void> {
    const jobs = candidates.filter((job) => !this.parkIfBehind(job));
    try {
      if (jobs.length > 0) await this.runBatch(jobs);
    } catch (error) {
      // One input that cannot be stored must not take the others with it.
      if (jobs.length > 1) for (const job of jobs) await this.run([job]);
      else for (const job of jobs) this.fail(job, error);
    }
  }

  /** News never overtakes its own account's, and a venue's writes never overtake each other. */
  private parkIfBehind(job: Job): boolean {
    const isAhead = (other: Job) => other.accountId === job.accountId || (other.write && job.write);
    if (!isNews(job) || !this.parked.some(isAhead)) return false;
    this.parked.push(job);
    return true;
  }

  private fail(job: Job, error: unknown): void {
    if (this.parked.length === 0) this.log.error(error, "An account's change could not be stored");
    if (!isNews(job)) {
      job.reject(unavailable("storage_failed", "The server could not store this, so nothing was changed."));
      return;
    }
    this.parked.push(job);
    if (!this.isStopped) this.retry ??= setTimeout(() => this.unpark(), RETRY_DELAY_MS);
  }

  private unpark(): void {
    clearTimeout(this.retry);
    this.retry = undefined;
    this.waiting = [...this.parked.splice(0), ...this.waiting];
    this.draining ??= this.drain();
  }
}
