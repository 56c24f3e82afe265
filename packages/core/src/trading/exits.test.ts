import { describe, expect, test } from "vitest";
import { openLedger } from "./testing/ledger";

const bracket = { targetTicks: 40, stopTicks: 20 };

function holdingTwo(fields = { bracket }) {
  const ledger = openLedger();
  ledger.fill(ledger.open("buy", 2, undefined, fields), 2, 200_000_00);
  ledger.answerAll();
  return ledger;
}

describe("Zero position at a broker", () => {
  test.each(["flatten", "reverse"])("gives a bracket its exits back when the %s is refused", (kind) => {
    const ledger = holdingTwo();
    ledger.exit(kind);
    ledger.answerAll();
    const [closing] = ledger.account.working.keys();
    ledger.report(closing, { type: "rejected", reason: "venue" });
    expect(ledger.legs()).toMatchObject({ stop: { qty: 2, stopPrice: 199_900_00 }, target: { qty: 2 } });
  });

  test.each(["flatten", "reverse"])("leaves no exit behind when the %s fills", (kind) => {
    const ledger = holdingTwo();
    ledger.exit(kind);
    ledger.answerAll();
    const [{ id, qty }] = ledger.account.working.values();
    ledger.fill(id, qty, 200_000_00);
    expect([ledger.legs(), ledger.account.brackets, ledger.requests]).toEqual([{}, {}, []]);
  });

  describe.each(["flatten", "reverse"])("a %s that cancelled the user's own stop", (kind) => {
    const stop = { side: "sell", type: "stop_limit", stopPrice: 199_900_00, price: 199_800_00 };

    function closing(entry = {}) {
      const ledger = holdingTwo(entry);
      ledger.open("sell", 2, stop.price, stop);
      ledger.open("sell", 2, 200_500_00);
      ledger.exit(kind);
      ledger.answerAll();
      const [close] = ledger.account.working.values();
      return { ledger, close, working: () => [...ledger.account.working.values()] };
    }

    test("puts it back when the close is refused", () => {
      const { ledger, close, working } = closing();
      ledger.report(close.id, { type: "rejected", reason: "venue" });
      expect(working()).toMatchObject([{ ...stop, qty: 2, isSent: true }]);
    });

    test("puts it back for what a close left open", () => {
      const { ledger, close, working } = closing();
      ledger.fill(close.id, 1, 199_995_00);
      ledger.report(close.id, { type: "cancelled" });
      expect(working()).toMatchObject([{ ...stop, qty: 1 }]);
    });

    test("closes at market if the trigger was passed meanwhile", () => {
      const { ledger, close, working } = closing();
      ledger.prices.last = 199_850_00;
      ledger.report(close.id, { type: "rejected", reason: "venue" });
      expect(working()).toMatchObject([{ type: "market", side: "sell", qty: 2 }]);
    });

    test.each([{ targetTicks: 40 }, { stopTicks: 20 }])("leaves one stop beside a bracket of %o", (terms) => {
      const { ledger, close, working } = closing({ bracket: terms });
      ledger.report(close.id, { type: "rejected", reason: "venue" });
      expect(working()).toMatchObject([{ stopPrice: stop.stopPrice, qty: 2 }]);
    });

    test("puts it back once an auction has ended", () => {
      const { ledger, close, working } = closing();
      ledger.prices.phase = "auction";
      ledger.report(close.id, { type: "rejected", reason: "venue" });
      expect(working()).toEqual([]);
      ledger.prices.phase = "open";
      ledger.wait(250);
      expect(working()).toMatchObject([stop]);
    });

    test("cancels it again if the close fills after all", () => {
      const { ledger, close, working } = closing();
      ledger.report(close.id, { type: "cancelled" });
      ledger.answerAll();
      ledger.fill(close.id, close.qty, 199_995_00);
      ledger.answerAll();
      expect([working(), ledger.account.brackets]).toEqual([[], {}]);
    });

    test("leaves it cancelled when the close fills", () => {
      const { ledger, close, working } = closing();
      ledger.fill(close.id, close.qty, 199_995_00);
      expect([working(), ledger.account.brackets]).toEqual([[], {}]);
    });
  });

  test("chases what a market order left resting, but not during an auction", () => {
    const ledger = holdingTwo({});
    const [first] = ledger.exit("flatten");
    ledger.answerAll();
    ledger.fill(first.id, 1, 199_995_00);
    ledger.prices.phase = "auction";
    ledger.wait(5000);
    expect(ledger.requests).toEqual([]);
    ledger.prices.phase = "open";
    ledger.wait(250);
    ledger.answerAll();
    expect([ledger.orders.get(first.id).status, ledger.legs()]).toMatchObject([
      "cancelled",
      { close: { qty: 1, filledQty: 0 } },
    ]);
  });

  test("sends the close again if it was lost on the way", () => {
    const ledger = holdingTwo({});
    const [lost] = ledger.exit("flatten");
    ledger.report(lost.id, { type: "rejected", reason: "undelivered" });
    expect(ledger.legs()).toMatchObject({ close: { side: "sell", qty: 2 } });
  });

  test("asks again for a cancel that was refused", () => {
    const ledger = holdingTwo({});
    const resting = ledger.open("buy", 1, 199_000_00);
    ledger.exit("flatten");
    ledger.report(resting, { type: "cancel_refused", text: "Not now" });
    ledger.requests.length = 0;
    ledger.wait(250);
    expect(ledger.requests).toEqual([]);
    ledger.wait(5000);
    ledger.answerAll();
    expect(ledger.legs()).toMatchObject({ close: { qty: 2 } });
  });
});

