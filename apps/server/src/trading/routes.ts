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
import { HttpError, notFound } from "../http/http-error";
import type { ReplayOf } from "../practice";
import type { Services } from "../services";
import type { Database } from "../storage/database";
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

/** A user at the desk that their call is meant for: the shared market's, or that of their own replay. */
function dealings(db: Database, desk: Desk, userId: string) {
  async function submit(mode: Mode, input: AccountInput) {
    if (input.type === "place") await desk.market.fetchPrices(input.terms.symbol);
    if (input.type === "cross") await desk.market.fetchPrices(input.symbol);
    return desk.submit({ userId, mode }, input).catch(explain);
  }

  async function submitOnOrder(input: AccountInput & { orderId: string }) {
    const accountIds = MODES.map((mode) => desk.accountId({ userId, mode }));
    const mode =
      desk.modeOfWorkingOrder(userId, input.orderId) ??
      (await findOrder(db, accountIds, input.orderId))?.mode;
    return theOrder(mode ? await submit(mode, input) : []);
  }

  /** Working orders come before the limit does, so a busy day never hides one. */
  async function ordersOf({ working, day }: Account, accountId: string, limit = MAX_LISTED) {
    const open = [...working.values()].sort(newestFirst).slice(0, limit);
    return [...open, ...(await finishedOrders(db, accountId, day, limit - open.length))].sort(newestFirst);
  }

  const positionsOf = ({ positions }: Account) =>
    Object.values(positions).map((position) => markPosition(desk.market, position));

  async function obstacleFor(account: Account) {
    const venue = desk.venues[account.mode];
    await venue.recall?.([userId]);
    return venue.blockedBy(account) ?? (venue.isHalted?.(account) ? ("halted" as const) : undefined);
  }

  return {
    submit,
    submitOnOrder,
    positions: (mode: Mode) => desk.read({ userId, mode }, positionsOf),
    orders: (mode: Mode, limit?: number, clientId?: string) =>
      desk.read({ userId, mode }, async (account, accountId) => {
        if (clientId === undefined) return ordersOf(account, accountId, limit);
        const key = commandKeyOf(accountId, clientId);
        return (await findCommands(db, [key])).get(key) ?? [];
      }),
    account: (mode: Mode) =>
      desk.read({ userId, mode }, async (account, accountId) => ({
        orders: await ordersOf(account, accountId),
        fills: await latestFills(db, accountId, account.day, MAX_LISTED),
        positions: positionsOf(account),
        blockedBy: await obstacleFor(account),
        limits: account.limits,
        lockedBy: account.lock?.reason,
        hasRealisticFills: account.hasRealisticFills,
      })),
  };
}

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
