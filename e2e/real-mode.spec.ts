import { setHalted } from "../apps/server/src/trading/halt";
import { startStandInBroker } from "../apps/server/src/trading/venues/fix/testing/stand-in";
import { button, expect, readyToTrade, tab, test as withoutBroker } from "./support";

const test = withoutBroker.extend({
  broker: async ({ browserName: _ }, use) => {
    const broker = await startStandInBroker();
    await use(broker);
    await broker.stop();
  },
  serverOptions: ({ broker }, use) => use({ broker: broker.url, logLevel: "silent" }),
  user: async ({ server }, use) => use(await server.addUser({ brokerAccount: "4711" })),
});

/** One-tap trading is off in Real until the user turns it on, so each order asks first. */
async function order(page, name: string | RegExp) {
  await button(page, name).tap();
  await page.getByRole("dialog").getByRole("button").last().tap();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

test.beforeEach(async ({ server, page, open, user }) => {
  server.bridge.pin("PETR4", 37.51, 37.52);
  await open("/");
  await page.getByRole("radio", { name: "Real" }).tap();
  await button(page, "Operar na conta real").tap();
  await expect.poll(async () => (await user.get("/me")).body.mode).toBe("real");
  await page.goto("/instrument/PETR4?tab=dom");
  await readyToTrade(page);
  await expect(page.getByTestId("connection-banner")).toHaveCount(0);
});

test("Real is confirmed and traded from the DOM through FIX, and shows the broker's refusal", async ({
  page,
  broker: { exchange },
}) => {
  await expect(page.getByTestId("mode-strip").last()).toHaveText("CONTA REAL");
  await order(page, "Comprar a 37,50");
  await expect
    .poll(() => exchange.live)
    .toMatchObject([{ account: "4711", side: "1", qty: 100, price: 37.5 }]);
  await expect(button(page, "Cancelar: Compra 100 PETR4 a 37,50")).toBeVisible();
  exchange.trade(37.5);
  await expect(page.getByTestId("toast")).toContainText("ExecutadaCompra 100 PETR4 a 37,50");
  await expect(page.getByTestId("position-qty")).toHaveText("C 100");
  await order(page, "Zerar");
  await expect.poll(() => exchange.position("4711")).toBe(0);
  await expect(page.getByTestId("position-qty")).not.toHaveText("C 100");

  exchange.intercept = (request) =>
    !exchange.end(exchange.open(request), "8", { 58: "Limite de crédito excedido" });
  await order(page, /^Vender Mkt/);
  await expect(page.getByTestId("toast")).toContainText("Limite de crédito excedido");
  await button(page, "Voltar").tap();
  await tab(page, "Ordens").tap();
  await tab(page, /^Rejeitadas/).tap();
  await expect(page.getByTestId("order-row")).toContainText("Limite de crédito excedido");
});

test("the app says when the broker's link is down or new risk is halted", async ({
  page,
  server,
  broker,
}) => {
  const banner = page.getByTestId("connection-banner");
  broker.close();
  await expect(banner).toContainText("Corretora desconectada");
  broker.isClosed = false;
  await expect(banner).toHaveCount(0);

  await setHalted(server.services.db, true, server.clock);
  await expect(banner).toContainText("Entradas suspensas");
  await order(page, /^Comprar Mkt/);
  await expect(page.getByTestId("toast")).toContainText("Novas entradas suspensas");
  expect(broker.exchange.requests).toEqual([]);
});
