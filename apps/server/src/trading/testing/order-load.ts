import { randomUUID } from "node:crypto";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import Sqlite from "better-sqlite3";
import { expect, onTestFinished } from "vitest";
import { httpClient } from "../../testing/http";
import { parseOrder } from "../queries";
import { asTrader } from "./trader";

const SENDERS_PER_USER = 2;

/**
 * Keeps these users buying PETR4 in the simulator, at market and with limits that the next trade fills. An order
 * that is not taken is sent again under its own id. `told` gathers what the server has acknowledged.
 */
export function startOrderLoad(users, bridge, url: () => string) {
  const told = { orders: [], fills: [], resentCount: 0 };
  const streams = new Set();
  let isRunning = true;
  const market = setInterval(() => {
    bridge.pin("PETR4", 37.51, 37.52);
    bridge.trade("PETR4", 37.39);
  }, 30);

  async function send(trader) {
    for (let count = 0; isRunning; count++) {
      const terms = ["buy", 100, "PETR4", count % 2 ? 37.4 : undefined, { clientId: randomUUID() }];
      const attempt = () => trader.send(...terms).catch(() => undefined);
      let answer = await attempt();
      if (answer?.status !== 200) told.resentCount++;
      while (answer?.status !== 200 && isRunning) answer = await sleep(20).then(attempt);
      if (answer?.status === 200) told.orders.push(answer.body);
    }
  }

  async function listen(trader) {
    while (isRunning) {
      const stream = await trader.stream().catch(() => sleep(20));
      if (!stream) continue;
      streams.add(stream.ws.on("message", (data) => told.fills.push(...(JSON.parse(data).fills ?? []))));
      if (!isRunning) stream.ws.terminate();
      await stream.closed;
      streams.delete(stream.ws);
    }
  }

  const loops = users.flatMap(({ token }) => {
    const trader = asTrader(httpClient(url, token));
    return [listen(trader), ...Array.from({ length: SENDERS_PER_USER }, () => send(trader))];
  });
  function stop() {
    isRunning = false;
    clearInterval(market);
    for (const ws of streams) ws.terminate();
    return Promise.all(loops);
  }
  onTestFinished(stop);

  return {
    told,
    stop,
    async waitForOrders(count: number) {
      const goal = told.orders.length + count;
      await expect.poll(() => told.orders.length, { timeout: 60_000, interval: 5 }).toBeGreaterThan(goal);
    },
  };
}

function sumBy(records, keyOf, qtyOf): Map<string, number> {
  const sums = new Map();
  for (const record of records.filter(qtyOf)) {
    sums.set(keyOf(record), (sums.get(keyOf(record)) ?? 0) + qtyOf(record));
  }
  return sums;
}

/** The folder is sound, holds all that was acknowledged, holds nothing twice, and agrees with itself. */
export function expectIntact(dataDir: string, told) {
  const [db, history] = ["accounts", "history"].map((name) => new Sqlite(join(dataDir, `${name}.sqlite`)));
  const [orderRows, fills, accounts] = ["orders", "fills", "accounts"].map((table) =>
    db.prepare(`select * from ${table}`).all(),
  );
  for (const file of [db, history]) {
    expect(file.pragma("integrity_check", { simple: true })).toBe("ok");
    file.close();
  }

  const orders = new Map(orderRows.map(parseOrder).map((order) => [order.clientId, order]));
  expect(orders.size, "orders with ids of their own").toBe(orderRows.length);
  const isKept = ({ clientId, id, revision }) =>
    orders.get(clientId)?.id === id && orders.get(clientId).revision >= revision;
  expect(told.orders.filter((order) => !isKept(order))).toEqual([]);
  const fillIds = new Set(fills.map(({ id }) => id));
  expect(told.fills.filter(({ id }) => !fillIds.has(id))).toEqual([]);
  expect(new Set(told.fills.map(({ id }) => id)).size, "fills told once").toBe(told.fills.length);

  const filledBy = (key: string) =>
    sumBy(
      fills,
      (fill) => fill[key],
      ({ qty }) => qty,
    );
  const expectSame = (stored, summed) =>
    expect(Object.fromEntries(stored)).toEqual(Object.fromEntries(summed));
  expectSame(
    sumBy(
      [...orders.values()],
      ({ id }) => id,
      ({ filledQty }) => filledQty,
    ),
    filledBy("orderId"),
  );
  expectSame(
    sumBy(
      accounts,
      ({ id }) => id,
      ({ json }) => Object.values(JSON.parse(json).positions).reduce((sum, { qty }) => sum + qty, 0),
    ),
    filledBy("accountId"),
  );
  expect([...orders.values()].filter(({ qty, filledQty }) => filledQty > qty)).toEqual([]);
  return { orderCount: orders.size, fillCount: fills.length };
}
