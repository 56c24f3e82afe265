import { button, expect, readyToTrade, tab, test } from "./support";

test("prices need no Skia, a still ladder asks for no frames, and charts share one context", async ({
  page,
  server,
  open,
  user,
}) => {
  await page.addInitScript(() => {
    const request = requestAnimationFrame;
    window.frameRequests = 0;
    window.requestAnimationFrame = (paint) => {
      window.frameRequests++;
      return request(paint);
    };
    window.requestsInTenFrames = async () => {
      const before = window.frameRequests;
      for (let frame = 0; frame < 10; frame++) await new Promise(request);
      return window.frameRequests - before;
    };
  });
  const fetched: string[] = [];
  page.on("request", (request) => fetched.push(request.url()));
  server.bridge.pin("PETR4", 37.51, 37.52);
  const [list] = (await user.get("/watchlists")).body;
  await user.patch(`/watchlists/${list.id}`, { symbols: ["PETR4"] });

  // The watchlist stays mounted behind the ladder.
  await open("/instrument/PETR4?tab=dom");
  await readyToTrade(page);
  await expect(page.getByTestId("watchlist-PETR4")).toBeAttached();
  await expect.poll(() => page.evaluate(() => window.requestsInTenFrames())).toBe(0);
  expect(fetched.filter((url) => /wasm|Skia|loaded-chart/.test(url))).toEqual([]);
  const script = await (await page.request.get(fetched.find((url) => url.includes("/entry-")))).text();
  expect(script.slice(0, 40)).toContain("allFunctionsCalledOnLoad");
  expect(script.includes("Ongeldige invoer"), "Zod's translations are bundled").toBe(false);

  await tab(page, "Gráfico").tap();
  const first = await page.locator("canvas").elementHandle();
  await tab(page, "DOM").tap();
  await first.waitForElementState("hidden");
  await tab(page, "Gráfico").tap();
  await expect.poll(() => first.evaluate((canvas) => canvas.isConnected)).toBe(true);

  const candleFetches = () => fetched.filter((url) => /candles.*limit=600/.test(url)).length;
  await expect.poll(candleFetches).toBe(2);
  await button(page, /^Tipo de gráfico/).tap();
  await page.getByRole("radio", { name: "Linha" }).tap();
  await expect(button(page, "Tipo de gráfico, Linha")).toBeVisible();
  expect(candleFetches(), "another type of chart reuses the bars").toBe(2);
});
