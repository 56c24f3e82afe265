import { existsSync } from "node:fs";
import { chromium } from "@playwright/test";
import { findBrowser } from "../e2e/support/browser";
import { canInstallPackages, installPackages } from "./debian.js";
import { run } from "./steps.js";

if (!findBrowser() && !existsSync(chromium.executablePath())) {
  if (canInstallPackages) await installPackages(["chromium"]);
  else run("npx", ["playwright", "install", "chromium"]);
}
