import { brasilia, DAY_MS, MINUTE_MS } from "@pregao/core";
import { button, expect, ordersOf, place, readyToTrade, sheetButton, signIn, tab, test } from "./support";

test.describe("with the test store", () => {
  test.use({ serverOptions: { feed: "demo" } });

  test("Acceptance check 2: No licence", async ({ page, server }) => {
    await page.goto("/");
    await signIn(page, await server.addUser({ licenceUntilMs: null }));
    await expect(page).toHaveURL(/\/subscribe$/);
    await expect(page.getByText("Vale somente no celular")).toBeVisible();
  });

  test("Acceptance check 3: Purchase", async ({ page, server, open }) => {
    const buyer = await server.addUser({ licenceUntilMs: null });
    await open("/", buyer);
    await button(page, "Restaurar compras").tap();
    await expect(page.getByText("Não encontramos uma assinatura")).toBeVisible();
    await button(page, "Assinar").tap();
    await sheetButton(page, "Confirmar compra").tap();
    await expect(page.getByText("Adicione seu primeiro ativo")).toBeVisible();

    const { user, subscription } = (await buyer.get("/subscription")).body;
    const [bought, expires] = [subscription.startedAt, user.licenceExpiresAt].map((iso) =>
      brasilia.date(Date.parse(iso)),
    );
    expect(Math.abs(Date.parse(subscription.startedAt) - Date.now())).toBeLessThan(5 * MINUTE_MS);
    expect(expires).toBe(`${Number(bought.slice(0, 4)) + 1}${bought.slice(4).replace("02-29", "02-28")}`);
  });
});

test("a licence that ends mid-session leads to Subscribe, from where a position can still be closed", async ({
  page,
  server,
  user,
  open,
}) => {
  server.bridge.pin("PETR4", 37.51, 37.52);
  await open("/instrument/PETR4?tab=dom");
  await readyToTrade(page);
  await place(user);
  server.clock.offsetMs = 14 * DAY_MS;
  server.bridge.timeMs += 1000;
  server.bridge.pin("PETR4", 37.51, 37.52);
  await expect(page).toHaveURL(/\/subscribe$/);
  await button(page, /^Posições abertas · Simulador/).tap();
  await button(page, "Zerar PETR4").tap();
  await sheetButton(page, "Zerar").tap();
  await expect
    .poll(() => ordersOf(user))
    .toContainEqual(expect.objectContaining({ side: "sell", status: "filled" }));
});

test("settings are stored on the server and take effect", async ({ page, server, user, open }) => {
  server.bridge.pin("PETR4", 37.51, 37.52);
  await open("/settings");
  await page.getByRole("switch", { name: "Um toque no simulador" }).tap();
  await page.getByRole("radio", { name: "English" }).tap();
  await expect(tab(page, "Settings")).toBeVisible();
  await expect
    .poll(async () => (await user.get("/settings")).body)
    .toMatchObject({ language: "en", oneTap: { sim: false } });

  await page.goto("/instrument/PETR4?tab=dom");
  await button(page, "Buy Mkt 37.52").tap();
  await expect(page.getByRole("dialog")).toContainText("Buy 100 PETR4 at market");
  expect(await ordersOf(user)).toEqual([]);
});

test("the user's data is exported, the simulator reset, and the account deleted", async ({
  page,
  server,
  user,
  open,
}) => {
  server.bridge.pin("PETR4", 37.51, 37.52);
  await server.feedRead();
  await place(user);
  await open("/settings");
  const download = page.waitForEvent("download");
  await button(page, "Exportar meus dados").tap();
  expect(Buffer.concat(await (await (await download).createReadStream()).toArray()).toString()).toContain(
    "PETR4",
  );

  await button(page, "Reiniciar simulador").tap();
  await sheetButton(page, "Reiniciar").tap();
  await expect.poll(() => ordersOf(user)).toEqual([]);

  await button(page, "Excluir minha conta").tap();
  await page.getByLabel("Digite EXCLUIR para confirmar").fill("EXCLUIR");
  await sheetButton(page, "Excluir para sempre").tap();
  await expect(button(page, "Entrar")).toBeVisible();
  expect((await user.get("/me")).status).toBe(401);
});

test("signing out ends the token and clears what was cached", async ({ page, user, open }) => {
  await open("/markets");
  await expect(page.getByTestId("ticker-row").first()).toBeVisible();
  await tab(page, "Ajustes").tap();
  await button(page, "Sair").tap();
  await sheetButton(page, "Sair").tap();
  await expect.poll(async () => (await user.get("/me")).status).toBe(401);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
