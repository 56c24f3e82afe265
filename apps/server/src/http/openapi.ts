import swagger from "@fastify/swagger";
import type { FastifyInstance } from "fastify";
import { z } from "zod";

/** Replaces each zod schema in a route's definition by the JSON Schema of its wire side. */
function describeWire(part: unknown): unknown {
  if (part instanceof z.ZodType) {
    const { $schema: _, ...schema } = z.toJSONSchema(part, { io: "input", unrepresentable: "any" });
    return schema;
  }
  if (typeof part !== "object" || part === null || Array.isArray(part)) return part;
  return Object.fromEntries(Object.entries(part).map(([name, value]) => [name, describeWire(value)]));
}

export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Pregão", version: "1" },
      components: { securitySchemes: { token: { type: "http", scheme: "bearer", bearerFormat: "JWT" } } },
    },
    transform: ({ url, schema }) => ({ url, schema: describeWire(schema) as typeof schema }),
  });
  app.get("/api/openapi.json", { schema: { hide: true } }, async () => app.swagger());
}
