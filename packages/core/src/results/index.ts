export * from "./day-trades";
export * from "./round-trips";
export * from "./statistics";
export * from "./tax";
