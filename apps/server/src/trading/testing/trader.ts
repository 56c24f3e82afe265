import { randomUUID } from "node:crypto";

/** A user's trading calls over HTTP. Each gives the body of the answer, except `send`. */
export function asTrader(user, mode = "sim") {
  const body = async (answer) => (await answer).body;
  const command = (fields) => ({ clientId: randomUUID(), mode, ...fields });
  const send = (side, qty, symbol, price?, fields = {}) => {
    const type = "stopPrice" in fields ? "stop_limit" : price === undefined ? "market" : "limit";
    return user.post("/orders", command({ symbol, side, type, qty, price, validity: "day", ...fields }));
  };
  const positions = () => body(user.get(`/positions?mode=${mode}`));
  const orders = () => body(user.get(`/orders?mode=${mode}`));
  return {
    ...user,
    send,
    orders,
    positions,
    buy: (qty, symbol, price?, fields?) => body(send("buy", qty, symbol, price, fields)),
    sell: (qty, symbol, price?, fields?) => body(send("sell", qty, symbol, price, fields)),
    modify: (order, change) => body(user.patch(`/orders/${order.id}`, change)),
    cancel: (order) => body(user.delete(`/orders/${order.id}`)),
    cancelAll: (symbol?) => body(user.post("/orders/cancel-all", { mode, symbol })),
    cross: (fields) => body(user.post("/orders/cross", command(fields))),
    flatten: (symbol, fields?) => body(user.post(`/positions/${symbol}/flatten`, command(fields))),
    reverse: (symbol, fields?) => body(user.post(`/positions/${symbol}/reverse`, command(fields))),
    account: () => body(user.get(`/account?mode=${mode}`)),
    order: async ({ id }) => (await orders()).find((order) => order.id === id),
    position: async (symbol) => (await positions()).find((position) => position.symbol === symbol),
  };
}

/** A new user of `server`, with ways to move its market that resolve once the server has seen the move. */
export async function startTrader(server, mode = "sim", userFields = {}) {
  return {
    ...asTrader(await server.addUser(userFields), mode),
    async pin(symbol, bid, ask = bid, last = ask) {
      server.bridge.pin(symbol, bid, ask, last);
      await server.feedRead();
    },
    /** Also waits for the commit of whatever the trade caused. */
    async print(symbol, price, fields = {}) {
      server.bridge.trade(symbol, price, 100, fields);
      await server.feedRead();
      await this.cancelAll("NONE");
    },
  };
}
