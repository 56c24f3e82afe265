import { rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { brasilia } from "@pregao/core";
import fc from "fast-check";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { openStore } from "../../storage/store";
import { runCli } from "../../testing/cli";
import { tempFolder } from "../../testing/server";
import { hasRealData, realDataFile } from "../../testing/shared-data";
import { Archive } from "../archive";
import { historyStore } from "../tables";
import { BAR_TOTALS, barSamples, cotahistSample, TRADE_TOTALS, tradeSamples } from "../testing/samples";
import { daysOfImport, importFile } from "./import-file";

let folder: string;
let archive: Archive;
beforeAll(async () => {
  folder = await tempFolder();
  archive = new Archive(await openStore(historyStore, { dataDir: folder }));
});
afterAll(async () => {
  await archive.db.destroy();
  await rm(folder, { recursive: true });
});

async function saved(name: string, content: string | Buffer) {
  await writeFile(join(folder, name), content);
  return join(folder, name);
}

const totalsOf = (day) => ({
  symbol: day.symbol,
  date: day.date,
  trades: day.tradeCount || null,
  qty: day.qty,
  ...Object.fromEntries(["open", "high", "low", "close"].map((part) => [part, day[part] / 100])),
});

const daysOf = ({ id }) => daysOfImport(archive, id).selectAll().execute();

const imported = async (name: string, content: string | Buffer, options = {}) =>
  daysOf(await importFile(archive, await saved(name, content), options));

async function tradesOf(days) {
  const trades = [];
  for await (const batch of archive.ticks(days, 0))
    trades.push(...batch.flatMap(({ tick }) => (tick.qty > 0 ? tick : [])));
  return trades;
}

const SAVED_AS = {
  "as exported": (text) => text,
  "with Windows line ends and a byte-order mark": (text) => `\uFEFF${text.replaceAll("\n", "\r\n")}`,
  "in UTF-16": (text) => Buffer.from(`\uFEFF${text}`, "utf16le"),
  "in Windows-1252": (text) => Buffer.from(text, "latin1"),
  "under a title, with empty rows": (text) => `Pregão de terça\n\n${text.replaceAll("\n", "\n\n")}`,
  "in lower case": (text) => text.toLowerCase(),
  "with another separator": (text) => text.replace(/[;\t]/g, "|"),
  "with other dates": (text) =>
    text.replace(/2026[-.]11[-.]17/g, "17/11/26").replaceAll("17/11/2026", "11/17/2026"),
};

describe.each([
  ...Object.entries(tradeSamples).map(([name, text]) => [name, text, TRADE_TOTALS]),
  ...Object.entries(barSamples).map(([name, text]) => [name, text, BAR_TOTALS]),
])("%s", (name, text, totals) => {
  test.each(Object.entries(SAVED_AS))("%s", async (_how, save) => {
    expect((await imported(name, save(text))).map(totalsOf)).toEqual([totals]);
  });
});

test("a series' bare root is found anywhere in a file's name", async () => {
  expect(await imported("dados_wdo_5min.csv", barSamples["WDOZ26_M5.csv"])).toMatchObject([
    { symbol: "WDO" },
  ]);
});

test("COTAHIST gives daily bars, without the forward market", async () => {
  expect((await imported("COTAHIST_D17112026.TXT", cotahistSample)).map(totalsOf)).toEqual([TRADE_TOTALS]);
});

test.each([
  ["NEG_20261117.txt", "reported", ["auction", "buy", "sell", "direct"]],
  ["profit-trades.csv", "reported", ["auction", "buy", "sell", "direct"]],
  ["b3-current.csv", "inferred", ["unknown", "buy", "sell", "buy"]],
  ["PETR4_ticks.csv", "inferred", ["buy", "buy", "sell", "sell"]],
])("%s has its aggressors %s", async (name, source, aggressors) => {
  const days = await imported(name, tradeSamples[name]);
  expect(days[0].aggressor).toBe(source);
  expect((await tradesOf(days)).map(({ aggressor }) => aggressor)).toEqual(aggressors);
});

const b3 = tradeSamples["b3-2020.csv"];

test.each([
  [b3.replace("37,400", "abc"), /line 4: the price "abc" is not a number/],
  [b3.replace(";1200;", ";1,2E+03;"), /line 2: the quantity "1,2E\+03" has an exponent/],
  [b3.replace("PETR4", "\u001b[2J"), /line 2: "\?\[2J" is not a symbol/],
  [b3.replace(/TckrSymb;|PETR4;/g, ""), /line 2: the symbol is missing. Add --symbol/],
  [b3.replace("100105000", "256105000"), /line 4: "256105000" is not a Brasília time/],
  [b3.replaceAll("2026-11-17", "03/11/2026"), /line 2: the date "03\/11\/2026" is ambiguous.*--date-order/],
  [b3.replaceAll(";", ","), /line 2: the row has 10 cells where 9/],
  [tradeSamples["profit-trades.csv"].replace(/;(Direto)/, ';"$1'), /line \d: a quote is left open/],
  [b3.slice(0, -20), /line 5: the date is missing/],
  [tradeSamples["NEG_20261117.txt"].replace(/RT.*/, ""), /cut short/],
  [barSamples["profit-bare.csv"].replace(";5401;", ";"), /line \d: /],
  [barSamples["WDOZ26_M5.csv"].replace("5412.500", "5312.500"), /line 3: the open and the close must lie/],
  ["", /no table of trades or bars/],
  ["x".repeat(200_000), /over 64 KB/],
])(
  "a bad file is refused with its line and cause, and leaves nothing behind (%#)",
  async (content, message) => {
    const dayCount = async () => (await archive.db.selectFrom("days").select("id").execute()).length;
    const before = await dayCount();
    await expect(imported("bad.csv", content)).rejects.toThrow(message);
    expect(await dayCount()).toBe(before);
  },
);

test.each([
  [3, 7],
  [20_000, 1],
  [140_003, 7919],
])(
  "%i rows in steps of %i give the trades in time order, across blocks, spills and stretches",
  async (count, stride) => {
    const rows = Array.from({ length: count }, (_, at) => {
      const id = ((at * stride) % count) + 1;
      return `2026-11-17;WINZ26;0;${180_000 + 5 * (id % 9)},000;${id};${100_000_000 + Math.floor(id / 3)};${id};1;2026-11-17`;
    });
    const trades = await tradesOf(await imported("shuffled.csv", [b3.split("\n")[0], ...rows].join("\n")));
    expect(trades.map(({ qty }) => qty).join()).toBe(rows.map((_, at) => at + 1).join());
    expect(trades[0].timeMs).toBe(brasilia.instant("2026-11-17", "10:00"));
  },
);

test("damaged text is either read or refused in words, and never crashes", async () => {
  const samples = [...Object.values(tradeSamples), ...Object.values(barSamples), cotahistSample];
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...samples),
      fc.nat(900),
      fc.nat(9),
      fc.string({ maxLength: 4 }),
      async (text, at, cut, junk) => {
        const outcome = await imported(
          "PETR4_damaged.csv",
          text.slice(0, at) + junk + text.slice(at + cut),
        ).catch((error) => error);
        expect(outcome.cause?.constructor.name ?? "FileError").toBe("FileError");
      },
    ),
    { numRuns: 300 },
  );
});

