export * from "./market-data";
export * from "./price-input";
export * from "./tape-rows";
