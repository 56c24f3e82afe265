import type { PhoneStore } from "./store";

export const phoneStore: PhoneStore | undefined = undefined;