test("the command prints totals as JSON, and importing twice changes nothing", async () => {
  const files = [await saved("WDOZ26_M5.csv", barSamples["WDOZ26_M5.csv"]), await saved("trades.csv", b3)];
  const run = () => runCli(["import", ...files, "--json", "--data", folder]);
  const first = await run();
  const stored = await archive.db.selectFrom("days").selectAll().execute();
  expect(JSON.parse(first.stdout)).toEqual([TRADE_TOTALS, BAR_TOTALS]);
  expect(await run()).toEqual(first);
  expect(await archive.db.selectFrom("days").selectAll().execute()).toEqual(stored);
  expect(await runCli(["import", "absent.csv", "--data", folder])).toMatchObject({
    code: 1,
    stderr: "pregao: absent.csv: there is no such file.\n",
  });
});

describe.skipIf(!hasRealData)("real files", () => {
  const real = async (path: string) => daysOf(await importFile(archive, realDataFile(path)));
  const sum = (days, part: string) => days.reduce((total, day) => total + day[part], 0);
  const countOf = (trades, aggressor: string) =>
    trades.filter((trade) => trade.aggressor === aggressor).length;

  test.each([
    ["DOLK20_20200402_ticks.csv", "DOLK20", "2020-04-02", 33_118, 305_990, 5257.5, 5293.5, 5231.5, 5267],
    ["PETR4_20201109.zip", "PETR4", "2020-11-09", 185_022, 164_904_100, 21.11, 22.69, 21.04, 21.61],
    ["PETR4_20201110.zip", "PETR4", "2020-11-10", 166_160, 163_732_600, 21.89, 23.15, 21.81, 23.08],
  ])("%s", async (file, symbol, date, trades, qty, open, high, low, close) => {
    expect((await real(`trades/${file}`)).map(totalsOf)).toEqual([
      { symbol, date, trades, qty, open, high, low, close },
    ]);
  });

  test("B3's older files", async () => {
    const june = await real("trades/NEG_OPCOES_20160624.zip");
    expect([june.length, sum(june, "tradeCount"), sum(june, "qty")]).toEqual([890, 59_439, 297_294_506]);
    const option = june.find(({ symbol }) => symbol === "PETRG10");
    expect(totalsOf(option)).toMatchObject({
      trades: 6711,
      qty: 41_779_200,
      open: 0.24,
      high: 0.32,
      low: 0.21,
      close: 0.26,
    });
    const trades = await tradesOf([option]);
    expect(["buy", "sell", "auction"].map((aggressor) => countOf(trades, aggressor))).toEqual([
      2712, 3812, 187,
    ]);

    const november = await real("trades/NEG_OPCOES_20151126.zip");
    expect([november.length, sum(november, "tradeCount"), sum(november, "qty")]).toEqual([
      770, 18_301, 113_537_480,
    ]);
    expect(countOf(await tradesOf(november.filter(({ symbol }) => symbol === "PETRL80")), "direct")).toBe(36);
  });

  test.each([
    ["WDOK20_M1.csv", "WDOK20", 1],
    ["WDO_M5_2018_2019.csv", "WDO", 5],
    ["WDOJ19_M5_utf16.csv", "WDOJ19", 5],
    ["WIN_M1_20260309_10.csv", "WIN", 1],
    ["PETR4_B_0_15min.csv", "PETR4", 15],
    ["WDOFUT_1min.csv", "WDOFUT", 1],
    ["WINFUT_F_0_5min.csv", "WINFUT", 5],
  ])("%s holds bars of %s, %i minutes long", async (file, symbol, barMinutes) => {
    const days = await real(`bars/${file}`);
    expect(new Set(days.map((day) => `${day.symbol} ${day.barMinutes}`))).toEqual(
      new Set([`${symbol} ${barMinutes}`]),
    );
    expect(days.every(({ low, high }) => low > 1000 && high < 1.3 * low)).toBe(true);
  });

  test("COTAHIST", async () => {
    const days = (await real("bars/COTAHIST_A2023.ZIP")).filter(({ symbol }) => symbol === "PETR4");
    expect(days.map(({ date }) => date).sort()).toMatchObject({
      length: 12,
      0: "2023-01-02",
      11: "2023-01-17",
    });
  });
});

test("a symbol with three-decimal prices is left out by name, never rounded", async () => {
  const header = "Ativo;Data;Hora;Comprador;Preço;Quantidade;Vendedor;Tipo\n";
  const rate = "DI1F28;05/01/2027;10:00:00;3;13,255;5;72;Comprador\n";
  const share = "PETR4;05/01/2027;10:00:00;3;37,510;100;72;Comprador\n";
  const mixed = await importFile(archive, await saved("mixed.csv", header + rate + share));
  expect((await daysOf(mixed)).map(totalsOf)).toMatchObject([{ symbol: "PETR4", close: 37.51 }]);
  expect(mixed.leftOut).toMatch(/DI1F28/);
  await expect(imported("rate.csv", header + rate)).rejects.toThrow(/over two decimals.*DI1F28/);
});
