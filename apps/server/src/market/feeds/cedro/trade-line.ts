import type { Aggressor, EpochMs, Trade } from "@pregao/core";
import { MAX_STORED_COUNT, readCount, readMsOfDay, readPrice } from "./fields";

const FIELDS_AFTER_TIME = 8;

export interface Numbered {
  id: number;
  trade: Trade;
}

function aggressorOf(condition: string | undefined, side: string | undefined): Aggressor {
  if (condition === "1") return "direct";
  if (condition === "2") return "rlp";
  if (condition === "5" || condition === "6") return "auction";
  return side === "A" ? "buy" : side === "V" ? "sell" : "unknown";
}

/** The time may hold colons, so the other fields are counted from the right. */
export function readTrade(fields: string[], midnightMs: EpochMs): Numbered | undefined {
  const at = fields.length - FIELDS_AFTER_TIME;
  const msOfDay = readMsOfDay(at === 4 ? fields[3] : fields.slice(3, at).join(":"));
  const price = readPrice(fields[at]);
  const qty = readCount(fields[at + 3], MAX_STORED_COUNT);
  const id = readCount(fields[at + 4]);
  if (msOfDay === undefined || !price || !qty || id === undefined) return undefined;
  const trade = {
    timeMs: midnightMs + msOfDay,
    price,
    qty,
    buyBroker: readCount(fields[at + 1], MAX_STORED_COUNT) ?? 0,
    sellBroker: readCount(fields[at + 2], MAX_STORED_COUNT) ?? 0,
    aggressor: aggressorOf(fields[at + 5], fields[at + 6]),
  };
  return { id, trade };
}
