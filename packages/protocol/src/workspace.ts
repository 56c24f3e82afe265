import { INSTRUMENT_CLASSES } from "@pregao/core";
import { z } from "zod";
import { doneSchema, endpoint } from "./endpoint";
import { idField, symbolField, textField } from "./fields";

export const MAX_WATCHLISTS = 20;
export const MAX_WATCHLIST_SYMBOLS = 300;
export const MAX_WATCHLIST_NAME_LENGTH = 40;

const watchlistFields = z.object({
  /** Empty for a user's first list, which the app names in their language. */
  name: textField(MAX_WATCHLIST_NAME_LENGTH),
  symbols: z.array(symbolField).max(MAX_WATCHLIST_SYMBOLS),
});
const watchlistSchema = watchlistFields.extend({ id: z.string(), userId: z.string() });
export type Watchlist = z.output<typeof watchlistSchema>;

export const listWatchlists = endpoint({
  method: "GET",
  path: "/watchlists",
  summary: "The user's watchlists, oldest first. There is always at least one",
  access: "user",
  response: z.array(watchlistSchema),
});

export const createWatchlist = endpoint({
  method: "POST",
  path: "/watchlists",
  summary: "Adds a watchlist",
  access: "licensed",
  body: watchlistFields.partial({ symbols: true }),
  response: watchlistSchema,
});

export const updateWatchlist = endpoint({
  method: "PATCH",
  path: "/watchlists/:id",
  summary: "Renames a watchlist or replaces its symbols",
  access: "licensed",
  params: z.object({ id: idField }),
  body: watchlistFields.partial(),
  response: watchlistSchema,
});

export const deleteWatchlist = endpoint({
  method: "DELETE",
  path: "/watchlists/:id",
  summary: "Deletes a watchlist, unless it is the last",
  access: "licensed",
  params: z.object({ id: idField }),
  response: doneSchema,
});

const defaultQtyField = z.int().min(1).max(1_000_000);

export const BRACKET_UNITS = ["ticks", "points", "reais"] as const;

const distanceField = z.number().positive().max(1e7).optional();

/** Distances in the user's own unit. They become ticks when an order is sent, for its instrument and size. */
const bracketPresetSchema = z.object({
  name: textField(24),
  unit: z.enum(BRACKET_UNITS),
  target: distanceField,
  stop: distanceField,
  trail: distanceField,
  breakeven: distanceField,
});
export type BracketPreset = z.output<typeof bracketPresetSchema>;

export const MAX_BRACKET_PRESETS = 12;

const MAX_FAVOURITE_INDICATORS = 200;

const settingsSchema = z.object({
  defaultQty: z.record(z.enum(INSTRUMENT_CLASSES), defaultQtyField),
  /** Whether a tap sends an order without asking first, with real money and with simulated money. */
  oneTap: z.object({ real: z.boolean(), sim: z.boolean() }),
  /** Null follows the device. */
  language: z.enum(["pt", "en"]).nullable(),
  theme: z.enum(["dark", "light", "system"]),
  colourBlind: z.boolean(),
  pushAlerts: z.boolean(),
  bracketPresets: z.array(bracketPresetSchema).max(MAX_BRACKET_PRESETS),
  favouriteIndicators: z.array(textField(40)).max(MAX_FAVOURITE_INDICATORS),
  /** The bracket that the app sends entries with, by class: 200 points suit WIN and would be absurd for a share. */
  activeBrackets: z.partialRecord(
    z.enum(INSTRUMENT_CLASSES),
    bracketPresetSchema.extend({ name: z.string().max(24) }),
  ),
});
export type Settings = z.output<typeof settingsSchema>;

export const defaultSettings: Settings = {
  defaultQty: {
    share: 100,
    fractional: 1,
    fund: 10,
    option: 100,
    miniIndex: 1,
    index: 5,
    miniDollar: 1,
    dollar: 5,
    bitcoin: 1,
  },
  oneTap: { real: false, sim: true },
  language: null,
  theme: "dark",
  colourBlind: false,
  pushAlerts: false,
  bracketPresets: [],
  favouriteIndicators: ["ema", "sma", "vwap", "bbands", "rsi", "macd"],
  activeBrackets: {},
};

const settingsChangeSchema = settingsSchema
  .extend({
    defaultQty: z.partialRecord(z.enum(INSTRUMENT_CLASSES), defaultQtyField),
    oneTap: settingsSchema.shape.oneTap.partial(),
  })
  .partial();
export type SettingsChange = z.output<typeof settingsChangeSchema>;

export const changedSettings = (settings: Settings, change: SettingsChange): Settings => ({
  ...settings,
  ...change,
  defaultQty: { ...settings.defaultQty, ...change.defaultQty },
  oneTap: { ...settings.oneTap, ...change.oneTap },
});

export const getSettings = endpoint({
  method: "GET",
  path: "/settings",
  summary: "The user's settings",
  access: "user",
  response: settingsSchema,
});

export const updateSettings = endpoint({
  method: "PATCH",
  path: "/settings",
  summary: "Changes the settings named and keeps the rest",
  access: "user",
  body: settingsChangeSchema,
  response: settingsSchema,
});
