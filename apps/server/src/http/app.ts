import { STATUS_CODES } from "node:http";
import { constants } from "node:zlib";
import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import serveStatic from "@fastify/static";
import Fastify, {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import type { Caller } from "../identity/sessions";
import type { ServerOptions } from "../options";
import { HttpError, notFound } from "./http-error";
import { parseJsonBodies } from "./json-body";

const MAX_BODY_BYTES = 1024 * 1024;

function explain(error: FastifyError | HttpError): HttpError {
  if (error instanceof HttpError) return error;
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll("/", ".") || error.validationContext;
    return new HttpError(422, "invalid_request", `${field}: ${issue.message}`);
  }
  const status = error.statusCode ?? 500;
  if (status >= 500) return new HttpError(500, "internal", "The server failed. Try again.");
  const code = (STATUS_CODES[status] ?? "Bad Request").toLowerCase().replaceAll(" ", "_");
  return new HttpError(status, code, error.message);
}

function sendError(error: FastifyError | HttpError, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message, retryAfterSeconds } = explain(error);
  if (code === "internal") request.log.error(error);
  if (retryAfterSeconds) reply.header("retry-after", retryAfterSeconds);
  return reply.status(status).send({ code, message });
}

/** Names the route and not the address that was asked for, which is the caller's own text. */
function logRequests(app: FastifyInstance) {
  app.addHook("onResponse", (request, reply, done) => {
    const { method, routeOptions, log } = request;
    const userId = request.getDecorator<Caller | null>("caller")?.user.id;
    const ms = Math.round(reply.elapsedTime);
    log.info({ method, route: routeOptions.url, status: reply.statusCode, ms, userId }, "Request");
    done();
  });
}

async function serveWebApp(app: FastifyInstance, root: string) {
  await app.register(async (web) => {
    await web.register(helmet, {
      contentSecurityPolicy: {
        directives: {
          scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
          styleSrc: ["'self'", "'unsafe-inline'"],
          fontSrc: ["'self'", "data:"],
          // A phone on the local network reaches the server over plain HTTP.
          upgradeInsecureRequests: null,
        },
      },
    });
    await web.register(serveStatic, { root, wildcard: false, preCompressed: true });
    // The app routes its own addresses, so every other page is the same file.
    web.get("/*", { schema: { hide: true } }, (request, reply) => {
      const isPage = !request.url.startsWith("/api/") && !/\.\w+$/.test(request.url.replace(/\?.*/, ""));
      return isPage ? reply.sendFile("index.html") : reply.callNotFound();
    });
  });
}

export async function createApp(options: ServerOptions, log: FastifyBaseLogger): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30_000,
    // Requests have drained by the time the app closes.
    forceCloseConnections: true,
    trustProxy: options.trustProxy ?? false,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound("address"), request, reply));
  parseJsonBodies(app);
  if (["debug", "info"].includes(options.logLevel)) logRequests(app);

  await app.register(compress, {
    encodings: ["gzip"],
    threshold: 4096,
    globalDecompression: false,
    zlibOptions: { level: constants.Z_BEST_SPEED },
  });
  if (options.webRoot) await serveWebApp(app, options.webRoot);
  return app;
}
