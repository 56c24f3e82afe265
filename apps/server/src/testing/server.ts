import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { DAY_MS, defaultRules, isValidCpf } from "@pregao/core";
import { hashPassword } from "../identity/passwords";
import { addUser } from "../identity/users";
import type { ServerOptions } from "../options";
import { startServer } from "../server";
import { startBridge } from "./bridge";
import { httpClient } from "./http";
import { createDatabase, dropDatabase } from "./outside-services";

export const PASSWORD = "correct horse";
let passwordHash: Promise<string> | undefined;
let usersMade = 0;

export function nextCpf(): string {
  const body = String(310_000_000 + ++usersMade);
  return Array.from({ length: 100 }, (_, check) => body + String(check).padStart(2, "0")).find(isValidCpf);
}

export const tempFolder = () => mkdtemp(join(tmpdir(), "pregao-test-"));

/** Set while the suite runs on PostgreSQL. */
const { TEST_POSTGRES_URL } = process.env;

/** The real server, in this process, on fresh storage. Its feed is `bridge` unless another is named. */
export async function startTestServer(overrides: Partial<ServerOptions> = {}) {
  const bridge = await startBridge();
  const clock = { offsetMs: 0, nowMs: () => Date.now() + clock.offsetMs };
  const needsDatabase = TEST_POSTGRES_URL && !("database" in overrides);
  const database = needsDatabase ? await createDatabase(TEST_POSTGRES_URL) : undefined;
  const options: ServerOptions = {
    database,
    dataDir: overrides.dataDir ?? (await tempFolder()),
    host: "127.0.0.1",
    port: 0,
    feed: bridge.feed,
    speed: 1,
    online: false,
    maxStreamsPerUser: 8,
    rules: defaultRules,
    logLevel: "error",
    env: {},
    clock,
    ...overrides,
  };
  let running = await startServer(options);
  const url = () => running.url;
  let marks = 0;

  return {
    bridge,
    /** Real time, which a test moves through `offsetMs`. */
    clock,
    options,
    anonymous: httpClient(url),
    get url() {
      return running.url;
    },
    get services() {
      return running.services();
    },

    /** A signed-in user, licensed unless `fields` says otherwise, with an HTTP client of their own. */
    async addUser(fields: object = {}) {
      passwordHash ??= hashPassword(PASSWORD);
      const row = await addUser(running.services().db, {
        cpf: nextCpf(),
        displayName: "Trader",
        origin: "local",
        passwordHash: await passwordHash,
        licenceType: "desktop",
        licenceUntilMs: clock.nowMs() + 10 * DAY_MS,
        ...fields,
      });
      const token = await running.services().identity.sessions.open(row, "test");
      return { id: row.id, cpf: row.cpf, password: PASSWORD, token, ...httpClient(url, token) };
    },

    /** Resolves once the server has read everything sent through the bridge. */
    async feedRead() {
      const mark = ++marks;
      bridge.quote("MARK", { last: mark });
      while ((running.services().market.state("MARK")?.last ?? 0) < mark * 100) await sleep(2);
    },

    /** Stops and starts again on the same data and port. */
    async restart(changes: Partial<ServerOptions> = {}) {
      await running.stop();
      // A turn of the event loop lets `fetch` see that its kept-alive sockets have closed.
      await sleep(10);
      running = await startServer(
        Object.assign(options, { port: Number(new URL(running.url).port) }, changes),
      );
    },

    async stop() {
      await running.stop();
      await bridge.stop();
      if (database) await dropDatabase(database);
      if (!overrides.dataDir) await rm(options.dataDir, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
