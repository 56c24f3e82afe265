import { SECOND_MS } from "@pregao/core";
import fc from "fast-check";
import { expect, onTestFinished, test, vi } from "vitest";
import { startTestServer } from "../../../testing/server";
import { startOnCedro, until } from "./testing/on-cedro";
import { CEDRO_LOGIN, startCedro } from "./testing/stand-in";

/** Moves past any backoff, and gives the link some of its turns in which to act on that. */
async function outwaitBackoff({ clock, market }) {
  clock.offsetMs += 60 * SECOND_MS;
  await new Promise((resolve) => market.once("tick", () => market.once("tick", resolve)));
}

test.each([
  ["cedro://127.0.0.1:1", {}, "PREGAO_CEDRO_USER is needed by the Cedro feed."],
  ["cedro://127.0.0.1:1", { ...CEDRO_LOGIN, PREGAO_CEDRO_PASSWORD: "a\nQUIT" }, "must be one line"],
  ["cedro://127.0.0.1:1", { ...CEDRO_LOGIN, PREGAO_CEDRO_NEWS: "BOV;QUIT" }, "must list agency codes"],
  ["cedro://user:secret@127.0.0.1:1", CEDRO_LOGIN, "Logins come from the environment."],
  ["cedro://", CEDRO_LOGIN, "--feed needs a host and a port"],
])("the server refuses to start on %s with settings that cannot work", async (feed, env, message) => {
  await expect(startTestServer({ feed, env })).rejects.toThrow(message);
});

test("a refused login is not tried again", async () => {
  const rig = await startOnCedro(undefined, { PREGAO_CEDRO_PASSWORD: "wrong" });
  await until(() => rig.cedro.connectionCount).toBe(1);
  await new Promise((resolve) => rig.market.once("tick", resolve));
  await outwaitBackoff(rig);
  expect([rig.cedro.connectionCount, rig.market.isStale()]).toEqual([1, true]);
});

test("after each drop the tape resumes with no trade lost or repeated, and the book starts afresh", async () => {
  const { cedro, user, market, clock, watch } = await startOnCedro();
  const stream = await watch("PETR4");
  const order = await user.buy(100, "PETR4", 37);
  const printed = [];
  const print = (price = 37.5) => cedro.trade("PETR4", price, printed.push(printed.length + 1));

  for (const [round, cutAt] of fc.sample(fc.nat(44), 5).entries()) {
    // The first drop comes before any trade, so there is no id to resume from.
    for (let count = 0; count < round * 20; count++) print();
    cedro.subscribed.clear();
    print();
    cedro.write(cedro.symbols.get("PETR4").trades.at(-1).slice(0, cutAt));
    cedro.drop();
    await until(() => market.isStale()).toBe(true);
    print(round === 3 ? 36.99 : 37.5);
    // One server takes no notice of the id, and sends the whole day again.
    const { trades } = cedro.symbols.get("PETR4");
    cedro.replies = round === 4 ? { GQT: () => ["V:PETR4:R", ...trades, "V:PETR4:E"] } : {};
    cedro.symbols.get("PETR4").bid = 37 + round / 10;
    clock.offsetMs += 5 * SECOND_MS;
    await stream.latest("book").toMatchObject({ bids: [[37 + round / 10, 5000, 5]] });
    await until(() => stream.ofType("trade").map(({ q }) => q)).toEqual(printed);
  }
  expect(cedro.sent("GQT PETR4 ")[2]).toBe("GQT PETR4 S 100000000 220 ASC");
  expect(await user.order(order)).toMatchObject({ status: "filled" });
});

test("a trade missed in a drop fills no order that was placed after it", async () => {
  const { cedro, user, market, clock, watch, settled } = await startOnCedro();
  await watch("PETR4");
  cedro.greeting = "E:11\r\n";
  cedro.drop();
  await until(() => market.isStale()).toBe(true);
  cedro.trade("PETR4", 36.9);
  clock.offsetMs += 5 * SECOND_MS;
  const order = await user.buy(100, "PETR4", 37);
  cedro.greeting = undefined;
  clock.offsetMs += 5 * SECOND_MS;
  await settled();
  expect(await user.order(order)).toMatchObject({ status: "open" });
  cedro.trade("PETR4", 36.9);
  await until(() => user.order(order)).toMatchObject({ status: "filled" });
});

test("a silent server is stale, and is then left for the next host", async () => {
  const spare = await startCedro();
  onTestFinished(spare.stop);
  const { cedro, market, clock, settled } = await startOnCedro(undefined, {
    PREGAO_CEDRO_HOSTS: `127.0.0.1:${spare.port}`,
  });
  await settled();
  Object.assign(cedro, { isMute: true, greeting: "" });
  await until(() => {
    clock.offsetMs += 11 * SECOND_MS;
    return market.isStale();
  }).toBe(true);
  await until(() => {
    if (spare.connectionCount === 0) clock.offsetMs += SECOND_MS;
    return spare.sent("GTC").length;
  }).toBeGreaterThan(0);
});

