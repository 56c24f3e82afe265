export * from "./market-data";
