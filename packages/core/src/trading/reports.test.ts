import { describe, expect, it } from "vitest";
import { toMoney } from "../units";
import { openLedger } from "./testing/ledger";

const BELOW = 199_900_00;
const ABOVE = 200_100_00;

describe("a broker's reports", () => {
  it("counts a fill that comes before the acknowledgement, and counts it once", () => {
    const ledger = openLedger();
    const id = ledger.place("buy", 2, BELOW);
    expect(ledger.orders.get(id).status).toBe("pending");
    ledger.fill(id, 1, BELOW, "same");
    ledger.fill(id, 1, BELOW, "same");
    expect(ledger.report(id, { type: "accepted" })).toMatchObject({
      status: "partially_filled",
      filledQty: 1,
    });
    expect(ledger.position().qty).toBe(1);
  });

  it("counts fills during a cancel and after it", () => {
    const ledger = openLedger();
    const id = ledger.open("buy", 3, BELOW);
    ledger.cancel(id);
    ledger.fill(id, 1, BELOW);
    ledger.report(id, { type: "cancelled" });
    expect(ledger.fill(id, 1, BELOW)).toMatchObject({ status: "cancelled", filledQty: 2 });
    expect(ledger.fill(id, 1, BELOW).status).toBe("filled");
    expect(ledger.position().qty).toBe(3);
  });

  it("keeps the unfilled part working when a partly filled order is moved", () => {
    const ledger = openLedger();
    const id = ledger.open("sell", 300, ABOVE);
    ledger.fill(id, 100, ABOVE);
    ledger.modify(id, { price: 200_050_00 });
    expect(ledger.requests.at(-1).order.amendment).toEqual({ qty: 300, price: 200_050_00 });
    const moved = ledger.report(id, { type: "replaced", amendmentCount: 1 });
    expect(moved).toMatchObject({ status: "partially_filled", qty: 300, filledQty: 100, price: 200_050_00 });
    expect(() => ledger.modify(id, { qty: 100 })).toThrow("100 have filled");
  });

  it("sends one modify at a time, then only the newest wish, and ignores a repeated answer", () => {
    const ledger = openLedger();
    const id = ledger.open("buy", 1, BELOW);
    for (const price of [199_905_00, 199_910_00, 199_915_00]) ledger.modify(id, { price });
    ledger.report(id, { type: "replaced", amendmentCount: 1 });
    expect(ledger.report(id, { type: "replaced", amendmentCount: 1 }).price).toBe(199_905_00);
    expect(ledger.requests.slice(1).map(({ order }) => order.amendment.price)).toEqual([
      199_905_00, 199_915_00,
    ]);
  });

  it("leaves an order on its old terms when a modify or a cancel is refused", () => {
    const ledger = openLedger();
    const id = ledger.open("buy", 1, BELOW);
    ledger.modify(id, { qty: 5 });
    ledger.report(id, { type: "replace_refused", amendmentCount: 1, text: "No margin" });
    ledger.cancel(id);
    const order = ledger.report(id, { type: "cancel_refused", text: "In auction" });
    expect(order).toMatchObject({ status: "open", qty: 1, isCancelling: false });
    expect(ledger.notices).toEqual(["modify_refused", "cancel_refused"]);
  });

  it.each([
    [{ type: "expired" }, { status: "cancelled", reasonCode: "expired" }],
    [
      { type: "cancelled", text: "By the desk" },
      { status: "cancelled", rejectReason: "By the desk" },
    ],
    [
      { type: "rejected", reason: "venue", text: "No margin" },
      { status: "rejected", rejectReason: "No margin" },
    ],
  ])("ends even a triggered stop for good on %o", (report, outcome) => {
    const ledger = openLedger();
    const id = ledger.open("buy", 1, ABOVE, { type: "stop_limit", stopPrice: ABOVE });
    ledger.report(id, { type: "triggered" });
    ledger.report(id, report);
    expect(ledger.report(id, { type: "accepted" })).toMatchObject(outcome);
  });

  it("works the day out again without a busted fill", () => {
    const ledger = openLedger();
    ledger.fill(ledger.open("buy", 1), 1, BELOW);
    const sale = ledger.open("sell", 1);
    ledger.fill(sale, 1, ABOVE, "wrong");
    ledger.report(sale, { type: "busted", fillId: "wrong" });
    ledger.report(sale, { type: "busted", fillId: "wrong" });
    expect(ledger.fill(sale, 1, ABOVE, "wrong")).toMatchObject({ status: "cancelled", filledQty: 0 });
    expect(ledger.position()).toMatchObject({
      qty: 1,
      cost: BELOW,
      realizedDayPnl: 0,
      dayFees: toMoney(0.26),
    });
    expect(ledger.notices).toEqual(["fill_busted"]);
  });

  it("cancels at the broker a day order whose expiry was never reported", () => {
    const ledger = openLedger();
    const id = ledger.open("buy", 1, BELOW);
    ledger.market.day = "2027-01-07";
    expect(ledger.take({ type: "clock" }).requests).toMatchObject([
      { type: "cancel", order: { id, status: "cancelled", reasonCode: "expired" } },
    ]);
  });
});

