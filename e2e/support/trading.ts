import { randomUUID } from "node:crypto";
import { expect, type Page } from "@playwright/test";
import type { TestUser } from "./app";

export const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole("tab", { name, exact: true });
export const sheetButton = (page: Page, name: string) =>
  page.getByRole("dialog").getByRole("button", { name, exact: true });

export const ordersOf = async (user: TestUser, mode = "sim") => (await user.get(`/orders?mode=${mode}`)).body;

/** Places a simulator order behind the screen: a market buy of 100 PETR4 unless `terms` says otherwise. */
export async function place(user: TestUser, terms: object = {}) {
  const defaults = { mode: "sim", symbol: "PETR4", side: "buy", type: "market", qty: 100, validity: "day" };
  const { status, body } = await user.post("/orders", { clientId: randomUUID(), ...defaults, ...terms });
  expect(status, JSON.stringify(body)).toBe(200);
  return body;
}

export const readyToTrade = (page: Page) => expect(button(page, /^Comprar Mkt/)).toBeEnabled();

/** Counts React's commits from the page's first script on. The function returned reads the count. */
export async function countCommits(page: Page): Promise<() => Promise<number>> {
  await page.addInitScript(() => {
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.commitCount++,
    };
  });
  return () => page.evaluate(() => window.commitCount);
}
