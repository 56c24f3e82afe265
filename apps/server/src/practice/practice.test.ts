import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { brasilia, MINUTE_MS } from "@pregao/core";
import { expect, onTestFinished, test, vi } from "vitest";
import { Archive } from "../history/archive";
import { importFile } from "../history/import/import-file";
import { textFilesIn } from "../history/import/texts";
import { historyStore } from "../history/tables";
import { tradeSamples } from "../history/testing/samples";
import { openStore } from "../storage/store";
import { httpClient } from "../testing/http";
import { startTestServer } from "../testing/server";
import { hasRealData, realDataFile } from "../testing/shared-data";
import { asTrader, startTrader } from "../trading/testing/trader";

const DAY = { symbol: "PETR4", date: "2026-11-17" };
const at = (time: string) => new Date(brasilia.instant(DAY.date, time)).toISOString();

async function started(options = {}) {
  const server = await startTestServer(options);
  onTestFinished(() => server.stop());
  const file = join(server.options.dataDir, "PETR4_ticks.csv");
  await writeFile(file, tradeSamples["PETR4_ticks.csv"]);
  const archive = new Archive(await openStore(historyStore, server.options));
  await importFile(archive, file).finally(() => archive.db.destroy());
  const user = await startTrader(server);
  return {
    server,
    user,
    inReplay: asTrader(httpClient(() => server.url, user.token, { "pregao-market": "replay" })),
  };
}

test("a replay has its own time, prices and account, shows no later bar, and feeds Results", async () => {
  const { server, user, inReplay } = await started();
  await user.pin("PETR4", 50, 50.01);
  expect((await inReplay.buy(100, "PETR4")).code).toBe("no_replay");
  expect((await user.get("/replay/days")).body).toEqual([DAY]);
  await user.put("/replay", { ...DAY, isPaused: true });
  const [live, replayed] = [await user.stream(), await user.stream({ replay: true })];
  await expect.poll(() => replayed.ofType("ready")).toMatchObject([{ day: DAY.date, speed: 0 }]);

  expect(await inReplay.buy(100, "PETR4")).toMatchObject({ avgFillPrice: 37.6 });
  expect(await user.positions()).toEqual([]);
  expect((await inReplay.get("/candles?symbol=PETR4&timeframe=1m")).body).toMatchObject([{ c: 37.6 }]);
  await expect.poll(() => replayed.ofType("order").length).toBe(1);
  expect(live.ofType("order")).toEqual([]);

  await user.patch("/replay", { isPaused: false, speed: 100 });
  await expect
    .poll(async () => (await user.get("/replay")).body.replay)
    .toMatchObject({ at: at("10:07:00.900"), isPaused: true });
  await server.restart();
  await user.put("/replay", { ...DAY, at: at("10:03"), isPaused: true });
  expect(await inReplay.position("PETR4")).toMatchObject({ qty: 0, last: 37.4, realizedDayPnl: -5 });

  const { body } = await user.get("/results?mode=replay");
  expect(body).toMatchObject({
    total: { trips: 1, gross: -5 },
    byDay: [{ key: DAY.date }],
    byHour: [{ key: "10" }],
  });
  expect((await user.get("/results?mode=sim")).body.trips).toEqual([]);
  expect((await (await server.addUser()).get("/replay")).body).toEqual({ replay: null });
});

test("what the server relayed can be replayed, until its retention ends", async () => {
  const { server, user, inReplay } = await started();
  for (const price of [70, 70.05]) {
    await user.print("VALE3", price);
    server.bridge.timeMs += MINUTE_MS;
  }
  await server.restart();
  await user.put("/replay", { symbol: "VALE3", date: "2027-01-06", isPaused: true });
  expect((await inReplay.get("/candles?symbol=VALE3&timeframe=1m")).body).toMatchObject([{ c: 70 }]);

  server.bridge.timeMs = brasilia.instant("2027-02-08", "12:00");
  await server.feedRead();
  await server.restart();
  await expect.poll(async () => (await user.get("/replay/days?q=VALE")).body).toEqual([]);
  expect((await user.get("/candles?symbol=VALE3&timeframe=1m")).body).toHaveLength(2);
});

test("the demo has days to replay, from any minute", async () => {
  const { user, inReplay } = await started({ feed: "demo" });
  const [day] = (await user.get("/replay/days")).body;
  const noon = brasilia.instant(day.date, "12:00:30");
  await user.put("/replay", { ...day, at: new Date(noon).toISOString(), isPaused: true });
  const bars = (await inReplay.get(`/candles?symbol=${day.symbol}&timeframe=1m&limit=300`)).body;
  expect([bars.length, bars.at(-1).t]).toEqual([300, noon / 1000 - 30]);
  expect((await inReplay.buy(1, day.symbol)).status).toBe("filled");
});

