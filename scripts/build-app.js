import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants } from "node:zlib";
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

async function precompress(file) {
  const params = { [constants.BROTLI_PARAM_QUALITY]: 6 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(await readFile(file), { params }));
}

export async function buildWebApp() {
  const folder = inRoot("dist/web");
  expo(["export", "--platform", "web", "--output-dir", "../../dist/web"]);
  const files = await readdir(folder, { recursive: true });
  await Promise.all(
    files.filter((file) => /\.(js|wasm|ttf)$/.test(file)).map((file) => precompress(join(folder, file))),
  );
}
