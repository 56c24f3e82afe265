import type { FastifyInstance } from "fastify";
import { HttpError } from "./http-error";

/** A client that never finishes its request must not hold up a stop. */
const MAX_DRAIN_MS = 5000;

/** Gives the function that turns new requests away and waits for those under way, forwarded ones included. */
export function prepareDrain(app: FastifyInstance): () => Promise<void> {
  let underWayCount = 0;
  let onDrained: (() => void) | undefined;

  function countFinished() {
    if (--underWayCount === 0) onDrained?.();
  }

  app.addHook("onRequest", (_request, reply, done) => {
    if (onDrained) {
      reply.header("connection", "close");
      return done(new HttpError(503, "stopping", "The server is stopping, and nothing was changed.", 1));
    }
    underWayCount++;
    reply.raw.once("close", countFinished);
    done();
  });

  return () =>
    new Promise((resolve) => {
      const deadline = setTimeout(resolve, MAX_DRAIN_MS);
      onDrained = () => {
        clearTimeout(deadline);
        resolve();
      };
      if (underWayCount === 0) onDrained();
    });
}
