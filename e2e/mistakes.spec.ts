import type { Locator, Page } from "@playwright/test";
import { brasilia } from "@pregao/core";
import { button, centreOf, expect, ordersOf, place, readyToTrade, sheetButton, tab, test } from "./support";

/** Pausing at a later time would skip heartbeats, and the present has passed by the time it is asked for. */
async function stopTimers(page: Page) {
  const now = await page.evaluate(() => Date.now());
  await page.clock.setFixedTime(now);
  await page.clock.pauseAt(now);
  await page.clock.setSystemTime(now);
}

test.beforeEach(async ({ server }) => {
  server.bridge.pin("PETR4", 37.51, 37.52);
  await server.feedRead();
});

test("with one tap off a drag asks first, and so does cancelling a position's last stop", async ({
  page,
  open,
  user,
  touch,
}) => {
  await user.patch("/settings", { oneTap: { sim: false } });
  await place(user);
  await place(user, { side: "sell", type: "stop_limit", stopPrice: 37.48, price: 37.4 });
  await open("/instrument/PETR4?tab=dom");
  await readyToTrade(page);
  await expect(button(page, "Zerar")).toContainText("C 100");

  const marker = page.getByTestId("order-marker");
  await touch.swipe(marker, { dy: -36 });
  await expect(page.getByRole("dialog")).toContainText(/stop 37,49.*Antes: .*stop 37,48/);
  await sheetButton(page, "Alterar").tap();
  await touch.tap(button(page, /^Cancelar: Venda 100 PETR4 stop 37,49/));
  await expect(page.getByRole("dialog")).toContainText("Sua posição ficará sem stop");
  await sheetButton(page, "Cancelar o stop").tap();
  await expect(marker).toHaveCount(0);
});

test("a double tap on a confirmation does not reach the button under it", async ({
  page,
  open,
  user,
  touch,
}) => {
  await place(user, { type: "limit", price: 37.4 });
  await page.clock.install();
  await open("/instrument/PETR4?tab=dom");
  await readyToTrade(page);
  const cancelAll = await centreOf(button(page, "Cancelar todas de PETR4"));
  await button(page, "Comprar a 37,54").tap();
  await centreOf(sheetButton(page, "Comprar"));

  // The page's timers stand still, so the second tap is a bounce however slow the machine is.
  await stopTimers(page);
  await touch.tap(cancelAll);
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await touch.tap(cancelAll);
  await page.clock.resume();
  await expect(page.getByTestId("position-qty")).toHaveText("C 100");
  await button(page, /^Comprar Mkt/).tap();
  await expect(page.getByTestId("position-qty")).toHaveText("C 200");
  expect(await ordersOf(user)).toContainEqual(expect.objectContaining({ price: 37.4, status: "open" }));
});

test("a double tap asks about a cross, reverses or cancels only once", async ({
  page,
  open,
  user,
  touch,
}) => {
  await place(user);
  await page.clock.install();
  /** Taps again as soon as the first tap has had its effect, with the page's timers stopped. */
  async function doubleTap(target: Locator, effect: Locator) {
    const spot = await centreOf(target);
    await stopTimers(page);
    await touch.tap(spot);
    await expect(effect).toBeAttached();
    await page.clock.runFor(200);
    await touch.tap(spot);
    await page.clock.resume();
  }

  await open("/instrument/PETR4?tab=dom");
  await readyToTrade(page);
  await doubleTap(button(page, "Cross"), sheetButton(page, "Confirmar compra e venda"));
  await sheetButton(page, "Fechar").tap();
  await doubleTap(button(page, "Inverter"), page.getByTestId("toast"));
  await expect(page.getByTestId("position-qty")).toHaveText("V 100");

  await place(user, { type: "limit", price: 37.4 });
  await place(user, { type: "limit", price: 37.3 });
  await page.getByTestId("position-strip").tap();
  await doubleTap(button(page, "Cancelar: Compra 100 PETR4 a 37,30").last(), page.getByText("1 ordem"));
  await sheetButton(page, "Fechar").tap();
  expect((await ordersOf(user)).map(({ status }) => status)).toEqual([
    "cancelled",
    "open",
    "filled",
    "filled",
  ]);
});

