import Sqlite from "better-sqlite3";
import { Kysely, SqliteDialect, SqliteDriver } from "kysely";
import { accountsStore } from "../../storage/database";
import { openMigrated } from "../../storage/migrate";

const empty = new Sqlite(":memory:");
await openMigrated(new SqliteDialect({ database: empty }), accountsStore.migrations);

/** What survives a crash. */
export function newDisk() {
  const disk = new Sqlite(empty.serialize());
  // Preparing statements would otherwise take much of a run's time.
  const prepare = disk.prepare.bind(disk);
  const statements = new Map();
  disk.prepare = (sql) => statements.get(sql) ?? statements.set(sql, prepare(sql)).get(sql);
  return disk;
}

const never = () => new Promise(() => {});

/** One life's view of the disk. Commits take time, and a dead server never hears another answer. */
export function mortalDatabase(disk, life, chance) {
  async function commit(run) {
    await new Promise((resolve) => setTimeout(resolve, chance.below(20)));
    if (life.crashPoint === "beforeCommit") life.crash();
    const result = life.isAlive && run();
    if (life.crashPoint === "afterCommit") life.crash();
    return result;
  }

  class MortalDriver extends SqliteDriver {
    async acquireConnection() {
      const connection = await super.acquireConnection();
      return {
        async executeQuery(query) {
          const run = () => connection.executeQuery(query);
          const result = life.isAlive && (await (query.sql === "commit" ? commit(run) : run()));
          return life.isAlive ? result : never();
        },
      };
    }
  }

  const config = { database: disk };
  return new Kysely({
    dialect: Object.assign(new SqliteDialect(config), { createDriver: () => new MortalDriver(config) }),
  });
}
