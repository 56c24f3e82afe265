import { button, expect, ordersOf, place, readyToTrade, sheetButton, tab, test } from "./support";

test.beforeEach(async ({ server }) => {
  server.bridge.pin("WING27", 199_995, 200_000);
  await server.feedRead();
});

test("a bracket in R$ shows its risk, is saved, outlasts a restart of the app, and its stop is dragged on the ladder", async ({
  page,
  open,
  user,
  touch,
}) => {
  await open("/instrument/WING27?tab=dom");
  await readyToTrade(page);
  await button(page, "Proteção").tap();
  await page.getByRole("radio", { name: "R$" }).tap();
  await page.getByLabel("Alvo", { exact: true }).fill("5");
  await page.getByLabel("Stop", { exact: true }).fill("4,50");
  await page.getByLabel("Nome", { exact: true }).fill("Scalp");
  await sheetButton(page, "Salvar").tap();
  await sheetButton(page, "Pronto").tap();
  await expect(page.getByTestId("bracket-summary")).toHaveText("Alvo +R$ 5,00 · Risco −R$ 4,00");
  await expect
    .poll(async () => (await user.get("/settings")).body.bracketPresets)
    .toMatchObject([{ name: "Scalp", stop: 4.5 }]);
  await expect
    .poll(async () => (await user.get("/settings")).body.activeBrackets)
    .toHaveProperty("miniIndex");
  await page.reload();
  await readyToTrade(page);

  await button(page, /^Comprar Mkt/).tap();
  await expect(button(page, "Cancelar: Venda 1 WING27 a 200.025")).toBeVisible();
  await touch.swipe(button(page, /^Cancelar: Venda 1 WING27 stop 199.980/), { dy: -36 });
  await expect
    .poll(() => ordersOf(user))
    .toContainEqual(expect.objectContaining({ role: "stop", stopPrice: 199_985 }));
  await button(page, "Inverter").tap();
  await expect(button(page, /^Cancelar: Compra 1 WING27 stop 200.015/)).toBeVisible();
  await expect(button(page, "Cancelar: Compra 1 WING27 a 199.970")).toBeVisible();
  await button(page, "Zerar").tap();
  await expect(page.getByTestId("order-marker")).toHaveCount(0);
});

test("a daily loss limit set in Settings flattens, locks and says so", async ({
  page,
  open,
  server,
  user,
}) => {
  await open("/settings");
  await button(page, /^Limites do dia no simulador/).tap();
  await page.getByLabel("Perda máxima (R$)").fill("50");
  await sheetButton(page, "Salvar").tap();
  await expect(button(page, "Limites do dia no simulador, Ativos")).toBeVisible();
  await place(user, { symbol: "WING27", qty: 1 });
  server.bridge.pin("WING27", 199_700, 199_705);
  await expect(page.getByTestId("connection-banner")).toContainText("Entradas bloqueadas");
  await expect.poll(async () => (await user.get("/positions?mode=sim")).body).toMatchObject([{ qty: 0 }]);
});

test("order flow counts trades that the phone never received", async ({ page, open, server }) => {
  for (let count = 0; count < 3000; count++)
    server.bridge.trade("WING27", 200_000, 1, { agg: count % 4 ? "buy" : "sell" });
  await server.feedRead();
  await open("/instrument/WING27?tab=tape");
  await expect(page.getByTestId("aggression")).toHaveText("▲ 75%25% ▼");
  await page.getByRole("radio", { name: "Corretoras" }).tap();
  await expect(page.getByTestId("broker-row")).toHaveText([
    "XP+3.000200.0003.000",
    "Bradesco−3.000200.0003.000",
  ]);
  await tab(page, "DOM").tap();
  await expect(page.getByTestId("traded-volume")).toHaveText("3.000");
});

test("a price alert is set from the list and arrives as a toast", async ({ page, open, server }) => {
  await open("/instrument/WING27?tab=dom");
  await readyToTrade(page);
  await button(page, "Alertas").tap();
  await page.getByLabel("Preço do alerta", { exact: true }).fill("200.100");
  await sheetButton(page, "Avisar neste preço").tap();
  await expect(sheetButton(page, "Excluir alerta: WING27 subir a 200.100")).toBeVisible();
  server.bridge.trade("WING27", 200_105, 1);
  await expect(page.getByTestId("toast")).toContainText("WING27 subiu a 200.105");
  await expect(page.getByText("Nenhum alerta ativo.")).toBeVisible();
});

test("a day trade that leaves shares carried shows in the tax estimate", async ({
  page,
  open,
  server,
  user,
}) => {
  for (const [side, qty, price] of [
    ["buy", 300, 10],
    ["sell", 200, 11],
  ] as const) {
    server.bridge.pin("PETR4", price, price);
    await server.feedRead();
    await place(user, { symbol: "PETR4", side, qty });
  }
  await open("/positions");
  await expect(page.getByTestId("position-row")).toContainText(/C 100.*10,00.*\+200,00/s);
  await tab(page, "Resultados").tap();
  await page.getByRole("radio", { name: "IR" }).tap();
  await expect(page.getByText("199,03")).toBeVisible();
});
