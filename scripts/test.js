import { setUp } from "./set-up.js";
import { inRoot, run, step } from "./steps.js";

const runShown = (args, options) => run("npx", args, { stdio: "inherit", ...options });

await setUp();
await step("Testing the rules, the server and the client.", () => runShown(["vitest", "run"]));
await step("Testing the app under the iOS and Android presets.", () =>
  runShown(["jest"], { cwd: inRoot("apps/mobile") }),
);
await step("Testing the app in a browser.", () => {
  runShown(["tsx", "scripts/install-browser.ts"]);
  runShown(["playwright", "test"]);
});
