import { randomUUID } from "node:crypto";
import type { EpochMs } from "@pregao/core";
import type { Language, PushTarget } from "@pregao/protocol";
import type { Services } from "../services";
import type { Database } from "../storage/database";
import { readSettings } from "../workspace/settings";

const MAX_UNSENT_PER_DEVICE = 50;
/** One request of 100 each time stays under Expo's 600 messages a second. */
export const SEND_PAUSE_MS = 200;

export interface Push {
  /** An unsent message on the same topic is replaced, so ten partial fills are not ten notifications. */
  topic: string;
  target: PushTarget;
  /** In real time. Past it the message is no longer worth delivering. */
  expiresAtMs: EpochMs;
  words(language: Language): { title: string; body: string };
}

export const isPushOn = ({ options }: Pick<Services, "options">): boolean =>
  options.env.PREGAO_PUSH === "expo";

export const signedInDevices = (db: Database, nowMs: EpochMs) =>
  db
    .selectFrom("pushDevices")
    .innerJoin("sessions", "sessions.id", "pushDevices.sessionId")
    .where("sessions.expiresAtMs", ">", nowMs);

/** Queues a notification for each of the user's devices, in their language, if they have alerts on. */
export async function queuePush(
  services: Pick<Services, "db" | "options">,
  userId: string,
  { topic, target, expiresAtMs, words }: Push,
): Promise<void> {
  if (!isPushOn(services)) return;
  const nowMs = services.options.clock.nowMs();

  async function queueIn(trx: Database) {
    const devices = await signedInDevices(trx, nowMs)
      .select(["token", "language"])
      .where("userId", "=", userId)
      .execute();
    if (devices.length === 0) return;
    const settings = await readSettings(trx, userId);
    if (!settings.pushAlerts) return;

    for (const { token, language } of devices) {
      const kept = trx
        .selectFrom("pushMessages")
        .select("id")
        .where("token", "=", token)
        .where("ticketId", "is", null)
        .where("topic", "!=", topic)
        .orderBy("expiresAtMs", "desc")
        .limit(MAX_UNSENT_PER_DEVICE - 1);
      await trx
        .deleteFrom("pushMessages")
        .where("token", "=", token)
        .where("ticketId", "is", null)
        .where("id", "not in", kept)
        .execute();
      const json = JSON.stringify({ ...words(settings.language ?? language), data: target });
      await trx
        .insertInto("pushMessages")
        .values({ id: randomUUID(), token, topic, json, expiresAtMs, dueAtMs: nowMs, attempts: 0 })
        .execute();
    }
  }

  const { db } = services;
  await (db.isTransaction ? queueIn(db) : db.transaction().execute(queueIn));
}
