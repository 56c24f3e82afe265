import { execFile, spawn } from "node:child_process";
import { fileURLToPath } from "node:url";

/** The built command, which `npm test` refreshes before it runs anything. */
const PREGAO = fileURLToPath(new URL("../../../../bin/pregao.js", import.meta.url));

export function runCli(args: string[], { input = "", env = {} } = {}) {
  return new Promise<{ code: number; stdout: string; stderr: string }>((resolve) => {
    const options = { env: { ...process.env, ...env }, maxBuffer: 256 * 1024 * 1024 };
    const child = execFile(process.execPath, [PREGAO, ...args], options, (_error, stdout, stderr) =>
      resolve({ code: child.exitCode, stdout, stderr }),
    );
    child.stdin.on("error", () => {}).end(input);
  });
}

/** `pregao serve` in a process of its own, so that it can be killed or measured. A `launcher` must exec it. */
export async function spawnServer(args: string[], env: object = {}, launcher: string[] = []) {
  const [command, ...rest] = [...launcher, process.execPath, PREGAO, "serve", "--port", "0", ...args];
  const child = spawn(command, rest, { env: { ...process.env, ...env } });
  const exited = new Promise((resolve) => child.on("exit", resolve));
  let output = "";
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on("data", (data) => {
        output += data;
        const address = output.match(/is at (http\S+)/)?.[1];
        if (address) resolve(address);
      });
    }
    child.on("close", () => reject(new Error(output)));
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    async kill(signal: NodeJS.Signals = "SIGKILL") {
      child.kill(signal);
      await exited;
    },
  };
}
