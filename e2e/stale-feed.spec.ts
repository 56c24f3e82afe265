import { button, expect, ordersOf, place, readyToTrade, test } from "./support";

test("a dead feed shows as stale, an order can still be cancelled, and the feed's return clears it", async ({
  page,
  open,
  server,
  user,
  touch,
}) => {
  const { bridge } = server;
  bridge.pin("PETR4", 37.51, 37.52);
  await open("/instrument/PETR4?tab=dom");
  await readyToTrade(page);
  await place(user, { type: "limit", price: 37.49 });
  const banner = page.getByTestId("connection-banner");
  await expect(banner).toHaveCount(0);

  // The feed's socket stays open, and says nothing for longer than the server allows.
  clearInterval(bridge.keepAlive);
  await server.feedRead();
  await expect(async () => {
    server.clock.offsetMs += 11_000;
    await expect(banner).toContainText("Cotações paradas", { timeout: 1000 });
  }).toPass();
  expect(await place(user)).toMatchObject({ status: "rejected", reasonCode: "stale_feed" });

  await touch.tap(button(page, "Cancelar: Compra 100 PETR4 a 37,49"));
  await expect(page.getByTestId("order-marker")).toHaveCount(0);
  expect(await ordersOf(user)).toMatchObject([{ status: "rejected" }, { status: "cancelled" }]);
  await expect(banner).toBeVisible();

  bridge.pin("PETR4", 37.52, 37.53);
  await expect(banner).toHaveCount(0);
  await expect(button(page, "Comprar Mkt 37,53")).toBeEnabled();
});