test("Results has each round trip's excursions, and exports for a Brazilian spreadsheet", async () => {
  const { server, user } = await started();
  await user.pin("PETR4", 37.51, 37.52);
  await user.buy(1000, "PETR4");
  for (const price of [37.3, 37.9, 37.7]) await user.print("PETR4", price);
  await user.pin("PETR4", 37.7, 37.71);
  await user.flatten("PETR4");
  expect((await user.get("/results?mode=sim")).body).toMatchObject({
    trips: [{ gross: 180, best: 380, worst: -220, fees: 17.3006 }],
    taxEstimate: [{ month: "2027-01", tax: 32.54, withheld: 1.63, darf: 30.91, dueDate: "2027-02-26" }],
  });
  expect((await user.get("/results?mode=sim&from=2027-01-07")).body.trips).toEqual([]);

  const response = await fetch(`${server.url}/api/results.csv?mode=sim`, {
    headers: { authorization: `Bearer ${user.token}` },
  });
  expect(Buffer.from(await response.arrayBuffer()).toString()).toMatch(
    /^\uFEFFAtivo;.*\r\nPETR4;Compra;1000;06\/01\/2027 14:00:\d\d;.*;37,5200;37,7000;180,00;17,30;162,70;380,00;-220,00$/,
  );
});

test("a price alert fires once and survives a restart; a large-trade alert stays", async () => {
  const { server, user } = await started();
  await user.post("/alerts", { kind: "above", symbol: "PETR4", price: 38 });
  const { body: large } = await user.post("/alerts", { kind: "largeTrade", symbol: "PETR4", qty: 5000 });
  await server.restart();
  const stream = await user.stream();
  await expect.poll(() => stream.ofType("ready").length).toBe(1);
  for (const [price, q] of [
    [37.99, 4900],
    [38, 100],
    [38.1, 5000],
    [38.2, 9000],
  ])
    await user.print("PETR4", price, { q });
  await expect.poll(() => stream.ofType("alert")).toMatchObject([{ price: 38 }, { price: 38.1, qty: 5000 }]);
  expect((await user.get("/alerts")).body).toEqual([large]);
  expect((await (await server.addUser()).delete(`/alerts/${large.id}`)).status).toBe(404);
});

test("a price alert that could not be delivered goes on watching", async () => {
  const { server, user } = await started({ logLevel: "silent" });
  await user.post("/alerts", { kind: "above", symbol: "PETR4", price: 38 });
  vi.spyOn(server.services.identity, "isLicensed").mockRejectedValueOnce(new Error("Storage failed"));
  await expect
    .poll(() => user.print("PETR4", 38).then(() => user.get("/alerts")))
    .toMatchObject({ body: [] });
});

test.skipIf(!hasRealData)(
  "broker balances on a real day sum to zero and match an independent count",
  async () => {
    const file = realDataFile("trades/NEG_OPCOES_20160624.zip");
    const { server, user } = await started({ feed: `replay:${file}`, speed: 1e6 });
    await expect.poll(() => server.services.market.phase("PETRG10")).toBe("closed");
    const stream = await user.stream();
    stream.send({ t: "sub", s: "PETRG10", ch: ["brokers", "volumes"] });
    await expect.poll(() => stream.ofType("brokers").length + stream.ofType("volumes").length).toBe(2);

    const counted = {};
    let text = "";
    for await (const { pieces } of textFilesIn(file, () => {}))
      for await (const piece of pieces) text += piece;
    for (const cells of text.split("\n").map((line) => line.split(";"))) {
      if (cells[1]?.trim() !== "PETRG10") continue;
      counted[+cells[16]] = (counted[+cells[16]] ?? 0) + Number(cells[4]);
      counted[+cells[17]] = (counted[+cells[17]] ?? 0) - Number(cells[4]);
    }
    const [{ day }] = stream.ofType("brokers");
    expect(Object.fromEntries(day.map(({ broker, balance }) => [broker, balance]))).toEqual(counted);
    expect(day.reduce((sum, { balance }) => sum + balance, 0)).toBe(0);
    expect(stream.ofType("volumes")[0].levels.reduce((sum, [, qty]) => sum + qty, 0)).toBe(41_779_200);
  },
);

test("an alert on a series moves to the next contract at the roll", async () => {
  const { server, user } = await started();
  await server.feedRead();
  await user.post("/alerts", { kind: "below", symbol: "WDOFUT", price: 5400 });
  const stream = await user.stream();
  server.bridge.timeMs = brasilia.instant("2027-01-29", "10:00");
  await server.feedRead();
  await new Promise((resolve) => server.services.market.once("tick", resolve));
  await user.print("WDOG27", 5390);
  await user.print("WDOH27", 5399);
  await expect.poll(() => stream.ofType("alert")).toMatchObject([{ price: 5399 }]);
});
