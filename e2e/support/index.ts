export { expect } from "@playwright/test";
export { signIn, type TestUser, test } from "./app";
export { centreOf } from "./touch";
export * from "./trading";
