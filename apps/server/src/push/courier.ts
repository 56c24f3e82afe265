import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@pregao/core";
import { PUSH_CHANNEL } from "@pregao/protocol";
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from "expo-server-sdk";
import { z } from "zod";
import type { Services } from "../services";
import type { Database } from "../storage/database";
import type { PushMessageRow } from "./tables";

const TIMEOUT_MS = 15 * SECOND_MS;
const FIRST_RETRY_MS = 2 * SECOND_MS;
const MAX_RETRY_MS = 5 * MINUTE_MS;
/** Expo has a receipt ready within this long, and keeps it for a day. */
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
const RECEIPT_LIFE_MS = 24 * HOUR_MS;
const PASSING_FAILURES = ["MessageRateExceeded", "ExpoError", "ProviderError"];

/** Expo refuses a whole request over one token of another project, and lists each project's tokens. */
const mixedProjectsSchema = z.object({
  code: z.literal("PUSH_TOO_MANY_EXPERIENCE_IDS"),
  details: z.record(z.string(), z.array(z.string())),
});

const messageOf = ({ token, json, expiresAtMs }: PushMessageRow): ExpoPushMessage => ({
  ...JSON.parse(json),
  to: token,
  expiration: Math.floor(expiresAtMs / SECOND_MS),
  priority: "high",
  sound: "default",
  channelId: PUSH_CHANNEL,
});

/** Takes the queue to Expo's push service, and follows each message up until its receipt. */
export class Courier {
  private readonly expo: Expo;

  constructor(private readonly services: Services) {
    this.expo = new Expo({ accessToken: services.options.env.PREGAO_EXPO_ACCESS_TOKEN });
  }

  /** Sends one request's worth. A message is marked only after the answer, so a crash repeats it. */
  async sendDue(stopping: AbortSignal): Promise<void> {
    const due = await this.due("is", Expo.pushNotificationChunkSizeLimit);
    if (due.length === 0) return;
    const nowMs = this.nowMs();
    const fresh = due.filter(({ expiresAtMs }) => expiresAtMs > nowMs);
    const tickets = new Map(fresh.length > 0 ? await this.answerTo(this.sendByProject(fresh), stopping) : []);

    await this.services.db.transaction().execute(async (trx) => {
      for (const row of due) {
        const ticket = tickets.get(row.id);
        if (row.expiresAtMs <= nowMs) await remove(trx, row);
        else if (!ticket) await this.retry(trx, row);
        else if (ticket.status === "error") await this.settleFailure(trx, row, ticket);
        else await change(trx, row, { ticketId: ticket.id, dueAtMs: nowMs + RECEIPT_DELAY_MS });
      }
    });
  }

  async checkReceipts(stopping: AbortSignal): Promise<void> {
    const due = await this.due("is not", Expo.pushNotificationReceiptChunkSizeLimit);
    if (due.length === 0) return;
    const ticketIds = due.flatMap(({ ticketId }) => ticketId ?? []);
    const receipts = await this.answerTo(this.expo.getPushNotificationReceiptsAsync(ticketIds), stopping);
    const nowMs = this.nowMs();

    await this.services.db.transaction().execute(async (trx) => {
      for (const row of due) {
        const receipt = receipts?.[row.ticketId ?? ""];
        if (receipt?.status === "error") await this.settleFailure(trx, row, receipt);
        else if (receipt || nowMs > row.expiresAtMs + RECEIPT_LIFE_MS) await remove(trx, row);
        else await change(trx, row, { dueAtMs: nowMs + RECEIPT_DELAY_MS });
      }
    });
  }

  /** Answers each row's id with its ticket. */
  private async send(rows: PushMessageRow[]) {
    const tickets = await this.expo.sendPushNotificationsAsync(rows.map(messageOf));
    return rows.map(({ id }, at) => [id, tickets[at]] as const);
  }

  private sendByProject(rows: PushMessageRow[]) {
    return this.send(rows).catch(async (error: unknown) => {
      const projects = mixedProjectsSchema.safeParse(error).data?.details;
      if (!projects) throw error;
      const sent = await Promise.allSettled(
        Object.values(projects).map((tokens) =>
          this.send(rows.filter(({ token }) => tokens.includes(token))),
        ),
      );
      return sent.flatMap((result) => (result.status === "fulfilled" ? result.value : []));
    });
  }

  private nowMs(): number {
    return this.services.options.clock.nowMs();
  }

  private due(ticketIsNull: "is" | "is not", limit: number): Promise<PushMessageRow[]> {
    return this.services.db
      .selectFrom("pushMessages")
      .selectAll()
      .where("dueAtMs", "<=", this.nowMs())
      .where("ticketId", ticketIsNull, null)
      .orderBy("dueAtMs")
      .limit(limit)
      .execute();
  }

  /** Nothing if the call fails, hangs or outlasts the server. The SDK has no time-out of its own. */
  private answerTo<Answer>(call: Promise<Answer>, stopping: AbortSignal): Promise<Answer | undefined> {
    return new Promise((resolve) => {
      const giveUp = () => settle(undefined);
      const timer = setTimeout(giveUp, stopping.aborted ? 0 : TIMEOUT_MS);
      stopping.addEventListener("abort", giveUp);
      function settle(answer: Answer | undefined) {
        clearTimeout(timer);
        stopping.removeEventListener("abort", giveUp);
        resolve(answer);
      }
      call.then(settle, ({ statusCode, code }) => {
        // The error's message may quote device tokens.
        this.services.log.warn({ statusCode, code }, "Expo's push service failed");
        giveUp();
      });
    });
  }

  private retry(db: Database, row: PushMessageRow) {
    const dueAtMs = this.nowMs() + Math.min(FIRST_RETRY_MS * 2 ** row.attempts, MAX_RETRY_MS);
    return change(db, row, { ticketId: null, dueAtMs, attempts: row.attempts + 1 });
  }

  private settleFailure(db: Database, row: PushMessageRow, { details }: ExpoPushErrorReceipt) {
    const reason = details?.error ?? "ExpoError";
    if (reason === "DeviceNotRegistered") {
      return db.deleteFrom("pushDevices").where("token", "=", row.token).execute();
    }
    if (PASSING_FAILURES.includes(reason)) return this.retry(db, row);
    this.services.log.error({ reason }, "A push notification cannot be delivered");
    return remove(db, row);
  }
}

const remove = (db: Database, { id }: PushMessageRow) =>
  db.deleteFrom("pushMessages").where("id", "=", id).execute();

const change = (db: Database, { id }: PushMessageRow, fields: Partial<PushMessageRow>) =>
  db.updateTable("pushMessages").set(fields).where("id", "=", id).execute();
