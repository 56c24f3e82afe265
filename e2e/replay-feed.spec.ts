import { hasRealData, realDataFile } from "../apps/server/src/testing/shared-data";
import { button, expect, ordersOf, readyToTrade, tab, test } from "./support";

test.skip(!hasRealData, "B3's files are not beside the checkout");

for (const { file, symbol, reaisPerPoint, note } of [
  { file: "DOLK20_20200402_ticks.csv", symbol: "DOLK20", reaisPerPoint: 50, note: "Só a melhor oferta" },
  { file: "PETR4_20201110.zip", symbol: "PETR4", reaisPerPoint: 1, note: "Ofertas estimadas" },
  { file: "NEG_OPCOES_20160624.zip", symbol: "PETRG10", reaisPerPoint: 1, note: "Ofertas estimadas" },
]) {
  test.describe(file, () => {
    test.use({ serverOptions: { feed: `replay:${realDataFile(`trades/${file}`)}` } });

    test("is watched and traded to the right P/L", async ({ page, server, user, open }) => {
      server.clock.offsetMs = 30 * 60_000;
      await open(`/instrument/${symbol}?tab=tape`);
      await expect(page.getByTestId("tape-row").first()).toBeVisible();
      await tab(page, "DOM").tap();
      await expect(page.getByText(note)).toBeVisible();
      await readyToTrade(page);
      await button(page, /^Comprar Mkt/).tap();
      await expect(page.getByTestId("position-qty")).toContainText("C ");

      const { market } = server.services;
      const laterMs = market.nowMs() + 30 * 60_000;
      server.clock.offsetMs += 30 * 60_000;
      await expect.poll(() => market.nowMs()).toBeGreaterThanOrEqual(laterMs);
      await button(page, "Zerar").tap();
      await expect(page.getByTestId("position-qty")).toHaveText("—");
      const [sold, bought] = await ordersOf(user);
      const pnl = (sold.avgFillPrice - bought.avgFillPrice) * bought.qty * reaisPerPoint;
      const shown = pnl.toLocaleString("pt-BR", {
        minimumFractionDigits: 2,
        maximumFractionDigits: 2,
        signDisplay: "exceptZero",
      });
      await expect(page.getByTestId("position-day")).toHaveText(shown.replace("-", "−"));
    });
  });
}
