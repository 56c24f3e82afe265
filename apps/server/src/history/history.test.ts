import { rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { brasilia, MINUTE_MS, TIMEFRAMES } from "@pregao/core";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { openStore } from "../storage/store";
import { OPEN_MARKET_MS } from "../testing/bridge";
import { startTestServer, tempFolder } from "../testing/server";
import { hasRealData, realDataFile } from "../testing/shared-data";
import { Archive } from "./archive";
import { importFile } from "./import/import-file";
import { historyStore } from "./tables";
import { barSamples, tradeSamples } from "./testing/samples";

async function started(options = {}) {
  const server = await startTestServer(options);
  onTestFinished(() => server.stop());
  const user = await server.addUser();
  const candles = async (symbol: string, timeframe: string, more = "") =>
    (await user.get(`/candles?symbol=${symbol}&timeframe=${timeframe}${more}`)).body;
  async function load(path: string) {
    const archive = new Archive(await openStore(historyStore, server.options));
    await importFile(archive, path).finally(() => archive.db.destroy());
  }
  return { server, user, candles, load };
}

async function sample(name: string) {
  const folder = await tempFolder();
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, name), { ...tradeSamples, ...barSamples }[name]);
  return join(folder, name);
}

const seconds = (date: string, time?: string) => brasilia.instant(date, time) / 1000;
const total = (items, part: string) => items.reduce((sum, item) => sum + item[part], 0);

test("the forming bar joins stored history across a restart, with nothing lost or counted twice", async () => {
  const { server, user, candles } = await started();
  server.bridge.trade("PETR4", 37.5, 100);
  server.bridge.trade("PETR4", 37.7, 200, { agg: "sell" });
  await server.feedRead();
  await server.restart();
  server.bridge.trade("PETR4", 37.4, 400, { agg: "rlp" });
  await server.feedRead();

  const forming = {
    t: OPEN_MARKET_MS / 1000,
    o: 37.5,
    h: 37.7,
    l: 37.4,
    c: 37.4,
    v: 700,
    bv: 100,
    sv: 200,
    n: 3,
  };
  expect(await candles("PETR4", "5m")).toMatchObject([forming]);
  const stream = await user.stream();
  stream.send({ t: "sub", s: "PETR4", ch: ["bars:1m", "bars:W"] });
  await expect.poll(() => stream.ofType("bars:1m")[0]?.bars).toMatchObject([forming]);

  server.bridge.trade("PETR4", 37.45, 100);
  server.bridge.timeMs += MINUTE_MS;
  server.bridge.trade("PETR4", 37.6, 1000);
  await expect
    .poll(() => stream.ofType("bars:W").at(-1)?.bars)
    .toMatchObject([{ t: seconds("2027-01-04"), v: 1800 }]);
  const streamed = () => [
    ...new Map(stream.ofType("bars:1m").flatMap(({ bars }) => bars.map((bar) => [bar.t, bar]))).values(),
  ];
  await expect.poll(streamed).toEqual(await candles("PETR4", "1m"));
});

test("pages back through days and weeks, and a series follows its front contract", async () => {
  const { server, candles } = await started();
  for (const [date, symbol, price] of [
    ["2027-02-12", "WING27", 180_000],
    ["2027-02-16", "WING27", 181_000],
    ["2027-02-17", "WING27", 170_000],
    ["2027-02-17", "WINJ27", 184_000],
  ]) {
    server.bridge.timeMs = brasilia.instant(date, "10:30");
    server.bridge.trade(symbol, price, 1);
  }
  await server.feedRead();
  await server.restart();
  expect((await candles("WINFUT", "60m")).map(({ c }) => c)).toEqual([180_000, 181_000, 184_000]);
  expect(await candles("WINFUT", "W", "&limit=1")).toMatchObject([
    { t: seconds("2027-02-15"), o: 181_000, c: 184_000, v: 2 },
  ]);
  expect(await candles("WINFUT", "W", `&before=${seconds("2027-02-15")}`)).toMatchObject([{ c: 180_000 }]);
  expect(await candles("WINFUT", "60m", `&limit=1&before=${seconds("2027-02-17", "10:00")}`)).toMatchObject([
    { c: 181_000 },
  ]);
});

