import { setTimeout as sleep } from "node:timers/promises";
import { randomLcg } from "d3-random";
import { expect, it, onTestFinished } from "vitest";
import { accountsStore } from "../../../storage/database";
import { openStore } from "../../../storage/store";
import { spawnServer } from "../../../testing/cli";
import { httpClient } from "../../../testing/http";
import { startTestServer } from "../../../testing/server";
import { stepAside, storageFlagsOf } from "../../../testing/storage";
import { parseOrder } from "../../queries";
import { asTrader } from "../../testing/trader";
import { quickFixObstacle, startQuickFix } from "./testing/quickfix";

const ORDER_COUNT = Number(process.env.CHAOS_ORDERS ?? 1000);
const ORDERS_PER_KILL = 125;
const FAULT_SHARES = [
  ["drop", 0.004],
  ["repeat", 0.008],
  ["delay", 0.02],
] as const;

const random = randomLcg(Number(process.env.PROPERTY_SEED ?? 5));
const pick = (choices) => choices[Math.floor(random() * choices.length)];
const priceFor = (side) => pick(side === "buy" ? [37.4, 37.42, 37.45] : [37.6, 37.62, 37.65]);

/** One step of a busy trader. The server may be dead at any moment. */
async function act(trader, exchange) {
  const side = pick(["buy", "sell"]);
  const resting = pick(exchange.live.filter(({ account }) => account === trader.brokerAccount));
  const roll = random();
  if (roll < 0.25) await trader[side](pick([100, 200]), "PETR4");
  else if (roll < 0.55) await trader[side](pick([100, 300]), "PETR4", priceFor(side));
  else if (roll < 0.6)
    await trader[side](100, "PETR4", undefined, { bracket: { targetTicks: 10, stopTicks: 10 } });
  else if (roll < 0.62) await trader.flatten("PETR4");
  else if (roll < 0.68) exchange.trade(priceFor(side), 100);
  else if (resting && roll < 0.85) await trader.cancel(resting);
  else if (resting) await trader.modify(resting, { price: priceFor(resting.side === "1" ? "buy" : "sell") });
}

it.skipIf(quickFixObstacle)(
  "agrees with QuickFIX on every order and position, through faults and kill -9",
  async () => {
    const broker = await startQuickFix();
    const { exchange, proxy } = broker;
    // The server in this process only makes the users, and then steps aside.
    const setUp = await startTestServer();
    const { dataDir, database } = setUp.options;
    const users = [];
    for (const brokerAccount of ["1", "2", "3", "4"])
      users.push({ ...(await setUp.addUser({ brokerAccount })), brokerAccount });
    const args = [
      ...storageFlagsOf(setUp),
      "--feed",
      setUp.bridge.feed,
      "--broker",
      `${broker.url}&heartbeat=1`,
    ];
    await stepAside(setUp);

    let server = await spawnServer(args);
    const pinning = setInterval(() => setUp.bridge.pin("PETR4", 37.51, 37.52), 100);
    const db = await openStore(accountsStore, { dataDir, database });
    onTestFinished(async () => {
      clearInterval(pinning);
      await Promise.all([server.kill(), db.destroy()]);
      await Promise.all([setUp.stop(), broker.stop()]);
    });
    const traders = users.map((user) => ({
      ...asTrader(
        httpClient(() => server.url, user.token),
        "real",
      ),
      brokerAccount: user.brokerAccount,
    }));

    proxy.faultOf = () => {
      const roll = random();
      return FAULT_SHARES.find(([, share]) => roll < share)?.[0];
    };
    const isBusy = () => exchange.orders.size < ORDER_COUNT;
    async function trade(trader) {
      while (isBusy()) await Promise.all([act(trader, exchange).catch(() => {}), sleep(15)]);
    }
    let killCount = 0;
    async function killNowAndThen() {
      while (isBusy()) {
        const due = (killCount + random()) * ORDERS_PER_KILL;
        while (isBusy() && exchange.orders.size < due) await sleep(random() * 10);
        await server.kill();
        killCount++;
        exchange.trade(pick([37.4, 37.65]), 100);
        server = await spawnServer(args);
      }
    }
    await Promise.all([killNowAndThen(), ...traders.map(trade)]);
    proxy.faultOf = undefined;

    async function differences() {
      const ours = (await db.selectFrom("orders").select("json").execute()).map(parseOrder);
      const live = new Set(exchange.live);
      const found = ours.flatMap((order) => {
        const theirs = exchange.orders.get(order.id);
        const isWorking = ["pending", "open", "partially_filled"].includes(order.status);
        const mine = [
          order.filledQty,
          order.filledValue,
          isWorking && [order.qty, order.price, order.isCancelling],
        ];
        const terms = live.has(theirs) && [theirs.qty, Math.round(theirs.price * 100), false];
        const expected = [theirs?.filledQty ?? 0, theirs?.filledValue ?? 0, terms];
        return `${mine}` === `${expected}` && !(isWorking && order.amendment) ? [] : { order, theirs };
      });
      const ourIds = new Set(ours.map(({ id }) => id));
      for (const theirs of exchange.orders.values()) if (!ourIds.has(theirs.id)) found.push({ theirs });
      for (const trader of traders) {
        const [ourQty, theirQty] = [
          (await trader.position("PETR4")).qty,
          exchange.position(trader.brokerAccount),
        ];
        if (ourQty !== theirQty) found.push({ ourQty, theirQty });
      }
      return found;
    }
    await expect.poll(differences, { timeout: 40_000, interval: 500 }).toEqual([]);
    expect(broker.complaints()).toBe("");
    expect(Math.min(killCount, ...Object.values(proxy.counts))).toBeGreaterThanOrEqual(5);
    console.log(
      `${exchange.orders.size} orders reached the broker, through ${killCount} kills and`,
      proxy.counts,
    );
  },
  240 * ORDER_COUNT,
);
