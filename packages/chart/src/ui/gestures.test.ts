import fc from "fast-check";
import { expect, test } from "vitest";
import {
  applyPatch,
  Candles,
  createChart,
  drag,
  glide,
  hold,
  paintChart,
  pinch,
  press,
  release,
  Series,
  zoomToFootprints,
} from "..";
import { flatBar, scene, walk } from "../testing/chart";
import { measurement } from "./tools";
import { indexAt, nowButton, pointOf, priceAt, showsNow, xOf, yOf, yOfPrice } from "./viewport";

function open(change = {}, bars = walk(2000)) {
  const chart = createChart(scene(change));
  const texts: string[] = [];
  const wickTops: number[] = [];
  const special = {
    measure: (text) => text.length * 6,
    text: (text) => texts.push(text),
    rect: (_x, y, width) => width === 1 && y > 0 && wickTops.push(y),
    clip: (_, paint) => paint(),
  };
  const pen = new Proxy(special, { get: (known, name) => known[name] ?? (() => {}) });
  const frame = () => paintChart(chart, pen);
  const series = new Series(new Candles(), bars);
  applyPatch(chart, series.patch());
  frame();
  const touch = (from, to?, { velocity = 0, isCancelled = false } = {}) => {
    chart.events = [];
    press(chart, from);
    if (to) drag(chart, to);
    release(chart, velocity, isCancelled);
    frame();
    return chart.events.filter(({ type }) => !["viewed", "stepped", "orderGrabbed"].includes(type));
  };
  return { chart, series, bars, texts, wickTops, frame, touch };
}

function withOrder() {
  const price = walk(2000).at(-1).close;
  const opened = open({
    lines: [{ id: "a", kind: "order", price, label: "C 1", color: "#22C58B", isEditable: true }],
  });
  return {
    ...opened,
    price,
    at: (ticks, x = 200) => ({ x, y: yOfPrice(opened.chart, price + ticks * 500) }),
  };
}

test("an order dragged three ticks up moves by exactly that, and its cross cancels it", () => {
  const { chart, touch, at, price } = withOrder();
  expect(touch(at(0), at(3.2))).toEqual([{ type: "orderMoved", id: "a", price: price + 1500 }]);
  expect(touch(chart.cancelButtons[0])).toEqual([{ type: "orderCancelled", id: "a" }]);
});

test("an exit shows what it would make, also while it is dragged", () => {
  const { chart, texts, frame, at, price } = withOrder();
  chart.lines[0].stake = { entry: price + 1000, gainPerUnit: 40 };
  frame();
  expect(texts).toContain("C 1 · −4,00");
  press(chart, at(0));
  drag(chart, at(12));
  frame();
  expect(texts).toContain("C 1 · +20,00");
});

test("a long press on an order's line that does not drag it picks that price", () => {
  const { chart, at, price } = withOrder();
  press(chart, at(1));
  hold(chart);
  release(chart, 0, false);
  expect(chart.events.at(-1)).toEqual({ type: "pricePicked", price: price + 500 });
});

test("zoomed in, a bar shows what sellers and buyers took, and the difference", () => {
  const { chart, bars, texts, frame } = open();
  const { timeMs, high, low } = bars.at(-1);
  chart.footprints[timeMs] = [
    { price: low - 1000, qty: 12_500, buyQty: 77, sellQty: 12_400 },
    { price: high, qty: 1250, buyQty: 1240, sellQty: 3 },
  ];
  frame();
  expect(texts).not.toContain("12k");
  zoomToFootprints(chart, true);
  frame();
  expect(texts).toEqual(expect.arrayContaining(["12k", "77", "3", "1,2k", "−11k"]));
});

test("a sideways drag, a cancelled touch, a second finger or stopping a glide changes no order", () => {
  const { chart, touch, at } = withOrder();
  expect(touch(at(0), at(3), { isCancelled: true })).toEqual([]);
  press(chart, at(0));
  drag(chart, at(3));
  pinch(chart, 1, 100);
  release(chart, 0, false);
  expect(chart.events.map(({ type }) => type)).not.toContain("orderMoved");
  expect(touch(at(0), at(1, 260), { velocity: 900 })).toEqual([]);
  expect(touch(chart.cancelButtons[0])).toEqual([]);
});

