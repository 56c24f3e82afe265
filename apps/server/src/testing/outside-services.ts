import { execFileSync, spawn } from "node:child_process";
import { randomInt, randomUUID } from "node:crypto";
import { once } from "node:events";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";

/** Below the range that the system hands out, so that no other socket is given it while a program starts or restarts. */
export async function freePort(): Promise<number> {
  const port = randomInt(11_000, 32_768);
  const server = createServer().listen(port, "127.0.0.1");
  try {
    await once(server, "listening");
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === "EADDRINUSE") return freePort();
    throw error;
  }
  await new Promise((resolve) => server.close(resolve));
  return port;
}

const DEBIAN_POSTGRES = "/usr/lib/postgresql";
const postgresFolders = existsSync(DEBIAN_POSTGRES)
  ? readdirSync(DEBIAN_POSTGRES).map((version) => join(DEBIAN_POSTGRES, version, "bin"))
  : [];
const env = { PATH: [process.env.PATH, "/usr/sbin", ...postgresFolders].join(":") };

/** A program that a test can stop with any signal and start again. */
async function daemon(command: string, args: string[], ready: RegExp, options = {}) {
  let child;
  const start = () =>
    new Promise<void>((resolve, reject) => {
      child = spawn(command, args, { env, stdio: ["ignore", "ignore", "pipe"], ...options });
      let output = "";
      child.stderr.on("data", (data) => {
        output = (output + data).slice(-4000);
        if (ready.test(output)) resolve();
      });
      child.on("error", reject).on("exit", () => reject(new Error(`${command} stopped: ${output}`)));
    });
  await start();
  return { start, stop: async (signal: NodeJS.Signals) => child.kill(signal) && (await once(child, "exit")) };
}

export async function startNats() {
  const port = await freePort();
  const server = await daemon("nats-server", ["-a", "127.0.0.1", "-p", `${port}`], /Server is ready/);
  return { url: `nats://127.0.0.1:${port}`, start: server.start, stop: () => server.stop("SIGKILL") };
}

export async function startPostgres(settings: string[] = []) {
  const folder = mkdtempSync(join(tmpdir(), "pregao-postgres-"));
  // PostgreSQL refuses to run as root.
  const nobody = process.getuid?.() === 0 ? { uid: 65_534, gid: 65_534 } : undefined;
  if (nobody) chownSync(folder, nobody.uid, nobody.gid);
  const options = { env, cwd: folder, ...nobody };
  // An operator's database sorts text by language, where SQLite goes by bytes.
  const locale = ["-E", "UTF8", "--locale-provider=icu", "--icu-locale=pt-BR"];
  execFileSync("initdb", ["-D", folder, "-U", "pregao", "-A", "trust", ...locale, "--no-sync"], options);
  const port = await freePort();
  const args = ["-D", folder, "-h", "127.0.0.1", "-p", `${port}`, "-k", folder, "-N", "300", ...settings];
  const server = await daemon("postgres", args, /ready to accept connections/, options);
  const url = `postgres://pregao@127.0.0.1:${port}/postgres`;
  /** Stops with no checkpoint, as in a crash. */
  const stop = () => server.stop("SIGQUIT");
  return {
    url,
    start: server.start,
    stop,
    remove: () => stop().then(() => rmSync(folder, { recursive: true })),
  };
}

async function runOn(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Makes an empty database on the server that `url` names, and answers its own URL. */
export async function createDatabase(url: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await runOn(url, `create database ${name}`);
  return new URL(`/${name}`, url).href;
}

export const dropDatabase = (url: string): Promise<void> =>
  runOn(new URL("/postgres", url).href, `drop database ${new URL(url).pathname.slice(1)} with (force)`);
