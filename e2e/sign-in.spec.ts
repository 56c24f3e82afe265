import { DAY_MS } from "@pregao/core";
import { expect, signIn, test } from "./support";

test("Acceptance check 1: Invalid CPF", async ({ page }) => {
  const requests: string[] = [];
  page.on("request", (request) => request.url().includes("/api/") && requests.push(request.url()));
  await page.goto("/");

  await signIn(page, { cpf: "11111111111", password: "anything" });
  await expect(page.getByLabel("CPF", { exact: true })).toHaveValue("111.111.111-11");
  await expect(page.getByText("CPF inválido")).toBeVisible();

  // A valid CPF is sent, so by its answer an earlier request would have been seen too.
  await signIn(page, { cpf: "52998224725", password: "anything" });
  await expect(page.getByText("CPF ou senha incorretos.")).toBeVisible();
  expect(requests).toHaveLength(1);
});

test("a session outlasts a restart and ends when the server refuses its token", async ({
  page,
  server,
  user,
}) => {
  await page.goto("/");
  await page.route("**/api/auth/sign-in", (route) => route.abort(), { times: 1 });
  await signIn(page, user);
  await expect(page.getByText("Serviço de login indisponível, tente novamente.")).toBeVisible();

  await page.getByRole("button", { name: "Entrar" }).tap();
  await expect(page.getByText("Adicione seu primeiro ativo.")).toBeVisible();
  await page.reload();
  await expect(page.getByText("Adicione seu primeiro ativo.")).toBeVisible();

  server.clock.offsetMs = 40 * DAY_MS;
  await server.restart();
  await expect(page.getByText("Sua sessão terminou.")).toBeVisible();
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

test("switching to Real asks first, and the simulator's banner follows the mode", async ({
  page,
  open,
  user,
}) => {
  await open();
  const strip = page.getByTestId("mode-strip");
  await expect(strip).toHaveText("SIMULADOR · sem dinheiro real");
  await expect(strip).toHaveCSS("background-color", "rgb(255, 159, 28)");

  await page.getByRole("radio", { name: "Real" }).tap();
  await page.getByRole("dialog").getByRole("button", { name: "Voltar" }).tap();
  await expect(page.getByRole("radio", { name: "Simulador" })).toBeChecked();

  await page.getByRole("radio", { name: "Real" }).tap();
  await page.getByRole("button", { name: "Operar na conta real" }).tap();
  await expect(strip).toHaveText(/CONTA REAL.*Sem corretora/);
  await expect.poll(async () => (await user.get("/me")).body.mode).toBe("real");

  await page.getByRole("radio", { name: "Simulador" }).tap();
  await expect(strip).toContainText("SIMULADOR");
});
