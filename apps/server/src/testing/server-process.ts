import { rm } from "node:fs/promises";
import { startBridge } from "./bridge";
import { runCli, spawnServer } from "./cli";
import { httpClient } from "./http";
import { nextCpf, PASSWORD, tempFolder } from "./server";

/** `pregao serve` as an operator would run it, with one signed-in user and PETR4 at 37.51 to 37.52. */
export async function startServerProcess(flags: string[] = [], env = {}) {
  const [data, bridge, cpf] = [await tempFolder(), await startBridge(), nextCpf()];
  const args = ["--data", data, "--feed", bridge.feed, ...flags];
  const child = await spawnServer(args, env);
  const details = ["--name", "Trader", "--licence-until", "2099-01-01", "--data", data];
  await runCli(["user", "add", cpf, ...details], { input: PASSWORD });
  bridge.pin("PETR4", 37.51, 37.52);
  const anonymous = httpClient(() => child.url);
  const { token } = (await anonymous.post("/auth/sign-in", { cpf, password: PASSWORD })).body;
  return {
    ...child,
    data,
    anonymous,
    user: { cpf, token, ...httpClient(() => child.url, token) },
    async stop() {
      await child.kill();
      await bridge.stop();
      await rm(data, { recursive: true });
    },
  };
}
