import type { NatsConnection } from "@nats-io/transport-node";
import type { FastifyInstance, InjectOptions } from "fastify";
import type { Subscriber } from "../relay/source";
import type { Services } from "../services";
import { subjectsOf } from "./follower";
import { Link, type RemoteTopic, type ToFollower, type ToOwner } from "./link";
import { remoteKey } from "./remote-topics";

/** One follower, as the owner serves it. */
class ServedFollower {
  readonly link: Link<ToFollower, ToOwner>;
  private readonly subscriptions = new Map<string, { topic: RemoteTopic; subscriber: Subscriber }>();

  constructor(
    nats: NatsConnection,
    subject: string,
    private readonly app: FastifyInstance,
    private readonly services: Services,
    broken: () => void,
  ) {
    const message = (received: ToOwner, body: Buffer) =>
      void this.hear(received, body).catch((error) =>
        services.log.error(error, "A follower could not be served"),
      );
    this.link = new Link(nats, subject, { message, broken });
  }

  close(): void {
    this.link.close();
    for (const { topic } of this.subscriptions.values()) this.unsubscribe(topic);
  }

  private async hear(message: ToOwner, body: Buffer): Promise<void> {
    if (message.kind === "subscribe") this.subscribe(message.topic);
    else if (message.kind === "unsubscribe") this.unsubscribe(message.topic);
    else if (message.kind === "access") this.services.userEvents.emit("access", message.userId);
    else if (message.kind === "request") {
      const { id, method, url, headers, address } = message;
      const payload = body.length > 0 ? body : undefined;
      const answer = await this.app.inject({
        method,
        url,
        headers,
        payload,
        remoteAddress: address,
      } as InjectOptions);
      this.link.send(
        { kind: "response", id, status: answer.statusCode, headers: answer.headers },
        answer.rawPayload,
      );
    }
  }

  private subscribe(topic: RemoteTopic): void {
    const key = remoteKey(topic);
    const subscriber: Subscriber = this.subscriptions.get(key)?.subscriber ?? {
      format: topic.format,
      // A follower that cannot keep up loses messages in NATS, which breaks its link.
      isCongested: false,
      queue: (frames) => {
        this.link.send({ kind: "changes", key }, frames);
        return false;
      },
      flush: () => undefined,
      sendSnapshot: (frames) => this.link.send({ kind: "snapshot", key }, frames),
      drop: () => {
        this.subscriptions.delete(key);
        this.link.send({ kind: "dropped", key });
      },
    };
    this.subscriptions.set(key, { topic, subscriber });
    this.services.topics.subscribe(subscriber, topic.name);
  }

  private unsubscribe(topic: RemoteTopic): void {
    const subscriber = this.subscriptions.get(remoteKey(topic))?.subscriber;
    this.subscriptions.delete(remoteKey(topic));
    if (subscriber) this.services.topics.unsubscribe(subscriber, topic.name);
  }
}

/** Answers the other nodes for one term of ownership, until the function returned is called. */
export function serveFollowers(nats: NatsConnection, term: string, app: FastifyInstance, services: Services) {
  const followers = new Map<string, ServedFollower>();
  function forget(linkId: string) {
    followers.get(linkId)?.close();
    followers.delete(linkId);
  }
  function tellAll(message: ToFollower) {
    for (const { link } of followers.values()) link.send(message);
  }

  const subscription = nats.subscribe(subjectsOf(term, "*").toOwner, {
    callback(error, part) {
      if (error) return;
      const linkId = part.subject.slice(part.subject.lastIndexOf(".") + 1);
      if (!followers.has(linkId) && Link.opensWith(part.data)) {
        const { toFollower } = subjectsOf(term, linkId);
        followers.set(linkId, new ServedFollower(nats, toFollower, app, services, () => forget(linkId)));
      }
      followers.get(linkId)?.link.receive(part.data);
    },
  });
  for (const kind of ["account", "replayAccount"] as const) {
    services.userEvents.on(kind, (userId, event) => tellAll({ kind, userId, event }));
  }
  services.userEvents.on("alert", (userId, event) => tellAll({ kind: "alert", userId, event }));
  services.userEvents.on("access", (userId) => tellAll({ kind: "access", userId }));

  return () => {
    subscription.unsubscribe();
    for (const linkId of followers.keys()) forget(linkId);
  };
}
