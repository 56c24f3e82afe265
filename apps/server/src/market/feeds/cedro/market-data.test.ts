import { readFileSync } from "node:fs";
import { brasilia, MINUTE_MS } from "@pregao/core";
import { expect, test } from "vitest";
import { hasRealData, realDataFile } from "../../../testing/shared-data";
import { startOnCedro, until } from "./testing/on-cedro";

const seconds = (time: string, date = "2025-03-19") => brasilia.instant(date, time) / 1000;

test("quotes are merged from their changes, and market time is Cedro's", async () => {
  const { cedro, watch } = await startOnCedro((cedro) =>
    cedro.list("PETR4", 37.5, 37.51, ":9:5000:11:38:12:37:13:36.5:14:37.2:104:1"),
  );
  const stream = await watch("PETR4");
  cedro.send("T:PETR4:110005:2:37.6:9:5100!");
  await stream
    .latest("quote")
    .toMatchObject({ last: 37.6, bid: 37.5, open: 37.2, high: 38, low: 37, vol: 5100, chg: 3.01 });
  expect(stream.ofType("quote").at(-1).ts).toBe(seconds("11:00:05"));
  expect(stream.ofType("ready")).toMatchObject([{ source: { kind: "cedro", book: "depth" } }]);
  await stream.latest("heartbeat").toMatchObject({ day: "2025-03-19", stale: false });
});

test.skipIf(!hasRealData)("real quote lines agree with the change that Cedro itself reports", async () => {
  const [first, snapshot, ...changes] = readFileSync(
    realDataFile("reference/cedro_WINJ25_20250319.txt"),
    "latin1",
  )
    .trim()
    .split("\n");
  const { cedro, market, watch } = await startOnCedro((cedro) => {
    cedro.replies = { "SQT WINJ25": [snapshot], "SAB WINJ25": [], "GQT WINJ25": ["V:WINJ25:E"] };
  });
  const stream = await watch("WINJ25");
  await stream.latest("quote").toMatchObject({
    ...{ last: 133_470, bid: 133_465, ask: 133_470, open: 132_540, high: 133_630, low: 132_530 },
    ...{ vol: 4_484_954, chg: 0.54, phase: "open", ts: seconds("11:07:53") },
  });
  cedro.send(first, ...changes);
  await stream.latest("quote").toMatchObject({ last: 133_155, ask: 133_165, vol: 3_413_895, chg: 0.3 });
  expect(market.feed.badLines.count).toBe(0);
});

test("phases and halts come from the feed, and a pause expires no day order", async () => {
  const { cedro, user, watch } = await startOnCedro();
  const stream = await watch("PETR4");
  const order = await user.buy(100, "PETR4", 37);
  for (const [fields, phase] of [
    ["67:102", "auction"],
    ["67:101", "open"],
    ["67:118", "auction"],
    ["67:101:88:P", "preOpen"],
    ["88:T", "auction"],
    ["88:R", "afterMarket"],
  ]) {
    cedro.send(`T:PETR4:${cedro.time()}:${fields}!`);
    await stream.latest("quote").toMatchObject({ phase });
  }
  expect((await user.order(order)).status).toBe("open");
  cedro.send(`T:PETR4:${cedro.time()}:88:F!`);
  await stream.latest("quote").toMatchObject({ phase: "closed" });
  expect(await user.buy(100, "PETR4", 37)).toMatchObject({ reasonCode: "session_closed" });
});

test("the book follows positions, and an older quote line does not undo it", async () => {
  const { cedro, market, watch, settled } = await startOnCedro();
  const stream = await watch("PETR4");
  const changes = ["A:1:A:37.480:300:3:1", "A:1:A:37.490:200:2:1", "U:0:V:37.510:100:1:1", "D:1:A:0"];
  cedro.send(...changes.map((change) => `Z:PETR4:${change}`), "Z:PETR4:A:0:V:0.000:900:1:1");
  await stream.latest("book").toMatchObject({
    bids: [
      [37.49, 200, 2],
      [37.48, 300, 3],
    ],
    asks: [[37.51, 100, 1]],
  });
  cedro.send(`T:PETR4:${cedro.time()}:3:37.50!`);
  await settled();
  expect(market.currentQuote("PETR4").bid).toBe(3749);
});

test.each([
  ["out of price order", "A:1:A:37.60:100:1:1"],
  ["missing a position", "D:1:A:7"],
])("a book %s is never shown, and is asked for again", async (_name, change) => {
  const { cedro, clock, watch, settled } = await startOnCedro();
  const stream = await watch("PETR4");
  cedro.list("PETR4", 37.4, 37.41);
  cedro.send(`Z:PETR4:${change}`);
  await settled();
  clock.offsetMs += 1000;
  await stream.latest("book").toMatchObject({ bids: [[37.4, 5000, 5]] });
  expect(stream.ofType("book").every(({ bids }) => bids.length <= 1)).toBe(true);
});

