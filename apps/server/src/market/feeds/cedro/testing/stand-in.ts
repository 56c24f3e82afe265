import { once } from "node:events";
import { createServer } from "node:net";
import { createInterface } from "node:readline";
import { brasilia } from "@pregao/core";

export const CEDRO_LOGIN = {
  PREGAO_CEDRO_KEY: "key",
  PREGAO_CEDRO_USER: "operator",
  PREGAO_CEDRO_PASSWORD: "sênha secreta",
};

/** A Wednesday morning in the past, since a live feed's clock cannot be ahead of the real one. */
const CEDRO_START_MS = brasilia.instant("2025-03-19", "11:00");

/**
 * Cedro's end of the socket, written from its documentation. A test gives it symbols and prints trades;
 * `replies` overrides the answer to any command that starts with its key.
 */
export async function startCedro(clock = { nowMs: Date.now }) {
  const startedAtMs = clock.nowMs();
  const sockets = new Set();
  let session;

  const cedro = {
    feed: "",
    port: 0,
    commands: [],
    connectionCount: 0,
    /** Sent in place of the login prompts, when set. */
    greeting: undefined,
    isMute: false,
    replies: {},
    symbols: new Map(),
    /** What the present connection follows, as in "GQT PETR4". */
    subscribed: new Set(),

    nowMs: () => CEDRO_START_MS + clock.nowMs() - startedAtMs,
    time: () => brasilia.time(cedro.nowMs()).replaceAll(":", ""),
    write: (text: string) => session?.write(text, "latin1"),
    send: (...lines: string[]) => cedro.write(lines.map((line) => `${line}\r\n`).join("")),
    sent: (prefix: string) => cedro.commands.filter((command) => command.startsWith(prefix)),

    list(symbol: string, bid: number, ask: number, fields = "") {
      cedro.symbols.set(symbol, { bid, ask, fields, trades: [] });
    },
    /** Answers the trade's id. Like B3's, ids go up in tens. */
    trade(symbol: string, price: number, qty = 100, ending = "0:A:0", time = cedro.time()) {
      const { trades } = cedro.symbols.get(symbol);
      const id = (trades.length + 1) * 10;
      trades.push(`V:${symbol}:A:${time}:${price}:3:72:${qty}:${id}:${ending}`);
      if (cedro.subscribed.has(`GQT ${symbol}`)) cedro.send(trades.at(-1));
      return id;
    },
    drop() {
      session?.end();
      session = undefined;
      cedro.subscribed.clear();
    },
    async stop() {
      for (const socket of sockets) socket.destroy();
      await new Promise((resolve) => server.close(resolve));
    },
  };

  function snapshot(name: string, symbol: string, [, count, afterId]: string[]): string[] {
    const { bid, ask, fields, trades } = cedro.symbols.get(symbol);
    if (name === "SQT")
      return [`T:${symbol}:${cedro.time()}:2:${ask}:3:${bid}:4:${ask}:88:A:96:RT${fields}!`];
    if (name === "GQT") {
      const backlog = afterId ? trades.slice(afterId / 10).slice(0, count) : trades.slice(-count);
      return [...backlog, `V:${symbol}:E`];
    }
    const levels = [`A:0:A:${bid}:5000:5:19031100`, `A:0:V:${ask}:4000:4:19031100`];
    return ["D:3", ...levels, "E"].map((rest) => `Z:${symbol}:${rest}`);
  }

  function pastTrades(symbol: string, [, count, offset, id]: string[]): string[] {
    const page = cedro.symbols.get(symbol).trades.slice(+offset, +offset + +count);
    return [...page.map((line) => line.split(":").toSpliced(-3, 0, id).join(":")), `V:${symbol}:E:${id}`];
  }

  function answer(command: string): string[] {
    const [name, symbol, ...rest] = command.split(" ");
    const reply = Object.entries(cedro.replies).find(([prefix]) => command.startsWith(prefix))?.[1];
    if (reply) return typeof reply === "function" ? reply(command.split(" ")) : reply;
    if (name === "GTC") return [`GTC:${brasilia.date(cedro.nowMs()).replaceAll("-", "")}${cedro.time()}`];
    if (name === "GCH") return [`H:${symbol}:${rest[1]}:E`];
    if (name === "MQC") return [`C:${symbol.toUpperCase()}:E`];
    const stopped = { USQ: "SQT", UAB: "SAB", UQT: "GQT" }[name];
    if (stopped) cedro.subscribed.delete(`${stopped} ${symbol}`);
    if (!["SQT", "SAB", "GQT"].includes(name)) return [];
    if (!cedro.symbols.has(symbol)) return [`E:2:${name}:${symbol}`];
    if (name === "GQT" && rest[0] === "N") return pastTrades(symbol, rest);
    cedro.subscribed.add(`${name} ${symbol}`);
    return snapshot(name, symbol, rest);
  }

  const server = createServer({ noDelay: true }, (socket) => {
    cedro.connectionCount++;
    sockets.add(socket);
    socket.setEncoding("latin1").on("close", () => sockets.delete(socket));
    const login = [];
    const input = createInterface(socket).on("error", () => {});
    input.on("line", (line) => {
      if (login.length === 3) {
        cedro.commands.push(line);
        if (session === socket && !cedro.isMute) for (const reply of answer(line)) cedro.send(reply);
      } else if (login.push(line) < 3) {
        socket.write(login.length === 1 ? "Welcome to Cedro Crystal\r\nUsername: " : "Password: ");
      } else if (login.join() === Object.values(CEDRO_LOGIN).join()) {
        cedro.drop();
        session = socket;
        cedro.send("You are connected", "SYN");
      } else socket.end("Invalid Login.");
    });
    socket.write(cedro.greeting ?? "Connecting...");
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  cedro.port = server.address().port;
  cedro.feed = `cedro://127.0.0.1:${cedro.port}`;
  return cedro;
}
