import { defaultSettings } from "@pregao/protocol";
import { fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import * as SecureStore from "expo-secure-store";
import { access } from "../../session";
import { WatchlistScreen } from "../watchlist/watchlist-screen";
import { AppRoot } from "./app-root";
import { TABS } from "./tab-bar";
import { TabsLayout } from "./tabs-layout";

jest.mock("expo-secure-store");
jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove() {} }) }));

const user = {
  id: "u",
  cpf: "52998224725",
  displayName: "Trader",
  licenceType: "desktop",
  licenceExpiresAt: "2030-01-01T00:00:00Z",
  isLicensed: true,
  mode: "sim",
};

// The browser tests use the real server. These answers only get the phone's own components on screen.
const answers = {
  "/api/auth/sign-in": { token: "secret", user },
  "/api/me": user,
  "/api/settings": defaultSettings,
  "/api/watchlists": [{ id: "w", userId: "u", name: "", symbols: ["PETR4"] }],
};

beforeEach(async () => {
  globalThis.fetch = jest.fn(async (url) => ({
    status: 200,
    json: async () => answers[new URL(url).pathname] ?? [],
  }));
  globalThis.WebSocket = jest.fn(() => ({ addEventListener() {}, close() {} }));
  jest.mocked(SecureStore.setItemAsync).mockResolvedValue();
  access.set({ status: "restoring" });
  await renderRouter({
    _layout: AppRoot,
    "(tabs)/_layout": TabsLayout,
    ...Object.fromEntries(TABS.map(({ route }) => [`(tabs)/${route}`, () => null])),
    "(tabs)/index": WatchlistScreen,
  });
});

afterEach(() => access.get().session?.stop());

async function signIn(cpf: string) {
  await fireEvent.changeText(await screen.findByLabelText("CPF"), cpf);
  await fireEvent.changeText(screen.getByLabelText("Senha de cotações"), "password");
  await fireEvent.press(screen.getByRole("button", { name: "Entrar" }));
}

test("sign-in masks the CPF and refuses a wrong one without a request", async () => {
  await signIn("52998224726");
  expect(screen.getByLabelText("CPF")).toHaveDisplayValue("529.982.247-26");
  expect(screen.getByText(/CPF inválido/)).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalled();
});

test("signing in keeps the token in the keychain and opens the watchlist, with its sheets", async () => {
  await signIn(user.cpf);
  expect(await screen.findByText("PETR4")).toBeOnTheScreen();
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("token", "secret", expect.anything());

  await fireEvent.press(screen.getByRole("radio", { name: "Real" }));
  await fireEvent.press(await screen.findByRole("button", { name: "Operar na conta real" }));
  expect(await screen.findByText("CONTA REAL")).toBeOnTheScreen();
});
