import "./install-services.js";
import { setUp } from "./set-up.js";
import { run, step } from "./steps.js";

await setUp();
await step("Testing against PostgreSQL, NATS and QuickFIX.", () =>
  run("npx", ["vitest", "run", "--config", "vitest.services.config.ts"], { stdio: "inherit" }),
);
await step("Running the server's tests again, on PostgreSQL.", () =>
  run("npx", ["vitest", "run", "--config", "vitest.postgres.config.ts"], { stdio: "inherit" }),
);
