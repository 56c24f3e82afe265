import { defaultSettings } from "@pregao/protocol";
import { fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { access } from "../session";

export const user = {
  id: "u",
  cpf: "52998224725",
  displayName: "Trader",
  licenceType: "desktop",
  licenceExpiresAt: "2030-01-01T00:00:00Z",
  isLicensed: true,
  mode: "sim",
};

/**
 * Opens the app's real routes at its sign-in screen. The browser tests use the real server: these answers only
 * get the phone's own components and native calls to run.
 */
export async function openApp(overrides = {}) {
  const answers = {
    "/auth/sign-in": { token: "secret", user, deviceKey: "this phone" },
    "/me": user,
    "/settings": defaultSettings,
    "/watchlists": [{ id: "w", userId: "u", name: "", symbols: ["PETR4"] }],
    "/subscription/plan": { productId: "yearly", stores: ["apple", "google"], testPrice: 1 },
    "/subscription": { user, subscription: null },
    "/account": { orders: [], fills: [], positions: [], limits: {}, hasRealisticFills: false },
    "/push": { isAvailable: true },
    "/push/device": { ok: true },
    "/brokers": {},
    "/markets/tickers": [
      {
        code: "USD/BRL",
        name: "Dólar",
        group: "currency",
        last: 5.4,
        changePct: 0,
        ts: "2027-01-06T17:00:00Z",
        source: "Demo",
      },
    ],
    ...overrides,
  };
  const sent = [];
  globalThis.fetch = jest.fn(async (url, { method, body }) => {
    const path = new URL(url).pathname.slice("/api".length);
    if (body) sent.push({ method, path, body: JSON.parse(body) });
    const answer = answers[path] ?? [];
    return { status: answer.code ? 409 : 200, json: async () => answer };
  });
  const listeners = [];
  globalThis.WebSocket = jest.fn(() => ({
    addEventListener: (type, listener) => type === "message" && listeners.push(listener),
    send() {},
    close() {},
  }));
  access.set({ status: "restoring" });
  await renderRouter("./app");
  const stream = (message: object) => listeners.at(-1)({ data: JSON.stringify(message) });
  return { answers, sent, stream };
}

export async function signIn(cpf = user.cpf, password = "password") {
  await fireEvent.changeText(await screen.findByLabelText("CPF"), cpf);
  await fireEvent.changeText(screen.getByLabelText("Senha de cotações"), password);
  await fireEvent.press(screen.getByRole("button", { name: "Entrar" }));
}

export const press = async (name: string | RegExp, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }));

afterEach(() => {
  access.get().session?.stop();
  jest.clearAllMocks();
});
