import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { CLOSE_CODES } from "@pregao/protocol";
import { expect, onTestFinished, test } from "vitest";
import { startTerminal } from "../../../../packages/client/src/testing/terminal";
import { spawnServer } from "../testing/cli";
import { startTestServer } from "../testing/server";
import { stepAside } from "../testing/storage";

const MEGABYTE = 2 ** 20;
const CROWD = import.meta.env.MODE === "full" ? 1000 : 100;

async function startServer() {
  const server = await startTestServer({ database: undefined });
  onTestFinished(() => server.stop());
  return server;
}

test("a client that stops reading costs bounded memory, delays nobody, and is cut off in the end", async () => {
  const server = await startServer();
  const accepted = [];
  const note = ({ socket }) => accepted.push(socket);
  subscribe("net.server.socket", note);
  onTestFinished(() => unsubscribe("net.server.socket", note));
  const heldBytes = () => Math.max(...accepted.map(({ writableLength }) => writableLength));

  async function following(user, auth = {}) {
    const stream = await user.stream(auth);
    stream.send({ t: "sub", s: "ITUB4", ch: ["trade", "quote"] });
    await expect.poll(() => stream.ofType("quote").length).toBeGreaterThan(0);
    return stream;
  }
  const healthy = await following(await server.addUser(), { format: "compact" });
  const { timeMs } = server.bridge;
  const trade = { timeMs, price: 3900, qty: 100, buyBroker: 3, sellBroker: 8, aggressor: "buy" };
  const heardCount = () => healthy.ofType("trade").reduce((count, { q }) => count + q.length, 0);
  let mostHeldBytes = 0;

  /** Answers the median time for the healthy client to hear a burst. */
  async function sendBursts(count: number) {
    const waitsMs = [];
    while (waitsMs.length < count) {
      const [goal, sentAtMs] = [heardCount() + 5000, performance.now()];
      for (let at = 0; at < 5000; at++) server.services.market.trade("ITUB4", trade);
      await expect.poll(heardCount, { interval: 1 }).toBe(goal);
      waitsMs.push(performance.now() - sentAtMs);
      mostHeldBytes = Math.max(mostHeldBytes, heldBytes());
    }
    return Math.round(waitsMs.sort((a, b) => a - b)[count >> 1]);
  }

  await sendBursts(5);
  const aloneMs = await sendBursts(15);
  const user = await server.addUser();
  const stalled = await following(user);
  stalled.ws.pause();
  // In the plain format these come to over 40 MB.
  const besideMs = await sendBursts(80);
  expect(mostHeldBytes).toBeGreaterThan(MEGABYTE);
  expect(mostHeldBytes).toBeLessThan(4 * MEGABYTE);
  const heldForPrices = (mostHeldBytes / MEGABYTE).toFixed(1);

  // Account events are never skipped, so they have a bound of their own.
  const notice = { t: "notice", mode: "sim", code: "cancel_refused", orderId: "1", symbol: "ITUB4" };
  for (let count = 0; count < 400; count++) {
    server.services.userEvents.emit("account", user.id, { ...notice, message: "x".repeat(100_000) });
    expect(heldBytes()).toBeLessThan(17 * MEGABYTE);
  }
  stalled.ws.resume();
  expect([1006, CLOSE_CODES.tooSlow]).toContain(await stalled.closed);
  await sendBursts(1);
  console.log(
    `Stalled client: ${heldForPrices} MB held; a burst took ${besideMs} ms beside it, ${aloneMs} ms alone`,
  );
});

test(`${CROWD} terminals that reconnect at once all get their accounts and prices back`, {
  timeout: 240_000,
}, async () => {
  const setUp = await startServer();
  const users = await Promise.all(Array.from({ length: CROWD }, () => setUp.addUser()));
  await stepAside(setUp);
  const { bridge, options } = setUp;
  const flags = ["--data", options.dataDir, "--feed", bridge.feed];
  let server = await spawnServer(flags);
  onTestFinished(() => server.kill());
  let last = 37.52;
  const pinning = setInterval(() => bridge.pin("PETR4", 37.51, 37.52, last), 500);
  onTestFinished(() => clearInterval(pinning));

  const terminals = users.map(({ token }) => startTerminal(server.url, token));
  for (const { market } of terminals) market.quote("PETR4").subscribe(() => {});
  // Each is counted once, so that a test process too busy to hear every heartbeat fails nothing.
  async function allAre(isSo) {
    let others = terminals;
    const countOthers = () => {
      others = others.filter((terminal) => !isSo(terminal));
      return others.length;
    };
    await expect.poll(countOthers, { timeout: 100_000, interval: 100 }).toBe(0);
  }
  const canTrade = ({ market, accounts }) =>
    market.quote("PETR4").get()?.last === Math.round(last * 100) &&
    accounts.of("sim").view.get().status === "fresh";
  await allAre(canTrade);

  await server.kill();
  await allAre(({ connection }) => connection.state.get().status === "disconnected");
  last = 37.51;
  server = await spawnServer([...flags, "--port", new URL(server.url).port]);
  const backAtMs = performance.now();
  for (const { connection } of terminals) connection.wake();
  await allAre(canTrade);
  expect(server.output()).not.toContain('"level":"error"');
  console.log(`${CROWD} terminals could trade again after ${Math.round(performance.now() - backAtMs)} ms`);
});
