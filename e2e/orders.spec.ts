import { brasilia } from "@pregao/core";
import { button, expect, ordersOf, place, readyToTrade, sheetButton, tab, test } from "./support";

test.beforeEach(async ({ server }) => {
  server.bridge.pin("PETR4", 37.51, 37.52);
  server.bridge.pin("WING27", 120_000, 120_005);
  await server.feedRead();
});

test("Acceptance check 6: Tick validation", async ({ page, open, user }) => {
  await open("/instrument/WING27?tab=tradepad");
  await readyToTrade(page);
  const price = page.getByLabel("Preço", { exact: true });
  await price.fill("120003");
  await button(page, "Revisar compra").tap();
  await expect(page.getByRole("alert")).toHaveText("O preço deve ser múltiplo do tick de 5.");
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await price.fill("119995");
  await expect(page.getByText("Lido como 119.995")).toBeVisible();
  await price.fill("119.995");
  await button(page, "Revisar compra").tap();
  await expect(page.getByRole("dialog")).toContainText("R$ 23.999,00");
  expect(await ordersOf(user)).toEqual([]);
  await sheetButton(page, "Comprar").tap();
  await expect.poll(() => ordersOf(user)).toMatchObject([{ price: 119_995, qty: 1, status: "open" }]);
});

test("a stop from the TradePad is checked against the last price, and warns when it is jumped", async ({
  page,
  open,
  server,
}) => {
  await open("/instrument/WING27?tab=tradepad");
  await readyToTrade(page);
  for (const name of ["Venda", "Stop", "Até cancelar"]) await page.getByRole("radio", { name }).tap();
  await page.getByLabel("Preço", { exact: true }).fill("119850");
  await page.getByLabel("Disparo", { exact: true }).fill("120100");
  await expect(page.getByRole("alert")).toContainText("de venda, abaixo");
  await page.getByLabel("Disparo", { exact: true }).fill("119900");
  await button(page, "Revisar venda").tap();
  await sheetButton(page, "Vender").tap();
  await expect(page.getByTestId("toast")).toContainText("Ordem enviada");

  server.bridge.pin("WING27", 119_700, 119_705);
  server.bridge.trade("WING27", 119_700, 1, { agg: "sell" });
  await expect(page.getByTestId("toast")).toContainText("Stop pulado em WING27");
});

test("an open order is modified and cancelled from Orders", async ({ page, open, user }) => {
  await open("/orders");
  await expect(page.getByText("Nenhuma ordem aberta.")).toBeVisible();
  await place(user, { type: "limit", price: 37.4 });
  await button(page, "Alterar: Compra 100 PETR4 a 37,40").tap();
  await sheetButton(page, "Preço +1 tick").tap();
  await sheetButton(page, "Aumentar Quantidade total").tap();
  await sheetButton(page, "Alterar").tap();
  await button(page, "Cancelar: Compra 200 PETR4 a 37,41").tap();
  await tab(page, "Canceladas").tap();
  await expect(page.getByTestId("order-row")).toContainText("Compra 200 PETR4 a 37,41");
});

test("a position is closed from its row, and Real shows none of the simulator's", async ({
  page,
  open,
  user,
}) => {
  await place(user);
  await open("/positions");
  await button(page, "Zerar PETR4").tap();
  await sheetButton(page, "Zerar").tap();
  await expect(page.getByTestId("position-row")).toContainText(/Zerada.*Realizado−1,00/);
  await page.getByRole("radio", { name: "Real" }).tap();
  await page.getByRole("dialog").getByRole("button").last().tap();
  await expect(page.getByText("Nenhuma posição hoje.")).toBeVisible();
});

test.describe("on a phone in Tokyo that runs two minutes fast", () => {
  test.use({ timezoneId: "Asia/Tokyo" });

  test("a fill shows at its Brasília time, and the session is still open", async ({ page, open, server }) => {
    server.bridge.timeMs = brasilia.instant("2027-01-06", "18:20");
    server.bridge.pin("WING27", 120_000, 120_005);
    await page.clock.setSystemTime(brasilia.instant("2027-01-06", "18:22"));
    await open("/instrument/WING27?tab=dom");
    await button(page, "Comprar Mkt 120.005").tap();
    await expect(page.getByTestId("position-qty")).toHaveText("C 1");
    await button(page, "Voltar").tap();
    await tab(page, "Ordens").tap();
    await tab(page, "Executadas").tap();
    await expect(page.getByTestId("order-row")).toContainText(/18:20:\d\d/);
  });
});
