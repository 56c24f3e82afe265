import type { Page } from "@playwright/test";
import { brasilia, MINUTE_MS } from "@pregao/core";
import { button, countCommits, expect, ordersOf, place, readyToTrade, sheetButton, test } from "./support";

const TIME_AXIS_HEIGHT = 22;
const NO_LAYOUT = {
  timeframe: "1m",
  chartType: "candle",
  showVolumeProfile: false,
  indicators: [],
  drawings: [],
};

const described = (page: Page) => page.getByRole("img", { name: /^Gráfico de/ });
const layoutOf = async (user) => (await user.get("/chart-layouts/PETR4")).body;
const picture = async (page: Page) => (await page.getByTestId("chart").screenshot()).toString("base64");

/** What the chart tells a screen reader is in view, and from that where a price is. */
async function view(page: Page) {
  const label = await described(page).getAttribute("aria-label");
  const [, from, to, ...prices] = label.match(/, de (.+) a (.+), preços de (\S+) a ([\d,.]*\d)/);
  const [low, high] = prices.map((text) => Number(text.replace(".", "").replace(",", ".")));
  const box = await described(page).boundingBox();
  const at = (price: number, x = 200) => ({
    x,
    y: box.y + ((high - price) / (high - low)) * (box.height - TIME_AXIS_HEIGHT),
  });
  return { from, to, low, high, box, at };
}

async function showFootprints(page: Page) {
  await expect(described(page)).toBeVisible();
  await button(page, /^Tipo de gráfico/).tap();
  await page.getByRole("switch", { name: "Footprint" }).tap();
  await expect(described(page)).toHaveAccessibleName(/Footprint/);
}

async function takenIn(page: Page) {
  const label = (await described(page).getAttribute("aria-label")).replaceAll(".", "");
  const [bought, sold] = label
    .match(/Footprint: (\d+)\D+(\d+)/)
    .slice(1)
    .map(Number);
  return { bought, sold };
}

