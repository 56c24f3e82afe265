export type { AccountNews, AccountView } from "./account/account-store";
export * from "./api";
export * from "./cell";
export type { ConnectionState } from "./connection";
export type { Tape } from "./market/tape";
export type { SentTicket, Ticket } from "./orders/order-desk";
export type { Outcome } from "./orders/ticket-machine";
export * from "./terminal";
