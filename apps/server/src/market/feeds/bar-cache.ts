import type { Bar, Clock, EpochMs } from "@pregao/core";
import { LRUCache } from "lru-cache";

const MAX_SERIES = 600;

/** A vendor's bars, loaded once however many ask. While the vendor fails, the last good ones serve. */
export class BarCache {
  private readonly series = new LRUCache<string, { dueAtMs: EpochMs; bars: Promise<Bar[]> }>({
    max: MAX_SERIES,
  });

  constructor(
    private readonly clock: Clock,
    private readonly retryAfterMs = 0,
  ) {}

  read(key: string, freshForMs: number, load: () => Promise<Bar[]>): Promise<Bar[]> {
    const cached = this.series.get(key);
    const nowMs = this.clock.nowMs();
    if (cached && cached.dueAtMs > nowMs) return cached.bars;
    const loading = {
      dueAtMs: nowMs + freshForMs,
      bars: load().catch(() => {
        loading.dueAtMs = nowMs + this.retryAfterMs;
        return cached?.bars ?? [];
      }),
    };
    this.series.set(key, loading);
    return loading.bars;
  }
}

export const barsBetween = (bars: Bar[], fromMs: EpochMs, toMs: EpochMs): Bar[] =>
  bars.filter(({ timeMs }) => timeMs >= fromMs && timeMs < toMs);