describe("a bracket at a broker", () => {
  function refuseTrails(ledger, count: number) {
    for (let refused = 0; refused < count; refused++) {
      ledger.wait(30_000);
      const { id, amendmentCount } = ledger.legs().stop;
      ledger.report(id, { type: "replace_refused", amendmentCount, text: "No" });
    }
    ledger.requests.length = 0;
  }

  function trailingInVain() {
    const ledger = holdingTwo({ bracket: { ...bracket, trailTicks: 20 } });
    ledger.range = { low: 200_000_00, high: 200_050_00 };
    refuseTrails(ledger, 5);
    return ledger;
  }

  test("places its exits while the feed is stale", () => {
    const ledger = openLedger();
    const entry = ledger.open("buy", 2, 199_900_00, { bracket });
    ledger.market.isStale = true;
    ledger.fill(entry, 2, 199_900_00);
    expect(Object.keys(ledger.legs())).toEqual(["stop", "target"]);
  });

  test("cancels its stop as soon as the target fills, whatever was refused before", () => {
    const ledger = trailingInVain();
    ledger.fill(ledger.legs().target.id, 2, 200_200_00);
    expect(ledger.requests).toMatchObject([{ type: "cancel", order: { role: "stop" } }]);
  });

  test("starts a chase at once, whatever was refused before", () => {
    const ledger = trailingInVain();
    ledger.prices.last = 199_000_00;
    ledger.wait(250);
    ledger.answerAll();
    expect(ledger.legs()).toMatchObject({ close: { qty: 2 } });
  });

  test("goes on with a chase as soon as the auction that refused it ends", () => {
    const ledger = holdingTwo();
    Object.assign(ledger.prices, { last: 199_000_00, phase: "auction" });
    for (let refused = 0; refused < 6; refused++) {
      ledger.wait(30_000);
      ledger.answerAll();
      ledger.report(ledger.legs().close.id, { type: "rejected", reason: "venue" });
    }
    ledger.prices.phase = "open";
    ledger.wait(250);
    expect(ledger.legs()).toMatchObject({ close: { qty: 2 } });
  });

  test("does not act on the old trades with which a feed catches up", () => {
    const ledger = openLedger();
    const entry = ledger.open("buy", 2, 199_000_00, { bracket: { trailTicks: 20 } });
    ledger.market.isStale = true;
    ledger.fill(entry, 2, 199_000_00);
    ledger.answerAll();
    ledger.market.isStale = false;
    ledger.market.rangeSince = (_symbol, mark) =>
      mark < 9 ? { low: 198_000_00, high: 200_000_00 } : undefined;
    Object.assign(ledger.prices, { isCatchingUp: true, last: 198_000_00 });
    ledger.wait(250);
    ledger.market.mark = 9;
    Object.assign(ledger.prices, { isCatchingUp: false, last: 199_000_00 });
    ledger.wait(250);
    expect([ledger.requests, ledger.notices]).toEqual([[], []]);
  });

  test("covers the odd lot that is left when part of a round lot is sold", () => {
    const ledger = openLedger();
    Object.assign(ledger.prices, { last: 37_50, bid: 37_49, ask: 37_50 });
    ledger.fill(
      ledger.open("buy", 200, undefined, { symbol: "PETR4", bracket: { stopTicks: 20 } }),
      200,
      37_50,
    );
    ledger.fill(ledger.open("sell", 30, undefined, { symbol: "PETR4F" }), 30, 37_49);
    ledger.answerAll();
    expect([...ledger.account.working.values()]).toMatchObject([
      { symbol: "PETR4", qty: 100, stopPrice: 37_30 },
      { symbol: "PETR4F", qty: 70, stopPrice: 37_30 },
    ]);
  });
});

test("an exit that waited for the user's own order is dropped if the position has gone meanwhile", () => {
  const ledger = holdingTwo();
  const inTheWay = ledger.open("buy", 1, 199_995_00);
  const waiting = ledger.place("sell", 2);
  ledger.fill(ledger.legs().stop.id, 2, 199_900_00);
  ledger.report(inTheWay, { type: "cancelled" });
  expect(ledger.orders.get(waiting)).toMatchObject({ status: "cancelled", isSent: false });
});

test("an entry is refused that would meet an own order at the price to which it is being moved", () => {
  const ledger = openLedger();
  ledger.modify(ledger.open("buy", 1, 199_000_00), { price: 199_990_00 });
  expect(ledger.orders.get(ledger.place("sell", 1, 199_990_00)).reasonCode).toBe("self_trade");
});

describe("a daily limit", () => {
  test("cancels an order that was an exit and would now open a position", () => {
    const ledger = holdingTwo({});
    ledger.take({ type: "configure", limits: { dailyLoss: 100_0000 } });
    const target = ledger.open("sell", 2, 200_500_00);
    ledger.fill(ledger.open("sell", 2), 2, 199_000_00);
    ledger.answerAll();
    expect(ledger.orders.get(target)).toMatchObject({ status: "cancelled", reasonCode: "locked" });
  });

  test("is not reached by the old trades with which a feed catches up", () => {
    const ledger = holdingTwo({});
    ledger.take({ type: "configure", limits: { dailyLoss: 100_0000 } });
    Object.assign(ledger.prices, { isCatchingUp: true, last: 199_000_00 });
    ledger.wait(250);
    expect(ledger.account.lock).toBeUndefined();
  });

  test("counts from each day's own previous close, also after a bust", () => {
    const ledger = holdingTwo({});
    ledger.market.day = "2027-01-07";
    const order = ledger.open("buy", 1);
    ledger.fill(order, 1, 200_000_00, "busted");
    ledger.report(order, { type: "busted", fillId: "busted" });
    ledger.market.day = "2027-01-08";
    ledger.prices.last = 190_000_00;
    ledger.take({ type: "configure", limits: { dailyLoss: 100_0000 } });
    expect(ledger.account.lock).toBeUndefined();
  });
});
