import { brasilia, DAY_MS, HOUR_MS, MINUTE_MS } from "@pregao/core";
import { describe, expect, onTestFinished, test } from "vitest";
import { startTestServer } from "../testing/server";
import { bundledEventsOn } from "./calendar/bundled";
import { NOW_SECONDS, startSources, yahooChart } from "./testing/sources";

const PATHS = ["/markets/quote?symbol=^GSPC", "/markets/fx", "/news", "/calendar?date=2027-01-12"];

async function started(options = {}, keys = {}) {
  const sources = await startSources();
  const time = { nowMs: NOW_SECONDS * 1000 };
  const server = await startTestServer({
    online: true,
    env: { ...sources.env, ...keys },
    clock: { nowMs: () => time.nowMs },
    ...options,
  });
  onTestFinished(() => {
    sources.hangUp();
    return server.stop();
  });
  const user = await server.addUser({ licenceUntilMs: time.nowMs + 20 * DAY_MS });
  const get = async (path: string) => (await user.get(path)).body;
  return { sources, time, server, user, get, getAll: () => Promise.all(PATHS.map(get)) };
}

describe("online", () => {
  test("answers in the specified shapes from sources that need no key", async () => {
    const { get } = await started();
    expect(await get(PATHS[0])).toMatchObject({
      c: 5100,
      d: 100,
      dp: 2,
      o: 5099,
      pc: 5000,
      t: NOW_SECONDS - 900,
    });
    expect(await get("/markets/fx")).toMatchObject({
      base: "USD",
      rates: { BRL: 5.5, EUR: 5.5 / 6.05 },
      source: "PTAX",
    });
    expect(await get("/markets/tickers?group=currency&lang=en")).toMatchObject([
      { code: "USD/BRL", name: "US dollar", last: 5.5, changePct: 10, ts: "2027-01-06T16:09:26.000Z" },
      { code: "EUR/BRL", last: expect.closeTo(6.05), changePct: 0.83 },
    ]);
    await expect
      .poll(() => get(PATHS[3]))
      .toMatchObject([{ event: "IPCA", importance: "high", datetime: "2027-01-12T12:00:00.000Z" }]);
  });

  test("the closing PTAX is a past day's last bulletin, quoted as dollar futures are", async () => {
    const { get } = await started();
    expect(await get("/markets/ptax")).toEqual([{ date: "2027-01-05", price: 5000 }]);
  });

  test("news is plain text in its own charset, and a link that is not http is dropped", async () => {
    const { get } = await started();
    const at = "2027-01-06T16:00:00.000Z";
    expect(await get("/news")).toEqual([
      {
        id: expect.any(String),
        headline: "Ação sobe & dólar cai",
        summary: "Um. Dois <b>",
        source: "Agência de Teste",
        datetime: at,
        publishedAt: at,
      },
    ]);
  });

  test.each([
    ["hang", "hang"],
    ["answer 200 with a web page", "<html>Too many requests</html>"],
    ["answer 200 with an error", { error: true, erro: "x", chart: { result: null } }],
    ["answer 200 with zeros", yahooChart(0)],
    ["refuse", 429],
  ])("the cache answers, also after a restart, while the sources %s", async (_how, reply) => {
    const { sources, time, server, get, getAll } = await started();
    await expect.poll(() => get(PATHS[3])).toHaveLength(1);
    const good = await getAll();
    for (const path of Object.keys(sources.replies)) sources.replies[path] = () => reply;
    const askedBefore = sources.asked.length;
    time.nowMs += DAY_MS;
    expect(await getAll()).toEqual(good);
    await expect.poll(() => sources.asked.length).toBe(askedBefore + 10);
    sources.hangUp();

    await server.restart();
    expect(await getAll()).toEqual(good);
    expect(sources.asked.length).toBe(askedBefore + 10);
  });

  test("keys bring in their sources, within their quotas, with the others behind them", async () => {
    const { sources, time, get } = await started({}, { PREGAO_OXR_KEY: "a", PREGAO_FINNHUB_KEY: "b" });
    expect(await get("/markets/quote?symbol=SPY")).toMatchObject({ c: 5100, source: "Yahoo" });
    expect((await get("/news")).map(({ source }) => source)).toEqual(["Wire", "Agência de Teste"]);
    for (let minutes = 0; minutes < 59; minutes++, time.nowMs += MINUTE_MS) {
      expect(await get("/markets/fx")).toMatchObject({ rates: { BRL: 5.43 }, timestamp: NOW_SECONDS });
      await get(PATHS[3]);
    }
    expect(sources.asked.filter((path) => /oxr|finnhub\/calendar/.test(path))).toHaveLength(2);

    sources.replies["/oxr"] = () => ({ base: "USD", timestamp: NOW_SECONDS + 86_400, rates: { BRL: 5.5 } });
    time.nowMs += 24 * HOUR_MS;
    await expect
      .poll(() => get("/markets/fx"))
      .toMatchObject({ rates: { BRL: 5.5 }, previousRates: { BRL: 5.43 } });
  });

  test("with nothing cached, a failing source is an error and not an empty list", async () => {
    const { sources, user } = await started();
    sources.replies["/rss"] = () => 500;
    expect(await user.get("/news")).toMatchObject({ status: 503, body: { code: "source_unavailable" } });
  });
});

