export * from "./round-trips";
export * from "./statistics";
export * from "./tax";
