import { loadData, Skia } from "@shopify/react-native-skia";
import { fontFiles, fontSizes } from "../../../ui";
import type { Fonts } from "./skia-pen";

async function loadFont(file: number) {
  const face = await loadData(file, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
  if (!face) throw new Error("The chart's font could not be read");
  return Skia.Font(face, fontSizes.label);
}

/** Loaded once and shared by every chart, so they are never disposed of. */
export async function loadFonts(): Promise<Fonts> {
  const [regular, bold] = await Promise.all([
    loadFont(fontFiles.Inter_400Regular),
    loadFont(fontFiles.Inter_600SemiBold),
  ]);
  return { regular, bold };
}
