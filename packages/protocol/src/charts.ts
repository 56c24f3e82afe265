import { TIMEFRAMES } from "@pregao/core";
import { z } from "zod";
import { doneSchema, endpoint } from "./endpoint";
import { idField, instantField, priceField, symbolField, textField } from "./fields";

export const MAX_CHART_INDICATORS = 20;
export const MAX_DRAWINGS = 300;
export const MAX_DRAWING_TEXT = 120;
export const MAX_CHART_LAYOUTS = 1000;
export const MAX_CHART_TEMPLATES = 50;
export const MAX_TEMPLATE_NAME = 40;
const MAX_INDICATOR_FIELDS = 32;

export const CHART_TYPES = ["candle", "heikin_ashi", "line", "renko"] as const;
export const DRAWING_TOOLS = [
  "trend",
  "ray",
  "horizontal",
  "channel",
  "fibonacci",
  "rectangle",
  "text",
  "ruler",
] as const;

const keyField = z.string().regex(/^\w{1,40}$/, "A code or key is 1 to 40 letters or digits");
const colorField = z.string().regex(/^#[0-9A-Fa-f]{6}$/, "A colour is written #RRGGBB");
const byKey = <Value extends z.ZodType>(value: Value) =>
  z
    .record(keyField, value)
    .refine((fields) => Object.keys(fields).length <= MAX_INDICATOR_FIELDS, "Too many fields");

const indicatorSchema = z.object({
  code: keyField,
  params: byKey(z.number()),
  /** By output key. */
  colors: byKey(colorField).optional(),
  placement: z.enum(["price", "pane"]).optional(),
  /** Where an anchored indicator starts. */
  anchor: instantField.optional(),
  /** Whose trades a broker's indicator counts. */
  broker: z.int().min(1).max(99_999).optional(),
});
export type ChartIndicator = z.output<typeof indicatorSchema>;

const drawingSchema = z.object({
  tool: z.enum(DRAWING_TOOLS),
  points: z
    .array(z.object({ t: instantField, p: priceField }))
    .min(1)
    .max(3),
  color: colorField.optional(),
  width: z.number().min(1).max(4).optional(),
  dashed: z.boolean().optional(),
  locked: z.boolean().optional(),
  text: textField(MAX_DRAWING_TEXT).optional(),
});

/** The part of a layout that suits any symbol. */
export const chartSetupSchema = z.object({
  timeframe: z.enum(TIMEFRAMES),
  chartType: z.enum(CHART_TYPES),
  showVolumeProfile: z.boolean(),
  indicators: z.array(indicatorSchema).max(MAX_CHART_INDICATORS),
});
export type ChartSetup = z.output<typeof chartSetupSchema>;

export const chartContentSchema = chartSetupSchema.extend({
  renkoBrick: priceField.refine((brick) => brick > 0, "A brick is above zero").optional(),
  drawings: z.array(drawingSchema).max(MAX_DRAWINGS),
});
export type ChartContent = z.output<typeof chartContentSchema>;

const layoutSchema = chartContentSchema.extend({ id: z.string(), userId: z.string(), symbol: z.string() });

const templateNameField = textField(MAX_TEMPLATE_NAME).trim().min(1);
const templateSchema = chartSetupSchema.extend({ id: z.string(), name: z.string() });
export type ChartTemplate = z.output<typeof templateSchema>;

const bySymbol = z.object({ symbol: symbolField });

export const getChartLayout = endpoint({
  method: "GET",
  path: "/chart-layouts/:symbol",
  summary: "The user's chart of a symbol, or null when none is saved",
  access: "user",
  params: bySymbol,
  response: layoutSchema.nullable(),
});

export const saveChartLayout = endpoint({
  method: "PUT",
  path: "/chart-layouts/:symbol",
  summary: "Saves the user's chart of a symbol, replacing the one before",
  access: "licensed",
  params: bySymbol,
  body: chartContentSchema,
  response: layoutSchema,
});

export const deleteChartLayout = endpoint({
  method: "DELETE",
  path: "/chart-layouts/:symbol",
  summary: "Forgets the user's chart of a symbol",
  access: "licensed",
  params: bySymbol,
  response: doneSchema,
});

export const listChartTemplates = endpoint({
  method: "GET",
  path: "/chart-templates",
  summary: "The user's chart templates, by name",
  access: "user",
  response: z.array(templateSchema),
});

export const saveChartTemplate = endpoint({
  method: "POST",
  path: "/chart-templates",
  summary: "Saves a template, replacing any of the same name",
  access: "licensed",
  body: chartSetupSchema.extend({ name: templateNameField }),
  response: templateSchema,
});

export const deleteChartTemplate = endpoint({
  method: "DELETE",
  path: "/chart-templates/:id",
  summary: "Deletes a template",
  access: "licensed",
  params: z.object({ id: idField }),
  response: doneSchema,
});
