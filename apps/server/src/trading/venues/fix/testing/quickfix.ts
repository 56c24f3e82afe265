import { execFileSync, spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { realDataFile } from "../../../../testing/shared-data";
import { FrameReader } from "../frames";
import { Exchange } from "./exchange";
import { startFaultyProxy } from "./faulty-proxy";
import { fromBroker, SESSION_QUERY } from "./stand-in";

const DICTIONARY = realDataFile("reference/FIX44Entrypoint.xml");
const PORT = "9876";
const beside = (file: string) => fileURLToPath(new URL(file, import.meta.url));
const unshareFlags = ["-n", "-rn"].find((flags) => spawnSync("unshare", [flags, "true"]).status === 0);

/** Why QuickFIX cannot be run on this machine, if it cannot. */
export const quickFixObstacle =
  (!existsSync(DICTIONARY) && "B3's dictionary is not in ../shared/data") ||
  (!unshareFlags && "this machine allows no private network namespace");

function settingsFor(folder: string): string {
  // Its day starts half a day from now, so that no run meets its reset.
  const dayStart = new Date(Date.now() + 12 * 3_600_000).toISOString().slice(11, 19);
  return `[DEFAULT]
ConnectionType=acceptor
SocketAcceptPort=${PORT}
SocketNodelay=Y
StartTime=${dayStart}
EndTime=${dayStart}
FileStorePath=${folder}
UseDataDictionary=Y
DataDictionary=${DICTIONARY}
[SESSION]
BeginString=FIX.4.4
SenderCompID=BROKER
TargetCompID=PREGAO
`;
}

let program: string | undefined;

function compile(): string {
  const file = join(mkdtempSync(join(tmpdir(), "pregao-acceptor-")), "acceptor");
  execFileSync("g++", ["-std=c++14", "-w", beside("acceptor.cpp"), "-o", file, "-lquickfix", "-lpthread"]);
  return file;
}

/** Debian's QuickFIX holding the broker's end of the session, behind a proxy that is faultless until told otherwise. */
export async function startQuickFix() {
  program ??= compile();
  const folder = mkdtempSync(join(tmpdir(), "pregao-quickfix-"));
  const [door, settings] = [join(folder, "door"), join(folder, "settings")];
  writeFileSync(settings, settingsFor(folder));
  const args = [unshareFlags, process.execPath, beside("namespace-door.js"), door, PORT, program, settings];
  const child = spawn("unshare", args, { env: { PATH: `${process.env.PATH}:/usr/sbin:/sbin` } });
  const exited = once(child, "exit");

  const exchange = new Exchange((type, fields) => {
    child.stdin.write(Buffer.concat([fromBroker(type, 1, fields).encode(), Buffer.from("\n")]));
  });
  const frames = new FrameReader();
  child.stdout.on("data", (chunk) => {
    for (const request of frames.read(chunk)) exchange.take(request);
  });
  const [greeting] = await once(child.stderr, "data");
  if (`${greeting}`.trim() !== "ready") throw new Error(`QuickFIX did not start: ${greeting}`);
  let complaints = "";
  child.stderr.on("data", (data) => {
    complaints += data;
  });

  const proxy = await startFaultyProxy({ path: door });
  return {
    url: `fix://127.0.0.1:${proxy.port}?${SESSION_QUERY}`,
    exchange,
    proxy,
    /** The session rejects that it has sent, and anything else that it printed. */
    complaints: () => complaints,
    async stop() {
      await proxy.stop();
      child.stdin.end();
      await exited;
      rmSync(folder, { recursive: true });
    },
  };
}
