import { getRandomValues } from "expo-crypto";

/** 128 random bits in hex. Browsers withhold `randomUUID` from pages served over plain HTTP. */
export const randomId = (): string =>
  Array.from(getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, "0")).join("");
