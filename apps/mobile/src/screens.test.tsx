import { randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import { act, configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { ExpoRoot, router } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { keychain } from "expo-secure-store";
import { BackHandler, Keyboard, Linking } from "react-native";
import { access } from "./session";
import { press, signIn } from "./testing/phone";
import { startRealServer } from "./testing/real-server";
import { startSkia } from "./testing/skia";

// The phone's own components, filled by the real server.

jest.mock("@shopify/react-native-skia", () => require("./testing/skia"));

/** Names of components that a test has made fail. */
const mockBroken = new Set<string>();
const mockBreakable = (path: string, name: string) => {
  const actual = jest.requireActual(path);
  const breakable = (props) => {
    if (mockBroken.has(name)) throw new Error(`${name} is broken`);
    return actual[name](props);
  };
  return { ...actual, [name]: breakable };
};
jest.mock("./features/chart/chart-tab", () => mockBreakable("./features/chart/chart-tab", "ChartTab"));
jest.mock("./features/markets/markets-screen", () =>
  mockBreakable("./features/markets/markets-screen", "MarketsScreen"),
);
jest.mock("./features/ticket/order-summary", () =>
  mockBreakable("./features/ticket/order-summary", "OrderSummary"),
);

// The first render of each part waits for its code to be compiled.
configure({ asyncUtilTimeout: 30_000 });
let server: Awaited<ReturnType<typeof startRealServer>>;
let errors: jest.SpyInstance;

const buy = (terms: object) =>
  server.call("/orders", {
    ...{ clientId: randomUUID(), mode: "sim", symbol: "PETR4", side: "buy", qty: 100, validity: "day" },
    ...terms,
  });

beforeAll(async () => {
  [server] = await Promise.all([startRealServer(), startSkia()]);
  const [list] = await server.call("/watchlists");
  await server.call(`/watchlists/${list.id}`, { symbols: ["PETR4"] }, "PATCH");
});
afterAll(() => server.stop());

beforeEach(() => {
  // Answers arrive whenever they like, which React's test mode would report.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  mockBroken.clear();
  errors = jest.spyOn(console, "error").mockImplementation(() => {});
});

async function holdAndRest() {
  await server.call("/simulator/reset", undefined, "POST");
  await buy({ type: "market" });
  await buy({ type: "limit", price: 37.5 });
}

/** Starts the app as a tap on one of its links would. */
async function open(path: string, { isSignedIn = true } = {}) {
  const link = `pregao:/${path}`;
  jest.spyOn(require("expo-linking"), "getLinkingURL").mockReturnValue(link);
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(link);
  if (isSignedIn) keychain.set("token", server.token);
  access.set({ status: "restoring" });
  // Not through `renderRouter`, under whose fake timers the server would never be heard.
  await render(<ExpoRoot context={getMockContext("./app")} />);
}

const go = (path: string) => act(async () => router.navigate(path));

const laidOut = new WeakSet();

/** Jest lays nothing out, and lists draw no rows until they know their size. */
function layOut() {
  const layout = { x: 0, y: 0, width: 390, height: 400 };
  for (const view of screen.container.queryAll((one) => one.props.onLayout && !laidOut.has(one))) {
    laidOut.add(view);
    view.props.onLayout({ nativeEvent: { layout }, persist() {} });
  }
}

function find({ id, label, text }: { id?: string; label?: RegExp; text?: string | RegExp }) {
  if (id) return screen.queryAllByTestId(id);
  return label ? screen.queryAllByLabelText(label) : screen.queryAllByText(text);
}

const shows = (sign: Parameters<typeof find>[0]) =>
  waitFor(() => {
    layOut();
    if (find(sign).length === 0) throw new Error(`Nothing shows ${Object.values(sign)}`);
  });

const tapWhenEnabled = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));

