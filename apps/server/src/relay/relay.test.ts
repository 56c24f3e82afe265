import { Socket } from "node:net";
import { DAY_MS } from "@pregao/core";
import { CLOSE_CODES, decodeTrades } from "@pregao/protocol";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { startTestServer, type TestServer } from "../testing/server";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ maxStreamsPerUser: 200 });
});
afterAll(() => server.stop());

async function subscribed(user, symbol: string, auth = {}) {
  const stream = await user.stream(auth);
  stream.send({ t: "sub", s: symbol, ch: ["trade", "book", "quote"] });
  await expect.poll(() => stream.ofType("quote").length).toBeGreaterThan(0);
  return stream;
}

test("sends a snapshot and then quotes, books and trades in the plain format", async () => {
  const { bridge } = server;
  bridge.book("PETR4", [[37.51, 4200, 7]], [[37.52, 3100, 5]]);
  bridge.quote("PETR4", { last: 37.52, bid: 37.51, ask: 37.52, chg: 1.2, vol: 18250300 });
  await server.feedRead();
  const stream = await subscribed(await server.addUser(), "petr4");

  const ts = bridge.timeMs / 1000;
  expect(stream.ofType("quote")).toMatchObject([
    { s: "PETR4", last: 37.52, bid: 37.51, ask: 37.52, chg: 1.2, vol: 18250300, ts, phase: "open" },
  ]);
  expect(stream.ofType("book")).toMatchObject([{ bids: [[37.51, 4200, 7]], asks: [[37.52, 3100, 5]] }]);

  bridge.trade("PETR4", 37.53, 300, { bb: "72", sb: "3", ts: ts + 0.25 });
  await expect.poll(() => stream.ofType("quote").at(-1).last).toBe(37.53);
  expect(stream.ofType("trade")).toEqual([
    { t: "trade", s: "PETR4", p: 37.53, q: 300, bb: "72", sb: "3", agg: "buy", ts: ts + 0.25, seq: 1 },
  ]);
  stream.ws.close();
});

test("200 sockets in both formats get every trade of a 2,000-a-second stream, once and in order", async () => {
  const user = await server.addUser();
  const streams = await Promise.all(
    Array.from({ length: 200 }, (_, at) => subscribed(user, "WING27", at % 2 ? { format: "compact" } : {})),
  );
  const sent = Array.from({ length: 4000 }, (_, at) => at + 1);
  for (let from = 0; from < sent.length; from += 50) {
    for (const qty of sent.slice(from, from + 50)) server.bridge.trade("WING27", 186_440, qty);
    await new Promise((resolve) => setTimeout(resolve, 25));
  }

  const received = (stream) =>
    stream
      .ofType("trade")
      .flatMap((message) =>
        message.w === undefined ? message.q : decodeTrades(message).map(({ qty }) => qty),
      );
  for (const stream of streams) {
    await expect.poll(() => received(stream).length).toBe(sent.length);
    expect(received(stream).join()).toBe(sent.join());
    stream.ws.close();
  }
});

test("a batch of many symbols is one write to each socket, of at most 16 bytes a trade", async () => {
  const user = await server.addUser();
  const symbols = ["WEGE3", "RENT3", "SUZB3"];
  const streams = await Promise.all([1, 2].map(() => user.stream({ format: "compact" })));
  for (const stream of streams) {
    for (const s of symbols) stream.send({ t: "sub", s, ch: ["trade"] });
    await expect.poll(() => stream.ofType("trade")).toHaveLength(3);
  }
  const write = vi.spyOn(Socket.prototype, "write");
  for (let at = 0; at < 150; at++) {
    server.services.market.trade(symbols[at % 3], {
      timeMs: server.bridge.timeMs + at,
      price: 2500 + (at % 4),
      qty: 100 * (1 + (at % 5)),
      buyBroker: 3 + (at % 7),
      sellBroker: 72 + (at % 5),
      aggressor: at % 2 ? "buy" : "sell",
    });
  }
  for (const stream of streams) await expect.poll(() => stream.ofType("trade")).toHaveLength(6);
  const writes = write.mock.calls.map(([bytes]) => bytes).filter((bytes) => bytes.includes('"t":"trade"'));
  write.mockRestore();

  expect(writes).toHaveLength(2);
  expect(writes[0].length / 150).toBeLessThanOrEqual(16);
  for (const { ws } of streams) ws.close();
});

