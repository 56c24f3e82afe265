import type { Database } from "./database";

/**
 * A transaction that no other of this user's overlaps, for work that reads and then writes. SQLite gives that
 * to every transaction, but PostgreSQL only to those that lock a row.
 */
export const userTransaction = <Result>(
  db: Database,
  userId: string,
  work: (trx: Database) => Promise<Result>,
): Promise<Result> =>
  db.transaction().execute(async (trx) => {
    await trx
      .updateTable("users")
      .set(({ ref }) => ({ mode: ref("mode") }))
      .where("id", "=", userId)
      .execute();
    return work(trx);
  });
