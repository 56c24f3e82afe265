import type { Server } from "node:http";
import { SECOND_MS } from "@pregao/core";
import {
  accountEventSchema,
  CLOSE_CODES,
  type ControlMessage,
  HEARTBEAT_INTERVAL_MS,
  type MarketPulse,
  STREAM_PATH,
} from "@pregao/protocol";
import { WebSocketServer } from "ws";
import type { Market } from "../market/market";
import type { Services } from "../services";
import { toFrames } from "./frames";
import { Stream, type StreamHost } from "./stream";
import { Topics } from "./topics";

const BATCH_INTERVAL_MS = 25;
const MAX_MESSAGE_BYTES = 8 * 1024;
/** Catches what another process changed. This one's own changes are announced at once. */
const RECHECK_INTERVAL_MS = 5000;
const SESSIONS_PER_QUERY = 500;

const pulseOf = (market: Market): MarketPulse => ({
  ts: Math.floor(market.nowMs()) / SECOND_MS,
  speed: market.feed.speed,
  day: market.tradingDay(),
  stale: market.isStale(),
});

/** Serves the stream on the HTTP server's port. The function returned closes every socket. */
export function startRelay(server: Server, services: Services): () => void {
  const { market, channels, identity, userEvents, options, log } = services;
  const sockets = new WebSocketServer({ noServer: true, path: STREAM_PATH, maxPayload: MAX_MESSAGE_BYTES });
  const topics = new Topics(market);
  const streams = new Set<Stream>();
  const streamsByUser = new Map<string, Set<Stream>>();
  const onFailure = (error: unknown) => log.error(error, "The stream failed");

  const host: StreamHost = {
    topics,
    channels,
    onFailure,
    greeting: ({ user }) => ({
      t: "ready",
      source: market.source,
      isLicensed: user.isLicensed,
      ...pulseOf(market),
    }),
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

  function beat() {
    const heartbeat = toFrames([{ t: "heartbeat", ...pulseOf(market) } satisfies ControlMessage]);
    for (const stream of streams) {
      stream.police();
      if (stream.caller) stream.outlet.sendFrames(heartbeat);
    }
  }

  userEvents.on("access", (userId) => recheck(streamsByUser.get(userId) ?? []).catch(onFailure));
  userEvents.on("account", (userId, event) => {
    const own = streamsByUser.get(userId);
    if (!own) return;
    const frames = toFrames([accountEventSchema.encode(event)]);
    for (const stream of own) stream.outlet.sendFrames(frames);
  });

  const timers = [
    setInterval(() => topics.flush(), BATCH_INTERVAL_MS),
    setInterval(beat, HEARTBEAT_INTERVAL_MS),
    setInterval(() => recheck(streams).catch(onFailure), RECHECK_INTERVAL_MS),
  ];
  return () => {
    timers.forEach(clearInterval);
    sockets.close();
    for (const ws of sockets.clients) ws.terminate();
  };
}
