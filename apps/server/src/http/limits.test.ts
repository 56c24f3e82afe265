import { once } from "node:events";
import { writeFile } from "node:fs/promises";
import { request } from "node:http";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import {
  CHART_TYPES,
  CLOSE_CODES,
  MAX_CHART_INDICATORS,
  MAX_DRAWING_TEXT,
  MAX_DRAWINGS,
} from "@pregao/protocol";
import { afterAll, afterEach, beforeAll, expect, test } from "vitest";
import { runCli } from "../testing/cli";
import { startServerProcess } from "../testing/server-process";
import { asTrader } from "../trading/testing/trader";
import { zipOf } from "./testing/zip";

// One server takes all of this on a small heap, so a refusal that hoards memory ends the process.
const MEMORY_CAP = { NODE_OPTIONS: "--max-old-space-size=128" };
const MB = 1024 * 1024;

let server: Awaited<ReturnType<typeof startServerProcess>>;
beforeAll(async () => {
  server = await startServerProcess([], MEMORY_CAP);
});
afterEach(async () => expect((await server.user.get("/positions?mode=sim")).status).toBe(200));
afterAll(() => server.stop());

/** Sends `text`, and leaves the request unfinished if `headers` promise more. */
async function send(method: string, path: string, text: string, headers = {}) {
  const authorization = `Bearer ${server.user.token}`;
  const sending = request(`${server.url}/api${path}`, {
    method,
    headers: { authorization, "content-type": "application/json", ...headers },
  }).on("error", () => {});
  if (Object.keys(headers).length > 0) sending.write(text);
  else sending.end(text);
  const [response] = await once(sending, "response");
  const { code } = await json(response).finally(() => response.statusCode === 413 && sending.destroy());
  return [response.statusCode, code];
}

const saveLayout = (layout: string, headers?) => send("PUT", "/chart-layouts/PETR4", layout, headers);

test("a body over 1 MB is refused before it has arrived", async () => {
  const refusal = [413, "payload_too_large"];
  expect(await saveLayout("[", { "content-length": 1000 * MB })).toEqual(refusal);
  expect(await saveLayout(" ".repeat(MB + 1), { "transfer-encoding": "chunked" })).toEqual(refusal);
});

test.each([
  ["17 levels", `${"[".repeat(17)}${"]".repeat(17)}`],
  ["500,000 levels", `${"[".repeat(500_000)}${"]".repeat(500_000)}`],
  ["300,000 wrong drawings", JSON.stringify({ drawings: Array(300_000).fill({}) })],
])("bodies of %s are refused before any schema reads them", async (_name, body) => {
  const answers = await Promise.all(Array.from({ length: 5 }, () => saveLayout(body)));
  expect(answers).toEqual(Array(5).fill([422, "body_too_complex"]));
});

test("the fullest layout is saved, and one more drawing is refused", async () => {
  const points = Array(3).fill({ t: "2027-01-06T13:00:00.000Z", p: 37.52 });
  // Brackets and commas inside a text count for nothing.
  const text = 'é\\"[{,'.repeat(MAX_DRAWING_TEXT / 6);
  const drawing = { tool: "channel", points, color: "#FFFFFF", width: 2, dashed: true, locked: true, text };
  const fields = (value) => Object.fromEntries(Array.from({ length: 32 }, (_, at) => [`key${at}`, value]));
  const indicators = Array(MAX_CHART_INDICATORS).fill({
    code: "sma",
    params: fields(1),
    colors: fields("#FFFFFF"),
  });
  const setup = { timeframe: "1m", chartType: CHART_TYPES[0], showVolumeProfile: true, indicators };
  const withDrawings = (count) =>
    saveLayout(JSON.stringify({ ...setup, drawings: Array(count).fill(drawing) }));
  expect(await withDrawings(MAX_DRAWINGS)).toEqual([200, undefined]);
  expect(await withDrawings(MAX_DRAWINGS + 1)).toEqual([422, "invalid_request"]);
});

test.each([
  ["a frame over 8 KB", 1009, ({ ws }) => ws.send("x".repeat(8 * 1024 + 1))],
  [
    "a message that never ends",
    1009,
    ({ ws }) => [1, 2, 3].map(() => ws.send("x".repeat(4000), { fin: false })),
  ],
  [
    "a run of wrong messages",
    CLOSE_CODES.overLimit,
    ({ send }) => Array.from({ length: 60 }, () => send({ t: "sub", ch: Array(3000).fill(1) })),
  ],
])("%s closes the stream", async (_name, code, misbehave) => {
  const stream = await server.user.stream();
  misbehave(stream);
  expect(await stream.closed).toBe(code);
});

test("over 2,000 messages a second close the stream", async () => {
  const stream = await server.user.stream();
  await expect
    .poll(() => {
      for (let count = 0; count < 4100; count++) stream.send({ t: "unsub", s: "PETR4" });
      return stream.ws.readyState;
    })
    .not.toBe(stream.ws.OPEN);
  expect(await stream.closed).toBe(CLOSE_CODES.overLimit);
});

test("a user gets 8 streams of 1,000 channels, and no more of either", async () => {
  const streams = await Promise.all(Array.from({ length: 8 }, () => server.user.stream()));
  for (const [number, stream] of streams.entries()) {
    for (let at = 0; at < 251; at++)
      stream.send({ t: "sub", s: `S${number}X${at}`, ch: ["quote", "book", "trade", "bars:1m"] });
  }
  for (const stream of streams) {
    await expect
      .poll(() => stream.ofType("error"))
      .toMatchObject(Array(4).fill({ code: "too_many_subscriptions" }));
  }
  expect(await (await server.user.stream()).closed).toBe(CLOSE_CODES.overLimit);
  for (const stream of streams) stream.ws.close();
});

test("a flood of orders meets the rate limit, and the way out stays open", { timeout: 180_000 }, async () => {
  const trader = asTrader(server.user);
  await trader.buy(100, "PETR4");
  const order = {
    mode: "sim",
    symbol: "PETR4",
    side: "buy",
    type: "limit",
    qty: 100,
    price: 37,
    validity: "day",
  };
  let sentCount = 0;
  let isLimited = false;
  async function flood() {
    while (!isLimited && sentCount < 50_000) {
      const [status] = await send(
        "POST",
        "/orders",
        JSON.stringify({ ...order, clientId: `flood-${sentCount++}` }),
      );
      isLimited ||= status === 429;
    }
  }
  await Promise.all(Array.from({ length: 100 }, flood));
  expect({ isLimited, isBurstAllowed: sentCount >= 5000 }).toEqual({ isLimited: true, isBurstAllowed: true });
  await trader.flatten("PETR4");
  await expect.poll(() => trader.position("PETR4")).toMatchObject({ qty: 0 });
});

test.each([
  [
    "says it holds 9 GB",
    () => zipOf(Buffer.from("x"), { entryCount: 3, statedBytes: 3072 * MB }),
    /more than 8 GB/,
  ],
  ["holds more than it says", () => zipOf(Buffer.alloc(MB, "\n"), { statedBytes: 100 }), /too many bytes/],
  ["holds one endless line", () => zipOf(Buffer.alloc(150 * MB, "x")), /line is over 64 KB/],
])("a zip that %s is refused", async (_name, make, reason) => {
  const file = join(server.data, "bomb.zip");
  await writeFile(file, make());
  const { code, stderr } = await runCli(["import", file, "--data", server.data], { env: MEMORY_CAP });
  expect({ code, stderr }).toEqual({ code: 1, stderr: expect.stringMatching(reason) });
});
