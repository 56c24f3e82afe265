// The phone bundles catch imports that only the web accepts.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { expo } from "./expo.js";
import { inRoot } from "./steps.js";

const PLATFORMS = ["ios", "android"];
const HERMES_MAGIC = Buffer.from("c61fbc03c103191f", "hex");
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? "https://pregao.example";
// On Linux, Hermes' compiler ships for x64 only.
const canCompileBytecode = process.platform !== "linux" || process.arch === "x64";

expo(
  [
    "export",
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    ...["--output-dir", "../../dist/native"],
    ...(canCompileBytecode ? [] : ["--no-bytecode"]),
  ],
  { EXPO_PUBLIC_SERVER_URL: serverUrl },
);

const { fileMetadata } = JSON.parse(readFileSync(inRoot("dist/native/metadata.json"), "utf8"));
for (const platform of PLATFORMS) {
  const bundle = readFileSync(inRoot(`dist/native/${fileMetadata[platform].bundle}`));
  assert.ok(bundle.includes(serverUrl), `The ${platform} bundle holds the server's address.`);
  if (canCompileBytecode)
    assert.equal(bundle.indexOf(HERMES_MAGIC), 0, `The ${platform} bundle is bytecode.`);
}
