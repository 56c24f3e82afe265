export { expect } from "@playwright/test";
export { signIn, type TestUser, test } from "./app";
export { centreOf, type Point } from "./touch";
export * from "./trading";
