import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { onTestFinished } from "vitest";
import WebSocket from "ws";
import { Terminal, type TerminalOptions } from "../terminal";

/** The real client in Node, stopped when the test ends. */
export function startTerminal(baseUrl: string, token: string, options: Partial<TerminalOptions> = {}) {
  const terminal = new Terminal({
    baseUrl,
    token,
    openSocket: (url) => new WebSocket(url),
    requestFrame: (paint) => setTimeout(paint, 16),
    randomId: randomUUID,
    ...options,
  });
  terminal.start();
  onTestFinished(() => terminal.stop());
  return terminal;
}

/** A network between client and server that a test can cut, or silence without closing. */
export async function startNetwork(serverUrl: string) {
  const sockets = new Set<import("node:net").Socket>();
  let condition: "up" | "cut" | "silent" = "up";
  const proxy = createServer((near) => {
    if (condition === "cut") return near.destroy();
    const far = connect(Number(new URL(serverUrl).port), "127.0.0.1");
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on("data", (data) => (from === near || condition === "up") && to.write(data));
      from.on("error", () => {}).on("close", () => sockets.delete(from) && to.destroy());
    }
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  const network = {
    url: `http://127.0.0.1:${proxy.address().port}`,
    /** `silent` delivers requests and loses every reply. */
    set(next: typeof condition) {
      condition = next;
      if (next === "cut") for (const socket of sockets) socket.destroy();
    },
  };
  onTestFinished(() => {
    network.set("cut");
    proxy.close();
  });
  return network;
}
