import { rm } from "node:fs/promises";
import { build } from "esbuild";
import { inRoot } from "./steps.js";

/** Bundles the workspace's own source, and leaves libraries to be loaded from node_modules. */
const keepLibrariesExternal = {
  name: "keep-libraries-external",
  setup: (bundler) =>
    bundler.onResolve({ filter: /^[^./]/ }, ({ path, kind }) =>
      kind === "entry-point" || path.startsWith("@pregao/") ? undefined : { external: true },
    ),
};

export async function buildServer() {
  await rm(inRoot("dist/server"), { recursive: true, force: true });
  await build({
    entryPoints: [inRoot("apps/server/src/main.ts")],
    outdir: inRoot("dist/server"),
    bundle: true,
    splitting: true,
    format: "esm",
    platform: "node",
    target: "node20",
    plugins: [keepLibrariesExternal],
  });
}
