import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["packages/*/src/**/*.test.ts", "apps/server/src/**/*.test.ts", "scripts/**/*.test.ts"],
    exclude: ["**/*.services.test.ts"],
    globalSetup: ["scripts/set-up.js"],
    setupFiles: ["scripts/seed-properties.ts"],
    // The default spares a core, which is half of a two-core machine.
    maxWorkers: "100%",
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 20_000, interval: 20 } },
  },
});
