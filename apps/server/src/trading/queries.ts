import type { Account, FillRecord, IsoDate, OrderRecord } from "@pregao/core";
import { sql } from "kysely";
import type { Database } from "../storage/database";
import type { TradingTables } from "./tables";

export const WORKING = "working";
export const ERASED = "erased";

export const parseOrder = ({ json }: { json: string }): OrderRecord => JSON.parse(json);

export function parseFill(row: TradingTables["fills"]): FillRecord {
  const { id, orderId, symbol, side, price, qty, day, fee, low, high } = row;
  return {
    id,
    orderId,
    symbol,
    side,
    price,
    qty,
    day,
    fee,
    low,
    high,
    time: row.timeMs,
    isBusted: row.isBusted === 1,
  };
}

/** The accounts of one market or of one user, by id, each with its working orders. */
export async function loadAccounts(
  db: Database,
  column: "marketId" | "userId",
  value: string,
): Promise<Map<string, Account>> {
  const accounts = db.selectFrom("accounts").where(column, "=", value);
  const rows = await accounts.select(["id", "json"]).execute();
  const orders = await db
    .selectFrom("orders")
    .select(["id", "accountId", "json"])
    .where("accountId", "in", accounts.select("id"))
    .where("listedUnder", "=", WORKING)
    .orderBy("id")
    .execute();
  const loaded = new Map(rows.map(({ id, json }) => [id, { ...JSON.parse(json), working: new Map() }]));
  for (const row of orders) loaded.get(row.accountId)?.working.set(row.id, parseOrder(row));
  return loaded;
}

export async function findOrder(db: Database, accountIds: string[], id: string) {
  const row = await db
    .selectFrom("orders")
    .select("json")
    .where("id", "=", id)
    .where("accountId", "in", accountIds)
    .where("listedUnder", "!=", ERASED)
    .executeTakeFirst();
  return row && parseOrder(row);
}

/** The orders of each of these commands that has been taken before, oldest first. */
export async function findCommands(db: Database, keys: string[]): Promise<Map<string, OrderRecord[]>> {
  const commands = new Map<string, OrderRecord[]>();
  if (keys.length === 0) return commands;
  const exits = await db.selectFrom("exitCommands").selectAll().where("commandKey", "in", keys).execute();
  const rows = await db
    .selectFrom("orders")
    .select(["commandKey", "json"])
    .where("commandKey", "in", [...keys, ...exits.map((exit) => exit.ordersKey)])
    .orderBy("id")
    .execute();
  for (const row of rows)
    commands.set(row.commandKey, [...(commands.get(row.commandKey) ?? []), parseOrder(row)]);
  for (const { commandKey, ordersKey } of exits) commands.set(commandKey, commands.get(ordersKey) ?? []);
  return commands;
}

export async function finishedOrders(db: Database, accountId: string, day: IsoDate, limit: number) {
  const rows = await db
    .selectFrom("orders")
    .select("json")
    .where("accountId", "=", accountId)
    .where("listedUnder", "=", day)
    .orderBy("id", "desc")
    .limit(limit)
    .execute();
  return rows.map(parseOrder);
}

export const fillsOf = (db: Database, accountId: string) =>
  db.selectFrom("fills").selectAll().where("accountId", "=", accountId);

export const deleteFills = (db: Database, accountId: string) =>
  db.deleteFrom("fills").where("accountId", "=", accountId).execute();

// A day's fills are an account's latest, so they need no index of their own, which every commit would pay for.

/** The day's latest fills that stand, oldest first. */
export async function latestFills(db: Database, accountId: string, day: IsoDate, limit: number) {
  const latest = fillsOf(db, accountId).where("isBusted", "=", 0).orderBy("serial", "desc").limit(limit);
  const rows = db.selectFrom(latest.as("latest")).selectAll().where("day", "=", day).orderBy("serial");
  return (await rows.execute()).map(parseFill);
}

function fillsOn(db: Database, accountId: string, day: IsoDate) {
  const own = fillsOf(db, accountId);
  const lastEarlier = own
    .clearSelect()
    .select("serial")
    .where("day", "!=", day)
    .orderBy("serial", "desc")
    .limit(1);
  return own.where("serial", ">", db.fn.coalesce(lastEarlier, sql.lit("")));
}

/** The fills with these ids and, given `day`, all of that day's, oldest first. */
export async function findFills(db: Database, accountId: string, ids: string[], day?: IsoDate) {
  const named = db.selectFrom("fills").selectAll().where("id", "in", ids).where("accountId", "=", accountId);
  const found = day ? named.union(fillsOn(db, accountId, day)) : named;
  return (await found.orderBy("serial").execute()).map(parseFill);
}
