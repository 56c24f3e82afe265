import { Duplex } from "node:stream";
import { STREAM_PATH } from "@pregao/protocol";
import { Receiver, Sender } from "ws";

const UPGRADE = {
  method: "GET",
  url: STREAM_PATH,
  headers: {
    upgrade: "websocket",
    "sec-websocket-key": Buffer.alloc(16).toString("base64"),
    "sec-websocket-version": "13",
  },
};
const CLIENT_TEXT = { fin: true, opcode: 1, mask: true, readOnly: false };
const CLIENT_PONG = { ...CLIENT_TEXT, opcode: 10 };
const ABNORMAL_CLOSURE = 1006;

/** Requests and replies are lost, delayed, overtaken and repeated. */
export function unreliableFetch(world, phone, address: string, request) {
  const { chance, counts } = world;
  return new Promise((resolve, reject) => {
    request.signal.addEventListener("abort", () => reject(new Error("Timed out")));
    async function arrive() {
      if (!world.life.isAlive) return reject(new Error("Refused"));
      const { status, text } = await world.life.answer(address, request);
      if (chance.fault(0.05)) return counts.losses++;
      const response = { status, json: async () => JSON.parse(text) };
      setTimeout(() => phone.whenAwake(() => resolve(response)), chance.delayMs());
    }

    if (chance.fault(0.05)) return counts.losses++;
    setTimeout(arrive, chance.delayMs());
    if (!chance.fault(0.1)) return;
    counts.repeats++;
    setTimeout(arrive, chance.delayMs());
  });
}

/** A phone's WebSocket to the relay. It keeps its order, but can stall, break, or go silent for good. */
export class UnreliableSocket extends EventTarget {
  isSilent = false;
  private readonly up;
  private readonly down;
  private readonly serverEnd: Duplex;

  constructor(
    { chance, life },
    private readonly phone,
  ) {
    super();
    [this.up, this.down] = [chance.lane(0.01), chance.lane(0.01)];
    const frames = new Receiver({ allowSynchronousEvents: true })
      .on("message", (data) => this.tell("message", { data: String(data) }))
      .on("ping", (data) => this.write(data, CLIENT_PONG))
      .on("conclude", (code) => this.tell("close", { code }));
    let isOpen = false;
    this.serverEnd = new Duplex({
      read() {},
      write: (bytes, _encoding, done) => {
        // The first write is the answer to the handshake.
        if (isOpen) frames.write(bytes);
        else this.tell("open");
        isOpen = true;
        done();
      },
    }).on("close", () => {
      life.sockets.delete(this.serverEnd);
      this.tell("close", { code: ABNORMAL_CLOSURE });
    });
    life.sockets.add(this.serverEnd);
    if (life.isAlive) life.port.emit("upgrade", UPGRADE, this.serverEnd, Buffer.alloc(0));
    else this.break();
  }

  send(text: string) {
    this.write(Buffer.from(text), CLIENT_TEXT);
  }

  close() {
    this.up(() => this.break());
  }

  break() {
    this.serverEnd.destroy();
  }

  private write(data: Buffer, options) {
    this.up(() => this.isSilent || this.serverEnd.push(Buffer.concat(Sender.frame(data, options))));
  }

  private tell(type: string, fields = {}) {
    const dispatch = () => this.dispatchEvent(Object.assign(new Event(type), fields));
    this.down(() => this.isSilent || this.phone.whenAwake(dispatch));
  }
}
