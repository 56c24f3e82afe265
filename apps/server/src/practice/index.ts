import { SECOND_MS } from "@pregao/core";
import {
  controlReplay,
  DONE,
  endReplay,
  getReplay,
  listReplayDays,
  MARKET_HEADER,
  startReplay,
} from "@pregao/protocol";
import type { FastifyRequest } from "fastify";
import type { HistoryOf } from "../history";
import type { Archive } from "../history/archive";
import { HttpError } from "../http/http-error";
import { repeat } from "../repeat";
import type { Services } from "../services";
import { ReplayDays } from "./days";
import { describeReplay, Practice, type Running } from "./practice";

const SAVE_INTERVAL_MS = 5 * SECOND_MS;

/** The replay that a call is meant for, or nothing when it is meant for the shared market. */
export type ReplayOf = (call: {
  request: FastifyRequest;
  user: { id: string };
}) => Promise<Running | undefined>;

function noReplay(): never {
  throw new HttpError(409, "no_replay", "No replay is running.");
}

export function startPractice(services: Services, archive: Archive, historyOf: HistoryOf): ReplayOf {
  const { route, market, onStop, personalData } = services;
  const days = new ReplayDays(market, archive);
  const practice = new Practice(services, days, historyOf);
  onStop(() => practice.tidy(true));
  repeat(services, SAVE_INTERVAL_MS, () => practice.tidy());

  personalData.push({
    name: "replay",
    export: (userId) => practice.with(userId, (running) => (running ? running.day : null)),
    erase: (userId) => practice.end(userId),
  });

  route(listReplayDays, ({ query }) => days.list(query.q ?? ""));

  route(getReplay, ({ user }) =>
    practice.with(user.id, (running) => ({ replay: running ? describeReplay(running) : null })),
  );

  route(startReplay, async ({ user, body }) => describeReplay(await practice.start(user.id, body)));

  route(controlReplay, ({ user, body }) =>
    practice.with(user.id, async (running = noReplay()) => {
      running.feed.pace = body.speed ?? running.feed.pace;
      running.feed.isPaused = body.isPaused ?? running.feed.isPaused;
      await practice.save(user.id, running);
      return describeReplay(running);
    }),
  );

  route(endReplay, ({ user }) => practice.end(user.id).then(() => DONE));

  return async ({ request, user }) => {
    const wanted = request.headers[MARKET_HEADER];
    if (wanted === undefined) return undefined;
    if (wanted !== "replay")
      throw new HttpError(422, "invalid_request", `${MARKET_HEADER} can only be "replay".`);
    return practice.with(user.id, (running) => running ?? noReplay());
  };
}
