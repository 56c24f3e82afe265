import { setImmediate as nextTurn } from "node:timers/promises";
import { DayTrades, RoundTrips } from "@pregao/core";
import { sql } from "kysely";
import { LRUCache } from "lru-cache";
import type { Database } from "../storage/database";
import { FILLS_PER_PAGE, fillsAfter } from "./fill-pages";
import { Summaries } from "./summaries";

/** About 100 MB, over all accounts. */
const MAX_KEPT_FILLS = 1_000_000;
/** What an account weighs before its first fill. */
const FILLS_PER_EMPTY_JOURNAL = 100;

/** What an account's fills add up to, from its first: a round trip or a loss carried may begin before any period. */
interface Journal {
  edition: string;
  lastSerial: string;
  fillCount: number;
  roundTrips: RoundTrips;
  dayTrades: DayTrades;
  summaries: Summaries;
}

function emptyJournal(edition: string): Journal {
  const roundTrips = new RoundTrips();
  const summaries = new Summaries(roundTrips.finished);
  return { edition, lastSerial: "", fillCount: 0, roundTrips, dayTrades: new DayTrades(), summaries };
}

/** Keeps the journals last asked for, so that a call reads only the fills made since the one before. */
export class Journals {
  private readonly kept = new LRUCache<string, Journal>({
    maxSize: MAX_KEPT_FILLS,
    sizeCalculation: ({ fillCount }) => Math.min(fillCount + FILLS_PER_EMPTY_JOURNAL, MAX_KEPT_FILLS),
  });

  constructor(private readonly db: Database) {}

  async of(accountId: string): Promise<Journal> {
    const edition = await this.editionOf(accountId);
    const kept = this.kept.get(accountId);
    const journal = kept?.edition === edition ? kept : emptyJournal(edition);
    this.kept.set(accountId, journal);
    while (await this.readPage(accountId, journal)) await nextTurn();
    // The cache weighs a value only when it is new.
    this.kept.delete(accountId);
    this.kept.set(accountId, journal);
    return journal;
  }

  /** Fills are only added, except by a reset, which changes the first, and by a bust. */
  private async editionOf(accountId: string): Promise<string> {
    const own = this.db.selectFrom("fills").where("accountId", "=", accountId);
    const first = own.select("serial").orderBy("serial").limit(1);
    const busts = own.where("isBusted", "=", sql.lit(1)).select(({ fn }) => fn.countAll().as("count"));
    return JSON.stringify(await this.db.selectNoFrom([first.as("first"), busts.as("busts")]).execute());
  }

  /** Answers whether there may be more. */
  private async readPage(accountId: string, journal: Journal): Promise<boolean> {
    const { lastSerial } = journal;
    const fills = await fillsAfter(this.db, accountId, lastSerial);
    // Another call has read this page meanwhile.
    if (journal.lastSerial !== lastSerial) return true;
    for (const fill of fills) {
      journal.roundTrips.add(fill);
      journal.dayTrades.add(fill);
    }
    journal.lastSerial = fills.at(-1)?.serial ?? lastSerial;
    journal.fillCount += fills.length;
    return fills.length === FILLS_PER_PAGE;
  }
}
