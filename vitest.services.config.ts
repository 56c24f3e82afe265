import { defineConfig } from "vitest/config";
import ordinary from "./vitest.config.ts";

// Tests against programs that we did not write. They take turns, as each starts several processes.
export default defineConfig({
  test: {
    ...ordinary.test,
    include: ["apps/server/src/**/*.services.test.ts"],
    exclude: [],
    fileParallelism: false,
    testTimeout: 240_000,
  },
});
