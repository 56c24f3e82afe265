import { EventEmitter } from "node:events";
import { defaultRules } from "@pregao/core";
import { HttpError } from "../../http/http-error";
import { Market } from "../../market/market";
import { marketChannels } from "../../relay/market-channels";
import { startRelay } from "../../relay/relay";
import { Topics } from "../../relay/topics";
import { Desk } from "../../trading/desk";
import { addTradingRoutes } from "../../trading/routes";
import { Simulator } from "../../trading/venues/simulator";
import { mortalDatabase } from "./mortal-database";

/** A token is the user's id. */
const callerOf = (id: string) => ({ user: { id, isLicensed: true }, sessionId: id });

const identity = {
  sessions: { authenticate: async (token) => callerOf(token), callers: async (ids) => ids.map(callerOf) },
};

/** One life of the server, from a start to a crash: the real relay, routes, desk and simulator, with no port. */
export class Life {
  isAlive = false;
  crashPoint: "beforeCommit" | "afterCommit" | undefined;
  /** Stands where the HTTP server would, for the relay to take sockets from. */
  readonly port = new EventEmitter();
  readonly sockets = new Set();
  private readonly routes = [];
  private readonly cleanUps = [];

  constructor(private readonly world) {}

  async start() {
    const { disk, chance, exchange, errors } = this.world;
    const feed = exchange.feed();
    const market = new Market(feed, defaultRules);
    const log = { error: (error) => errors.push(error), warn() {} };
    const topics = new Topics(market, marketChannels(), log);
    const services = {
      db: mortalDatabase(disk, this, chance),
      log,
      market,
      identity,
      userEvents: new EventEmitter(),
      options: { clock: feed, maxStreamsPerUser: 8 },
      onStop: (cleanUp) => this.cleanUps.push(cleanUp),
      route: (endpoint, handler) => this.addRoute(endpoint, handler),
    };
    this.isAlive = true;
    const desk = await Desk.open(services, market, {
      real: (deliver) => exchange.venue(() => this.isAlive, deliver),
      sim: (deliver) => new Simulator(market, deliver),
    });
    addTradingRoutes(services, desk, async () => undefined);
    await market.start();
    startRelay(this.port, services, topics);
    services.onStop(() => [topics.stop(), market.stop()]);
  }

  crash() {
    if (!this.isAlive) return;
    this.isAlive = false;
    const { disk } = this.world;
    if (disk.inTransaction) disk.exec("rollback");
    for (const socket of this.sockets) socket.destroy();
    for (const cleanUp of this.cleanUps) cleanUp();
    this.world.restartSoon();
  }

  async answer(address: string, { method, body, headers }): Promise<{ status: number; text: string }> {
    const { pathname, searchParams } = new URL(address);
    const { endpoint, handler, pattern } = this.routes.find(
      (route) => route.endpoint.method === method && route.pattern.test(pathname),
    );
    const call = {
      params: endpoint.params?.parse(pathname.match(pattern).groups),
      query: endpoint.query?.parse(Object.fromEntries(searchParams)),
      body: endpoint.body?.parse(JSON.parse(body)),
      ...callerOf(headers.authorization.replace("Bearer ", "")),
    };
    try {
      return { status: 200, text: JSON.stringify(endpoint.response.encode(await handler(call))) };
    } catch (error) {
      if (!(error instanceof HttpError)) this.world.errors.push(error);
      return { status: error.status, text: JSON.stringify({ code: error.code, message: error.message }) };
    }
  }

  private addRoute(endpoint, handler) {
    const pattern = new RegExp(`^/api${endpoint.path.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`);
    this.routes.push({ endpoint, handler, pattern });
  }
}
