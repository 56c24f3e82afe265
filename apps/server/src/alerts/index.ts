import { randomUUID } from "node:crypto";
import { describeInstrument, fromPrice, HOUR_MS } from "@pregao/core";
import { type AlertEvent, createAlert, DONE, deleteAlert, type Language, listAlerts } from "@pregao/protocol";
import { HttpError, notFound } from "../http/http-error";
import { queuePush } from "../push/queue";
import type { Services } from "../services";
import { userTransaction } from "../storage/user-transaction";
import { AlertWatch, type OwnedAlert } from "./watch";

const MAX_ALERTS = 200;

function wordsOf({ condition: { kind, symbol }, price, qty }: AlertEvent, language: Language) {
  const locale = language === "pt" ? "pt-BR" : "en-US";
  const at = fromPrice(price).toLocaleString(locale, {
    minimumFractionDigits: describeInstrument(symbol).decimals,
  });
  const size = qty.toLocaleString(locale);
  const bodies = {
    pt: { above: `Subiu a ${at}`, below: `Caiu a ${at}`, largeTrade: `Negócio de ${size} a ${at}` },
    en: { above: `Rose to ${at}`, below: `Fell to ${at}`, largeTrade: `A trade of ${size} at ${at}` },
  };
  return { title: symbol, body: bodies[language][kind] };
}

export async function startAlerts(services: Services): Promise<void> {
  const { route, db, market, userEvents, options, log, personalData, identity } = services;
  const stored = (from = db) => from.selectFrom("alerts").selectAll().where("marketId", "=", market.id);
  const parse = ({
    id,
    userId,
    conditionJson,
  }: {
    id: string;
    userId: string;
    conditionJson: string;
  }): OwnedAlert => ({
    id,
    userId,
    condition: JSON.parse(conditionJson),
  });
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

  const watch = new AlertWatch(
    market,
    (...fired) => void deliver(...fired).catch((error) => log.error(error, "An alert failed")),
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
