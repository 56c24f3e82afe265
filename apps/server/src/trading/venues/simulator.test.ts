import { afterAll } from "vitest";
import { startTestServer } from "../../testing/server";
import { startTrader } from "../testing/trader";
import { describeVenueContract } from "../testing/venue-contract";

const server = await startTestServer();
afterAll(() => server.stop());

describeVenueContract("The simulator", async () => {
  const trader = await startTrader(server);
  await trader.pin("PETR4", 37.51, 37.52);
  return { trader, tradeThrough: (price) => trader.print("PETR4", price) };
});