test("a size and a half-typed order are kept, but a simulator's size never reaches Real", async ({
  page,
  open,
}) => {
  const qty = page.getByLabel("Quantidade", { exact: true });
  const price = page.getByLabel("Preço", { exact: true });
  await open("/instrument/PETR4?tab=tradepad");
  await price.fill("37,40");
  await qty.fill("5000");
  await tab(page, "DOM").tap();
  await tab(page, "Boleta").tap();
  await expect(price).toHaveValue("37,40");

  await button(page, "Voltar").tap();
  await button(page, "Adicionar PETR4").tap();
  await page.getByTestId("watchlist-PETR4").tap();
  await expect(qty).toHaveValue("5000");
  await page.getByRole("radio", { name: "Real" }).tap();
  await sheetButton(page, "Operar na conta real").tap();
  await expect(qty).toHaveValue("100");
});

test("an order placed to reduce a position has its exits if it ends up opening one", async ({
  page,
  open,
  user,
  server,
}) => {
  await user.patch("/settings", { activeBrackets: { share: { name: "", unit: "ticks", stop: 20 } } });
  await place(user);
  await open("/instrument/PETR4?tab=dom");
  await readyToTrade(page);
  await button(page, "Vender a 37,54").tap();
  await expect(button(page, "Cancelar: Venda 100 PETR4 a 37,54")).toBeVisible();
  await button(page, /^Vender Mkt/).tap();
  await expect(page.getByTestId("position-qty")).toHaveText("—");
  await expect(page.getByTestId("order-marker")).toHaveCount(1);

  server.bridge.trade("PETR4", 37.55);
  await expect
    .poll(() => ordersOf(user))
    .toContainEqual(expect.objectContaining({ role: "stop", side: "buy", qty: 100, stopPrice: 37.74 }));
});

test("a market order with no answer is told of until it is found", async ({ page, open }) => {
  await open("/instrument/PETR4?tab=dom");
  await readyToTrade(page);
  await page.route("**/api/orders*", (route) => route.abort());
  await button(page, /^Comprar Mkt/).tap();
  await expect(page.getByTestId("toast")).toContainText(/Compra 100 PETR4 a mercado.*não envie de novo/);
  await expect(page.getByTestId("connection-banner")).toHaveText("Ordem sem confirmação");
});

test("from the position strip, a change that would trade at once is warned of", async ({
  page,
  open,
  user,
}) => {
  await place(user, { type: "limit", price: 37.4 });
  await open("/instrument/PETR4?tab=tradepad");
  await page.getByRole("radio", { name: "Stop" }).tap();
  await page.getByLabel("Disparo", { exact: true }).fill("37,60");
  await expect(page.getByLabel("Preço", { exact: true })).toHaveValue("37,70");
  await page.getByTestId("position-strip").tap();
  await expect(page.getByTestId("order-row")).toContainText("Compra 100 PETR4 a 37,40");

  // On the Orders screen, nothing else follows this symbol's quote.
  await open("/orders");
  await expect(page.getByTestId("orders-count")).toHaveText("1");
  await button(page, /^Alterar:/).tap();
  await sheetButton(page, "Vda. 37,52").tap();
  await sheetButton(page, "Alterar").tap();
  await expect(page.getByText("Esta ordem será executada na hora, a 37,52.")).toBeVisible();
});

test("a major event is toasted with no push", async ({ page, open, server, user }) => {
  await user.patch("/settings", { pushAlerts: true });
  const events = (await user.get("/calendar?date=2027-01-08")).body;
  const major = events.find(({ importance }) => importance === "high");
  await open("/");
  await tab(page, "Ordens").tap();
  await expect(page.getByText("Nenhuma ordem aberta.")).toBeVisible();
  server.bridge.timeMs = Date.parse(major.datetime) - 60_000;
  server.bridge.pin("PETR4", 37.51, 37.52);
  await expect(page.getByTestId("toast")).toContainText(
    `Às ${brasilia.time(Date.parse(major.datetime)).slice(0, 5)}`,
  );
});
