import { readFile } from "node:fs/promises";
import { defaultRules, type ExchangeRules, INSTRUMENT_CLASSES, type TimetableName } from "@pregao/core";
import { z } from "zod";

const time = z.iso.time({ precision: -1 });
const timetable = z
  .strictObject({
    preOpen: time,
    open: time,
    closingCall: time,
    close: time,
    afterMarket: z.strictObject({ open: time, close: time }).optional(),
  })
  .refine(({ preOpen, open, closingCall, close, afterMarket }) => {
    const times = [
      preOpen,
      open,
      closingCall,
      close,
      ...(afterMarket ? [afterMarket.open, afterMarket.close] : []),
    ];
    return times.join() === times.toSorted().join();
  }, "The times must run in order: preOpen, open, closingCall, close, afterMarket");
const fee = z
  .strictObject({ reaisPerContract: z.number().min(0), percentOfValue: z.number().min(0) })
  .partial();
const instrumentClass = z.enum(INSTRUMENT_CLASSES);

const overridesSchema = z
  .strictObject({
    timetables: z.partialRecord(z.enum(Object.keys(defaultRules.timetables) as TimetableName[]), timetable),
    closedDays: z.array(z.iso.date()),
    fees: z.partialRecord(instrumentClass, fee),
    sizeCaps: z.partialRecord(instrumentClass, z.int().min(1)),
    collarPercent: z.number().positive(),
    brokers: z.record(z.string().regex(/^\d+$/), z.string()),
  })
  .partial();

/** The built-in exchange rules, with the entries that the operator's JSON file names replaced. */
export async function readRules(file: string): Promise<ExchangeRules> {
  const overrides = await readFile(file)
    .then((bytes) => overridesSchema.parse(JSON.parse(new TextDecoder().decode(bytes))))
    .catch((error: Error) => {
      throw new Error(
        `--rules ${file}: ${error instanceof z.ZodError ? z.prettifyError(error) : error.message}`,
      );
    });
  return {
    ...defaultRules,
    ...overrides,
    timetables: { ...defaultRules.timetables, ...overrides.timetables },
    fees: { ...defaultRules.fees, ...overrides.fees },
    sizeCaps: { ...defaultRules.sizeCaps, ...overrides.sizeCaps },
    brokers: { ...defaultRules.brokers, ...overrides.brokers },
  };
}
