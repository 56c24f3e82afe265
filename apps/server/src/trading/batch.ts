import {
  type Account,
  emptyAccount,
  type FillRecord,
  MODES,
  type Mode,
  type OrderRecord,
  positionSymbolOf,
  type Step,
  stepAccount,
  type VenueRequest,
} from "@pregao/core";
import type { Market } from "../market/market";
import type { Database } from "../storage/database";
import { Changes } from "./changes";
import { commandKeyOf, nextId } from "./ids";
import { type Job, refuseIfLate } from "./input-queue";
import { viewOf } from "./market-view";
import { findCommands, findFills, findOrder } from "./queries";
import { clearanceAt, type Venue } from "./venues/venue";

const commandKey = ({ accountId, input }: Job): string | undefined =>
  "clientId" in input ? commandKeyOf(accountId, input.clientId) : undefined;

/** Runs inputs one at a time against copies of their accounts. Nothing outside sees them before the commit. */
export class Batch {
  readonly changes: Changes;
  private readonly requests: VenueRequest[] = [];
  private commands = new Map<string, OrderRecord[]>();
  private readonly pastOrders = new Map<Job, OrderRecord | undefined>();
  private readonly pastFills = new Map<Job, FillRecord[]>();

  constructor(
    private readonly committed: ReadonlyMap<string, Account>,
    private readonly market: Market,
    private readonly venues: Record<Mode, Venue>,
  ) {
    this.changes = new Changes(market.id);
  }

  /** Reads the stored records that these inputs name. */
  async recall(db: Database, jobs: Job[]): Promise<void> {
    for (const mode of MODES) {
      const userIds = jobs.filter(({ key }) => key.mode === mode).map(({ key }) => key.userId);
      if (userIds.length > 0) await this.venues[mode].recall?.(userIds);
    }
    this.commands = await findCommands(
      db,
      jobs.flatMap((job) => commandKey(job) ?? []),
    );
    for (const job of jobs) {
      const { accountId, input } = job;
      // The simulator's decisions apply only to working orders, and so cannot be duplicates.
      if (!("orderId" in input) || "decidedAtAmendment" in input) continue;
      const account = this.committed.get(accountId);
      if (!account?.working.has(input.orderId)) {
        this.pastOrders.set(job, await findOrder(db, [accountId], input.orderId));
      }
      if (input.type !== "report") continue;
      const fillIds = input.reports.flatMap((report) => ("fillId" in report ? report.fillId : []));
      const day = input.reports.some(({ type }) => type === "busted") ? account?.day : undefined;
      if (fillIds.length > 0) this.pastFills.set(job, await findFills(db, accountId, fillIds, day));
    }
  }

  /** The orders of the command that first used this job's `clientId`, if one did. */
  firstAnswer(job: Job): OrderRecord[] | undefined {
    const key = commandKey(job);
    return key === undefined ? undefined : this.commands.get(key);
  }

  take(job: Job): Step {
    refuseIfLate(job);
    const { accountId, key, input } = job;
    const { changes } = this;
    const venue = this.venues[key.mode];
    const market = viewOf(this.market);
    const before = changes.accounts.get(accountId) ?? this.committed.get(accountId);
    const storedFills = this.pastFills.get(job);
    if (job.write) changes.addWrite(job.write);

    const account = before ?? emptyAccount(key.userId, key.mode, market.day);
    const step = stepAccount(account, input, {
      market,
      ...clearanceAt(venue, account),
      answer: venue.answer,
      newId: nextId,
      pastFills: storedFills ? [...storedFills, ...changes.fillsOf(accountId)] : [],
      pastOrder: (id) => {
        const changed = changes.orders.get(id);
        return changed?.accountId === accountId ? changed.order : this.pastOrders.get(job);
      },
    });

    changes.addStep(accountId, before, step);
    this.requests.push(...step.requests);
    if (input.type === "reset") changes.addReset(accountId);
    if (input.type === "exit") {
      const exit = step.account.exits[positionSymbolOf(input.symbol)];
      changes.addExitCommand(accountId, input.clientId, (step.reply[0] ?? exit ?? input).clientId);
    }
    if ("clientId" in input) this.commands.set(commandKeyOf(accountId, input.clientId), step.reply);
    return step;
  }

  commit(db: Database): Promise<void> {
    for (const mode of MODES) {
      const requests = this.requests.filter(({ order }) => order.mode === mode);
      const write = requests.length > 0 && this.venues[mode].prepare?.(requests);
      if (write) this.changes.addWrite(write);
    }
    return this.changes.commit(db);
  }
}
