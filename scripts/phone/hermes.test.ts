import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { parseSync, traverse } from "@babel/core";
import { transformSync } from "esbuild";
import { expect, test } from "vitest";

// Jest runs on Node and the browser tests on Chromium, so neither can show what a phone's engine lacks.

/** What Hermes has, or React Native and Expo add. Look a name up in their documentation before listing it. */
const GLOBALS = new Set(
  `Array ArrayBuffer BigInt Boolean DataView Date Error Float32Array Float64Array Infinity Int8Array Int16Array
  Int32Array Intl JSON Map Math NaN Number Object Promise Proxy RangeError Reflect RegExp Set String Symbol TypeError
  Uint8Array Uint16Array Uint32Array WeakMap WeakSet decodeURIComponent encodeURIComponent globalThis undefined
  AbortController TextDecoder TextEncoder URL URLSearchParams WebSocket __DEV__ cancelAnimationFrame clearInterval
  clearTimeout console fetch performance process queueMicrotask requestAnimationFrame require setInterval setTimeout
  structuredClone`.split(/\s+/),
);
/** PluralRules comes from a polyfill. */
const INTL = ["Collator", "DateTimeFormat", "NumberFormat", "PluralRules"];
/** On iOS only dates can be formatted to parts, which the source does not show, so neither is allowed. */
const MISSING_METHODS = ["toSorted", "fromAsync", "formatToParts", "formatRange"];
const MISSING_OPTIONS = ["signDisplay", "notation"];

function faultsIn(source: string, file: string): string[] {
  const lacking = [];
  const { code } = transformSync(source, { loader: file.endsWith("x") ? "tsx" : "ts", jsx: "automatic" });
  traverse(parseSync(code, { configFile: false, babelrc: false }), {
    Program({ scope }) {
      lacking.push(...Object.keys(scope.globals).filter((name) => !GLOBALS.has(name)));
    },
    "MemberExpression|OptionalMemberExpression"({ node }) {
      const { name } = node.property;
      if (node.object.name === "Intl" ? !INTL.includes(name) : MISSING_METHODS.includes(name))
        lacking.push(name);
    },
    ObjectProperty({ node }) {
      if (MISSING_OPTIONS.includes(node.key.name)) lacking.push(node.key.name);
    },
  });
  return lacking.map((name) => `${file} uses ${name}`);
}

function phoneSources(): string[] {
  const packages = readdirSync("packages").map((name) => `packages/${name}/src`);
  return ["apps/mobile/app", "apps/mobile/src", ...packages]
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)))
    .filter((file) => /\.tsx?$/.test(file) && !/\.(web|test|d)\.tsx?$|\btesting\b/.test(file));
}

test("the code that runs on a phone uses nothing that Hermes lacks", () => {
  const files = phoneSources();
  expect(files).toContain(join("packages/core/src/units.ts"));
  expect(files.flatMap((file) => faultsIn(readFileSync(file, "utf8"), file))).toEqual([]);
});

test.each([
  ["rows?.toSorted()", "toSorted"],
  ["crypto.randomUUID()", "crypto"],
  ["localStorage.clear()", "localStorage"],
  ["new SharedArrayBuffer(8)", "SharedArrayBuffer"],
  ["new Intl.RelativeTimeFormat()", "RelativeTimeFormat"],
  ["new Intl.NumberFormat('pt', { notation: 'compact' })", "notation"],
])("the check finds %s", (code, name) => {
  expect(faultsIn(`const rows = [];\n${code}`, "a.ts")).toEqual([`a.ts uses ${name}`]);
});
