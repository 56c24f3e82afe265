import type { Services } from "../services";
import type { ContentProvider } from "./content-provider";
import { SourceCache } from "./source-cache";
import { finnhubEventsSource, ibgeSource } from "./sources/events";
import { readSourceSettings } from "./sources/fetch-source";
import { closingPtaxSource, openExchangeRatesSource, ptaxSource } from "./sources/fx";
import { finnhubNewsSource, rssSource } from "./sources/news";
import { quoteSources } from "./sources/quotes";

export async function onlineContent(services: Services): Promise<ContentProvider> {
  const { clock, env } = services.options;
  const settings = readSourceSettings(env);
  const { PREGAO_FINNHUB_URL: finnhub, PREGAO_FINNHUB_KEY: finnhubKey, PREGAO_OXR_KEY: oxrKey } = settings;
  const cache = await SourceCache.open(services);

  const quoteSource = quoteSources(settings);
  const fx = [
    ...(oxrKey ? [openExchangeRatesSource(settings.PREGAO_OXR_URL, oxrKey)] : []),
    ptaxSource(settings, clock),
  ];
  const feeds = settings.PREGAO_RSS_URLS.split(",").filter(Boolean).map(rssSource);
  const news = [...feeds, ...(finnhubKey ? [finnhubNewsSource(finnhub, finnhubKey)] : [])];
  const events = [
    ibgeSource(settings.PREGAO_IBGE_URL, clock),
    ...(finnhubKey ? [finnhubEventsSource(finnhub, finnhubKey, clock)] : []),
  ];
  // The calendar never waits for a source, so these are asked for before anyone needs them.
  for (const source of events) cache.peek(source);

  return {
    quotes: (symbols) => cache.readAll(symbols.map(quoteSource)),
    fx: async () =>
      (await cache.readAll(fx)).flatMap((rates) => rates ?? []).sort((a, b) => b.timestamp - a.timestamp)[0],
    closingPtax: async () => (await cache.readAll([closingPtaxSource(settings, clock)]))[0],
    news: async () => (await cache.readAll(news)).flatMap((items) => items ?? []),
    events: () => events.flatMap((source) => cache.peek(source) ?? []),
  };
}
