import { EventEmitter } from "node:events";
import { DONE, getHealth } from "@pregao/protocol";
import { destination, pino } from "pino";
import { startBilling } from "./billing";
import { addChartRoutes } from "./charts";
import { startContent } from "./content";
import { startHistory } from "./history";
import { createApp } from "./http/app";
import { createRoute } from "./http/route";
import { createIdentity } from "./identity/identity";
import { addIdentityRoutes } from "./identity/routes";
import { openFeed } from "./market/feeds/open-feed";
import { Market } from "./market/market";
import { resumeMarket } from "./market/market-time";
import { addInstrumentRoutes } from "./market/routes";
import type { ServerOptions } from "./options";
import { addPrivacyRoutes } from "./privacy";
import { startPush } from "./push";
import { marketChannels } from "./relay/market-channels";
import { startRelay } from "./relay/relay";
import type { Services } from "./services";
import { openDatabase } from "./storage/database";
import { startTrading } from "./trading";
import { addSettingsRoutes } from "./workspace/settings";
import { addWatchlistRoutes } from "./workspace/watchlists";

export interface RunningServer {
  url: string;
  services: Services;
  /** Finishes the requests in flight, then releases everything. */
  stop(): Promise<void>;
}

async function assemble(options: ServerOptions, onStop: Services["onStop"]) {
  const log = pino({ level: options.logLevel }, destination({ dest: process.stderr.fd, sync: true }));
  const db = await openDatabase(options.dataDir);
  onStop(() => db.destroy());

  const market = new Market(await openFeed(options, log), options.rules);
  const isSandbox = ["demo", "replay"].includes(market.source.kind) && !options.licenceGateway;
  const identity = await createIdentity(db, options, log, isSandbox);
  const app = await createApp(options, log);
  const services: Services = {
    options,
    log,
    db,
    market,
    identity,
    isSandbox,
    onStop,
    route: createRoute(app, (token) => identity.sessions.authenticate(token)),
    channels: marketChannels(),
    userEvents: new EventEmitter(),
    personalData: [],
  };

  // These follow the market, so they start first and miss none of its trades.
  const history = await startHistory(services);
  await startPush(services);
  await startTrading(services);
  await resumeMarket(services);

  services.route(getHealth, () => DONE);
  addIdentityRoutes(services);
  addInstrumentRoutes(services, history);
  addWatchlistRoutes(services);
  addSettingsRoutes(services);
  await addChartRoutes(services);
  await addPrivacyRoutes(services);
  await startBilling(services);
  await startContent(services);

  onStop(() => app.close());
  onStop(startRelay(app.server, services));
  return { services, url: await app.listen({ host: options.host, port: options.port }) };
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const cleanUps: (() => unknown)[] = [];
  async function stop() {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
  }
  try {
    return { ...(await assemble(options, (cleanUp) => cleanUps.push(cleanUp))), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
