import { spawnSync } from "node:child_process";
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join, resolve } from "node:path";
import { expect, onTestFinished, test } from "vitest";

test.each([
  ["packages/core/src/a.ts", "@pregao/protocol", true],
  ["packages/core/src/a.ts", "node:fs", true],
  ["packages/core/src/a.ts", "../../client/src/api", true],
  ["packages/protocol/src/a.ts", "@pregao/client", true],
  ["packages/client/src/a.ts", "react", true],
  ["packages/client/src/a.ts", "../../../apps/server/src/server", true],
  ["apps/server/src/a.ts", "@pregao/client", true],
  ["apps/server/src/a.ts", "../../mobile/src/ui", true],
  ["apps/mobile/src/a.ts", "../../server/src/server", true],
  ["apps/mobile/src/a.ts", "@pregao/client", false],
  ["packages/client/src/a.ts", "@pregao/protocol", false],
])("%s importing %s is refused: %s", (file, source, isRefused) => {
  const folder = mkdtempSync(join(tmpdir(), "pregao-lint-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  cpSync("biome.json", join(folder, "biome.json"));
  mkdirSync(dirname(join(folder, file)), { recursive: true });
  writeFileSync(join(folder, file), `export * from "${source}";\n`);

  const args = ["lint", "--vcs-enabled=false", "--only=style/noRestrictedImports", file];
  const { stderr, status } = spawnSync(resolve("node_modules/.bin/biome"), args, {
    cwd: folder,
    encoding: "utf8",
  });
  expect([status, stderr.includes("noRestrictedImports")]).toEqual([isRefused ? 1 : 0, isRefused]);
});
