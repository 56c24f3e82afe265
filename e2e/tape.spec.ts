import { button, countCommits, expect, readyToTrade, sheetButton, test } from "./support";

test("Acceptance check 9: Tape toggle", async ({ page, server, open }) => {
  for (const qty of [100, 200, 400]) server.bridge.trade("PETR4", 37.52, qty);
  await open("/instrument/PETR4?tab=tape");
  const rows = page.getByTestId("tape-row").filter({ visible: true });
  await expect(rows).toHaveCount(3);
  await page.getByRole("radio", { name: "Agrupado" }).tap();
  await expect(rows).toHaveText(["14:00:0037,52700XPBradesco▲ C"]);

  await button(page, "Qtd ≥ 1").tap();
  await sheetButton(page, "500").tap();
  await expect(rows).toHaveCount(1);
  await page.getByRole("radio", { name: "Analítico" }).tap();
  await expect(page.getByText("Nenhum negócio deste tamanho")).toBeVisible();
});

test("the tape holds still while scrolled, and misses nothing meanwhile", async ({
  page,
  server,
  open,
  touch,
}) => {
  for (let qty = 1; qty <= 200; qty++) server.bridge.trade("WING27", 186_000, qty);
  await open("/instrument/WING27?tab=tape");
  await expect(page.getByText("200", { exact: true })).toBeVisible();
  await touch.swipe(page.getByTestId("tape"), { dy: -150 });
  await expect(button(page, "Voltar ao vivo")).toBeVisible();

  server.bridge.trade("WING27", 186_500, 777);
  await expect(page.getByTestId("last-price")).toHaveText("186.500");
  await expect(page.getByTestId("tape")).not.toContainText("186.500");
  await expect(async () => {
    await button(page, "Voltar ao vivo").tap({ timeout: 2000 });
    await expect(page.getByText("777", { exact: true })).toBeInViewport({ timeout: 2000 });
  }).toPass();
});

for (const tab of ["tape", "dom"]) {
  test(`ten times the trades cause no more React commits on the ${tab} tab`, async ({
    page,
    server,
    open,
  }) => {
    const commits = await countCommits(page);
    server.bridge.pin("WING27", 186_000, 186_005);
    for (let count = 0; count < 50; count++) server.bridge.trade("WING27", 186_000, 1);
    await open(`/instrument/WING27?tab=${tab}`);
    await readyToTrade(page);

    // Each burst goes straight into the market and is waited for, so both runs have the same number of batches.
    async function commitsFor(tradesPerBurst: number) {
      const before = await commits();
      for (let burst = 1; burst <= 10; burst++) {
        const [price, shown] = burst % 2 ? [18_601_000, "186.010"] : [18_600_000, "186.000"];
        const trade = {
          timeMs: server.bridge.timeMs,
          price,
          qty: 1,
          buyBroker: 3,
          sellBroker: 8,
          aggressor: "buy",
        };
        for (let count = 0; count < tradesPerBurst; count++) server.services.market.trade("WING27", trade);
        await expect(page.getByTestId("last-price")).toHaveText(shown);
        if (tab === "tape") await expect(page.getByTestId("tape-row").first()).toContainText(shown);
      }
      return (await commits()) - before;
    }

    await commitsFor(50);
    const [few, many] = [await commitsFor(50), await commitsFor(500)];
    console.log(`${tab}: ${few} commits for 500 trades, ${many} for 5,000`);
    expect(few).toBeGreaterThanOrEqual(10);
    // A burst's quote and trades may land in one frame or in two.
    expect(many).toBeLessThanOrEqual(few + 10);
  });
}
