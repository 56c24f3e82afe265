import { EventEmitter } from "node:events";
import type { NatsConnection } from "@nats-io/transport-node";
import type { FastifyInstance } from "fastify";
import { sql } from "kysely";
import { startAlerts } from "./alerts";
import { startBilling } from "./billing";
import { addChartRoutes } from "./charts";
import { CleanUps } from "./clean-ups";
import type { Door } from "./cluster/door";
import { Follower } from "./cluster/follower";
import { serveFollowers } from "./cluster/followers";
import { answerOnlyInTerm } from "./cluster/no-owner";
import { startContent } from "./content";
import { startHistory } from "./history";
import { Archive } from "./history/archive";
import { addHistoryRoutes } from "./history/routes";
import { historyStore } from "./history/tables";
import { createApp } from "./http/app";
import { prepareDrain } from "./http/drain";
import { addHealthRoute } from "./http/health";
import { serveOpenApi } from "./http/openapi";
import { createRoute } from "./http/route";
import { addIdentityRoutes } from "./identity/routes";
import { openFeed } from "./market/feeds/open-feed";
import { Market } from "./market/market";
import { resumeMarket } from "./market/market-time";
import { addInstrumentRoutes } from "./market/routes";
import { startPractice } from "./practice";
import { addPrivacyRoutes } from "./privacy";
import { startPush } from "./push";
import { announceEvents } from "./push/events";
import { marketChannels } from "./relay/market-channels";
import { startRelay } from "./relay/relay";
import type { TopicSource } from "./relay/source";
import { Topics } from "./relay/topics";
import { addResultRoutes } from "./results";
import type { NodeServices, Services } from "./services";
import { accountsStore } from "./storage/database";
import type { Fence } from "./storage/postgres";
import { openStoreToServe } from "./storage/store";
import { startTrading } from "./trading";
import { addSettingsRoutes } from "./workspace/settings";
import { addWatchlistRoutes } from "./workspace/watchlists";

// The one place where features are wired together.

/** What a process keeps when its role changes. */
export type Node = Pick<NodeServices, "options" | "log" | "metrics" | "db" | "identity" | "isSandbox"> & {
  /** Without one, the role listens on the port itself. */
  door?: Door;
};

/** How the nodes reach each other during one owner's term. */
export interface Term {
  nats: NatsConnection;
  subject: string;
}

export interface Role {
  url: string;
  services?: Services;
  stopServingFollowers?(): void;
  stop(): Promise<void>;
}

function serveAnyUser(node: Node, app: FastifyInstance, onStop: CleanUps["add"]): NodeServices {
  node.metrics?.timeRequests(app);
  const route = createRoute(app, (token) => node.identity.sessions.authenticate(token));
  const services: NodeServices = { ...node, route, onStop, userEvents: new EventEmitter(), personalData: [] };
  addIdentityRoutes(services);
  addWatchlistRoutes(services);
  addSettingsRoutes(services);
  return services;
}

function listen(
  { door }: Node,
  app: FastifyInstance,
  services: NodeServices,
  topics: TopicSource,
): Promise<string> {
  services.onStop(() => app.close());
  startRelay(app.server, services, topics);
  return door?.openTo(app) ?? app.listen({ host: services.options.host, port: services.options.port });
}

/** Runs the feed, the broker's session and every account. A lone server is always the owner. */
export const startOwner = (node: Node, fence?: Fence, term?: Term): Promise<Role> =>
  CleanUps.guard(async (onStop) => {
    const { options, log } = node;
    const db = fence ? await openStoreToServe(accountsStore, options, fence) : node.db;
    if (fence) onStop(() => db.destroy());

    const app = await createApp(options, log);
    const drain = prepareDrain(app);
    if (fence) answerOnlyInTerm(app, fence);
    await serveOpenApi(app);
    const archive = new Archive(await openStoreToServe(historyStore, options, fence));
    onStop(() => archive.db.destroy());
    const market = new Market(await openFeed(options, archive, log), options.rules);
    // While an import holds the file, recording gives up and tries later, instead of stalling the server.
    if (!options.database) await sql`pragma busy_timeout = 10`.execute(archive.db);
    const channels = marketChannels();
    const topics = new Topics(market, channels, log);
    onStop(() => topics.stop());
    const services: Services = { ...serveAnyUser(node, app, onStop), db, market, channels, topics };

    // These follow the market, so they start first and miss none of its trades.
    const historyOf = startHistory(services, archive);
    await startPush(services);
    const replayOf = startPractice(services, archive, historyOf);
    await startTrading(services, replayOf, historyOf(market));
    await resumeMarket(services);

    addHealthRoute(services);
    node.metrics?.countOrders(services.userEvents);
    addInstrumentRoutes(services, historyOf(market));
    addHistoryRoutes(services, historyOf, replayOf);
    addResultRoutes(services);
    await startAlerts(services);
    await addChartRoutes(services);
    await addPrivacyRoutes(services);
    await startBilling(services);
    announceEvents(services, await startContent(services));

    const url = await listen(node, app, services, topics);
    const stopServingFollowers = term && serveFollowers(term.nats, term.subject, app, services);
    onStop(() => stopServingFollowers?.());
    onStop(drain);
    return { url, services, stopServingFollowers };
  });

/** Holds streams and signs users in, and passes everything else to the owner. */
export const startFollower = (node: Node, term: Term): Promise<Role> =>
  CleanUps.guard(async (onStop) => {
    const app = await createApp(node.options, node.log);
    const drain = prepareDrain(app);
    const services = serveAnyUser(node, app, onStop);
    const follower = new Follower(term.nats, term.subject, services.userEvents);
    onStop(() => follower.stop());
    await follower.forwardOtherCalls(app);
    const url = await listen(node, app, services, follower.topics);
    onStop(drain);
    return { url };
  });
