import { brasilia, DAY_MS } from "@pregao/core";
import { type CalendarEvent, EVENT_NOTICE_MS } from "@pregao/protocol";
import type { EventsOn } from "../content";
import { repeat } from "../repeat";
import type { Services } from "../services";
import { isPushOn, type Push, queuePush, SEND_PAUSE_MS, signedInDevices } from "./queue";

/** Everyone is told a page at a time, so that neither an order's commit nor a fill's push waits behind them all. */
const USERS_PER_PAGE = 100;

function eventPush({ id, datetime, event }: CalendarEvent, eventsOn: EventsOn): Push {
  const date = brasilia.date(datetime);
  const time = brasilia.time(datetime).slice(0, 5);
  const words = {
    pt: { title: event, body: `Às ${time}, horário de Brasília. Alta importância.` },
    en: {
      title: eventsOn(date, "en").find((same) => same.id === id)?.event ?? event,
      body: `At ${time}, Brasília time. High importance.`,
    },
  };
  const target = { kind: "event", date, eventId: id } as const;
  return { topic: `event:${id}`, target, expiresAtMs: datetime, words: (language) => words[language] };
}

/** Warns each user of a high-importance event shortly before it, once, whatever restarts happen in between. */
export function announceEvents(services: Services, eventsOn: EventsOn): void {
  const { db, options } = services;
  if (!isPushOn(services)) return;

  async function isCourierBehind(nowMs: number): Promise<boolean> {
    const waiting = db.selectFrom("pushMessages").where("ticketId", "is", null).where("dueAtMs", "<=", nowMs);
    return (await waiting.select("id").limit(USERS_PER_PAGE).execute()).length === USERS_PER_PAGE;
  }

  async function tellNextPage(event: CalendarEvent, nowMs: number) {
    const { id, datetime: atMs } = event;
    const told = await db.selectFrom("announcedEvents").selectAll().where("id", "=", id).executeTakeFirst();
    const page = await signedInDevices(db, nowMs)
      .select("userId")
      .distinct()
      .where("userId", ">", told?.lastUserId ?? "")
      .orderBy("userId")
      .limit(USERS_PER_PAGE)
      .execute();
    const lastUserId = page.at(-1)?.userId;
    if (!lastUserId) return;
    const push = eventPush(event, eventsOn);
    await db.transaction().execute(async (trx) => {
      await trx
        .deleteFrom("announcedEvents")
        .where("atMs", "<", nowMs - DAY_MS)
        .execute();
      await trx
        .insertInto("announcedEvents")
        .values({ id, atMs, lastUserId })
        .onConflict((conflict) => conflict.column("id").doUpdateSet({ lastUserId }))
        .execute();
      for (const { userId } of page) await queuePush({ db: trx, options }, userId, push);
    });
  }

  repeat(services, SEND_PAUSE_MS, async () => {
    const nowMs = options.clock.nowMs();
    const near = eventsOn(brasilia.date(nowMs + EVENT_NOTICE_MS), "pt").filter(
      ({ importance, datetime }) =>
        importance === "high" && datetime > nowMs && datetime <= nowMs + EVENT_NOTICE_MS,
    );
    if (near.length === 0 || (await isCourierBehind(nowMs))) return;
    for (const event of near) await tellNextPage(event, nowMs);
  });
}
