import { fileURLToPath } from "node:url";
import { test as base, expect, type Page } from "@playwright/test";
import type { ServerOptions } from "../../apps/server/src/options";
import { startTestServer, type TestServer } from "../../apps/server/src/testing/server";
import { Touch } from "./touch";

const WEB_ROOT = fileURLToPath(new URL("../../dist/web", import.meta.url));

export type TestUser = Awaited<ReturnType<TestServer["addUser"]>>;

interface Fixtures {
  /** `test.use({ serverOptions: { feed: "demo" } })` replaces the bridge feed. */
  serverOptions: Partial<ServerOptions>;
  /** The real server on a fresh data folder. `server.bridge` pins its market. */
  server: TestServer;
  /** A licensed user, with an HTTP client for arranging and checking things behind the screen. */
  user: TestUser;
  touch: Touch;
  /** Opens a path already signed in, as `user` unless another is named. */
  open(path?: string, as?: TestUser): Promise<void>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, use) => {
    const server = await startTestServer({ webRoot: WEB_ROOT, ...serverOptions });
    await use(server);
    await server.stop();
  },

  baseURL: ({ server }, use) => use(server.url),

  user: async ({ server }, use) => use(await server.addUser()),

  page: async ({ page }, use) => {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
    page.on("console", (message) => {
      // React reports a crash that a boundary caught here. Refused requests are the tests' own doing.
      const isNetwork = /^(Failed to load resource|WebSocket connection)/.test(message.text());
      if (message.type() === "error" && !isNetwork) errors.push(message.text());
    });
    await use(page);
    expect(errors, "errors on the page").toEqual([]);
  },

  touch: async ({ page }, use) => use(await Touch.on(page)),

  open: ({ page, user }, use) =>
    use(async (path = "/", as = user) => {
      await page.goto("/api/health");
      await page.evaluate((token) => localStorage.setItem("token", token), as.token);
      await page.goto(path);
    }),
});

/** Signs in through the form, in Portuguese. */
export async function signIn(page: Page, { cpf, password }: { cpf: string; password: string }) {
  await page.getByLabel("CPF", { exact: true }).fill(cpf);
  await page.getByLabel("Senha de cotações").fill(password);
  await page.getByRole("button", { name: "Entrar" }).tap();
}
