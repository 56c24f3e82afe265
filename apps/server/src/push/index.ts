import { type EpochMs, SECOND_MS } from "@pregao/core";
import { type AccountEvent, DONE, getPushStatus, registerDevice } from "@pregao/protocol";
import { HttpError } from "../http/http-error";
import { repeat } from "../repeat";
import type { Services } from "../services";
import { fillPush } from "./fills";
import { noticePush } from "./notices";
import { isPushOn, type Push, queuePush, signedInDevices } from "./queue";

/** One request of 100 each time stays under Expo's 600 messages a second. */
const SEND_PAUSE_MS = 200;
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

function pushOf(event: AccountEvent, nowMs: EpochMs): Push | undefined {
  if (event.t === "notice") return noticePush(event, nowMs);
  // A settlement at expiry is no trade, and has a notice of its own.
  const isTrade = event.t === "order" && event.fills.length > 0 && event.reasonCode !== "expired_contract";
  return isTrade ? fillPush(event, nowMs) : undefined;
}

export async function startPush(services: Services): Promise<void> {
  const { options, log, userEvents } = services;
  addDeviceRoutes(services);
  if (!options.env.PREGAO_PUSH) return;
  if (!isPushOn(services)) throw new Error("PREGAO_PUSH is either expo or unset.");

  // Loaded here so that a server without push does not pay for Expo's SDK at start.
  const courier = new (await import("./courier")).Courier(services);
  repeat(services, SEND_PAUSE_MS, (stopping) => courier.sendDue(stopping));
  repeat(services, RECEIPT_PAUSE_MS, (stopping) => courier.checkReceipts(stopping));

  userEvents.on("account", (userId, event) => {
    const push = pushOf(event, options.clock.nowMs());
    if (push) queuePush(services, userId, push).catch((error) => log.error(error));
  });
}
