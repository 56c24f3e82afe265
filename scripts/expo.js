import { inRoot, run } from "./steps.js";

/** Keeps Expo's command line from calling home or asking questions. */
export const QUIET_EXPO = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_NO_DEPENDENCY_VALIDATION: "1",
  CI: "1",
};

export const expo = (args, env = {}) =>
  run("npx", ["expo", ...args], {
    cwd: inRoot("apps/mobile"),
    env: { ...process.env, ...QUIET_EXPO, ...env },
  });
