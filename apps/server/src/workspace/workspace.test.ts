import { defaultSettings, MAX_WATCHLISTS } from "@pregao/protocol";
import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestServer, type TestServer } from "../testing/server";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test("a user starts with one empty watchlist, adds more, and finds them after a restart", async () => {
  const user = await server.addUser();
  const [first, ...others] = (await user.get("/watchlists")).body;
  expect([first.symbols, others]).toEqual([[], []]);
  await user.patch(`/watchlists/${first.id}`, { symbols: ["vale3", "PETR4", "VALE3"] });
  const { body: second } = await user.post("/watchlists", { name: "'; drop table users; --" });

  await server.restart();
  expect((await user.get("/watchlists")).body).toEqual([{ ...first, symbols: ["VALE3", "PETR4"] }, second]);
  expect((await user.delete(`/watchlists/${first.id}`)).status).toBe(200);
  expect((await user.delete(`/watchlists/${second.id}`)).body.code).toBe("last_watchlist");
});

test("another user's watchlist does not exist", async () => {
  const [owner, stranger] = [await server.addUser(), await server.addUser()];
  const { body: list } = await owner.post("/watchlists", { name: "Bancos", symbols: ["ITUB4"] });
  expect((await stranger.patch(`/watchlists/${list.id}`, { symbols: [] })).status).toBe(404);
  expect((await stranger.delete(`/watchlists/${list.id}`)).status).toBe(404);
  expect((await owner.get("/watchlists")).body).toContainEqual(list);
});

test("without a licence, watchlists are read-only", async () => {
  const user = await server.addUser({ licenceUntilMs: null });
  const [list] = (await user.get("/watchlists")).body;
  expect((await user.patch(`/watchlists/${list.id}`, { symbols: ["PETR4"] })).body.code).toBe(
    "licence_required",
  );
});

test("a change to settings keeps the rest", async () => {
  const user = await server.addUser();
  await Promise.all([
    user.patch("/settings", { defaultQty: { miniIndex: 3 } }),
    user.patch("/settings", { oneTap: { real: true }, language: "en" }),
  ]);
  expect((await user.get("/settings")).body).toEqual({
    ...defaultSettings,
    defaultQty: { ...defaultSettings.defaultQty, miniIndex: 3 },
    oneTap: { real: true, sim: true },
    language: "en",
  });
});

test("calls that arrive together make one first watchlist, keep to the limit and leave the last", async () => {
  const user = await server.addUser();
  const together = (count, call) => Promise.all(Array.from({ length: count }, (_, at) => call(at)));
  const lists = async () => (await user.get("/watchlists")).body;
  await together(10, lists);
  expect(await lists()).toHaveLength(1);
  await together(30, () => user.post("/watchlists", { name: "More" }));
  const all = await lists();
  expect(all).toHaveLength(MAX_WATCHLISTS);
  await together(all.length, (at) => user.delete(`/watchlists/${all[at].id}`));
  expect(all).toEqual(expect.arrayContaining(await lists()));
});
