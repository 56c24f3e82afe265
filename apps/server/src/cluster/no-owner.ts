import type { FastifyInstance } from "fastify";
import { HttpError } from "../http/http-error";
import type { Fence } from "../storage/postgres";

export const noOwner = (): HttpError =>
  new HttpError(503, "no_owner", "The trading service is starting, and nothing was changed. Try again.", 1);

/** A call that only reads meets no fence in the database, so a woken owner would answer it from old memory. */
export function answerOnlyInTerm(app: FastifyInstance, fence: Fence): void {
  app.addHook("onRequest", async ({ routeOptions }) => {
    if (routeOptions.url?.startsWith("/api/") && !(await fence.holds())) throw noOwner();
  });
}
