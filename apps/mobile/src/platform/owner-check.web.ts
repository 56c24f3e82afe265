import type { ownerCheck as phoneOwnerCheck } from "./owner-check";

/** A page cannot ask for the device's own lock. */
export const ownerCheck: typeof phoneOwnerCheck = {
  isSupported: false,
  isSetUp: async () => false,
  passes: async () => false,
};
