import { promisify } from "node:util";
import { constants, deflateRaw, deflateRawSync, inflateRaw } from "node:zlib";
import { AGGRESSORS, type EpochMs, type Price, type Trade } from "@pregao/core";

/** A trade with the best prices at that moment, or with a `qty` of 0 only those. A price of 0 is unknown. */
export interface Tick extends Trade {
  bid: Price;
  ask: Price;
}

export const TICKS_PER_BLOCK = 4096;
/** Handing fewer than this to zlib's thread takes longer than packing them here. */
const TICKS_WORTH_A_THREAD = 256;

/** A tick is this many 32-bit integers, the first of which is its time since some base. */
export const TICK_WIDTH = 8;

export function writeTick(into: Int32Array, at: number, tick: Tick, baseMs: EpochMs): void {
  into[at] = tick.timeMs - baseMs;
  into[at + 1] = tick.price;
  into[at + 2] = tick.qty;
  into[at + 3] = tick.buyBroker;
  into[at + 4] = tick.sellBroker;
  into[at + 5] = AGGRESSORS.indexOf(tick.aggressor);
  into[at + 6] = tick.bid;
  into[at + 7] = tick.ask;
}

export const readTick = (from: Int32Array, at: number, baseMs: EpochMs): Tick => ({
  timeMs: baseMs + (from[at] ?? 0),
  price: from[at + 1] ?? 0,
  qty: from[at + 2] ?? 0,
  buyBroker: from[at + 3] ?? 0,
  sellBroker: from[at + 4] ?? 0,
  aggressor: AGGRESSORS[from[at + 5] ?? 0] ?? "unknown",
  bid: from[at + 6] ?? 0,
  ask: from[at + 7] ?? 0,
});

export async function packTicks(ticks: readonly Tick[]) {
  let firstMs = Number.POSITIVE_INFINITY;
  let lastMs = 0;
  for (const { timeMs } of ticks) {
    firstMs = Math.min(firstMs, timeMs);
    lastMs = Math.max(lastMs, timeMs);
  }
  const numbers = new Int32Array(ticks.length * TICK_WIDTH);
  let at = 0;
  for (const tick of ticks) writeTick(numbers, at++ * TICK_WIDTH, tick, firstMs);
  // With room for all of its output, zlib finishes on its own thread instead of waiting for this one.
  const options = { level: constants.Z_BEST_SPEED, chunkSize: numbers.byteLength + constants.Z_MIN_CHUNK };
  const data =
    ticks.length < TICKS_WORTH_A_THREAD
      ? deflateRawSync(numbers, options)
      : await promisify(deflateRaw)(numbers, options);
  return { firstMs, lastMs, tickCount: ticks.length, data };
}

export async function unpackTicks({ firstMs, data }: { firstMs: EpochMs; data: Buffer }): Promise<Tick[]> {
  const numbers = new Int32Array(new Uint8Array(await promisify(inflateRaw)(data)).buffer);
  return Array.from({ length: numbers.length / TICK_WIDTH }, (_, at) =>
    readTick(numbers, at * TICK_WIDTH, firstMs),
  );
}
