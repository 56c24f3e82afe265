import type { Socket } from "node:net";
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  PostgresDialect,
  PostgresDriver,
  type TransactionSettings,
} from "kysely";
import pg from "pg";
import Cursor from "pg-cursor";
import type { Durability } from "./sqlite";

const CONNECT_TIMEOUT_MS = 3000;
/** A frozen owner's open transaction would otherwise keep the lease from its successor. */
const OWNER_IDLE_TRANSACTION_MS = 3000;

/** Ties all that a connection pool writes to one term of ownership. */
export interface Fence {
  readonly epoch: number;
  readonly isOver: boolean;
  /** Whether the term is certainly still running. It asks the database only when in doubt. */
  holds(): Promise<boolean>;
  /** Called before the caller hears of the failure, when this owner's memory can no longer be trusted. */
  end(reason: string): void;
}

/** The lock makes a takeover wait for this transaction, and no later one finds the row. */
const HOLD_LEASE = "select 1 from lease where epoch = $1 for key share";
const WRITES = ["InsertQueryNode", "UpdateQueryNode", "DeleteQueryNode"];

interface FencedConnection extends DatabaseConnection {
  pooled: DatabaseConnection;
  isInTransaction: boolean;
}

class FencedDriver implements Driver {
  constructor(
    private readonly pool: Driver,
    private readonly fence: Fence,
  ) {}

  init() {
    return this.pool.init();
  }

  destroy() {
    return this.pool.destroy();
  }

  async acquireConnection(): Promise<FencedConnection> {
    const pooled = await this.pool.acquireConnection();
    const connection: FencedConnection = {
      pooled,
      isInTransaction: false,
      streamQuery: pooled.streamQuery.bind(pooled),
      executeQuery: (query) =>
        connection.isInTransaction || !WRITES.includes(query.query.kind)
          ? pooled.executeQuery(query)
          : this.writeAlone(connection, query),
    };
    return connection;
  }

  releaseConnection({ pooled }: FencedConnection) {
    return this.pool.releaseConnection(pooled);
  }

  async beginTransaction(connection: FencedConnection, settings: TransactionSettings) {
    if (this.fence.isOver) throw new Error("This node is no longer the owner.");
    await this.pool.beginTransaction(connection.pooled, settings);
    connection.isInTransaction = true;
    if (settings.accessMode === "read only") return;
    try {
      const { rows } = await connection.executeQuery(CompiledQuery.raw(HOLD_LEASE, [this.fence.epoch]));
      if (rows.length === 0) this.break("Another node has taken the lease");
    } catch (error) {
      // Kysely rolls back only a transaction that it saw begin.
      await this.rollbackTransaction(connection);
      throw error;
    }
  }

  async commitTransaction(connection: FencedConnection) {
    connection.isInTransaction = false;
    // The commit may have happened all the same, which only reading everything again can tell.
    await this.pool.commitTransaction(connection.pooled).catch(() => this.break("A commit went unanswered"));
    // A node that was frozen just now must not go on to tell the broker, whose session may be another's by now.
    if (!(await this.fence.holds())) this.break("The lease ran out during a commit");
  }

  rollbackTransaction(connection: FencedConnection) {
    connection.isInTransaction = false;
    return this.pool.rollbackTransaction(connection.pooled);
  }

  /** Gives a lone statement a transaction of its own, so that it too checks the lease. */
  private async writeAlone<Row>(connection: FencedConnection, query: CompiledQuery) {
    await this.beginTransaction(connection, {});
    const result = await connection.executeQuery<Row>(query).catch(async (error) => {
      await this.rollbackTransaction(connection);
      throw error;
    });
    await this.commitTransaction(connection);
    return result;
  }

  private break(reason: string): never {
    this.fence.end(reason);
    throw new Error(reason);
  }
}

/**
 * A machine that loses power closes no connection, and TCP would wait on it for many minutes. So one that is in use
 * and silent is dropped, with the idle ones, each of which would cost the same wait.
 */
function dropSilentConnections(pool: pg.Pool, maxSilenceMs: number): void {
  const socketOf = (client: pg.PoolClient) => client.connection.stream as Socket;
  const idle = new Set<Socket>();
  pool.on("connect", (client) => {
    const socket = socketOf(client);
    socket.on("close", () => idle.delete(socket));
    socket.on("timeout", () => {
      for (const each of [socket, ...idle]) each.destroy(new Error("The database has gone silent"));
    });
  });
  pool.on("acquire", (client) => idle.delete(socketOf(client).setTimeout(maxSilenceMs)));
  pool.on("release", (_error, client) => {
    if (!socketOf(client).destroyed) idle.add(socketOf(client).setTimeout(0));
  });
}

export interface PoolRules {
  fence?: Fence;
  maxSilenceMs?: number;
}

export function postgresDialect(
  url: string,
  durability: Durability,
  { fence, maxSilenceMs }: PoolRules,
): Dialect {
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
  if (maxSilenceMs) dropSilentConnections(pool, maxSilenceMs);

  const config = { pool, cursor: Cursor };
  return Object.assign(
    new PostgresDialect(config),
    fence && { createDriver: () => new FencedDriver(new PostgresDriver(config), fence) },
  );
}
