import { addDays, brasilia, DAY_MS, type IsoDate } from "@pregao/core";
import {
  type CalendarEvent,
  getFx,
  getMarketQuote,
  getNextEventDay,
  getPtax,
  type Language,
  listEvents,
  listNews,
  listTickers,
} from "@pregao/protocol";
import { HttpError, notFound } from "../http/http-error";
import type { Services } from "../services";
import { bundledEventsOn } from "./calendar/bundled";
import { demoContent } from "./demo-content";
import { currencyRows, TICKERS, tickersIn } from "./tickers";

const MAX_HEADLINES = 100;

export type EventsOn = (date: IsoDate, language: Language) => CalendarEvent[];

function unavailable(): never {
  throw new HttpError(
    503,
    "source_unavailable",
    "The source has not answered, and nothing is cached yet.",
    60,
  );
}

/** Serves markets, news and the calendar, and gives the calendar to whatever announces its events. */
export async function startContent(services: Services): Promise<EventsOn> {
  const { route, options, market } = services;
  const content = options.online
    ? await (await import("./online-content")).onlineContent(services)
    : demoContent(options.clock);
  const fx = async () => (await content.fx()) ?? unavailable();

  const eventsOn: EventsOn = (date, language) => {
    const fromMs = brasilia.instant(date);
    const listed = content
      .events()
      .filter(({ datetime }) => datetime >= fromMs && datetime < fromMs + DAY_MS);
    // A source that has the same release, with its figures, takes the bundled one's place.
    const isListed = (event: CalendarEvent) =>
      listed.some(
        ({ source, datetime, country }) =>
          source === "Finnhub" && datetime === event.datetime && country === event.country,
      );
    return [...bundledEventsOn(date, language).filter((event) => !isListed(event)), ...listed].sort(
      (a, b) => a.datetime - b.datetime,
    );
  };

  route(getFx, fx);

  route(getPtax, async () => (content.closingPtax ? ((await content.closingPtax()) ?? unavailable()) : []));

  route(getMarketQuote, async ({ query: { symbol } }) => {
    const [quote] = await content.quotes([symbol]);
    if (!quote && !TICKERS.some(({ code, group }) => code === symbol && group !== "currency"))
      throw notFound("symbol");
    return quote ?? unavailable();
  });

  route(listTickers, async ({ query: { group, lang = "pt" } }) => {
    if (group === "currency") return currencyRows(await fx(), lang);
    const tickers = tickersIn(group);
    const quotes = await content.quotes(tickers.map(({ code }) => code));
    const rows = tickers.flatMap(({ code, name }, at) => {
      const quote = quotes[at];
      return quote
        ? {
            code,
            group,
            name: name[lang],
            last: quote.c,
            changePct: quote.dp,
            ts: quote.t,
            source: quote.source,
          }
        : [];
    });
    return rows.length > 0 ? rows : unavailable();
  });

  route(listNews, async ({ query: { lang = "pt" } }) => {
    const vendors = market.feed.news?.() ?? [];
    // Invented stories never stand beside a vendor's real ones.
    const others = options.online || vendors.length === 0 ? await content.news(lang) : [];
    const items = new Map([...others, ...vendors].map((item) => [item.id, item]));
    if (items.size === 0) unavailable();
    return [...items.values()].sort((a, b) => b.datetime - a.datetime).slice(0, MAX_HEADLINES);
  });

  route(listEvents, ({ query: { date, lang = "pt" } }) => eventsOn(date, lang));

  route(getNextEventDay, ({ query }) => {
    // Every week has at least one event, so this ends.
    let date = addDays(query.date, 1);
    while (eventsOn(date, "pt").length === 0) date = addDays(date, 1);
    return { date };
  });

  return eventsOn;
}
