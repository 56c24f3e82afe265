// Trades the demo market by touch and saves the manual's pictures: npm run build && npx tsx scripts/photograph-app.ts
import { writeFileSync } from "node:fs";
import { extname } from "node:path";
import { chromium, expect as expectSoon } from "@playwright/test";
import { startTestServer } from "../apps/server/src/testing/server";
import { findBrowser } from "../e2e/support/browser";
import { button, sheetButton, tab } from "../e2e/support/trading";
import { brasilia } from "../packages/core/src";
import { inRoot } from "./steps.js";

const PHONE = { width: 390, height: 800 };
const MARGIN = 14;
const expect = expectSoon.configure({ timeout: 120_000 });

const server = await startTestServer({ feed: "demo", webRoot: inRoot("dist/web") });
const browser = await chromium.launch({ executablePath: findBrowser() });

/** A signed-in phone with a watchlist and a chart layout. Answers it with its user and WIN's contract. */
async function openPhone(locale: string) {
  const user = await server.addUser();
  const instruments = (await user.get("/instruments?q=")).body;
  const [win, wdo] = ["miniIndex", "miniDollar"].map(
    (name) => instruments.find((found) => found.class === name && found.tradable).symbol,
  );
  const [{ id }] = (await user.get("/watchlists")).body;
  const shares = ["PETR4", "VALE3", "ITUB4", "BBAS3", "B3SA3", "BOVA11", "WEGE3"];
  await user.patch(`/watchlists/${id}`, { symbols: [win, wdo, ...shares] });
  const indicators = ["ema", "vwap", "rsi"].map((code) => ({ code, params: {} }));
  const layout = { timeframe: "2m", chartType: "candle", showVolumeProfile: true, indicators, drawings: [] };
  await user.put(`/chart-layouts/${win}`, layout);

  const phone = { viewport: PHONE, deviceScaleFactor: 2, hasTouch: true, isMobile: true, locale };
  const page = await browser.newPage(phone);
  page.setDefaultTimeout(30_000);
  await page.addInitScript((token) => localStorage.setItem("token", token), user.token);
  await page.goto(server.url);
  return { page, user, win };
}

async function trade(
  { page, user, win }: Awaited<ReturnType<typeof openPhone>>,
  say: <Word>(pt: Word, en: Word) => Word,
) {
  const shots: Record<string, Buffer> = {};
  async function shoot(name: string) {
    await expect(page.getByTestId("toast").or(page.getByRole("progressbar"))).toHaveCount(0);
    await page.waitForTimeout(1500);
    shots[name] = await page.screenshot();
  }
  const tap = (pt: string | RegExp, en: string | RegExp) => button(page, say(pt, en)).first().tap();
  const field = (pt: string, en: string) => page.getByLabel(say(pt, en), { exact: true });

  await expect(page.getByTestId(`watchlist-${win}`)).toContainText("%");
  await shoot("watchlist");
  await page.getByTestId(`watchlist-${win}`).tap();
  await field("Quantidade", "Quantity").fill("2");
  await tap("Proteção", "Protection");
  await field("Alvo", "Target").fill("60");
  await field("Stop", "Stop").fill("40");
  await field("Stop", "Stop").blur();
  await shoot("protection");
  await tap("Pronto", "Done");
  await tap(/^Comprar Mkt/, /^Buy Mkt/);
  await expect(page.getByTestId("toast")).toBeVisible();
  await shoot("chart");
  await tab(page, "DOM").tap();
  await shoot("dom");
  await tab(page, say("Negócios", "Times & Trades")).tap();
  await shoot("tape");
  await tab(page, say("Boleta", "TradePad")).tap();
  await tap(/^Cpa\./, /^Bid/);
  await shoot("tradepad");
  await tap("Voltar", "Back");
  await tab(page, say("Ordens", "Orders")).tap();
  await shoot("orders");
  await tab(page, say("Posição", "Position")).tap();
  await shoot("position");

  await tab(page, say("Lista", "Watchlist")).tap();
  await tap("Treinar em um pregão passado", "Practise on a past session");
  await button(page, /^WIN.*\d{4}$/)
    .first()
    .tap();
  await tab(page, "DOM").tap();
  await tap("Velocidade e horário", "Speed and time");
  await shoot("replay");
  await page.getByRole("radio", { name: "100×" }).tap();
  const flatten = button(page, say("Zerar", "Zero position"));
  async function isMorning() {
    const { date, at } = (await user.get("/replay")).body.replay;
    return Date.parse(at) < brasilia.instant(date, "12:00");
  }
  let trips = 0;
  for (; await isMorning(); trips++) {
    await (trips % 2 ? tap(/^Vender Mkt/, /^Sell Mkt/) : tap(/^Comprar Mkt/, /^Buy Mkt/));
    await expect(flatten).toContainText(/\d/);
    await expect(flatten).not.toContainText(/\d/);
  }
  await tap("Pausar", "Pause");
  await tab(page, say("Gráfico", "Chart")).tap();
  await shoot("replayed");
  await tap("Velocidade e horário", "Speed and time");
  await sheetButton(page, say("Sair do replay", "Leave the replay")).tap();
  await expect(page.getByTestId("trip-row").first()).toBeVisible();
  expect((await user.get("/results?mode=replay")).body.total.trips).toBe(trips);
  await shoot("results");
  return shots;
}

async function saveSideBySide(file: string, shots: Buffer[]) {
  const width = shots.length * (PHONE.width + MARGIN) + MARGIN;
  const page = await browser.newPage({ viewport: { width, height: PHONE.height + 2 * MARGIN } });
  const images = shots.map((shot) => `<img src="data:image/png;base64,${shot.toString("base64")}">`);
  await page.setContent(`<style>
    body { display: flex; gap: ${MARGIN}px; margin: ${MARGIN}px; background: #2A2F3A }
    img { width: ${PHONE.width}px; border-radius: 14px }
  </style>${images.join("")}`);
  // Playwright's own screenshots cannot be WebP.
  const devTools = await page.context().newCDPSession(page);
  const { data } = await devTools.send("Page.captureScreenshot", {
    format: extname(file).slice(1),
    quality: 85,
  });
  writeFileSync(inRoot(`docs/images/${file}`), data, "base64");
}

for (const language of ["pt", "en"]) {
  const say = (pt, en) => (language === "pt" ? pt : en);
  const phone = await openPhone(say("pt-BR", "en-US"));
  const shots = await trade(phone, say);
  await phone.page.close();
  const pictures = {
    [`instrument.${language}.webp`]: [shots.chart, shots.dom, shots.tape, shots.tradepad],
    [`protection.${language}.webp`]: [shots.protection, shots.orders, shots.position],
    [`replay.${language}.webp`]: [shots.replay, shots.replayed, shots.results],
    ...(language === "pt" && { "screens.png": [shots.watchlist, shots.chart, shots.dom, shots.tape] }),
  };
  for (const [file, row] of Object.entries(pictures)) await saveSideBySide(file, row);
}
await browser.close();
await server.stop();
