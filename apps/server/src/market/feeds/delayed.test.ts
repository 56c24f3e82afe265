import { DAY_MS, MINUTE_MS } from "@pregao/core";
import { expect, onTestFinished, test } from "vitest";
import { NOW_SECONDS, startSources, yahooChart } from "../../content/testing/sources";
import { startTestServer } from "../../testing/server";
import { asTrader } from "../../trading/testing/trader";

async function started() {
  const sources = await startSources();
  const time = { nowMs: NOW_SECONDS * 1000 };
  const server = await startTestServer({
    feed: "delayed",
    env: sources.env,
    clock: { nowMs: () => time.nowMs },
  });
  onTestFinished(() => server.stop());
  const user = asTrader(await server.addUser({ licenceUntilMs: time.nowMs + DAY_MS }));
  return { sources, time, user, stream: await user.stream() };
}

test("an order for a share that nobody watches waits for its price, and an open chart follows the source", async () => {
  const { sources, time, user, stream } = await started();
  expect(await user.buy(100, "PETR4")).toMatchObject({ status: "filled", avgFillPrice: 37.5 });

  stream.send({ t: "sub", s: "PETR4", ch: ["bars:1m"] });
  const latestBar = () => stream.ofType("bars:1m").at(-1)?.bars.at(-1);
  await expect.poll(latestBar).toMatchObject({ c: 37.5, v: 200 });
  const later = yahooChart(38);
  later.chart.result[0].indicators.quote[0].volume[2] = 700;
  sources.replies["/yahoo"] = () => later;
  time.nowMs += MINUTE_MS;
  await expect.poll(latestBar).toMatchObject({ c: 38, v: 700 });
});

test.each([
  ["WING27", "unsupported_symbol"],
  ["ZZZZ3", "unknown_symbol"],
])("the quote of %s says why it has no price", async (s, refusal) => {
  const { sources, stream } = await started();
  sources.replies["/yahoo"] = () => 404;
  stream.send({ t: "sub", s });
  await expect.poll(() => stream.ofType("quote").at(-1)).toMatchObject({ last: null, refusal });
});
