import { existsSync, readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { BarColumns, INDICATORS, RunningIndicator } from "./index";
import { inputsFor, makeBars, start } from "./testing/run";

const DATA = "../shared/data";
const lines = (path: string) => readFileSync(`${DATA}/${path}`, "utf8").split(/\r?\n/);

describe.skipIf(!existsSync(DATA))("Tulip Indicators' cases", () => {
  /** Each case is a name with options, lines of inputs, and lines of outputs without their warm-up. */
  function tulipCases(name: string) {
    const cases: { title: string[]; rows: number[][] }[] = [];
    for (const line of [...lines("indicators/untest.txt"), ...lines("indicators/extra.txt")]) {
      if (/^[a-z]/.test(line)) cases.push({ title: line.trim().split(" "), rows: [] });
      else if (line.startsWith("{")) cases.at(-1).rows.push(line.match(/[-\d.]+/g)?.map(Number) ?? []);
    }
    return cases.filter(({ title }) => title[0] === name);
  }

  it.each([
    ["wilder", "wilders", "close"],
    ["hma", "hma", "close"],
    ["alma", "alma", "close"],
    ["vwma", "vwma", "close qty"],
    ["cvi", "cvi", "high low"],
    ["ao", "ao", "high low"],
    ["dpo", "dpo", "close"],
    ["fisher", "fisher", "high low"],
    ["wad", "wad", "high low close"],
    ["cmf", "cmf", "high low close qty"],
    ["kvo", "kvo", "high low close qty"],
    ["emv:1,1e7", "emv", "high low qty", 1000],
  ])("%s matches", (code, name, inputNames, scale = 1) => {
    const fields = inputNames.split(" ");
    const cases = tulipCases(name).filter(({ rows }) => rows[fields.length].length > 0);
    expect(cases).not.toEqual([]);
    for (const { title, rows } of cases) {
      const columns = BarColumns.from(makeBars(rows[0].map(() => 1)));
      for (const [k, field] of fields.entries()) columns[field].set(rows[k]);
      const [values] = start(title.length > 1 ? `${code}:${title.slice(1)}` : code, columns).outputs;
      const got = values.filter(Number.isFinite);
      const wanted = rows[fields.length];
      expect(got).toHaveLength(wanted.length);
      for (const [i, value] of wanted.entries()) expect(Math.abs(got[i] / scale - value)).toBeLessThan(6e-4);
    }
  });
});

describe.skipIf(!existsSync(DATA))("on real bars", () => {
  it.each(["WDO_M5_2018_2019.csv", "WDOK20_M1.csv"])(
    "every indicator is finite or names its lack on %s",
    (file) => {
      const bars = makeBars(
        lines(`bars/${file}`)
          .slice(1, 12_000)
          .filter(Boolean)
          .map((line) => {
            const [date, time, ...figures] = line.split("\t");
            const [open, high, low, close, tradeCount, qty] = figures.map(Number);
            return { at: `${date.replaceAll(".", "-")} ${time}`, open, high, low, close, tradeCount, qty };
          }),
      );
      const columns = BarColumns.from(bars);
      const inputs = inputsFor(bars);
      const lacking = new Set();
      for (const definition of INDICATORS) {
        const { outputs, noData } = new RunningIndicator(definition, columns, {}, inputs);
        if (noData) lacking.add(noData);
        else {
          for (const values of outputs) {
            expect(values.includes(Infinity) || values.includes(-Infinity), definition.code).toBe(false);
            expect(values.subarray(-600).some(Number.isFinite), definition.code).toBe(true);
          }
        }
      }
      expect(lacking).toEqual(new Set(["turnover", "aggressor"]));
    },
  );
});
