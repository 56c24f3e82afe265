import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import { yahooChart } from "../apps/server/src/content/testing/sources";
import { expect, signIn, tab, test } from "./support";

let answer: RequestListener;
const service = createServer((request, response) => answer(request, response));
const serviceUrl = () => `http://127.0.0.1:${service.address().port}`;
test.beforeAll(() => once(service.listen(0, "127.0.0.1"), "listening"));
test.afterAll(() => service.close().closeAllConnections());

test("delayed prices are labelled, and what the source lacks is marked", async ({ page, server, open }) => {
  answer = (_request, response) => response.end(JSON.stringify(yahooChart(37.5)));
  await server.restart({ feed: "delayed", env: { PREGAO_YAHOO_URL: serviceUrl() } });
  await open("/instrument/PETR4?tab=tape");
  await expect(page.getByTestId("last-price")).toHaveText("37,50");
  await expect(page.getByTestId("mode-strip").last()).toContainText("ATRASO");
  await expect(page.getByText("Negócios indisponíveis nesta fonte")).toBeVisible();
  await tab(page, "DOM").tap();
  await expect(page.getByText("Livro indisponível nesta fonte")).toBeVisible();

  await page.goto("/instrument/PETR4F?tab=dom");
  await expect(page.getByText("Ativo indisponível nesta fonte de cotações")).toBeVisible();
});

test("a licence gateway's refusal and its failure read differently", async ({ page, server, user }) => {
  await server.restart({ licenceGateway: serviceUrl() });
  await page.goto("/");
  answer = (_request, response) => response.writeHead(401).end();
  await signIn(page, user);
  await expect(page.getByText("CPF ou senha incorretos.")).toBeVisible();
  answer = (request) => request.destroy();
  await signIn(page, user);
  await expect(page.getByText("Serviço de login indisponível, tente novamente.")).toBeVisible();
});
