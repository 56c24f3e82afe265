import type { FastifyInstance } from "fastify";
import { HttpError } from "./http-error";

const MAX_DEPTH = 16;
/** A schema describes every wrong value that it meets, so their number is what bounds the cost of a refusal. */
const MAX_VALUES = 10_000;

const tooComplex = (message: string) => new HttpError(422, "body_too_complex", message);

/** Measures the text, since only parsing a megabyte of brackets would already hold up every order. */
function complexityFault(json: string): HttpError | undefined {
  let depth = 0;
  let valueCount = 1;
  let isInString = false;
  for (let at = 0; at < json.length; at++) {
    const character = json[at];
    if (character === '"') isInString = !isInString;
    else if (character === "\\") at++;
    else if (isInString) continue;
    else if (character === ",") valueCount++;
    else if (character === "]" || character === "}") depth--;
    else if (character === "[" || character === "{") {
      depth++;
      valueCount++;
    }
    if (depth > MAX_DEPTH) return tooComplex(`A body nests ${MAX_DEPTH} levels at most.`);
    if (valueCount > MAX_VALUES) return tooComplex(`A body holds ${MAX_VALUES} values at most.`);
  }
  return undefined;
}

export function parseJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, text, done) => {
    // Many clients label a DELETE as JSON and send nothing, which Fastify's own parser refuses.
    if (text === "") return done(null, undefined);
    const fault = complexityFault(text);
    return fault ? done(fault) : parseJson(request, text, done);
  });
}
