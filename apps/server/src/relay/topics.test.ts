import { defaultRules } from "@pregao/core";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { Market } from "../market/market";
import { OPEN_MARKET_MS } from "../testing/bridge";
import { marketChannels } from "./market-channels";
import { Topics } from "./topics";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const TRADE = {
  timeMs: OPEN_MARKET_MS,
  price: 3750,
  qty: 100,
  buyBroker: 3,
  sellBroker: 8,
  aggressor: "buy",
};

function following(channel: string) {
  const feed = { nowMs: () => OPEN_MARKET_MS };
  const market = new Market(feed, defaultRules);
  const sent: string[] = [];
  const subscriber = {
    format: "plain",
    queue: (frames) => sent.push(String(frames)),
    flush() {},
    sendSnapshot() {},
  };
  new Topics(market, marketChannels(), console).subscribe(subscriber, { symbol: "PETR4", channel });
  return { market, sent };
}

test.each([
  ["trade", (market) => market.trade("PETR4", TRADE)],
  ["quote", (market) => market.trade("PETR4", TRADE)],
  ["quote", (market) => market.quote("PETR4", { bid: 3749 })],
  ["book", (market) => market.book("PETR4", { bids: [[3749, 100, 1]], asks: [] })],
])(
  "a quiet %s topic is asked four times a second, yet its news leaves in the next batch",
  (channel, change) => {
    const { market, sent } = following(channel);
    const asked = vi.spyOn(market, "tradingDay");
    vi.advanceTimersByTime(1000);
    expect(asked).toHaveBeenCalledTimes(4);

    change(market);
    vi.advanceTimersByTime(25);
    expect(sent).toEqual([expect.stringContaining(`"t":"${channel}"`)]);
  },
);

test("a quote held back for its period leaves when the next begins", () => {
  const { market, sent } = following("quote");
  vi.advanceTimersByTime(25);
  for (const bid of [3748, 3749]) {
    market.quote("PETR4", { bid });
    vi.advanceTimersByTime(25);
  }
  expect(sent).toHaveLength(1);
  vi.advanceTimersByTime(25);
  expect(sent.at(-1)).toContain('"bid":37.49');
});

test("a refusal, which wakes nobody, still reaches a quiet quote", () => {
  const { market, sent } = following("quote");
  market.refuse("PETR4", "not_permitted");
  vi.advanceTimersByTime(250);
  expect(sent).toEqual([expect.stringContaining("not_permitted")]);
});
