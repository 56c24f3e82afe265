import { z } from "zod";
import { fetchJson, type SourceSettings } from "./fetch-source";

const column = z.array(z.number().nullable()).default([]);

const chartSchema = z.object({
  chart: z.object({
    result: z.tuple([
      z.object({
        meta: z.object({
          regularMarketPrice: z.number().positive(),
          regularMarketTime: z.number().positive(),
          chartPreviousClose: z.number().positive().optional(),
          regularMarketDayHigh: z.number().optional(),
          regularMarketDayLow: z.number().optional(),
          dataGranularity: z.string().optional(),
        }),
        timestamp: z.array(z.number()).default([]),
        indicators: z.object({
          quote: z.tuple([
            z.object({ open: column, high: column, low: column, close: column, volume: column }),
          ]),
        }),
      }),
    ]),
  }),
});

/** Prices are decimals and times are seconds. `chartPreviousClose` is the close before the range asked for. */
export async function fetchChart(settings: SourceSettings, symbol: string, query: Record<string, string>) {
  const url = `${settings.PREGAO_YAHOO_URL}/v8/finance/chart/${encodeURIComponent(symbol)}?${new URLSearchParams(query)}`;
  const [{ meta, timestamp, indicators }] = (await fetchJson(url, chartSchema)).chart.result;
  const [columns] = indicators.quote;
  // An interval with no trades is a row of nulls.
  const bars = timestamp.flatMap((seconds, at) => {
    const [open, high, low, close] = [columns.open[at], columns.high[at], columns.low[at], columns.close[at]];
    return open && high && low && close
      ? [{ seconds, open, high, low, close, volume: columns.volume[at] ?? 0 }]
      : [];
  });
  return { meta, bars };
}
