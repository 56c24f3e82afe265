import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";

/** B3's files may not be redistributed, so they live beside the checkout and their tests skip without them. */
export const realDataFile = (path: string) =>
  fileURLToPath(new URL(`../../../../../shared/data/${path}`, import.meta.url));

export const hasRealData = existsSync(realDataFile(""));
