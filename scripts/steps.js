// Plain JavaScript with no libraries, because it runs before anything is installed.
import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

export const inRoot = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

/** Runs a command with its output shown, and exits if it fails. */
export function run(command, args, options = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd: inRoot(""),
    // Standard output is left to the server.
    stdio: ["ignore", process.stderr, "inherit"],
    shell: process.platform === "win32",
    ...options,
  });
  if (status === 0) return;
  console.error(`pregao: "${command} ${args.join(" ")}" failed${error ? `: ${error.message}` : "."}`);
  process.exit(status || 1);
}

export async function step(title, work) {
  console.error(`→ ${title}`);
  const startedMs = Date.now();
  await work();
  console.error(`✓ Done in ${Math.ceil((Date.now() - startedMs) / 1000)} s`);
}

function sourceFiles(path) {
  if (/node_modules$|[\\/](testing|\.expo|ios|android)$|\.test\.tsx?$|\.vectors\.json$/.test(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap((name) => sourceFiles(join(path, name)));
}

/** Builds dist/NAME unless it was last built, to the end, from these very sources. */
export async function buildIfChanged(name, title, sources, build) {
  const hash = createHash("sha1");
  for (const file of sources.flatMap((source) => sourceFiles(inRoot(source)))) {
    hash.update(file.slice(inRoot("").length)).update(readFileSync(file));
  }
  const fingerprint = hash.digest("hex");
  const stamp = inRoot(`dist/${name}.fingerprint`);
  if (existsSync(inRoot(`dist/${name}`)) && existsSync(stamp) && readFileSync(stamp, "utf8") === fingerprint)
    return;
  rmSync(stamp, { force: true });
  await step(title, build);
  mkdirSync(inRoot("dist"), { recursive: true });
  writeFileSync(stamp, fingerprint);
}
