import fc from "fast-check";
import { expect, it } from "vitest";
import { describeInstrument, worth } from "../exchange";
import { addDays } from "../time";
import { isWorking, sideSign } from "./order";
import { Refusal } from "./outcome";
import { flatPosition, openPnl } from "./position";
import { RestingOrders } from "./resting-orders";
import { openLedger, WIN } from "./testing/ledger";

const instrument = describeInstrument(WIN);
const price = fc.integer({ min: -6, max: 6 }).map((ticks) => 200_000_00 + ticks * instrument.tick);
const side = fc.constantFrom("buy", "sell");
const sum = (values) => values.reduce((total, value) => total + value, 0);

const commands = {
  market: (ledger, { side, qty }) => ledger.place(side, qty),
  limit: (ledger, { side, qty, price }) =>
    ledger.place(side, qty, price, { validity: qty % 2 ? "day" : "gtc" }),
  stop: (ledger, { side, qty, price }) =>
    ledger.place(side, qty, price, { type: "stop_limit", stopPrice: price }),
  modify: (ledger, { qty, price }, order) => ledger.modify(order.id, { qty, price }),
  cancel: (ledger, _, order) => ledger.cancel(order.id),
  cancelAll: (ledger) => ledger.take({ type: "cancelAll" }),
  flatten: (ledger) => ledger.exit("flatten"),
  reverse: (ledger) => ledger.exit("reverse"),
  move: (ledger, { price }) => Object.assign(ledger.prices, { last: price, bid: price - 500, ask: price }),
  fill(ledger, { qty, price, pick }, order) {
    const leaves = order.qty - order.filledQty;
    if (order.isSent && leaves > 0) ledger.fill(order.id, Math.min(qty, leaves), price, `fill-${pick}`);
  },
};
const report =
  (type) =>
  (ledger, { pick }, order) => {
    const fill = [...ledger.fills.values()].find(({ orderId }) => orderId === order.id);
    const count = type.startsWith("replace") && { amendmentCount: order.amendmentCount - (pick % 2) };
    if (order.isSent)
      ledger.report(order.id, { type, text: "Why", reason: "venue", fillId: fill?.id, ...count });
  };
const REPORTS =
  "accepted rejected triggered busted replaced replace_refused cancelled cancel_refused expired";
const reports = Object.fromEntries(REPORTS.split(" ").map((type) => [type, report(type)]));
const moves = { ...commands, ...reports };

const script = (names) =>
  fc.array(
    fc.record({
      name: fc.constantFrom(...names),
      side,
      price,
      qty: fc.integer({ min: 1, max: 7 }),
      pick: fc.nat(60),
    }),
    { minLength: 20, maxLength: 80 },
  );

function play(ledger, move) {
  const orders = [...ledger.orders.values()].slice(-4);
  try {
    moves[move.name](ledger, move, orders[move.pick % orders.length] ?? { id: "none" });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

const standingFills = (ledger) => [...ledger.fills.values()].filter((fill) => !fill.isBusted);

function expectCashFlowToMatch(ledger, earlierDaysPnl = 0) {
  const position = ledger.position() ?? flatPosition(WIN);
  const { last } = ledger.prices;
  const marked = sum(
    standingFills(ledger).map((fill) => sideSign(fill.side) * fill.qty * (last - fill.price)),
  );
  const pnl = earlierDaysPnl + position.realizedDayPnl + openPnl(position, instrument, last);
  expect(pnl - worth(instrument, marked) === 0).toBe(true);
  expect(position.qty).toBe(sum(standingFills(ledger).map((fill) => sideSign(fill.side) * fill.qty)));
}

it("keeps orders, fills and the position in agreement under any commands and reports", () => {
  fc.assert(
    fc.property(script([...Object.keys(moves), "fill", "fill", "fill", "accepted", "limit"]), (played) => {
      const ledger = openLedger();
      for (const move of played) {
        const before = ledger.account;
        const snapshot = structuredClone(before);
        const earlier = new Map(ledger.orders);
        play(ledger, move);

        expect(before).toEqual(snapshot);
        expectCashFlowToMatch(ledger);
        const orders = [...ledger.orders.values()];
        expect(new Set(ledger.account.working.keys())).toEqual(
          new Set(orders.filter(isWorking).map(({ id }) => id)),
        );
        for (const order of orders.filter((changed) => changed !== earlier.get(changed.id))) {
          const own = standingFills(ledger).filter(({ orderId }) => orderId === order.id);
          const was = earlier.get(order.id) ?? { revision: 0, status: "pending" };
          expect(order.filledQty).toBe(sum(own.map(({ qty }) => qty)));
          expect(order.revision).toBe(was.revision + 1);
          expect(isWorking(order) && !isWorking(was)).toBe(false);
        }
      }
      const sent = ledger.requests.filter(({ type }) => type === "place").map(({ order }) => order.id);
      expect(new Set(sent).size).toBe(sent.length);
    }),
    { numRuns: 150 },
  );
});

it("keeps simulated P/L equal to the marked cash flow over several days, and always ends flat on request", () => {
  fc.assert(
    fc.property(fc.array(script(Object.keys(commands)), { minLength: 1, maxLength: 3 }), (days) => {
      const ledger = openLedger("sim");
      let earlierDaysPnl = 0;
      for (const [index, played] of days.entries()) {
        for (const move of played) {
          play(ledger, { ...move, pick: move.pick + index * 100 });
          expectCashFlowToMatch(ledger, earlierDaysPnl);
        }
        earlierDaysPnl += ledger.position()?.realizedDayPnl ?? 0;
        ledger.market.day = addDays(ledger.market.day, 1);
        ledger.take({ type: "clock" });
      }
      ledger.exit("flatten");
      expect([ledger.position()?.qty ?? 0, ledger.account.working.size]).toEqual([0, 0]);
    }),
    { numRuns: 60 },
  );
});

it("finds exactly the resting orders that a scan of all of them would", () => {
  const order = fc.record({ id: fc.nat(30), side, price, type: fc.constantFrom("limit", "stop_limit") });
  const isReached = ({ type, side, price }, traded) =>
    type === "limit" ? (price - traded) * sideSign(side) > 0 : (traded - price) * sideSign(side) >= 0;
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.array(order), fc.nat(30), price)), (rounds) => {
      const resting = new RestingOrders();
      const all = new Map();
      for (const [added, removedId, traded] of rounds) {
        for (const one of added) all.set(one.id, one);
        for (const one of added) resting.set({ ...one, stopPrice: one.price });
        all.delete(removedId);
        resting.delete(removedId);
        const expected = [...all.values()].filter((one) => isReached(one, traded)).map(({ id }) => id);
        expect(resting.isReachedBy(traded)).toBe(expected.length > 0);
        expect(new Set(resting.takeReachedBy(traded).map(({ id }) => id))).toEqual(new Set(expected));
        for (const id of expected) all.delete(id);
      }
    }),
  );
});
