import { SECOND_MS } from "@pregao/core";
import { DONE, getPushStatus, registerDevice } from "@pregao/protocol";
import { HttpError } from "../http/http-error";
import { repeat } from "../repeat";
import type { Services } from "../services";
import { emptyOutbox } from "./outbox";
import { isPushOn, SEND_PAUSE_MS, signedInDevices } from "./queue";

const RECEIPT_PAUSE_MS = SECOND_MS;

function addDeviceRoutes(services: Services): void {
  const { route, db, options, personalData } = services;
  personalData.push({
    name: "pushDevices",
    export: (userId) =>
      signedInDevices(db, options.clock.nowMs())
        .select(["token", "language"])
        .where("userId", "=", userId)
        .execute(),
    async erase(userId) {
      await db
        .transaction()
        .execute((trx) => trx.deleteFrom("pushOutbox").where("userId", "=", userId).execute());
    },
  });

  route(getPushStatus, () => ({ isAvailable: isPushOn(services) }));

  route(registerDevice, async ({ sessionId, body: { token, language } }) => {
    if (!isPushOn(services)) throw new HttpError(409, "push_unavailable", "This server sends no push.");
    await db.transaction().execute(async (trx) => {
      // A phone that changes hands takes none of the last user's messages with it.
      await trx
        .deleteFrom("pushDevices")
        .where(({ or, eb }) =>
          or([
            eb("token", "=", token).and("sessionId", "!=", sessionId),
            eb("token", "!=", token).and("sessionId", "=", sessionId),
          ]),
        )
        .execute();
      await trx
        .insertInto("pushDevices")
        .values({ token, sessionId, language })
        .onConflict((conflict) => conflict.column("token").doUpdateSet({ language }))
        .execute();
    });
    return DONE;
  });
}

export async function startPush(services: Services): Promise<void> {
  const { options } = services;
  addDeviceRoutes(services);
  if (!options.env.PREGAO_PUSH) return;
  if (!isPushOn(services)) throw new Error("PREGAO_PUSH is either expo or unset.");

  // Loaded here so that a server without push does not pay for Expo's SDK at start.
  const courier = new (await import("./courier")).Courier(services);
  repeat(services, SEND_PAUSE_MS, (stopping) => emptyOutbox(services, stopping));
  repeat(services, SEND_PAUSE_MS, (stopping) => courier.sendDue(stopping));
  repeat(services, RECEIPT_PAUSE_MS, (stopping) => courier.checkReceipts(stopping));
}