test("imported bars serve every timeframe that they fit, and the symbol becomes searchable", async () => {
  const { user, candles, load } = await started();
  await load(await sample("WDOZ26_M5.csv"));
  expect(await candles("WDOZ26", "2m")).toEqual([]);
  expect(await candles("WDOZ26", "15m")).toMatchObject([
    { t: seconds("2026-11-17", "09:00"), o: 5400, c: 5410, v: 3700 },
  ]);
  expect((await user.get("/instruments?q=WDOZ")).body).toMatchObject([{ symbol: "WDOZ26" }]);
  const { body } = await user.get(
    `/profile?symbol=WDOZ26&from=${seconds("2026-11-17")}&to=${seconds("2026-11-18")}`,
  );
  expect([body.isEstimated, Math.round(total(body.levels, "qty"))]).toEqual([true, 3700]);
});

test("a stored day's bars are read once, and again when its totals change", async () => {
  const { server, candles, load } = await started();
  await load(await sample("WDOZ26_M5.csv"));
  const reads = vi.spyOn(Archive.prototype, "bars");
  onTestFinished(() => reads.mockRestore());
  expect(await candles("WDOZ26", "60m")).toEqual(await candles("WDOZ26", "60m"));
  expect(reads).toHaveBeenCalledOnce();

  const db = await openStore(historyStore, server.options);
  onTestFinished(() => db.destroy());
  for (const table of ["bars", "days"]) await db.updateTable(table).set({ high: 550_000 }).execute();
  expect(await candles("WDOZ26", "60m")).toMatchObject([{ h: 5500 }]);
});

test("the demo has a past, and never mixes in real prices", async () => {
  const { candles, load } = await started({ feed: "demo" });
  const day = `&limit=1&before=${seconds("2026-11-18")}`;
  const before = await candles("PETR4", "D", day);
  await load(await sample("b3-2020.csv"));
  expect(await candles("PETR4", "D", day)).toEqual(before);
  for (const timeframe of ["1m", "60m", "D"])
    expect(await candles("WINFUT", timeframe, "&limit=100")).toHaveLength(100);
});

test("a cancelled trade leaves the bars and the tape", async () => {
  const { server, user, candles } = await started();
  const { market } = server.services;
  const trade = {
    timeMs: OPEN_MARKET_MS,
    price: 3750,
    qty: 100,
    buyBroker: 3,
    sellBroker: 8,
    aggressor: "buy",
  };
  const wrong = { ...trade, price: 3900 };
  await server.feedRead();
  const stream = await user.stream();
  stream.send({ t: "sub", s: "PETR4" });
  await expect.poll(() => stream.ofType("quote").length).toBe(1);
  for (const each of [trade, wrong]) market.trade("PETR4", each);
  market.bust("PETR4", wrong);
  expect(await candles("PETR4", "1m")).toMatchObject([{ h: 37.5, c: 37.5, v: 100, n: 1 }]);
  await expect.poll(() => stream.ofType("bust")).toEqual([{ t: "bust", s: "PETR4", seq: 2 }]);
  expect(stream.ofType("quote").at(-1)).toMatchObject({ last: 37.5, vol: 100 });
});

