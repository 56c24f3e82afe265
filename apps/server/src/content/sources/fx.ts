import { addDays, brasilia, type Clock, HOUR_MS, type IsoDate, SECOND_MS, toPrice } from "@pregao/core";
import type { Fx } from "@pregao/protocol";
import { z } from "zod";
import type { ClosingPtax } from "../content-provider";
import type { Source } from "../source-cache";
import { fetchJson, SourceError, type SourceSettings } from "./fetch-source";

const CLOSING_PTAX_DAYS = 90;
const PTAX_CURRENCIES = ["USD", "EUR", "GBP", "JPY", "CHF", "CAD", "AUD"];

/** Brazil's public services take dates as MM-DD-YYYY. */
export const monthFirst = (date: IsoDate): string => `${date.slice(5)}-${date.slice(0, 4)}`;

const bulletinsSchema = z.object({
  value: z.array(
    z.object({
      cotacaoVenda: z.number().positive(),
      dataHoraCotacao: z.string().regex(/^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d/),
    }),
  ),
});

/** Oldest first. */
async function bulletinsOf(url: string, currency: string, today: IsoDate, days: number) {
  const call =
    "CotacaoMoedaPeriodo(moeda=@moeda,dataInicial=@dataInicial,dataFinalCotacao=@dataFinalCotacao)";
  const query = `@moeda='${currency}'&@dataInicial='${monthFirst(addDays(today, -days))}'&@dataFinalCotacao='${monthFirst(today)}'&$format=json`;
  const bulletins = (await fetchJson(`${url}/${call}?${query}`, bulletinsSchema)).value;
  return bulletins.sort((a, b) => a.dataHoraCotacao.localeCompare(b.dataHoraCotacao));
}

/** A past day's last bulletin is its closing PTAX. Dollar futures are quoted per US$ 1,000. */
export const closingPtaxSource = (
  { PREGAO_PTAX_URL: url }: SourceSettings,
  clock: Clock,
): Source<ClosingPtax> => ({
  key: "closingPtax",
  freshForMs: HOUR_MS,
  async load() {
    const today = brasilia.date(clock.nowMs());
    const bulletins = await bulletinsOf(url, "USD", today, CLOSING_PTAX_DAYS);
    const rates = new Map(bulletins.map((one) => [one.dataHoraCotacao.slice(0, 10), one.cotacaoVenda]));
    rates.delete(today);
    return [...rates].map(([date, rate]) => ({ date, price: toPrice(rate * 1000) }));
  },
});

/** Reais per unit: the latest bulletin, and the last of the day before it. A week is asked for, as holidays have none. */
async function ptaxOf(url: string, currency: string, today: IsoDate) {
  const bulletins = await bulletinsOf(url, currency, today, 7);
  const latest = bulletins.at(-1);
  if (!latest) throw new SourceError("No bulletin in a week");
  const date = latest.dataHoraCotacao.slice(0, 10);
  const previous = bulletins.findLast(({ dataHoraCotacao }) => dataHoraCotacao < date);
  return {
    currency,
    now: latest.cotacaoVenda,
    before: previous?.cotacaoVenda,
    timeMs: brasilia.instant(date, latest.dataHoraCotacao.slice(11, 19)),
  };
}

export const ptaxSource = ({ PREGAO_PTAX_URL: url }: SourceSettings, clock: Clock): Source<Fx> => ({
  key: "ptax",
  freshForMs: HOUR_MS,
  async load() {
    const results = await Promise.allSettled(
      PTAX_CURRENCIES.map((currency) => ptaxOf(url, currency, brasilia.date(clock.nowMs()))),
    );
    const found = results.flatMap((result) => (result.status === "fulfilled" ? result.value : []));
    const dollar = found.find(({ currency }) => currency === "USD");
    if (!dollar) throw new SourceError("No rate for the dollar");
    function perDollar(when: "now" | "before"): Fx["rates"] {
      const reais = dollar?.[when];
      if (!reais) return {};
      const others = found.flatMap(({ currency, [when]: each }) => (each ? [[currency, reais / each]] : []));
      return { BRL: reais, ...Object.fromEntries(others) };
    }
    return {
      base: "USD",
      timestamp: dollar.timeMs,
      rates: perDollar("now"),
      previousRates: perDollar("before"),
      source: "PTAX",
    };
  },
});

const latestSchema = z.object({
  base: z.literal("USD"),
  timestamp: z.number().positive(),
  rates: z.record(z.string(), z.number()).refine(({ BRL = 0 }) => BRL > 0),
});

/** Hourly calls use 744 of the free tier's 1,000 a month. It gives no change, so the day before's rates are kept. */
export const openExchangeRatesSource = (url: string, key: string): Source<Fx> => ({
  key: "openExchangeRates",
  freshForMs: HOUR_MS,
  retryAfterMs: HOUR_MS,
  async load(previous) {
    const { rates, timestamp: seconds } = await fetchJson(
      `${url}/latest.json?app_id=${encodeURIComponent(key)}`,
      latestSchema,
    );
    const timestamp = seconds * SECOND_MS;
    const [today, lastSeen] = [brasilia.date(timestamp), brasilia.date(previous?.timestamp ?? 0)];
    const previousRates =
      lastSeen === today
        ? previous?.previousRates
        : lastSeen === addDays(today, -1)
          ? previous?.rates
          : undefined;
    return {
      base: "USD",
      timestamp,
      rates,
      previousRates: previousRates ?? {},
      source: "Open Exchange Rates",
    };
  },
});
