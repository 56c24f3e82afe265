import type { Duplex } from "node:stream";
import { CLOSE_CODES, type StreamFormat } from "@pregao/protocol";
import type { WebSocket } from "ws";
import { toFrames } from "./frames";
import type { Subscriber } from "./source";

/** Past this much unsent data, market data is skipped until the socket catches up. */
const CONGESTED_BYTES = 2 * 1024 * 1024;
const MAX_UNSENT_BYTES = 16 * 1024 * 1024;

/** The writing half of one client's socket. */
export class Outlet implements Subscriber {
  format: StreamFormat = "plain";
  private queued: Buffer[] = [];

  constructor(
    private readonly ws: WebSocket,
    private readonly socket: Duplex,
  ) {}

  get isCongested(): boolean {
    return this.socket.writableLength > CONGESTED_BYTES;
  }

  queue(frames: Buffer): boolean {
    return this.queued.push(frames) === 1;
  }

  /** Sends everything queued in one system call. */
  flush(): void {
    const { queued, socket } = this;
    this.queued = [];
    if (queued.length === 0 || this.ws.readyState !== this.ws.OPEN) return;
    socket.write(queued.length === 1 ? queued[0] : Buffer.concat(queued));
    if (socket.writableLength > MAX_UNSENT_BYTES) this.ws.terminate();
  }

  sendFrames(frames: Buffer): void {
    this.queue(frames);
    this.flush();
  }

  sendSnapshot(frames: Buffer): void {
    this.sendFrames(frames);
  }

  drop(): void {
    this.ws.close(CLOSE_CODES.restarting, "Connect again");
  }

  send(message: object): void {
    this.sendFrames(toFrames([message]));
  }
}