test("trades carry brokers and aggressor, whichever way their time is written", async () => {
  const { cedro, watch } = await startOnCedro();
  const stream = await watch("PETR4");
  const prints = [
    ["0:A:0", "110001", "buy", "11:00:01"],
    ["0:V:SW U", "110001250", "sell", "11:00:01.250"],
    ["1:A:X", "11:00:02.45", "direct", "11:00:02.450"],
    ["2:V:RL", "11:00:03", "rlp", "11:00:03"],
    ["5:I:R", "90001", "auction", "09:00:01"],
    ["6:A:", "90001007", "auction", "09:00:01.007"],
    ["4:I:MP", "110004", "unknown", "11:00:04"],
  ];
  for (const [ending, time] of prints) cedro.trade("PETR4", 37.51, 100, ending, time);
  await until(() => stream.ofType("trade")).toMatchObject(
    prints.map(([, , agg, time]) => ({ p: 37.51, q: 100, bb: "3", sb: "72", agg, ts: seconds(time) })),
  );
});

test("volume is Cedro's, whether the quote or the trade comes first", async () => {
  const { cedro, market, watch, settled } = await startOnCedro();
  await watch("PETR4");
  cedro.send(`T:PETR4:${cedro.time()}:9:5100!`);
  cedro.trade("PETR4", 37.52, 100);
  await settled();
  expect(market.currentQuote("PETR4")).toMatchObject({ last: 3752, volume: 5100 });
});

test("a bust leaves the tape and the candle, once", async () => {
  const { cedro, user, watch } = await startOnCedro((cedro) => cedro.trade("PETR4", 37, 900));
  const stream = await watch("PETR4");
  cedro.trade("PETR4", 37.51, 100, "0:A:0", "110001");
  const id = cedro.trade("PETR4", 39, 500, "0:A:0", "110002");
  cedro.send(`V:PETR4:D:${id}`, `V:PETR4:D:${id}`, "V:PETR4:D:9999", "V:PETR4:D:10");
  await until(() => stream.ofType("bust")).toMatchObject([{ seq: 3 }, { seq: 1 }]);
  const { body } = await user.get("/candles?symbol=PETR4&timeframe=1m");
  expect(body).toMatchObject([{ h: 37.51, l: 37.51, c: 37.51, v: 100 }]);
});

test("trades from before a subscription fill the tape, but fill no order and fire no alert", async () => {
  const { user, watch, settled } = await startOnCedro((cedro) => {
    cedro.trade("PETR4", 36, 100, "0:V:0", "175500");
    cedro.trade("PETR4", 36.5, 100, "0:V:0", "103000");
  });
  await settled();
  await user.post("/alerts", { kind: "below", symbol: "PETR4", price: 37 });
  const order = await user.buy(100, "PETR4", 37);
  const stream = await watch("PETR4");
  await until(() => stream.ofType("trade")).toMatchObject([
    { p: 36, ts: seconds("17:55", "2025-03-18") },
    { p: 36.5, ts: seconds("10:30") },
  ]);
  expect((await user.order(order)).status).toBe("open");
  expect((await user.get("/alerts")).body).toHaveLength(1);
});

test("order flow counts the whole day of a symbol that is first watched halfway through it", async () => {
  const { cedro, user, clock, watch, settled } = await startOnCedro((cedro) => {
    for (let count = 0; count < 6000; count++) cedro.trade("PETR4", 36, 1, "0:V:0", "10:30:00.100");
    cedro.trade("PETR4", 37.5, 200, "0:A:0", "110000");
  });
  await settled();
  const order = await user.buy(100, "PETR4", 37);
  const stream = await watch("PETR4", ["brokers", "aggression", "volumes"]);
  cedro.trade("PETR4", 37.51, 30, "0:A:0", "110001");
  await stream.latest("aggression").toMatchObject({ day: { buyQty: 30, sellQty: 6000 } });
  expect(stream.ofType("volumes").flatMap(({ levels }) => levels)).toContainEqual([37.51, 30]);

  cedro.drop();
  cedro.trade("PETR4", 37.51, 4, "0:A:0", "110002");
  clock.offsetMs += MINUTE_MS + 5000;
  await stream.latest("aggression").toMatchObject({ day: { buyQty: 234, sellQty: 6000 } });
  await stream.latest("brokers").toMatchObject({ day: [{ broker: 3, balance: 6234 }, { balance: -6234 }] });
  await until(() => stream.ofType("volumes").flatMap(({ levels }) => levels)).toContainEqual([36, 6000]);
  await settled();
  expect((await user.order(order)).status).toBe("open");
});

