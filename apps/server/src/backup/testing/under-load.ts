import { join } from "node:path";
import { expect } from "vitest";
import { runCli } from "../../testing/cli";
import { storageFlagsOf } from "../../testing/storage";
import { expectIntact, startOrderLoad } from "../../trading/testing/order-load";
import { startTrader } from "../../trading/testing/trader";

/** Backs up while others trade, restores into a new folder and serves that. */
export async function expectBackupUnderLoadToRestore(server) {
  const { dataDir } = server.options;
  const [file, restored] = [join(dataDir, "pregao.backup"), join(dataDir, "restored")];
  const idle = await startTrader(server);
  await idle.pin("VALE3", 70, 70.01);
  await idle.buy(100, "VALE3", undefined, { bracket: { stopTicks: 20, targetTicks: 40 } });
  await idle.buy(100, "VALE3", 69);
  const account = await idle.account();
  const load = startOrderLoad(
    [await server.addUser(), await server.addUser()],
    server.bridge,
    () => server.url,
  );
  await load.waitForOrders(50);

  const toldBefore = structuredClone(load.told);
  expect(await runCli(["backup", file, ...storageFlagsOf(server)])).toMatchObject({ code: 0 });
  await load.waitForOrders(10);
  await load.stop();
  expect(await runCli(["restore", file, "--data", restored])).toMatchObject({ code: 0 });

  const { orderCount } = expectIntact(restored, toldBefore);
  // The copy was taken in the midst of the load.
  expect(orderCount).toBeGreaterThan(toldBefore.orders.length + account.orders.length);
  expect(orderCount).toBeLessThan(load.told.orders.length + account.orders.length);
  await server.restart({ dataDir: restored, database: undefined });
  server.options.dataDir = dataDir;
  await idle.pin("VALE3", 70, 70.01);
  expect(await idle.account()).toEqual(account);
  console.log(
    `Backup under load: ${orderCount} orders in the copy, of ${load.told.orders.length} by the end`,
  );
}
