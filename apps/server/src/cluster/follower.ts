import { randomUUID } from "node:crypto";
import type { NatsConnection } from "@nats-io/transport-node";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { HttpError } from "../http/http-error";
import type { UserEvents } from "../user-events";
import { Link, type ToFollower, type ToOwner } from "./link";
import { noOwner } from "./no-owner";
import { RemoteTopics } from "./remote-topics";

const CATCH_UP_INTERVAL_MS = 100;
const MAX_FORWARDED_REQUESTS = 10_000;

/** Where the owner of one term listens, and where it answers a link. */
export const subjectsOf = (term: string, linkId: string) => ({
  toOwner: `${term}.owner.${linkId}`,
  toFollower: `${term}.follower.${linkId}`,
});

/** A node that holds clients' sockets, and leaves the market and the accounts to the owner. */
export class Follower {
  readonly topics = new RemoteTopics((message) => this.send(message));

  private readonly forwarded = new Map<number, FastifyReply>();
  private readonly timer = setInterval(() => this.topics.catchUp(), CATCH_UP_INTERVAL_MS);
  private requestCount = 0;
  private link: Link<ToOwner, ToFollower> | undefined;
  private unsubscribe: (() => void) | undefined;

  constructor(
    private readonly nats: NatsConnection,
    private readonly term: string,
    private readonly userEvents: UserEvents,
  ) {
    userEvents.on("access", (userId, isRelayed) => isRelayed || this.send({ kind: "access", userId }));
    this.connect();
  }

  /** Sends the owner every API call that this node has no route of its own for. */
  async forwardOtherCalls(app: FastifyInstance): Promise<void> {
    await app.register(async (scope) => {
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser("*", { parseAs: "buffer" }, (_request, body, done) => done(null, body));
      scope.all("/api/*", (request, reply) => this.forward(request, reply));
    });
  }

  stop(): void {
    clearInterval(this.timer);
    this.disconnect();
  }

  private forward({ method, url, headers, ip, body }: FastifyRequest, reply: FastifyReply): void {
    const id = ++this.requestCount;
    const request = {
      kind: "request",
      id,
      method,
      url,
      headers: { ...headers, "x-forwarded-for": undefined },
      address: ip,
    } as const;
    if (this.forwarded.size >= MAX_FORWARDED_REQUESTS || !this.send(request, body as Buffer | undefined)) {
      throw noOwner();
    }
    this.forwarded.set(id, reply);
  }

  private send(message: ToOwner, body?: Buffer): boolean {
    if (this.link?.isUp) this.link.send(message, body);
    return this.link?.isUp ?? false;
  }

  private connect(): void {
    const { toOwner, toFollower } = subjectsOf(this.term, randomUUID());
    const subscription = this.nats.subscribe(toFollower, {
      callback: (error, part) => void (error ?? link.receive(part.data)),
    });
    const link: Link<ToOwner, ToFollower> = new Link(this.nats, toOwner, {
      message: (message, body) => this.hear(message, body),
      broken: () => {
        this.disconnect();
        this.connect();
      },
    });
    this.link = link;
    this.unsubscribe = () => subscription.unsubscribe();
  }

  /** Clients may have missed account events, so they are made to connect again and fetch everything. */
  private disconnect(): void {
    if (this.link?.isUp) this.topics.dropAll();
    this.link?.close();
    this.link = undefined;
    this.unsubscribe?.();
    for (const reply of this.forwarded.values()) {
      reply.send(
        new HttpError(
          504,
          "no_answer",
          "The trading service did not answer. The request may have been carried out.",
        ),
      );
    }
    this.forwarded.clear();
  }

  private hear(message: ToFollower, body: Buffer): void {
    if (message.kind === "changes") this.topics.takeChanges(message.key, body);
    else if (message.kind === "snapshot") this.topics.takeSnapshot(message.key, body);
    else if (message.kind === "dropped") this.topics.drop(message.key);
    else if (message.kind === "alert") this.userEvents.emit("alert", message.userId, message.event);
    else if ("event" in message) this.userEvents.emit(message.kind, message.userId, message.event);
    else if (message.kind === "access") this.userEvents.emit("access", message.userId, true);
    else if (message.kind === "response") {
      const { connection: _, "transfer-encoding": __, ...headers } = message.headers;
      this.forwarded.get(message.id)?.status(message.status).headers(headers).send(body);
      this.forwarded.delete(message.id);
    }
  }
}
