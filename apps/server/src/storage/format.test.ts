import { MINUTE_MS } from "@pregao/core";
import { describe, expect, onTestFinished, test } from "vitest";
import { httpClient } from "../testing/http";
import { startTestServer } from "../testing/server";
import { asTrader } from "../trading/testing/trader";
import { STORAGE_FORMAT } from "./format";
import { SAMPLE_MS, sampleFormats, scratchFolder, survey, unpackSample } from "./testing/sample";
import { writeSample } from "./testing/write-sample";

const serve = (dataDir: string) =>
  startTestServer({ dataDir, database: undefined, clock: { nowMs: () => SAMPLE_MS + MINUTE_MS } });

test("the present format's sample has today's tables, and something in each", async () => {
  if (import.meta.env.MODE === "write-sample") await writeSample();
  const fresh = await scratchFolder();
  await (await serve(fresh)).stop();
  const sample = survey((await unpackSample(STORAGE_FORMAT)).dataDir);

  const definitions = (parts) => parts.map(({ sql }) => sql);
  expect(definitions(sample), "see STORAGE_FORMAT").toEqual(definitions(survey(fresh)));
  const empty = sample.filter(({ rows }) => rows === 0).map(({ name }) => name);
  expect(empty, "tables that writeSample must also fill").toEqual([]);
});

describe.each(sampleFormats())("a data folder written in format %i", (format) => {
  async function signedIn() {
    const { dataDir, signIn, answers } = await unpackSample(format);
    const written = survey(dataDir);
    const server = await serve(dataDir);
    onTestFinished(() => server.stop());
    const opened = survey(dataDir);
    const { token } = (await server.anonymous.post("/auth/sign-in", signIn)).body;
    return { server, answers, written, opened, trader: asTrader(httpClient(() => server.url, token)) };
  }

  test("keeps its rows, and gives the answers that it gave then", async () => {
    const { trader, answers, written, opened } = await signedIn();
    const shrunk = written.filter(({ name, rows }) => opened.find((part) => part.name === name)?.rows < rows);
    expect(shrunk).toEqual([]);
    for (const [path, answer] of Object.entries(answers)) {
      expect((await trader.get(path)).body, path).toMatchObject(answer);
    }
  });

  test("still knows its orders by their ids, and its stop still closes its position", async () => {
    const { server, trader } = await signedIn();
    const before = await trader.orders();
    const again = await trader.buy(100, "VALE3", 68, { validity: "gtc", clientId: "resting" });
    expect(before).toContainEqual(again);

    expect(await trader.position("VALE3")).toMatchObject({ qty: 100, avgPrice: 70.01 });
    server.bridge.pin("VALE3", 69.8, 69.81);
    server.bridge.trade("VALE3", 69.8);
    await expect.poll(() => trader.position("VALE3")).toMatchObject({ qty: 0, realizedDayPnl: -23 });
  });
});
