import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { applyPatch, Candles, changeScene, describeStudies, drag, pinch, press, Series } from "@pregao/chart";
import { findIndicator } from "@pregao/indicators";
import { expect, onTestFinished, test, vi } from "vitest";
import { act, closeStage, openStage, paintFrame } from "../../apps/mobile/src/features/chart/canvas/stage";
import { createTypesetter } from "../../apps/mobile/src/features/chart/canvas/typesetter";
import { createBrush } from "../../apps/mobile/src/platform/chart/brush";
import { createBrush as createWebBrush } from "../../apps/mobile/src/platform/chart/brush.web";
import { openPictureEasel } from "../../apps/mobile/src/platform/chart/picture-easel";
import { drawingsOver, scene, walk } from "../../packages/chart/src/testing/chart";

vi.mock("../../apps/mobile/src/platform/chart/brush", { spy: true });

const require = createRequire(import.meta.url);
const canvasKit = await require("canvaskit-wasm/bin/full/canvaskit")();
vi.stubGlobal("CanvasKit", canvasKit);
const skia = require("@shopify/react-native-skia/lib/commonjs/skia/web").JsiSkApi(canvasKit);
const file = readFileSync(require.resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"));
const font = skia.Font(skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(file)), 11);

function open(platform: "phone" | "web", { barCount = 100, barWidth = 7, codes = ["bbands"], ...change }) {
  if (platform === "web") vi.mocked(createBrush).mockImplementationOnce(createWebBrush);
  const shown = {};
  const easel = openPictureEasel(skia, (picture) => Object.assign(shown, { picture }));
  const stage = openStage(skia, { regular: font, bold: font }, scene(change), { easel, tell() {} });
  onTestFinished(() => closeStage(stage));
  const { chart } = stage;
  const bars = walk(barCount);
  const series = new Series(new Candles(), bars);
  series.setIndicators(codes.map((code) => ({ definition: findIndicator(code), params: {}, inputs: {} })));
  const studies = describeStudies(series.indicators, chart.colors, () => ({ title: "A" }));
  changeScene(chart, { studies, last: bars.at(-1).close });
  chart.view.barWidth = barWidth;
  applyPatch(chart, series.patch());
  return { stage, shown, chart, series, bars };
}

/** A block larger than any gap lands on top of the heap, so its address is the heap's height. */
function heapHeight(): number {
  const probe = canvasKit.Malloc(Uint8Array, 8 << 20);
  const height = probe.byteOffset;
  canvasKit.Free(probe);
  return height;
}

function drawCallsOf({ stage }): number {
  const { prototype } = canvasKit.Canvas;
  const spies = Object.keys(prototype)
    .filter((name) => name.startsWith("draw"))
    .map((name) => vi.spyOn(prototype, name));
  paintFrame(stage);
  const count = spies.reduce((sum, spy) => sum + spy.mock.calls.length, 0);
  for (const spy of spies) spy.mockRestore();
  return count;
}

test.each([
  ["web", 300, 35],
  ["web", 5000, 35],
  ["phone", 300, 700],
  ["phone", 5000, 700],
])("on the %s, a frame of %i bars takes at most %i draw calls", (platform, inView, most) => {
  const calls = drawCallsOf(
    open(platform, { barCount: 6000, barWidth: 330 / inView, codes: ["sma", "ema"] }),
  );
  expect(calls).toBeGreaterThan(10);
  expect(calls).toBeLessThanOrEqual(most);
});

test.each([
  ["web", 70],
  ["phone", 1100],
])("on the %s, eight indicators over 3,000 bars take at most %i draw calls", (platform, most) => {
  const codes = ["sma", "ema", "bbands", "vwap", "rsi", "macd", "stoch", "adx"];
  expect(drawCallsOf(open(platform, { barCount: 3000, barWidth: 0.11, codes }))).toBeLessThanOrEqual(most);
});

test("a hundred changes between two frames record one picture, and a chart at rest records none", () => {
  const frames = [];
  vi.stubGlobal("requestAnimationFrame", (onFrame) => frames.push(onFrame));
  const { stage, bars } = open("phone", {});
  const show = vi.spyOn(stage.easel, "show");
  for (const { close } of bars) act(stage, changeScene, { last: close });
  for (const onFrame of frames) onFrame(0);
  expect(show).toHaveBeenCalledOnce();
  expect(stage.frameRequest).toBeNull();
});

test("on the web, neither 200 shapes nor drawings out of view add a draw call", () => {
  const bars = walk(2000);
  const callsWith = (drawings) => drawCallsOf(open("web", { barCount: 2000, drawings }));
  const none = callsWith([]);
  expect(callsWith(drawingsOver(bars.slice(-40), 200, ["trend", "channel", "rectangle"]))).toBe(none);
  expect(callsWith(drawingsOver(bars.slice(0, 40), 200, ["trend", "fibonacci", "text", "ruler"]))).toBe(none);
});

test("the web's meshes paint the picture that a phone's shapes do", () => {
  const [phone, web] = (["phone", "web"] as const).map((platform) => {
    const drawings = drawingsOver(walk(100).slice(-40), 8);
    const { stage, shown } = open(platform, { codes: ["bbands", "macd"], drawings, pixelRatio: 2 });
    paintFrame(stage);
    const surface = skia.Surface.Make(780, 1044);
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color("black"));
    canvas.scale(2, 2);
    canvas.drawPicture(shown.picture);
    return surface.makeImageSnapshot().readPixels();
  });
  const unlike = phone.filter((value, at) => Math.abs(value - web[at]) > 48).length;
  expect(phone.filter((value) => value > 48 && value < 255).length).toBeGreaterThan(50_000);
  expect(unlike).toBeLessThan(1500);
});

test.each(["phone", "web"])("on the %s, Skia's memory does not grow over 3,000 frames", (platform) => {
  const { stage, chart, series, bars } = open(platform, { width: 200, height: 200 });
  changeScene(chart, {
    drawings: drawingsOver(bars.slice(-10), 1, ["ruler"]),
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
    return heapHeight();
  }

  const warm = run(200);
  // Less than eight bytes a frame, which is less than any object.
  expect(run(3000) - warm).toBeLessThan(24_000);
});

test("laid-out texts are let go, however many there have been", () => {
  const typesetter = createTypesetter(skia, font);
  const before = heapHeight();
  for (let price = 0; price < 20_000; price++) typesetter.blobOf(String(price));
  expect(heapHeight() - before).toBeLessThan(400_000);
  typesetter.dispose();
});
