import type { Page } from "@playwright/test";
import { button, expect, place, readyToTrade, sheetButton, tab, test } from "./support";

const PHONES = {
  upright: { size: { width: 390, height: 844 }, insets: { top: 59, bottom: 34, left: 0, right: 0 } },
  sideways: { size: { width: 667, height: 375 }, insets: { top: 0, bottom: 21, left: 59, right: 59 } },
};

/** The controls that a finger would reach under the notch or the home bar. */
const controlsUnder = (page: Page, insets: (typeof PHONES)["upright"]["insets"]) =>
  page.evaluate(({ top, bottom, left, right }) => {
    const found = new Set<string>();
    for (let y = 2; y < innerHeight; y += 12)
      for (let x = 2; x < innerWidth; x += 12) {
        if (y >= top && y < innerHeight - bottom && x >= left && x < innerWidth - right) continue;
        const control = document
          .elementFromPoint(x, y)
          ?.closest("button, input, [role=button], [role=tab], [role=radio], [role=switch]");
        if (control) found.add(control.ariaLabel ?? control.textContent);
      }
    return [...found];
  }, insets);

for (const [name, { size, insets }] of Object.entries(PHONES)) {
  test(`no control lies under the notch or the home bar, ${name}`, async ({ page, server, user, open }) => {
    server.bridge.pin("PETR4", 37.51, 37.52);
    await server.feedRead();
    await place(user);
    await page.setViewportSize(size);
    const devTools = await page.context().newCDPSession(page);
    await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
    const expectClear = () => expect.poll(() => controlsUnder(page, insets)).toEqual([]);

    await open("/instrument/PETR4?tab=tradepad");
    await readyToTrade(page);
    await expectClear();
    await page.getByRole("radio", { name: "A mercado" }).tap();
    await button(page, "Revisar compra").tap();
    await expect(sheetButton(page, "Comprar")).toBeInViewport();
    await expectClear();
    await page.keyboard.press("Escape");
    await button(page, "Voltar").tap();
    await expect(tab(page, "Ajustes")).toBeVisible();
    await expectClear();
  });
}
