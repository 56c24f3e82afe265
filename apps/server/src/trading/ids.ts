import { randomBytes } from "node:crypto";
import type { Mode } from "@pregao/core";

const PROCESS_TAG = randomBytes(4).toString("hex");
let lastStamp = 0;

/** Unique, and later ids sort after earlier ones, which orders lists and keeps index writes together. */
export function nextId(): string {
  lastStamp = Math.max(lastStamp + 1, Date.now() * 1000);
  return lastStamp.toString(36).padStart(11, "0") + PROCESS_TAG;
}

export interface AccountKey {
  userId: string;
  mode: Mode;
}

export const accountIdOf = ({ userId, mode }: AccountKey, marketId: string): string =>
  `${userId}/${mode}/${marketId}`;

export const commandKeyOf = (accountId: string, clientId: string): string => `${accountId}/${clientId}`;
