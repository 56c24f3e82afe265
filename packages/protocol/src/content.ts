import { z } from "zod";
import { endpoint } from "./endpoint";
import { instantField, priceField, secondsField } from "./fields";

export const LANGUAGES = ["pt", "en"] as const;
export type Language = (typeof LANGUAGES)[number];
export const TICKER_GROUPS = ["currency", "index", "commodity"] as const;
export const IMPORTANCES = ["low", "medium", "high"] as const;

/** The `source` of whatever is invented. */
export const DEMO_SOURCE = "Demo";

const inLanguage = z.object({ lang: z.enum(LANGUAGES).optional() });

const marketQuoteSchema = z.object({
  c: z.number(),
  d: z.number(),
  dp: z.number(),
  h: z.number(),
  l: z.number(),
  o: z.number(),
  pc: z.number(),
  t: secondsField,
  source: z.string(),
});
export type MarketQuote = z.output<typeof marketQuoteSchema>;

export const getMarketQuote = endpoint({
  method: "GET",
  path: "/markets/quote",
  summary: "An index's or a commodity's last price, change, high, low, open and previous close",
  access: "licensed",
  query: z.object({
    symbol: z
      .string()
      .toUpperCase()
      .regex(/^\^?[A-Z0-9][A-Z0-9.=-]{0,14}$/),
  }),
  response: marketQuoteSchema,
});

const ratesField = z.record(z.string(), z.number());
const fxSchema = z.object({
  base: z.literal("USD"),
  timestamp: secondsField,
  rates: ratesField,
  /** The day before's, where known. */
  previousRates: ratesField,
  source: z.string(),
});
export type Fx = z.output<typeof fxSchema>;

export const getFx = endpoint({
  method: "GET",
  path: "/markets/fx",
  summary: "Units of each currency per US dollar",
  access: "licensed",
  response: fxSchema,
});

export const getPtax = endpoint({
  method: "GET",
  path: "/markets/ptax",
  summary:
    "The closing PTAX of recent days in reais per US$ 1,000, oldest first. Empty unless the server is online",
  access: "licensed",
  response: z.array(z.object({ date: z.iso.date(), price: priceField })),
});

const tickerSchema = z.object({
  code: z.string(),
  name: z.string(),
  group: z.enum(TICKER_GROUPS),
  last: z.number(),
  changePct: z.number().nullable(),
  ts: instantField,
  source: z.string(),
});
export type MarketTicker = z.output<typeof tickerSchema>;

export const listTickers = endpoint({
  method: "GET",
  path: "/markets/tickers",
  summary: "One group's rows, with currencies priced in reais",
  access: "licensed",
  query: inLanguage.extend({ group: z.enum(TICKER_GROUPS) }),
  response: z.array(tickerSchema),
});

const newsItemSchema = z.object({
  id: z.string(),
  headline: z.string(),
  summary: z.string(),
  source: z.string(),
  datetime: instantField,
  publishedAt: instantField,
  url: z.url({ protocol: /^https?$/ }).optional(),
});
export type NewsItem = z.output<typeof newsItemSchema>;

export const listNews = endpoint({
  method: "GET",
  path: "/news",
  summary: "Headlines, newest first",
  access: "licensed",
  query: inLanguage,
  response: z.array(newsItemSchema),
});

const eventSchema = z.object({
  id: z.string(),
  datetime: instantField,
  country: z.string(),
  event: z.string(),
  importance: z.enum(IMPORTANCES),
  previous: z.string().optional(),
  forecast: z.string().optional(),
  actual: z.string().optional(),
  /** `expected` dates come from a rule, and `allDay` events have no time of their own. */
  timing: z.enum(["confirmed", "expected", "allDay"]),
  /** `bundled`, or the service that listed it. */
  source: z.string(),
});
export type CalendarEvent = z.output<typeof eventSchema>;

const dateField = z.iso
  .date()
  .refine((date) => date >= "2000" && date < "2100", "The year must be 2000 to 2099");

/** How long before a high-importance event the user is warned of it. */
export const EVENT_NOTICE_MS = 10 * 60_000;

export const listEvents = endpoint({
  method: "GET",
  path: "/calendar",
  summary: "A Brasília day's events, in time order",
  access: "licensed",
  query: inLanguage.extend({ date: dateField }),
  response: z.array(eventSchema),
});

export const getNextEventDay = endpoint({
  method: "GET",
  path: "/calendar/next",
  summary: "The first day after `date` that has events",
  access: "licensed",
  query: z.object({ date: dateField }),
  response: z.object({ date: z.iso.date() }),
});
