import type { ResultFill } from "@pregao/core";
import { sql } from "kysely";
import type { Database } from "../storage/database";

/** Orders and the relay get a turn after each page, so years of fills hold nobody up. */
export const FILLS_PER_PAGE = 2500;

const WORDS = ["serial", "symbol", "side", "day"] as const;
const NUMBERS = ["price", "qty", "timeMs", "fee", "low", "high"] as const;

type NumberedFill = ResultFill & { serial: string };

/** The index `fillsInOrder` must hold every column named here. */
export const pageAfter = (db: Database, accountId: string, serial: string) =>
  db
    .selectFrom("fills")
    .select([...WORDS, ...NUMBERS])
    .where("accountId", "=", accountId)
    .where("serial", ">", serial)
    .where("isBusted", "=", 0)
    .orderBy("serial")
    .limit(FILLS_PER_PAGE);

function joined(columns: readonly string[], separator: string) {
  const between = sql.lit(separator);
  return sql<string | null>`string_agg(concat_ws(${between}, ${sql.join(columns.map(sql.ref))}), ${between})`;
}

/**
 * An account's next fills that stand, oldest first. They come as two texts, because the driver takes several times
 * longer to hand over cells one by one.
 */
export async function fillsAfter(db: Database, accountId: string, serial: string): Promise<NumberedFill[]> {
  const texts = await db
    .selectFrom(pageAfter(db, accountId, serial).as("page"))
    .select([joined(WORDS, '","').as("words"), joined(NUMBERS, ",").as("numbers")])
    .executeTakeFirstOrThrow();
  if (texts.words === null) return [];
  const words: string[] = JSON.parse(`["${texts.words}"]`);
  const numbers: number[] = JSON.parse(`[${texts.numbers}]`);

  const fills = [];
  for (let word = 0, number = 0; word < words.length; ) {
    fills.push({
      serial: words[word++],
      symbol: words[word++],
      side: words[word++],
      day: words[word++],
      price: numbers[number++],
      qty: numbers[number++],
      time: numbers[number++],
      fee: numbers[number++],
      low: numbers[number++],
      high: numbers[number++],
    } as NumberedFill);
  }
  // No database promises that an aggregate keeps the page's order, and making sure costs far less here than in SQL.
  return fills.sort((a, b) => (a.serial < b.serial ? -1 : 1));
}
