import { setImmediate as nextTurn } from "node:timers/promises";
import fc from "fast-check";
import { expect, test } from "vitest";
import { startOnCedro, until } from "./testing/on-cedro";

const LINES = [
  "T:PETR4:110001:1:20250319:2:37.52:3:37.5:4:37.52:9:100:11:38:12:37:13:36:14:37:67:101:88:A!",
  "V:PETR4:A:11:00:01.450:37.52:3:72:100:10:0:A:0",
  "V:PETR4:A:110001450:37.52:3:72:100:20:2:V:RL",
  "V:PETR4:D:10",
  "V:PETR4:E",
  "V:PETR4:R",
  "Z:PETR4:A:0:A:37.500:1000:3:08040214",
  "Z:PETR4:U:0:V:37.520:3200:9:08040214",
  "Z:PETR4:D:1:A:0",
  "Z:PETR4:D:3",
  "H:PETR4:1:37.3:37.2:37.4:37.1:0:3:600:1:202503191059:0",
  "C:BOVESPA:PETZ3",
  "O:A:BOV:2:20250319:110000:1:14:Petrobras: alta",
  "O:N:5:BOV:2:Texto",
  "GTC:20250319110000",
  "E:16:5",
  "E:2:GCH:PETR4",
];
const ODD_FIELDS = [
  "",
  "-1",
  "0",
  "1e400",
  "1e9",
  "NaN",
  "0x10",
  "1.5",
  "9".repeat(30),
  "__proto__",
  "E",
  "\0",
];

const latin1 = fc.uint8Array({ maxLength: 40 }).map((bytes) => Buffer.from(bytes).toString("latin1"));
const garbledLine = fc
  .tuple(fc.constantFrom(...LINES), fc.nat(), fc.nat(2), fc.oneof(fc.constantFrom(...ODD_FIELDS), latin1))
  .map(([line, at, removed, field]) => {
    const fields = line.split(":");
    // An error's code stays, since another one may rightly stop the feed.
    const first = fields[0] === "E" ? 2 : 1;
    return fields.toSpliced(first + (at % fields.length), removed, field).join(":");
  });

test("trades read the same however the packets are cut", async () => {
  const { cedro, market, watch, settled } = await startOnCedro();
  await watch("PETR4");
  const ids = Array.from({ length: 300 }, (_, at) => at + 1);
  let text = ids.map((id) => `V:PETR4:A:110001:37.52:3:72:${id}:${id}:0:A:0\r\nSYN\n`).join("");
  // An answer to a ping would land in the middle of a line.
  cedro.isMute = true;
  for (const length of fc.sample(fc.integer({ min: 1, max: 60 }), 600)) {
    cedro.write(text.slice(0, length));
    text = text.slice(length);
    await nextTurn();
  }
  cedro.write(text);
  cedro.isMute = false;
  await settled();
  const trades = market.state("PETR4").recentTrades();
  expect(trades.map(({ qty }) => qty)).toEqual(ids);
  expect(market.feed.badLines.count).toBe(0);
});

test("garbled and oversized lines are skipped, and the server goes on", async () => {
  const { cedro, market, user, watch, settled } = await startOnCedro();
  const stream = await watch("PETR4", ["quote", "book", "trade", "bars:1m", "volumes", "brokers"]);
  cedro.send(...fc.sample(fc.oneof(garbledLine, garbledLine, fc.constantFrom(...LINES), latin1), 20_000));
  cedro.send(
    `T:PETR4:110001${":2:37".repeat(2_000_000)}!`,
    ":".repeat(200_000),
    `O:N:5:B:2:${"<a>".repeat(60_000)}`,
  );
  await settled();

  const state = market.state("PETR4");
  expect(market.feed.badLines.count).toBeGreaterThan(1000);
  const figures = [
    ...state.recentTrades().flatMap(({ aggressor, ...rest }) => Object.values(rest)),
    state.last,
  ];
  expect([...figures, ...state.book.bids.flat()].every(Number.isSafeInteger)).toBe(true);
  for (const path of ["/candles?symbol=PETR4&timeframe=1m", "/news", "/instruments?q=p"])
    expect((await user.get(path)).status).toBe(200);
  cedro.send("V:PETR4:A:110005:37.77:3:72:100:77777777:0:A:0");
  await stream.latest("trade").toMatchObject({ p: 37.77 });
  await until(() => market.tradingDay()).toBe("2025-03-19");
  expect(cedro.connectionCount).toBe(1);
});
