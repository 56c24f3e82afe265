import { expect, type Page } from "@playwright/test";
import type { TestServer } from "../../apps/server/src/testing/server";
import type { TestUser } from "./app";
import { button, place, sheetButton, tab } from "./trading";

export interface Tour {
  page: Page;
  server: TestServer;
  user: TestUser;
  open(path?: string, as?: TestUser): Promise<void>;
  /** Picks the word of the language that the tour is in. */
  say<Word>(pt: Word, en: Word): Word;
  /** Called at each screen, sheet and state, once it is drawn. */
  look(name: string): Promise<void>;
}

const radio = (page: Page, name: string) => page.getByRole("radio", { name, exact: true });
const shows = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

/** Opens a sheet, looks at it and closes it. */
async function peek({ page, say, look }: Tour, name: string, opener: string | RegExp) {
  await button(page, opener).first().tap();
  await sheetButton(page, say("Fechar", "Close")).tap({ trial: true });
  await look(name);
  await sheetButton(page, say("Fechar", "Close")).tap();
}

/** A list, a closed trade, an open position and resting orders, all on the demo feed. Answers WIN's contract. */
async function furnish({ user }: Tour): Promise<string> {
  const instruments = (await user.get("/instruments?q=")).body;
  const [win, wdo] = ["miniIndex", "miniDollar"].map(
    (name) => instruments.find((found) => found.class === name && found.tradable).symbol,
  );
  const [{ id }] = (await user.get("/watchlists")).body;
  const symbols = [win, wdo, "PETR4", "VALE3", "ITUB4", "BBAS3", "BOVA11", "INDFUT", "WINZ25"];
  await user.patch(`/watchlists/${id}`, { symbols });
  await place(user);
  await place(user, { side: "sell" });
  const { avgFillPrice } = await place(user, { symbol: win, qty: 2 });
  await place(user, { symbol: win, qty: 1, type: "limit", price: avgFillPrice - 600 });
  const [stopPrice, price] = [avgFillPrice - 800, avgFillPrice - 850];
  await place(user, { symbol: win, qty: 2, side: "sell", type: "stop_limit", stopPrice, price });
  await place(user, { symbol: win, qty: 99_999 });
  return win;
}

async function gettingIn(tour: Tour) {
  const { page, server, open, say, look } = tour;
  await page.goto("/");
  await page.getByLabel("CPF", { exact: true }).fill("11111111111");
  await button(page, say("Entrar", "Sign in")).tap();
  await look("sign-in");

  await open("/", await server.addUser({ licenceUntilMs: null }));
  await shows(page, say("por ano", "a year"));
  await look("subscribe");
  await peek(tour, "purchase", say("Assinar", "Buy"));
}

async function newcomer(tour: Tour) {
  const { page, open, say, look } = tour;
  await open("/");
  await expect(button(page, /PETR4/)).toBeVisible();
  await look("watchlist-empty");
  await page.getByLabel(say("Buscar ativo", "Search symbols")).fill("w");
  await shows(page, /^WDOFUT/);
  await look("search");
  await button(page, say("Fechar busca", "Close search")).tap();
  await peek(tour, "lists", say(/trocar de lista/, /change watchlist/));
  await tab(page, say("Ordens", "Orders")).tap();
  await shows(page, say("Nenhuma ordem aberta", "No open orders"));
  await look("orders-empty");

  await tab(page, say("Mercados", "Markets")).tap();
  await expect(page.getByTestId("ticker-row").first()).toBeVisible();
  await look("markets");
  await tab(page, say("Notícias", "News")).tap();
  await expect(page.getByTestId("headline").first()).toBeVisible();
  await look("news");
  await peek(tour, "article", await page.getByTestId("headline").first().getAttribute("aria-label"));
  await tab(page, say("Agenda", "Calendar")).tap();
  const nextEvents = button(page, /^(Ir para|Go to)/);
  await expect(page.getByTestId("event-row").or(nextEvents).first()).toBeVisible();
  if (await nextEvents.isVisible()) await nextEvents.tap();
  await expect(page.getByTestId("event-row").first()).toBeVisible();
  await look("calendar");

  await tab(page, say("Ajustes", "Settings")).tap();
  await look("settings");
  await peek(tour, "quantities", say("Quantidade padrão", "Default quantity"));
  await peek(tour, "limits", say(/^Limites do dia/, /^Daily limits/));
  await peek(tour, "deletion", say("Excluir minha conta", "Delete my account"));
  await look("settings-end");
}

