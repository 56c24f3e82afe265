import { button, expect, ordersOf, readyToTrade, sheetButton, tab, test } from "./support";

test.use({ serverOptions: { feed: "demo" } });

test("a day is replayed, sought and traded, and the trade is found in Results", async ({
  page,
  open,
  user,
}) => {
  await open("/");
  await button(page, "Treinar em um pregão passado").tap();
  await button(page, /^WIN/).first().tap();
  await expect(page.getByTestId("mode-strip").last()).toContainText("REPLAY");
  await tab(page, "DOM").tap();
  await button(page, "Pausar").tap();
  await button(page, "Velocidade e horário").tap();
  await sheetButton(page, "Ir para 11:00").tap();
  await expect(page.getByTestId("replay-clock").last()).toHaveText("11:00:00 · 1×");

  await readyToTrade(page);
  await button(page, /^Comprar Mkt/).tap();
  await expect(page.getByTestId("position-qty")).toHaveText("C 1");
  await button(page, "Velocidade e horário").tap();
  await page.getByRole("radio", { name: "100×" }).tap();
  await tab(page, "Negócios").tap();
  await expect(page.getByTestId("tape-row").first()).toContainText(/^11:(0[1-9]|[1-5]\d)/);
  await button(page, "Zerar").tap();
  await expect(page.getByTestId("toast")).toContainText("Venda 1");
  expect(await ordersOf(user)).toEqual([]);

  await button(page, "Velocidade e horário").tap();
  await sheetButton(page, "Sair do replay").tap();
  await expect(page.getByTestId("trip-row")).toContainText(/C 1 WIN.*MEP/s);

  const download = page.waitForEvent("download");
  await button(page, "Exportar CSV").tap();
  expect(Buffer.concat(await (await (await download).createReadStream()).toArray()).toString()).toMatch(
    /^\uFEFFAtivo;.*\r\nWIN/,
  );
  await page.getByRole("radio", { name: "Mês" }).first().tap();
  await expect(page.getByText("Nenhuma operação encerrada")).toBeVisible();
});