test("a subscriber that joins mid-batch gets no trade twice", async () => {
  const user = await server.addUser();
  const first = await subscribed(user, "VALE3");
  const late = await user.stream();
  for (let count = 0; count < 300; count++) {
    server.bridge.trade("VALE3", 70);
    if (count === 150) late.send({ t: "sub", s: "VALE3", ch: ["trade"] });
    await new Promise(setImmediate);
  }
  const numbers = Array.from({ length: 300 }, (_, at) => at + 1);
  for (const stream of [first, late]) {
    await expect.poll(() => stream.ofType("trade").map(({ seq }) => seq)).toEqual(numbers);
    stream.ws.close();
  }
});

test("a stalled socket is skipped without delaying others, and then catches up from a snapshot", async () => {
  const user = await server.addUser();
  const stalled = await subscribed(user, "ITUB4");
  const healthy = await subscribed(user, "ITUB4", { format: "compact" });
  stalled.ws.pause();
  const total = 200_000;
  const healthyCount = () => healthy.ofType("trade").reduce((count, { q }) => count + q.length, 0);
  const trade = {
    timeMs: server.bridge.timeMs,
    price: 3900,
    qty: 100,
    buyBroker: 3,
    sellBroker: 8,
    aggressor: "buy",
  };
  for (let count = 0; count < total; count += 10_000) {
    for (let at = 0; at < 10_000; at++) server.services.market.trade("ITUB4", trade);
    await expect.poll(healthyCount).toBe(count + 10_000);
  }

  stalled.ws.resume();
  await expect.poll(() => stalled.ofType("trade").at(-1)).toMatchObject({ seq: total, snapshot: true });
  expect(stalled.ofType("trade").length).toBeLessThan(total / 2);
  for (const { ws } of [stalled, healthy]) ws.close();
});

test("unsubscribing stops a channel, and a continuous series follows its front contract", async () => {
  const stream = await subscribed(await server.addUser(), "WDOFUT");
  stream.send({ t: "unsub", s: "WDOFUT", ch: ["trade"] });
  stream.send({ t: "sub", s: "WDOFUT", ch: ["nonsense"] });
  await expect.poll(() => stream.ofType("error")).toMatchObject([{ code: "unknown_channel" }]);
  server.bridge.trade("WDOG27", 5412.5, 1);
  await expect.poll(() => stream.ofType("quote").at(-1)).toMatchObject({ s: "WDOFUT", last: 5412.5 });
  expect(stream.ofType("trade")).toEqual([]);
  stream.ws.close();
});

test("a bad token, signing out, an oversized message and too many streams each close the socket", async () => {
  expect(await (await server.anonymous.stream({ token: "forged" })).closed).toBe(CLOSE_CODES.unauthorized);

  const user = await server.addUser();
  const noisy = await subscribed(user, "PETR4");
  noisy.send({ t: "sub", s: "X".repeat(100_000) });
  expect(await noisy.closed).toBe(1009);

  const stream = await subscribed(user, "PETR4");
  await user.post("/auth/sign-out");
  expect(await stream.closed).toBe(CLOSE_CODES.unauthorized);

  const limited = await startTestServer({ maxStreamsPerUser: 1 });
  const owner = await limited.addUser();
  await subscribed(owner, "PETR4");
  expect(await (await owner.stream()).closed).toBe(CLOSE_CODES.overLimit);
  await limited.stop();
});

test("prices stop when the licence runs out on an open stream", async () => {
  const user = await server.addUser({ licenceUntilMs: server.clock.nowMs() + DAY_MS });
  const stream = await subscribed(user, "BBAS3");
  server.clock.offsetMs += 2 * DAY_MS;
  await expect
    .poll(() => stream.ofType("licence").map(({ isLicensed }) => isLicensed))
    .toEqual([true, false]);

  server.bridge.trade("BBAS3", 24);
  await server.feedRead();
  stream.send({ t: "sub", s: "BBAS3", ch: ["trade"] });
  await expect.poll(() => stream.ofType("error")).toMatchObject([{ code: "licence_required" }]);
  expect(stream.ofType("trade")).toEqual([]);
});
