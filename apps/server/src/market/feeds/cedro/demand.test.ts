import { expect, test } from "vitest";
import { LINGER_MS } from "../demand";
import { startOnCedro, until } from "./testing/on-cedro";

/** Each makes PETR4 needed, and answers how to stop needing it. */
const needs = {
  async "a screen"({ watch }) {
    const stream = await watch("PETR4");
    return () => stream.ws.close();
  },
  async "a working order"({ user }) {
    const order = await user.buy(100, "PETR4", 37);
    return () => user.cancel(order);
  },
  async "a position"({ user, clock }) {
    expect(await user.buy(100, "PETR4")).toMatchObject({ status: "filled", avgFillPrice: 37.51 });
    return async () => {
      await user.flatten("PETR4");
      // A closed position is listed, with its last price, until the day ends.
      clock.offsetMs += 24 * 3_600_000;
    };
  },
  async "an alert"({ user }) {
    const { body } = await user.post("/alerts", { kind: "above", symbol: "PETR4", price: 40 });
    return () => user.delete(`/alerts/${body.id}`);
  },
};

test.each(Object.keys(needs))("a symbol is subscribed to for as long as %s needs it", async (need) => {
  const rig = await startOnCedro();
  const { cedro, market, clock, settled } = rig;
  /** Lets the desk review its symbols, and lets any that was released outstay its welcome. */
  async function subscribedLater() {
    for (let tick = 0; tick < 240; tick++) market.emit("tick");
    const pings = cedro.sent("GTC").length;
    clock.offsetMs += LINGER_MS;
    await until(() => cedro.sent("GTC").length).toBeGreaterThan(pings);
    await settled();
    return [...cedro.subscribed].filter((name) => name.endsWith(" PETR4"));
  }

  await settled();
  expect(cedro.sent("SQT PETR4")).toEqual([]);
  const release = await needs[need](rig);
  expect(await subscribedLater()).toEqual(["SQT PETR4", "SAB PETR4", "GQT PETR4"]);
  await release();
  await until(subscribedLater).toEqual([]);
});

test("orders and alerts are subscribed to after a restart, and act with no screen open", async () => {
  const { cedro, server, user, settled } = await startOnCedro();
  cedro.list("VALE3", 60, 60.01);
  await settled();
  const order = await user.buy(100, "PETR4", 37);
  await user.post("/alerts", { kind: "above", symbol: "VALE3", price: 61 });
  await server.restart();
  await until(() => ["GQT PETR4 ", "GQT VALE3 "].map((command) => cedro.sent(command).length)).toEqual([
    2, 2,
  ]);
  cedro.trade("PETR4", 36.99);
  cedro.trade("VALE3", 61);
  await until(() => user.order(order)).toMatchObject({ status: "filled" });
  await until(async () => (await user.get("/alerts")).body).toEqual([]);
});

test("changing screens costs nothing upstream, and a price left behind is never traded on", async () => {
  const { cedro, market, user, clock, settled } = await startOnCedro();
  await settled();
  await market.fetchPrices("PETR4");
  await market.fetchPrices("PETR4");
  expect(cedro.sent("SQT PETR4")).toHaveLength(1);
  clock.offsetMs += LINGER_MS;
  await until(() => cedro.sent("USQ PETR4")).toHaveLength(1);
  await settled();
  cedro.list("PETR4", 39, 39.01);
  expect(await user.buy(100, "PETR4")).toMatchObject({ status: "filled", avgFillPrice: 39.01 });
});

test("no text from a user or from Cedro becomes a command", async () => {
  const { cedro, market, user, settled } = await startOnCedro();
  await settled();
  const stream = await user.stream();
  for (const symbol of ["PETR4\r\nQUIT", "PETR4\n", "PETR4 N", "PETR4:1"]) {
    stream.send({ t: "sub", s: symbol });
    const answers = [
      await user.get(`/candles?timeframe=D&symbol=${encodeURIComponent(symbol)}`),
      await user.send("buy", 100, symbol, 37),
      await user.post("/alerts", { kind: "above", symbol, price: 40 }),
    ];
    for (const { status } of answers) expect([400, 422]).toContain(status);
    market.watch(symbol);
    expect(await market.feed.pastBars(symbol, "D", 0, Date.now())).toEqual([]);
  }
  cedro.send("O:A:BOV:1\rQUIT:20250319:110000:1:1:Título");
  await settled();
  expect(cedro.commands.filter((command) => /PETR4|QUIT/.test(command))).toEqual([]);
});