test.each(["E:17:GQT", "E:15:DATABASE ERROR"])("%s for past trades leaves the live ones", async (error) => {
  const { cedro, watch, settled } = await startOnCedro((cedro) => {
    cedro.trade("PETR4", 37, 100, "0:V:0", "103000");
    cedro.replies["GQT PETR4 N"] = [error];
  });
  const stream = await watch("PETR4");
  await until(() => cedro.sent("GQT PETR4 N")).toHaveLength(1);
  await settled();
  cedro.send("V:PETR4:A:103000:37:3:72:100:5:H1:0:V:0");
  cedro.trade("PETR4", 37.51);
  await until(() => stream.ofType("trade")).toMatchObject([{ p: 37 }, { p: 37.51 }]);
  expect(cedro.connectionCount).toBe(1);
});

test.each(["E:17:GQT", "E:3:GQT:PETR4"])(
  "%s leaves them also when it crosses a new subscription",
  async (error) => {
    const { cedro, watch } = await startOnCedro((cedro) => {
      cedro.trade("PETR4", 37, 100, "0:V:0", "103000");
      cedro.list("VALE3", 60, 60.01);
      cedro.replies = { "GQT PETR4 N": [], "GQT VALE3": [error, "V:VALE3:E"] };
    });
    const stream = await watch("PETR4");
    await until(() => cedro.sent("GQT PETR4 N")).toHaveLength(1);
    await watch("VALE3");
    cedro.trade("PETR4", 37.51);
    await until(() => stream.ofType("trade")).toMatchObject([{ p: 37 }, { p: 37.51 }]);
  },
);

test("candles come from Cedro's history, which also completes a minute joined halfway", async () => {
  const { cedro, user, clock, watch, settled } = await startOnCedro();
  const bars = {
    D: ["37.1234:36:38:35:36:9:7000:1:202503180000:0"],
    202503180000: ["36.2:36:36.4:35.9:0:3:7000:1:202503181000:0"],
    202503190000: [
      "37.3:37.2:37.4:37.1:0:3:600:1:202503191059:0",
      "37.52:37.3:37.6:37.3:0:3:900:1:202503191100:0",
    ],
  };
  cedro.replies.GCH = ([, symbol, , id, size, from]) =>
    [...(bars[size] ?? bars[from] ?? []), "E"].map((bar) => `H:${symbol}:${id}:${bar}`);
  const candles = async (timeframe) => (await user.get(`/candles?symbol=PETR4&timeframe=${timeframe}`)).body;
  await watch("PETR4");
  cedro.trade("PETR4", 37.52, 100, "0:A:0", "110030");
  await settled();
  expect(await candles("1m")).toMatchObject([
    { t: seconds("10:00", "2025-03-18"), o: 36, h: 36.4, l: 35.9, c: 36.2, v: 7000 },
    { t: seconds("10:59"), v: 600 },
    { t: seconds("11:00"), o: 37.52, v: 100 },
  ]);
  expect(cedro.sent("GCH")).toHaveLength(3);

  clock.offsetMs += MINUTE_MS + 2000;
  await until(() => candles("D")).toMatchObject([
    { c: 37.12, v: 7000 },
    { o: 37.2, h: 37.6, v: 1500 },
  ]);
});

test("search finds Cedro's symbols after the most traded ones", async () => {
  const { user } = await startOnCedro((cedro) => {
    cedro.replies["MQC Bovespa 13"] = ["PETZ11", "PET Z", "PETR4T", "E"].map((name) => `C:BOVESPA:${name}`);
  });
  const found = async () => (await user.get("/instruments?q=pet")).body.map(({ symbol }) => symbol);
  await until(found).toContain("PETZ11");
  expect((await found())[0]).toBe("PETR4");
  expect(await found()).not.toContain("PETR4T");
});

test("news comes as plain text, with its body or word that it has none", async () => {
  const { cedro, user, settled } = await startOnCedro((cedro) => {
    cedro.replies["NEM L"] = ([, , id]) => [`O:L:${id}:BOV:1:20250319:93000:1:5:Leilão`, `O:L:${id}:END`];
    cedro.replies["NEM N"] = ([, , id, agency, story]) =>
      story === "1" ? [`E:16:${id}`] : [`O:N:${id}:${agency}:${story}:Às 11:00\x03<b>subiu</b>`];
  });
  await settled();
  cedro.send("O:A:BOV:2:20250319:110000:1:14:Petrobras: alta");
  await until(async () => (await user.get("/news")).body).toMatchObject([
    { headline: "Petrobras: alta", summary: "Às 11:00 subiu", datetime: "2025-03-19T14:00:00.000Z" },
    { headline: "Leilão", summary: "A agência não forneceu o texto desta notícia.", source: "BOV" },
  ]);
});
