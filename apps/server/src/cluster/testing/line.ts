import { once } from "node:events";
import { connect, createServer } from "node:net";

/**
 * The network between one node and one service, which a test can watch or cut. Unless the service speaks first,
 * it is not called until the node has said something.
 */
export async function startLine(address: string, { speaksFirst = false } = {}) {
  const url = new URL(address);
  const servicePort = Number(url.port);
  const open = new Set();
  const stranded = new WeakSet();
  const server = createServer({ noDelay: true }, (near) => {
    near.on("error", () => {});
    if (line.isCut) return near.destroy();
    let far;
    const reach = () => {
      far ??= connect({ port: servicePort, host: "127.0.0.1", noDelay: true })
        .on("data", (bytes) => stranded.has(near) || near.write(bytes))
        .on("error", () => {})
        .on("close", () => stranded.has(near) || near.destroySoon());
      return far;
    };
    if (speaksFirst) reach();
    open.add(near);
    near.on("close", () => open.delete(near) && far?.destroySoon());
    near.on("data", (bytes) => {
      if (stranded.has(near)) return;
      line.sentBytes += bytes.length;
      line.beforePassing?.(String(bytes), near);
      reach().write(bytes);
    });
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  url.port = `${server.address().port}`;

  const line = {
    url: url.href,
    sentBytes: 0,
    isCut: false,
    beforePassing: undefined as ((text: string, connection: object) => void) | undefined,
    isInUse: () => open.size > 0,
    /** The connections open now hear nothing more, not even a close, as when the far machine loses power. */
    strand() {
      for (const socket of open) stranded.add(socket);
    },
    cut() {
      line.isCut = true;
      for (const socket of open) socket.destroy();
    },
    stop() {
      line.cut();
      server.close();
    },
  };
  return line;
}
