import { once } from "node:events";
import { createServer } from "node:net";
import { createServer as createSecureServer } from "node:tls";
import { FrameReader } from "../frames";
import { FixMessage, fixTime } from "../message";
import { Exchange } from "./exchange";

export const SESSION_QUERY = "sender=PREGAO&target=BROKER";

export const fromBroker = (type: string, seq: number, fields, header = []) =>
  new FixMessage([
    [35, type],
    [49, "BROKER"],
    [56, "PREGAO"],
    [34, seq],
    [52, fixTime(Date.now())],
    ...header,
    ...fields,
  ]);

/** A small acceptor of our own, which a test can make misbehave. QuickFIX is the one that checks our reading of FIX. */
export async function startStandInBroker({ tls = undefined } = {}) {
  let socket;
  let sent = new Map();
  let askedFor = 0;
  const write = (message: FixMessage) => broker.isMuted || socket?.write(message.encode());

  function send(type: string, fields = []) {
    const seq = broker.nextOut++;
    if (!"01245A".includes(type)) sent.set(seq, [type, fields]);
    write(fromBroker(type, seq, fields));
  }

  function resend(begin: number, end: number) {
    for (let seq = begin; seq <= end; seq++) {
      const gapFill = [
        [123, "Y"],
        [36, seq + 1],
      ];
      const [type, fields] = sent.get(seq) ?? ["4", gapFill];
      write(fromBroker(type, seq, fields, [[43, "Y"]]));
    }
  }

  function hear(message: FixMessage) {
    const seq = message.count(34);
    if (broker.loses?.(message)) return;
    broker.heard.push(message);
    if (message.type === "A") {
      if (broker.refusal) return socket.end(fromBroker("5", broker.nextOut, [[58, broker.refusal]]).encode());
      if (message.isSet(141)) broker.startDay();
      send("A", [
        [98, 0],
        [108, message.text(108)],
      ]);
    }
    if (message.type === "2") resend(message.count(7), message.count(16) || broker.nextOut - 1);
    if (message.type === "5") send("5");
    if (seq > broker.nextIn && askedFor !== broker.nextIn) {
      askedFor = broker.nextIn;
      send("2", [
        [7, broker.nextIn],
        [16, 0],
      ]);
    }
    if (seq !== broker.nextIn) return;
    broker.nextIn = message.type === "4" ? message.count(36) : seq + 1;
    if (message.type === "1") send("0", [[112, message.text(112)]]);
    if ("DFG".includes(message.type)) broker.exchange.take(message);
  }

  function accept(accepted) {
    if (broker.isClosed) return accepted.destroy();
    socket = accepted.setNoDelay().on("error", () => {});
    askedFor = 0;
    const frames = new FrameReader();
    accepted.on("data", (chunk) => frames.read(chunk).forEach(hear));
  }

  const server = tls ? createSecureServer(tls, accept) : createServer(accept);
  server.on("connection", () => broker.connectionCount++);
  await once(server.listen(0, "127.0.0.1"), "listening");
  const broker = {
    url: `fix://127.0.0.1:${server.address().port}?${SESSION_QUERY}`,
    exchange: new Exchange(send),
    heard: [] as FixMessage[],
    heardOf: (type: string) => broker.heard.filter((message) => message.type === type),
    connectionCount: 0,
    nextIn: 1,
    nextOut: 1,
    /** While set, what the broker sends is numbered and kept, but lost on the way. */
    isMuted: false,
    /** Picks our messages to lose on the way. */
    loses: undefined as ((message: FixMessage) => boolean) | undefined,
    /** The reason to refuse a Logon with. */
    refusal: undefined as string | undefined,
    isClosed: false,
    send,
    writeRaw: (bytes) => socket.write(bytes),
    /** Drops the link, and takes no other until `isClosed` is cleared. */
    close() {
      broker.isClosed = true;
      socket?.destroy();
    },
    startDay() {
      Object.assign(broker, { nextIn: 1, nextOut: 1 });
      sent = new Map();
    },
    async stop() {
      broker.close();
      await new Promise((resolve) => server.close(resolve));
    },
  };
  return broker;
}
