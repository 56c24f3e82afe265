import { MINUTE_MS } from "@pregao/core";
import { findIndicator } from "@pregao/indicators";
import fc from "fast-check";
import { expect, test } from "vitest";
import { applyPatch, Candles, createChart, describeStudies, paintChart, Series } from "../..";
import { drawingsOver, flatBar, scene, walk } from "../../testing/chart";
import { legible } from "../labels";
import { scrollTo, zoom } from "../viewport";

const CHARACTER_WIDTH = 6;

function open(bars, codes: string[], change = {}) {
  const chart = createChart(scene(change));
  const series = new Series(new Candles(), bars);
  series.setIndicators(codes.map((code) => ({ definition: findIndicator(code), params: {}, inputs: {} })));
  chart.studies = describeStudies(series.indicators, chart.colors, () => ({ title: "A" }));
  applyPatch(chart, series.patch());
  return { chart, series };
}

/** Each call that a frame makes of its pen. */
function strokesOf(chart) {
  const strokes = [];
  const special = { measure: (text) => text.length * CHARACTER_WIDTH, clip: (_, paint) => paint() };
  const record = (name, ...args) => strokes.push([name, ...args]);
  paintChart(chart, new Proxy(special, { get: (known, name) => known[name] ?? record.bind(null, name) }));
  return strokes;
}

const textsOf = (chart) =>
  strokesOf(chart).flatMap(([name, text, x, y]) => (name === "text" ? [{ text, x, y }] : []));

const overlapsIn = (texts) =>
  texts.filter((a) =>
    texts.some(
      (b) => a !== b && Math.abs(a.y - b.y) < 9 && a.x <= b.x && b.x < a.x + a.text.length * CHARACTER_WIDTH,
    ),
  );

test("after any pans, pinches and ticks, a frame is the one that would be painted afresh", () => {
  const step = fc.tuple(fc.constantFrom("pan", "pinch", "tick", "bar"), fc.integer({ min: -40, max: 40 }));
  fc.assert(
    fc.property(fc.constantFrom(0.1, 0.4, 3), fc.array(step, { maxLength: 12 }), (barWidth, steps) => {
      const bars = walk(1500);
      const { chart, series } = open(bars, ["ichimoku", "macd"]);
      chart.view.barWidth = barWidth;
      let { timeMs, close } = bars.at(-1);
      for (const [kind, amount] of steps) {
        strokesOf(chart);
        if (kind === "pan") scrollTo(chart, chart.view.right + amount * Math.abs(amount));
        else if (kind === "pinch") zoom(chart, 1.02 ** amount, 100);
        else {
          if (kind === "bar") timeMs += MINUTE_MS;
          series.take(flatBar(timeMs, close + amount * 5000, 9000));
          applyPatch(chart, series.patch());
        }
      }
      expect(JSON.stringify(strokesOf(chart))).toBe(
        JSON.stringify(strokesOf({ ...chart, merged: new Map() })),
      );
    }),
    { numRuns: 20 },
  );
});

test("a pan reads about as many values with 5,000 bars in view as with 320", () => {
  const [few, many] = [320, 5000].map((inView) => {
    const { chart } = open(walk(6000), ["bbands", "macd"]);
    let reads = 0;
    const get = (column, key) => {
      reads++;
      return column[key];
    };
    const { columns, values } = chart.bars;
    for (const holder of [columns, values])
      for (const key of Object.keys(holder)) holder[key] = new Proxy(holder[key], { get });
    chart.view.barWidth = 330 / inView;
    strokesOf(chart);
    reads = 0;
    scrollTo(chart, chart.view.right - 4 / chart.view.barWidth);
    strokesOf(chart);
    return reads;
  });
  expect(few).toBeGreaterThan(5000);
  expect(many).toBeLessThan(1.5 * few);
});

test("however many drawings there are, their labels never overlap", () => {
  const bars = walk(40);
  const inPlot = textsOf(open(bars, [], { drawings: drawingsOver(bars, 300) }).chart).filter(
    ({ x, y }) => x < 320 && y < 495,
  );
  expect(inPlot.length).toBeGreaterThan(15);
  expect(overlapsIn(inPlot)).toEqual([]);
});

test("the position's and an order's price can be read beside a last price one tick away", () => {
  const bars = walk(100);
  const last = bars.at(-1).close;
  const line = (kind, price) => ({ id: kind, kind, price, label: "C 1", color: "#22C58B" });
  const lines = [line("position", last + 500), line("order", last - 500)];
  const { chart } = open(bars, [], { last, lines, countdown: "01:00" });
  const onAxis = textsOf(chart).filter(({ x }) => x > chart.plotWidth);
  const read = onAxis.sort((a, b) => a.y - b.y).map(({ text }) => text.replace(".", ""));
  expect(read.join()).toContain([last / 100 + 5, last / 100, "01:00", last / 100 - 5].join());
  expect(overlapsIn(onAxis)).toEqual([]);
});

test("both of an oscillator's guides are named", () => {
  const texts = textsOf(open(walk(100), ["rsi"]).chart).map(({ text }) => text);
  expect(texts).toEqual(expect.arrayContaining(["30", "70"]));
});

test("a colour is darkened only on a light ground", () => {
  expect([legible("#D9A514", "#0B0E14"), legible("#D9A514", "#FFFFFF")]).toEqual(["#D9A514", "#94700e"]);
});

test("an inferred aggressor is said only while figures by aggressor are on show", () => {
  const { chart } = open(walk(100), []);
  chart.wording.inferred = "inferred";
  const isSaid = () => textsOf(chart).some(({ text }) => text === "inferred");
  expect(isSaid()).toBe(false);
  zoom(chart, 10, 100);
  expect(isSaid()).toBe(true);
});
