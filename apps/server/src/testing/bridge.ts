import { once } from "node:events";
import { createServer } from "node:net";
import { brasilia } from "@pregao/core";

/** A Wednesday afternoon, when everything trades. */
export const OPEN_MARKET_MS = brasilia.instant("2027-01-06", "14:00");

/** The vendor's end of the bridge feed, through which a test pins the market. Prices are decimals. */
export async function startBridge() {
  const sockets = new Set<import("node:net").Socket>();
  let unsent = "";
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on("error", () => {}).on("close", () => sockets.delete(socket));
    socket.write(`\n${unsent}`);
    unsent = "";
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const bridge = {
    feed: `tcp://127.0.0.1:${server.address().port}`,
    /** The timestamp that messages carry unless they name one. */
    timeMs: OPEN_MARKET_MS,
    keepAlive: setInterval(() => bridge.write("\n"), 1000),
    write(text: string) {
      if (sockets.size === 0) unsent += text;
      for (const socket of sockets) socket.write(text);
    },
    send(...messages: object[]) {
      bridge.write(
        messages.map((message) => `${JSON.stringify({ ts: bridge.timeMs / 1000, ...message })}\n`).join(""),
      );
    },
    quote: (s: string, fields: object) => bridge.send({ t: "quote", s, ...fields }),
    book: (s: string, bids: number[][], asks: number[][]) => bridge.send({ t: "book", s, bids, asks }),
    trade: (s: string, p: number, q = 100, fields: object = {}) =>
      bridge.send({ t: "trade", s, p, q, bb: "3", sb: "72", agg: "buy", ...fields }),
    /** Sets the best prices and the last price, with no trade. */
    pin(s: string, bid: number, ask: number, last = ask) {
      bridge.book(s, [[bid, 5000, 5]], [[ask, 5000, 5]]);
      bridge.quote(s, { last, bid, ask });
    },
    async stop() {
      clearInterval(bridge.keepAlive);
      for (const socket of sockets) socket.destroy();
      await new Promise((resolve) => server.close(resolve));
    },
  };
  return bridge;
}
