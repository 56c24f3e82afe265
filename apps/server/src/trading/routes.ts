import type { Restriction } from "@pregao/core";
import {
  cancelAllOrders,
  cancelOrder,
  configureAccount,
  DONE,
  flattenPosition,
  getAccount,
  listOrders,
  listPositions,
  modifyOrder,
  placeCross,
  placeOrder,
  protectPosition,
  resetSimulator,
  reversePosition,
  type User,
} from "@pregao/protocol";
import type { ReplayOf } from "../practice";
import type { Services } from "../services";
import { dealings, theOrder } from "./dealings";
import type { Desk } from "./desk";
import { OrderRate } from "./order-rate";

export function addTradingRoutes({ route, db, options }: Services, shared: Desk, replayOf: ReplayOf): void {
  const rate = new OrderRate(options.clock);
  const as = async (call: Parameters<ReplayOf>[0]) =>
    dealings(db, (await replayOf(call))?.desk ?? shared, call.user.id);

  function restrictionOn(user: User): Restriction | undefined {
    if (!user.isLicensed) return "licence_required";
    return rate.admits(user.id) ? undefined : "rate_limited";
  }

  route(placeOrder, async ({ body: { clientId, mode, ...terms }, ...call }) =>
    theOrder(
      await (await as(call)).submit(mode, {
        type: "place",
        clientId,
        terms,
        restriction: restrictionOn(call.user),
      }),
    ),
  );

  route(placeCross, async ({ body: { mode, ...terms }, ...call }) =>
    (await as(call)).submit(mode, { type: "cross", ...terms, restriction: restrictionOn(call.user) }),
  );

  route(modifyOrder, async ({ params, body: change, ...call }) =>
    (await as(call)).submitOnOrder({
      type: "modify",
      orderId: params.id,
      change,
      restriction: restrictionOn(call.user),
    }),
  );

  route(cancelOrder, async (call) =>
    (await as(call)).submitOnOrder({ type: "cancel", orderId: call.params.id }),
  );

  route(cancelAllOrders, async ({ body, ...call }) =>
    (await as(call)).submit(body.mode, { type: "cancelAll", symbol: body.symbol }),
  );

  route(flattenPosition, async ({ params: { symbol }, body: { mode, clientId }, ...call }) =>
    (await as(call)).submit(mode, { type: "exit", kind: "flatten", symbol, clientId }),
  );

  route(reversePosition, async ({ params: { symbol }, body: { mode, clientId, bracket }, ...call }) =>
    (await as(call)).submit(mode, {
      type: "exit",
      kind: "reverse",
      symbol,
      bracket,
      clientId,
      restriction: restrictionOn(call.user),
    }),
  );

  route(protectPosition, async ({ params: { symbol }, body: { mode, bracket }, ...call }) => {
    await (await as(call)).submit(mode, { type: "protect", symbol, terms: bracket });
    return DONE;
  });

  route(configureAccount, async ({ body: { mode, ...change }, ...call }) => {
    await (await as(call)).submit(mode, { type: "configure", ...change });
    return DONE;
  });

  route(resetSimulator, async (call) => {
    await (await as(call)).submit("sim", { type: "reset" });
    return DONE;
  });

  route(listOrders, async ({ query: { mode, limit, clientId }, ...call }) =>
    (await as(call)).orders(mode, limit, clientId),
  );

  route(listPositions, async (call) => (await as(call)).positions(call.query.mode));

  route(getAccount, async (call) => (await as(call)).account(call.query.mode));
}
