import { once } from "node:events";
import { createServer, type IncomingMessage, type Server, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import type { FastifyInstance } from "fastify";
import { noOwner } from "./no-owner";

function turnAway(response: ServerResponse): void {
  const { status, code, message, retryAfterSeconds } = noOwner();
  response
    .writeHead(status, { "content-type": "application/json", "retry-after": `${retryAfterSeconds}` })
    .end(JSON.stringify({ code, message }));
}

/** A node's port, which stays open from one role to the next so that callers get an answer in between. */
export class Door {
  private inside: Server | undefined;
  private readonly unanswered = new Set<ServerResponse>();
  private readonly server = createServer((request, response) => this.admit(request, response))
    .on("upgrade", (request, socket, head) => {
      if (!this.inside?.emit("upgrade", request, socket, head)) socket.destroy();
    })
    .on("clientError", (error, socket) => {
      if (!this.inside?.emit("clientError", error, socket)) socket.destroy();
    });

  constructor(private readonly address: { host: string; port: number }) {}

  /** Passes every caller to `app` from now on, and answers the node's URL. */
  async openTo(app: FastifyInstance): Promise<string> {
    await app.ready();
    const { server } = this;
    const { keepAliveTimeout, requestTimeout, headersTimeout, timeout } = app.server;
    Object.assign(server, { keepAliveTimeout, requestTimeout, headersTimeout, timeout });
    this.inside = app.server;
    if (!server.listening) await once(server.listen(this.address.port, this.address.host), "listening");
    const { address, family, port } = server.address() as AddressInfo;
    return `http://${family === "IPv6" ? `[${address}]` : address}:${port}`;
  }

  /** Cuts off the calls under way, so that none is given an answer that may be wrong, and turns new ones away. */
  shut(): void {
    this.inside = undefined;
    for (const response of this.unanswered) response.destroy();
  }

  close(): void {
    this.server.close().closeAllConnections();
  }

  private admit(request: IncomingMessage, response: ServerResponse): void {
    if (!this.inside) {
      turnAway(response);
      return;
    }
    this.unanswered.add(response.once("close", () => this.unanswered.delete(response)));
    this.inside.emit("request", request, response);
  }
}
