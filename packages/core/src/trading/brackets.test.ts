import fc from "fast-check";
import { expect, test } from "vitest";
import { openLedger } from "./testing/ledger";

const bracket = { targetTicks: 40, stopTicks: 20 };

test("exits cover 2 and then 5 as the entry fills, from its average price", () => {
  const ledger = openLedger();
  const entry = ledger.open("buy", 5, 200_000_00, { bracket });
  ledger.fill(entry, 2, 200_000_00);
  ledger.answerAll();
  expect(ledger.legs()).toMatchObject({
    target: { qty: 2, price: 200_200_00 },
    stop: { qty: 2, stopPrice: 199_900_00 },
  });
  ledger.fill(entry, 3, 199_950_00);
  ledger.answerAll();
  expect(ledger.legs()).toMatchObject({
    target: { qty: 5, price: 200_170_00 },
    stop: { qty: 5, stopPrice: 199_870_00 },
  });
});

test("when both exits fill in a race, the excess is closed at once", () => {
  const ledger = openLedger();
  ledger.fill(ledger.open("buy", 2, undefined, { bracket }), 2, 200_000_00);
  ledger.answerAll();
  const { target, stop } = ledger.legs();
  ledger.fill(target.id, 2, 200_200_00);
  ledger.fill(stop.id, 2, 199_900_00);
  expect(ledger.requests.at(-1)).toMatchObject({
    type: "place",
    order: { side: "buy", type: "market", qty: 2 },
  });
  expect(ledger.notices).toEqual(["excess_closed"]);
});

test("a stop that the broker rejects is watched here, and a rejected chase is tried again", () => {
  const ledger = openLedger();
  ledger.fill(ledger.open("buy", 1, undefined, { bracket }), 1, 200_000_00);
  ledger.report(ledger.legs().stop.id, { type: "rejected", reason: "venue" });
  ledger.prices.last = 199_900_00;
  ledger.take({ type: "clock" });
  ledger.answerAll();
  ledger.report(ledger.legs().close.id, { type: "rejected", reason: "venue" });
  expect(ledger.legs()).toEqual({});
  ledger.wait(1000);
  expect(ledger.legs()).toMatchObject({ close: { side: "sell", qty: 1 } });
});

test("an exit that a broker expires before our own close is placed again, but not at once", () => {
  const ledger = openLedger();
  ledger.fill(ledger.open("buy", 1, undefined, { bracket: { stopTicks: 20 } }), 1, 200_000_00);
  ledger.answerAll();
  ledger.report(ledger.legs().stop.id, { type: "expired" });
  expect([ledger.legs(), ledger.notices]).toEqual([{}, ["exits_carried"]]);
  ledger.wait(1000);
  expect(ledger.legs()).toMatchObject({ stop: { qty: 1, stopPrice: 199_900_00 } });
});

/** Plays a broker that turns down the oldest waiting request, or never gets it. */
function refuse(ledger) {
  const { type, order } = ledger.requests.shift();
  const reports = {
    place: { type: "rejected", reason: order.type === "market" ? "venue" : "undelivered" },
    cancel: { type: "cancel_refused", text: "No" },
    replace: { type: "replace_refused", amendmentCount: order.amendmentCount, text: "No" },
  };
  ledger.report(order.id, reports[type]);
}

function failToZeroOverOwnStop(ledger) {
  ledger.fill(ledger.open("buy", 3), 3, 200_000_00);
  ledger.open("sell", 3, 199_700_00, { type: "stop_limit", stopPrice: 199_800_00 });
  ledger.answerAll();
  ledger.exit("flatten");
  ledger.answer();
  refuse(ledger);
}

test("under any fills, gaps, refusals and races, what is held ends up under a stop, and never on the other side", () => {
  const event = fc.record({
    kind: fc.constantFrom(
      "enter",
      "answer",
      "answer",
      "fill",
      "fill",
      "fill",
      "refuse",
      "gap",
      "flatten",
      "wait",
    ),
    pick: fc.nat(50),
    qty: fc.integer({ min: 1, max: 5 }),
  });
  const story = fc.array(event, { minLength: 10, maxLength: 60 });
  fc.assert(
    fc.property(story, fc.boolean(), fc.boolean(), (events, trails, hasOwnStop) => {
      const ledger = openLedger();
      if (hasOwnStop) failToZeroOverOwnStop(ledger);
      for (const { id, end } of ledger.orders.values()) if (end) ledger.orders.delete(id);
      // Any order that is sent from here on may still fill, even after its cancel was confirmed.
      const fillable = () =>
        [...ledger.orders.values()].filter((order) => order.isSent && order.filledQty < order.qty);
      for (const { kind, pick, qty } of events) {
        const order = fillable()[pick % fillable().length];
        if (kind === "enter" && !ledger.account.exits.WING27) {
          ledger.place("buy", qty, undefined, {
            bracket: { ...bracket, trailTicks: trails ? 10 : undefined },
          });
        } else if (kind === "answer" && ledger.requests.length > 0) ledger.answer();
        else if (kind === "refuse" && ledger.requests.length > 0) refuse(ledger);
        else if (kind === "fill" && order)
          ledger.fill(order.id, Math.min(qty, order.qty - order.filledQty), ledger.prices.last);
        else if (kind === "flatten") ledger.exit("flatten");
        else if (kind === "gap") {
          const last = ledger.prices.last + (pick - 25) * 20_00;
          Object.assign(ledger.prices, { last, bid: last, ask: last + 5_00 });
          ledger.range = { low: last, high: last };
        }
        ledger.market.nowMs += kind === "wait" ? 2000 : 0;
        ledger.take({ type: "clock" });
      }

      for (let rounds = 0; ; rounds++) {
        expect(rounds).toBeLessThan(100);
        ledger.wait(30_000);
        const isQuiet = ledger.requests.length === 0;
        ledger.answerAll();
        const open = [...ledger.account.working.values()].find(({ type }) => type === "market");
        if (!open && isQuiet) break;
        if (open) ledger.fill(open.id, open.qty - open.filledQty, ledger.prices.last);
      }
      const heldQty = ledger.position()?.qty ?? 0;
      expect(heldQty).toBeGreaterThanOrEqual(0);
      for (const role of hasOwnStop ? ["stop"] : ["target", "stop"]) {
        const legs = [...ledger.account.working.values()].filter((order) => order.role === role);
        expect(legs.reduce((sum, { qty, filledQty }) => sum + qty - filledQty, 0)).toBe(heldQty);
      }
    }),
    { numRuns: 1000 },
  );
});
