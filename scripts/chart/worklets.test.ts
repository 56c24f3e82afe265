import { readdirSync, readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { parseSync, traverse } from "@babel/core";
import { expect, test } from "vitest";

// The web has no UI thread, so only reading the source can show what would crash on a phone's.

const CHART_INDEX = "packages/chart/src/index.ts";
/** Made by a hook, and checked where it is written. */
const HOOK_WORKLETS = ["openEasel"];
const LIBRARY_WORKLETS = ["scheduleOnRN", "Skia"];
const GLOBALS =
  /^(Array|Boolean|Date|Float64Array|Infinity|Int32Array|Map|Math|Number|Object|String|undefined|(request|cancel)AnimationFrame)$/;

const parse = (code: string, file: string) =>
  parseSync(code, {
    configFile: false,
    babelrc: false,
    parserOpts: { plugins: file.endsWith("x") ? ["typescript", "jsx"] : ["typescript"] },
  });
const isMarked = (block) => block?.directives?.some(({ value }) => value.value === "worklet") ?? false;
const isInWorklet = (path) =>
  Boolean(path.find(({ node }) => isMarked(node) || (node.params && isMarked(node.body))));
const read = (file: string) => parse(readFileSync(file, "utf8"), file).program;

function isWorkletImport(file: string, source: string, name: string): boolean {
  if (source.startsWith("@pregao/") && /^[A-Z_]+$/.test(name)) return true;
  if (source === "@pregao/chart") {
    const from = read(CHART_INDEX).body.find((node) =>
      node.specifiers?.some(({ exported }) => exported.name === name),
    );
    return isWorkletImport(CHART_INDEX, from.source.value, name);
  }
  return source.startsWith(".")
    ? isMarked(read(`${join(dirname(file), source)}.ts`))
    : LIBRARY_WORKLETS.includes(name);
}

function faultsIn(code: string, file: string): string[] {
  const faults = [];
  traverse(parse(code, file), {
    ReferencedIdentifier(path) {
      const { name } = path.node;
      if (
        !isInWorklet(path) ||
        path.findParent(
          (parent) =>
            parent.isTSType() || parent.isTSInterfaceDeclaration() || parent.isTSTypeAliasDeclaration(),
        )
      )
        return;
      const declared = path.scope.getBinding(name)?.path;
      let isSafe = true;
      if (!declared) isSafe = GLOBALS.test(name);
      else if (declared.isImportSpecifier())
        isSafe = isWorkletImport(file, declared.parent.source.value, name);
      // A worklet captures what it uses when it is defined, so nothing is hoisted.
      else if (declared.node.start > path.node.start) isSafe = false;
      else if (path.key === "callee")
        isSafe = isInWorklet(declared) || declared.listKey === "params" || HOOK_WORKLETS.includes(name);
      if (!isSafe) faults.push(name);
    },
    CallExpression(path) {
      const { name = "" } = path.node.callee;
      const [first] = path.get("arguments");
      const handlers = /^use(?!Simultaneous)\w+Gesture$/.test(name)
        ? first
            .get("properties")
            .filter(({ node }) => node.key.name.startsWith("on"))
            .map((one) => one.get("value"))
        : name === "scheduleOnUI"
          ? [first]
          : [];
      for (const handler of handlers) {
        const named = (handler.node.expression?.name ?? handler.node.name) as string | undefined;
        if (!isInWorklet(named ? path.scope.getBinding(named).path : handler)) faults.push(name);
      }
    },
  });
  return faults;
}

const files = [
  "packages/chart/src",
  "apps/mobile/src/features/chart",
  "apps/mobile/src/platform/chart",
].flatMap((folder) =>
  readdirSync(folder, { recursive: true })
    .map((file) => join(folder, file))
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file)),
);

test("what the chart runs on the UI thread is a worklet and calls only worklets", () => {
  expect(
    files.flatMap((file) => faultsIn(readFileSync(file, "utf8"), file).map((name) => `${file}: ${name}`)),
  ).toEqual([]);
  expect(files.filter((file) => isMarked(read(file))).length).toBeGreaterThan(10);
});

test.each([
  [
    '"worklet"; import { roundToTick } from "@pregao/core"; export const f = () => roundToTick(1, 1);',
    "roundToTick",
  ],
  ['import { axisSteps } from "@pregao/chart"; function f() { "worklet"; axisSteps(); }', "axisSteps"],
  ['"worklet"; function f() { later(); } function later() {}', "later"],
  ['function plain() {} function f() { "worklet"; plain(); }', "plain"],
  ["usePanGesture({ onUpdate: () => {} });", "usePanGesture"],
  ["scheduleOnUI(() => {});", "scheduleOnUI"],
])("the check catches %s", (code, name) => expect(faultsIn(code, "example.ts")).toEqual([name]));
