import { MINUTE_MS, SECOND_MS } from "@pregao/core";
import type { MarketQuote } from "@pregao/protocol";
import { z } from "zod";
import type { Source } from "../source-cache";
import { fetchJson, type SourceSettings } from "./fetch-source";
import { fetchChart } from "./yahoo";

const FINNHUB_CALLS_PER_MINUTE = 50;

export function withChange(prices: Omit<MarketQuote, "d" | "dp">): MarketQuote {
  const { c, pc } = prices;
  return { ...prices, d: Number((c - pc).toFixed(4)), dp: Number(((c / pc - 1) * 100).toFixed(2)) };
}

async function yahooQuote(settings: SourceSettings, symbol: string): Promise<MarketQuote> {
  const { meta, bars } = await fetchChart(settings, symbol, { range: "1d", interval: "1d" });
  const c = meta.regularMarketPrice;
  const o = bars[0]?.open ?? c;
  const range = { h: meta.regularMarketDayHigh || c, l: meta.regularMarketDayLow || c };
  return withChange({
    c,
    o,
    ...range,
    pc: meta.chartPreviousClose ?? o,
    t: meta.regularMarketTime * SECOND_MS,
    source: "Yahoo",
  });
}

const positive = z.number().positive();
const finnhubQuoteSchema = z.object({
  c: positive,
  h: positive,
  l: positive,
  o: positive,
  pc: positive,
  t: positive,
});

/** Finnhub's free tier has US shares and ETFs, but no indices or futures. Yahoo stands behind it. */
export function quoteSources(settings: SourceSettings): (symbol: string) => Source<MarketQuote> {
  const { PREGAO_FINNHUB_URL: url, PREGAO_FINNHUB_KEY: token } = settings;
  let finnhubCallsAt: number[] = [];

  async function load(symbol: string) {
    finnhubCallsAt = finnhubCallsAt.filter((at) => performance.now() - at < MINUTE_MS);
    if (token && /^[A-Z]+$/.test(symbol) && finnhubCallsAt.length < FINNHUB_CALLS_PER_MINUTE) {
      finnhubCallsAt.push(performance.now());
      const quote = await fetchJson(
        `${url}/quote?${new URLSearchParams({ symbol, token })}`,
        finnhubQuoteSchema,
      ).catch(() => undefined);
      if (quote) return withChange({ ...quote, t: quote.t * SECOND_MS, source: "Finnhub" });
    }
    return yahooQuote(settings, symbol);
  }

  return (symbol) => ({ key: `quote ${symbol}`, freshForMs: 2 * MINUTE_MS, load: () => load(symbol) });
}
