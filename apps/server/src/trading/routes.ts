import {
  type Account,
  type AccountInput,
  MODES,
  type Mode,
  type OrderRecord,
  Refusal,
  type Restriction,
} from "@pregao/core";
import {
  cancelAllOrders,
  cancelOrder,
  DONE,
  flattenPosition,
  getAccount,
  listOrders,
  listPositions,
  modifyOrder,
  placeCross,
  placeOrder,
  resetSimulator,
  reversePosition,
  type User,
} from "@pregao/protocol";
import { HttpError, notFound } from "../http/http-error";
import type { Services } from "../services";
import type { Desk } from "./desk";
import { commandKeyOf } from "./ids";
import { markPosition } from "./market-view";
import { OrderRate } from "./order-rate";
import { findCommands, findOrder, finishedOrders, latestFills } from "./queries";

const MAX_LISTED = 1000;

const REFUSAL_STATUSES: Record<Refusal["kind"], number> = {
  licence_required: 403,
  missing: 404,
  conflict: 409,
  invalid: 422,
  rate_limited: 429,
};

function explain(error: unknown): never {
  if (!(error instanceof Refusal)) throw error;
  const { kind, code, message } = error;
  throw new HttpError(REFUSAL_STATUSES[kind], code, message, kind === "rate_limited" ? 1 : undefined);
}

function theOrder([order]: OrderRecord[]): OrderRecord {
  if (!order) throw notFound("order");
  return order;
}

const newestFirst = (a: OrderRecord, b: OrderRecord): number => (a.id < b.id ? 1 : -1);

export function addTradingRoutes({ route, db, options }: Services, desk: Desk): void {
  const rate = new OrderRate(options.clock);

  function restrictionOn(user: User): Restriction | undefined {
    if (!user.isLicensed) return "licence_required";
    return rate.admits(user.id) ? undefined : "rate_limited";
  }

  const submit = (user: User, mode: Mode, input: AccountInput) =>
    desk.submit({ userId: user.id, mode }, input).catch(explain);

  async function submitOnOrder(user: User, input: AccountInput & { orderId: string }) {
    const accountIds = MODES.map((mode) => desk.accountId({ userId: user.id, mode }));
    const mode =
      desk.modeOfWorkingOrder(user.id, input.orderId) ??
      (await findOrder(db, accountIds, input.orderId))?.mode;
    return theOrder(mode ? await submit(user, mode, input) : []);
  }

  /** Working orders come before the limit does, so a busy day never hides one. */
  async function ordersOf({ working, day }: Account, accountId: string, limit = MAX_LISTED) {
    const open = [...working.values()].sort(newestFirst).slice(0, limit);
    return [...open, ...(await finishedOrders(db, accountId, day, limit - open.length))].sort(newestFirst);
  }

  const positionsOf = ({ positions }: Account) =>
    Object.values(positions).map((position) => markPosition(desk.market, position));

  route(placeOrder, async ({ user, body: { clientId, mode, ...terms } }) =>
    theOrder(await submit(user, mode, { type: "place", clientId, terms, restriction: restrictionOn(user) })),
  );

  route(placeCross, ({ user, body: { mode, ...terms } }) =>
    submit(user, mode, { type: "cross", ...terms, restriction: restrictionOn(user) }),
  );

  route(modifyOrder, ({ user, params, body }) =>
    submitOnOrder(user, {
      type: "modify",
      orderId: params.id,
      change: body,
      restriction: restrictionOn(user),
    }),
  );

  route(cancelOrder, ({ user, params }) => submitOnOrder(user, { type: "cancel", orderId: params.id }));

  route(cancelAllOrders, ({ user, body }) =>
    submit(user, body.mode, { type: "cancelAll", symbol: body.symbol }),
  );

  route(flattenPosition, ({ user, params: { symbol }, body: { mode, clientId } }) =>
    submit(user, mode, { type: "exit", kind: "flatten", symbol, clientId }),
  );

  route(reversePosition, ({ user, params: { symbol }, body: { mode, clientId } }) =>
    submit(user, mode, { type: "exit", kind: "reverse", symbol, clientId, restriction: restrictionOn(user) }),
  );

  route(resetSimulator, async ({ user }) => {
    await submit(user, "sim", { type: "reset" });
    return DONE;
  });

  route(listOrders, ({ user, query: { mode, limit, clientId } }) =>
    desk.read({ userId: user.id, mode }, async (account, accountId) => {
      if (clientId === undefined) return ordersOf(account, accountId, limit);
      const key = commandKeyOf(accountId, clientId);
      return (await findCommands(db, [key])).get(key) ?? [];
    }),
  );

  route(listPositions, ({ user, query: { mode } }) => desk.read({ userId: user.id, mode }, positionsOf));

  route(getAccount, ({ user, query: { mode } }) =>
    desk.read({ userId: user.id, mode }, async (account, accountId) => ({
      orders: await ordersOf(account, accountId),
      fills: await latestFills(db, accountId, account.day, MAX_LISTED),
      positions: positionsOf(account),
      blockedBy: desk.venues[mode].blockedBy(),
    })),
  );
}
