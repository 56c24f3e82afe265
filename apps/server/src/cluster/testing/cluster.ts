import { rm } from "node:fs/promises";
import { expect, vi } from "vitest";
import { accountsStore } from "../../storage/database";
import { openStore } from "../../storage/store";
import { startBridge } from "../../testing/bridge";
import { runCli, spawnServer } from "../../testing/cli";
import { httpClient } from "../../testing/http";
import { createDatabase, freePort, startNats, startPostgres } from "../../testing/outside-services";
import { nextCpf, tempFolder } from "../../testing/server";
import { startStandInBroker } from "../../trading/venues/fix/testing/stand-in";
import { startLine } from "./line";

export const PATIENCE = { timeout: 60_000, interval: 100 };
export const BROKER_ACCOUNT = "1001";

/** Three nodes in processes of their own, with PostgreSQL, NATS, a feed, a broker and one user. */
export async function startCluster() {
  const [postgres, nats, bridge, broker, data] = await Promise.all([
    startPostgres(),
    startNats(),
    startBridge(),
    startStandInBroker(),
    tempFolder(),
  ]);
  const pinning = setInterval(() => bridge.pin("PETR4", 37.51, 37.52), 100);
  const database = await createDatabase(postgres.url);
  const signIn = { cpf: nextCpf(), password: "a long password" };
  const user = ["--name", "Trader", "--licence-until", "2099-01-01", "--broker-account", BROKER_ACCOUNT];
  await runCli(["user", "add", signIn.cpf, ...user, "--database", database], { input: signIn.password });
  const db = await openStore(accountsStore, { dataDir: data, database });
  let token: string;

  async function startNode() {
    const lines = {
      database: await startLine(database),
      feed: await startLine(bridge.feed, { speaksFirst: true }),
      broker: await startLine(broker.url),
    };
    const metricsPort = await freePort();
    const child = await spawnServer([
      ...["--data", data, "--nats", nats.url, "--metrics-port", `${metricsPort}`],
      ...Object.entries(lines).flatMap(([name, { url }]) => [`--${name}`, url]),
    ]);
    const metrics = async () => (await fetch(`http://127.0.0.1:${metricsPort}`)).text();
    return {
      ...child,
      lines,
      isOwner: async () => /^pregao_owner 1/m.test(await metrics()),
      api: (as = token) => httpClient(() => child.url, as),
      async kill() {
        await child.kill();
        for (const line of Object.values(lines)) line.stop();
      },
    };
  }

  const nodes = await Promise.all([startNode(), startNode(), startNode()]);
  token = (await nodes[0].api().post("/auth/sign-in", signIn)).body.token;

  /** Waits until every node can trade, and exactly one owns the accounts, the feed and the broker's session. */
  const settled = () =>
    vi.waitFor(async () => {
      for (const node of nodes) {
        const { status, body } = await node.api().get("/account?mode=real");
        expect([status, body.blockedBy], node.output()).toEqual([200, undefined]);
      }
      const isOwner = await Promise.all(nodes.map((node) => node.isOwner()));
      expect(isOwner.filter(Boolean)).toHaveLength(1);
      expect(nodes.map(({ lines }) => lines.feed.isInUse())).toEqual(isOwner);
      expect(nodes.map(({ lines }) => lines.broker.isInUse())).toEqual(isOwner);
      return { owner: nodes[isOwner.indexOf(true)], followers: nodes.filter((_, at) => !isOwner[at]) };
    }, PATIENCE);

  return {
    ...{ postgres, nats, bridge, broker, db, data, nodes, signIn, settled },
    async replace(node) {
      nodes[nodes.indexOf(node)] = await startNode();
    },
    async stop() {
      clearInterval(pinning);
      await Promise.all([...nodes.map((node) => node.kill()), db.destroy()]);
      await Promise.all([postgres.remove(), nats.stop(), bridge.stop(), broker.stop()]);
      await rm(data, { recursive: true });
    },
  };
}
