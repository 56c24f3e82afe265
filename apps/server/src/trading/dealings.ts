import { type Account, type AccountInput, MODES, type Mode, type OrderRecord, Refusal } from "@pregao/core";
import { HttpError, notFound } from "../http/http-error";
import type { Database } from "../storage/database";
import type { Desk } from "./desk";
import { commandKeyOf } from "./ids";
import { markPosition } from "./market-view";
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

export function theOrder([order]: OrderRecord[]): OrderRecord {
  if (!order) throw notFound("order");
  return order;
}

const newestFirst = (a: OrderRecord, b: OrderRecord): number => (a.id < b.id ? 1 : -1);

/** A user at the desk that their call is meant for: the shared market's, or that of their own replay. */
export function dealings(db: Database, desk: Desk, userId: string) {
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
