import { expect, onTestFinished } from "vitest";
import { startTestServer } from "../../../../testing/server";
import { startTrader } from "../../../testing/trader";
import { startStandInBroker } from "./stand-in";

let accountsMade = 0;

export const linkIs = (trader, blockedBy: string | undefined) =>
  expect.poll(async () => (await trader.account()).blockedBy).toBe(blockedBy);

export const becomes = (trader, order, fields) =>
  expect.poll(() => trader.order(order)).toMatchObject(fields);

/** A user in real mode with a broker account of their own, once the link is up and PETR4 is 37.51 to 37.52. */
export async function startRealTrader(server) {
  const brokerAccount = String(1000 + ++accountsMade);
  const trader = { ...(await startTrader(server, "real", { brokerAccount })), brokerAccount };
  const notices = [];
  const listen = (userId, event) => userId === trader.id && event.t === "notice" && notices.push(event);
  server.services.userEvents.setMaxListeners(0).on("account", listen);
  await trader.pin("PETR4", 37.51, 37.52);
  await linkIs(trader, undefined);
  return { ...trader, notices };
}

/** A server of its own, logged on to the stand-in broker. */
export async function startRealMode({ query = "", env = {}, tls = undefined } = {}) {
  const broker = await startStandInBroker({ tls });
  const server = await startTestServer({ broker: broker.url + query, env, logLevel: "silent" });
  onTestFinished(async () => {
    await server.stop();
    await broker.stop();
  });
  const trader = await startRealTrader(server);
  const { exchange } = broker;

  /** A buy that the broker has acknowledged, and the broker's own record of it. */
  async function restingBuy(qty = 100, price = 37.4, fields = {}) {
    const order = await trader.buy(qty, "PETR4", price, fields);
    await becomes(trader, order, { status: "open" });
    return { order, atBroker: exchange.orders.get(order.id) };
  }
  return { broker, exchange, server, trader, restingBuy };
}
