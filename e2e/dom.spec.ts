import { brasilia } from "@pregao/core";
import { button, centreOf, expect, ordersOf, place, readyToTrade, sheetButton, tab, test } from "./support";

test.beforeEach(async ({ server, page, open }) => {
  server.bridge.pin("PETR4", 37.51, 37.52);
  await open("/instrument/PETR4?tab=dom");
  await readyToTrade(page);
});

test("Acceptance check 5: Limit from the DOM", async ({ page }) => {
  await expect(page.getByLabel("Quantidade", { exact: true })).toHaveValue("100");
  await button(page, "Comprar a 37,50").tap();
  const marker = button(page, "Cancelar: Compra 100 PETR4 a 37,50");
  await expect(marker).toHaveText("100 ×");
  expect((await centreOf(marker)).y).toBeCloseTo((await centreOf(button(page, "Comprar a 37,50"))).y, -1);

  await button(page, "Voltar").tap();
  await tab(page, "Ordens").tap();
  await expect(page.getByTestId("order-row")).toContainText(/Compra 100 PETR4 a 37,50.*Aberta/);
});

test("Acceptance check 7: Simulated fill and P/L", async ({ page, server }) => {
  await button(page, "Comprar Mkt 37,52").tap();
  await expect(page.getByTestId("toast")).toContainText("ExecutadaCompra 100 PETR4 a 37,52");
  server.bridge.trade("PETR4", 37.62);
  await expect(page.getByTestId("position-qty")).toHaveText("C 100");
  await expect(page.getByTestId("position-average")).toHaveText("37,52");
  await expect(page.getByTestId("position-open")).toHaveText("+10,00");

  await button(page, "Voltar").tap();
  await tab(page, "Posição").tap();
  await expect(page.getByTestId("position-row")).toContainText(/C 100.*37,52.*37,62.*Aberto\+10,00/);
  await expect(page.getByTestId("position-total")).toContainText(/\+R\$ 10,00.*−0,86.*\+9,14/);
});

test("Acceptance check 10: Offline", async ({ page, context, server }) => {
  await context.setOffline(true);
  await expect(page.getByTestId("connection-banner")).toContainText(/Desconectado.*14:0\d:\d\d/);
  for (const name of [/^Comprar Mkt/, /^Vender Mkt/, "Zerar", "Cross", "Comprar a 37,50"]) {
    await expect(button(page, name)).toBeDisabled();
  }
  server.bridge.pin("PETR4", 37.48, 37.49);
  await context.setOffline(false);
  await expect(button(page, "Comprar Mkt 37,49")).toBeEnabled({ timeout: 30_000 });
  await expect(page.getByTestId("connection-banner")).toHaveCount(0);
  await expect(button(page, "Comprar a 37,51")).toHaveText("");
});

test("an order is dragged to a new price, and tapped to cancel it", async ({ page, user, touch }) => {
  await place(user, { type: "limit", price: 37.47 });
  const marker = page.getByTestId("order-marker");
  await touch.swipe(marker, { dy: -72 });
  await expect.poll(() => ordersOf(user)).toMatchObject([{ price: 37.49, status: "open" }]);
  await touch.tap(button(page, "Cancelar: Compra 100 PETR4 a 37,49"));
  await expect(marker).toHaveCount(0);
  expect(await ordersOf(user)).toMatchObject([{ status: "cancelled" }]);
});

test("a tap that would execute at once asks first", async ({ page, user }) => {
  await button(page, "Comprar a 37,54").tap();
  await expect(page.getByRole("dialog")).toContainText("executada na hora, a 37,52");
  expect(await ordersOf(user)).toEqual([]);
  await sheetButton(page, "Comprar").tap();
  await expect.poll(() => ordersOf(user)).toMatchObject([{ status: "filled", avgFillPrice: 37.52 }]);
});

test("the ladder keeps still under a finger, and follows the price afterwards", async ({
  page,
  server,
  user,
  touch,
}) => {
  const cell = button(page, "Comprar a 37,50");
  const before = await cell.boundingBox();
  await touch.down(cell);
  server.bridge.pin("PETR4", 38.0, 38.01);
  await expect(page.getByTestId("last-price")).toHaveText("38,01");
  expect(await cell.boundingBox()).toEqual(before);
  await touch.up();
  await expect(button(page, "Comprar a 38,00")).toBeInViewport();
  expect((await ordersOf(user)).filter(({ price }) => price !== 37.5)).toEqual([]);
});

