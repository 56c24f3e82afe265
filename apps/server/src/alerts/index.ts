import { randomUUID } from "node:crypto";
import { HOUR_MS } from "@pregao/core";
import { type AlertEvent, createAlert, DONE, deleteAlert, listAlerts } from "@pregao/protocol";
import { HttpError, notFound } from "../http/http-error";
import { queuePush } from "../push/queue";
import type { Services } from "../services";
import { userTransaction } from "../storage/user-transaction";
import type { AlertTables } from "./tables";
import { AlertWatch, type OwnedAlert } from "./watch";
import { wordsOf } from "./words";

const MAX_ALERTS = 200;
const REARM_AFTER_MS = 500;

const parse = ({ id, userId, conditionJson }: AlertTables["alerts"]): OwnedAlert => ({
  id,
  userId,
  condition: JSON.parse(conditionJson),
});

export async function startAlerts(services: Services): Promise<void> {
  const { route, db, market, userEvents, options, log, personalData, identity } = services;
  const stored = (from = db) => from.selectFrom("alerts").selectAll().where("marketId", "=", market.id);
  const alertsOf = async (userId: string) =>
    (await stored().where("userId", "=", userId).execute()).map(parse);

  async function deliver({ userId, ...alert }: OwnedAlert, price: number, qty: number) {
    const event: AlertEvent = { t: "alert", ...alert, price, qty };
    const isLicensed = await identity.isLicensed(userId);
    await db.transaction().execute(async (trx) => {
      if (alert.condition.kind !== "largeTrade")
        await trx.deleteFrom("alerts").where("id", "=", alert.id).execute();
      const target = { kind: "symbol", symbol: alert.condition.symbol } as const;
      const push = { topic: `alert:${alert.id}`, target, expiresAtMs: options.clock.nowMs() + HOUR_MS };
      if (isLicensed)
        await queuePush({ db: trx, options }, userId, {
          ...push,
          words: (language) => wordsOf(event, language),
        });
    });
    if (isLicensed) userEvents.emit("alert", userId, event);
  }

  const watch = new AlertWatch(market, (alert, price, qty) =>
    deliver(alert, price, qty).catch((error) => {
      log.error(error, "An alert failed");
      // A price alert leaves the watch as it fires, but it is still stored and listed.
      if (alert.condition.kind !== "largeTrade") setTimeout(() => watch.add(alert), REARM_AFTER_MS).unref();
    }),
  );
  for (const row of await stored().execute()) watch.add(parse(row));

  personalData.push({
    name: "alerts",
    export: async (userId) =>
      listAlerts.response.encode(
        (await db.selectFrom("alerts").selectAll().where("userId", "=", userId).execute()).map(parse),
      ),
    erase: async (userId) => {
      for (const { id } of await alertsOf(userId)) watch.remove(id);
    },
  });

  route(listAlerts, ({ user }) => alertsOf(user.id));

  route(createAlert, async ({ user, body: condition }) => {
    const alert = { id: randomUUID(), userId: user.id, condition };
    await userTransaction(db, user.id, async (trx) => {
      if ((await stored(trx).where("userId", "=", user.id).execute()).length >= MAX_ALERTS) {
        throw new HttpError(422, "too_many_alerts", `A user can have ${MAX_ALERTS} alerts.`);
      }
      await trx
        .insertInto("alerts")
        .values({
          id: alert.id,
          userId: user.id,
          marketId: market.id,
          conditionJson: JSON.stringify(condition),
        })
        .execute();
    });
    watch.add(alert);
    return alert;
  });

  route(deleteAlert, async ({ user, params: { id } }) => {
    const { numDeletedRows } = await db
      .deleteFrom("alerts")
      .where("id", "=", id)
      .where("userId", "=", user.id)
      .executeTakeFirst();
    if (numDeletedRows === 0n) throw notFound("alert");
    watch.remove(id);
    return DONE;
  });
}
