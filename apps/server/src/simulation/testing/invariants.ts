import assert from "node:assert/strict";
import { isWorking, MODES, sideSign } from "@pregao/core";
import { accountIdOf } from "../../trading/ids";
import { SYMBOL } from "./exchange";

const net = (fills) => fills.reduce((sum, { side, qty }) => sum + sideSign(side) * qty, 0);
const ids = (records) => records.map(({ id }) => id).sort();
const states = (orders) =>
  orders.map(({ id, status, qty, filledQty }) => `${id} ${status} ${filledQty}/${qty}`).sort();

/** An account as it is on the disk, read without the server's help. */
export function stored({ disk }, userId: string, mode) {
  const accountId = accountIdOf({ userId, mode }, "live");
  const rows = (query: string) => disk.prepare(query).all(accountId);
  const parsed = (query: string) => rows(query).map(({ json }) => JSON.parse(json));
  return {
    qty: parsed("select json from accounts where id = ?")[0]?.positions[SYMBOL]?.qty ?? 0,
    orders: () => parsed(`select json from orders where "accountId" = ? order by id`),
    fills: rows(`select id, side, qty from fills where "accountId" = ?`),
  };
}

/** What must hold at every moment, whatever is going wrong. */
export function assertSafe(world) {
  const clientIds = [...world.exchange.orders.values()].map(({ order }) => order.clientId);
  assert.equal(new Set(clientIds).size, clientIds.length, "One client id made two venue orders");
  assert.deepEqual(world.errors, []);
  if (world.disk.inTransaction) return;
  for (const userId of world.userIds) {
    for (const mode of MODES) {
      const { qty, fills } = stored(world, userId, mode);
      assert.equal(qty, net(fills), "A position is not the sum of its distinct fills");
    }
  }
}

function assertSame(ours, theirs, parties: string) {
  try {
    assert.deepEqual(ours, theirs);
  } catch (error) {
    throw new Error(`${parties} disagree.\n${error.message}`);
  }
}

function assertVenueAgrees(world, userId: string) {
  const { fills, orders } = stored(world, userId, "real");
  const ours = orders().filter((order) => isWorking(order) || order.filledQty > 0);
  const theirs = [...world.exchange.orders.values()].filter(
    ({ order, leftQty, filledQty }) => order.userId === userId && leftQty + filledQty > 0,
  );
  const leftQty = (order) => (isWorking(order) ? order.qty - order.filledQty : 0);
  assertSame(
    { fills: ids(fills), orders: ours.map((order) => [order.id, order.filledQty, leftQty(order)]).sort() },
    {
      fills: ids(world.exchange.fills.filter((fill) => fill.userId === userId)),
      orders: theirs.map(({ order, filledQty, leftQty }) => [order.id, filledQty, leftQty]).sort(),
    },
    "The server and the venue",
  );
}

function assertPhoneAgrees(world, { terminal, userId, outcomes }, mode) {
  const view = terminal.accounts.of(mode).view.get();
  const { qty, fills, orders: readOrders } = stored(world, userId, mode);
  const orders = readOrders();
  assertSame(
    [view.status, view.positions[0]?.qty ?? 0, states(view.orders), ids(view.fills)],
    ["fresh", qty, states(orders), ids(fills)],
    "The phone and the server",
  );
  for (const { clientId, status } of outcomes.filter((outcome) => outcome.mode === mode)) {
    // A refusal is not stored, so the network's second copy of a refused order is judged afresh.
    if (status === "refused") continue;
    const exists = orders.some((order) => order.clientId === clientId);
    assert.equal(exists, status === "answered", `The user was wrongly told that ${clientId} was ${status}`);
  }
}

/** What must hold once the faults have stopped and all that was on its way has arrived. */
export function assertAgreed(world) {
  for (const userId of world.userIds) assertVenueAgrees(world, userId);
  for (const phone of world.phones) {
    for (const mode of MODES) assertPhoneAgrees(world, phone, mode);
    const { market, desk } = phone.terminal;
    assertSame(market.quote(SYMBOL).get()?.last, world.exchange.last, "The phone and the market");
    assert.deepEqual(desk.unanswered.get(), [], "An order is still unconfirmed");
  }
}
