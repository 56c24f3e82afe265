import { defaultRules } from "../../exchange";
import { emptyAccount } from "../account";
import { simulateRequest } from "../matching";
import { stepAccount } from "../step";

export const WIN = "WING27";

/** An account with its stored records in memory. In real mode, the test plays the broker. */
export function openLedger(mode = "real") {
  const prices = { phase: "open", last: 200_000_00, bid: 199_995_00, ask: 200_000_00 };
  const market = {
    nowMs: 1,
    day: "2027-01-06",
    isStale: false,
    rules: defaultRules,
    prices: () => prices,
    mark: 0,
    rangeSince: () => ledger.range,
  };
  const orders = new Map();
  const fills = new Map();
  let ids = 0;

  const ledger = {
    prices,
    range: undefined,
    market,
    orders,
    fills,
    account: emptyAccount("user", mode, market.day),
    requests: [],
    notices: [],
    take(input) {
      const step = stepAccount(ledger.account, input, {
        market,
        answer: mode === "sim" ? simulateRequest : undefined,
        newId: () => `order-${++ids}`,
        pastOrder: (id) => orders.get(id),
        pastFills: [...fills.values()],
      });
      ledger.account = step.account;
      for (const order of step.orders) orders.set(order.id, order);
      for (const fill of step.fills) fills.set(fill.id, fill);
      ledger.requests.push(...step.requests);
      ledger.notices.push(...step.notices.map(({ code }) => code));
      return step;
    },
    place(side, qty, price?, fields = {}) {
      const terms = {
        symbol: WIN,
        side,
        qty,
        price,
        type: price ? "limit" : "market",
        validity: "day",
        ...fields,
      };
      return ledger.take({ type: "place", clientId: `client-${++ids}`, terms }).reply[0].id;
    },
    open(side, qty, price?, fields?) {
      const id = ledger.place(side, qty, price, fields);
      ledger.report(id, { type: "accepted" });
      return id;
    },
    report(orderId, report) {
      ledger.take({ type: "report", orderId, reports: [report] });
      return orders.get(orderId);
    },
    fill: (orderId, qty, price, fillId = `fill-${++ids}`) =>
      ledger.report(orderId, { type: "filled", fillId, qty, price }),
    modify: (orderId, change) => ledger.take({ type: "modify", orderId, change }).reply[0],
    cancel: (orderId) => ledger.take({ type: "cancel", orderId }).reply[0],
    exit: (kind) => ledger.take({ type: "exit", kind, symbol: WIN, clientId: `client-${++ids}` }).reply,
    /** Plays a broker that agrees to the oldest waiting request. */
    answer() {
      const { type, order } = ledger.requests.shift();
      const reports = {
        place: { type: "accepted" },
        cancel: { type: "cancelled" },
        replace: { type: "replaced", amendmentCount: order.amendmentCount },
      };
      ledger.report(order.id, reports[type]);
    },
    answerAll() {
      while (ledger.requests.length > 0) ledger.answer();
    },
    wait(ms) {
      market.nowMs += ms;
      ledger.take({ type: "clock" });
    },
    legs: () =>
      Object.fromEntries(
        [...ledger.account.working.values()].flatMap((order) => (order.role ? [[order.role, order]] : [])),
      ),
    position: () => ledger.account.positions[WIN],
  };
  return ledger;
}