/** By route file: its address, what shows once its data is in, and the same for each of its tabs. */
const SCREENS = {
  "(tabs)/index.tsx": ["/", { id: "watchlist-PETR4" }],
  "(tabs)/orders.tsx": ["/orders", { id: "order-row" }, { Executadas: { text: /Executada · 100 a 37,52/ } }],
  "(tabs)/positions.tsx": [
    "/positions",
    { id: "position-row" },
    { Resultados: { text: /Nenhuma operação/ } },
  ],
  "(tabs)/markets.tsx": [
    "/markets",
    { id: "ticker-row" },
    { Notícias: { id: "headline" }, Agenda: { text: "Só alta" } },
  ],
  "(tabs)/settings.tsx": ["/settings", { text: "Bloquear a conta real" }],
  "instrument/[symbol].tsx": [
    "/instrument/PETR4?tab=dom",
    { id: "traded-volume" },
    {
      Negócios: { id: "tape-row" },
      Boleta: { text: "Revisar compra" },
      Gráfico: { label: /^Gráfico de PETR4/ },
    },
  ],
  "replay.tsx": ["/replay", { text: /^17\/11\/2026$|Nenhum pregão/ }],
  "subscribe.tsx": ["/subscribe", { text: /Restaurar/ }],
  "+not-found.tsx": ["/no/such/screen", { id: "watchlist-PETR4" }],
};

test("every screen renders with its data, and with no error", async () => {
  const routes = readdirSync(`${__dirname}/../app`, { recursive: true }).filter((file) =>
    /(?<!_layout)\.tsx$/.test(file),
  );
  expect(Object.keys(SCREENS).sort()).toEqual(routes.sort());

  await holdAndRest();
  await open("/");
  await shows({ id: "mode-strip" });
  for (const [path, sign, tabs = {}] of Object.values(SCREENS)) {
    await go(path);
    await shows(sign);
    for (const [tab, tabSign] of Object.entries(tabs)) {
      await press(new RegExp(`^${tab}`), "tab");

      await shows(tabSign);
    }
  }
  expect(errors.mock.calls).toEqual([]);
});

test("a link waits for sign-in, then opens its instrument, which keeps the screen awake until it is left", async () => {
  await open("/instrument/petr4?tab=tradepad", { isSignedIn: false });
  await signIn(server.cpf, server.password);
  await shows({ text: "Revisar compra" });
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  await press("Voltar");
  await shows({ id: "watchlist-PETR4" });
  await waitFor(() => expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls));
});

test("an order's sheet puts the keyboard away, and the back button closes it with nothing sent", async () => {
  await server.call("/simulator/reset", undefined, "POST");
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  const listen = jest.spyOn(BackHandler, "addEventListener");
  await open("/instrument/PETR4?tab=tradepad");
  await press("A mercado", "radio");
  dismiss.mockClear();
  await tapWhenEnabled("Revisar compra");
  await screen.findByRole("button", { name: "Comprar" });
  expect(dismiss).toHaveBeenCalled();

  // Android asks the newest listener first, and leaves the screen unless it answers true.
  await act(async () => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(screen.queryByRole("button", { name: "Comprar" })).toBeNull();
  expect(await server.call("/orders?mode=sim")).toEqual([]);
});

describe("when a part fails", () => {
  test("the chart leaves Cancel all and Zero position working", async () => {
    await holdAndRest();
    mockBroken.add("ChartTab");
    await open("/instrument/PETR4?tab=chart");
    await screen.findByText("Esta aba falhou");

    await tapWhenEnabled("Cancelar todas de PETR4");
    await waitFor(async () =>
      expect(await server.call("/orders?mode=sim")).toMatchObject([
        { status: "cancelled" },
        { status: "filled" },
      ]),
    );
    await tapWhenEnabled("Zerar");
    await waitFor(async () => expect(await server.call("/positions?mode=sim")).toMatchObject([{ qty: 0 }]));
  });

  test("a main tab leaves the others in reach, and can be reopened", async () => {
    await holdAndRest();
    mockBroken.add("MarketsScreen");
    await open("/markets");
    await screen.findByText("Algo deu errado nesta tela.");
    await press("Posição", "tab");
    await screen.findByRole("button", { name: "Zerar PETR4" });

    mockBroken.clear();
    await press("Mercados", "tab");
    await press("Reabrir");
    await shows({ id: "ticker-row" });
  });

  test("a sheet closes on a screen that still trades, and offers nothing to confirm", async () => {
    mockBroken.add("OrderSummary");
    await open("/instrument/PETR4?tab=tradepad");
    await press("A mercado", "radio");
    await tapWhenEnabled("Revisar compra");
    await screen.findByRole("button", { name: "Tentar de novo" });
    expect(screen.queryByRole("button", { name: "Comprar" })).toBeNull();
    await press("Fechar");
    expect(await screen.findByRole("button", { name: "Zerar", disabled: false })).toBeOnTheScreen();
  });
});
