import { applyPatch, changeScene, clearBars, createChart, describeStudies } from "@pregao/chart";
import { describeInstrument, MINUTE_MS } from "@pregao/core";
import { INDICATORS } from "@pregao/indicators";
import { getCandles } from "@pregao/protocol";
import { expect, onTestFinished, test } from "vitest";
import { BarFeed } from "../../apps/mobile/src/features/chart/data/bar-feed";
import { chooseIndicators, priorCloses } from "../../apps/mobile/src/features/chart/data/indicator-choices";
import { Plotter } from "../../apps/mobile/src/features/chart/data/plotter";
import { startTestServer } from "../../apps/server/src/testing/server";
import { scene } from "../../packages/chart/src/testing/chart";
import { startNetwork, startTerminal } from "../../packages/client/src/testing/terminal";

async function openChart(options: object, timeframe) {
  const server = await startTestServer(options);
  onTestFinished(() => server.stop());
  const network = await startNetwork(server.url);
  const terminal = startTerminal(network.url, (await server.addUser()).token);
  const chart = createChart(scene());
  const feed = new BarFeed(terminal, "PETR4", timeframe);
  const plotter = new Plotter(
    feed,
    { chartType: "candle", timeframe, brick: 1 },
    {
      change: (change) => changeScene(chart, change),
      patch: (patch) => applyPatch(chart, patch),
      clear: () => clearBars(chart),
    },
  );
  onTestFinished(feed.start());
  onTestFinished(plotter.start());
  return { server, network, terminal, chart, feed, plotter };
}

test("each of the 111 indicators gives finite values on demo bars, or says what it lacks", async () => {
  const { terminal, chart, feed, plotter } = await openChart({ feed: "demo" }, "60m");
  await expect.poll(feed.status.get).toBe("ready");
  const days = await terminal.api.call(getCandles, { query: { symbol: "PETR4", timeframe: "D" } });
  const blank = [];
  const lacking = new Set();
  for (const { code } of INDICATORS) {
    const saved = { code, params: {}, anchor: feed.bars[5].timeMs };
    plotter.setIndicators({
      choices: chooseIndicators([saved], describeInstrument("PETR4"), {
        priorSettlement: priorCloses(days, undefined),
      }),
      describe: (running) =>
        describeStudies(running, chart.colors, ({ noData }) => ({ title: code, note: noData })),
    });
    const [{ plots, note }] = chart.studies;
    const values = plots.flatMap(({ column }) => [
      ...chart.bars.values[column].subarray(0, chart.bars.length),
    ]);
    if (note) lacking.add(note);
    else if (!values.some(Number.isFinite) || values.some((value) => Math.abs(value) === Infinity))
      blank.push(code);
  }
  expect([INDICATORS.length, blank]).toEqual([111, []]);
  expect([...lacking].sort()).toEqual(["brokerFlow", "openInterest", "ptax"]);
});

test("bars missed while the network was down are filled in, with none counted twice", async () => {
  const { server, network, terminal, chart, feed } = await openChart({}, "1m");
  const volumes = () => [...chart.bars.columns.qty.subarray(0, chart.bars.length)];
  await expect.poll(feed.status.get).toBe("empty");
  server.bridge.trade("PETR4", 37.5, 100);
  await expect.poll(volumes).toEqual([100]);

  network.set("cut");
  for (const qty of [200, 400, 500, 600]) {
    server.bridge.trade("PETR4", 37.52, qty);
    server.bridge.timeMs += MINUTE_MS;
  }
  await server.feedRead();
  network.set("up");
  terminal.connection.wake();
  server.bridge.trade("PETR4", 37.52, 700);
  await expect.poll(volumes).toEqual([300, 400, 500, 600, 700]);
});
