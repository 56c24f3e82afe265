import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { DAY_MS } from "@pregao/core";
import { expect, onTestFinished, test } from "vitest";
import { runCli } from "../testing/cli";
import { startTestServer } from "../testing/server";
import { stepAside } from "../testing/storage";
import { linkIs, startRealMode } from "../trading/venues/fix/testing/real-trader";

function commandsOf({ options: { dataDir } }) {
  const pregao = (args: string[], input?: string) => runCli([...args, "--data", dataDir], { input });
  return { pregao, file: join(dataDir, "pregao.backup") };
}

test("restored accounts send the broker nothing until the operator has compared them", async () => {
  const { server, broker, trader } = await startRealMode();
  const { pregao, file } = commandsOf(server);
  await trader.buy(100, "PETR4");
  await expect.poll(trader.positions).toMatchObject([{ qty: 100 }]);
  await pregao(["backup", file]);
  await trader.flatten("PETR4");
  await expect.poll(() => broker.exchange.position(trader.brokerAccount)).toBe(0);

  const stepBack = await stepAside(server);
  const { stdout } = await pregao(["restore", file]);
  const { connectionCount } = broker;
  // By the next day the broker no longer resends the sale.
  server.clock.offsetMs += DAY_MS;
  broker.startDay();
  await stepBack();
  await trader.pin("PETR4", 37.51, 37.52);
  expect(await trader.positions()).toMatchObject([{ qty: 100 }]);
  // Longer than a server takes to log on.
  await pregao(["broker", "status"]);
  expect(broker.connectionCount).toBe(connectionCount);
  await linkIs(trader, "broker_down");
  expect(stdout).toContain("pregao broker resume");

  await pregao(["broker", "resume"]);
  await linkIs(trader, undefined);
});

test("a restore brings back neither an ended session nor an old password", async () => {
  const server = await startTestServer({ database: undefined });
  onTestFinished(() => server.stop());
  const { pregao, file } = commandsOf(server);
  const [robbed, other] = [await server.addUser(), await server.addUser()];
  await pregao(["backup", file]);
  await pregao(["user", "set", robbed.cpf, "--password"], "a new password");

  const stepBack = await stepAside(server);
  await pregao(["restore", file]);
  await stepBack();
  const signIn = (password: string) => server.anonymous.post("/auth/sign-in", { cpf: robbed.cpf, password });
  const answers = [robbed.get("/me"), signIn(robbed.password), signIn("a new password"), other.get("/me")];
  expect((await Promise.all(answers)).map(({ status }) => status)).toEqual([401, 401, 200, 200]);

  await stepAside(server);
  await writeFile(join(server.options.dataDir, "accounts.sqlite"), "damaged".repeat(1000));
  expect((await pregao(["restore", file])).stderr).toMatch(/damaged.*new --data/);
});