test("offline, nothing is asked of anyone, and everything is labelled as a demo", async () => {
  const { sources, get, getAll } = await started({ online: false, feed: "demo" });
  const [quote, fx, news] = await getAll();
  expect(
    new Set(
      [quote, fx, ...news, ...(await get("/markets/tickers?group=commodity"))].map(({ source }) => source),
    ),
  ).toEqual(new Set(["Demo"]));
  expect(sources.asked).toEqual([]);

  const [{ headline, datetime }] = await get("/news?lang=en");
  const [, symbol, direction, percent] = headline.match(/([A-Z0-9]{5,6})\)? (rises|falls) ([\d.]+)%/);
  const [{ o, c }] = await get(
    `/candles?symbol=${symbol}&timeframe=60m&limit=1&before=${Date.parse(datetime) / 1000}`,
  );
  expect((c / o - 1) * 100).toBeCloseTo(direction === "rises" ? +percent : -percent, 2);
  expect(await get("/calendar/next?date=2027-01-08")).toEqual({ date: "2027-01-11" });
});

test.each([
  ["fomc", "2027-01-27", "16:00:00"],
  ["fomc", "2027-03-17", "15:00:00"],
  ["copom", "2027-03-17", "18:30:00"],
  ["copom-minutes", "2027-11-03", "08:00:00"],
  ["jobless-claims", "2027-03-11", "10:30:00"],
  ["jobless-claims", "2027-03-18", "09:30:00"],
  ["payroll", "2027-01-08", "10:30:00"],
  ["payroll", "2027-11-05", "09:30:00"],
  ["focus", "2027-01-11", "08:25:00"],
  ["WIN", "2027-02-17", "09:00:00"],
  ["WDO", "2027-01-29", "09:00:00"],
  ["holiday", "2027-02-09", "09:00:00"],
])("the bundled calendar has %s on %s at %s in Brasília, with no figures", (key, date, time) => {
  const event = bundledEventsOn(date, "pt").find(({ id }) => id === `${key}-${date}`);
  expect(brasilia.time(event.datetime)).toBe(time);
  expect([event.previous, event.forecast, event.actual]).toEqual([undefined, undefined, undefined]);
});

test("the delayed feed gives share quotes and candles, and refuses real orders", async () => {
  const { server, user, get } = await started({ online: false, feed: "delayed" });
  const stream = await user.stream();
  stream.send({ t: "sub", s: "PETR4" });
  await expect
    .poll(() => stream.ofType("quote").at(-1))
    .toMatchObject({ last: 37.5, chg: 2.01, ts: NOW_SECONDS - 900 });
  expect(server.services.market.source).toEqual({
    kind: "delayed",
    aggressor: "unavailable",
    book: "unavailable",
  });
  expect(await get("/candles?symbol=PETR4&timeframe=1m")).toMatchObject([
    { o: 36.5, v: 500 },
    { c: 37.5, v: 200 },
  ]);

  const order = { clientId: "a", symbol: "PETR4", side: "buy", type: "market", qty: 100, validity: "day" };
  expect((await user.post("/orders", { ...order, mode: "real" })).body).toMatchObject({
    status: "rejected",
    reasonCode: "feed_not_live",
  });
  expect((await user.post("/orders", { ...order, mode: "sim" })).body).toMatchObject({
    status: "filled",
    avgFillPrice: 37.5,
  });
});
