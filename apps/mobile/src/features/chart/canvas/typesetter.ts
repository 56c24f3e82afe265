"worklet";

import type { SkFont, Skia, SkTextBlob } from "@shopify/react-native-skia";

/** Well above what one frame shows. */
const MAX_KEPT_TEXTS = 800;

/** Lays out each text once, since a frame shows mostly the words of the one before. */
export function createTypesetter(skia: typeof Skia, font: SkFont) {
  const advances = new Map<string, number>();
  const widths = new Map<string, number>();
  const blobs = new Map<string, SkTextBlob>();
  // Otherwise each letter is moved to a whole point, and words are spaced unevenly.
  font.setSubpixel(true);
  font.setLinearMetrics(true);

  const measure = (text: string) => {
    let width = 0;
    for (const character of text) {
      let advance = advances.get(character);
      if (advance === undefined) {
        advance = font.getGlyphWidths(font.getGlyphIDs(character))[0] ?? 0;
        advances.set(character, advance);
      }
      width += advance;
    }
    return width;
  };
  const dispose = () => {
    for (const blob of blobs.values()) blob.dispose();
    blobs.clear();
  };
  return {
    dispose,
    blobOf: (text: string): SkTextBlob => {
      let blob = blobs.get(text);
      if (!blob) {
        if (blobs.size >= MAX_KEPT_TEXTS) dispose();
        blob = skia.TextBlob.MakeFromText(text, font);
        blobs.set(text, blob);
      }
      return blob;
    },
    widthOf: (text: string): number => {
      let width = widths.get(text);
      if (width === undefined) {
        if (widths.size >= MAX_KEPT_TEXTS) widths.clear();
        width = measure(text);
        widths.set(text, width);
      }
      return width;
    },
  };
}
