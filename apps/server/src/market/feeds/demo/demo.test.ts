import {
  type Book,
  brasilia,
  DAY_MS,
  defaultRules,
  describeInstrument,
  MINUTE_MS,
  type Trade,
} from "@pregao/core";
import { afterEach, describe, expect, test, vi } from "vitest";
import { Market } from "../../market";
import { DemoFeed } from ".";

const SUNDAY_NIGHT_MS = brasilia.instant("2027-01-10", "23:55");

async function runDemo(symbol: string, minutes: number) {
  vi.useFakeTimers({ now: SUNDAY_NIGHT_MS, toFake: ["Date", "setInterval", "clearInterval"] });
  const market = new Market(new DemoFeed({ nowMs: () => Date.now() }), defaultRules);
  await market.start();
  const prints: { trade: Trade; book: Book }[] = [];
  let book: Book;
  market.watch(symbol, {
    prices: (state) => {
      book = state.book;
    },
    trade: (trade) => prints.push({ trade, book }),
  });
  vi.advanceTimersByTime(minutes * MINUTE_MS);
  await market.stop();
  return { market, prints };
}

afterEach(() => vi.useRealTimers());

describe.each(["WING27", "WDOG27", "DOLG27", "PETR4", "PETR4F", "HGLG11"])("%s", (symbol) => {
  test("trades on a Sunday night, across midnight, in agreement with its book and its past", async () => {
    const { market, prints } = await runDemo(symbol, 10);
    const { tick, lot } = describeInstrument(symbol);
    expect(market.phase(symbol)).toBe("open");
    expect(prints.length).toBeGreaterThan(100);

    const disagreements = prints.filter(({ trade, book }) => {
      const [price, qty] = (trade.aggressor === "buy" ? book.asks : book.bids)[0];
      const hitsBook = trade.aggressor === "buy" || trade.aggressor === "sell";
      const agrees = hitsBook
        ? trade.price === price && trade.qty <= qty
        : trade.buyBroker === trade.sellBroker;
      return (
        !agrees || trade.price % tick !== 0 || trade.qty % lot !== 0 || book.bids[0][0] >= book.asks[0][0]
      );
    });
    expect(disagreements).toEqual([]);

    const bars = await market.feed.pastBars(symbol, "1m", SUNDAY_NIGHT_MS, Number.POSITIVE_INFINITY);
    expect(bars).toHaveLength(10);
    expect(Math.abs(prints.at(-1).trade.price - bars.at(-1).close)).toBeLessThanOrEqual(4 * tick);
    const tradedQty = prints.reduce((sum, { trade }) => sum + trade.qty, 0);
    expect(tradedQty / bars.reduce((sum, bar) => sum + bar.qty, 0)).toBeCloseTo(1, 0);
  });
});

test("the same moment gives the same market, with a fifth of WIN's tape in RLP", async () => {
  const [first, second] = [await runDemo("WING27", 2), await runDemo("WING27", 2)];
  expect(first.prints.map(({ trade }) => trade)).toEqual(second.prints.map(({ trade }) => trade));
  const rlpCount = first.prints.filter(({ trade }) => trade.aggressor === "rlp").length;
  expect(rlpCount / first.prints.length).toBeCloseTo(0.2, 1);
});

test("past days join up, equal their minutes and never reach into the future", async () => {
  const feed = new DemoFeed({ nowMs: () => SUNDAY_NIGHT_MS });
  const fromMs = brasilia.instant("2027-01-06");
  const days = await feed.pastBars("VALE3", "D", fromMs, fromMs + 30 * DAY_MS);
  const minutes = await feed.pastBars("VALE3", "1m", fromMs, fromMs + DAY_MS);
  expect(days.slice(1).map(({ open }) => open)).toEqual(days.slice(0, 4).map(({ close }) => close));
  expect(days[0]).toMatchObject({
    high: Math.max(...minutes.map(({ high }) => high)),
    qty: minutes.reduce((sum, { qty }) => sum + qty, 0),
  });
  expect(await feed.pastBars("DOLK20", "D", 0, SUNDAY_NIGHT_MS)).toEqual([]);
});
