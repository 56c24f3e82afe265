import { readdirSync } from "node:fs";
import { join } from "node:path";
import { defineTexts, setLanguage, translator } from ".";

const source = join(__dirname, "..");
const files = readdirSync(source, { recursive: true }).filter(
  (file) => file.endsWith("texts.ts") && !file.startsWith("i18n"),
);

/** Each text's path, with the placeholders that it holds. */
function outline(tree, prefix = "") {
  return Object.entries(tree).reduce((found, [key, text]) => {
    if (typeof text !== "string") return Object.assign(found, outline(text, `${prefix}${key}.`));
    const placeholders = [...new Set(text.match(/{{.*?}}/g))].sort();
    return Object.assign(found, { [prefix + key]: text.trim() === "" ? "blank" : placeholders });
  }, {});
}

test.each(files)("%s says everything in both languages, with the same placeholders", (file) => {
  const defined = Object.values(require(join(source, file))).filter((value) => value?.namespace);
  expect(defined).not.toEqual([]);
  for (const { pt, en } of defined) {
    expect(outline(en)).toEqual(outline(pt));
    expect(Object.values(outline(pt))).not.toContain("blank");
  }
});

test("texts follow the language, count in plurals and leave users' words as typed", () => {
  const t = translator(
    defineTexts({
      pt: { list: { size_one: "{{name}}: {{count}} ativo", size_other: "{{name}}: {{count}} ativos" } },
      en: { list: { size_one: "{{name}}: {{count}} symbol", size_other: "{{name}}: {{count}} symbols" } },
    }),
  );
  expect(t("list.size", { name: "<b>&$t(x)", count: 2 })).toBe("<b>&$t(x): 2 ativos");
  setLanguage("en");
  expect(t("list.size", { name: "Mine", count: 1 })).toBe("Mine: 1 symbol");
});