test("a long press picks the price under the finger, even if the market leaps meanwhile", () => {
  const { chart, series, bars, frame } = open();
  const price = priceAt(chart, 200);
  press(chart, { x: 100, y: 200 });
  hold(chart);
  series.take(flatBar(bars.at(-1).timeMs, 19_000_000));
  applyPatch(chart, series.patch());
  frame();
  release(chart, 0, false);
  expect(chart.events.at(-1)).toEqual({ type: "pricePicked", price });
});

test("a flung chart glides as far at any frame rate, and a button brings it back", () => {
  const [slow, fast] = [33, 8].map((frameMs) => {
    const opened = open();
    opened.touch({ x: 100, y: 200 }, { x: 170, y: 200 }, { velocity: 1000 });
    while (opened.chart.view.velocity) glide(opened.chart, frameMs);
    return opened;
  });
  expect(slow.chart.view.right).toBeLessThan(1945);
  expect(slow.chart.view.right).toBeCloseTo(fast.chart.view.right, 0);
  slow.touch(nowButton(slow.chart));
  expect(showsNow(slow.chart)).toBe(true);
});

test("a pinch holds the bar between the fingers, and merged bars keep their extremes", () => {
  fc.assert(
    fc.property(fc.double({ min: 0.02, max: 4, noNaN: true }), (factor) => {
      const { chart, bars, wickTops, frame } = open();
      const held = indexAt(chart, 150);
      pinch(chart, factor, 150);
      expect(xOf(chart, held)).toBeCloseTo(150);
      wickTops.length = 0;
      frame();
      const seen = bars.slice(Math.max(0, Math.ceil(indexAt(chart, 0))), Math.floor(chart.view.right));
      // A wick and a volume for each point of width.
      expect(wickTops.length).toBeLessThan(2 * (chart.plotWidth + 4));
      expect(Math.min(...wickTops)).toBeLessThanOrEqual(
        Math.round(yOfPrice(chart, Math.max(...seen.map(({ high }) => high)))),
      );
    }),
    { numRuns: 25 },
  );
});

test("older bars are asked for once, and arrive without moving the view", () => {
  const bars = walk(300);
  const { chart, touch } = open({}, bars.slice(150));
  expect(touch({ x: 10, y: 200 }, { x: 450, y: 200 })).toEqual([{ type: "nearOldest" }]);
  const anchor = { t: bars[200].timeMs, p: 0 };
  const { x } = pointOf(chart, anchor);
  applyPatch(chart, new Series(new Candles(), bars).patch());
  expect(pointOf(chart, anchor).x).toBeCloseTo(x);
});

test("the crosshair reads out the bar under it", () => {
  const { chart, bars, texts, touch } = open();
  touch({ x: xOf(chart, 1980), y: 200 });
  const words = texts.slice(texts.lastIndexOf("O"));
  const { open: first, high, low, close } = bars[1980];
  expect([1, 3, 5, 7].map((at) => Number(words[at].replace(".", "")) * 100)).toEqual([
    first,
    high,
    low,
    close,
  ]);
});

test("a drawing snaps to a high, moves by a handle, and stays put when locked", () => {
  const { chart, bars, touch } = open({ tool: "trend", snaps: true });
  const nearHigh = { x: xOf(chart, 1970), y: yOf(chart.panes[0], bars[1970].high / 100) - 5 };
  const [{ drawing }] = touch(nearHigh, { x: 300, y: 30 });
  expect(drawing.points[0]).toEqual({ t: bars[1970].timeMs, p: bars[1970].high });
  expect(touch(nearHigh)).toEqual([{ type: "selected", index: 0 }]);
  const [{ drawing: moved }] = touch({ x: 300, y: 30 }, { x: 230, y: 30 });
  expect(moved.points.map(({ t }, at) => (t - drawing.points[at].t) / 60_000)).toEqual([0, -10]);
  chart.drawings = [{ ...moved, locked: true }];
  expect(touch({ x: 230, y: 30 }, { x: 260, y: 30 })).toEqual([]);
});

test("the ruler gives points, percent and reais for the chosen quantity", () => {
  const { chart, bars } = open();
  const [from, to] = [
    { t: bars[10].timeMs, p: 20_000_000 },
    { t: bars[22].timeMs, p: 20_050_000 },
  ];
  expect(measurement(chart, from, to)).toBe("+500 · +0,25% · +R$ 200,00 · 12 bars");
});
