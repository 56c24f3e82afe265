import { catalogueSymbols } from "@pregao/core";
import { expect, type TestUser, test } from "./support";

const savedLists = async (user: TestUser) => (await user.get("/watchlists")).body;
const savedSymbols = async (user: TestUser) => (await savedLists(user))[0].symbols;

async function fillList(user: TestUser, symbols: string[]) {
  await user.patch(`/watchlists/${(await savedLists(user))[0].id}`, { symbols });
}

test("Acceptance check 4: Watchlist add and remove", async ({ page, server, open, touch, user }) => {
  server.bridge.pin("PETR4", 37.51, 37.52);
  await open();
  await expect(page.getByText("Adicione seu primeiro ativo.")).toBeVisible();

  await page.getByLabel("Buscar ativo").fill("petr");
  await page.getByRole("button", { name: "Adicionar PETR4", exact: true }).tap();
  const row = page.getByTestId("watchlist-PETR4");
  await expect(row).toContainText("37,51 / 37,52");
  server.bridge.trade("PETR4", 37.62);
  await expect(row).toContainText("37,62");
  await expect.poll(() => savedSymbols(user)).toEqual(["PETR4"]);

  await touch.swipe(row, { dx: -170 });
  await expect(row).toBeHidden();
  await expect.poll(() => savedSymbols(user)).toEqual([]);
});

test("a held row is dragged to a new place, and a removed one goes back to its own", async ({
  page,
  open,
  touch,
  user,
}) => {
  await fillList(user, ["PETR4", "VALE3", "ITUB4"]);
  await open();
  const row = (symbol: string) => page.getByTestId(`watchlist-${symbol}`);

  await touch.longPress(row("VALE3"));
  await touch.drag(row("PETR4"), row("ITUB4"), { hold: true });
  await expect.poll(() => savedSymbols(user)).toEqual(["VALE3", "ITUB4", "PETR4"]);

  await touch.swipe(row("ITUB4"), { dx: -170 });
  await page.getByRole("button", { name: "Desfazer" }).tap();
  await expect(row("ITUB4")).toBeVisible();
  await expect.poll(() => savedSymbols(user)).toEqual(["VALE3", "ITUB4", "PETR4"]);
});

test("an expired contract offers its successor, and a failed save is undone and can be retried", async ({
  page,
  server,
  open,
  user,
}) => {
  server.bridge.pin("WING27", 186435, 186440);
  await fillList(user, ["WINZ26", "WINFUT"]);
  await open();
  await expect(page.getByTestId("watchlist-WINZ26")).toContainText("Vencido em 16/12/2026");
  await expect(page.getByTestId("watchlist-WINFUT")).toContainText(/G27.*186\.440/);

  await page.route("**/api/watchlists/*", (route) => route.abort(), { times: 1 });
  await page.getByRole("button", { name: "Trocar por WING27" }).tap();
  await expect(page.getByTestId("toast")).toContainText("A lista não foi salva");
  await expect(page.getByTestId("watchlist-WINZ26")).toBeVisible();

  await page.getByRole("button", { name: "Repetir" }).tap();
  await expect(page.getByTestId("watchlist-WING27")).toContainText("186.440");
  await expect.poll(() => savedSymbols(user)).toEqual(["WING27", "WINFUT"]);
});

test("lists are created, renamed and deleted", async ({ page, open, user }) => {
  const press = (name: string) => page.getByRole("button", { name, exact: true }).last().tap();
  const names = async () => (await savedLists(user)).map((list) => list.name);
  await open();

  await press("Minha lista, trocar de lista");
  await press("Nova lista");
  await page.getByLabel("Nome da lista").fill("Bancos");
  await press("Salvar");

  await press("Bancos, trocar de lista");
  await press("Editar Bancos");
  await page.getByLabel("Nome da lista").fill("Ações <b>");
  await press("Salvar");
  await expect.poll(names).toEqual(["", "Ações <b>"]);

  await press("Ações <b>, trocar de lista");
  await press("Editar Ações <b>");
  await press("Excluir lista");
  await expect(page.getByText("Excluir Ações <b>?")).toBeVisible();
  await press("Excluir lista");
  await expect(page.getByRole("button", { name: "Minha lista, trocar de lista" })).toBeVisible();
  expect(await names()).toEqual([""]);
});

test("a list of 200 scrolls by touch and follows only the rows on screen", async ({
  page,
  open,
  touch,
  user,
}) => {
  const symbols = catalogueSymbols("2027-01-06").slice(0, 200);
  const followed = new Set<string>();
  page.on("websocket", (socket) =>
    socket.on("framesent", ({ payload }) => {
      const { t, s } = JSON.parse(String(payload));
      if (t === "sub") followed.add(s);
      if (t === "unsub") followed.delete(s);
    }),
  );
  await fillList(user, symbols);
  await open();
  await expect.poll(() => [...followed].sort()).toEqual(symbols.slice(0, 12).sort());

  await expect(page.getByTestId(/^watchlist-/)).toHaveCount(12);

  // A row held at the bottom edge carries the list along.
  await touch.down(page.getByTestId(`watchlist-${symbols[8]}`));
  await touch.hold();
  await touch.moveTo({ x: 200, y: 780 });
  await expect.poll(() => followed.has(symbols[14])).toBe(true);
  await touch.up();
  await expect.poll(async () => (await savedSymbols(user)).indexOf(symbols[8])).toBeGreaterThan(10);
  await page.getByTestId("watchlist").evaluate((list) => {
    list.scrollTop = 0;
  });

  await touch.swipe(page.getByTestId(`watchlist-${symbols[7]}`), { dy: -400 });
  await expect.poll(() => followed.has(symbols[0])).toBe(false);

  await page.getByTestId("watchlist").evaluate((list) => {
    list.scrollTop = list.scrollHeight;
  });
  await expect(page.getByTestId(`watchlist-${symbols[199]}`)).toBeInViewport();
  await expect.poll(() => followed.has(symbols[199]) && followed.size <= 12).toBe(true);
});
