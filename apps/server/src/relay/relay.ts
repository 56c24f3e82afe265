import type { Server } from "node:http";
import { SECOND_MS } from "@pregao/core";
import { accountEventSchema, alertEventSchema, CLOSE_CODES, STREAM_PATH } from "@pregao/protocol";
import { WebSocketServer } from "ws";
import type { NodeServices } from "../services";
import { toFrames } from "./frames";
import type { TopicSource } from "./source";
import { Stream, type StreamHost } from "./stream";

const MAX_MESSAGE_BYTES = 8 * 1024;
/** Catches what another process changed. This one's own changes are announced at once. */
const RECHECK_INTERVAL_MS = 5000;
const SESSIONS_PER_QUERY = 500;

/** Serves the stream on the HTTP server's port. */
export function startRelay(server: Server, services: NodeServices, topics: TopicSource): void {
  const { identity, userEvents, options, log, metrics, onStop } = services;
  const sockets = new WebSocketServer({ noServer: true, path: STREAM_PATH, maxPayload: MAX_MESSAGE_BYTES });
  const streams = new Set<Stream>();
  const streamsByUser = new Map<string, Set<Stream>>();
  const onFailure = (error: unknown) => log.error(error, "The stream failed");
  metrics?.gauge("streams", "Open streams", () => streams.size);

  const host: StreamHost = {
    topics,
    onFailure,
    async admit(token, stream) {
      const caller = await identity.sessions.authenticate(token);
      if (!caller || !stream.isOpen) return CLOSE_CODES.unauthorized;
      const own = streamsByUser.get(caller.user.id) ?? new Set();
      if (own.size >= options.maxStreamsPerUser) return CLOSE_CODES.overLimit;
      streamsByUser.set(caller.user.id, own.add(stream));
      return caller;
    },
  };

  function forget(stream: Stream) {
    streams.delete(stream);
    const userId = stream.caller?.user.id ?? "";
    const own = streamsByUser.get(userId);
    if (own?.delete(stream) && own.size === 0) streamsByUser.delete(userId);
  }

  server.on("upgrade", (request, socket, head) =>
    sockets.handleUpgrade(request, socket, head, (ws) => {
      const stream = new Stream(ws, socket, host);
      streams.add(stream);
      ws.on("close", () => forget(stream));
    }),
  );

  async function recheck(candidates: Iterable<Stream>) {
    const signedIn = [...candidates].flatMap((stream) =>
      stream.caller ? { stream, id: stream.caller.sessionId } : [],
    );
    for (let from = 0; from < signedIn.length; from += SESSIONS_PER_QUERY) {
      const group = signedIn.slice(from, from + SESSIONS_PER_QUERY);
      const callers = await identity.sessions.callers([...new Set(group.map(({ id }) => id))]);
      const bySession = new Map(callers.map((caller) => [caller.sessionId, caller]));
      for (const { stream, id } of group) stream.updateCaller(bySession.get(id));
    }
  }

  function police() {
    for (const stream of streams) stream.police();
  }

  userEvents.on("access", (userId) => recheck(streamsByUser.get(userId) ?? []).catch(onFailure));
  function tell(userId: string, encode: () => object, isWanted: (stream: Stream) => boolean) {
    const own = [...(streamsByUser.get(userId) ?? [])].filter(isWanted);
    if (own.length === 0) return;
    const frames = toFrames([encode()]);
    for (const stream of own) stream.outlet.sendFrames(frames);
  }
  const isShared = (stream: Stream) => stream.replayOf === undefined;
  userEvents.on("account", (userId, event) => tell(userId, () => accountEventSchema.encode(event), isShared));
  userEvents.on("alert", (userId, event) => tell(userId, () => alertEventSchema.encode(event), isShared));
  userEvents.on("replayAccount", (userId, event) =>
    tell(
      userId,
      () => accountEventSchema.encode(event),
      (stream) => !isShared(stream),
    ),
  );

  const timers = [
    setInterval(police, SECOND_MS),
    setInterval(() => recheck(streams).catch(onFailure), RECHECK_INTERVAL_MS),
  ];
  onStop(() => {
    timers.forEach(clearInterval);
    sockets.close();
    for (const ws of sockets.clients) {
      ws.close(CLOSE_CODES.restarting, "Connect again");
      ws.terminate();
    }
  });
}