test("a malformed command is logged as our bug, and the feed goes on", async () => {
  const { cedro, server, settled } = await startOnCedro();
  const logged = vi.spyOn(server.services.log, "error");
  await settled();
  cedro.send(
    "E:1:XYZ",
    "E:4:SQT",
    "E:5:SQT",
    "E:10",
    "E:13:SUID INVALID FORMAT",
    "E:14:REQUEST ID TOO LARGE",
  );
  await settled();
  expect(logged.mock.calls.map(([{ code }]) => code)).toEqual(["1", "4", "5", "10", "13", "14"]);
  expect(cedro.connectionCount).toBe(1);
});

test("a refused symbol is reported to its screen, and is not asked for again", async () => {
  const { cedro, watch, settled } = await startOnCedro();
  const cases = [
    ["AAAA3", "E:2:SQT:AAAA3", "unknown_symbol"],
    ["BBBB3", "E:3:SQT:BBBB3:x", "not_permitted"],
    ["CCCC3", "E:19:No permission in quote:CCCC3", "not_permitted"],
    ["DDDD3", "E:18:SQT:50", "too_many_symbols"],
    ["EEEE3", "T:EEEE3:110000:2:10:96:D!", "not_permitted"],
    ["DI1F31", "T:DI1F31:110000:2:14.12:112:0.005!", "unsupported_symbol"],
  ];
  for (const [symbol, reply, refusal] of cases) {
    cedro.list(symbol, 10, 11);
    cedro.replies[`SQT ${symbol}`] = [reply];
    await (await watch(symbol)).latest("quote").toMatchObject({ last: null, bid: null, refusal });
  }
  cedro.drop();
  await settled();
  expect(cases.map(([symbol]) => cedro.sent(`SQT ${symbol}`).length)).toEqual(cases.map(() => 1));
});

test("services that the contract lacks are given up, disclosed, and cost nothing else", async () => {
  const { cedro, market, user, watch, settled } = await startOnCedro((cedro) => {
    cedro.replies = { SAB: ["E:17:SAB"], GCH: ["E:17:GCH"], "NEM A": ["E:3:NEM"] };
  });
  const stream = await watch("PETR4");
  await stream.latest("book").toMatchObject({ bids: [[37.5, 0, 0]] });
  expect(market.source).toMatchObject({ book: "top", aggressor: "reported" });
  expect((await user.get("/candles?symbol=PETR4&timeframe=D")).body).toEqual([]);
  cedro.commands.length = 0;
  cedro.drop();
  await settled();
  await user.get("/candles?symbol=VALE3&timeframe=D");
  expect(cedro.commands.filter((command) => /^(SAB|GCH|NEM)/.test(command))).toEqual([]);
});

test.each(["6", "7", "8", "9"])("error %s stops the feed and alerts the operator", async (code) => {
  const rig = await startOnCedro();
  const logged = vi.spyOn(rig.server.services.log, "error");
  await rig.settled();
  rig.cedro.send(`E:${code}`);
  await until(() => logged.mock.calls[0]?.[0]).toContain("The Cedro feed has stopped");
  await outwaitBackoff(rig);
  expect([rig.cedro.connectionCount, rig.market.isStale()]).toEqual([1, true]);
});

test.each(["E:11:Server unavailable", "E:15:DATABASE ERROR"])("%s is retried ever later", async (error) => {
  const { cedro, server, clock, settled } = await startOnCedro();
  const logged = vi.spyOn(server.services.log, "warn");
  await until(() => cedro.sent("MQC")).toHaveLength(4);
  await settled();
  cedro.greeting = `${error}\r\n`;
  cedro.send(error);
  await until(() => {
    clock.offsetMs += 100;
    return logged.mock.calls.slice(0, 3).map(([{ retryInMs }]) => retryInMs);
  }).toEqual([250, 500, 1000]);
  cedro.greeting = undefined;
  clock.offsetMs += 5 * SECOND_MS;
  await settled();
});

test("a failed look-up of history leaves live prices alone", async () => {
  const { cedro, user, settled } = await startOnCedro((cedro) => {
    cedro.replies.GCH = ["E:15:DATABASE ERROR"];
  });
  await settled();
  expect(await user.get("/candles?symbol=PETR4&timeframe=1m")).toEqual({ status: 200, body: [] });
  await settled();
  expect([cedro.connectionCount, cedro.sent("GCH").length]).toEqual([1, 2]);
});

test("a move is followed only to a listed host", async () => {
  const spare = await startCedro();
  onTestFinished(spare.stop);
  const { cedro, settled } = await startOnCedro(undefined, { PREGAO_CEDRO_HOSTS: `localhost:${spare.port}` });
  await settled();
  cedro.send("E:12:127.0.0.2");
  await until(() => cedro.connectionCount).toBe(2);
  await settled();
  cedro.send("E:12:localhost");
  await until(() => spare.sent("GTC").length).toBeGreaterThan(0);
});
