import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { applyPatch, Candles, changeScene, describeStudies, drag, pinch, press, Series } from "@pregao/chart";
import { findIndicator } from "@pregao/indicators";
import { expect, test } from "vitest";
import { closeStage, openStage, paintFrame } from "../../apps/mobile/src/features/chart/canvas/stage";
import { scene, walk } from "../../packages/chart/src/testing/chart";

const require = createRequire(import.meta.url);

test("Skia's memory does not grow over 10,000 frames", async () => {
  const canvasKit = await require("canvaskit-wasm/bin/full/canvaskit")();
  const skia = require("@shopify/react-native-skia/lib/commonjs/skia/web").JsiSkApi(canvasKit);
  const file = readFileSync(require.resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"));
  const font = skia.Font(skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(file)), 11);
  const stage = openStage(skia, { regular: font, bold: font }, scene({ width: 200, height: 200 }), {
    show() {},
    tell() {},
  });
  const { chart } = stage;
  const bars = walk(100);
  const series = new Series(new Candles(), bars);
  series.setIndicators([{ definition: findIndicator("bbands"), params: {}, inputs: {} }]);
  changeScene(chart, {
    studies: describeStudies(series.indicators, chart.colors, () => ({ title: "BB" })),
    drawings: [
      { tool: "ruler", points: [bars[90], bars[95]].map((bar) => ({ t: bar.timeMs, p: bar.close })) },
    ],
    lines: [
      { id: "a", kind: "order", price: bars[99].close, label: "C 1", color: "#22C58B", isEditable: true },
    ],
  });

  function run(frames: number) {
    for (let frame = 0; frame < frames; frame++) {
      series.take({ ...bars[99], close: bars[frame % 2 ? 99 : 98].close });
      applyPatch(chart, series.patch());
      press(chart, { x: 100, y: 20 });
      drag(chart, { x: frame % 2 ? 110 : 90, y: 20 });
      pinch(chart, frame % 2 ? 1.1 : 1 / 1.1, 100);
      paintFrame(stage);
    }
    // A block larger than any gap lands on top of the heap, so its address is the heap's height.
    const probe = canvasKit.Malloc(Uint8Array, 8 << 20);
    const height = probe.byteOffset;
    canvasKit.Free(probe);
    return height;
  }

  const warm = run(200);
  // Less than eight bytes a frame, which is less than any object.
  expect(run(10_000) - warm).toBeLessThan(80_000);
  closeStage(stage);
});
