import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  PostgresDialect,
  type PostgresDialectConfig,
  PostgresDriver,
  type TransactionSettings,
} from "kysely";
import pg from "pg";
import Cursor from "pg-cursor";
import type { Durability } from "./sqlite";

const CONNECT_TIMEOUT_MS = 3000;
/** A frozen owner's open transaction would otherwise keep the lease from its successor. */
const OWNER_IDLE_TRANSACTION_MS = 3000;

/** Ties a connection pool's transactions to one term of ownership. */
export interface Fence {
  epoch: number;
  /** Called before the caller hears of the failure, when this owner's memory can no longer be trusted. */
  onBroken(reason: string): void;
}

/** The lock makes a takeover wait for this transaction, and no later one finds the row. */
const HOLD_LEASE = "select 1 from lease where epoch = $1 for key share";

class FencedDriver extends PostgresDriver {
  private isBroken = false;

  constructor(
    config: PostgresDialectConfig,
    private readonly fence: Fence,
  ) {
    super(config);
  }

  override async beginTransaction(connection: DatabaseConnection, settings: TransactionSettings) {
    if (this.isBroken) throw new Error("This node is no longer the owner.");
    await super.beginTransaction(connection, settings);
    if (settings.accessMode === "read only") return;
    try {
      const { rows } = await connection.executeQuery(CompiledQuery.raw(HOLD_LEASE, [this.fence.epoch]));
      if (rows.length === 0) this.break("Another node has taken the lease");
    } catch (error) {
      // Kysely rolls back only a transaction that it saw begin.
      await connection.executeQuery(CompiledQuery.raw("rollback"));
      throw error;
    }
  }

  override async commitTransaction(connection: DatabaseConnection) {
    // The commit may have happened all the same, which only reading everything again can tell.
    await super.commitTransaction(connection).catch(() => this.break("A commit went unanswered"));
  }

  private break(reason: string): never {
    this.isBroken = true;
    this.fence.onBroken(reason);
    throw new Error(reason);
  }
}

export function postgresDialect(url: string, durability: Durability, fence?: Fence): Dialect {
  if (!/^postgres(ql)?:\/\//.test(url)) throw new Error("--database must begin with postgres://.");
  // Times and sums are stored as 64-bit integers, and all stay within a double's exact range.
  const types = new pg.TypeOverrides();
  for (const type of [pg.types.builtins.INT8, pg.types.builtins.NUMERIC]) types.setTypeParser(type, Number);

  const pool = new pg.Pool({
    connectionString: url,
    types,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: fence && OWNER_IDLE_TRANSACTION_MS,
    options: durability === "normal" ? "-c synchronous_commit=off" : undefined,
  });
  // A lost connection fails its next query. Unheard, the event would end the process.
  const ignore = () => undefined;
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));

  const config = { pool, cursor: Cursor };
  return Object.assign(
    new PostgresDialect(config),
    fence && { createDriver: () => new FencedDriver(config, fence) },
  );
}
