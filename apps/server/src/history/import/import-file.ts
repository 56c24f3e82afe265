import { createHash, randomUUID } from "node:crypto";
import { createReadStream } from "node:fs";
import { basename } from "node:path";
import { pipeline } from "node:stream/promises";
import { type Bar, brasilia, DAY_MS, MINUTES_PER_DAY, regroupBars } from "@pregao/core";
import { LIVE_MARKET_ID } from "../../market/feed";
import { nextId } from "../../trading/ids";
import type { Archive } from "../archive";
import { DayLog } from "../day-log";
import type { DayRow } from "../tables";
import { barMinutesOf } from "./bar-rows";
import { ImportWriter } from "./import-writer";
import { describeFault, type FileContents, readMarketFile } from "./read-file";
import type { ReadOptions } from "./table";
import { FileError, type OnProgress } from "./texts";
import type { SpooledDay } from "./tick-spool";

/** The share of the progress bar that reading takes. Storing takes the rest. */
const READING_SHARE = 0.7;
const EMPTY_BAR: Bar = {
  timeMs: 0,
  open: 0,
  high: 0,
  low: 0,
  close: 0,
  qty: 0,
  buyQty: 0,
  sellQty: 0,
  tradeCount: 0,
  turnover: 0,
};

/** The name and the flags count too, since they can decide the symbol and the dates. */
async function digestOf(path: string, { symbol, dateOrder }: ReadOptions): Promise<string> {
  const hash = createHash("sha1").update(JSON.stringify([symbol ?? basename(path), dateOrder]));
  await pipeline(createReadStream(path, { highWaterMark: 2 ** 20 }), hash);
  return hash.digest("hex");
}

async function storeTicks(writer: ImportWriter, importId: string, spooled: SpooledDay): Promise<void> {
  const { symbol, date, source } = spooled;
  const day: DayRow = {
    ...EMPTY_BAR,
    ...source,
    id: nextId(),
    marketId: LIVE_MARKET_ID,
    importId,
    symbol,
    date,
    barMinutes: 1,
    hasTrades: 1,
  };
  await writer.addDay(day);
  const log = new DayLog();
  for (const block of spooled.blocks()) {
    for (const tick of block) if (tick.qty > 0) log.addToMinute(tick);
    await writer.addTicks(day.id, block);
  }
  await writer.addDay({ ...day, ...log.total() }, log.minutes);
}

async function storeBars(
  writer: ImportWriter,
  importId: string,
  symbol: string,
  bars: Bar[],
  isDaily: boolean,
) {
  const barMinutes = barMinutesOf(bars, isDaily);
  const common = {
    marketId: LIVE_MARKET_ID,
    importId,
    symbol,
    barMinutes,
    hasTrades: 0,
    aggressor: "unavailable",
    book: "unavailable",
  } as const;
  const isIntraday = barMinutes < MINUTES_PER_DAY;
  let from = 0;
  for (const total of isIntraday ? regroupBars(bars, "D") : bars) {
    let to = from;
    while (isIntraday && (bars[to]?.timeMs ?? Number.POSITIVE_INFINITY) < total.timeMs + DAY_MS) to++;
    await writer.addDay(
      { id: nextId(), date: brasilia.date(total.timeMs), ...total, ...common },
      bars.slice(from, to).map((bar) => ({ bar })),
    );
    from = to;
  }
}

async function store(
  archive: Archive,
  importId: string,
  { spool, series, isDaily }: FileContents,
  onProgress: OnProgress,
) {
  const writer = new ImportWriter(archive);
  const count = spool.days.size + series.symbolCount;
  let doneCount = 0;
  for (const day of spool.days.values()) {
    if (!spool.tooFine.has(day.symbol)) await storeTicks(writer, importId, day);
    onProgress(++doneCount / count);
  }
  for (const { symbol, bars } of series.drain()) {
    await storeBars(writer, importId, symbol, bars, isDaily);
    onProgress(++doneCount / count);
  }
  await writer.flush();
  // These had only quotes or cancelled trades.
  await archive.db
    .deleteFrom("days")
    .where("importId", "=", importId)
    .where("timeMs", "=", EMPTY_BAR.timeMs)
    .execute();
}

/** A query, since a year of COTAHIST has millions and each caller needs little of them. */
export const daysOfImport = ({ db }: Archive, importId: string) =>
  db.selectFrom("days").where("importId", "=", importId);

/** A day at a time, so that a server on the same file never waits long. */
async function discard(archive: Archive, importId: string): Promise<void> {
  for (const { id } of await daysOfImport(archive, importId).select("id").execute())
    await archive.db.deleteFrom("days").where("id", "=", id).execute();
  await archive.db.deleteFrom("imports").where("id", "=", importId).execute();
}

async function importOnce(archive: Archive, path: string, options: ReadOptions, onProgress: OnProgress) {
  const { db } = archive;
  const digest = await digestOf(path, options);
  const done = await db.selectFrom("imports").select("id").where("digest", "=", digest).executeTakeFirst();
  if (done) return { id: done.id };

  const killed = db
    .selectFrom("imports")
    .select("id")
    .where("digest", "is", null)
    .where("startedAtMs", "<", Date.now() - DAY_MS);
  for (const { id } of await killed.execute()) await discard(archive, id);

  const contents = await readMarketFile(path, options, (share) => onProgress(share * READING_SHARE));
  const id = randomUUID();
  try {
    await db.insertInto("imports").values({ id, startedAtMs: Date.now(), digest: null }).execute();
    await store(archive, id, contents, (share) => onProgress(READING_SHARE + share * (1 - READING_SHARE)));
    const anyDay = await daysOfImport(archive, id).select("id").limit(1).executeTakeFirst();
    const { tooFine } = contents.spool;
    const leftOut =
      tooFine.size > 0
        ? `prices with over two decimals are not supported: ${[...tooFine].join(", ")}`
        : undefined;
    if (!anyDay) throw new FileError(leftOut ?? "it has no trades or bars");
    await db.updateTable("imports").set({ digest }).where("id", "=", id).execute();
    return { id, leftOut };
  } catch (error) {
    await discard(archive, id);
    throw error;
  } finally {
    contents.spool.close();
  }
}

/** Stores a file of trades or bars, whole or not at all. A file that is already stored is not read again. */
export const importFile = (
  archive: Archive,
  path: string,
  options: ReadOptions = {},
  onProgress: OnProgress = () => undefined,
) =>
  importOnce(archive, path, options, onProgress).catch((error) => Promise.reject(describeFault(path, error)));
