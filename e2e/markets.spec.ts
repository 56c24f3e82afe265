import { button, expect, tab, test } from "./support";

test("Acceptance check 11: Calendar", async ({ page, open, server }) => {
  await server.feedRead();
  await open("/markets");
  await tab(page, "Agenda").tap();
  await expect(page.getByRole("radio", { name: "06/01/2027" })).toBeChecked();
  await expect(button(page, "Ir para 07/01/2027")).toBeVisible();
  await page.getByRole("radio", { name: "07/01/2027" }).tap();
  await expect(page.getByTestId("event-row")).toContainText([/10:30●● MédiaPedidos de seguro-desemprego/]);

  await button(page, "Só alta").tap();
  await expect(page.getByText("Nenhum evento com estes filtros.")).toBeVisible();
  await page.getByRole("radio", { name: "08/01/2027" }).tap();
  await expect(page.getByTestId("event-row")).toContainText([/Alta.*Payroll/]);
});

test("currencies, indices and news are labelled as a demo, and stay on show offline", async ({
  page,
  open,
  context,
}) => {
  await open("/markets");
  await expect(page.getByTestId("ticker-row").first()).toContainText(/USD\/BRL.*\d,\d{4}/);
  await expect(page.getByText("Dados de demonstração")).toBeVisible();
  await page.getByRole("radio", { name: "Índices" }).tap();
  await expect(page.getByText("S&P 500")).toBeVisible();

  await tab(page, "Notícias").tap();
  await page.getByTestId("headline").first().tap();
  await expect(page.getByRole("dialog")).toContainText("não é uma notícia real");

  await context.route("**/api/news*", (route) => route.abort());
  await page.reload();
  await expect(page.getByText(/Sem atualização. Dados de \d\d\/\d\d/)).toBeVisible();
  await expect(page.getByTestId("headline").first()).toBeVisible();
});
