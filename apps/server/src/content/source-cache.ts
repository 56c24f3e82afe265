import { type EpochMs, HOUR_MS, MINUTE_MS } from "@pregao/core";
import type { Services } from "../services";
import { SourceError } from "./sources/fetch-source";

const MAX_ENTRIES = 500;
const RETRY_AFTER_MS = 2 * MINUTE_MS;

export interface Source<Value> {
  key: string;
  /** How long an answer serves before another is asked for. It is what keeps within the source's quota. */
  freshForMs: number;
  /** Set where even failures count against a quota. */
  retryAfterMs?: number;
  load(previous: Value | undefined): Promise<Value>;
}

interface Entry {
  value: unknown;
  dueAtMs: EpochMs;
  loading?: Promise<void>;
}

/** The last good answer of each outside source. A caller waits for a source only when there has never been one. */
export class SourceCache {
  private constructor(
    private readonly services: Pick<Services, "db" | "log" | "options">,
    private readonly entries: Map<string, Entry>,
  ) {}

  static async open(services: Services): Promise<SourceCache> {
    const rows = await services.db.selectFrom("sourceCache").selectAll().execute();
    const entries = new Map<string, Entry>(
      rows.map(({ key, json, dueAtMs }) => [key, { value: json ? JSON.parse(json) : undefined, dueAtMs }]),
    );
    services.onStop(() => Promise.all([...entries.values()].map(({ loading }) => loading)));
    return new SourceCache(services, entries);
  }

  /** Waits only if none of the sources has ever answered, so that one that hangs does not hold up the rest. */
  async readAll<Value>(sources: Source<Value>[]): Promise<(Value | undefined)[]> {
    const entries = sources.map((source) => this.touch(source));
    if (entries.every(({ value }) => value === undefined))
      await Promise.all(entries.map(({ loading }) => loading));
    return entries.map(({ value }) => value as Value | undefined);
  }

  /** Whatever is there, without waiting. */
  peek<Value>(source: Source<Value>): Value | undefined {
    return this.touch(source).value as Value | undefined;
  }

  private touch<Value>(source: Source<Value>): Entry {
    const entry: Entry = this.entries.get(source.key) ?? { value: undefined, dueAtMs: 0 };
    // Putting it last keeps the map in order of use.
    this.entries.delete(source.key);
    this.entries.set(source.key, entry);
    if (entry.dueAtMs <= this.services.options.clock.nowMs()) {
      entry.loading ??= this.refresh(source, entry).finally(() => {
        entry.loading = undefined;
      });
    }
    return entry;
  }

  private async refresh<Value>(source: Source<Value>, entry: Entry): Promise<void> {
    const { db, log, options } = this.services;
    let waitMs = source.freshForMs;
    try {
      entry.value = await source.load(entry.value as Value | undefined);
    } catch (error) {
      const isRefusal = error instanceof SourceError && [401, 403, 429].includes(error.status ?? 0);
      waitMs = Math.max(source.retryAfterMs ?? RETRY_AFTER_MS, isRefusal ? HOUR_MS / 4 : 0);
      // Only our own words are logged: other errors may quote an address with a key in it.
      log.warn(
        { source: source.key, cause: error instanceof SourceError ? error.message : (error as Error).name },
        "A source failed",
      );
    }
    entry.dueAtMs = options.clock.nowMs() + waitMs;

    const evicted = [...this.entries.keys()].slice(0, Math.max(0, this.entries.size - MAX_ENTRIES));
    for (const key of evicted) this.entries.delete(key);
    const stored = {
      json: entry.value === undefined ? null : JSON.stringify(entry.value),
      dueAtMs: entry.dueAtMs,
    };
    await db
      .transaction()
      .execute(async (trx) => {
        await trx
          .insertInto("sourceCache")
          .values({ key: source.key, ...stored })
          .onConflict((conflict) => conflict.column("key").doUpdateSet(stored))
          .execute();
        if (evicted.length > 0) await trx.deleteFrom("sourceCache").where("key", "in", evicted).execute();
      })
      .catch((error) => log.error(error, "A source's answer could not be stored"));
  }
}