describe("getting out through a broker", () => {
  function longThreeWithTarget() {
    const ledger = openLedger();
    ledger.fill(ledger.open("buy", 3), 3, BELOW);
    return { ledger, target: ledger.open("sell", 3, ABOVE) };
  }
  const marketSales = ({ requests }) =>
    requests.filter(
      ({ type, order }) => type === "place" && order.type === "market" && order.side === "sell",
    );

  it("waits for the cancels, closes only what remains, and lets a second tap join", () => {
    const { ledger, target } = longThreeWithTarget();
    expect([...ledger.exit("flatten"), ...ledger.exit("flatten")]).toEqual([]);
    expect(() => ledger.place("sell", 1)).toThrow("already being closed");
    ledger.fill(target, 1, ABOVE);
    ledger.report(target, { type: "cancelled" });
    expect(ledger.exit("flatten")).toMatchObject([{ qty: 2, status: "pending" }]);
    expect(marketSales(ledger)).toHaveLength(1);
  });

  it("sends nothing when the target fills before its cancel", () => {
    const { ledger, target } = longThreeWithTarget();
    ledger.exit("flatten");
    ledger.fill(target, 3, ABOVE);
    expect(marketSales(ledger)).toEqual([]);
    expect(ledger.account.exits).toEqual({});
  });

  it("gives a reversal's new position its exits, and none to a position that failed to turn", () => {
    const reverse = () => {
      const { ledger, target } = longThreeWithTarget();
      ledger.take({
        type: "exit",
        kind: "reverse",
        clientId: "turn",
        symbol: ledger.account.working.get(target).symbol,
        bracket: { stopTicks: 10 },
      });
      ledger.report(target, { type: "cancelled" });
      return { ledger, sale: marketSales(ledger)[0].order };
    };
    const turned = reverse();
    turned.ledger.fill(turned.sale.id, 6, turned.ledger.prices.bid);
    expect([...turned.ledger.account.working.values()]).toMatchObject([
      { role: "stop", side: "buy", qty: 3, stopPrice: turned.ledger.prices.bid + 50_00 },
    ]);

    const refused = reverse();
    refused.ledger.report(refused.sale.id, { type: "rejected", text: "No margin" });
    expect(refused.ledger.account.brackets).toEqual({});
  });

  it("lets Zero position override a reversal that is still waiting", () => {
    const { ledger, target } = longThreeWithTarget();
    ledger.exit("reverse");
    ledger.exit("flatten");
    ledger.report(target, { type: "cancelled" });
    expect(marketSales(ledger)).toMatchObject([{ order: { qty: 3 } }]);
  });

  it("cancels an own order in the way of an exit first, and rejects any other trade with oneself", () => {
    const { ledger } = longThreeWithTarget();
    const bid = ledger.open("buy", 1, ledger.prices.bid);
    expect(ledger.orders.get(ledger.place("sell", 9)).reasonCode).toBe("self_trade");
    ledger.place("sell", 3);
    expect(ledger.requests.at(-1)).toMatchObject({ type: "cancel", order: { id: bid } });
    ledger.report(bid, { type: "cancelled" });
    expect(marketSales(ledger)).toMatchObject([{ order: { qty: 3 } }]);
  });

  it("also cancels an own order that gets in a waiting exit's way, but asks a refusing broker only once", () => {
    const { ledger } = longThreeWithTarget();
    const first = ledger.open("buy", 1, ledger.prices.bid);
    ledger.place("sell", 3);
    const second = ledger.open("buy", 1, ledger.prices.bid);
    ledger.report(first, { type: "cancel_refused", text: "Too late" });
    const cancelled = ledger.requests.filter(({ type }) => type === "cancel").map(({ order }) => order.id);
    expect(cancelled).toEqual([first, second]);

    ledger.fill(first, 1, ledger.prices.bid);
    ledger.report(second, { type: "cancelled" });
    expect(marketSales(ledger)).toMatchObject([{ order: { qty: 3 } }]);
  });
});

it("lets a simulated fill lapse when a cancel or a modify reached the account first", () => {
  const ledger = openLedger("sim");
  const ids = [ledger.place("buy", 1, BELOW), ledger.place("buy", 1, BELOW)];
  ledger.cancel(ids[0]);
  ledger.modify(ids[1], { price: 199_000_00 });
  for (const orderId of ids) {
    const reports = [{ type: "filled", fillId: orderId, qty: 1, price: BELOW }];
    expect(ledger.take({ type: "report", orderId, reports, decidedAtAmendment: 0 }).fills).toEqual([]);
  }
});
