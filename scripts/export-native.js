import { expo } from "./build-app.js";

// The phone bundles catch imports that only the web accepts. Hermes' compiler ships for x64 Linux only.
const canCompileBytecode = process.platform !== "linux" || process.arch === "x64";

expo(
  ["export", "--platform", "ios", "--platform", "android", "--output-dir", "../../dist/native"].concat(
    canCompileBytecode ? [] : ["--no-bytecode"],
  ),
);
