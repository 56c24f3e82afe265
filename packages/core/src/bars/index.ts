export * from "./bar";
