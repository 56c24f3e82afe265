import { addDays, brasilia, type Clock, DAY_MS, HOUR_MS } from "@pregao/core";
import { type CalendarEvent, IMPORTANCES } from "@pregao/protocol";
import { z } from "zod";
import type { Source } from "../source-cache";
import { fetchJson } from "./fetch-source";
import { monthFirst } from "./fx";

/** IPCA and IPCA-15. IBGE gives no importance of its own. */
const IBGE_INFLATION_PRODUCTS = [9256, 9260];

const ibgeSchema = z.object({
  items: z.array(
    z.object({
      id: z.number(),
      titulo: z.string(),
      produto_id: z.number().nullish(),
      data_divulgacao: z.string(),
    }),
  ),
});

const hasTime = ({ datetime }: CalendarEvent) => Number.isFinite(datetime);

export const ibgeSource = (url: string, clock: Clock): Source<CalendarEvent[]> => ({
  key: "ibge",
  freshForMs: 12 * HOUR_MS,
  async load() {
    const today = brasilia.date(clock.nowMs());
    const query = new URLSearchParams({
      de: monthFirst(addDays(today, -30)),
      ate: monthFirst(addDays(today, 120)),
      qtd: "500",
    });
    const { items } = await fetchJson(`${url}/calendario/?${query}`, ibgeSchema);
    return items
      .map(
        ({ id, titulo, produto_id, data_divulgacao }): CalendarEvent => ({
          id: `ibge-${id}`,
          // Its times are UTC, though nothing in the reply says so.
          datetime: Date.parse(data_divulgacao.replace(/^(\d\d)\/(\d\d)\/(\d{4}) (.*)$/, "$3-$2-$1T$4Z")),
          country: "BR",
          event: titulo,
          importance: IBGE_INFLATION_PRODUCTS.includes(produto_id ?? 0)
            ? "high"
            : /PIB|Contas Nacionais Trim|PNAD/i.test(titulo)
              ? "medium"
              : "low",
          timing: "confirmed",
          source: "IBGE",
        }),
      )
      .filter(hasTime);
  },
});

const figure = z.number().nullish();
const finnhubSchema = z.object({
  economicCalendar: z.array(
    z.object({
      time: z.string(),
      country: z.string(),
      event: z.string(),
      impact: z.enum(IMPORTANCES).catch("low"),
      prev: figure,
      estimate: figure,
      actual: figure,
      unit: z.string().nullish(),
    }),
  ),
});

/** A free key gets 403 here, so after a failure it is left alone for a day. */
export const finnhubEventsSource = (url: string, token: string, clock: Clock): Source<CalendarEvent[]> => ({
  key: "finnhubEvents",
  freshForMs: HOUR_MS / 4,
  retryAfterMs: DAY_MS,
  async load() {
    const today = brasilia.date(clock.nowMs());
    const query = new URLSearchParams({ from: addDays(today, -7), to: addDays(today, 21), token });
    const { economicCalendar } = await fetchJson(`${url}/calendar/economic?${query}`, finnhubSchema);
    return economicCalendar
      .map(({ time, country, event, impact, unit, ...figures }): CalendarEvent => {
        const text = (value: number | null | undefined) =>
          typeof value === "number" ? `${value}${unit ?? ""}` : undefined;
        return {
          id: `finnhub-${country}-${time}-${event}`,
          datetime: Date.parse(`${time.replace(" ", "T")}Z`),
          country,
          event,
          importance: impact,
          previous: text(figures.prev),
          forecast: text(figures.estimate),
          actual: text(figures.actual),
          timing: "confirmed",
          source: "Finnhub",
        };
      })
      .filter(hasTime);
  },
});
