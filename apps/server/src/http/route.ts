import { type Endpoint, errorSchema, type InputOf, type ResponseOf } from "@pregao/protocol";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import type { Caller } from "../identity/sessions";
import { HttpError, licenceRequired } from "./http-error";

type Call<E extends Endpoint> = InputOf<E> & {
  request: FastifyRequest;
  reply: FastifyReply;
} & (E["access"] extends "public" ? unknown : Caller);

/** Serves an endpoint. Its access rule and schemas are enforced before the handler runs. */
export type Route = <E extends Endpoint>(
  endpoint: E,
  handler: (call: Call<E>) => ResponseOf<E> | Promise<ResponseOf<E>>,
) => void;

/** Answers are one user's, so nothing on the way may keep them, and a browser must not run them. */
const ANSWER_HEADERS = { "cache-control": "no-store", "x-content-type-options": "nosniff" };

export function createRoute(
  app: FastifyInstance,
  authenticate: (token: string) => Promise<Caller | undefined>,
): Route {
  app.decorateRequest("caller", null);

  return (endpoint, handler) => {
    const { method, path, summary, access, params, query, body, response } = endpoint;

    async function checkAccess(request: FastifyRequest) {
      const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
      const caller = token ? await authenticate(token) : undefined;
      if (!caller) throw new HttpError(401, "unauthorized", "Sign in again.");
      if (access === "licensed" && !caller.user.isLicensed) throw licenceRequired();
      request.setDecorator("caller", caller);
    }

    app.route({
      method,
      url: `/api${path}`,
      schema: {
        summary,
        security: access === "public" ? [] : [{ token: [] }],
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        response: { 200: response, "4xx": errorSchema, "5xx": errorSchema },
      },
      onRequest: access === "public" ? [] : [checkAccess],
      handler: async (request, reply) => {
        const caller = request.getDecorator<Caller | null>("caller");
        const { params, query, body } = request;
        const call = { params, query, body, request, reply, ...caller };
        const answer = await handler(call as Parameters<typeof handler>[0]);
        reply.headers(ANSWER_HEADERS);
        if (endpoint.textType) reply.type(`${endpoint.textType}; charset=utf-8`);
        return answer;
      },
    });
  };
}
