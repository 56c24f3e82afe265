import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import * as Orientation from "expo-screen-orientation";
import { openApp, press, signIn } from "../../testing/phone";

jest.mock("expo-screen-orientation", () => ({
  OrientationLock: { DEFAULT: 0, PORTRAIT_UP: 3 },
  lockAsync: jest.fn(async () => {}),
}));

// Skia's own mock: its real interface over CanvasKit, with a plain view for the canvas.
jest.mock("@shopify/react-native-skia", () => {
  const { JsiSkApi } = require("@shopify/react-native-skia/lib/commonjs/skia/web");
  const Skia = JsiSkApi(globalThis.CanvasKit);
  const font = require("node:fs").readFileSync(
    require.resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"),
  );
  const { View } = require("react-native");
  return {
    Skia,
    Canvas: View,
    Picture: View,
    loadData: async (_file, read) => read(Skia.Data.fromBytes(font)),
  };
});

beforeAll(async () => {
  const wasmBinary = require("node:fs").readFileSync(
    require.resolve("canvaskit-wasm/bin/full/canvaskit.wasm"),
  );
  globalThis.CanvasKit = await require("canvaskit-wasm/bin/full/canvaskit")({ wasmBinary });
});

const candles = Array.from({ length: 30 }, (_, at) => ({
  ...{ t: 1_799_244_000 + at * 300, o: 37.4, h: 37.6, l: 37.3, c: 37.5 },
  ...{ v: 100, bv: 60, sv: 40, n: 2, pv: 3750 },
}));

test("the chart paints its bars, may be turned, and opens each of its sheets", async () => {
  const layout = { timeframe: "5m", chartType: "candle", showVolumeProfile: false, drawings: [] };
  const indicators = [{ code: "bbands", params: {} }];
  await openApp({
    "/candles": candles,
    "/chart-layouts/PETR4": { id: "l", userId: "u", symbol: "PETR4", ...layout, indicators },
  });
  await signIn();
  await screen.findByText("PETR4");
  const drawRect = jest.spyOn(CanvasKit.Canvas.prototype, "drawRect");
  await act(async () => router.navigate("/instrument/PETR4?tab=chart"));
  const chart = await screen.findByTestId("chart", {}, { timeout: 60_000 });
  await fireEvent(chart, "layout", { nativeEvent: { layout: { width: 390, height: 500 } } });
  await waitFor(
    () => expect(screen.getByLabelText(/^Gráfico de PETR4, de 06.01.2027 11:00/)).toBeOnTheScreen(),
    { timeout: 20_000 },
  );
  expect(drawRect.mock.calls.length).toBeGreaterThan(3 * candles.length);
  expect(Orientation.lockAsync).toHaveBeenCalledWith(Orientation.OrientationLock.DEFAULT);

  for (const [opener, text] of [
    [/^Período/, "60m"],
    [/^Tipo de gráfico/, "Footprint"],
    ["Indicadores", "Favoritos"],
    ["Desenhar", "Fibonacci"],
    ["Modelos", "Salvar como modelo"],
  ]) {
    await press(opener);
    expect(await screen.findByText(text)).toBeOnTheScreen();
    await press("Fechar");
  }
});
