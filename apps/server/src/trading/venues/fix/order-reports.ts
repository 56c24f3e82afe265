import type { VenueReport } from "@pregao/core";
import type { Services } from "../../../services";
import { setHalted } from "../../halt";
import { accountIdOf } from "../../ids";
import { fillsOf } from "../../queries";
import { all, type Deliver, type Write } from "../venue";
import type { Application } from "./connection";
import type { Turn } from "./inbound";
import type { Journal, SentRequest } from "./journal";
import type { FixMessage } from "./message";
import { fillIdEnding, namesIn, refusalOf, reportsOf, UnreadableReport } from "./reports";
import { ExecType, MsgType, Tag } from "./tags";

const ABOUT_ORDERS: readonly (string | undefined)[] = [
  MsgType.ExecutionReport,
  MsgType.OrderCancelReject,
  MsgType.BusinessMessageReject,
  MsgType.Reject,
];
const NAMES_A_FILL: readonly (string | undefined)[] = [ExecType.TradeCancel, ExecType.TradeCorrect];

/** Whether reading the message depends on what earlier ones have stored. */
function looksBack(message: FixMessage): boolean {
  const execType = message.text(Tag.ExecType);
  return !message.text(Tag.ClOrdID) || execType === ExecType.Rejected || NAMES_A_FILL.includes(execType);
}

/** A broker may give an order the number of an earlier day's. */
const isSameOrder = (report: FixMessage, request: FixMessage): boolean =>
  [Tag.Account, Tag.Symbol, Tag.Side].every((tag) => {
    const [heard, sent] = [report, request].map((message) => message.decimal(tag) ?? message.text(tag));
    return heard === undefined || heard === sent;
  });

const keyOf = ({ userId }: SentRequest) => ({ userId, mode: "real" }) as const;

/** Hands the broker's messages to the accounts that they concern, each in one transaction with its number. */
export class OrderReports implements Application {
  constructor(
    private readonly services: Pick<Services, "db" | "log" | "market" | "options">,
    private readonly journal: Journal,
    private readonly deliver: Deliver,
  ) {}

  async apply(turns: Turn[]): Promise<void> {
    const { journal } = this;
    // Reports are committed in the order delivered, so the last one's commit stands for them all.
    const delivered: { message: FixMessage; isTaken: Promise<boolean> }[] = [];
    let loose: Write[] = [];
    for (const { message, nextIn } of turns) {
      const isAboutOrders = ABOUT_ORDERS.includes(message.type);
      if (isAboutOrders && looksBack(message)) await delivered.at(-1)?.isTaken;
      const request = isAboutOrders ? await this.requestOf(message) : undefined;
      const reports = request ? await this.read(message, request) : [];
      loose.push(journal.received(nextIn, message, request?.userId));
      if (!request) {
        await this.noteStray(message);
        continue;
      }

      // "Pending" makes no report, but shows that the broker has the request.
      const atBroker = reports.length > 0 ? namesIn(message, request) : undefined;
      if (request.state !== "settled" || (atBroker && !request.brokerOrderId)) {
        loose.push(journal.settle(request, atBroker && (atBroker.orderId ?? request.id)));
      }
      if (reports.length === 0) continue;
      const isTaken = this.deliver(
        keyOf(request),
        { orderId: request.orderId, reports, atBroker },
        all(...loose),
      );
      delivered.push({ message, isTaken });
      loose = [];
    }
    await delivered.at(-1)?.isTaken;
    if (loose.length > 0) await journal.commit(...loose);
    journal.nextIn = turns.at(-1)?.nextIn ?? journal.nextIn;
    for (const { message, isTaken } of delivered) {
      if (!(await isTaken)) await this.halt("An account could not take a report", message);
    }
  }

  async giveUpSkipped(): Promise<void> {
    const commits = (await this.journal.unanswered("skipped")).map((request) => {
      const report: VenueReport =
        request.type === "place"
          ? { type: "rejected", reason: "undelivered" }
          : refusalOf(request, "The change did not reach the broker, and was not sent again.");
      const input = { orderId: request.orderId, reports: [report] };
      return this.deliver(keyOf(request), input, this.journal.settle(request));
    });
    await Promise.all(commits);
  }

  /** A reject may name only our message's number, and an unsolicited report only the broker's own id. */
  private async requestOf(message: FixMessage): Promise<SentRequest | undefined> {
    for (const tag of [Tag.ClOrdID, Tag.BusinessRejectRefID]) {
      const id = message.name(tag);
      const request = id && (await this.journal.find({ id }));
      if (request) return request;
    }
    const seq = message.count(Tag.RefSeqNum);
    if (seq) return this.journal.find({ seq });
    // A refusal of someone else's request, such as the broker's own desk's, says nothing of ours.
    if (message.type !== MsgType.ExecutionReport) return undefined;
    const id = message.name(Tag.OrigClOrdID);
    const brokerOrderId = message.name(Tag.OrderID);
    const original = id ? await this.journal.find({ id }) : undefined;
    if (original || !brokerOrderId) return original;
    const numbered = await this.journal.find({ brokerOrderId });
    return numbered && isSameOrder(message, numbered.body) ? numbered : undefined;
  }

  private async read(message: FixMessage, request: SentRequest): Promise<VenueReport[]> {
    const bustedFillId = NAMES_A_FILL.includes(message.text(Tag.ExecType))
      ? await this.fillNamedBy(message, request)
      : undefined;
    try {
      return reportsOf(message, request, bustedFillId);
    } catch (error) {
      if (!(error instanceof UnreadableReport)) throw error;
      await this.halt(error.message, message);
      return [];
    }
  }

  private async fillNamedBy(message: FixMessage, request: SentRequest): Promise<string | undefined> {
    const { db, market } = this.services;
    const ending = fillIdEnding(request.orderId, message.name(Tag.ExecRefID) ?? "");
    const fills = await fillsOf(db, accountIdOf(keyOf(request), market.id))
      .where("orderId", "=", request.orderId)
      .orderBy("serial")
      .execute();
    return fills.findLast(({ id }) => id.endsWith(ending))?.id;
  }

  private async noteStray(message: FixMessage): Promise<void> {
    const { log } = this.services;
    if (ABOUT_ORDERS.includes(message.type))
      log.warn({ fix: `${message}` }, "A report names no order of ours");
    if (message.isSet(Tag.PossMissingApplMsg)) await this.halt("The broker skipped reports", message);
  }

  /** A position is now in doubt, so nobody adds to theirs until the operator has looked. */
  private async halt(cause: string, message: FixMessage): Promise<void> {
    const { db, log, options } = this.services;
    log.error({ fix: `${message}` }, `${cause}, so new risk is halted`);
    await setHalted(db, true, options.clock);
  }
}
