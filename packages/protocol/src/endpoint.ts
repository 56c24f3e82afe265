import { z } from "zod";

/** `user` needs a token; `licensed` also needs a licence that has not expired. */
export type Access = "public" | "user" | "licensed";

/**
 * One HTTP call under /api. The server's route, the client's method and the OpenAPI document all come
 * from this. Schemas decode to the integers used inside and encode to the decimals on the wire.
 */
export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
  /** Set where the answer is text of this type, not JSON. */
  textType?: string;
}

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

export type InputOf<E extends Endpoint> = {
  [Part in keyof E & ("params" | "query" | "body")]: z.output<E[Part]>;
};

export type ResponseOf<E extends Endpoint> = z.output<E["response"]>;

export const errorSchema = z.object({ code: z.string(), message: z.string() });

export const doneSchema = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

export const getHealth = endpoint({
  method: "GET",
  path: "/health",
  summary: "Answers once the server is ready",
  access: "public",
  response: doneSchema,
});
