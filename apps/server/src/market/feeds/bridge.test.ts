import { brasilia, DAY_MS, HOUR_MS, MINUTE_MS } from "@pregao/core";
import { afterEach, beforeEach, expect, test } from "vitest";
import { OPEN_MARKET_MS } from "../../testing/bridge";
import { startTestServer, type TestServer } from "../../testing/server";

let server: TestServer;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stop());

const minutesPastOpen = () => Math.floor((server.services.market.nowMs() - OPEN_MARKET_MS) / MINUTE_MS);

test("counts and skips bad lines, and reads one split across packets", async () => {
  const { bridge, services } = server;
  clearInterval(bridge.keepAlive);
  bridge.write("not json\n[]\n");
  bridge.trade("PETR4", -1);
  bridge.trade("PETR4", 37.5, 100, { ts: Date.now() });
  bridge.write(`${"x".repeat(1_000_000)}\n`);
  bridge.write('{"t":"trade","s":"PETR4","p":37.52,');
  await expect.poll(() => services.market.feed.badLines.count).toBeGreaterThanOrEqual(4);
  bridge.write('"q":300,"agg":"rlp"}\r\n');
  await server.feedRead();
  expect(services.market.state("PETR4").recentTrades()).toMatchObject([
    { price: 3752, qty: 300, aggressor: "rlp" },
  ]);
});

test("a book replaces the one before, best price first", async () => {
  server.bridge.book("PETR4", [[37.55, 100, 1]], [[37.56, 100, 1]]);
  server.bridge.book(
    "PETR4",
    [
      [37.49, 300, 2],
      [37.5, 200, 1],
      [37.51, 0, 0],
    ],
    [],
  );
  await server.feedRead();
  expect(server.services.market.state("PETR4")).toMatchObject({
    bid: 3750,
    ask: null,
    book: {
      bids: [
        [3750, 200, 1],
        [3749, 300, 2],
      ],
      asks: [],
    },
  });
});

test("goes stale after 10 s without a line, and an empty line revives it", async () => {
  await server.feedRead();
  expect(server.services.market.isStale()).toBe(false);
  server.clock.offsetMs = 10_001;
  expect(server.services.market.isStale()).toBe(true);
  await expect.poll(() => server.services.market.isStale()).toBe(false);
});

test("market time is the feed's, runs on between lines and survives a restart", async () => {
  await server.feedRead();
  server.clock.offsetMs = 5 * MINUTE_MS;
  expect(minutesPastOpen()).toBe(5);
  await server.restart();
  expect(minutesPastOpen()).toBe(5);
});

test("a quiet symbol's old timestamp does not turn the clock back, but a rewound feed does", async () => {
  const { bridge } = server;
  bridge.quote("PETR4", { last: 37.5 });
  bridge.quote("RNEW11", { last: 3, ts: (OPEN_MARKET_MS - DAY_MS) / 1000 });
  await server.feedRead();
  expect(minutesPastOpen()).toBe(0);
  bridge.timeMs -= 3 * HOUR_MS;
  await server.feedRead();
  expect(minutesPastOpen()).toBe(-180);
});

test("a new day starts the quote afresh, measured from the last close", async () => {
  const { bridge, services } = server;
  bridge.trade("PETR4", 40, 500);
  bridge.timeMs = brasilia.instant("2027-01-07", "10:30");
  bridge.trade("PETR4", 41, 100);
  await server.feedRead();
  expect(services.market.currentQuote("PETR4")).toMatchObject({ open: 4100, volume: 100, changePct: 2.5 });
});

test("search finds whatever the feed brings", async () => {
  server.bridge.trade("PETRG10", 0.25);
  await server.feedRead();
  const { body } = await (await server.addUser()).get("/instruments?q=petrg");
  expect(body).toMatchObject([{ symbol: "PETRG10", kind: "option", lot: 100, tick: 0.01 }]);
});

test("a timestamp of zero means none, and leaves the clock alone", async () => {
  server.bridge.trade("PETR4", 37.5);
  server.bridge.quote("PETR4", { last: 37.6, ts: 0 });
  await expect.poll(() => server.services.market.state("PETR4")?.last).toBe(3760);
  expect(server.services.market.currentQuote("PETR4")).toMatchObject({ open: 3750, volume: 100 });
  expect(minutesPastOpen()).toBe(0);
});

test("a timestamp far ahead is a bad line when the feed goes on in the present", async () => {
  await server.feedRead();
  const ts = (Math.max(OPEN_MARKET_MS, Date.now()) + 400 * DAY_MS) / 1000;
  server.bridge.send({ t: "quote", s: "VALE3", last: 70, ts }, { t: "quote", s: "PETR4", last: 37.5 });
  await server.feedRead();
  expect(minutesPastOpen()).toBe(0);
  expect(server.services.market.feed.badLines.count).toBe(1);
  expect(server.services.market.state("PETR4").last).toBe(3750);
});
