import { readFileSync } from "node:fs";
import { TextDecoder } from "node:util";
import { JsiSkApi } from "@shopify/react-native-skia/lib/commonjs/skia/web";

// Stands in for the package: Skia itself paints, as WebAssembly, and only the view that shows it is missing.

export let Skia: ReturnType<typeof JsiSkApi>;
export const Canvas = "SkiaCanvas";
export const Picture = "SkiaPicture";

/** Jest has no assets to fetch, so every font is this one. */
const FONT = require.resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf");
export const loadData = async (_asset, read) => read(Skia.Data.fromBytes(new Uint8Array(readFileSync(FONT))));

export async function startSkia() {
  // Expo's decoder reads only UTF-8.
  globalThis.TextDecoder = TextDecoder;
  globalThis.CanvasKit = await require("canvaskit-wasm/bin/full/canvaskit")();
  Skia = JsiSkApi(globalThis.CanvasKit);
}
