import { once } from "node:events";
import { connect, createServer } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

export type Fault = "drop" | "delay" | "repeat" | undefined;

const DELAY_MS = 40;

/** Passes FIX messages both ways, doing to each what `faultOf` says. A delay holds up those behind it, as TCP would. */
export async function startFaultyProxy(target) {
  const sockets = new Set();

  async function pass(from, to) {
    let unread = "";
    for await (const chunk of from) {
      const messages = (unread + chunk.toString("latin1")).split(/(?<=\p{Cc}10=\d{3}\p{Cc})/u);
      unread = /\p{Cc}10=\d{3}\p{Cc}$/u.test(messages.at(-1)) ? "" : messages.pop();
      for (const message of messages) {
        const fault = proxy.faultOf?.(message);
        if (fault) proxy.counts[fault]++;
        if (fault === "delay") await sleep(DELAY_MS);
        if (fault !== "drop") to.write(fault === "repeat" ? message + message : message, "latin1");
      }
    }
  }

  const server = createServer({ noDelay: true }, (near) => {
    const pair = [near, connect(target)];
    for (const socket of pair)
      sockets.add(socket.on("error", () => {}).on("close", () => sockets.delete(socket)));
    for (const [from, to] of [pair, pair.toReversed()]) {
      void pass(from, to)
        .catch(() => {})
        .then(() => to.end());
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const proxy = {
    port: server.address().port,
    faultOf: undefined as ((message: string) => Fault) | undefined,
    counts: { drop: 0, delay: 0, repeat: 0 },
    async stop() {
      for (const socket of sockets) socket.destroy();
      await new Promise((resolve) => server.close(resolve));
    },
  };
  return proxy;
}
