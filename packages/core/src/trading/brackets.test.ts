import fc from "fast-check";
import { expect, test } from "vitest";
import { openLedger } from "./testing/ledger";

const bracket = { targetTicks: 40, stopTicks: 20 };
const legsOf = (ledger) =>
  Object.fromEntries(
    [...ledger.account.working.values()].flatMap((order) => (order.role ? [[order.role, order]] : [])),
  );

/** Plays a broker that agrees to one waiting request. */
function answer(ledger, { type, order }) {
  const reports = {
    place: { type: "accepted" },
    cancel: { type: "cancelled" },
    replace: { type: "replaced", amendmentCount: order.amendmentCount },
  };
  ledger.report(order.id, reports[type]);
}

function answerAll(ledger) {
  while (ledger.requests.length > 0) answer(ledger, ledger.requests.shift());
}

test("exits cover 2 and then 5 as the entry fills, from its average price", () => {
  const ledger = openLedger();
  const entry = ledger.open("buy", 5, 200_000_00, { bracket });
  ledger.fill(entry, 2, 200_000_00);
  answerAll(ledger);
  expect(legsOf(ledger)).toMatchObject({
    target: { qty: 2, price: 200_200_00 },
    stop: { qty: 2, stopPrice: 199_900_00 },
  });
  ledger.fill(entry, 3, 199_950_00);
  answerAll(ledger);
  expect(legsOf(ledger)).toMatchObject({
    target: { qty: 5, price: 200_170_00 },
    stop: { qty: 5, stopPrice: 199_870_00 },
  });
});

test("when both exits fill in a race, the excess is closed at once", () => {
  const ledger = openLedger();
  ledger.fill(ledger.open("buy", 2, undefined, { bracket }), 2, 200_000_00);
  answerAll(ledger);
  const { target, stop } = legsOf(ledger);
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
  ledger.report(legsOf(ledger).stop.id, { type: "rejected", reason: "venue" });
  ledger.prices.last = 199_900_00;
  ledger.take({ type: "clock" });
  answerAll(ledger);
  ledger.report(legsOf(ledger).close.id, { type: "rejected", reason: "venue" });
  expect(legsOf(ledger)).toEqual({});
  ledger.market.nowMs += 1000;
  ledger.take({ type: "clock" });
  expect(legsOf(ledger)).toMatchObject({ close: { side: "sell", qty: 1 } });
});

test("an exit that a broker expires before our own close is placed again, but not at once", () => {
  const ledger = openLedger();
  ledger.fill(ledger.open("buy", 1, undefined, { bracket: { stopTicks: 20 } }), 1, 200_000_00);
  answerAll(ledger);
  ledger.report(legsOf(ledger).stop.id, { type: "expired" });
  expect([legsOf(ledger), ledger.notices]).toEqual([{}, ["exits_carried"]]);
  ledger.market.nowMs += 1000;
  ledger.take({ type: "clock" });
  expect(legsOf(ledger)).toMatchObject({ stop: { qty: 1, stopPrice: 199_900_00 } });
});

test("under any fills, gaps and races, exits never leave the user on the other side", () => {
  const event = fc.record({
    kind: fc.constantFrom("enter", "answer", "answer", "fill", "fill", "fill", "gap", "flatten", "wait"),
    pick: fc.nat(50),
    qty: fc.integer({ min: 1, max: 5 }),
  });
  fc.assert(
    fc.property(fc.array(event, { minLength: 10, maxLength: 60 }), fc.boolean(), (events, trails) => {
      const ledger = openLedger();
      // Any order that was ever sent may still fill, even after its cancel was confirmed.
      const fillable = () =>
        [...ledger.orders.values()].filter((order) => order.isSent && order.filledQty < order.qty);
      for (const { kind, pick, qty } of events) {
        const order = fillable()[pick % fillable().length];
        if (kind === "enter" && !ledger.account.exits.WING27) {
          ledger.place("buy", qty, undefined, {
            bracket: { ...bracket, trailTicks: trails ? 10 : undefined },
          });
        } else if (kind === "answer" && ledger.requests.length > 0) answer(ledger, ledger.requests.shift());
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
        answerAll(ledger);
        const open = [...ledger.account.working.values()].find(({ type }) => type === "market");
        if (!open) break;
        ledger.fill(open.id, open.qty - open.filledQty, ledger.prices.last);
      }
      const heldQty = ledger.position()?.qty ?? 0;
      expect(heldQty).toBeGreaterThanOrEqual(0);
      for (const role of ["target", "stop"]) {
        const legs = [...ledger.account.working.values()].filter((order) => order.role === role);
        expect(legs.reduce((sum, { qty, filledQty }) => sum + qty - filledQty, 0)).toBeLessThanOrEqual(
          heldQty,
        );
      }
    }),
    { numRuns: 1500 },
  );
});
