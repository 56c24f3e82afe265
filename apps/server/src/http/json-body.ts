import type { FastifyInstance } from "fastify";
import { HttpError } from "./http-error";

const MAX_DEPTH = 16;
/** A schema describes every wrong value that it meets, so their number is what bounds the cost of a refusal. */
const MAX_VALUES = 10_000;

const tooComplex = (message: string) => new HttpError(422, "body_too_complex", message);

function complexityFault(body: unknown): HttpError | null {
  let valueCount = 1;
  let level = [body];
  for (let depth = 1; level.length > 0; depth++) {
    const containers = level.filter((value) => typeof value === "object" && value !== null);
    if (depth > MAX_DEPTH && containers.length > 0)
      return tooComplex(`A body nests ${MAX_DEPTH} levels at most.`);
    level = containers.flatMap((container) => Object.values(container));
    valueCount += level.length;
    if (valueCount > MAX_VALUES) return tooComplex(`A body holds ${MAX_VALUES} values at most.`);
  }
  return null;
}

export function parseJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, text, done) => {
    // Many clients label a DELETE as JSON and send nothing, which Fastify's own parser refuses.
    if (text === "") return done(null, undefined);
    parseJson(request, text, (error, body) => done(error ?? complexityFault(body), body));
  });
}
