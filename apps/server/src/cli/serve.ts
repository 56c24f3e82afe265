import { existsSync } from "node:fs";
import { join, resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { defaultRules, maskCpf } from "@pregao/core";
import type { Command } from "commander";
import { z } from "zod";
import type { ServerOptions } from "../options";
import type { RunningServer } from "../server";
import { databaseFlag, dataFlag, flag, switchFlag } from "./flags";
import { readRules } from "./rules-file";

type Flags = Omit<ServerOptions, "dataDir" | "rules" | "env" | "clock" | "webRoot"> & {
  data: string;
  rules?: string;
  web: string;
};

const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"];
/** The build puts the web app beside the server's bundle. */
const BUILT_WEB_APP = fileURLToPath(new URL("../web", import.meta.url));

const SECRETS = `
Secrets come only from the environment:
  PGPASSWORD                                 for --database
  PREGAO_NATS_USER, PREGAO_NATS_PASSWORD     for --nats, or else PREGAO_NATS_TOKEN
  PREGAO_CEDRO_USER, PREGAO_CEDRO_PASSWORD   for --feed cedro://
  PREGAO_BROKER_PASSWORD                     for --broker
  PREGAO_LICENCE_GATEWAY_KEY                 for --licence-gateway

The manual lists the variables for the app stores, push and the sources of --online.`;

// An empty variable would be read as 0, which is any free port.
const port = z
  .string()
  .refine((text) => /^\d+$/.test(text) && Number(text) <= 65_535, "Expected a number from 0 to 65535")
  .transform(Number);
const positive = z.coerce.number("Expected a number above 0").positive();
const count = z.coerce.number("Expected a whole number above 0").int().positive();
const webBuild = z
  .string()
  .refine((dir) => existsSync(join(dir, "index.html")), "It holds no index.html")
  .transform((dir) => resolve(dir));

function announce({ url, demo }: RunningServer, feed: string) {
  console.log(`Pregão is at ${url} on the ${feed.replace(/:.*/, "").replace("tcp", "bridge")} feed.`);
  if (!demo) return;
  console.log(`Demo sign-in: CPF ${maskCpf(demo.licensedCpf)}, password ${demo.password}`);
  console.log(`With no licence, to try subscribing: CPF ${maskCpf(demo.unlicensedCpf)}, same password`);
}

type ListenError = NodeJS.ErrnoException & { port?: number };

function explain(error: ListenError, { metricsPort }: Pick<Flags, "metricsPort">): Error {
  if (error.syscall !== "listen") return error;
  const prefix = metricsPort !== undefined && error.port === metricsPort ? "--metrics-" : "--";
  const advice: Record<string, string> = {
    EADDRINUSE: `Port ${error.port} is in use. Choose another with ${prefix}port.`,
    EACCES: `Port ${error.port} needs privileges. Choose another with ${prefix}port.`,
    EADDRNOTAVAIL: `${prefix}host must be an address of this machine.`,
  };
  return new Error(advice[error.code ?? ""] ?? error.message);
}

async function serve({ data, rules, web, ...flags }: Flags) {
  // Loaded here so that the other commands start quickly.
  const { startServer } = await import("../server");
  const server = await startServer({
    ...flags,
    dataDir: data,
    rules: rules ? await readRules(rules) : defaultRules,
    webRoot: existsSync(web) ? web : undefined,
    env: process.env,
    clock: { nowMs: Date.now },
  }).catch((error: ListenError) => {
    throw explain(error, flags);
  });
  for (const signal of ["SIGINT", "SIGTERM"])
    process.once(signal, () => server.stop().then(() => process.exit()));
  announce(server, flags.feed);
}

export function addServeCommand(program: Command): void {
  program
    .command("serve")
    .description("serve the API, the stream and the web app on one port")
    .addOption(dataFlag())
    .addOption(databaseFlag())
    .addOption(flag("--nats <url>", "nats://HOST:PORT, for several nodes on one --database"))
    .addOption(flag("--host <host>", "the address to listen on").default("127.0.0.1"))
    .addOption(flag("--port <port>", "the port to listen on", port).default(8080))
    .addOption(
      flag("--feed <feed>", "demo, replay:FILE, tcp://HOST:PORT, cedro://HOST:PORT or delayed").default(
        "demo",
      ),
    )
    .addOption(flag("--speed <n>", "how many times faster a replay runs", positive).default(1))
    .addOption(flag("--broker <url>", "fix://HOST:PORT?sender=ID&target=ID, where real orders go"))
    .addOption(
      flag(
        "--licence-gateway <url>",
        "the service that checks passwords and licences",
        z.url({ protocol: /^https?$/ }),
      ),
    )
    .addOption(switchFlag("--online", "use public sources for news, currencies, indices and events"))
    .addOption(flag("--max-streams-per-user <n>", "streams that one user may hold open", count).default(8))
    .addOption(
      flag("--trust-proxy <addresses>", "proxies whose X-Forwarded-For is believed, separated by commas"),
    )
    .addOption(flag("--metrics-port <port>", "serve Prometheus metrics on this port", port))
    .addOption(flag("--metrics-host <host>", "the address that metrics are served on").default("127.0.0.1"))
    .addOption(flag("--rules <file>", "a JSON file that overrides hours, fees, size caps or brokers"))
    .addOption(flag("--web <dir>", "the app's web build", webBuild).default(BUILT_WEB_APP, "the bundled one"))
    .addOption(
      flag("--log-level <level>", "the least severe log line to write").choices(LOG_LEVELS).default("warn"),
    )
    .addHelpText("after", SECRETS)
    .action(serve);
}