async function trading(tour: Tour) {
  const { page, open, say, look } = tour;
  const win = await furnish(tour);
  await open("/");
  await expect(page.getByTestId(`watchlist-${win}`)).toContainText("%");
  await look("watchlist");
  await tab(page, say("Ordens", "Orders")).tap();
  await expect(page.getByTestId("order-row")).toHaveCount(2);
  await look("orders");
  await peek(tour, "modify", say(/^Alterar: Venda/, /^Modify: Sell/));
  await tab(page, say("Rejeitadas", "Rejected")).tap();
  await expect(page.getByTestId("order-row")).toHaveCount(1);
  await look("rejected");
  await tab(page, say("Posição", "Position")).tap();
  await expect(page.getByTestId("position-row")).toHaveCount(2);
  await look("positions");
  await tab(page, say("Resultados", "Results")).tap();
  await expect(page.getByTestId("trip-row")).toHaveCount(1);
  await look("results");
  await radio(page, say("IR", "Tax")).tap();
  await page.getByText(/DARF/).scrollIntoViewIfNeeded();
  await look("tax");

  await tab(page, say("Lista", "Watchlist")).tap();
  await page.getByTestId(`watchlist-${win}`).tap();
  await expect(button(page, say("Indicadores", "Indicators"))).toBeVisible();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  await look("chart");
  await peek(tour, "symbols", new RegExp(`^${win}, (Trocar|Change)`));
  await peek(tour, "alerts", say("Alertas", "Alerts"));
  await tab(page, "DOM").tap();
  await expect(page.getByTestId("traded-volume").first()).toBeAttached();
  await look("dom");
  await peek(tour, "symbol-orders", say(/^Posição/, /^Position/));
  await peek(tour, "cross", "Cross");
  await peek(tour, "bracket", say("Proteção", "Protection"));
  await peek(tour, "cancel-all", say(/^Cancelar todas/, /^Cancel all/));
  await tab(page, say("Negócios", "Times & Trades")).tap();
  await expect(page.getByTestId("tape-row").first()).toBeVisible();
  await look("tape");
  await peek(tour, "tape-filter", /≥/);
  await radio(page, say("Corretoras", "Brokers")).tap();
  await expect(page.getByTestId("broker-row").first()).toBeAttached();
  await look("brokers");
  await tab(page, say("Boleta", "TradePad")).tap();
  await button(page, say(/^Cpa\./, /^Bid/)).tap();
  await look("tradepad");
  await peek(tour, "review", say("Revisar compra", "Review buy"));
  await radio(page, say("Stop", "Stop-limit")).tap();
  await look("tradepad-stop");
}

async function trouble(tour: Tour) {
  const { page, open, say, look } = tour;
  await open("/instrument/INDFUT?tab=dom");
  await button(page, say(/^Comprar Mkt/, /^Buy Mkt/)).tap();
  await expect(page.getByTestId("toast")).toBeVisible();
  await look("via-filled");
  await radio(page, "Real").tap();
  await button(page, say("Operar na conta real", "Trade for real")).tap({ trial: true });
  await look("go-real");
  await button(page, say("Operar na conta real", "Trade for real")).tap();
  await expect(page.getByTestId("connection-banner")).toBeVisible();
  await look("real-blocked");
  await radio(page, say("Simulador", "Simulator")).tap();

  await page.context().setOffline(true);
  await shows(page, say("Desconectado", "Disconnected"));
  await look("dom-offline");
  await button(page, say("Voltar", "Back")).tap();
  await tab(page, say("Mercados", "Markets")).tap();
  await expect(button(page, say("Tentar de novo", "Try again"))).toBeVisible();
  await look("markets-error");
  await page.context().setOffline(false);

  await page.route("**/api/news*", () => {});
  await tab(page, say("Notícias", "News")).tap();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await look("loading");

  await tab(page, say("Lista", "Watchlist")).tap();
  await button(page, say("Treinar em um pregão passado", "Practise on a past session")).tap();
  await expect(button(page, /^WIN/).first()).toBeVisible();
  await look("replay-days");
  await button(page, /^WIN/).first().tap();
  await expect(button(page, say(/^Comprar Mkt/, /^Buy Mkt/))).toBeEnabled();
  await look("replay");
  await peek(tour, "replay-controls", say("Velocidade e horário", "Speed and time"));
}

/** Between them, these show every screen and sheet but the chart's own. */
export const LEGS = {
  "getting in": gettingIn,
  "a newcomer's tabs": newcomer,
  trading,
  "trouble and replay": trouble,
};