test.describe("on a pinned market", () => {
  test.beforeEach(async ({ server, user }) => {
    const nowMs = server.bridge.timeMs;
    for (let minute = 200; minute >= 0; minute--) {
      server.bridge.timeMs = nowMs - minute * MINUTE_MS;
      const middle = 37.5 + Math.round(Math.sin(minute / 5) * 12) / 100;
      for (const offset of [0, -0.02, 0.03, 0.02])
        server.bridge.trade("PETR4", Number((middle + offset).toFixed(2)));
    }
    server.bridge.pin("PETR4", 37.51, 37.52);
    await server.feedRead();
    await user.put("/chart-layouts/PETR4", NO_LAYOUT);
  });

  test("Acceptance check 8: Chart modify", async ({ page, open, touch, user }) => {
    await place(user, { type: "limit", price: 37.42 });
    await open("/instrument/PETR4");
    await readyToTrade(page);
    const { at } = await view(page);
    await touch.drag(at(37.42), at(37.45));
    await expect.poll(() => ordersOf(user)).toMatchObject([{ price: 37.45, status: "open" }]);

    // A move that is turned down leaves the line, and its cross, where the order still is.
    await touch.drag(at(37.45), at(37.6));
    await sheetButton(page, "Voltar").tap();
    await expect(async () => {
      await touch.tap(at(37.45, 100));
      await expect
        .poll(() => ordersOf(user), { timeout: 1000 })
        .toMatchObject([{ price: 37.45, status: "cancelled" }]);
    }).toPass();
  });

  test("a long press on a full contract's chart orders the mini that it is traded via", async ({
    page,
    open,
    touch,
    server,
    user,
  }) => {
    server.bridge.pin("INDG27", 186_400, 186_450);
    server.bridge.pin("WING27", 186_420, 186_425);
    for (const price of [186_300, 186_500, 186_450]) server.bridge.trade("INDG27", price, 5);
    await open("/instrument/INDG27");
    await page.getByRole("switch", { name: "Operar via WING27" }).tap();
    await readyToTrade(page);
    await touch.longPress({ x: 200, y: (await view(page)).box.y + 200 });
    await page.getByLabel("Preço", { exact: true }).fill("186.350");
    await page.getByRole("button", { name: /^Comprar limit/ }).tap();
    await expect.poll(() => ordersOf(user)).toMatchObject([{ symbol: "WING27", qty: 1, price: 186_350 }]);
  });

  test("an entry takes a bracket from the order sheet, and its exits are dragged", async ({
    page,
    open,
    touch,
    user,
    server,
  }) => {
    await open("/instrument/PETR4");
    await readyToTrade(page);
    await touch.longPress((await view(page)).at(37.5));
    await page.getByLabel("Preço", { exact: true }).fill("37,50");
    await button(page, /^Alvo e stop/).tap();
    await page.getByLabel("Alvo", { exact: true }).fill("8");
    await sheetButton(page, "Pronto").tap();
    await expect(page.getByRole("dialog")).toContainText("Alvo +R$ 8,00 · Risco −R$ 10,00");
    await button(page, "Comprar limite 37,50").tap();
    await expect.poll(() => ordersOf(user)).toHaveLength(1);
    server.bridge.trade("PETR4", 37.49);
    const exitOf = (role: string) => async () => (await ordersOf(user)).find((order) => order.role === role);
    await expect.poll(exitOf("target")).toMatchObject({ price: 37.58 });
    await expect(page.getByTestId("toast")).toContainText("Executada");

    const { at } = await view(page);
    await touch.drag(at(37.4), at(37.44));
    await expect.poll(exitOf("stop")).toMatchObject({ stopPrice: 37.44, status: "open" });
    await touch.drag(at(37.58), at(37.62));
    await expect.poll(exitOf("target")).toMatchObject({ price: 37.62, status: "open" });
  });

  test("an alert is set, moved and removed on the chart", async ({ page, open, touch, user }) => {
    const alerts = async () => (await user.get("/alerts")).body.map(({ condition }) => condition);
    await open("/instrument/PETR4");
    const { at } = await view(page);
    await touch.longPress(at(37.6));
    await page.getByLabel("Preço", { exact: true }).fill("37,60");
    const listed = page.waitForResponse(
      (response) => response.url().endsWith("/alerts") && response.request().method() === "GET",
    );
    await button(page, "Avisar neste preço").tap();
    await listed;
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await touch.drag(at(37.6), at(37.45));
    await expect.poll(alerts).toEqual([{ kind: "below", symbol: "PETR4", price: 37.45 }]);
    await expect(async () => {
      await touch.tap(at(37.45, 62));
      await expect.poll(alerts, { timeout: 1000 }).toEqual([]);
    }).toPass();
  });

  test("footprints count trades that the phone never received, and stay live", async ({
    page,
    open,
    server,
  }) => {
    for (let count = 0; count < 3000; count++) server.bridge.trade("PETR4", 37.51, 100, { agg: "sell" });
    await server.feedRead();
    await open("/instrument/PETR4");
    await showFootprints(page);
    await expect.poll(() => takenIn(page)).toMatchObject({ sold: 300_000 });
    const { bought } = await takenIn(page);
    server.bridge.trade("PETR4", 37.52, 700, { agg: "buy" });
    await expect.poll(() => takenIn(page)).toEqual({ bought: bought + 700, sold: 300_000 });
  });

  test("a broker's balance comes from the server's trades, for the broker chosen", async ({
    page,
    open,
    server,
    user,
  }) => {
    server.bridge.trade("PETR4", 37.5, 900, { bb: "85", sb: "3" });
    await server.feedRead();
    await user.put("/chart-layouts/PETR4", {
      ...NO_LAYOUT,
      indicators: [{ code: "brokerbalance", params: {} }],
    });
    await open("/instrument/PETR4");
    await button(page, "Indicadores").tap();
    await button(page, "Editar Saldo Corretora").tap();
    const answer = page.waitForResponse(/broker-flow.*broker=85/);
    await button(page, /^Corretora/).tap();
    await sheetButton(page, "BTG").tap();
    expect((await (await answer).json()).at(-1)).toMatchObject({
      buyQty: 900,
      sellQty: 0,
      buyTurnover: 33_750,
    });
    await expect.poll(() => layoutOf(user)).toMatchObject({ indicators: [{ broker: 85 }] });
  });

  test("a long press offers the orders that suit its price", async ({ page, open, touch, user }) => {
    await open("/instrument/PETR4");
    await readyToTrade(page);
    await touch.longPress((await view(page)).at(37.6));
    await expect(page.getByLabel("Preço", { exact: true })).toHaveValue(/^37,(59|60|61)$/);
    await page.getByLabel("Preço", { exact: true }).fill("37,60");
    await expect(button(page, "Vender stop")).toBeDisabled();
    await page.getByRole("radio", { name: "Até cancelar" }).tap();
    await button(page, "Comprar stop limite 37,70").tap();
    await expect
      .poll(() => ordersOf(user))
      .toMatchObject([{ side: "buy", stopPrice: 37.6, price: 37.7, validity: "gtc", status: "open" }]);
  });

  test("pans, returns to now, pinches, scales prices and shows a crosshair", async ({
    page,
    open,
    touch,
  }) => {
    await open("/instrument/PETR4");
    const first = await view(page);
    const { at, box } = first;
    const viewed = () => expect.poll(() => view(page));
    await touch.swipe(at(37.5, 60), { dx: 200 });
    await viewed().not.toMatchObject({ to: first.to });
    await touch.tap({ x: 314, y: box.y + box.height - 48 });
    await viewed().toMatchObject({ from: first.from, to: first.to });

    await touch.swipe(at(37.5, 365), { dy: 120 });
    await expect.poll(async () => (await view(page)).low).toBeLessThan(first.low - 0.1);
    await touch.tap(at(37.5, 365));
    await viewed().toMatchObject({ low: first.low });

    await touch.down(at(37.5, 60), at(37.5, 320));
    await touch.moveTo(at(37.5, 200), at(37.5, 300));
    await touch.up();
    await expect.poll(async () => (await view(page)).from < first.from).toBe(true);

    const legend = () => page.screenshot({ clip: { x: 0, y: box.y, width: 300, height: 20 } }).then(String);
    const blank = await legend();
    await touch.tap(at(37.5));
    await expect.poll(legend).not.toBe(blank);
    const read = await legend();
    await touch.swipe(at(37.5), { dx: -40 });
    await expect.poll(legend).not.toBe(read);
  });

  test("the chart comes back after the browser takes its canvas away", async ({ page, open }) => {
    await open("/instrument/PETR4");
    const { box } = await view(page);
    const bars = () => page.screenshot({ clip: { x: 0, y: box.y, width: 320, height: 300 } }).then(String);
    const before = await bars();
    const canvas = await page.locator("canvas").elementHandle();
    await canvas.evaluate((lost) =>
      lost.getContext("webgl2").getExtension("WEBGL_lose_context").loseContext(),
    );
    await canvas.waitForElementState("hidden");
    await expect.poll(async () => (await bars()) === before).toBe(true);
  });

  test("neither ticks nor a gesture's frames render React", async ({ page, open, touch, server }) => {
    const commits = await countCommits(page);
    await open("/instrument/PETR4");
    await readyToTrade(page);
    const { at } = await view(page);
    await touch.down(at(37.5, 60));
    await touch.moveTo(at(37.5, 80));
    const [before, pictureBefore] = [await commits(), await picture(page)];
    for (const x of [120, 60, 70]) {
      // At one price, so that the header's own figure stays as it is.
      for (let trade = 0; trade < 20; trade++) server.bridge.trade("PETR4", 37.52, 5000);
      await touch.moveTo(at(37.5, x));
    }
    expect(await picture(page)).not.toBe(pictureBefore);
    expect((await commits()) - before).toBe(0);
  });

  test("draws with each tool, then moves, styles, locks, deletes and undoes", async ({
    page,
    open,
    touch,
    user,
  }) => {
    await open("/instrument/PETR4");
    const { at } = await view(page);
    // Chromium spends the tap after a fling on stopping it, so the finger rests before it lifts.
    async function slide(from, to) {
      await touch.down(from);
      await touch.moveTo(to);
      await touch.moveTo(to);
      await touch.up();
    }
    const drawings = async () => (await layoutOf(user)).drawings;
    const tools = {
      Tendência: "trend",
      Raio: "ray",
      Horizontal: "horizontal",
      Canal: "channel",
      Fibonacci: "fibonacci",
      Retângulo: "rectangle",
      Régua: "ruler",
      Texto: "text",
    };
    for (const [name, tool] of Object.entries(tools)) {
      await button(page, "Desenhar").tap();
      await sheetButton(page, name).tap();
      await expect(button(page, "Parar de desenhar")).toBeVisible();
      if (tool === "horizontal" || tool === "text") await touch.tap(at(37.68, 60));
      else if (tool === "trend") await slide(at(37.45, 100), at(37.58, 240));
      else for (const point of [at(37.45, 100), at(37.58, 240)]) await touch.tap(point);
      if (tool === "channel") await touch.tap(at(37.4, 170));
      if (tool === "text") {
        await page.getByLabel("Anotação").fill("Topo");
        await page.getByRole("radio", { name: "Roxo" }).tap();
        await sheetButton(page, "Concluir").tap();
      } else await button(page, "Concluir").tap();
    }
    await expect.poll(drawings).toMatchObject([
      ...Object.values(tools)
        .slice(0, -1)
        .map((tool) => ({ tool })),
      { text: "Topo", color: "#A678F0" },
    ]);

    await slide(at(37.68, 60), at(37.33, 60));
    await expect.poll(async () => (await drawings())[7].points[0].p).toBeCloseTo(37.33, 1);
    await page.getByRole("switch", { name: "Travar" }).tap();
    await expect(button(page, "Apagar desenho")).toBeDisabled();
    await button(page, "Desfazer").tap();
    await button(page, "Apagar desenho").tap();
    await expect.poll(drawings).toHaveLength(7);
    await button(page, "Desfazer").tap();
    await expect.poll(drawings).toHaveLength(8);
  });

  test("each chart type looks its own, and the layout and a template reach another device", async ({
    page,
    open,
    user,
    browser,
    server,
  }) => {
    await open("/instrument/PETR4");
    const { box } = await view(page);
    const bars = () => page.screenshot({ clip: { x: 0, y: box.y, width: 320, height: 300 } }).then(String);
    const seen = [await bars()];
    for (const name of ["Heikin-Ashi", "Linha", "Renko", "Volume por preço"]) {
      await button(page, /^Tipo de gráfico/).tap();
      await page.getByRole(name.startsWith("Volume") ? "switch" : "radio", { name }).tap();
      if (name === "Renko") await page.getByLabel("Tamanho do tijolo").fill("0,03");
      if (name === "Renko" || name.startsWith("Volume")) await sheetButton(page, "Fechar").tap();
      await expect(page.getByRole("progressbar")).toHaveCount(0);
      await expect.poll(async () => seen.includes(await bars())).toBe(false);
      seen.push(await bars());
    }
    await button(page, "Indicadores").tap();
    await page.getByLabel("Buscar entre 111").fill("ifr");
    await button(page, /^Adicionar/)
      .first()
      .tap();
    await page
      .getByRole("switch", { name: /^Favorito/ })
      .first()
      .tap();
    await expect
      .poll(async () => (await user.get("/settings")).body.favouriteIndicators)
      .not.toContain("rsi");
    await button(page, "Editar IFR 14").tap();
    await page.getByRole("dialog").getByRole("textbox").first().fill("9");
    await sheetButton(page, "Concluir").tap();
    await button(page, "Modelos").tap();
    await expect(page.getByText("Salve este gráfico como modelo")).toBeVisible();
    await page.getByLabel("Nome do modelo").fill("Scalp");
    await sheetButton(page, "Salvar como modelo").tap();
    await expect(sheetButton(page, "Scalp")).toBeVisible();
    const setup = {
      chartType: "renko",
      showVolumeProfile: true,
      indicators: [{ code: "rsi", params: { period: 9 } }],
    };
    await expect.poll(() => layoutOf(user)).toMatchObject({ ...setup, renkoBrick: 0.03 });

    const other = await (await browser.newContext()).newPage();
    await other.addInitScript((token) => localStorage.setItem("token", token), user.token);
    await other.goto(`${server.url}/instrument/PETR4`);
    await expect(button(other, "Tipo de gráfico, Renko")).toBeVisible();
    await other.goto(`${server.url}/instrument/VALE3`);
    await button(other, "Modelos").tap();
    await sheetButton(other, "Scalp").tap();
    await expect.poll(async () => (await user.get("/chart-layouts/VALE3")).body).toMatchObject(setup);
    await other.context().close();
  });
});

test.describe("on the demo market", () => {
  test.use({ serverOptions: { feed: "demo" } });

  test("a replay's footprints are its own, and move with it", async ({ page, open }) => {
    await open("/");
    await button(page, "Treinar em um pregão passado").tap();
    await button(page, /^WIN/).first().tap();
    await showFootprints(page);
    const first = await takenIn(page);
    await expect.poll(() => takenIn(page)).not.toEqual(first);
  });

  test("older bars load as the chart is squeezed back in time", async ({ page, open, touch }) => {
    const firstPage = page.waitForResponse(/candles.*limit=600/);
    await open("/instrument/PETR4");
    const [oldest] = await (await firstPage).json();
    const { box } = await view(page);
    await expect(async () => {
      await touch.swipe({ x: 20, y: box.y + box.height - 10 }, { dx: 300 });
      const [day, month, year] = (await view(page)).from.split(/[/ ]/);
      expect(`${year}-${month}-${day}` < brasilia.date(oldest.t * 1000)).toBe(true);
    }).toPass();
  });
});
