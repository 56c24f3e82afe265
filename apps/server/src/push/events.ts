import { brasilia, DAY_MS, MINUTE_MS, SECOND_MS } from "@pregao/core";
import type { CalendarEvent } from "@pregao/protocol";
import type { EventsOn } from "../content";
import { repeat } from "../repeat";
import type { Services } from "../services";
import { isPushOn, queuePush, signedInDevices } from "./queue";

const NOTICE_MS = 10 * MINUTE_MS;

/** Warns of each high-importance event shortly before it, once, whatever restarts happen in between. */
export function announceEvents(services: Services, eventsOn: EventsOn): void {
  const { db, options } = services;
  if (!isPushOn(services)) return;

  async function announce({ id, datetime, event }: CalendarEvent, nowMs: number) {
    const date = brasilia.date(datetime);
    const time = brasilia.time(datetime).slice(0, 5);
    const words = {
      pt: { title: event, body: `Às ${time}, horário de Brasília. Alta importância.` },
      en: {
        title: eventsOn(date, "en").find((same) => same.id === id)?.event ?? event,
        body: `At ${time}, Brasília time. High importance.`,
      },
    };
    await db.transaction().execute(async (trx) => {
      if (await trx.selectFrom("announcedEvents").select("id").where("id", "=", id).executeTakeFirst())
        return;
      await trx
        .deleteFrom("announcedEvents")
        .where("atMs", "<", nowMs - DAY_MS)
        .execute();
      await trx.insertInto("announcedEvents").values({ id, atMs: datetime }).execute();
      const target = { kind: "event", date, eventId: id } as const;
      for (const { userId } of await signedInDevices(trx, nowMs).select("userId").distinct().execute()) {
        await queuePush({ db: trx, options }, userId, {
          topic: `event:${id}`,
          target,
          expiresAtMs: datetime,
          words: (language) => words[language],
        });
      }
    });
  }

  repeat(services, SECOND_MS, async () => {
    const nowMs = options.clock.nowMs();
    for (const event of eventsOn(brasilia.date(nowMs + NOTICE_MS), "pt")) {
      const isNear = event.datetime > nowMs && event.datetime <= nowMs + NOTICE_MS;
      if (isNear && event.importance === "high") await announce(event, nowMs);
    }
  });
}