test("scrolling sends no order and stops following until it is recentred", async ({
  page,
  server,
  user,
  touch,
}) => {
  await touch.swipe(button(page, "Vender a 37,55"), { dy: 250 });
  await expect(button(page, "Vender a 37,63")).toBeAttached();
  server.bridge.pin("PETR4", 36.0, 36.01);
  await expect(page.getByTestId("last-price")).toHaveText("36,01");
  await expect(button(page, "Comprar a 36,00")).toHaveCount(0);
  await expect(async () => {
    await button(page, "Centralizar").tap({ timeout: 2000 });
    await expect(button(page, "Comprar a 36,00")).toBeInViewport({ timeout: 2000 });
  }).toPass();
  expect(await ordersOf(user)).toEqual([]);
});

test("reverses, warns before cancelling the only stop, and zeroes", async ({ page, user }) => {
  await place(user);
  await expect(page.getByTestId("position-qty")).toHaveText("C 100");
  await button(page, "Inverter").tap();
  await expect(page.getByTestId("position-qty")).toHaveText("V 100");

  await place(user, { type: "stop_limit", stopPrice: 37.55, price: 37.6 });
  await expect(page.getByTestId("order-marker")).toHaveCount(1);
  await button(page, "Cancelar todas de PETR4").tap();
  await expect(page.getByRole("dialog")).toContainText("Sua posição ficará sem stop");
  await sheetButton(page, "Cancelar ordens").tap();
  await expect(page.getByTestId("order-marker")).toHaveCount(0);

  await button(page, "Zerar").tap();
  await expect(page.getByTestId("position-qty")).toHaveText("—");
  await expect(page.getByTestId("position-day")).toHaveText("−2,00");
});

test("a cross needs confirming in the simulator, and is barred in Real", async ({ page, user }) => {
  await button(page, "Cross").tap();
  await sheetButton(page, "Confirmar compra e venda").tap();
  await expect.poll(() => ordersOf(user)).toMatchObject([{ isCross: true }, { isCross: true }]);

  await page.getByRole("radio", { name: "Real" }).tap();
  await page.getByRole("dialog").getByRole("button").last().tap();
  await expect(page.getByTestId("connection-banner")).toContainText("Sem corretora");
  await button(page, "Cross").tap();
  await expect(page.getByRole("dialog")).toContainText("Negociar consigo mesmo é proibido");
});

test("after the close a day order warns, and its rejection is told and kept", async ({ page, server }) => {
  server.bridge.timeMs = brasilia.instant("2027-01-06", "20:00");
  server.bridge.pin("PETR4", 37.51, 37.52);
  await expect(page.getByText("Fechado", { exact: true })).toBeVisible();
  await button(page, "Comprar a 37,50").tap();
  await expect(page.getByRole("dialog")).toContainText("Pregão fechado");
  await sheetButton(page, "Comprar").tap();
  await expect(page.getByTestId("toast")).toContainText(/Ordem rejeitada.*Pregão fechado/);
  await button(page, "Voltar").tap();
  await tab(page, "Ordens").tap();
  await tab(page, "Rejeitadas").tap();
  await expect(page.getByTestId("order-row")).toContainText("Pregão fechado");
});

test("a full contract is traded via the mini, at the mini's own prices", async ({
  page,
  server,
  user,
  open,
}) => {
  server.bridge.pin("INDG27", 186_400, 186_450);
  server.bridge.pin("WING27", 186_420, 186_425);
  await open("/instrument/INDG27?tab=dom");
  await page.getByRole("switch", { name: "Operar via WING27" }).tap();
  await button(page, "Comprar Mkt 186.425").tap();
  await expect
    .poll(() => ordersOf(user))
    .toMatchObject([{ symbol: "WING27", qty: 1, avgFillPrice: 186_425 }]);
  await expect(page.getByTestId("position-qty")).toHaveText("C 1");
});

test("the ladder goes on following a price that creeps a tick at a time", async ({ page, server }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  for (let cents = 53; cents <= 64; cents++) {
    server.bridge.pin("PETR4", Number(`37.${cents - 1}`), Number(`37.${cents}`));
    await expect(button(page, `Comprar Mkt 37,${cents}`)).toBeVisible();
    await expect(button(page, `Vender a 37,${cents}`)).toBeInViewport({ timeout: 5000 });
  }
  await expect(button(page, "Centralizar")).toHaveCount(0);
});

test("a ladder reopened on a shorter screen is centred and follows the price", async ({ page }) => {
  await tab(page, "Boleta").tap();
  await page.setViewportSize({ width: 360, height: 560 });
  await tab(page, "DOM").tap();
  await expect(button(page, "Vender a 37,52")).toBeInViewport({ ratio: 0.9 });
  await expect(button(page, "Comprar a 37,51")).toBeInViewport({ ratio: 0.9 });
  await expect(button(page, "Centralizar")).toHaveCount(0);
});