describe("a replayed file", () => {
  test("starts at its first trade, shows nothing later, and resumes after a restart", async () => {
    const { server, user, candles } = await started({ feed: `replay:${await sample("PETR4_ticks.csv")}` });
    const quote = () => server.services.market.currentQuote("PETR4");
    expect(quote()).toMatchObject({ last: 3760, bid: 3759, ask: 3760, volume: 1500, phase: "open" });
    expect(server.services.market.source).toEqual({ kind: "replay", aggressor: "inferred", book: "top" });
    expect(await candles("PETR4", "D")).toMatchObject([{ v: 1500 }]);

    const order = {
      clientId: "a",
      mode: "sim",
      symbol: "PETR4",
      side: "buy",
      type: "limit",
      qty: 100,
      price: 37.45,
      validity: "day",
    };
    await user.post("/orders", order);
    server.clock.offsetMs += 3 * MINUTE_MS;
    await expect
      .poll(async () => (await user.get("/positions?mode=sim")).body)
      .toMatchObject([{ qty: 100, openPnl: -5 }]);

    await server.restart();
    expect(brasilia.time(server.services.market.nowMs())).toMatch(/^10:03/);
    expect(quote()).toMatchObject({ open: 3750, last: 3740, volume: 1900 });
    server.clock.offsetMs += 10 * MINUTE_MS;
    await expect.poll(quote).toMatchObject({ last: 3755, volume: 2000, phase: "closed" });
    expect((await candles("PETR4", "1m")).map(({ v }) => v)).toEqual([1500, 400, 100]);
  });

  test.skipIf(!hasRealData)("real PETR4 candles agree with the day's totals in every timeframe", async () => {
    const { server, candles } = await started({
      feed: `replay:${realDataFile("trades/PETR4_20201109.zip")}`,
      speed: 1e6,
    });
    async function expectTotals() {
      for (const timeframe of TIMEFRAMES) {
        const bars = await candles("PETR4", timeframe, "&limit=1000");
        const range = [Math.max(...bars.map(({ h }) => h)), Math.min(...bars.map(({ l }) => l))];
        expect([total(bars, "n"), total(bars, "v"), bars[0].o, ...range, bars.at(-1).c]).toEqual([
          185_022, 164_904_100, 21.11, 22.69, 21.04, 21.61,
        ]);
      }
    }
    await expect.poll(() => server.services.market.phase("PETR4"), { timeout: 50_000 }).toBe("closed");
    await expectTotals();
    await server.restart({ feed: server.bridge.feed });
    await expectTotals();
  });
});

test("a streamed series moves to the next contract at the roll", async () => {
  const { server, user } = await started();
  server.bridge.trade("WDOG27", 5400, 1);
  await server.feedRead();
  const stream = await user.stream();
  stream.send({ t: "sub", s: "WDOFUT", ch: ["quote", "bars:1m"] });
  await expect.poll(() => stream.ofType("quote").at(-1)?.last).toBe(5400);
  server.bridge.timeMs = brasilia.instant("2027-01-29", "10:00");
  server.bridge.trade("WDOH27", 5440, 1);
  await expect.poll(() => stream.ofType("quote").at(-1)?.last).toBe(5440);
  await expect.poll(() => stream.ofType("bars:1m").at(-1)?.bars).toMatchObject([{ c: 5440 }]);
});

test("the streamed weekly bar keeps yesterday when followed overnight", async () => {
  const { server, user } = await started();
  server.bridge.trade("PETR4", 37, 100);
  await server.feedRead();
  const stream = await user.stream();
  stream.send({ t: "sub", s: "PETR4", ch: ["bars:W"] });
  const week = () => stream.ofType("bars:W").at(-1)?.bars;
  await expect.poll(week).toMatchObject([{ v: 100 }]);
  server.bridge.timeMs = brasilia.instant("2027-01-07", "10:30");
  server.bridge.trade("PETR4", 38, 200);
  await expect.poll(week).toMatchObject([{ o: 37, l: 37, c: 38, v: 300 }]);
});

test("a direct trade does not move a replay's derived book", async () => {
  const folder = await tempFolder();
  onTestFinished(() => rm(folder, { recursive: true }));
  const file = join(folder, "trades.csv");
  const rows = [
    "Ativo;Data;Hora;Comprador;Preço;Quantidade;Vendedor;Tipo",
    "PETR4;17/11/2026;11:00:00;3;37,50;100;8;Comprador",
    "PETR4;17/11/2026;10:00:00;3;36,00;90000;3;Direto",
    "PETR4;17/11/2026;10:00:00;3;37,50;100;8;Comprador",
  ];
  await writeFile(file, rows.join("\n"));
  const { server } = await started({ feed: `replay:${file}` });
  expect(server.services.market.currentQuote("PETR4")).toMatchObject({ last: 3600, bid: 3749, ask: 3750 });
});

