export * from "./api";
export * from "./cell";
export type { Connection, ConnectionState } from "./connection";
export type { LiveValue } from "./market/live-value";
export type { MarketStore } from "./market/market-store";
export type { Tape } from "./market/tape";
export * from "./terminal";
