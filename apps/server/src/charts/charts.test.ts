import { MAX_CHART_TEMPLATES } from "@pregao/protocol";
import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestServer, type TestServer } from "../testing/server";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const setup = {
  timeframe: "15m",
  chartType: "renko",
  showVolumeProfile: true,
  indicators: [{ code: "rsi", params: { period: 9 } }],
};
const drawing = { tool: "text", text: "'; --", points: [{ t: "2027-01-06T13:00:00.000Z", p: 37.52 }] };
const layout = { ...setup, renkoBrick: 0.05, drawings: [drawing] };

test("a layout is kept per user and symbol, replaced whole, and survives a restart", async () => {
  const [owner, stranger] = [await server.addUser(), await server.addUser()];
  const { id } = (await owner.put("/chart-layouts/PETR4", { ...layout, timeframe: "D" })).body;
  await owner.put("/chart-layouts/petr4", layout);
  await stranger.delete("/chart-layouts/PETR4");
  await server.restart();
  expect((await owner.get("/chart-layouts/PETR4")).body).toEqual({
    id,
    userId: owner.id,
    symbol: "PETR4",
    ...layout,
  });
  expect((await owner.get("/chart-layouts/VALE3")).body).toBeNull();
  expect((await stranger.get("/chart-layouts/PETR4")).body).toBeNull();
  const held = server.services.personalData.find(({ name }) => name === "chartLayouts");
  expect(await held.export(owner.id)).toEqual([{ symbol: "PETR4", ...layout }]);
});

test.each([
  { renkoBrick: 0 },
  { drawings: Array(301).fill(drawing) },
  { drawings: [{ ...drawing, points: [] }] },
])("a layout past a limit is refused (%#)", async (fault) => {
  expect((await (await server.addUser()).put("/chart-layouts/PETR4", { ...layout, ...fault })).status).toBe(
    422,
  );
});

test("templates are replaced by name, limited in number, and only their owner's to delete", async () => {
  const [owner, stranger] = [await server.addUser(), await server.addUser()];
  const add = async (name) => (await owner.post("/chart-templates", { ...setup, name })).body;
  await add("T0");
  const together = await Promise.all(
    Array.from({ length: MAX_CHART_TEMPLATES }, (_, at) => add(`t${at + 1}`)),
  );
  expect(together.flatMap(({ code }) => code ?? [])).toEqual(["too_many_templates"]);
  const { body: saved } = await owner.post("/chart-templates", { ...setup, name: "T0", timeframe: "W" });
  expect((await stranger.delete(`/chart-templates/${saved.id}`)).status).toBe(404);
  expect((await owner.get("/chart-templates")).body[0]).toEqual({
    ...setup,
    id: saved.id,
    name: "T0",
    timeframe: "W",
  });
  await owner.delete(`/chart-templates/${saved.id}`);
  expect((await owner.get("/chart-templates")).body).toHaveLength(MAX_CHART_TEMPLATES - 1);
});