test("a corrected file replaces the prices imported before it", async () => {
  const { server, candles, load } = await started();
  const file = join(server.options.dataDir, "PETR4.csv");
  for (const close of [37.5, 37.8]) {
    await writeFile(file, `time,open,high,low,close,real_volume\n2026-11-17,37,38,36,${close},1000\n`);
    await load(file);
  }
  expect(await candles("PETR4", "D")).toMatchObject([{ c: 37.8 }]);
});

test("relayed trades are stored while the server runs, once each, in few blocks", async () => {
  const { server } = await started();
  const db = await openStore(historyStore, server.options);
  onTestFinished(() => db.destroy());
  const blocks = async () =>
    (await db.selectFrom("blocks").select("tickCount").orderBy("id").execute()).map((row) => row.tickCount);
  server.bridge.trade("PETR4", 37.5);
  await expect.poll(blocks).toEqual([1]);
  for (let count = 0; count < 4100; count++) server.bridge.trade("PETR4", 37.5);
  await server.feedRead();
  await server.restart();
  expect(await blocks()).toEqual([4096, 5]);
});

test("forty symbols are stored in two commits, each with its own trades", async () => {
  const { server } = await started();
  const commits = vi.spyOn(Archive.prototype, "saveDays");
  onTestFinished(() => commits.mockRestore());
  const trade = {
    timeMs: OPEN_MARKET_MS,
    price: 3750,
    qty: 1,
    buyBroker: 3,
    sellBroker: 8,
    aggressor: "buy",
  };
  const counts = Array.from({ length: 40 }, (_, at) => (at === 7 ? 9000 : at + 1));
  for (const [at, count] of counts.entries())
    for (let sent = 0; sent < count; sent++) server.services.market.trade(`SHARE${at + 10}`, trade);
  await server.restart();
  expect(commits).toHaveBeenCalledTimes(2);

  const archive = new Archive(await openStore(historyStore, server.options));
  onTestFinished(() => archive.db.destroy());
  const days = await archive.days("live").selectAll().orderBy("symbol").execute();
  expect(days.map(({ qty }) => qty)).toEqual(counts);
  const stored = [];
  for await (const ticks of archive.ticks(days, 0)) stored.push(...ticks);
  expect(days.map((day) => stored.filter(({ symbol }) => symbol === day.symbol).length)).toEqual(counts);
});

test("the demo's order flow covers the minutes that nobody watched, and adds up to their bars", async () => {
  const nowMs = brasilia.instant("2027-01-06", "15:00");
  const { user, candles } = await started({ feed: "demo", clock: { nowMs: () => nowMs } });
  const minutes = await candles("WING27", "1m", "&limit=900");
  const stream = await user.stream();
  stream.send({ t: "sub", s: "WING27", ch: ["volumes", "brokers"] });
  await expect.poll(() => ["volumes", "brokers"].every((t) => stream.ofType(t).length > 0)).toBe(true);

  const [[{ levels }], [{ day }]] = [stream.ofType("volumes"), stream.ofType("brokers")];
  expect(total(levels, "1") / total(minutes, "v")).toBeCloseTo(1, 3);
  expect([total(day, "balance"), day.length]).toEqual([0, 20]);
  expect(total(day, "qty") / total(minutes, "v")).toBeCloseTo(2, 3);
  const { body } = await user.get(`/profile?symbol=WING27&from=${minutes[0].t}&to=${nowMs / 1000}`);
  expect([body.isEstimated, total(body.levels, "qty")]).toEqual([false, total(minutes, "v")]);
});
