import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { runInThisContext } from "node:vm";
import { serverUrl } from "../platform";

const ROOT = join(__dirname, "../../../..");

/** A market that trades once and then stands still for hours. */
const QUIET_DAY = `<DATE>\t<TIME>\t<BID>\t<ASK>\t<LAST>\t<VOLUME>
2026.11.17\t10:00:00.000\t37.51\t37.52\t37.52\t300
2026.11.17\t16:00:00.000\t37.51\t37.52\t37.52\t100
`;

/** Runs the built server, and gives the app Node's own network to reach it with. */
export async function startRealServer() {
  const data = mkdtempSync(join(tmpdir(), "pregao-test-"));
  const day = join(data, "PETR4_ticks.csv");
  writeFileSync(day, QUIET_DAY);
  const flags = ["--port", "0", "--data", data, "--feed", `replay:${day}`];
  const server = spawn(process.execPath, [join(ROOT, "bin/pregao.js"), "serve", ...flags], {
    stdio: ["ignore", "pipe", "inherit"],
  });
  let output = "";
  for await (const line of createInterface(server.stdout)) {
    output += `${line}\n`;
    if (line.includes("password")) break;
  }
  const [, host, cpf, password] = output.match(/http:\/\/(\S+).*?CPF (\S+), password (\S+)/s);

  const redirect = (url: string) => url.replace(serverUrl.replace("http://", ""), host);
  const nodeFetch = runInThisContext("fetch");
  // By its path, as the phone's presets would pick the package's stub for browsers.
  const NodeSocket = require(join(ROOT, "node_modules/ws/index.js"));
  globalThis.fetch = (url, { signal: _signal, ...request }) => nodeFetch(redirect(url), request);
  globalThis.WebSocket = class extends NodeSocket {
    constructor(url: string) {
      super(redirect(url));
      this.on("error", () => {});
    }
  };

  async function call(path: string, body?: object, method = body ? "POST" : "GET") {
    const response = await fetch(`${serverUrl}/api${path}`, { method, headers, body: JSON.stringify(body) });
    return JSON.parse(await response.text());
  }
  const headers = { "content-type": "application/json", authorization: "" };
  const { token } = await call("/auth/sign-in", { cpf, password });
  headers.authorization = `Bearer ${token}`;

  async function stop() {
    server.kill("SIGKILL");
    await once(server, "exit");
    rmSync(data, { recursive: true });
  }
  return { cpf, password, token, call, stop };
}
