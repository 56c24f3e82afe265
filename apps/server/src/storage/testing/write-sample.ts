import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { DAY_MS } from "@pregao/core";
import { expect, onTestFinished, vi } from "vitest";
import { startSources } from "../../content/testing/sources";
import { tradeSamples } from "../../history/testing/samples";
import { intoOutbox } from "../../push/outbox";
import { startExpoStandIn } from "../../push/testing/expo";
import { runCli } from "../../testing/cli";
import { nextCpf, startTestServer } from "../../testing/server";
import { setHalted } from "../../trading/halt";
import { asTrader, startTrader } from "../../trading/testing/trader";
import { becomes, linkIs } from "../../trading/venues/fix/testing/real-trader";
import { startStandInBroker } from "../../trading/venues/fix/testing/stand-in";
import { STORAGE_FORMAT } from "../format";
import { SAMPLE_MS, saveSample, scratchFolder } from "./sample";

const QUESTIONS = [
  "/me",
  "/settings",
  "/watchlists",
  "/chart-layouts/PETR4",
  "/chart-templates",
  "/alerts",
  "/replay",
  "/replay/days",
  "/candles?symbol=PETR4&timeframe=1m",
  "/profile?symbol=PETR4&from=1794880800&to=1794967200",
  "/orders?mode=sim",
  "/orders?mode=real",
  "/account?mode=sim",
  "/results?mode=sim",
  "/me/export",
];

async function accepted(answer: Promise<{ status: number; body: unknown }>) {
  const { status, body } = await answer;
  expect(status, JSON.stringify(body)).toBe(200);
  return body;
}

async function storeWorkspace(user) {
  const indicators = [{ code: "rsi", params: { period: 9 } }];
  const setup = { timeframe: "15m", chartType: "renko", showVolumeProfile: true, indicators };
  const drawings = [{ tool: "text", text: "Máxima", points: [{ t: "2027-01-06T13:00:00.000Z", p: 37.52 }] }];
  await accepted(user.post("/watchlists", { name: "Ações", symbols: ["VALE3", "PETR4"] }));
  await accepted(user.patch("/settings", { language: "en", pushAlerts: true }));
  await accepted(user.put("/push/device", { token: "ExponentPushToken[sample]", language: "pt" }));
  await accepted(user.put("/chart-layouts/PETR4", { ...setup, renkoBrick: 0.05, drawings }));
  await accepted(user.post("/chart-templates", { ...setup, name: "Scalp" }));
  await accepted(user.post("/alerts", { kind: "above", symbol: "PETR4", price: 45 }));
}

async function storeSimulatedTrades(trader) {
  await trader.pin("VALE3", 70, 70.01);
  await accepted(trader.patch("/account", { mode: "sim", limits: { dailyLoss: 5000 } }));
  await trader.buy(200, "VALE3");
  await trader.flatten("VALE3");
  await trader.cancel(await trader.buy(100, "VALE3", 69));
  await trader.buy(100, "VALE3", 68, { validity: "gtc", clientId: "resting" });
  await trader.buy(100, "VALE3", undefined, { bracket: { stopTicks: 20, targetTicks: 40 } });
  await trader.print("VALE3", 70.05);
}

async function storeRealTrades(server, trader) {
  await trader.pin("PETR4", 37.51, 37.52);
  await linkIs(trader, undefined);
  const order = await trader.buy(200, "PETR4", 37.4);
  await becomes(trader, order, { status: "open" });
  await trader.modify(order, { price: 37.41 });
  await becomes(trader, order, { price: 37.41 });
  await setHalted(server.services.db, true, server.clock);
}

async function storeHistory(dataDir: string, user) {
  const file = join(await scratchFolder(), "PETR4_ticks.csv");
  await writeFile(file, tradeSamples["PETR4_ticks.csv"]);
  expect((await runCli(["import", file, "--data", dataDir])).code).toBe(0);
  await accepted(user.put("/replay", { symbol: "PETR4", date: "2026-11-17", isPaused: true }));
}

/** Uses the product as a trader would until every table holds something, and keeps the result. */
export async function writeSample(): Promise<void> {
  vi.useFakeTimers({ toFake: ["Date"], now: SAMPLE_MS, shouldAdvanceTime: true });
  const [sources, expo, broker] = [
    await startSources(),
    await startExpoStandIn(),
    await startStandInBroker(),
  ];
  onTestFinished(async () => {
    vi.useRealTimers();
    expo.stop();
    await broker.stop();
  });
  vi.stubEnv("EXPO_BASE_URL", expo.url);
  const dataDir = await scratchFolder();
  const server = await startTestServer({ dataDir, feed: "demo", logLevel: "silent" });
  const trader = await startTrader(server, "sim", {
    brokerAccount: "1001",
    licenceUntilMs: SAMPLE_MS + DAY_MS,
  });
  const purchase = { clientId: "first", productId: "pregao.mobile.yearly" };
  await accepted(trader.post("/subscription/test-purchases", purchase));
  await server.anonymous.post("/auth/sign-in", { cpf: nextCpf(), password: "wrong" });

  const feed = server.bridge.feed;
  await server.restart({ feed, env: { PREGAO_PUSH: "expo" } });
  await storeWorkspace(trader);
  await storeSimulatedTrades(trader);
  await storeHistory(dataDir, trader);
  await server.restart({ broker: broker.url, online: true, env: { ...sources.env, PREGAO_PUSH: "expo" } });
  await accepted(trader.get("/markets/fx"));
  await storeRealTrades(server, { ...trader, ...asTrader(trader, "real") });
  await expect
    .poll(() => server.services.db.selectFrom("announcedEvents").selectAll().execute())
    .not.toEqual([]);

  // The answers come from a server that, like the reader's, knows only what was stored.
  await server.restart({ broker: undefined, online: false, env: {} });
  // A server that pushes empties its outbox at once, so this stands for what a crash would leave there.
  const event = { t: "notice", mode: "sim", code: "stop_jumped", symbol: "VALE3", message: "" };
  const options = { ...server.options, env: { PREGAO_PUSH: "expo" } };
  await intoOutbox({ options })(server.services.db, [{ userId: trader.id, event }]);
  const answers = {};
  for (const path of QUESTIONS) {
    answers[path] = await accepted(trader.get(path));
    expect(Object.keys(answers[path]), path).not.toEqual([]);
  }
  // The reader signs in anew, and later.
  for (const passing of ["exportedAt", "sessions"]) delete answers["/me/export"][passing];
  await server.stop();
  saveSample(STORAGE_FORMAT, dataDir, { signIn: { cpf: trader.cpf, password: trader.password }, answers });
}
