import { randomUUID } from "node:crypto";
import {
  createWatchlist,
  DONE,
  deleteWatchlist,
  listWatchlists,
  MAX_WATCHLISTS,
  updateWatchlist,
  type Watchlist,
} from "@pregao/protocol";
import { HttpError, notFound } from "../http/http-error";
import type { NodeServices } from "../services";
import type { Database } from "../storage/database";
import { userTransaction } from "../storage/user-transaction";
import type { WorkspaceTables } from "./tables";

type Row = WorkspaceTables["watchlists"];

const toWatchlist = ({ id, userId, name, symbolsJson }: Row): Watchlist => ({
  id,
  userId,
  name,
  symbols: JSON.parse(symbolsJson),
});

const toSymbolsJson = (symbols: string[]) => JSON.stringify([...new Set(symbols)]);

const rowsOf = (db: Database, userId: string): Promise<Row[]> =>
  db.selectFrom("watchlists").selectAll().where("userId", "=", userId).orderBy("place").execute();

async function insertRow(trx: Database, fields: Omit<Row, "id">): Promise<Row> {
  const row = { id: randomUUID(), ...fields };
  await trx.insertInto("watchlists").values(row).execute();
  return row;
}

function rowWithId(rows: Row[], id: string): Row {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw notFound("watchlist");
  return row;
}

export function addWatchlistRoutes({ route, db, personalData }: NodeServices): void {
  /** Runs `work` in a transaction on the user's lists, of which the first is made when first needed. */
  const withLists = <Result>(userId: string, work: (rows: Row[], trx: Database) => Promise<Result>) =>
    userTransaction(db, userId, async (trx) => {
      const rows = await rowsOf(trx, userId);
      if (rows.length === 0)
        rows.push(await insertRow(trx, { userId, place: 0, name: "", symbolsJson: "[]" }));
      return work(rows, trx);
    });

  async function list(userId: string): Promise<Watchlist[]> {
    const stored = await rowsOf(db, userId);
    return (stored.length > 0 ? stored : await withLists(userId, async (rows) => rows)).map(toWatchlist);
  }
  personalData.push({ name: "watchlists", export: list });

  route(listWatchlists, ({ user }) => list(user.id));

  route(createWatchlist, ({ user, body: { name, symbols = [] } }) =>
    withLists(user.id, async (rows, trx) => {
      if (rows.length >= MAX_WATCHLISTS) {
        throw new HttpError(422, "too_many_watchlists", `A user can have ${MAX_WATCHLISTS} watchlists.`);
      }
      const place = Math.max(...rows.map((row) => row.place)) + 1;
      return toWatchlist(
        await insertRow(trx, { userId: user.id, place, name, symbolsJson: toSymbolsJson(symbols) }),
      );
    }),
  );

  route(updateWatchlist, ({ user, params, body }) =>
    withLists(user.id, async (rows, trx) => {
      const row = rowWithId(rows, params.id);
      const change = {
        name: body.name ?? row.name,
        symbolsJson: body.symbols ? toSymbolsJson(body.symbols) : row.symbolsJson,
      };
      await trx.updateTable("watchlists").set(change).where("id", "=", row.id).execute();
      return toWatchlist({ ...row, ...change });
    }),
  );

  route(deleteWatchlist, ({ user, params }) =>
    withLists(user.id, async (rows, trx) => {
      const { id } = rowWithId(rows, params.id);
      if (rows.length === 1)
        throw new HttpError(409, "last_watchlist", "The last watchlist cannot be deleted.");
      await trx.deleteFrom("watchlists").where("id", "=", id).execute();
      return DONE;
    }),
  );
}
