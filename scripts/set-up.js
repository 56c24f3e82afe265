import { statSync } from "node:fs";
import { buildIfChanged, inRoot, run, step } from "./steps.js";

const modifiedMs = (path) => statSync(inRoot(path), { throwIfNoEntry: false })?.mtimeMs ?? 0;

async function install() {
  // npm writes this file last, so an interrupted install is done again.
  const installedMs = modifiedMs("node_modules/.package-lock.json");
  if (installedMs >= modifiedMs("package-lock.json")) return;
  await step("Installing libraries. The first time takes a few minutes, as SQLite may have to compile.", () =>
    run("npm", [...(installedMs ? ["install", "--no-save"] : ["ci"]), "--include=dev", "--loglevel=error"]),
  );
}

const SHARED_SOURCES = ["package-lock.json", "packages", "scripts"];

/** Also Vitest's global set-up, for tests that start the built command. */
export default function updateServer() {
  return buildIfChanged("server", "Building the server.", [...SHARED_SOURCES, "apps/server"], async () =>
    (await import("./build-server.js")).buildServer(),
  );
}

/** Installs and builds whatever is missing or out of date. */
export async function setUp() {
  await install();
  await updateServer();
  await buildIfChanged(
    "web",
    "Building the app. The first time takes about a minute.",
    [...SHARED_SOURCES, "apps/mobile"],
    async () => (await import("./build-app.js")).buildWebApp(),
  );
}
