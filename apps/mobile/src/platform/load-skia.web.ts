/** Must finish before any module that uses Skia is imported. */
export async function loadSkia(): Promise<void> {
  const address: string = require("canvaskit-wasm/bin/full/canvaskit.wasm");
  const [{ LoadSkiaWeb }, response] = await Promise.all([
    import("@shopify/react-native-skia/lib/module/web/LoadSkiaWeb"),
    fetch(address),
  ]);
  // Skia never retries a failed start, so it starts only once the file is in the browser's cache.
  if (!response.ok) throw new Error(`Skia's download failed with status ${response.status}`);
  await response.arrayBuffer();
  await LoadSkiaWeb({ locateFile: () => address });
}
