import { CleanUps } from "./clean-ups";
import { historyStore } from "./history/tables";
import type { DemoSignIn } from "./identity/demo-accounts";
import { createIdentity } from "./identity/identity";
import { createLog } from "./log";
import type { ServerOptions } from "./options";
import { type Node, type Role, startOwner } from "./roles";
import type { Services } from "./services";
import { accountsStore } from "./storage/database";
import { lockFolder } from "./storage/folder-lock";
import { openStore, openStoreToServe } from "./storage/store";

export interface RunningServer {
  url: string;
  demo: DemoSignIn | undefined;
  /** The features' services, while this node is the owner. */
  services(): Services | undefined;
  /** Finishes the requests in flight, then releases everything. */
  stop(): Promise<void>;
}

async function startMetrics({ metricsHost, metricsPort }: ServerOptions, onStop: CleanUps["add"]) {
  if (metricsPort === undefined) return undefined;
  const metrics = new (await import("./metrics")).Metrics();
  await metrics.listen(metricsHost, metricsPort);
  onStop(() => metrics.stop());
  return metrics;
}

/** On connections of its own, since a migration may take longer than a server's are allowed. */
async function migrate(options: ServerOptions): Promise<void> {
  await (await openStore(accountsStore, options)).destroy();
  await (await openStore(historyStore, options)).destroy();
}

async function takeRole(node: Node): Promise<{ role: Role | undefined; stop(): Promise<void> }> {
  if (node.options.database) return (await import("./cluster/membership")).Membership.join(node);
  const role = await startOwner(node);
  return { role, stop: role.stop };
}

export const startServer = (options: ServerOptions): Promise<RunningServer> =>
  CleanUps.guard(async (onStop) => {
    if (options.nats && !options.database)
      throw new Error("--nats needs --database: nodes cannot share SQLite.");
    if (!options.database) onStop(lockFolder(options.dataDir));
    const log = createLog(options.logLevel);
    if (options.database) await migrate(options);
    const db = await openStoreToServe(accountsStore, options);
    onStop(() => db.destroy());

    const isSandbox = /^(demo$|replay:)/.test(options.feed) && !options.licenceGateway;
    const identity = await createIdentity(db, options, log, isSandbox);
    const metrics = await startMetrics(options, onStop);
    const place = await takeRole({ options, log, metrics, db, identity, isSandbox });
    onStop(() => place.stop());
    onStop(() => log.info("Stopping"));

    const services = () => place.role?.services;
    metrics?.gauge("owner", "1 on the node that owns the market and the accounts", () =>
      Number(!!services()),
    );
    metrics?.gauge("feed_stale", "1 on the owner while its feed is silent", () =>
      Number(!!services()?.market.isStale()),
    );
    return { url: place.role?.url ?? "", demo: identity.demo, services };
  });
