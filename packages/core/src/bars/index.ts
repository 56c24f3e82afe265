export * from "./bar";
export * from "./flow";
export * from "./timeframes";
